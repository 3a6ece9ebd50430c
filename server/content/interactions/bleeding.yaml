- code: anticoagulant-duplication
  sideA: [anticoagulants]
  sideB: [anticoagulants]
  severity: major
  consequence:
    en: Two blood thinners together greatly raise the risk of serious bleeding.
    ar: الجمع بين دواءين مميعين للدم يزيد كثيرًا خطر النزيف الشديد.
  precaution:
    en: Avoid, except for a planned switch or bridging period with a set end date. Check blood count, renal function and, with warfarin, INR.
    ar: يُتجنب الجمع إلا في فترة تحويل أو علاج جسري مخططة ومحددة النهاية. افحص تعداد الدم ووظائف الكلى، وINR مع الوارفارين.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), apixaban (2026-08-17), rivaroxaban (2026-09-10) and enoxaparin (2026-09-17)

- code: anticoagulant-antiplatelet-bleeding
  sideA: [anticoagulants]
  sideB: [aspirin, p2y12-inhibitors]
  severity: major
  consequence:
    en: Both medicines make it harder for blood to clot. Together they raise the risk of serious bleeding, including in the stomach and brain.
    ar: كلا الدواءين يضعف تجلط الدم، والجمع بينهما يزيد خطر النزيف الشديد، ومنه نزيف المعدة والدماغ.
  precaution:
    en: Combine only for a clear indication and for the shortest period. Consider gastroprotection and check hemoglobin.
    ar: لا يُجمع بينهما إلا لداعٍ واضح ولأقصر مدة. فكّر في وقاية المعدة وافحص الهيموجلوبين.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), apixaban (2026-08-17), rivaroxaban (2026-09-10) and enoxaparin (2026-09-17)

- code: anticoagulant-nsaid-bleeding
  sideA: [anticoagulants]
  sideB: [non-aspirin-nsaids]
  severity: major
  consequence:
    en: An anti-inflammatory painkiller with a blood thinner raises the risk of serious bleeding, especially in the stomach.
    ar: تناول مسكن مضاد للالتهاب مع مميع للدم يزيد خطر النزيف الشديد، وخاصة في المعدة.
  precaution:
    en: Prefer another analgesic. If the NSAID is essential, use the lowest dose briefly, consider gastroprotection, and check hemoglobin and, with warfarin, INR.
    ar: يُفضل مسكن آخر. إن كان مضاد الالتهاب ضروريًا فاستخدم أقل جرعة لمدة قصيرة، وفكّر في وقاية المعدة، وافحص الهيموجلوبين، وINR مع الوارفارين.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), apixaban (2026-08-17), ibuprofen (2024-07-18) and celecoxib (2024-11-22)

- code: warfarin-paracetamol-inr
  sideA: [warfarin]
  sideB: [paracetamol]
  severity: moderate
  consequence:
    en: Taking paracetamol regularly for several days can strengthen warfarin and make bleeding more likely.
    ar: تناول الباراسيتامول بانتظام لعدة أيام قد يقوي مفعول الوارفارين ويزيد احتمال النزيف.
  precaution:
    en: Occasional doses rarely matter. Check INR when regular use starts or ends, especially at high daily doses.
    ar: نادرًا ما تؤثر الجرعات المتفرقة. افحص INR عند بدء الاستخدام المنتظم أو انتهائه، وخاصة مع الجرعات اليومية العالية.
  monitoring:
    en: Extra INR blood tests may be needed, especially with unusual bruising or bleeding. Urgent medical help is needed for black stools or bleeding that does not stop.
    ar: قد تلزم تحاليل سيولة (INR) إضافية، وخاصة عند ظهور كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو نزيف لا يتوقف.
  source: US prescribing information for paracetamol (2026-06-15); Parcetol (paracetamol) prescribing information, MIMS, excerpt

