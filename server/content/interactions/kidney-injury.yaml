- code: nsaid-kidney-injury
  sideA: [non-aspirin-nsaids]
  sideB: [renin-angiotensin-blockers, potassium-wasting-diuretics, spironolactone]
  severity: moderate
  consequence:
    en: Anti-inflammatory painkillers can weaken this heart or blood pressure medicine, and together they can harm the kidneys.
    ar: قد تضعف المسكنات المضادة للالتهاب مفعول دواء القلب أو الضغط هذا، وقد يضر الجمع بينهما بالكلى.
  precaution:
    en: Keep NSAID use brief and check blood pressure, creatinine and potassium. The risk is highest with both a diuretic and a renin-angiotensin blocker.
    ar: اجعل استخدام مضاد الالتهاب قصيرًا وافحص الضغط والكرياتينين والبوتاسيوم. يبلغ الخطر أقصاه مع مدر للبول ومثبط للرينين والأنجيوتنسين معًا.
  monitoring:
    en: Kidney blood tests may be needed. Watch for swelling, passing less urine or a rise in blood pressure.
    ar: قد تلزم تحاليل وظائف الكلى. ينبغي الانتباه إلى التورم أو قلة البول أو ارتفاع ضغط الدم.
  source: US prescribing information for ibuprofen (2024-07-18), celecoxib (2024-11-22), lisinopril (2025-01-02), losartan (2026-01-20), furosemide (2025-09-30) and spironolactone (2026-11-18)

- code: aspirin-antihypertensive
  sideA: [aspirin]
  sideB: [renin-angiotensin-blockers, furosemide, spironolactone]
  severity: minor
  consequence:
    en: Low-dose aspirin is commonly taken with this medicine. Higher, pain-relieving doses can weaken it and strain the kidneys.
    ar: يشيع تناول جرعة الأسبرين المنخفضة مع هذا الدواء، أما الجرعات المسكنة الأعلى فقد تضعف مفعوله وتجهد الكلى.
  precaution:
    en: Check blood pressure and renal function if aspirin is used regularly at analgesic doses.
    ar: افحص ضغط الدم ووظائف الكلى إن استُخدم الأسبرين بانتظام بجرعات مسكنة.
  monitoring:
    en: Blood pressure and kidney function need checking if aspirin is used regularly for pain.
    ar: يلزم فحص ضغط الدم ووظائف الكلى إذا استُخدم الأسبرين بانتظام لتسكين الألم.
  source: US prescribing information for furosemide (2025-09-30), spironolactone (2026-11-18) and lisinopril (2025-01-02)

- code: calcineurin-inhibitor-nephrotoxin
  sideA: [calcineurin-inhibitors]
  sideB: [non-aspirin-nsaids]
  severity: major
  consequence:
    en: Both medicines can harm the kidneys, and together the damage can be serious.
    ar: كلا الدواءين قد يضر بالكلى، وقد يكون الضرر شديدًا عند الجمع بينهما.
  precaution:
    en: Avoid where possible. Otherwise monitor creatinine, electrolytes and relevant drug levels closely.
    ar: يُتجنب الجمع إن أمكن. وإلا فراقب الكرياتينين والأملاح ومستويات الأدوية المعنية بدقة.
  monitoring:
    en: Kidney blood tests may be needed. Watch for swelling, passing less urine or a rise in blood pressure.
    ar: قد تلزم تحاليل وظائف الكلى. ينبغي الانتباه إلى التورم أو قلة البول أو ارتفاع ضغط الدم.
  source: US prescribing information for ciclosporin (2026-08-10), tacrolimus (2023-08-25) and celecoxib (2024-11-22)

- code: aminoglycoside-nephrotoxin
  sideA: [aminoglycosides]
  sideB: [calcineurin-inhibitors]
  routesA: [injection]
  severity: major
  consequence:
    en: Both medicines can harm the kidneys, and together the damage can be serious.
    ar: كلا الدواءين قد يضر بالكلى، وقد يكون الضرر شديدًا عند الجمع بينهما.
  precaution:
    en: Avoid where possible. Otherwise monitor creatinine, electrolytes and relevant drug levels closely.
    ar: يُتجنب الجمع إن أمكن. وإلا فراقب الكرياتينين والأملاح ومستويات الأدوية المعنية بدقة.
  monitoring:
    en: Kidney blood tests may be needed. Watch for swelling, passing less urine or a rise in blood pressure.
    ar: قد تلزم تحاليل وظائف الكلى. ينبغي الانتباه إلى التورم أو قلة البول أو ارتفاع ضغط الدم.
  source: US prescribing information for ciclosporin (2026-08-10) and tacrolimus (2023-08-25)

