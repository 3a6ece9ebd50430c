code: phenytoin
nameEn: Phenytoin
nameAr: فينيتوين
aliases: [phenytoin sodium, diphenylhydantoin, فنيتوين, فينيتوين الصوديوم]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for phenytoin, DailyMed set 3580e6a8-f7c3-44a0-a1eb-2a84ae589d21; Singapore HealthHub patient leaflet on phenytoin, healthhub.sg; US prescribing information for itraconazole (duration of interactions)
sourceVersion: '2026-05-22'
sections:
  - type: indication
    en: Treats generalized tonic-clonic and complex partial seizures, and prevents seizures during and after brain surgery.
    ar: يعالج نوبات الصرع الكبرى والنوبات الجزئية المعقدة، ويقي من النوبات أثناء جراحات المخ وبعدها.
  - type: dosing
    en: Adults usually take 300 to 400 mg a day in divided doses. Your doctor adjusts the dose using blood levels.
    ar: الجرعة المعتادة للبالغين من 300 إلى 400 ملغ يوميًا على جرعات مقسمة. يضبط طبيبك الجرعة وفق مستواه في الدم.
  - type: contraindication
    en: Not for people who are allergic to phenytoin, a related hydantoin medicine or any of its ingredients.
    ar: لا يناسب من لديه حساسية من فينيتوين أو من أدوية الهيدانتوين الأخرى أو من أحد مكوناته.
  - type: contraindication
    en: Not for people whose liver was ever injured by phenytoin. If any medicine has injured your liver, ask your doctor to check which one it was.
    ar: لا يناسب من سبق أن تضرر كبده بسبب فينيتوين. إذا سبق أن تضرر كبدك من أي دواء فاطلب من طبيبك التحقق من الدواء المسبب.
    conditionCodes: [K71]
    includesHistory: true
  - type: contraindication
    en: Not for use with the HIV medicine delavirdine.
    ar: لا يُستعمل مع ديلافيردين، وهو من أدوية فيروس نقص المناعة البشرية.
  - type: warning
    en: It can cause life-threatening skin reactions, and the HLA-B*1502 gene may raise the risk. Get urgent help for a rash, blisters, fever or swelling of the face.
    ar: قد يسبب تفاعلات جلدية مهددة للحياة، وقد يزيد الجين HLA-B*1502 هذا الخطر. اطلب المساعدة فورًا عند ظهور طفح أو فقاعات أو حمى أو تورم في الوجه.
    conditionCodes: [L51]
    riskFactorTags: [hla-b-1502]
  - type: warning
    en: People who reacted to carbamazepine, phenobarbital or a similar seizure medicine may react to it too. Contact your doctor before taking it.
    ar: قد يتحسس منه من سبق أن تحسس من كاربامازيبين أو فينوباربيتال أو دواء صرع مشابه. تواصل مع طبيبك قبل تناوله.
    allergenCodes: [aromatic-anticonvulsants]
  - type: warning
    en: It can cause birth defects, and can make hormonal birth control fail. Talk to your doctor about pregnancy and contraception before changing anything.
    ar: قد يسبب عيوبًا خلقية، وقد يُفشل وسائل منع الحمل الهرمونية. استشيري طبيبك بشأن الحمل ووسيلة منعه قبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: It can slow the heart, and cardiac arrest has been reported, mostly in people with heart disease. Get urgent help for fainting or a very slow pulse.
    ar: قد يبطئ القلب، وقد سُجلت حالات توقف قلب معظمها لدى مرضى القلب. اطلب المساعدة فورًا عند الإغماء أو بطء النبض الشديد.
    conditionCodes: [R00.1, I44, I49, I50, I25]
  - type: warning
    en: It can harm the liver, and liver disease makes its toxic effects more likely. Call your doctor right away about yellow skin or eyes.
    ar: قد يضر بالكبد، ويزيد مرض الكبد احتمال آثاره السامة. اتصل بطبيبك فورًا عند اصفرار الجلد أو العينين.
    conditionCodes: [K76.9]
  - type: warning
    en: It can occasionally cause a dangerous drop in blood cells. Call your doctor right away about fever, a sore throat, bruising or bleeding.
    ar: قد يسبب أحيانًا نقصًا خطيرًا في خلايا الدم. اتصل بطبيبك فورًا عند الحمى أو التهاب الحلق أو الكدمات أو النزيف.
    conditionCodes: [D61, D70, D69.6]
  - type: warning
    en: Like other seizure medicines, it can cause or worsen depression and suicidal thoughts in a small number of people. Get urgent help if you think of harming yourself.
    ar: قد يسبب الاكتئاب والأفكار الانتحارية أو يزيدها لدى قلة من المرضى، كغيره من أدوية الصرع. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Stopping suddenly can bring on seizures, which may be prolonged. Ask your doctor before any change.
    ar: قد يؤدي التوقف المفاجئ إلى نوبات تشنج قد تطول. استشر طبيبك قبل أي تغيير.
  - type: precaution
    en: Kidney disease raises the active share of it in the blood, so your doctor may measure the free level.
    ar: يرفع مرض الكلى نسبة الجزء الفعال منه في الدم، لذا قد يقيس طبيبك مستواه الحر.
    conditionCodes: [N18, N17]
  - type: precaution
    en: The body clears it more slowly with age, so older adults may need a lower dose.
    ar: يتباطأ تخلص الجسم منه مع التقدم في العمر، لذا قد يحتاج كبار السن إلى جرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It may make porphyria worse. Make sure your doctor knows that you have it.
    ar: قد يزيد البورفيريا سوءًا. تأكد من أن طبيبك يعلم بإصابتك بها.
    conditionCodes: [E80.2]
  - type: precaution
    en: Long-term use can weaken bones. Ask your doctor about bone and vitamin D checks.
    ar: قد يضعف استعماله الطويل العظام. اسأل طبيبك عن فحص العظام وفيتامين د.
    conditionCodes: [M81]
  - type: precaution
    en: Alcohol can raise or lower its level, and St. John's wort can lower it. Tell your doctor if you use either.
    ar: قد يرفع الكحول مستواه أو يخفضه، وقد تخفضه عشبة سانت جون. أخبر طبيبك إذا كنت تتناول أيًا منهما.
    conditionCodes: [F10]
    riskFactorTags: [alcohol, st-johns-wort]
  - type: precaution
    en: It passes into breast milk. Ask your doctor about the benefits and risks of breastfeeding during treatment.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك عن فوائد الرضاعة ومخاطرها أثناء العلاج.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: interaction
    en: It interacts with many medicines, including warfarin, hormonal birth control, antifungals, amiodarone and other seizure medicines. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع أدوية كثيرة، منها وارفارين وموانع الحمل الهرمونية ومضادات الفطريات وأميودارون وأدوية الصرع الأخرى. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: It can cause drowsiness and overgrown gums. Unsteadiness, slurred speech, jerky eye movements or confusion can mean the level is too high, so call your doctor right away.
    ar: قد يسبب النعاس وتضخم اللثة. وقد يدل اختلال التوازن أو ثقل الكلام أو اهتزاز العينين أو التشوش على ارتفاع مستواه، فاتصل بطبيبك فورًا.
  - type: labEffect
    en: It can raise blood sugar, so diabetes may need closer monitoring.
    ar: قد يرفع سكر الدم، لذا قد يحتاج مريض السكري إلى متابعة أدق.
    conditionCodes: [E14]
  - type: food
    en: Tube feeds and similar nutrition drinks can lower its level. Ask your pharmacist how to time them.
    ar: قد تخفض مستواه التغذية الأنبوبية والمشروبات الغذائية المشابهة. اسأل الصيدلي عن تنظيم مواعيدها.
  - type: administration
    en: Capsules, tablets and liquid do not all deliver the same amount. Ask your doctor or pharmacist before switching between them.
    ar: لا تعطي الكبسولات والأقراص والشراب المقدار نفسه دائمًا. استشر طبيبك أو الصيدلي قبل التبديل بينها.
  - type: storage
    en: Keep at 20 to 25°C, away from moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الرطوبة.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
products:
  - { tradeName: Epanutin, nameAr: إيبانوتين, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '11-211-97' }
  - { tradeName: Epanutin, nameAr: إيبانوتين, strength: '30 mg/5 ml', doseForm: liquid, route: oral, registerNumber: '15-110-16' }
  - { tradeName: Phenytin, nameAr: فينيتين, strength: '50 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Phenytin, nameAr: فينيتين, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Ipanten, nameAr: إيبانتين, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
