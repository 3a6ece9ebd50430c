code: aciclovir
nameEn: Aciclovir
nameAr: أسيكلوفير
aliases: [acyclovir, acyclovir (aciclovir), acyclovir sodium, أسايكلوفير]
assessedAdministrationRoutes: [oral, topical]
sourceRef: US prescribing information for acyclovir tablets, DailyMed set 7fdeb609-24c4-5024-52c3-6a32bc7f3fcc; UK product information for Zovirax Cold Sore Cream (excerpt); Zovirax cream patient information (US and Ireland; excerpts); US label for valacyclovir (missed dose)
sourceVersion: '2025-11-20'
sections:
  - type: indication
    en: An antiviral for shingles, chickenpox and genital herpes. It does not cure herpes.
    ar: مضاد للفيروسات يعالج الحزام الناري والجدري المائي والهربس التناسلي، لكنه لا يقضي على الهربس نهائيًا.
  - type: indication
    en: An antiviral cream for cold sores on the lips and face.
    ar: كريم مضاد للفيروسات لعلاج قروح البرد (الهربس) على الشفتين والوجه.
    routes: [topical]
  - type: dosing
    en: Adult doses range from 200 to 800 mg, two to five times a day, depending on the infection. Your doctor sets the dose.
    ar: تتراوح جرعة البالغين بين 200 و800 ملغ، من مرتين إلى خمس مرات يوميًا حسب نوع العدوى. يحدد الطبيب الجرعة.
    routes: [oral]
  - type: dosing
    en: Apply five times a day, about every 4 hours while awake, for at least 4 days. See a doctor if the sore remains after 10 days.
    ar: يُدهن خمس مرات يوميًا، كل 4 ساعات تقريبًا أثناء اليقظة، لمدة 4 أيام على الأقل. راجع الطبيب إن بقيت القرحة بعد 10 أيام.
    routes: [topical]
  - type: contraindication
    en: Not for people who are allergic to aciclovir or valaciclovir.
    ar: لا يناسب من لديه حساسية من أسيكلوفير أو فالاسيكلوفير.
    routes: [oral, topical]
    allergenCodes: [valaciclovir]
  - type: warning
    en: It can harm the kidneys and builds up when they are weak or you are dehydrated. Ask your doctor about the dose and how much to drink.
    ar: قد يضر بالكلى، ويتراكم عند ضعفها أو عند الجفاف. اسأل طبيبك عن الجرعة وكمية السوائل المناسبة.
    conditionCodes: [N18, N17, E86]
  - type: warning
    en: A rare, serious blood and kidney disorder has occurred in people with weak immunity. Get urgent help for unusual bruising or much less urine.
    ar: حدث اضطراب نادر وخطير في الدم والكلى لدى بعض ضعاف المناعة. اطلب المساعدة فورًا عند ظهور كدمات غير معتادة أو قلة البول الشديدة.
    conditionCodes: [D84.9, B24, Z94]
  - type: warning
    en: The cream is not recommended for self-treatment when immunity is weak. See your doctor about any cold sore.
    ar: لا يُنصح بالعلاج الذاتي بالكريم عند ضعف المناعة. راجع طبيبك عند ظهور قرحة البرد.
    conditionCodes: [D84.9, B24, Z94]
    routes: [topical]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: precaution
    en: Older adults are more prone to confusion, drowsiness and kidney problems with it. Report these promptly.
    ar: كبار السن أكثر عرضة معه للتشوش الذهني والنعاس ومشكلات الكلى. أبلغ الطبيب سريعًا عند حدوثها.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: In pregnancy it is used when the benefit outweighs the possible risk to the baby. Ask your doctor before changing anything.
    ar: يُستخدم أثناء الحمل إذا فاقت فائدته الخطر المحتمل على الجنين. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: If you are pregnant or breastfeeding, ask your doctor or pharmacist before using the cream.
    ar: إن كنتِ حاملًا أو مرضعًا فاستشيري الطبيب أو الصيدلي قبل استخدام الكريم.
    conditionCodes: [Z33, Z39.1]
    routes: [topical]
  - type: interaction
    en: Medicines that strain the kidneys add to its risks. Probenecid raises its level.
    ar: تزداد مخاطره مع الأدوية التي تجهد الكلى. ويرفع بروبينسيد مستواه في الدم.
  - type: adverseReaction
    en: Side effects include nausea, vomiting and dizziness.
    ar: من آثاره الجانبية الغثيان والقيء والدوخة.
  - type: adverseReaction
    en: The cream can cause stinging, itching, and dry or flaky skin.
    ar: قد يسبب الكريم لسعًا وحكة وجفافًا أو تقشرًا في الجلد.
    routes: [topical]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: administration
    en: It works best when started at the first symptoms. Drink enough fluids during treatment.
    ar: يكون أنفع عند البدء به مع أول الأعراض. اشرب ما يكفي من السوائل أثناء العلاج.
    routes: [oral]
  - type: administration
    en: Wash your hands before and after use. Keep the cream out of your eyes and the inside of your mouth.
    ar: اغسل يديك قبل الاستخدام وبعده. لا تضع الكريم في العينين ولا داخل الفم.
    routes: [topical]
  - type: missedDose
    en: Take a missed dose when you remember. Never double the next dose.
    ar: تناول الجرعة المنسية حين تتذكرها. لا تضاعف الجرعة التالية.
    routes: [oral]
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
    routes: [oral]
  - type: storage
    en: Store the cream below 25°C.
    ar: يُحفظ الكريم في حرارة أقل من 25 درجة مئوية.
    routes: [topical]
products:
  - {tradeName: Zovirax, nameAr: زوفيراكس, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '69-276-02'}
  - {tradeName: Zovirax, nameAr: زوفيراكس, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '77-276-03'}
  - {tradeName: Zovirax, nameAr: زوفيراكس, strength: '800 mg', doseForm: tablet, route: oral, registerNumber: '78-276-03'}
  - {tradeName: Zovirax, nameAr: زوفيراكس, strength: '200 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '165-276-20'}
  - {tradeName: Zovirax, nameAr: زوفيراكس, strength: '5%', doseForm: cream, route: topical, registerNumber: '174-276-20'}
  - {tradeName: Clovir, nameAr: كلوفير, strength: '5%', doseForm: cream, route: topical, registerNumber: '39-212-95'}
  - {tradeName: Lovir, nameAr: لوفير, strength: '400 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
