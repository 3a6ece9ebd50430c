code: olmesartan
nameEn: Olmesartan
nameAr: أولميسارتان
aliases: [olmesartan medoxomil, أولميسارتان ميدوكسوميل, أولمسارتان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for olmesartan, DailyMed set dc3f1fd4-5578-4c5d-be7b-12e3f8f3e7df; US prescribing information for losartan (angioedema), DailyMed set 9949448f-c3b9-44ee-94ed-c1aca8c90f39; UK and Swiss product information for Olmetec
sourceVersion: '2025-09-23'
sections:
  - type: indication
    en: Treats high blood pressure.
    ar: يعالج ارتفاع ضغط الدم.
  - type: dosing
    en: Adults usually take 20 mg once a day, up to 40 mg. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين 20 ملغ مرة يوميًا، وقد تصل إلى 40 ملغ. طبيبك هو من يحدد جرعتك.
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
    en: It can cause severe, lasting diarrhea with weight loss, even years after starting. Contact your doctor if this happens.
    ar: قد يسبب إسهالًا شديدًا مستمرًا مع نقص الوزن، ولو بعد سنوات من بدء العلاج. تواصل مع طبيبك إذا حدث ذلك.
  - type: warning
    en: Some people who had face or throat swelling with an ACE inhibitor have had it with a medicine of this group too. Tell your doctor about your reaction.
    ar: بعض من أصيبوا بتورم الوجه أو الحلق من مثبطات الإنزيم المحوّل للأنجيوتنسين أصيبوا به أيضًا مع دواء من مجموعة هذا الدواء. أخبر طبيبك بما حدث لك.
    allergenCodes: [ace-inhibitors]
  - type: precaution
    en: In severe heart failure, it can reduce kidney function. Your doctor may check your blood tests more often.
    ar: قد يضعف وظائف الكلى في حالات قصور القلب الشديد، لذا قد يطلب طبيبك تحاليل دم أكثر.
    conditionCodes: [I50]
  - type: precaution
    en: Diabetes makes high potassium more likely with this medicine, so you may need extra blood tests. People with diabetes must not combine it with aliskiren.
    ar: يزيد السكري احتمال ارتفاع البوتاسيوم مع هذا الدواء، فقد تحتاج إلى تحاليل إضافية. ولا يجوز لمرضى السكري الجمع بينه وبين أليسكيرين.
    conditionCodes: [E14]
  - type: precaution
    en: It is approved from age 6, and can harm the developing kidneys of babies under 1 year. The child's doctor sets the dose by weight.
    ar: يُعتمد استخدامه من عمر 6 سنوات، وقد يضر بنمو الكلى لدى الرضّع دون السنة. يحدد طبيب الطفل الجرعة حسب الوزن.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: Liver disease can raise its level in your blood. Ask your doctor whether the dose suits you.
    ar: قد يرفع مرض الكبد مستواه في الدم. اسأل طبيبك إن كانت الجرعة تناسبك.
    conditionCodes: [K76.9]
  - type: interaction
    en: Check with your pharmacist before adding potassium, spironolactone, lithium, painkillers such as ibuprofen, or an ACE inhibitor such as lisinopril.
    ar: استشر الصيدلي قبل إضافة البوتاسيوم أو سبيرونولاكتون أو الليثيوم أو مسكنات مثل إيبوبروفين أو دواء للضغط مثل ليسينوبريل.
  - type: adverseReaction
    en: Dizziness is the most common side effect.
    ar: الدوخة أكثر آثاره الجانبية شيوعًا.
  - type: labEffect
    en: It can raise potassium and creatinine in blood tests, so your doctor may check both from time to time.
    ar: قد يرفع البوتاسيوم والكرياتينين في تحاليل الدم، لذا قد يفحصهما طبيبك من حين لآخر.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: storage
    en: Keep it at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Olmetec, nameAr: أولميتك, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '25-370-06' }
  - { tradeName: Olmetec, nameAr: أولميتك, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '24-370-06' }
  - { tradeName: Erastapex, nameAr: إيراستابكس, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Erastapex, nameAr: إيراستابكس, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Olmetec Plus, nameAr: أولميتك بلس, strength: '20/12.5 mg', doseForm: tablet, route: oral, substances: [olmesartan, hydrochlorothiazide], registerNumber: '40-370-08' }
  - { tradeName: Olmetec Plus, nameAr: أولميتك بلس, strength: '40/12.5 mg', doseForm: tablet, route: oral, substances: [olmesartan, hydrochlorothiazide], registerNumber: '41-370-08' }
  - { tradeName: Sevikar, nameAr: سيفيكار, strength: '20/5 mg', doseForm: tablet, route: oral, substances: [olmesartan, amlodipine], registerNumber: '49-370-13' }
  - { tradeName: Sevikar, nameAr: سيفيكار, strength: '40/10 mg', doseForm: tablet, route: oral, substances: [olmesartan, amlodipine], registerNumber: '48-370-13' }
  - { tradeName: Sevikar HCT, nameAr: سيفيكار إتش سي تي, strength: '40/5/12.5 mg', doseForm: tablet, route: oral, substances: [olmesartan, amlodipine, hydrochlorothiazide], registerNumber: '72-370-16' }
