code: paroxetine
nameEn: Paroxetine
nameAr: باروكسيتين
aliases: [paroxetine hcl, paroxetine hydrochloride, paroxetine hydrochloride hemihydrate, باروكستين]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for paroxetine, DailyMed set ef3b5cbe-f9e1-c1ac-79da-cfe14e3a7e7e; US prescribing information for Paxil (Medication Guide), DailyMed set 65ee7ef8-cc68-41d1-cc8b-c01a056409a9
sourceVersion: '2026-09-29'
sections:
  - type: indication
    en: Treats depression, obsessive-compulsive disorder, panic disorder, social and generalized anxiety, and post-traumatic stress in adults.
    ar: يعالج لدى البالغين الاكتئاب والوسواس القهري واضطراب الهلع والقلق الاجتماعي والقلق العام واضطراب ما بعد الصدمة.
  - type: dosing
    en: With regular tablets, adults usually take 20 mg a day, up to 50 or 60 mg depending on the condition. Controlled-release doses differ, and your doctor decides yours.
    ar: الجرعة المعتادة للبالغين من الأقراص العادية 20 ملغ يوميًا، وقد تصل إلى 50 أو 60 ملغ بحسب الحالة. تختلف جرعات الأقراص ممتدة المفعول، ويحدد طبيبك جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for use with an MAO inhibitor (such as selegiline or linezolid) or within 14 days of one. Your doctor will plan any switch between them.
    ar: لا يُستعمل مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد) أو خلال 14 يومًا قبلها أو بعدها. يتولى طبيبك تنظيم الانتقال بينها.
  - type: contraindication
    en: Not for use with certain medicines that affect heart rhythm (QT prolongation), because it raises their levels. Ask your pharmacist to check your medicines.
    ar: لا يُستعمل مع بعض الأدوية التي تؤثر في نظم القلب (تطيل فترة QT)، لأنه يرفع مستواها. اطلب من الصيدلي مراجعة أدويتك.
  - type: warning
    en: Antidepressants can increase suicidal thoughts, mainly under age 25 and in the first months or after a dose change. Get urgent help if your mood worsens or you think of harming yourself.
    ar: قد تزيد مضادات الاكتئاب الأفكار الانتحارية، خاصة دون سن 25 وفي الأشهر الأولى أو بعد تغيير الجرعة. اطلب المساعدة فورًا إذا ساءت حالتك المزاجية أو فكرت في إيذاء نفسك.
    conditionCodes: [R45.8]
    riskFactorTags: [age-under-18]
  - type: warning
    en: It can cause serotonin syndrome, especially with St. John's wort or other medicines that raise serotonin. Get urgent help for agitation with fever, sweating, a racing heart or stiff, twitching muscles.
    ar: قد يسبب متلازمة السيروتونين، خاصة مع عشبة سانت جون أو الأدوية الأخرى التي ترفع السيروتونين. اطلب المساعدة فورًا عند حدوث هياج مع حمى أو تعرق أو تسارع في النبض أو تيبس العضلات وارتعاشها.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: It makes bleeding more likely, especially with aspirin, anti-inflammatory painkillers or blood thinners. Tell your doctor about any bleeding problem or unusual bruising.
    ar: يزيد احتمال النزيف، خاصة مع الأسبرين أو المسكنات المضادة للالتهاب أو مميعات الدم. أخبر طبيبك بأي مشكلة نزيف أو كدمات غير معتادة.
    conditionCodes: [D68.9, R58]
  - type: warning
    en: It can set off mania in people who have bipolar disorder or a family history of it. Tell your doctor about racing thoughts, unusual energy or little need for sleep.
    ar: قد يثير نوبة هوس لدى المصابين بالاضطراب ثنائي القطب أو من لديهم تاريخ عائلي له. أخبر طبيبك إذا لاحظت تسارع الأفكار أو نشاطًا غير معتاد أو قلة الحاجة إلى النوم.
    conditionCodes: [F31]
    riskFactorTags: [family-bipolar-disorder]
  - type: warning
    en: It can widen the pupils and set off a glaucoma attack in eyes with narrow angles. Get urgent help for eye pain, redness or a sudden change in vision.
    ar: قد يوسّع حدقة العين ويثير نوبة جلوكوما (المياه الزرقاء) لدى من لديهم ضيق في زاوية العين. اطلب المساعدة فورًا عند ألم العين أو احمرارها أو تغير النظر فجأة.
    conditionCodes: [H40.2]
  - type: warning
    en: Use in early pregnancy raises the risk of heart defects in the baby, and later use can cause problems in the newborn. Talk to your doctor soon, before changing anything.
    ar: يزيد استعماله في بداية الحمل خطر عيوب القلب لدى الجنين، وقد يسبب استعماله في أواخره مشكلات للمولود. استشيري طبيبك قريبًا وقبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It passes into breast milk, and some babies become irritable, feed poorly or gain too little weight. Ask your doctor what to watch for while breastfeeding.
    ar: ينتقل إلى حليب الأم، وقد يسبب لبعض الرضع تهيجًا أو ضعفًا في الرضاعة أو بطئًا في زيادة الوزن. اسألي طبيبك عما ينبغي مراقبته أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Stopping suddenly can cause withdrawal symptoms such as dizziness, nausea, anxiety or tingling. Ask your doctor before any change, as the dose is usually lowered gradually.
    ar: قد يسبب التوقف المفاجئ أعراض انسحاب مثل الدوخة والغثيان والقلق والتنميل. استشر طبيبك قبل أي تغيير، فالجرعة تُخفض عادة بالتدريج.
  - type: precaution
    en: It may make tamoxifen, a breast cancer medicine, less effective. Tell your doctor if you take it.
    ar: قد يقلل فعالية تاموكسيفين المستعمل لسرطان الثدي. أخبر طبيبك إذا كنت تتناوله.
    conditionCodes: [C50]
  - type: precaution
    en: Medicines of this kind have been linked to broken bones. Tell your doctor if you have weak bones or unexplained bone pain.
    ar: ارتبطت أدوية هذه الفئة بكسور العظام. أخبر طبيبك إذا كانت لديك هشاشة في العظام أو ألم فيها بلا سبب واضح.
    conditionCodes: [M81]
  - type: precaution
    en: Severe kidney disease raises its level in the body, so doctors use a lower dose.
    ar: يرفع مرض الكلى الشديد مستواه في الجسم، لذا يصف الطبيب جرعة أقل.
    conditionCodes: [N18.4, N18.5]
  - type: precaution
    en: Liver disease can raise its level in the body, so your doctor may prescribe a lower dose.
    ar: قد يرفع مرض الكبد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Alcohol is best avoided during treatment with this medicine. Tell your doctor if you drink.
    ar: يُنصح بتجنب الكحول أثناء العلاج بهذا الدواء. أخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: interaction
    en: It interacts with MAO inhibitors, other medicines that raise serotonin, blood thinners and tamoxifen, and raises the levels of several medicines. Ask your pharmacist before adding any.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين والأدوية الأخرى التي ترفع السيروتونين ومميعات الدم وتاموكسيفين، ويرفع مستوى أدوية عديدة. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are nausea, sleepiness, dizziness, trouble sleeping, dry mouth, constipation, sweating, tremor and sexual problems.
    ar: من آثاره الشائعة الغثيان والنعاس والدوخة والأرق وجفاف الفم والإمساك والتعرق والرعشة والمشكلات الجنسية.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Take it once a day, in the morning.
    ar: يؤخذ مرة واحدة يوميًا في الصباح.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
products:
  - { tradeName: Seroxat, nameAr: سيروكسات, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '2306210824' }
  - { tradeName: Seroxat CR, nameAr: سيروكسات سي آر, strength: '12.5 mg', doseForm: tablet, route: oral, registerNumber: '2312200355' }
  - { tradeName: Seroxat CR, nameAr: سيروكسات سي آر, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '2312200356' }
  - { tradeName: Paxitab, nameAr: باكسيتاب, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '249-277-12' }
  - { tradeName: Paroxat, nameAr: باروكسات, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '247-212-08' }
  - { tradeName: Xandol, nameAr: زاندول, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Paxetin, nameAr: باكستين, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
