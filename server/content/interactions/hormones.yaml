- code: contraceptive-enzyme-induction
  sideA: [hormonal-contraceptives]
  sideB: [strong-cyp3a-inducers, oxcarbazepine, rifabutin]
  severity: major
  consequence:
    en: This combination can make hormonal birth control, including the emergency pill, fail.
    ar: قد يؤدي الجمع بين الدواءين إلى فشل منع الحمل الهرموني، بما فيه حبة الطوارئ.
  precaution:
    en: Offer a method that enzyme induction does not affect, during treatment and for some weeks afterward.
    ar: اعرض وسيلة لا تتأثر بتحفيز الإنزيمات، أثناء العلاج ولأسابيع بعده.
  monitoring:
    en: A backup birth control method is needed. Watch for unexpected bleeding or a missed period.
    ar: تلزم وسيلة إضافية لمنع الحمل. ينبغي الانتباه إلى النزف غير المتوقع أو تأخر الدورة الشهرية.
  source: US prescribing information for ethinylestradiol (2026-01-30), levonorgestrel (2013-06-30), rifampicin (2026-05-27) and carbamazepine (2026-08-20)

- code: contraceptive-topiramate
  sideA: [hormonal-contraceptives]
  sideB: [topiramate]
  severity: moderate
  consequence:
    en: Topiramate can make hormonal birth control less reliable, and it can harm an unborn baby.
    ar: قد يقلل التوبيرامات موثوقية منع الحمل الهرموني، وقد يضر بالجنين.
  precaution:
    en: Recommend an additional or non-interacting method, particularly at higher topiramate doses.
    ar: أوصِ بوسيلة إضافية أو لا تتداخل معه، وخاصة مع جرعات التوبيرامات العالية.
  monitoring:
    en: A backup birth control method may be needed. Watch for unexpected bleeding or a missed period.
    ar: قد تلزم وسيلة إضافية لمنع الحمل. ينبغي الانتباه إلى النزف غير المتوقع أو تأخر الدورة الشهرية.
  source: US prescribing information for topiramate (2026-03-12) and levonorgestrel (2013-06-30)

- code: contraceptive-antibiotic
  sideA: [ethinylestradiol]
  sideB: [amoxicillin, ampicillin, tetracyclines]
  severity: minor
  consequence:
    en: Reports of the pill failing with this antibiotic are rare, and studies have not shown a consistent effect.
    ar: تقارير فشل حبوب منع الحمل مع هذا المضاد الحيوي نادرة، ولم تُظهر الدراسات تأثيرًا ثابتًا.
  precaution:
    en: Advise backup contraception if vomiting or diarrhea occurs.
    ar: انصح بوسيلة إضافية لمنع الحمل عند حدوث قيء أو إسهال.
  monitoring:
    en: Vomiting or diarrhea can make a backup birth control method necessary.
    ar: قد تلزم وسيلة إضافية لمنع الحمل عند القيء أو الإسهال.
  source: US prescribing information for amoxicillin (2025-12-22), doxycycline (2026-07-24) and ethinylestradiol (2026-01-30)

- code: estrogen-antiseizure-decrease
  sideA: [ethinylestradiol]
  sideB: [lamotrigine, valproate]
  routesA: [oral, sublingual, injection, rectal, transdermal, vaginal]
  severity: moderate
  consequence:
    en: Estrogen can lower the level of the seizure medicine, and the level can rise again in the hormone-free week.
    ar: قد يخفض الإستروجين مستوى دواء الصرع، وقد يعود المستوى للارتفاع في الأسبوع الخالي من الهرمون.
  precaution:
    en: Monitor levels and response when estrogen starts or ends. Lamotrigine may need up to twice the maintenance dose.
    ar: راقب المستويات والاستجابة عند بدء الإستروجين أو انتهائه. قد يحتاج اللاموتريجين إلى ما يصل إلى ضعف جرعة المداومة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for more seizures, a change in mood, unsteadiness or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند زيادة النوبات أو تغير المزاج أو اختلال التوازن أو النعاس غير المعتاد.
  source: US prescribing information for lamotrigine (2025-10-10), valproate (2026-03-31) and ethinylestradiol (2026-01-30)

- code: levonorgestrel-lamotrigine
  sideA: [levonorgestrel]
  sideB: [lamotrigine]
  severity: moderate
  consequence:
    en: Lamotrigine slightly lowers the level of levonorgestrel. Pills that also contain estrogen lower the level of lamotrigine.
    ar: يخفض اللاموتريجين مستوى الليفونورجيستريل قليلًا، والحبوب التي تحتوي أيضًا على إستروجين تخفض مستوى اللاموتريجين.
  precaution:
    en: Check whether the product contains estrogen, and ask about changes in bleeding pattern.
    ar: تحقق من احتواء المستحضر على إستروجين، واسأل عن تغير نمط النزف.
  monitoring:
    en: Watch for unexpected bleeding or more seizures.
    ar: ينبغي الانتباه إلى النزف غير المتوقع أو زيادة النوبات.
  source: US prescribing information for lamotrigine (2025-10-10); US Veterans Health Administration NDF-RT (2014)

- code: levothyroxine-reduced-effect
  sideA: [levothyroxine]
  sideB: [strong-cyp3a-inducers, ethinylestradiol, sertraline, amiodarone]
  severity: moderate
  consequence:
    en: This combination can change thyroid hormone levels, so the levothyroxine dose may no longer suit you.
    ar: قد يغير الجمع بين الدواءين مستويات هرمون الغدة الدرقية، فلا تعود جرعة الليفوثيروكسين مناسبة لك.
  precaution:
    en: Check TSH some weeks after the other medicine starts or ends, and adjust levothyroxine.
    ar: افحص TSH بعد أسابيع من بدء الدواء الآخر أو انتهائه، واضبط جرعة الليفوثيروكسين.
  monitoring:
    en: A thyroid blood test (TSH) shows whether the dose still fits. Watch for tiredness, feeling cold, weight change or palpitations.
    ar: يبين تحليل الغدة الدرقية (TSH) إن كانت الجرعة ما زالت مناسبة. ينبغي الانتباه إلى التعب أو الإحساس بالبرد أو تغير الوزن أو الخفقان.
  source: US prescribing information for levothyroxine (2024-02-20) and amiodarone (2026-03-11)

- code: levothyroxine-tricyclic
  sideA: [levothyroxine]
  sideB: [tricyclic-antidepressants]
  severity: moderate
  consequence:
    en: These medicines can strengthen each other's effects, causing palpitations or restlessness.
    ar: قد يقوي كل من الدواءين تأثير الآخر، فيسببان خفقانًا أو تململًا.
  precaution:
    en: Keep the patient euthyroid and monitor heart rhythm during titration.
    ar: حافظ على وظيفة درقية طبيعية وراقب نظم القلب أثناء ضبط الجرعة.
  monitoring:
    en: A thyroid blood test (TSH) shows whether the dose still fits. Watch for tiredness, feeling cold, weight change or palpitations.
    ar: يبين تحليل الغدة الدرقية (TSH) إن كانت الجرعة ما زالت مناسبة. ينبغي الانتباه إلى التعب أو الإحساس بالبرد أو تغير الوزن أو الخفقان.
  source: US prescribing information for levothyroxine (2024-02-20) and amitriptyline (2026-09-08)
