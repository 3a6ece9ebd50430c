code: cefuroxime
nameEn: Cefuroxime
nameAr: سيفوروكسيم
aliases: [cefuroxime axetil, cefuroxime sodium, سيفيوروكسيم, سيفوروكسيم أكسيتيل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for cefuroxime for injection, DailyMed set 0a145288-733a-4966-b7ae-dc96eb103d8c; US labels for cefuroxime axetil tablets, UK and Polish leaflets for Zinnat, and MIMS product information (excerpts)
sourceVersion: '2025-03-27'
sections:
  - type: indication
    en: A cephalosporin antibiotic for bacterial infections of the throat, sinuses, ear, chest, skin and urinary tract.
    ar: مضاد حيوي من السيفالوسبورينات لعلاج العدوى البكتيرية في الحلق والجيوب الأنفية والأذن والصدر والجلد والمسالك البولية.
  - type: dosing
    en: Adults usually take 250 to 500 mg twice a day for 5 to 10 days. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 250 إلى 500 ملغ مرتين يوميًا لمدة 5 إلى 10 أيام. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who are allergic to any cephalosporin antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من السيفالوسبورينات.
    allergenCodes: [cephalosporins]
  - type: warning
    en: Some people who are allergic to penicillins or related antibiotics also react to this one. Contact your doctor or pharmacist before using it, and describe your reaction.
    ar: بعض من لديهم حساسية من البنسلينات أو المضادات القريبة منها يتحسسون من هذا الدواء أيضًا. تواصل مع الطبيب أو الصيدلي قبل استخدامه، واشرح له ما حدث لك.
    allergenCodes: [penicillins, carbapenems]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18.4, N18.5, N17]
  - type: precaution
    en: It can slow blood clotting in people with liver disease. Your doctor may order a clotting test.
    ar: قد يبطئ تخثر الدم لدى مرضى الكبد. قد يطلب طبيبك تحليلًا للتخثر.
    conditionCodes: [K76.9]
  - type: precaution
    en: It needs extra care in people who have had colitis. Tell your doctor about any bowel inflammation.
    ar: يحتاج إلى حذر أكبر لدى من سبق أن أصيب بالتهاب القولون. أخبر طبيبك بأي التهاب في الأمعاء لديك.
    conditionCodes: [K50, K51]
  - type: precaution
    en: If you are pregnant or breastfeeding, check with your doctor or pharmacist before taking it.
    ar: إن كنتِ حاملًا أو مرضعًا فاستشيري الطبيب أو الصيدلي قبل تناوله.
    conditionCodes: [Z33, Z39.1]
  - type: interaction
    en: Antacids and other medicines that reduce stomach acid lower its absorption. It may weaken birth control pills, and probenecid raises its level.
    ar: تقلل مضادات الحموضة وأدوية خفض حمض المعدة امتصاصه. وقد يُضعف حبوب منع الحمل، ويرفع بروبينسيد مستواه في الدم.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and stomach pain.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء وألم البطن.
  - type: labEffect
    en: It can cause a false sugar result in some urine tests and a positive Coombs blood test. Tell the lab that you use it.
    ar: قد يعطي نتيجة كاذبة للسكر في بعض تحاليل البول، ونتيجة إيجابية في اختبار كومبس للدم. أخبر المختبر بأنك تستخدمه.
  - type: food
    en: It is absorbed best after a meal.
    ar: يكون امتصاصه أفضل بعد الطعام.
  - type: administration
    en: Swallow tablets whole. Tablets and liquid are not equal milligram for milligram, so ask your pharmacist before switching.
    ar: ابلع الأقراص كاملة. لا تتكافأ جرعة الأقراص مع الجرعة نفسها من الشراب، فاسأل الصيدلي قبل التبديل بينهما.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Follow the storage directions on the pack. Ask your pharmacist how long the mixed liquid keeps.
    ar: اتبع تعليمات الحفظ المكتوبة على العبوة. واسأل الصيدلي عن مدة صلاحية الشراب بعد تحضيره.
products:
  - {tradeName: Zinnat, nameAr: زينات, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '2505210753'}
  - {tradeName: Zinnat, nameAr: زينات, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '2505210754'}
  - {tradeName: Zinnat, nameAr: زينات, strength: '125 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '46-276-97'}
  - {tradeName: Zinnat, nameAr: زينات, strength: '250 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '81-276-03'}
  - {tradeName: Zinoximor, nameAr: زينوكسيمور, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '69-277-99'}
  - {tradeName: Cefuzime, nameAr: سيفوزيم, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '172-186-02'}
  - {tradeName: Ceroxim, nameAr: سيروكسيم, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
