code: desloratadine
nameEn: Desloratadine
nameAr: ديسلوراتادين
aliases: [ديسلوراتيدين, دسلوراتادين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for desloratadine, DailyMed set 2a90b899-7746-43dc-ac8a-e754428eb30c
sourceVersion: '2026-11-17'
sections:
  - type: indication
    en: An antihistamine for seasonal and year-round nasal allergies.
    ar: مضاد للهيستامين يخفف أعراض حساسية الأنف الموسمية والدائمة.
  - type: dosing
    en: From age 12 the usual dose is 5 mg once a day. Ask a doctor or pharmacist about younger children.
    ar: الجرعة المعتادة من عمر 12 عامًا 5 ملغ مرة يوميًا. اسأل الطبيب أو الصيدلي عن جرعة الأطفال الأصغر.
  - type: contraindication
    en: Not for people who are allergic to desloratadine or loratadine.
    ar: لا يناسب من لديه حساسية من ديسلوراتادين أو لوراتادين.
    allergenCodes: [loratadine]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: The body may clear it more slowly in liver disease. Ask your doctor whether the dose suits you.
    ar: قد يتخلص الجسم منه ببطء عند وجود مرض في الكبد. اسأل طبيبك إن كانت الجرعة تناسبك.
    conditionCodes: [K76.9]
  - type: precaution
    en: There is too little information on its use in pregnancy. Ask your doctor before taking it.
    ar: المعلومات عن استخدامه أثناء الحمل غير كافية. استشيري طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Taking more than directed can make you sleepy.
    ar: قد يسبب تجاوز الجرعة الموصى بها النعاس.
  - type: interaction
    en: Some medicines, such as erythromycin, ketoconazole and fluoxetine, raise its level, but studies found no important effect on safety.
    ar: ترفع بعض الأدوية مستواه، مثل إريثرومايسين وكيتوكونازول وفلوكسيتين، لكن الدراسات لم تجد لذلك أثرًا مهمًا على السلامة.
  - type: adverseReaction
    en: Common side effects are sore throat, dry mouth, muscle pain, tiredness and sleepiness.
    ar: من آثاره الجانبية الشائعة التهاب الحلق وجفاف الفم وألم العضلات والتعب والنعاس.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: storage
    en: Store at about 25°C, away from light. It is sensitive to heat, so keep it below 30°C.
    ar: يُحفظ في نحو 25 درجة مئوية بعيدًا عن الضوء. يتأثر بالحرارة، فاحفظه في أقل من 30 درجة مئوية.
products:
  - {tradeName: Aerius, nameAr: إيريوس, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '1108210927'}
  - {tradeName: Aerius, nameAr: إيريوس, strength: '2.5 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '1108210928'}
  - {tradeName: Neorin, nameAr: نيورين, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '251-212-09'}
  - {tradeName: Deslor, nameAr: ديسلور, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '124-368-10'}
  - {tradeName: Lorinase-D, nameAr: لورينيز-د, strength: '2.5 mg/120 mg', doseForm: tablet, route: oral, substances: [desloratadine, pseudoephedrine], registerNumber: '2610200242'}
  - {tradeName: Desa, nameAr: ديسا, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
