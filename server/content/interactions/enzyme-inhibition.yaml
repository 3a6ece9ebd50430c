- code: colchicine-toxicity
  sideA: [colchicine]
  sideB: [strong-cyp3a-inhibitors, moderate-cyp3a-inhibitors, ciclosporin, amiodarone]
  severity: major
  consequence:
    en: This combination can make colchicine build up to a life-threatening level.
    ar: قد يؤدي الجمع بين الدواءين إلى تراكم الكولشيسين إلى مستوى يهدد الحياة.
  precaution:
    en: Avoid, or apply the labeled colchicine dose reduction. Strong CYP3A or P-gp inhibitors are contraindicated with colchicine in renal or hepatic impairment.
    ar: يُتجنب الجمع أو تُخفض جرعة الكولشيسين وفق النشرة. مثبطات CYP3A القوية أو P-gp ممنوعة مع الكولشيسين عند القصور الكلوي أو الكبدي.
  monitoring:
    en: Urgent medical help is needed for severe diarrhea or vomiting, muscle pain or weakness, numbness, fever or unusual bleeding.
    ar: تلزم مساعدة طبية عاجلة عند الإسهال أو القيء الشديد أو ألم العضلات أو ضعفها أو التنميل أو الحمى أو النزيف غير المعتاد.
  source: US prescribing information for colchicine (2025-07-23), clarithromycin (2025-10-16), itraconazole (2026-07-13) and ciclosporin (2026-08-10); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: colchicine-increase
  sideA: [colchicine]
  sideB: [azithromycin, ciprofloxacin, carvedilol, tacrolimus, ticagrelor]
  severity: moderate
  consequence:
    en: This combination may raise the level of colchicine, especially with kidney or liver disease.
    ar: قد يرفع الجمع بين الدواءين مستوى الكولشيسين، وخاصة مع أمراض الكلى أو الكبد.
  precaution:
    en: Use the lowest colchicine dose, check renal function and watch for toxicity.
    ar: استخدم أقل جرعة من الكولشيسين وافحص وظائف الكلى وراقب علامات السمية.
  monitoring:
    en: Urgent medical help is needed for severe diarrhea or vomiting, muscle pain or weakness, numbness, fever or unusual bleeding.
    ar: تلزم مساعدة طبية عاجلة عند الإسهال أو القيء الشديد أو ألم العضلات أو ضعفها أو التنميل أو الحمى أو النزيف غير المعتاد.
  source: US prescribing information for colchicine (2025-07-23) and azithromycin (2025-12-17); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026); US Veterans Health Administration NDF-RT (2014)

- code: tizanidine-strong-cyp1a2-inhibition
  sideA: [tizanidine]
  sideB: [ciprofloxacin, fluvoxamine]
  severity: contraindicated
  consequence:
    en: This combination raises the level of tizanidine many times over, causing dangerously low blood pressure and deep drowsiness.
    ar: يرفع الجمع بين الدواءين مستوى التيزانيدين أضعافًا، فيسبب هبوطًا خطيرًا في الضغط ونعاسًا عميقًا.
  precaution:
    en: Contraindicated. Choose an alternative to one of the medicines.
    ar: الجمع ممنوع. اختر بديلًا لأحد الدواءين.
  monitoring:
    en: Medical advice is needed before these are taken together. Urgent medical help is needed for fainting, a very slow pulse or extreme sleepiness.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو النعاس الشديد.
  source: US prescribing information for tizanidine (2026-01-02) and ciprofloxacin (2026-03-02); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: tizanidine-cyp1a2-inhibition
  sideA: [tizanidine]
  sideB: [amiodarone, verapamil, famotidine, cimetidine, aciclovir, ethinylestradiol]
  severity: major
  consequence:
    en: This combination can raise the level of tizanidine and cause low blood pressure, a slow pulse or heavy drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى التيزانيدين ويسبب هبوط الضغط أو بطء النبض أو نعاسًا شديدًا.
  precaution:
    en: Avoid where possible. Otherwise use the lowest tizanidine dose and monitor blood pressure, pulse and sedation.
    ar: يُتجنب الجمع إن أمكن. وإلا فاستخدم أقل جرعة من التيزانيدين وراقب الضغط والنبض ودرجة النعاس.
  monitoring:
    en: Medical advice is needed before these are taken together. Urgent medical help is needed for fainting, a very slow pulse or extreme sleepiness.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو النعاس الشديد.
  source: US prescribing information for tizanidine (2026-01-02) and famotidine (2024-06-01); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: tizanidine-levonorgestrel
  sideA: [tizanidine]
  sideB: [levonorgestrel]
  severity: moderate
  consequence:
    en: Birth control pills, mainly those that also contain estrogen, can raise the level of tizanidine.
    ar: قد ترفع حبوب منع الحمل مستوى التيزانيدين، وخاصة التي تحتوي أيضًا على إستروجين.
  precaution:
    en: Avoid where possible. Otherwise use the lowest tizanidine dose and monitor blood pressure, pulse and sedation.
    ar: يُتجنب الجمع إن أمكن. وإلا فاستخدم أقل جرعة من التيزانيدين وراقب الضغط والنبض ودرجة النعاس.
  monitoring:
    en: Medical advice is needed before these are taken together. Urgent medical help is needed for fainting, a very slow pulse or extreme sleepiness.
    ar: يجب الرجوع إلى الطبيب أو الصيدلي قبل تناول الدواءين معًا. تلزم مساعدة طبية عاجلة عند الإغماء أو بطء النبض الشديد أو النعاس الشديد.
  source: US prescribing information for tizanidine (2026-01-02); US Veterans Health Administration NDF-RT (2014)

