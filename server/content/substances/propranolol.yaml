code: propranolol
nameEn: Propranolol
nameAr: بروبرانولول
aliases: [propranolol hydrochloride, propranolol hcl, بروبانولول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for propranolol, DailyMed set b94dcec7-7633-4a33-9cea-48161adeaf93; Healthify New Zealand patient leaflet on propranolol, healthify.nz; UK product information for Inderal (2021)
sourceVersion: '2026-01-15'
sections:
  - type: indication
    en: Treats high blood pressure, angina, a fast pulse in atrial fibrillation, and tremor. It also prevents migraine and protects the heart after a heart attack.
    ar: يعالج ارتفاع ضغط الدم والذبحة الصدرية وتسارع النبض في الرجفان الأذيني والرعاش، ويقي من الصداع النصفي ويحمي القلب بعد النوبة القلبية.
  - type: dosing
    en: The dose depends on the condition; adults commonly take 80 to 240 mg a day in divided doses, and some need less. Your prescriber decides your dose.
    ar: تختلف الجرعة حسب الحالة، والشائع للبالغين من 80 إلى 240 ملغ يوميًا مقسمة على جرعات، وقد يكفي أقل من ذلك. طبيبك هو من يحدد جرعتك.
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
    en: Not for people with asthma, because it can tighten the airways and set off a severe attack.
    ar: لا يناسب مرضى الربو، لأنه قد يضيّق الشعب الهوائية ويسبب نوبة شديدة.
    conditionCodes: [J45]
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
  - type: contraindication
    en: Not for people with sick sinus syndrome, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بمتلازمة العقدة الجيبية المريضة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I49.5]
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
    en: It can worsen heart failure and is not for heart failure that is out of control. Contact your doctor promptly if breathlessness or swelling increases.
    ar: قد يزيد قصور القلب سوءًا، ولا يناسب الحالات غير المستقرة منه. تواصل مع طبيبك سريعًا إذا زاد ضيق التنفس أو التورم.
    conditionCodes: [I50]
  - type: warning
    en: It can worsen poor circulation in the legs or hands. Tell your doctor if pain or coldness increases.
    ar: قد يزيد ضعف الدورة الدموية في الساقين أو اليدين. أخبر طبيبك إذا زاد الألم أو البرودة.
    conditionCodes: [I73]
  - type: warning
    en: In Wolff-Parkinson-White syndrome, it has caused a severely slow heartbeat. Ask your heart doctor first.
    ar: سبّب بطئًا شديدًا في ضربات القلب لدى بعض المصابين بمتلازمة وولف باركنسون وايت. استشر طبيب القلب أولًا.
    conditionCodes: [I45.6]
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
    en: With kidney disease, this medicine needs extra care. Your doctor may adjust the dose and check you more often.
    ar: يتطلب هذا الدواء حذرًا أكبر مع أمراض الكلى، وقد يعدّل طبيبك الجرعة ويتابعك عن قرب.
    conditionCodes: [N18, N17]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor whether it is suitable while you breastfeed.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك إن كان مناسبًا لكِ أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Alcohol can raise the level of this medicine in your blood.
    ar: قد يرفع الكحول مستوى هذا الدواء في الدم.
    riskFactorTags: [alcohol]
  - type: interaction
    en: It interacts with many medicines, including verapamil, diltiazem, amiodarone, digoxin, warfarin and some antidepressants. Check every new medicine with your pharmacist.
    ar: يتداخل مع أدوية كثيرة، منها فيراباميل وديلتيازيم وأميودارون وديجوكسين ووارفارين وبعض مضادات الاكتئاب. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: It can cause tiredness, a slow pulse, cold hands, vivid dreams, low mood and nausea. Get urgent help for wheezing or a blistering rash.
    ar: قد يسبب التعب وبطء النبض وبرودة اليدين والأحلام الشديدة الوضوح وتدني المزاج والغثيان. اطلب مساعدة عاجلة عند صفير الصدر أو ظهور طفح مع فقاعات.
  - type: labEffect
    en: It can change thyroid, potassium and liver test results, and can affect the eye pressure test for glaucoma.
    ar: قد يغيّر نتائج تحاليل الغدة الدرقية والبوتاسيوم والكبد، ويؤثر في قياس ضغط العين للكشف عن الجلوكوما.
  - type: food
    en: Meals rich in protein increase how much of it your body absorbs.
    ar: تزيد الوجبات الغنية بالبروتين مقدار ما يمتصه الجسم منه.
  - type: storage
    en: Keep it at 20 to 25°C in a closed pack, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
products:
  - { tradeName: Inderal, nameAr: إنديرال, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '15-7-81' }
  - { tradeName: Inderal, nameAr: إنديرال, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '16-7-81' }
  - { tradeName: Inderal, nameAr: إنديرال, strength: '80 mg', doseForm: tablet, route: oral, registerNumber: '17-7-81' }
  - { tradeName: Indicardin, nameAr: إنديكاردين, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '94-119-00' }
  - { tradeName: Indicardin, nameAr: إنديكاردين, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '95-119-00' }
