code: pregabalin
nameEn: Pregabalin
nameAr: بريجابالين
aliases: [بريغابالين, بريجابلين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for pregabalin, DailyMed set d4734e7d-5079-455e-8ff5-8f4539c998a9
sourceVersion: '2026-11-15'
sections:
  - type: indication
    en: Treats nerve pain from diabetes, shingles or spinal cord injury, and fibromyalgia. It is also added to other medicines for partial seizures.
    ar: يعالج ألم الأعصاب الناتج عن السكري أو الحزام الناري أو إصابة الحبل الشوكي، والألم العضلي الليفي. ويُضاف إلى أدوية أخرى لعلاج نوبات الصرع الجزئية.
  - type: dosing
    en: Adults usually start at 150 mg a day in 2 or 3 doses, up to 300 or 600 mg a day depending on the condition. Your doctor decides the dose.
    ar: يبدأ البالغون عادة بجرعة 150 ملغ يوميًا على مرتين أو 3 مرات، وقد تصل إلى 300 أو 600 ملغ يوميًا بحسب الحالة. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: warning
    en: Like other seizure medicines, it can cause or worsen depression and suicidal thoughts in a small number of people. Get urgent help if you think of harming yourself.
    ar: قد يسبب الاكتئاب والأفكار الانتحارية أو يزيدها لدى قلة من المرضى، كغيره من أدوية الصرع. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Stopping suddenly can bring on seizures, which may be prolonged. Ask your doctor before any change.
    ar: قد يؤدي التوقف المفاجئ إلى نوبات تشنج قد تطول. استشر طبيبك قبل أي تغيير.
  - type: warning
    en: It can dangerously slow breathing in people with lung disease or other breathing problems. Get urgent help for slow or shallow breathing or extreme sleepiness.
    ar: قد يبطئ التنفس بدرجة خطيرة لدى المصابين بأمراض الرئة أو مشكلات التنفس الأخرى. اطلب المساعدة فورًا عند بطء التنفس أو ضعفه أو النعاس الشديد.
    conditionCodes: [J44, J96, G47.3]
  - type: warning
    en: It can be misused and lead to dependence, especially if you have had problems with alcohol or drugs. Take only the prescribed dose and never share it.
    ar: قد يُساء استعماله ويؤدي إلى الاعتماد عليه، خاصة لدى من لديهم تاريخ إدمان للكحول أو المخدرات. التزم بالجرعة الموصوفة ولا تعطه لغيرك.
    conditionCodes: [F10, F19]
  - type: warning
    en: It passes into breast milk, and breastfeeding is not recommended during treatment. Ask your doctor about the best way to feed your baby.
    ar: ينتقل إلى حليب الأم، ولا يُنصح بالرضاعة الطبيعية أثناء العلاج. اسألي طبيبك عن أنسب طريقة لتغذية طفلك.
    conditionCodes: [Z39.1]
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can cause swelling of the face, mouth or throat, so it needs care if you have had this before. Get urgent help for swelling or trouble breathing.
    ar: قد يسبب تورم الوجه أو الفم أو الحلق، لذا يلزم الحذر إذا سبق أن أصبت بذلك. اطلب الإسعاف عند التورم أو صعوبة التنفس.
    conditionCodes: [T78.3]
  - type: warning
    en: Studies suggest it may slightly raise the risk of birth defects. Talk to your doctor before changing anything.
    ar: تشير الدراسات إلى أنه قد يزيد خطر العيوب الخلقية زيادة طفيفة. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It can cause swelling of the legs and weight gain, which needs care in heart failure. Tell your doctor if either happens.
    ar: قد يسبب تورم الساقين وزيادة الوزن، لذا يلزم الحذر مع قصور القلب. أخبر طبيبك إذا حدث أي منهما.
    conditionCodes: [I50]
  - type: interaction
    en: With opioids or other sedatives it can cause heavy drowsiness and dangerously slow breathing. Ask your pharmacist before adding any medicine.
    ar: قد يسبب مع المسكنات الأفيونية أو المهدئات الأخرى نعاسًا شديدًا وبطئًا خطيرًا في التنفس. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are dizziness, sleepiness, blurred vision, dry mouth, weight gain, swollen hands or feet and trouble concentrating.
    ar: من آثاره الشائعة الدوخة والنعاس وتشوش الرؤية وجفاف الفم وزيادة الوزن وتورم اليدين أو القدمين وصعوبة التركيز.
  - type: labEffect
    en: It can lower the platelet count. Tell your doctor about unusual bruising or bleeding.
    ar: قد يخفض عدد الصفائح الدموية. أخبر طبيبك عند حدوث كدمات أو نزيف غير معتاد.
    conditionCodes: [D69.6]
  - type: labEffect
    en: It can raise the muscle enzyme creatine kinase. Tell your doctor about unexplained muscle pain or weakness.
    ar: قد يرفع إنزيم العضلات (كرياتين كيناز). أخبر طبيبك عند ألم العضلات أو ضعفها بلا سبب واضح.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Lyrica, nameAr: ليريكا, strength: '50 mg', doseForm: capsule, route: oral, registerNumber: '12-892-13' }
  - { tradeName: Lyrica, nameAr: ليريكا, strength: '75 mg', doseForm: capsule, route: oral, registerNumber: '14-892-13' }
  - { tradeName: Lyrica, nameAr: ليريكا, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '15-892-13' }
  - { tradeName: Lyrica, nameAr: ليريكا, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '16-892-13' }
  - { tradeName: Nervax, nameAr: نيرفاكس, strength: '75 mg', doseForm: capsule, route: oral, registerNumber: '226-277-12' }
  - { tradeName: Nervax, nameAr: نيرفاكس, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '227-277-12' }
  - { tradeName: Lyrolin, nameAr: ليرولين, strength: '75 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