- code: duloxetine-cyp1a2-inhibition
  sideA: [duloxetine]
  sideB: [ciprofloxacin]
  severity: major
  consequence:
    en: Ciprofloxacin can raise the level of duloxetine several times over and cause serious side effects.
    ar: قد يرفع السيبروفلوكساسين مستوى الدولوكسيتين عدة أضعاف ويسبب آثارًا جانبية شديدة.
  precaution:
    en: Avoid. Choose another antibiotic.
    ar: يُتجنب الجمع. اختر مضادًا حيويًا آخر.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for duloxetine (2025-07-21) and ciprofloxacin (2026-03-02)

- code: ciprofloxacin-caffeine
  sideA: [caffeine]
  sideB: [ciprofloxacin, fluvoxamine]
  severity: moderate
  consequence:
    en: This combination keeps caffeine in the body longer, which can cause jitteriness, palpitations or sleeplessness.
    ar: يبقى الكافيين في الجسم مدة أطول عند الجمع بين الدواءين، مما قد يسبب توترًا أو خفقانًا أو أرقًا.
  precaution:
    en: Advise less caffeine from medicines and drinks during treatment.
    ar: انصح بتقليل الكافيين من الأدوية والمشروبات أثناء العلاج.
  monitoring:
    en: Watch for palpitations or sleeplessness. Coffee, tea and energy drinks add to the effect.
    ar: ينبغي الانتباه إلى الخفقان أو الأرق. تزيد القهوة والشاي ومشروبات الطاقة هذا التأثير.
  source: US prescribing information for ciprofloxacin (2026-03-02); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: ciprofloxacin-sedative-increase
  sideA: [ciprofloxacin]
  sideB: [zolpidem, olanzapine, alprazolam, diazepam]
  severity: moderate
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Consider an alternative or a lower dose of the sedating medicine, and monitor sedation.
    ar: فكّر في بديل أو في خفض جرعة الدواء المهدئ، وراقب درجة النعاس.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for ciprofloxacin (2026-03-02), zolpidem (2025-04-15) and olanzapine (2026-03-06); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: alprazolam-strong-inhibition
  sideA: [alprazolam]
  sideB: [strong-cyp3a-inhibitors]
  severity: contraindicated
  consequence:
    en: This combination greatly raises the level of alprazolam and can cause deep sedation and slow breathing.
    ar: يرفع الجمع بين الدواءين مستوى الألبرازولام كثيرًا وقد يسبب نعاسًا عميقًا وبطء التنفس.
  precaution:
    en: Contraindicated. Choose another anti-infective or a benzodiazepine not cleared by CYP3A; do not withdraw alprazolam abruptly.
    ar: الجمع ممنوع. اختر مضاد عدوى آخر أو بنزوديازيبين لا يُستقلب عبر CYP3A، ولا توقف الألبرازولام فجأة.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for alprazolam (2024-04-15) and itraconazole (2026-07-13)

