code: indapamide
nameEn: Indapamide
nameAr: إنداباميد
aliases: [indapamide hemihydrate, إندابامايد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for indapamide, DailyMed set 0687ed93-4761-4f9c-887d-95309c03f60e; UK and Hong Kong product information for Natrilix (excerpts); medicart.health monograph; My Medicines NZ leaflet; Saudi FDA register, 2021
sourceVersion: '2021'
sections:
  - type: indication
    en: A diuretic (water pill) that treats high blood pressure and fluid buildup from heart failure.
    ar: مدر للبول يعالج ارتفاع ضغط الدم واحتباس السوائل الناتج عن قصور القلب.
  - type: dosing
    en: Adults usually take one 1.5 mg slow-release tablet, or 1.25 to 2.5 mg as regular tablets, once a day. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين قرص واحد ممتد المفعول 1.5 ملغ، أو من 1.25 إلى 2.5 ملغ من الأقراص العادية، مرة يوميًا. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people whose kidneys make no urine.
    ar: لا يناسب من توقفت كليتاه عن إنتاج البول.
    conditionCodes: [R34]
  - type: contraindication
    en: Not for people allergic to this medicine, a related diuretic or another sulfonamide (sulfa) medicine.
    ar: لا يناسب من لديه حساسية من هذا الدواء أو من مدر بول مشابه أو من أدوية السلفا الأخرى.
    allergenCodes: [sulfonamide-antibiotics, thiazide-diuretics]
  - type: contraindication
    en: Not for people with severe kidney failure.
    ar: لا يناسب المصابين بفشل كلوي شديد.
    conditionCodes: [N18.4, N18.5, Z99.2]
  - type: contraindication
    en: Not for people with severe liver disease, or confusion caused by liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد أو بتشوش ذهني ناتج عن مرض الكبد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with low blood potassium, because it lowers potassium further.
    ar: لا يناسب المصابين بنقص البوتاسيوم في الدم، لأنه يزيده نقصًا.
    conditionCodes: [E87.6]
  - type: warning
    en: It can worsen kidney function in people with kidney disease. You will need regular blood tests.
    ar: قد يزيد وظائف الكلى ضعفًا لدى مرضى الكلى، لذا تلزمك تحاليل دم منتظمة.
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
    en: It can lower sodium and other blood salts, sometimes severely and especially in older adults. You need regular blood tests.
    ar: قد يخفض الصوديوم وأملاح الدم الأخرى بشدة أحيانًا، وخاصة لدى كبار السن، لذا تلزمك تحاليل دم منتظمة.
    conditionCodes: [E87.1, E83.4]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: It can lower potassium, which raises the risk of dangerous heart rhythms. Your potassium needs close checks.
    ar: قد يخفض البوتاسيوم فيزيد خطر اضطرابات نظم القلب الخطيرة، لذا تلزم متابعة مستواه بدقة.
    conditionCodes: [I49, I45.8]
  - type: warning
    en: Diuretics are not used routinely in pregnancy, as they can put mother and baby at risk. Ask your doctor if you are pregnant.
    ar: لا تُستخدم مدرات البول بصورة روتينية أثناء الحمل لما قد تسببه من خطر على الأم والجنين. استشيري طبيبك إذا كنتِ حاملًا.
    conditionCodes: [Z33]
  - type: precaution
    en: It can raise uric acid and bring on a gout attack. Tell your doctor about any painful, swollen joint.
    ar: قد يرفع حمض اليوريك ويسبب نوبة نقرس. أخبر طبيبك عن أي ألم أو تورم في المفاصل.
    conditionCodes: [M10]
  - type: precaution
    en: It can make your skin more sensitive to sunlight. Protect your skin when outdoors.
    ar: قد يزيد حساسية الجلد لأشعة الشمس. احمِ بشرتك عند الخروج.
    riskFactorTags: [sun-exposure]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It can cause lithium poisoning, and also interacts with digoxin, steroids and other blood pressure medicines. Check new medicines with your pharmacist.
    ar: قد يسبب التسمم بالليثيوم، ويتداخل أيضًا مع ديجوكسين والكورتيزون وأدوية الضغط الأخرى. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include headache, dizziness, weakness, muscle cramps and an upset stomach.
    ar: من آثاره الجانبية المحتملة الصداع والدوخة والضعف وتشنج العضلات واضطراب المعدة.
  - type: labEffect
    en: It can raise blood sugar. If you have diabetes, you may need to check your sugar more often.
    ar: قد يرفع سكر الدم. إن كنت مصابًا بالسكري فقد تحتاج إلى قياسه مرات أكثر.
    conditionCodes: [E14]
  - type: labEffect
    en: It can slightly raise blood calcium.
    ar: قد يرفع الكالسيوم في الدم ارتفاعًا طفيفًا.
    conditionCodes: [E83.5]
  - type: administration
    en: Take it in the morning. Swallow slow-release tablets whole with water.
    ar: تناوله في الصباح، وابتلع الأقراص ممتدة المفعول كاملة مع الماء.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it below 30°C.
    ar: يُحفظ في درجة حرارة أقل من 30 درجة مئوية.
products:
  - { tradeName: Natrilix SR, nameAr: ناتريليكس إس آر, strength: '1.5 mg', doseForm: tablet, route: oral, registerNumber: '9-17-99' }
  - { tradeName: Normalix SR, nameAr: نورمالكس إس آر, strength: '1.5 mg', doseForm: tablet, route: oral, registerNumber: '185-334-15' }
  - { tradeName: Natrixam, nameAr: ناتريكسام, strength: '1.5/5 mg', doseForm: tablet, route: oral, substances: [indapamide, amlodipine], registerNumber: '4-5193-19' }
  - { tradeName: Natrixam, nameAr: ناتريكسام, strength: '1.5/10 mg', doseForm: tablet, route: oral, substances: [indapamide, amlodipine], registerNumber: '3-5193-19' }
