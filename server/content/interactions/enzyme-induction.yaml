- code: induction-treatment-failure
  sideA: [strong-cyp3a-inducers]
  sideB: [itraconazole, ketoconazole, voriconazole, posaconazole]
  severity: major
  consequence:
    en: This combination can greatly lower the level of the antifungal, so the infection may not clear.
    ar: قد يخفض الجمع بين الدواءين مستوى مضاد الفطريات كثيرًا، فقد لا تزول العدوى.
  precaution:
    en: Avoid during and for 2 weeks after the inducer. Choose another antifungal.
    ar: يُتجنب أثناء استخدام المحفز ولأسبوعين بعده. اختر مضاد فطريات آخر.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for itraconazole (2026-07-13), rifampicin (2026-05-27), carbamazepine (2026-08-20) and phenytoin (2026-05-22)

- code: itraconazole-isoniazid
  sideA: [isoniazid]
  sideB: [itraconazole, ketoconazole]
  severity: major
  consequence:
    en: This combination can greatly lower the level of the antifungal, so the infection may not clear.
    ar: قد يخفض الجمع بين الدواءين مستوى مضاد الفطريات كثيرًا، فقد لا تزول العدوى.
  precaution:
    en: Avoid during and for 2 weeks after isoniazid. Choose another antifungal.
    ar: يُتجنب أثناء استخدام الأيزونيازيد ولأسبوعين بعده. اختر مضاد فطريات آخر.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for itraconazole (2026-07-13)

- code: induction-anti-infective
  sideA: [strong-cyp3a-inducers]
  sideB: [doxycycline, clarithromycin, clindamycin]
  severity: moderate
  consequence:
    en: This combination can lower the level of the medicine for your infection, so it may work less well.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء العدوى، فتقل فعاليته.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for doxycycline (2026-07-24), clarithromycin (2025-10-16), clindamycin (2026-10-15) and rifampicin (2026-05-27)

- code: rifampicin-anti-infective
  sideA: [rifampicin]
  sideB: [fluconazole, linezolid, moxifloxacin, erythromycin]
  severity: moderate
  consequence:
    en: This combination can lower the level of the medicine for your infection, so it may work less well.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء العدوى، فتقل فعاليته.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for an infection that does not improve or comes back.
    ar: ينبغي الانتباه إلى عدم تحسن العدوى أو عودتها.
  source: US prescribing information for rifampicin (2026-05-27), fluconazole (2026-04-02) and linezolid (2026-11-03); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: induction-quetiapine
  sideA: [strong-cyp3a-inducers]
  sideB: [quetiapine]
  severity: major
  consequence:
    en: This combination sharply lowers the level of quetiapine, so symptoms can return.
    ar: يخفض الجمع بين الدواءين مستوى الكويتيابين بشدة، فقد تعود الأعراض.
  precaution:
    en: Prefer an alternative. Otherwise quetiapine may need up to 5 times the dose, reduced again within 7-14 days of ending the inducer.
    ar: يُفضل بديل. وإلا فقد يحتاج الكويتيابين إلى ما يصل إلى 5 أضعاف الجرعة، ثم تُخفض خلال 7-14 يومًا من انتهاء المحفز.
  monitoring:
    en: Prompt medical advice is needed for worsening mood, sleep, anxiety or other symptoms.
    ar: تلزم استشارة طبية سريعة عند تدهور المزاج أو النوم أو زيادة القلق أو غيره من الأعراض.
  source: US prescribing information for quetiapine (2026-04-10)

- code: induction-psychotropic
  sideA: [strong-cyp3a-inducers]
  sideB: [antipsychotics, tricyclic-antidepressants, mirtazapine, sertraline, citalopram, escitalopram, paroxetine, alprazolam, diazepam, midazolam, zolpidem, donepezil]
  severity: moderate
  consequence:
    en: This combination can lower the level of the medicine for mood, sleep or thinking, so it may work less well.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء المزاج أو النوم أو الإدراك، فتقل فعاليته.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Prompt medical advice is needed for worsening mood, sleep, anxiety or other symptoms.
    ar: تلزم استشارة طبية سريعة عند تدهور المزاج أو النوم أو زيادة القلق أو غيره من الأعراض.
  source: US prescribing information for carbamazepine (2026-08-20), phenytoin (2026-05-22), rifampicin (2026-05-27), aripiprazole (2025-01-29), risperidone (2026-11-23), mirtazapine (2025-08-06), zolpidem (2025-04-15) and donepezil (2026-02-05)

- code: induction-opioid
  sideA: [strong-cyp3a-inducers]
  sideB: [codeine, tramadol, fentanyl, oxycodone, methadone]
  severity: moderate
  consequence:
    en: This combination can weaken pain relief or cause withdrawal. The opioid can become stronger when the other medicine ends.
    ar: قد يضعف الجمع بين الدواءين تسكين الألم أو يسبب أعراض انسحاب، وقد يقوى المسكن الأفيوني عند انتهاء الدواء الآخر.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Pain that is not controlled needs medical advice before any dose change. Urgent medical help is needed for slow breathing or extreme sleepiness.
    ar: يستدعي استمرار الألم استشارة طبية قبل أي تغيير في الجرعة. تلزم مساعدة طبية عاجلة عند بطء التنفس أو النعاس الشديد.
  source: US prescribing information for codeine (2026-01-16) and tramadol (2026-01-23)

