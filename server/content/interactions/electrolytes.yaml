- code: renin-angiotensin-dual-blockade
  sideA: [renin-angiotensin-blockers]
  sideB: [renin-angiotensin-blockers]
  severity: major
  consequence:
    en: These medicines act on the same system. Together they can cause high potassium, low blood pressure and kidney damage, usually with no added benefit.
    ar: يعمل الدواءان على النظام نفسه، والجمع بينهما قد يسبب ارتفاع البوتاسيوم وهبوط الضغط وضرر الكلى، دون فائدة إضافية في الغالب.
  precaution:
    en: Avoid. If a specialist combines them, monitor potassium, creatinine and blood pressure closely.
    ar: يُتجنب الجمع. وإن قرره متخصص فراقب البوتاسيوم والكرياتينين وضغط الدم بدقة.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for lisinopril (2025-01-02), losartan (2026-01-20) and telmisartan (2026-01-28)

- code: renin-angiotensin-hyperkalemia
  sideA: [renin-angiotensin-blockers]
  sideB: [spironolactone, potassium-chloride, heparins, calcineurin-inhibitors]
  severity: moderate
  consequence:
    en: Both medicines can raise potassium in the blood, which can affect the heartbeat.
    ar: كلا الدواءين قد يرفع البوتاسيوم في الدم، مما قد يؤثر في ضربات القلب.
  precaution:
    en: Check potassium and creatinine within a week of starting or changing a dose, then regularly. The risk is higher in renal impairment, diabetes and old age.
    ar: افحص البوتاسيوم والكرياتينين خلال أسبوع من البدء أو تغيير الجرعة ثم دوريًا. يزداد الخطر مع القصور الكلوي والسكري وتقدم السن.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for lisinopril (2025-01-02), valsartan (2026-08-11), spironolactone (2026-11-18), ciclosporin (2026-08-10) and tacrolimus (2023-08-25)

- code: potassium-raising-combination
  sideA: [heparins]
  sideB: [potassium-chloride, spironolactone, trimethoprim]
  severity: moderate
  consequence:
    en: Both medicines can raise potassium in the blood, which can affect the heartbeat.
    ar: كلا الدواءين قد يرفع البوتاسيوم في الدم، مما قد يؤثر في ضربات القلب.
  precaution:
    en: Check potassium and creatinine within a week of starting or changing a dose, then regularly. The risk is higher in renal impairment, diabetes and old age.
    ar: افحص البوتاسيوم والكرياتينين خلال أسبوع من البدء أو تغيير الجرعة ثم دوريًا. يزداد الخطر مع القصور الكلوي والسكري وتقدم السن.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for spironolactone (2026-11-18), enoxaparin (2026-09-17) and trimethoprim (2024-06-04)

- code: spironolactone-potassium
  sideA: [spironolactone]
  sideB: [potassium-chloride]
  severity: major
  consequence:
    en: Together these medicines can raise potassium to a level that is dangerous for the heart.
    ar: الجمع بين الدواءين قد يرفع البوتاسيوم إلى مستوى خطير على القلب.
  precaution:
    en: Avoid unless hypokalemia is documented and persists. If combined, check potassium and creatinine frequently.
    ar: يُتجنب الجمع إلا مع نقص بوتاسيوم مثبت ومستمر. عند الجمع افحص البوتاسيوم والكرياتينين على فترات متقاربة.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for spironolactone (2026-11-18) and potassium chloride (2026-11-06)

- code: calcineurin-inhibitor-hyperkalemia
  sideA: [calcineurin-inhibitors]
  sideB: [spironolactone, potassium-chloride]
  severity: major
  consequence:
    en: Together these medicines can raise potassium to a level that is dangerous for the heart.
    ar: الجمع بين الدواءين قد يرفع البوتاسيوم إلى مستوى خطير على القلب.
  precaution:
    en: Avoid unless hypokalemia is documented and persists. If combined, check potassium and creatinine frequently.
    ar: يُتجنب الجمع إلا مع نقص بوتاسيوم مثبت ومستمر. عند الجمع افحص البوتاسيوم والكرياتينين على فترات متقاربة.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for ciclosporin (2026-08-10) and tacrolimus (2023-08-25)

- code: trimethoprim-severe-hyperkalemia
  sideA: [trimethoprim]
  sideB: [renin-angiotensin-blockers, spironolactone, potassium-chloride]
  severity: major
  consequence:
    en: Together these medicines can raise potassium to a level that is dangerous for the heart.
    ar: الجمع بين الدواءين قد يرفع البوتاسيوم إلى مستوى خطير على القلب.
  precaution:
    en: Prefer another antibiotic, especially in older patients or renal impairment. Otherwise check potassium within the first few days.
    ar: يُفضل مضاد حيوي آخر، وخاصة لدى كبار السن أو مع القصور الكلوي. وإلا فافحص البوتاسيوم خلال الأيام الأولى.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for sulfamethoxazole (2025-04-03), trimethoprim (2024-06-04) and spironolactone (2026-11-18)

