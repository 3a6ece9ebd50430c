code: risperidone
nameEn: Risperidone
nameAr: ريسبيريدون
aliases: [risperidon, ريسبريدون]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for risperidone, DailyMed set 7e117c7e-02fc-4343-92a1-230061dfc5e0
sourceVersion: '2026-11-23'
sections:
  - type: indication
    en: Treats schizophrenia, mania in bipolar disorder, and irritability in autism.
    ar: يعالج الفصام والهوس في الاضطراب ثنائي القطب والتهيج المصاحب للتوحد.
  - type: dosing
    en: Adults usually take 4 to 8 mg a day for schizophrenia and 1 to 6 mg a day for mania, starting lower. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين من 4 إلى 8 ملغ يوميًا للفصام ومن 1 إلى 6 ملغ يوميًا للهوس، مع البدء بجرعة أقل. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to risperidone, paliperidone or any ingredient of this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من ريسبيريدون أو باليبيريدون أو أحد مكونات هذا الدواء.
  - type: warning
    en: It can rarely cause neuroleptic malignant syndrome, so tell your doctor if you have had it. Get urgent help for high fever with stiff muscles or confusion.
    ar: قد يسبب نادرًا المتلازمة الخبيثة لمضادات الذهان، فأخبر طبيبك إذا سبق أن أصبت بها. اطلب المساعدة فورًا عند الحمى الشديدة مع تيبس العضلات أو التشوش.
    conditionCodes: [G21.0]
  - type: warning
    en: Antipsychotics raise the risk of death in older people with dementia, including from stroke, and this medicine is not approved for them. Ask the doctor to review the treatment.
    ar: تزيد مضادات الذهان خطر الوفاة لدى كبار السن المصابين بالخرف، بما في ذلك الوفاة بالسكتة الدماغية، وهذا الدواء غير معتمد لهم. اطلب من الطبيب مراجعة العلاج.
    conditionCodes: [F03]
  - type: warning
    en: It can cause involuntary movements of the face, tongue or body (tardive dyskinesia) that may be permanent. Tell your doctor promptly if you have them.
    ar: قد يسبب حركات لاإرادية في الوجه أو اللسان أو الجسم (خلل الحركة المتأخر) قد تصبح دائمة. أخبر طبيبك سريعًا إذا كانت لديك هذه الحركات.
    conditionCodes: [G24.0]
  - type: warning
    en: Use in the last 3 months of pregnancy can cause abnormal movements or withdrawal symptoms in the newborn. Talk to your doctor before changing anything.
    ar: قد يسبب استعماله في الأشهر الثلاثة الأخيرة من الحمل حركات غير طبيعية أو أعراض انسحاب لدى المولود. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: People with Parkinson's disease are very sensitive to it and may become confused, stiffer or prone to falls. Ask your doctor to review your treatment.
    ar: مرضى باركنسون شديدو التأثر به، وقد يصابون بالتشوش أو زيادة التيبس أو تكرار السقوط. اطلب من طبيبك مراجعة علاجك.
    conditionCodes: [G20]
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
    en: It passes into breast milk and can cause sleepiness, poor feeding or abnormal movements in a baby. Talk to your doctor before breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع نعاسًا أو ضعفًا في الرضاعة أو حركات غير طبيعية. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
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
    en: Older adults are more likely to feel faint on standing, so doctors start with a lower dose.
    ar: كبار السن أكثر عرضة للدوار عند الوقوف، لذا يبدأ الطبيب بجرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It can cause a painful erection that does not go away. Get urgent help if this happens.
    ar: قد يسبب انتصابًا مؤلمًا لا يزول. اطلب المساعدة فورًا إذا حدث ذلك.
    conditionCodes: [N48.3]
  - type: precaution
    en: Tablets that dissolve in the mouth may contain phenylalanine. Ask your pharmacist which form suits you.
    ar: قد تحتوي الأقراص التي تذوب في الفم على الفينيل ألانين. اسأل الصيدلي عن الشكل المناسب لك.
    conditionCodes: [E70.0]
  - type: precaution
    en: Changes in heart rhythm, including QT prolongation, have been reported. Tell your doctor if you have a rhythm problem.
    ar: سُجلت معه تغيرات في نظم القلب، منها إطالة فترة QT. أخبر طبيبك إذا كان لديك اضطراب في النظم.
    conditionCodes: [I45.8, I47.2]
  - type: interaction
    en: Fluoxetine and paroxetine raise its level, and carbamazepine lowers it. It adds to the effects of sedatives and can work against levodopa.
    ar: يرفع فلوكسيتين وباروكسيتين مستواه، ويخفضه كاربامازيبين. يزيد تأثير المهدئات وقد يعاكس مفعول ليفودوبا.
  - type: adverseReaction
    en: Common effects are stiffness, tremor, restlessness, drowsiness, dizziness, nausea, increased appetite and weight gain.
    ar: من آثاره الشائعة التيبس والرعشة والتململ والنعاس والدوخة والغثيان وزيادة الشهية والوزن.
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
    en: Do not mix the liquid with tea or cola. Water, low-fat milk, orange juice and coffee are fine.
    ar: لا تخلط الشراب بالشاي أو الكولا. ويمكن خلطه بالماء أو الحليب قليل الدسم أو عصير البرتقال أو القهوة.
  - type: storage
    en: Keep at 15 to 25°C, away from light and moisture.
    ar: يُحفظ بين 15 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
products:
  - { tradeName: Risperdal, nameAr: ريسبردال, strength: '1 mg', doseForm: tablet, route: oral, registerNumber: '64-6-97' }
  - { tradeName: Risperdal, nameAr: ريسبردال, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '66-6-97' }
  - { tradeName: Risperdal, nameAr: ريسبردال, strength: '3 mg', doseForm: tablet, route: oral, registerNumber: '67-6-97' }
  - { tradeName: Risperdal, nameAr: ريسبردال, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '70-6-97' }
  - { tradeName: Risperdal, nameAr: ريسبردال, strength: '1 mg/ml', doseForm: liquid, route: oral, registerNumber: '0505210719' }
  - { tradeName: Ridon, nameAr: ريدون, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '212-277-10' }
  - { tradeName: Apexidone, nameAr: أبيكسيدون, strength: '1 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Apexidone, nameAr: أبيكسيدون, strength: '2 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