- code: rifampicin-morphine
  sideA: [rifampicin]
  sideB: [morphine]
  severity: moderate
  consequence:
    en: This combination can weaken pain relief or cause withdrawal. The opioid can become stronger when the other medicine ends.
    ar: قد يضعف الجمع بين الدواءين تسكين الألم أو يسبب أعراض انسحاب، وقد يقوى المسكن الأفيوني عند انتهاء الدواء الآخر.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Pain that is not controlled needs medical advice before any dose change. Urgent medical help is needed for slow breathing or extreme sleepiness.
    ar: يستدعي استمرار الألم استشارة طبية قبل أي تغيير في الجرعة. تلزم مساعدة طبية عاجلة عند بطء التنفس أو النعاس الشديد.
  source: US prescribing information for rifampicin (2026-05-27)

- code: carbamazepine-tramadol
  sideA: [carbamazepine]
  sideB: [tramadol]
  severity: major
  consequence:
    en: Carbamazepine greatly weakens tramadol's pain relief, and tramadol can trigger seizures.
    ar: يضعف الكاربامازيبين تسكين الترامادول للألم كثيرًا، وقد يسبب الترامادول نوبات تشنج.
  precaution:
    en: Not recommended. Choose another analgesic.
    ar: لا يوصى بالجمع. اختر مسكنًا آخر.
  monitoring:
    en: Watch for pain that is not controlled. Urgent medical help is needed for a seizure.
    ar: ينبغي الانتباه إلى استمرار الألم. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج.
  source: US prescribing information for tramadol (2026-01-23) and carbamazepine (2026-08-20)

- code: induction-nifedipine
  sideA: [strong-cyp3a-inducers]
  sideB: [nifedipine, nimodipine]
  severity: major
  consequence:
    en: This combination can lower the level of the heart or blood pressure medicine, so it may no longer control your condition.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء القلب أو الضغط، فلا يعود يسيطر على حالتك.
  precaution:
    en: Avoid where possible; exposure can fall too far for a dose increase to compensate. Choose a medicine that induction does not affect.
    ar: يُتجنب الجمع إن أمكن؛ فقد ينخفض المستوى إلى حد لا تعوضه زيادة الجرعة. اختر دواءً لا يتأثر بالتحفيز.
  monitoring:
    en: Watch for higher blood pressure, a faster pulse or palpitations. Urgent medical help is needed for chest pain.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو تسارع النبض أو الخفقان. تلزم مساعدة طبية عاجلة عند ألم الصدر.
  source: US prescribing information for nifedipine (2025-12-17), rifampicin (2026-05-27) and phenytoin (2026-05-22); US Veterans Health Administration NDF-RT (2014)

- code: rifampicin-cardiac-major
  sideA: [rifampicin]
  sideB: [diltiazem, verapamil, amiodarone]
  severity: major
  consequence:
    en: This combination can lower the level of the heart or blood pressure medicine, so it may no longer control your condition.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء القلب أو الضغط، فلا يعود يسيطر على حالتك.
  precaution:
    en: Avoid where possible; exposure can fall too far for a dose increase to compensate. Choose a medicine that induction does not affect.
    ar: يُتجنب الجمع إن أمكن؛ فقد ينخفض المستوى إلى حد لا تعوضه زيادة الجرعة. اختر دواءً لا يتأثر بالتحفيز.
  monitoring:
    en: Watch for higher blood pressure, a faster pulse or palpitations. Urgent medical help is needed for chest pain.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو تسارع النبض أو الخفقان. تلزم مساعدة طبية عاجلة عند ألم الصدر.
  source: US prescribing information for rifampicin (2026-05-27), diltiazem (2025-05-30) and verapamil (2024-11-27); US Veterans Health Administration NDF-RT (2014)

- code: induction-cardiovascular
  sideA: [strong-cyp3a-inducers]
  sideB: [dihydropyridines, non-dihydropyridines, amiodarone]
  severity: moderate
  consequence:
    en: This combination can lower the level of the heart or blood pressure medicine, so it may no longer control your condition.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء القلب أو الضغط، فلا يعود يسيطر على حالتك.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for higher blood pressure, a faster pulse or palpitations. Urgent medical help is needed for chest pain.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو تسارع النبض أو الخفقان. تلزم مساعدة طبية عاجلة عند ألم الصدر.
  source: US prescribing information for amlodipine (2026-05-05), carbamazepine (2026-08-20), phenytoin (2026-05-22) and amiodarone (2026-03-11)

