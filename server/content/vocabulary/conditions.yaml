- code: A04.7
  kinds: [condition, history]
  nameEn: C. difficile colitis
  nameAr: التهاب القولون بالمطثية العسيرة
  synonyms: [C diff, cdiff, C difficile, clostridium difficile, clostridioides difficile, pseudomembranous colitis, المطثية العسيرة, التهاب القولون الغشائي الكاذب]

- code: A09
  kinds: [condition, history]
  nameEn: Gastroenteritis or diarrhea
  nameAr: نزلة معوية أو إسهال
  synonyms: [gastroenteritis, diarrhea, diarrhoea, stomach flu, نزلة معوية, إسهال]

- code: A15
  kinds: [condition, history]
  nameEn: Tuberculosis
  nameAr: الدرن (السل)
  synonyms: [TB, pulmonary tuberculosis, الدرن, السل, الدرن الرئوي, السل الرئوي]

- code: A23
  kinds: [condition, history]
  nameEn: Brucellosis
  nameAr: الحمى المالطية
  synonyms: [Malta fever, brucella, البروسيلا, داء البروسيلات]

- code: B00
  kinds: [condition, history]
  nameEn: Herpes
  nameAr: الهربس
  synonyms: [herpes simplex, cold sores, HSV, الهربس البسيط, قروح البرد]

- code: B02
  kinds: [condition, history]
  nameEn: Shingles
  nameAr: الحزام الناري
  synonyms: [herpes zoster, zoster, الهربس النطاقي]

- code: B07
  kinds: [condition, history]
  nameEn: Warts
  nameAr: الثآليل
  synonyms: [wart, verruca, ثالول, سنط]

- code: B15
  kinds: [condition, history]
  nameEn: Hepatitis A
  nameAr: التهاب الكبد أ
  synonyms: [hep A, فيروس أ, فيروس A, التهاب الكبد A, التهاب الكبد الوبائي أ]
  impliedCodes: [K76.9]

- code: B18
  kinds: [condition, history]
  nameEn: Chronic viral hepatitis
  nameAr: التهاب الكبد الفيروسي المزمن
  synonyms: [chronic hepatitis, التهاب الكبد المزمن]
  impliedCodes: [K76.9]

- code: B18.1
  kinds: [condition, history]
  nameEn: Hepatitis B
  nameAr: التهاب الكبد ب
  synonyms: [hep B, HBV, chronic hepatitis B, فيروس بي, فيروس ب, فيروس B, التهاب الكبد بي, التهاب الكبد B, التهاب الكبد الوبائي ب, الكبد الوبائي ب]
  impliedCodes: [K76.9]

- code: B18.2
  kinds: [condition, history]
  nameEn: Hepatitis C
  nameAr: التهاب الكبد سي
  synonyms: [hep C, HCV, virus C, chronic hepatitis C, فيروس سي, فيروس C, التهاب الكبد ج, التهاب الكبد C, التهاب الكبد الوبائي سي, الكبد الوبائي سي]
  impliedCodes: [K76.9]

- code: B19
  kinds: [condition, history]
  nameEn: Viral hepatitis
  nameAr: التهاب الكبد الفيروسي
  synonyms: [الكبد الوبائي, التهاب الكبد الوبائي, فيروس كبدي]
  impliedCodes: [B18, K76.9]

- code: B24
  kinds: [condition, history]
  nameEn: HIV
  nameAr: فيروس نقص المناعة البشري
  synonyms: [AIDS, HIV infection, HIV positive, الإيدز, نقص المناعة المكتسب]
  impliedCodes: [D84.9]

- code: B27
  kinds: [condition, history]
  nameEn: Mononucleosis (glandular fever)
  nameAr: داء كثرة الوحيدات (الحمى الغدية)
  synonyms: [mono, mononucleosis, infectious mononucleosis, glandular fever, EBV, داء كثرة الوحيدات, الحمى الغدية, داء التقبيل]

