code: hydrochlorothiazide
nameEn: Hydrochlorothiazide
nameAr: هيدروكلوروثيازيد
aliases: [hydrochlorothazide, hctz, هيدروكلوروثيازايد, هيدروكلورثيازيد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for hydrochlorothiazide, DailyMed set 33f3b980-b339-4dbf-99bd-05588c2a298c; SingHealth leaflet
sourceVersion: '2025-06-13'
sections:
  - type: indication
    en: A diuretic (water pill) that treats high blood pressure and fluid buildup.
    ar: مدر للبول يعالج ارتفاع ضغط الدم واحتباس السوائل.
  - type: dosing
    en: Taken alone, the usual adult dose is 25 to 50 mg a day for blood pressure, or 25 to 100 mg for fluid buildup. Your prescriber decides your dose.
    ar: جرعته المعتادة للبالغين عند تناوله منفردًا من 25 إلى 50 ملغ يوميًا للضغط، أو من 25 إلى 100 ملغ لاحتباس السوائل. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people whose kidneys make no urine.
    ar: لا يناسب من توقفت كليتاه عن إنتاج البول.
    conditionCodes: [R34]
  - type: contraindication
    en: Not for people allergic to this medicine, a related diuretic or another sulfonamide (sulfa) medicine.
    ar: لا يناسب من لديه حساسية من هذا الدواء أو من مدر بول مشابه أو من أدوية السلفا الأخرى.
    allergenCodes: [sulfonamide-antibiotics, thiazide-diuretics]
  - type: warning
    en: It can worsen kidney function in people with kidney disease. You will need regular blood tests.
    ar: قد يزيد ضعف وظائف الكلى لدى مرضى الكلى، لذا تلزمك تحاليل دم منتظمة.
    conditionCodes: [N18, N17]
  - type: warning
    en: In liver disease, shifts in fluid and salts can cause confusion or coma. Get urgent help if you become confused or unusually sleepy.
    ar: قد يؤدي تغيّر السوائل والأملاح لدى مرضى الكبد إلى تشوش ذهني أو غيبوبة. اطلب مساعدة عاجلة عند التشوش أو النعاس غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: It removes fluid from the body and can worsen dehydration or low blood pressure. Tell your doctor if you feel faint or very thirsty.
    ar: يُخرج السوائل من الجسم، وقد يزيد الجفاف أو انخفاض ضغط الدم. أخبر طبيبك إذا شعرت بقرب الإغماء أو بعطش شديد.
    conditionCodes: [E86, I95]
  - type: warning
    en: It can lower potassium, sodium and magnesium, so you need blood tests. Tell your doctor about cramps, weakness or an uneven heartbeat.
    ar: قد يخفض البوتاسيوم والصوديوم والمغنيسيوم، لذا تلزمك تحاليل دم. أخبر طبيبك عن التشنجات العضلية أو الضعف أو عدم انتظام النبض.
    conditionCodes: [E87.6, E87.1, E83.4]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can cause a sudden attack of angle-closure glaucoma. Get emergency help for eye pain or a sudden drop in vision.
    ar: قد يسبب نوبة مفاجئة من جلوكوما الزاوية المغلقة. اطلب الطوارئ عند ألم العين أو ضعف النظر المفاجئ.
    conditionCodes: [H40.2]
  - type: warning
    en: It reaches the unborn baby and can cause jaundice or low platelets in newborns. Ask your doctor if you are pregnant.
    ar: يصل إلى الجنين وقد يسبب للمولود يرقانًا أو نقصًا في الصفائح الدموية. استشيري طبيبك إذا كنتِ حاملًا.
    conditionCodes: [Z33]
  - type: precaution
    en: It can raise uric acid and bring on a gout attack. Tell your doctor about any painful, swollen joint.
    ar: قد يرفع حمض اليوريك ويسبب نوبة نقرس. أخبر طبيبك عن أي ألم أو تورم في المفاصل.
    conditionCodes: [M10]
  - type: precaution
    en: It can trigger or worsen lupus. Tell your doctor if your symptoms flare.
    ar: قد ينشّط الذئبة الحمراء أو يزيدها سوءًا. أخبر طبيبك إذا اشتدت أعراضك.
    conditionCodes: [M32]
  - type: precaution
    en: Alcohol with this medicine can lower your blood pressure further and make you dizzy or faint.
    ar: قد يزيد الكحول مع هذا الدواء انخفاض ضغط الدم، فيسبب دوخة أو إغماء.
    riskFactorTags: [alcohol]
  - type: precaution
    en: It makes skin more sensitive to the sun and is linked to some skin cancers. Protect your skin and have it checked regularly.
    ar: يزيد حساسية الجلد للشمس ويرتبط ببعض سرطانات الجلد. احمِ بشرتك وافحصها بانتظام.
    riskFactorTags: [sun-exposure]
  - type: interaction
    en: It can cause lithium poisoning, and also interacts with digoxin, steroids, diabetes medicines and painkillers such as ibuprofen. Check new medicines with your pharmacist.
    ar: قد يسبب التسمم بالليثيوم، ويتداخل أيضًا مع ديجوكسين والكورتيزون وأدوية السكري ومسكنات مثل إيبوبروفين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include dizziness on standing, weakness, muscle cramps, nausea and rash.
    ar: من آثاره الجانبية المحتملة الدوخة عند الوقوف والضعف وتشنج العضلات والغثيان والطفح الجلدي.
  - type: labEffect
    en: It can raise blood sugar. If you have diabetes, you may need to check your sugar more often.
    ar: قد يرفع سكر الدم. إن كنت مصابًا بالسكري فقد تحتاج إلى قياسه مرات أكثر.
    conditionCodes: [E14]
  - type: labEffect
    en: It can raise blood calcium and affect parathyroid tests. Tell the doctor who orders these tests that you take it.
    ar: قد يرفع الكالسيوم في الدم ويؤثر في تحاليل الغدد جارات الدرقية. أخبر الطبيب الذي يطلب هذه التحاليل بأنك تتناوله.
    conditionCodes: [E83.5]
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Esidrex, nameAr: إزيدركس, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '1-5398-19' }
  - { tradeName: Monozide, nameAr: مونوزايد, strength: '12.5 mg', doseForm: tablet, route: oral, registerNumber: '30-171-00' }
  - { tradeName: Monozide, nameAr: مونوزايد, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '29-171-00' }
  - { tradeName: Hydretic, nameAr: هيدريتك, strength: '12.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
