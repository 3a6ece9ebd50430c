code: ticagrelor
nameEn: Ticagrelor
nameAr: تيكاجريلور
aliases: [تيكاغريلور]
assessedAdministrationRoutes: [oral]
washoutDays: 5
sourceRef: US prescribing information for ticagrelor, DailyMed set f7b3f443-e83d-4bf2-0e96-023448fed9a8
sourceVersion: '2026-05-07'
sections:
  - type: indication
    en: Lowers the risk of heart attack, stroke and clots in a stent, in people with coronary artery disease or a past heart attack.
    ar: يقلل خطر النوبة القلبية والسكتة الدماغية وتجلط الدعامة لدى المصابين بمرض الشرايين التاجية أو بنوبة قلبية سابقة.
  - type: dosing
    en: Usually 90 mg twice a day for the first year, then 60 mg twice a day, often with low-dose aspirin. Your doctor decides the dose.
    ar: الجرعة المعتادة 90 ملغ مرتين يوميًا في السنة الأولى، ثم 60 ملغ مرتين يوميًا، وغالبًا مع جرعة منخفضة من الأسبرين. يحدد طبيبك الجرعة.
  - type: contraindication
    en: Not for anyone who has ever had bleeding in the brain, because it is likely to happen again.
    ar: لا يناسب من أصيب في أي وقت بنزيف في الدماغ، لارتفاع خطر تكراره.
    conditionCodes: [I61]
    includesHistory: true
  - type: contraindication
    en: Not for people with active bleeding, such as a bleeding stomach ulcer.
    ar: لا يناسب من لديه نزيف نشط، كقرحة المعدة النازفة.
    conditionCodes: [R58, K92.2]
  - type: contraindication
    en: Not for people who are allergic to ticagrelor.
    ar: لا يناسب من لديه حساسية من تيكاجريلور.
    allergenCodes: [ticagrelor]
  - type: contraindication
    en: Not for people with severe liver disease, which adds to the risk of bleeding. Contact your doctor before changing anything.
    ar: لا يناسب المصابين بمرض كبدي شديد، لأنه يزيد خطر النزيف. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: It increases bleeding during surgery and dental work. Tell the surgeon or dentist well ahead, so they can plan your doses with your doctor.
    ar: يزيد النزف أثناء العمليات وعلاج الأسنان. أخبر الجراح أو طبيب الأسنان مبكرًا ليرتب جرعاتك مع طبيبك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: Ending treatment early raises the risk of heart attack and stroke. Talk to your doctor before any break.
    ar: إنهاء العلاج قبل أوانه يزيد خطر النوبة القلبية والسكتة الدماغية. استشر طبيبك قبل أي انقطاع.
  - type: warning
    en: Breastfeeding is not recommended with this medicine, because it may pass into milk. Ask your doctor about your options.
    ar: لا يُنصح بالرضاعة الطبيعية مع هذا الدواء لأنه قد ينتقل إلى الحليب. اسألي طبيبك عن الخيارات المتاحة.
    conditionCodes: [Z39.1]
  - type: warning
    en: Serious bleeding is more likely if you already bleed easily, as with a bleeding disorder, low platelets or a stomach ulcer. Make sure your doctor knows.
    ar: يزداد احتمال النزيف الخطير إذا كنت معرضًا للنزف أصلًا، كما في اضطرابات النزف أو نقص الصفائح أو قرحة المعدة. تأكد من أن طبيبك على علم بذلك.
    conditionCodes: [D68.9, D69.6, K27]
  - type: warning
    en: Liver disease raises the risk of bleeding, and this medicine is avoided when it is severe. Ask your doctor.
    ar: مرض الكبد يزيد خطر النزيف، ويُتجنب هذا الدواء إذا كان المرض شديدًا. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: It can slow the heartbeat, particularly with a rhythm problem and no pacemaker. Get urgent help if you faint.
    ar: قد يبطئ نبض القلب، خاصة مع اضطراب في النظم دون منظم للضربات. اطلب المساعدة فورًا عند الإغماء.
    conditionCodes: [I44, I49.5, R00.1]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It can cause or worsen pauses in breathing during sleep. Tell your doctor if you or your family notice them.
    ar: قد يسبب توقف التنفس أثناء النوم أو يفاقمه. أخبر طبيبك إذا لاحظت ذلك أو لاحظه أهلك.
    conditionCodes: [G47.3]
  - type: precaution
    en: Little is known about its use in pregnancy. Ask your doctor to review your treatment.
    ar: المعلومات عن استخدامه في الحمل قليلة. اطلبي من طبيبك مراجعة علاجك.
    conditionCodes: [Z33]
  - type: interaction
    en: Clarithromycin and itraconazole raise its level; rifampicin, phenytoin and carbamazepine lower it. It raises simvastatin levels, and aspirin above 100 mg a day is avoided with it.
    ar: يرفع كلاريثروميسين وإيتراكونازول مستواه، ويخفضه ريفامبيسين وفينيتوين وكاربامازيبين. وهو يرفع مستوى سيمفاستاتين، ويُتجنب معه الأسبرين بأكثر من 100 ملغ يوميًا.
  - type: adverseReaction
    en: Bleeding and shortness of breath are the most common side effects. Tell your doctor about any new breathlessness.
    ar: أكثر آثاره شيوعًا النزف وضيق التنفس. أخبر طبيبك عن أي ضيق جديد في التنفس.
  - type: labEffect
    en: It can raise uric acid, and can make some tests for heparin-induced low platelets falsely negative.
    ar: قد يرفع حمض اليوريك، وقد يعطي نتيجة سلبية خاطئة في بعض فحوص نقص الصفائح الناتج عن الهيبارين.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take your next dose at its usual time, with no extra dose to catch up.
    ar: تناول الجرعة التالية في موعدها المعتاد، دون جرعة إضافية للتعويض.
  - type: administration
    en: If swallowing is hard, the tablet can be crushed and mixed with water.
    ar: إذا صعب البلع فيمكن سحق القرص وخلطه بالماء.
products:
  - { tradeName: Brilinta, nameAr: بريلينتا, strength: '90 mg', doseForm: tablet, route: oral, registerNumber: '88-15-13' }
  - { tradeName: Brilique, nameAr: بريليك, strength: '60 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Brilique, nameAr: بريليك, strength: '90 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Thrombolinta, nameAr: ثرومبولينتا, strength: '90 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
