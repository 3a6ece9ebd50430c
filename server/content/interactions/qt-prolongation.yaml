- code: qt-high-risk-combination
  sideA: [high-risk-qt-prolongers]
  sideB: [high-risk-qt-prolongers]
  severity: major
  consequence:
    en: Both medicines can disturb the heart's electrical rhythm (QT prolongation). Together they can cause a dangerous irregular heartbeat.
    ar: كلا الدواءين قد يخل بالنظم الكهربائي للقلب (إطالة فترة QT)، والجمع بينهما قد يسبب اضطرابًا خطيرًا في ضربات القلب.
  precaution:
    en: Avoid where possible. Otherwise obtain an ECG before and during treatment, and correct potassium and magnesium.
    ar: يُتجنب الجمع إن أمكن. وإلا فأجرِ تخطيط قلب قبل العلاج وأثناءه، وصحح البوتاسيوم والمغنيسيوم.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for amiodarone (2026-03-11), citalopram (2023-10-09), clarithromycin (2025-10-16), moxifloxacin (2026-08-17), hydroxychloroquine (2026-04-09), quetiapine (2026-04-10) and fluconazole (2026-04-02); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: qt-amiodarone-combination
  sideA: [amiodarone]
  sideB: [ciprofloxacin, itraconazole, tricyclic-antidepressants, lithium, tacrolimus]
  severity: major
  consequence:
    en: Both medicines can disturb the heart's electrical rhythm (QT prolongation). Together they can cause a dangerous irregular heartbeat.
    ar: كلا الدواءين قد يخل بالنظم الكهربائي للقلب (إطالة فترة QT)، والجمع بينهما قد يسبب اضطرابًا خطيرًا في ضربات القلب.
  precaution:
    en: Avoid where possible. Otherwise obtain an ECG before and during treatment, and correct potassium and magnesium.
    ar: يُتجنب الجمع إن أمكن. وإلا فأجرِ تخطيط قلب قبل العلاج وأثناءه، وصحح البوتاسيوم والمغنيسيوم.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for amiodarone (2026-03-11), ciprofloxacin (2026-03-02) and tacrolimus (2023-08-25)

- code: qt-lower-risk-combination
  sideA: [high-risk-qt-prolongers]
  sideB: [lower-risk-qt-prolongers]
  severity: moderate
  consequence:
    en: Both medicines can affect the heart's electrical rhythm (QT prolongation). The risk is higher with heart disease or low potassium or magnesium.
    ar: كلا الدواءين قد يؤثر في النظم الكهربائي للقلب (إطالة فترة QT)، ويزداد الخطر مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for citalopram (2023-10-09), hydroxychloroquine (2026-04-09), ciprofloxacin (2026-03-02), fluoxetine (2026-01-08), sertraline (2023-08-08), mirtazapine (2025-08-06), metronidazole (2026-05-22), tacrolimus (2023-08-25), tramadol (2026-01-23) and donepezil (2026-02-05)

- code: qt-ciprofloxacin-combination
  sideA: [ciprofloxacin]
  sideB: [tricyclic-antidepressants, risperidone, fluoxetine, venlafaxine, sertraline, donepezil]
  severity: moderate
  consequence:
    en: Both medicines can affect the heart's electrical rhythm (QT prolongation). The risk is higher with heart disease or low potassium or magnesium.
    ar: كلا الدواءين قد يؤثر في النظم الكهربائي للقلب (إطالة فترة QT)، ويزداد الخطر مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for ciprofloxacin (2026-03-02), fluoxetine (2026-01-08), sertraline (2023-08-08) and donepezil (2026-02-05)

- code: qt-tacrolimus-combination
  sideA: [tacrolimus]
  sideB: [fluoxetine, sertraline, venlafaxine, tricyclic-antidepressants, risperidone]
  severity: moderate
  consequence:
    en: Both medicines can affect the heart's electrical rhythm (QT prolongation). The risk is higher with heart disease or low potassium or magnesium.
    ar: كلا الدواءين قد يؤثر في النظم الكهربائي للقلب (إطالة فترة QT)، ويزداد الخطر مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for tacrolimus (2023-08-25), fluoxetine (2026-01-08) and sertraline (2023-08-08)

- code: qt-antipsychotic-combination
  sideA: [olanzapine, aripiprazole]
  sideB: [amiodarone, moxifloxacin, citalopram, escitalopram, hydroxychloroquine]
  severity: moderate
  consequence:
    en: The antipsychotic may add to the other medicine's effect on the heart's electrical rhythm (QT prolongation). The risk is higher with heart disease or low potassium or magnesium.
    ar: قد يزيد مضاد الذهان تأثير الدواء الآخر في النظم الكهربائي للقلب (إطالة فترة QT)، ويزداد الخطر مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for moxifloxacin (2026-08-17), citalopram (2023-10-09) and aripiprazole (2025-01-29)

- code: qt-tizanidine-combination
  sideA: [tizanidine]
  sideB: [high-risk-qt-prolongers]
  severity: moderate
  consequence:
    en: Both medicines can affect the heart's electrical rhythm (QT prolongation). The risk is higher with heart disease or low potassium or magnesium.
    ar: كلا الدواءين قد يؤثر في النظم الكهربائي للقلب (إطالة فترة QT)، ويزداد الخطر مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: Sirdalud prescribing information, MIMS, excerpt; US Veterans Health Administration NDF-RT (2014)