- code: sedative-cyp3a-inhibition
  sideA: [alprazolam, diazepam, midazolam]
  sideB: [strong-cyp3a-inhibitors, moderate-cyp3a-inhibitors]
  severity: moderate
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Consider an alternative or a lower dose of the sedating medicine, and monitor sedation.
    ar: فكّر في بديل أو في خفض جرعة الدواء المهدئ، وراقب درجة النعاس.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for alprazolam (2024-04-15), diazepam (2026-11-20), clarithromycin (2025-10-16) and diltiazem (2025-05-30); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: clonazepam-zolpidem-cyp3a-inhibition
  sideA: [clonazepam, zolpidem]
  sideB: [strong-cyp3a-inhibitors, fluconazole, erythromycin]
  severity: moderate
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Consider an alternative or a lower dose of the sedating medicine, and monitor sedation.
    ar: فكّر في بديل أو في خفض جرعة الدواء المهدئ، وراقب درجة النعاس.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for clonazepam (2026-12-03) and zolpidem (2025-04-15); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: benzodiazepine-fluoxetine
  sideA: [alprazolam, diazepam]
  sideB: [fluoxetine, fluvoxamine, cimetidine]
  severity: moderate
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Consider an alternative or a lower dose of the sedating medicine, and monitor sedation.
    ar: فكّر في بديل أو في خفض جرعة الدواء المهدئ، وراقب درجة النعاس.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for fluoxetine (2026-01-08), diazepam (2026-11-20) and alprazolam (2024-04-15)

- code: diazepam-cyp2c19-inhibition
  sideA: [diazepam]
  sideB: [omeprazole, esomeprazole]
  severity: moderate
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Consider an alternative or a lower dose of the sedating medicine, and monitor sedation.
    ar: فكّر في بديل أو في خفض جرعة الدواء المهدئ، وراقب درجة النعاس.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for diazepam (2026-11-20), omeprazole (2025-02-12) and esomeprazole (2025-12-19)

- code: zolpidem-sertraline
  sideA: [zolpidem]
  sideB: [sertraline]
  severity: moderate
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Consider an alternative or a lower dose of the sedating medicine, and monitor sedation.
    ar: فكّر في بديل أو في خفض جرعة الدواء المهدئ، وراقب درجة النعاس.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for zolpidem (2025-04-15)

- code: quetiapine-strong-inhibition
  sideA: [quetiapine]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination greatly raises the level of quetiapine and can cause deep drowsiness, low blood pressure or a dangerous heart rhythm.
    ar: يرفع الجمع بين الدواءين مستوى الكويتيابين كثيرًا وقد يسبب نعاسًا عميقًا أو هبوط الضغط أو اضطرابًا خطيرًا في نظم القلب.
  precaution:
    en: Avoid, or reduce quetiapine to one sixth of the dose and monitor ECG.
    ar: يُتجنب الجمع، أو يُخفض الكويتيابين إلى سدس الجرعة مع مراقبة تخطيط القلب.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for quetiapine (2026-04-10) and clarithromycin (2025-10-16)

- code: psychotropic-strong-cyp3a-inhibition
  sideA: [aripiprazole, risperidone, haloperidol, mirtazapine, venlafaxine]
  sideB: [strong-cyp3a-inhibitors]
  severity: moderate
  consequence:
    en: This combination can raise the level of the mental health medicine and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء النفسي ويزيد آثاره الجانبية.
  precaution:
    en: Consider a lower dose, and review it when the inhibitor ends. Halve the aripiprazole dose.
    ar: فكّر في خفض الجرعة وراجعها عند انتهاء المثبط. تُخفض جرعة الأريبيبرازول إلى النصف.
  monitoring:
    en: Watch for more drowsiness, dizziness, restlessness, stiffness or palpitations.
    ar: ينبغي الانتباه إلى زيادة النعاس أو الدوخة أو التململ أو التيبس أو الخفقان.
  source: US prescribing information for aripiprazole (2025-01-29), mirtazapine (2025-08-06) and itraconazole (2026-07-13)

