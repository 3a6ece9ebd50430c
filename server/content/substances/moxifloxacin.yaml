code: moxifloxacin
nameEn: Moxifloxacin
nameAr: موكسيفلوكساسين
aliases: [moxifloxacin hydrochloride, موكسيفلوكساسن]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for moxifloxacin, DailyMed set 656f582c-ecba-4ec8-9420-9562114d889b
sourceVersion: '2026-08-17'
sections:
  - type: indication
    en: A quinolone antibiotic for pneumonia and certain other bacterial infections in adults.
    ar: مضاد حيوي من الكينولونات لعلاج الالتهاب الرئوي وأنواع أخرى من العدوى البكتيرية لدى البالغين.
  - type: dosing
    en: Adults take 400 mg once a day. Your doctor sets the length of treatment.
    ar: جرعة البالغين 400 ملغ مرة يوميًا. يحدد الطبيب مدة العلاج.
  - type: contraindication
    en: Not for people who are allergic to any quinolone antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من الكينولونات.
    allergenCodes: [fluoroquinolones]
  - type: contraindication
    en: It can dangerously worsen the muscle weakness of myasthenia gravis and is avoided in anyone who has had it. Contact your doctor before taking it.
    ar: قد يزيد ضعف العضلات إلى حد خطير في الوهن العضلي الوبيل، لذا يُتجنب لدى كل من أصيب به. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [G70.0]
    includesHistory: true
  - type: contraindication
    en: It can trigger a dangerous heart rhythm and is avoided in people with a long QT interval or a ventricular rhythm disorder. Contact your doctor before taking it.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب، لذا يُتجنب لدى من لديهم إطالة في فترة QT أو اضطراب في النظم البطيني. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [I45.8, I47.2]
  - type: warning
    en: It can inflame or tear a tendon and is usually avoided after any tendon problem. Contact your doctor right away about tendon pain or swelling.
    ar: قد يسبب التهاب الأوتار أو تمزقها، ويُتجنب عادة لدى من سبقت له مشكلة في الأوتار. اتصل بطبيبك فورًا عند ألم أحد الأوتار أو تورمه.
    conditionCodes: [M77.9]
  - type: warning
    en: A tendon tear is more likely after age 60, after an organ transplant, or with hard exercise. Contact your doctor right away about tendon pain or swelling.
    ar: يزداد احتمال تمزق الأوتار بعد سن 60، أو بعد زراعة عضو، أو مع الرياضة الشاقة. اتصل بطبيبك فورًا عند ألم أحد الأوتار أو تورمه.
    conditionCodes: [Z94]
    riskFactorTags: [age-65-plus, intense-exercise]
  - type: warning
    en: It can cause lasting nerve damage and is usually avoided in people who have had neuropathy. Report tingling, burning or numbness right away.
    ar: قد يسبب تلفًا دائمًا في الأعصاب، ويُتجنب عادة لدى من أصيب باعتلال الأعصاب. أبلغ طبيبك فورًا عن التنميل أو الحرقان أو الخدر.
    conditionCodes: [G62]
  - type: warning
    en: It can trigger seizures, especially in people with epilepsy or a brain condition such as a stroke. Ask your doctor before taking it.
    ar: قد يسبب نوبات تشنج، خاصة لدى المصابين بالصرع أو بمرض في الدماغ مثل السكتة. استشر طبيبك قبل تناوله.
    conditionCodes: [G40, I64]
  - type: warning
    en: It can cause anxiety, low mood, hallucinations or suicidal thoughts. Get medical help right away if your mood or thinking changes.
    ar: قد يسبب القلق أو الاكتئاب أو الهلوسة أو أفكارًا انتحارية. اطلب المساعدة الطبية فورًا إذا تغير مزاجك أو تفكيرك.
    conditionCodes: [F32, F20, R45.8]
  - type: warning
    en: It is linked to bulging or tearing of the aorta, so with an aneurysm it is used only if nothing else will do. Sudden severe chest, belly or back pain is an emergency.
    ar: يرتبط بتمدد الشريان الأورطي أو تمزقه، فلا يُستخدم مع وجود تمدد إلا إذا لم يتوفر بديل. الألم الشديد المفاجئ في الصدر أو البطن أو الظهر حالة طارئة.
    conditionCodes: [I71]
  - type: warning
    en: It can push blood sugar dangerously low or high, especially with diabetes medicines. Ask your doctor how often to check your sugar.
    ar: قد يخفض سكر الدم أو يرفعه إلى حد خطير، خاصة مع أدوية السكري. اسأل طبيبك كم مرة تقيس السكر.
    conditionCodes: [E14, E16.2]
  - type: warning
    en: It can disturb the heart rhythm, especially with heart problems or low potassium or magnesium. Ask your doctor first, and get urgent help for fainting or a racing, uneven heartbeat.
    ar: قد يُخل بنظم القلب، خاصة مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم. استشر طبيبك أولًا، واطلب المساعدة فورًا عند الإغماء أو تسارع النبض وعدم انتظامه.
    conditionCodes: [I49, I50, I21, R00.1, E87.6, E83.4]
    riskFactorTags: [family-long-qt]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: warning
    en: Liver disease, especially cirrhosis, raises the chance of a heart rhythm problem with it. Your doctor may order an ECG.
    ar: يزيد مرض الكبد، وخاصة التليف، احتمال اضطراب نظم القلب معه. قد يطلب طبيبك تخطيطًا للقلب.
    conditionCodes: [K76.9]
  - type: warning
    en: It is avoided while the heart muscle is short of blood, because of the risk of a dangerous rhythm. Tell your doctor about your angina before taking it.
    ar: يُتجنب عند نقص تروية عضلة القلب لخطر اضطراب النظم. أخبر طبيبك بإصابتك بالذبحة الصدرية قبل تناوله.
    conditionCodes: [I20]
  - type: warning
    en: Animal studies suggest it may harm an unborn baby. Ask your doctor before taking it.
    ar: تشير الدراسات على الحيوانات إلى أنه قد يضر بالجنين. استشيري طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: precaution
    en: It may harm growing joints, so it is not a routine choice under age 18. Ask the doctor before giving it.
    ar: قد يضر بالمفاصل في طور النمو، لذا لا يُعد خيارًا معتادًا لمن هم دون 18 عامًا. استشر الطبيب قبل إعطائه.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It can make your skin burn easily. Limit sun and tanning lamps, and tell your doctor about any burn or rash.
    ar: قد يجعل جلدك سريع الاحتراق من الشمس. قلل التعرض للشمس وأجهزة التسمير، وأخبر طبيبك عن أي حرق أو طفح.
    riskFactorTags: [sun-exposure]
  - type: precaution
    en: It can make you dizzy. See how it affects you before you drive or use machines.
    ar: قد يسبب الدوخة. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Kidney failure adds to the risk of a tendon tear with it. Contact your doctor right away about tendon pain.
    ar: يزيد الفشل الكلوي خطر تمزق الأوتار معه. اتصل بطبيبك فورًا عند ألم أحد الأوتار.
    conditionCodes: [N18.4, N18.5]
  - type: precaution
    en: It probably passes into breast milk. Ask your doctor about breastfeeding while you take it.
    ar: يُرجح أنه ينتقل إلى حليب الأم. اسألي طبيبك عن الرضاعة أثناء تناوله.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It interacts with warfarin, diabetes medicines and medicines that affect the heart rhythm. Steroids add to the risk of tendon damage.
    ar: يتداخل مع وارفارين وأدوية السكري والأدوية التي تؤثر في نظم القلب. ويزيد الكورتيزون خطر تضرر الأوتار معه.
  - type: adverseReaction
    en: Side effects include nausea, diarrhea, dizziness and vomiting.
    ar: من آثاره الجانبية الغثيان والإسهال والدوخة والقيء.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Take it at least 4 hours before or 8 hours after antacids, sucralfate, iron or zinc. Drink plenty of fluids.
    ar: تناوله قبل مضادات الحموضة أو سوكرالفات أو الحديد أو الزنك بأربع ساعات على الأقل، أو بعدها بثماني ساعات. وأكثر من السوائل.
  - type: missedDose
    en: Take a missed dose if the next one is at least 8 hours away; otherwise wait for the next one. Never take two doses together.
    ar: تناول الجرعة المنسية إذا بقيت 8 ساعات أو أكثر على التالية، وإلا فانتظر موعد التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Store at room temperature, 15 to 30°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - {tradeName: Avalox, nameAr: أفالوكس, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '42-4-01'}
  - {tradeName: Maxim, nameAr: ماكسيم, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '119-368-09'}
  - {tradeName: Moxiflox, nameAr: موكسيفلوكس, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '11-968-15'}
  - {tradeName: Moxavidex, nameAr: موكسافيدكس, strength: '400 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
