- code: digoxin-major-increase
  sideA: [digoxin]
  sideB: [amiodarone, verapamil, clarithromycin, erythromycin, itraconazole]
  severity: major
  consequence:
    en: This combination can raise digoxin to a toxic level and cause a dangerous heart rhythm.
    ar: قد يرفع الجمع بين الدواءين مستوى الديجوكسين إلى حد سام ويسبب اضطرابًا خطيرًا في نظم القلب.
  precaution:
    en: Measure digoxin first, expect to reduce its dose by about 30-50%, and recheck the level and ECG.
    ar: قس مستوى الديجوكسين أولًا، وتوقع خفض جرعته بنحو 30-50%، ثم أعد قياس المستوى وتخطيط القلب.
  monitoring:
    en: Nausea, loss of appetite, confusion or vision changes call for a prompt digoxin blood test. Urgent medical help is needed for fainting or a very slow or irregular pulse.
    ar: يستدعي الغثيان أو فقدان الشهية أو التشوش الذهني أو تغير الرؤية قياس مستوى الديجوكسين في الدم دون تأخير. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو عدم انتظامه.
  source: US prescribing information for digoxin (2024-12-05), amiodarone (2026-03-11), clarithromycin (2025-10-16) and itraconazole (2026-07-13)

- code: digoxin-ciclosporin
  sideA: [digoxin]
  sideB: [ciclosporin]
  severity: major
  consequence:
    en: This combination can raise digoxin to a toxic level and cause a dangerous heart rhythm.
    ar: قد يرفع الجمع بين الدواءين مستوى الديجوكسين إلى حد سام ويسبب اضطرابًا خطيرًا في نظم القلب.
  precaution:
    en: Measure digoxin before and soon after ciclosporin starts, and reduce its dose to the result.
    ar: قس مستوى الديجوكسين قبل بدء السيكلوسبورين وبعده بوقت قصير، واخفض جرعته وفق النتيجة.
  monitoring:
    en: Nausea, loss of appetite, confusion or vision changes call for a prompt digoxin blood test. Urgent medical help is needed for fainting or a very slow or irregular pulse.
    ar: يستدعي الغثيان أو فقدان الشهية أو التشوش الذهني أو تغير الرؤية قياس مستوى الديجوكسين في الدم دون تأخير. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو عدم انتظامه.
  source: US prescribing information for digoxin (2024-12-05) and ciclosporin (2026-08-10)

- code: digoxin-increase
  sideA: [digoxin]
  sideB: [diltiazem, nifedipine, spironolactone, telmisartan, ticagrelor, trimethoprim, azithromycin, tetracyclines, alprazolam, hydroxychloroquine, non-aspirin-nsaids, omeprazole, esomeprazole, captopril, atorvastatin, tramadol]
  severity: moderate
  consequence:
    en: This combination can raise the level of digoxin and make its side effects more likely.
    ar: قد يرفع الجمع بين الدواءين مستوى الديجوكسين ويزيد احتمال آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Nausea, loss of appetite, confusion or vision changes call for a prompt digoxin blood test. Urgent medical help is needed for fainting or a very slow or irregular pulse.
    ar: يستدعي الغثيان أو فقدان الشهية أو التشوش الذهني أو تغير الرؤية قياس مستوى الديجوكسين في الدم دون تأخير. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو عدم انتظامه.
  source: US prescribing information for digoxin (2024-12-05), hydroxychloroquine (2026-04-09), celecoxib (2024-11-22) and tramadol (2026-01-23)

- code: digoxin-diuretic-hypokalemia
  sideA: [digoxin]
  sideB: [potassium-wasting-diuretics]
  severity: moderate
  consequence:
    en: The water pill can lower potassium and magnesium, which makes digoxin more toxic to the heart.
    ar: قد يخفض مدر البول البوتاسيوم والمغنيسيوم، فتزداد سمية الديجوكسين على القلب.
  precaution:
    en: Check and correct potassium and magnesium. Obtain an ECG if either is low or there are other risk factors.
    ar: افحص البوتاسيوم والمغنيسيوم وصححهما. أجرِ تخطيط قلب عند نقص أحدهما أو وجود عوامل خطر أخرى.
  monitoring:
    en: Nausea, loss of appetite, confusion or vision changes call for a prompt digoxin blood test. Urgent medical help is needed for fainting or a very slow or irregular pulse.
    ar: يستدعي الغثيان أو فقدان الشهية أو التشوش الذهني أو تغير الرؤية قياس مستوى الديجوكسين في الدم دون تأخير. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو عدم انتظامه.
  source: US prescribing information for digoxin (2024-12-05), furosemide (2025-09-30) and hydrochlorothiazide (2025-06-13)

- code: digoxin-small-change
  sideA: [digoxin]
  sideB: [renin-angiotensin-blockers, metformin, simvastatin]
  severity: minor
  consequence:
    en: These medicines are commonly taken together. The level of digoxin can rise a little, mainly if kidney function falls.
    ar: يشيع تناول الدواءين معًا. قد يرتفع مستوى الديجوكسين قليلًا، وخاصة إذا تراجعت وظائف الكلى.
  precaution:
    en: Check digoxin if renal function changes or symptoms occur.
    ar: قس مستوى الديجوكسين عند تغير وظائف الكلى أو ظهور أعراض.
  monitoring:
    en: Watch for nausea, loss of appetite or a slow pulse, especially if kidney function changes.
    ar: ينبغي الانتباه إلى الغثيان أو فقدان الشهية أو بطء النبض، وخاصة عند تغير وظائف الكلى.
  source: US prescribing information for digoxin (2024-12-05) and simvastatin (2025-03-28)

- code: digoxin-decrease
  sideA: [digoxin]
  sideB: [rifampicin, phenytoin, metoclopramide, sulfasalazine, levothyroxine]
  severity: moderate
  consequence:
    en: This combination can lower the level or effect of digoxin.
    ar: قد يخفض الجمع بين الدواءين مستوى الديجوكسين أو مفعوله.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Watch for more breathlessness, swelling or palpitations.
    ar: ينبغي الانتباه إلى زيادة ضيق التنفس أو التورم أو الخفقان.
  source: US prescribing information for digoxin (2024-12-05) and levothyroxine (2024-02-20)

- code: digoxin-salbutamol
  sideA: [digoxin]
  sideB: [salbutamol]
  routesB: [oral, sublingual, injection, rectal, transdermal, inhaled]
  severity: moderate
  consequence:
    en: Salbutamol can lower digoxin and potassium levels and trigger palpitations, mainly at high doses.
    ar: قد يخفض السالبوتامول مستوى الديجوكسين والبوتاسيوم ويسبب الخفقان، وخاصة بالجرعات العالية.
  precaution:
    en: Check digoxin and potassium if salbutamol is used often or systemically.
    ar: افحص الديجوكسين والبوتاسيوم عند استخدام السالبوتامول بكثرة أو جهازيًا.
  monitoring:
    en: Watch for more breathlessness, swelling or palpitations.
    ar: ينبغي الانتباه إلى زيادة ضيق التنفس أو التورم أو الخفقان.
  source: US prescribing information for salbutamol (2025-12-16) and digoxin (2024-12-05)
