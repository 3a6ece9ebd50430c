code: levothyroxine
nameEn: Levothyroxine
nameAr: ليفوثيروكسين
aliases: [levothyroxine sodium, levothyroxine (thyroxine) sodium, thyroxine, thyroxine sodium, L-thyroxine, ثيروكسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for levothyroxine, DailyMed set 1e11ad30-1041-4520-10b0-8f9d30d30fcc; My Medicines patient leaflet on levothyroxine, mymedicines.nz
sourceVersion: '2024-02-20'
sections:
  - type: indication
    en: Replaces thyroid hormone when the thyroid is underactive. It is also used after treatment for some thyroid cancers.
    ar: يعوض هرمون الغدة الدرقية عند قصورها، ويُستخدم أيضًا بعد علاج بعض سرطانات الغدة الدرقية.
  - type: dosing
    en: A full adult dose is about 1.6 micrograms per kg once a day, and many people start lower. Your doctor adjusts it from blood tests.
    ar: الجرعة الكاملة للبالغين نحو 1.6 ميكروغرام لكل كغ مرة يوميًا، ويبدأ كثيرون بأقل منها. يضبطها طبيبك وفق التحاليل.
  - type: contraindication
    en: Not for people with untreated adrenal insufficiency, because it can trigger an adrenal crisis. Ask your doctor to confirm that yours is treated.
    ar: لا يناسب من لديه قصور غير معالج في الغدة الكظرية، لأنه قد يسبب أزمة كظرية. اطلب من طبيبك التأكد من أن حالتك معالجة.
    conditionCodes: [E27.1]
  - type: warning
    en: It is not a weight-loss medicine. Doses above what the body needs can be life-threatening.
    ar: ليس دواءً لإنقاص الوزن، والجرعات الزائدة على حاجة الجسم قد تهدد الحياة.
  - type: warning
    en: Too much can bring on chest pain or an irregular heartbeat, so people with heart disease start low. Get urgent help for chest pain.
    ar: زيادته قد تسبب ألم الصدر أو اضطراب النبض، لذلك يبدأ مرضى القلب بجرعة منخفضة. اطلب المساعدة فورًا عند ألم الصدر.
    conditionCodes: [I25, I48, I49, I50]
  - type: warning
    en: Extra thyroid hormone worsens an overactive thyroid. Ask your doctor to confirm that your latest tests call for it.
    ar: زيادة هرمون الدرقية تفاقم فرط نشاط الغدة. اطلب من طبيبك التأكد من أن أحدث تحاليلك تستدعي هذا الدواء.
    conditionCodes: [E05]
  - type: precaution
    en: A dose that is too high weakens bones, especially after menopause. Regular thyroid tests help prevent this.
    ar: الجرعة الزائدة تضعف العظام، خاصة بعد انقطاع الطمث. وتحاليل الغدة المنتظمة تساعد على تجنب ذلك.
    conditionCodes: [M81]
  - type: precaution
    en: Older adults are more prone to an irregular heartbeat from too much, so they start with a lower dose.
    ar: كبار السن أكثر عرضة لاضطراب النبض عند زيادته، لذلك يبدؤون بجرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Treatment matters in pregnancy, and the dose often needs to rise. Tell your doctor as soon as you know you are pregnant.
    ar: العلاج مهم أثناء الحمل، وكثيرًا ما يلزم رفع الجرعة. أخبري طبيبك فور علمك بالحمل.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk, and no harm to breastfed babies has been reported.
    ar: ينتقل إلى حليب الأم، ولم يُبلغ عن ضرر منه على الرضع.
  - type: interaction
    en: Calcium, iron and antacids reduce its absorption and are taken at least 4 hours apart from it. It can also change the effect of warfarin and diabetes medicines.
    ar: الكالسيوم والحديد ومضادات الحموضة تقلل امتصاصه، ويُفصل بينها وبينه 4 ساعات على الأقل. وقد يغير أيضًا تأثير الوارفارين وأدوية السكري.
  - type: adverseReaction
    en: Side effects usually mean the dose is too high, and include palpitations, sweating, tremor, poor sleep and weight loss.
    ar: آثاره الجانبية تعني غالبًا أن الجرعة زائدة، ومنها الخفقان والتعرق والرعشة والأرق ونقص الوزن.
  - type: labEffect
    en: It can raise blood sugar in diabetes. Ask about extra checks when the dose starts or changes.
    ar: قد يرفع سكر الدم لدى مرضى السكري. اسأل عن زيادة القياس عند بدء الجرعة أو تغييرها.
    conditionCodes: [E14]
  - type: labEffect
    en: Biotin supplements can distort thyroid test results. Tell your doctor if you take them.
    ar: مكملات البيوتين قد تعطي نتائج خاطئة في تحاليل الغدة. أخبر طبيبك إذا كنت تتناولها.
  - type: storage
    en: Keep at room temperature, 20 to 25°C, away from light and moisture.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية، بعيدًا عن الضوء والرطوبة.
  - type: food
    en: Soy, walnuts, fiber and grapefruit juice can reduce absorption. Tell your doctor if you often have them near your dose.
    ar: الصويا والجوز والألياف وعصير الجريب فروت قد تقلل امتصاصه. أخبر طبيبك إذا اعتدت تناولها قرب موعد الجرعة.
  - type: administration
    en: Take once a day on an empty stomach, 30 to 60 minutes before breakfast.
    ar: يؤخذ مرة يوميًا على معدة فارغة، قبل الفطور بمدة 30 إلى 60 دقيقة.
  - type: missedDose
    en: Take a missed dose as soon as you can, then carry on with your usual schedule.
    ar: تناول الجرعة الفائتة في أقرب وقت، ثم تابع جرعاتك في مواعيدها المعتادة.
products:
  - { tradeName: Euthyrox, nameAr: يوثيروكس, strength: '25 mcg', doseForm: tablet, route: oral, registerNumber: '57-22-06' }
  - { tradeName: Euthyrox, nameAr: يوثيروكس, strength: '50 mcg', doseForm: tablet, route: oral, registerNumber: '56-22-06' }
  - { tradeName: Euthyrox, nameAr: يوثيروكس, strength: '100 mcg', doseForm: tablet, route: oral, registerNumber: '55-22-06' }
  - { tradeName: Euthyrox, nameAr: يوثيروكس, strength: '150 mcg', doseForm: tablet, route: oral, registerNumber: '54-22-06' }
  - { tradeName: Eltroxin, nameAr: إلتروكسين, strength: '50 mcg', doseForm: tablet, route: oral, registerNumber: '18-887-17' }
  - { tradeName: Eltroxin, nameAr: إلتروكسين, strength: '100 mcg', doseForm: tablet, route: oral, registerNumber: '17-887-17' }
  - { tradeName: T4-Thyro, nameAr: تي فور ثيرو, strength: '50 mcg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: T4-Thyro, nameAr: تي فور ثيرو, strength: '100 mcg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