- code: co-trimoxazole-spironolactone
  sideA: [sulfamethoxazole]
  sideB: [spironolactone]
  severity: moderate
  consequence:
    en: Sulfamethoxazole is given with trimethoprim, and that antibiotic with spironolactone can raise potassium in the blood.
    ar: يُعطى السلفاميثوكسازول مع التريميثوبريم، وهذا المضاد الحيوي مع السبيرونولاكتون قد يرفع البوتاسيوم في الدم.
  precaution:
    en: Prefer another antibiotic, especially in older patients or renal impairment. Otherwise check potassium within the first few days.
    ar: يُفضل مضاد حيوي آخر، وخاصة لدى كبار السن أو مع القصور الكلوي. وإلا فافحص البوتاسيوم خلال الأيام الأولى.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for sulfamethoxazole (2025-04-03); US Veterans Health Administration NDF-RT (2014)

- code: nsaid-potassium
  sideA: [non-aspirin-nsaids]
  sideB: [potassium-chloride, trimethoprim]
  severity: moderate
  consequence:
    en: Both medicines can raise potassium in the blood, which can affect the heartbeat.
    ar: كلا الدواءين قد يرفع البوتاسيوم في الدم، مما قد يؤثر في ضربات القلب.
  precaution:
    en: Check potassium and creatinine within a week of starting or changing a dose, then regularly. The risk is higher in renal impairment, diabetes and old age.
    ar: افحص البوتاسيوم والكرياتينين خلال أسبوع من البدء أو تغيير الجرعة ثم دوريًا. يزداد الخطر مع القصور الكلوي والسكري وتقدم السن.
  monitoring:
    en: Potassium and kidney blood tests are needed. Urgent medical help is needed for marked muscle weakness or a slow or irregular heartbeat.
    ar: تلزم تحاليل البوتاسيوم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند ضعف العضلات الشديد أو بطء ضربات القلب أو عدم انتظامها.
  source: US prescribing information for celecoxib (2024-11-22), ibuprofen (2024-07-18) and sulfamethoxazole (2025-04-03)

- code: potassium-lowering-combination
  sideA: [potassium-wasting-diuretics]
  sideB: [corticosteroids, theophylline]
  severity: moderate
  consequence:
    en: Both medicines can lower potassium in the blood, which can cause weakness or an irregular heartbeat.
    ar: كلا الدواءين قد يخفض البوتاسيوم في الدم، مما قد يسبب ضعفًا أو عدم انتظام في ضربات القلب.
  precaution:
    en: Check and correct potassium and magnesium. Obtain an ECG if either is low or there are other risk factors.
    ar: افحص البوتاسيوم والمغنيسيوم وصححهما. أجرِ تخطيط قلب عند نقص أحدهما أو وجود عوامل خطر أخرى.
  monitoring:
    en: A potassium blood test may be needed, especially with muscle cramps or weakness. Urgent medical help is needed for fainting or an irregular heartbeat.
    ar: قد يلزم تحليل البوتاسيوم، وخاصة عند تقلص العضلات أو ضعفها. تلزم مساعدة طبية عاجلة عند الإغماء أو عدم انتظام ضربات القلب.
  source: US prescribing information for hydrochlorothiazide (2025-06-13), furosemide (2025-09-30), dexamethasone (2026-11-02) and theophylline (2026-01-29)

- code: salbutamol-hypokalemia
  sideA: [salbutamol]
  sideB: [potassium-wasting-diuretics, theophylline]
  routesA: [oral, sublingual, injection, rectal, transdermal, inhaled]
  severity: moderate
  consequence:
    en: Both medicines can lower potassium in the blood, mainly when salbutamol is used often or at high doses.
    ar: كلا الدواءين قد يخفض البوتاسيوم في الدم، وخاصة عند استخدام السالبوتامول بكثرة أو بجرعات عالية.
  precaution:
    en: Check and correct potassium and magnesium. Obtain an ECG if either is low or there are other risk factors.
    ar: افحص البوتاسيوم والمغنيسيوم وصححهما. أجرِ تخطيط قلب عند نقص أحدهما أو وجود عوامل خطر أخرى.
  monitoring:
    en: A potassium blood test may be needed, especially with muscle cramps or weakness. Urgent medical help is needed for fainting or an irregular heartbeat.
    ar: قد يلزم تحليل البوتاسيوم، وخاصة عند تقلص العضلات أو ضعفها. تلزم مساعدة طبية عاجلة عند الإغماء أو عدم انتظام ضربات القلب.
  source: US prescribing information for salbutamol (2025-12-16) and theophylline (2026-01-29)