- code: antiplatelet-duplication
  sideA: [p2y12-inhibitors]
  sideB: [p2y12-inhibitors]
  severity: major
  consequence:
    en: These medicines block platelets in the same way. Together they raise the risk of serious bleeding.
    ar: يثبط الدواءان الصفيحات الدموية بالطريقة نفسها، والجمع بينهما يزيد خطر النزيف الشديد.
  precaution:
    en: Use one P2Y12 inhibitor. After a switch, confirm that the previous one has ended.
    ar: استخدم مثبط P2Y12 واحدًا، وتأكد بعد التحويل من انتهاء الدواء السابق.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for ticagrelor (2026-05-07) and clopidogrel (2025-05-30)

- code: dual-antiplatelet-bleeding
  sideA: [p2y12-inhibitors]
  sideB: [aspirin]
  severity: moderate
  consequence:
    en: These medicines are often prescribed together to prevent clots, but the combination makes bleeding more likely.
    ar: كثيرًا ما يوصف الدواءان معًا للوقاية من الجلطات، لكن الجمع بينهما يزيد احتمال النزيف.
  precaution:
    en: Confirm the indication and duration, and consider gastroprotection. With ticagrelor, keep maintenance aspirin at 100 mg daily or less.
    ar: تحقق من الداعي والمدة، وفكّر في وقاية المعدة. مع التيكاجريلور لا تتجاوز جرعة المداومة من الأسبرين 100 ملغ يوميًا.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for clopidogrel (2025-05-30) and ticagrelor (2026-05-07)

- code: antiplatelet-nsaid-bleeding
  sideA: [p2y12-inhibitors]
  sideB: [non-aspirin-nsaids]
  severity: moderate
  consequence:
    en: An anti-inflammatory painkiller with an antiplatelet medicine makes stomach bleeding more likely.
    ar: تناول مسكن مضاد للالتهاب مع مضاد للصفيحات يزيد احتمال نزيف المعدة.
  precaution:
    en: Use the lowest NSAID dose for the shortest time. Consider gastroprotection and check hemoglobin during prolonged use.
    ar: استخدم أقل جرعة من مضاد الالتهاب لأقصر مدة. فكّر في وقاية المعدة وافحص الهيموجلوبين عند الاستخدام المطول.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for clopidogrel (2025-05-30) and celecoxib (2024-11-22)

- code: aspirin-nsaid-bleeding
  sideA: [aspirin]
  sideB: [non-aspirin-nsaids]
  severity: moderate
  consequence:
    en: Aspirin with another anti-inflammatory painkiller raises the risk of stomach ulcers and bleeding.
    ar: تناول الأسبرين مع مسكن آخر مضاد للالتهاب يزيد خطر قرحة المعدة ونزيفها.
  precaution:
    en: Use the lowest NSAID dose for the shortest time. Consider gastroprotection and check hemoglobin during prolonged use.
    ar: استخدم أقل جرعة من مضاد الالتهاب لأقصر مدة. فكّر في وقاية المعدة وافحص الهيموجلوبين عند الاستخدام المطول.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for ibuprofen (2024-07-18), naproxen (2025-09-22), celecoxib (2024-11-22) and meloxicam (2024-12-05)

- code: aspirin-ibuprofen-antagonism
  sideA: [aspirin]
  sideB: [ibuprofen]
  severity: major
  consequence:
    en: Ibuprofen can block the heart protection of low-dose aspirin, and together they raise the risk of stomach bleeding.
    ar: قد يعطل الإيبوبروفين حماية القلب التي توفرها جرعة الأسبرين المنخفضة، والجمع بينهما يزيد خطر نزيف المعدة.
  precaution:
    en: Prefer an analgesic that does not interfere with the antiplatelet effect of aspirin, especially for regular use.
    ar: يُفضل مسكن لا يعيق تأثير الأسبرين المضاد للصفيحات، وخاصة عند الاستخدام المنتظم.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for chest pain, black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ألم الصدر أو ظهور براز أسود أو قيء دموي.
  source: US prescribing information for ibuprofen (2024-07-18) and aspirin (2025-06-24)

