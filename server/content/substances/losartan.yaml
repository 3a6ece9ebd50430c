code: losartan
nameEn: Losartan
nameAr: لوسارتان
aliases: [losartan potassium, لوزارتان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for losartan, DailyMed set 9949448f-c3b9-44ee-94ed-c1aca8c90f39
sourceVersion: '2026-01-20'
sections:
  - type: indication
    en: Treats high blood pressure and kidney damage from type 2 diabetes. It also lowers stroke risk in some people with a thickened heart muscle.
    ar: يعالج ارتفاع ضغط الدم واعتلال الكلى الناتج عن السكري من النوع الثاني، ويقلل خطر السكتة الدماغية لدى بعض المصابين بتضخم عضلة القلب.
  - type: dosing
    en: Adults usually take 50 mg once a day, up to 100 mg; some start at 25 mg. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين 50 ملغ مرة يوميًا وقد تصل إلى 100 ملغ، ويبدأ بعضهم بجرعة 25 ملغ. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: People with diabetes must not combine it with aliskiren, another blood pressure medicine.
    ar: لا يجوز لمرضى السكري الجمع بينه وبين أليسكيرين، وهو دواء آخر لضغط الدم.
  - type: contraindication
    en: It can seriously harm or kill an unborn baby. If you are pregnant or think you may be, contact your doctor right away.
    ar: قد يسبب للجنين ضررًا شديدًا أو الوفاة. إذا كنتِ حاملًا أو تظنين ذلك فتواصلي مع طبيبك فورًا.
    conditionCodes: [Z33]
  - type: warning
    en: It can seriously harm an unborn baby. If you could become pregnant or plan to, discuss your treatment options with your doctor first.
    ar: قد يضر بالجنين ضررًا شديدًا. إذا كان الحمل ممكنًا أو كنتِ تخططين له فناقشي خيارات العلاج مع طبيبك مسبقًا.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: It can reduce kidney function in people with kidney disease or narrowed kidney arteries. You will need regular blood tests.
    ar: قد يضعف وظائف الكلى لدى المصابين بأمراض الكلى أو بتضيّق شرايينها، لذا تلزمك تحاليل دم منتظمة.
    conditionCodes: [N18, N17, I70.1]
  - type: warning
    en: It can raise blood potassium, sometimes dangerously. Ask your doctor about potassium tests, and before using potassium supplements or salt substitutes.
    ar: قد يرفع البوتاسيوم في الدم إلى حد خطير أحيانًا. اسأل طبيبك عن تحليل البوتاسيوم، واستشره قبل استخدام مكملات البوتاسيوم أو بدائل الملح.
    conditionCodes: [E87.5]
    riskFactorTags: [potassium-salt-substitute]
  - type: warning
    en: Blood pressure can fall too far if it is already low or you are short of fluid or salt. Tell your doctor if you feel faint.
    ar: قد يهبط ضغط الدم كثيرًا إذا كان منخفضًا أصلًا أو كان لديك نقص في السوائل أو الأملاح. أخبر طبيبك إذا شعرت بقرب الإغماء.
    conditionCodes: [I95, E86, E87.1]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can cause angioedema (sudden deep swelling), so tell your doctor if you have had this before. Get emergency help if your face, tongue or throat swells.
    ar: قد يسبب وذمة وعائية (تورمًا عميقًا مفاجئًا)، فأخبر طبيبك إن أصبت بها من قبل. اطلب الطوارئ إذا تورم وجهك أو لسانك أو حلقك.
    conditionCodes: [T78.3]
  - type: warning
    en: Some people who had face or throat swelling with an ACE inhibitor have had it with this medicine too. Tell your doctor about your reaction.
    ar: بعض من أصيبوا بتورم الوجه أو الحلق من مثبطات الإنزيم المحوّل للأنجيوتنسين أصيبوا به مع هذا الدواء أيضًا. أخبر طبيبك بما حدث لك.
    allergenCodes: [ace-inhibitors]
  - type: precaution
    en: In severe heart failure, it can reduce kidney function. Your doctor may check your blood tests more often.
    ar: قد يضعف وظائف الكلى في حالات قصور القلب الشديد، لذا قد يطلب طبيبك تحاليل دم أكثر.
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: It has not been shown to be safe and effective under age 6. Older children need a dose set by their doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 6 سنوات. أما الأطفال الأكبر فيحدد الطبيب جرعتهم.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: Check with your pharmacist before adding potassium, spironolactone, lithium, painkillers such as ibuprofen, or an ACE inhibitor such as lisinopril.
    ar: استشر الصيدلي قبل إضافة البوتاسيوم أو سبيرونولاكتون أو الليثيوم أو مسكنات مثل إيبوبروفين أو دواء للضغط مثل ليسينوبريل.
  - type: adverseReaction
    en: Possible side effects include dizziness, a stuffy nose, cold symptoms and back pain.
    ar: من آثاره الجانبية المحتملة الدوخة وانسداد الأنف وأعراض الزكام وألم الظهر.
  - type: labEffect
    en: It can raise potassium and creatinine in blood tests, so your doctor may check both from time to time.
    ar: قد يرفع البوتاسيوم والكرياتينين في تحاليل الدم، لذا قد يفحصهما طبيبك من حين لآخر.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at 20 to 25°C in a closed pack, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
products:
  - { tradeName: Cozaar, nameAr: كوزار, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '0302210491' }
  - { tradeName: Cozaar, nameAr: كوزار, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '0609211012' }
  - { tradeName: Sortiva, nameAr: سورتيفا, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '203-212-04' }
  - { tradeName: Amosar, nameAr: أموسار, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Hyzaar, nameAr: هيزار, strength: '50/12.5 mg', doseForm: tablet, route: oral, substances: [losartan, hydrochlorothiazide], registerNumber: '35-82-01' }
  - { tradeName: Hyzaar, nameAr: هيزار, strength: '100/12.5 mg', doseForm: tablet, route: oral, substances: [losartan, hydrochlorothiazide], registerNumber: '50-82-11' }
  - { tradeName: Fortzaar, nameAr: فورتزار, strength: '100/25 mg', doseForm: tablet, route: oral, substances: [losartan, hydrochlorothiazide], registerNumber: '46-82-03' }
  - { tradeName: Sortiva H, nameAr: سورتيفا إتش, strength: '50/12.5 mg', doseForm: tablet, route: oral, substances: [losartan, hydrochlorothiazide], registerNumber: '213-212-07' }
