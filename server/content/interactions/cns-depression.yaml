- code: opioid-sedative
  sideA: [opioids]
  sideB: [sedatives, gabapentinoids, antipsychotics]
  severity: major
  consequence:
    en: Together these medicines can cause extreme sleepiness and slow or stopped breathing, which can be fatal.
    ar: الجمع بين الدواءين قد يسبب نعاسًا شديدًا وبطء التنفس أو توقفه، وقد يكون ذلك مميتًا.
  precaution:
    en: Combine only when alternatives are inadequate, at the lowest doses for the shortest time. Monitor sedation and breathing, and consider naloxone.
    ar: لا يُجمع بينهما إلا إذا لم تكفِ البدائل، وبأقل الجرعات ولأقصر مدة. راقب درجة النعاس والتنفس وفكّر في توفير النالوكسون.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for morphine (2026-02-03), codeine (2026-01-16), tramadol (2026-01-23), alprazolam (2024-04-15), gabapentin (2026-11-15) and pregabalin (2026-11-15)

- code: opioid-duplication
  sideA: [opioids]
  sideB: [opioids]
  severity: major
  consequence:
    en: Together these medicines can cause extreme sleepiness and slow or stopped breathing, which can be fatal.
    ar: الجمع بين الدواءين قد يسبب نعاسًا شديدًا وبطء التنفس أو توقفه، وقد يكون ذلك مميتًا.
  precaution:
    en: Combine only when alternatives are inadequate, at the lowest doses for the shortest time. Monitor sedation and breathing, and consider naloxone.
    ar: لا يُجمع بينهما إلا إذا لم تكفِ البدائل، وبأقل الجرعات ولأقصر مدة. راقب درجة النعاس والتنفس وفكّر في توفير النالوكسون.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for morphine (2026-02-03), codeine (2026-01-16) and tramadol (2026-01-23)

- code: opioid-sedating-medicine
  sideA: [opioids]
  sideB: [tricyclic-antidepressants, mirtazapine, chlorphenamine, topiramate, valproate, metoclopramide]
  severity: moderate
  consequence:
    en: This combination adds to the drowsiness caused by the opioid and can slow breathing.
    ar: يزيد الجمع بين الدواءين من النعاس الذي يسببه المسكن الأفيوني وقد يبطئ التنفس.
  precaution:
    en: Start low and monitor sedation, breathing and bowel function.
    ar: ابدأ بجرعة منخفضة وراقب درجة النعاس والتنفس وحركة الأمعاء.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for morphine (2026-02-03), codeine (2026-01-16), topiramate (2026-03-12), valproate (2026-03-31) and metoclopramide (2026-02-09)

- code: sedative-combination
  sideA: [sedatives, sedating-medicines]
  sideB: [sedatives, sedating-medicines]
  severity: moderate
  consequence:
    en: Both medicines can cause drowsiness. Together they can slow your reactions and make confusion and falls more likely.
    ar: كلا الدواءين قد يسبب النعاس، والجمع بينهما قد يبطئ ردود فعلك ويزيد احتمال التشوش الذهني والسقوط.
  precaution:
    en: Use the lowest effective doses and reassess sedation and fall risk, especially in older patients and in respiratory disease.
    ar: استخدم أقل الجرعات الفعالة وأعد تقييم درجة النعاس وخطر السقوط، وخاصة لدى كبار السن ومرضى الجهاز التنفسي.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for alprazolam (2024-04-15), zolpidem (2025-04-15), pregabalin (2026-11-15), tizanidine (2026-01-02), baclofen (2026-11-10), quetiapine (2026-04-10), mirtazapine (2025-08-06) and topiramate (2026-03-12)

- code: sedative-valproate-metoclopramide
  sideA: [sedatives]
  sideB: [valproate, metoclopramide]
  severity: moderate
  consequence:
    en: Both medicines can cause drowsiness. Together they can slow your reactions and make confusion and falls more likely.
    ar: كلا الدواءين قد يسبب النعاس، والجمع بينهما قد يبطئ ردود فعلك ويزيد احتمال التشوش الذهني والسقوط.
  precaution:
    en: Use the lowest effective doses and reassess sedation and fall risk, especially in older patients and in respiratory disease.
    ar: استخدم أقل الجرعات الفعالة وأعد تقييم درجة النعاس وخطر السقوط، وخاصة لدى كبار السن ومرضى الجهاز التنفسي.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for valproate (2026-03-31), metoclopramide (2026-02-09) and diazepam (2026-11-20)

- code: cetirizine-sedative
  sideA: [cetirizine]
  sideB: [opioids, benzodiazepines, zolpidem]
  severity: moderate
  consequence:
    en: Both medicines can cause drowsiness. Together they can slow your reactions and make confusion and falls more likely.
    ar: كلا الدواءين قد يسبب النعاس، والجمع بينهما قد يبطئ ردود فعلك ويزيد احتمال التشوش الذهني والسقوط.
  precaution:
    en: Use the lowest effective doses and reassess sedation and fall risk, especially in older patients and in respiratory disease.
    ar: استخدم أقل الجرعات الفعالة وأعد تقييم درجة النعاس وخطر السقوط، وخاصة لدى كبار السن ومرضى الجهاز التنفسي.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for cetirizine (2013-03-22)

- code: mild-sedative-combination
  sideA: [cetirizine, levetiracetam, lamotrigine]
  sideB: [sedatives, sedating-medicines, opioids]
  severity: minor
  consequence:
    en: Some people feel more drowsy or dizzy with these medicines together.
    ar: يشعر بعض الأشخاص بمزيد من النعاس أو الدوخة عند الجمع بين الدواءين.
  precaution:
    en: No routine change is needed. Ask about drowsiness.
    ar: لا يلزم تغيير في العادة. اسأل عن النعاس.
  monitoring:
    en: Watch for drowsiness or dizziness, especially before driving.
    ar: ينبغي الانتباه إلى النعاس أو الدوخة، وخاصة قبل القيادة.
  source: US prescribing information for cetirizine (2013-03-22), levetiracetam (2026-11-23) and lamotrigine (2025-10-10)

- code: olanzapine-injection-benzodiazepine
  sideA: [olanzapine]
  sideB: [benzodiazepines]
  routesA: [injection]
  routesB: [injection]
  severity: major
  consequence:
    en: Given together by injection, these medicines can cause deep sedation, low blood pressure and slow breathing.
    ar: إعطاء الدواءين معًا بالحقن قد يسبب نعاسًا عميقًا وهبوط الضغط وبطء التنفس.
  precaution:
    en: Intramuscular olanzapine with a parenteral benzodiazepine is not recommended.
    ar: لا يوصى بالجمع بين الأولانزابين العضلي وبنزوديازيبين بالحقن.
  monitoring:
    en: Breathing, blood pressure and alertness need close medical observation.
    ar: يحتاج التنفس وضغط الدم والوعي إلى مراقبة طبية دقيقة.
  source: US prescribing information for olanzapine (2026-03-06)
