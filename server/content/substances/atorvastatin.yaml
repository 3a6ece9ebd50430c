code: atorvastatin
nameEn: Atorvastatin
nameAr: أتورفاستاتين
aliases: [atorvastatin calcium, atorvastatin calcium trihydrate, أتورفاستاتين كالسيوم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for atorvastatin, DailyMed set a60cc18b-0631-4cf0-b021-9f52224ece65
sourceVersion: '2024-04-15'
sections:
  - type: indication
    en: Lowers cholesterol and reduces the risk of heart attack and stroke.
    ar: يخفض الكوليسترول ويقلل خطر النوبة القلبية والسكتة الدماغية.
  - type: dosing
    en: Adults usually start at 10 to 20 mg once a day and may go up to 80 mg. Your prescriber decides your dose.
    ar: يبدأ البالغون عادةً بجرعة من 10 إلى 20 ملغ مرة يوميًا، وقد تُرفع إلى 80 ملغ. طبيبك هو من يحدد جرعتك.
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
  - type: warning
    en: After a recent brain bleed, the 80 mg dose may raise the risk of another. Ask your doctor to weigh the benefits and risks.
    ar: قد تزيد جرعة 80 ملغ خطر تكرار نزيف الدماغ لدى من أصيب به حديثًا. استشر طبيبك ليوازن بين الفوائد والمخاطر.
    conditionCodes: [I61]
  - type: warning
    en: It belongs to the statins. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى الستاتينات. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [statins]
  - type: precaution
    en: It may harm an unborn baby. Talk to your doctor before trying to become pregnant.
    ar: قد يضر بالجنين. استشيري طبيبك قبل محاولة الحمل.
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: In children, it is established for inherited high cholesterol from age 10. Ask the child's doctor whether it is suitable.
    ar: ثبتت فائدته للأطفال المصابين بارتفاع الكوليسترول الوراثي من عمر 10 سنوات. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: Large amounts of grapefruit juice, especially over 1.2 liters a day, raise its level and the risk of muscle damage.
    ar: ترفع الكميات الكبيرة من عصير الجريب فروت، وخاصة ما يزيد على 1.2 لتر يوميًا، مستواه في الدم وخطر تضرر العضلات.
    riskFactorTags: [grapefruit]
  - type: interaction
    en: Some antibiotics, antifungals and antivirals raise the risk of muscle damage with it. Check new medicines with your pharmacist.
    ar: تزيد بعض المضادات الحيوية ومضادات الفطريات والفيروسات خطر تضرر العضلات معه. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include muscle or joint pain, cold symptoms, diarrhea and an upset stomach.
    ar: من آثاره الجانبية المحتملة آلام العضلات أو المفاصل وأعراض الزكام والإسهال واضطراب المعدة.
  - type: labEffect
    en: It can raise liver enzymes, blood sugar and HbA1c. Your doctor may check these along with your cholesterol.
    ar: قد يرفع إنزيمات الكبد وسكر الدم والسكر التراكمي، وقد يفحصها طبيبك مع الكوليسترول.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Take it once a day, at any time of day.
    ar: تناوله مرة واحدة يوميًا في أي وقت من اليوم.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
  - type: storage
    en: Keep it at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Lipitor, nameAr: ليبيتور, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lipitor, nameAr: ليبيتور, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lipitor, nameAr: ليبيتور, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lipitor, nameAr: ليبيتور, strength: '80 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lorvast, nameAr: لورفاست, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '189-277-07' }
  - { tradeName: Atorva, nameAr: أتورفا, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '109-334-07' }
  - { tradeName: Atorva, nameAr: أتورفا, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '110-334-07' }
  - { tradeName: Ator, nameAr: أتور, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Caduet, nameAr: كادويت, strength: '5/10 mg', doseForm: tablet, route: oral, substances: [amlodipine, atorvastatin], registerNumber: '24-892-13' }
  - { tradeName: Caduet, nameAr: كادويت, strength: '5/20 mg', doseForm: tablet, route: oral, substances: [amlodipine, atorvastatin], registerNumber: '25-892-13' }
  - { tradeName: Caduet, nameAr: كادويت, strength: '10/20 mg', doseForm: tablet, route: oral, substances: [amlodipine, atorvastatin], registerNumber: '22-892-13' }