- code: antipsychotic-moderate-cyp3a-inhibition
  sideA: [quetiapine, aripiprazole]
  sideB: [moderate-cyp3a-inhibitors]
  severity: moderate
  consequence:
    en: This combination can raise the level of the mental health medicine and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء النفسي ويزيد آثاره الجانبية.
  precaution:
    en: Monitor for adverse effects and lower the dose of the affected medicine if needed.
    ar: راقب الآثار الجانبية واخفض جرعة الدواء المتأثر عند الحاجة.
  monitoring:
    en: Watch for more drowsiness, dizziness, restlessness, stiffness or palpitations.
    ar: ينبغي الانتباه إلى زيادة النعاس أو الدوخة أو التململ أو التيبس أو الخفقان.
  source: US prescribing information for quetiapine (2026-04-10) and aripiprazole (2025-01-29); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: antipsychotic-cyp2d6-inhibition
  sideA: [aripiprazole, risperidone, haloperidol]
  sideB: [strong-cyp2d6-inhibitors, duloxetine]
  severity: moderate
  consequence:
    en: This combination can raise the level of the antipsychotic and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى مضاد الذهان ويزيد آثاره الجانبية.
  precaution:
    en: Titrate slowly and review the dose. Halve aripiprazole with fluoxetine or paroxetine, and consider an ECG with haloperidol.
    ar: زد الجرعة ببطء وراجعها. يُخفض الأريبيبرازول إلى النصف مع الفلوكسيتين أو الباروكسيتين، وفكّر في تخطيط قلب مع الهالوبيريدول.
  monitoring:
    en: Watch for more drowsiness, dizziness, restlessness, stiffness or palpitations.
    ar: ينبغي الانتباه إلى زيادة النعاس أو الدوخة أو التململ أو التيبس أو الخفقان.
  source: US prescribing information for aripiprazole (2025-01-29), risperidone (2026-11-23), fluoxetine (2026-01-08) and duloxetine (2025-07-21)

- code: beta-blocker-cyp2d6-inhibition
  sideA: [metoprolol, carvedilol, propranolol, nebivolol]
  sideB: [strong-cyp2d6-inhibitors, duloxetine]
  severity: moderate
  consequence:
    en: This combination can raise the level of the beta blocker, causing a slow pulse or low blood pressure.
    ar: قد يرفع الجمع بين الدواءين مستوى حاصر بيتا، فيسبب بطء النبض أو انخفاض الضغط.
  precaution:
    en: Monitor for adverse effects and lower the dose of the affected medicine if needed.
    ar: راقب الآثار الجانبية واخفض جرعة الدواء المتأثر عند الحاجة.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for metoprolol (2026-01-26), carvedilol (2026-07-31), propranolol (2026-01-15) and duloxetine (2025-07-21); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: metoprolol-weak-cyp2d6-inhibition
  sideA: [metoprolol]
  sideB: [escitalopram, citalopram, sertraline, venlafaxine, celecoxib]
  severity: moderate
  consequence:
    en: This combination can raise the level of the beta blocker, causing a slow pulse or low blood pressure.
    ar: قد يرفع الجمع بين الدواءين مستوى حاصر بيتا، فيسبب بطء النبض أو انخفاض الضغط.
  precaution:
    en: Monitor for adverse effects and lower the dose of the affected medicine if needed.
    ar: راقب الآثار الجانبية واخفض جرعة الدواء المتأثر عند الحاجة.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for escitalopram (2023-10-01), citalopram (2023-10-09), sertraline (2023-08-08), venlafaxine (2026-02-11) and celecoxib (2024-11-22); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: propranolol-haloperidol
  sideA: [propranolol]
  sideB: [haloperidol]
  severity: moderate
  consequence:
    en: Severe low blood pressure has been reported with this combination.
    ar: أُبلغ عن حالات هبوط شديد في ضغط الدم عند الجمع بين الدواءين.
  precaution:
    en: Monitor blood pressure and heart rate closely.
    ar: راقب ضغط الدم والنبض بدقة.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for propranolol (2026-01-15)

