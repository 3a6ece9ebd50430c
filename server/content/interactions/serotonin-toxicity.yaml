- code: mao-inhibitor-serotonergic
  sideA: [mao-inhibitors]
  sideB: [serotonin-reuptake-inhibitors, tricyclic-antidepressants, mirtazapine, tramadol, pethidine, methadone]
  severity: contraindicated
  consequence:
    en: This combination can cause serotonin syndrome, a life-threatening reaction. The risk can last for weeks after one of the medicines has ended.
    ar: قد يسبب الجمع بين الدواءين متلازمة السيروتونين، وهي تفاعل مهدد للحياة. وقد يستمر الخطر أسابيع بعد انتهاء أحد الدواءين.
  precaution:
    en: 'Contraindicated. Allow the labeled washout: usually 14 days, and 5 weeks after fluoxetine. Urgent linezolid treatment needs specialist supervision.'
    ar: 'الجمع ممنوع. التزم بفترة الفصل المذكورة في النشرة: 14 يومًا عادةً و5 أسابيع بعد الفلوكسيتين. العلاج العاجل باللينيزوليد يحتاج إلى إشراف متخصص.'
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for selegiline (2026-09-17), linezolid (2026-11-03), fluoxetine (2026-01-08), sertraline (2023-08-08), amitriptyline (2026-09-08), mirtazapine (2025-08-06) and tramadol (2026-01-23); ONC high-priority drug interaction list (Phansalkar et al. 2012)

- code: mao-inhibitor-duplication
  sideA: [mao-inhibitors]
  sideB: [mao-inhibitors, carbamazepine]
  severity: contraindicated
  consequence:
    en: This combination can cause dangerously high blood pressure or serotonin syndrome.
    ar: قد يسبب الجمع بين الدواءين ارتفاعًا خطيرًا في ضغط الدم أو متلازمة السيروتونين.
  precaution:
    en: Contraindicated together and within 14 days of an MAO inhibitor.
    ar: الجمع ممنوع، وكذلك خلال 14 يومًا من استخدام مثبط MAO.
  monitoring:
    en: Urgent medical help is needed for a severe headache, chest pain, fever, confusion or stiff muscles.
    ar: تلزم مساعدة طبية عاجلة عند الصداع الشديد أو ألم الصدر أو الحمى أو التشوش الذهني أو تيبس العضلات.
  source: US prescribing information for linezolid (2026-11-03) and carbamazepine (2026-08-20)

- code: mao-inhibitor-opioid
  sideA: [mao-inhibitors]
  sideB: [opioids]
  severity: major
  consequence:
    en: This combination can cause serotonin syndrome or dangerously slow breathing.
    ar: قد يسبب الجمع بين الدواءين متلازمة السيروتونين أو بطئًا خطيرًا في التنفس.
  precaution:
    en: Avoid during and for 14 days after the MAO inhibitor; the morphine and codeine labels contraindicate it. If urgent, titrate small doses under observation.
    ar: يُتجنب أثناء استخدام مثبط MAO و14 يومًا بعده، وتمنعه نشرتا المورفين والكودايين. عند الضرورة العاجلة تُعاير جرعات صغيرة تحت المراقبة.
  monitoring:
    en: Urgent medical help is needed for slow breathing, extreme sleepiness, agitation, fever or stiff muscles.
    ar: تلزم مساعدة طبية عاجلة عند بطء التنفس أو النعاس الشديد أو الهياج أو الحمى أو تيبس العضلات.
  source: US prescribing information for morphine (2026-02-03), codeine (2026-01-16) and selegiline (2026-09-17)

- code: mao-inhibitor-triptan-lithium
  sideA: [mao-inhibitors]
  sideB: [triptans, lithium]
  severity: major
  consequence:
    en: Both medicines increase the effect of serotonin. Together they can cause serotonin syndrome, which can be life-threatening.
    ar: كلا الدواءين يزيد تأثير السيروتونين، والجمع بينهما قد يسبب متلازمة السيروتونين التي قد تهدد الحياة.
  precaution:
    en: Avoid where possible. Sumatriptan is contraindicated within 2 weeks of a drug that inhibits MAO-A.
    ar: يُتجنب الجمع إن أمكن. السوماتريبتان ممنوع خلال أسبوعين من استخدام دواء يثبط MAO-A.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for sumatriptan (2025-12-09), linezolid (2026-11-03) and lithium (2026-11-04)

