code: sildenafil
nameEn: Sildenafil
nameAr: سيلدينافيل
aliases: [sildenafil citrate, سترات السيلدينافيل, سلدينافيل]
assessedAdministrationRoutes: [oral]
washoutDays: 1
sourceRef: US prescribing information for sildenafil, DailyMed set d905dc8d-917f-4ea3-a4ee-a1ecf6967d4e
sourceVersion: '2023-11-17'
sections:
  - type: indication
    en: Treats erectile dysfunction.
    ar: يعالج ضعف الانتصاب.
  - type: dosing
    en: The usual dose is 50 mg when needed, no more than once a day. The prescriber may choose from 25 to 100 mg.
    ar: الجرعة المعتادة 50 ملغ عند الحاجة، مرة واحدة في اليوم على الأكثر. وقد يختار الطبيب جرعة بين 25 و100 ملغ.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [sildenafil]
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
    en: Severe kidney disease raises its level in the blood, so your doctor may start with a lower dose.
    ar: يرفع القصور الكلوي الشديد مستواه في الدم، لذا قد يبدأ طبيبك بجرعة أقل.
    conditionCodes: [N18]
  - type: precaution
    en: Liver disease raises its level in the blood, so your doctor may start with a lower dose.
    ar: ترفع أمراض الكبد مستواه في الدم، لذا قد يبدأ طبيبك بجرعة أقل.
    conditionCodes: [K76.9]
  - type: precaution
    en: Its level is higher after age 65, so your doctor may start with 25 mg.
    ar: يكون مستواه في الدم أعلى بعد سن 65، لذا قد يبدأ طبيبك بجرعة 25 ملغ.
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: Alpha blockers and blood pressure medicines add to its lowering of blood pressure. Ritonavir and some antifungals and antibiotics raise its level.
    ar: تزيد حاصرات ألفا وأدوية الضغط من خفضه لضغط الدم. ويرتفع مستواه مع ريتونافير وبعض مضادات الفطريات والمضادات الحيوية.
  - type: adverseReaction
    en: Common effects are headache, flushing, indigestion, vision changes, a stuffy nose and dizziness.
    ar: من آثاره الشائعة الصداع واحمرار الوجه وعسر الهضم وتغير الرؤية وانسداد الأنف والدوخة.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: It can be taken with or without food, but a fatty meal may delay its effect.
    ar: يمكن تناوله مع الطعام أو من دونه، لكن الوجبة الدسمة قد تؤخر مفعوله.
  - type: administration
    en: Take it about 1 hour before sex. Any time from 30 minutes to 4 hours before also works.
    ar: تناوله قبل العلاقة الزوجية بنحو ساعة، ويمكن تناوله قبلها بمدة من 30 دقيقة إلى 4 ساعات.
products:
  - { tradeName: Viagra, nameAr: فياجرا, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '31-110-20' }
  - { tradeName: Viagra, nameAr: فياجرا, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '3-892-13' }
  - { tradeName: Viagra, nameAr: فياجرا, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '4-892-13' }
  - { tradeName: Erecta, nameAr: إريكتا, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '130-368-14' }
  - { tradeName: Wafi, nameAr: وافي, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '296-212-14' }
  - { tradeName: Erec, nameAr: إيريك, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Virecta, nameAr: فايركتا, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
