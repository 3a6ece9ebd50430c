code: empagliflozin
nameEn: Empagliflozin
nameAr: إمباجليفلوزين
aliases: [إمباغليفلوزين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for empagliflozin, DailyMed set faf3dd6a-9cd0-39c2-0d2e-232cb3f67565
sourceVersion: '2026-11-10'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes, and protects the heart and kidneys in heart failure and chronic kidney disease.
    ar: يخفض سكر الدم في السكري من النوع الثاني، ويحمي القلب والكلى في قصور القلب ومرض الكلى المزمن.
  - type: dosing
    en: Usually 10 mg once a day. For blood sugar control, your doctor may raise it to 25 mg.
    ar: الجرعة المعتادة 10 ملغ مرة يوميًا، وقد يرفعها الطبيب إلى 25 ملغ لضبط السكر.
  - type: contraindication
    en: Not for people who are allergic to empagliflozin.
    ar: لا يناسب من لديه حساسية من إمباجليفلوزين.
    allergenCodes: [empagliflozin]
  - type: warning
    en: It can cause ketoacidosis even when blood sugar looks normal. Get urgent help for vomiting, stomach pain, unusual tiredness or labored breathing.
    ar: قد يسبب الحماض الكيتوني حتى لو بدا السكر طبيعيًا. اطلب المساعدة فورًا عند القيء أو ألم البطن أو تعب غير معتاد أو صعوبة التنفس.
  - type: warning
    en: In type 1 diabetes it sharply raises the risk of life-threatening ketoacidosis, and it is not approved for sugar control. Contact your doctor promptly.
    ar: في السكري من النوع الأول يزيد كثيرًا خطر الحماض الكيتوني المهدد للحياة، وهو غير معتمد لضبط السكر فيه. تواصل مع طبيبك سريعًا.
    conditionCodes: [E10]
  - type: warning
    en: Ketoacidosis is a particular concern if you have had it before or have had pancreatitis. Ask your doctor about ketone checks.
    ar: يستدعي الحماض الكيتوني حذرًا خاصًا إذا سبق أن أصبت به أو بالتهاب البنكرياس. اسأل طبيبك عن فحص الكيتونات.
    conditionCodes: [E87.2, K85]
  - type: warning
    en: Fasting, very low-carbohydrate diets and heavy drinking can set off ketoacidosis. Agree on a plan with your doctor first, including before Ramadan.
    ar: الصيام والحميات شديدة الانخفاض في النشويات والإفراط في الكحول قد تسبب الحماض الكيتوني. اتفق مع طبيبك على خطة مسبقًا، وكذلك قبل رمضان.
    conditionCodes: [F10]
    riskFactorTags: [fasting, alcohol]
  - type: warning
    en: Surgery raises the risk of ketoacidosis. Contact your doctor more than 3 days beforehand for a dosing plan.
    ar: الجراحة تزيد خطر الحماض الكيتوني. تواصل مع طبيبك قبلها بأكثر من 3 أيام لوضع خطة لجرعاتك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: It makes you lose fluid, which can lower blood pressure and strain the kidneys, especially in older or dehydrated people. Tell your doctor about dizziness or fainting.
    ar: يزيد فقد السوائل، فقد يخفض الضغط ويجهد الكلى، خاصة لدى كبار السن والمصابين بالجفاف. أخبر طبيبك عن الدوخة أو الإغماء.
    conditionCodes: [E86, I95, N17]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: It makes urinary and genital infections more likely. Get urgent help for fever with back pain, or with pain or swelling in the genital area.
    ar: يزيد احتمال عدوى المسالك البولية والأعضاء التناسلية. اطلب المساعدة فورًا عند حمى مع ألم في الظهر، أو مع ألم أو تورم في المنطقة التناسلية.
    conditionCodes: [N39.0]
  - type: warning
    en: Not recommended after the first 3 months of pregnancy, because it may harm the baby's kidneys. Contact your doctor promptly.
    ar: لا يُنصح به بعد الأشهر الثلاثة الأولى من الحمل، لأنه قد يضر كليتي الجنين. تواصلي مع طبيبك سريعًا.
    conditionCodes: [Z33]
  - type: warning
    en: Breastfeeding is not recommended with this medicine, because it may pass into milk. Ask your doctor about your options.
    ar: لا يُنصح بالرضاعة الطبيعية مع هذا الدواء لأنه قد ينتقل إلى الحليب. اسألي طبيبك عن الخيارات المتاحة.
    conditionCodes: [Z39.1]
  - type: warning
    en: Some studies of this type of medicine found more foot and leg amputations, mostly with poor circulation. Check your feet and report any sore promptly.
    ar: وجدت بعض دراسات هذه المجموعة زيادة في بتر القدم والساق، غالبًا مع ضعف الدورة الدموية. افحص قدميك وأبلغ سريعًا عن أي جرح.
    conditionCodes: [I73]
  - type: precaution
    en: With moderate or severe kidney disease it lowers sugar less and dehydration is more likely. Your doctor should follow your kidney results.
    ar: مع مرض الكلى المتوسط أو الشديد يضعف خفضه للسكر ويزداد احتمال الجفاف. ينبغي أن يتابع طبيبك تحاليل كليتيك.
    conditionCodes: [N18.3, N18.4, N18.5]
  - type: precaution
    en: It has not been shown to be safe and effective under age 10. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 10 سنوات. راجع طبيب الطفل.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: With insulin or a sulfonylurea, low blood sugar is more likely. Water pills add to dehydration, and lithium levels may fall.
    ar: يزداد احتمال هبوط السكر مع الإنسولين أو أدوية السلفونيل يوريا. ومدرات البول تزيد الجفاف، وقد ينخفض مستوى الليثيوم.
  - type: adverseReaction
    en: Genital yeast infections, urinary infections and passing more urine are common.
    ar: من آثاره الشائعة فطريات الأعضاء التناسلية وعدوى المسالك البولية وكثرة التبول.
  - type: labEffect
    en: Urine tests will show sugar, so they cannot be used to judge diabetes control.
    ar: سيظهر السكر في تحليل البول، فلا يصلح هذا التحليل لتقييم ضبط السكري.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take it as soon as you remember. Never double the next dose.
    ar: تناول الجرعة فور تذكرها، ولا تضاعف الجرعة التالية.
  - type: administration
    en: Take it in the morning.
    ar: يؤخذ في الصباح.
products:
  - { tradeName: Jardiance, nameAr: جارديانس, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '103-68-16' }
  - { tradeName: Jardiance, nameAr: جارديانس, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '104-68-16' }
  - { tradeName: Synjardy, nameAr: سينجاردي, strength: '5/1000 mg', doseForm: tablet, route: oral, substances: [empagliflozin, metformin], registerNumber: '111-68-17' }
  - { tradeName: Synjardy, nameAr: سينجاردي, strength: '12.5/850 mg', doseForm: tablet, route: oral, substances: [empagliflozin, metformin], registerNumber: '112-68-17' }
  - { tradeName: Synjardy, nameAr: سينجاردي, strength: '12.5/1000 mg', doseForm: tablet, route: oral, substances: [empagliflozin, metformin], registerNumber: '113-68-17' }
  - { tradeName: Empacoza, nameAr: إمباكوزا, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Empacoza, nameAr: إمباكوزا, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Mellitofix, nameAr: ميليتوفكس, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
