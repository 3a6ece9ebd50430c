- code: lithium-reduced-clearance
  sideA: [lithium]
  sideB: [potassium-wasting-diuretics, renin-angiotensin-blockers, non-aspirin-nsaids]
  severity: major
  consequence:
    en: This combination makes the kidneys remove less lithium, so it can build up to a toxic level.
    ar: يقلل الجمع بين الدواءين طرح الكلى لليثيوم، فقد يتراكم إلى مستوى سام.
  precaution:
    en: Avoid where possible. Otherwise check lithium, sodium and creatinine frequently after any change, and lower the lithium dose as needed.
    ar: يُتجنب الجمع إن أمكن. وإلا فافحص الليثيوم والصوديوم والكرياتينين على فترات متقاربة بعد أي تغيير، واخفض جرعة الليثيوم حسب الحاجة.
  monitoring:
    en: Lithium blood tests are needed. Urgent medical help is needed for marked shaking, vomiting, diarrhea, unsteadiness, slurred speech or confusion.
    ar: يلزم قياس مستوى الليثيوم في الدم. تلزم مساعدة طبية عاجلة عند الرعشة الشديدة أو القيء أو الإسهال أو اختلال التوازن أو ثقل الكلام أو التشوش الذهني.
  source: US prescribing information for lithium (2026-11-04), hydrochlorothiazide (2025-06-13), lisinopril (2025-01-02) and ibuprofen (2024-07-18)

- code: lithium-increase
  sideA: [lithium]
  sideB: [nitroimidazoles, spironolactone, topiramate]
  severity: moderate
  consequence:
    en: This combination can raise the level of lithium.
    ar: قد يرفع الجمع بين الدواءين مستوى الليثيوم.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Lithium blood tests are needed. Urgent medical help is needed for marked shaking, vomiting, diarrhea, unsteadiness, slurred speech or confusion.
    ar: يلزم قياس مستوى الليثيوم في الدم. تلزم مساعدة طبية عاجلة عند الرعشة الشديدة أو القيء أو الإسهال أو اختلال التوازن أو ثقل الكلام أو التشوش الذهني.
  source: US prescribing information for lithium (2026-11-04), metronidazole (2026-05-22), spironolactone (2026-11-18) and topiramate (2026-03-12)

- code: lithium-neurotoxicity
  sideA: [lithium]
  sideB: [carbamazepine, phenytoin, non-dihydropyridines, nifedipine]
  severity: moderate
  consequence:
    en: This combination can cause shaking, unsteadiness or confusion, even when the lithium level is normal.
    ar: قد يسبب الجمع بين الدواءين رعشة أو عدم اتزان أو تشوشًا ذهنيًا، حتى مع مستوى ليثيوم طبيعي.
  precaution:
    en: Monitor neurological symptoms as well as lithium levels.
    ar: راقب الأعراض العصبية إلى جانب مستوى الليثيوم.
  monitoring:
    en: Lithium blood tests are needed. Urgent medical help is needed for marked shaking, vomiting, diarrhea, unsteadiness, slurred speech or confusion.
    ar: يلزم قياس مستوى الليثيوم في الدم. تلزم مساعدة طبية عاجلة عند الرعشة الشديدة أو القيء أو الإسهال أو اختلال التوازن أو ثقل الكلام أو التشوش الذهني.
  source: US prescribing information for lithium (2026-11-04), carbamazepine (2026-08-20) and verapamil (2024-11-27)

- code: lithium-decrease
  sideA: [lithium]
  sideB: [theophylline, aminophylline, caffeine, sglt2-inhibitors]
  severity: moderate
  consequence:
    en: This combination can lower the level of lithium, and the level can rise again when the other medicine ends.
    ar: قد يخفض الجمع بين الدواءين مستوى الليثيوم، وقد يعود المستوى للارتفاع عند انتهاء الدواء الآخر.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Lithium blood tests are needed. Watch for changes in mood.
    ar: يلزم قياس مستوى الليثيوم في الدم. ينبغي الانتباه إلى تغير المزاج.
  source: US prescribing information for lithium (2026-11-04), theophylline (2026-01-29), empagliflozin (2026-11-10) and dapagliflozin (2026-06-03)