- code: rifampicin-antihypertensive
  sideA: [rifampicin]
  sideB: [losartan, enalapril, metoprolol, propranolol, carvedilol, bisoprolol]
  severity: moderate
  consequence:
    en: This combination can lower the level of the heart or blood pressure medicine, so it may no longer control your condition.
    ar: قد يخفض الجمع بين الدواءين مستوى دواء القلب أو الضغط، فلا يعود يسيطر على حالتك.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for higher blood pressure, a faster pulse or palpitations. Urgent medical help is needed for chest pain.
    ar: ينبغي الانتباه إلى ارتفاع ضغط الدم أو تسارع النبض أو الخفقان. تلزم مساعدة طبية عاجلة عند ألم الصدر.
  source: US prescribing information for rifampicin (2026-05-27), carvedilol (2026-07-31) and bisoprolol (2026-11-11)

- code: phenytoin-furosemide
  sideA: [phenytoin]
  sideB: [furosemide]
  severity: moderate
  consequence:
    en: Phenytoin can weaken the effect of furosemide.
    ar: قد يضعف الفينيتوين مفعول الفوروسيميد.
  precaution:
    en: Monitor weight, edema and blood pressure, and adjust the diuretic dose.
    ar: راقب الوزن والوذمة وضغط الدم، واضبط جرعة مدر البول.
  monitoring:
    en: Watch for more breathlessness, swelling or palpitations.
    ar: ينبغي الانتباه إلى زيادة ضيق التنفس أو التورم أو الخفقان.
  source: US prescribing information for furosemide (2025-09-30) and phenytoin (2026-05-22)

- code: induction-corticosteroid
  sideA: [strong-cyp3a-inducers]
  sideB: [corticosteroids]
  severity: moderate
  consequence:
    en: This combination lowers the level of the steroid, so it may work less well.
    ar: يخفض الجمع بين الدواءين مستوى الكورتيزون، فقد تقل فعاليته.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for symptoms that return. Urgent medical help is needed for severe weakness, vomiting or fainting.
    ar: ينبغي الانتباه إلى عودة الأعراض. تلزم مساعدة طبية عاجلة عند الضعف الشديد أو القيء أو الإغماء.
  source: US prescribing information for dexamethasone (2026-11-02), rifampicin (2026-05-27), carbamazepine (2026-08-20) and phenytoin (2026-05-22)

- code: induction-statin
  sideA: [strong-cyp3a-inducers]
  sideB: [simvastatin, atorvastatin]
  severity: moderate
  consequence:
    en: This combination can lower the level of the statin, so cholesterol can rise.
    ar: قد يخفض الجمع بين الدواءين مستوى الستاتين، فيرتفع الكوليسترول.
  precaution:
    en: Check lipids and consider a statin not cleared by CYP3A. Give atorvastatin at the same time as rifampicin.
    ar: افحص الدهون وفكّر في ستاتين لا يُستقلب عبر CYP3A. يُعطى الأتورفاستاتين في وقت الريفامبيسين نفسه.
  monitoring:
    en: A cholesterol test shows whether the statin still works well enough.
    ar: يبين تحليل الكوليسترول إن كان مفعول الستاتين ما زال كافيًا.
  source: US prescribing information for phenytoin (2026-05-22), rifampicin (2026-05-27) and atorvastatin (2024-04-15)

- code: induction-other-substrate
  sideA: [strong-cyp3a-inducers]
  sideB: [pde5-inhibitors, colchicine]
  severity: moderate
  consequence:
    en: One of these medicines makes the body clear the other faster, so it may work less well.
    ar: يجعل أحد الدواءين الجسم يتخلص من الآخر أسرع، فقد تقل فعاليته.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for symptoms that return or are not controlled.
    ar: ينبغي الانتباه إلى عودة الأعراض أو عدم تحسنها.
  source: US prescribing information for tadalafil (2026-06-03) and sildenafil (2023-11-17); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: rifampicin-other-substrate
  sideA: [rifampicin]
  sideB: [omeprazole, esomeprazole, hydroxychloroquine, celecoxib, diclofenac, ondansetron]
  severity: moderate
  consequence:
    en: Rifampicin makes the body clear the other medicine faster, so it may work less well.
    ar: يجعل الريفامبيسين الجسم يتخلص من الدواء الآخر أسرع، فقد تقل فعاليته.
  precaution:
    en: Monitor the response and adjust the dose or choose an alternative. Reassess when the inducer ends, as its effect fades over weeks.
    ar: راقب الاستجابة وعدّل الجرعة أو اختر بديلًا. أعد التقييم عند انتهاء المحفز، فتأثيره يزول خلال أسابيع.
  monitoring:
    en: Watch for symptoms that return or are not controlled.
    ar: ينبغي الانتباه إلى عودة الأعراض أو عدم تحسنها.
  source: US prescribing information for rifampicin (2026-05-27), omeprazole (2025-02-12), esomeprazole (2025-12-19), hydroxychloroquine (2026-04-09), celecoxib (2024-11-22) and diclofenac (2025-06-01)