- code: opioid-prodrug-cyp2d6-inhibition
  sideA: [codeine, tramadol]
  sideB: [fluoxetine, paroxetine, duloxetine, amiodarone]
  severity: moderate
  consequence:
    en: This combination can weaken pain relief, and opioid side effects can increase when the other medicine ends.
    ar: قد يضعف الجمع بين الدواءين تسكين الألم، وقد تزيد الآثار الجانبية الأفيونية عند انتهاء الدواء الآخر.
  precaution:
    en: Prefer an analgesic that does not depend on CYP2D6 activation. Monitor for withdrawal and serotonin toxicity.
    ar: يُفضل مسكن لا يعتمد تنشيطه على CYP2D6. راقب أعراض الانسحاب والتسمم بالسيروتونين.
  monitoring:
    en: Pain that is not controlled needs medical advice before any dose change. Urgent medical help is needed for slow breathing or extreme sleepiness.
    ar: يستدعي استمرار الألم استشارة طبية قبل أي تغيير في الجرعة. تلزم مساعدة طبية عاجلة عند بطء التنفس أو النعاس الشديد.
  source: US prescribing information for codeine (2026-01-16) and tramadol (2026-01-23); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: opioid-cyp3a-inhibition
  sideA: [codeine, tramadol, fentanyl, oxycodone, methadone]
  sideB: [strong-cyp3a-inhibitors, moderate-cyp3a-inhibitors]
  severity: moderate
  consequence:
    en: This combination can raise the level of the opioid and cause heavy drowsiness or slow breathing.
    ar: قد يرفع الجمع بين الدواءين مستوى المسكن الأفيوني ويسبب نعاسًا شديدًا أو بطء التنفس.
  precaution:
    en: Consider a lower opioid dose and monitor sedation and breathing.
    ar: فكّر في خفض جرعة المسكن الأفيوني وراقب درجة النعاس والتنفس.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for codeine (2026-01-16) and tramadol (2026-01-23); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: opioid-strong-cyp3a-inhibition
  sideA: [fentanyl, oxycodone, methadone]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination can raise the level of the opioid and cause heavy drowsiness or slow breathing.
    ar: قد يرفع الجمع بين الدواءين مستوى المسكن الأفيوني ويسبب نعاسًا شديدًا أو بطء التنفس.
  precaution:
    en: Avoid where possible. Otherwise lower the opioid dose and monitor sedation and breathing closely. Methadone is contraindicated with itraconazole.
    ar: يُتجنب الجمع إن أمكن. وإلا فاخفض جرعة المسكن الأفيوني وراقب درجة النعاس والتنفس بدقة. الميثادون ممنوع مع الإيتراكونازول.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for itraconazole (2026-07-13); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: midazolam-strong-inhibition
  sideA: [midazolam]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination can raise the level of the sedating medicine and cause stronger, longer drowsiness.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء المهدئ ويسبب نعاسًا أشد وأطول.
  precaution:
    en: Avoid oral midazolam, which is contraindicated with itraconazole. Titrate injected doses with respiratory monitoring.
    ar: تجنب الميدازولام الفموي، وهو ممنوع مع الإيتراكونازول. عاير جرعات الحقن مع مراقبة التنفس.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for itraconazole (2026-07-13) and clarithromycin (2025-10-16)

- code: selegiline-estrogen
  sideA: [selegiline]
  sideB: [ethinylestradiol]
  severity: moderate
  consequence:
    en: Birth control pills with estrogen can raise the level of selegiline many times over and increase its side effects.
    ar: قد ترفع حبوب منع الحمل المحتوية على الإستروجين مستوى السيليجيلين أضعافًا وتزيد آثاره الجانبية.
  precaution:
    en: Avoid the combination or reduce the selegiline dose.
    ar: تجنب الجمع أو اخفض جرعة السيليجيلين.
  monitoring:
    en: Watch for a rise in blood pressure or palpitations.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو الخفقان.
  source: Laine et al., Br J Clin Pharmacol 1999, 47:249-254, summary

- code: morphine-p-glycoprotein-inhibition
  sideA: [morphine]
  sideB: [verapamil, cimetidine]
  severity: moderate
  consequence:
    en: This combination can raise the level of the opioid and cause heavy drowsiness or slow breathing.
    ar: قد يرفع الجمع بين الدواءين مستوى المسكن الأفيوني ويسبب نعاسًا شديدًا أو بطء التنفس.
  precaution:
    en: Consider a lower opioid dose and monitor sedation and breathing.
    ar: فكّر في خفض جرعة المسكن الأفيوني وراقب درجة النعاس والتنفس.
  monitoring:
    en: Slow breathing or being hard to wake needs an emergency call. Alcohol and driving are unsafe with these medicines.
    ar: يستدعي بطء التنفس أو صعوبة الإيقاظ الاتصال بالطوارئ. الكحول والقيادة غير آمنين مع هذين الدواءين.
  source: US prescribing information for morphine (2026-02-03)

