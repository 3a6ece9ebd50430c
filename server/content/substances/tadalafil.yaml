code: tadalafil
nameEn: Tadalafil
nameAr: تادالافيل
aliases: [تادلافيل]
assessedAdministrationRoutes: [oral]
washoutDays: 2
sourceRef: US prescribing information for tadalafil, DailyMed set bcd8f8ab-81a2-4891-83db-24a0b0e25895
sourceVersion: '2026-06-03'
sections:
  - type: indication
    en: Treats erectile dysfunction and the urinary symptoms of an enlarged prostate.
    ar: يعالج ضعف الانتصاب والأعراض البولية لتضخم البروستاتا.
  - type: dosing
    en: The usual dose is 5 to 20 mg before sex, at most once a day, or else 2.5 to 5 mg every day. Your prescriber chooses the schedule.
    ar: الجرعة المعتادة 5 إلى 20 ملغ قبل العلاقة الزوجية مرة في اليوم على الأكثر، أو 2.5 إلى 5 ملغ يوميًا. يختار الطبيب النظام المناسب.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [tadalafil]
  - type: contraindication
    en: Not for use with nitrates, such as nitroglycerin or isosorbide, or with riociguat. Together they can drop blood pressure dangerously.
    ar: لا يُستخدم مع النترات، مثل النيتروجليسرين والإيزوسوربيد، ولا مع ريوسيجوات، فقد يهبط ضغط الدم هبوطًا خطيرًا.
  - type: warning
    en: Sex and this medicine can strain the heart and circulation, especially with heart disease or a recent stroke. Ask your doctor first, and get urgent help for chest pain.
    ar: قد تُجهد العلاقة الزوجية مع هذا الدواء القلب والدورة الدموية، خاصة مع أمراض القلب أو سكتة دماغية حديثة. استشر طبيبك أولًا، واطلب الإسعاف عند ألم الصدر.
    conditionCodes: [I25, I50, I49, I64]
  - type: warning
    en: It lowers blood pressure, which is riskier if yours is already low or blood flow out of the heart is narrowed.
    ar: يخفض ضغط الدم، ويزداد خطر ذلك إن كان ضغطك منخفضًا أو لديك تضيّق في مخرج الدم من القلب.
    conditionCodes: [I95, I35.0, I42.1]
  - type: warning
    en: An erection lasting over 4 hours needs emergency care. It is more likely with sickle cell disease, myeloma or leukemia.
    ar: الانتصاب الذي يستمر أكثر من 4 ساعات حالة طارئة. ويزداد احتماله مع فقر الدم المنجلي أو الورم النقوي أو ابيضاض الدم.
    conditionCodes: [N48.3, D57, C90, C95]
  - type: warning
    en: It has been linked to sudden vision loss, and needs a doctor's advice if you have optic nerve damage or an inherited retinal disease. Get urgent help if your sight drops.
    ar: ارتبط بحالات فقدان مفاجئ للبصر، ويحتاج إلى رأي الطبيب إن كان لديك تلف في العصب البصري أو مرض وراثي في الشبكية. اطلب المساعدة فورًا إن ضعف بصرك.
    conditionCodes: [H47.0, H35]
  - type: warning
    en: Sudden hearing loss has been reported, sometimes with ringing or dizziness. Get medical help promptly if it happens.
    ar: سُجلت حالات فقدان مفاجئ للسمع، يصحبه أحيانًا طنين أو دوخة. اطلب المساعدة الطبية سريعًا إن حدث ذلك.
  - type: warning
    en: Kidney disease raises its level, so the dose may need to be lower. Daily use is not recommended when the disease is severe.
    ar: ترفع أمراض الكلى مستواه، فقد تلزم جرعة أقل. ولا يُنصح باستخدامه اليومي في الحالات الشديدة.
    conditionCodes: [N18]
  - type: warning
    en: Liver disease limits the safe dose, and it is not recommended when the disease is severe. Ask your doctor.
    ar: تحدّ أمراض الكبد من الجرعة الآمنة، ولا يُنصح به في الحالات الشديدة. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: precaution
    en: Its safety is not known in people with a bleeding disorder or an active stomach ulcer. Ask your doctor first.
    ar: لا تُعرف سلامته لدى من لديه اضطراب نزفي أو قرحة نشطة في المعدة. استشر طبيبك أولًا.
    conditionCodes: [D68.9, K27]
  - type: precaution
    en: It is not approved for women for this use, and little is known about it in pregnancy or breastfeeding. Ask your doctor.
    ar: غير معتمد للنساء لهذا الاستخدام، والمعلومات عنه قليلة في الحمل والرضاعة. استشيري طبيبك.
    conditionCodes: [Z33, Z39.1]
  - type: precaution
    en: It is not approved for this use in anyone under 18.
    ar: غير معتمد لهذا الاستخدام لمن هم دون 18 عامًا.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: With a lot of alcohol it can lower blood pressure and make you dizzy on standing.
    ar: قد يخفض ضغط الدم ويسبب الدوخة عند الوقوف مع الإكثار من الكحول.
    riskFactorTags: [alcohol]
  - type: precaution
    en: Grapefruit juice is likely to raise its level in the blood. Ask your pharmacist if you drink it.
    ar: يُرجح أن يرفع عصير الجريب فروت مستواه في الدم. استشر الصيدلي إن كنت تشربه.
    riskFactorTags: [grapefruit]
  - type: interaction
    en: Alpha blockers and blood pressure medicines add to its lowering of blood pressure. Ritonavir and some antifungals and antibiotics raise its level.
    ar: تزيد حاصرات ألفا وأدوية الضغط من خفضه لضغط الدم. ويرتفع مستواه مع ريتونافير وبعض مضادات الفطريات والمضادات الحيوية.
  - type: adverseReaction
    en: Common effects are headache, indigestion, back pain, muscle aches, flushing and a stuffy nose.
    ar: من آثاره الشائعة الصداع وعسر الهضم وألم الظهر والعضلات واحمرار الوجه وانسداد الأنف.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: It can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو من دونه.
  - type: missedDose
    en: If you miss a daily dose, take it when you remember, but never more than one dose in a day.
    ar: إذا نسيت الجرعة اليومية فتناولها حين تتذكر، على ألا تزيد على جرعة واحدة في اليوم.
  - type: administration
    en: Take the whole tablet, without splitting it. For daily use, take it at about the same time each day.
    ar: تناول القرص كاملًا من دون تقسيم. وفي الاستخدام اليومي تناوله في الموعد نفسه تقريبًا.
products:
  - { tradeName: Cialis, nameAr: سياليس, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '11-5117-19' }
  - { tradeName: Cialis, nameAr: سياليس, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '15-5117-19' }
  - { tradeName: Snafi, nameAr: سنافي, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '396-212-18' }
  - { tradeName: Snafi, nameAr: سنافي, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '178-212-03' }
  - { tradeName: Herox, nameAr: هيروكس, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '342-277-16' }
  - { tradeName: Starkoprex, nameAr: ستاركوبركس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Diamonrecta, nameAr: دايمونركتا, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
