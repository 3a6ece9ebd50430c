code: potassium-chloride
nameEn: Potassium chloride
nameAr: كلوريد البوتاسيوم
aliases: [kcl, بوتاسيوم كلورايد, كلوريد بوتاسيوم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for potassium chloride, DailyMed set 730fcad2-e080-42b7-b52d-3dabab6209de; other US potassium chloride labels, and UK and Irish product information for Slow-K (excerpts)
sourceVersion: '2026-11-06'
sections:
  - type: indication
    en: Treats or prevents low blood potassium.
    ar: يعالج نقص البوتاسيوم في الدم أو يقي منه.
  - type: dosing
    en: Adults often take 2 to 3 slow-release 600 mg tablets, spread over the day. Your prescriber sets the dose for your product from your blood tests.
    ar: يتناول البالغون غالبًا قرصين إلى 3 أقراص ممتدة المفعول (600 ملغ) موزعة على اليوم. يحدد طبيبك جرعة مستحضرك حسب تحاليل الدم.
  - type: contraindication
    en: Not for people with high blood potassium. A further rise can stop the heart.
    ar: لا يناسب المصابين بارتفاع البوتاسيوم في الدم، فأي زيادة أخرى قد توقف القلب.
    conditionCodes: [E87.5]
  - type: contraindication
    en: Not for people with marked kidney failure, because potassium can build up dangerously.
    ar: لا يناسب المصابين بفشل كلوي شديد، لأن البوتاسيوم قد يتراكم إلى حد خطير.
    conditionCodes: [N18.4, N18.5, N17, Z99.2]
  - type: contraindication
    en: Not for people with untreated Addison's disease, because potassium can rise dangerously.
    ar: لا يناسب المصابين بمرض أديسون غير المعالج، لأن البوتاسيوم قد يرتفع إلى حد خطير.
    conditionCodes: [E27.1]
  - type: contraindication
    en: Not for use during sudden dehydration or a buildup of acid in the blood, when potassium can rise dangerously.
    ar: لا يُستخدم أثناء الجفاف الحاد أو حماض الدم، إذ قد يرتفع البوتاسيوم إلى حد خطير.
    conditionCodes: [E86, E87.2]
  - type: contraindication
    en: Tablets are not for people with a narrowed, blocked or very slow digestive tract, where they can lodge and cause ulcers. Ask your doctor about a liquid.
    ar: لا تناسب الأقراص من لديه تضيّق أو انسداد أو بطء شديد في القناة الهضمية، فقد تعلق وتسبب قروحًا. اسأل طبيبك عن الشكل السائل.
    conditionCodes: [K56, K31.8, K22]
  - type: contraindication
    en: It must not be combined with potassium-sparing diuretics such as spironolactone or amiloride.
    ar: لا يجوز الجمع بينه وبين مدرات البول الحافظة للبوتاسيوم مثل سبيرونولاكتون وأميلوريد.
  - type: warning
    en: Kidney disease makes high potassium much more likely. You need frequent blood tests.
    ar: تزيد أمراض الكلى كثيرًا احتمال ارتفاع البوتاسيوم، لذا تلزمك تحاليل دم متكررة.
    conditionCodes: [N18]
  - type: warning
    en: It can cause ulcers or bleeding in the gut. Get urgent help for severe stomach pain, severe vomiting or black stools.
    ar: قد يسبب قروحًا أو نزيفًا في الجهاز الهضمي. اطلب مساعدة عاجلة عند ألم البطن الشديد أو القيء الشديد أو البراز الأسود.
    conditionCodes: [K27, K92.2]
  - type: precaution
    en: Liver disease raises the risk of high potassium, so you may need extra blood tests.
    ar: تزيد أمراض الكبد خطر ارتفاع البوتاسيوم، لذا قد تحتاج إلى تحاليل إضافية.
    conditionCodes: [K76.9]
  - type: precaution
    en: Salt substitutes that contain potassium add to your dose. Ask your doctor before using them.
    ar: تضيف بدائل الملح المحتوية على البوتاسيوم كمية أخرى إلى جرعتك. استشر طبيبك قبل استخدامها.
    riskFactorTags: [potassium-salt-substitute]
  - type: precaution
    en: Slow-release tablets are not recommended for children. Ask the child's doctor which form is suitable.
    ar: لا يُنصح بالأقراص ممتدة المفعول للأطفال. اسأل طبيب الطفل عن الشكل المناسب.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Medicines such as lisinopril, losartan and ibuprofen can push potassium too high with it. Check new medicines with your pharmacist.
    ar: قد يرتفع البوتاسيوم أكثر من اللازم عند تناوله مع أدوية مثل ليسينوبريل ولوسارتان وإيبوبروفين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Common side effects are nausea, vomiting, gas, stomach pain and diarrhea.
    ar: آثاره الجانبية الشائعة الغثيان والقيء والغازات وألم البطن والإسهال.
  - type: labEffect
    en: High potassium often has no symptoms, so your level needs regular checks.
    ar: غالبًا لا يسبب ارتفاع البوتاسيوم أعراضًا، لذا يلزم فحص مستواه بانتظام.
  - type: food
    en: Take it with a meal to reduce stomach irritation.
    ar: تناوله مع الوجبة لتقليل تهيّج المعدة.
  - type: administration
    en: Swallow tablets whole with a full glass of water while sitting upright. Do not crush or chew them.
    ar: ابتلع الأقراص كاملة مع كوب ماء وأنت جالس باعتدال، ولا تسحقها أو تمضغها.
  - type: storage
    en: Keep it tightly closed and dry, at no more than 30°C.
    ar: يُحفظ محكم الإغلاق في مكان جاف لا تتجاوز حرارته 30 درجة مئوية.
products:
  - { tradeName: Slow-K, nameAr: سلو-كي, strength: '600 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Geo Pota-K, nameAr: جيو بوتا-كي, strength: '600 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Potassium M, nameAr: بوتاسيوم إم, strength: '3.3 g/100 mL', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
