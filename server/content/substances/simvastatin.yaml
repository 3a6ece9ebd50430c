code: simvastatin
nameEn: Simvastatin
nameAr: سيمفاستاتين
aliases: [سمفاستاتين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for simvastatin, DailyMed set 8f55d5de-5a4f-4a39-8c84-c53976dd6af9
sourceVersion: '2025-03-28'
sections:
  - type: indication
    en: Lowers cholesterol and reduces the risk of heart attack and stroke.
    ar: يخفض الكوليسترول ويقلل خطر النوبة القلبية والسكتة الدماغية.
  - type: dosing
    en: Adults usually take 20 to 40 mg once a day. Your prescriber decides your dose, which must be lower with some other medicines.
    ar: الجرعة المعتادة للبالغين من 20 إلى 40 ملغ مرة يوميًا. يحدد طبيبك جرعتك، ويلزم أن تكون أقل مع بعض الأدوية الأخرى.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people with acute liver failure or advanced (decompensated) cirrhosis.
    ar: لا يناسب المصابين بفشل كبدي حاد أو تليّف كبدي متقدم (غير معاوَض).
    conditionCodes: [K72, K74]
  - type: contraindication
    en: It may harm an unborn baby and is not normally used in pregnancy. If you are pregnant, contact your doctor promptly.
    ar: قد يضر بالجنين ولا يُستخدم عادةً أثناء الحمل. إذا كنتِ حاملًا فتواصلي مع طبيبك سريعًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: It must not be combined with gemfibrozil, ciclosporin, danazol, or certain antibiotics, antifungals and antivirals. The risk is severe muscle damage.
    ar: لا يجوز الجمع بينه وبين جيمفيبروزيل أو سيكلوسبورين أو دانازول أو بعض المضادات الحيوية ومضادات الفطريات والفيروسات، لخطر التلف العضلي الشديد.
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can damage muscles and, rarely, the kidneys as a result. Contact your doctor promptly about unexplained muscle pain or weakness, especially with fever.
    ar: قد يضر بالعضلات، ونادرًا ما تتأذى الكلى نتيجة لذلك. تواصل مع طبيبك سريعًا عند ألم أو ضعف عضلي بلا سبب، وخاصة مع الحمى.
    conditionCodes: [G72, M62.8]
  - type: warning
    en: Muscle damage is more likely with kidney disease, an uncontrolled underactive thyroid, or from age 65. Report any unexplained muscle pain to your doctor.
    ar: يزيد احتمال تضرر العضلات مع أمراض الكلى أو قصور الغدة الدرقية غير المنضبط أو من عمر 65 عامًا. أبلغ طبيبك عن أي ألم عضلي بلا سبب.
    conditionCodes: [N18, N17, E03]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: Liver disease or heavy drinking raises the risk of liver injury. Contact your doctor promptly if your skin or eyes turn yellow.
    ar: تزيد أمراض الكبد أو الإفراط في الكحول خطر تضرر الكبد. تواصل مع طبيبك سريعًا إذا اصفرّ جلدك أو عيناك.
    conditionCodes: [K76.9, F10]
    riskFactorTags: [alcohol]
  - type: precaution
    en: It may harm an unborn baby. Talk to your doctor before trying to become pregnant.
    ar: قد يضر بالجنين. استشيري طبيبك قبل محاولة الحمل.
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: In children, it is established for inherited high cholesterol from age 10. Ask the child's doctor whether it is suitable.
    ar: ثبتت فائدته للأطفال المصابين بارتفاع الكوليسترول الوراثي من عمر 10 سنوات. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: Grapefruit raises the level of this medicine in your blood, making side effects more likely. Ask your pharmacist before having the fruit or its juice.
    ar: يرفع الجريب فروت مستوى هذا الدواء في الدم فيزيد احتمال آثاره الجانبية. استشر الصيدلي قبل تناوله أو شرب عصيره.
    riskFactorTags: [grapefruit]
  - type: interaction
    en: Verapamil, diltiazem, amiodarone and amlodipine limit how much of it is safe to take. Check every new medicine with your pharmacist.
    ar: تقل جرعته الآمنة مع فيراباميل وديلتيازيم وأميودارون وأملوديبين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include cold symptoms, headache, stomach pain, constipation and nausea.
    ar: من آثاره الجانبية المحتملة أعراض الزكام والصداع وألم البطن والإمساك والغثيان.
  - type: labEffect
    en: It can raise liver enzymes, blood sugar and HbA1c. Your doctor may check these along with your cholesterol.
    ar: قد يرفع إنزيمات الكبد وسكر الدم والسكر التراكمي، وقد يفحصها طبيبك مع الكوليسترول.
  - type: food
    en: Avoid grapefruit juice while you take it.
    ar: تجنب عصير الجريب فروت أثناء العلاج به.
  - type: administration
    en: Take it once a day, in the evening.
    ar: تناوله مرة واحدة يوميًا في المساء.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it between 5 and 30°C.
    ar: يُحفظ بين 5 و30 درجة مئوية.
products:
  - { tradeName: Zocor, nameAr: زوكور, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '0302210492' }
  - { tradeName: Zocor, nameAr: زوكور, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '0302210489' }
  - { tradeName: Zocor, nameAr: زوكور, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '0302210490' }
  - { tradeName: Simvagen, nameAr: سمفاجن, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '153-325-04' }
  - { tradeName: Simvacor, nameAr: سيمفاكور, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Inegy, nameAr: إينيجي, strength: '20/10 mg', doseForm: tablet, route: oral, substances: [simvastatin, ezetimibe], registerNumber: '0104210660' }
  - { tradeName: Inegy, nameAr: إينيجي, strength: '40/10 mg', doseForm: tablet, route: oral, substances: [simvastatin, ezetimibe], registerNumber: '0104210661' }
