code: morphine
nameEn: Morphine
nameAr: مورفين
aliases: [morphine sulfate, morphine sulphate, morphine hydrochloride, كبريتات المورفين]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for morphine, DailyMed set 3c847554-3b4b-4d24-a145-2ef7e9b83699; US label for morphine extended-release tablets (2026-08-19); US label for morphine injection
sourceVersion: '2026-02-03'
sections:
  - type: indication
    en: A strong opioid painkiller for severe pain that other treatments do not relieve well enough.
    ar: مسكّن أفيوني قوي للألم الشديد الذي لا تكفي العلاجات الأخرى لتخفيفه.
  - type: dosing
    en: Adults usually start regular tablets at 15 to 30 mg every 4 hours as needed. Liquids and slow-release forms are dosed differently, so follow your prescription exactly.
    ar: يبدأ البالغون عادةً بجرعة 15 إلى 30 ملغ من الأقراص العادية كل 4 ساعات عند الحاجة. وتختلف جرعات المحلول والأشكال ممتدة المفعول، فالتزم بوصفتك بدقة.
    routes: [oral]
  - type: dosing
    en: Adults usually start at 10 mg into a muscle, or a dose set by weight into a vein, every 4 hours as needed. The doctor decides the dose.
    ar: يبدأ البالغون عادةً بجرعة 10 ملغ في العضل، أو بجرعة تُحسب بالوزن في الوريد، كل 4 ساعات عند الحاجة. يحدد الطبيب الجرعة.
    routes: [injection]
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
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [morphine]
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
    en: It can build up when the kidneys are weak, causing drowsiness and slow breathing. Your doctor may choose a lower dose.
    ar: قد يتراكم عند ضعف الكلى فيسبب النعاس وبطء التنفس. قد يختار طبيبك جرعة أقل.
    conditionCodes: [N18, N17]
  - type: warning
    en: Liver disease can change how the body clears it. Your doctor may choose a lower dose and monitor you closely.
    ar: قد تغير أمراض الكبد طريقة تخلص الجسم منه. قد يختار طبيبك جرعة أقل مع متابعة دقيقة.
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
    en: It can make seizures more frequent in people with epilepsy. Tell your doctor if yours change.
    ar: قد يزيد تكرار النوبات لدى مرضى الصرع. أخبر طبيبك إن تغيرت نوباتك.
    conditionCodes: [G40]
  - type: precaution
    en: It can reach a breastfed baby. Talk to your doctor, and get urgent help if your baby is unusually sleepy or breathes slowly.
    ar: قد يصل إلى الرضيع عبر الحليب. تحدثي مع طبيبك، واطلبي المساعدة فورًا إن كثر نعاس طفلك أو بطؤ تنفسه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: A child's dose must be set by a doctor, and the regular tablets are not for children under 50 kg.
    ar: يجب أن يحدد الطبيب جرعة الطفل، ولا تناسب الأقراص العادية من يقل وزنه من الأطفال عن 50 كغ.
    riskFactorTags: [age-under-18]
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
    routes: [oral]
  - type: storage
    en: Keep at 20 to 25°C, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء.
    routes: [injection]
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد.
    routes: [oral]
  - type: administration
    en: Take no more than prescribed. Stopping suddenly after regular use can cause withdrawal, so ask your doctor before any change.
    ar: لا تتجاوز الجرعة الموصوفة. التوقف المفاجئ بعد الاستخدام المنتظم قد يسبب أعراض انسحاب، فاستشر طبيبك قبل أي تغيير.
    routes: [oral]
  - type: administration
    en: Swallow slow-release forms whole. Crushing, splitting or chewing them can release a fatal dose.
    ar: ابتلع الأشكال ممتدة المفعول كاملة، فسحقها أو تقسيمها أو مضغها قد يطلق جرعة مميتة.
    routes: [oral]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: administration
    en: A health professional gives it into a vein or muscle.
    ar: يعطيه ممارس صحي في الوريد أو العضل.
    routes: [injection]
products:
  - { tradeName: Oramorph, nameAr: أورامورف, strength: '20 mg/ml', doseForm: liquid, route: oral, registerNumber: '2203210613' }
  - { tradeName: MST Continus, nameAr: إم إس تي كونتينس, strength: '30 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Morphine, nameAr: مورفين, strength: '15 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for morphine, DailyMed set 3c847554-3b4b-4d24-a145-2ef7e9b83699' }
  - { tradeName: Vermor, nameAr: فيرمور, strength: '10 mg/mL', doseForm: injection, route: injection, registerNumber: '1-681-18' }
