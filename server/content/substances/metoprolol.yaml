code: metoprolol
nameEn: Metoprolol
nameAr: ميتوبرولول
aliases: [metoprolol tartrate, metoprolol tartarate, metoprolol succinate, ميتوبرلول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for metoprolol, DailyMed set b5f4fed2-369c-4808-a682-8a5b8cfdbb4f; US label for Toprol-XL; US label for metoprolol succinate, excerpts at medlibrary.org and drugcentral.org
sourceVersion: '2026-01-26'
sections:
  - type: indication
    en: Treats high blood pressure and angina, and protects the heart after a heart attack. The slow-release form also treats stable heart failure.
    ar: يعالج ارتفاع ضغط الدم والذبحة الصدرية، ويحمي القلب بعد النوبة القلبية. ويعالج شكله ممتد المفعول قصور القلب المستقر أيضًا.
  - type: dosing
    en: For blood pressure, adults usually start slow-release tablets at 25 to 100 mg once a day. After a heart attack, regular tablets go up to 100 mg twice a day; your prescriber decides.
    ar: يبدأ البالغون لعلاج الضغط عادةً بجرعة من 25 إلى 100 ملغ مرة يوميًا من الأقراص ممتدة المفعول. وبعد النوبة القلبية قد تصل الأقراص العادية إلى 100 ملغ مرتين يوميًا، حسب ما يحدده طبيبك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people with second- or third-degree heart block, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بإحصار القلب من الدرجة الثانية أو الثالثة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I44.1, I44.2]
  - type: contraindication
    en: Not for people whose heartbeat is already too slow, because it slows the heart further.
    ar: لا يناسب من يعاني بطئًا واضحًا في ضربات القلب، لأنه يزيدها بطئًا.
    conditionCodes: [R00.1]
  - type: contraindication
    en: Not for people in cardiogenic shock, when the heart suddenly cannot pump enough blood.
    ar: لا يُستخدم في الصدمة القلبية، وهي عجز القلب المفاجئ عن ضخ ما يكفي من الدم.
    conditionCodes: [R57.0]
  - type: contraindication
    en: Not for people with sick sinus syndrome, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بمتلازمة العقدة الجيبية المريضة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I49.5]
  - type: contraindication
    en: Not for people with marked low blood pressure, because it lowers the pressure further.
    ar: لا يناسب من يعاني انخفاضًا واضحًا في ضغط الدم، لأنه يزيده انخفاضًا.
    conditionCodes: [I95]
  - type: contraindication
    en: Not for heart failure that is acute or out of control. Contact your doctor promptly if breathlessness or swelling gets worse.
    ar: لا يناسب قصور القلب الحاد أو غير المستقر. تواصل مع طبيبك سريعًا إذا زاد ضيق التنفس أو التورم.
  - type: warning
    en: Stopping it suddenly can bring on chest pain or a heart attack. Talk to your doctor before any change, even if you feel well.
    ar: إيقافه فجأة قد يسبب ألمًا في الصدر أو نوبة قلبية. استشر طبيبك قبل أي تغيير حتى لو شعرت بتحسن.
  - type: warning
    en: It can hide signs of low blood sugar, such as a racing heart. Ask your doctor how often to check your sugar.
    ar: قد يخفي علامات انخفاض سكر الدم، مثل تسارع ضربات القلب. اسأل طبيبك كم مرة تقيس السكر.
    conditionCodes: [E14, E16.2]
  - type: warning
    en: It can hide signs of an overactive thyroid, and stopping it suddenly can set off a dangerous flare. Your doctor should monitor your thyroid.
    ar: قد يخفي علامات فرط نشاط الغدة الدرقية، وإيقافه فجأة قد يسبب نوبة خطيرة منه. ينبغي أن يتابع طبيبك حالة الغدة.
    conditionCodes: [E05]
  - type: warning
    en: With pheochromocytoma, an adrenal tumor, it is used only along with an alpha blocker. Ask your specialist first.
    ar: لا يُستخدم مع ورم القواتم (ورم في الغدة الكظرية) إلا مصحوبًا بدواء من حاصرات ألفا. استشر طبيبك المختص أولًا.
    conditionCodes: [D35.0]
  - type: warning
    en: It can tighten the airways in asthma or COPD and is generally avoided, especially in severe disease. Ask your doctor, and get urgent help if breathing becomes hard.
    ar: قد يضيّق الشعب الهوائية لدى مرضى الربو أو الانسداد الرئوي المزمن، ويُتجنب عادةً لديهم وخاصة في الحالات الشديدة. استشر طبيبك، واطلب مساعدة عاجلة إذا صعب تنفسك.
    conditionCodes: [J45, J44]
  - type: warning
    en: It can worsen poor circulation in the legs or hands. Tell your doctor if pain or coldness increases.
    ar: قد يزيد ضعف الدورة الدموية في الساقين أو اليدين. أخبر طبيبك إذا زاد الألم أو البرودة.
    conditionCodes: [I73]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It changes how your heart responds to anesthesia. Tell your surgeon and anesthetist that you take it.
    ar: يغيّر استجابة القلب للتخدير. أخبر الجراح وطبيب التخدير بأنك تتناوله.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: Low blood sugar during a fast can be harder to notice with this medicine. Ask your doctor before fasting.
    ar: قد يصعب الانتباه لانخفاض سكر الدم أثناء الصيام مع هذا الدواء. استشر طبيبك قبل أن تصوم.
    riskFactorTags: [fasting]
  - type: precaution
    en: 'If you have had a severe allergic reaction, tell your doctor: another could be worse and respond less well to adrenaline.'
    ar: أخبر طبيبك إن سبق أن أصبت بحساسية شديدة، فقد تكون النوبة التالية أشد وأقل استجابة للأدرينالين.
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: It passes into breast milk. Ask your doctor whether it is suitable while you breastfeed.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك إن كان مناسبًا لكِ أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you dizzy or tired. Know how it affects you before you drive or use machines.
    ar: قد يسبب دوخة أو تعبًا. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Studies have not linked it to birth defects. Tell your doctor if you are pregnant so you and the baby can be monitored.
    ar: لم تربطه الدراسات بتشوهات الأجنة. أخبري طبيبك إذا كنتِ حاملًا ليتابع حالتك وحالة الجنين.
    conditionCodes: [Z33]
  - type: precaution
    en: Your body may clear it more slowly, making its effects stronger. Tell your doctor about your CYP2D6 result.
    ar: قد يتخلص جسمك منه ببطء أكبر فيقوى تأثيره. أخبر طبيبك بنتيجة فحص CYP2D6.
    riskFactorTags: [cyp2d6-poor-metabolizer]
  - type: interaction
    en: Fluoxetine and paroxetine raise its level, and verapamil, diltiazem or digoxin can slow the heart too much with it. Check new medicines with your pharmacist.
    ar: يرفع فلوكسيتين وباروكسيتين مستواه في الدم، وقد يبطئ القلب أكثر من اللازم مع فيراباميل أو ديلتيازيم أو ديجوكسين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include tiredness, dizziness, a slow pulse, low mood, breathlessness and diarrhea.
    ar: من آثاره الجانبية المحتملة التعب والدوخة وبطء النبض وتدني المزاج وضيق التنفس والإسهال.
  - type: food
    en: Take it with a meal or just after one.
    ar: تناوله مع الوجبة أو بعدها مباشرة.
  - type: administration
    en: Do not crush or chew slow-release tablets.
    ar: لا تسحق الأقراص ممتدة المفعول ولا تمضغها.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
  - type: storage
    en: Keep it at 20 to 25°C in a dry place.
    ar: يُحفظ بين 20 و25 درجة مئوية في مكان جاف.
products:
  - { tradeName: Lopresor, nameAr: لوبريسور, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '74-11-87' }
  - { tradeName: Lopresor, nameAr: لوبريسور, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '75-11-87' }
  - { tradeName: Carelio, nameAr: كاريليو, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '19-5083-20' }
  - { tradeName: Carelio, nameAr: كاريليو, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '20-5083-20' }
  - { tradeName: Carelio, nameAr: كاريليو, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '21-5083-20' }
  - { tradeName: Seloken Zoc, nameAr: سيلوكين زوك, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Seloken Zoc, nameAr: سيلوكين زوك, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Seloken Zoc, nameAr: سيلوكين زوك, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