- code: serotonin-reuptake-inhibitor-combination
  sideA: [serotonin-reuptake-inhibitors]
  sideB: [serotonin-reuptake-inhibitors, tricyclic-antidepressants]
  severity: major
  consequence:
    en: Both medicines increase the effect of serotonin. Together they can cause serotonin syndrome, which can be life-threatening.
    ar: كلا الدواءين يزيد تأثير السيروتونين، والجمع بينهما قد يسبب متلازمة السيروتونين التي قد تهدد الحياة.
  precaution:
    en: Avoid outside a planned switch or specialist care. Use low doses; CYP2D6 inhibition can raise tricyclic levels several-fold.
    ar: يُتجنب إلا في تحويل مخطط أو بإشراف متخصص. استخدم جرعات منخفضة؛ فتثبيط CYP2D6 قد يضاعف مستويات مضادات الاكتئاب ثلاثية الحلقات عدة مرات.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for fluoxetine (2026-01-08), sertraline (2023-08-08), venlafaxine (2026-02-11), duloxetine (2025-07-21) and amitriptyline (2026-09-08)

- code: citalopram-escitalopram-duplication
  sideA: [citalopram]
  sideB: [escitalopram]
  severity: major
  consequence:
    en: These medicines are two forms of the same antidepressant. Taking both can cause serotonin syndrome or a dangerous heart rhythm.
    ar: هذان الدواءان شكلان من مضاد الاكتئاب نفسه، وتناولهما معًا قد يسبب متلازمة السيروتونين أو اضطرابًا خطيرًا في نظم القلب.
  precaution:
    en: Escitalopram is the active isomer of citalopram. Use one, and after a switch confirm that the other has ended.
    ar: الإسيتالوبرام هو المصاوغ الفعال للسيتالوبرام. استخدم أحدهما فقط، وتأكد بعد التحويل من انتهاء الآخر.
  monitoring:
    en: Urgent medical help is needed for agitation, fever, twitching muscles, fainting or an irregular heartbeat.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو الحمى أو ارتعاش العضلات أو الإغماء أو عدم انتظام ضربات القلب.
  source: US prescribing information for citalopram (2023-10-09) and escitalopram (2023-10-01)

- code: tramadol-antidepressant
  sideA: [tramadol, pethidine]
  sideB: [serotonin-reuptake-inhibitors, tricyclic-antidepressants, mirtazapine, lithium]
  severity: major
  consequence:
    en: This combination can cause serotonin syndrome or a seizure.
    ar: قد يسبب الجمع بين الدواءين متلازمة السيروتونين أو نوبة تشنج.
  precaution:
    en: Prefer another analgesic. Otherwise use low doses and observe at each increase. CYP2D6 inhibitors also weaken tramadol analgesia.
    ar: يُفضل مسكن آخر. وإلا فاستخدم جرعات منخفضة وراقب عند كل زيادة. كما تضعف مثبطات CYP2D6 تسكين الترامادول.
  monitoring:
    en: Urgent medical help is needed for a seizure, agitation, confusion, fever, heavy sweating or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج أو هياج أو تشوش ذهني أو حمى أو تعرق غزير أو ارتعاش في العضلات.
  source: US prescribing information for tramadol (2026-01-23), sertraline (2023-08-08) and lithium (2026-11-04)

- code: serotonergic-antidepressant-combination
  sideA: [serotonin-reuptake-inhibitors, tricyclic-antidepressants]
  sideB: [triptans, lithium, mirtazapine, opioids]
  severity: moderate
  consequence:
    en: Together these medicines can occasionally cause serotonin syndrome, most often at the start or after a dose increase.
    ar: قد يسبب الجمع بين الدواءين أحيانًا متلازمة السيروتونين، وغالبًا في بداية العلاج أو بعد زيادة الجرعة.
  precaution:
    en: Explain the symptoms of serotonin toxicity and reassess after each start or dose increase.
    ar: اشرح أعراض التسمم بالسيروتونين، وأعد التقييم بعد كل بدء أو زيادة في الجرعة.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for sertraline (2023-08-08), venlafaxine (2026-02-11), amitriptyline (2026-09-08), sumatriptan (2025-12-09), lithium (2026-11-04) and morphine (2026-02-03)

