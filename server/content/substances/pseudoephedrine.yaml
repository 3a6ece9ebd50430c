code: pseudoephedrine
nameEn: Pseudoephedrine
nameAr: سودوإيفيدرين
aliases: [pseudoephedrine hydrochloride, pseudoephedrine hcl, pseudoephedrine sulfate, pseudoephedrine sulphate, سودوافدرين, سودوإفدرين, بسودوإيفيدرين]
assessedAdministrationRoutes: [oral]
sourceRef: US Drug Facts label for pseudoephedrine, DailyMed set 00a8327b-41f0-4498-ad13-331256b539f9; UK product information for pseudoephedrine products, excerpts; SAHPRA letter to healthcare professionals on pseudoephedrine, PRES and RCVS; the US label is undated, so the version is the date of its openFDA copy
sourceVersion: '2026-07-23'
sections:
  - type: indication
    en: A decongestant for a blocked nose and sinuses from colds or allergies.
    ar: مزيل لاحتقان الأنف والجيوب الأنفية الناتج عن الزكام أو الحساسية.
  - type: dosing
    en: From age 12, the usual dose is 60 mg every 4 to 6 hours, up to 4 times a day. Slow-release and combination products differ, so follow the pack.
    ar: الجرعة المعتادة من عمر 12 عامًا 60 ملغ كل 4 إلى 6 ساعات، حتى 4 مرات يوميًا. وتختلف جرعة المستحضرات المركبة وممتدة المفعول، فاتبع تعليمات العبوة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [pseudoephedrine]
  - type: contraindication
    en: Not for use with an MAO inhibitor, or within 14 days of one. Blood pressure can rise dangerously.
    ar: لا يُستخدم مع مثبطات أكسيداز أحادي الأمين، ولا خلال 14 يومًا من آخر جرعة منها، فقد يرتفع ضغط الدم إلى حد خطير.
  - type: contraindication
    en: Not for people with coronary artery disease or blocked blood vessels. It narrows blood vessels and can strain the heart.
    ar: لا يناسب المصابين بمرض الشرايين التاجية أو انسداد الأوعية الدموية، فهو يضيّق الأوعية وقد يُجهد القلب.
    conditionCodes: [I25, I73]
  - type: contraindication
    en: Not for people with severe kidney disease, who are at higher risk of rare but serious effects on the brain's blood vessels.
    ar: لا يناسب المصابين بقصور كلوي شديد، فهم أكثر عرضة لآثار نادرة لكنها خطيرة في أوعية الدماغ.
    conditionCodes: [N18.4, N18.5, N17]
  - type: contraindication
    en: Not for people with an overactive thyroid or pheochromocytoma. It can speed up the heart and raise blood pressure.
    ar: لا يناسب المصابين بفرط نشاط الغدة الدرقية أو ورم القواتم، فقد يسرّع القلب ويرفع ضغط الدم.
    conditionCodes: [D35.0, E05]
  - type: contraindication
    en: Not for people with angle-closure glaucoma, because it can set off an attack.
    ar: لا يناسب المصابين بالماء الأزرق مغلق الزاوية، لأنه قد يثير نوبة حادة.
    conditionCodes: [H40.2]
  - type: warning
    en: It raises blood pressure and must not be used if yours is severely high or uncontrolled. Ask a doctor or pharmacist first.
    ar: يرفع ضغط الدم، ويُمنع إن كان ضغطك شديد الارتفاع أو غير منضبط. استشر الطبيب أو الصيدلي أولًا.
    conditionCodes: [I10]
  - type: warning
    en: It can speed up the heart, upset its rhythm and raise blood pressure. With a heart or circulation problem, ask a doctor first.
    ar: قد يسرّع القلب ويخلّ بنظمه ويرفع ضغط الدم. استشر الطبيب أولًا إن كانت لديك مشكلة في القلب أو الدورة الدموية.
    conditionCodes: [I49, I50, I42, I64]
  - type: warning
    en: It needs caution with diabetes, and some brands rule it out. Ask a doctor or pharmacist first.
    ar: يلزم الحذر عند استخدامه مع السكري، وتمنعه نشرات بعض المستحضرات. استشر الطبيب أو الصيدلي أولًا.
    conditionCodes: [E14]
  - type: warning
    en: It can make passing urine harder, or block it. Ask a doctor first if you have an enlarged prostate or bladder trouble.
    ar: قد يزيد صعوبة التبول أو يحبس البول. استشر الطبيب أولًا إن كان لديك تضخم في البروستاتا أو مشكلة في المثانة.
    conditionCodes: [N40, R33]
  - type: warning
    en: Get urgent help for a sudden severe headache, confusion, a seizure, vision changes, severe stomach pain or a rash with fever.
    ar: اطلب المساعدة فورًا عند صداع شديد مفاجئ أو تشوش أو تشنج أو تغير في الرؤية أو ألم شديد في البطن أو طفح مع حمى.
  - type: precaution
    en: It needs caution when the kidneys are weak, and severe kidney disease rules it out. Ask a doctor first.
    ar: يلزم الحذر عند استخدامه مع ضعف الكلى، ويُمنع في القصور الشديد. استشر الطبيب أولًا.
    conditionCodes: [N18]
  - type: precaution
    en: It needs caution with liver disease, especially when severe. Ask a doctor first.
    ar: يلزم الحذر عند استخدامه مع أمراض الكبد، خاصة الشديدة. استشر الطبيب أولًا.
    conditionCodes: [K76.9]
  - type: precaution
    en: Check with a doctor or pharmacist before using it while pregnant or breastfeeding.
    ar: راجعي الطبيب أو الصيدلي قبل استخدامه أثناء الحمل أو الرضاعة.
    conditionCodes: [Z33, Z39.1]
  - type: precaution
    en: Adult products are not for children under 12. Ask a doctor or pharmacist before giving it to a child.
    ar: مستحضرات البالغين لا تناسب من هم دون 12 عامًا. استشر الطبيب أو الصيدلي قبل إعطائه لطفل.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: Ask a pharmacist before using it with beta blockers, other decongestants, stimulants or other cold remedies.
    ar: استشر الصيدلي قبل استخدامه مع حاصرات بيتا أو مزيلات الاحتقان الأخرى أو المنبهات أو أدوية الزكام الأخرى.
  - type: adverseReaction
    en: It can cause trouble sleeping, nervousness, headache, dry mouth and a fast heartbeat.
    ar: قد يسبب الأرق والعصبية والصداع وجفاف الفم وتسارع نبض القلب.
  - type: storage
    en: Keep out of the reach of children.
    ar: يُحفظ بعيدًا عن متناول الأطفال.
  - type: administration
    en: It is for short-term use. See a doctor if you have a fever or are no better within 7 days.
    ar: يُستخدم لمدة قصيرة. راجع الطبيب إن صاحبت الأعراضَ حمى أو لم تتحسن خلال 7 أيام.
products:
  - { tradeName: Decongess SR, nameAr: ديكونجس إس آر, strength: '120 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Sudophine, nameAr: سودوفين, strength: '10 mg/5 ml', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
