code: doxycycline
nameEn: Doxycycline
nameAr: دوكسيسيكلين
aliases: [doxycycline hyclate, doxycycline monohydrate, دوكسيسايكلين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for doxycycline, DailyMed set 57f97f68-11fb-4900-9efb-ca3b00818d8e; UK package leaflets for doxycycline capsules (Teva and Actavis PL 00142/0407, and drugs.com/uk; excerpts)
sourceVersion: '2026-07-24'
sections:
  - type: indication
    en: A tetracycline antibiotic for chest, urinary, sexually transmitted and other infections, and for severe acne.
    ar: مضاد حيوي من التتراسيكلينات لعلاج عدوى الصدر والمسالك البولية والأمراض المنقولة جنسيًا وغيرها، ولحب الشباب الشديد.
  - type: dosing
    en: Adults usually take 200 mg on the first day, then 100 mg once or twice a day. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 200 ملغ في اليوم الأول، ثم 100 ملغ مرة أو مرتين يوميًا. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who are allergic to any tetracycline antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من التتراسيكلينات.
    allergenCodes: [tetracyclines]
  - type: contraindication
    en: Not for use in pregnancy, because it can affect the baby's bones and permanently stain the teeth. Contact your doctor before taking it.
    ar: لا يُستخدم أثناء الحمل، لأنه قد يؤثر في عظام الجنين ويصبغ أسنانه بشكل دائم. تواصلي مع طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: warning
    en: It passes into breast milk. Some labels rule it out while breastfeeding and others allow a short course, so ask your doctor first.
    ar: ينتقل إلى حليب الأم. تمنعه بعض النشرات أثناء الرضاعة ويسمح بعضها بمدة قصيرة، فاستشيري طبيبك أولًا.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can harm an unborn baby. Tell your doctor if you are trying to become pregnant.
    ar: قد يضر بالجنين. أخبري طبيبك إن كنتِ تخططين للحمل.
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: It can permanently stain developing teeth, so young children are given it only for severe infections. Ask the doctor before giving it.
    ar: قد يصبغ الأسنان في طور النمو بشكل دائم، فلا يُعطى لصغار الأطفال إلا في العدوى الشديدة. استشر الطبيب قبل إعطائه.
    riskFactorTags: [age-under-12]
  - type: warning
    en: It can raise the pressure inside the skull, especially if this has happened before. Get urgent help for a severe headache or changes in vision.
    ar: قد يرفع الضغط داخل الجمجمة، خاصة إن حدث ذلك من قبل. اطلب المساعدة فورًا عند الصداع الشديد أو تغير النظر.
    conditionCodes: [G93.2]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: precaution
    en: It needs extra care in people with myasthenia gravis, lupus or porphyria. Ask your doctor before taking it.
    ar: يحتاج إلى حذر أكبر لدى المصابين بالوهن العضلي الوبيل أو الذئبة أو البورفيريا. استشر طبيبك قبل تناوله.
    conditionCodes: [G70.0, M32, E80.2]
  - type: precaution
    en: It can make your skin burn easily. Limit sun and tanning lamps, and tell your doctor about any burn or rash.
    ar: قد يجعل جلدك سريع الاحتراق من الشمس. قلل التعرض للشمس وأجهزة التسمير، وأخبر طبيبك عن أي حرق أو طفح.
    riskFactorTags: [sun-exposure]
  - type: interaction
    en: Antacids, iron and bismuth reduce its absorption. It can increase the effect of blood thinners and is avoided with isotretinoin.
    ar: تقلل مضادات الحموضة والحديد والبزموت امتصاصه. وقد يزيد مفعول مميعات الدم، ويُتجنب مع أيزوتريتينوين.
  - type: adverseReaction
    en: Side effects include nausea, vomiting, diarrhea, painful swallowing and yeast infections.
    ar: من آثاره الجانبية الغثيان والقيء والإسهال وألم البلع والعدوى الفطرية.
  - type: labEffect
    en: It can falsely raise urine tests for adrenal hormones (catecholamines).
    ar: قد يعطي ارتفاعًا كاذبًا في تحليل هرمونات الغدة الكظرية (الكاتيكولامينات) في البول.
  - type: food
    en: If it upsets your stomach, take it with food or milk.
    ar: إذا أزعج معدتك فتناوله مع الطعام أو الحليب.
  - type: administration
    en: Swallow it with plenty of water, and not just before lying down, to protect your esophagus.
    ar: ابلعه مع كمية وافرة من الماء، وليس قبل الاستلقاء مباشرة، لحماية المريء.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - {tradeName: Vibramycin, nameAr: فيبرامايسين, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '1-5029-18'}
  - {tradeName: Vibramycin, nameAr: فيبرامايسين, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Tabocine, nameAr: تابوسين, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '14-277-97'}
  - {tradeName: Doxydar, nameAr: دوكسيدار, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '19-124-96'}
  - {tradeName: Doxymycin, nameAr: دوكسي مايسين, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