- code: calcium-channel-blocker-strong-inhibition
  sideA: [dihydropyridines, non-dihydropyridines]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination raises the level of the heart or blood pressure medicine and can cause very low blood pressure, swelling or kidney injury.
    ar: يرفع الجمع بين الدواءين مستوى دواء القلب أو الضغط، وقد يسبب هبوطًا شديدًا في الضغط أو تورمًا أو ضررًا في الكلى.
  precaution:
    en: Prefer another anti-infective. Otherwise reduce the calcium channel blocker and monitor blood pressure, heart rate, edema and renal function.
    ar: يُفضل مضاد عدوى آخر. وإلا فاخفض جرعة حاصر الكالسيوم وراقب الضغط والنبض والوذمة ووظائف الكلى.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for clarithromycin (2025-10-16), itraconazole (2026-07-13), amlodipine (2026-05-05) and nifedipine (2025-12-17)

- code: vasodilator-moderate-inhibition
  sideA: [dihydropyridines, tamsulosin]
  sideB: [moderate-cyp3a-inhibitors]
  severity: moderate
  consequence:
    en: This combination can raise the level of the medicine that relaxes blood vessels, causing dizziness or low blood pressure.
    ar: قد يرفع الجمع بين الدواءين مستوى الدواء الذي يرخي الأوعية الدموية، فيسبب دوخة أو انخفاض الضغط.
  precaution:
    en: Monitor for adverse effects and lower the dose of the affected medicine if needed.
    ar: راقب الآثار الجانبية واخفض جرعة الدواء المتأثر عند الحاجة.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for amlodipine (2026-05-05), nifedipine (2025-12-17), tamsulosin (2025-01-02) and fluconazole (2026-04-02); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: rate-slowing-medicine-fluconazole
  sideA: [non-dihydropyridines, carvedilol]
  sideB: [fluconazole]
  severity: moderate
  consequence:
    en: Fluconazole can raise the level of the heart medicine, causing a slow pulse or low blood pressure.
    ar: قد يرفع الفلوكونازول مستوى دواء القلب، فيسبب بطء النبض أو انخفاض الضغط.
  precaution:
    en: Monitor for adverse effects and lower the dose of the affected medicine if needed.
    ar: راقب الآثار الجانبية واخفض جرعة الدواء المتأثر عند الحاجة.
  monitoring:
    en: Watch for an unusually slow pulse. Urgent medical help is needed for fainting, severe dizziness or breathlessness.
    ar: ينبغي الانتباه إلى بطء النبض غير المعتاد. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو ضيق التنفس.
  source: US prescribing information for fluconazole (2026-04-02) and carvedilol (2026-07-31); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: tamsulosin-strong-inhibition
  sideA: [tamsulosin]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination can raise the level of tamsulosin and cause low blood pressure or fainting.
    ar: قد يرفع الجمع بين الدواءين مستوى التامسولوسين ويسبب انخفاض الضغط أو الإغماء.
  precaution:
    en: Avoid tamsulosin with a strong CYP3A inhibitor.
    ar: يُتجنب التامسولوسين مع مثبط قوي لـ CYP3A.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for tamsulosin (2025-01-02) and itraconazole (2026-07-13)

- code: tamsulosin-cyp2d6-inhibition
  sideA: [tamsulosin]
  sideB: [strong-cyp2d6-inhibitors, cimetidine]
  severity: moderate
  consequence:
    en: This combination can raise the level of tamsulosin and cause low blood pressure or fainting.
    ar: قد يرفع الجمع بين الدواءين مستوى التامسولوسين ويسبب انخفاض الضغط أو الإغماء.
  precaution:
    en: Monitor for adverse effects and lower the dose of the affected medicine if needed.
    ar: راقب الآثار الجانبية واخفض جرعة الدواء المتأثر عند الحاجة.
  monitoring:
    en: Watch for low blood pressure and dizziness, especially on standing up. Urgent medical help is needed for fainting.
    ar: ينبغي الانتباه إلى انخفاض ضغط الدم والدوخة، وخاصة عند الوقوف. تلزم مساعدة طبية عاجلة عند الإغماء.
  source: US prescribing information for tamsulosin (2025-01-02)

