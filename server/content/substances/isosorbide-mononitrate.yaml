code: isosorbide-mononitrate
nameEn: Isosorbide mononitrate
nameAr: أحادي نترات الإيزوسوربيد
aliases: [isosorbide-5-mononitrate, ismn, إيزوسوربيد مونونيترات, أيزوسوربيد أحادي النترات]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for isosorbide mononitrate, DailyMed set 86be0e85-5337-bee4-e053-2a91aa0a8158; UK, Irish and New Zealand product information and Imdur leaflet (excerpts); Medscape monograph; drugs-catalogue.com leaflet
sourceVersion: '2026-11-10'
sections:
  - type: indication
    en: Prevents angina attacks. It works too slowly to relieve an attack that has started.
    ar: يقي من نوبات الذبحة الصدرية، لكن مفعوله أبطأ من أن يخفف نوبة بدأت بالفعل.
  - type: dosing
    en: Adults usually take 30 to 120 mg of a slow-release form each morning, or 20 mg of regular tablets twice a day. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين من 30 إلى 120 ملغ كل صباح من الشكل ممتد المفعول، أو 20 ملغ مرتين يوميًا من الأقراص العادية. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to any nitrate or nitrite medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من أي دواء من النترات أو النتريت.
    allergenCodes: [nitrates]
  - type: contraindication
    en: It must not be combined with sildenafil, tadalafil, similar erection medicines or riociguat. Blood pressure can fall dangerously.
    ar: لا يجوز الجمع بينه وبين سيلدينافيل أو تادالافيل أو أدوية الانتصاب المشابهة أو ريوسيجوات، فقد يهبط ضغط الدم إلى حد خطير.
  - type: contraindication
    en: Not for people who may have raised pressure inside the skull, such as after a brain bleed or head injury.
    ar: لا يناسب من يُحتمل ارتفاع الضغط داخل جمجمته، كما يحدث بعد نزيف الدماغ أو إصابة الرأس.
    conditionCodes: [G93.2, I61, S06]
  - type: contraindication
    en: Not for people in cardiogenic shock, when the heart suddenly cannot pump enough blood.
    ar: لا يُستخدم في الصدمة القلبية، وهي عجز القلب المفاجئ عن ضخ ما يكفي من الدم.
    conditionCodes: [R57.0]
  - type: contraindication
    en: Not for people with marked low blood pressure, because it lowers the pressure further.
    ar: لا يناسب من يعاني انخفاضًا واضحًا في ضغط الدم، لأنه يزيده انخفاضًا.
    conditionCodes: [I95]
  - type: contraindication
    en: Not for people with obstructive cardiomyopathy, a narrowed aortic or mitral valve, or a tight sac around the heart.
    ar: لا يناسب المصابين باعتلال عضلة القلب الانسدادي أو تضيّق الصمام الأبهري أو التاجي أو التهاب التامور المضيِّق.
    conditionCodes: [I42.1, I35.0, I05.0, I31.1]
  - type: contraindication
    en: Not for people with angle-closure glaucoma. Ask your doctor or pharmacist first.
    ar: لا يناسب المصابين بجلوكوما الزاوية المغلقة. استشر طبيبك أو الصيدلي أولًا.
    conditionCodes: [H40.2]
  - type: warning
    en: It is not for people with severe anemia. If you have any anemia, ask your doctor whether it is suitable.
    ar: لا يناسب المصابين بفقر الدم الشديد. إن كان لديك أي نوع من فقر الدم فاسأل طبيبك إن كان مناسبًا لك.
    conditionCodes: [D64.9]
  - type: warning
    en: If you are dehydrated, it can lower your blood pressure severely. Ask your doctor for advice.
    ar: قد يخفض ضغط الدم بشدة إذا كنت مصابًا بالجفاف. استشر طبيبك.
    conditionCodes: [E86]
  - type: warning
    en: After a recent heart attack or in heart failure, blood pressure can fall too far. You need close medical supervision.
    ar: قد يهبط ضغط الدم كثيرًا بعد نوبة قلبية حديثة أو مع قصور القلب، لذا يلزمك إشراف طبي دقيق.
    conditionCodes: [I21, I50]
  - type: warning
    en: Stopping it suddenly can bring on angina. Talk to your doctor before any change.
    ar: إيقافه فجأة قد يسبب نوبة ذبحة صدرية. استشر طبيبك قبل أي تغيير.
  - type: precaution
    en: Alcohol with this medicine can lower your blood pressure further and make you dizzy or faint.
    ar: قد يزيد الكحول مع هذا الدواء انخفاض ضغط الدم، فيسبب دوخة أو إغماء.
    riskFactorTags: [alcohol]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It needs extra care in severe kidney or liver disease. Ask your doctor whether it suits you.
    ar: يتطلب حذرًا أكبر مع أمراض الكلى أو الكبد الشديدة. اسأل طبيبك إن كان مناسبًا لك.
    conditionCodes: [N18.4, N18.5, K76.9]
  - type: precaution
    en: It needs extra care if your thyroid is underactive. Tell your doctor about your thyroid condition.
    ar: يتطلب حذرًا أكبر مع قصور الغدة الدرقية. أخبر طبيبك بحالة الغدة لديك.
    conditionCodes: [E03]
  - type: precaution
    en: Ask your doctor or pharmacist whether it is suitable while you breastfeed.
    ar: اسألي طبيبك أو الصيدلي إن كان مناسبًا لكِ أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It is dangerous with erection medicines such as sildenafil, and adds to the effect of blood pressure medicines. Check new medicines with your pharmacist.
    ar: الجمع بينه وبين أدوية الانتصاب مثل سيلدينافيل خطير، كما يزيد تأثير أدوية الضغط. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Headache is common at first. Dizziness, especially on standing, can also occur.
    ar: الصداع شائع في البداية، وقد تحدث دوخة وخاصة عند الوقوف.
  - type: administration
    en: Swallow it with water without crushing or chewing. Twice-daily doses are taken about 7 to 8 hours apart, leaving a long gap so it keeps working.
    ar: ابتلعه مع الماء دون سحق أو مضغ. وإن وُصف مرتين يوميًا فبين الجرعتين نحو 7 إلى 8 ساعات، لتبقى فترة طويلة بلا دواء تحافظ على فعاليته.
  - type: missedDose
    en: Take a missed dose when you remember, unless it is already late in the day. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا تذكرتها في آخر اليوم. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at room temperature in its tightly closed pack, away from heat and light.
    ar: يُحفظ في درجة حرارة الغرفة في عبوته محكمة الإغلاق بعيدًا عن الحرارة والضوء.
products:
  - { tradeName: Imdur, nameAr: إمدور, strength: '60 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Monomak, nameAr: مونوماك, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Monomak, nameAr: مونوماك, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Effox, nameAr: إيفوكس, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Effox, nameAr: إيفوكس, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Angiofox, nameAr: أنجيوفوكس, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
