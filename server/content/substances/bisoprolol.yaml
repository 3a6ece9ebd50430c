code: bisoprolol
nameEn: Bisoprolol
nameAr: بيسوبرولول
aliases: [bisoprolol fumarate, bisoprolol hemifumarate, بيزوبرولول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for bisoprolol, DailyMed set 6517d564-ea55-4084-a8ab-34fea548c24e; UK, Irish and EU product information for bisoprolol, and NHS medicines guide (excerpts)
sourceVersion: '2026-11-11'
sections:
  - type: indication
    en: Treats high blood pressure, angina and stable long-term heart failure.
    ar: يعالج ارتفاع ضغط الدم والذبحة الصدرية وقصور القلب المزمن المستقر.
  - type: dosing
    en: For blood pressure, adults usually take 5 to 10 mg once a day, up to 20 mg. For heart failure, your prescriber starts low and builds up slowly to 10 mg at most.
    ar: الجرعة المعتادة للبالغين لعلاج الضغط من 5 إلى 10 ملغ مرة يوميًا، بحد أقصى 20 ملغ. وفي قصور القلب يبدأ الطبيب بجرعة صغيرة ويرفعها تدريجيًا إلى 10 ملغ على الأكثر.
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
    en: It can tighten the airways in asthma or COPD and is generally avoided, especially in severe disease. Ask your doctor, and get urgent help if breathing becomes hard.
    ar: قد يضيّق الشعب الهوائية لدى مرضى الربو أو الانسداد الرئوي المزمن، ويُتجنب عادةً لديهم وخاصة في الحالات الشديدة. استشر طبيبك، واطلب مساعدة عاجلة إذا صعب تنفسك.
    conditionCodes: [J45, J44]
  - type: warning
    en: It can worsen poor circulation in the legs or hands. Tell your doctor if pain or coldness increases.
    ar: قد يزيد ضعف الدورة الدموية في الساقين أو اليدين. أخبر طبيبك إذا زاد الألم أو البرودة.
    conditionCodes: [I73]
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
    en: It is not known whether it passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you dizzy or tired. Know how it affects you before you drive or use machines.
    ar: قد يسبب دوخة أو تعبًا. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It needs care in people who have or have had psoriasis. Ask your doctor to weigh its benefits and risks.
    ar: يتطلب حذرًا لدى من لديه صدفية حاليًا أو سابقًا. استشر طبيبك ليوازن بين فوائده ومخاطره.
    conditionCodes: [L40]
  - type: interaction
    en: Verapamil, diltiazem, digoxin and other beta blockers can slow the heart too much with it. Check new medicines with your pharmacist.
    ar: قد يبطئ القلب أكثر من اللازم مع فيراباميل وديلتيازيم وديجوكسين وحاصرات بيتا الأخرى. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include tiredness, a slow pulse, diarrhea and nausea.
    ar: من آثاره الجانبية المحتملة التعب وبطء النبض والإسهال والغثيان.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: storage
    en: Keep it at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Concor, nameAr: كونكور, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '50-22-91' }
  - { tradeName: Concor, nameAr: كونكور, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '51-22-91' }
  - { tradeName: Concor Cor, nameAr: كونكور كور, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '53-22-02' }
  - { tradeName: Selecta, nameAr: سيليكتا, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '112-368-09' }
  - { tradeName: Bisocard, nameAr: بيسوكارد, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Concor Plus, nameAr: كونكور بلس, strength: '5/12.5 mg', doseForm: tablet, route: oral, substances: [bisoprolol, hydrochlorothiazide], registerNumber: '52-22-99' }
  - { tradeName: Concor Plus, nameAr: كونكور بلس, strength: '10/25 mg', doseForm: tablet, route: oral, substances: [bisoprolol, hydrochlorothiazide], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Concor Amlo, nameAr: كونكور أملو, strength: '5/5 mg', doseForm: tablet, route: oral, substances: [bisoprolol, amlodipine], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
