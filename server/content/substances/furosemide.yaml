code: furosemide
nameEn: Furosemide
nameAr: فوروسيميد
aliases: [frusemide, فيوروسيميد, فروسيميد, فوروسيمايد]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for furosemide, DailyMed set 2c9b4d8f-0770-482d-a9e6-9c616a440b1a; US label for furosemide injection; NHS medicines guide for furosemide, nhs.uk (excerpts); UK package leaflet for furosemide
sourceVersion: '2025-09-30'
sections:
  - type: indication
    en: A strong diuretic that treats fluid buildup from heart, liver or kidney disease. Taken by mouth, it also treats high blood pressure.
    ar: مدر قوي للبول يعالج احتباس السوائل الناتج عن أمراض القلب أو الكبد أو الكلى. ويُستخدم بالفم أيضًا لعلاج ارتفاع ضغط الدم.
  - type: dosing
    en: Adults usually start with 20 to 80 mg a day. Your prescriber adjusts the dose to your response.
    ar: يبدأ البالغون عادةً بجرعة من 20 إلى 80 ملغ يوميًا، ويعدّلها الطبيب حسب الاستجابة.
    routes: [oral]
  - type: dosing
    en: The usual first adult dose is 20 to 40 mg. The doctor adjusts later doses to your response.
    ar: الجرعة الأولى المعتادة للبالغين من 20 إلى 40 ملغ، ويعدّل الطبيب الجرعات التالية حسب الاستجابة.
    routes: [injection]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people whose kidneys make no urine.
    ar: لا يناسب من توقفت كليتاه عن إنتاج البول.
    conditionCodes: [R34]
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
    en: People allergic to sulfonamide (sulfa) medicines may react to this one too. Contact your doctor or pharmacist before taking it.
    ar: من لديه حساسية من أدوية السلفا قد يتحسس من هذا الدواء أيضًا. تواصل مع طبيبك أو الصيدلي قبل تناوله.
    allergenCodes: [sulfonamide-antibiotics]
  - type: warning
    en: It can damage hearing, mainly at high doses or with severe kidney disease. Report ringing in the ears or hearing changes right away.
    ar: قد يضر بالسمع، وخاصة بالجرعات العالية أو مع أمراض الكلى الشديدة. أبلغ طبيبك فورًا عن طنين الأذن أو تغيّر السمع.
    conditionCodes: [H91]
  - type: precaution
    en: It can raise uric acid and bring on a gout attack. Tell your doctor about any painful, swollen joint.
    ar: قد يرفع حمض اليوريك ويسبب نوبة نقرس. أخبر طبيبك عن أي ألم أو تورم في المفاصل.
    conditionCodes: [M10]
  - type: precaution
    en: It can trigger or worsen lupus. Tell your doctor if your symptoms flare.
    ar: قد ينشّط الذئبة الحمراء أو يزيدها سوءًا. أخبر طبيبك إذا اشتدت أعراضك.
    conditionCodes: [M32]
  - type: precaution
    en: It can make your skin more sensitive to sunlight. Protect your skin when outdoors.
    ar: قد يزيد حساسية الجلد لأشعة الشمس. احمِ بشرتك عند الخروج.
    riskFactorTags: [sun-exposure]
  - type: precaution
    en: Alcohol with this medicine can lower your blood pressure further and make you dizzy or faint.
    ar: قد يزيد الكحول مع هذا الدواء انخفاض ضغط الدم، فيسبب دوخة أو إغماء.
    riskFactorTags: [alcohol]
  - type: precaution
    en: If your bladder is hard to empty, the extra urine can cause a sudden blockage. Get urgent help if you cannot urinate.
    ar: إذا كنت تجد صعوبة في إفراغ المثانة فقد تسبب زيادة البول احتباسًا مفاجئًا. اطلب مساعدة عاجلة إذا عجزت عن التبول.
    conditionCodes: [N40, R33]
  - type: precaution
    en: It can add to the kidney risk from contrast dye. Tell the scan team that you take it.
    ar: قد يزيد خطر صبغة الأشعة على الكلى. أخبر فريق الأشعة بأنك تستخدمه.
    riskFactorTags: [upcoming-contrast-scan]
  - type: precaution
    en: Older adults are more likely to become seriously dehydrated with it. Your doctor may start low and check your kidneys.
    ar: كبار السن أكثر عرضة للجفاف الشديد معه، لذا قد يبدأ طبيبك بجرعة صغيرة ويفحص وظائف الكلى.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: In premature babies and young children, it can cause kidney stones. The child's doctor may monitor the kidneys.
    ar: قد يسبب حصوات الكلى لدى الخدّج وصغار الأطفال، لذا قد يتابع طبيب الطفل حالة الكليتين.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: It is used in pregnancy only when the benefit outweighs the risk. Your doctor will need to monitor the baby's growth.
    ar: لا يُستخدم أثناء الحمل إلا إذا فاقت فائدته مخاطره، ويلزم أن يتابع طبيبك نمو الجنين.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and may reduce your milk supply. Ask your doctor if you are breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يقلل إدراره. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It interacts with lithium, some antibiotics, blood pressure medicines and painkillers such as ibuprofen. Check new medicines with your pharmacist.
    ar: يتداخل مع الليثيوم وبعض المضادات الحيوية وأدوية الضغط ومسكنات مثل إيبوبروفين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include thirst, dizziness on standing, muscle cramps, weakness and nausea.
    ar: من آثاره الجانبية المحتملة العطش والدوخة عند الوقوف وتشنج العضلات والضعف والغثيان.
  - type: labEffect
    en: It can raise blood sugar. If you have diabetes, you may need to check your sugar more often.
    ar: قد يرفع سكر الدم. إن كنت مصابًا بالسكري فقد تحتاج إلى قياسه مرات أكثر.
    conditionCodes: [E14]
  - type: administration
    en: Get up slowly to avoid dizziness. If you also take sucralfate, leave at least 2 hours between the two.
    ar: انهض ببطء لتجنب الدوخة. وإن كنت تتناول سوكرالفات أيضًا فافصل بينهما بساعتين على الأقل.
    routes: [oral]
  - type: administration
    en: It is injected into a muscle or slowly into a vein, under close medical supervision.
    ar: يُحقن في العضل أو ببطء في الوريد تحت إشراف طبي دقيق.
    routes: [injection]
  - type: storage
    en: Keep the tablets at room temperature, 20 to 25°C.
    ar: تُحفظ الأقراص في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
    routes: [oral]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: administration
    en: It is usually taken in the morning. A dose after 4 pm can wake you at night to urinate.
    ar: يؤخذ عادةً في الصباح. وقد توقظك الجرعة ليلًا للتبول إذا تناولتها بعد الرابعة عصرًا.
    routes: [oral]
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
    routes: [oral]
products:
  - { tradeName: Lasix, nameAr: لازيكس, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '8-23-80' }
  - { tradeName: Lasix, nameAr: لازيكس, strength: '20 mg/2 mL', doseForm: injection, route: injection, registerNumber: '13-883-16' }
  - { tradeName: Diusemide, nameAr: دايوسيمايد, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '10-119-82' }
  - { tradeName: Salurin, nameAr: سالورين, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '205-186-03' }
  - { tradeName: Salurin, nameAr: سالورين, strength: '5 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '183-186-02' }
  - { tradeName: Lasilactone, nameAr: لازيلاكتون, strength: '50/20 mg', doseForm: tablet, route: oral, substances: [spironolactone, furosemide], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lasilactone, nameAr: لازيلاكتون, strength: '100/20 mg', doseForm: tablet, route: oral, substances: [spironolactone, furosemide], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
