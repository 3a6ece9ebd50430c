- code: age-65-plus
  kinds: [riskFactor]
  nameEn: Age 65 or older
  nameAr: العمر 65 سنة فأكثر
  synonyms: [elderly, senior, older adult, old age, over 65, كبير السن, كبيرة السن, كبير في السن, كبار السن, مسن, مسنة, فوق 65]
  quickPickKinds: [riskFactor]

- code: age-under-18
  kinds: [riskFactor]
  nameEn: Under 18 years old
  nameAr: العمر أقل من 18 سنة
  synonyms: [under 18, teenager, teen, adolescent, أقل من 18, مراهق, مراهقة]

- code: age-under-12
  kinds: [riskFactor]
  nameEn: Under 12 years old
  nameAr: العمر أقل من 12 سنة
  synonyms: [under 12, young child, infant, toddler, أقل من 12, طفل صغير, طفلة صغيرة, رضيع]
  impliedCodes: [age-under-18]

- code: low-body-weight
  kinds: [riskFactor]
  nameEn: Low body weight
  nameAr: انخفاض وزن الجسم
  synonyms: [underweight, low weight, النحافة, نقص الوزن, وزن منخفض]

- code: fall-risk
  kinds: [riskFactor]
  nameEn: At risk of falls
  nameAr: خطر السقوط
  synonyms: [falls, fall risk, frequent falls, poor balance, السقوط المتكرر, كثرة السقوط, ضعف التوازن]

- code: planning-pregnancy
  kinds: [riskFactor]
  nameEn: Planning a pregnancy
  nameAr: التخطيط للحمل
  synonyms: [planning pregnancy, trying to conceive, trying to get pregnant, TTC, IVF, أخطط للحمل, محاولة الحمل, الرغبة في الحمل, الحقن المجهري, أطفال الأنابيب]
  impliedCodes: [can-become-pregnant]
  quickPickKinds: [riskFactor]

- code: can-become-pregnant
  kinds: [riskFactor]
  nameEn: Could become pregnant
  nameAr: إمكانية حدوث حمل
  synonyms: [can become pregnant, childbearing age, childbearing potential, سن الإنجاب, في سن الإنجاب]

- code: upcoming-surgery
  kinds: [riskFactor]
  nameEn: Surgery coming up
  nameAr: عملية جراحية قريبة
  synonyms: [upcoming surgery, planned surgery, upcoming operation, عملية قريبة, جراحة قريبة, موعد عملية]

- code: upcoming-contrast-scan
  kinds: [riskFactor]
  nameEn: Scan with contrast dye coming up
  nameAr: أشعة بالصبغة قريبًا
  synonyms: [contrast scan, CT with contrast, upcoming contrast scan, أشعة بالصبغة, أشعة مقطعية بالصبغة, تصوير بالصبغة]

- code: spinal-procedure
  kinds: [riskFactor]
  nameEn: Spinal or epidural injection
  nameAr: تخدير نصفي أو إبرة في الظهر
  synonyms: [epidural, spinal anesthesia, spinal anaesthesia, lumbar puncture, spinal tap, تخدير نصفي, بنج نصفي, إبرة الظهر, البزل القطني, تخدير فوق الجافية]

- code: limited-mobility
  kinds: [riskFactor]
  nameEn: Limited mobility
  nameAr: قلة الحركة أو ملازمة الفراش
  synonyms: [bedridden, bed rest, immobile, wheelchair, wheelchair user, قلة الحركة, طريح الفراش, ملازمة الفراش, كرسي متحرك]

- code: hla-b-1502
  kinds: [riskFactor]
  nameEn: HLA-B*15:02 gene variant
  nameAr: المتغير الجيني HLA-B*15:02
  synonyms: ['HLA-B*15:02', HLA-B*1502, HLA-B1502, HLA-B*1502 positive]

- code: hla-b-5801
  kinds: [riskFactor]
  nameEn: HLA-B*58:01 gene variant
  nameAr: المتغير الجيني HLA-B*58:01
  synonyms: ['HLA-B*58:01', HLA-B*5801, HLA-B5801, HLA-B*5801 positive]

- code: cyp2c19-poor-metabolizer
  kinds: [riskFactor]
  nameEn: CYP2C19 poor metabolizer
  nameAr: ضعف نشاط إنزيم CYP2C19
  synonyms: [CYP2C19 poor metaboliser, CYP2C19 PM, استقلاب بطيء CYP2C19]

