code: azathioprine
nameEn: Azathioprine
nameAr: أزاثيوبرين
aliases: [azathioprine sodium, azathioprine hydrochloride, آزاثيوبرين, أزاثوبرين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for azathioprine, DailyMed set ceab8e8b-d022-4d0c-a552-cc5782446248
sourceVersion: '2026-09-21'
sections:
  - type: indication
    en: Suppresses the immune system to prevent kidney transplant rejection and to treat rheumatoid arthritis.
    ar: يثبط المناعة لمنع رفض الكلية المزروعة ولعلاج التهاب المفاصل الروماتويدي.
  - type: dosing
    en: The usual long-term dose is 1 to 3 mg per kg of body weight a day, and no more than 2.5 mg per kg for arthritis. Your specialist sets it.
    ar: الجرعة المعتادة على المدى الطويل 1 إلى 3 ملغ لكل كغ من الوزن يوميًا، ولا تتجاوز 2.5 ملغ لكل كغ لالتهاب المفاصل. يحددها الطبيب المختص.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [azathioprine]
  - type: contraindication
    en: It can harm an unborn baby and is not to be used for arthritis in pregnancy; for other uses, a specialist weighs the risks. Contact your doctor before changing anything.
    ar: قد يضر الجنين، ولا يُستخدم لالتهاب المفاصل أثناء الحمل، وفي الاستخدامات الأخرى يوازن المختص بين الفائدة والخطر. تواصلي مع طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It raises the risk of lymphoma and skin cancer. Limit strong sun, cover up and use sunscreen.
    ar: يزيد خطر سرطان الغدد الليمفاوية وسرطان الجلد. قلل التعرض للشمس القوية، وارتدِ ملابس ساترة، واستخدم واقي الشمس.
    riskFactorTags: [sun-exposure]
  - type: warning
    en: It weakens the body's defenses, so infections can become serious or flare up again. Tell your doctor promptly about a fever.
    ar: يُضعف المناعة، فقد تشتد العدوى أو تنشط من جديد. أخبر طبيبك سريعًا عند الحمى.
    conditionCodes: [A15, B18, B24, B49, B00]
  - type: warning
    en: It raises the risk of cancer, greatly so after chemotherapy such as cyclophosphamide. Make sure your specialist knows your cancer history.
    ar: يزيد خطر السرطان، وبشدة بعد علاج كيميائي مثل سيكلوفوسفاميد. تأكد من أن طبيبك المختص يعرف تاريخك مع السرطان.
    conditionCodes: [C80]
  - type: warning
    en: It can dangerously lower blood counts. Get urgent help for fever, unusual bruising or bleeding.
    ar: قد يخفض خلايا الدم إلى حد خطير. اطلب المساعدة فورًا عند الحمى أو ظهور كدمات أو نزيف غير معتاد.
    conditionCodes: [D61, D70, D69.6, D64.9]
  - type: warning
    en: With TPMT deficiency, a normal dose can cause life-threatening bone marrow failure. Talk to your doctor before taking it.
    ar: مع نقص إنزيم TPMT قد تسبب الجرعة العادية فشلًا في نخاع العظم يهدد الحياة. تحدث مع طبيبك قبل تناوله.
    riskFactorTags: [tpmt-deficiency]
  - type: warning
    en: It is not recommended while breastfeeding. Talk to your doctor about how to feed your baby.
    ar: لا يُنصح به أثناء الرضاعة. تحدثي مع طبيبك عن طريقة تغذية طفلك.
    conditionCodes: [Z39.1]
  - type: warning
    en: A rare, often fatal lymphoma has occurred with it, mostly in young men with Crohn's disease or ulcerative colitis. Ask your specialist about this risk.
    ar: حدث معه نوع نادر من سرطان الغدد الليمفاوية كثيرًا ما يكون مميتًا، وأغلب حالاته لدى شبان مصابين بداء كرون أو التهاب القولون التقرحي. اسأل طبيبك المختص عن هذا الخطر.
    conditionCodes: [K50, K51]
  - type: precaution
    en: It can harm an unborn baby. Discuss contraception and any pregnancy plans with your specialist.
    ar: قد يضر الجنين. ناقشي مع طبيبك المختص منع الحمل وأي خطط للإنجاب.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: precaution
    en: Weak kidneys may clear it slowly, so your doctor may choose a lower dose.
    ar: قد تتخلص منه الكلى الضعيفة ببطء، لذا قد يختار طبيبك جرعة أقل.
    conditionCodes: [N18, N17, R34]
  - type: precaution
    en: It can harm the liver, so you need regular liver tests. Tell your doctor about yellow skin or eyes.
    ar: قد يضر الكبد، لذا تحتاج إلى فحص وظائفه بانتظام. أخبر طبيبك عند اصفرار الجلد أو العينين.
    conditionCodes: [K76.9]
  - type: precaution
    en: Its safety has not been established in children, so it needs a specialist's supervision.
    ar: لم تثبت سلامته للأطفال، لذا يحتاج إلى إشراف طبيب مختص.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Allopurinol and febuxostat can make it dangerously toxic. It can weaken warfarin.
    ar: قد يرفع ألوبيورينول وفيبوكسوستات سميته إلى حد خطير. وقد يُضعف مفعول الوارفارين.
  - type: adverseReaction
    en: The main effects are nausea, vomiting, a low white blood cell count and infections.
    ar: أبرز آثاره الغثيان والقيء ونقص كريات الدم البيضاء والعدوى.
  - type: labEffect
    en: Blood counts are usually checked weekly in the first month, twice a month for the next two, then monthly.
    ar: يُفحص تعداد الدم عادةً أسبوعيًا في الشهر الأول، ومرتين شهريًا في الشهرين التاليين، ثم مرة كل شهر.
  - type: storage
    en: Keep at room temperature, around 25°C, away from light and out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن الضوء وعن متناول الأطفال.
  - type: food
    en: Taking it after a meal can reduce nausea.
    ar: قد يخفف تناوله بعد الطعام من الغثيان.
products:
  - { tradeName: Imuran, nameAr: إميوران, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '61-887-20' }
  - { tradeName: Azathioprine RPG, nameAr: أزاثيوبرين آر بي جي, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Azathioprine Eva Pharma, nameAr: أزاثيوبرين إيفا فارما, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
