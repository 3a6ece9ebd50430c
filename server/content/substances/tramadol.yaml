code: tramadol
nameEn: Tramadol
nameAr: ترامادول
aliases: [tramadol hydrochloride, tramadol hcl, ترامادول هيدروكلوريد, ترمادول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for tramadol, DailyMed set c0bc7218-3fd0-4646-96f4-25355fc84aa9; US label for tramadol immediate-release tablets, DailyMed set 45f59e6f-1794-40a4-8f8b-3a9415924468 (2023-02-27)
sourceVersion: '2026-01-23'
sections:
  - type: indication
    en: An opioid painkiller for pain that other treatments do not relieve well enough.
    ar: مسكّن أفيوني للألم الذي لا تكفي العلاجات الأخرى لتخفيفه.
  - type: dosing
    en: Adults usually take 50 to 100 mg every 4 to 6 hours as needed, up to 400 mg a day. Slow-release forms have their own schedule and limit, set by the prescriber.
    ar: جرعة البالغين المعتادة 50 إلى 100 ملغ كل 4 إلى 6 ساعات عند الحاجة، بحد أقصى 400 ملغ يوميًا. وللأشكال ممتدة المفعول مواعيد وحد أقصى يحددهما الطبيب.
  - type: contraindication
    en: Not for people who have had an allergic reaction to tramadol or another opioid.
    ar: لا يناسب من سبق أن أصيب بحساسية من الترامادول أو أي مسكّن أفيوني آخر.
    allergenCodes: [opioids]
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
    en: It can cause seizures even at usual doses, especially if you have epilepsy or have had a seizure.
    ar: قد يسبب نوبات تشنج حتى بالجرعات المعتادة، خاصة مع الصرع أو نوبات سابقة.
    conditionCodes: [G40]
  - type: warning
    en: It should not be prescribed to someone at risk of suicide. Tell your doctor about thoughts of harming yourself, and get urgent help if you feel unsafe.
    ar: ينبغي ألا يوصف لمن هو معرض لخطر الانتحار. أخبر طبيبك عن أي أفكار لإيذاء نفسك، واطلب المساعدة فورًا إن شعرت بالخطر.
    conditionCodes: [R45.8]
  - type: warning
    en: It builds up when the kidneys are weak. Severe kidney disease needs a lower dose and rules out some slow-release forms.
    ar: يتراكم في الجسم عند ضعف الكلى. وفي القصور الشديد تلزم جرعة أقل ولا تناسب بعض الأشكال ممتدة المفعول.
    conditionCodes: [N18, N17]
  - type: warning
    en: It builds up when the liver is weak. Severe liver disease needs a lower dose and rules out some slow-release forms.
    ar: يتراكم في الجسم عند ضعف الكبد. وفي القصور الشديد تلزم جرعة أقل ولا تناسب بعض الأشكال ممتدة المفعول.
    conditionCodes: [K76.9]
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
    en: Dangerous heart rhythms have been reported, mostly in people prone to a long QT interval, as with low potassium. Get urgent help for fainting or palpitations.
    ar: سُجلت معه اضطرابات خطيرة في نظم القلب، غالبًا لدى المعرضين لاستطالة فترة QT كما في نقص البوتاسيوم. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I45.8, E87.6]
  - type: interaction
    en: Sedatives and sleeping pills can dangerously slow breathing with it. With antidepressants it can cause seizures or serotonin syndrome, a dangerous reaction with fever and agitation.
    ar: قد تبطئ المهدئات والمنومات التنفس معه إلى حد خطير. ومع مضادات الاكتئاب قد يسبب تشنجات أو متلازمة السيروتونين، وهي تفاعل خطير يصحبه حمى وهياج.
  - type: adverseReaction
    en: Common effects are constipation, nausea, vomiting, sleepiness, dizziness and headache.
    ar: من آثاره الشائعة الإمساك والغثيان والقيء والنعاس والدوخة والصداع.
  - type: labEffect
    en: It can lower blood sugar, especially in people with diabetes. Check your sugar if you feel it is low.
    ar: قد يخفض سكر الدم، خاصة لدى مرضى السكري. قِس السكر إن شعرت بانخفاضه.
    conditionCodes: [E14, E16.2]
  - type: labEffect
    en: It can lower blood sodium, sometimes severely, most often in the first week.
    ar: قد يخفض صوديوم الدم، وأحيانًا بشدة، وغالبًا في الأسبوع الأول.
    conditionCodes: [E87.1]
  - type: storage
    en: Keep locked away at room temperature. A single dose taken by accident can kill a child.
    ar: يُحفظ في مكان مقفل في درجة حرارة الغرفة، فجرعة واحدة بالخطأ قد تودي بحياة طفل.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد.
  - type: administration
    en: Take no more than prescribed. Stopping suddenly after regular use can cause withdrawal, so ask your doctor before any change.
    ar: لا تتجاوز الجرعة الموصوفة. التوقف المفاجئ بعد الاستخدام المنتظم قد يسبب أعراض انسحاب، فاستشر طبيبك قبل أي تغيير.
  - type: administration
    en: Swallow slow-release forms whole. Crushing, splitting or chewing them can release a fatal dose.
    ar: ابتلع الأشكال ممتدة المفعول كاملة، فسحقها أو تقسيمها أو مضغها قد يطلق جرعة مميتة.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
products:
  - { tradeName: Tramal, nameAr: ترامال, strength: '50 mg', doseForm: capsule, route: oral, registerNumber: '7-328-19' }
  - { tradeName: Tramal Retard, nameAr: ترامال ريتارد, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '1-328-18' }
  - { tradeName: Nomal, nameAr: نومال, strength: '50 mg', doseForm: capsule, route: oral, registerNumber: '1-347-02' }
  - { tradeName: Amadol, nameAr: أمادول, strength: '50 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Contramal SR, nameAr: كونترامال إس آر, strength: '150 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
