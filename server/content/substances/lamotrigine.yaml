code: lamotrigine
nameEn: Lamotrigine
nameAr: لاموتريجين
aliases: [lamotrigin, لاموترجين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for lamotrigine, DailyMed set 3e2c9a35-6a39-41d7-ad84-3c0bb8894b09; US prescribing information for immediate-release lamotrigine, DailyMed set d7e3572d-56fe-4727-2bb4-013ccca22678
sourceVersion: '2025-10-10'
sections:
  - type: indication
    en: Treats epilepsy, and is also used for bipolar disorder in adults.
    ar: يعالج الصرع، ويُستعمل أيضًا للاضطراب ثنائي القطب لدى البالغين.
  - type: dosing
    en: It often starts at 25 mg a day and is raised over weeks, for epilepsy to between 100 and 500 mg a day. Your doctor sets the dose according to your other medicines.
    ar: يبدأ غالبًا بجرعة 25 ملغ يوميًا وتُرفع خلال أسابيع، لتصل في الصرع إلى ما بين 100 و500 ملغ يوميًا. يحدد طبيبك الجرعة بحسب أدويتك الأخرى.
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
    en: It can cause a life-threatening rash, mostly in the first 8 weeks, and more often in children, with valproate or with the HLA-B*1502 gene. Get urgent help for any rash, blisters or mouth sores.
    ar: قد يسبب طفحًا جلديًا مهددًا للحياة، غالبًا في أول 8 أسابيع، ويزداد احتماله لدى الأطفال ومع فالبروات ولدى حاملي الجين HLA-B*1502. اطلب المساعدة فورًا عند أي طفح أو فقاعات أو تقرحات في الفم.
    conditionCodes: [L51]
    riskFactorTags: [age-under-18, hla-b-1502]
  - type: warning
    en: A rash is more likely if you have had an allergy or rash with another seizure medicine. Contact your doctor before taking it.
    ar: يزداد احتمال الطفح الجلدي إذا سبق أن أصبت بحساسية أو طفح من دواء آخر للصرع. تواصل مع طبيبك قبل تناوله.
    allergenCodes: [aromatic-anticonvulsants]
  - type: warning
    en: It can rarely cause a severe immune reaction or meningitis. Get urgent help for fever with swollen glands, or a severe headache with a stiff neck.
    ar: قد يسبب نادرًا تفاعلًا مناعيًا شديدًا أو التهاب السحايا. اطلب المساعدة فورًا عند الحمى مع تورم الغدد، أو الصداع الشديد مع تيبس الرقبة.
  - type: warning
    en: It could cause a dangerous heart rhythm in people with significant heart disease. Get urgent help for fainting or a fast, slow or irregular heartbeat.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب لدى المصابين بمرض قلبي مؤثر. اطلب المساعدة فورًا عند الإغماء أو تسارع النبض أو بطئه أو اضطرابه.
    conditionCodes: [I50, I25, I44, I49, I45.8, I42, I35.0, Z95.2]
  - type: precaution
    en: Liver disease can raise its level in the body, so your doctor may prescribe a lower dose.
    ar: قد يرفع مرض الكبد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [K76.9]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Studies have not shown more birth defects, but your dose may need adjusting during pregnancy and after birth. Ask your doctor for closer follow-up.
    ar: لم تُظهر الدراسات زيادة في العيوب الخلقية، لكن جرعتك قد تحتاج إلى تعديل أثناء الحمل وبعد الولادة. اطلبي من طبيبك متابعة أدق.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and can cause sleepiness, poor sucking or pauses in a baby's breathing. Ask your doctor how to monitor your baby.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع نعاسًا أو ضعفًا في الرضاعة أو توقفًا مؤقتًا في التنفس. اسألي طبيبك عن كيفية مراقبة طفلك.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Valproate raises its level and the risk of rash. Carbamazepine, phenytoin, rifampicin and birth control pills with estrogen lower its level.
    ar: يرفع فالبروات مستواه ويزيد خطر الطفح الجلدي. ويخفض مستواه كاربامازيبين وفينيتوين وريفامبيسين وحبوب منع الحمل المحتوية على الإستروجين.
  - type: adverseReaction
    en: Common effects are dizziness, tremor, double vision, nausea, vomiting and poor balance.
    ar: من آثاره الشائعة الدوخة والرعشة وازدواج الرؤية والغثيان والقيء واختلال التوازن.
  - type: labEffect
    en: It can make a rapid urine drug screen wrongly show phencyclidine.
    ar: قد يعطي فحص البول السريع للمخدرات نتيجة إيجابية كاذبة للفينسيكليدين.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Follow your dose schedule exactly, because raising the dose too fast makes a serious rash more likely.
    ar: التزم بجدول الجرعات بدقة، لأن رفع الجرعة بسرعة يزيد احتمال الطفح الخطير.
  - type: missedDose
    en: Take a missed dose when you remember unless the next is almost due, and never take two together. After several missed days, call your doctor before restarting, as you may need to build up slowly again.
    ar: تناول الجرعة الفائتة عندما تتذكرها ما لم يقترب موعد التالية، ولا تتناول جرعتين معًا. إذا انقطعت عنه عدة أيام فاتصل بطبيبك قبل استئنافه، فقد يلزم التدرج من جديد.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Lamictal, nameAr: لاميكتال, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '63-276-02' }
  - { tradeName: Lamictal, nameAr: لاميكتال, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '66-276-02' }
  - { tradeName: Lamictal, nameAr: لاميكتال, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '65-276-02' }
  - { tradeName: Loxol, nameAr: لوكسول, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '148-334-11' }
  - { tradeName: Lamotrine, nameAr: لاموترين, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lamotrine, nameAr: لاموترين, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lamotrine, nameAr: لاموترين, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
