code: venlafaxine
nameEn: Venlafaxine
nameAr: فينلافاكسين
aliases: [venlafaxine hydrochloride, venlafaxine hcl, فنلافاكسين]
assessedAdministrationRoutes: [oral]
washoutDays: 7
sourceRef: US prescribing information for venlafaxine, DailyMed set 55889b3d-74c9-4638-9a14-6a4ca3a99f7f
sourceVersion: '2026-02-11'
sections:
  - type: indication
    en: Treats depression.
    ar: يعالج الاكتئاب.
  - type: dosing
    en: Adults usually start at 75 mg a day, raised if needed to 225 mg a day. Your doctor decides the dose.
    ar: يبدأ البالغون عادة بجرعة 75 ملغ يوميًا، وتُرفع عند الحاجة إلى 225 ملغ يوميًا. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for use with an MAO inhibitor (such as selegiline or linezolid). Doctors leave 14 days after an MAO inhibitor before starting it, and 7 days after it before starting one.
    ar: لا يُستعمل مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد). ينتظر الطبيب 14 يومًا بعد هذه المثبطات قبل بدئه، و7 أيام بعده قبل بدئها.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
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
    en: It passes into breast milk and could cause serious side effects in a baby. Ask your doctor how to manage feeding and treatment.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع آثارًا جانبية خطيرة. اسألي طبيبك عن كيفية التوفيق بين الرضاعة والعلاج.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can cause a lasting rise in blood pressure. High blood pressure should be controlled first and checked regularly during treatment.
    ar: قد يسبب ارتفاعًا مستمرًا في ضغط الدم. ينبغي ضبط الضغط المرتفع قبل بدئه وقياسه بانتظام أثناء العلاج.
    conditionCodes: [I10]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: Liver disease can raise its level in the body, so your doctor may prescribe a lower dose.
    ar: قد يرفع مرض الكبد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [K76.9]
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
  - type: precaution
    en: It can speed up the heart, which needs care with an overactive thyroid, heart failure or a recent heart attack.
    ar: قد يسرّع نبض القلب، لذا يلزم الحذر مع فرط نشاط الغدة الدرقية أو قصور القلب أو بعد نوبة قلبية حديثة.
    conditionCodes: [E05, I50, I21]
  - type: precaution
    en: Changes in heart rhythm, including QT prolongation, have been reported. Tell your doctor if you have a rhythm problem.
    ar: سُجلت معه تغيرات في نظم القلب، منها إطالة فترة QT. أخبر طبيبك إذا كان لديك اضطراب في النظم.
    conditionCodes: [I45.8, I47.2]
  - type: interaction
    en: It interacts with MAO inhibitors, tramadol, triptans, lithium, blood thinners, aspirin and anti-inflammatory painkillers. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين وترامادول والتريبتانات والليثيوم ومميعات الدم والأسبرين والمسكنات المضادة للالتهاب. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are nausea, sleepiness, dizziness, dry mouth, sweating, constipation, lower appetite and sexual problems.
    ar: من آثاره الشائعة الغثيان والنعاس والدوخة وجفاف الفم والتعرق والإمساك وضعف الشهية والمشكلات الجنسية.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: It can raise cholesterol, so your doctor may check it during long-term treatment.
    ar: قد يرفع الكوليسترول، لذا قد يتابعه طبيبك أثناء العلاج الطويل.
    conditionCodes: [E78]
  - type: labEffect
    en: It can make a urine drug screen wrongly show amphetamine or phencyclidine.
    ar: قد يعطي فحص البول للمخدرات نتيجة إيجابية كاذبة للأمفيتامين أو الفينسيكليدين.
  - type: food
    en: Take it with food.
    ar: يؤخذ مع الطعام.
  - type: administration
    en: Regular tablets are taken 2 or 3 times a day, and extended-release capsules once a day.
    ar: تؤخذ الأقراص العادية مرتين أو 3 مرات يوميًا، والكبسولات ممتدة المفعول مرة واحدة يوميًا.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
products:
  - { tradeName: Efexor XR, nameAr: إفيكسور إكس آر, strength: '75 mg', doseForm: capsule, route: oral, registerNumber: '5-892-13' }
  - { tradeName: Efexor XR, nameAr: إفيكسور إكس آر, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '6-892-13' }
  - { tradeName: Vexal XR, nameAr: فيكسال إكس آر, strength: '75 mg', doseForm: capsule, route: oral, registerNumber: '139-334-11' }
  - { tradeName: Fenixor, nameAr: فينيكسور, strength: '37.5 mg', doseForm: tablet, route: oral, registerNumber: '189-368-19' }
  - { tradeName: Idixor, nameAr: إيديكسور, strength: '75 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Effegad, nameAr: إفيجاد, strength: '75 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