- code: serotonin-reuptake-inhibitor-bleeding
  sideA: [serotonin-reuptake-inhibitors]
  sideB: [anticoagulants, p2y12-inhibitors, nsaids]
  severity: moderate
  consequence:
    en: Medicines that raise serotonin can weaken platelets, so this combination makes bruising and bleeding more likely.
    ar: الأدوية التي ترفع السيروتونين قد تضعف عمل الصفيحات، لذا يزيد الجمع بين الدواءين احتمال الكدمات والنزيف.
  precaution:
    en: Assess bleeding risk and consider gastroprotection. With warfarin, check INR when the serotonergic drug starts or ends.
    ar: قيّم خطر النزيف وفكّر في وقاية المعدة. مع الوارفارين افحص INR عند بدء الدواء السيروتونيني أو انتهائه.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for sertraline (2023-08-08), escitalopram (2023-10-01), duloxetine (2025-07-21) and venlafaxine (2026-02-11)

- code: topical-diclofenac-bleeding
  sideA: [diclofenac]
  sideB: [nsaids, anticoagulants]
  routesA: [topical]
  severity: moderate
  consequence:
    en: A little diclofenac is absorbed through the skin. It can add to the other medicine's risk of bleeding, mainly with long use on large areas.
    ar: يُمتص قليل من الديكلوفيناك عبر الجلد، وقد يزيد خطر النزيف الناتج عن الدواء الآخر، وخاصة مع الاستخدام الطويل على مساحات واسعة.
  precaution:
    en: Systemic exposure is low. Limit the treated area and the duration.
    ar: التعرض الجهازي منخفض. قلل المساحة المعالجة ومدة الاستخدام.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for diclofenac (2025-06-01) and warfarin (2026-08-31)

- code: corticosteroid-nsaid-ulcer
  sideA: [corticosteroids]
  sideB: [nsaids]
  severity: moderate
  consequence:
    en: A steroid with aspirin or another anti-inflammatory painkiller raises the risk of stomach ulcers and bleeding.
    ar: تناول الكورتيزون مع الأسبرين أو مسكن آخر مضاد للالتهاب يزيد خطر قرحة المعدة ونزيفها.
  precaution:
    en: Use the lowest NSAID dose for the shortest time. Consider gastroprotection and check hemoglobin during prolonged use.
    ar: استخدم أقل جرعة من مضاد الالتهاب لأقصر مدة. فكّر في وقاية المعدة وافحص الهيموجلوبين عند الاستخدام المطول.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for celecoxib (2024-11-22) and dexamethasone (2026-11-02)

- code: bisphosphonate-nsaid-irritation
  sideA: [alendronate]
  sideB: [nsaids]
  severity: moderate
  consequence:
    en: Both medicines can irritate the food pipe and stomach.
    ar: كلا الدواءين قد يهيّج المريء والمعدة.
  precaution:
    en: Ask about upper gastrointestinal symptoms and confirm that alendronate is taken correctly.
    ar: اسأل عن أعراض الجهاز الهضمي العلوي وتأكد من تناول الأليندرونات بالطريقة الصحيحة.
  monitoring:
    en: Watch for new heartburn, stomach pain or pain on swallowing. Urgent medical help is needed for black stools.
    ar: ينبغي الانتباه إلى أي حرقة جديدة أو ألم في المعدة أو عند البلع. تلزم مساعدة طبية عاجلة عند ظهور براز أسود.
  source: US prescribing information for alendronate (2026-03-12)

