code: nifedipine
nameEn: Nifedipine
nameAr: نيفيديبين
aliases: [نيفيدبين, نفيديبين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for nifedipine, DailyMed set 5014847e-389d-48c1-8350-b9b24ca8d2a4; US label for Procardia XL; US label for Adalat CC; UK product information for Adalat LA (2020), Adalat Retard and Adipine MR, excerpts; MIMS patient leaflet
sourceVersion: '2025-12-17'
sections:
  - type: indication
    en: Prevents angina. Slow-release forms also treat high blood pressure.
    ar: يقي من الذبحة الصدرية، وتعالج أشكاله ممتدة المفعول ارتفاع ضغط الدم أيضًا.
  - type: dosing
    en: Usual adult doses are 30 to 90 mg once a day (long-acting), 10 to 40 mg twice a day (retard), or 10 to 20 mg three times a day (capsules). Your prescriber decides the form and dose.
    ar: 'الجرعات المعتادة للبالغين: من 30 إلى 90 ملغ مرة يوميًا (طويل المفعول)، أو من 10 إلى 40 ملغ مرتين (ريتارد)، أو من 10 إلى 20 ملغ ثلاث مرات (الكبسولات). يحدد طبيبك الشكل والجرعة.'
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people in cardiogenic shock, when the heart suddenly cannot pump enough blood.
    ar: لا يُستخدم في الصدمة القلبية، وهي عجز القلب المفاجئ عن ضخ ما يكفي من الدم.
    conditionCodes: [R57.0]
  - type: contraindication
    en: It must not be combined with rifampicin or similar medicines, which can keep it from working.
    ar: لا يجوز الجمع بينه وبين ريفامبيسين أو الأدوية المشابهة، لأنها قد تُبطل مفعوله.
  - type: warning
    en: It can lower blood pressure too far, especially when starting or raising the dose. Tell your doctor if you feel faint.
    ar: قد يخفض ضغط الدم أكثر من اللازم، وخاصة عند بدء العلاج أو زيادة الجرعة. أخبر طبيبك إذا شعرت بقرب الإغماء.
    conditionCodes: [I95]
  - type: warning
    en: Fast-acting capsules are not for the first 2 weeks after a heart attack, or for unstable chest pain. Get emergency help if chest pain worsens.
    ar: لا تناسب الكبسولات سريعة المفعول الأسبوعين الأولين بعد النوبة القلبية ولا الذبحة غير المستقرة. اطلب الطوارئ إذا اشتد ألم الصدر.
    conditionCodes: [I21]
  - type: warning
    en: Rarely, it brings on heart failure, especially with a tight aortic valve or a beta blocker. Report worsening breathlessness promptly.
    ar: نادرًا ما يسبب قصور القلب، وخاصة مع التضيّق الشديد في الصمام الأبهري أو مع حاصرات بيتا. أبلغ طبيبك سريعًا إذا زاد ضيق التنفس.
    conditionCodes: [I35.0, I50]
  - type: warning
    en: Some long-acting tablets can cause a blockage if the gut is narrowed, inflamed or altered by surgery. Ask your doctor which form suits you.
    ar: قد تسبب بعض الأقراص طويلة المفعول انسدادًا إذا كانت الأمعاء متضيقة أو ملتهبة أو خضعت لجراحة. اسأل طبيبك عن الشكل المناسب لك.
    conditionCodes: [K56, K50, K51, Z98.8]
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor whether it is suitable while you breastfeed.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك إن كان مناسبًا لكِ أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Older adults clear this medicine more slowly, so your doctor may choose a lower dose.
    ar: يتخلص الجسم من هذا الدواء ببطء أكبر عند كبار السن، لذا قد يختار طبيبك جرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Grapefruit raises the level of this medicine in your blood, making side effects more likely. Ask your pharmacist before having the fruit or its juice.
    ar: يرفع الجريب فروت مستوى هذا الدواء في الدم فيزيد احتمال آثاره الجانبية. استشر الصيدلي قبل تناوله أو شرب عصيره.
    riskFactorTags: [grapefruit]
  - type: precaution
    en: Blood pressure can fall sharply during anesthesia, especially if you also take a beta blocker. Tell your anesthetist that you take it.
    ar: قد يهبط ضغط الدم بشدة أثناء التخدير، وخاصة مع حاصرات بيتا. أخبر طبيب التخدير بأنك تتناوله.
    riskFactorTags: [upcoming-surgery]
  - type: interaction
    en: Clarithromycin and some antifungals raise its level, while phenytoin and rifampicin lower it. Check new medicines with your pharmacist.
    ar: يرفع كلاريثروميسين وبعض مضادات الفطريات مستواه في الدم، ويخفضه فينيتوين وريفامبيسين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Common side effects are dizziness, flushing, headache, swollen ankles and nausea.
    ar: آثاره الجانبية الشائعة الدوخة واحمرار الوجه والصداع وتورم الكاحلين والغثيان.
  - type: labEffect
    en: Rarely, it raises liver or muscle enzymes in blood tests.
    ar: نادرًا ما يرفع إنزيمات الكبد أو العضلات في تحاليل الدم.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Swallow tablets and capsules whole.
    ar: ابتلع الأقراص والكبسولات كاملة.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
products:
  - { tradeName: Adalat LA, nameAr: أدالات إل إيه, strength: '30 mg', doseForm: tablet, route: oral, registerNumber: '44-4-01' }
  - { tradeName: Epilat, nameAr: إبيلات, strength: '10 mg', doseForm: capsule, route: oral, registerNumber: '30-201-02' }
  - { tradeName: Epilat Retard, nameAr: إبيلات ريتارد, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
