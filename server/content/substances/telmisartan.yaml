code: telmisartan
nameEn: Telmisartan
nameAr: تلميسارتان
aliases: [تيلميسارتان, تيلميزارتان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for telmisartan, DailyMed set c6eb489d-2946-4c14-839f-d4af761ead31; US prescribing information for losartan (angioedema), DailyMed set 9949448f-c3b9-44ee-94ed-c1aca8c90f39; Swiss package leaflet for Micardis
sourceVersion: '2026-01-28'
sections:
  - type: indication
    en: Treats high blood pressure, and lowers the risk of heart attack and stroke in some people aged 55 or over.
    ar: يعالج ارتفاع ضغط الدم، ويقلل خطر النوبة القلبية والسكتة الدماغية لدى بعض من بلغوا 55 عامًا فأكثر.
  - type: dosing
    en: Adults usually start at 40 mg once a day, within a range of 20 to 80 mg. Your prescriber decides your dose.
    ar: يبدأ البالغون عادةً بجرعة 40 ملغ مرة يوميًا، وتتراوح الجرعة بين 20 و80 ملغ. طبيبك هو من يحدد جرعتك.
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
  - type: contraindication
    en: Not for people with severe liver disease or a blocked bile duct. Contact your doctor before changing anything.
    ar: لا يناسب من لديه مرض شديد في الكبد أو انسداد في القناة الصفراوية. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74, K83.1]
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
    en: Liver disease or a blocked bile duct slows its removal from the body. Your doctor may start low and increase the dose slowly.
    ar: تبطئ أمراض الكبد أو انسداد القنوات الصفراوية تخلص الجسم منه، لذا قد يبدأ طبيبك بجرعة صغيرة ويرفعها ببطء.
    conditionCodes: [K76.9]
  - type: warning
    en: Some people who had face or throat swelling with an ACE inhibitor have had it with a medicine of this group too. Tell your doctor about your reaction.
    ar: بعض من أصيبوا بتورم الوجه أو الحلق من مثبطات الإنزيم المحوّل للأنجيوتنسين أصيبوا به أيضًا مع دواء من مجموعة هذا الدواء. أخبر طبيبك بما حدث لك.
    allergenCodes: [ace-inhibitors]
  - type: precaution
    en: In severe heart failure, it can reduce kidney function. Your doctor may check your blood tests more often.
    ar: قد يضعف وظائف الكلى في حالات قصور القلب الشديد، لذا قد يطلب طبيبك تحاليل دم أكثر.
    conditionCodes: [I50]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Check with your pharmacist before adding digoxin, lithium, potassium, spironolactone, or an ACE inhibitor such as ramipril.
    ar: استشر الصيدلي قبل إضافة ديجوكسين أو الليثيوم أو البوتاسيوم أو سبيرونولاكتون أو دواء للضغط مثل راميبريل.
  - type: adverseReaction
    en: Possible side effects include sinus congestion, back pain and diarrhea.
    ar: من آثاره الجانبية المحتملة احتقان الجيوب الأنفية وألم الظهر والإسهال.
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
    en: Keep it at 20 to 25°C. Leave each tablet in its pack until just before you take it.
    ar: يُحفظ بين 20 و25 درجة مئوية. لا تُخرج القرص من عبوته إلا قبل تناوله مباشرة.
products:
  - { tradeName: Micardis, nameAr: ميكارديس, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '79-68-00' }
  - { tradeName: Micardis, nameAr: ميكارديس, strength: '80 mg', doseForm: tablet, route: oral, registerNumber: '78-68-00' }
  - { tradeName: Micardis Plus, nameAr: ميكارديس بلس, strength: '40/12.5 mg', doseForm: tablet, route: oral, substances: [telmisartan, hydrochlorothiazide], registerNumber: '86-68-05' }
  - { tradeName: Micardis Plus, nameAr: ميكارديس بلس, strength: '80/12.5 mg', doseForm: tablet, route: oral, substances: [telmisartan, hydrochlorothiazide], registerNumber: '87-68-05' }
  - { tradeName: Twynsta, nameAr: توينستا, strength: '80/5 mg', doseForm: tablet, route: oral, substances: [telmisartan, amlodipine], registerNumber: '96-68-14' }
  - { tradeName: Twynsta, nameAr: توينستا, strength: '80/10 mg', doseForm: tablet, route: oral, substances: [telmisartan, amlodipine], registerNumber: '95-68-14' }