- code: B35
  kinds: [condition, history]
  nameEn: Ringworm or athlete's foot
  nameAr: فطريات الجلد (التينيا)
  synonyms: [ringworm, athlete's foot, tinea, nail fungus, التينيا, فطريات الجلد, فطريات الأظافر, السعفة]

- code: B37.3
  kinds: [condition, history]
  nameEn: Vaginal yeast infection
  nameAr: فطريات المهبل
  synonyms: [vaginal thrush, vaginal candidiasis, التهاب المهبل الفطري]

- code: B49
  kinds: [condition, history]
  nameEn: Internal fungal infection
  nameAr: عدوى فطرية داخلية
  synonyms: [systemic fungal infection, invasive fungal infection, عدوى فطرية جهازية, فطريات الدم]

- code: B65
  kinds: [condition, history]
  nameEn: Bilharzia
  nameAr: البلهارسيا
  synonyms: [schistosomiasis, bilharziasis, داء البلهارسيات]

- code: B98.0
  kinds: [condition, history]
  nameEn: H. pylori infection
  nameAr: جرثومة المعدة
  synonyms: [H pylori, helicobacter, helicobacter pylori, الميكروب الحلزوني, البكتيريا الحلزونية, ميكروب المعدة]

- code: C16
  kinds: [condition, history]
  nameEn: Stomach cancer
  nameAr: سرطان المعدة
  synonyms: [gastric cancer]
  impliedCodes: [C80]

- code: C18
  kinds: [condition, history]
  nameEn: Bowel cancer
  nameAr: سرطان القولون
  synonyms: [colon cancer, colorectal cancer, سرطان القولون والمستقيم, سرطان الأمعاء]
  impliedCodes: [C80]

- code: C22
  kinds: [condition, history]
  nameEn: Liver cancer
  nameAr: سرطان الكبد
  synonyms: [hepatocellular carcinoma, HCC, ورم خبيث في الكبد]
  impliedCodes: [C80, K76.9]

- code: C25
  kinds: [condition, history]
  nameEn: Pancreatic cancer
  nameAr: سرطان البنكرياس
  synonyms: [pancreas cancer]
  impliedCodes: [C80]

- code: C34
  kinds: [condition, history]
  nameEn: Lung cancer
  nameAr: سرطان الرئة
  synonyms: [lung carcinoma]
  impliedCodes: [C80]

- code: C50
  kinds: [condition, history]
  nameEn: Breast cancer
  nameAr: سرطان الثدي
  synonyms: [breast carcinoma, ورم خبيث في الثدي, كانسر الثدي]
  impliedCodes: [C80]

- code: C54
  kinds: [condition, history]
  nameEn: Uterine cancer
  nameAr: سرطان الرحم
  synonyms: [womb cancer, endometrial cancer, سرطان بطانة الرحم]
  impliedCodes: [C80]

- code: C56
  kinds: [condition, history]
  nameEn: Ovarian cancer
  nameAr: سرطان المبيض
  synonyms: [ovary cancer, سرطان المبايض]
  impliedCodes: [C80]

- code: C61
  kinds: [condition, history]
  nameEn: Prostate cancer
  nameAr: سرطان البروستاتا
  synonyms: [سرطان البروستات]
  impliedCodes: [C80]

- code: C64
  kinds: [condition, history]
  nameEn: Kidney cancer
  nameAr: سرطان الكلى
  synonyms: [renal cancer, renal cell carcinoma, سرطان الكلية]
  impliedCodes: [C80, N18]

- code: C67
  kinds: [condition, history]
  nameEn: Bladder cancer
  nameAr: سرطان المثانة
  synonyms: [ورم خبيث في المثانة]
  impliedCodes: [C80]

- code: C71
  kinds: [condition, history]
  nameEn: Brain cancer
  nameAr: سرطان الدماغ
  synonyms: [glioblastoma, سرطان المخ]
  impliedCodes: [C80]

- code: C73
  kinds: [condition, history]
  nameEn: Thyroid cancer
  nameAr: سرطان الغدة الدرقية
  synonyms: [medullary thyroid cancer, medullary thyroid carcinoma, papillary thyroid cancer, سرطان الدرقية, سرطان الغدة الدرقية النخاعي]
  impliedCodes: [C80]

- code: C80
  kinds: [condition, history]
  nameEn: Cancer
  nameAr: السرطان
  synonyms: [malignancy, malignant tumor, malignant tumour, ورم خبيث, كانسر, مرض السرطان, المرض الخبيث]

- code: C85
  kinds: [condition, history]
  nameEn: Lymphoma
  nameAr: سرطان الغدد الليمفاوية
  synonyms: [Hodgkin lymphoma, non-Hodgkin lymphoma, ليمفوما, لمفوما, سرطان الغدد اللمفاوية]
  impliedCodes: [C80, D84.9]

- code: C90
  kinds: [condition, history]
  nameEn: Multiple myeloma
  nameAr: الورم النقوي المتعدد
  synonyms: [myeloma, المايلوما, المايلوما المتعددة]
  impliedCodes: [C80, D84.9]

- code: C95
  kinds: [condition, history]
  nameEn: Leukemia
  nameAr: سرطان الدم (اللوكيميا)
  synonyms: [leukaemia, blood cancer, سرطان الدم, اللوكيميا, ابيضاض الدم]
  impliedCodes: [C80, D84.9]

- code: D25
  kinds: [condition, history]
  nameEn: Uterine fibroids
  nameAr: أورام الرحم الليفية
  synonyms: [fibroids, ألياف الرحم, تليف الرحم, ورم ليفي في الرحم]

- code: D35.0
  kinds: [condition, history]
  nameEn: Pheochromocytoma (adrenal tumor)
  nameAr: ورم القواتم (ورم في الغدة الكظرية)
  synonyms: [pheochromocytoma, phaeochromocytoma, ورم القواتم, فيوكروموسيتوما]

- code: D44.8
  kinds: [condition, history]
  nameEn: Multiple endocrine neoplasia type 2
  nameAr: الأورام الصماوية المتعددة من النوع 2
  synonyms: [MEN 2, MEN2, MEN 2A, MEN 2B, متلازمة الأورام الصماوية المتعددة من النوع الثاني]

- code: D50
  kinds: [condition, history]
  nameEn: Iron deficiency or iron-deficiency anemia
  nameAr: فقر الدم بنقص الحديد
  synonyms: [iron deficiency, iron deficiency anemia, iron deficiency anaemia, low iron, نقص الحديد, أنيميا نقص الحديد, نقص مخزون الحديد]
  impliedCodes: [D64.9]

- code: D51
  kinds: [condition, history]
  nameEn: Vitamin B12 deficiency or anemia
  nameAr: نقص فيتامين ب12 أو فقر الدم الناتج عنه
  synonyms: [B12 deficiency, vitamin B12 deficiency, low B12, B12 anemia, B12 anaemia, pernicious anemia, pernicious anaemia, نقص فيتامين ب12, نقص فيتامين ب 12, نقص فيتامين B12, نقص ب12, الأنيميا الخبيثة, فقر الدم الخبيث]
  impliedCodes: [D64.9]

- code: D52
  kinds: [condition, history]
  nameEn: Folate-deficiency anemia
  nameAr: فقر الدم بنقص حمض الفوليك
  synonyms: [folate deficiency, folic acid deficiency, folate deficiency anaemia, نقص حمض الفوليك, نقص الفولات]
  impliedCodes: [D64.9]

- code: D55.0
  kinds: [condition, history, riskFactor]
  nameEn: G6PD deficiency
  nameAr: أنيميا الفول (نقص إنزيم G6PD)
  synonyms: [G6PD, favism, glucose-6-phosphate dehydrogenase deficiency, أنيميا الفول, حساسية الفول, التفول, الفوال, مرض الفول, نقص الخميرة, نقص إنزيم G6PD, نقص G6PD, أنيميا البقول, تكسر الدم الفولي]
  quickPickKinds: [riskFactor]

- code: D56
  kinds: [condition, history]
  nameEn: Thalassemia
  nameAr: الثلاسيميا
  synonyms: [thalassaemia, thalassemia major, thalassaemia major, Mediterranean anemia, أنيميا البحر المتوسط, أنيميا البحر الأبيض المتوسط, فقر دم البحر المتوسط, التلاسيميا]
  impliedCodes: [D64.9]

- code: D57
  kinds: [condition, history]
  nameEn: Sickle cell disease
  nameAr: فقر الدم المنجلي
  synonyms: [sickle cell, sickle cell anemia, sickle cell anaemia, الأنيميا المنجلية, المنجلية, السكلر, أنيميا الخلايا المنجلية]
  impliedCodes: [D64.9]

- code: D59
  kinds: [condition, history]
  nameEn: Hemolytic anemia
  nameAr: فقر الدم الانحلالي
  synonyms: [haemolytic anaemia, autoimmune hemolytic anemia, الأنيميا الانحلالية]
  impliedCodes: [D64.9]

- code: D61
  kinds: [condition, history]
  nameEn: Bone marrow failure
  nameAr: فشل نخاع العظم
  synonyms: [aplastic anemia, aplastic anaemia, bone marrow suppression, pancytopenia, فشل النخاع, فقر الدم اللاتنسجي, تثبيط نخاع العظم]
  impliedCodes: [D64.9, D69.6, D70]

- code: D64.9
  kinds: [condition, history]
  nameEn: Anemia
  nameAr: فقر الدم
  synonyms: [anaemia, anemic, anaemic, low hemoglobin, low haemoglobin, الأنيميا, نقص الهيموجلوبين]

- code: D66
  kinds: [condition, history]
  nameEn: Hemophilia
  nameAr: الهيموفيليا
  synonyms: [haemophilia, hemophilia A, haemophilia A, الناعور, نزف الدم الوراثي]
  impliedCodes: [D68.9]

# Not D68, whose descendants D68.5 and D68.6 are clotting disorders.

- code: D68.9
  kinds: [condition, history]
  nameEn: Bleeding disorder
  nameAr: اضطراب نزفي (سيولة الدم)
  synonyms: [coagulopathy, bleeding tendency, سيولة الدم, سيولة في الدم, السيولة, اضطراب نزفي]

- code: D68.0
  kinds: [condition, history]
  nameEn: Von Willebrand disease
  nameAr: مرض فون ويلبراند
  synonyms: [von Willebrand, VWD, فون ويلبراند]
  impliedCodes: [D68.9]

- code: D68.5
  kinds: [condition, history]
  nameEn: Tendency to blood clots (thrombophilia)
  nameAr: قابلية زائدة لتجلط الدم
  synonyms: [thrombophilia, factor V Leiden, protein C deficiency, protein S deficiency, antithrombin deficiency, أهبة التخثر, فرط التخثر, ثرومبوفيليا]

- code: D68.6
  kinds: [condition, history]
  nameEn: Antiphospholipid syndrome
  nameAr: متلازمة أضداد الفوسفوليبيد
  synonyms: [APS, Hughes syndrome, lupus anticoagulant, متلازمة مضادات الفوسفوليبيد, متلازمة هيوز]
  impliedCodes: [D68.5]

- code: D69.3
  kinds: [condition, history]
  nameEn: Immune thrombocytopenia (ITP)
  nameAr: نقص الصفائح المناعي
  synonyms: [ITP, immune thrombocytopenia, idiopathic thrombocytopenic purpura, فرفرية نقص الصفيحات]
  impliedCodes: [D69.6]

- code: D69.5
  kinds: [condition, history]
  nameEn: Low platelets caused by heparin or another medicine
  nameAr: نقص الصفائح بسبب الهيبارين أو دواء آخر
  synonyms: [HIT, heparin-induced thrombocytopenia, drug-induced thrombocytopenia, نقص الصفائح بسبب الهيبارين]
  impliedCodes: [D69.6]

- code: D69.6
  kinds: [condition, history]
  nameEn: Low platelets
  nameAr: نقص الصفائح الدموية
  synonyms: [thrombocytopenia, low platelet count, نقص الصفائح, انخفاض الصفائح, قلة الصفيحات]

- code: D70
  kinds: [condition, history]
  nameEn: Low white blood cells
  nameAr: نقص كريات الدم البيضاء
  synonyms: [neutropenia, agranulocytosis, leukopenia, leucopenia, low WBC, نقص كرات الدم البيضاء, نقص العدلات, قلة العدلات]

- code: D84.1
  kinds: [condition, history]
  nameEn: Hereditary angioedema
  nameAr: الوذمة الوعائية الوراثية
  synonyms: [HAE, hereditary angio-oedema, C1 inhibitor deficiency, التورم الوعائي الوراثي]
  impliedCodes: [T78.3]

- code: D84.9
  kinds: [condition, history]
  nameEn: Weak immune system
  nameAr: ضعف المناعة
  synonyms: [immunodeficiency, immunocompromised, immunosuppressed, low immunity, نقص المناعة]

- code: E03
  kinds: [condition, history]
  nameEn: Underactive thyroid
  nameAr: قصور الغدة الدرقية
  synonyms: [hypothyroidism, hypothyroid, low thyroid, خمول الغدة الدرقية, خمول الغدة, كسل الغدة, كسل الغدة الدرقية, قصور الدرقية, خمول في الغدة الدرقية]
  quickPickKinds: [condition]

- code: E04
  kinds: [condition, history]
  nameEn: Goiter or thyroid nodules
  nameAr: تضخم الغدة الدرقية أو عقيداتها
  synonyms: [goiter, goitre, thyroid nodule, thyroid nodules, تضخم الغدة الدرقية, عقيدات الغدة الدرقية]

- code: E05
  kinds: [condition, history]
  nameEn: Overactive thyroid
  nameAr: فرط نشاط الغدة الدرقية
  synonyms: [hyperthyroidism, hyperthyroid, thyrotoxicosis, Graves disease, نشاط الغدة الدرقية, نشاط الغدة, زيادة نشاط الغدة الدرقية, فرط الدرقية, تسمم الغدة الدرقية, مرض جريفز]

- code: E06.3
  kinds: [condition, history]
  nameEn: Hashimoto's thyroiditis
  nameAr: التهاب الغدة الدرقية المناعي (هاشيموتو)
  synonyms: [Hashimoto, Hashimoto's, Hashimotos, Hashimoto's disease, هاشيموتو, مرض هاشيموتو]
  impliedCodes: [E03]

- code: E10
  kinds: [condition, history]
  nameEn: Type 1 diabetes
  nameAr: السكري من النوع الأول
  synonyms: [diabetes type 1, type 1 diabetes mellitus, type I diabetes, type one diabetes, T1D, T1DM, DM1, juvenile diabetes, سكري النوع الأول, سكر النوع الأول, السكر من النوع الأول, سكري نوع 1, سكر الأطفال, سكري الأطفال]
  impliedCodes: [E14]
  quickPickKinds: [condition]

- code: E10.1
  kinds: [condition, history]
  nameEn: Type 1 diabetes with ketoacidosis
  nameAr: السكري من النوع الأول مع حماض كيتوني
  synonyms: [type 1 diabetes with DKA]
  impliedCodes: [E87.2, E14]

- code: E11
  kinds: [condition, history]
  nameEn: Type 2 diabetes
  nameAr: السكري من النوع الثاني
  synonyms: [diabetes type 2, type 2 diabetes mellitus, type II diabetes, type two diabetes, T2D, T2DM, DM2, سكري النوع الثاني, سكر النوع الثاني, سكر النوع التاني, السكر من النوع الثاني, سكري نوع 2, سكر الكبار]
  impliedCodes: [E14]
  quickPickKinds: [condition]

- code: E11.1
  kinds: [condition, history]
  nameEn: Type 2 diabetes with ketoacidosis
  nameAr: السكري من النوع الثاني مع حماض كيتوني
  synonyms: [type 2 diabetes with DKA]
  impliedCodes: [E87.2, E14]

- code: E11.2
  kinds: [condition, history]
  nameEn: Type 2 diabetes with kidney disease
  nameAr: السكري من النوع الثاني مع مرض في الكلى
  synonyms: [type 2 diabetes with nephropathy]
  impliedCodes: [N18, E14]

- code: E14
  kinds: [condition, history]
  nameEn: Diabetes
  nameAr: السكري
  synonyms: [diabetes mellitus, diabetic, DM, sugar, sugar diabetes, high blood sugar, السكر, مرض السكر, مرض السكري, داء السكري, مريض سكر, مريضة سكر, ارتفاع السكر, سكر الدم]

- code: E14.1
  kinds: [condition, history]
  nameEn: Diabetic ketoacidosis
  nameAr: الحماض الكيتوني السكري
  synonyms: [DKA, حموضة الدم السكرية, غيبوبة السكر الكيتونية]
  impliedCodes: [E87.2]

- code: E14.2
  kinds: [condition, history]
  nameEn: Diabetic kidney disease
  nameAr: اعتلال الكلى السكري
  synonyms: [diabetic nephropathy, تأثر الكلى بالسكر]
  impliedCodes: [N18]

- code: E14.4
  kinds: [condition, history]
  nameEn: Diabetic nerve damage
  nameAr: اعتلال الأعصاب السكري
  synonyms: [diabetic neuropathy, التهاب الأعصاب السكري]
  impliedCodes: [G62]

- code: E14.5
  kinds: [condition, history]
  nameEn: Diabetic foot
  nameAr: القدم السكرية
  synonyms: [diabetic foot ulcer, القدم السكري, قرحة القدم السكرية]
  impliedCodes: [G62, I73]

- code: E16.2
  kinds: [condition, history]
  nameEn: Low blood sugar
  nameAr: انخفاض سكر الدم
  synonyms: [hypoglycemia, hypoglycaemia, هبوط السكر, انخفاض السكر, نقص سكر الدم]

- code: E20
  kinds: [condition, history]
  nameEn: Underactive parathyroid
  nameAr: قصور الغدة جار الدرقية
  synonyms: [hypoparathyroidism, قصور جارات الدرقية]
  impliedCodes: [E83.51]

- code: E21
  kinds: [condition, history]
  nameEn: Overactive parathyroid
  nameAr: فرط نشاط الغدة جار الدرقية
  synonyms: [hyperparathyroidism, فرط نشاط جارات الدرقية]
  impliedCodes: [E83.5]

- code: E22.1
  kinds: [condition, history]
  nameEn: High prolactin
  nameAr: ارتفاع هرمون الحليب
  synonyms: [hyperprolactinemia, hyperprolactinaemia, prolactinoma, ارتفاع البرولاكتين, ارتفاع هرمون اللبن]

- code: E24
  kinds: [condition, history]
  nameEn: Cushing's syndrome
  nameAr: متلازمة كوشينغ
  synonyms: [Cushing, Cushing's, Cushing syndrome, Cushing's disease, كوشينج, كوشينغ, متلازمة كوشينج]

- code: E27.1
  kinds: [condition, history]
  nameEn: Adrenal insufficiency
  nameAr: قصور الغدة الكظرية
  synonyms: [Addison's disease, Addison disease, Addison's, مرض أديسون, قصور الكظر, قصور الغدة فوق الكلوية]

- code: E28.2
  kinds: [condition, history]
  nameEn: Polycystic ovary syndrome
  nameAr: تكيس المبايض
  synonyms: [PCOS, PCO, polycystic ovaries, متلازمة تكيس المبايض, تكيس المبيض, تكيسات المبايض]

- code: E55
  kinds: [condition, history]
  nameEn: Vitamin D deficiency
  nameAr: نقص فيتامين د
  synonyms: [low vitamin D, نقص فيتامين دال, نقص فيتامين D]

- code: E66
  kinds: [condition, history, riskFactor]
  nameEn: Obesity
  nameAr: السمنة
  synonyms: [obese, overweight, morbid obesity, البدانة, زيادة الوزن, السمنة المفرطة, وزن زائد]

- code: E70.0
  kinds: [condition, history]
  nameEn: Phenylketonuria
  nameAr: بيلة الفينيل كيتون
  synonyms: [PKU, فينيل كيتونوريا, الفينيل كيتون يوريا]

- code: E72.2
  kinds: [condition, history]
  nameEn: Urea cycle disorder
  nameAr: اضطراب دورة اليوريا
  synonyms: [OTC deficiency, ornithine transcarbamylase deficiency, خلل دورة اليوريا]

- code: E73
  kinds: [condition, history]
  nameEn: Lactose intolerance
  nameAr: عدم تحمل اللاكتوز
  synonyms: [lactose intolerant, lactase deficiency, حساسية اللاكتوز]

- code: E78
  kinds: [condition, history]
  nameEn: High cholesterol
  nameAr: ارتفاع الكوليسترول
  synonyms: [cholesterol, hypercholesterolemia, hypercholesterolaemia, hyperlipidemia, hyperlipidaemia, dyslipidemia, dyslipidaemia, high lipids, الكوليسترول, الكولسترول, الكلسترول, ارتفاع الكولسترول, ارتفاع الدهون, دهون الدم, ارتفاع دهون الدم]
  quickPickKinds: [condition]

- code: E78.1
  kinds: [condition, history]
  nameEn: High triglycerides
  nameAr: ارتفاع الدهون الثلاثية
  synonyms: [triglycerides, hypertriglyceridemia, hypertriglyceridaemia, الدهون الثلاثية]

- code: E79.0
  kinds: [condition, history]
  nameEn: High uric acid
  nameAr: ارتفاع حمض اليوريك
  synonyms: [hyperuricemia, hyperuricaemia, ارتفاع اليوريك أسيد, ارتفاع حمض البوليك]
  impliedCodes: [M10]

- code: E80.2
  kinds: [condition, history]
  nameEn: Porphyria
  nameAr: البورفيريا
  synonyms: [acute intermittent porphyria, البرفيرية]

- code: E83.4
  kinds: [condition, history]
  nameEn: High or low magnesium
  nameAr: ارتفاع المغنيسيوم أو انخفاضه
  synonyms: [low magnesium, high magnesium, hypomagnesemia, hypomagnesaemia, hypermagnesemia, hypermagnesaemia, نقص المغنيسيوم, نقص الماغنسيوم, ارتفاع المغنيسيوم]

- code: E83.5
  kinds: [condition, history]
  nameEn: High or low blood calcium
  nameAr: ارتفاع كالسيوم الدم أو انخفاضه
  synonyms: [calcium disorder, اضطراب الكالسيوم]

- code: E83.51
  kinds: [condition, history]
  nameEn: Low blood calcium
  nameAr: انخفاض كالسيوم الدم
  synonyms: [low calcium, hypocalcemia, hypocalcaemia, نقص الكالسيوم, انخفاض الكالسيوم]

- code: E83.52
  kinds: [condition, history]
  nameEn: High blood calcium
  nameAr: ارتفاع كالسيوم الدم
  synonyms: [high calcium, hypercalcemia, hypercalcaemia, ارتفاع الكالسيوم]

- code: E85.0
  kinds: [condition, history]
  nameEn: Familial Mediterranean fever
  nameAr: حمى البحر المتوسط العائلية
  synonyms: [FMF, حمى البحر المتوسط, حمى البحر الأبيض المتوسط]

- code: E86
  kinds: [condition, history]
  nameEn: Dehydration
  nameAr: الجفاف
  synonyms: [dehydrated, volume depletion, نقص السوائل]

- code: E87.1
  kinds: [condition, history]
  nameEn: Low sodium
  nameAr: انخفاض صوديوم الدم
  synonyms: [hyponatremia, hyponatraemia, نقص الصوديوم, انخفاض الصوديوم]

- code: E87.2
  kinds: [condition, history]
  nameEn: Acid buildup in the blood (acidosis)
  nameAr: حموضة الدم (الحماض)
  synonyms: [acidosis, ketoacidosis, lactic acidosis, metabolic acidosis, حموضة الدم, الحماض, الحماض الكيتوني, الحماض اللبني, الحماض الأيضي]

- code: E87.5
  kinds: [condition, history]
  nameEn: High potassium
  nameAr: ارتفاع بوتاسيوم الدم
  synonyms: [hyperkalemia, hyperkalaemia, ارتفاع البوتاسيوم, زيادة البوتاسيوم]

- code: E87.6
  kinds: [condition, history]
  nameEn: Low potassium
  nameAr: انخفاض بوتاسيوم الدم
  synonyms: [hypokalemia, hypokalaemia, نقص البوتاسيوم, انخفاض البوتاسيوم]

- code: E88.8
  kinds: [condition, history]
  nameEn: Mitochondrial disorder
  nameAr: مرض الميتوكوندريا
  synonyms: [mitochondrial disease, POLG, Alpers syndrome, اضطراب الميتوكوندريا, أمراض الميتوكوندريا]

- code: E89.0
  kinds: [condition, history]
  nameEn: Thyroid removed
  nameAr: استئصال الغدة الدرقية
  synonyms: [thyroidectomy, إزالة الغدة الدرقية]
  impliedCodes: [E03]

- code: F03
  kinds: [condition, history]
  nameEn: Dementia
  nameAr: الخرف
  synonyms: [vascular dementia, عته, خرف الشيخوخة]

- code: F10
  kinds: [condition, history]
  nameEn: Alcohol dependence
  nameAr: إدمان الكحول
  synonyms: [alcoholism, alcoholic, alcohol use disorder, alcohol abuse, إدمان الخمر]
  impliedCodes: [alcohol]

- code: F11
  kinds: [condition, history]
  nameEn: Opioid dependence
  nameAr: إدمان المواد الأفيونية
  synonyms: [opioid addiction, opioid use disorder, heroin addiction, tramadol addiction, إدمان الترامادول, إدمان الهيروين]
  impliedCodes: [F19]

- code: F19
  kinds: [condition, history]
  nameEn: Drug dependence
  nameAr: إدمان المخدرات أو الأدوية
  synonyms: [drug addiction, drug abuse, substance abuse, substance use disorder, إدمان المخدرات, تعاطي المخدرات, إدمان الأدوية]

- code: F20
  kinds: [condition, history]
  nameEn: Schizophrenia or psychosis
  nameAr: الفصام أو الذهان
  synonyms: [schizophrenia, psychosis, الفصام, الذهان, انفصام الشخصية, الشيزوفرينيا]

- code: F31
  kinds: [condition, history]
  nameEn: Bipolar disorder
  nameAr: الاضطراب ثنائي القطب
  synonyms: [bipolar, manic depression, mania, ثنائي القطب, الهوس, الاكتئاب الهوسي, الاضطراب الوجداني ثنائي القطب]

- code: F32
  kinds: [condition, history]
  nameEn: Depression
  nameAr: الاكتئاب
  synonyms: [depressed, major depression, major depressive disorder, MDD, postpartum depression, postnatal depression, اكتئاب ما بعد الولادة]

- code: F41
  kinds: [condition, history]
  nameEn: Anxiety
  nameAr: القلق
  synonyms: [anxiety disorder, generalized anxiety disorder, generalised anxiety disorder, GAD, panic attacks, panic disorder, اضطراب القلق, القلق العام, نوبات الهلع]

- code: F42
  kinds: [condition, history]
  nameEn: Obsessive-compulsive disorder
  nameAr: الوسواس القهري
  synonyms: [OCD, الوسواس]

- code: F43.1
  kinds: [condition, history]
  nameEn: Post-traumatic stress disorder
  nameAr: اضطراب ما بعد الصدمة
  synonyms: [PTSD, كرب ما بعد الصدمة]

- code: F50
  kinds: [condition, history]
  nameEn: Eating disorder
  nameAr: اضطراب الأكل
  synonyms: [anorexia, anorexia nervosa, bulimia, فقدان الشهية العصبي, الشره العصبي, البوليميا]

- code: F51.3
  kinds: [condition, history]
  nameEn: Sleepwalking or other activity while asleep
  nameAr: المشي أو القيام بأنشطة أثناء النوم
  synonyms: [sleepwalking, sleep walking, sleep driving, somnambulism, complex sleep behavior, complex sleep behaviour, المشي أثناء النوم, السير أثناء النوم]

- code: F84
  kinds: [condition, history]
  nameEn: Autism
  nameAr: التوحد
  synonyms: [autism spectrum disorder, طيف التوحد, اضطراب طيف التوحد]

- code: F90
  kinds: [condition, history]
  nameEn: ADHD
  nameAr: فرط الحركة وتشتت الانتباه
  synonyms: [attention deficit hyperactivity disorder, فرط الحركة, تشتت الانتباه]

- code: G20
  kinds: [condition, history]
  nameEn: Parkinson's disease
  nameAr: مرض باركنسون
  synonyms: [Parkinson, Parkinson's, Parkinsons, Parkinson disease, parkinsonism, باركنسون, الشلل الرعاش]

- code: G21.0
  kinds: [condition, history]
  nameEn: Neuroleptic malignant syndrome
  nameAr: المتلازمة الخبيثة لمضادات الذهان
  synonyms: [NMS, متلازمة مضادات الذهان الخبيثة]

- code: G24.0
  kinds: [condition, history]
  nameEn: Involuntary movements caused by a medicine
  nameAr: حركات لا إرادية بسبب دواء
  synonyms: [tardive dyskinesia, drug-induced dystonia, dystonic reaction, خلل الحركة المتأخر, خلل التوتر الدوائي]

- code: G25.0
  kinds: [condition, history]
  nameEn: Essential tremor
  nameAr: الرعاش الأساسي
  synonyms: [familial tremor, الرعاش مجهول السبب]

- code: G30
  kinds: [condition, history]
  nameEn: Alzheimer's disease
  nameAr: مرض ألزهايمر
  synonyms: [Alzheimer, Alzheimer's, Alzheimers, Alzheimer disease, الزهايمر]
  impliedCodes: [F03]

- code: G35
  kinds: [condition, history]
  nameEn: Multiple sclerosis
  nameAr: التصلب المتعدد
  synonyms: [التصلب اللويحي, التصلب اللويحي المتعدد]

- code: G40
  kinds: [condition, history]
  nameEn: Epilepsy or seizures
  nameAr: الصرع أو نوبات التشنج
  synonyms: [epilepsy, epileptic, seizure, seizures, seizure disorder, fits, convulsions, الصرع, تشنجات, نوبات صرع, نوبات تشنج, كهرباء المخ, كهربا زيادة في المخ, كهرباء زائدة في المخ, شحنات كهربائية في المخ]

- code: G43
  kinds: [condition, history]
  nameEn: Migraine
  nameAr: الصداع النصفي (الشقيقة)
  synonyms: [migraines, الصداع النصفي, الشقيقة]

- code: G43.0
  kinds: [condition, history]
  nameEn: Migraine without aura
  nameAr: الصداع النصفي دون هالة
  synonyms: [الشقيقة بدون أورة, صداع نصفي بدون هالة]

- code: G43.1
  kinds: [condition, history]
  nameEn: Migraine with aura
  nameAr: الصداع النصفي المصحوب بهالة
  synonyms: [hemiplegic migraine, basilar migraine, صداع نصفي مع هالة, الشقيقة مع أورة, صداع نصفي مع أورة]

- code: G44.2
  kinds: [condition, history]
  nameEn: Tension headache
  nameAr: صداع التوتر
  synonyms: [tension-type headache, الصداع التوتري]

- code: G45
  kinds: [condition, history]
  nameEn: Mini-stroke (TIA)
  nameAr: جلطة دماغية عابرة
  synonyms: [TIA, mini stroke, ministroke, transient ischemic attack, transient ischaemic attack, جلطة عابرة, نوبة نقص تروية عابرة, نوبة إقفارية عابرة]

- code: G47.0
  kinds: [condition, history]
  nameEn: Insomnia
  nameAr: الأرق
  synonyms: [trouble sleeping, صعوبة النوم, قلة النوم]

- code: G47.3
  kinds: [condition, history]
  nameEn: Sleep apnea
  nameAr: انقطاع التنفس أثناء النوم
  synonyms: [sleep apnoea, obstructive sleep apnea, obstructive sleep apnoea, OSA, توقف التنفس أثناء النوم, انقطاع النفس النومي, الاختناق أثناء النوم]

- code: G50.0
  kinds: [condition, history]
  nameEn: Trigeminal neuralgia
  nameAr: ألم العصب ثلاثي التوائم
  synonyms: [العصب الخامس, التهاب العصب الخامس]

- code: G51.0
  kinds: [condition, history]
  nameEn: Bell's palsy
  nameAr: شلل الوجه النصفي (شلل بيل)
  synonyms: [facial palsy, العصب السابع, التهاب العصب السابع, أبو وجه]

- code: G56.0
  kinds: [condition, history]
  nameEn: Carpal tunnel syndrome
  nameAr: متلازمة النفق الرسغي
  synonyms: [carpal tunnel, النفق الرسغي, اختناق العصب الأوسط]

- code: G62
  kinds: [condition, history]
  nameEn: Nerve damage (neuropathy)
  nameAr: اعتلال الأعصاب الطرفية
  synonyms: [neuropathy, peripheral neuropathy, polyneuropathy, nerve damage, اعتلال الأعصاب, التهاب الأعصاب, التهاب الأعصاب الطرفية]

- code: G70.0
  kinds: [condition, history]
  nameEn: Myasthenia gravis
  nameAr: الوهن العضلي الوبيل
  synonyms: [myasthenia, الوهن العضلي, وهن العضلات, مياسثينيا]

- code: G71.0
  kinds: [condition, history]
  nameEn: Muscular dystrophy
  nameAr: الضمور العضلي
  synonyms: [Duchenne, Duchenne muscular dystrophy, ضمور العضلات, الحثل العضلي, دوشين]
  impliedCodes: [G72]

- code: G72
  kinds: [condition, history]
  nameEn: Muscle disease (myopathy)
  nameAr: اعتلال العضلات
  synonyms: [myopathy, muscle disease, statin myopathy, myositis, الاعتلال العضلي, التهاب العضلات]

- code: G93.2
  kinds: [condition, history]
  nameEn: Raised pressure inside the skull
  nameAr: ارتفاع الضغط داخل الجمجمة
  synonyms: [intracranial hypertension, idiopathic intracranial hypertension, raised intracranial pressure, increased intracranial pressure, IIH, pseudotumor cerebri, ارتفاع ضغط المخ, ارتفاع ضغط الدماغ, الورم الدماغي الكاذب]

- code: H04.1
  kinds: [condition, history]
  nameEn: Dry eyes
  nameAr: جفاف العين
  synonyms: [dry eye, جفاف العينين]

- code: H10
  kinds: [condition, history]
  nameEn: Conjunctivitis
  nameAr: التهاب الملتحمة
  synonyms: [pink eye, allergic conjunctivitis, الرمد, الرمد الربيعي]

- code: H18.6
  kinds: [condition, history]
  nameEn: Keratoconus
  nameAr: القرنية المخروطية
  synonyms: [تحدب القرنية]

- code: H26
  kinds: [condition, history]
  nameEn: Cataract
  nameAr: المياه البيضاء
  synonyms: [cataracts, الماء الأبيض, مية بيضا, موية بيضاء, الساد, كتاراكت]

- code: H35
  kinds: [condition, history]
  nameEn: Retinal disease
  nameAr: مرض في الشبكية
  synonyms: [retinopathy, macular degeneration, maculopathy, retinitis pigmentosa, اعتلال الشبكية, أمراض الشبكية, التنكس البقعي, التهاب الشبكية الصباغي]

- code: H36.0
  kinds: [condition, history]
  nameEn: Diabetic retinopathy
  nameAr: اعتلال الشبكية السكري
  synonyms: [diabetic eye disease, تأثر الشبكية بالسكر]
  impliedCodes: [E14, H35]

- code: H40
  kinds: [condition, history]
  nameEn: Glaucoma
  nameAr: المياه الزرقاء (الجلوكوما)
  synonyms: [high eye pressure, المياه الزرقاء, الماء الأزرق, مية زرقا, موية زرقاء, الجلوكوما, الغلوكوما, الزرق, ضغط العين, ارتفاع ضغط العين]

- code: H40.1
  kinds: [condition, history]
  nameEn: Open-angle glaucoma
  nameAr: الجلوكوما مفتوحة الزاوية
  synonyms: [الزرق مفتوح الزاوية, المياه الزرقاء مفتوحة الزاوية]

- code: H40.2
  kinds: [condition, history]
  nameEn: Angle-closure glaucoma
  nameAr: الجلوكوما مغلقة الزاوية
  synonyms: [narrow-angle glaucoma, closed-angle glaucoma, الزرق مغلق الزاوية, الجلوكوما ضيقة الزاوية, المياه الزرقاء مغلقة الزاوية]

- code: H46
  kinds: [condition, history]
  nameEn: Optic neuritis
  nameAr: التهاب العصب البصري
  synonyms: [optic nerve inflammation]
  impliedCodes: [H47.0]

- code: H47.0
  kinds: [condition, history]
  nameEn: Optic nerve damage
  nameAr: اعتلال العصب البصري
  synonyms: [optic neuropathy, NAION, ischemic optic neuropathy, ischaemic optic neuropathy, تلف العصب البصري, جلطة العصب البصري]

- code: H52.1
  kinds: [condition, history]
  nameEn: Nearsightedness
  nameAr: قصر النظر
  synonyms: [myopia, short sight, shortsightedness]

- code: H66
  kinds: [condition, history]
  nameEn: Middle ear infection
  nameAr: التهاب الأذن الوسطى
  synonyms: [ear infection, otitis media, التهاب الأذن]

- code: H81
  kinds: [condition, history]
  nameEn: Vertigo
  nameAr: الدوار الدهليزي
  synonyms: [positional vertigo, BPPV, دوار الوضعة, دوار الأذن الداخلية]
  impliedCodes: [fall-risk]

- code: H91
  kinds: [condition, history]
  nameEn: Hearing loss
  nameAr: ضعف السمع
  synonyms: [deafness, deaf, hard of hearing, فقدان السمع, الصمم]

- code: H93.1
  kinds: [condition, history]
  nameEn: Ringing in the ears (tinnitus)
  nameAr: طنين الأذن
  synonyms: [tinnitus, ringing in the ears, طنين]

- code: I05.0
  kinds: [condition, history]
  nameEn: Mitral stenosis
  nameAr: ضيق الصمام الميترالي
  synonyms: [mitral valve stenosis, تضيق الصمام التاجي, ضيق الصمام التاجي]

- code: I09
  kinds: [condition, history]
  nameEn: Rheumatic heart disease
  nameAr: روماتيزم القلب
  synonyms: [RHD, مرض القلب الروماتيزمي]

- code: I10
  kinds: [condition, history]
  nameEn: High blood pressure
  nameAr: ارتفاع ضغط الدم
  synonyms: [hypertension, hypertensive, high BP, HTN, blood pressure, BP, الضغط, ضغط الدم, ارتفاع الضغط, الضغط العالي, الضغط المرتفع, ضغط الدم المرتفع, مرض الضغط, مريض ضغط, مريضة ضغط]
  quickPickKinds: [condition]

- code: I11.0
  kinds: [condition, history]
  nameEn: Heart failure from high blood pressure
  nameAr: قصور القلب بسبب ارتفاع ضغط الدم
  synonyms: [hypertensive heart failure]
  impliedCodes: [I50, I10]

- code: I12
  kinds: [condition, history]
  nameEn: Kidney disease from high blood pressure
  nameAr: مرض الكلى بسبب ارتفاع ضغط الدم
  synonyms: [hypertensive kidney disease, hypertensive nephropathy]
  impliedCodes: [N18, I10]

- code: I20
  kinds: [condition, history]
  nameEn: Angina
  nameAr: الذبحة الصدرية
  synonyms: [angina pectoris, unstable angina, Prinzmetal angina, ذبحة]
  impliedCodes: [I25]

- code: I21
  kinds: [condition, history]
  nameEn: Heart attack
  nameAr: جلطة القلب (نوبة قلبية)
  synonyms: [myocardial infarction, MI, STEMI, NSTEMI, جلطة القلب, جلطة قلبية, جلطة في القلب, جلطة بالقلب, نوبة قلبية, أزمة قلبية, احتشاء عضلة القلب]
  impliedCodes: [I25]
  quickPickKinds: [history]

- code: I25
  kinds: [condition, history]
  nameEn: Coronary artery disease
  nameAr: مرض شرايين القلب التاجية
  synonyms: [CAD, IHD, coronary heart disease, ischemic heart disease, ischaemic heart disease, blocked heart arteries, قصور الشريان التاجي, قصور الشرايين التاجية, ضيق الشريان التاجي, ضيق شرايين القلب, انسداد شرايين القلب, مرض الشريان التاجي, نقص تروية القلب]
  quickPickKinds: [condition]

- code: I26
  kinds: [condition, history]
  nameEn: Blood clot in the lung
  nameAr: جلطة الرئة
  synonyms: [pulmonary embolism, PE, lung clot, جلطة رئوية, جلطة في الرئة, جلطة بالرئة, الانصمام الرئوي]
  impliedCodes: [I80]

- code: I27
  kinds: [condition, history]
  nameEn: Pulmonary hypertension
  nameAr: ارتفاع ضغط الشريان الرئوي
  synonyms: [pulmonary arterial hypertension, PAH, ارتفاع الضغط الرئوي, ضغط الشريان الرئوي]

- code: I34
  kinds: [condition, history]
  nameEn: Leaky or prolapsed mitral valve
  nameAr: ارتجاع الصمام الميترالي أو ارتخاؤه
  synonyms: [mitral regurgitation, mitral valve prolapse, ارتجاع الصمام الميترالي, ارتخاء الصمام الميترالي]

- code: I35.0
  kinds: [condition, history]
  nameEn: Aortic stenosis
  nameAr: ضيق الصمام الأورطي
  synonyms: [aortic valve stenosis, تضيق الصمام الأبهري, ضيق الصمام الأبهري]

- code: I42
  kinds: [condition, history]
  nameEn: Heart muscle disease (cardiomyopathy)
  nameAr: اعتلال عضلة القلب
  synonyms: [cardiomyopathy, hypertrophic cardiomyopathy, HCM, تضخم عضلة القلب]

- code: I42.0
  kinds: [condition, history]
  nameEn: Dilated cardiomyopathy
  nameAr: اعتلال عضلة القلب التوسعي
  synonyms: [DCM, تمدد عضلة القلب]
  impliedCodes: [I50]

- code: I42.1
  kinds: [condition, history]
  nameEn: Obstructive cardiomyopathy
  nameAr: اعتلال عضلة القلب الضخامي الانسدادي
  synonyms: [HOCM, hypertrophic obstructive cardiomyopathy, تضخم عضلة القلب الانسدادي]

- code: I44
  kinds: [condition, history]
  nameEn: Heart block
  nameAr: إحصار القلب (ضعف التوصيل الكهربائي)
  synonyms: [AV block, atrioventricular block, إحصار القلب, حصار القلب, الإحصار الأذيني البطيني]
  impliedCodes: [I49.8]

- code: I44.1
  kinds: [condition, history]
  nameEn: Second-degree heart block
  nameAr: إحصار القلب من الدرجة الثانية
  synonyms: [2nd degree heart block, second-degree AV block, Mobitz, Wenckebach]
  impliedCodes: [I49.8]

- code: I44.2
  kinds: [condition, history]
  nameEn: Complete heart block
  nameAr: إحصار القلب التام
  synonyms: [third-degree heart block, 3rd degree heart block, third-degree AV block, إحصار القلب من الدرجة الثالثة]
  impliedCodes: [R00.1, I49.8]

- code: I45.6
  kinds: [condition, history]
  nameEn: Wolff-Parkinson-White syndrome
  nameAr: متلازمة وولف باركنسون وايت
  synonyms: [WPW, WPW syndrome, Wolff-Parkinson-White, وولف باركنسون وايت]
  impliedCodes: [I49.8]

- code: I45.8
  kinds: [condition, history]
  nameEn: Long QT syndrome
  nameAr: متلازمة QT الطويلة
  synonyms: [long QT, LQTS, prolonged QT, QT prolongation, استطالة QT, إطالة فترة QT, متلازمة كيو تي الطويلة]
  impliedCodes: [I49.8]

- code: I47.1
  kinds: [condition, history]
  nameEn: Supraventricular tachycardia
  nameAr: تسارع القلب فوق البطيني
  synonyms: [SVT, PSVT, التسرع فوق البطيني]
  impliedCodes: [I49.8]

- code: I47.2
  kinds: [condition, history]
  nameEn: Ventricular tachycardia
  nameAr: تسارع القلب البطيني
  synonyms: [VT, V-tach, التسرع البطيني, التسارع البطيني]
  impliedCodes: [I49.8]

- code: I48
  kinds: [condition, history]
  nameEn: Atrial fibrillation or flutter
  nameAr: الرجفان الأذيني أو الرفرفة الأذينية
  synonyms: [atrial fibrillation, atrial flutter, AF, afib, a-fib, الرجفان الأذيني, الذبذبة الأذينية, الارتجاف الأذيني, الرفرفة الأذينية]
  impliedCodes: [I49.8]

- code: I49
  kinds: [condition, history]
  nameEn: Irregular heartbeat
  nameAr: عدم انتظام ضربات القلب
  synonyms: [arrhythmia, irregular heart beat, heart rhythm problem, اضطراب نظم القلب, اضطراب ضربات القلب, عدم انتظام دقات القلب, كهرباء القلب, كهربا القلب]

- code: I49.0
  kinds: [condition, history]
  nameEn: Ventricular fibrillation
  nameAr: الرجفان البطيني
  synonyms: [VF, V-fib, الذبذبة البطينية]

- code: I49.5
  kinds: [condition, history]
  nameEn: Sick sinus syndrome
  nameAr: متلازمة العقدة الجيبية المريضة
  synonyms: [sick sinus, sinus node dysfunction, ضعف العقدة الجيبية]
  impliedCodes: [R00.1, I49.8]

- code: I50
  kinds: [condition, history]
  nameEn: Heart failure
  nameAr: قصور القلب (ضعف عضلة القلب)
  synonyms: [congestive heart failure, cardiac failure, CHF, HF, HFrEF, HFpEF, weak heart, weak heart muscle, قصور القلب, فشل القلب, هبوط القلب, ضعف عضلة القلب, ضعف في عضلة القلب, فشل عضلة القلب, قصور عضلة القلب]
  quickPickKinds: [condition]

- code: I61
  kinds: [condition, history]
  nameEn: Bleeding in the brain
  nameAr: نزيف الدماغ
  synonyms: [brain hemorrhage, brain haemorrhage, brain bleed, hemorrhagic stroke, haemorrhagic stroke, intracranial hemorrhage, intracranial haemorrhage, نزيف المخ, نزيف في المخ, نزيف بالمخ, نزيف دماغي, سكتة دماغية نزفية]
  impliedCodes: [I64, R58]

- code: I63
  kinds: [condition, history]
  nameEn: Stroke caused by a clot
  nameAr: سكتة دماغية بسبب جلطة
  synonyms: [ischemic stroke, ischaemic stroke, cerebral infarction, سكتة دماغية إقفارية, احتشاء دماغي]
  impliedCodes: [I64]

- code: I64
  kinds: [condition, history]
  nameEn: Stroke
  nameAr: السكتة الدماغية
  synonyms: [CVA, brain stroke, جلطة دماغية, جلطة المخ, جلطة في المخ, جلطة بالمخ, جلطة الدماغ, جلطة في الدماغ]
  quickPickKinds: [history]

- code: I70.1
  kinds: [condition, history]
  nameEn: Narrowed kidney artery
  nameAr: ضيق الشريان الكلوي
  synonyms: [renal artery stenosis, تضيق الشريان الكلوي]

- code: I71
  kinds: [condition, history]
  nameEn: Aortic aneurysm
  nameAr: تمدد الشريان الأورطي
  synonyms: [AAA, abdominal aortic aneurysm, aortic dissection, تمدد الشريان الأبهر, أم الدم الأبهرية, تسلخ الأبهر]

- code: I73
  kinds: [condition, history]
  nameEn: Poor circulation in the limbs
  nameAr: مرض الشرايين الطرفية
  synonyms: [peripheral vascular disease, peripheral artery disease, peripheral arterial disease, PAD, PVD, claudication, قصور الدورة الدموية الطرفية, ضيق شرايين الساق, انسداد شرايين الساق]

- code: I73.0
  kinds: [condition, history]
  nameEn: Raynaud's syndrome
  nameAr: ظاهرة رينود
  synonyms: [Raynaud, Raynaud's, Raynauds, Raynaud's disease, رينود, متلازمة رينود]

- code: I80
  kinds: [condition, history]
  nameEn: Blood clot in a deep vein (DVT)
  nameAr: جلطة الأوردة العميقة
  synonyms: [DVT, deep vein thrombosis, venous thrombosis, venous thromboembolism, VTE, leg clot, blood clot in the leg, جلطة الساق, جلطة في الساق, جلطة الرجل, جلطة في الرجل, جلطة وريدية, تخثر الأوردة العميقة]
  quickPickKinds: [history]

- code: I83
  kinds: [condition, history]
  nameEn: Varicose veins
  nameAr: دوالي الساقين
  synonyms: [دوالي الساق, دوالي الرجلين]

- code: I85
  kinds: [condition, history]
  nameEn: Esophageal varices
  nameAr: دوالي المريء
  synonyms: [oesophageal varices, دوالي المرئ]
  impliedCodes: [K74, K76.9]

- code: I86.1
  kinds: [condition, history]
  nameEn: Varicocele
  nameAr: دوالي الخصية
  synonyms: [varicocelectomy, دوالي الخصيتين, عملية دوالي الخصية]

- code: I95
  kinds: [condition, history]
  nameEn: Low blood pressure
  nameAr: انخفاض ضغط الدم
  synonyms: [hypotension, low BP, orthostatic hypotension, postural hypotension, انخفاض الضغط, هبوط الضغط, الضغط المنخفض, الضغط الواطي]

- code: J00
  kinds: [condition, history]
  nameEn: Common cold
  nameAr: الزكام
  synonyms: [head cold, نزلة برد, رشح]

- code: J02
  kinds: [condition, history]
  nameEn: Sore throat
  nameAr: التهاب الحلق
  synonyms: [pharyngitis, throat infection, احتقان الحلق, التهاب البلعوم]

- code: J03
  kinds: [condition, history]
  nameEn: Tonsillitis
  nameAr: التهاب اللوزتين
  synonyms: [tonsil infection, التهاب اللوز]

- code: J11
  kinds: [condition, history]
  nameEn: Flu
  nameAr: الإنفلونزا
  synonyms: [influenza, الأنفلونزا الموسمية]

- code: J18
  kinds: [condition, history]
  nameEn: Pneumonia
  nameAr: الالتهاب الرئوي
  synonyms: [التهاب الرئة, ذات الرئة]

- code: J20
  kinds: [condition, history]
  nameEn: Acute bronchitis
  nameAr: التهاب الشعب الهوائية الحاد
  synonyms: [نزلة شعبية, نزلة شعبية حادة]

- code: J30
  kinds: [condition, history]
  nameEn: Hay fever (allergic rhinitis)
  nameAr: حساسية الأنف
  synonyms: [hay fever, hayfever, allergic rhinitis, التهاب الأنف التحسسي, حساسية الجيوب الأنفية]

- code: J32
  kinds: [condition, history]
  nameEn: Sinusitis
  nameAr: التهاب الجيوب الأنفية
  synonyms: [chronic sinusitis, sinus infection, الجيوب الأنفية]

- code: J34.2
  kinds: [condition, history]
  nameEn: Deviated nasal septum
  nameAr: انحراف الحاجز الأنفي
  synonyms: [deviated septum, septoplasty, اعوجاج الحاجز الأنفي]

- code: J35
  kinds: [condition, history]
  nameEn: Tonsil or adenoid problems or surgery
  nameAr: مشكلات اللوزتين أو اللحمية أو استئصالها
  synonyms: [tonsillectomy, tonsils removed, adenoidectomy, adenoids, enlarged tonsils, استئصال اللوزتين, استئصال اللوز, عملية اللوز, تضخم اللوزتين, استئصال اللحمية]

- code: J44
  kinds: [condition, history]
  nameEn: COPD
  nameAr: الانسداد الرئوي المزمن
  synonyms: [chronic obstructive pulmonary disease, emphysema, chronic bronchitis, السدة الرئوية, السدة الرئوية المزمنة, مرض الانسداد الرئوي المزمن, انتفاخ الرئة, التهاب الشعب الهوائية المزمن]

- code: J45
  kinds: [condition, history]
  nameEn: Asthma
  nameAr: الربو
  synonyms: [asthmatic, bronchial asthma, bronchospasm, aspirin-sensitive asthma, الربو الشعبي, حساسية الصدر, حساسية صدرية, حساسية على الصدر, حساسية في الصدر, أزمة ربو, الأزمة الصدرية]
  quickPickKinds: [condition]

- code: J84
  kinds: [condition, history]
  nameEn: Lung fibrosis
  nameAr: تليف الرئة
  synonyms: [pulmonary fibrosis, interstitial lung disease, ILD, IPF, التليف الرئوي, مرض الرئة الخلالي]

- code: J96
  kinds: [condition, history]
  nameEn: Respiratory failure
  nameAr: الفشل التنفسي
  synonyms: [respiratory depression, respiratory insufficiency, فشل التنفس, القصور التنفسي]

- code: K02
  kinds: [condition, history]
  nameEn: Tooth decay
  nameAr: تسوس الأسنان
  synonyms: [dental caries, cavities, تسوس]

- code: K05
  kinds: [condition, history]
  nameEn: Gum disease
  nameAr: أمراض اللثة
  synonyms: [gingivitis, periodontitis, التهاب اللثة]

- code: K21
  kinds: [condition, history]
  nameEn: Acid reflux
  nameAr: ارتجاع المريء
  synonyms: [reflux, GERD, GORD, heartburn, gastroesophageal reflux, ارتجاع المرئ, الارتجاع المعدي المريئي, حموضة المعدة, الحموضة, حرقة المعدة, حرقان المعدة]

- code: K22
  kinds: [condition, history]
  nameEn: Narrowed esophagus or achalasia
  nameAr: تضيق المريء أو تعذر ارتخائه
  synonyms: [achalasia, esophageal stricture, oesophageal stricture, ضيق المريء, تضيق المريء, الأكاليزيا, تعذر ارتخاء المريء]

- code: K25
  kinds: [condition, history]
  nameEn: Stomach ulcer
  nameAr: قرحة المعدة
  synonyms: [gastric ulcer, قرحة في المعدة, قرحة بالمعدة]
  impliedCodes: [K27]

- code: K26
  kinds: [condition, history]
  nameEn: Duodenal ulcer
  nameAr: قرحة الاثني عشر
  synonyms: [قرحة الاثنا عشر, قرحة الاتناشر]
  impliedCodes: [K27]

- code: K27
  kinds: [condition, history]
  nameEn: Stomach or duodenal ulcer
  nameAr: قرحة المعدة أو الاثني عشر
  synonyms: [peptic ulcer, peptic ulcer disease, PUD, ulcer, قرحة هضمية, قرحة]
  quickPickKinds: [history]

- code: K27.4
  kinds: [condition, history]
  nameEn: Bleeding ulcer
  nameAr: قرحة هضمية نازفة
  synonyms: [bleeding stomach ulcer, bleeding peptic ulcer, قرحة نازفة, قرحة معدة نازفة]
  impliedCodes: [K92.2, R58]

- code: K29
  kinds: [condition, history]
  nameEn: Gastritis
  nameAr: التهاب المعدة
  synonyms: [stomach inflammation, التهاب جدار المعدة, التهاب في المعدة]

- code: K30
  kinds: [condition, history]
  nameEn: Indigestion
  nameAr: عسر الهضم
  synonyms: [dyspepsia, سوء الهضم]

- code: K31.8
  kinds: [condition, history]
  nameEn: Slow stomach emptying (gastroparesis)
  nameAr: كسل المعدة (خزل المعدة)
  synonyms: [gastroparesis, delayed gastric emptying, كسل المعدة, خزل المعدة, شلل المعدة, بطء إفراغ المعدة]

- code: K37
  kinds: [condition, history]
  nameEn: Appendicitis or appendix removed
  nameAr: التهاب الزائدة الدودية أو استئصالها
  synonyms: [appendicitis, appendectomy, appendicectomy, appendix removal, appendix removed, appendix surgery, الزائدة, الزايدة, الزائدة الدودية, التهاب الزائدة الدودية, استئصال الزائدة, استئصال الزائدة الدودية, عملية الزائدة, عملية الزايدة]

- code: K44
  kinds: [condition, history]
  nameEn: Hiatal hernia
  nameAr: فتق الحجاب الحاجز
  synonyms: [hiatus hernia, فتق حجابي]
  impliedCodes: [K21]

- code: K46
  kinds: [condition, history]
  nameEn: Abdominal hernia
  nameAr: فتق في البطن
  synonyms: [hernia, hernia repair, hernia surgery, inguinal hernia, umbilical hernia, فتق, فتاق, عملية فتق, فتق إربي, فتق سري]

- code: K50
  kinds: [condition, history]
  nameEn: Crohn's disease
  nameAr: مرض كرون
  synonyms: [Crohn, Crohn's, Crohns, Crohn disease, كرون, كرونز, داء كرون]

- code: K51
  kinds: [condition, history]
  nameEn: Ulcerative colitis
  nameAr: التهاب القولون التقرحي
  synonyms: [UC, القولون التقرحي, تقرح القولون]

- code: K52.3
  kinds: [condition, history]
  nameEn: Inflammatory bowel disease, type not known
  nameAr: داء الأمعاء الالتهابي غير محدد النوع
  synonyms: [inflammatory bowel disease, IBD, indeterminate colitis, داء الأمعاء الالتهابي, مرض التهاب الأمعاء]
  impliedCodes: [K50, K51]

- code: K56
  kinds: [condition, history]
  nameEn: Bowel obstruction
  nameAr: انسداد الأمعاء
  synonyms: [intestinal obstruction, ileus, paralytic ileus, blocked bowel, انسداد معوي, شلل الأمعاء]

- code: K58
  kinds: [condition, history]
  nameEn: Irritable bowel syndrome
  nameAr: القولون العصبي
  synonyms: [IBS, irritable bowel, متلازمة القولون العصبي, تهيج القولون]

- code: K59.0
  kinds: [condition, history]
  nameEn: Constipation
  nameAr: الإمساك
  synonyms: [chronic constipation, إمساك مزمن]

- code: K60
  kinds: [condition, history]
  nameEn: Anal fissure or fistula
  nameAr: شرخ أو ناسور شرجي
  synonyms: [anal fissure, anal fistula, شرخ شرجي, الشق الشرجي, ناسور شرجي]

- code: K64
  kinds: [condition, history]
  nameEn: Hemorrhoids
  nameAr: البواسير
  synonyms: [haemorrhoids, piles]

- code: K70
  kinds: [condition, history]
  nameEn: Alcohol-related liver disease
  nameAr: مرض الكبد الكحولي
  synonyms: [alcoholic liver disease, alcoholic hepatitis, التهاب الكبد الكحولي]
  impliedCodes: [K76.9]

- code: K70.3
  kinds: [condition, history]
  nameEn: Alcohol-related cirrhosis
  nameAr: تليف الكبد الكحولي
  synonyms: [alcoholic cirrhosis, تشمع الكبد الكحولي]
  impliedCodes: [K74, K76.9]

- code: K71
  kinds: [condition, history]
  nameEn: Liver damage caused by a medicine
  nameAr: تضرر الكبد بسبب دواء
  synonyms: [drug-induced liver injury, DILI, drug-induced hepatitis, التهاب الكبد الدوائي, تسمم الكبد الدوائي]
  impliedCodes: [K76.9]

- code: K72
  kinds: [condition, history]
  nameEn: Liver failure
  nameAr: الفشل الكبدي
  synonyms: [hepatic failure, severe liver disease, severe hepatic impairment, hepatic encephalopathy, فشل الكبد, غيبوبة كبدية, الاعتلال الدماغي الكبدي]
  impliedCodes: [K76.9]

- code: K74
  kinds: [condition, history]
  nameEn: Liver cirrhosis or fibrosis
  nameAr: تليف الكبد
  synonyms: [cirrhosis, liver cirrhosis, liver fibrosis, تشمع الكبد, تليف كبدي, تليف في الكبد, تليف بالكبد]
  impliedCodes: [K76.9]

- code: K75.4
  kinds: [condition, history]
  nameEn: Autoimmune hepatitis
  nameAr: التهاب الكبد المناعي
  synonyms: [التهاب الكبد المناعي الذاتي, الكبد المناعي]
  impliedCodes: [K76.9]

- code: K76.0
  kinds: [condition, history]
  nameEn: Fatty liver
  nameAr: الكبد الدهني
  synonyms: [fatty liver disease, NAFLD, NASH, MASLD, دهون الكبد, دهون على الكبد, تشحم الكبد]
  impliedCodes: [K76.9]

- code: K76.9
  kinds: [condition, history, riskFactor]
  nameEn: Liver disease
  nameAr: مرض الكبد
  synonyms: [liver, liver problem, liver problems, chronic liver disease, hepatic impairment, hepatitis, الكبد, أمراض الكبد, مرض في الكبد, مريض كبد, مشاكل الكبد, مشاكل في الكبد, قصور الكبد, قصور وظائف الكبد, التهاب الكبد]
  quickPickKinds: [riskFactor]

- code: K80
  kinds: [condition, history]
  nameEn: Gallstones
  nameAr: حصى المرارة
  synonyms: [gall stones, cholelithiasis, حصوات المرارة, حصوة المرارة, حصوة في المرارة, حصاوي المرارة]

- code: K83.1
  kinds: [condition, history]
  nameEn: Blocked bile duct
  nameAr: انسداد القناة المرارية
  synonyms: [bile duct obstruction, biliary obstruction, cholestasis, obstructive jaundice, انسداد القناة الصفراوية, انسداد القنوات المرارية, الركود الصفراوي]
  impliedCodes: [K76.9]

- code: K85
  kinds: [condition, history]
  nameEn: Pancreatitis
  nameAr: التهاب البنكرياس
  synonyms: [acute pancreatitis, التهاب البنكرياس الحاد]

- code: K86.1
  kinds: [condition, history]
  nameEn: Chronic pancreatitis
  nameAr: التهاب البنكرياس المزمن
  impliedCodes: [K85]

- code: K90.0
  kinds: [condition, history]
  nameEn: Celiac disease
  nameAr: الداء البطني (السيلياك)
  synonyms: [celiac, coeliac, coeliac disease, السيلياك, مرض السيلياك, الداء البطني, الداء الزلاقي]

- code: K92.2
  kinds: [condition, history]
  nameEn: Stomach or bowel bleeding
  nameAr: نزيف المعدة أو الأمعاء
  synonyms: [GI bleed, GI bleeding, gastrointestinal bleeding, stomach bleeding, bowel bleeding, نزيف المعدة, نزيف في المعدة, نزيف الأمعاء, نزيف الجهاز الهضمي, نزيف هضمي]
  impliedCodes: [R58]
  quickPickKinds: [history]

- code: L05
  kinds: [condition, history]
  nameEn: Pilonidal sinus
  nameAr: الناسور العصعصي
  synonyms: [pilonidal cyst, كيس الشعر]

- code: L20
  kinds: [condition, history]
  nameEn: Eczema
  nameAr: الإكزيما
  synonyms: [atopic dermatitis, التهاب الجلد التأتبي]

- code: L21
  kinds: [condition, history]
  nameEn: Dandruff or seborrheic dermatitis
  nameAr: قشرة الرأس أو التهاب الجلد الدهني
  synonyms: [dandruff, seborrheic dermatitis, seborrhoeic dermatitis, قشرة الرأس, قشرة الشعر, الإكزيما الدهنية]

- code: L40
  kinds: [condition, history]
  nameEn: Psoriasis
  nameAr: الصدفية
  synonyms: [psoriatic arthritis, التهاب المفاصل الصدفي]

- code: L50
  kinds: [condition, history]
  nameEn: Hives
  nameAr: الشرى (الأرتيكاريا)
  synonyms: [urticaria, الشرى, الأرتيكاريا, الأرتكاريا]

- code: L51
  kinds: [condition, history]
  nameEn: Stevens-Johnson syndrome or toxic epidermal necrolysis
  nameAr: متلازمة ستيفنز جونسون أو تقشر الجلد السمي
  synonyms: [Stevens-Johnson syndrome, Stevens-Johnson, SJS, toxic epidermal necrolysis, متلازمة ستيفنز جونسون, ستيفنز جونسون, ستيفن جونسون, تقشر الأنسجة المتموتة البشروية التسممي]

- code: L63
  kinds: [condition, history]
  nameEn: Alopecia areata
  nameAr: الثعلبة
  synonyms: [داء الثعلبة]

- code: L65
  kinds: [condition, history]
  nameEn: Hair loss
  nameAr: تساقط الشعر
  synonyms: [hair thinning, سقوط الشعر]

- code: L70
  kinds: [condition, history]
  nameEn: Acne
  nameAr: حب الشباب
  synonyms: [acne vulgaris, حبوب الشباب]

- code: L71
  kinds: [condition, history]
  nameEn: Rosacea
  nameAr: الوردية
  synonyms: [acne rosacea, العد الوردي]

- code: L80
  kinds: [condition, history]
  nameEn: Vitiligo
  nameAr: البهاق

- code: M06
  kinds: [condition, history]
  nameEn: Rheumatoid arthritis
  nameAr: التهاب المفاصل الروماتويدي
  synonyms: [RA, rheumatoid, الروماتويد, الروماتويد المفصلي]

- code: M10
  kinds: [condition, history]
  nameEn: Gout
  nameAr: النقرس
  synonyms: [gouty arthritis, داء الملوك]

- code: M19
  kinds: [condition, history]
  nameEn: Osteoarthritis
  nameAr: خشونة المفاصل
  synonyms: [OA, knee osteoarthritis, الخشونة, خشونة الركبة, احتكاك الركبة, الفصال العظمي]

- code: M32
  kinds: [condition, history]
  nameEn: Lupus
  nameAr: الذئبة الحمراء
  synonyms: [SLE, systemic lupus erythematosus, الذئبة, الذئبة الحمامية الجهازية]

- code: M32.1
  kinds: [condition, history]
  nameEn: Lupus affecting the kidneys
  nameAr: التهاب الكلى الذئبي
  synonyms: [lupus nephritis, الذئبة الكلوية]
  impliedCodes: [N18]

- code: M41
  kinds: [condition, history]
  nameEn: Scoliosis
  nameAr: انحناء العمود الفقري (الجنف)
  synonyms: [curved spine, الجنف, اعوجاج العمود الفقري]

- code: M45
  kinds: [condition, history]
  nameEn: Ankylosing spondylitis
  nameAr: التهاب الفقار اللاصق
  synonyms: [التهاب الفقار المقسط, تيبس العمود الفقري]

- code: M51
  kinds: [condition, history]
  nameEn: Slipped disc
  nameAr: الانزلاق الغضروفي
  synonyms: [herniated disc, slipped disk, herniated disk, disc prolapse, الديسك, الغضروف]

- code: M54.2
  kinds: [condition, history]
  nameEn: Neck pain
  nameAr: ألم الرقبة
  synonyms: [cervicalgia, آلام الرقبة]

- code: M54.3
  kinds: [condition, history]
  nameEn: Sciatica
  nameAr: عرق النسا
  synonyms: [sciatic pain, ألم العصب الوركي]

- code: M54.5
  kinds: [condition, history]
  nameEn: Low back pain
  nameAr: ألم أسفل الظهر
  synonyms: [lower back pain, lumbago, آلام أسفل الظهر]

- code: M62.8
  kinds: [condition, history]
  nameEn: Muscle breakdown (rhabdomyolysis)
  nameAr: انحلال العضلات
  synonyms: [rhabdomyolysis, rhabdo, انحلال الربيدات, تكسر العضلات]
  impliedCodes: [G72]

- code: M72.2
  kinds: [condition, history]
  nameEn: Plantar fasciitis
  nameAr: التهاب اللفافة الأخمصية
  synonyms: [heel spur, الشوكة العظمية, مسمار الكعب]

- code: M75.0
  kinds: [condition, history]
  nameEn: Frozen shoulder
  nameAr: الكتف المتجمدة
  synonyms: [adhesive capsulitis, تيبس الكتف]

- code: M77.9
  kinds: [condition, history]
  nameEn: Tendon inflammation or tear
  nameAr: التهاب الأوتار أو تمزقها
  synonyms: [tendinitis, tendonitis, tendinopathy, tendon rupture, tendon disorder, Achilles tendinitis, التهاب الأوتار, التهاب الوتر, تمزق الوتر, قطع وتر أكيلس]

- code: M79.7
  kinds: [condition, history]
  nameEn: Fibromyalgia
  nameAr: الألم العضلي الليفي
  synonyms: [فيبروميالجيا]

- code: M81
  kinds: [condition, history]
  nameEn: Osteoporosis
  nameAr: هشاشة العظام
  synonyms: [ترقق العظام, الهشاشة]

- code: M85.8
  kinds: [condition, history]
  nameEn: Low bone density (osteopenia)
  nameAr: نقص كثافة العظام
  synonyms: [osteopenia, low bone density, قلة العظم]
  impliedCodes: [M81]

- code: N04
  kinds: [condition, history]
  nameEn: Nephrotic syndrome
  nameAr: المتلازمة الكلوية
  synonyms: [المتلازمة النفروزية, التناذر الكلوي]
  impliedCodes: [N18]

- code: N17
  kinds: [condition, history]
  nameEn: Acute kidney injury
  nameAr: القصور الكلوي الحاد
  synonyms: [AKI, acute kidney failure, acute renal failure, فشل كلوي حاد, إصابة الكلى الحادة]
  impliedCodes: [N18]

- code: N18
  kinds: [condition, history, riskFactor]
  nameEn: Kidney disease
  nameAr: مرض الكلى
  synonyms: [chronic kidney disease, CKD, kidney, kidney problem, kidney problems, renal disease, renal impairment, renal insufficiency, weak kidneys, الكلى, أمراض الكلى, مرض الكلى المزمن, مرض في الكلى, مريض كلى, قصور كلوي, قصور الكلى, قصور كلوي مزمن, قصور وظائف الكلى, ضعف الكلى, ضعف وظائف الكلى, مشاكل الكلى, مشاكل في الكلى]
  quickPickKinds: [riskFactor]

- code: N18.1
  kinds: [condition, history]
  nameEn: Kidney disease, stage 1
  nameAr: مرض الكلى، المرحلة 1
  synonyms: [CKD 1, CKD1, CKD stage 1, stage 1 CKD, stage 1 kidney disease, chronic kidney disease stage 1, مرض الكلى المرحلة الأولى, قصور كلوي المرحلة الأولى]

- code: N18.2
  kinds: [condition, history]
  nameEn: Kidney disease, stage 2
  nameAr: مرض الكلى، المرحلة 2
  synonyms: [CKD 2, CKD2, CKD stage 2, stage 2 CKD, stage 2 kidney disease, chronic kidney disease stage 2, مرض الكلى المرحلة الثانية, قصور كلوي المرحلة الثانية]

- code: N18.3
  kinds: [condition, history]
  nameEn: Kidney disease, stage 3
  nameAr: مرض الكلى، المرحلة 3
  synonyms: [CKD 3, CKD3, CKD 3a, CKD 3b, CKD stage 3, stage 3 CKD, stage 3 kidney disease, chronic kidney disease stage 3, مرض الكلى المرحلة الثالثة, قصور كلوي المرحلة الثالثة]

- code: N18.4
  kinds: [condition, history]
  nameEn: Kidney disease, stage 4
  nameAr: مرض الكلى، المرحلة 4
  synonyms: [CKD 4, CKD4, CKD stage 4, stage 4 CKD, stage 4 kidney disease, chronic kidney disease stage 4, مرض الكلى المرحلة الرابعة, قصور كلوي المرحلة الرابعة]

- code: N18.5
  kinds: [condition, history]
  nameEn: Kidney disease, stage 5
  nameAr: مرض الكلى، المرحلة 5
  synonyms: [CKD 5, CKD5, CKD stage 5, stage 5 CKD, stage 5 kidney disease, chronic kidney disease stage 5, end-stage kidney disease, end-stage renal disease, ESRD, ESKD, مرض الكلى المرحلة الخامسة, قصور كلوي المرحلة الخامسة, فشل كلوي نهائي]

- code: N19
  kinds: [condition, history]
  nameEn: Kidney failure
  nameAr: الفشل الكلوي
  synonyms: [renal failure, chronic kidney failure, chronic renal failure, فشل الكلى, فشل كلوي مزمن, فشل في الكلى]
  impliedCodes: [N18.5]

- code: N20
  kinds: [condition, history]
  nameEn: Kidney stones
  nameAr: حصى الكلى
  synonyms: [kidney stone, renal stones, nephrolithiasis, حصوات الكلى, حصوة الكلى, حصوة في الكلى, حصاوي الكلى]

- code: N32.8
  kinds: [condition, history]
  nameEn: Overactive bladder
  nameAr: فرط نشاط المثانة
  synonyms: [OAB, المثانة النشطة]

- code: N39.0
  kinds: [condition, history]
  nameEn: Urinary tract infection
  nameAr: التهاب المسالك البولية
  synonyms: [UTI, urine infection, urinary infection, bladder infection, cystitis, التهاب البول, التهاب مجرى البول, التهاب المثانة, صديد البول]

- code: N40
  kinds: [condition, history]
  nameEn: Enlarged prostate
  nameAr: تضخم البروستاتا
  synonyms: [BPH, benign prostatic hyperplasia, prostate enlargement, تضخم البروستات, تضخم البروستاتا الحميد]

- code: N48.3
  kinds: [condition, history]
  nameEn: Prolonged painful erection (priapism)
  nameAr: انتصاب مؤلم مستمر (القساح)
  synonyms: [priapism, القساح, الانتصاب المستمر]

- code: N48.4
  kinds: [condition, history]
  nameEn: Erectile dysfunction
  nameAr: ضعف الانتصاب
  synonyms: [impotence, الضعف الجنسي, العجز الجنسي]

- code: N80
  kinds: [condition, history]
  nameEn: Endometriosis
  nameAr: بطانة الرحم المهاجرة
  synonyms: [الانتباذ البطاني الرحمي]

- code: N83.2
  kinds: [condition, history]
  nameEn: Ovarian cyst
  nameAr: كيس على المبيض
  synonyms: [ovarian cysts, كيس المبيض]

- code: N93
  kinds: [condition, history]
  nameEn: Unexplained vaginal bleeding
  nameAr: نزيف مهبلي غير معروف السبب
  synonyms: [vaginal bleeding, abnormal uterine bleeding, نزيف مهبلي, نزيف رحمي, نزيف الرحم]

- code: N94.6
  kinds: [condition, history]
  nameEn: Period pain
  nameAr: آلام الدورة الشهرية
  synonyms: [dysmenorrhea, dysmenorrhoea, menstrual cramps, عسر الطمث, ألم الدورة]

- code: N95.1
  kinds: [condition, history]
  nameEn: Menopause
  nameAr: انقطاع الطمث
  synonyms: [menopausal symptoms, سن اليأس, سن الأمل]

- code: N97
  kinds: [condition, history]
  nameEn: Female infertility
  nameAr: تأخر الحمل
  synonyms: [trouble conceiving, العقم عند النساء]
  impliedCodes: [planning-pregnancy]

- code: O03
  kinds: [history]
  nameEn: Past miscarriage
  nameAr: إجهاض سابق
  synonyms: [miscarriage, previous miscarriage, إجهاض, إسقاط الحمل]

- code: O13
  kinds: [condition]
  nameEn: High blood pressure in pregnancy
  nameAr: ارتفاع ضغط الدم أثناء الحمل
  synonyms: [gestational hypertension, pregnancy-induced hypertension, ضغط الحمل]
  impliedCodes: [Z33, I10]

- code: O14
  kinds: [condition]
  nameEn: Pre-eclampsia
  nameAr: تسمم الحمل
  synonyms: [preeclampsia, مقدمات الارتعاج, ما قبل تسمم الحمل]
  impliedCodes: [Z33, I10]

- code: O24.4
  kinds: [condition]
  nameEn: Gestational diabetes
  nameAr: سكري الحمل
  synonyms: [GDM, pregnancy diabetes, سكر الحمل]
  impliedCodes: [Z33, E14]

- code: O82
  kinds: [history]
  nameEn: Cesarean section
  nameAr: ولادة قيصرية
  synonyms: [caesarean section, cesarean, caesarean, C-section, قيصرية, عملية قيصرية]

- code: Q61.3
  kinds: [condition, history]
  nameEn: Polycystic kidney disease
  nameAr: تكيس الكلى
  synonyms: [PKD, polycystic kidneys, الكلى متعددة الكيسات]
  impliedCodes: [N18]

- code: R00.1
  kinds: [condition, history]
  nameEn: Slow heartbeat
  nameAr: بطء ضربات القلب
  synonyms: [bradycardia, slow heart rate, slow pulse, بطء القلب, بطء النبض, بطء دقات القلب]
  impliedCodes: [I49.8]

- code: R17
  kinds: [condition, history]
  nameEn: Jaundice
  nameAr: اليرقان
  synonyms: [الصفراء, الصفار, أبو صفار]
  impliedCodes: [K76.9]

- code: R33
  kinds: [condition, history]
  nameEn: Urinary retention
  nameAr: احتباس البول
  synonyms: [urine retention, حصر البول, احتباس بولي]

- code: R34
  kinds: [condition, history]
  nameEn: Little or no urine (anuria)
  nameAr: انقطاع البول أو قلته الشديدة
  synonyms: [anuria, oliguria, انقطاع البول, قلة البول]
  impliedCodes: [N17, N18]

- code: R45.8
  kinds: [condition, history]
  nameEn: Suicidal thoughts
  nameAr: أفكار انتحارية
  synonyms: [suicidal, suicidal ideation, التفكير في الانتحار, ميول انتحارية]

- code: R57.0
  kinds: [condition, history]
  nameEn: Cardiogenic shock
  nameAr: الصدمة القلبية
  synonyms: [صدمة قلبية المنشأ]
  impliedCodes: [I50, I95]

- code: R58
  kinds: [condition, history]
  nameEn: Active bleeding
  nameAr: نزيف مستمر
  synonyms: [bleeding, hemorrhage, haemorrhage, نزيف, نزف, نزيف نشط]

- code: R73.0
  kinds: [condition, history]
  nameEn: Prediabetes
  nameAr: ما قبل السكري
  synonyms: [pre-diabetes, borderline diabetes, impaired glucose tolerance, مقدمات السكري, ما قبل السكر, مرحلة ما قبل السكري]

- code: R74.0
  kinds: [condition, history]
  nameEn: High liver enzymes
  nameAr: ارتفاع إنزيمات الكبد
  synonyms: [elevated liver enzymes, raised liver enzymes, ارتفاع وظائف الكبد]
  impliedCodes: [K76.9]

- code: S06
  kinds: [condition, history]
  nameEn: Head injury
  nameAr: إصابة في الرأس
  synonyms: [brain injury, traumatic brain injury, TBI, concussion, head trauma, إصابة الرأس, إصابة الدماغ, ارتجاج المخ, ارتجاج في المخ]

- code: T78.3
  kinds: [condition, history]
  nameEn: Swelling of the face or throat (angioedema)
  nameAr: تورم الوجه أو الحلق (وذمة وعائية)
  synonyms: [angioedema, angio-oedema, angiooedema, angioneurotic edema, الوذمة الوعائية, التورم الوعائي, وذمة كوينكه]
  quickPickKinds: [history]

- code: U07.1
  kinds: [condition, history]
  nameEn: COVID-19
  nameAr: كوفيد-19
  synonyms: [COVID, coronavirus, corona, كورونا, كوفيد]

- code: Z33
  kinds: [condition, riskFactor]
  nameEn: Pregnancy
  nameAr: الحمل
  synonyms: [pregnant, I am pregnant, I'm pregnant, first trimester, second trimester, third trimester, حامل, أنا حامل, حبلى, حوامل]
  quickPickKinds: [riskFactor]

- code: Z39.1
  kinds: [condition, riskFactor]
  nameEn: Breastfeeding
  nameAr: الرضاعة الطبيعية
  synonyms: [breast feeding, nursing, lactating, lactation, الرضاعة, مرضع, مرضعة, أرضع, برضع, الإرضاع]
  quickPickKinds: [riskFactor]

- code: Z51.1
  kinds: [condition, history]
  nameEn: Chemotherapy
  nameAr: العلاج الكيميائي
  synonyms: [chemo, on chemotherapy, الكيماوي, العلاج الكيماوي]
  impliedCodes: [C80, D84.9]

- code: Z87.5
  kinds: [history]
  nameEn: Complication in a past pregnancy
  nameAr: مضاعفات في حمل سابق
  synonyms: [previous gestational diabetes, previous pre-eclampsia, previous preeclampsia, سكر حمل سابق, سكري حمل سابق, تسمم حمل سابق]

- code: Z90.1
  kinds: [history]
  nameEn: Breast removed
  nameAr: استئصال الثدي
  synonyms: [mastectomy, إزالة الثدي]
  impliedCodes: [C50, C80]

- code: Z90.4
  kinds: [history]
  nameEn: Gallbladder removed
  nameAr: استئصال المرارة
  synonyms: [gallbladder removal, gall bladder removal, gallbladder surgery, cholecystectomy, إزالة المرارة, عملية المرارة, شيل المرارة]
  impliedCodes: [K80]

- code: Z90.5
  kinds: [condition, history]
  nameEn: One kidney removed
  nameAr: استئصال إحدى الكليتين
  synonyms: [nephrectomy, one kidney, single kidney, كلية واحدة, استئصال الكلية]
  impliedCodes: [N18]

- code: Z90.7
  kinds: [condition, history]
  nameEn: Uterus removed
  nameAr: استئصال الرحم
  synonyms: [hysterectomy, womb removed, إزالة الرحم]

- code: Z91.5
  kinds: [condition, history]
  nameEn: Self-harm or suicide attempt
  nameAr: إيذاء النفس أو محاولة انتحار
  synonyms: [self-harm, suicide attempt, إيذاء النفس, محاولة انتحار]
  impliedCodes: [R45.8]

- code: Z94
  kinds: [condition, history]
  nameEn: Organ transplant
  nameAr: زراعة عضو
  synonyms: [transplant, transplant recipient, زراعة أعضاء, زرع عضو]
  impliedCodes: [D84.9]

- code: Z94.0
  kinds: [condition, history]
  nameEn: Kidney transplant
  nameAr: زراعة الكلى
  synonyms: [renal transplant, زراعة كلية, زرع كلى, زرع كلية]
  impliedCodes: [N18, D84.9]

- code: Z94.4
  kinds: [condition, history]
  nameEn: Liver transplant
  nameAr: زراعة الكبد
  synonyms: [زرع كبد]
  impliedCodes: [K76.9, D84.9]

- code: Z95.0
  kinds: [condition, history]
  nameEn: Pacemaker
  nameAr: جهاز تنظيم ضربات القلب
  synonyms: [heart pacemaker, منظم ضربات القلب, بطارية القلب]
  impliedCodes: [I49.8]

- code: Z95.1
  kinds: [condition, history]
  nameEn: Heart bypass surgery
  nameAr: جراحة تحويل مسار شرايين القلب
  synonyms: [CABG, heart bypass, coronary bypass, coronary artery bypass graft, ترقيع الشرايين التاجية, تغيير شرايين القلب, المجازة التاجية]
  impliedCodes: [I25]

- code: Z95.2
  kinds: [condition, history]
  nameEn: Mechanical heart valve
  nameAr: صمام قلب ميكانيكي
  synonyms: [mechanical valve, metal heart valve, artificial heart valve, prosthetic heart valve, صمام ميكانيكي, صمام معدني, صمام صناعي, صمام قلب صناعي]

- code: Z95.5
  kinds: [condition, history]
  nameEn: Heart stent
  nameAr: دعامة القلب
  synonyms: [coronary stent, cardiac stent, PCI, دعامات القلب, دعامة في القلب, دعامة قلبية]
  impliedCodes: [I25]

- code: Z96.1
  kinds: [history]
  nameEn: Lens implant after cataract surgery
  nameAr: زراعة عدسة بعد عملية الماء الأبيض
  synonyms: [lens implant, intraocular lens, زراعة عدسة]

- code: Z96.6
  kinds: [condition, history]
  nameEn: Joint replacement
  nameAr: تبديل مفصل
  synonyms: [knee replacement, hip replacement, artificial joint, مفصل صناعي, تغيير مفصل الركبة, تبديل مفصل الركبة, تغيير مفصل الورك]

- code: Z98.8
  kinds: [condition, history]
  nameEn: Weight-loss surgery
  nameAr: جراحة إنقاص الوزن
  synonyms: [bariatric surgery, gastric sleeve, sleeve gastrectomy, gastric bypass, التكميم, تكميم المعدة, عملية تكميم, تحويل مسار المعدة, جراحة السمنة, قص المعدة]

- code: Z99.2
  kinds: [condition, history]
  nameEn: Dialysis
  nameAr: غسيل الكلى
  synonyms: [on dialysis, kidney dialysis, hemodialysis, haemodialysis, peritoneal dialysis, الغسيل الكلوي, الغسيل البريتوني, الديلزة]
  impliedCodes: [N18.5]

- code: J46
  kinds: [condition, history]
  nameEn: Severe asthma attack
  nameAr: نوبة ربو شديدة
  synonyms: [status asthmaticus, acute severe asthma]
  impliedCodes: [J45]

- code: K57
  kinds: [condition, history]
  nameEn: Diverticular disease
  nameAr: داء الرتوج
  synonyms: [diverticulitis, diverticulosis, التهاب الرتوج]

- code: I40
  kinds: [condition, history]
  nameEn: Inflamed heart muscle
  nameAr: التهاب عضلة القلب
  synonyms: [myocarditis]

- code: I42.5
  kinds: [condition, history]
  nameEn: Restrictive cardiomyopathy
  nameAr: اعتلال عضلة القلب المقيِّد

- code: I42.2
  kinds: [condition, history]
  nameEn: Hypertrophic cardiomyopathy without obstruction
  nameAr: اعتلال عضلة القلب الضخامي غير الانسدادي

- code: I33
  kinds: [condition, history]
  nameEn: Heart valve infection
  nameAr: التهاب شغاف القلب
  synonyms: [endocarditis]

- code: D13.4
  kinds: [condition, history]
  nameEn: Benign liver tumor
  nameAr: ورم كبدي حميد
  synonyms: [liver adenoma, hepatic adenoma]
  impliedCodes: [K76.9]

- code: O26.6
  kinds: [condition, history]
  nameEn: Jaundice of pregnancy
  nameAr: يرقان الحمل
  synonyms: [cholestasis of pregnancy, ركود صفراوي حملي]

- code: B16
  kinds: [condition, history]
  nameEn: Acute hepatitis B
  nameAr: التهاب الكبد ب الحاد
  impliedCodes: [K76.9]

- code: B17
  kinds: [condition, history]
  nameEn: Acute viral hepatitis
  nameAr: التهاب الكبد الفيروسي الحاد
  synonyms: [acute hepatitis]
  impliedCodes: [K76.9]

- code: I31.1
  kinds: [condition, history]
  nameEn: Constrictive pericarditis
  nameAr: التهاب التامور المضيِّق

- code: I30
  kinds: [condition, history]
  nameEn: Pericarditis
  nameAr: التهاب التامور
  synonyms: [التهاب غشاء القلب]

- code: I31.3
  kinds: [condition, history]
  nameEn: Fluid around the heart
  nameAr: ارتشاح حول القلب
  synonyms: [pericardial effusion, انصباب التامور]

- code: K63.1
  kinds: [condition, history]
  nameEn: Perforated bowel
  nameAr: انثقاب الأمعاء
  synonyms: [bowel perforation]

- code: Q87.1
  kinds: [condition, history]
  nameEn: Cockayne syndrome
  nameAr: متلازمة كوكاين

- code: K55
  kinds: [condition, history]
  nameEn: Poor blood supply to the bowel
  nameAr: نقص تروية الأمعاء
  synonyms: [ischemic bowel disease, ischemic colitis]

- code: I67.1
  kinds: [condition, history]
  nameEn: Brain aneurysm
  nameAr: تمدد الأوعية الدموية في الدماغ
  synonyms: [cerebral aneurysm]

- code: O15
  kinds: [condition]
  nameEn: Eclampsia
  nameAr: تشنج الحمل
  synonyms: [الارتعاج]
  impliedCodes: [Z33]

- code: O20.0
  kinds: [condition]
  nameEn: Threatened miscarriage
  nameAr: إجهاض منذر
  synonyms: [threatened abortion]
  impliedCodes: [Z33]

# Specific rhythms imply this rather than I49, which would leave their type open.

- code: I49.8
  kinds: [condition, history]
  nameEn: Another specified heart rhythm problem
  nameAr: اضطراب محدد آخر في نظم القلب
