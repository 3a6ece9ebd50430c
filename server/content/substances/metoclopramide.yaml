code: metoclopramide
nameEn: Metoclopramide
nameAr: ميتوكلوبراميد
aliases: [metoclopramide hydrochloride, metoclopramide HCl, ميتوكلوبرامايد]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for metoclopramide, DailyMed set de55c133-eb08-4a35-91a2-5dc093027397; US prescribing information for metoclopramide injection, DailyMed set 373ba08b-33ad-49fc-28a7-928e89a65314; Health Navigator NZ leaflet
sourceVersion: '2026-02-09'
sections:
  - type: indication
    en: Helps the stomach empty in diabetic gastroparesis and stubborn reflux. The injection also prevents nausea and vomiting from surgery or chemotherapy.
    ar: يساعد على إفراغ المعدة في خزل المعدة السكري والارتجاع المستعصي. وتقي الحقنة أيضًا من الغثيان والقيء بسبب الجراحة أو العلاج الكيميائي.
  - type: dosing
    en: Adults usually take 10 mg up to 4 times a day. Your doctor keeps the course as short as possible, and no longer than 12 weeks.
    ar: يتناول البالغون عادةً 10 ملغ حتى 4 مرات يوميًا. ويجعل الطبيب مدة العلاج أقصر ما يمكن، دون أن تتجاوز 12 أسبوعًا.
    routes: [oral]
  - type: dosing
    en: The usual adult dose is 10 mg. The doctor decides how often it is given.
    ar: الجرعة المعتادة للبالغين 10 ملغ، ويحدد الطبيب عدد المرات.
    routes: [injection]
  - type: contraindication
    en: Not for anyone who has had tardive dyskinesia, or muscle spasms caused by metoclopramide.
    ar: لا يناسب من سبق أن أصيب بخلل الحركة المتأخر، أو بتشنجات عضلية بسبب ميتوكلوبراميد.
    conditionCodes: [G24.0]
    includesHistory: true
  - type: contraindication
    en: Not for people whose stomach or bowel is bleeding, blocked or torn, because it makes the gut move more.
    ar: لا يناسب من لديه نزيف أو انسداد أو انثقاب في المعدة أو الأمعاء، لأنه يزيد حركتها.
    conditionCodes: [K92.2, K56, K63.1]
  - type: contraindication
    en: Not for people with pheochromocytoma, because it can cause a dangerous surge in blood pressure.
    ar: لا يناسب المصابين بورم القواتم، لأنه قد يسبب ارتفاعًا خطيرًا في ضغط الدم.
    conditionCodes: [D35.0]
  - type: contraindication
    en: Not for people with epilepsy, because it can make seizures more frequent and severe.
    ar: لا يناسب المصابين بالصرع، لأنه قد يزيد تكرار النوبات وشدتها.
    conditionCodes: [G40]
  - type: contraindication
    en: Not for people who are allergic to metoclopramide.
    ar: لا يناسب من لديه حساسية من ميتوكلوبراميد.
    allergenCodes: [metoclopramide]
  - type: warning
    en: It can cause uncontrolled movements of the face or body, which may be permanent and are more likely with longer use. Get medical help at once if they start.
    ar: قد يسبب حركات لاإرادية في الوجه أو الجسم قد تكون دائمة، ويزداد احتمالها مع طول الاستخدام. اطلب المساعدة الطبية فورًا عند ظهورها.
  - type: warning
    en: It can cause a rare, life-threatening reaction with high fever, stiff muscles and confusion. These need emergency help; tell your doctor if you have had it before.
    ar: قد يسبب تفاعلًا نادرًا مهددًا للحياة، فيه حمى عالية وتيبس العضلات وتشوش. هذه حالة طارئة، وأخبر طبيبك إذا سبق أن أصبت بها.
    conditionCodes: [G21.0]
  - type: warning
    en: It can worsen Parkinson's disease and is normally avoided in it. Contact your doctor before taking it.
    ar: قد يفاقم داء باركنسون، ويُتجنب معه عادةً. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [G20]
  - type: warning
    en: It can cause depression and suicidal thoughts, and is avoided after past depression. Get help at once if your mood darkens.
    ar: قد يسبب الاكتئاب وأفكار الانتحار، ويُتجنب لمن سبق أن أصيب بالاكتئاب. اطلب المساعدة فورًا إذا ساءت حالتك النفسية.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: It can raise blood pressure and is normally avoided in hypertension. Ask your doctor.
    ar: قد يرفع ضغط الدم، ويُتجنب عادةً لدى المصابين بارتفاعه. استشر طبيبك.
    conditionCodes: [I10]
  - type: warning
    en: With heart failure or cirrhosis it can cause fluid buildup. Report swelling or breathlessness to your doctor.
    ar: قد يسبب احتباس السوائل مع قصور القلب أو تليف الكبد. أبلغ طبيبك عن أي تورم أو ضيق في التنفس.
    conditionCodes: [I50, K74]
  - type: warning
    en: Weak kidneys let it build up and make side effects more likely. Your doctor may lower the dose.
    ar: ضعف الكلى يؤدي إلى تراكمه ويزيد احتمال آثاره الجانبية. قد يخفض طبيبك الجرعة.
    conditionCodes: [N18, N17]
  - type: warning
    en: Moderate or severe liver disease lets it build up. Your doctor may lower the dose.
    ar: مرض الكبد المتوسط أو الشديد يؤدي إلى تراكمه. قد يخفض طبيبك الجرعة.
    conditionCodes: [K76.9]
  - type: warning
    en: Not recommended for children, who are more prone to muscle spasms and movement problems from it. Check with the child's doctor.
    ar: لا يُنصح به للأطفال، فهم أكثر عرضة للتشنجات واضطرابات الحركة بسببه. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Movement side effects are more likely in older adults and poor CYP2D6 metabolizers. Your doctor may lower the dose.
    ar: اضطرابات الحركة أكثر احتمالًا لدى كبار السن ومن لديه ضعف في إنزيم CYP2D6. قد يخفض طبيبك الجرعة.
    riskFactorTags: [age-65-plus, cyp2d6-poor-metabolizer]
  - type: precaution
    en: Rarely it reduces the blood's ability to carry oxygen, and the usual antidote is dangerous with G6PD deficiency. Tell any treating team about your deficiency.
    ar: نادرًا ما يضعف قدرة الدم على حمل الأكسجين، والعلاج المعتاد لذلك خطير مع نقص إنزيم G6PD. أخبر أي فريق يعالجك بهذا النقص.
    conditionCodes: [D55.0]
  - type: precaution
    en: It can make you drowsy, more so with alcohol. Do not drive until you know how it affects you.
    ar: قد يسبب النعاس، ويزداد ذلك مع الكحول. لا تقد السيارة حتى تعرف تأثيره عليك.
    riskFactorTags: [driving, alcohol]
  - type: precaution
    en: Studies have not shown harm in pregnancy, but use near delivery may affect the newborn. Ask your doctor.
    ar: لم تُظهر الدراسات ضررًا في الحمل، لكن استخدامه قرب الولادة قد يؤثر في المولود. استشيري طبيبك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and can upset the baby's stomach. Ask your doctor what to watch for.
    ar: ينتقل إلى حليب الأم وقد يسبب اضطرابًا في بطن الرضيع. اسألي طبيبك عما ينبغي مراقبته.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Antipsychotics and MAO inhibitors are avoided with it. Fluoxetine and paroxetine raise its level, sedatives add to drowsiness, and insulin doses may need review.
    ar: تُتجنب معه مضادات الذهان ومثبطات أكسيداز أحادي الأمين. ويرفع فلوكسيتين وباروكسيتين مستواه، وتزيد المهدئات النعاس، وقد تلزم مراجعة جرعات الإنسولين.
  - type: adverseReaction
    en: Restlessness, drowsiness and tiredness are the most common side effects.
    ar: أكثر آثاره شيوعًا التململ والنعاس والتعب.
  - type: labEffect
    en: It raises prolactin, which can cause milk leakage or missed periods and may matter in some breast cancers. Tell your doctor about your history.
    ar: يرفع هرمون الحليب، مما قد يسبب إفراز الحليب أو انقطاع الدورة، وقد يؤثر في بعض سرطانات الثدي. أخبر طبيبك بتاريخك المرضي.
    conditionCodes: [E22.1, C50]
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
    routes: [oral, injection]
  - type: food
    en: Take 30 minutes before a meal.
    ar: يؤخذ قبل الطعام بنصف ساعة.
    routes: [oral]
  - type: administration
    en: A health professional gives it into a muscle or slowly into a vein.
    ar: يعطيه ممارس صحي في العضل أو ببطء في الوريد.
    routes: [injection]
  - type: missedDose
    en: If you take it regularly, take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: إذا كنت تتناوله بانتظام فتناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
    routes: [oral]
products:
  - { tradeName: Primperan, nameAr: بريمبيران, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '1-90-82' }
  - { tradeName: Primperan, nameAr: بريمبيران, strength: '5 mg/mL', doseForm: injection, route: injection, registerNumber: '4-90-82' }
  - { tradeName: Premosan, nameAr: بريموسان, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '46-186-89' }
  - { tradeName: Premosan, nameAr: بريموسان, strength: '5 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '45-186-89' }
  - { tradeName: Metosil, nameAr: ميتوسيل, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '21-212-94' }
  - { tradeName: Meclopram, nameAr: ميكلوبرام, strength: '10 mg/2 mL', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
