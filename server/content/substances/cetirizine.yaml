code: cetirizine
nameEn: Cetirizine
nameAr: سيتريزين
aliases: [cetirizine hydrochloride, cetirizine dihydrochloride, سيتيريزين, سيترزين, سيترزين هيدروكلورايد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for cetirizine, DailyMed set ecb84b38-ed22-48b0-861c-d09cf8f101c9; NHS medicines guide for cetirizine, nhs.uk (excerpts); Healthify NZ leaflet
sourceVersion: '2013-03-22'
sections:
  - type: indication
    en: An antihistamine for sneezing, runny nose and itchy eyes from allergies, and for long-lasting hives.
    ar: مضاد للهيستامين يخفف العطاس وسيلان الأنف وحكة العينين الناتجة عن الحساسية، ويعالج الشرى (الأرتيكاريا) المزمن.
  - type: dosing
    en: Adults and children from age 6 usually take 5 to 10 mg once a day. Ask a doctor or pharmacist about younger children.
    ar: الجرعة المعتادة للبالغين والأطفال من عمر 6 سنوات 5 إلى 10 ملغ مرة يوميًا. اسأل الطبيب أو الصيدلي عن جرعة الأطفال الأصغر.
  - type: contraindication
    en: Not for people who are allergic to cetirizine or the related medicine hydroxyzine.
    ar: لا يناسب من لديه حساسية من سيتريزين أو من هيدروكسيزين، وهو دواء قريب منه.
    allergenCodes: [hydroxyzine]
  - type: precaution
    en: It makes some people sleepy. See how it affects you before you drive or use machines.
    ar: يسبب النعاس لبعض الناس. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Alcohol adds to the drowsiness it can cause, so avoid drinking while you take it.
    ar: يزيد الكحول النعاس الذي قد يسببه، فتجنبه أثناء العلاج.
    riskFactorTags: [alcohol]
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: The body may clear it more slowly in liver disease. Ask your doctor whether the dose suits you.
    ar: قد يتخلص الجسم منه ببطء عند وجود مرض في الكبد. اسأل طبيبك إن كانت الجرعة تناسبك.
    conditionCodes: [K76.9]
  - type: precaution
    en: Studies in pregnancy are limited, so it is used when clearly needed. Make sure your doctor knows you are pregnant.
    ar: الدراسات أثناء الحمل محدودة، لذا يُستخدم عند الحاجة الواضحة إليه. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk, and its label advises against use while breastfeeding. Ask your doctor or pharmacist.
    ar: ينتقل إلى حليب الأم، ولا تنصح نشرته باستخدامه أثناء الرضاعة. استشيري الطبيب أو الصيدلي.
    conditionCodes: [Z39.1]
  - type: precaution
    en: From age 77 a lower dose is usually advised. Ask your doctor or pharmacist.
    ar: يُنصح عادة بجرعة أقل من عمر 77 عامًا. استشر الطبيب أو الصيدلي.
  - type: precaution
    en: It may not suit people with epilepsy or a risk of seizures. Ask your doctor or pharmacist first.
    ar: قد لا يناسب المصابين بالصرع أو المعرضين لنوبات التشنج. استشر الطبيب أو الصيدلي أولًا.
    conditionCodes: [G40]
  - type: interaction
    en: Sleeping pills and other sedatives add to its drowsiness.
    ar: تزيد المنومات والمهدئات الأخرى النعاس الذي يسببه.
  - type: adverseReaction
    en: Common side effects are sleepiness, tiredness and dry mouth.
    ar: من آثاره الجانبية الشائعة النعاس والتعب وجفاف الفم.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Take it at the time of day that suits you best.
    ar: تناوله في الوقت الأنسب لك من اليوم.
  - type: missedDose
    en: If you take it daily, take a missed dose when you remember, unless the next one is less than 12 hours away.
    ar: إذا كنت تتناوله يوميًا فتناول الجرعة المنسية حين تتذكرها، إلا إذا بقي على الجرعة التالية أقل من 12 ساعة.
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - {tradeName: Zyrtec, nameAr: زيرتك, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '154-276-20'}
  - {tradeName: Zyrtec, nameAr: زيرتك, strength: '1 mg/mL', doseForm: liquid, route: oral, registerNumber: '155-276-20'}
  - {tradeName: Artiz, nameAr: أرتيز, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '137-277-02'}
  - {tradeName: Cirrus, nameAr: سيروس, strength: '5 mg/120 mg', doseForm: tablet, route: oral, substances: [cetirizine, pseudoephedrine], registerNumber: '167-276-20'}
  - {tradeName: Histazine-1, nameAr: هيستازين-1, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Alerid, nameAr: أليريد, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
