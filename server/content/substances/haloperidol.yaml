code: haloperidol
nameEn: Haloperidol
nameAr: هالوبيريدول
aliases: [haloperidol decanoate, haloperidol lactate, هالوبريدول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for haloperidol, DailyMed set c559b0b0-4087-d12a-e718-c18ccb6811e6; Swiss prescribing information for Haldol, contraindications; MIMS haloperidol monograph
sourceVersion: '2025-01-15'
sections:
  - type: indication
    en: Treats psychosis, the tics of Tourette's disorder, and some severe behavior problems in children.
    ar: يعالج الذهان والحركات والأصوات اللاإرادية في متلازمة توريت وبعض الاضطرابات السلوكية الشديدة لدى الأطفال.
  - type: dosing
    en: Adults usually start at 0.5 to 5 mg, 2 or 3 times a day, depending on the symptoms. Your doctor decides the dose.
    ar: يبدأ البالغون عادة بجرعة من 0.5 إلى 5 ملغ مرتين أو 3 مرات يوميًا بحسب الأعراض. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people with Parkinson's disease. Contact your doctor about your treatment.
    ar: لا يناسب مرضى باركنسون. تواصل مع طبيبك بشأن علاجك.
    conditionCodes: [G20]
  - type: contraindication
    en: Not for someone in a coma or heavily sedated by medicines, alcohol or poisoning.
    ar: لا يُعطى لمن هو في غيبوبة أو تثبيط شديد للوعي بسبب الأدوية أو الكحول أو التسمم.
  - type: contraindication
    en: Not for people with a long QT interval or a past dangerous ventricular rhythm, because it can set off another. Contact your doctor before changing anything.
    ar: لا يناسب من لديه إطالة في فترة QT أو سبق أن أصيب باضطراب خطير في النظم البطيني، لأنه قد يسبب اضطرابًا خطيرًا في نظم القلب. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [I45.8, I47.2, I49.0]
    includesHistory: true
  - type: contraindication
    en: Not for people whose low potassium has not been corrected, because of the risk of a dangerous heart rhythm.
    ar: لا يناسب من لديه نقص في البوتاسيوم لم يُصحح بعد، لخطر حدوث اضطراب خطير في نظم القلب.
    conditionCodes: [E87.6]
  - type: contraindication
    en: Not for people with Lewy body dementia, a recent heart attack or heart failure that is out of control.
    ar: لا يناسب المصابين بخرف أجسام ليوي أو بنوبة قلبية حديثة أو بقصور قلب غير مستقر.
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
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: Antipsychotics raise the risk of death in older people with dementia, and this medicine is not approved for them. Ask the doctor to review the treatment.
    ar: تزيد مضادات الذهان خطر الوفاة لدى كبار السن المصابين بالخرف، وهذا الدواء غير معتمد لهم. اطلب من الطبيب مراجعة العلاج.
    conditionCodes: [F03]
  - type: warning
    en: It can cause a dangerous heart rhythm, especially with heart problems, low potassium or magnesium, an underactive thyroid or long QT in the family. Get urgent help for fainting or palpitations.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب، خاصة مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم أو خمول الغدة الدرقية أو وجود إطالة QT في العائلة. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I49, I44, I50, I42, I21, R00.1, E83.4, E03]
    riskFactorTags: [family-long-qt]
  - type: warning
    en: Breastfeeding is not recommended during treatment. Ask your doctor about the best way to feed your baby.
    ar: لا يُنصح بالرضاعة الطبيعية أثناء العلاج. اسألي طبيبك عن أنسب طريقة لتغذية طفلك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Drowsiness, dizziness and unsteadiness from this medicine can lead to falls and broken bones. Ask your doctor to assess your risk of falling.
    ar: قد يؤدي ما يسببه من نعاس ودوخة واختلال في التوازن إلى السقوط والكسور. اطلب من طبيبك تقييم خطر السقوط لديك.
    riskFactorTags: [fall-risk]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It can lower blood pressure and bring on chest pain in people with heart or circulation disease.
    ar: قد يخفض ضغط الدم ويثير ألم الصدر لدى المصابين بأمراض القلب أو الدورة الدموية.
    conditionCodes: [I25, I95]
  - type: precaution
    en: With an overactive thyroid it can cause severe stiffness and difficulty walking or talking. Get urgent help if this happens.
    ar: قد يسبب مع فرط نشاط الغدة الدرقية تيبسًا شديدًا وصعوبة في المشي أو الكلام. اطلب المساعدة فورًا إذا حدث ذلك.
    conditionCodes: [E05]
  - type: precaution
    en: Children and older adults may need a lower dose, so ask the doctor to confirm it.
    ar: قد يحتاج الأطفال وكبار السن إلى جرعة أقل، فاطلب من الطبيب التأكد منها.
    riskFactorTags: [age-65-plus, age-under-18]
  - type: precaution
    en: It needs extra care with liver or kidney disease. Ask your doctor whether your dose is suitable.
    ar: يلزم الحذر عند استعماله مع أمراض الكبد أو الكلى. اسأل طبيبك هل تناسبك الجرعة.
    conditionCodes: [K76.9, N18]
  - type: precaution
    en: It needs extra care if you have had a stroke or are at risk of one. Make sure your doctor knows.
    ar: يلزم الحذر عند استعماله إذا سبق أن أصبت بسكتة دماغية أو كنت معرضًا لها. تأكد من أن طبيبك على علم بذلك.
    conditionCodes: [I64, G45]
  - type: precaution
    en: It needs extra care with narrow-angle glaucoma, an enlarged prostate or trouble passing urine. Ask your doctor.
    ar: يلزم الحذر عند استعماله مع الجلوكوما ضيقة الزاوية أو تضخم البروستاتا أو صعوبة التبول. استشر طبيبك.
    conditionCodes: [H40.2, N40, R33]
  - type: precaution
    en: It raises prolactin, a hormone that some breast cancers may depend on. Tell your doctor if you have had breast cancer.
    ar: يرفع هرمون الحليب (البرولاكتين)، وقد تعتمد عليه بعض أورام الثدي. أخبر طبيبك بأي إصابة سابقة بسرطان الثدي.
    conditionCodes: [C50]
  - type: interaction
    en: It interacts with lithium, rifampicin, sedatives, Parkinson's medicines and medicines that affect heart rhythm. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع الليثيوم وريفامبيسين والمهدئات وأدوية باركنسون والأدوية التي تؤثر في نظم القلب. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Stiffness, tremor, restlessness and muscle spasms are common, often in the first days. Drowsiness can also occur.
    ar: يشيع التيبس والرعشة والتململ وتقلص العضلات، وغالبًا في الأيام الأولى. وقد يحدث النعاس أيضًا.
  - type: labEffect
    en: It can lower white blood cells, so frequent blood counts are needed at first if yours have been low. Tell your doctor right away about fever or signs of infection.
    ar: قد يخفض كريات الدم البيضاء، لذا يلزم تكرار فحص الدم في بداية العلاج إذا سبق انخفاضها لديك. أخبر طبيبك فورًا عند الحمى أو علامات العدوى.
    conditionCodes: [D70]
  - type: labEffect
    en: It can raise the hormone prolactin. Tell your doctor about missed periods, milk from the breasts or sexual problems.
    ar: قد يرفع هرمون الحليب (البرولاكتين). أخبر طبيبك عند انقطاع الدورة الشهرية أو إفراز الحليب من الثدي أو حدوث مشكلات جنسية.
    conditionCodes: [E22.1]
  - type: storage
    en: Keep at 20 to 25°C, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
products:
  - { tradeName: Haldol, nameAr: هالدول, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '92-6-03' }
  - { tradeName: Haldol, nameAr: هالدول, strength: '2 mg/ml', doseForm: drops, route: oral, registerNumber: '19-6-81' }
  - { tradeName: Sylador, nameAr: سيلادور, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '60-49-86' }
  - { tradeName: Halonace, nameAr: هالونيس, strength: '1.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Halonace, nameAr: هالونيس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
