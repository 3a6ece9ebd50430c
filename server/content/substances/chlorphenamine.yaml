code: chlorphenamine
nameEn: Chlorphenamine
nameAr: كلورفينامين
aliases: [chlorpheniramine, chlorpheniramine maleate, chlorphenamine maleate, chlorpheniramine maleate (chlorphenamine maleate), chlorpheniram maleat, كلورفينيرامين, كلورفنيرامين, ماليات الكلورفينيرامين]
assessedAdministrationRoutes: [oral]
sourceRef: US Drug Facts label for chlorpheniramine, DailyMed set 01a1a91e-04ba-4526-8946-10483932b30c; UK product information for chlorphenamine 4 mg tablets, including Hayleve (2020), excerpts; the US label is undated, so the version is the date of its openFDA copy
sourceVersion: '2026-07-23'
sections:
  - type: indication
    en: An antihistamine for hay fever, hives, itching and other allergy symptoms.
    ar: مضاد للهيستامين لعلاج حساسية الأنف والشرى والحكة وأعراض الحساسية الأخرى.
  - type: dosing
    en: From age 12, the usual dose is 4 mg every 4 to 6 hours, up to 24 mg a day. For cold remedies that contain it, follow the pack.
    ar: الجرعة المعتادة من عمر 12 عامًا 4 ملغ كل 4 إلى 6 ساعات، بحد أقصى 24 ملغ يوميًا. ولأدوية الزكام التي تحتوي عليه اتبع تعليمات العبوة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [chlorphenamine]
  - type: contraindication
    en: Not for use with an MAO inhibitor, or within 14 days of one.
    ar: لا يُستخدم مع مثبطات أكسيداز أحادي الأمين، ولا خلال 14 يومًا من آخر جرعة منها.
  - type: warning
    en: It can worsen raised pressure in the eye. Ask a doctor before using it with glaucoma.
    ar: قد يزيد ارتفاع ضغط العين. استشر الطبيب قبل استخدامه مع الجلوكوما (المياه الزرقاء).
    conditionCodes: [H40]
  - type: warning
    en: It can make passing urine harder. Ask a doctor first if you have an enlarged prostate or trouble emptying your bladder.
    ar: قد يزيد صعوبة التبول. استشر الطبيب أولًا إن كان لديك تضخم في البروستاتا أو صعوبة في إفراغ المثانة.
    conditionCodes: [N40, R33]
  - type: warning
    en: It needs caution with epilepsy, and some brands rule it out. Ask a doctor first.
    ar: يلزم الحذر عند استخدامه مع الصرع، وتمنعه نشرات بعض المستحضرات. استشر الطبيب أولًا.
    conditionCodes: [G40]
  - type: warning
    en: Its sedating effect is a concern with liver disease, and it is avoided when the disease is severe. Ask a doctor first.
    ar: يُخشى من أثره المنوّم مع أمراض الكبد، ويُتجنب في الحالات الشديدة. استشر الطبيب أولًا.
    conditionCodes: [K76.9]
  - type: precaution
    en: It often causes drowsiness, and alcohol makes this worse. Do not drive or use machines until you know how it affects you.
    ar: كثيرًا ما يسبب النعاس، ويزيده الكحول. لا تقد السيارة ولا تشغّل الآلات حتى تعرف تأثيره فيك.
    riskFactorTags: [driving, alcohol]
  - type: precaution
    en: It needs caution with asthma, chronic bronchitis or emphysema. Ask a doctor first.
    ar: يلزم الحذر عند استخدامه مع الربو أو التهاب الشعب المزمن أو انتفاخ الرئة. استشر الطبيب أولًا.
    conditionCodes: [J44, J45]
  - type: precaution
    en: It needs caution when the kidneys are weak. Ask a doctor first.
    ar: يلزم الحذر عند استخدامه مع ضعف الكلى. استشر الطبيب أولًا.
    conditionCodes: [N18]
  - type: precaution
    en: It needs caution with heart disease or very high blood pressure. Ask a doctor first.
    ar: يلزم الحذر عند استخدامه مع أمراض القلب أو الارتفاع الشديد في ضغط الدم. استشر الطبيب أولًا.
    conditionCodes: [I25, I49, I50]
  - type: precaution
    en: It can cause confusion, especially in older adults, who may need a lower daily limit. Ask a doctor or pharmacist.
    ar: قد يسبب التشوش، خاصة لدى كبار السن، وقد يحتاجون إلى حد يومي أقل. استشر الطبيب أو الصيدلي.
    conditionCodes: [F03]
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Children need a smaller dose and can become restless with it. Ask a doctor first; the tablets are not for children under 6.
    ar: يحتاج الأطفال إلى جرعة أصغر وقد يسبب لهم التململ. استشر الطبيب أولًا، فالأقراص لا تناسب من هم دون 6 أعوام.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: Check with a doctor or pharmacist before using it while pregnant or breastfeeding.
    ar: راجعي الطبيب أو الصيدلي قبل استخدامه أثناء الحمل أو الرضاعة.
    conditionCodes: [Z33, Z39.1]
  - type: interaction
    en: Sleeping pills and anxiety medicines add to drowsiness, and it can raise phenytoin levels. Many cold remedies already contain an antihistamine.
    ar: تزيد المنومات وأدوية القلق النعاس معه، وقد يرفع مستوى الفينيتوين. ويحتوي كثير من أدوية الزكام على مضاد للهيستامين أصلًا.
  - type: adverseReaction
    en: It can cause drowsiness, dizziness, blurred vision and slowed reactions.
    ar: قد يسبب النعاس والدوخة وتشوش الرؤية وبطء رد الفعل.
  - type: storage
    en: Keep out of the sight and reach of children.
    ar: يُحفظ بعيدًا عن مرأى الأطفال ومتناولهم.
  - type: administration
    en: Leave at least 4 hours between doses. Ask a doctor before using it for more than 2 weeks.
    ar: اترك 4 ساعات على الأقل بين الجرعات. استشر الطبيب قبل استخدامه أكثر من أسبوعين.
products:
  - { tradeName: Histop, nameAr: هيستوب, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '23-212-94' }
  - { tradeName: Histop, nameAr: هيستوب, strength: '2 mg/5 ml', doseForm: liquid, route: oral, registerNumber: '18-212-94' }
  - { tradeName: Allerfin, nameAr: أليرفين, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '3-119-82' }
  - { tradeName: Chlorohistol, nameAr: كلوروهيستول, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '19-186-86' }
  - { tradeName: Anallerge, nameAr: أناللرج, strength: '4 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Allergyl, nameAr: أليرجيل, strength: '4 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Allergetin, nameAr: أليرجيتين, strength: '2 mg/30 mg per 5 ml', doseForm: liquid, route: oral, substances: [chlorphenamine, pseudoephedrine], registerNumber: '33-352-04' }