- code: corticosteroid-arrhythmia
  sideA: [corticosteroids]
  sideB: [digoxin, amiodarone]
  severity: moderate
  consequence:
    en: Steroids can lower potassium, which makes a rhythm problem from the heart medicine more likely.
    ar: قد يخفض الكورتيزون البوتاسيوم، فيزيد احتمال أن يسبب دواء القلب اضطرابًا في النظم.
  precaution:
    en: Check and correct potassium and magnesium. Obtain an ECG if either is low or there are other risk factors.
    ar: افحص البوتاسيوم والمغنيسيوم وصححهما. أجرِ تخطيط قلب عند نقص أحدهما أو وجود عوامل خطر أخرى.
  monitoring:
    en: A potassium blood test may be needed, especially with muscle cramps or weakness. Urgent medical help is needed for fainting or an irregular heartbeat.
    ar: قد يلزم تحليل البوتاسيوم، وخاصة عند تقلص العضلات أو ضعفها. تلزم مساعدة طبية عاجلة عند الإغماء أو عدم انتظام ضربات القلب.
  source: US prescribing information for dexamethasone (2026-11-02), amiodarone (2026-03-11) and digoxin (2024-12-05)

- code: loop-thiazide-depletion
  sideA: [potassium-wasting-diuretics]
  sideB: [thiazide-diuretics]
  severity: moderate
  consequence:
    en: Two water pills together can cause dehydration and low potassium or sodium.
    ar: الجمع بين مدرين للبول قد يسبب الجفاف ونقص البوتاسيوم أو الصوديوم.
  precaution:
    en: Confirm that the combination is intended. Check electrolytes, creatinine, weight and blood pressure early and regularly.
    ar: تأكد من أن الجمع مقصود. افحص الأملاح والكرياتينين والوزن وضغط الدم مبكرًا ثم دوريًا.
  monitoring:
    en: Blood pressure, kidney function and blood salts may need checking. Watch for strong thirst, dizziness on standing, cramps or passing much less urine.
    ar: قد يلزم فحص ضغط الدم ووظائف الكلى وأملاح الدم. ينبغي الانتباه إلى العطش الشديد أو الدوخة عند الوقوف أو تقلص العضلات أو قلة البول الواضحة.
  source: US prescribing information for furosemide (2025-09-30) and hydrochlorothiazide (2025-06-13)

- code: hyponatremia-combination
  sideA: [serotonin-reuptake-inhibitors, carbamazepine, oxcarbazepine, mirtazapine]
  sideB: [potassium-wasting-diuretics]
  severity: moderate
  consequence:
    en: Both medicines can lower sodium in the blood, especially in older people.
    ar: كلا الدواءين قد يخفض الصوديوم في الدم، وخاصة لدى كبار السن.
  precaution:
    en: Check sodium at baseline and in the first weeks, and whenever symptoms occur.
    ar: افحص الصوديوم قبل البدء وفي الأسابيع الأولى وعند ظهور أعراض.
  monitoring:
    en: Headache, confusion, weakness or unsteadiness calls for a prompt sodium blood test. Urgent medical help is needed for a seizure.
    ar: يستدعي الصداع أو التشوش الذهني أو الضعف أو اختلال التوازن تحليل الصوديوم دون تأخير. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج.
  source: US prescribing information for sertraline (2023-08-08), escitalopram (2023-10-01), duloxetine (2025-07-21), carbamazepine (2026-08-20) and mirtazapine (2025-08-06)

- code: topiramate-thiazide
  sideA: [topiramate]
  sideB: [hydrochlorothiazide]
  severity: moderate
  consequence:
    en: Hydrochlorothiazide can raise the level of topiramate, and together they lower potassium more.
    ar: قد يرفع الهيدروكلوروثيازيد مستوى التوبيرامات، ويخفضان معًا البوتاسيوم أكثر.
  precaution:
    en: Check potassium and consider a lower topiramate dose.
    ar: افحص البوتاسيوم وفكّر في خفض جرعة التوبيرامات.
  monitoring:
    en: A potassium blood test may be needed, especially with muscle cramps or weakness. Urgent medical help is needed for fainting or an irregular heartbeat.
    ar: قد يلزم تحليل البوتاسيوم، وخاصة عند تقلص العضلات أو ضعفها. تلزم مساعدة طبية عاجلة عند الإغماء أو عدم انتظام ضربات القلب.
  source: US prescribing information for topiramate (2026-03-12)

- code: topiramate-metformin-acidosis
  sideA: [topiramate]
  sideB: [metformin]
  severity: moderate
  consequence:
    en: Topiramate makes the blood more acidic, which can add to metformin's rare risk of lactic acidosis.
    ar: يزيد التوبيرامات حموضة الدم، مما قد يرفع خطر الحماض اللبني النادر مع الميتفورمين.
  precaution:
    en: Check bicarbonate and renal function at baseline and periodically.
    ar: افحص البيكربونات ووظائف الكلى قبل البدء ودوريًا.
  monitoring:
    en: Urgent medical help is needed for fast or deep breathing, vomiting or extreme tiredness.
    ar: تلزم مساعدة طبية عاجلة عند التنفس السريع أو العميق أو القيء أو الإرهاق الشديد.
  source: US prescribing information for metformin (2026-07-20) and topiramate (2026-03-12)
