code: pantoprazole
nameEn: Pantoprazole
nameAr: بانتوبرازول
aliases: [pantoprazole sodium, pantoprazole sodium sesquihydrate, بانتوبرازول الصوديوم سيسكويهايدرات]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for pantoprazole, DailyMed set 08098cb2-c048-4640-f387-6beec4a38936; US prescribing information for Protonix I.V., DailyMed set f39b3e7d-39d2-4c8a-9974-4ab885241880; Singapore product information for Controloc
sourceVersion: '2024-07-17'
sections:
  - type: indication
    en: Reduces stomach acid to heal damage from reflux, and treats conditions in which the stomach makes too much acid.
    ar: يقلل حمض المعدة لعلاج التهاب المريء الناتج عن الارتجاع، ويعالج حالات فرط إفراز الحمض.
  - type: dosing
    en: Usually 40 mg once a day for up to 8 weeks. Your doctor decides the dose and duration.
    ar: الجرعة المعتادة 40 ملغ مرة يوميًا لمدة تصل إلى 8 أسابيع. يحدد طبيبك الجرعة والمدة.
    routes: [oral]
  - type: dosing
    en: Adults usually receive 40 mg once a day, for up to 10 days, until they can take it by mouth.
    ar: يُعطى البالغون عادةً 40 ملغ مرة يوميًا لمدة تصل إلى 10 أيام، حتى يتمكنوا من تناوله بالفم.
    routes: [injection]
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
  - type: precaution
    en: It can pass into breast milk, and little is known about its effect on the baby. Ask your doctor if you are breastfeeding.
    ar: قد ينتقل إلى حليب الأم، والمعلومات عن أثره في الرضيع قليلة. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Studies have not shown more birth defects, but data are incomplete. Ask your doctor about using it in pregnancy.
    ar: لم تُظهر الدراسات زيادة في تشوهات الأجنة، لكن البيانات غير مكتملة. استشيري طبيبك بشأن استخدامه في الحمل.
    conditionCodes: [Z33]
  - type: precaution
    en: With severe liver disease, you need regular liver tests while you take it. Tell your doctor about your liver condition.
    ar: في أمراض الكبد الشديدة، يلزم إجراء تحاليل منتظمة للكبد أثناء تناوله. أخبر طبيبك بحالة كبدك.
    conditionCodes: [K76.9]
  - type: interaction
    en: It can raise methotrexate levels and affect warfarin and some HIV medicines. It also lowers the absorption of medicines that need stomach acid.
    ar: قد يرفع مستوى ميثوتريكسات ويؤثر في الوارفارين وبعض أدوية فيروس نقص المناعة. ويقلل امتصاص الأدوية التي تحتاج إلى حمض المعدة.
  - type: adverseReaction
    en: Headache, diarrhea, vomiting and stomach pain are among the most common side effects.
    ar: من أكثر آثاره شيوعًا الصداع والإسهال والقيء وألم البطن.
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
  - type: labEffect
    en: It can make a urine screen for cannabis falsely positive.
    ar: قد يعطي نتيجة إيجابية خاطئة في فحص البول للكشف عن القنب.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
    routes: [oral]
  - type: storage
    en: Keep at 20 to 25°C, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء.
    routes: [injection]
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: missedDose
    en: Take it when you remember. If the next dose is nearly due, take only that one; never take two doses together.
    ar: تناول الجرعة حين تتذكرها. وإذا اقترب موعد الجرعة التالية فاكتفِ بها، ولا تجمع بين جرعتين.
    routes: [oral]
  - type: administration
    en: Swallow the tablet whole, without splitting, chewing or crushing.
    ar: ابلع القرص كاملًا دون تقسيم أو مضغ أو سحق.
    routes: [oral]
  - type: administration
    en: A health professional gives it into a vein. Report pain or redness at the needle site.
    ar: يعطيه ممارس صحي في الوريد. أبلغه عن أي ألم أو احمرار في موضع الحقن.
    routes: [injection]
products:
  - { tradeName: Pantozol, nameAr: بانتوزول, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '28-5083-21' }
  - { tradeName: Pantozol, nameAr: بانتوزول, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '30-5083-21' }
  - { tradeName: Pantomax, nameAr: بانتوماكس, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '26-370-06' }
  - { tradeName: Pantoloc, nameAr: بانتولوك, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '11-590-10' }
  - { tradeName: Razon, nameAr: رازون, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '36-171-02' }
  - { tradeName: Controloc, nameAr: كونترولوك, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Controloc, nameAr: كونترولوك, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Zurcal, nameAr: زوركال, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Pantozol IV, nameAr: بانتوزول وريدي, strength: '40 mg', doseForm: injection, route: injection, registerNumber: '27-5083-21' }
