code: zolpidem
nameEn: Zolpidem
nameAr: زولبيديم
aliases: [zolpidem tartrate, zolpidem hemitartrate, زولبيدم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for zolpidem, DailyMed set 404c858c-89ac-4c9d-8a96-8702a28e6e76; US prescribing information for immediate-release zolpidem, DailyMed set 747949c5-2c91-4909-8a07-71b6826f8e97; UK product information for Stilnoct (2019)
sourceVersion: '2025-04-15'
sections:
  - type: indication
    en: Treats insomnia for a short time.
    ar: يعالج الأرق لفترة قصيرة.
  - type: dosing
    en: With regular tablets, women start at 5 mg and men at 5 or 10 mg, once a night and never more than 10 mg. Your doctor decides the dose.
    ar: جرعة البداية من الأقراص العادية 5 ملغ للنساء و5 أو 10 ملغ للرجال، مرة واحدة ليلًا ودون تجاوز 10 ملغ. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people who have sleepwalked or done other things while not fully awake after taking zolpidem. If this has happened to you for any reason, contact your doctor before taking it.
    ar: لا يناسب من سبق أن مشى أثناء النوم أو قام بأفعال دون وعي كامل بعد تناول زولبيديم. إذا حدث لك ذلك لأي سبب فتواصل مع طبيبك قبل تناوله.
    conditionCodes: [F51.3]
    includesHistory: true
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
    en: It can be misused and lead to dependence, especially if you have had problems with alcohol or drugs. Take only the prescribed dose and never share it.
    ar: قد يُساء استعماله ويؤدي إلى الاعتماد عليه، خاصة لدى من لديهم تاريخ إدمان للكحول أو المخدرات. التزم بالجرعة الموصوفة ولا تعطه لغيرك.
    conditionCodes: [F10, F19]
  - type: warning
    en: It needs extra care in depression, where mood can worsen and suicidal thoughts can appear. Get urgent help if you think of harming yourself.
    ar: يلزم الحذر عند استعماله مع الاكتئاب، إذ قد تسوء الحالة المزاجية وتظهر أفكار انتحارية. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can make you walk, drive or do other things while not fully awake, which can cause serious injury or death. If this happens, contact your doctor right away, before the next dose.
    ar: قد يجعلك تمشي أو تقود أو تقوم بأفعال أخرى دون وعي كامل، مما قد يؤدي إلى إصابة خطيرة أو الوفاة. إذا حدث ذلك فاتصل بطبيبك فورًا قبل الجرعة التالية.
  - type: warning
    en: It can impair driving the next morning, even if you feel awake. Ask your doctor when it is safe to drive.
    ar: قد يضعف قدرتك على القيادة في صباح اليوم التالي حتى لو شعرت باليقظة. اسأل طبيبك متى تكون القيادة آمنة.
    riskFactorTags: [driving]
  - type: warning
    en: It can weaken breathing in people with lung disease. Get urgent help for slow or shallow breathing.
    ar: قد يُضعف التنفس لدى المصابين بأمراض الرئة. اطلب مساعدة عاجلة إذا أصبح التنفس بطيئًا أو سطحيًا.
    conditionCodes: [J44]
  - type: warning
    en: Liver disease slows its removal, so doctors lower the dose. They avoid it in severe liver disease, where it can cause serious confusion.
    ar: يبطئ مرض الكبد تخلص الجسم منه، لذا يخفض الطبيب الجرعة. ويتجنبه في مرض الكبد الشديد لأنه قد يسبب تشوشًا ذهنيًا خطيرًا.
    conditionCodes: [K76.9]
  - type: warning
    en: It can rarely cause swelling of the tongue or throat. Get urgent help for swelling or trouble breathing.
    ar: قد يسبب نادرًا تورم اللسان أو الحلق. اطلب الإسعاف عند التورم أو صعوبة التنفس.
  - type: warning
    en: Use late in pregnancy can leave the newborn very sleepy, with weak breathing. Talk to your doctor about your treatment.
    ar: قد يسبب استعماله في أواخر الحمل خمولًا شديدًا للمولود وضعفًا في تنفسه. استشيري طبيبك بشأن علاجك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and may make a baby sleepy or feed poorly. Talk to your doctor before breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع نعاسًا أو ضعفًا في الرضاعة. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Older or frail people are more sensitive to it and can become very drowsy or unsteady. Doctors start them on a lower dose.
    ar: كبار السن وضعاف البنية أكثر تأثرًا به، وقد يصابون بنعاس شديد أو اختلال في التوازن. لذا يبدأ الطبيب معهم بجرعة أقل.
    riskFactorTags: [age-65-plus, fall-risk]
  - type: precaution
    en: It is not recommended for anyone under 18.
    ar: لا يُنصح به لمن هم دون سن 18.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: St. John's wort can lower its level and weaken its effect. Tell your doctor if you take it.
    ar: قد تخفض عشبة سانت جون مستواه وتضعف مفعوله. أخبر طبيبك إذا كنت تتناولها.
    riskFactorTags: [st-johns-wort]
  - type: interaction
    en: Opioids and other sedatives add to its effects. Ketoconazole raises its level and rifampicin lowers it.
    ar: تزيد تأثيرَه المسكنات الأفيونية والمهدئات الأخرى. ويرفع كيتوكونازول مستواه، بينما يخفضه ريفامبيسين.
  - type: adverseReaction
    en: Common effects are headache, dizziness and next-day sleepiness. Stopping suddenly can cause withdrawal symptoms.
    ar: من آثاره الشائعة الصداع والدوخة والنعاس في اليوم التالي. وقد يسبب التوقف المفاجئ أعراض انسحاب.
  - type: food
    en: It works more slowly if taken with or right after a meal.
    ar: يتأخر مفعوله إذا أُخذ مع الوجبة أو بعدها مباشرة.
  - type: administration
    en: Take it just before bed, when you have 7 to 8 hours to sleep. Never take a second dose on the same night.
    ar: تناوله قبل النوم مباشرة عندما يتاح لك من 7 إلى 8 ساعات للنوم. لا تتناول جرعة ثانية في الليلة نفسها.
  - type: missedDose
    en: Take it only if you can still stay in bed for 7 to 8 hours. Never take a second dose in the same night.
    ar: تناوله فقط إذا كان بإمكانك البقاء في الفراش من 7 إلى 8 ساعات. لا تتناول جرعة ثانية في الليلة نفسها.
  - type: storage
    en: Keep at room temperature, no warmer than 25°C.
    ar: يُحفظ في درجة حرارة الغرفة بما لا يتجاوز 25 درجة مئوية.
products:
  - { tradeName: Zolonia, nameAr: زولونيا, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '374-212-18' }
  - { tradeName: Zolonia, nameAr: زولونيا, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '375-212-18' }
  - { tradeName: Zolpigen, nameAr: زولبيجن, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '168-325-05' }
  - { tradeName: Zodium, nameAr: زوديوم, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