- code: pde5-inhibitor-strong-inhibition
  sideA: [pde5-inhibitors]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination raises the level of the erection or lung pressure medicine, which can cause low blood pressure, vision changes or a prolonged erection.
    ar: يرفع الجمع بين الدواءين مستوى دواء الانتصاب أو الضغط الرئوي، مما قد يسبب هبوط الضغط أو تغير الرؤية أو انتصابًا مطولًا.
  precaution:
    en: Avoid, or apply the labeled dose limit. For erectile dysfunction, start sildenafil at 25 mg and limit as-needed tadalafil to 10 mg in 72 hours.
    ar: يُتجنب الجمع أو يُلتزم بحد الجرعة في النشرة. لضعف الانتصاب ابدأ السيلدينافيل بـ 25 ملغ، ولا تتجاوز 10 ملغ من التادالافيل عند الحاجة كل 72 ساعة.
  monitoring:
    en: Urgent medical help is needed for fainting, sudden loss of vision or hearing, or an erection lasting more than 4 hours.
    ar: تلزم مساعدة طبية عاجلة عند الإغماء أو الفقدان المفاجئ للبصر أو السمع أو استمرار الانتصاب أكثر من 4 ساعات.
  source: US prescribing information for sildenafil (2023-11-17), tadalafil (2026-06-03), clarithromycin (2025-10-16) and itraconazole (2026-07-13)

- code: pde5-inhibitor-moderate-inhibition
  sideA: [pde5-inhibitors]
  sideB: [moderate-cyp3a-inhibitors, ciprofloxacin]
  severity: moderate
  consequence:
    en: This combination can raise the level of the erection or lung pressure medicine, which can cause low blood pressure, vision changes or a prolonged erection.
    ar: قد يرفع الجمع بين الدواءين مستوى دواء الانتصاب أو الضغط الرئوي، مما قد يسبب هبوط الضغط أو تغير الرؤية أو انتصابًا مطولًا.
  precaution:
    en: Start the PDE5 inhibitor at a low dose and monitor blood pressure.
    ar: ابدأ مثبط PDE5 بجرعة منخفضة وراقب ضغط الدم.
  monitoring:
    en: Urgent medical help is needed for fainting, sudden loss of vision or hearing, or an erection lasting more than 4 hours.
    ar: تلزم مساعدة طبية عاجلة عند الإغماء أو الفقدان المفاجئ للبصر أو السمع أو استمرار الانتصاب أكثر من 4 ساعات.
  source: US prescribing information for sildenafil (2023-11-17), tadalafil (2026-06-03) and ciprofloxacin (2026-03-02); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: corticosteroid-cyp3a-inhibition
  sideA: [dexamethasone, prednisolone, prednisone, methylprednisolone]
  sideB: [strong-cyp3a-inhibitors, erythromycin, ethinylestradiol]
  severity: moderate
  consequence:
    en: This combination can raise the level of the steroid and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الكورتيزون ويزيد آثاره الجانبية.
  precaution:
    en: With prolonged use, monitor glucose, blood pressure and adrenal suppression, and consider a lower corticosteroid dose.
    ar: عند الاستخدام المطول راقب السكر والضغط وتثبيط الكظر، وفكّر في خفض جرعة الكورتيكوستيرويد.
  monitoring:
    en: Watch for swelling, weight gain, mood changes or high blood sugar.
    ar: ينبغي الانتباه إلى التورم أو زيادة الوزن أو تغير المزاج أو ارتفاع سكر الدم.
  source: US prescribing information for dexamethasone (2026-11-02), itraconazole (2026-07-13) and ethinylestradiol (2026-01-30)

- code: inhaled-corticosteroid-cyp3a-inhibition
  sideA: [budesonide, fluticasone]
  sideB: [strong-cyp3a-inhibitors]
  routesA: [oral, sublingual, injection, rectal, transdermal, inhaled, nasal]
  severity: moderate
  consequence:
    en: This combination can raise the level of the steroid and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الكورتيزون ويزيد آثاره الجانبية.
  precaution:
    en: With prolonged use, monitor glucose, blood pressure and adrenal suppression, and consider a lower corticosteroid dose.
    ar: عند الاستخدام المطول راقب السكر والضغط وتثبيط الكظر، وفكّر في خفض جرعة الكورتيكوستيرويد.
  monitoring:
    en: Watch for swelling, weight gain, mood changes or high blood sugar.
    ar: ينبغي الانتباه إلى التورم أو زيادة الوزن أو تغير المزاج أو ارتفاع سكر الدم.
  source: US prescribing information for itraconazole (2026-07-13); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: nsaid-cyp2c9-inhibition
  sideA: [celecoxib, ibuprofen, diclofenac, naproxen, meloxicam, flurbiprofen]
  sideB: [fluconazole, voriconazole]
  severity: moderate
  consequence:
    en: The antifungal can raise the level of the painkiller, which increases its risks to the stomach and kidneys.
    ar: قد يرفع مضاد الفطريات مستوى المسكن، فتزيد مخاطره على المعدة والكلى.
  precaution:
    en: Use the lowest NSAID dose. Halve the celecoxib dose with fluconazole.
    ar: استخدم أقل جرعة من مضاد الالتهاب. تُخفض جرعة السيليكوكسيب إلى النصف مع الفلوكونازول.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for fluconazole (2026-04-02), celecoxib (2024-11-22) and diclofenac (2025-06-01)

