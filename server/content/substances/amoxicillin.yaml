code: amoxicillin
nameEn: Amoxicillin
nameAr: أموكسيسيلين
aliases: [amoxycillin, amoxicillin trihydrate, amoxicillin sodium, أموكسيسلين, أموكسيسللين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for amoxicillin, DailyMed set 5002cce4-0abc-4446-888c-47396549d4da
sourceVersion: '2025-12-22'
sections:
  - type: indication
    en: A penicillin antibiotic for bacterial infections of the ear, nose, throat, chest, skin and urinary tract.
    ar: مضاد حيوي من البنسلينات لعلاج العدوى البكتيرية في الأذن والأنف والحلق والصدر والجلد والمسالك البولية.
  - type: dosing
    en: Adults usually take 250 to 500 mg every 8 hours, or 500 to 875 mg every 12 hours. Your doctor sets the dose, by weight for children.
    ar: جرعة البالغين المعتادة 250 إلى 500 ملغ كل 8 ساعات، أو 500 إلى 875 ملغ كل 12 ساعة. يحدد الطبيب الجرعة، ويحسبها للأطفال حسب الوزن.
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to a penicillin.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من أحد البنسلينات.
    allergenCodes: [penicillins]
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to a related antibiotic, such as a cephalosporin or carbapenem.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من مضاد حيوي قريب منه، مثل السيفالوسبورينات أو الكاربابينيمات.
    allergenCodes: [cephalosporins, carbapenems]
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
    en: Repeated vomiting 1 to 4 hours after a dose can be a serious reaction, mostly in children. Get urgent help.
    ar: قد يدل القيء المتكرر بعد الجرعة بساعة إلى 4 ساعات على تفاعل خطير، وأغلب حالاته لدى الأطفال. اطلب المساعدة الطبية فورًا.
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18.4, N18.5, N17]
  - type: precaution
    en: Studies in pregnancy are limited, so it is used when clearly needed. Make sure your doctor knows you are pregnant.
    ar: الدراسات أثناء الحمل محدودة، لذا يُستخدم عند الحاجة الواضحة إليه. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and may make the baby sensitive to penicillins. Tell your doctor you are breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يجعل الرضيع حساسًا للبنسلينات. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It can increase the effect of warfarin, cause more rashes with allopurinol, and may weaken birth control pills. Probenecid raises amoxicillin levels.
    ar: قد يزيد مفعول وارفارين، ويكثر معه الطفح عند تناول ألوبيورينول، وقد يُضعف حبوب منع الحمل. ويرفع بروبينسيد مستوى أموكسيسيلين في الدم.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and rash.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء والطفح الجلدي.
  - type: labEffect
    en: Some urine tests may wrongly show sugar. Tell the lab that you use this medicine.
    ar: قد تُظهر بعض تحاليل البول وجود سكر على خلاف الحقيقة. أخبر المختبر بأنك تستخدم هذا الدواء.
  - type: food
    en: Taking it at the start of a meal is easier on the stomach.
    ar: تناوله في بداية الوجبة ألطف على المعدة.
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
  - {tradeName: Amoxil, nameAr: أموكسيل, strength: '500 mg', doseForm: capsule, route: oral, registerNumber: '6-212-90'}
  - {tradeName: Amoxil, nameAr: أموكسيل, strength: '250 mg', doseForm: capsule, route: oral, registerNumber: '5-212-90'}
  - {tradeName: Amoxil Forte, nameAr: أموكسيل فورت, strength: '250 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '8-212-90'}
  - {tradeName: E-Mox, nameAr: إيموكس, strength: '500 mg', doseForm: capsule, route: oral, registerNumber: '23-201-96'}
  - {tradeName: Hymox, nameAr: هايموكس, strength: '500 mg', doseForm: capsule, route: oral, registerNumber: '79-212-98'}
  - {tradeName: Ibiamox, nameAr: إبياموكس, strength: '500 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Augmentin, nameAr: أوجمنتين, strength: '625 mg', doseForm: tablet, route: oral, substances: [amoxicillin, clavulanic-acid], registerNumber: '0809211028'}
  - {tradeName: Augmentin, nameAr: أوجمنتين, strength: '1 g', doseForm: tablet, route: oral, substances: [amoxicillin, clavulanic-acid], registerNumber: '0809211030'}
  - {tradeName: Augmentin, nameAr: أوجمنتين, strength: '457 mg/5 mL', doseForm: liquid, route: oral, substances: [amoxicillin, clavulanic-acid], registerNumber: '0809211026'}
  - {tradeName: Klavox, nameAr: كلافوكس, strength: '625 mg', doseForm: tablet, route: oral, substances: [amoxicillin, clavulanic-acid], registerNumber: '75-212-98'}
  - {tradeName: Curam, nameAr: كيورام, strength: '625 mg', doseForm: tablet, route: oral, substances: [amoxicillin, clavulanic-acid], registerNumber: '51-116-99'}
  - {tradeName: Megamox, nameAr: ميجاموكس, strength: '625 mg', doseForm: tablet, route: oral, substances: [amoxicillin, clavulanic-acid], registerNumber: '44-334-00'}
  - {tradeName: Hibiotic, nameAr: هاي بيوتك, strength: '1 g', doseForm: tablet, route: oral, substances: [amoxicillin, clavulanic-acid], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
