code: rosuvastatin
nameEn: Rosuvastatin
nameAr: روزوفاستاتين
aliases: [rosuvastatin calcium, روسوفاستاتين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for rosuvastatin, DailyMed set 325a5d0e-9a72-4015-9fcd-1655fb504cee
sourceVersion: '2026-09-23'
sections:
  - type: indication
    en: Lowers cholesterol and reduces the risk of heart attack and stroke.
    ar: يخفض الكوليسترول ويقلل خطر النوبة القلبية والسكتة الدماغية.
  - type: dosing
    en: Adults take 5 to 40 mg once a day; people of Asian ancestry or with severe kidney disease start at 5 mg. Your prescriber decides your dose.
    ar: جرعة البالغين من 5 إلى 40 ملغ مرة يوميًا، ويبدأ ذوو الأصول الآسيوية والمصابون بمرض كلوي شديد بجرعة 5 ملغ. طبيبك هو من يحدد جرعتك.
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
    en: In children, it is established for inherited high cholesterol from age 7 or 8, depending on the type. The child's doctor sets the dose.
    ar: ثبتت فائدته للأطفال المصابين بارتفاع الكوليسترول الوراثي من عمر 7 أو 8 سنوات حسب نوعه. يحدد طبيب الطفل الجرعة.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: Ciclosporin, gemfibrozil and some antivirals raise the risk of muscle damage with it. Check new medicines with your pharmacist.
    ar: يزيد سيكلوسبورين وجيمفيبروزيل وبعض مضادات الفيروسات خطر تضرر العضلات معه. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include headache, nausea, muscle aches, weakness and constipation.
    ar: من آثاره الجانبية المحتملة الصداع والغثيان وآلام العضلات والضعف والإمساك.
  - type: labEffect
    en: It can raise liver enzymes, blood sugar and HbA1c. Your doctor may check these along with your cholesterol.
    ar: قد يرفع إنزيمات الكبد وسكر الدم والسكر التراكمي، وقد يفحصها طبيبك مع الكوليسترول.
  - type: labEffect
    en: It can cause protein or traces of blood in urine tests, mostly at the highest dose.
    ar: قد يُظهر تحليل البول معه بروتينًا أو آثار دم، وغالبًا مع أعلى جرعة.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Swallow it whole, at any time of day. Take it at least 2 hours before an antacid that contains aluminum and magnesium.
    ar: ابتلعه كاملًا في أي وقت من اليوم، وقبل مضادات الحموضة المحتوية على الألومنيوم والمغنيسيوم بساعتين على الأقل.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
  - type: storage
    en: Keep it at 20 to 25°C in a dry place.
    ar: يُحفظ بين 20 و25 درجة مئوية في مكان جاف.
products:
  - { tradeName: Crestor, nameAr: كريستور, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Crestor, nameAr: كريستور, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '55-7-04' }
  - { tradeName: Crestor, nameAr: كريستور, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '54-7-04' }
  - { tradeName: Ivarin, nameAr: إيفارين, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '263-277-13' }
  - { tradeName: Ivarin, nameAr: إيفارين, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '264-277-13' }
  - { tradeName: Ivarin, nameAr: إيفارين, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '265-277-13' }
  - { tradeName: Rosuvast, nameAr: روزوفاست, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Rosuvast, nameAr: روزوفاست, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