- code: aminoglycoside-furosemide-hearing
  sideA: [aminoglycosides]
  sideB: [furosemide]
  routesA: [injection]
  severity: major
  consequence:
    en: Together these medicines can damage hearing, especially if your kidneys are weak.
    ar: الجمع بين الدواءين قد يضر بالسمع، وخاصة عند ضعف الكلى.
  precaution:
    en: Avoid except in life-threatening situations. If combined, monitor hearing, creatinine and aminoglycoside levels.
    ar: يُتجنب الجمع إلا في الحالات المهددة للحياة. عند الجمع راقب السمع والكرياتينين ومستوى الأمينوجليكوزيد.
  monitoring:
    en: Kidney blood tests are needed. Prompt medical advice is needed for hearing loss, ringing in the ears or loss of balance.
    ar: تلزم تحاليل وظائف الكلى. تلزم استشارة طبية سريعة عند ضعف السمع أو طنين الأذن أو اختلال التوازن.
  source: US prescribing information for furosemide (2025-09-30)

- code: calcineurin-inhibitor-duplication
  sideA: [ciclosporin]
  sideB: [tacrolimus]
  severity: major
  consequence:
    en: Both medicines can harm the kidneys, and together the damage can be serious.
    ar: كلا الدواءين قد يضر بالكلى، وقد يكون الضرر شديدًا عند الجمع بينهما.
  precaution:
    en: Do not use together. Leave at least 24 hours between them when switching, and longer if levels are high.
    ar: لا يُستخدمان معًا. اترك 24 ساعة على الأقل بينهما عند التحويل، وأكثر إن كانت المستويات مرتفعة.
  monitoring:
    en: Kidney blood tests may be needed. Watch for swelling, passing less urine or a rise in blood pressure.
    ar: قد تلزم تحاليل وظائف الكلى. ينبغي الانتباه إلى التورم أو قلة البول أو ارتفاع ضغط الدم.
  source: US prescribing information for tacrolimus (2023-08-25) and ciclosporin (2026-08-10)

- code: calcineurin-inhibitor-renal-stress
  sideA: [calcineurin-inhibitors]
  sideB: [sulfamethoxazole, trimethoprim, aciclovir, ciprofloxacin, fenofibrate, aspirin, furosemide]
  severity: moderate
  consequence:
    en: This combination can put extra strain on the kidneys.
    ar: قد يزيد الجمع بين الدواءين إجهاد الكلى.
  precaution:
    en: Monitor creatinine, potassium and the immunosuppressant trough level, and maintain hydration.
    ar: راقب الكرياتينين والبوتاسيوم والمستوى القاعي لمثبط المناعة، واحرص على كفاية السوائل.
  monitoring:
    en: Kidney blood tests may be needed. Watch for swelling, passing less urine or a rise in blood pressure.
    ar: قد تلزم تحاليل وظائف الكلى. ينبغي الانتباه إلى التورم أو قلة البول أو ارتفاع ضغط الدم.
  source: US prescribing information for ciclosporin (2026-08-10), tacrolimus (2023-08-25), aciclovir (2025-11-20), fenofibrate (2026-11-03) and furosemide (2025-09-30)

- code: ciclosporin-fibrate
  sideA: [ciclosporin]
  sideB: [gemfibrozil, bezafibrate]
  severity: moderate
  consequence:
    en: This combination can put extra strain on the kidneys.
    ar: قد يزيد الجمع بين الدواءين إجهاد الكلى.
  precaution:
    en: Monitor creatinine, potassium and the immunosuppressant trough level, and maintain hydration.
    ar: راقب الكرياتينين والبوتاسيوم والمستوى القاعي لمثبط المناعة، واحرص على كفاية السوائل.
  monitoring:
    en: Kidney blood tests may be needed. Watch for swelling, passing less urine or a rise in blood pressure.
    ar: قد تلزم تحاليل وظائف الكلى. ينبغي الانتباه إلى التورم أو قلة البول أو ارتفاع ضغط الدم.
  source: US prescribing information for ciclosporin (2026-08-10)