- code: cyp2d6-poor-metabolizer
  kinds: [riskFactor]
  nameEn: CYP2D6 poor metabolizer
  nameAr: ضعف نشاط إنزيم CYP2D6
  synonyms: [CYP2D6 poor metaboliser, CYP2D6 PM, استقلاب بطيء CYP2D6]

- code: cyp2d6-ultrarapid-metabolizer
  kinds: [riskFactor]
  nameEn: CYP2D6 ultra-rapid metabolizer
  nameAr: فرط نشاط إنزيم CYP2D6
  synonyms: [CYP2D6 ultrarapid metabolizer, CYP2D6 ultrarapid metaboliser, CYP2D6 ultra-rapid metaboliser, CYP2D6 UM, استقلاب فائق السرعة CYP2D6]

- code: tpmt-deficiency
  kinds: [riskFactor]
  nameEn: TPMT deficiency
  nameAr: نقص إنزيم TPMT
  synonyms: [low TPMT, TPMT poor metabolizer, thiopurine methyltransferase deficiency, نقص TPMT]

- code: smoking
  kinds: [lifestyle]
  nameEn: Smoking
  nameAr: التدخين
  synonyms: [smoker, smoke, cigarettes, cigars, tobacco, shisha, sheesha, hookah, waterpipe, vape, vaping, e-cigarettes, مدخن, مدخنة, أدخن, بدخن, سجائر, دخان, تبغ, شيشة, معسل, أرجيلة, نرجيلة, جراك, مدواخ, فيب, سجائر إلكترونية]
  quickPickKinds: [lifestyle]

- code: alcohol
  kinds: [lifestyle]
  nameEn: Alcohol
  nameAr: شرب الكحول
  synonyms: [drinking, drinking alcohol, drinker, beer, wine, الكحول, الكحوليات, الخمر, الخمور, مشروبات كحولية]
  quickPickKinds: [lifestyle]

- code: grapefruit
  kinds: [lifestyle]
  nameEn: Grapefruit or its juice
  nameAr: الجريب فروت أو عصيره
  synonyms: [grapefruit, grapefruit juice, جريب فروت, جريبفروت, غريب فروت, عصير جريب فروت, ليمون هندي]
  quickPickKinds: [lifestyle]

- code: high-caffeine
  kinds: [lifestyle]
  nameEn: A lot of coffee, tea or energy drinks
  nameAr: الإكثار من القهوة أو الشاي أو مشروبات الطاقة
  synonyms: [caffeine, high caffeine, coffee, tea, energy drinks, كافيين, قهوة, قهوة عربية, شاي, مشروبات الطاقة, منبهات]
  quickPickKinds: [lifestyle]

- code: fasting
  kinds: [lifestyle]
  nameEn: Fasting
  nameAr: الصيام
  synonyms: [Ramadan, Ramadan fasting, intermittent fasting, الصوم, صائم, صائمة, رمضان, صيام رمضان, الصيام المتقطع]
  quickPickKinds: [lifestyle]

- code: driving
  kinds: [lifestyle]
  nameEn: Driving or using machinery
  nameAr: القيادة أو تشغيل الآلات
  synonyms: [driving, driver, operating machinery, القيادة, قيادة السيارة, السواقة, سائق, سواق, تشغيل الآلات]
  quickPickKinds: [lifestyle]

- code: sun-exposure
  kinds: [lifestyle]
  nameEn: A lot of time in the sun
  nameAr: التعرض الطويل للشمس
  synonyms: [sun exposure, outdoor work, sunbathing, tanning, التعرض للشمس, العمل تحت الشمس, العمل في الشمس]

- code: potassium-salt-substitute
  kinds: [lifestyle]
  nameEn: Potassium salt substitute
  nameAr: بديل الملح المحتوي على البوتاسيوم
  synonyms: [salt substitute, potassium salt, low-sodium salt, بديل الملح, ملح البوتاسيوم, ملح قليل الصوديوم, ملح الدايت]

- code: low-salt-diet
  kinds: [lifestyle]
  nameEn: Low-salt diet
  nameAr: حمية قليلة الملح
  synonyms: [low-sodium diet, salt restriction, no-salt diet, تقليل الملح, أكل قليل الملح, أكل بدون ملح]