- code: losartan-fluconazole
  sideA: [losartan]
  sideB: [fluconazole]
  severity: moderate
  consequence:
    en: Fluconazole reduces the activation of losartan, so blood pressure can rise.
    ar: يقلل الفلوكونازول تنشيط اللوسارتان، فقد يرتفع ضغط الدم.
  precaution:
    en: Monitor blood pressure during repeated fluconazole dosing.
    ar: راقب ضغط الدم عند تكرار جرعات الفلوكونازول.
  monitoring:
    en: Watch for a rise in blood pressure or palpitations.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو الخفقان.
  source: US prescribing information for fluconazole (2026-04-02)

- code: clarithromycin-itraconazole
  sideA: [clarithromycin]
  sideB: [itraconazole]
  severity: moderate
  consequence:
    en: These medicines raise each other's levels, and both can affect heart rhythm and the liver.
    ar: يرفع كل من الدواءين مستوى الآخر، وكلاهما قد يؤثر في نظم القلب والكبد.
  precaution:
    en: Monitor ECG and liver enzymes.
    ar: راقب تخطيط القلب وإنزيمات الكبد.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for clarithromycin (2025-10-16) and itraconazole (2026-07-13)

- code: itraconazole-ciprofloxacin
  sideA: [itraconazole]
  sideB: [ciprofloxacin]
  severity: moderate
  consequence:
    en: Ciprofloxacin can raise the level of itraconazole, and both can affect heart rhythm.
    ar: قد يرفع السيبروفلوكساسين مستوى الإيتراكونازول، وكلاهما قد يؤثر في نظم القلب.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for itraconazole (2026-07-13) and ciprofloxacin (2026-03-02)

- code: clarithromycin-proton-pump-inhibitor
  sideA: [clarithromycin]
  sideB: [omeprazole, esomeprazole]
  severity: minor
  consequence:
    en: These medicines raise each other's levels. They are routinely prescribed together for the stomach infection H. pylori.
    ar: يرفع كل من الدواءين مستوى الآخر، ويوصفان معًا عادةً لعلاج جرثومة المعدة.
  precaution:
    en: No routine dose change is needed.
    ar: لا يلزم تعديل الجرعة في العادة.
  monitoring:
    en: Watch for any new side effects.
    ar: ينبغي الانتباه إلى أي آثار جانبية جديدة.
  source: US prescribing information for omeprazole (2025-02-12), esomeprazole (2025-12-19) and clarithromycin (2025-10-16)

- code: contraceptive-level-increase
  sideA: [ethinylestradiol]
  sideB: [atorvastatin, rosuvastatin, fluconazole, itraconazole]
  severity: minor
  consequence:
    en: This combination can slightly raise the level of estrogen. Birth control still works.
    ar: قد يرفع الجمع بين الدواءين مستوى الإستروجين قليلًا، وتبقى وسيلة منع الحمل فعالة.
  precaution:
    en: No routine dose change is needed.
    ar: لا يلزم تعديل الجرعة في العادة.
  monitoring:
    en: Watch for any new side effects.
    ar: ينبغي الانتباه إلى أي آثار جانبية جديدة.
  source: US prescribing information for ethinylestradiol (2026-01-30), atorvastatin (2024-04-15), rosuvastatin (2026-09-23) and fluconazole (2026-04-02)

- code: montelukast-gemfibrozil
  sideA: [montelukast]
  sideB: [gemfibrozil]
  severity: minor
  consequence:
    en: Gemfibrozil raises the level of montelukast, usually without problems.
    ar: يرفع الجيمفيبروزيل مستوى المونتيلوكاست، دون مشكلات في العادة.
  precaution:
    en: No routine dose change is needed.
    ar: لا يلزم تعديل الجرعة في العادة.
  monitoring:
    en: Watch for any new side effects.
    ar: ينبغي الانتباه إلى أي آثار جانبية جديدة.
  source: US prescribing information for montelukast (2026-10-19) and gemfibrozil (2026-04-10)
