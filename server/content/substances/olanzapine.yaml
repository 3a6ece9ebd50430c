code: olanzapine
nameEn: Olanzapine
nameAr: أولانزابين
aliases: [olanzapin, أولانزبين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for olanzapine, DailyMed set 3609727e-21e1-4e39-b158-ec3518a3ff09
sourceVersion: '2026-03-06'
sections:
  - type: indication
    en: Treats schizophrenia and bipolar disorder, and with fluoxetine, depression that has not responded to other treatment.
    ar: يعالج الفصام والاضطراب ثنائي القطب، ويُستعمل مع فلوكسيتين للاكتئاب الذي لم يستجب لعلاجات أخرى.
  - type: dosing
    en: Adults usually take 5 to 15 mg once a day, up to a maximum of 20 mg. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين من 5 إلى 15 ملغ مرة يوميًا، والحد الأقصى 20 ملغ. يحدد طبيبك الجرعة المناسبة.
  - type: warning
    en: Antipsychotics raise the risk of death in older people with dementia, including from stroke, and this medicine is not approved for them. Ask the doctor to review the treatment.
    ar: تزيد مضادات الذهان خطر الوفاة لدى كبار السن المصابين بالخرف، بما في ذلك الوفاة بالسكتة الدماغية، وهذا الدواء غير معتمد لهم. اطلب من الطبيب مراجعة العلاج.
    conditionCodes: [F03]
  - type: warning
    en: It can rarely cause neuroleptic malignant syndrome, which can return in people who have had it. Get urgent help for high fever with stiff muscles or confusion.
    ar: قد يسبب نادرًا المتلازمة الخبيثة لمضادات الذهان، وقد تتكرر لدى من سبق أن أصيب بها. اطلب المساعدة فورًا عند الحمى الشديدة مع تيبس العضلات أو التشوش.
    conditionCodes: [G21.0]
  - type: warning
    en: It can cause involuntary movements of the face, tongue or body (tardive dyskinesia) that may be permanent. Tell your doctor promptly if you have them.
    ar: قد يسبب حركات لاإرادية في الوجه أو اللسان أو الجسم (خلل الحركة المتأخر) قد تصبح دائمة. أخبر طبيبك سريعًا إذا كانت لديك هذه الحركات.
    conditionCodes: [G24.0]
  - type: warning
    en: It can rarely cause a severe skin or allergic reaction. Get urgent help for a rash with fever, blisters, mouth sores, or swelling of the face or throat.
    ar: قد يسبب نادرًا تفاعلًا جلديًا أو تحسسيًا شديدًا. اطلب المساعدة فورًا عند ظهور طفح مع حمى، أو فقاعات جلدية، أو تقرحات في الفم، أو تورم في الوجه أو الحلق.
  - type: warning
    en: Use in the last 3 months of pregnancy can cause abnormal movements or withdrawal symptoms in the newborn. Talk to your doctor before changing anything.
    ar: قد يسبب استعماله في الأشهر الثلاثة الأخيرة من الحمل حركات غير طبيعية أو أعراض انسحاب لدى المولود. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: Suicidal thoughts need close follow-up during treatment. Get urgent help if you think of harming yourself.
    ar: تستلزم الأفكار الانتحارية متابعة دقيقة أثناء العلاج. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [R45.8]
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
    en: It passes into breast milk and can cause sleepiness, poor feeding or abnormal movements in a baby. Talk to your doctor before breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع نعاسًا أو ضعفًا في الرضاعة أو حركات غير طبيعية. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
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
    en: It needs extra care with narrow-angle glaucoma. Make sure your doctor knows about your eye condition.
    ar: يلزم الحذر عند استعماله مع الجلوكوما ضيقة الزاوية. تأكد من أن طبيبك يعرف حالة عينيك.
    conditionCodes: [H40.2]
  - type: precaution
    en: It can raise liver enzymes and needs extra care in liver disease. Ask your doctor about liver tests.
    ar: قد يرفع إنزيمات الكبد، ويلزم الحذر عند استعماله مع أمراض الكبد. اسأل طبيبك عن تحاليل الكبد.
    conditionCodes: [K76.9]
  - type: precaution
    en: Smoking speeds up its removal from the body. Tell your doctor if you start or quit smoking.
    ar: يسرّع التدخين تخلص الجسم منه. أخبر طبيبك إذا بدأت التدخين أو أقلعت عنه.
    riskFactorTags: [smoking]
  - type: precaution
    en: Teenagers gain more weight and have larger rises in blood fats than adults, so they need regular checks.
    ar: يزداد الوزن ودهون الدم لدى المراهقين أكثر من البالغين، لذا يحتاجون إلى متابعة منتظمة.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Tablets that dissolve in the mouth may contain phenylalanine. Ask your pharmacist which form suits you.
    ar: قد تحتوي الأقراص التي تذوب في الفم على الفينيل ألانين. اسأل الصيدلي عن الشكل المناسب لك.
    conditionCodes: [E70.0]
  - type: interaction
    en: Fluvoxamine raises its level, while carbamazepine and rifampicin lower it. It also adds to the effects of sedatives and blood pressure medicines.
    ar: يرفع فلوفوكسامين مستواه، ويخفضه كاربامازيبين وريفامبيسين. كما يزيد تأثير المهدئات وأدوية الضغط.
  - type: adverseReaction
    en: Common effects are increased appetite, weight gain, sleepiness, dry mouth, constipation, dizziness, tremor and restlessness.
    ar: من آثاره الشائعة زيادة الشهية والوزن والنعاس وجفاف الفم والإمساك والدوخة والرعشة والتململ.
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
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Take it once a day, as prescribed.
    ar: يؤخذ مرة واحدة يوميًا حسب وصفة الطبيب.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
products:
  - { tradeName: Zyprexa, nameAr: زيبريكسا, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '12-5117-19' }
  - { tradeName: Zyprexa, nameAr: زيبريكسا, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '13-5117-19' }
  - { tradeName: Olazine, nameAr: أولازين, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '245-325-14' }
  - { tradeName: Olazine, nameAr: أولازين, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '248-325-14' }
  - { tradeName: Prexal, nameAr: بريكسال, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '16-535-14' }
  - { tradeName: Olapex, nameAr: أولابكس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Olapex, nameAr: أولابكس, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
