code: levonorgestrel
nameEn: Levonorgestrel
nameAr: ليفونورجيستريل
aliases: [ليفونورجستريل, ليفونورغيستريل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for levonorgestrel, DailyMed set 62aace29-36a3-4a2a-aae0-61f7480095c1; UK product information for Levonelle 1500 (2021), excerpts; Saudi FDA leaflet and New Zealand data sheet (2017) for Microlut, and Medscape UK monograph for levonorgestrel 30 microgram tablets, excerpts
sourceVersion: '2013-06-30'
sections:
  - type: indication
    en: A hormone used in emergency contraception and daily birth control pills. It does not end a pregnancy or protect against sexually transmitted infections.
    ar: هرمون يُستخدم في منع الحمل الطارئ وفي حبوب منع الحمل اليومية. لا يُنهي حملًا قائمًا ولا يقي من الأمراض المنقولة جنسيًا.
  - type: dosing
    en: For emergency use, the dose is one 1.5 mg tablet, or two 0.75 mg tablets 12 hours apart. Start as soon as possible, within 72 hours of unprotected sex.
    ar: جرعة الاستخدام الطارئ قرص واحد 1.5 ملغ، أو قرصان 0.75 ملغ بينهما 12 ساعة. يبدأ تناوله بأسرع وقت خلال 72 ساعة من الجماع غير المحمي.
  - type: dosing
    en: The daily mini-pill is 0.03 mg, taken at the same time every day with no break between packs.
    ar: الحبوب اليومية أحادية الهرمون جرعتها 0.03 ملغ في الموعد نفسه كل يوم، من دون توقف بين العبوات.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [levonorgestrel]
  - type: contraindication
    en: Not for use in a known or suspected pregnancy. Contact your doctor if you may be pregnant.
    ar: لا يُستخدم مع حمل مؤكد أو مشتبه به. تواصلي مع طبيبك إن كان الحمل محتملًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: The daily pill is not for women who have had a liver tumor or a hormone-sensitive cancer, such as breast cancer. For emergency use, ask a pharmacist right away.
    ar: الحبوب اليومية لا تناسب من سبقت إصابتها بورم في الكبد أو سرطان يتأثر بالهرمونات كسرطان الثدي. وللاستخدام الطارئ اسألي الصيدلي من دون تأخير.
    conditionCodes: [C50, C54, C22, D13.4]
    includesHistory: true
  - type: contraindication
    en: The daily pill is not for women who have had coronary artery disease or a stroke. For emergency use, ask a pharmacist right away.
    ar: الحبوب اليومية لا تناسب من سبقت إصابتها بمرض الشرايين التاجية أو سكتة دماغية. وللاستخدام الطارئ اسألي الصيدلي من دون تأخير.
    conditionCodes: [I25, I64]
    includesHistory: true
  - type: contraindication
    en: The daily pill is not for women with a current blood clot, or blood vessel damage from diabetes. For emergency use, ask a pharmacist right away.
    ar: الحبوب اليومية لا تناسب من لديها جلطة حالية أو تضرر في الأوعية بسبب السكري. وللاستخدام الطارئ اسألي الصيدلي من دون تأخير.
    conditionCodes: [I80, I26, H36.0, E11.2, E14.2, E14.5]
  - type: contraindication
    en: The daily pill is not for women with unexplained vaginal bleeding. For emergency use, ask a pharmacist right away.
    ar: الحبوب اليومية لا تناسب من لديها نزيف مهبلي غير معروف السبب. وللاستخدام الطارئ اسألي الصيدلي من دون تأخير.
    conditionCodes: [N93]
  - type: contraindication
    en: Not for women with severe liver disease. Ask a doctor or pharmacist about other options.
    ar: لا يناسب المصابات بمرض كبدي شديد. اسألي الطبيب أو الصيدلي عن خيارات أخرى.
    conditionCodes: [K72, K74]
  - type: warning
    en: Severe liver disease rules it out. Ask a doctor or pharmacist whether it suits you.
    ar: يُمنع مع أمراض الكبد الشديدة. اسألي الطبيب أو الصيدلي إن كان يناسبك.
    conditionCodes: [K76.9]
  - type: warning
    en: A pregnancy that occurs despite it may be outside the womb. Get urgent help for severe lower stomach pain.
    ar: الحمل الذي يحدث رغم استخدامه قد يكون خارج الرحم. اطلبي المساعدة فورًا عند ألم شديد أسفل البطن.
  - type: precaution
    en: The daily pill is ruled out if diabetes has damaged your blood vessels. Ask your doctor whether this applies to you.
    ar: تُمنع الحبوب اليومية إن كان السكري قد أضر بأوعيتك الدموية. اسألي طبيبك إن كان ذلك ينطبق عليك.
    conditionCodes: [E14]
  - type: precaution
    en: Poor absorption from the bowel, as in Crohn's disease, can make it less effective. Ask a pharmacist.
    ar: قد يُضعف سوءُ الامتصاص من الأمعاء، كما في داء كرون، مفعولَه. استشيري الصيدلي.
    conditionCodes: [K50, K90.0]
  - type: precaution
    en: St. John's wort can make it less effective. Ask a pharmacist right away about other options.
    ar: قد تُضعف عشبة سانت جون مفعوله. اسألي الصيدلي من دون تأخير عن خيارات أخرى.
    riskFactorTags: [st-johns-wort]
  - type: precaution
    en: On its own it has generally not been found to affect breastfeeding or the baby's growth.
    ar: لم يتبين عمومًا أنه يؤثر بمفرده في الرضاعة أو نمو الرضيع.
  - type: interaction
    en: Rifampicin and some epilepsy medicines can make it fail, even if last taken up to 4 weeks earlier.
    ar: قد يُبطل ريفامبيسين وبعض أدوية الصرع مفعوله، حتى لو كان آخر تناول لها قبل مدة تصل إلى 4 أسابيع.
  - type: adverseReaction
    en: Common effects are changes in periods, nausea, stomach pain, tiredness and headache.
    ar: من آثاره الشائعة تغير الدورة الشهرية والغثيان وألم البطن والتعب والصداع.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: missedDose
    en: The mini-pill protects less if taken more than 3 hours late. Follow the leaflet or ask a pharmacist about backup birth control.
    ar: تقل حماية الحبوب أحادية الهرمون إن تأخرت أكثر من 3 ساعات. اتبعي النشرة أو اسألي الصيدلي عن وسيلة إضافية.
  - type: administration
    en: If you vomit within 3 hours of an emergency dose, ask a pharmacist right away about repeating it. Take a pregnancy test if your period is more than 5 days late.
    ar: إن تقيأتِ خلال 3 ساعات من الجرعة الطارئة فاسألي الصيدلي فورًا عن تكرارها. وأجري اختبار حمل إن تأخرت الدورة أكثر من 5 أيام.
products:
  - { tradeName: Microlut, nameAr: ميكرولوت, strength: '0.03 mg', doseForm: tablet, route: oral, registerNumber: '2208210963' }
  - { tradeName: Navela, nameAr: نافيلا, strength: '1.5 mg', doseForm: tablet, route: oral, registerNumber: '1-5303-19' }
  - { tradeName: Postinor-2, nameAr: بوستينور 2, strength: '0.75 mg', doseForm: tablet, route: oral, registerNumber: '34-972-18' }
  - { tradeName: Contraplan II, nameAr: كونترابلان 2, strength: '0.75 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
