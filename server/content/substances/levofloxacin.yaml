code: levofloxacin
nameEn: Levofloxacin
nameAr: ليفوفلوكساسين
aliases: [levofloxacin hemihydrate, levofloxacin (as hemihydrate), ليفوفلوكساسن]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for levofloxacin, DailyMed set 4be13bd5-0c39-43c3-9232-b1226ccd4dbc; US prescribing information for levofloxacin injection, DailyMed set 699fbdb8-a6fd-476a-9b80-08197d869534
sourceVersion: '2024-07-10'
sections:
  - type: indication
    en: A quinolone antibiotic for pneumonia and certain other bacterial infections. For simple infections it is kept for when nothing else is suitable.
    ar: مضاد حيوي من الكينولونات لعلاج الالتهاب الرئوي وأنواع أخرى من العدوى البكتيرية. ولا يُستخدم للعدوى البسيطة إلا عند غياب بديل مناسب.
  - type: dosing
    en: The usual adult dose is 250 to 750 mg once a day. Your doctor sets the dose and length of treatment.
    ar: جرعة البالغين المعتادة 250 إلى 750 ملغ مرة يوميًا. يحدد الطبيب الجرعة ومدة العلاج.
    routes: [oral, injection]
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
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Breastfeeding is usually not advised during treatment and for 2 days after it. Ask your doctor how to feed your baby.
    ar: لا يُنصح عادة بالرضاعة الطبيعية أثناء العلاج ولمدة يومين بعده. اسألي طبيبك عن طريقة تغذية رضيعك.
    conditionCodes: [Z39.1]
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
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: Studies have not linked it to major birth defects, but they cannot rule out harm. Ask your doctor whether it is the right antibiotic in pregnancy.
    ar: لم تربطه الدراسات بتشوهات خلقية كبيرة، لكنها لا تنفي الضرر تمامًا. اسألي طبيبك إن كان هو المضاد الحيوي المناسب أثناء الحمل.
    conditionCodes: [Z33]
  - type: interaction
    en: It interacts with warfarin, diabetes medicines and some heart rhythm medicines. Steroids add to the risk of tendon damage.
    ar: يتداخل مع وارفارين وأدوية السكري وبعض أدوية نظم القلب. ويزيد الكورتيزون خطر تضرر الأوتار معه.
  - type: adverseReaction
    en: Side effects include nausea, vomiting, dizziness and headache.
    ar: من آثاره الجانبية الغثيان والقيء والدوخة والصداع.
  - type: labEffect
    en: A urine drug screen may wrongly show opiates. Tell the lab that you take it.
    ar: قد يُظهر فحص المخدرات في البول وجود أفيونات على خلاف الحقيقة. أخبر المختبر بأنك تتناوله.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: administration
    en: Take it at least 2 hours before or after antacids, sucralfate, iron or zinc. Drink plenty of fluids.
    ar: اترك ساعتين على الأقل بينه وبين مضادات الحموضة أو سوكرالفات أو الحديد أو الزنك. وأكثر من السوائل.
    routes: [oral]
  - type: administration
    en: It is given as a slow drip into a vein, over 60 to 90 minutes.
    ar: يُعطى بالتنقيط البطيء في الوريد على مدى 60 إلى 90 دقيقة.
    routes: [injection]
  - type: missedDose
    en: Take a missed dose if the next one is at least 8 hours away; otherwise wait for the next one. Never take two doses together.
    ar: تناول الجرعة المنسية إذا بقيت 8 ساعات أو أكثر على التالية، وإلا فانتظر موعد التالية. لا تتناول جرعتين معًا.
    routes: [oral]
  - type: storage
    en: Store at room temperature, 15 to 30°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و30 درجة مئوية.
    routes: [oral]
  - type: storage
    en: Keep at up to 25°C, away from light, and do not freeze it.
    ar: يُحفظ في حرارة لا تتجاوز 25 درجة مئوية بعيدًا عن الضوء، ولا يُجمّد.
    routes: [injection]
products:
  - {tradeName: Tavanic, nameAr: تافانيك, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '44-23-02'}
  - {tradeName: Tavanic, nameAr: تافانيك, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '43-23-02'}
  - {tradeName: Levox, nameAr: ليفوكس, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '273-212-11'}
  - {tradeName: Levox, nameAr: ليفوكس, strength: '750 mg', doseForm: tablet, route: oral, registerNumber: '274-212-11'}
  - {tradeName: Tavacin, nameAr: تافاسين, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Unibiotic, nameAr: يونيبيوتك, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Tavanic IV, nameAr: تافانيك وريدي, strength: '5 mg/mL', doseForm: injection, route: injection, registerNumber: '46-23-03'}
