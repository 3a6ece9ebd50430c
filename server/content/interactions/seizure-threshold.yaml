- code: tramadol-seizure-threshold
  sideA: [tramadol]
  sideB: [fluoroquinolones, theophylline, hydroxychloroquine, metoclopramide, donepezil]
  severity: moderate
  consequence:
    en: Each medicine can occasionally trigger a seizure, and the risk is higher together.
    ar: قد يسبب كل من الدواءين نوبة تشنج في حالات قليلة، ويزداد الخطر بالجمع بينهما.
  precaution:
    en: Consider an alternative in epilepsy, renal impairment or other seizure risk, and avoid high doses.
    ar: فكّر في بديل عند وجود صرع أو قصور كلوي أو خطر آخر للتشنجات، وتجنب الجرعات العالية.
  monitoring:
    en: The risk is higher for anyone who has had a seizure. Urgent medical help is needed for a seizure, confusion or marked shaking.
    ar: يزداد الخطر لدى من سبق أن أصيب بنوبة تشنج. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج أو تشوش ذهني أو رعشة شديدة.
  source: US prescribing information for tramadol (2026-01-23), ciprofloxacin (2026-03-02), theophylline (2026-01-29), hydroxychloroquine (2026-04-09) and donepezil (2026-02-05)

- code: fluoroquinolone-seizure-threshold
  sideA: [fluoroquinolones]
  sideB: [non-aspirin-nsaids, theophylline]
  severity: moderate
  consequence:
    en: This combination can overstimulate the nervous system and, rarely, trigger a seizure.
    ar: قد يسبب الجمع بين الدواءين تنبيهًا زائدًا للجهاز العصبي، ونادرًا نوبة تشنج.
  precaution:
    en: Consider an alternative in epilepsy, renal impairment or other seizure risk, and avoid high doses.
    ar: فكّر في بديل عند وجود صرع أو قصور كلوي أو خطر آخر للتشنجات، وتجنب الجرعات العالية.
  monitoring:
    en: The risk is higher for anyone who has had a seizure. Urgent medical help is needed for a seizure, confusion or marked shaking.
    ar: يزداد الخطر لدى من سبق أن أصيب بنوبة تشنج. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج أو تشوش ذهني أو رعشة شديدة.
  source: US prescribing information for ciprofloxacin (2026-03-02), levofloxacin (2024-07-10) and moxifloxacin (2026-08-17)

- code: hydroxychloroquine-seizure-control
  sideA: [hydroxychloroquine]
  sideB: [carbamazepine, phenytoin, valproate, lamotrigine, levetiracetam, topiramate]
  severity: moderate
  consequence:
    en: Hydroxychloroquine can make seizures more likely and may weaken seizure medicines.
    ar: قد يزيد الهيدروكسي كلوروكين احتمال التشنجات ويضعف أدوية الصرع.
  precaution:
    en: In epilepsy, monitor seizure control after hydroxychloroquine starts.
    ar: لدى مرضى الصرع راقب السيطرة على النوبات بعد بدء الهيدروكسي كلوروكين.
  monitoring:
    en: Prompt medical advice is needed for new or more frequent seizures.
    ar: تلزم استشارة طبية سريعة عند حدوث نوبات تشنج جديدة أو زيادة تكرارها.
  source: US prescribing information for hydroxychloroquine (2026-04-09)