- code: mirtazapine-serotonergic-combination
  sideA: [mirtazapine]
  sideB: [triptans, lithium]
  severity: moderate
  consequence:
    en: Together these medicines can occasionally cause serotonin syndrome, most often at the start or after a dose increase.
    ar: قد يسبب الجمع بين الدواءين أحيانًا متلازمة السيروتونين، وغالبًا في بداية العلاج أو بعد زيادة الجرعة.
  precaution:
    en: Explain the symptoms of serotonin toxicity and reassess after each start or dose increase.
    ar: اشرح أعراض التسمم بالسيروتونين، وأعد التقييم بعد كل بدء أو زيادة في الجرعة.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for mirtazapine (2025-08-06)

- code: triptan-serotonergic-combination
  sideA: [triptans]
  sideB: [opioids, lithium]
  severity: moderate
  consequence:
    en: Together these medicines can occasionally cause serotonin syndrome, most often at the start or after a dose increase.
    ar: قد يسبب الجمع بين الدواءين أحيانًا متلازمة السيروتونين، وغالبًا في بداية العلاج أو بعد زيادة الجرعة.
  precaution:
    en: Explain the symptoms of serotonin toxicity and reassess after each start or dose increase.
    ar: اشرح أعراض التسمم بالسيروتونين، وأعد التقييم بعد كل بدء أو زيادة في الجرعة.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for tramadol (2026-01-23), morphine (2026-02-03), codeine (2026-01-16) and lithium (2026-11-04)

- code: lithium-opioid-serotonin
  sideA: [lithium]
  sideB: [opioids]
  severity: moderate
  consequence:
    en: Together these medicines can occasionally cause serotonin syndrome, most often at the start or after a dose increase.
    ar: قد يسبب الجمع بين الدواءين أحيانًا متلازمة السيروتونين، وغالبًا في بداية العلاج أو بعد زيادة الجرعة.
  precaution:
    en: Explain the symptoms of serotonin toxicity and reassess after each start or dose increase.
    ar: اشرح أعراض التسمم بالسيروتونين، وأعد التقييم بعد كل بدء أو زيادة في الجرعة.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for lithium (2026-11-04), morphine (2026-02-03) and codeine (2026-01-16)

- code: setron-serotonergic-combination
  sideA: [setrons]
  sideB: [serotonin-reuptake-inhibitors, mirtazapine, mao-inhibitors, lithium, tramadol]
  severity: moderate
  consequence:
    en: Together these medicines can occasionally cause serotonin syndrome, most often at the start or after a dose increase.
    ar: قد يسبب الجمع بين الدواءين أحيانًا متلازمة السيروتونين، وغالبًا في بداية العلاج أو بعد زيادة الجرعة.
  precaution:
    en: Explain the symptoms of serotonin toxicity and reassess after each start or dose increase.
    ar: اشرح أعراض التسمم بالسيروتونين، وأعد التقييم بعد كل بدء أو زيادة في الجرعة.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for ondansetron (2025-06-30)

- code: ondansetron-tramadol
  sideA: [ondansetron]
  sideB: [tramadol]
  severity: moderate
  consequence:
    en: Ondansetron can weaken tramadol's pain relief. Together they can also affect heart rhythm or cause serotonin syndrome.
    ar: قد يضعف الأوندانسيترون تسكين الترامادول للألم، وقد يؤثران معًا في نظم القلب أو يسببان متلازمة السيروتونين.
  precaution:
    en: Monitor pain control and serotonin toxicity, and check ECG if there are QT risk factors.
    ar: راقب تسكين الألم والتسمم بالسيروتونين، وأجرِ تخطيط قلب عند وجود عوامل خطر لإطالة QT.
  monitoring:
    en: Urgent medical help is needed for agitation, confusion, fever, heavy sweating, a fast heartbeat, or stiff or twitching muscles.
    ar: تلزم مساعدة طبية عاجلة عند الهياج أو التشوش الذهني أو الحمى أو التعرق الغزير أو تسارع ضربات القلب أو تيبس العضلات أو ارتعاشها.
  source: US prescribing information for ondansetron (2025-06-30) and tramadol (2026-01-23)
