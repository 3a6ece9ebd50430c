code: nitrofurantoin
nameEn: Nitrofurantoin
nameAr: نيتروفورانتوين
aliases: [nitrofurantion, nitrofurantoin macrocrystals, nitrofurantoin monohydrate, نتروفورانتوين, نيتروفيورانتوين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for nitrofurantoin, DailyMed set 89d8696b-f9ce-9691-6222-8416ca143bba; UK summary of product characteristics for nitrofurantoin tablets (Dr. Reddy's, 2019), excerpt at rxreasoner.com
sourceVersion: '2026-08-06'
sections:
  - type: indication
    en: An antibiotic that treats and prevents bladder infections. It does not treat kidney infections.
    ar: مضاد حيوي لعلاج التهابات المثانة والوقاية منها. ولا يعالج عدوى الكلى.
  - type: dosing
    en: Adults usually take 50 to 100 mg four times a day, or once at bedtime for prevention. Slow-release forms have their own schedule, which your doctor sets.
    ar: جرعة البالغين المعتادة 50 إلى 100 ملغ أربع مرات يوميًا، أو مرة قبل النوم للوقاية. وللأشكال ممتدة المفعول جدول مختلف يحدده الطبيب.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people with clearly reduced kidney function or very little urine, because it builds up and can become toxic.
    ar: لا يناسب من لديهم ضعف واضح في وظائف الكلى أو قلة شديدة في البول، لأنه يتراكم وقد يسبب التسمم.
    conditionCodes: [N18.3, N18.4, N18.5, N17, R34]
  - type: contraindication
    en: Not for people with G6PD deficiency (favism), because it can break down red blood cells.
    ar: لا يناسب المصابين بنقص إنزيم G6PD (أنيميا الفول)، لأنه قد يسبب تكسر خلايا الدم الحمراء.
    conditionCodes: [D55.0]
  - type: contraindication
    en: Not for people with acute porphyria. Contact your doctor before taking it.
    ar: لا يناسب المصابين بالبورفيريا الحادة. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [E80.2]
  - type: contraindication
    en: Not for people who had jaundice or liver injury from this medicine before. If any medicine has harmed your liver, ask your doctor before taking it.
    ar: لا يناسب من سبق أن سبب له هذا الدواء يرقانًا أو ضررًا في الكبد. إذا تضرر كبدك من أي دواء فاستشر طبيبك قبل تناوله.
    conditionCodes: [K71]
    includesHistory: true
  - type: contraindication
    en: Not for babies in the first months of life, because it can break down their red blood cells. Older children need a dose set by their doctor.
    ar: لا يناسب الرضع في الأشهر الأولى من العمر، لأنه قد يسبب تكسر خلايا الدم الحمراء لديهم. أما الأطفال الأكبر فيحدد الطبيب جرعتهم.
    riskFactorTags: [age-under-12]
  - type: warning
    en: It must not be used from week 38 of pregnancy or close to labor, because it can cause anemia in the baby. Earlier in pregnancy, ask your doctor before taking it.
    ar: لا يجوز استخدامه من الأسبوع 38 من الحمل أو قرب الولادة، لأنه قد يسبب فقر الدم للمولود. وقبل ذلك استشيري طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: warning
    en: It can damage the lungs, especially in older adults or with long use, and lung disease can hide the signs. Report a new cough or breathlessness right away.
    ar: قد يضر بالرئتين، خاصة لدى كبار السن أو مع طول الاستخدام، وقد يخفي مرض الرئة علامات ذلك. أبلغ طبيبك فورًا عن أي سعال جديد أو ضيق في التنفس.
    conditionCodes: [J84, J44]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: It can damage nerves, more so with diabetes, anemia, low vitamin B or existing nerve problems. Report numbness or tingling promptly.
    ar: قد يضر بالأعصاب، خاصة مع السكري أو فقر الدم أو نقص فيتامين ب أو مشكلات الأعصاب. أبلغ طبيبك سريعًا عن الخدر أو التنميل.
    conditionCodes: [G62, E14, D64.9, D51, D52]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: precaution
    en: Small amounts reach breast milk and can harm a baby under 1 month old. Ask your doctor before taking it.
    ar: تصل كميات قليلة منه إلى حليب الأم وقد تضر الرضيع الذي لم يبلغ شهرًا. استشيري طبيبك قبل تناوله.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Antacids with magnesium trisilicate reduce its absorption. Probenecid can make it less effective and more toxic.
    ar: تقلل مضادات الحموضة المحتوية على ثلاثي سيليكات المغنيسيوم امتصاصه. وقد يُضعف بروبينسيد مفعوله ويزيد سميته.
  - type: adverseReaction
    en: Common side effects are nausea, vomiting and loss of appetite.
    ar: من آثاره الجانبية الشائعة الغثيان والقيء وفقدان الشهية.
  - type: labEffect
    en: Some urine tests may wrongly show sugar. Tell the lab that you use this medicine.
    ar: قد تُظهر بعض تحاليل البول وجود سكر على خلاف الحقيقة. أخبر المختبر بأنك تستخدم هذا الدواء.
  - type: food
    en: Take it with food, which helps absorption and is easier on the stomach.
    ar: تناوله مع الطعام، فذلك يحسّن امتصاصه ويخفف أثره على المعدة.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - {tradeName: Uvamin Retard, nameAr: يوفامين ريتارد, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '40-222-10'}
  - {tradeName: Macrofuran, nameAr: ماكروفيوران, strength: '100 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Macrofuran, nameAr: ماكروفيوران, strength: '50 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
