- code: simvastatin-contraindicated
  sideA: [simvastatin]
  sideB: [strong-cyp3a-inhibitors, erythromycin, gemfibrozil, ciclosporin]
  severity: contraindicated
  consequence:
    en: This combination raises the level of the statin and can cause severe muscle breakdown and kidney failure.
    ar: يرفع الجمع بين الدواءين مستوى الستاتين وقد يسبب تحللًا شديدًا في العضلات وفشلًا كلويًا.
  precaution:
    en: Contraindicated. Suspend simvastatin during a short anti-infective course, or choose a non-interacting alternative.
    ar: الجمع ممنوع. علّق السيمفاستاتين خلال العلاج القصير بمضاد العدوى، أو اختر بديلًا لا يتداخل.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for simvastatin (2025-03-28), clarithromycin (2025-10-16), itraconazole (2026-07-13) and gemfibrozil (2026-04-10); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: simvastatin-dose-limit
  sideA: [simvastatin]
  sideB: [amiodarone, diltiazem, verapamil, fluconazole]
  severity: major
  consequence:
    en: This combination raises the level of the statin and can cause severe muscle breakdown and kidney failure.
    ar: يرفع الجمع بين الدواءين مستوى الستاتين وقد يسبب تحللًا شديدًا في العضلات وفشلًا كلويًا.
  precaution:
    en: Prefer another statin. Limit simvastatin to 10 mg daily with diltiazem or verapamil and 20 mg with amiodarone; with fluconazole, reduce or suspend it.
    ar: يُفضل ستاتين آخر. لا تتجاوز 10 ملغ يوميًا من السيمفاستاتين مع الديلتيازيم أو الفيراباميل و20 ملغ مع الأميودارون، ومع الفلوكونازول اخفضه أو علّقه.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for simvastatin (2025-03-28) and fluconazole (2026-04-02); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: simvastatin-moderate-increase
  sideA: [simvastatin]
  sideB: [amlodipine, ticagrelor, ciprofloxacin]
  severity: moderate
  consequence:
    en: This combination can raise the level of the statin and make muscle damage more likely.
    ar: قد يرفع الجمع بين الدواءين مستوى الستاتين ويزيد احتمال تضرر العضلات.
  precaution:
    en: Limit simvastatin to 20 mg daily with amlodipine and 40 mg with ticagrelor. Check creatine kinase if symptoms occur.
    ar: لا تتجاوز 20 ملغ يوميًا من السيمفاستاتين مع الأملوديبين و40 ملغ مع التيكاجريلور. افحص كيناز الكرياتين عند ظهور أعراض.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for simvastatin (2025-03-28), amlodipine (2026-05-05) and ticagrelor (2026-05-07); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: atorvastatin-strong-inhibition
  sideA: [atorvastatin]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination raises the level of the statin and can cause severe muscle breakdown and kidney failure.
    ar: يرفع الجمع بين الدواءين مستوى الستاتين وقد يسبب تحللًا شديدًا في العضلات وفشلًا كلويًا.
  precaution:
    en: Suspend atorvastatin or use the lowest dose. Do not exceed 20 mg daily with clarithromycin or itraconazole.
    ar: علّق الأتورفاستاتين أو استخدم أقل جرعة. لا تتجاوز 20 ملغ يوميًا مع الكلاريثرومايسين أو الإيتراكونازول.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for atorvastatin (2024-04-15), clarithromycin (2025-10-16) and itraconazole (2026-07-13)

- code: atorvastatin-moderate-inhibition
  sideA: [atorvastatin]
  sideB: [moderate-cyp3a-inhibitors, amiodarone]
  severity: moderate
  consequence:
    en: This combination can raise the level of the statin and make muscle damage more likely.
    ar: قد يرفع الجمع بين الدواءين مستوى الستاتين ويزيد احتمال تضرر العضلات.
  precaution:
    en: Use the lowest effective doses and check creatine kinase and renal function if muscle symptoms occur.
    ar: استخدم أقل الجرعات الفعالة، وافحص كيناز الكرياتين ووظائف الكلى عند ظهور أعراض عضلية.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for atorvastatin (2024-04-15), amiodarone (2026-03-11), verapamil (2024-11-27) and fluconazole (2026-04-02); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: rosuvastatin-increase
  sideA: [rosuvastatin]
  sideB: [clopidogrel]
  severity: moderate
  consequence:
    en: This combination can raise the level of the statin and make muscle damage more likely.
    ar: قد يرفع الجمع بين الدواءين مستوى الستاتين ويزيد احتمال تضرر العضلات.
  precaution:
    en: Use the lowest effective doses and check creatine kinase and renal function if muscle symptoms occur.
    ar: استخدم أقل الجرعات الفعالة، وافحص كيناز الكرياتين ووظائف الكلى عند ظهور أعراض عضلية.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: Drugs.com interaction report for clopidogrel and rosuvastatin, excerpt

- code: rosuvastatin-ticagrelor
  sideA: [rosuvastatin]
  sideB: [ticagrelor]
  severity: moderate
  consequence:
    en: This combination can raise the level of the statin and make muscle damage more likely.
    ar: قد يرفع الجمع بين الدواءين مستوى الستاتين ويزيد احتمال تضرر العضلات.
  precaution:
    en: Limit rosuvastatin to 20 mg daily, and consider less in patients at risk of rhabdomyolysis. Check creatine kinase if symptoms occur.
    ar: لا تتجاوز 20 ملغ يوميًا من الروزوفاستاتين، وفكّر في جرعة أقل لدى المعرضين لانحلال العضلات. افحص كيناز الكرياتين عند ظهور أعراض.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for rosuvastatin (2026-09-23) and ticagrelor (2026-05-07)

