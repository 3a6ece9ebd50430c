code: irbesartan
nameEn: Irbesartan
nameAr: إربيسارتان
aliases: [إيربيسارتان, إربسارتان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for irbesartan, DailyMed set 7885b2a8-be4e-48ab-8113-4e6ab791eb98; US prescribing information for losartan (angioedema), DailyMed set 9949448f-c3b9-44ee-94ed-c1aca8c90f39; EU package leaflet for Karvea
sourceVersion: '2026-08-24'
sections:
  - type: indication
    en: Treats high blood pressure, and kidney damage in people who have both type 2 diabetes and high blood pressure.
    ar: يعالج ارتفاع ضغط الدم، واعتلال الكلى لدى المصابين بالسكري من النوع الثاني مع ارتفاع الضغط.
  - type: dosing
    en: Adults usually take 150 mg once a day, up to 300 mg; some start at 75 mg. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين 150 ملغ مرة يوميًا وقد تصل إلى 300 ملغ، ويبدأ بعضهم بجرعة 75 ملغ. طبيبك هو من يحدد جرعتك.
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
    en: Check with your pharmacist before adding potassium, spironolactone, lithium, painkillers such as ibuprofen, or an ACE inhibitor such as lisinopril.
    ar: استشر الصيدلي قبل إضافة البوتاسيوم أو سبيرونولاكتون أو الليثيوم أو مسكنات مثل إيبوبروفين أو دواء للضغط مثل ليسينوبريل.
  - type: adverseReaction
    en: Possible side effects include tiredness, diarrhea and heartburn.
    ar: من آثاره الجانبية المحتملة التعب والإسهال وحرقة المعدة.
  - type: labEffect
    en: It can raise potassium and creatinine in blood tests, so your doctor may check both from time to time.
    ar: قد يرفع البوتاسيوم والكرياتينين في تحاليل الدم، لذا قد يفحصهما طبيبك من حين لآخر.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Leave out the missed dose and take the next one at the usual time. Never take two doses together.
    ar: اترك الجرعة المنسية وتناول التالية في موعدها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Aprovel, nameAr: أبروفيل, strength: '150 mg', doseForm: tablet, route: oral, registerNumber: '12-540-17' }
  - { tradeName: Aprovel, nameAr: أبروفيل, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '13-540-17' }
  - { tradeName: Irbetel, nameAr: إربيتل, strength: '150 mg', doseForm: tablet, route: oral, registerNumber: '306-212-14' }
  - { tradeName: X-Tension, nameAr: إكس تنشن, strength: '150 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: CoAprovel, nameAr: كوأبروفيل, strength: '150/12.5 mg', doseForm: tablet, route: oral, substances: [irbesartan, hydrochlorothiazide], registerNumber: '5-244-03' }
  - { tradeName: CoAprovel, nameAr: كوأبروفيل, strength: '300/12.5 mg', doseForm: tablet, route: oral, substances: [irbesartan, hydrochlorothiazide], registerNumber: '1-5143-18' }
  - { tradeName: Aprovasc, nameAr: أبروفاسك, strength: '150/5 mg', doseForm: tablet, route: oral, substances: [irbesartan, amlodipine], registerNumber: '1-5307-19' }
  - { tradeName: Aprovasc, nameAr: أبروفاسك, strength: '300/5 mg', doseForm: tablet, route: oral, substances: [irbesartan, amlodipine], registerNumber: '3-5307-19' }
