code: tizanidine
nameEn: Tizanidine
nameAr: تيزانيدين
aliases: [tizanidine hydrochloride, tizanidine hcl, تيزاندين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for tizanidine, DailyMed set 60c27d35-7349-4fc6-86ad-70fffdbe3e08
sourceVersion: '2026-01-02'
sections:
  - type: indication
    en: A muscle relaxant for muscle stiffness and spasms (spasticity) in adults.
    ar: مرخٍ للعضلات لعلاج تيبّسها وتشنجها لدى البالغين.
  - type: dosing
    en: Adults usually start at 2 mg, up to 3 times a day. The prescriber raises it gradually, to no more than 36 mg a day.
    ar: يبدأ البالغون عادةً بجرعة 2 ملغ حتى 3 مرات يوميًا، ويرفعها الطبيب تدريجيًا بما لا يتجاوز 36 ملغ يوميًا.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [tizanidine]
  - type: contraindication
    en: Not for use with ciprofloxacin or fluvoxamine, which raise its level to a dangerous degree.
    ar: لا يُستخدم مع سيبروفلوكساسين أو فلوفوكسامين، لأنهما يرفعان مستواه إلى حد خطير.
  - type: warning
    en: It can lower blood pressure enough to cause dizziness or fainting. Get up slowly.
    ar: قد يخفض ضغط الدم إلى حد الدوخة أو الإغماء. انهض ببطء.
    conditionCodes: [I95]
    riskFactorTags: [fall-risk]
  - type: warning
    en: It can harm the liver, and liver disease can raise its level. You need a lower dose and liver tests, set by your doctor.
    ar: قد يضر الكبد، وقد ترفع أمراض الكبد مستواه. تحتاج إلى جرعة أقل يحددها الطبيب وإلى فحص وظائف الكبد.
    conditionCodes: [K76.9]
  - type: warning
    en: It builds up when the kidneys are weak, causing more drowsiness and dizziness. Your doctor may choose a lower dose.
    ar: يتراكم عند ضعف الكلى فيزيد النعاس والدوخة. قد يختار طبيبك جرعة أقل.
    conditionCodes: [N18, N17]
  - type: warning
    en: It can cause hallucinations or false beliefs. Tell your doctor promptly if these appear or worsen.
    ar: قد يسبب هلاوس أو أوهامًا. أخبر طبيبك سريعًا إن ظهرت أو ازدادت.
    conditionCodes: [F20]
  - type: precaution
    en: It often causes drowsiness, and alcohol makes this worse. Do not drive or use machines until you know how it affects you.
    ar: يسبب النعاس كثيرًا، ويزيده الكحول. لا تقد السيارة ولا تشغّل الآلات حتى تعرف تأثيره فيك.
    riskFactorTags: [driving, alcohol]
  - type: precaution
    en: Little is known about it in pregnancy or breastfeeding, and it harmed offspring in animal studies. Ask your doctor.
    ar: المعلومات عنه قليلة في الحمل والرضاعة، وقد أضر بالأجنة والمواليد في دراسات على الحيوانات. استشيري طبيبك.
    conditionCodes: [Z33, Z39.1]
  - type: precaution
    en: Older adults may clear it more slowly, so the dose needs extra care and kidney checks.
    ar: قد يتخلص منه كبار السن ببطء أكبر، لذا تحتاج الجرعة إلى عناية أكبر مع فحص الكلى.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Its safety has not been established in children. Ask the child's doctor.
    ar: لم تثبت سلامته للأطفال. استشر طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Birth control pills raise its level. Sedatives add to drowsiness, and blood pressure medicines add to low blood pressure.
    ar: ترفع حبوب منع الحمل مستواه. وتزيد المهدئات النعاس، وتزيد أدوية الضغط هبوط الضغط.
  - type: adverseReaction
    en: Common effects are dry mouth, sleepiness, weakness and dizziness.
    ar: من آثاره الشائعة جفاف الفم والنعاس والضعف والدوخة.
  - type: labEffect
    en: Liver tests are recommended before starting and 1 month after reaching the highest dose.
    ar: يُنصح بفحص وظائف الكبد قبل البدء وبعد شهر من بلوغ أعلى جرعة.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: Food changes how much is absorbed, so take it the same way each time, with food or without.
    ar: يغير الطعام مقدار امتصاصه، فتناوله بالطريقة نفسها كل مرة، مع الطعام أو من دونه.
  - type: administration
    en: Stopping suddenly can raise blood pressure and speed up the heart. Ask your doctor before any change.
    ar: التوقف المفاجئ قد يرفع ضغط الدم ويسرّع نبض القلب. استشر طبيبك قبل أي تغيير.
products:
  - { tradeName: Sirdalud, nameAr: سيردالود, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '114-9-16' }
  - { tradeName: Sirdalud, nameAr: سيردالود, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '105-9-16' }
  - { tradeName: Tilax, nameAr: تيلاكس, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '240-325-11' }
  - { tradeName: Tilax, nameAr: تيلاكس, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '241-325-11' }
  - { tradeName: Roysan, nameAr: رويسان, strength: '4 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
