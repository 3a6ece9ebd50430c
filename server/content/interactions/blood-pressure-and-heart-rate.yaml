- code: nitrate-pde5-inhibitor
  sideA: [nitrates]
  sideB: [pde5-inhibitors]
  routesA: [oral, sublingual, injection, rectal, transdermal, topical, inhaled]
  severity: contraindicated
  consequence:
    en: Together these medicines can cause a sudden, life-threatening drop in blood pressure.
    ar: الجمع بين الدواءين قد يسبب هبوطًا مفاجئًا في ضغط الدم يهدد الحياة.
  precaution:
    en: Contraindicated with any form of nitrate, regular or as needed. At least 48 hours must pass after tadalafil.
    ar: الجمع ممنوع مع أي شكل من النترات، منتظمًا كان أو عند الحاجة. يجب مرور 48 ساعة على الأقل بعد التادالافيل.
  monitoring:
    en: Medical advice is needed before these are taken together. Chest pain or fainting needs an emergency call, and the emergency team must know about both medicines.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. يستدعي ألم الصدر أو الإغماء الاتصال بالطوارئ وإبلاغهم بالدواءين.
  source: US prescribing information for nitroglycerin (2024-10-15), sildenafil (2023-11-17) and tadalafil (2026-06-03)

- code: pde5-inhibitor-alpha-blocker
  sideA: [pde5-inhibitors]
  sideB: [tamsulosin, carvedilol, labetalol]
  severity: moderate
  consequence:
    en: Together these medicines can lower blood pressure enough to cause dizziness or fainting.
    ar: الجمع بين الدواءين قد يخفض ضغط الدم إلى حد يسبب الدوخة أو الإغماء.
  precaution:
    en: Stabilize one drug first and start the other at its lowest dose. Check standing blood pressure.
    ar: ثبّت جرعة أحد الدواءين أولًا وابدأ الآخر بأقل جرعة. قس ضغط الدم وقوفًا.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for sildenafil (2023-11-17), tadalafil (2026-06-03) and tamsulosin (2025-01-02)

- code: tizanidine-antihypertensive
  sideA: [tizanidine]
  sideB: [antihypertensives, nitrates, tamsulosin, pde5-inhibitors]
  severity: moderate
  consequence:
    en: Together these medicines can lower blood pressure enough to cause dizziness or fainting.
    ar: الجمع بين الدواءين قد يخفض ضغط الدم إلى حد يسبب الدوخة أو الإغماء.
  precaution:
    en: Titrate tizanidine slowly and monitor blood pressure and heart rate.
    ar: زد جرعة التيزانيدين ببطء وراقب ضغط الدم والنبض.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for tizanidine (2026-01-02)

- code: additive-hypotension
  sideA: [pde5-inhibitors, nitrates, tamsulosin, quetiapine, risperidone, olanzapine, aripiprazole]
  sideB: [antihypertensives]
  severity: minor
  consequence:
    en: Both medicines can lower blood pressure, so you may feel lightheaded, mostly at the start.
    ar: كلا الدواءين قد يخفض ضغط الدم، لذا قد تشعر بدوار خفيف، وخاصة في البداية.
  precaution:
    en: Check blood pressure after starting or increasing either medicine.
    ar: قس ضغط الدم بعد بدء أي من الدواءين أو زيادة جرعته.
  monitoring:
    en: Watch for dizziness that continues. Standing up slowly helps.
    ar: ينبغي الانتباه إلى استمرار الدوخة. يساعد النهوض ببطء على تخفيفها.
  source: US prescribing information for sildenafil (2023-11-17), tadalafil (2026-06-03), nitroglycerin (2024-10-15), tamsulosin (2025-01-02), quetiapine (2026-04-10), risperidone (2026-11-23), olanzapine (2026-03-06) and aripiprazole (2025-01-29)

- code: thiazide-renin-angiotensin
  sideA: [thiazide-diuretics]
  sideB: [renin-angiotensin-blockers]
  severity: minor
  consequence:
    en: Both medicines can lower blood pressure, so you may feel lightheaded, mostly at the start.
    ar: كلا الدواءين قد يخفض ضغط الدم، لذا قد تشعر بدوار خفيف، وخاصة في البداية.
  precaution:
    en: Check blood pressure after starting or increasing either medicine.
    ar: قس ضغط الدم بعد بدء أي من الدواءين أو زيادة جرعته.
  monitoring:
    en: Watch for dizziness that continues. Standing up slowly helps.
    ar: ينبغي الانتباه إلى استمرار الدوخة. يساعد النهوض ببطء على تخفيفها.
  source: US prescribing information for lisinopril (2025-01-02) and enalapril (2026-07-14)

