code: fluoxetine
nameEn: Fluoxetine
nameAr: فلوكسيتين
aliases: [fluoxetine hydrochloride, fluoxetine hcl, فلوكستين, فلوأوكسيتين]
assessedAdministrationRoutes: [oral]
washoutDays: 35
sourceRef: US prescribing information for fluoxetine, DailyMed set c88f33ed-6dfb-4c5e-bc01-d8e36dd97299
sourceVersion: '2026-01-08'
sections:
  - type: indication
    en: Treats depression, obsessive-compulsive disorder, bulimia and panic disorder.
    ar: يعالج الاكتئاب والوسواس القهري والشره العصبي واضطراب الهلع.
  - type: dosing
    en: For depression, adults usually take 20 mg a day, up to a maximum of 80 mg a day. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين في الاكتئاب 20 ملغ يوميًا، والحد الأقصى 80 ملغ يوميًا. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for use with pimozide, thioridazine or an MAO inhibitor (such as selegiline or linezolid). Doctors leave 14 days after an MAO inhibitor before starting it, and 5 weeks after it before starting one.
    ar: لا يُستعمل مع بيموزيد أو ثيوريدازين أو مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد). ينتظر الطبيب 14 يومًا بعد هذه المثبطات قبل بدئه، و5 أسابيع بعده قبل بدئها.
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
    en: Use late in pregnancy can cause breathing or feeding problems in the newborn and heavier bleeding after birth. Untreated depression also carries risks, so talk to your doctor before changing anything.
    ar: قد يسبب استعماله في أواخر الحمل مشكلات في تنفس المولود أو رضاعته، ويزيد النزيف بعد الولادة. وللاكتئاب غير المعالج مخاطره أيضًا، فاستشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: A rash can be the first sign of a serious allergic reaction. Call your doctor right away about a rash or hives, and get urgent help for swelling or trouble breathing.
    ar: قد يكون الطفح الجلدي أول علامات حساسية خطيرة. اتصل بطبيبك فورًا عند ظهور طفح أو شرى، واطلب الإسعاف عند التورم أو صعوبة التنفس.
  - type: warning
    en: It can disturb heart rhythm (QT prolongation). The risk is higher with heart problems, low potassium or magnesium, slow breakdown of the medicine, or long QT or sudden cardiac death in the family.
    ar: قد يسبب اضطراب نظم القلب (إطالة فترة QT). يزداد الخطر مع أمراض القلب، أو نقص البوتاسيوم أو المغنيسيوم، أو بطء استقلاب الدواء، أو وجود تاريخ عائلي لإطالة QT أو الموت القلبي المفاجئ.
    conditionCodes: [I45.8, I49, I21, I50, R00.1, E87.6, E83.4]
    riskFactorTags: [family-long-qt, family-sudden-cardiac-death, cyp2d6-poor-metabolizer]
  - type: warning
    en: It belongs to the SSRI antidepressants, like sertraline and paroxetine. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى مضادات الاكتئاب من فئة SSRI، مثل سيرترالين وباروكسيتين. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [ssris]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It passes into breast milk, and some babies become irritable, feed poorly or gain too little weight. Ask your doctor what to watch for while breastfeeding.
    ar: ينتقل إلى حليب الأم، وقد يسبب لبعض الرضع تهيجًا أو ضعفًا في الرضاعة أو بطئًا في زيادة الوزن. اسألي طبيبك عما ينبغي مراقبته أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Alcohol is best avoided during treatment with this medicine. Tell your doctor if you drink.
    ar: يُنصح بتجنب الكحول أثناء العلاج بهذا الدواء. أخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: precaution
    en: Liver disease slows its removal from the body, so your doctor may prescribe a lower or less frequent dose.
    ar: يبطئ مرض الكبد تخلص الجسم منه، لذا قد يصف طبيبك جرعة أقل أو على فترات أبعد.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can reduce appetite and weight, which matters more if you are underweight. Ask your doctor about tracking your weight.
    ar: قد يقلل الشهية والوزن، وهذا أهم لدى من يعانون النحافة. اسأل طبيبك عن متابعة وزنك.
    riskFactorTags: [low-body-weight]
  - type: interaction
    en: It interacts with medicines that raise serotonin, thin the blood or affect heart rhythm, and raises the levels of several others. Interactions can continue for 5 weeks after the last dose.
    ar: يتداخل مع الأدوية التي ترفع السيروتونين أو تميّع الدم أو تؤثر في نظم القلب، ويرفع مستوى أدوية أخرى عديدة. وقد تستمر التداخلات 5 أسابيع بعد آخر جرعة.
  - type: adverseReaction
    en: Common effects are nausea, diarrhea, lower appetite, dry mouth, sleep changes, nervousness, tremor, sweating and sexual problems.
    ar: من آثاره الشائعة الغثيان والإسهال وضعف الشهية وجفاف الفم واضطراب النوم والتوتر والرعشة والتعرق والمشكلات الجنسية.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: In diabetes it can lower blood sugar, so your doctor may need to review your diabetes medicines when it is started or stopped.
    ar: قد يخفض سكر الدم لدى مرضى السكري، لذا قد يحتاج طبيبك إلى مراجعة أدوية السكري عند بدئه أو إيقافه.
    conditionCodes: [E14]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: It is usually taken in the morning. Higher doses may be prescribed in two parts, morning and noon.
    ar: يؤخذ عادة في الصباح. وقد توصف الجرعات الأعلى مقسمة بين الصباح والظهر.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at 15 to 30°C, away from light.
    ar: يُحفظ بين 15 و30 درجة مئوية بعيدًا عن الضوء.
products:
  - { tradeName: Prozac, nameAr: بروزاك, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '2-5396-19' }
  - { tradeName: Flozak, nameAr: فلوزاك, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '66-325-02' }
  - { tradeName: Salipax, nameAr: ساليباكس, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '11-222-01' }
  - { tradeName: Philozac, nameAr: فيلوزاك, strength: '20 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Flutin, nameAr: فلوتين, strength: '20 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Psycholanz, nameAr: سيكولانز, strength: '6/25 mg', doseForm: capsule, route: oral, substances: [olanzapine, fluoxetine], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
