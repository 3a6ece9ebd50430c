code: apixaban
nameEn: Apixaban
nameAr: أبيكسابان
aliases: [ابكسابان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for apixaban, DailyMed set e9481622-7cc6-418a-acb6-c5450daae9b0; EU package leaflet for Eliquis, contraindications (third-party excerpts); UK Eliquis safety information for prescribers
sourceVersion: '2026-08-17'
sections:
  - type: indication
    en: Prevents stroke in atrial fibrillation, and treats or prevents clots in the legs and lungs, including after hip or knee replacement.
    ar: يقي من السكتة الدماغية في الرجفان الأذيني، ويعالج جلطات الساقين والرئتين أو يقي منها، ومن ذلك بعد استبدال الورك أو الركبة.
  - type: dosing
    en: Usually 2.5 or 5 mg twice a day; a new clot is treated with 10 mg twice a day for the first week. Your doctor decides the dose.
    ar: الجرعة المعتادة 2.5 أو 5 ملغ مرتين يوميًا، وتُعالج الجلطة الحديثة بجرعة 10 ملغ مرتين يوميًا في الأسبوع الأول. يحدد طبيبك الجرعة.
  - type: contraindication
    en: Not for people who have had a severe allergic reaction to apixaban.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من أبيكسابان.
    allergenCodes: [apixaban]
  - type: contraindication
    en: Not for people who are bleeding now, for example in the stomach, bowel or brain, because it makes bleeding harder to control.
    ar: لا يناسب من لديه نزيف حالي، كنزيف المعدة أو الأمعاء أو الدماغ، لأنه يجعل إيقاف النزيف أصعب.
    conditionCodes: [R58, K92.2, I61]
  - type: contraindication
    en: Not for people with severe liver disease, which adds to the risk of bleeding. Contact your doctor before changing anything.
    ar: لا يناسب المصابين بمرض كبدي شديد، لأنه يزيد خطر النزيف. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people at high risk of a major bleed from a current or recent ulcer, esophageal varices or an aneurysm. Contact your doctor before changing anything.
    ar: لا يناسب المعرضين لنزيف شديد بسبب قرحة حالية أو حديثة، أو دوالي المريء، أو تمدد في أحد الشرايين. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K27, I85, I71, I67.1]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: Serious bleeding is more likely if you have a bleeding disorder or low platelets. Make sure your doctor knows.
    ar: يزداد احتمال النزيف الخطير إذا كان لديك اضطراب نزفي أو نقص في الصفائح. تأكد من أن طبيبك على علم بذلك.
    conditionCodes: [D68.9, D69.6]
  - type: warning
    en: It increases bleeding during surgery and dental work. Tell the surgeon or dentist well ahead, so they can plan your doses with your doctor.
    ar: يزيد النزف أثناء العمليات وعلاج الأسنان. أخبر الجراح أو طبيب الأسنان مبكرًا ليرتب جرعاتك مع طبيبك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: A spinal or epidural needle can cause bleeding around the spine and lasting paralysis. Tell the team beforehand, and get urgent help for back pain, numbness or weak legs afterward.
    ar: قد يسبب البزل القطني أو التخدير النصفي نزيفًا حول النخاع وشللًا دائمًا. أخبر الفريق الطبي مسبقًا، واطلب المساعدة فورًا إذا شعرت بعده بألم في الظهر أو خدر أو ضعف في الساقين.
    riskFactorTags: [spinal-procedure]
  - type: warning
    en: Ending treatment early raises the risk of stroke and clots. Talk to your doctor before any break, and refill before you run out.
    ar: إنهاء العلاج قبل أوانه يزيد خطر السكتة الدماغية والجلطات. استشر طبيبك قبل أي انقطاع، وجدد الدواء قبل نفاده.
  - type: warning
    en: Not recommended in antiphospholipid syndrome, especially the triple-positive form, because clots return more often than with warfarin. Ask your doctor.
    ar: لا يُنصح به في متلازمة أضداد الفوسفوليبيد، خاصة النوع ثلاثي الإيجابية، لأن الجلطات تتكرر معه أكثر من الوارفارين. استشر طبيبك.
    conditionCodes: [D68.6]
  - type: warning
    en: Little is known about its use in pregnancy, and it can cause bleeding during pregnancy and birth. Talk to your doctor promptly if you are pregnant or planning to be.
    ar: المعلومات عن استخدامه في الحمل قليلة، وقد يسبب نزيفًا أثناء الحمل والولادة. راجعي طبيبك سريعًا إذا كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: Not recommended with an artificial heart valve, because it has not been shown to be safe and effective there. Contact your heart doctor promptly.
    ar: لا يُنصح به لمن لديه صمام قلب صناعي، إذ لم تثبت سلامته وفعاليته في هذه الحالة. تواصل مع طبيب القلب سريعًا.
    conditionCodes: [Z95.2]
  - type: warning
    en: Breastfeeding is not recommended with this medicine, because it may pass into milk. Ask your doctor about your options.
    ar: لا يُنصح بالرضاعة الطبيعية مع هذا الدواء لأنه قد ينتقل إلى الحليب. اسألي طبيبك عن الخيارات المتاحة.
    conditionCodes: [Z39.1]
  - type: warning
    en: St. John's wort lowers the level of this medicine and can keep it from working. Ask your doctor or pharmacist before combining them.
    ar: عشبة سانت جون تخفض مستوى هذا الدواء وقد تُفقده فعاليته. استشر الطبيب أو الصيدلي قبل الجمع بينهما.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: Liver disease can add to the risk of bleeding, and this medicine is not recommended when it is severe. Ask your doctor.
    ar: مرض الكبد قد يزيد خطر النزيف، ولا يُنصح بهذا الدواء إذا كان المرض شديدًا. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: In atrial fibrillation, it is approved only when a heart valve problem is not the cause. With a narrowed mitral valve, contact your heart doctor promptly.
    ar: لا يُعتمد للرجفان الأذيني إلا إذا لم يكن سببه مرضًا في صمامات القلب. إذا كان لديك تضيّق في الصمام التاجي فتواصل مع طبيب القلب سريعًا.
    conditionCodes: [I05.0]
  - type: precaution
    en: Reduced kidney function can call for a lower dose, depending on your age and weight. Ask your doctor to check.
    ar: ضعف وظائف الكلى قد يستدعي جرعة أقل بحسب عمرك ووزنك. اطلب من طبيبك التحقق من ذلك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: In atrial fibrillation, a weight of 60 kg or less calls for a lower dose if you are also 80 or older or have weak kidneys. Ask your doctor to check.
    ar: في الرجفان الأذيني، يستدعي وزن 60 كغ فأقل جرعة أقل إذا بلغت 80 عامًا أو كان لديك ضعف في الكلى. اطلب من طبيبك التحقق من ذلك.
    riskFactorTags: [low-body-weight]
  - type: interaction
    en: Aspirin, anti-inflammatory painkillers, other blood thinners and some antidepressants add to bleeding. Itraconazole raises its level; rifampicin, carbamazepine and phenytoin lower it.
    ar: الأسبرين والمسكنات المضادة للالتهاب ومميعات الدم الأخرى وبعض مضادات الاكتئاب تزيد النزف. ويرفع إيتراكونازول مستواه، بينما يخفضه ريفامبيسين وكاربامازيبين وفينيتوين.
  - type: adverseReaction
    en: Bleeding is the main side effect, such as easy bruising or heavier periods.
    ar: النزيف أبرز آثاره الجانبية، كسهولة ظهور الكدمات أو غزارة الدورة الشهرية.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: If you remember the same day, take the missed dose then and keep to your twice-daily schedule. Never double a dose.
    ar: إذا تذكرت الجرعة المنسية في اليوم نفسه فتناولها، ثم تابع مرتين يوميًا كالمعتاد. لا تضاعف الجرعة.
  - type: administration
    en: If swallowing is hard, the tablet can be crushed into water or apple juice and taken right away.
    ar: إذا صعب البلع فيمكن سحق القرص في الماء أو عصير التفاح وتناوله فورًا.
products:
  - { tradeName: Eliquis, nameAr: إليكويس, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '2-5550-20' }
  - { tradeName: Eliquis, nameAr: إليكويس, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '1-5550-20' }
  - { tradeName: Paquix, nameAr: باكويكس, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '47-5286-20' }
  - { tradeName: Paquix, nameAr: باكويكس, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '49-5286-20' }
  - { tradeName: Apixatrack, nameAr: أبيكساتراك, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Elimbosis, nameAr: إليمبوسيس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