- code: beta-blocker-non-dihydropyridine
  sideA: [beta-blockers, non-dihydropyridines]
  sideB: [non-dihydropyridines]
  severity: major
  consequence:
    en: Both medicines slow the heart. Together they can cause a dangerously slow pulse, heart block or low blood pressure.
    ar: كلا الدواءين يبطئ القلب، والجمع بينهما قد يسبب بطئًا خطيرًا في النبض أو إحصارًا قلبيًا أو هبوط الضغط.
  precaution:
    en: Combine only with close monitoring of heart rate, blood pressure and ECG. Avoid in conduction disease or reduced ventricular function.
    ar: لا يُجمع بينهما إلا مع مراقبة دقيقة للنبض والضغط وتخطيط القلب. يُتجنب مع اضطراب التوصيل أو ضعف وظيفة البطين.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for verapamil (2024-11-27), diltiazem (2025-05-30), metoprolol (2026-01-26) and atenolol (2025-09-18)

- code: amiodarone-non-dihydropyridine
  sideA: [amiodarone]
  sideB: [non-dihydropyridines]
  severity: major
  consequence:
    en: Both medicines slow the heart. Together they can cause a dangerously slow pulse, heart block or low blood pressure.
    ar: كلا الدواءين يبطئ القلب، والجمع بينهما قد يسبب بطئًا خطيرًا في النبض أو إحصارًا قلبيًا أو هبوط الضغط.
  precaution:
    en: Combine only with close monitoring of heart rate, blood pressure and ECG. Avoid in conduction disease or reduced ventricular function.
    ar: لا يُجمع بينهما إلا مع مراقبة دقيقة للنبض والضغط وتخطيط القلب. يُتجنب مع اضطراب التوصيل أو ضعف وظيفة البطين.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for amiodarone (2026-03-11)

- code: additive-bradycardia
  sideA: [beta-blockers]
  sideB: [amiodarone, digoxin]
  severity: moderate
  consequence:
    en: Both medicines slow the heart, so your pulse can become too slow.
    ar: كلا الدواءين يبطئ القلب، فقد يصبح نبضك أبطأ من اللازم.
  precaution:
    en: Monitor heart rate, and obtain an ECG if there is bradycardia, syncope or conduction disease.
    ar: راقب النبض، وأجرِ تخطيط قلب عند بطء القلب أو الإغماء أو اضطراب التوصيل.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for amiodarone (2026-03-11), digoxin (2024-12-05), metoprolol (2026-01-26) and carvedilol (2026-07-31)

- code: donepezil-bradycardia
  sideA: [donepezil]
  sideB: [beta-blockers, non-dihydropyridines, digoxin]
  severity: moderate
  consequence:
    en: Both medicines slow the heart, so your pulse can become too slow.
    ar: كلا الدواءين يبطئ القلب، فقد يصبح نبضك أبطأ من اللازم.
  precaution:
    en: Monitor heart rate, and obtain an ECG if there is bradycardia, syncope or conduction disease.
    ar: راقب النبض، وأجرِ تخطيط قلب عند بطء القلب أو الإغماء أو اضطراب التوصيل.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for donepezil (2026-02-05)

- code: beta-blocker-nifedipine
  sideA: [beta-blockers]
  sideB: [nifedipine]
  severity: moderate
  consequence:
    en: This combination is usually well tolerated, but it can occasionally cause very low blood pressure or worsen heart failure or angina.
    ar: الجمع بين الدواءين جيد التحمل عادةً، لكنه قد يسبب أحيانًا هبوطًا شديدًا في الضغط أو يفاقم قصور القلب أو الذبحة.
  precaution:
    en: Monitor blood pressure and signs of heart failure during titration.
    ar: راقب ضغط الدم وعلامات قصور القلب أثناء ضبط الجرعة.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for nifedipine (2025-12-17)

- code: beta-blocker-nsaid
  sideA: [beta-blockers]
  sideB: [non-aspirin-nsaids]
  severity: moderate
  consequence:
    en: Regular use of an anti-inflammatory painkiller can weaken the beta blocker's control of blood pressure.
    ar: الاستخدام المنتظم لمسكن مضاد للالتهاب قد يضعف تحكم حاصر بيتا في ضغط الدم.
  precaution:
    en: Check blood pressure if the NSAID is taken for more than a few days.
    ar: قس ضغط الدم إن استمر مضاد الالتهاب أكثر من بضعة أيام.
  monitoring:
    en: Watch for a rise in blood pressure or palpitations.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو الخفقان.
  source: US prescribing information for celecoxib (2024-11-22), diclofenac (2025-06-01) and propranolol (2026-01-15)