- code: warfarin-major-inr-increase
  sideA: [warfarin]
  sideB: [amiodarone, azole-antifungals, metronidazole, sulfamethoxazole, clarithromycin, erythromycin, ciprofloxacin, levofloxacin, moxifloxacin, fibrates]
  severity: major
  consequence:
    en: This combination can make warfarin much stronger and cause serious bleeding.
    ar: قد يزيد الجمع بين الدواءين مفعول الوارفارين كثيرًا ويسبب نزيفًا شديدًا.
  precaution:
    en: Use an alternative where possible. Otherwise check INR within days of starting and after ending, and expect to lower the warfarin dose.
    ar: استخدم بديلًا إن أمكن. وإلا فافحص INR خلال أيام من البدء وبعد الانتهاء، وتوقع الحاجة إلى خفض جرعة الوارفارين.
  monitoring:
    en: Extra INR blood tests may be needed, especially with unusual bruising or bleeding. Urgent medical help is needed for black stools or bleeding that does not stop.
    ar: قد تلزم تحاليل سيولة (INR) إضافية، وخاصة عند ظهور كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), amiodarone (2026-03-11), fluconazole (2026-04-02), metronidazole (2026-05-22), sulfamethoxazole (2025-04-03), clarithromycin (2025-10-16), levofloxacin (2024-07-10) and fenofibrate (2026-11-03)

- code: warfarin-antibiotic-inr
  sideA: [warfarin]
  sideB: [amoxicillin, ampicillin, cephalosporins, macrolides, tetracyclines, fluoroquinolones, trimethoprim, isoniazid]
  severity: moderate
  consequence:
    en: This antibiotic can strengthen warfarin and make bleeding more likely.
    ar: قد يقوي هذا المضاد الحيوي مفعول الوارفارين ويزيد احتمال النزيف.
  precaution:
    en: Check INR when the other medicine starts, changes dose or ends, and adjust warfarin to the result.
    ar: افحص INR عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط جرعة الوارفارين وفق النتيجة.
  monitoring:
    en: Extra INR blood tests may be needed, especially with unusual bruising or bleeding. Urgent medical help is needed for black stools or bleeding that does not stop.
    ar: قد تلزم تحاليل سيولة (INR) إضافية، وخاصة عند ظهور كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), amoxicillin (2025-12-22), cefixime (undated), ceftriaxone (2026-01-19), azithromycin (2025-12-17) and doxycycline (2026-07-24)

- code: warfarin-inr-increase
  sideA: [warfarin]
  sideB: [allopurinol, simvastatin, rosuvastatin, fluvastatin, levothyroxine, tramadol, valproate, omeprazole, esomeprazole, propranolol, mirtazapine, quetiapine, cimetidine]
  severity: moderate
  consequence:
    en: This combination can strengthen warfarin in some people and make bleeding more likely.
    ar: قد يقوي الجمع بين الدواءين مفعول الوارفارين لدى بعض الأشخاص ويزيد احتمال النزيف.
  precaution:
    en: Check INR when the other medicine starts, changes dose or ends, and adjust warfarin to the result.
    ar: افحص INR عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط جرعة الوارفارين وفق النتيجة.
  monitoring:
    en: Extra INR blood tests may be needed, especially with unusual bruising or bleeding. Urgent medical help is needed for black stools or bleeding that does not stop.
    ar: قد تلزم تحاليل سيولة (INR) إضافية، وخاصة عند ظهور كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), allopurinol (2025-01-09), rosuvastatin (2026-09-23), levothyroxine (2024-02-20), tramadol (2026-01-23), valproate (2026-03-31), omeprazole (2025-02-12), propranolol (2026-01-15) and mirtazapine (2025-08-06); US Veterans Health Administration NDF-RT (2014)

- code: warfarin-small-inr-increase
  sideA: [warfarin]
  sideB: [pantoprazole, atorvastatin, diltiazem, verapamil]
  severity: minor
  consequence:
    en: A change in the effect of warfarin is possible but uncommon with this combination.
    ar: تغير مفعول الوارفارين عند الجمع بين الدواءين ممكن لكنه غير شائع.
  precaution:
    en: Check INR when the other medicine starts, changes dose or ends, and adjust warfarin to the result.
    ar: افحص INR عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط جرعة الوارفارين وفق النتيجة.
  monitoring:
    en: The regular INR blood tests will show any change.
    ar: تكشف تحاليل السيولة (INR) المعتادة أي تغير.
  source: US prescribing information for warfarin (2026-08-31) and pantoprazole (2024-07-17)

