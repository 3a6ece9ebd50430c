code: candesartan
nameEn: Candesartan
nameAr: كانديسارتان
aliases: [candesartan cilexetil, كانديزارتان, كانديزارتان سيليكزيتيل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for candesartan, DailyMed set 4621249c-1f44-4d95-8513-a1a2b1859e41; US prescribing information for valsartan (class warning); Dutch package leaflet for candesartan
sourceVersion: '2025-12-22'
sections:
  - type: indication
    en: Treats high blood pressure and heart failure.
    ar: يعالج ارتفاع ضغط الدم وقصور القلب.
  - type: dosing
    en: Adults usually take 8 to 32 mg a day; for heart failure, treatment starts at 4 mg. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين من 8 إلى 32 ملغ يوميًا، ويبدأ علاج قصور القلب بجرعة 4 ملغ. طبيبك هو من يحدد جرعتك.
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
    riskFactorTags: [low-salt-diet]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can cause angioedema (sudden deep swelling), so tell your doctor if you have had this before. Get emergency help if your face, tongue or throat swells.
    ar: قد يسبب وذمة وعائية (تورمًا عميقًا مفاجئًا)، فأخبر طبيبك إن أصبت بها من قبل. اطلب الطوارئ إذا تورم وجهك أو لسانك أو حلقك.
    conditionCodes: [T78.3]
  - type: warning
    en: It belongs to the angiotensin receptor blockers, like losartan and valsartan. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى حاصرات مستقبلات الأنجيوتنسين، مثل لوسارتان وفالسارتان. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [angiotensin-receptor-blockers]
  - type: warning
    en: Medicines of this type have caused face or throat swelling in some people who had it with an ACE inhibitor. Tell your doctor about your reaction.
    ar: سببت أدوية هذه الفئة تورم الوجه أو الحلق لدى بعض من أصيبوا به مع مثبطات الإنزيم المحول للأنجيوتنسين. أخبر طبيبك بما حدث لك.
    allergenCodes: [ace-inhibitors]
  - type: precaution
    en: Blood pressure can drop during anesthesia. Tell your surgeon and anesthetist that you take this medicine.
    ar: قد يهبط ضغط الدم أثناء التخدير. أخبر الجراح وطبيب التخدير بأنك تتناول هذا الدواء.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: It is not for babies under 1 year. Older children need a dose set by their doctor.
    ar: لا يناسب الرضّع دون عمر السنة. أما الأطفال الأكبر فيحدد الطبيب جرعتهم.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: It can make you dizzy or tired. Know how it affects you before you drive or use machines.
    ar: قد يسبب دوخة أو تعبًا. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: interaction
    en: Check with your pharmacist before adding potassium, spironolactone, lithium, painkillers such as ibuprofen, or an ACE inhibitor such as lisinopril.
    ar: استشر الصيدلي قبل إضافة البوتاسيوم أو سبيرونولاكتون أو الليثيوم أو مسكنات مثل إيبوبروفين أو دواء للضغط مثل ليسينوبريل.
  - type: adverseReaction
    en: Possible side effects include dizziness, back pain, a sore throat and cold symptoms.
    ar: من آثاره الجانبية المحتملة الدوخة وألم الظهر والتهاب الحلق وأعراض الزكام.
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
    en: Keep it at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Atacand, nameAr: أتاكاند, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '2-5513-21' }
  - { tradeName: Atacand, nameAr: أتاكاند, strength: '8 mg', doseForm: tablet, route: oral, registerNumber: '3-5513-21' }
  - { tradeName: Atacand, nameAr: أتاكاند, strength: '16 mg', doseForm: tablet, route: oral, registerNumber: '4-5513-21' }
  - { tradeName: Blopress, nameAr: بلوبرس, strength: '8 mg', doseForm: tablet, route: oral, registerNumber: '107-119-01' }
  - { tradeName: Blopress, nameAr: بلوبرس, strength: '16 mg', doseForm: tablet, route: oral, registerNumber: '115-119-02' }
  - { tradeName: Candalkan, nameAr: كاندالكان, strength: '8 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Atacand Plus, nameAr: أتاكاند بلس, strength: '16/12.5 mg', doseForm: tablet, route: oral, substances: [candesartan, hydrochlorothiazide], registerNumber: '1-5513-20' }
  - { tradeName: Blopress Plus, nameAr: بلوبرس بلس, strength: '16/12.5 mg', doseForm: tablet, route: oral, substances: [candesartan, hydrochlorothiazide], registerNumber: '119-119-09' }
  - { tradeName: Unisia, nameAr: يونيسيا, strength: '8/5 mg', doseForm: tablet, route: oral, substances: [candesartan, amlodipine], registerNumber: '282-334-18' }
