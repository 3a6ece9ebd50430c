code: citalopram
nameEn: Citalopram
nameAr: سيتالوبرام
aliases: [citalopram hydrobromide, citalopram hbr, ستالوبرام]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for citalopram, DailyMed set 4259d9b1-de34-43a4-85a8-41dd214e9177; EU core safety profile for citalopram, SE/H/PSUR/0015/002 (2012-12-19); US Medication Guide for citalopram, DailyMed set 29408d84-7b00-4cee-969c-8095f8083ff5
sourceVersion: '2023-10-09'
sections:
  - type: indication
    en: Treats depression in adults.
    ar: يعالج الاكتئاب لدى البالغين.
  - type: dosing
    en: Adults usually start at 20 mg once a day, up to a maximum of 40 mg. Your doctor decides the dose.
    ar: يبدأ البالغون عادة بجرعة 20 ملغ مرة يوميًا، والحد الأقصى 40 ملغ. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to citalopram, escitalopram or any ingredient of this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من سيتالوبرام أو إسيتالوبرام أو أحد مكونات هذا الدواء.
    allergenCodes: [citalopram, escitalopram]
  - type: contraindication
    en: Not for use with pimozide, or with an MAO inhibitor (such as selegiline or linezolid) or within 14 days of one. Your doctor will plan any switch between them.
    ar: لا يُستعمل مع بيموزيد، ولا مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد) أو خلال 14 يومًا قبلها أو بعدها. يتولى طبيبك تنظيم الانتقال بينها.
  - type: contraindication
    en: Not for people with a prolonged QT interval or congenital long QT syndrome, because it can cause a dangerous heart rhythm.
    ar: لا يناسب المصابين بإطالة فترة QT أو بمتلازمة QT الطويلة الخلقية، لأنه قد يسبب اضطرابًا خطيرًا في نظم القلب.
    conditionCodes: [I45.8]
  - type: warning
    en: Antidepressants can increase suicidal thoughts, mainly under age 25 and in the first months or after a dose change. Get urgent help if your mood worsens or you think of harming yourself.
    ar: قد تزيد مضادات الاكتئاب الأفكار الانتحارية، خاصة دون سن 25 وفي الأشهر الأولى أو بعد تغيير الجرعة. اطلب المساعدة فورًا إذا ساءت حالتك المزاجية أو فكرت في إيذاء نفسك.
    conditionCodes: [R45.8]
    riskFactorTags: [age-under-18]
  - type: warning
    en: It can cause serotonin syndrome, especially with St. John's wort or other medicines that raise serotonin. Get urgent help for agitation with fever, sweating, a racing heart or stiff, twitching muscles.
    ar: قد يسبب متلازمة السيروتونين، خاصة مع عشبة سانت جون أو الأدوية الأخرى التي ترفع السيروتونين. اطلب المساعدة فورًا عند حدوث هياج مع حمى أو تعرق أو تسارع في النبض أو تيبس العضلات وارتعاشها.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: It can disturb heart rhythm (QT prolongation), especially with a slow or irregular pulse, a recent heart attack, heart failure, or low potassium or magnesium. Get urgent help for fainting or palpitations.
    ar: قد يسبب اضطراب نظم القلب (إطالة فترة QT)، خاصة مع بطء النبض أو اضطرابه، أو نوبة قلبية حديثة، أو قصور القلب، أو نقص البوتاسيوم أو المغنيسيوم. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I49, I21, I50, R00.1, E87.6, E83.4]
  - type: warning
    en: It makes bleeding more likely, especially with aspirin, anti-inflammatory painkillers or blood thinners. Tell your doctor about any bleeding problem or unusual bruising.
    ar: يزيد احتمال النزيف، خاصة مع الأسبرين أو المسكنات المضادة للالتهاب أو مميعات الدم. أخبر طبيبك بأي مشكلة نزيف أو كدمات غير معتادة.
    conditionCodes: [D68.9, R58]
  - type: warning
    en: It can set off mania in people who have bipolar disorder or a family history of it. Tell your doctor about racing thoughts, unusual energy or little need for sleep.
    ar: قد يثير نوبة هوس لدى المصابين بالاضطراب ثنائي القطب أو من لديهم تاريخ عائلي له. أخبر طبيبك إذا لاحظت تسارع الأفكار أو نشاطًا غير معتاد أو قلة الحاجة إلى النوم.
    conditionCodes: [F31]
    riskFactorTags: [family-bipolar-disorder]
  - type: warning
    en: It can widen the pupils and set off a glaucoma attack in eyes with narrow angles. Get urgent help for eye pain, redness or a sudden change in vision.
    ar: قد يوسّع حدقة العين ويثير نوبة جلوكوما (المياه الزرقاء) لدى من لديهم ضيق في زاوية العين. اطلب المساعدة فورًا عند ألم العين أو احمرارها أو تغير النظر فجأة.
    conditionCodes: [H40.2]
  - type: warning
    en: Use late in pregnancy can cause breathing or feeding problems in the newborn and heavier bleeding after birth. Untreated depression also carries risks, so talk to your doctor before changing anything.
    ar: قد يسبب استعماله في أواخر الحمل مشكلات في تنفس المولود أو رضاعته، ويزيد النزيف بعد الولادة. وللاكتئاب غير المعالج مخاطره أيضًا، فاستشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: Its level is higher over age 60, in liver disease and in CYP2C19 poor metabolizers, which adds to the heart rhythm risk. Ask your doctor to check your dose, as the limit is then 20 mg a day.
    ar: يرتفع مستواه بعد سن 60 ومع مرض الكبد ولدى بطيئي الاستقلاب بإنزيم CYP2C19، فيزداد خطر اضطراب نظم القلب. اطلب من طبيبك مراجعة جرعتك، فالحد الأقصى حينها 20 ملغ يوميًا.
    conditionCodes: [K76.9]
    riskFactorTags: [age-65-plus, cyp2c19-poor-metabolizer]
  - type: warning
    en: It belongs to the SSRI antidepressants, like sertraline and paroxetine. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى مضادات الاكتئاب من فئة SSRI، مثل سيرترالين وباروكسيتين. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [ssris]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It passes into breast milk, and some babies become irritable, feed poorly or gain too little weight. Ask your doctor what to watch for while breastfeeding.
    ar: ينتقل إلى حليب الأم، وقد يسبب لبعض الرضع تهيجًا أو ضعفًا في الرضاعة أو بطئًا في زيادة الوزن. اسألي طبيبك عما ينبغي مراقبته أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It has not been well studied in severe kidney disease. Ask your doctor whether your dose is suitable.
    ar: لم يُدرس دراسة كافية في أمراض الكلى الشديدة. اسأل طبيبك هل تناسبك الجرعة.
    conditionCodes: [N18.4, N18.5]
  - type: precaution
    en: Stopping suddenly can cause withdrawal symptoms such as dizziness, nausea, anxiety or tingling. Ask your doctor before any change, as the dose is usually lowered gradually.
    ar: قد يسبب التوقف المفاجئ أعراض انسحاب مثل الدوخة والغثيان والقلق والتنميل. استشر طبيبك قبل أي تغيير، فالجرعة تُخفض عادة بالتدريج.
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Alcohol is best avoided during treatment with this medicine. Tell your doctor if you drink.
    ar: يُنصح بتجنب الكحول أثناء العلاج بهذا الدواء. أخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: interaction
    en: It interacts with MAO inhibitors, medicines that raise serotonin or affect heart rhythm, blood thinners and medicines that slow its breakdown. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين والأدوية التي ترفع السيروتونين أو تؤثر في نظم القلب ومميعات الدم والأدوية التي تبطئ استقلابه. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are nausea, dry mouth, sleepiness, sweating, tremor and delayed ejaculation.
    ar: من آثاره الشائعة الغثيان وجفاف الفم والنعاس والتعرق والرعشة وتأخر القذف.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Take it once a day, as prescribed.
    ar: يؤخذ مرة واحدة يوميًا حسب وصفة الطبيب.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Cipram, nameAr: سيبرام, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '28-136-94' }
  - { tradeName: Citalogen, nameAr: سيتالوجن, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '161-325-05' }
  - { tradeName: Citalogen, nameAr: سيتالوجن, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '162-325-05' }
  - { tradeName: Lecital, nameAr: ليسيتال, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '2-535-08' }
  - { tradeName: Depram, nameAr: ديبرام, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Citalo, nameAr: سيتالو, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
