code: carvedilol
nameEn: Carvedilol
nameAr: كارفيديلول
aliases: [كارفيدلول, كارفديلول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for carvedilol, DailyMed set 07c619c6-4a0c-445e-94fa-664a54f68a39; Carvedilol contraindications at fdlist.com
sourceVersion: '2026-07-31'
sections:
  - type: indication
    en: Treats heart failure and high blood pressure, and protects a weakened heart after a heart attack.
    ar: يعالج قصور القلب وارتفاع ضغط الدم، ويحمي القلب الضعيف بعد النوبة القلبية.
  - type: dosing
    en: Adults start at 3.125 or 6.25 mg twice a day, usually building up to 25 mg twice a day. Your prescriber decides each step.
    ar: يبدأ البالغون بجرعة 3.125 أو 6.25 ملغ مرتين يوميًا، وتُرفع تدريجيًا في العادة حتى 25 ملغ مرتين يوميًا. يحدد طبيبك كل خطوة.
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
    en: Not for people with asthma, because it can tighten the airways and set off a severe attack.
    ar: لا يناسب مرضى الربو، لأنه قد يضيّق الشعب الهوائية ويسبب نوبة شديدة.
    conditionCodes: [J45]
  - type: contraindication
    en: Not for heart failure that is acute or out of control. Contact your doctor promptly if breathlessness or swelling gets worse.
    ar: لا يناسب قصور القلب الحاد أو غير المستقر. تواصل مع طبيبك سريعًا إذا زاد ضيق التنفس أو التورم.
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with marked low blood pressure, because it lowers the pressure further.
    ar: لا يناسب من يعاني انخفاضًا واضحًا في ضغط الدم، لأنه يزيده انخفاضًا.
    conditionCodes: [I95]
  - type: contraindication
    en: Not for people with an untreated pheochromocytoma, a tumor of the adrenal gland. Ask your specialist first.
    ar: لا يناسب المصابين بورم القواتم (ورم في الغدة الكظرية) ما لم يُعالج. استشر طبيبك المختص أولًا.
    conditionCodes: [D35.0]
  - type: contraindication
    en: Not for people with metabolic acidosis, a buildup of acid in the blood.
    ar: لا يناسب المصابين بالحماض الأيضي، وهو تراكم الأحماض في الدم.
    conditionCodes: [E87.2]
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
    en: It can tighten the airways and is generally avoided in COPD. Ask your doctor, and get urgent help if breathing becomes hard.
    ar: قد يضيّق الشعب الهوائية، ويُتجنب عادةً لدى مرضى الانسداد الرئوي المزمن. استشر طبيبك، واطلب مساعدة عاجلة إذا صعب تنفسك.
    conditionCodes: [J44]
  - type: warning
    en: It can worsen poor circulation in the legs or hands. Tell your doctor if pain or coldness increases.
    ar: قد يزيد ضعف الدورة الدموية في الساقين أو اليدين. أخبر طبيبك إذا زاد الألم أو البرودة.
    conditionCodes: [I73]
  - type: warning
    en: It is not suitable if liver disease is severe. Ask your doctor whether it suits the condition of your liver.
    ar: لا يناسبك إذا كان مرض الكبد شديدًا. اسأل طبيبك إن كان يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: warning
    en: It can lower blood pressure enough to cause fainting, especially when starting or raising the dose. Tell your doctor if you feel faint.
    ar: قد يخفض ضغط الدم إلى حد الإغماء، وخاصة عند بدء العلاج أو زيادة الجرعة. أخبر طبيبك إذا شعرت بقرب الإغماء.
  - type: warning
    en: Rarely, it worsens kidney function in people who have both heart failure and kidney disease. You may need blood tests as the dose rises.
    ar: نادرًا ما يضعف وظائف الكلى لدى المصابين بقصور القلب مع مرض كلوي، وقد تحتاج إلى تحاليل عند رفع الجرعة.
    conditionCodes: [N18, N17]
  - type: warning
    en: It belongs to the beta blockers. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى حاصرات بيتا. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [beta-blockers]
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
    en: It is not known whether it passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you dizzy or tired. Know how it affects you before you drive or use machines.
    ar: قد يسبب دوخة أو تعبًا. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Late in pregnancy, it may cause a slow pulse, low blood sugar or breathing problems in the newborn. Ask your doctor if you are pregnant.
    ar: قد يسبب استخدامه في أواخر الحمل بطء النبض أو انخفاض السكر أو صعوبة التنفس لدى المولود. استشيري طبيبك إذا كنتِ حاملًا.
    conditionCodes: [Z33]
  - type: precaution
    en: It can affect the iris during cataract surgery. Tell your eye surgeon that you take it.
    ar: قد يؤثر في القزحية أثناء جراحة المياه البيضاء. أخبر جراح العيون بأنك تتناوله.
    conditionCodes: [H26]
  - type: precaution
    en: Beta blockers can make psoriasis worse. Tell your doctor if you have it.
    ar: قد تزيد حاصرات بيتا الصدفية سوءًا. أخبر طبيبك إن كنت مصابًا بها.
    conditionCodes: [L40]
  - type: interaction
    en: It interacts with digoxin, amiodarone, verapamil, diltiazem, ciclosporin and rifampicin. Check new medicines with your pharmacist.
    ar: يتداخل مع ديجوكسين وأميودارون وفيراباميل وديلتيازيم وسيكلوسبورين وريفامبيسين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include dizziness, a slow pulse, fluid retention and dry eyes.
    ar: من آثاره الجانبية المحتملة الدوخة وبطء النبض واحتباس السوائل وجفاف العينين.
  - type: food
    en: Take it with food, which makes dizziness on standing less likely.
    ar: تناوله مع الطعام لتقليل الدوخة عند الوقوف.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it below 30°C in a dry place.
    ar: يُحفظ في مكان جاف في درجة حرارة أقل من 30 درجة مئوية.
products:
  - { tradeName: Dilatrend, nameAr: ديلاتريند, strength: '6.25 mg', doseForm: tablet, route: oral, registerNumber: '1-5444-20' }
  - { tradeName: Dilatrend, nameAr: ديلاتريند, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '2-5444-20' }
  - { tradeName: Carvidol, nameAr: كارفيدول, strength: '6.25 mg', doseForm: tablet, route: oral, registerNumber: '2802210559' }
  - { tradeName: Carvidol, nameAr: كارفيدول, strength: '12.5 mg', doseForm: tablet, route: oral, registerNumber: '186-212-03' }
  - { tradeName: Carvidol, nameAr: كارفيدول, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '2802210560' }
  - { tradeName: Ravildo, nameAr: رافيلدو, strength: '3.125 mg', doseForm: tablet, route: oral, registerNumber: '4-5286-19' }
  - { tradeName: Carvid, nameAr: كارفيد, strength: '6.25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Carvid, nameAr: كارفيد, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
