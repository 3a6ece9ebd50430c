code: digoxin
nameEn: Digoxin
nameAr: ديجوكسين
aliases: [digoxine, ديغوكسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for digoxin, DailyMed set d91e3646-4c63-4512-ab22-db39c085c4dc; NHS medicines guide for digoxin, nhs.uk (excerpts)
sourceVersion: '2024-12-05'
sections:
  - type: indication
    en: Treats heart failure and controls the heart rate in atrial fibrillation.
    ar: يعالج قصور القلب ويضبط سرعة ضرباته في الرجفان الأذيني.
  - type: dosing
    en: Adults usually take 0.125 to 0.25 mg once a day, and less with older age or weak kidneys. Your prescriber sets the dose, as even a little too much can be toxic.
    ar: جرعة البالغين المعتادة من 0.125 إلى 0.25 ملغ مرة يوميًا، وتكون أقل مع تقدم العمر أو ضعف الكلى. يحدد طبيبك الجرعة، لأن الزيادة القليلة قد تسبب التسمم.
  - type: contraindication
    en: Not for people who have had an allergic reaction to digoxin or another digitalis medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من ديجوكسين أو غيره من أدوية الديجيتاليس.
  - type: contraindication
    en: Not for people with ventricular fibrillation, a life-threatening heart rhythm.
    ar: لا يناسب المصابين بالرجفان البطيني، وهو اضطراب في نظم القلب يهدد الحياة.
    conditionCodes: [I49.0]
  - type: warning
    en: Loss of appetite, vomiting, vision changes or an uneven pulse can mean digoxin poisoning. Get urgent medical advice.
    ar: قد يدل فقدان الشهية أو القيء أو تغيّر الرؤية أو عدم انتظام النبض على التسمم بالديجوكسين. اطلب مشورة طبية عاجلة.
  - type: warning
    en: In Wolff-Parkinson-White syndrome, it can set off a life-threatening heart rhythm. Ask your heart doctor before taking it.
    ar: قد يسبب اضطرابًا في نظم القلب يهدد الحياة لدى المصابين بمتلازمة وولف باركنسون وايت. استشر طبيب القلب قبل تناوله.
    conditionCodes: [I45.6]
  - type: warning
    en: It can slow the heart severely if you already have a slow rhythm or heart block. Get urgent help if you faint.
    ar: قد يبطئ القلب بشدة إن كان لديك أصلًا بطء في النبض أو إحصار في القلب. اطلب مساعدة عاجلة إذا أغمي عليك.
    conditionCodes: [I44, I49.5, R00.1]
  - type: warning
    en: It builds up when the kidneys are weak and can become toxic. You may need a lower dose and blood level tests.
    ar: يتراكم في الجسم عند ضعف الكلى وقد يسبب التسمم، لذا قد تحتاج إلى جرعة أقل وقياس مستواه في الدم.
    conditionCodes: [N18, N17]
  - type: warning
    en: Low potassium, low magnesium or high calcium make digoxin poisoning more likely, and low calcium weakens its effect. You need regular blood tests.
    ar: يزيد نقص البوتاسيوم أو المغنيسيوم أو ارتفاع الكالسيوم خطر التسمم به، ويضعف نقص الكالسيوم مفعوله. تلزمك تحاليل دم منتظمة.
    conditionCodes: [E87.6, E83.4, E83.5]
  - type: warning
    en: Older age and low body weight make digoxin poisoning more likely. Your doctor may choose a lower dose.
    ar: يزيد التقدم في العمر وانخفاض الوزن خطر التسمم به، لذا قد يختار طبيبك جرعة أقل.
    riskFactorTags: [age-65-plus, low-body-weight]
  - type: warning
    en: It is not recommended during a heart attack, because it can increase the heart's need for oxygen. Tell your doctor if yours was recent.
    ar: لا يُنصح به أثناء النوبة القلبية لأنه قد يزيد حاجة القلب إلى الأكسجين. أخبر طبيبك إن كانت إصابتك حديثة.
    conditionCodes: [I21]
  - type: warning
    en: It can make things worse when the heart muscle is stiff, inflamed or thickened, or the sac around it is tight. Ask your heart doctor.
    ar: قد تسوء الحالة معه إذا كانت عضلة القلب متيبسة أو ملتهبة أو متضخمة، أو كان الغشاء المحيط بها متصلبًا. استشر طبيب القلب.
    conditionCodes: [I42.1, I42.5, I40, I31.1]
  - type: precaution
    en: Thyroid disease changes how you respond to digoxin, so your doctor may adjust the dose.
    ar: تغيّر أمراض الغدة الدرقية استجابتك للديجوكسين، لذا قد يعدّل طبيبك الجرعة.
    conditionCodes: [E03, E05]
  - type: precaution
    en: Long experience has not linked it to birth defects. Tell your doctor if you are pregnant so your treatment can be followed closely.
    ar: لم تربطه الخبرة الطويلة بتشوهات الأجنة. أخبري طبيبك إذا كنتِ حاملًا ليتابع علاجك عن قرب.
    conditionCodes: [Z33]
  - type: precaution
    en: The amount in breast milk is small and unlikely to affect the baby.
    ar: كميته في حليب الأم قليلة ويُستبعد أن تؤثر في الرضيع.
  - type: precaution
    en: A child's dose depends on weight and age, and must be measured exactly. Ask your pharmacist to check it with you.
    ar: تعتمد جرعة الطفل على وزنه وعمره، ويجب قياسها بدقة. اطلب من الصيدلي مراجعتها معك.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: St. John's wort lowers the level of this medicine and can keep it from working. Ask your doctor or pharmacist before combining them.
    ar: عشبة سانت جون تخفض مستوى هذا الدواء وقد تُفقده فعاليته. استشر الطبيب أو الصيدلي قبل الجمع بينهما.
    riskFactorTags: [st-johns-wort]
  - type: interaction
    en: Many medicines change its level or its effect on the heart, including amiodarone and verapamil. Check every new medicine or supplement with your pharmacist.
    ar: تغيّر أدوية كثيرة مستواه في الدم أو تأثيره في القلب، منها أميودارون وفيراباميل. استشر الصيدلي قبل أي دواء أو مكمل جديد.
  - type: adverseReaction
    en: Nausea, vomiting, vision changes and heart rhythm problems can occur, mostly when the level is too high.
    ar: قد يحدث غثيان وقيء وتغيّر في الرؤية واضطراب في نظم القلب، وغالبًا عند ارتفاع مستواه في الدم.
  - type: labEffect
    en: Your doctor may test your digoxin level, blood salts and kidney function.
    ar: قد يفحص طبيبك مستوى ديجوكسين وأملاح الدم ووظائف الكلى.
  - type: food
    en: Meals high in bran can reduce how much of it you absorb.
    ar: قد تقلل الوجبات الغنية بالنخالة امتصاصه.
  - type: administration
    en: Check and write down your pulse and blood pressure each day.
    ar: قِس نبضك وضغط دمك يوميًا وسجّلهما.
  - type: storage
    en: Keep it at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
products:
  - { tradeName: Lanoxin, nameAr: لانوكسين, strength: '0.125 mg', doseForm: tablet, route: oral, registerNumber: '59-887-20' }
  - { tradeName: Lanoxin, nameAr: لانوكسين, strength: '0.25 mg', doseForm: tablet, route: oral, registerNumber: '60-887-20' }
  - { tradeName: Lanoxin, nameAr: لانوكسين, strength: '0.05 mg/mL', doseForm: liquid, route: oral, registerNumber: '10-887-16' }
  - { tradeName: Cardixin, nameAr: كارديكسين, strength: '0.25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