- code: warfarin-variable-inr
  sideA: [warfarin]
  sideB: [corticosteroids, azathioprine, ethinylestradiol]
  severity: moderate
  consequence:
    en: This combination can change how well warfarin works, which can lead to clots or bleeding.
    ar: قد يغير الجمع بين الدواءين فعالية الوارفارين، مما قد يؤدي إلى جلطات أو نزيف.
  precaution:
    en: Check INR when the other medicine starts, changes dose or ends, and adjust warfarin to the result.
    ar: افحص INR عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط جرعة الوارفارين وفق النتيجة.
  monitoring:
    en: Extra INR blood tests are needed. Urgent medical help is needed for heavy bleeding, chest pain, a swollen leg or sudden weakness.
    ar: تلزم تحاليل سيولة (INR) إضافية. تلزم مساعدة طبية عاجلة عند النزيف الغزير أو ألم الصدر أو تورم الساق أو الضعف المفاجئ.
  source: US prescribing information for warfarin (2026-08-31), dexamethasone (2026-11-02) and azathioprine (2026-09-21)

- code: warfarin-enzyme-induction
  sideA: [warfarin]
  sideB: [strong-cyp3a-inducers]
  severity: major
  consequence:
    en: This combination can greatly change the effect of warfarin, usually weakening it. Clots can form, and bleeding can follow when the other medicine ends.
    ar: قد يغير الجمع بين الدواءين مفعول الوارفارين كثيرًا ويضعفه غالبًا، فقد تتكون جلطات، وقد يحدث نزيف بعد انتهاء الدواء الآخر.
  precaution:
    en: Check INR frequently for several weeks after the inducer starts or ends. Phenytoin can raise INR at first.
    ar: افحص INR على فترات متقاربة لعدة أسابيع بعد بدء المحفز أو انتهائه. قد يرفع الفينيتوين INR في البداية.
  monitoring:
    en: Extra INR blood tests are needed. Urgent medical help is needed for heavy bleeding, chest pain, a swollen leg or sudden weakness.
    ar: تلزم تحاليل سيولة (INR) إضافية. تلزم مساعدة طبية عاجلة عند النزيف الغزير أو ألم الصدر أو تورم الساق أو الضعف المفاجئ.
  source: US prescribing information for warfarin (2026-08-31), rifampicin (2026-05-27), carbamazepine (2026-08-20) and phenytoin (2026-05-22)

- code: direct-anticoagulant-strong-inhibition
  sideA: [direct-oral-anticoagulants]
  sideB: [itraconazole, ketoconazole]
  severity: major
  consequence:
    en: The antifungal raises the level of the blood thinner and can cause serious bleeding.
    ar: يرفع مضاد الفطريات مستوى مميع الدم وقد يسبب نزيفًا شديدًا.
  precaution:
    en: Combined P-gp and strong CYP3A inhibition. Avoid with rivaroxaban; with apixaban or dabigatran, reduce or avoid according to dose and renal function.
    ar: تثبيط مشترك لـ P-gp وCYP3A. يُتجنب مع الريفاروكسابان، ومع الأبيكسابان أو الدابيجاتران تُخفض الجرعة أو يُتجنب الجمع بحسب الجرعة ووظائف الكلى.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for apixaban (2026-08-17), rivaroxaban (2026-09-10), dabigatran (2025-06-25) and itraconazole (2026-07-13)

