code: itraconazole
nameEn: Itraconazole
nameAr: إيتراكونازول
aliases: [إتراكونازول]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for itraconazole, DailyMed set a4d555fa-787c-40fb-bb7d-b0d4f7318fd0; US prescribing information for Onmel, DailyMed set a136e22d-ad97-4f4d-b28b-347a3d2a994b
sourceVersion: '2026-07-13'
sections:
  - type: indication
    en: An antifungal for fungal nail infections and for serious fungal infections inside the body.
    ar: مضاد للفطريات يعالج فطريات الأظافر والعدوى الفطرية الخطيرة داخل الجسم.
  - type: dosing
    en: Adults usually take 200 to 400 mg a day, with doses above 200 mg split in two. Your doctor sets the course.
    ar: جرعة البالغين المعتادة 200 إلى 400 ملغ يوميًا، ويُقسم ما يزيد على 200 ملغ على جرعتين. يحدد الطبيب خطة العلاج.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: It can cause or worsen heart failure. With past or present heart failure it must not be used for nail infections, and is used for others only when essential.
    ar: قد يسبب قصور القلب أو يزيده. لا يجوز استخدامه لفطريات الأظافر لدى من لديه قصور قلب حالي أو سابق، ولا يُستخدم لغيرها إلا للضرورة.
    conditionCodes: [I50]
    includesHistory: true
  - type: contraindication
    en: It must not be used for nail infections if you are pregnant or planning to be. For serious infections, your doctor weighs the risk of birth defects.
    ar: لا يجوز استخدامه لفطريات الأظافر إن كنتِ حاملًا أو تخططين للحمل. وفي العدوى الخطيرة يوازن الطبيب بين فائدته وخطر التشوهات.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: contraindication
    en: Not for use with many medicines, including simvastatin, ticagrelor, methadone and some heart rhythm medicines, or with colchicine in kidney or liver disease.
    ar: لا يُستخدم مع أدوية كثيرة، منها سيمفاستاتين وتيكاجريلور وميثادون وبعض أدوية نظم القلب، ولا مع كولشيسين لدى مرضى الكلى أو الكبد.
  - type: warning
    en: An allergy to another azole antifungal may extend to this one. Contact your doctor or pharmacist before taking it.
    ar: قد تمتد الحساسية من مضاد فطريات آخر من الآزولات إلى هذا الدواء. تواصل مع الطبيب أو الصيدلي قبل تناوله.
    allergenCodes: [azole-antifungals]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Heart, lung or kidney disease raises the chance of heart failure with it. Report breathlessness or swollen feet right away.
    ar: تزيد أمراض القلب أو الرئة أو الكلى احتمال قصور القلب معه. أبلغ طبيبك فورًا عن ضيق التنفس أو تورم القدمين.
    conditionCodes: [I25, I35.0, I42, J44, N18]
  - type: warning
    en: It can raise blood pressure and lower potassium. Your doctor may check both.
    ar: قد يرفع ضغط الدم ويخفض البوتاسيوم. قد يتابع طبيبك الاثنين.
    conditionCodes: [I10, E87.6]
  - type: precaution
    en: Reliable birth control is advised during treatment and for 2 months after it. Ask your doctor which method suits you.
    ar: يُنصح بوسيلة موثوقة لمنع الحمل أثناء العلاج ولمدة شهرين بعده. اسألي طبيبك عن الوسيلة المناسبة.
    riskFactorTags: [can-become-pregnant]
  - type: precaution
    en: It can cause hearing loss, which has been reported in older adults and may be permanent. Report any change in hearing right away.
    ar: قد يسبب ضعفًا في السمع قد يكون دائمًا، وقد سُجل ذلك لدى كبار السن. أبلغ طبيبك فورًا بأي تغير في سمعك.
    conditionCodes: [H91]
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It may be absorbed less well when immunity is weak. Your doctor may follow your response more closely.
    ar: قد يقل امتصاصه عند ضعف المناعة. قد يتابع طبيبك استجابتك عن قرب.
    conditionCodes: [B24, D70, Z94]
  - type: precaution
    en: Its safety in children has not been established. Ask the doctor before giving it.
    ar: لم تثبت سلامته لدى الأطفال. استشر الطبيب قبل إعطائه.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you dizzy. See how it affects you before you drive or use machines.
    ar: قد يسبب الدوخة. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: interaction
    en: It raises the levels of a great many medicines, for up to 2 weeks after the last dose. Have your pharmacist check everything you take.
    ar: يرفع مستوى أدوية كثيرة جدًا، حتى أسبوعين بعد آخر جرعة. اطلب من الصيدلي مراجعة كل ما تتناوله.
  - type: adverseReaction
    en: Common side effects are headache, rash, nausea, vomiting and swelling.
    ar: من آثاره الجانبية الشائعة الصداع والطفح والغثيان والقيء والتورم.
  - type: food
    en: Take capsules with a full meal so that they are absorbed well.
    ar: تناول الكبسولات مع وجبة كاملة ليكون امتصاصها جيدًا.
  - type: administration
    en: Swallow capsules whole, at least 2 hours before or after antacids. Capsules and liquid are not interchangeable.
    ar: ابلع الكبسولات كاملة، واترك ساعتين على الأقل بينها وبين مضادات الحموضة. لا يحل الشراب محل الكبسولات ولا العكس.
  - type: storage
    en: Store at room temperature, 15 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و25 درجة مئوية.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
products:
  - {tradeName: Sporanox, nameAr: سبورانوكس, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '53-6-92'}
  - {tradeName: Itrazol, nameAr: إترازول, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '23-370-06'}
  - {tradeName: Tracon, nameAr: تراكون, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '23-809-17'}
  - {tradeName: Itrapex, nameAr: إترابكس, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Itranox, nameAr: إترانوكس, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
