code: colchicine
nameEn: Colchicine
nameAr: كولشيسين
aliases: [كولشسين, كولتشيسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for colchicine, DailyMed set 56c130d1-7581-4152-99a2-0014ee9366c0; UK summaries of product characteristics and package leaflets for colchicine 500 microgram tablets, and Swiss prescribing information for colchicine (excerpts)
sourceVersion: '2025-07-23'
sections:
  - type: indication
    en: Treats and prevents gout attacks, and treats familial Mediterranean fever.
    ar: يعالج نوبات النقرس ويقي منها، ويعالج حمى البحر المتوسط العائلية.
  - type: dosing
    en: To prevent gout, adults usually take 0.5 or 0.6 mg once or twice a day. Doses for an attack or for Mediterranean fever differ, so follow your prescription exactly.
    ar: جرعة البالغين المعتادة للوقاية من النقرس 0.5 أو 0.6 ملغ مرة أو مرتين يوميًا. وتختلف الجرعة لعلاج النوبة أو حمى البحر المتوسط، فالتزم بوصفتك بدقة.
  - type: contraindication
    en: With kidney or liver disease, it must not be combined with medicines that strongly slow its removal, such as clarithromycin or ciclosporin. This has been fatal at normal doses.
    ar: يُمنع جمعه لدى مرضى الكلى أو الكبد مع أدوية تبطئ التخلص منه بشدة، مثل كلاريثرومايسين وسيكلوسبورين، فقد أدى ذلك إلى وفيات بجرعات عادية.
  - type: contraindication
    en: It can build up to toxic levels in severe kidney disease or on dialysis, and many labels rule it out there. Contact your doctor before changing anything.
    ar: قد يتراكم إلى حد السمية مع مرض الكلى الشديد أو غسيل الكلى، وتمنعه نشرات كثيرة في هاتين الحالتين. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with a severe blood disorder, because it can lower blood counts further.
    ar: لا يناسب المصابين باضطراب شديد في الدم، لأنه قد يزيد نقص خلاياه.
    conditionCodes: [D61]
  - type: warning
    en: It builds up when the kidneys are weak, and adding certain medicines, such as clarithromycin, can then be fatal. Have your doctor check your dose and all your medicines.
    ar: يتراكم عند ضعف الكلى، وقد تكون إضافة أدوية معينة مثل كلاريثرومايسين مميتة عندئذ. اطلب من طبيبك مراجعة جرعتك وكل أدويتك.
    conditionCodes: [N18, N17]
  - type: warning
    en: It builds up when the liver is weak, and adding certain medicines, such as clarithromycin, can then be fatal. Have your doctor check your dose and all your medicines.
    ar: يتراكم عند ضعف الكبد، وقد تكون إضافة أدوية معينة مثل كلاريثرومايسين مميتة عندئذ. اطلب من طبيبك مراجعة جرعتك وكل أدويتك.
    conditionCodes: [K76.9]
  - type: warning
    en: An overdose can be fatal. Get urgent help if anyone takes more than prescribed.
    ar: الجرعة الزائدة قد تكون مميتة. اطلب المساعدة فورًا إن تناول أحد أكثر من الموصوف.
  - type: warning
    en: Long use can damage muscles and nerves, and older adults are at higher risk. Tell your doctor about muscle pain, weakness or numbness.
    ar: قد يضر استخدامه الطويل العضلات والأعصاب، وكبار السن أكثر عرضة لذلك. أخبر طبيبك عند ألم العضلات أو ضعفها أو التنميل.
    conditionCodes: [G72, G62, M62.8]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: Grapefruit and its juice can raise it to toxic levels, so avoid them during treatment.
    ar: قد يرفع الجريب فروت وعصيره مستواه إلى حد السمية، فتجنبهما خلال العلاج.
    riskFactorTags: [grapefruit]
  - type: precaution
    en: In children it is used for familial Mediterranean fever from age 4, at a dose set by a doctor. It is not recommended for gout in children.
    ar: يُستخدم للأطفال لعلاج حمى البحر المتوسط العائلية من عمر 4 أعوام، بجرعة يحددها الطبيب. ولا يُنصح به للنقرس لديهم.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Long use has not shown harm to babies, but some labels rule it out in pregnancy and breastfeeding. Talk to your doctor before changing anything.
    ar: لم تُظهر الخبرة الطويلة به ضررًا بالأجنة أو الرضّع، لكن بعض النشرات تمنعه أثناء الحمل والرضاعة. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33, Z39.1]
  - type: interaction
    en: Clarithromycin, ciclosporin, some antifungals, verapamil and diltiazem can raise it to dangerous levels. Statins add to the risk of muscle damage.
    ar: قد يرتفع مستواه إلى حد خطير مع كلاريثرومايسين وسيكلوسبورين وبعض مضادات الفطريات وفيراباميل وديلتيازيم. وتزيد الستاتينات خطر تضرر العضلات.
  - type: adverseReaction
    en: The most common effects are diarrhea and stomach upset. Tell your doctor if they are severe.
    ar: أكثر آثاره شيوعًا الإسهال واضطراب المعدة. أخبر طبيبك إن كانت شديدة.
  - type: labEffect
    en: It can lower blood counts even at normal doses. Tell your doctor promptly about fever, bruising or bleeding.
    ar: قد يخفض خلايا الدم حتى بالجرعات العادية. أخبر طبيبك سريعًا عند الحمى أو الكدمات أو النزيف.
    conditionCodes: [D70, D69.6]
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: It can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو من دونه.
  - type: missedDose
    en: Never double a dose to make up for a missed one. Ask your pharmacist what to do, since it depends on why you take it.
    ar: لا تضاعف الجرعة أبدًا لتعويض جرعة فائتة. اسأل الصيدلي عما تفعله، فذلك يعتمد على سبب تناولك له.
products:
  - { tradeName: Colmediten, nameAr: كولميديتين, strength: '0.5 mg', doseForm: tablet, route: oral, registerNumber: '9-5-89' }
  - { tradeName: Gotine, nameAr: جوتين, strength: '0.6 mg', doseForm: tablet, route: oral, registerNumber: '4-252-97' }
  - { tradeName: Colchicine, nameAr: كولشيسين, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