- code: direct-anticoagulant-moderate-inhibition
  sideA: [direct-oral-anticoagulants]
  sideB: [clarithromycin, erythromycin, verapamil, amiodarone, ciclosporin]
  severity: moderate
  consequence:
    en: This combination can raise the level of the blood thinner, especially if your kidneys are weak.
    ar: قد يرفع الجمع بين الدواءين مستوى مميع الدم، وخاصة عند ضعف الكلى.
  precaution:
    en: Check renal function and bleeding risk. With renal impairment, consider an alternative or the labeled dose reduction.
    ar: افحص وظائف الكلى وقيّم خطر النزيف. عند القصور الكلوي فكّر في بديل أو في خفض الجرعة وفق النشرة.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for dabigatran (2025-06-25), rivaroxaban (2026-09-10), apixaban (2026-08-17) and ciclosporin (2026-08-10); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: factor-xa-inhibitor-cyp3a-inhibition
  sideA: [apixaban, rivaroxaban]
  sideB: [diltiazem, fluconazole, voriconazole, posaconazole]
  severity: moderate
  consequence:
    en: This combination can raise the level of the blood thinner, especially if your kidneys are weak.
    ar: قد يرفع الجمع بين الدواءين مستوى مميع الدم، وخاصة عند ضعف الكلى.
  precaution:
    en: Check renal function and bleeding risk. With renal impairment, consider an alternative or the labeled dose reduction.
    ar: افحص وظائف الكلى وقيّم خطر النزيف. عند القصور الكلوي فكّر في بديل أو في خفض الجرعة وفق النشرة.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for rivaroxaban (2026-09-10) and apixaban (2026-08-17); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: ticagrelor-strong-inhibition
  sideA: [ticagrelor]
  sideB: [strong-cyp3a-inhibitors]
  severity: major
  consequence:
    en: This combination greatly raises the level of ticagrelor and can cause serious bleeding or breathlessness.
    ar: يرفع الجمع بين الدواءين مستوى التيكاجريلور كثيرًا وقد يسبب نزيفًا شديدًا أو ضيقًا في التنفس.
  precaution:
    en: Avoid; choose an anti-infective that does not inhibit CYP3A. The itraconazole label contraindicates the combination.
    ar: يُتجنب الجمع؛ اختر مضاد عدوى لا يثبط CYP3A. نشرة الإيتراكونازول تمنع الجمع بين الدواءين.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for ticagrelor (2026-05-07) and itraconazole (2026-07-13)

- code: ticagrelor-moderate-inhibition
  sideA: [ticagrelor]
  sideB: [moderate-cyp3a-inhibitors, ciclosporin]
  severity: moderate
  consequence:
    en: This combination can raise the level of ticagrelor and make bleeding more likely.
    ar: قد يرفع الجمع بين الدواءين مستوى التيكاجريلور ويزيد احتمال النزيف.
  precaution:
    en: No routine dose change is needed. Watch for bleeding, dyspnea and bradycardia.
    ar: لا يلزم تعديل الجرعة عادةً. راقب النزيف وضيق التنفس وبطء القلب.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for ticagrelor (2026-05-07); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: clopidogrel-rifampicin-bleeding
  sideA: [clopidogrel]
  sideB: [rifampicin]
  severity: major
  consequence:
    en: Rifampicin makes clopidogrel stronger and raises the risk of bleeding.
    ar: يزيد الريفامبيسين مفعول الكلوبيدوجريل ويرفع خطر النزيف.
  precaution:
    en: CYP2C19 induction increases the active metabolite. Avoid the combination where possible.
    ar: تحفيز CYP2C19 يزيد المستقلب الفعال. يُتجنب الجمع إن أمكن.
  monitoring:
    en: Watch for unusual bruising or bleeding. Urgent medical help is needed for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: ينبغي الانتباه إلى أي كدمات أو نزيف غير معتاد. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for clopidogrel (2025-05-30) and rifampicin (2026-05-27)

- code: valproate-aspirin-toxicity
  sideA: [valproate]
  sideB: [aspirin]
  severity: moderate
  consequence:
    en: Aspirin can raise the active level of valproate, and both make bleeding more likely.
    ar: قد يرفع الأسبرين المستوى الفعال للفالبروات، وكلاهما يزيد احتمال النزيف.
  precaution:
    en: Check platelets and free valproate, especially with analgesic aspirin doses.
    ar: افحص الصفيحات والفالبروات الحر، وخاصة مع جرعات الأسبرين المسكنة.
  monitoring:
    en: Watch for unusual drowsiness, shaking, bruising or bleeding.
    ar: ينبغي الانتباه إلى النعاس غير المعتاد أو الرعشة أو الكدمات أو النزيف.
  source: US prescribing information for valproate (2026-03-31)
