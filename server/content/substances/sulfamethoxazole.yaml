code: sulfamethoxazole
nameEn: Sulfamethoxazole
nameAr: سلفاميثوكسازول
aliases: [sulphamethoxazole, سلفاميثوكزازول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for sulfamethoxazole and trimethoprim, DailyMed set 4833319a-a7b3-4bf4-bec4-6531b43182d4
sourceVersion: '2025-04-03'
sections:
  - type: indication
    en: A sulfa antibiotic, combined with trimethoprim, for urinary, ear, chest and bowel infections and for Pneumocystis pneumonia.
    ar: مضاد حيوي من السلفا يُستخدم مع تريميثوبريم لعلاج عدوى المسالك البولية والأذن والصدر والأمعاء، والالتهاب الرئوي بالمتكيسة.
  - type: dosing
    en: Adults usually take 800 mg with 160 mg of trimethoprim every 12 hours. Your doctor sets the dose and length of treatment.
    ar: جرعة البالغين المعتادة 800 ملغ مع 160 ملغ من تريميثوبريم كل 12 ساعة. يحدد الطبيب الجرعة ومدة العلاج.
  - type: contraindication
    en: Not for people who are allergic to sulfa antibiotics.
    ar: لا يناسب من لديه حساسية من مضادات السلفا.
    allergenCodes: [sulfonamide-antibiotics]
  - type: contraindication
    en: Not for people whose platelets fell because of a sulfa medicine or trimethoprim. If any medicine has lowered your platelets, ask your doctor first.
    ar: لا يناسب من سبق أن انخفضت صفائحه الدموية بسبب السلفا أو تريميثوبريم. إذا خفض أي دواء صفائحك فاستشر طبيبك أولًا.
    conditionCodes: [D69.5]
    includesHistory: true
  - type: contraindication
    en: Not for people with anemia caused by a lack of folate, because it can make the anemia worse.
    ar: لا يناسب المصابين بفقر الدم الناتج عن نقص الفولات، لأنه قد يزيده سوءًا.
    conditionCodes: [D52]
  - type: contraindication
    en: Not for people with severe liver damage.
    ar: لا يناسب المصابين بتلف شديد في الكبد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with severe kidney disease unless a doctor adjusts the dose and follows their kidney tests. It is not recommended in kidney failure.
    ar: لا يناسب مرضى القصور الكلوي الشديد إلا إذا عدّل الطبيب الجرعة وتابع تحاليل الكلى. ولا يُنصح به في الفشل الكلوي.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for babies under 2 months old. Older children need a dose set by their doctor.
    ar: لا يُعطى للرضع دون عمر شهرين. أما الأطفال الأكبر فيحدد الطبيب جرعتهم.
    riskFactorTags: [age-under-12]
  - type: contraindication
    en: Not for use with dofetilide, a heart rhythm medicine.
    ar: لا يُستخدم مع دوفيتيليد، وهو دواء لاضطراب نظم القلب.
  - type: warning
    en: It can break down red blood cells in people with G6PD deficiency (favism). Contact your doctor before taking it.
    ar: قد يسبب تكسر خلايا الدم الحمراء لدى المصابين بنقص إنزيم G6PD (أنيميا الفول). تواصل مع طبيبك قبل تناوله.
    conditionCodes: [D55.0]
  - type: warning
    en: Use in pregnancy may raise the risk of birth defects. Ask your doctor before taking it if you are pregnant or planning to be.
    ar: قد يزيد استخدامه أثناء الحمل خطر التشوهات الخلقية. استشيري طبيبك قبل تناوله إن كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: It can cause rare but life-threatening skin, lung and blood reactions. Get urgent help for any rash, fever, breathlessness or unusual bruising.
    ar: قد يسبب تفاعلات نادرة تهدد الحياة في الجلد والرئتين والدم. اطلب المساعدة فورًا عند أي طفح أو حمى أو ضيق تنفس أو كدمات غير معتادة.
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can trigger a porphyria attack and is avoided in this condition. Contact your doctor before taking it.
    ar: قد يثير نوبة بورفيريا، لذا يُتجنب في هذا المرض. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [E80.2]
  - type: precaution
    en: It can lower thyroid function and is best avoided in thyroid disease. Ask your doctor before taking it.
    ar: قد يُضعف نشاط الغدة الدرقية، ويُفضل تجنبه في أمراضها. استشر طبيبك قبل تناوله.
    conditionCodes: [E03, E05]
  - type: precaution
    en: It is usually avoided in people with asthma or severe allergies. Ask your doctor before taking it.
    ar: يُتجنب عادةً لدى المصابين بالربو أو الحساسية الشديدة. استشر طبيبك قبل تناوله.
    conditionCodes: [J45]
  - type: precaution
    en: Low folate is more likely in older adults and with heavy drinking, and it raises the risk of blood problems with this medicine. Ask your doctor first.
    ar: يكثر نقص الفولات لدى كبار السن ومع الإفراط في الكحول، وهو يزيد خطر مشكلات الدم مع هذا الدواء. استشر طبيبك أولًا.
    conditionCodes: [F10]
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Rash, fever and blood or liver problems are more common in people with AIDS. Your doctor may follow you more closely.
    ar: يكثر الطفح والحمى ومشكلات الدم والكبد معه لدى مرضى الإيدز. قد يتابعك طبيبك عن قرب.
    conditionCodes: [B24]
  - type: precaution
    en: It can occasionally lower blood sugar. Tell your doctor if you have had low sugar.
    ar: قد يخفض سكر الدم أحيانًا. أخبر طبيبك إن سبق أن أصبت بهبوط السكر.
    conditionCodes: [E16.2]
  - type: precaution
    en: It passes into breast milk and is a risk for a baby who is premature, ill or jaundiced. Ask your doctor before taking it.
    ar: ينتقل إلى حليب الأم ويشكل خطرًا على الرضيع الخديج أو المريض أو المصاب باليرقان. استشيري طبيبك قبل تناوله.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It has serious interactions with warfarin, methotrexate, phenytoin and medicines that raise potassium, such as ACE inhibitors.
    ar: له تداخلات خطيرة مع وارفارين وميثوتريكسات وفينيتوين والأدوية التي ترفع البوتاسيوم، مثل مثبطات الإنزيم المحول للأنجيوتنسين.
  - type: adverseReaction
    en: Common side effects are nausea, vomiting, loss of appetite and rash. Skin may become sensitive to sunlight.
    ar: من آثاره الجانبية الشائعة الغثيان والقيء وفقدان الشهية والطفح. وقد يصبح الجلد حساسًا للشمس.
  - type: administration
    en: Drink plenty of fluids to keep crystals from forming in your urine.
    ar: أكثر من السوائل لمنع تكوّن البلورات في البول.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - {tradeName: Septrin, nameAr: سبترين, strength: '400 mg/80 mg', doseForm: tablet, route: oral, substances: [sulfamethoxazole, trimethoprim], registerNumber: '27-887-18'}
  - {tradeName: Septrin DS, nameAr: سبترين دي إس, strength: '800 mg/160 mg', doseForm: tablet, route: oral, substances: [sulfamethoxazole, trimethoprim], registerNumber: '26-887-18'}
  - {tradeName: Septrin, nameAr: سبترين, strength: '200 mg/40 mg per 5 mL', doseForm: liquid, route: oral, substances: [sulfamethoxazole, trimethoprim], registerNumber: '15-887-17'}
  - {tradeName: Bactrim Forte, nameAr: باكتريم فورت, strength: '800 mg/160 mg', doseForm: tablet, route: oral, substances: [sulfamethoxazole, trimethoprim], registerNumber: '82-212-98'}
  - {tradeName: Bactrim, nameAr: باكتريم, strength: '200 mg/40 mg per 5 mL', doseForm: liquid, route: oral, substances: [sulfamethoxazole, trimethoprim], registerNumber: '72-212-97'}
  - {tradeName: Septazole Forte, nameAr: سبتازول فورت, strength: '800 mg/160 mg', doseForm: tablet, route: oral, substances: [sulfamethoxazole, trimethoprim], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Sutrim, nameAr: سوتريم, strength: '400 mg/80 mg', doseForm: tablet, route: oral, substances: [sulfamethoxazole, trimethoprim], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
