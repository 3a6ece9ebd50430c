code: codeine
nameEn: Codeine
nameAr: كودايين
aliases: [codeine phosphate, codeine sulfate, codeine sulphate, كودين, كوديين, فوسفات الكودايين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for codeine, DailyMed set 5819bdf7-300e-45b8-8f3a-447b53656293
sourceVersion: '2026-01-16'
sections:
  - type: indication
    en: An opioid painkiller for pain that other treatments do not relieve well enough.
    ar: مسكّن أفيوني للألم الذي لا تكفي العلاجات الأخرى لتخفيفه.
  - type: dosing
    en: On its own, adults are usually prescribed 15 to 60 mg up to every 4 hours, and no more than 360 mg a day. Combination products have their own, lower limits, so follow the pack.
    ar: يوصف منفردًا للبالغين عادةً بجرعة 15 إلى 60 ملغ كل 4 ساعات عند الحاجة، بحد أقصى 360 ملغ يوميًا. وللمستحضرات المركبة حدود أقل، فاتبع تعليمات العبوة.
  - type: contraindication
    en: Not for people with seriously weakened breathing, or with acute or severe asthma outside monitored care. It can slow or stop breathing.
    ar: لا يناسب من لديه ضعف شديد في التنفس، أو ربو حاد أو شديد من دون مراقبة طبية، فقد يبطئ التنفس أو يوقفه.
    conditionCodes: [J96, J46]
  - type: contraindication
    en: Not for people whose bowel is, or may be, blocked or paralyzed.
    ar: لا يناسب من لديه انسداد أو شلل في الأمعاء، مؤكدًا كان أو مشتبهًا به.
    conditionCodes: [K56]
  - type: contraindication
    en: Not for use with an MAO inhibitor, such as selegiline or linezolid, or within 14 days of one.
    ar: لا يُستخدم مع مثبطات أكسيداز أحادي الأمين، مثل سيليجيلين ولينزوليد، ولا خلال 14 يومًا من آخر جرعة منها.
  - type: contraindication
    en: It must not be given to children under 12, in whom it has caused fatal breathing problems. Contact a doctor before a child takes it.
    ar: يُمنع إعطاؤه للأطفال دون 12 عامًا، فقد سبّب لهم مشكلات تنفس مميتة. تواصل مع الطبيب قبل أن يتناوله الطفل.
    riskFactorTags: [age-under-12]
  - type: contraindication
    en: Not for anyone under 18 after tonsil or adenoid surgery. It is also avoided in teenagers with obesity, sleep apnea or lung disease.
    ar: لا يناسب من هم دون 18 عامًا بعد استئصال اللوزتين أو اللحمية. ويُتجنب أيضًا لدى المراهقين المصابين بالسمنة أو انقطاع النفس أثناء النوم أو أمراض الرئة.
    riskFactorTags: [age-under-18]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [codeine]
  - type: warning
    en: It can cause addiction even at prescribed doses. The risk is higher with depression, or with a drug or alcohol problem in you or your family.
    ar: قد يسبب الإدمان حتى بالجرعات الموصوفة. ويزداد الخطر مع الاكتئاب، أو وجود مشكلة مخدرات أو كحول لديك أو في عائلتك.
    conditionCodes: [F19, F10, F32]
    riskFactorTags: [family-substance-use]
  - type: warning
    en: It can slow breathing dangerously, especially with lung disease or sleep apnea. Get urgent help for slow, shallow breathing or trouble waking.
    ar: قد يبطئ التنفس إلى حد خطير، خاصة مع أمراض الرئة أو انقطاع النفس أثناء النوم. اطلب الإسعاف عند بطء التنفس وضعفه أو صعوبة الاستيقاظ.
    conditionCodes: [J44, J45, G47.3]
  - type: warning
    en: Together with alcohol it can cause deep sleep, stopped breathing and death.
    ar: قد يؤدي مع الكحول إلى نوم عميق وتوقف التنفس والوفاة.
    riskFactorTags: [alcohol]
  - type: warning
    en: Long use in pregnancy can cause dangerous withdrawal in the newborn. Talk to your doctor before making any change.
    ar: قد يسبب استخدامه الطويل أثناء الحمل أعراض انسحاب خطيرة للمولود. تحدثي مع طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It can raise pressure inside the skull and hide signs that a head injury is getting worse.
    ar: قد يرفع الضغط داخل الجمجمة ويخفي علامات تدهور إصابة الرأس.
    conditionCodes: [S06, G93.2]
  - type: warning
    en: It can drop blood pressure enough to cause fainting, especially if your pressure or body fluids are already low.
    ar: قد يخفض ضغط الدم إلى حد الإغماء، خاصة إن كان ضغطك منخفضًا أو لديك نقص في السوائل.
    conditionCodes: [I95, R57.0, E86]
  - type: warning
    en: People who process it unusually fast (CYP2D6 ultra-rapid metabolizers) can overdose on a normal dose. Talk to your doctor before taking it.
    ar: من يستقلب جسمه الدواء بسرعة فائقة عبر إنزيم CYP2D6 قد يصاب بالتسمم من جرعة عادية. تحدث مع طبيبك قبل تناوله.
    riskFactorTags: [cyp2d6-ultrarapid-metabolizer]
  - type: warning
    en: It is not recommended while breastfeeding, because it can dangerously slow the baby's breathing. Get urgent help if your baby is limp or unusually sleepy.
    ar: لا يُنصح به أثناء الرضاعة لأنه قد يبطئ تنفس الرضيع إلى حد خطير. اطلبي المساعدة فورًا إن بدا طفلك مرتخيًا أو كثير النعاس على غير عادته.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can build up when the kidneys are weak, causing drowsiness and slow breathing. Your doctor may choose a lower dose.
    ar: قد يتراكم عند ضعف الكلى فيسبب النعاس وبطء التنفس. قد يختار طبيبك جرعة أقل.
    conditionCodes: [N18, N17]
  - type: warning
    en: Liver disease can change how the body clears it. Your doctor may choose a lower dose and monitor you closely.
    ar: قد تغير أمراض الكبد طريقة تخلص الجسم منه. قد يختار طبيبك جرعة أقل مع متابعة دقيقة.
    conditionCodes: [K76.9]
  - type: warning
    en: The body turns codeine into morphine. If you have had an allergic reaction to morphine or another opioid, contact your doctor before taking it.
    ar: يحوّل الجسم الكودايين إلى مورفين. إذا سبق أن أصبت بحساسية من المورفين أو مسكّن أفيوني آخر فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [opioids]
  - type: precaution
    en: It can cause spasm of the bile duct and worsen gallbladder or pancreas problems. Tell your doctor about new stomach pain.
    ar: قد يسبب تقلص القناة الصفراوية ويزيد مشكلات المرارة أو البنكرياس. أخبر طبيبك عن أي ألم جديد في البطن.
    conditionCodes: [K80, K83.1, K85]
  - type: precaution
    en: It can lower the adrenal glands' hormones. Tell your doctor about unusual weakness, vomiting or dizziness.
    ar: قد يخفض هرمونات الغدة الكظرية. أخبر طبيبك عند حدوث ضعف غير معتاد أو قيء أو دوخة.
    conditionCodes: [E27.1]
  - type: precaution
    en: Older or frail people are more likely to have dangerously slow breathing, so they need careful dosing and monitoring.
    ar: كبار السن وضعاف البنية أكثر عرضة لبطء التنفس الخطير، لذا يحتاجون إلى ضبط دقيق للجرعة ومتابعة.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It can make you sleepy or dizzy. Do not drive or use machines until you know how it affects you.
    ar: قد يسبب النعاس أو الدوخة. لا تقد السيارة ولا تشغّل الآلات حتى تعرف تأثيره فيك.
    riskFactorTags: [driving]
  - type: precaution
    en: It can make seizures more frequent in people with epilepsy. Tell your doctor if yours change.
    ar: قد يزيد تكرار النوبات لدى مرضى الصرع. أخبر طبيبك إن تغيرت نوباتك.
    conditionCodes: [G40]
  - type: interaction
    en: Sedatives, sleeping pills and other opioids can dangerously slow breathing with it. Some antidepressants can cause serotonin syndrome, a dangerous reaction with fever and agitation.
    ar: قد تبطئ المهدئات والمنومات والمسكنات الأفيونية الأخرى التنفس معه إلى حد خطير. وقد تسبب بعض مضادات الاكتئاب معه متلازمة السيروتونين، وهي تفاعل خطير يصحبه حمى وهياج.
  - type: adverseReaction
    en: Common effects are constipation, nausea, vomiting, sleepiness, dizziness and headache.
    ar: من آثاره الشائعة الإمساك والغثيان والقيء والنعاس والدوخة والصداع.
  - type: labEffect
    en: It can raise amylase, a pancreas enzyme, in blood tests.
    ar: قد يرفع إنزيم الأميليز، وهو من إنزيمات البنكرياس، في تحاليل الدم.
  - type: storage
    en: Keep locked away at room temperature. A single dose taken by accident can kill a child.
    ar: يُحفظ في مكان مقفل في درجة حرارة الغرفة، فجرعة واحدة بالخطأ قد تودي بحياة طفل.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد.
  - type: administration
    en: Take no more than prescribed. Stopping suddenly after regular use can cause withdrawal, so ask your doctor before any change.
    ar: لا تتجاوز الجرعة الموصوفة. التوقف المفاجئ بعد الاستخدام المنتظم قد يسبب أعراض انسحاب، فاستشر طبيبك قبل أي تغيير.
products:
  - { tradeName: Codeine, nameAr: كودايين, strength: '30 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for codeine, DailyMed set 5819bdf7-300e-45b8-8f3a-447b53656293' }