- code: sglt2-diuretic-depletion
  sideA: [sglt2-inhibitors]
  sideB: [potassium-wasting-diuretics]
  severity: moderate
  consequence:
    en: Both medicines make you pass more urine, which can cause dehydration and low blood pressure.
    ar: كلا الدواءين يزيد التبول، مما قد يسبب الجفاف وانخفاض ضغط الدم.
  precaution:
    en: Assess volume status and renal function before and after starting. The diuretic dose may need to be lowered.
    ar: قيّم حالة السوائل ووظائف الكلى قبل البدء وبعده. قد يلزم خفض جرعة مدر البول.
  monitoring:
    en: Blood pressure, kidney function and blood salts may need checking. Watch for strong thirst, dizziness on standing, cramps or passing much less urine.
    ar: قد يلزم فحص ضغط الدم ووظائف الكلى وأملاح الدم. ينبغي الانتباه إلى العطش الشديد أو الدوخة عند الوقوف أو تقلص العضلات أو قلة البول الواضحة.
  source: US prescribing information for empagliflozin (2026-11-10) and dapagliflozin (2026-06-03)

- code: furosemide-renin-angiotensin
  sideA: [furosemide]
  sideB: [renin-angiotensin-blockers]
  severity: moderate
  consequence:
    en: These medicines are often prescribed together, but blood pressure and kidney function can drop, mainly at the start or with dehydration.
    ar: كثيرًا ما يوصف الدواءان معًا، لكن قد ينخفض ضغط الدم وتتراجع وظائف الكلى، وخاصة في البداية أو مع الجفاف.
  precaution:
    en: Correct volume depletion and start low. Check blood pressure, creatinine and potassium after dose changes.
    ar: صحح نقص السوائل وابدأ بجرعة منخفضة. افحص الضغط والكرياتينين والبوتاسيوم بعد تغيير الجرعات.
  monitoring:
    en: Blood pressure, kidney function and blood salts may need checking. Watch for strong thirst, dizziness on standing, cramps or passing much less urine.
    ar: قد يلزم فحص ضغط الدم ووظائف الكلى وأملاح الدم. ينبغي الانتباه إلى العطش الشديد أو الدوخة عند الوقوف أو تقلص العضلات أو قلة البول الواضحة.
  source: US prescribing information for furosemide (2025-09-30) and lisinopril (2025-01-02)

- code: furosemide-cephalosporin
  sideA: [furosemide]
  sideB: [cephalosporins]
  severity: minor
  consequence:
    en: This combination can strain the kidneys if they are already weak.
    ar: قد يجهد الجمع بين الدواءين الكلى إن كانت ضعيفة أصلًا.
  precaution:
    en: Check creatinine with high antibiotic doses or renal impairment.
    ar: افحص الكرياتينين مع جرعات المضاد الحيوي العالية أو القصور الكلوي.
  monitoring:
    en: Watch for passing much less urine.
    ar: ينبغي الانتباه إلى قلة البول الواضحة.
  source: US prescribing information for furosemide (2025-09-30)

- code: furosemide-risperidone
  sideA: [furosemide]
  sideB: [risperidone]
  severity: moderate
  consequence:
    en: In older people with dementia, this combination was linked to more deaths. It can also cause dizziness on standing.
    ar: ارتبط الجمع بين الدواءين بزيادة الوفيات لدى كبار السن المصابين بالخرف، وقد يسبب أيضًا دوخة عند الوقوف.
  precaution:
    en: Weigh the benefit in older patients with dementia, and prevent dehydration.
    ar: وازن الفائدة لدى كبار السن المصابين بالخرف، واحرص على منع الجفاف.
  monitoring:
    en: Blood pressure, kidney function and blood salts may need checking. Watch for strong thirst, dizziness on standing, cramps or passing much less urine.
    ar: قد يلزم فحص ضغط الدم ووظائف الكلى وأملاح الدم. ينبغي الانتباه إلى العطش الشديد أو الدوخة عند الوقوف أو تقلص العضلات أو قلة البول الواضحة.
  source: US prescribing information for risperidone (2026-11-23)
