code: spironolactone
nameEn: Spironolactone
nameAr: سبيرونولاكتون
aliases: [سبايرونولاكتون, سبيرونولكتون]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for spironolactone, DailyMed set 0fed2822-3a03-4b64-9857-c682fcd462bc; Health Navigator NZ leaflet
sourceVersion: '2026-11-18'
sections:
  - type: indication
    en: A diuretic that treats heart failure, high blood pressure, fluid buildup and an excess of the hormone aldosterone.
    ar: مدر للبول يعالج قصور القلب وارتفاع ضغط الدم واحتباس السوائل وزيادة هرمون الألدوستيرون.
  - type: dosing
    en: Adults usually take 25 to 50 mg a day for heart failure, or 25 to 100 mg for blood pressure. Other conditions may need more; your prescriber decides.
    ar: الجرعة المعتادة للبالغين من 25 إلى 50 ملغ يوميًا لقصور القلب، أو من 25 إلى 100 ملغ للضغط. وقد تحتاج حالات أخرى إلى أكثر، حسب ما يحدده طبيبك.
  - type: contraindication
    en: Not for people with high blood potassium, because it raises potassium further.
    ar: لا يناسب المصابين بارتفاع البوتاسيوم في الدم، لأنه يزيده ارتفاعًا.
    conditionCodes: [E87.5]
  - type: contraindication
    en: Not for people with Addison's disease (underactive adrenal glands).
    ar: لا يناسب المصابين بمرض أديسون (قصور الغدة الكظرية).
    conditionCodes: [E27.1]
  - type: contraindication
    en: It must not be combined with eplerenone, a similar medicine.
    ar: لا يجوز الجمع بينه وبين إبليرينون، وهو دواء مشابه.
  - type: warning
    en: Kidney disease makes high potassium more likely with this medicine. Your potassium and kidney function need close checks.
    ar: تزيد أمراض الكلى احتمال ارتفاع البوتاسيوم مع هذا الدواء، لذا تلزم متابعة دقيقة للبوتاسيوم ووظائف الكلى.
    conditionCodes: [N18, N17]
  - type: warning
    en: Salt substitutes that contain potassium can push your potassium too high with this medicine. Ask your doctor before using them.
    ar: قد ترفع بدائل الملح المحتوية على البوتاسيوم مستواه أكثر من اللازم مع هذا الدواء. استشر طبيبك قبل استخدامها.
    riskFactorTags: [potassium-salt-substitute]
  - type: warning
    en: In advanced liver disease, shifts in fluid and salts can cause confusion or coma. Get urgent help if you become confused or unusually sleepy.
    ar: قد يؤدي تغيّر السوائل والأملاح في أمراض الكبد المتقدمة إلى تشوش ذهني أو غيبوبة. اطلب مساعدة عاجلة عند التشوش أو النعاس غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: It removes fluid and salt, which can worsen dehydration, low sodium or low blood pressure. Tell your doctor if you feel faint.
    ar: يُخرج السوائل والأملاح من الجسم، فقد يزيد الجفاف أو نقص الصوديوم أو انخفاض الضغط. أخبر طبيبك إذا شعرت بقرب الإغماء.
    conditionCodes: [E86, I95, E87.1]
  - type: warning
    en: It may affect the sexual development of a male baby and is usually avoided in pregnancy. Ask your doctor if you are pregnant or planning to be.
    ar: قد يؤثر في نمو الأعضاء التناسلية للجنين الذكر، ويُتجنب عادةً أثناء الحمل. استشيري طبيبك إذا كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: It can raise uric acid and, rarely, bring on a gout attack.
    ar: قد يرفع حمض اليوريك، ونادرًا ما يسبب نوبة نقرس.
    conditionCodes: [M10]
  - type: precaution
    en: Older adults are more likely to have reduced kidney function, so kidney tests are needed with this medicine.
    ar: كبار السن أكثر عرضة لضعف وظائف الكلى، لذا يلزم فحصها مع هذا الدواء.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Only a small amount reaches breast milk, and it is not expected to affect the baby.
    ar: لا يصل إلى حليب الأم إلا قدر قليل لا يُتوقع أن يؤثر في الرضيع.
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Potassium supplements and medicines such as lisinopril or losartan raise potassium further. It also interacts with lithium and painkillers such as ibuprofen.
    ar: تزيد مكملات البوتاسيوم وأدوية مثل ليسينوبريل ولوسارتان من ارتفاع البوتاسيوم. ويتداخل أيضًا مع الليثيوم ومسكنات مثل إيبوبروفين.
  - type: adverseReaction
    en: Possible side effects include breast enlargement in men, irregular periods, sexual problems, nausea and diarrhea.
    ar: من آثاره الجانبية المحتملة تضخم الثدي عند الرجال واضطراب الدورة الشهرية والمشكلات الجنسية والغثيان والإسهال.
  - type: labEffect
    en: Potassium should be tested within a week of starting or changing the dose. It can also raise blood sugar and distort some digoxin tests.
    ar: ينبغي تحليل البوتاسيوم خلال أسبوع من بدء العلاج أو تغيير الجرعة. وقد يرفع سكر الدم ويؤثر في دقة بعض تحاليل ديجوكسين.
  - type: food
    en: 'Take it the same way each time: always with food, or always without.'
    ar: 'تناوله بالطريقة نفسها كل مرة: إما مع الطعام دائمًا أو بدونه دائمًا.'
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it below 25°C.
    ar: يُحفظ في درجة حرارة أقل من 25 درجة مئوية.
products:
  - { tradeName: Aldactone, nameAr: ألداكتون, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '19-110-17' }
  - { tradeName: Aldactone, nameAr: ألداكتون, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '18-110-17' }
  - { tradeName: Noractone, nameAr: نوراكتون, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '13-171-85' }
  - { tradeName: Spectone, nameAr: سبكتون, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Spectone, nameAr: سبكتون, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