- code: vitamin-k-rich-diet
  kinds: [lifestyle]
  nameEn: A lot of leafy greens (vitamin K)
  nameAr: الإكثار من الخضار الورقية (فيتامين ك)
  synonyms: [leafy greens, vitamin K rich diet, spinach, molokhia, خضار ورقية, خضروات ورقية, ورقيات, ملوخية, سبانخ, جرجير]

- code: tyramine-rich-diet
  kinds: [lifestyle]
  nameEn: Aged cheese, cured or fermented foods
  nameAr: الأجبان المعتقة والأطعمة المقددة أو المخمرة
  synonyms: [tyramine, tyramine rich diet, aged cheese, cured meat, fermented foods, تيرامين, جبن معتق, جبنة قديمة, جبنة رومي, مش, فسيخ, رنجة, بسطرمة]

- code: st-johns-wort
  kinds: [lifestyle]
  nameEn: St. John's wort
  nameAr: عشبة سانت جون (العرن)
  synonyms: [St Johns wort, Saint John's wort, hypericum, عشبة سانت جون, نبتة سانت جون, عشبة القديس يوحنا, العرن المثقوب]

- code: intense-exercise
  kinds: [lifestyle]
  nameEn: Intense exercise
  nameAr: الرياضة الشاقة
  synonyms: [heavy exercise, strenuous exercise, athlete, bodybuilding, weightlifting, رياضة عنيفة, تمارين شاقة, كمال الأجسام, رفع الأثقال]

- code: contact-lenses
  kinds: [lifestyle]
  nameEn: Contact lenses
  nameAr: العدسات اللاصقة
  synonyms: [contacts, contact lens, soft contact lenses, عدسات, لينسز]

- code: family-long-qt
  kinds: [familyHistory]
  nameEn: Long QT syndrome
  nameAr: متلازمة QT الطويلة
  synonyms: [long QT, LQTS, prolonged QT, QT prolongation, استطالة QT, إطالة فترة QT, متلازمة كيو تي الطويلة]
  impliedCodes: [family-heart-disease]

- code: family-sudden-cardiac-death
  kinds: [familyHistory]
  nameEn: Sudden cardiac death
  nameAr: الموت القلبي المفاجئ
  synonyms: [sudden death, cardiac arrest, sudden cardiac arrest, الموت المفاجئ, وفاة مفاجئة, موت الفجأة, سكتة قلبية, توقف القلب المفاجئ]
  impliedCodes: [family-heart-disease]

- code: family-blood-clots
  kinds: [familyHistory]
  nameEn: Blood clots
  nameAr: جلطات الأوردة أو الرئة
  synonyms: [blood clot, thrombosis, DVT, deep vein thrombosis, venous thrombosis, venous thromboembolism, VTE, leg clot, blood clot in the leg, Blood clot in the lung, pulmonary embolism, PE, lung clot, thrombophilia, factor V Leiden, protein C deficiency, protein S deficiency, antithrombin deficiency, تجلط الدم, جلطات الدم, جلطة الأوردة العميقة, جلطة الساق, جلطة في الساق, جلطة الرجل, جلطة في الرجل, جلطة وريدية, تخثر الأوردة العميقة, جلطة الرئة, جلطة رئوية, جلطة في الرئة, جلطة بالرئة, الانصمام الرئوي, قابلية زائدة لتجلط الدم, أهبة التخثر, فرط التخثر, ثرومبوفيليا]
  quickPickKinds: [familyHistory]

- code: family-bleeding-disorder
  kinds: [familyHistory]
  nameEn: Bleeding disorder
  nameAr: اضطراب نزفي (سيولة الدم)
  synonyms: [coagulopathy, bleeding tendency, Hemophilia, haemophilia, hemophilia A, haemophilia A, Von Willebrand disease, von Willebrand, VWD, سيولة الدم, سيولة في الدم, السيولة, اضطراب نزفي, الهيموفيليا, الناعور, نزف الدم الوراثي, مرض فون ويلبراند, فون ويلبراند]

- code: family-medullary-thyroid-cancer
  kinds: [familyHistory]
  nameEn: Medullary thyroid cancer
  nameAr: سرطان الغدة الدرقية النخاعي
  synonyms: [medullary thyroid carcinoma, MTC, thyroid cancer, Multiple endocrine neoplasia type 2, MEN 2, MEN2, MEN 2A, MEN 2B, سرطان الغدة الدرقية, الأورام الصماوية المتعددة من النوع 2, متلازمة الأورام الصماوية المتعددة من النوع الثاني]

- code: family-breast-cancer
  kinds: [familyHistory]
  nameEn: Breast cancer
  nameAr: سرطان الثدي
  synonyms: [breast carcinoma, ورم خبيث في الثدي, كانسر الثدي]
  quickPickKinds: [familyHistory]

- code: family-bipolar-disorder
  kinds: [familyHistory]
  nameEn: Bipolar disorder
  nameAr: الاضطراب ثنائي القطب
  synonyms: [bipolar, manic depression, mania, ثنائي القطب, الهوس, الاكتئاب الهوسي, الاضطراب الوجداني ثنائي القطب]

- code: family-depression
  kinds: [familyHistory]
  nameEn: Depression
  nameAr: الاكتئاب
  synonyms: [depressed, major depression, major depressive disorder, MDD, postpartum depression, postnatal depression, اكتئاب ما بعد الولادة]

- code: family-substance-use
  kinds: [familyHistory]
  nameEn: Drug or alcohol addiction
  nameAr: إدمان المخدرات أو الكحول
  synonyms: [addiction, Drug dependence, drug addiction, drug abuse, substance abuse, substance use disorder, Alcohol dependence, alcoholism, alcoholic, alcohol use disorder, alcohol abuse, الإدمان, إدمان المخدرات, تعاطي المخدرات, إدمان الأدوية, إدمان الكحول, إدمان الخمر]

- code: family-g6pd-deficiency
  kinds: [familyHistory]
  nameEn: G6PD deficiency
  nameAr: أنيميا الفول (نقص إنزيم G6PD)
  synonyms: [G6PD, favism, glucose-6-phosphate dehydrogenase deficiency, أنيميا الفول, التفول, الفوال, مرض الفول, نقص الخميرة, نقص إنزيم G6PD, نقص G6PD, أنيميا البقول, تكسر الدم الفولي]
  quickPickKinds: [familyHistory]

- code: family-angioedema
  kinds: [familyHistory]
  nameEn: Angioedema
  nameAr: الوذمة الوعائية
  synonyms: [angio-oedema, angiooedema, angioneurotic edema, Hereditary angioedema, HAE, hereditary angio-oedema, C1 inhibitor deficiency, التورم الوعائي, وذمة كوينكه, الوذمة الوعائية الوراثية, التورم الوعائي الوراثي]

- code: family-muscle-disease
  kinds: [familyHistory]
  nameEn: Muscle disease
  nameAr: أمراض العضلات
  synonyms: [hereditary muscle disease, myopathy, statin myopathy, myositis, Muscular dystrophy, Duchenne, Duchenne muscular dystrophy, مرض عضلي وراثي, اعتلال العضلات, الاعتلال العضلي, التهاب العضلات, الضمور العضلي, ضمور العضلات, الحثل العضلي, دوشين]

- code: family-glaucoma
  kinds: [familyHistory]
  nameEn: Glaucoma
  nameAr: المياه الزرقاء (الجلوكوما)
  synonyms: [high eye pressure, Angle-closure glaucoma, narrow-angle glaucoma, closed-angle glaucoma, المياه الزرقاء, الماء الأزرق, مية زرقا, موية زرقاء, الجلوكوما, الغلوكوما, الزرق, ضغط العين, ارتفاع ضغط العين, الجلوكوما مغلقة الزاوية, الزرق مغلق الزاوية, الجلوكوما ضيقة الزاوية, المياه الزرقاء مغلقة الزاوية]

- code: family-heart-disease
  kinds: [familyHistory]
  nameEn: Heart disease
  nameAr: أمراض القلب
  synonyms: [heart problems, cardiac disease, Coronary artery disease, CAD, IHD, coronary heart disease, ischemic heart disease, ischaemic heart disease, blocked heart arteries, Heart attack, myocardial infarction, MI, STEMI, NSTEMI, Angina, angina pectoris, unstable angina, Prinzmetal angina, Heart failure, congestive heart failure, cardiac failure, CHF, HF, HFrEF, HFpEF, weak heart, weak heart muscle, القلب, مرض القلب, مشاكل القلب, مرض شرايين القلب التاجية, قصور الشريان التاجي, قصور الشرايين التاجية, ضيق الشريان التاجي, ضيق شرايين القلب, انسداد شرايين القلب, مرض الشريان التاجي, نقص تروية القلب, جلطة القلب, جلطة قلبية, جلطة في القلب, جلطة بالقلب, نوبة قلبية, أزمة قلبية, احتشاء عضلة القلب, الذبحة الصدرية, ذبحة, قصور القلب, فشل القلب, هبوط القلب, ضعف عضلة القلب, ضعف في عضلة القلب, فشل عضلة القلب, قصور عضلة القلب]
  quickPickKinds: [familyHistory]

- code: family-stroke
  kinds: [familyHistory]
  nameEn: Stroke
  nameAr: السكتة الدماغية
  synonyms: [CVA, brain stroke, جلطة دماغية, جلطة المخ, جلطة في المخ, جلطة بالمخ, جلطة الدماغ, جلطة في الدماغ]

- code: family-diabetes
  kinds: [familyHistory]
  nameEn: Diabetes
  nameAr: السكري
  synonyms: [diabetes mellitus, diabetic, DM, sugar, sugar diabetes, high blood sugar, Type 1 diabetes, diabetes type 1, type 1 diabetes mellitus, type I diabetes, type one diabetes, T1D, T1DM, DM1, juvenile diabetes, Type 2 diabetes, diabetes type 2, type 2 diabetes mellitus, type II diabetes, type two diabetes, T2D, T2DM, DM2, السكر, مرض السكر, مرض السكري, داء السكري, ارتفاع السكر, سكر الدم, السكري من النوع الأول, سكري النوع الأول, سكر النوع الأول, السكر من النوع الأول, سكري نوع 1, سكر الأطفال, سكري الأطفال, السكري من النوع الثاني, سكري النوع الثاني, سكر النوع الثاني, سكر النوع التاني, السكر من النوع الثاني, سكري نوع 2, سكر الكبار]
  quickPickKinds: [familyHistory]

- code: family-hypertension
  kinds: [familyHistory]
  nameEn: High blood pressure
  nameAr: ارتفاع ضغط الدم
  synonyms: [hypertension, hypertensive, high BP, HTN, blood pressure, BP, الضغط, ضغط الدم, ارتفاع الضغط, الضغط العالي, الضغط المرتفع, ضغط الدم المرتفع, مرض الضغط]
  quickPickKinds: [familyHistory]

- code: family-asthma
  kinds: [familyHistory]
  nameEn: Asthma
  nameAr: الربو
  synonyms: [asthmatic, bronchial asthma, bronchospasm, aspirin-sensitive asthma, الربو الشعبي, حساسية الصدر, حساسية صدرية, حساسية على الصدر, حساسية في الصدر, أزمة ربو, الأزمة الصدرية]

- code: family-kidney-disease
  kinds: [familyHistory]
  nameEn: Kidney disease
  nameAr: أمراض الكلى
  synonyms: [chronic kidney disease, CKD, kidney, kidney problem, kidney problems, renal disease, renal impairment, renal insufficiency, weak kidneys, Kidney failure, renal failure, chronic kidney failure, chronic renal failure, Polycystic kidney disease, PKD, polycystic kidneys, مرض الكلى, الكلى, مرض الكلى المزمن, مرض في الكلى, قصور كلوي, قصور الكلى, قصور كلوي مزمن, قصور وظائف الكلى, ضعف الكلى, ضعف وظائف الكلى, مشاكل الكلى, مشاكل في الكلى, الفشل الكلوي, فشل الكلى, فشل كلوي مزمن, فشل في الكلى, تكيس الكلى, الكلى متعددة الكيسات]

- code: family-epilepsy
  kinds: [familyHistory]
  nameEn: Epilepsy
  nameAr: الصرع
  synonyms: [epileptic, seizure, seizures, seizure disorder, fits, convulsions, تشنجات, نوبات صرع, نوبات تشنج, كهرباء المخ, كهربا زيادة في المخ, كهرباء زائدة في المخ, شحنات كهربائية في المخ]
