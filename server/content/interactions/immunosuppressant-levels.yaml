- code: calcineurin-inhibitor-major-increase
  sideA: [calcineurin-inhibitors]
  sideB: [strong-cyp3a-inhibitors, moderate-cyp3a-inhibitors, amiodarone]
  severity: major
  consequence:
    en: This combination can sharply raise the level of the immune-suppressing medicine and harm the kidneys or nervous system.
    ar: قد يرفع الجمع بين الدواءين مستوى مثبط المناعة بشدة ويضر بالكلى أو الجهاز العصبي.
  precaution:
    en: Plan a dose reduction with the specialist team. Check trough levels within 1-3 days, with creatinine and potassium, and again when the inhibitor ends.
    ar: خطط لخفض الجرعة مع الفريق المتخصص. افحص المستوى القاعي خلال 1-3 أيام مع الكرياتينين والبوتاسيوم، ثم عند انتهاء المثبط.
  monitoring:
    en: Blood level and kidney tests are needed. Prompt medical advice is needed for shaking, headache, confusion or passing less urine.
    ar: يلزم قياس مستوى الدواء في الدم وفحص وظائف الكلى. تلزم استشارة طبية سريعة عند الرعشة أو الصداع أو التشوش الذهني أو قلة البول.
  source: US prescribing information for tacrolimus (2023-08-25) and ciclosporin (2026-08-10)

- code: calcineurin-inhibitor-increase
  sideA: [calcineurin-inhibitors]
  sideB: [amlodipine, nifedipine, metoclopramide, ethinylestradiol, cimetidine, azithromycin]
  severity: moderate
  consequence:
    en: This combination can raise the level of the immune-suppressing medicine and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى مثبط المناعة ويزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Blood level and kidney tests are needed. Prompt medical advice is needed for shaking, headache, confusion or passing less urine.
    ar: يلزم قياس مستوى الدواء في الدم وفحص وظائف الكلى. تلزم استشارة طبية سريعة عند الرعشة أو الصداع أو التشوش الذهني أو قلة البول.
  source: US prescribing information for tacrolimus (2023-08-25), ciclosporin (2026-08-10), amlodipine (2026-05-05) and metoclopramide (2026-02-09)

- code: ciclosporin-increase
  sideA: [ciclosporin]
  sideB: [allopurinol, carvedilol, hydroxychloroquine, ezetimibe, fluoxetine, levonorgestrel, metronidazole]
  severity: moderate
  consequence:
    en: This combination can raise the level of the immune-suppressing medicine and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى مثبط المناعة ويزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Blood level and kidney tests are needed. Prompt medical advice is needed for shaking, headache, confusion or passing less urine.
    ar: يلزم قياس مستوى الدواء في الدم وفحص وظائف الكلى. تلزم استشارة طبية سريعة عند الرعشة أو الصداع أو التشوش الذهني أو قلة البول.
  source: US prescribing information for ciclosporin (2026-08-10), allopurinol (2025-01-09), carvedilol (2026-07-31), hydroxychloroquine (2026-04-09) and ezetimibe (2026-11-16); Flagyl prescribing information, MIMS, excerpt; US Veterans Health Administration NDF-RT (2014)

- code: tacrolimus-proton-pump-inhibitor
  sideA: [tacrolimus]
  sideB: [omeprazole, esomeprazole, lansoprazole]
  severity: moderate
  consequence:
    en: This combination can raise the level of the immune-suppressing medicine and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى مثبط المناعة ويزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Blood level and kidney tests are needed. Prompt medical advice is needed for shaking, headache, confusion or passing less urine.
    ar: يلزم قياس مستوى الدواء في الدم وفحص وظائف الكلى. تلزم استشارة طبية سريعة عند الرعشة أو الصداع أو التشوش الذهني أو قلة البول.
  source: US prescribing information for tacrolimus (2023-08-25), omeprazole (2025-02-12) and esomeprazole (2025-12-19)

- code: ciclosporin-omeprazole
  sideA: [ciclosporin]
  sideB: [omeprazole]
  severity: moderate
  consequence:
    en: Omeprazole can change the level of ciclosporin in some people.
    ar: قد يغير الأوميبرازول مستوى السيكلوسبورين لدى بعض الأشخاص.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: Blood level and kidney tests are needed. Prompt medical advice is needed for shaking, headache, confusion or passing less urine.
    ar: يلزم قياس مستوى الدواء في الدم وفحص وظائف الكلى. تلزم استشارة طبية سريعة عند الرعشة أو الصداع أو التشوش الذهني أو قلة البول.
  source: US prescribing information for omeprazole (2025-02-12)

- code: calcineurin-inhibitor-corticosteroid
  sideA: [calcineurin-inhibitors]
  sideB: [corticosteroids]
  severity: moderate
  consequence:
    en: These medicines are often prescribed together. They can change each other's levels and add to the risk of infection.
    ar: كثيرًا ما يوصف الدواءان معًا، وقد يغير كل منهما مستوى الآخر ويزيدان خطر العدوى.
  precaution:
    en: Check trough levels when the corticosteroid dose changes, and monitor glucose and blood pressure.
    ar: افحص المستوى القاعي عند تغيير جرعة الكورتيكوستيرويد، وراقب السكر وضغط الدم.
  monitoring:
    en: Regular blood tests are needed. Prompt medical advice is needed for fever or other signs of infection.
    ar: تلزم تحاليل دم منتظمة. تلزم استشارة طبية سريعة عند الحمى أو ظهور علامات أخرى للعدوى.
  source: US prescribing information for ciclosporin (2026-08-10), tacrolimus (2023-08-25) and dexamethasone (2026-11-02)

- code: calcineurin-inhibitor-induction
  sideA: [calcineurin-inhibitors]
  sideB: [strong-cyp3a-inducers]
  severity: major
  consequence:
    en: This combination can sharply lower the level of the immune-suppressing medicine, risking transplant rejection or a flare of disease.
    ar: قد يخفض الجمع بين الدواءين مستوى مثبط المناعة بشدة، مما يهدد برفض العضو المزروع أو نشاط المرض.
  precaution:
    en: Prefer a non-inducing alternative. Otherwise adjust by frequent trough levels when the inducer starts and ends.
    ar: يُفضل بديل غير محفز. وإلا فاضبط الجرعة بقياس المستوى القاعي على فترات متقاربة عند بدء المحفز وانتهائه.
  monitoring:
    en: Blood level tests are needed promptly, under specialist care.
    ar: يلزم قياس مستوى الدواء في الدم دون تأخير، بإشراف الطبيب المتخصص.
  source: US prescribing information for tacrolimus (2023-08-25) and ciclosporin (2026-08-10)
