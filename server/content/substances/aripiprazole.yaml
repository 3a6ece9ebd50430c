code: aripiprazole
nameEn: Aripiprazole
nameAr: أريبيبرازول
aliases: [airpiprazole, aripiprazol, اربابرازول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for aripiprazole, DailyMed set c040bd1d-45b7-49f2-93ea-aed7220b30ac
sourceVersion: '2025-01-29'
sections:
  - type: indication
    en: Treats schizophrenia, mania in bipolar disorder, irritability in autism and Tourette's disorder. It is also added to antidepressants for depression.
    ar: يعالج الفصام والهوس في الاضطراب ثنائي القطب والتهيج المصاحب للتوحد ومتلازمة توريت. ويُضاف أيضًا إلى مضادات الاكتئاب لعلاج الاكتئاب.
  - type: dosing
    en: Adults usually take 10 to 30 mg once a day for schizophrenia, or 2 to 15 mg when it is added for depression. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين من 10 إلى 30 ملغ مرة يوميًا للفصام، أو من 2 إلى 15 ملغ عند إضافته لعلاج الاكتئاب. يحدد طبيبك الجرعة المناسبة.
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
    en: Some people develop strong urges that are hard to control, such as gambling, shopping, eating or sexual urges. Tell your doctor if you or your family notice this.
    ar: تظهر لدى بعض المرضى رغبات ملحة يصعب ضبطها، كالمقامرة أو التسوق أو الأكل أو الرغبة الجنسية المفرطة. أخبر طبيبك إذا لاحظت ذلك أو لاحظته أسرتك.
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
    en: It can make it harder for your body to cool down. Take care with hard exercise and hot weather, and drink enough water.
    ar: قد يضعف قدرة الجسم على تبريد نفسه. احذر المجهود الشديد والطقس الحار، واشرب ما يكفي من الماء.
    riskFactorTags: [intense-exercise]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It passes into breast milk and can reduce your milk supply. Ask your doctor how to check that your baby is getting enough.
    ar: ينتقل إلى حليب الأم وقد يقلل إدراره. اسألي طبيبك كيف تتأكدين من أن طفلك يحصل على كفايته.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Its level is higher in CYP2D6 poor metabolizers, so doctors usually prescribe half the dose.
    ar: يرتفع مستواه لدى بطيئي الاستقلاب بإنزيم CYP2D6، لذا يصف الطبيب عادة نصف الجرعة.
    riskFactorTags: [cyp2d6-poor-metabolizer]
  - type: interaction
    en: Fluoxetine, paroxetine, clarithromycin and itraconazole raise its level, while carbamazepine and rifampicin lower it. It also adds to the effects of benzodiazepines and blood pressure medicines.
    ar: يرفع مستواه فلوكسيتين وباروكسيتين وكلاريثرومايسين وإيتراكونازول، ويخفضه كاربامازيبين وريفامبيسين. كما يزيد تأثير البنزوديازيبينات وأدوية الضغط.
  - type: adverseReaction
    en: Common effects are restlessness, nausea, vomiting, constipation, headache, dizziness, anxiety and trouble sleeping.
    ar: من آثاره الشائعة التململ والغثيان والقيء والإمساك والصداع والدوخة والقلق والأرق.
  - type: labEffect
    en: It can raise blood sugar, blood fats and weight, so these need regular checks, especially if you have or are at risk of diabetes. Tell your doctor about unusual thirst or frequent urination.
    ar: قد يرفع سكر الدم ودهونه ويزيد الوزن، لذا تلزم متابعتها بانتظام، خاصة إذا كنت مصابًا بالسكري أو معرضًا له. أخبر طبيبك عند العطش غير المعتاد أو كثرة التبول.
    conditionCodes: [E14, E66, E78]
    riskFactorTags: [family-diabetes]
  - type: labEffect
    en: It can lower white blood cells, so frequent blood counts are needed at first if yours have been low. Tell your doctor right away about fever or signs of infection.
    ar: قد يخفض كريات الدم البيضاء، لذا يلزم تكرار فحص الدم في بداية العلاج إذا سبق انخفاضها لديك. أخبر طبيبك فورًا عند الحمى أو علامات العدوى.
    conditionCodes: [D70]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Take it once a day and swallow regular tablets whole.
    ar: يؤخذ مرة واحدة يوميًا، وتُبتلع الأقراص العادية كاملة.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Abilify, nameAr: أبيليفاي, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Abilify, nameAr: أبيليفاي, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Abilify, nameAr: أبيليفاي, strength: '15 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Arpenia, nameAr: أربينيا, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '324-277-16' }
  - { tradeName: Arpenia, nameAr: أربينيا, strength: '15 mg', doseForm: tablet, route: oral, registerNumber: '325-277-16' }
  - { tradeName: Aripex, nameAr: أريبيكس, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '14-968-16' }
  - { tradeName: Aripiprex, nameAr: أريبيبركس, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
