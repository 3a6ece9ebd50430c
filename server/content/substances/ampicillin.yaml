code: ampicillin
nameEn: Ampicillin
nameAr: أمبيسيلين
aliases: [ampicillin sodium, ampicillin trihydrate, أمبيسلين, أمبيسللين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for ampicillin, DailyMed set 0a66c5c3-63bf-46e3-835e-26b555ab6954
sourceVersion: '2025-07-17'
sections:
  - type: indication
    en: A penicillin antibiotic for bacterial infections of the airways, gut, and urinary and genital tracts.
    ar: مضاد حيوي من البنسلينات لعلاج العدوى البكتيرية في الجهاز التنفسي والأمعاء والمسالك البولية والتناسلية.
  - type: dosing
    en: Adults usually take 250 to 500 mg four times a day, evenly spaced. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 250 إلى 500 ملغ أربع مرات يوميًا على فترات متساوية. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to a penicillin.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من أحد البنسلينات.
    allergenCodes: [penicillins]
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to a related antibiotic, such as a cephalosporin or carbapenem.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من مضاد حيوي قريب منه، مثل السيفالوسبورينات أو الكاربابينيمات.
    allergenCodes: [cephalosporins, carbapenems]
  - type: contraindication
    en: Not for people who had jaundice or liver injury from this medicine before. If any medicine has harmed your liver, ask your doctor before taking it.
    ar: لا يناسب من سبق أن سبب له هذا الدواء يرقانًا أو ضررًا في الكبد. إذا تضرر كبدك من أي دواء فاستشر طبيبك قبل تناوله.
    conditionCodes: [K71]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: warning
    en: It often causes a rash in people with mononucleosis (glandular fever) and is avoided in that illness. Ask your doctor before taking it.
    ar: كثيرًا ما يسبب طفحًا لدى المصابين بداء كثرة الوحيدات (الحمى الغدية)، لذا يُتجنب في هذا المرض. استشر طبيبك قبل تناوله.
    conditionCodes: [B27]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: precaution
    en: Studies in pregnancy are limited, so it is used when clearly needed. Make sure your doctor knows you are pregnant.
    ar: الدراسات أثناء الحمل محدودة، لذا يُستخدم عند الحاجة الواضحة إليه. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and may make the baby sensitive to penicillins. Tell your doctor you are breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يجعل الرضيع حساسًا للبنسلينات. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It leaves the body mainly through the kidneys. Ask your doctor whether the dose suits your kidney function.
    ar: يخرج من الجسم عن طريق الكلى أساسًا. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18.4, N18.5, N17]
  - type: interaction
    en: Rashes are more common with allopurinol, and birth control pills may work less well. It also interacts with probenecid.
    ar: يكثر معه الطفح عند تناول ألوبيورينول، وقد يُضعف حبوب منع الحمل. ويتداخل أيضًا مع بروبينسيد.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and rash.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء والطفح الجلدي.
  - type: labEffect
    en: Some urine tests may wrongly show sugar. Tell the lab that you use this medicine.
    ar: قد تُظهر بعض تحاليل البول وجود سكر على خلاف الحقيقة. أخبر المختبر بأنك تستخدم هذا الدواء.
  - type: food
    en: Take it with a full glass of water, 30 minutes before or 2 hours after a meal.
    ar: تناوله مع كوب كامل من الماء، قبل الطعام بنصف ساعة أو بعده بساعتين.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store tablets and capsules at 20 to 25°C. For the liquid, follow the storage directions on the bottle.
    ar: تُحفظ الأقراص والكبسولات بين 20 و25 درجة مئوية. أما الشراب فاتبع تعليمات الحفظ المكتوبة على عبوته.
products:
  - {tradeName: Epicocillin, nameAr: إبيكوسيلين, strength: '500 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Ampicillin Forte, nameAr: أمبيسيلين فورت, strength: '500 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Ampicillin Forte, nameAr: أمبيسيلين فورت, strength: '250 mg/5 mL', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