- code: statin-ciclosporin-gemfibrozil
  sideA: [statins]
  sideB: [ciclosporin, gemfibrozil]
  severity: major
  consequence:
    en: This combination can cause severe muscle breakdown and kidney failure.
    ar: قد يسبب الجمع بين الدواءين تحللًا شديدًا في العضلات وفشلًا كلويًا.
  precaution:
    en: Avoid where possible. If rosuvastatin is essential, limit it to 5 mg daily with ciclosporin and 10 mg with gemfibrozil.
    ar: يُتجنب الجمع إن أمكن. إن كان الروزوفاستاتين ضروريًا فلا تتجاوز 5 ملغ يوميًا مع السيكلوسبورين و10 ملغ مع الجيمفيبروزيل.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for atorvastatin (2024-04-15), rosuvastatin (2026-09-23), ciclosporin (2026-08-10) and gemfibrozil (2026-04-10)

- code: statin-fibrate-myopathy
  sideA: [statins]
  sideB: [fibrates]
  severity: moderate
  consequence:
    en: Each medicine can damage muscles, and the risk is higher together, especially with kidney disease or in older people.
    ar: قد يضر كل من الدواءين بالعضلات، ويزداد الخطر بالجمع بينهما، وخاصة مع أمراض الكلى أو لدى كبار السن.
  precaution:
    en: Use the lowest effective doses and check creatine kinase and renal function if muscle symptoms occur.
    ar: استخدم أقل الجرعات الفعالة، وافحص كيناز الكرياتين ووظائف الكلى عند ظهور أعراض عضلية.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for fenofibrate (2026-11-03), atorvastatin (2024-04-15) and rosuvastatin (2026-09-23)

- code: colchicine-myopathy
  sideA: [colchicine]
  sideB: [statins, fibrates]
  severity: moderate
  consequence:
    en: Each medicine can damage muscles, and the risk is higher together, especially with kidney disease or in older people.
    ar: قد يضر كل من الدواءين بالعضلات، ويزداد الخطر بالجمع بينهما، وخاصة مع أمراض الكلى أو لدى كبار السن.
  precaution:
    en: Use the lowest effective doses and check creatine kinase and renal function if muscle symptoms occur.
    ar: استخدم أقل الجرعات الفعالة، وافحص كيناز الكرياتين ووظائف الكلى عند ظهور أعراض عضلية.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for colchicine (2025-07-23), fenofibrate (2026-11-03) and atorvastatin (2024-04-15)

- code: simvastatin-risperidone-myopathy
  sideA: [simvastatin]
  sideB: [risperidone]
  severity: moderate
  consequence:
    en: Muscle damage has occasionally been reported with this combination.
    ar: أُبلغ عن حالات قليلة من تضرر العضلات عند الجمع بين الدواءين.
  precaution:
    en: Use the lowest effective doses and check creatine kinase and renal function if muscle symptoms occur.
    ar: استخدم أقل الجرعات الفعالة، وافحص كيناز الكرياتين ووظائف الكلى عند ظهور أعراض عضلية.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US Veterans Health Administration NDF-RT (2014)

- code: colchicine-digoxin-myopathy
  sideA: [colchicine]
  sideB: [digoxin]
  severity: moderate
  consequence:
    en: Muscle damage has occasionally been reported with this combination.
    ar: أُبلغ عن حالات قليلة من تضرر العضلات عند الجمع بين الدواءين.
  precaution:
    en: Use the lowest effective doses and check creatine kinase and renal function if muscle symptoms occur.
    ar: استخدم أقل الجرعات الفعالة، وافحص كيناز الكرياتين ووظائف الكلى عند ظهور أعراض عضلية.
  monitoring:
    en: Unexplained muscle pain or weakness needs prompt medical advice and a muscle enzyme (CK) test. Urgent medical help is needed for dark urine.
    ar: يستدعي ألم العضلات أو ضعفها دون سبب واضح استشارة طبية سريعة وتحليل إنزيم العضلات (CK). تلزم مساعدة طبية عاجلة عند تغير لون البول إلى الداكن.
  source: US prescribing information for colchicine (2025-07-23)

- code: fluoroquinolone-corticosteroid-tendon
  sideA: [fluoroquinolones]
  sideB: [corticosteroids]
  severity: major
  consequence:
    en: This antibiotic with a steroid raises the risk of a swollen or torn tendon, especially after age 60.
    ar: تناول هذا المضاد الحيوي مع الكورتيزون يزيد خطر التهاب الأوتار أو تمزقها، وخاصة بعد سن 60.
  precaution:
    en: Prefer another antibiotic, particularly in older patients, renal impairment and transplant recipients.
    ar: يُفضل مضاد حيوي آخر، وخاصة لدى كبار السن ومرضى القصور الكلوي وزارعي الأعضاء.
  monitoring:
    en: A painful or swollen tendon or joint needs rest and medical advice at once.
    ar: يستدعي ألم الوتر أو المفصل أو تورمه إراحته واستشارة طبية فورية.
  source: US prescribing information for ciprofloxacin (2026-03-02), levofloxacin (2024-07-10) and moxifloxacin (2026-08-17)
