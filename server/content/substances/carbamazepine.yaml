code: carbamazepine
nameEn: Carbamazepine
nameAr: كاربامازيبين
aliases: [carbamazepin, كاربامازبين, كربامازيبين]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for carbamazepine, DailyMed set 8d409411-aa9f-4f3a-a52c-fbcb0c3ec053; Tegretol contraindications as reproduced at fdlist.com, and Singapore prescribing information for Apo-Carbamazepine, MIMS; US label for itraconazole (duration of interactions); Package leaflet for Tegretol
sourceVersion: '2026-08-20'
sections:
  - type: indication
    en: Treats some types of epilepsy, and the facial nerve pain called trigeminal neuralgia.
    ar: يعالج بعض أنواع الصرع وألم العصب الخامس (ثلاثي التوائم).
  - type: dosing
    en: For epilepsy, adults usually start at 200 mg twice a day, raised gradually to 800 to 1200 mg a day. Your doctor decides the dose.
    ar: يبدأ البالغون عادة في الصرع بجرعة 200 ملغ مرتين يوميًا، وتُرفع تدريجيًا إلى ما بين 800 و1200 ملغ يوميًا. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who are allergic to carbamazepine or to a tricyclic antidepressant such as amitriptyline.
    ar: لا يناسب من لديه حساسية من كاربامازيبين أو من مضادات الاكتئاب ثلاثية الحلقات مثل أميتريبتيلين.
    allergenCodes: [tricyclic-antidepressants]
  - type: contraindication
    en: Not for people who have ever had bone marrow suppression.
    ar: لا يناسب من سبق أن أصيب بتثبيط نخاع العظم.
    conditionCodes: [D61]
    includesHistory: true
  - type: contraindication
    en: Not for use with nefazodone, with an MAO inhibitor (such as selegiline), or within 14 days after an MAO inhibitor.
    ar: لا يُستعمل مع نيفازودون، ولا مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين) أو خلال 14 يومًا بعدها.
  - type: contraindication
    en: Not for people with heart block, because it can slow the heart's signals further. Contact your doctor before changing anything.
    ar: لا يناسب المصابين بإحصار القلب، لأنه قد يزيد بطء التوصيل الكهربائي فيه. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [I44]
  - type: contraindication
    en: Not for people who have had porphyria of the liver, because it can set off an attack. Contact your doctor before changing anything.
    ar: لا يناسب من سبق أن أصيب بالبورفيريا الكبدية، لأنه قد يثير نوبة منها. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [E80.2]
    includesHistory: true
  - type: warning
    en: It can cause life-threatening skin reactions, and doctors avoid it in people with the HLA-B*1502 gene. Get urgent help for a rash, blisters, mouth sores or fever.
    ar: قد يسبب تفاعلات جلدية مهددة للحياة، ويتجنبه الأطباء لدى حاملي الجين HLA-B*1502. اطلب المساعدة فورًا عند ظهور طفح أو فقاعات أو تقرحات في الفم أو حمى.
    conditionCodes: [L51]
    riskFactorTags: [hla-b-1502]
  - type: warning
    en: People who reacted to phenytoin, phenobarbital or a similar seizure medicine may react to it too. Contact your doctor before taking it.
    ar: قد يتحسس منه من سبق أن تحسس من فينيتوين أو فينوباربيتال أو دواء صرع مشابه. تواصل مع طبيبك قبل تناوله.
    allergenCodes: [aromatic-anticonvulsants]
  - type: warning
    en: It can rarely cause a dangerous drop in blood cells, so blood counts are needed. Call your doctor right away about fever, a sore throat, bruising or bleeding.
    ar: قد يسبب نادرًا نقصًا خطيرًا في خلايا الدم، لذا يلزم فحص صورة الدم. اتصل بطبيبك فورًا عند الحمى أو التهاب الحلق أو الكدمات أو النزيف.
    conditionCodes: [D70, D69.5, D69.6]
  - type: warning
    en: It can cause birth defects such as spina bifida, and can make hormonal birth control fail. Talk to your doctor about pregnancy and contraception before changing anything.
    ar: قد يسبب عيوبًا خلقية مثل السنسنة المشقوقة، وقد يُفشل وسائل منع الحمل الهرمونية. استشيري طبيبك بشأن الحمل ووسيلة منعه قبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: It can slow the heart's electrical signals and needs careful assessment if you have heart disease. Get urgent help for fainting or a very slow pulse.
    ar: قد يبطئ التوصيل الكهربائي في القلب، ويلزم تقييم دقيق إذا كان لديك مرض قلبي. اطلب المساعدة فورًا عند الإغماء أو بطء النبض الشديد.
    conditionCodes: [I49, I50, I25]
  - type: warning
    en: It can harm the liver, so liver disease needs careful assessment and regular tests. Call your doctor right away about yellow skin or eyes.
    ar: قد يضر بالكبد، لذا يستلزم مرض الكبد تقييمًا دقيقًا وتحاليل منتظمة. اتصل بطبيبك فورًا عند اصفرار الجلد أو العينين.
    conditionCodes: [K76.9]
  - type: warning
    en: Like other seizure medicines, it can cause or worsen depression and suicidal thoughts in a small number of people. Get urgent help if you think of harming yourself.
    ar: قد يسبب الاكتئاب والأفكار الانتحارية أو يزيدها لدى قلة من المرضى، كغيره من أدوية الصرع. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Stopping suddenly can bring on seizures, which may be prolonged. Ask your doctor before any change.
    ar: قد يؤدي التوقف المفاجئ إلى نوبات تشنج قد تطول. استشر طبيبك قبل أي تغيير.
  - type: warning
    en: It passes into breast milk and could cause serious side effects in a baby. Ask your doctor how to manage feeding and treatment.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع آثارًا جانبية خطيرة. اسألي طبيبك عن كيفية التوفيق بين الرضاعة والعلاج.
    conditionCodes: [Z39.1]
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: precaution
    en: Kidney disease needs careful assessment before and during treatment. Ask your doctor about kidney tests.
    ar: يستلزم مرض الكلى تقييمًا دقيقًا قبل العلاج وأثناءه. اسأل طبيبك عن تحاليل الكلى.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can raise pressure in the eye, so glaucoma needs closer follow-up.
    ar: قد يرفع ضغط العين، لذا تستلزم الجلوكوما متابعة أدق.
    conditionCodes: [H40]
  - type: precaution
    en: Grapefruit and its juice can raise its level in the blood. Tell your doctor or pharmacist if you have them.
    ar: قد يرفع الجريب فروت وعصيره مستواه في الدم. أخبر طبيبك أو الصيدلي إذا كنت تتناولهما.
    riskFactorTags: [grapefruit]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: interaction
    en: It weakens many medicines, including hormonal birth control and blood thinners, and some antibiotics and antifungals raise its level. Ask your pharmacist before adding any medicine.
    ar: يضعف مفعول أدوية كثيرة، منها موانع الحمل الهرمونية ومميعات الدم، وترفع مستواه بعض المضادات الحيوية ومضادات الفطريات. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects, mostly at the start, are dizziness, drowsiness, unsteadiness, nausea and vomiting.
    ar: من آثاره الشائعة، خاصة في بداية العلاج، الدوخة والنعاس واختلال التوازن والغثيان والقيء.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people taking diuretics. Tell your doctor promptly about headache, confusion or more seizures.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو زيادة النوبات.
    conditionCodes: [E87.1]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: It can lower thyroid test results and interfere with some pregnancy tests.
    ar: قد يخفض نتائج تحاليل الغدة الدرقية ويؤثر في بعض اختبارات الحمل.
  - type: food
    en: Take it with meals.
    ar: يؤخذ مع الوجبات.
  - type: administration
    en: Do not crush or chew extended-release tablets.
    ar: لا تسحق الأقراص ممتدة المفعول ولا تمضغها.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at 20 to 25°C, away from moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الرطوبة.
products:
  - { tradeName: Tegretol, nameAr: تجريتول, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '77-11-80' }
  - { tradeName: Tegretol CR, nameAr: تجريتول سي آر, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '131-9-16' }
  - { tradeName: Tegretol CR, nameAr: تجريتول سي آر, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '127-11-93' }
  - { tradeName: Tegretol, nameAr: تجريتول, strength: '2%', doseForm: liquid, route: oral, registerNumber: '121-11-88' }
  - { tradeName: Carbatol, nameAr: كارباتول, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '40-124-96' }
  - { tradeName: Carbapex, nameAr: كاربابكس, strength: '200 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
