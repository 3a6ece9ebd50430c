- code: itraconazole-acid-suppression
  sideA: [itraconazole, ketoconazole]
  sideB: [proton-pump-inhibitors, h2-blockers]
  routesA: [oral]
  severity: moderate
  consequence:
    en: Reducing stomach acid can lower the absorption of the medicine for your infection, so it may not work.
    ar: تقليل حمض المعدة قد يضعف امتصاص دواء العدوى، فقد لا يؤدي مفعوله.
  precaution:
    en: Review the need for acid suppression. Conventional capsules are absorbed better with an acidic drink; monitor the antifungal response.
    ar: راجع الحاجة إلى تثبيط الحمض. يتحسن امتصاص الكبسولات التقليدية مع مشروب حمضي؛ راقب الاستجابة لمضاد الفطريات.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for itraconazole (2026-07-13), omeprazole (2025-02-12), pantoprazole (2024-07-17) and famotidine (2024-06-01)

- code: cefuroxime-acid-suppression
  sideA: [cefuroxime]
  sideB: [proton-pump-inhibitors, h2-blockers]
  routesA: [oral]
  severity: moderate
  consequence:
    en: Reducing stomach acid can lower the absorption of the medicine for your infection, so it may not work.
    ar: تقليل حمض المعدة قد يضعف امتصاص دواء العدوى، فقد لا يؤدي مفعوله.
  precaution:
    en: Prefer an antibiotic whose absorption does not depend on gastric acid, or pause acid suppression for the course.
    ar: يُفضل مضاد حيوي لا يعتمد امتصاصه على حمض المعدة، أو تعليق مثبط الحمض خلال العلاج.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: UK Summary of Product Characteristics for cefuroxime axetil, quoted excerpt; US Veterans Health Administration NDF-RT (2014)

- code: levothyroxine-acid-suppression
  sideA: [levothyroxine]
  sideB: [proton-pump-inhibitors]
  routesA: [oral]
  severity: moderate
  consequence:
    en: Long-term reduction of stomach acid can lower the absorption of levothyroxine.
    ar: تقليل حمض المعدة لمدة طويلة قد يضعف امتصاص الليفوثيروكسين.
  precaution:
    en: Check TSH some weeks after the other medicine starts or ends, and adjust levothyroxine.
    ar: افحص TSH بعد أسابيع من بدء الدواء الآخر أو انتهائه، واضبط جرعة الليفوثيروكسين.
  monitoring:
    en: A thyroid blood test (TSH) shows whether the dose still fits. Watch for tiredness, feeling cold, weight change or palpitations.
    ar: يبين تحليل الغدة الدرقية (TSH) إن كانت الجرعة ما زالت مناسبة. ينبغي الانتباه إلى التعب أو الإحساس بالبرد أو تغير الوزن أو الخفقان.
  source: US prescribing information for levothyroxine (2024-02-20)

- code: bacteriostatic-antagonism
  sideA: [tetracyclines]
  sideB: [penicillins]
  severity: moderate
  consequence:
    en: One antibiotic can weaken the effect of the other.
    ar: قد يضعف أحد المضادين الحيويين مفعول الآخر.
  precaution:
    en: Avoid the combination unless it is an established regimen, and monitor the clinical response.
    ar: تجنب الجمع ما لم يكن نظامًا علاجيًا معتمدًا، وراقب الاستجابة السريرية.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for doxycycline (2026-07-24) and amoxicillin (2025-12-22)

- code: erythromycin-clindamycin-antagonism
  sideA: [erythromycin]
  sideB: [lincosamides]
  severity: moderate
  consequence:
    en: One antibiotic can weaken the effect of the other.
    ar: قد يضعف أحد المضادين الحيويين مفعول الآخر.
  precaution:
    en: Avoid the combination unless it is an established regimen, and monitor the clinical response.
    ar: تجنب الجمع ما لم يكن نظامًا علاجيًا معتمدًا، وراقب الاستجابة السريرية.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for erythromycin (2025-09-25); US Veterans Health Administration NDF-RT (2014)
