code: methotrexate
nameEn: Methotrexate
nameAr: ميثوتريكسات
aliases: [methotrexate sodium, methotrexate disodium, MTX, ميثوتركسات, ميثوتريكسيت]
assessedAdministrationRoutes: [oral, injection]
isUsuallyWeekly: true
sourceRef: US prescribing information for methotrexate, DailyMed set 70c09984-2b36-424f-8b27-3fd0cd4e833d; US label for methotrexate injection; US label for Rasuvo; US label for Xatmep
sourceVersion: '2026-10-15'
sections:
  - type: indication
    en: Treats rheumatoid arthritis, juvenile arthritis, severe psoriasis and some blood cancers.
    ar: يعالج التهاب المفاصل الروماتويدي والتهاب المفاصل لدى الأطفال والصدفية الشديدة وبعض سرطانات الدم.
  - type: dosing
    en: For arthritis or psoriasis, adults usually take 7.5 to 25 mg once a week, not daily. Your specialist sets the dose, and cancer schedules differ.
    ar: جرعة البالغين المعتادة لالتهاب المفاصل أو الصدفية 7.5 إلى 25 ملغ مرة واحدة في الأسبوع، وليس يوميًا. يحدد الطبيب المختص الجرعة، وتختلف مواعيد علاج السرطان.
    routes: [oral]
  - type: dosing
    en: For arthritis or psoriasis it is injected once a week, not daily, usually 7.5 to 30 mg. Your specialist sets the dose, and cancer schedules differ.
    ar: يُحقن لالتهاب المفاصل أو الصدفية مرة واحدة في الأسبوع وليس يوميًا، بجرعة 7.5 إلى 30 ملغ عادةً. يحدد الطبيب المختص الجرعة، وتختلف مواعيد علاج السرطان.
    routes: [injection]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [methotrexate]
  - type: contraindication
    en: It can cause birth defects or the baby's death, and must not be used in pregnancy for arthritis or psoriasis. Contact your doctor at once if you may be pregnant.
    ar: قد يسبب تشوه الجنين أو وفاته، ويُمنع أثناء الحمل لعلاج التهاب المفاصل أو الصدفية. تواصلي مع طبيبك فورًا إن كان الحمل محتملًا.
    conditionCodes: [Z33]
  - type: warning
    en: People have died from taking a weekly dose every day. Get urgent help if you took it more often than prescribed.
    ar: حدثت وفيات بسبب تناول الجرعة الأسبوعية يوميًا. اطلب المساعدة فورًا إن تناولته مرات أكثر مما وُصف لك.
  - type: warning
    en: It can seriously harm an unborn baby. Reliable contraception is needed during treatment and afterward, for 6 months in women and 3 months in men.
    ar: قد يلحق بالجنين ضررًا بالغًا. تلزم وسيلة موثوقة لمنع الحمل أثناء العلاج وبعده مدة 6 أشهر للنساء و3 أشهر للرجال.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: contraindication
    en: It passes into breast milk and can seriously harm a baby. Breastfeeding is ruled out during treatment and for 1 week after, so talk to your doctor.
    ar: ينتقل إلى حليب الأم وقد يضر الرضيع ضررًا بالغًا. تُمنع الرضاعة أثناء العلاج ولمدة أسبوع بعده، فتحدثي مع طبيبك.
    conditionCodes: [Z39.1]
  - type: contraindication
    en: Not used for arthritis or psoriasis in people with long-term liver disease or alcohol dependence, because it can scar the liver. Contact your doctor before your next dose.
    ar: لا يُستخدم لالتهاب المفاصل أو الصدفية لدى المصابين بمرض كبدي مزمن أو بإدمان الكحول، لأنه قد يسبب تليف الكبد. تواصل مع طبيبك قبل جرعتك التالية.
    conditionCodes: [K70, K72, K74, K75.4, B18, F10]
  - type: contraindication
    en: Not used for arthritis or psoriasis in people with bone marrow failure, low white blood cells or low platelets. Contact your doctor before your next dose.
    ar: لا يُستخدم لالتهاب المفاصل أو الصدفية لدى المصابين بفشل نخاع العظم أو نقص كريات الدم البيضاء أو نقص الصفائح. تواصل مع طبيبك قبل جرعتك التالية.
    conditionCodes: [D61, D70, D69.6]
  - type: contraindication
    en: Not used for arthritis or psoriasis in people with an immune deficiency, such as AIDS. Contact your doctor before your next dose.
    ar: لا يُستخدم لالتهاب المفاصل أو الصدفية لدى المصابين بنقص المناعة، مثل الإيدز. تواصل مع طبيبك قبل جرعتك التالية.
    conditionCodes: [B24]
  - type: warning
    en: It can dangerously lower blood counts. Get urgent help for fever, unusual bruising or bleeding.
    ar: قد يخفض خلايا الدم إلى حد خطير. اطلب المساعدة فورًا عند الحمى أو ظهور كدمات أو نزيف غير معتاد.
    conditionCodes: [D61, D70, D69.6, D64.9]
  - type: warning
    en: It can cause lasting liver damage, a greater concern with liver disease or alcohol use. You need regular liver tests.
    ar: قد يسبب تلفًا دائمًا في الكبد، ويزداد القلق من ذلك مع أمراض الكبد أو شرب الكحول. تحتاج إلى فحص وظائف الكبد بانتظام.
    conditionCodes: [K76.9, F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can harm the kidneys, and builds up to toxic levels when they are weak. Your doctor needs to check your kidney function and dose.
    ar: قد يضر الكلى، ويتراكم إلى مستويات سامة عند ضعفها. يلزم أن يراجع طبيبك وظائف الكلى والجرعة.
    conditionCodes: [N18, N17]
  - type: warning
    en: It weakens the body's defenses, so infections can become serious and old ones such as TB or hepatitis B can return. Report a fever promptly.
    ar: يُضعف المناعة، فقد تشتد العدوى أو تنشط عدوى قديمة مثل السل والتهاب الكبد ب. أبلغ طبيبك سريعًا عند الحمى.
    conditionCodes: [D84.9, B24, A15, B18, B49]
  - type: warning
    en: It can inflame and scar the lungs. Tell your doctor at once about a dry cough or breathlessness.
    ar: قد يسبب التهاب الرئتين وتليفهما. أخبر طبيبك فورًا عند حدوث سعال جاف أو ضيق في التنفس.
    conditionCodes: [J84]
  - type: warning
    en: Severe stomach and bowel effects are more likely with an ulcer or ulcerative colitis. Tell your doctor at once about diarrhea, vomiting or mouth sores.
    ar: يزداد احتمال آثاره الشديدة في المعدة والأمعاء مع القرحة أو التهاب القولون التقرحي. أخبر طبيبك فورًا عند الإسهال أو القيء أو تقرح الفم.
    conditionCodes: [K27, K51]
  - type: precaution
    en: A lack of folate makes its side effects more likely. Ask your doctor about folic acid.
    ar: يزيد نقص الفولات احتمال آثاره الجانبية. اسأل طبيبك عن حمض الفوليك.
    conditionCodes: [D52]
  - type: precaution
    en: Sunlight can worsen its skin reactions. Protect your skin, and get urgent help for blisters or peeling.
    ar: قد تزيد الشمس تفاعلاته الجلدية. احمِ جلدك منها، واطلب المساعدة فورًا عند ظهور فقاعات أو تقشر.
    riskFactorTags: [sun-exposure]
  - type: interaction
    en: Anti-inflammatory painkillers, aspirin, and penicillin or sulfa antibiotics can make it more toxic. Ask your doctor before any new medicine or live vaccine.
    ar: قد تزيد سميته مع المسكنات المضادة للالتهاب والأسبرين ومضادات البنسلين والسلفا. استشر طبيبك قبل أي دواء جديد أو لقاح حي.
  - type: adverseReaction
    en: Common effects are mouth sores, nausea, stomach discomfort and a low white blood cell count.
    ar: من آثاره الشائعة تقرحات الفم والغثيان وانزعاج البطن ونقص كريات الدم البيضاء.
  - type: labEffect
    en: Blood counts and liver and kidney tests are needed before treatment and regularly during it.
    ar: يلزم فحص تعداد الدم ووظائف الكبد والكلى قبل العلاج وبانتظام خلاله.
  - type: storage
    en: Keep at room temperature, around 25°C, away from light and out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن الضوء وعن متناول الأطفال.
    routes: [oral]
  - type: storage
    en: Keep at 20 to 25°C, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء.
    routes: [injection]
  - type: administration
    en: Make sure you know which day of the week to take it and how many tablets. Ask your pharmacist if anything is unclear.
    ar: تأكد من يوم الجرعة في الأسبوع ومن عدد الأقراص. اسأل الصيدلي إن التبس عليك شيء.
    routes: [oral]
  - type: administration
    en: The weekly injection goes under the skin of the belly or thigh. Make sure you know which day of the week it is due.
    ar: تُعطى الحقنة الأسبوعية تحت جلد البطن أو الفخذ. تأكد من اليوم المحدد لها في الأسبوع.
    routes: [injection]
  - type: missedDose
    en: If you miss a dose, call your doctor to ask when to take the next one.
    ar: إذا نسيت جرعة فاتصل بطبيبك ليحدد لك موعد الجرعة التالية.
    routes: [oral]
products:
  - { tradeName: Methotrexate Ebewe, nameAr: ميثوتريكسات إيبيوي, strength: '2.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Methotrexate, nameAr: ميثوتريكسات, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '7-355-01' }
  - { tradeName: Methotrexate SPC, nameAr: ميثوتريكسات إس بي سي, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '1012200320' }
  - { tradeName: Metoject, nameAr: ميتوجيكت, strength: '50 mg/mL', doseForm: injection, route: injection, registerNumber: '8-463-19' }
  - { tradeName: Methotrexate, nameAr: ميثوتريكسات, strength: '25 mg/mL', doseForm: injection, route: injection, registerNumber: '7-5287-20' }
