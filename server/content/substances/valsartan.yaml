code: valsartan
nameEn: Valsartan
nameAr: فالسارتان
aliases: [فالزارتان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for valsartan, DailyMed set 5ddba454-f3e6-43c2-a7a6-58365d297213; Slovenian product information for Gervaton
sourceVersion: '2026-08-11'
sections:
  - type: indication
    en: Treats high blood pressure and heart failure, and protects a weakened heart after a heart attack.
    ar: يعالج ارتفاع ضغط الدم وقصور القلب، ويحمي القلب الضعيف بعد النوبة القلبية.
  - type: dosing
    en: Adults usually take 80 to 320 mg once a day for blood pressure, or 40 to 160 mg twice a day for heart failure. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين من 80 إلى 320 ملغ مرة يوميًا للضغط، أو من 40 إلى 160 ملغ مرتين يوميًا لقصور القلب. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: People with diabetes must not combine it with aliskiren, another blood pressure medicine.
    ar: لا يجوز لمرضى السكري الجمع بينه وبين أليسكيرين، وهو دواء آخر لضغط الدم.
  - type: contraindication
    en: It can seriously harm or kill an unborn baby. If you are pregnant or think you may be, contact your doctor right away.
    ar: قد يسبب للجنين ضررًا شديدًا أو الوفاة. إذا كنتِ حاملًا أو تظنين ذلك فتواصلي مع طبيبك فورًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: Not for people with severe liver disease or a blocked bile duct. Contact your doctor before changing anything.
    ar: لا يناسب من لديه مرض شديد في الكبد أو انسداد في القناة الصفراوية. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74, K83.1]
  - type: warning
    en: It can seriously harm an unborn baby. If you could become pregnant or plan to, discuss your treatment options with your doctor first.
    ar: قد يضر بالجنين ضررًا شديدًا. إذا كان الحمل ممكنًا أو كنتِ تخططين له فناقشي خيارات العلاج مع طبيبك مسبقًا.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: It can reduce kidney function in people with kidney disease or narrowed kidney arteries. You will need regular blood tests.
    ar: قد يضعف وظائف الكلى لدى المصابين بأمراض الكلى أو بتضيّق شرايينها، لذا تلزمك تحاليل دم منتظمة.
    conditionCodes: [N18, N17, I70.1]
  - type: warning
    en: It can raise blood potassium, sometimes dangerously. Ask your doctor about potassium tests, and before using potassium supplements or salt substitutes.
    ar: قد يرفع البوتاسيوم في الدم إلى حد خطير أحيانًا. اسأل طبيبك عن تحليل البوتاسيوم، واستشره قبل استخدام مكملات البوتاسيوم أو بدائل الملح.
    conditionCodes: [E87.5]
    riskFactorTags: [potassium-salt-substitute]
  - type: warning
    en: Blood pressure can fall too far if it is already low or you are short of fluid or salt. Tell your doctor if you feel faint.
    ar: قد يهبط ضغط الدم كثيرًا إذا كان منخفضًا أصلًا أو كان لديك نقص في السوائل أو الأملاح. أخبر طبيبك إذا شعرت بقرب الإغماء.
    conditionCodes: [I95, E86, E87.1]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can cause angioedema (sudden deep swelling), so tell your doctor if you have had this before. Get emergency help if your face, tongue or throat swells.
    ar: قد يسبب وذمة وعائية (تورمًا عميقًا مفاجئًا)، فأخبر طبيبك إن أصبت بها من قبل. اطلب الطوارئ إذا تورم وجهك أو لسانك أو حلقك.
    conditionCodes: [T78.3]
  - type: warning
    en: Some people who had face or throat swelling with an ACE inhibitor have had it with this medicine too. Tell your doctor about your reaction.
    ar: بعض من أصيبوا بتورم الوجه أو الحلق من مثبطات الإنزيم المحوّل للأنجيوتنسين أصيبوا به مع هذا الدواء أيضًا. أخبر طبيبك بما حدث لك.
    allergenCodes: [ace-inhibitors]
  - type: precaution
    en: It is not for babies under 1 year. Older children need a dose set by their doctor.
    ar: لا يناسب الرضّع دون عمر السنة. أما الأطفال الأكبر فيحدد الطبيب جرعتهم.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: No dose has been established for severe liver disease. Ask your doctor whether it suits the condition of your liver.
    ar: لم تُحدد له جرعة للمصابين بمرض كبدي شديد. اسأل طبيبك إن كان يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: interaction
    en: Check with your pharmacist before adding potassium, spironolactone, lithium, painkillers such as ibuprofen, or an ACE inhibitor such as lisinopril.
    ar: استشر الصيدلي قبل إضافة البوتاسيوم أو سبيرونولاكتون أو الليثيوم أو مسكنات مثل إيبوبروفين أو دواء للضغط مثل ليسينوبريل.
  - type: adverseReaction
    en: Possible side effects include headache, dizziness, tiredness and stomach pain.
    ar: من آثاره الجانبية المحتملة الصداع والدوخة والتعب وألم البطن.
  - type: labEffect
    en: It can raise potassium and creatinine in blood tests, so your doctor may check both from time to time.
    ar: قد يرفع البوتاسيوم والكرياتينين في تحاليل الدم، لذا قد يفحصهما طبيبك من حين لآخر.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at 20 to 25°C in a dry place.
    ar: يُحفظ بين 20 و25 درجة مئوية في مكان جاف.
