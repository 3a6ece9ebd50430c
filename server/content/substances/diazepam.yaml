code: diazepam
nameEn: Diazepam
nameAr: ديازيبام
aliases: [ديازبام, دايازيبام]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for diazepam, DailyMed set 554baee5-b171-4452-a50a-41a0946f956c
sourceVersion: '2026-11-20'
sections:
  - type: indication
    en: Relieves anxiety, alcohol withdrawal symptoms and muscle spasm, and is added to other treatment for seizures.
    ar: يخفف القلق وأعراض انسحاب الكحول وتقلص العضلات، ويُضاف إلى علاجات أخرى للتشنجات.
  - type: dosing
    en: Adults usually take 2 to 10 mg, 2 to 4 times a day. Your doctor decides the dose and how long you take it.
    ar: الجرعة المعتادة للبالغين من 2 إلى 10 ملغ، من مرتين إلى 4 مرات يوميًا. يحدد طبيبك الجرعة ومدة العلاج.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people with myasthenia gravis, a disease that weakens the muscles.
    ar: لا يناسب المصابين بالوهن العضلي الوبيل.
    conditionCodes: [G70.0]
  - type: contraindication
    en: Not for people with severe breathing failure or sleep apnea, because it can weaken breathing further.
    ar: لا يناسب المصابين بقصور تنفسي شديد أو انقطاع النفس أثناء النوم، لأنه قد يزيد ضعف التنفس.
    conditionCodes: [J96, G47.3]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with acute narrow-angle glaucoma.
    ar: لا يناسب المصابين بالجلوكوما الحادة ضيقة الزاوية.
    conditionCodes: [H40.2]
  - type: contraindication
    en: Not for babies under 6 months. Older children need a dose set by their doctor and are more prone to agitation with it.
    ar: لا يُعطى للرضع دون 6 أشهر. أما الأطفال الأكبر فيحدد الطبيب جرعتهم، وهم أكثر عرضة للهياج بسببه.
    riskFactorTags: [age-under-12]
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
    en: It needs extra care in depression, where mood can worsen and suicidal thoughts can appear. Get urgent help if you think of harming yourself.
    ar: يلزم الحذر عند استعماله مع الاكتئاب، إذ قد تسوء الحالة المزاجية وتظهر أفكار انتحارية. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: It passes into breast milk, and breastfeeding is not recommended during treatment. Ask your doctor about the best way to feed your baby.
    ar: ينتقل إلى حليب الأم، ولا يُنصح بالرضاعة الطبيعية أثناء العلاج. اسألي طبيبك عن أنسب طريقة لتغذية طفلك.
    conditionCodes: [Z39.1]
  - type: warning
    en: It belongs to the benzodiazepines. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى البنزوديازيبينات. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [benzodiazepines]
  - type: warning
    en: Liver disease slows its removal from the body, and it must not be used if the disease is severe. Ask your doctor whether it suits you.
    ar: يبطئ مرض الكبد تخلص الجسم منه، ولا يجوز استعماله إذا كان المرض شديدًا. اسأل طبيبك هل يناسبك.
    conditionCodes: [K76.9]
  - type: warning
    en: It can slow breathing in long-term lung disease, so doctors use a lower dose. Get urgent help for slow or shallow breathing.
    ar: قد يبطئ التنفس مع أمراض الرئة المزمنة، لذا يصف الطبيب جرعة أقل. اطلب المساعدة فورًا عند بطء التنفس أو ضعفه.
    conditionCodes: [J44]
  - type: warning
    en: It may raise the risk of birth defects, and late in pregnancy it can cause floppiness, breathing problems or withdrawal in the newborn. Talk to your doctor before changing anything.
    ar: قد يزيد خطر العيوب الخلقية، وقد يسبب في أواخر الحمل ارتخاءً أو مشكلات تنفس أو أعراض انسحاب لدى المولود. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: Older or frail people are more sensitive to it and can become very drowsy or unsteady. Doctors start them on a lower dose.
    ar: كبار السن وضعاف البنية أكثر تأثرًا به، وقد يصابون بنعاس شديد أو اختلال في التوازن. لذا يبدأ الطبيب معهم بجرعة أقل.
    riskFactorTags: [age-65-plus, fall-risk]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It is not recommended for treating psychosis and does not replace that treatment.
    ar: لا يُنصح به لعلاج الذهان، ولا يغني عن علاجه.
    conditionCodes: [F20]
  - type: interaction
    en: It adds to the effects of opioids and other sedatives. Omeprazole, fluoxetine and ketoconazole can prolong its effect, and it can raise phenytoin levels.
    ar: يزيد تأثير المسكنات الأفيونية والمهدئات الأخرى. قد يطيل مفعولَه أوميبرازول وفلوكسيتين وكيتوكونازول، وقد يرفع هو مستوى فينيتوين.
  - type: adverseReaction
    en: Common effects are drowsiness, tiredness, muscle weakness and unsteadiness.
    ar: من آثاره الشائعة النعاس والتعب وضعف العضلات واختلال التوازن.
  - type: labEffect
    en: Long-term treatment calls for blood counts and liver tests from time to time.
    ar: يستدعي العلاج الطويل فحص صورة الدم ووظائف الكبد من حين لآخر.
  - type: food
    en: A fatty meal can delay its effect.
    ar: قد تؤخر الوجبة الدسمة بدء مفعوله.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Valium, nameAr: فاليوم, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '180-24-80' }
  - { tradeName: Valium, nameAr: فاليوم, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '182-24-80' }
  - { tradeName: Valium, nameAr: فاليوم, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '184-24-80' }
  - { tradeName: Valium, nameAr: فاليوم, strength: '2 mg/5 ml', doseForm: liquid, route: oral, registerNumber: '188-24-80' }
  - { tradeName: Stesolid, nameAr: ستيسوليد, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '39-49-81' }
  - { tradeName: Valinil, nameAr: فالينيل, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Neuril, nameAr: نيوريل, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
