code: alprazolam
nameEn: Alprazolam
nameAr: ألبرازولام
aliases: [البرازولم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for alprazolam, DailyMed set bb5cf72e-3a41-41a8-9a38-80f974eca33f; Polish package leaflet and UK summary of product characteristics for Xanax (excerpts)
sourceVersion: '2024-04-15'
sections:
  - type: indication
    en: Treats generalized anxiety for a short time, and panic disorder, in adults.
    ar: يعالج لدى البالغين القلق العام لفترة قصيرة واضطراب الهلع.
  - type: dosing
    en: For anxiety, adults usually start at 0.25 to 0.5 mg 3 times a day, up to 4 mg a day. Your doctor decides the dose and how long you take it.
    ar: يبدأ البالغون عادة في القلق بجرعة من 0.25 إلى 0.5 ملغ 3 مرات يوميًا، وبحد أقصى 4 ملغ يوميًا. يحدد طبيبك الجرعة ومدة العلاج.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this or any other benzodiazepine.
    ar: لا يناسب من سبق أن أصيب بحساسية منه أو من أي دواء آخر من البنزوديازيبينات.
    allergenCodes: [benzodiazepines]
  - type: contraindication
    en: Not for use with medicines that strongly slow its breakdown, such as ketoconazole, itraconazole or clarithromycin.
    ar: لا يُستعمل مع الأدوية التي تبطئ استقلابه بشدة، مثل كيتوكونازول وإيتراكونازول وكلاريثرومايسين.
  - type: contraindication
    en: Not for people with myasthenia gravis, a disease that weakens the muscles.
    ar: لا يناسب المصابين بالوهن العضلي الوبيل، وهو مرض يُضعف العضلات.
    conditionCodes: [G70.0]
  - type: contraindication
    en: Not for people with severe breathing failure or sleep apnea, because it can weaken breathing further.
    ar: لا يناسب المصابين بقصور تنفسي شديد أو انقطاع النفس أثناء النوم، لأنه قد يزيد ضعف التنفس.
    conditionCodes: [J96, G47.3]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: warning
    en: With alcohol, opioid painkillers or other sedatives it can cause deep sedation, slow breathing, coma or death. Get urgent help if someone is hard to wake or breathing slowly.
    ar: قد يسبب مع الكحول أو المسكنات الأفيونية أو المهدئات الأخرى نعاسًا عميقًا أو بطء التنفس أو الغيبوبة أو الوفاة. اطلب الإسعاف إذا صعب إيقاظ المريض أو تباطأ تنفسه.
    riskFactorTags: [alcohol]
  - type: warning
    en: It can be misused and lead to dependence, especially if you have had problems with alcohol or drugs. Take only the prescribed dose and never share it.
    ar: قد يُساء استعماله ويؤدي إلى الاعتماد عليه، خاصة لدى من لديهم تاريخ إدمان للكحول أو المخدرات. التزم بالجرعة الموصوفة ولا تعطه لغيرك.
    conditionCodes: [F10, F19]
  - type: warning
    en: Stopping suddenly or cutting the dose quickly can cause dangerous withdrawal, including seizures. Ask your doctor before any change.
    ar: قد يسبب التوقف المفاجئ أو خفض الجرعة بسرعة أعراض انسحاب خطيرة، منها التشنجات. استشر طبيبك قبل أي تغيير.
  - type: warning
    en: It can dangerously slow breathing in people with lung disease or other breathing problems. Get urgent help for slow or shallow breathing or extreme sleepiness.
    ar: قد يبطئ التنفس بدرجة خطيرة لدى المصابين بأمراض الرئة أو مشكلات التنفس الأخرى. اطلب المساعدة فورًا عند بطء التنفس أو ضعفه أو النعاس الشديد.
    conditionCodes: [J44]
  - type: warning
    en: It needs extra care in depression, where mood can worsen and suicidal thoughts can appear. Get urgent help if you think of harming yourself.
    ar: يلزم الحذر عند استعماله مع الاكتئاب، إذ قد تسوء الحالة المزاجية وتظهر أفكار انتحارية. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Use late in pregnancy can leave the newborn very sleepy, with weak breathing or withdrawal symptoms. Talk to your doctor before changing anything.
    ar: قد يسبب استعماله في أواخر الحمل خمولًا شديدًا للمولود أو ضعفًا في تنفسه أو أعراض انسحاب. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It passes into breast milk, and breastfeeding is not recommended during treatment. Ask your doctor about the best way to feed your baby.
    ar: ينتقل إلى حليب الأم، ولا يُنصح بالرضاعة الطبيعية أثناء العلاج. اسألي طبيبك عن أنسب طريقة لتغذية طفلك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Liver disease can raise its level in the body, so your doctor may prescribe a lower dose.
    ar: قد يرفع مرض الكبد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [K76.9]
  - type: precaution
    en: Older or frail people are more sensitive to it and can become very drowsy or unsteady. Doctors start them on a lower dose.
    ar: كبار السن وضعاف البنية أكثر تأثرًا به، وقد يصابون بنعاس شديد أو اختلال في التوازن. لذا يبدأ الطبيب معهم بجرعة أقل.
    riskFactorTags: [age-65-plus, fall-risk]
  - type: precaution
    en: Its safety and benefit in children have not been established. Ask the doctor before giving it to a child.
    ar: لم تثبت سلامته وفائدته لدى الأطفال. استشر الطبيب قبل إعطائه لطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Episodes of mania have been reported with it. Tell your doctor about racing thoughts, unusual energy or little need for sleep.
    ar: سُجلت معه نوبات هوس. أخبر طبيبك إذا لاحظت تسارع الأفكار أو نشاطًا غير معتاد أو قلة الحاجة إلى النوم.
    conditionCodes: [F31]
  - type: precaution
    en: It needs extra care when the kidneys are weak. Ask your doctor whether your dose is suitable.
    ar: يلزم الحذر عند استعماله مع ضعف الكلى. اسأل طبيبك هل تناسبك الجرعة.
    conditionCodes: [N18]
  - type: interaction
    en: It interacts with opioids and other sedatives, some antifungals and antibiotics, carbamazepine and digoxin. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع المسكنات الأفيونية والمهدئات الأخرى وبعض مضادات الفطريات والمضادات الحيوية وكاربامازيبين وديجوكسين. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are drowsiness, lightheadedness, poor coordination, low blood pressure, slurred speech and changes in sex drive.
    ar: من آثاره الشائعة النعاس والدوار وضعف التناسق الحركي وانخفاض الضغط وثقل الكلام وتغير الرغبة الجنسية.
  - type: administration
    en: Regular tablets are taken in divided doses through the day. Tell your doctor if anxiety returns between doses.
    ar: تؤخذ الأقراص العادية على جرعات مقسمة خلال اليوم. أخبر طبيبك إذا عاد القلق بين الجرعات.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Xanax, nameAr: زاناكس, strength: '0.25 mg', doseForm: tablet, route: oral, registerNumber: '1-828-11' }
  - { tradeName: Xanax, nameAr: زاناكس, strength: '0.5 mg', doseForm: tablet, route: oral, registerNumber: '2-828-11' }
  - { tradeName: Xanax, nameAr: زاناكس, strength: '1 mg', doseForm: tablet, route: oral, registerNumber: '3-828-11' }
  - { tradeName: Zolam, nameAr: زولام, strength: '0.25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Zolam, nameAr: زولام, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Restolam, nameAr: ريستولام, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
