code: montelukast
nameEn: Montelukast
nameAr: مونتيلوكاست
aliases: [montelukast sodium, montelukast as montelukast sodium, مونتلوكاست]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for montelukast, DailyMed set 482dcc92-b47f-4ea6-854a-f5ac2aea7842
sourceVersion: '2026-10-19'
sections:
  - type: indication
    en: Helps prevent asthma symptoms and wheezing from exercise. It is used for nasal allergies when other treatments have not worked.
    ar: يساعد على الوقاية من أعراض الربو وضيق التنفس مع الرياضة. ويُستخدم لحساسية الأنف إذا لم تنفع العلاجات الأخرى.
  - type: dosing
    en: From age 15 the usual dose is 10 mg once a day. Children take 4 or 5 mg, depending on age, as the doctor decides.
    ar: الجرعة المعتادة من عمر 15 عامًا 10 ملغ مرة يوميًا. ويتناول الأطفال 4 أو 5 ملغ حسب العمر، وفق ما يحدده الطبيب.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: warning
    en: It can cause serious changes in mood, sleep or behavior, including suicidal thoughts, in anyone. Tell your doctor about any mental health condition, and get help right away if you notice changes.
    ar: قد يسبب لأي شخص تغيرات خطيرة في المزاج أو النوم أو السلوك، ومنها الأفكار الانتحارية. أخبر طبيبك بأي حالة نفسية لديك، واطلب المساعدة فورًا عند ملاحظة أي تغير.
    conditionCodes: [F32, F41, F31, F20, R45.8]
  - type: warning
    en: Children and teenagers can become agitated, aggressive or depressed, or sleep badly. Call the doctor right away if behavior changes.
    ar: قد يصاب الأطفال والمراهقون بالهياج أو العدوانية أو الاكتئاب أو اضطراب النوم. اتصل بالطبيب فورًا عند تغير السلوك.
    riskFactorTags: [age-under-18]
  - type: warning
    en: It does not relieve an asthma attack. Keep your rescue inhaler with you.
    ar: لا يعالج نوبة الربو الحادة. احتفظ ببخاخ الإسعاف معك.
  - type: warning
    en: Rarely, people taking it develop inflamed blood vessels. Report a rash, numbness or worsening breathing.
    ar: قد يصاب من يتناوله نادرًا بالتهاب في الأوعية الدموية. أبلغ طبيبك عن الطفح أو الخدر أو تدهور التنفس.
  - type: precaution
    en: It does not protect against reactions to aspirin or similar painkillers if you are sensitive to them.
    ar: لا يحميك من تفاعلات الأسبرين والمسكنات المشابهة إن كنت تتحسس منها.
  - type: precaution
    en: The chewable tablets contain aspartame, a source of phenylalanine. Ask your pharmacist to check your product.
    ar: تحتوي أقراص المضغ على الأسبارتام، وهو مصدر للفينيل ألانين. اطلب من الصيدلي التحقق من دوائك.
    conditionCodes: [E70.0]
  - type: precaution
    en: Studies so far have not linked it to major birth defects. Still tell your doctor if you are pregnant.
    ar: لم تربط الدراسات حتى الآن بينه وبين تشوهات خلقية كبيرة. ومع ذلك أخبري طبيبك إن كنتِ حاملًا.
  - type: precaution
    en: It passes into breast milk, but available data do not suggest a significant risk to the baby.
    ar: ينتقل إلى حليب الأم، لكن البيانات المتاحة لا تشير إلى خطر يُذكر على الرضيع.
  - type: interaction
    en: It needs no dose change with most common medicines. It does not replace your steroid inhaler or tablets.
    ar: لا يحتاج إلى تعديل الجرعة مع معظم الأدوية الشائعة. ولا يغني عن بخاخ الكورتيزون أو أقراصه.
  - type: adverseReaction
    en: Common side effects are headache, cold-like symptoms, fever, stomach pain and diarrhea.
    ar: من آثاره الجانبية الشائعة الصداع وأعراض تشبه الزكام والحمى وألم البطن والإسهال.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: For asthma, take it in the evening. Use granules within 15 minutes of opening the packet.
    ar: يؤخذ مساءً لعلاج الربو. وتُستخدم الحبيبات خلال 15 دقيقة من فتح الكيس.
  - type: missedDose
    en: If you miss a dose, take the next one at the usual time. Never take two doses together.
    ar: إذا نسيت جرعة فتناول التالية في موعدها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - {tradeName: Singulair, nameAr: سينجولير, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '0803210592'}
  - {tradeName: Singulair, nameAr: سينجولير, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '0803210591'}
  - {tradeName: Singulair, nameAr: سينجولير, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '0803210590'}
  - {tradeName: Singulair, nameAr: سينجولير, strength: '4 mg', doseForm: powder, route: oral, registerNumber: '7-698-16'}
  - {tradeName: Airfast, nameAr: إيرفاست, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '225-277-11'}
  - {tradeName: Montel, nameAr: مونتيل, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '282-212-13'}
  - {tradeName: Clear Air, nameAr: كلير إير, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
