- code: antithrombotic-enzyme-induction
  sideA: [direct-oral-anticoagulants, ticagrelor]
  sideB: [strong-cyp3a-inducers]
  severity: major
  consequence:
    en: This combination lowers the level of the medicine that prevents clots, which can lead to a stroke or another clot.
    ar: يخفض الجمع بين الدواءين مستوى الدواء الواقي من الجلطات، مما قد يؤدي إلى سكتة دماغية أو جلطة أخرى.
  precaution:
    en: Avoid. Choose a non-inducing alternative or another antithrombotic strategy.
    ar: يُتجنب الجمع. اختر بديلًا غير محفز للإنزيمات أو خطة أخرى للوقاية من الجلطات.
  monitoring:
    en: 'Urgent medical help is needed for signs of a clot: chest pain, breathlessness, a swollen leg, sudden weakness or trouble speaking.'
    ar: 'تلزم مساعدة طبية عاجلة عند ظهور علامات جلطة: ألم الصدر أو ضيق التنفس أو تورم الساق أو الضعف المفاجئ أو صعوبة الكلام.'
  source: US prescribing information for apixaban (2026-08-17), rivaroxaban (2026-09-10), dabigatran (2025-06-25), ticagrelor (2026-05-07) and phenytoin (2026-05-22)

- code: ticagrelor-dexamethasone-induction
  sideA: [ticagrelor]
  sideB: [dexamethasone]
  severity: moderate
  consequence:
    en: Dexamethasone may lower the level of ticagrelor and weaken its protection against clots.
    ar: قد يخفض الديكساميثازون مستوى التيكاجريلور ويضعف وقايته من الجلطات.
  precaution:
    en: For prolonged or high-dose treatment, consider a corticosteroid that does not induce CYP3A.
    ar: للعلاج المطول أو بجرعات عالية فكّر في كورتيكوستيرويد لا يحفز CYP3A.
  monitoring:
    en: 'Urgent medical help is needed for signs of a clot: chest pain, breathlessness, a swollen leg, sudden weakness or trouble speaking.'
    ar: 'تلزم مساعدة طبية عاجلة عند ظهور علامات جلطة: ألم الصدر أو ضيق التنفس أو تورم الساق أو الضعف المفاجئ أو صعوبة الكلام.'
  source: US prescribing information for dexamethasone (2026-11-02); US Veterans Health Administration NDF-RT (2014)

- code: clopidogrel-cyp2c19-inhibition
  sideA: [clopidogrel]
  sideB: [omeprazole, esomeprazole]
  severity: major
  consequence:
    en: This combination reduces the activation of clopidogrel, so it may protect less against heart attack and stroke.
    ar: يقلل الجمع بين الدواءين تنشيط الكلوبيدوجريل، فقد تضعف وقايته من النوبة القلبية والسكتة الدماغية.
  precaution:
    en: Choose an alternative that does not inhibit CYP2C19; for acid suppression, pantoprazole has less effect. Separating doses does not help.
    ar: اختر بديلًا لا يثبط CYP2C19؛ ولتثبيط الحمض فالبانتوبرازول أقل تأثيرًا. المباعدة بين الجرعات لا تفيد.
  monitoring:
    en: 'Urgent medical help is needed for signs of a clot: chest pain, breathlessness, a swollen leg, sudden weakness or trouble speaking.'
    ar: 'تلزم مساعدة طبية عاجلة عند ظهور علامات جلطة: ألم الصدر أو ضيق التنفس أو تورم الساق أو الضعف المفاجئ أو صعوبة الكلام.'
  source: US prescribing information for clopidogrel (2025-05-30), omeprazole (2025-02-12) and esomeprazole (2025-12-19)

- code: clopidogrel-strong-cyp2c19-inhibition
  sideA: [clopidogrel]
  sideB: [fluconazole, fluoxetine, fluvoxamine]
  severity: major
  consequence:
    en: This combination can reduce the activation of clopidogrel, so it may protect less against heart attack and stroke.
    ar: قد يقلل الجمع بين الدواءين تنشيط الكلوبيدوجريل، فتضعف وقايته من النوبة القلبية والسكتة الدماغية.
  precaution:
    en: Choose an alternative that does not inhibit CYP2C19, or another antiplatelet medicine.
    ar: اختر بديلًا لا يثبط CYP2C19، أو مضاد صفيحات آخر.
  monitoring:
    en: 'Urgent medical help is needed for signs of a clot: chest pain, breathlessness, a swollen leg, sudden weakness or trouble speaking.'
    ar: 'تلزم مساعدة طبية عاجلة عند ظهور علامات جلطة: ألم الصدر أو ضيق التنفس أو تورم الساق أو الضعف المفاجئ أو صعوبة الكلام.'
  source: US prescribing information for clopidogrel (2025-05-30); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: antiplatelet-opioid-absorption
  sideA: [p2y12-inhibitors]
  sideB: [opioids]
  severity: moderate
  consequence:
    en: Opioid painkillers can delay and reduce the absorption of the antiplatelet medicine.
    ar: قد تؤخر المسكنات الأفيونية امتصاص مضاد الصفيحات وتقلله.
  precaution:
    en: This matters most in acute coronary syndrome, where a parenteral antiplatelet agent can be considered.
    ar: تبرز أهمية ذلك في المتلازمة التاجية الحادة، حيث يمكن التفكير في مضاد صفيحات بالحقن.
  monitoring:
    en: 'Urgent medical help is needed for signs of a clot: chest pain, breathlessness, a swollen leg, sudden weakness or trouble speaking.'
    ar: 'تلزم مساعدة طبية عاجلة عند ظهور علامات جلطة: ألم الصدر أو ضيق التنفس أو تورم الساق أو الضعف المفاجئ أو صعوبة الكلام.'
  source: US prescribing information for clopidogrel (2025-05-30) and ticagrelor (2026-05-07)
