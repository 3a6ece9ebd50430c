- code: nsaid-duplication
  sideA: [non-aspirin-nsaids]
  sideB: [non-aspirin-nsaids]
  severity: major
  consequence:
    en: Two anti-inflammatory painkillers give little extra relief but raise the risk of stomach bleeding and kidney damage.
    ar: الجمع بين مسكنين مضادين للالتهاب لا يزيد التسكين كثيرًا، لكنه يرفع خطر نزيف المعدة وضرر الكلى.
  precaution:
    en: Use one NSAID at a time, and ask about nonprescription products.
    ar: استخدم مضاد التهاب واحدًا، واسأل عن الأدوية المصروفة دون وصفة.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for celecoxib (2024-11-22), meloxicam (2024-12-05) and diclofenac (2025-06-01)

- code: beta-blocker-duplication
  sideA: [beta-blockers]
  sideB: [beta-blockers]
  severity: major
  consequence:
    en: Both medicines slow the heart. Together they can cause a dangerously slow pulse, heart block or low blood pressure.
    ar: كلا الدواءين يبطئ القلب، والجمع بينهما قد يسبب بطئًا خطيرًا في النبض أو إحصارًا قلبيًا أو هبوط الضغط.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for bisoprolol (2026-11-11)

- code: pde5-inhibitor-duplication
  sideA: [pde5-inhibitors]
  sideB: [pde5-inhibitors]
  severity: major
  consequence:
    en: These medicines work in the same way. Together they can cause low blood pressure or a prolonged erection.
    ar: يعمل الدواءان بالطريقة نفسها، والجمع بينهما قد يسبب هبوط الضغط أو انتصابًا مطولًا.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Urgent medical help is needed for fainting, sudden loss of vision or hearing, or an erection lasting more than 4 hours.
    ar: تلزم مساعدة طبية عاجلة عند الإغماء أو الفقدان المفاجئ للبصر أو السمع أو استمرار الانتصاب أكثر من 4 ساعات.
  source: US prescribing information for sildenafil (2023-11-17) and tadalafil (2026-06-03)

- code: triptan-duplication
  sideA: [triptans]
  sideB: [triptans]
  severity: contraindicated
  consequence:
    en: Two triptans within 24 hours can dangerously narrow blood vessels, including those of the heart.
    ar: تناول دواءين من التريبتانات خلال 24 ساعة قد يضيّق الأوعية الدموية بشكل خطير، ومنها أوعية القلب.
  precaution:
    en: Contraindicated within 24 hours of each other.
    ar: يُمنع استخدام أحدهما خلال 24 ساعة من الآخر.
  monitoring:
    en: Medical advice is needed before these are taken together. Urgent medical help is needed for a severe headache, chest pain or a pounding heartbeat.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. تلزم مساعدة طبية عاجلة عند الصداع الشديد أو ألم الصدر أو الخفقان القوي.
  source: US prescribing information for sumatriptan (2025-12-09)

- code: statin-duplication
  sideA: [statins]
  sideB: [statins]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for atorvastatin (2024-04-15), rosuvastatin (2026-09-23) and simvastatin (2025-03-28)

- code: fibrate-duplication
  sideA: [fibrates]
  sideB: [fibrates]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for fenofibrate (2026-11-03) and gemfibrozil (2026-04-10)

- code: dihydropyridine-duplication
  sideA: [dihydropyridines]
  sideB: [dihydropyridines]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for amlodipine (2026-05-05) and nifedipine (2025-12-17)

- code: proton-pump-inhibitor-duplication
  sideA: [proton-pump-inhibitors]
  sideB: [proton-pump-inhibitors]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for omeprazole (2025-02-12), esomeprazole (2025-12-19) and pantoprazole (2024-07-17)

- code: sglt2-inhibitor-duplication
  sideA: [sglt2-inhibitors]
  sideB: [sglt2-inhibitors]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for empagliflozin (2026-11-10) and dapagliflozin (2026-06-03)

- code: corticosteroid-duplication
  sideA: [corticosteroids]
  sideB: [corticosteroids]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for prednisolone (2024-06-17) and dexamethasone (2026-11-02)

- code: antihistamine-duplication
  sideA: [antihistamines]
  sideB: [antihistamines]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for cetirizine (2013-03-22), loratadine (undated), desloratadine (2026-11-17) and chlorphenamine (undated)

- code: fluoroquinolone-duplication
  sideA: [fluoroquinolones]
  sideB: [fluoroquinolones]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for ciprofloxacin (2026-03-02) and levofloxacin (2024-07-10)

- code: cephalosporin-duplication
  sideA: [cephalosporins]
  sideB: [cephalosporins]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for cefalexin (2026-11-13) and cefixime (undated)

- code: penicillin-duplication
  sideA: [penicillins]
  sideB: [penicillins]
  severity: moderate
  consequence:
    en: These medicines belong to the same group. Taking both usually adds side effects with little extra benefit.
    ar: ينتمي الدواءان إلى الفئة نفسها، وتناولهما معًا يزيد الآثار الجانبية عادةً دون فائدة إضافية تُذكر.
  precaution:
    en: Confirm that both are intended. Usually one medicine of the class is enough; after a switch, end the previous one.
    ar: تأكد من أن الدواءين مقصودان. يكفي عادةً دواء واحد من الفئة، وبعد التحويل يُنهى الدواء السابق.
  monitoring:
    en: Watch for more side effects. It is worth confirming that both medicines are intended.
    ar: ينبغي الانتباه إلى زيادة الآثار الجانبية. يحسن التأكد من أن تناول الدواءين معًا مقصود.
  source: US prescribing information for amoxicillin (2025-12-22) and ampicillin (2025-07-17)

- code: incretin-duplication
  sideA: [semaglutide]
  sideB: [sitagliptin]
  severity: moderate
  consequence:
    en: These diabetes medicines act on the same hormone system, and each has been linked to inflammation of the pancreas.
    ar: يعمل دواءا السكري على النظام الهرموني نفسه، وقد ارتبط كل منهما بالتهاب البنكرياس.
  precaution:
    en: Review whether sitagliptin is still needed once semaglutide starts.
    ar: راجع الحاجة إلى السيتاجليبتين بعد بدء السيماجلوتايد.
  monitoring:
    en: Urgent medical help is needed for severe stomach pain that does not go away.
    ar: تلزم مساعدة طبية عاجلة عند حدوث ألم شديد ومستمر في البطن.
  source: US prescribing information for semaglutide (2026-06-01) and sitagliptin (2024-11-14)
