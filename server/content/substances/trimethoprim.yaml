code: trimethoprim
nameEn: Trimethoprim
nameAr: تريميثوبريم
aliases: [ترايميثوبريم, تريميثوبرايم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for trimethoprim, DailyMed set 249e938d-f181-47c4-a082-372d65462f33; US prescribing information for sulfamethoxazole and trimethoprim, DailyMed set 4833319a-a7b3-4bf4-bec4-6531b43182d4
sourceVersion: '2024-06-04'
sections:
  - type: indication
    en: An antibiotic for urinary infections. It is often combined with sulfamethoxazole.
    ar: مضاد حيوي لعلاج التهابات المسالك البولية. وكثيرًا ما يُجمع مع سلفاميثوكسازول.
  - type: dosing
    en: On its own, the usual adult dose is 100 mg every 12 hours or 200 mg once a day. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة منه منفردًا 100 ملغ كل 12 ساعة أو 200 ملغ مرة يوميًا. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people with anemia caused by a lack of folate, because it can make the anemia worse.
    ar: لا يناسب المصابين بفقر الدم الناتج عن نقص الفولات، لأنه قد يزيده سوءًا.
    conditionCodes: [D52]
  - type: warning
    en: It can raise blood potassium, especially in older adults or when potassium is already high. Ask your doctor whether you need a blood test.
    ar: قد يرفع البوتاسيوم في الدم، خاصة لدى كبار السن أو إذا كان مرتفعًا أصلًا. اسأل طبيبك إن كنت تحتاج إلى تحليل.
    conditionCodes: [E87.5]
    riskFactorTags: [age-65-plus, potassium-salt-substitute]
  - type: warning
    en: It can lower blood sodium. Tell your doctor if yours has been low.
    ar: قد يخفض الصوديوم في الدم. أخبر طبيبك إن سبق أن انخفض لديك.
    conditionCodes: [E87.1]
  - type: warning
    en: It interferes with folic acid, which an unborn baby needs. Ask your doctor before taking it if you are pregnant or planning to be.
    ar: يعيق عمل حمض الفوليك الذي يحتاج إليه الجنين. استشيري طبيبك قبل تناوله إن كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: Rarely, it lowers blood cell counts. Report a sore throat, fever, paleness or purple spots right away.
    ar: قد يخفض عدد خلايا الدم في حالات نادرة. أبلغ طبيبك فورًا عن التهاب الحلق أو الحمى أو الشحوب أو البقع البنفسجية.
    conditionCodes: [D61, D70, D69.6]
  - type: warning
    en: Rarely, it causes a severe allergic or skin reaction. Get urgent help for a rash with blisters or peeling.
    ar: قد يسبب نادرًا حساسية شديدة أو تفاعلًا جلديًا خطيرًا. اطلب المساعدة فورًا عند ظهور طفح مع فقاعات أو تقشر.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: precaution
    en: With weak kidneys it can build up and raise potassium. Ask your doctor whether it and its dose suit you.
    ar: قد يتراكم ويرفع البوتاسيوم عند ضعف الكلى. اسأل طبيبك إن كان الدواء وجرعته يناسبانك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It needs extra care in liver disease. Ask your doctor before taking it.
    ar: يحتاج إلى حذر أكبر لدى مرضى الكبد. استشر طبيبك قبل تناوله.
    conditionCodes: [K76.9]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It can raise phenytoin levels. Medicines that raise potassium add to its effect on potassium.
    ar: قد يرفع مستوى فينيتوين. ويزداد أثره على البوتاسيوم مع الأدوية التي ترفعه.
  - type: adverseReaction
    en: The most common side effects are rash and itching.
    ar: أكثر آثاره الجانبية شيوعًا الطفح والحكة.
  - type: labEffect
    en: It can make a creatinine (kidney) test read slightly high. Tell the lab that you take it.
    ar: قد يرفع قراءة تحليل الكرياتينين (وظائف الكلى) قليلًا. أخبر المختبر بأنك تتناوله.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - {tradeName: Trimethoprim, nameAr: تريميثوبريم, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for trimethoprim, DailyMed set 249e938d-f181-47c4-a082-372d65462f33'}
