code: moxifloxacin
nameEn: Moxifloxacin
nameAr: موكسيفلوكساسين
aliases: [moxifloxacin hydrochloride, موكسيفلوكساسن]
assessedAdministrationRoutes: [oral, injection, ophthalmic]
sourceRef: US prescribing information for moxifloxacin, DailyMed set 656f582c-ecba-4ec8-9420-9562114d889b; US label for moxifloxacin injection; US label for Vigamox
sourceVersion: '2026-08-17'
sections:
  - type: indication
    en: A quinolone antibiotic for pneumonia and certain other bacterial infections in adults.
    ar: مضاد حيوي من الكينولونات لعلاج الالتهاب الرئوي وأنواع أخرى من العدوى البكتيرية لدى البالغين.
  - type: indication
    en: The eye drops treat conjunctivitis (pink eye) caused by bacteria.
    ar: تعالج القطرة التهاب ملتحمة العين الناتج عن البكتيريا.
    routes: [ophthalmic]
  - type: dosing
    en: The adult dose is 400 mg once a day. Your doctor sets the length of treatment.
    ar: جرعة البالغين 400 ملغ مرة يوميًا. يحدد الطبيب مدة العلاج.
    routes: [oral, injection]
  - type: dosing
    en: The usual course lasts 7 days, with 1 drop in the infected eye 3 times daily.
    ar: الجرعة المعتادة قطرة واحدة في العين المصابة 3 مرات يوميًا لمدة 7 أيام.
    routes: [ophthalmic]
  - type: contraindication
    en: Not for people who are allergic to any quinolone antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من الكينولونات.
    allergenCodes: [fluoroquinolones]
    routes: [oral, injection, ophthalmic]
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
    routes: [oral, injection, ophthalmic]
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
  - type: warning
    en: The drip can contain a lot of sodium, so it may be avoided in heart failure, in older adults and on a low-salt diet. Tell the team treating you.
    ar: قد يحتوي المحلول الوريدي على كمية كبيرة من الصوديوم، لذا قد يُتجنب مع قصور القلب ولدى كبار السن ومن يتبع حمية قليلة الملح. أخبر الفريق المعالج بحالتك.
    conditionCodes: [I50]
    riskFactorTags: [age-65-plus, low-salt-diet]
    routes: [injection]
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
  - type: precaution
    en: Leave contact lenses out while your eye shows signs of infection.
    ar: لا تضع العدسات اللاصقة ما دامت علامات العدوى ظاهرة في عينك.
    riskFactorTags: [contact-lenses]
    routes: [ophthalmic]
  - type: precaution
    en: Little of the drops reaches the blood, but they have not been well studied in pregnancy or breastfeeding. Ask your doctor.
    ar: لا يصل من القطرة إلى الدم إلا القليل، لكنها لم تُدرس جيدًا في الحمل والرضاعة. استشيري طبيبك.
    conditionCodes: [Z33, Z39.1]
    routes: [ophthalmic]
  - type: interaction
    en: It interacts with warfarin, diabetes medicines and medicines that affect the heart rhythm. Steroids add to the risk of tendon damage.
    ar: يتداخل مع وارفارين وأدوية السكري والأدوية التي تؤثر في نظم القلب. ويزيد الكورتيزون خطر تضرر الأوتار معه.
  - type: adverseReaction
    en: Side effects include nausea, diarrhea, dizziness and vomiting.
    ar: من آثاره الجانبية الغثيان والإسهال والدوخة والقيء.
  - type: adverseReaction
    en: The drops can make the eye dry, red, itchy, sore or watery, and can blur vision.
    ar: قد تسبب القطرة جفاف العين أو احمرارها أو الحكة أو الألم أو الدمع أو تشوش الرؤية.
    routes: [ophthalmic]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: administration
    en: Antacids, sucralfate, iron and zinc block its absorption, so keep them out of the 8 hours before a dose and the 4 hours after. Drink plenty of fluids.
    ar: تعيق مضادات الحموضة وسوكرالفات والحديد والزنك امتصاصه، فلا تتناولها في الساعات الثماني التي تسبق الجرعة ولا في الساعات الأربع التي تليها. وأكثر من السوائل.
    routes: [oral]
  - type: administration
    en: It is given as a drip into a vein over 1 hour.
    ar: يُعطى بالتنقيط في الوريد على مدى ساعة.
    routes: [injection]
  - type: administration
    en: Keep the tip of the bottle from touching anything.
    ar: لا تدع طرف العبوة يلمس أي شيء.
    routes: [ophthalmic]
  - type: missedDose
    en: Take a missed dose if the next one is at least 8 hours away; otherwise wait for the next one. Never take two doses together.
    ar: تناول الجرعة المنسية إذا بقيت 8 ساعات أو أكثر على التالية، وإلا فانتظر موعد التالية. لا تتناول جرعتين معًا.
    routes: [oral]
  - type: storage
    en: Store at room temperature, 15 to 30°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و30 درجة مئوية.
    routes: [oral]
  - type: storage
    en: Keep at 20 to 25°C, away from light and out of the refrigerator.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء، ولا يوضع في الثلاجة.
    routes: [injection]
  - type: storage
    en: Keep the drops between 2 and 25°C.
    ar: تُحفظ القطرة بين 2 و25 درجة مئوية.
    routes: [ophthalmic]
products:
  - {tradeName: Avalox, nameAr: أفالوكس, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '42-4-01'}
  - {tradeName: Maxim, nameAr: ماكسيم, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '119-368-09'}
  - {tradeName: Moxiflox, nameAr: موكسيفلوكس, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '11-968-15'}
  - {tradeName: Moxavidex, nameAr: موكسافيدكس, strength: '400 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Avalox IV, nameAr: أفالوكس وريدي, strength: '400 mg', doseForm: injection, route: injection, registerNumber: '49-4-06'}
  - {tradeName: Vigamox, nameAr: فيجاموكس, strength: '0.5%', doseForm: drops, route: ophthalmic, registerNumber: '155-9-18'}
  - {tradeName: Arox, nameAr: أروكس, strength: '0.5%', doseForm: drops, route: ophthalmic, registerNumber: '185-368-19'}