- code: mao-inhibitor-pseudoephedrine
  sideA: [mao-inhibitors]
  sideB: [pseudoephedrine]
  severity: contraindicated
  consequence:
    en: This combination can cause a sudden, dangerous rise in blood pressure.
    ar: قد يسبب الجمع بين الدواءين ارتفاعًا مفاجئًا وخطيرًا في ضغط الدم.
  precaution:
    en: Do not use pseudoephedrine during or for 14 days after an MAO inhibitor. Check cold remedies for it.
    ar: لا يُستخدم السودوإيفيدرين أثناء العلاج بمثبط MAO ولا خلال 14 يومًا بعده. تحقق من وجوده في أدوية الزكام.
  monitoring:
    en: Medical advice is needed before these are taken together. Urgent medical help is needed for a severe headache, chest pain or a pounding heartbeat.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. تلزم مساعدة طبية عاجلة عند الصداع الشديد أو ألم الصدر أو الخفقان القوي.
  source: US prescribing information for pseudoephedrine (undated), linezolid (2026-11-03) and selegiline (2026-09-17); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: mao-inhibitor-metoclopramide
  sideA: [mao-inhibitors]
  sideB: [metoclopramide]
  severity: major
  consequence:
    en: This combination can raise blood pressure sharply. In people with Parkinson's disease, metoclopramide can also worsen symptoms.
    ar: قد يرفع الجمع بين الدواءين ضغط الدم بشدة، كما قد يزيد الميتوكلوبراميد الأعراض لدى مرضى باركنسون.
  precaution:
    en: Avoid. Choose another antiemetic.
    ar: يُتجنب الجمع. اختر مضاد قيء آخر.
  monitoring:
    en: Medical advice is needed before these are taken together. Urgent medical help is needed for a severe headache, chest pain or a pounding heartbeat.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. تلزم مساعدة طبية عاجلة عند الصداع الشديد أو ألم الصدر أو الخفقان القوي.
  source: US prescribing information for metoclopramide (2026-02-09)

- code: mao-inhibitor-chlorphenamine
  sideA: [mao-inhibitors]
  sideB: [chlorphenamine]
  severity: major
  consequence:
    en: This combination can increase the antihistamine's drowsiness and drying effects.
    ar: قد يزيد الجمع بين الدواءين من النعاس والجفاف اللذين يسببهما مضاد الهيستامين.
  precaution:
    en: The UK label contraindicates chlorphenamine within 14 days of an MAO inhibitor. Choose a non-sedating antihistamine.
    ar: تمنع النشرة البريطانية الكلورفينامين خلال 14 يومًا من استخدام مثبط MAO. اختر مضاد هيستامين غير مهدئ.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: UK Summary of Product Characteristics for Piriton (2021), excerpt

- code: salbutamol-cardiovascular-potentiation
  sideA: [salbutamol]
  sideB: [mao-inhibitors, tricyclic-antidepressants, pseudoephedrine]
  routesA: [oral, sublingual, injection, rectal, transdermal, inhaled]
  severity: moderate
  consequence:
    en: This combination can speed up the heart and raise blood pressure.
    ar: قد يسرّع الجمع بين الدواءين ضربات القلب ويرفع ضغط الدم.
  precaution:
    en: Monitor heart rate and blood pressure, and consider an alternative in cardiovascular disease.
    ar: راقب النبض وضغط الدم، وفكّر في بديل لدى مرضى القلب والأوعية.
  monitoring:
    en: Watch for a rise in blood pressure or palpitations.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو الخفقان.
  source: US prescribing information for salbutamol (2025-12-16)

- code: pseudoephedrine-potentiation
  sideA: [pseudoephedrine]
  sideB: [tricyclic-antidepressants, venlafaxine, duloxetine, theophylline]
  severity: moderate
  consequence:
    en: This combination can speed up the heart and raise blood pressure.
    ar: قد يسرّع الجمع بين الدواءين ضربات القلب ويرفع ضغط الدم.
  precaution:
    en: Monitor heart rate and blood pressure, and consider an alternative in cardiovascular disease.
    ar: راقب النبض وضغط الدم، وفكّر في بديل لدى مرضى القلب والأوعية.
  monitoring:
    en: Watch for a rise in blood pressure or palpitations.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو الخفقان.
  source: US prescribing information for amitriptyline (2026-09-08), venlafaxine (2026-02-11), duloxetine (2025-07-21), theophylline (2026-01-29) and pseudoephedrine (undated)

- code: pseudoephedrine-cardiac-medicine
  sideA: [pseudoephedrine]
  sideB: [beta-blockers, digoxin]
  severity: moderate
  consequence:
    en: Pseudoephedrine can raise blood pressure and trigger palpitations, working against the heart medicine.
    ar: قد يرفع السودوإيفيدرين ضغط الدم ويسبب الخفقان، فيعاكس مفعول دواء القلب.
  precaution:
    en: Monitor heart rate and blood pressure, and consider an alternative in cardiovascular disease.
    ar: راقب النبض وضغط الدم، وفكّر في بديل لدى مرضى القلب والأوعية.
  monitoring:
    en: Watch for a rise in blood pressure or palpitations.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو الخفقان.
  source: US prescribing information for pseudoephedrine (undated) and digoxin (2024-12-05)

- code: ace-inhibitor-pregabalin-angioedema
  sideA: [ace-inhibitors]
  sideB: [pregabalin]
  severity: moderate
  consequence:
    en: Each medicine can cause sudden swelling of the face or throat, and the risk may be higher together.
    ar: قد يسبب كل من الدواءين تورمًا مفاجئًا في الوجه أو الحلق، وقد يزداد الخطر بالجمع بينهما.
  precaution:
    en: Ask about previous angioedema and explain its symptoms.
    ar: اسأل عن وذمة وعائية سابقة واشرح أعراضها.
  monitoring:
    en: Urgent medical help is needed for swelling of the face, lips, tongue or throat.
    ar: تلزم مساعدة طبية عاجلة عند تورم الوجه أو الشفتين أو اللسان أو الحلق.
  source: US prescribing information for pregabalin (2026-11-15)
