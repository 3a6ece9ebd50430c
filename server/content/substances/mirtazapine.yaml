code: mirtazapine
nameEn: Mirtazapine
nameAr: ميرتازابين
aliases: [mirtazapin, مرتازابين]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for mirtazapine, DailyMed set 98ad1917-a094-44f5-a28f-a64a8cfcd887; US prescribing information for RemeronSolTab (Medication Guide), DailyMed set 31f48378-27db-424f-a4c5-82584a553c35
sourceVersion: '2025-08-06'
sections:
  - type: indication
    en: Treats depression in adults.
    ar: يعالج الاكتئاب لدى البالغين.
  - type: dosing
    en: Adults usually start at 15 mg once a day, up to a maximum of 45 mg. Your doctor decides the dose.
    ar: يبدأ البالغون عادة بجرعة 15 ملغ مرة يوميًا، والحد الأقصى 45 ملغ. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for use with an MAO inhibitor (such as selegiline or linezolid) or within 14 days of one. Your doctor will plan any switch between them.
    ar: لا يُستعمل مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد) أو خلال 14 يومًا قبلها أو بعدها. يتولى طبيبك تنظيم الانتقال بينها.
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
    en: It can set off mania in people who have bipolar disorder or a family history of it. Tell your doctor about racing thoughts, unusual energy or little need for sleep.
    ar: قد يثير نوبة هوس لدى المصابين بالاضطراب ثنائي القطب أو من لديهم تاريخ عائلي له. أخبر طبيبك إذا لاحظت تسارع الأفكار أو نشاطًا غير معتاد أو قلة الحاجة إلى النوم.
    conditionCodes: [F31]
    riskFactorTags: [family-bipolar-disorder]
  - type: warning
    en: It can widen the pupils and set off a glaucoma attack in eyes with narrow angles. Get urgent help for eye pain, redness or a sudden change in vision.
    ar: قد يوسّع حدقة العين ويثير نوبة جلوكوما (المياه الزرقاء) لدى من لديهم ضيق في زاوية العين. اطلب المساعدة فورًا عند ألم العين أو احمرارها أو تغير النظر فجأة.
    conditionCodes: [H40.2]
  - type: warning
    en: It can rarely cause a severe skin or allergic reaction. Get urgent help for a rash with fever, blisters, mouth sores, or swelling of the face or throat.
    ar: قد يسبب نادرًا تفاعلًا جلديًا أو تحسسيًا شديدًا. اطلب المساعدة فورًا عند ظهور طفح مع حمى، أو فقاعات جلدية، أو تقرحات في الفم، أو تورم في الوجه أو الحلق.
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can rarely cause a severe drop in white blood cells. Call your doctor right away about fever, a sore throat or other signs of infection.
    ar: قد يسبب نادرًا نقصًا شديدًا في كريات الدم البيضاء. اتصل بطبيبك فورًا عند الحمى أو التهاب الحلق أو غيرهما من علامات العدوى.
    conditionCodes: [D70]
  - type: warning
    en: Changes in heart rhythm (QT prolongation) have been reported, so it needs care with heart disease or long QT in you or your family.
    ar: سُجلت معه تغيرات في نظم القلب (إطالة فترة QT)، لذا يلزم الحذر مع أمراض القلب أو وجود إطالة QT لديك أو في عائلتك.
    conditionCodes: [I45.8, I49, I50]
    riskFactorTags: [family-long-qt]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: Liver disease can raise its level in the body, so your doctor may prescribe a lower dose.
    ar: قد يرفع مرض الكبد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [K76.9]
  - type: precaution
    en: It passes into breast milk. Ask your doctor about the benefits and risks of breastfeeding during treatment.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك عن فوائد الرضاعة ومخاطرها أثناء العلاج.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Stopping suddenly can cause withdrawal symptoms such as dizziness, nausea, anxiety or tingling. Ask your doctor before any change, as the dose is usually lowered gradually.
    ar: قد يسبب التوقف المفاجئ أعراض انسحاب مثل الدوخة والغثيان والقلق والتنميل. استشر طبيبك قبل أي تغيير، فالجرعة تُخفض عادة بالتدريج.
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It can lower blood pressure, which needs care with coronary disease, a past stroke, low blood pressure or dehydration.
    ar: قد يخفض ضغط الدم، لذا يلزم الحذر مع مرض الشرايين التاجية أو سكتة دماغية سابقة أو انخفاض الضغط أو الجفاف.
    conditionCodes: [I25, I64, I95, E86]
  - type: precaution
    en: Moderate or severe kidney disease raises its level in the body, so your doctor may prescribe a lower dose.
    ar: يرفع مرض الكلى المتوسط أو الشديد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [N18.3, N18.4, N18.5]
  - type: precaution
    en: The tablets that dissolve in the mouth contain phenylalanine. Ask your pharmacist which form suits you.
    ar: تحتوي الأقراص التي تذوب في الفم على الفينيل ألانين. اسأل الصيدلي عن الشكل المناسب لك.
    conditionCodes: [E70.0]
  - type: precaution
    en: Studies have not shown a clear risk of birth defects, and untreated depression carries its own risks. Review your treatment with your doctor.
    ar: لم تُظهر الدراسات خطرًا واضحًا للعيوب الخلقية، وللاكتئاب غير المعالج مخاطره. راجعي علاجك مع طبيبك.
    conditionCodes: [Z33]
  - type: interaction
    en: It interacts with MAO inhibitors, other medicines that raise serotonin, sedatives, warfarin, carbamazepine, phenytoin and some antifungals. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين والأدوية الأخرى التي ترفع السيروتونين والمهدئات ووارفارين وكاربامازيبين وفينيتوين وبعض مضادات الفطريات. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are sleepiness, increased appetite, weight gain and dizziness.
    ar: من آثاره الشائعة النعاس وزيادة الشهية وزيادة الوزن والدوخة.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: It can raise cholesterol and triglycerides. Ask your doctor whether you need blood tests.
    ar: قد يرفع الكوليسترول والدهون الثلاثية. اسأل طبيبك هل تحتاج إلى تحاليل دم.
    conditionCodes: [E78]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: It is best taken in the evening before sleep. Let a dissolving tablet melt on your tongue without chewing it.
    ar: يفضل تناوله مساءً قبل النوم. وإذا كان القرص مما يذوب في الفم فاتركه يذوب على لسانك دون مضغ.
  - type: storage
    en: Keep at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
products:
  - { tradeName: Remeron, nameAr: ريميرون, strength: '30 mg', doseForm: tablet, route: oral, registerNumber: '1612200342' }
  - { tradeName: Mirzagen, nameAr: ميرزاجن, strength: '15 mg', doseForm: tablet, route: oral, registerNumber: '202-325-08' }
  - { tradeName: Mirzagen, nameAr: ميرزاجن, strength: '30 mg', doseForm: tablet, route: oral, registerNumber: '201-325-08' }
  - { tradeName: Mirtaza, nameAr: ميرتازا, strength: '15 mg', doseForm: tablet, route: oral, registerNumber: '50-249-17' }
  - { tradeName: Mirtimash, nameAr: ميرتيماش, strength: '30 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