- code: qt-trimethoprim-combination
  sideA: [trimethoprim]
  sideB: [erythromycin, amiodarone]
  severity: moderate
  consequence:
    en: Both medicines can affect the heart's electrical rhythm (QT prolongation). The risk is higher with heart disease or low potassium or magnesium.
    ar: كلا الدواءين قد يؤثر في النظم الكهربائي للقلب (إطالة فترة QT)، ويزداد الخطر مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم.
  precaution:
    en: Review QT risk factors. Check ECG and electrolytes in older patients, in heart disease and at high doses.
    ar: راجع عوامل خطر إطالة QT. افحص تخطيط القلب والأملاح لدى كبار السن ومرضى القلب ومع الجرعات العالية.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for sulfamethoxazole (2025-04-03); US Veterans Health Administration NDF-RT (2014)

- code: qt-diuretic-hypokalemia
  sideA: [high-risk-qt-prolongers]
  sideB: [potassium-wasting-diuretics]
  severity: moderate
  consequence:
    en: The water pill can lower potassium and magnesium, which makes a heart rhythm problem from the other medicine more likely.
    ar: قد يخفض مدر البول البوتاسيوم والمغنيسيوم، فيزيد احتمال أن يسبب الدواء الآخر اضطرابًا في نظم القلب.
  precaution:
    en: Check and correct potassium and magnesium. Obtain an ECG if either is low or there are other risk factors.
    ar: افحص البوتاسيوم والمغنيسيوم وصححهما. أجرِ تخطيط قلب عند نقص أحدهما أو وجود عوامل خطر أخرى.
  monitoring:
    en: A potassium blood test may be needed, especially with muscle cramps or weakness. Urgent medical help is needed for fainting or an irregular heartbeat.
    ar: قد يلزم تحليل البوتاسيوم، وخاصة عند تقلص العضلات أو ضعفها. تلزم مساعدة طبية عاجلة عند الإغماء أو عدم انتظام ضربات القلب.
  source: US prescribing information for amiodarone (2026-03-11), citalopram (2023-10-09), haloperidol (2025-01-15), ondansetron (2025-06-30) and hydrochlorothiazide (2025-06-13)

- code: qt-fluconazole-erythromycin
  sideA: [fluconazole]
  sideB: [erythromycin]
  severity: contraindicated
  consequence:
    en: Fluconazole raises the level of erythromycin, and both affect heart rhythm. Together they can cause a life-threatening irregular heartbeat.
    ar: يرفع الفلوكونازول مستوى الإريثرومايسين، وكلاهما يؤثر في نظم القلب، فقد يسببان معًا اضطرابًا مهددًا للحياة في ضربات القلب.
  precaution:
    en: Contraindicated. Choose another antibiotic or antifungal.
    ar: الجمع ممنوع. اختر مضادًا حيويًا أو مضاد فطريات آخر.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for fluconazole (2026-04-02)

- code: qt-erythromycin-cyp3a-inhibition
  sideA: [erythromycin]
  sideB: [non-dihydropyridines, itraconazole, ketoconazole]
  severity: major
  consequence:
    en: These medicines raise each other's levels, which can cause a dangerous heart rhythm.
    ar: يرفع كل من الدواءين مستوى الآخر، مما قد يسبب اضطرابًا خطيرًا في نظم القلب.
  precaution:
    en: Prefer another antibiotic. Otherwise monitor ECG, heart rate and blood pressure.
    ar: يُفضل مضاد حيوي آخر. وإلا فراقب تخطيط القلب والنبض وضغط الدم.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for erythromycin (2025-09-25), verapamil (2024-11-27) and itraconazole (2026-07-13); US Veterans Health Administration NDF-RT (2014)

- code: qt-citalopram-cyp2c19-inhibition
  sideA: [citalopram, escitalopram]
  sideB: [omeprazole, esomeprazole, cimetidine]
  severity: moderate
  consequence:
    en: The stomach medicine can raise the level of the antidepressant, which can affect heart rhythm.
    ar: قد يرفع دواء المعدة مستوى مضاد الاكتئاب، مما قد يؤثر في نظم القلب.
  precaution:
    en: Limit citalopram to 20 mg daily and review the escitalopram dose, or choose another acid suppressant.
    ar: لا تتجاوز 20 ملغ يوميًا من السيتالوبرام وراجع جرعة الإسيتالوبرام، أو اختر مثبط حمض آخر.
  monitoring:
    en: A heart tracing (ECG) may be needed. Urgent medical help is needed for fainting, severe dizziness or a racing or irregular heartbeat.
    ar: قد يلزم إجراء تخطيط للقلب. تلزم مساعدة طبية عاجلة عند الإغماء أو الدوخة الشديدة أو تسارع ضربات القلب أو عدم انتظامها.
  source: US prescribing information for citalopram (2023-10-09) and omeprazole (2025-02-12); US Veterans Health Administration NDF-RT (2014)
