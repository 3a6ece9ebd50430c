code: esomeprazole
nameEn: Esomeprazole
nameAr: إيزوميبرازول
aliases: [esomeprazole magnesium, esomeprazole sodium, إيسوميبرازول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for esomeprazole, DailyMed set f4853677-1622-4037-688b-fdf533a11d96
sourceVersion: '2025-12-19'
sections:
  - type: indication
    en: Reduces stomach acid to treat reflux and prevent ulcers from anti-inflammatory painkillers. With antibiotics, it also treats H. pylori infection.
    ar: يقلل حمض المعدة لعلاج الارتجاع والوقاية من قرحة المسكنات المضادة للالتهاب، ويعالج مع المضادات الحيوية جرثومة المعدة.
  - type: dosing
    en: Usually 20 or 40 mg once a day for 4 to 8 weeks. Your doctor decides the dose and duration.
    ar: الجرعة المعتادة 20 أو 40 ملغ مرة يوميًا لمدة 4 إلى 8 أسابيع. يحدد طبيبك الجرعة والمدة.
  - type: contraindication
    en: Not for people who are allergic to any proton pump inhibitor, such as omeprazole, esomeprazole or pantoprazole.
    ar: لا يناسب من لديه حساسية من أي من مثبطات مضخة البروتون، مثل أوميبرازول أو إيزوميبرازول أو بانتوبرازول.
    allergenCodes: [proton-pump-inhibitors]
  - type: contraindication
    en: Must not be combined with HIV medicines that contain rilpivirine. Ask your doctor if you take one.
    ar: لا يجوز الجمع بينه وبين أدوية فيروس نقص المناعة المحتوية على ريلبيفيرين. استشر طبيبك إذا كنت تتناول أحدها.
  - type: warning
    en: Relief of symptoms does not rule out a serious stomach problem. See your doctor if symptoms persist or soon return.
    ar: تحسن الأعراض لا ينفي وجود مشكلة خطيرة في المعدة. راجع طبيبك إذا استمرت الأعراض أو عادت سريعًا.
  - type: warning
    en: It can cause kidney inflammation or a severe skin reaction. Get urgent help if you pass less urine or have a blistering rash.
    ar: قد يسبب التهابًا في الكلى أو تفاعلًا جلديًا شديدًا. اطلب المساعدة فورًا إذا قل البول أو ظهر طفح مصحوب بفقاعات.
  - type: warning
    en: It may raise the risk of C. difficile bowel infection. Contact your doctor about watery diarrhea that does not improve.
    ar: قد يزيد خطر عدوى الأمعاء بالمطثية العسيرة. تواصل مع طبيبك عند إسهال مائي لا يتحسن.
    conditionCodes: [A04.7]
  - type: warning
    en: High doses or use for a year or more may raise the risk of hip, wrist and spine fractures. Ask your doctor to review how long you need it.
    ar: الجرعات العالية أو الاستخدام لعام فأكثر قد يزيد خطر كسور الورك والرسغ والعمود الفقري. اطلب من طبيبك مراجعة مدة العلاج.
    conditionCodes: [M81]
  - type: warning
    en: It can trigger or worsen lupus. Tell your doctor about new joint pain or rash.
    ar: قد يثير الذئبة أو يفاقمها. أخبر طبيبك عن أي ألم جديد في المفاصل أو طفح جلدي.
    conditionCodes: [M32]
  - type: warning
    en: St. John's wort lowers the level of this medicine and can keep it from working. Ask your doctor or pharmacist before combining them.
    ar: عشبة سانت جون تخفض مستوى هذا الدواء وقد تُفقده فعاليته. استشر الطبيب أو الصيدلي قبل الجمع بينهما.
    riskFactorTags: [st-johns-wort]
  - type: precaution
    en: It can pass into breast milk, and little is known about its effect on the baby. Ask your doctor if you are breastfeeding.
    ar: قد ينتقل إلى حليب الأم، والمعلومات عن أثره في الرضيع قليلة. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Severe liver disease raises its level, and the usual limit is then 20 mg a day. Ask your doctor whether your dose suits you.
    ar: مرض الكبد الشديد يرفع مستواه، ويكون الحد المعتاد حينها 20 ملغ يوميًا. اسأل طبيبك إن كانت جرعتك مناسبة.
    conditionCodes: [K76.9]
  - type: precaution
    en: Studies of the closely related omeprazole have not shown more birth defects, but data are incomplete. Ask your doctor about using it in pregnancy.
    ar: لم تُظهر دراسات أوميبرازول الشبيه به زيادة في تشوهات الأجنة، لكن البيانات غير مكتملة. استشيري طبيبك بشأن استخدامه في الحمل.
    conditionCodes: [Z33]
  - type: interaction
    en: It weakens clopidogrel and can raise methotrexate levels. It also interacts with warfarin, digoxin, tacrolimus, rifampicin and some HIV medicines.
    ar: يضعف تأثير كلوبيدوجريل وقد يرفع مستوى ميثوتريكسات. ويتداخل أيضًا مع الوارفارين والديجوكسين وتاكروليموس وريفامبيسين وبعض أدوية فيروس نقص المناعة.
  - type: adverseReaction
    en: Headache, diarrhea and stomach pain are the most common side effects.
    ar: أكثر آثاره شيوعًا الصداع والإسهال وألم البطن.
  - type: labEffect
    en: Months of use can lower magnesium and, with it, calcium. Your doctor may check both; report cramps or palpitations.
    ar: استخدامه لأشهر قد يخفض المغنيسيوم ومعه الكالسيوم. قد يفحصهما طبيبك، وأبلغه عن أي تقلصات أو خفقان.
    conditionCodes: [E83.4, E83.5]
  - type: labEffect
    en: Years of use can reduce vitamin B12 absorption. Ask your doctor about checking your level.
    ar: استخدامه لسنوات قد يقلل امتصاص فيتامين ب12. اسأل طبيبك عن فحص مستواه.
    conditionCodes: [D51]
  - type: labEffect
    en: It can raise chromogranin A, a blood test for certain tumors. Tell your doctor you take it before this test.
    ar: قد يرفع الكروموغرانين أ، وهو تحليل دم لبعض الأورام. أخبر طبيبك بأنك تتناوله قبل هذا التحليل.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Take at least 1 hour before a meal.
    ar: يؤخذ قبل الطعام بساعة على الأقل.
  - type: missedDose
    en: Take it when you remember. If the next dose is nearly due, take only that one; never take two doses together.
    ar: تناول الجرعة حين تتذكرها. وإذا اقترب موعد الجرعة التالية فاكتفِ بها، ولا تجمع بين جرعتين.
  - type: administration
    en: Swallow it whole, without chewing or crushing.
    ar: ابلعه كاملًا دون مضغ أو سحق.
products:
  - { tradeName: Nexium, nameAr: نيكسيوم, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '1-5518-20' }
  - { tradeName: Nexium, nameAr: نيكسيوم, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '3-5518-20' }
  - { tradeName: Esomep, nameAr: إيزوميب, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '1-662-16' }
  - { tradeName: Esomep, nameAr: إيزوميب, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '3-662-16' }
  - { tradeName: Emanera, nameAr: إيمانيرا, strength: '40 mg', doseForm: capsule, route: oral, registerNumber: '2-948-18' }
  - { tradeName: Ezogast, nameAr: إيزوجاست, strength: '40 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Esmatac, nameAr: إسماتاك, strength: '40 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
