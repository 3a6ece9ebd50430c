- code: nonselective-beta-blocker-bronchodilator
  sideA: [nonselective-beta-blockers]
  sideB: [salbutamol, theophylline]
  routesA: [oral, sublingual, injection, rectal, transdermal, ophthalmic]
  routesB: [oral, sublingual, injection, rectal, transdermal, inhaled]
  severity: major
  consequence:
    en: This beta blocker can narrow the airways and block the breathing medicine, which can cause a severe attack.
    ar: قد يضيّق حاصر بيتا هذا الشعب الهوائية ويعطل دواء التنفس، مما قد يسبب نوبة شديدة.
  precaution:
    en: Avoid in asthma. If beta blockade is essential, use a cardioselective agent cautiously. Propranolol also raises theophylline levels.
    ar: يُتجنب في الربو. إن كان حاصر بيتا ضروريًا فاستخدم نوعًا انتقائيًا للقلب بحذر. كما يرفع البروبرانولول مستوى الثيوفيللين.
  monitoring:
    en: Watch for more wheezing. Urgent medical help is needed for breathlessness that the usual treatment does not relieve.
    ar: ينبغي الانتباه إلى زيادة صفير الصدر. تلزم مساعدة طبية عاجلة عند ضيق تنفس لا يخففه العلاج المعتاد.
  source: US prescribing information for salbutamol (2025-12-16), propranolol (2026-01-15), carvedilol (2026-07-31) and theophylline (2026-01-29)

- code: selective-beta-blocker-bronchodilator
  sideA: [bisoprolol, atenolol, metoprolol, nebivolol, betaxolol]
  sideB: [salbutamol, theophylline]
  routesB: [oral, sublingual, injection, rectal, transdermal, inhaled]
  severity: moderate
  consequence:
    en: The beta blocker can weaken the breathing medicine, especially at higher doses.
    ar: قد يضعف حاصر بيتا مفعول دواء التنفس، وخاصة بالجرعات العالية.
  precaution:
    en: Use the lowest beta blocker dose and monitor respiratory symptoms.
    ar: استخدم أقل جرعة من حاصر بيتا وراقب الأعراض التنفسية.
  monitoring:
    en: Watch for more wheezing. Urgent medical help is needed for breathlessness that the usual treatment does not relieve.
    ar: ينبغي الانتباه إلى زيادة صفير الصدر. تلزم مساعدة طبية عاجلة عند ضيق تنفس لا يخففه العلاج المعتاد.
  source: US prescribing information for salbutamol (2025-12-16), bisoprolol (2026-11-11) and metoprolol (2026-01-26)

- code: theophylline-major-increase
  sideA: [theophylline, aminophylline]
  sideB: [ciprofloxacin, clarithromycin, erythromycin, fluvoxamine, cimetidine]
  severity: major
  consequence:
    en: This combination can raise theophylline to a toxic level, which can cause seizures or a dangerous heart rhythm.
    ar: قد يرفع الجمع بين الدواءين مستوى الثيوفيللين إلى حد سام، مما قد يسبب تشنجات أو اضطرابًا خطيرًا في نظم القلب.
  precaution:
    en: Prefer an alternative. Otherwise measure theophylline levels early and reduce the dose as needed.
    ar: يُفضل بديل. وإلا فقس مستوى الثيوفيللين مبكرًا واخفض الجرعة حسب الحاجة.
  monitoring:
    en: Nausea, vomiting, shaking or sleeplessness calls for a prompt theophylline blood test. Urgent medical help is needed for a seizure or a racing heartbeat.
    ar: يستدعي الغثيان أو القيء أو الرعشة أو الأرق قياس مستوى الثيوفيللين في الدم دون تأخير. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج أو تسارع ضربات القلب.
  source: US prescribing information for theophylline (2026-01-29), ciprofloxacin (2026-03-02), clarithromycin (2025-10-16) and erythromycin (2025-09-25)

- code: theophylline-increase
  sideA: [theophylline, aminophylline]
  sideB: [non-dihydropyridines, allopurinol, aciclovir, fluconazole, ethinylestradiol, methotrexate, isoniazid, caffeine]
  severity: moderate
  consequence:
    en: This combination can raise the level of theophylline or add to its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الثيوفيللين أو يزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Nausea, vomiting, shaking or sleeplessness calls for a prompt theophylline blood test. Urgent medical help is needed for a seizure or a racing heartbeat.
    ar: يستدعي الغثيان أو القيء أو الرعشة أو الأرق قياس مستوى الثيوفيللين في الدم دون تأخير. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج أو تسارع ضربات القلب.
  source: US prescribing information for theophylline (2026-01-29), allopurinol (2025-01-09), verapamil (2024-11-27), fluconazole (2026-04-02) and isoniazid (2026-11-06); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026); US Veterans Health Administration NDF-RT (2014)

- code: theophylline-decrease
  sideA: [theophylline, aminophylline]
  sideB: [strong-cyp3a-inducers]
  severity: moderate
  consequence:
    en: This combination can lower the level of theophylline, so breathing symptoms can return.
    ar: قد يخفض الجمع بين الدواءين مستوى الثيوفيللين، فتعود أعراض التنفس.
  precaution:
    en: Measure theophylline when the inducer starts or ends. Theophylline can also lower phenytoin and carbamazepine levels.
    ar: قس مستوى الثيوفيللين عند بدء المحفز أو انتهائه. وقد يخفض الثيوفيللين مستوى الفينيتوين والكاربامازيبين.
  monitoring:
    en: Watch for more wheezing. Urgent medical help is needed for breathlessness that the usual treatment does not relieve.
    ar: ينبغي الانتباه إلى زيادة صفير الصدر. تلزم مساعدة طبية عاجلة عند ضيق تنفس لا يخففه العلاج المعتاد.
  source: US prescribing information for theophylline (2026-01-29), carbamazepine (2026-08-20), phenytoin (2026-05-22) and rifampicin (2026-05-27)

- code: theophylline-benzodiazepine
  sideA: [theophylline, aminophylline]
  sideB: [benzodiazepines]
  severity: moderate
  consequence:
    en: The breathing medicine can weaken the sedative, which can then become too strong when the breathing medicine ends.
    ar: قد يضعف دواء التنفس مفعول المهدئ، ثم قد يشتد مفعول المهدئ بعد انتهاء العلاج بدواء التنفس.
  precaution:
    en: A higher benzodiazepine dose may be needed. Reduce it when theophylline ends, to prevent respiratory depression.
    ar: قد تلزم جرعة أعلى من البنزوديازيبين. اخفضها عند انتهاء الثيوفيللين لتفادي تثبيط التنفس.
  monitoring:
    en: Watch for a weaker or stronger sedative effect. Slow breathing or being hard to wake needs an emergency call.
    ar: ينبغي الانتباه إلى ضعف مفعول المهدئ أو اشتداده. يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ.
  source: US prescribing information for theophylline (2026-01-29)
