code: fluconazole
nameEn: Fluconazole
nameAr: فلوكونازول
aliases: [فلوكانازول]
assessedAdministrationRoutes: [oral]
washoutDays: 5
sourceRef: US prescribing information for fluconazole, DailyMed set f694c617-3383-416c-91b6-b94fda371204
sourceVersion: '2026-04-02'
sections:
  - type: indication
    en: An antifungal for yeast infections of the vagina, mouth and esophagus, and for some serious fungal infections.
    ar: مضاد للفطريات يعالج فطريات المهبل والفم والمريء وبعض أنواع العدوى الفطرية الخطيرة.
  - type: dosing
    en: A vaginal yeast infection usually needs a single 150 mg dose. Other infections usually need 100 to 400 mg a day, as your doctor decides.
    ar: تكفي لفطريات المهبل عادة جرعة واحدة 150 ملغ. وتحتاج أنواع العدوى الأخرى عادة إلى 100 إلى 400 ملغ يوميًا حسب قرار الطبيب.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: It may cause miscarriage or birth defects, so in pregnancy it is avoided except for severe infections. Contact your doctor before taking it.
    ar: قد يسبب الإجهاض أو تشوهات خلقية، لذا يُتجنب أثناء الحمل إلا في العدوى الشديدة. تواصلي مع طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: contraindication
    en: Not for use with erythromycin, pimozide or quinidine, because of the risk of a dangerous heart rhythm.
    ar: لا يُستخدم مع إريثرومايسين أو بيموزيد أو كينيدين، لخطر حدوث اضطراب خطير في نظم القلب.
  - type: warning
    en: An allergy to another azole antifungal may extend to this one. Contact your doctor or pharmacist before taking it.
    ar: قد تمتد الحساسية من مضاد فطريات آخر من الآزولات إلى هذا الدواء. تواصل مع الطبيب أو الصيدلي قبل تناوله.
    allergenCodes: [azole-antifungals]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: It can disturb the heart rhythm, especially with heart problems or low potassium or magnesium. Ask your doctor first, and get urgent help for fainting or a racing, uneven heartbeat.
    ar: قد يُخل بنظم القلب، خاصة مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم. استشر طبيبك أولًا، واطلب المساعدة فورًا عند الإغماء أو تسارع النبض وعدم انتظامه.
    conditionCodes: [I45.8, I49, I50, I42, E87.6, E83.4]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: precaution
    en: It may harm an early pregnancy. Ask your doctor about birth control during treatment and for 1 week after it.
    ar: قد يضر بالحمل في بدايته. اسألي طبيبك عن منع الحمل أثناء العلاج ولمدة أسبوع بعده.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can lower adrenal hormone levels. Tell your doctor if you have an adrenal condition.
    ar: قد يخفض هرمونات الغدة الكظرية. أخبر طبيبك إن كان لديك مرض في هذه الغدة.
    conditionCodes: [E27.1]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you dizzy. See how it affects you before you drive or use machines.
    ar: قد يسبب الدوخة. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: interaction
    en: It raises the levels of many medicines, including warfarin, ciclosporin and tacrolimus. This effect lasts 4 to 5 days after the last dose.
    ar: يرفع مستوى أدوية كثيرة في الدم، منها وارفارين وسيكلوسبورين وتاكروليموس. ويستمر هذا الأثر 4 إلى 5 أيام بعد آخر جرعة.
  - type: adverseReaction
    en: Common side effects are headache, nausea and stomach pain.
    ar: من آثاره الجانبية الشائعة الصداع والغثيان وألم البطن.
  - type: labEffect
    en: It can change liver test results, which your doctor may follow during treatment.
    ar: قد يغير نتائج تحاليل الكبد، وقد يتابعها طبيبك أثناء العلاج.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: storage
    en: Store below 30°C. Use the mixed liquid within 2 weeks.
    ar: يُحفظ في حرارة أقل من 30 درجة مئوية. ويُستخدم الشراب خلال أسبوعين من تحضيره.
products:
  - {tradeName: Diflucan, nameAr: ديفلوكان, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '2-5112-18'}
  - {tradeName: Diflucan, nameAr: ديفلوكان, strength: '50 mg', doseForm: capsule, route: oral, registerNumber: '1-5112-18'}
  - {tradeName: Diflucan, nameAr: ديفلوكان, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '3-5112-18'}
  - {tradeName: Duracan, nameAr: ديوراكان, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '80-368-04'}
  - {tradeName: Flucoral, nameAr: فلوكورال, strength: '150 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Fungican, nameAr: فنجيكان, strength: '150 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
