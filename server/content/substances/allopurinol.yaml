code: allopurinol
nameEn: Allopurinol
nameAr: ألوبيورينول
aliases: [allopurinol sodium, ألوبورينول, اللوبيورينول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for allopurinol, DailyMed set 07d71f52-bafb-4307-a7cc-b52724151d42
sourceVersion: '2025-01-09'
sections:
  - type: indication
    en: Lowers uric acid in gout, some kidney stones and during cancer treatment.
    ar: يخفض حمض اليوريك في النقرس وبعض حصوات الكلى وأثناء علاج السرطان.
  - type: dosing
    en: For gout, adults usually start at 100 mg a day. The prescriber raises it gradually according to uric acid results.
    ar: يبدأ البالغون عادةً لعلاج النقرس بجرعة 100 ملغ يوميًا، ثم يرفعها الطبيب تدريجيًا بحسب نتائج حمض اليوريك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [allopurinol]
  - type: warning
    en: It can cause a life-threatening skin reaction. Get urgent help at the first sign of a rash, blisters or fever.
    ar: قد يسبب تفاعلًا جلديًا يهدد الحياة. اطلب المساعدة فورًا عند أول ظهور لطفح أو فقاعات أو حمى.
  - type: warning
    en: Carriers of the HLA-B*58:01 gene have a much higher risk of a life-threatening skin reaction. Talk to your doctor before taking it.
    ar: حاملو الجين HLA-B*58:01 أكثر عرضة بكثير لتفاعل جلدي يهدد الحياة. تحدث مع طبيبك قبل تناوله.
    riskFactorTags: [hla-b-5801]
  - type: warning
    en: It builds up when the kidneys are weak and can harm them. You need a lower dose and kidney tests, set by your doctor.
    ar: يتراكم عند ضعف الكلى وقد يضرها. تحتاج إلى جرعة أقل يحددها الطبيب وإلى فحص وظائف الكلى.
    conditionCodes: [N18, N17]
  - type: warning
    en: It can harm the liver, so liver disease calls for regular liver tests. Tell your doctor about itching or loss of appetite.
    ar: قد يضر الكبد، لذا تلزم فحوص منتظمة مع أمراض الكبد. أخبر طبيبك عند الحكة أو فقدان الشهية.
    conditionCodes: [K76.9]
  - type: warning
    en: Animal studies suggest it may harm an unborn baby. Ask your doctor whether it is right for you in pregnancy.
    ar: تشير دراسات على الحيوانات إلى أنه قد يضر الجنين. اسألي طبيبك إن كان يناسبك أثناء الحمل.
    conditionCodes: [Z33]
  - type: warning
    en: It passes into breast milk, and breastfeeding is not advised during treatment or for 1 week after. Talk to your doctor.
    ar: ينتقل إلى حليب الأم، ولا يُنصح بالرضاعة أثناء العلاج ولمدة أسبوع بعده. تحدثي مع طبيبك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Gout attacks can increase in the first months of treatment. Your doctor can prescribe a medicine to prevent them.
    ar: قد تزداد نوبات النقرس في الأشهر الأولى من العلاج. يمكن لطبيبك وصف دواء للوقاية منها.
  - type: precaution
    en: It can make you sleepy or dizzy, more so with alcohol. Do not drive until you know how it affects you.
    ar: قد يسبب النعاس أو الدوخة، خاصة مع الكحول. لا تقد السيارة حتى تعرف تأثيره فيك.
    riskFactorTags: [driving, alcohol]
  - type: interaction
    en: It can make azathioprine and mercaptopurine dangerously toxic. Rashes are more likely with amoxicillin, ampicillin or thiazide diuretics.
    ar: قد يرفع سمية أزاثيوبرين وميركابتوبيورين إلى حد خطير. ويزداد احتمال الطفح مع أموكسيسيلين وأمبيسيلين ومدرات الثيازيد.
  - type: adverseReaction
    en: Common effects are rash, nausea, diarrhea and gout attacks.
    ar: من آثاره الشائعة الطفح والغثيان والإسهال ونوبات النقرس.
  - type: labEffect
    en: It can lower blood counts. Tell your doctor promptly about fever, bruising or unusual tiredness.
    ar: قد يخفض خلايا الدم. أخبر طبيبك سريعًا عند الحمى أو الكدمات أو التعب غير المعتاد.
    conditionCodes: [D61, D70, D69.6]
  - type: storage
    en: Keep at room temperature, around 25°C, away from moisture and out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن الرطوبة وعن متناول الأطفال.
  - type: food
    en: It is usually easier on the stomach after a meal.
    ar: يكون عادةً أخف على المعدة بعد الطعام.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time without doubling it.
    ar: إذا نسيت جرعة فتناول التالية في موعدها من دون مضاعفتها.
  - type: administration
    en: Drink plenty of fluids through the day, unless your doctor has limited them.
    ar: اشرب سوائل كثيرة خلال اليوم، ما لم يطلب منك طبيبك تقليلها.
products:
  - { tradeName: Zyloric, nameAr: زيلوريك, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '25-887-17' }
  - { tradeName: Zyloric, nameAr: زيلوريك, strength: '300 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: No-Uric, nameAr: نو يوريك, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '5-201-90' }
  - { tradeName: No-Uric, nameAr: نو يوريك, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '15-201-92' }
  - { tradeName: Loric, nameAr: لوريك, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '19-498-08' }
  - { tradeName: Loric, nameAr: لوريك, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '20-498-08' }
