code: pioglitazone
nameEn: Pioglitazone
nameAr: بيوجليتازون
aliases: [pioglitazone hydrochloride, pioglitazone HCl, بيوغليتازون]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for pioglitazone, DailyMed set d2ddc491-88a9-4063-9150-443b4fa4330c
sourceVersion: '2025-03-28'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes, together with diet and exercise.
    ar: يخفض سكر الدم في السكري من النوع الثاني، إلى جانب الحمية والرياضة.
  - type: dosing
    en: Usually 15 or 30 mg once a day. Your doctor may raise it to 45 mg.
    ar: الجرعة المعتادة 15 أو 30 ملغ مرة يوميًا، وقد يرفعها الطبيب إلى 45 ملغ.
  - type: contraindication
    en: It makes the body hold fluid, so it is not for advanced heart failure and is not recommended for any heart failure with symptoms. Contact your doctor promptly.
    ar: يحبس السوائل في الجسم، فلا يناسب قصور القلب المتقدم، ولا يُنصح به في أي قصور قلب مصحوب بأعراض. تواصل مع طبيبك سريعًا.
    conditionCodes: [I50]
  - type: contraindication
    en: Not for people with active bladder cancer. Past bladder cancer also needs your doctor's review.
    ar: لا يناسب المصابين بسرطان مثانة نشط. والإصابة السابقة به تستدعي مراجعة الطبيب أيضًا.
    conditionCodes: [C67]
  - type: contraindication
    en: Not for type 1 diabetes or diabetic ketoacidosis, because it does not work in these conditions.
    ar: لا يناسب السكري من النوع الأول ولا الحماض الكيتوني السكري، لأنه غير فعال فيهما.
    conditionCodes: [E10, E87.2]
  - type: contraindication
    en: Not for people who are allergic to pioglitazone.
    ar: لا يناسب من لديه حساسية من بيوجليتازون.
    allergenCodes: [pioglitazone]
  - type: warning
    en: It can cause heart failure. Get urgent advice for breathlessness, swollen legs or fast weight gain.
    ar: قد يسبب قصور القلب. اطلب المشورة الطبية فورًا عند ضيق التنفس أو تورم الساقين أو زيادة الوزن السريعة.
  - type: warning
    en: Liver failure has been reported, so liver disease calls for blood tests and care. Get urgent advice for dark urine or yellow skin or eyes.
    ar: أُبلغ عن حالات فشل كبدي، لذلك يستدعي مرض الكبد التحاليل والحذر. اطلب المشورة فورًا عند بول داكن أو اصفرار الجلد أو العينين.
    conditionCodes: [K76.9]
  - type: warning
    en: It raises the risk of broken bones, especially in women. Ask your doctor how to protect your bones.
    ar: يزيد خطر كسور العظام، خاصة لدى النساء. اسأل طبيبك كيف تحمي عظامك.
    conditionCodes: [M81]
  - type: precaution
    en: Little is known about its use in pregnancy, and good sugar control matters for the baby. Ask your doctor to review your treatment.
    ar: المعلومات عن استخدامه في الحمل قليلة، وضبط السكر مهم للجنين. اطلبي من طبيبك مراجعة علاجك.
    conditionCodes: [Z33]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor to weigh the benefits for you and your baby.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك لموازنة الفائدة لكِ ولطفلك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can cause swelling at the back of the eye. Keep up eye exams and report blurred vision promptly.
    ar: قد يسبب تورمًا في مركز الشبكية. واظب على فحص العينين وأبلغ سريعًا عن تشوش الرؤية.
    conditionCodes: [H35]
  - type: precaution
    en: It can restart ovulation and lead to an unplanned pregnancy. Ask your doctor about contraception.
    ar: قد يعيد التبويض فيحدث حمل غير مخطط له. اسألي طبيبك عن وسائل منع الحمل.
    riskFactorTags: [can-become-pregnant]
  - type: precaution
    en: Not recommended for children, because of the side effects seen in adults.
    ar: لا يُنصح به للأطفال، بسبب آثاره الجانبية التي ظهرت لدى البالغين.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Gemfibrozil raises its level and rifampicin lowers it. With insulin or a sulfonylurea, low blood sugar is more likely, and insulin adds to fluid buildup.
    ar: يرفع جيمفيبروزيل مستواه ويخفضه ريفامبيسين. ويزداد احتمال هبوط السكر مع الإنسولين أو السلفونيل يوريا، كما يزيد الإنسولين احتباس السوائل.
  - type: adverseReaction
    en: Swelling, weight gain, cold-like symptoms, headache and muscle pain can occur.
    ar: قد يحدث تورم وزيادة في الوزن وأعراض تشبه الزكام وصداع وألم في العضلات.
  - type: storage
    en: Keep at room temperature, 20 to 25°C, away from light and moisture.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية، بعيدًا عن الضوء والرطوبة.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: If you miss a day, take your usual dose the next day. Never double it.
    ar: إذا فاتتك جرعة يوم فتناول جرعتك المعتادة في اليوم التالي، ولا تضاعفها.
products:
  - { tradeName: Actos, nameAr: أكتوس, strength: '15 mg', doseForm: tablet, route: oral, registerNumber: '117-119-04' }
  - { tradeName: Actos, nameAr: أكتوس, strength: '30 mg', doseForm: tablet, route: oral, registerNumber: '114-119-02' }
  - { tradeName: Actosmet, nameAr: أكتوس مت, strength: '15/850 mg', doseForm: tablet, route: oral, substances: [pioglitazone, metformin], registerNumber: '218-334-16' }
  - { tradeName: Duetact, nameAr: ديوتاكت, strength: '30/2 mg', doseForm: tablet, route: oral, substances: [pioglitazone, glimepiride], registerNumber: '220-334-16' }
  - { tradeName: Duetact, nameAr: ديوتاكت, strength: '30/4 mg', doseForm: tablet, route: oral, substances: [pioglitazone, glimepiride], registerNumber: '219-334-16' }
  - { tradeName: Glustin, nameAr: جلوستين, strength: '30 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Diabetin, nameAr: ديابيتين, strength: '30 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
