code: aspirin
nameEn: Aspirin
nameAr: أسبرين
aliases: [acetylsalicylic acid, acetyl salicylic acid, ASA, حمض أسيتيل الساليسيليك, أسبيرين]
assessedAdministrationRoutes: [oral]
washoutDays: 8
sourceRef: US Drug Facts label for aspirin, DailyMed set 024c5054-959f-4ea5-a71f-c0e16cc4b90c; US label for aspirin with dipyridamole; UK and Polish product information for aspirin; NHS medicines guide (excerpts)
sourceVersion: '2025-06-24'
sections:
  - type: indication
    en: At low doses, helps prevent another heart attack or stroke. At higher doses, relieves pain and fever.
    ar: بجرعات منخفضة يساعد على منع تكرار النوبة القلبية أو السكتة الدماغية، وبجرعات أعلى يخفف الألم والحمى.
  - type: dosing
    en: For the heart, usually 75 to 160 mg once a day, as your doctor decides. For pain, adults take 300 to 600 mg every 4 hours if needed, up to 3,600 mg a day.
    ar: 'لحماية القلب: عادةً 75 إلى 160 ملغ مرة يوميًا بحسب قرار الطبيب. وللألم لدى البالغين: 300 إلى 600 ملغ كل 4 ساعات عند الحاجة، بحد أقصى 3600 ملغ يوميًا.'
  - type: contraindication
    en: Not for people who have had wheezing, hives or swelling after aspirin or another anti-inflammatory painkiller.
    ar: لا يناسب من سبق أن أصيب بأزيز في الصدر أو شرى أو تورم بعد الأسبرين أو أي مسكن مضاد للالتهاب.
    allergenCodes: [nsaids]
  - type: contraindication
    en: Not for people with a stomach ulcer or bleeding in the gut, brain or elsewhere. A past episode also needs your doctor's review.
    ar: لا يناسب من لديه قرحة في المعدة أو نزيف في الجهاز الهضمي أو الدماغ أو غيرهما. والإصابة السابقة تستدعي مراجعة الطبيب أيضًا.
    conditionCodes: [K27, K92.2, R58, I61]
  - type: contraindication
    en: Not for people who bleed easily because of a disorder such as hemophilia or low platelets.
    ar: لا يناسب من ينزف بسهولة بسبب مرض كالهيموفيليا أو نقص الصفائح.
    conditionCodes: [D68.9, D69.6]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with severe kidney disease, unless a specialist has chosen it for them.
    ar: لا يناسب المصابين بمرض كلوي شديد، إلا إذا اختاره لهم طبيب مختص.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: In children and teenagers it can cause Reye's syndrome, a rare but serious illness, especially with flu or chickenpox. It is for them only on a doctor's specific advice.
    ar: قد يسبب للأطفال والمراهقين متلازمة راي، وهي نادرة لكنها خطيرة، خاصة مع الإنفلونزا أو جدري الماء. لا يُعطى لهم إلا بتوجيه صريح من الطبيب.
    riskFactorTags: [age-under-18]
  - type: warning
    en: It can cause stomach bleeding. Get urgent help for black stools, vomiting blood, faintness or lasting stomach pain.
    ar: قد يسبب نزيفًا في المعدة. اطلب المساعدة فورًا عند براز أسود أو قيء دموي أو شعور بالإغماء أو ألم مستمر في المعدة.
  - type: warning
    en: It can set off an asthma attack, and is not for people who have asthma with nasal polyps and rhinitis. Ask your doctor first.
    ar: قد يثير نوبة ربو، ولا يناسب من يجتمع لديه الربو مع لحمية الأنف والتهابه. استشر طبيبك أولًا.
    conditionCodes: [J45]
  - type: warning
    en: In the last 3 months of pregnancy it can harm the baby and complicate birth. In pregnancy it is only for use at a dose your doctor has prescribed.
    ar: قد يضر الجنين ويعقّد الولادة في الأشهر الثلاثة الأخيرة من الحمل. لا يُستخدم في الحمل إلا بجرعة وصفها طبيبك.
    conditionCodes: [Z33]
  - type: warning
    en: With G6PD deficiency it can break down red blood cells. Ask your doctor whether it is safe for you.
    ar: قد يسبب تكسر كريات الدم الحمراء لدى المصابين بنقص إنزيم G6PD (أنيميا الفول). اسأل طبيبك إن كان آمنًا لك.
    conditionCodes: [D55.0]
  - type: warning
    en: It can worsen kidney function if your kidneys are already weak or you are dehydrated. Ask your doctor.
    ar: قد يضعف وظائف الكلى إذا كانت ضعيفة أصلًا أو كنت مصابًا بالجفاف. استشر طبيبك.
    conditionCodes: [N18, N17, E86]
  - type: warning
    en: With liver disease it needs extra care and regular liver tests. Ask your doctor.
    ar: مع مرض الكبد يحتاج إلى حذر إضافي وتحاليل كبد منتظمة. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: Some labels advise against aspirin in gout. Ask your doctor whether its benefit outweighs the risk for you.
    ar: تنصح بعض النشرات بتجنب الأسبرين مع النقرس. اسأل طبيبك إن كانت فائدته لك تفوق خطره.
    conditionCodes: [M10]
  - type: warning
    en: It increases bleeding during surgery and dental work. Tell the surgeon or dentist well ahead, so they can plan your doses with your doctor.
    ar: يزيد النزف أثناء العمليات وعلاج الأسنان. أخبر الجراح أو طبيب الأسنان مبكرًا ليرتب جرعاتك مع طبيبك.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: Ask a doctor or pharmacist before using it while breastfeeding.
    ar: استشيري الطبيب أو الصيدلي قبل استخدامه أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: With high blood pressure or heart failure, check with your doctor before using it, especially at painkiller doses.
    ar: مع ارتفاع الضغط أو قصور القلب، استشر طبيبك قبل استخدامه، خاصة بجرعات تسكين الألم.
    conditionCodes: [I10, I50]
  - type: precaution
    en: Stomach bleeding is more likely from age 60. Ask your doctor to review long-term use regularly.
    ar: يزداد احتمال نزيف المعدة من سن 60. اطلب من طبيبك مراجعة الاستخدام الطويل بانتظام.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Three or more alcoholic drinks a day raise the risk of stomach bleeding.
    ar: تناول 3 مشروبات كحولية أو أكثر يوميًا يزيد خطر نزيف المعدة.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: interaction
    en: Blood thinners, steroids and other anti-inflammatory painkillers add to the risk of bleeding. It also interacts with methotrexate and medicines for gout, diabetes and blood pressure.
    ar: مميعات الدم والكورتيزون والمسكنات الأخرى المضادة للالتهاب تزيد خطر النزيف. ويتداخل أيضًا مع ميثوتريكسات وأدوية النقرس والسكري والضغط.
  - type: adverseReaction
    en: It can cause stomach pain, bleeding and allergic reactions. Tell your doctor about ringing in the ears or hearing loss.
    ar: قد يسبب ألم المعدة والنزف وتفاعلات الحساسية. أخبر طبيبك عن طنين الأذن أو ضعف السمع.
  - type: labEffect
    en: It lengthens bleeding time for several days after a dose.
    ar: يطيل زمن النزف عدة أيام بعد الجرعة.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: administration
    en: Take with a full glass of water. Swallow coated tablets whole.
    ar: تناوله مع كوب كامل من الماء، وابلع الأقراص المغلفة كاملة.
  - type: food
    en: It is easier on the stomach with food or just after it.
    ar: تناوله مع الطعام أو بعده مباشرة ألطف على المعدة.
  - type: missedDose
    en: For daily low-dose aspirin, take a missed dose if you remember the same day; otherwise take only the next one. Never take two doses together.
    ar: إذا نسيت جرعتك اليومية المنخفضة فتناولها إن تذكرتها في اليوم نفسه، وإلا فاكتفِ بالجرعة التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Aspirin Protect, nameAr: أسبرين بروتكت, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '6-949-16' }
  - { tradeName: Jusprin, nameAr: جوسبرين, strength: '81 mg', doseForm: tablet, route: oral, registerNumber: '95-186-99' }
  - { tradeName: Jusprin, nameAr: جوسبرين, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '96-186-99' }
  - { tradeName: Aspicard, nameAr: أسبيكارد, strength: '81 mg', doseForm: tablet, route: oral, registerNumber: '66-277-99' }
  - { tradeName: Aspicot, nameAr: أسبيكوت, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '2-404-09' }
  - { tradeName: Disprin, nameAr: دسبرين, strength: '81 mg', doseForm: tablet, route: oral, registerNumber: '165-325-05' }
  - { tradeName: Aspocid, nameAr: أسبوسيد, strength: '75 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Ezacard, nameAr: إيزاكارد, strength: '75 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
