code: gemfibrozil
nameEn: Gemfibrozil
nameAr: جيمفيبروزيل
aliases: [جمفبروزيل, جيمفبروزيل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for gemfibrozil, DailyMed set 75cac02c-56e3-4dfe-b1e2-4ce166b28833
sourceVersion: '2026-04-10'
sections:
  - type: indication
    en: Lowers very high triglycerides when diet alone is not enough.
    ar: يخفض الدهون الثلاثية الشديدة الارتفاع عندما لا تكفي الحمية وحدها.
  - type: dosing
    en: Adults usually take 600 mg twice a day. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين 600 ملغ مرتين يوميًا. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people with severe kidney disease, including those on dialysis.
    ar: لا يناسب المصابين بمرض كلوي شديد، ومنهم من يخضعون لغسيل الكلى.
    conditionCodes: [N18.4, N18.5, Z99.2]
  - type: contraindication
    en: Not for people with active liver disease or poor liver function, because it can affect the liver.
    ar: لا يناسب المصابين بمرض كبدي نشط أو بضعف في وظائف الكبد، لأنه قد يؤثر في الكبد.
    conditionCodes: [B15, B16, B17, B18, B19, K70, K71, K72, K74, K75.4, R17, C22, K83.1, R74.0]
  - type: contraindication
    en: Not for people with gallbladder disease, because it can cause gallstones.
    ar: لا يناسب المصابين بأمراض المرارة، لأنه قد يسبب حصواتها.
    conditionCodes: [K80]
  - type: contraindication
    en: It must not be combined with simvastatin, repaglinide, dasabuvir or selexipag.
    ar: لا يجوز الجمع بينه وبين سيمفاستاتين أو ريباجلينيد أو داسابوفير أو سيليكسيباج.
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can worsen kidney test results in people with kidney disease. Your doctor may choose a different dose or treatment.
    ar: قد تسوء معه نتائج وظائف الكلى لدى مرضى الكلى، لذا قد يختار طبيبك جرعة مختلفة أو علاجًا آخر.
    conditionCodes: [N18, N17]
  - type: warning
    en: It can damage muscles, especially when taken with a statin. Contact your doctor promptly about unexplained muscle pain or weakness.
    ar: قد يضر بالعضلات، وخاصة مع أدوية الستاتين. تواصل مع طبيبك سريعًا عند ألم أو ضعف عضلي بلا سبب.
    conditionCodes: [G72, M62.8]
  - type: warning
    en: It belongs to the fibrates. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى الفيبرات. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [fibrates]
  - type: warning
    en: It is not used when liver disease is active or the liver is not working well. Ask your doctor whether it suits the condition of your liver.
    ar: لا يُستخدم إذا كان مرض الكبد نشطًا أو كانت وظائفه ضعيفة. اسأل طبيبك إن كان يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: It interacts with statins, warfarin, colchicine and pioglitazone. Check every new medicine with your pharmacist.
    ar: يتداخل مع الستاتينات ووارفارين وكولشيسين وبيوجليتازون. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Indigestion and stomach pain are common. Diarrhea, nausea and tiredness can also occur.
    ar: عسر الهضم وألم البطن شائعان، وقد يحدث إسهال وغثيان وتعب.
  - type: labEffect
    en: It can raise liver enzymes and lower blood counts, so your doctor may order regular blood tests.
    ar: قد يرفع إنزيمات الكبد ويخفض تعداد خلايا الدم، لذا قد يطلب طبيبك تحاليل منتظمة.
  - type: food
    en: Take it 30 minutes before your morning and evening meals.
    ar: تناوله قبل وجبتي الصباح والمساء بنصف ساعة.
  - type: administration
    en: If you also take colestipol or a similar medicine, leave at least 2 hours between the two.
    ar: إن كنت تتناول كوليستيبول أو دواءً مشابهًا فافصل بينهما بساعتين على الأقل.
  - type: storage
    en: Keep it at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
products:
  - { tradeName: Lopid, nameAr: لوبيد, strength: '600 mg', doseForm: tablet, route: oral, registerNumber: '4-211-94' }
  - { tradeName: Fibropid, nameAr: فيبروبيد, strength: '600 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Cholenorm, nameAr: كولينورم, strength: '600 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
