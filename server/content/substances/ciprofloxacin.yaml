code: ciprofloxacin
nameEn: Ciprofloxacin
nameAr: سيبروفلوكساسين
aliases: [ciprofloxacine, ciprofloxacin hydrochloride, ciprofloxacin lactate, سبروفلوكساسين]
assessedAdministrationRoutes: [oral, ophthalmic]
sourceRef: US prescribing information for ciprofloxacin, DailyMed set 888dc7f9-ad9c-4c00-8d50-8ddfd9bd27c0; US prescribing information for Ciloxan ophthalmic solution, DailyMed set 614af481-f9ef-44ac-9cb8-f421660d9cdd
sourceVersion: '2026-03-02'
sections:
  - type: indication
    en: A quinolone antibiotic for certain infections of the urinary tract, abdomen, chest, skin and bones. For simple infections it is kept for when nothing else is suitable.
    ar: مضاد حيوي من الكينولونات لعلاج أنواع من عدوى المسالك البولية والبطن والصدر والجلد والعظام. ولا يُستخدم للعدوى البسيطة إلا عند غياب بديل مناسب.
  - type: dosing
    en: Adults usually take 250 to 750 mg every 12 hours. Your doctor sets the dose and length of treatment.
    ar: جرعة البالغين المعتادة 250 إلى 750 ملغ كل 12 ساعة. يحدد الطبيب الجرعة ومدة العلاج.
    routes: [oral]
  - type: contraindication
    en: Not for people who are allergic to any quinolone antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من الكينولونات.
    allergenCodes: [fluoroquinolones]
    routes: [oral, ophthalmic]
  - type: contraindication
    en: It can dangerously worsen the muscle weakness of myasthenia gravis and is avoided in anyone who has had it. Contact your doctor before taking it.
    ar: قد يزيد ضعف العضلات إلى حد خطير في الوهن العضلي الوبيل، لذا يُتجنب لدى كل من أصيب به. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [G70.0]
    includesHistory: true
  - type: contraindication
    en: It can trigger a dangerous heart rhythm and is avoided in people with a long QT interval or a ventricular rhythm disorder. Contact your doctor before taking it.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب، لذا يُتجنب لدى من لديهم إطالة في فترة QT أو اضطراب في النظم البطيني. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [I45.8, I47.2]
  - type: contraindication
    en: Not for use with the muscle relaxant tizanidine. Together they can cause very low blood pressure and heavy drowsiness.
    ar: لا يُستخدم مع مرخي العضلات تيزانيدين، فقد يسببان معًا هبوطًا شديدًا في الضغط ونعاسًا شديدًا.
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
    routes: [oral, ophthalmic]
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
  - type: precaution
    en: It makes caffeine stay in the body longer and act more strongly. Go easy on coffee and energy drinks.
    ar: يطيل بقاء الكافيين في الجسم ويزيد تأثيره. خفف من القهوة ومشروبات الطاقة.
    riskFactorTags: [high-caffeine]
  - type: interaction
    en: It has serious interactions with tizanidine, theophylline, diabetes medicines and some heart rhythm medicines. Steroids add to the risk of tendon damage.
    ar: له تداخلات خطيرة مع تيزانيدين وثيوفيللين وأدوية السكري وبعض أدوية نظم القلب. ويزيد الكورتيزون خطر تضرر الأوتار معه.
  - type: adverseReaction
    en: Common side effects are nausea, diarrhea, vomiting, rash and changes in liver tests.
    ar: من آثاره الجانبية الشائعة الغثيان والإسهال والقيء والطفح وتغير تحاليل الكبد.
  - type: food
    en: Take it with or without food. Avoid taking it with milk, yogurt or calcium-fortified juice, unless they are part of a meal.
    ar: يؤخذ مع الطعام أو بدونه. لا تتناوله مع الحليب أو الزبادي أو العصير المدعم بالكالسيوم، إلا إذا كانت ضمن وجبة.
    routes: [oral]
  - type: administration
    en: Antacids and calcium, iron or zinc products block it, so take them at least 6 hours before a dose or 2 hours after it. Drink plenty of fluids.
    ar: تمنع مضادات الحموضة ومستحضرات الكالسيوم والحديد والزنك امتصاصه، فتناولها قبل الجرعة بست ساعات على الأقل أو بعدها بساعتين على الأقل. وأكثر من السوائل.
    routes: [oral]
  - type: missedDose
    en: Take a missed dose if the next one is at least 6 hours away; otherwise wait for the next one. Never take two doses together.
    ar: تناول الجرعة المنسية إذا بقيت 6 ساعات أو أكثر على التالية، وإلا فانتظر موعد التالية. لا تتناول جرعتين معًا.
    routes: [oral]
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
    routes: [oral]
  - type: indication
    en: The eye drops treat bacterial conjunctivitis and ulcers of the cornea.
    ar: تعالج القطرة التهاب الملتحمة البكتيري وقرحة القرنية.
    routes: [ophthalmic]
  - type: dosing
    en: For conjunctivitis, the usual dose is 1 or 2 drops every 2 waking hours for 2 days, then every 4 waking hours for 5 days. An ulcer needs more frequent drops, as your doctor directs.
    ar: 'لالتهاب الملتحمة: قطرة أو قطرتان كل ساعتين أثناء اليقظة لمدة يومين، ثم كل 4 ساعات أثناء اليقظة لمدة 5 أيام. وتحتاج القرحة إلى جرعات أكثر تقاربًا يحددها الطبيب.'
    routes: [ophthalmic]
  - type: precaution
    en: Take out contact lenses before using the drops.
    ar: انزع العدسات اللاصقة قبل وضع القطرة.
    riskFactorTags: [contact-lenses]
    routes: [ophthalmic]
  - type: precaution
    en: Little is known about the drops in pregnancy or breastfeeding. Ask your doctor first.
    ar: المعلومات عن استخدام القطرة أثناء الحمل أو الرضاعة قليلة. استشيري طبيبك أولًا.
    conditionCodes: [Z33, Z39.1]
    routes: [ophthalmic]
  - type: adverseReaction
    en: The drops can cause burning, itching, crusty eyelids and a bad taste.
    ar: قد تسبب القطرة حرقة وحكة وقشورًا على الجفنين وطعمًا غير مستساغ في الفم.
    routes: [ophthalmic]
  - type: administration
    en: Keep the dropper tip from touching anything, so the drops stay clean.
    ar: لا تدع طرف القطارة يلمس أي شيء حتى لا تتلوث القطرة.
    routes: [ophthalmic]
  - type: storage
    en: Keep the drops at 2 to 25°C, away from light.
    ar: تُحفظ القطرة بين درجتين و25 درجة مئوية بعيدًا عن الضوء.
    routes: [ophthalmic]
products:
  - {tradeName: Ciprobay, nameAr: سيبروباي, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '23-4-91'}
  - {tradeName: Ciprobay, nameAr: سيبروباي, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '22-4-91'}
  - {tradeName: Ciprobay, nameAr: سيبروباي, strength: '750 mg', doseForm: tablet, route: oral, registerNumber: '24-4-91'}
  - {tradeName: Ciprodar, nameAr: سيبرودار, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '63-124-01'}
  - {tradeName: Cipromax, nameAr: سيبروماكس, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '122-212-00'}
  - {tradeName: Ciprofar, nameAr: سيبروفار, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Ciprocin, nameAr: سيبروسين, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - { tradeName: Opticin, nameAr: أوبتيسين, strength: '0.3%', doseForm: drops, route: ophthalmic, registerNumber: '3-368-00' }
