code: atenolol
nameEn: Atenolol
nameAr: أتينولول
aliases: [أتنولول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for atenolol, DailyMed set 6e850b1e-28a4-4ff8-8ed7-bb0b29faa28a; German package leaflet for Tenormin and UK package leaflets for atenolol (excerpts)
sourceVersion: '2025-09-18'
sections:
  - type: indication
    en: Treats high blood pressure and angina, and protects the heart after a heart attack.
    ar: يعالج ارتفاع ضغط الدم والذبحة الصدرية، ويحمي القلب بعد النوبة القلبية.
  - type: dosing
    en: Adults usually take 50 to 100 mg once a day. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين من 50 إلى 100 ملغ مرة يوميًا. طبيبك هو من يحدد جرعتك.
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
    en: Not for people with an untreated pheochromocytoma, a tumor of the adrenal gland. Ask your specialist first.
    ar: لا يناسب المصابين بورم القواتم (ورم في الغدة الكظرية) ما لم يُعالج. استشر طبيبك المختص أولًا.
    conditionCodes: [D35.0]
  - type: contraindication
    en: Not for people with marked low blood pressure, because it lowers the pressure further.
    ar: لا يناسب من يعاني انخفاضًا واضحًا في ضغط الدم، لأنه يزيده انخفاضًا.
    conditionCodes: [I95]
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
    en: It can worsen heart failure and is not for heart failure that is out of control. Contact your doctor promptly if breathlessness or swelling increases.
    ar: قد يزيد قصور القلب سوءًا، ولا يناسب الحالات غير المستقرة منه. تواصل مع طبيبك سريعًا إذا زاد ضيق التنفس أو التورم.
    conditionCodes: [I50]
  - type: warning
    en: It can tighten the airways in asthma or COPD and is generally avoided, especially in severe disease. Ask your doctor, and get urgent help if breathing becomes hard.
    ar: قد يضيّق الشعب الهوائية لدى مرضى الربو أو الانسداد الرئوي المزمن، ويُتجنب عادةً لديهم وخاصة في الحالات الشديدة. استشر طبيبك، واطلب مساعدة عاجلة إذا صعب تنفسك.
    conditionCodes: [J45, J44]
  - type: warning
    en: It can worsen poor circulation in the legs or hands. Tell your doctor if pain or coldness increases.
    ar: قد يزيد ضعف الدورة الدموية في الساقين أو اليدين. أخبر طبيبك إذا زاد الألم أو البرودة.
    conditionCodes: [I73]
  - type: warning
    en: It can harm an unborn baby, including slowing its growth. Contact your doctor promptly if you are pregnant or planning to be.
    ar: قد يضر بالجنين ويبطئ نموه. تواصلي مع طبيبك سريعًا إذا كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: It builds up in breast milk and can cause a slow heartbeat or low blood sugar in the baby. Ask your doctor about your options.
    ar: يتركز في حليب الأم وقد يسبب للرضيع بطء ضربات القلب أو انخفاض السكر. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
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
    en: With kidney disease, this medicine needs extra care. Your doctor may adjust the dose and check you more often.
    ar: يتطلب هذا الدواء حذرًا أكبر مع أمراض الكلى، وقد يعدّل طبيبك الجرعة ويتابعك عن قرب.
    conditionCodes: [N18, N17]
  - type: precaution
    en: Older adults clear this medicine more slowly, so your doctor may choose a lower dose.
    ar: يتخلص الجسم من هذا الدواء ببطء أكبر عند كبار السن، لذا قد يختار طبيبك جرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: Verapamil, diltiazem, amiodarone and digoxin can slow the heart too much with it. Check new medicines with your pharmacist.
    ar: قد يبطئ القلب أكثر من اللازم مع فيراباميل وديلتيازيم وأميودارون وديجوكسين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include tiredness, dizziness, cold hands and feet, a slow pulse and low mood.
    ar: من آثاره الجانبية المحتملة التعب والدوخة وبرودة الأطراف وبطء النبض وتدني المزاج.
  - type: storage
    en: Keep it at 20 to 25°C in a closed pack, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Tenormin, nameAr: تينورمين, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '29-7-86' }
  - { tradeName: Tenormin, nameAr: تينورمين, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '22-7-81' }
  - { tradeName: Normoten, nameAr: نورموتن, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '12-334-99' }
  - { tradeName: Betaten, nameAr: بيتاتن, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '27-390-08' }
  - { tradeName: Ateno, nameAr: أتينو, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Blokium, nameAr: بلوكيوم, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Nif-Ten, nameAr: نيف-تن, strength: '50/20 mg', doseForm: capsule, route: oral, substances: [atenolol, nifedipine], registerNumber: '41-7-92' }