products:
  - { tradeName: Diovan, nameAr: ديوفان, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '256-11-07' }
  - { tradeName: Diovan, nameAr: ديوفان, strength: '80 mg', doseForm: tablet, route: oral, registerNumber: '155-11-02' }
  - { tradeName: Diovan, nameAr: ديوفان, strength: '160 mg', doseForm: tablet, route: oral, registerNumber: '156-11-02' }
  - { tradeName: Diovan, nameAr: ديوفان, strength: '320 mg', doseForm: tablet, route: oral, registerNumber: '257-11-07' }
  - { tradeName: Tabuvan, nameAr: تابوفان, strength: '160 mg', doseForm: tablet, route: oral, registerNumber: '236-277-12' }
  - { tradeName: Tareg, nameAr: تارج, strength: '80 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tareg, nameAr: تارج, strength: '160 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Co-Diovan, nameAr: كو-ديوفان, strength: '80/12.5 mg', doseForm: tablet, route: oral, substances: [valsartan, hydrochlorothiazide], registerNumber: '141-11-00' }
  - { tradeName: Co-Diovan, nameAr: كو-ديوفان, strength: '160/12.5 mg', doseForm: tablet, route: oral, substances: [valsartan, hydrochlorothiazide], registerNumber: '153-11-02' }
  - { tradeName: Co-Tareg, nameAr: كو-تارج, strength: '160/12.5 mg', doseForm: tablet, route: oral, substances: [valsartan, hydrochlorothiazide], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Exforge, nameAr: إكسفورج, strength: '5/160 mg', doseForm: tablet, route: oral, substances: [amlodipine, valsartan], registerNumber: '262-11-07' }
  - { tradeName: Exforge, nameAr: إكسفورج, strength: '10/160 mg', doseForm: tablet, route: oral, substances: [amlodipine, valsartan], registerNumber: '263-11-07' }
  - { tradeName: Exforge HCT, nameAr: إكسفورج إتش سي تي, strength: '5/160/12.5 mg', doseForm: tablet, route: oral, substances: [amlodipine, valsartan, hydrochlorothiazide], registerNumber: '293-11-11' }
  - { tradeName: Exforge HCT, nameAr: إكسفورج إتش سي تي, strength: '10/160/25 mg', doseForm: tablet, route: oral, substances: [amlodipine, valsartan, hydrochlorothiazide], registerNumber: '294-11-11' }
