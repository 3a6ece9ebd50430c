code: gabapentin
nameEn: Gabapentin
nameAr: جابابنتين
aliases: [غابابنتين, جابابينتين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for gabapentin, DailyMed set 97935fd9-1d4a-43b6-a5d9-de994591187b; Health Navigator NZ leaflet
sourceVersion: '2026-11-15'
sections:
  - type: indication
    en: Treats nerve pain after shingles, and is added to other medicines for partial seizures.
    ar: يعالج ألم الأعصاب بعد الحزام الناري، ويُضاف إلى أدوية أخرى لعلاج نوبات الصرع الجزئية.
  - type: dosing
    en: After a gradual start, adults usually take 300 to 600 mg 3 times a day. Your doctor decides the dose.
    ar: بعد البدء التدريجي، يتناول البالغون عادة من 300 إلى 600 ملغ 3 مرات يوميًا. يحدد طبيبك الجرعة المناسبة.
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
    en: It can rarely cause a severe skin or allergic reaction. Get urgent help for a rash with fever, blisters, mouth sores, or swelling of the face or throat.
    ar: قد يسبب نادرًا تفاعلًا جلديًا أو تحسسيًا شديدًا. اطلب المساعدة فورًا عند ظهور طفح مع حمى، أو فقاعات جلدية، أو تقرحات في الفم، أو تورم في الوجه أو الحلق.
  - type: warning
    en: It can dangerously slow breathing in people with lung disease or other breathing problems. Get urgent help for slow or shallow breathing or extreme sleepiness.
    ar: قد يبطئ التنفس بدرجة خطيرة لدى المصابين بأمراض الرئة أو مشكلات التنفس الأخرى. اطلب المساعدة فورًا عند بطء التنفس أو ضعفه أو النعاس الشديد.
    conditionCodes: [J44, J96, G47.3]
  - type: warning
    en: It can be misused and lead to dependence, especially if you have had problems with alcohol or drugs. Take only the prescribed dose and never share it.
    ar: قد يُساء استعماله ويؤدي إلى الاعتماد عليه، خاصة لدى من لديهم تاريخ إدمان للكحول أو المخدرات. التزم بالجرعة الموصوفة ولا تعطه لغيرك.
    conditionCodes: [F10, F19]
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    riskFactorTags: [alcohol]
  - type: precaution
    en: It passes into breast milk. Ask your doctor about the benefits and risks of breastfeeding during treatment.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك عن فوائد الرضاعة ومخاطرها أثناء العلاج.
    conditionCodes: [Z39.1]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Studies in people have not shown more birth defects, but they are limited and animal studies showed harm. Review your treatment with your doctor.
    ar: لم تُظهر الدراسات على البشر زيادة في العيوب الخلقية، لكنها محدودة، وأظهرت دراسات الحيوانات ضررًا. راجعي علاجك مع طبيبك.
    conditionCodes: [Z33]
  - type: precaution
    en: Children can have mood swings, hostility, restlessness or trouble concentrating. Tell the doctor about any change in behavior.
    ar: قد يصاب الأطفال بتقلب المزاج أو العدوانية أو فرط الحركة أو صعوبة التركيز. أخبر الطبيب بأي تغير في السلوك.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: With opioids or other sedatives it can cause heavy drowsiness and slow breathing. Antacids with aluminum or magnesium reduce its absorption, so take it at least 2 hours after them.
    ar: قد يسبب مع المسكنات الأفيونية أو المهدئات الأخرى نعاسًا شديدًا وبطئًا في التنفس. وتقلل مضادات الحموضة المحتوية على الألومنيوم أو المغنيسيوم امتصاصه، فتناوله بعدها بساعتين على الأقل.
  - type: adverseReaction
    en: Common effects are dizziness, sleepiness and swelling of the legs or feet.
    ar: من آثاره الشائعة الدوخة والنعاس وتورم الساقين أو القدمين.
  - type: labEffect
    en: It can make some urine dipstick tests wrongly show protein.
    ar: قد تعطي بعض شرائط فحص البول نتيجة إيجابية كاذبة للبروتين.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Swallow capsules whole with water. For epilepsy, leave no more than 12 hours between doses.
    ar: ابتلع الكبسولات كاملة مع الماء. وفي علاج الصرع لا تترك أكثر من 12 ساعة بين الجرعتين.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep tablets and capsules at 15 to 30°C. Keep the liquid in the refrigerator, at 2 to 8°C.
    ar: تُحفظ الأقراص والكبسولات بين 15 و30 درجة مئوية. ويُحفظ الشراب في الثلاجة بين 2 و8 درجات.
products:
  - { tradeName: Neurontin, nameAr: نيورونتين, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '7-211-97' }
  - { tradeName: Neurontin, nameAr: نيورونتين, strength: '400 mg', doseForm: capsule, route: oral, registerNumber: '9-211-97' }
  - { tradeName: Neuroplex, nameAr: نيوروبلكس, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '198-277-09' }
  - { tradeName: Gaptin, nameAr: جابتين, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Gaptin, nameAr: جابتين, strength: '300 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Gaptin, nameAr: جابتين, strength: '400 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Conventin, nameAr: كونفنتين, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Conventin, nameAr: كونفنتين, strength: '400 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
