code: quetiapine
nameEn: Quetiapine
nameAr: كويتيابين
aliases: [quetiapine fumarate, كيتيابين, كوتيابين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for quetiapine, DailyMed set 8ae62aaf-f8c5-417f-baac-0098369ca322
sourceVersion: '2026-04-10'
sections:
  - type: indication
    en: Treats schizophrenia and the manic and depressive episodes of bipolar disorder.
    ar: يعالج الفصام ونوبات الهوس والاكتئاب في الاضطراب ثنائي القطب.
  - type: dosing
    en: The dose starts low and is raised over several days, usually to between 150 and 800 mg a day depending on the condition. Your doctor decides the dose.
    ar: تبدأ الجرعة منخفضة وتُرفع خلال أيام، لتصل عادة إلى ما بين 150 و800 ملغ يوميًا بحسب الحالة. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: warning
    en: Antipsychotics raise the risk of death in older people with dementia, including from stroke, and this medicine is not approved for them. Ask the doctor to review the treatment.
    ar: تزيد مضادات الذهان خطر الوفاة لدى كبار السن المصابين بالخرف، بما في ذلك الوفاة بالسكتة الدماغية، وهذا الدواء غير معتمد لهم. اطلب من الطبيب مراجعة العلاج.
    conditionCodes: [F03]
  - type: warning
    en: Like antidepressants, it can increase suicidal thoughts, mainly under age 25. Get urgent help if your mood worsens or you think of harming yourself.
    ar: قد يزيد الأفكار الانتحارية كما تفعل مضادات الاكتئاب، خاصة دون سن 25. اطلب المساعدة فورًا إذا ساءت حالتك المزاجية أو فكرت في إيذاء نفسك.
    conditionCodes: [R45.8]
    riskFactorTags: [age-under-18]
  - type: warning
    en: It can rarely cause neuroleptic malignant syndrome, which can return in people who have had it. Get urgent help for high fever with stiff muscles or confusion.
    ar: قد يسبب نادرًا المتلازمة الخبيثة لمضادات الذهان، وقد تتكرر لدى من سبق أن أصيب بها. اطلب المساعدة فورًا عند الحمى الشديدة مع تيبس العضلات أو التشوش.
    conditionCodes: [G21.0]
  - type: warning
    en: It can cause involuntary movements of the face, tongue or body (tardive dyskinesia) that may be permanent. Tell your doctor promptly if you have them.
    ar: قد يسبب حركات لاإرادية في الوجه أو اللسان أو الجسم (خلل الحركة المتأخر) قد تصبح دائمة. أخبر طبيبك سريعًا إذا كانت لديك هذه الحركات.
    conditionCodes: [G24.0]
  - type: warning
    en: Use in the last 3 months of pregnancy can cause abnormal movements or withdrawal symptoms in the newborn. Talk to your doctor before changing anything.
    ar: قد يسبب استعماله في الأشهر الثلاثة الأخيرة من الحمل حركات غير طبيعية أو أعراض انسحاب لدى المولود. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It can disturb heart rhythm (QT prolongation), especially with rhythm problems, heart failure, low potassium or magnesium, or long QT in the family. Get urgent help for fainting or palpitations.
    ar: قد يسبب اضطراب نظم القلب (إطالة فترة QT)، خاصة مع اضطرابات النظم أو قصور القلب أو نقص البوتاسيوم أو المغنيسيوم أو وجود إطالة QT في العائلة. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I45.8, I49, R00.1, I50, E87.6, E83.4]
    riskFactorTags: [family-long-qt]
  - type: precaution
    en: It can lower blood pressure when you stand and make you faint. This needs extra care with heart disease, a past stroke, low blood pressure or dehydration.
    ar: قد يخفض ضغط الدم عند الوقوف ويسبب الإغماء. يلزم مزيد من الحذر مع أمراض القلب أو سكتة دماغية سابقة أو انخفاض الضغط أو الجفاف.
    conditionCodes: [I25, I50, I44, I64, I95, E86]
  - type: precaution
    en: Drowsiness, dizziness and unsteadiness from this medicine can lead to falls and broken bones. Ask your doctor to assess your risk of falling.
    ar: قد يؤدي ما يسببه من نعاس ودوخة واختلال في التوازن إلى السقوط والكسور. اطلب من طبيبك تقييم خطر السقوط لديك.
    riskFactorTags: [fall-risk]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It can slow the bladder and bowel, worsening an enlarged prostate, urine retention, constipation or a blocked bowel. Get urgent help if you cannot pass urine or stool.
    ar: قد يبطئ عمل المثانة والأمعاء، فيزيد أعراض تضخم البروستاتا أو احتباس البول أو الإمساك أو انسداد الأمعاء. اطلب المساعدة فورًا إذا تعذر عليك التبول أو التبرز.
    conditionCodes: [N40, R33, K59.0, K56]
  - type: precaution
    en: It can work against levodopa and similar medicines for Parkinson's disease. Tell your doctor if your movement gets worse.
    ar: قد يعاكس مفعول ليفودوبا وما يشبهه من أدوية مرض باركنسون. أخبر طبيبك إذا ساءت حركتك.
    conditionCodes: [G20]
  - type: precaution
    en: It passes into breast milk. Ask your doctor about the benefits and risks of breastfeeding during treatment.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك عن فوائد الرضاعة ومخاطرها أثناء العلاج.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Liver disease can raise its level in the body, so your doctor may prescribe a lower dose.
    ar: قد يرفع مرض الكبد مستواه في الجسم، لذا قد يصف طبيبك جرعة أقل.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can make it harder for your body to cool down. Take care with hard exercise and hot weather, and drink enough water.
    ar: قد يضعف قدرة الجسم على تبريد نفسه. احذر المجهود الشديد والطقس الحار، واشرب ما يكفي من الماء.
    riskFactorTags: [intense-exercise]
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
    en: Older adults need a lower starting dose and slower increases.
    ar: يحتاج كبار السن إلى جرعة بداية أقل وزيادة أبطأ.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: St. John's wort can lower its level and weaken its effect. Tell your doctor if you take it.
    ar: قد تخفض عشبة سانت جون مستواه وتضعف مفعوله. أخبر طبيبك إذا كنت تتناولها.
    riskFactorTags: [st-johns-wort]
  - type: precaution
    en: Changes in the lens of the eye have been seen with long-term use. Ask your doctor about eye checks for cataracts.
    ar: لوحظت تغيرات في عدسة العين مع استعماله الطويل. اسأل طبيبك عن فحص العينين للكشف عن الماء الأبيض.
    conditionCodes: [H26]
  - type: interaction
    en: Some antifungals and antivirals raise its level, while carbamazepine, phenytoin and rifampicin lower it. It also adds to the effects of sedatives and medicines that lower blood pressure or affect heart rhythm.
    ar: ترفع مستواه بعض مضادات الفطريات والفيروسات، ويخفضه كاربامازيبين وفينيتوين وريفامبيسين. كما يزيد تأثير المهدئات والأدوية التي تخفض الضغط أو تؤثر في نظم القلب.
  - type: adverseReaction
    en: Common effects are drowsiness, dizziness, dry mouth, constipation, weight gain and a drop in blood pressure on standing.
    ar: من آثاره الشائعة النعاس والدوخة وجفاف الفم والإمساك وزيادة الوزن وهبوط الضغط عند الوقوف.
  - type: labEffect
    en: It can raise blood sugar, blood fats and weight, so these need regular checks, especially if you have or are at risk of diabetes. Tell your doctor about unusual thirst or frequent urination.
    ar: قد يرفع سكر الدم ودهونه ويزيد الوزن، لذا تلزم متابعتها بانتظام، خاصة إذا كنت مصابًا بالسكري أو معرضًا له. أخبر طبيبك عند العطش غير المعتاد أو كثرة التبول.
    conditionCodes: [E14, E66, E78]
    riskFactorTags: [family-diabetes]
  - type: labEffect
    en: It can lower white blood cells, so frequent blood counts are needed at first if yours have been low. Tell your doctor right away about fever or signs of infection.
    ar: قد يخفض كريات الدم البيضاء، لذا يلزم تكرار فحص الدم في بداية العلاج إذا سبق انخفاضها لديك. أخبر طبيبك فورًا عند الحمى أو علامات العدوى.
    conditionCodes: [D70]
  - type: labEffect
    en: It can raise the hormone prolactin. Tell your doctor about missed periods, milk from the breasts or sexual problems.
    ar: قد يرفع هرمون الحليب (البرولاكتين). أخبر طبيبك عند انقطاع الدورة الشهرية أو إفراز الحليب من الثدي أو حدوث مشكلات جنسية.
    conditionCodes: [E22.1]
  - type: labEffect
    en: It can lower thyroid hormone levels, so your doctor may check them during treatment.
    ar: قد يخفض هرمونات الغدة الدرقية، لذا قد يفحصها طبيبك أثناء العلاج.
    conditionCodes: [E03]
  - type: labEffect
    en: It can make a urine drug screen wrongly show methadone or tricyclic antidepressants.
    ar: قد يعطي فحص البول للمخدرات نتيجة إيجابية كاذبة للميثادون أو مضادات الاكتئاب ثلاثية الحلقات.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Stopping suddenly can cause trouble sleeping, nausea and vomiting. Ask your doctor before any change.
    ar: قد يسبب التوقف المفاجئ الأرق والغثيان والقيء. استشر طبيبك قبل أي تغيير.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Seroquel, nameAr: سيروكويل, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '50-7-01' }
  - { tradeName: Seroquel, nameAr: سيروكويل, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '51-7-01' }
  - { tradeName: Seroquel, nameAr: سيروكويل, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '52-7-01' }
  - { tradeName: Seroquel, nameAr: سيروكويل, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '56-7-06' }
  - { tradeName: Seroquel XL, nameAr: سيروكويل إكس إل, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '1-5641-21' }
  - { tradeName: Seroquel XL, nameAr: سيروكويل إكس إل, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '3-5641-21' }
  - { tradeName: Quitapex, nameAr: كويتابكس, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Quitapex, nameAr: كويتابكس, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
