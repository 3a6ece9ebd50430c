code: metformin
nameEn: Metformin
nameAr: ميتفورمين
aliases: [metformin hydrochloride, metformin HCl, metformin hexal, متفورمين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for metformin, DailyMed set 4d3dbf6f-1c8a-4daa-8343-8cd8f64a65cd; US prescribing information for Glucophage and Glucophage XR, DailyMed set 4a0166c7-7097-4e4a-9036-6c9a60d08fc6
sourceVersion: '2026-07-20'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes, together with diet and exercise.
    ar: يخفض سكر الدم في السكري من النوع الثاني، إلى جانب الحمية والرياضة.
  - type: dosing
    en: Adults usually start at 500 mg twice a day or 850 mg once a day. Your doctor may raise it gradually, up to 2,550 mg a day (2,000 mg for extended-release tablets).
    ar: يبدأ البالغون عادةً بجرعة 500 ملغ مرتين يوميًا أو 850 ملغ مرة يوميًا. وقد يرفعها الطبيب تدريجيًا حتى 2550 ملغ يوميًا (2000 ملغ للأقراص ممتدة المفعول).
  - type: contraindication
    en: Not for people with severe kidney disease (eGFR below 30), because it builds up and can cause a dangerous rise in blood acid.
    ar: لا يناسب المصابين بمرض كلوي شديد (معدل الترشيح أقل من 30)، لأنه يتراكم وقد يسبب ارتفاعًا خطيرًا في حموضة الدم.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for people with too much acid in the blood, including diabetic ketoacidosis.
    ar: لا يناسب من لديه زيادة في حموضة الدم، ومنها الحماض الكيتوني السكري.
    conditionCodes: [E87.2]
  - type: contraindication
    en: Not for people who are allergic to metformin.
    ar: لا يناسب من لديه حساسية من ميتفورمين.
    allergenCodes: [metformin]
  - type: warning
    en: Rarely it causes lactic acidosis, which can be fatal. Get urgent help for trouble breathing, unusual sleepiness, muscle aches or stomach pain with marked weakness.
    ar: نادرًا ما يسبب الحماض اللبني، وقد يكون مميتًا. اطلب المساعدة فورًا عند صعوبة التنفس أو نعاس غير معتاد أو آلام في العضلات أو البطن مع ضعف شديد.
  - type: warning
    en: Weak kidneys let it build up, raising the risk of lactic acidosis. Your doctor needs recent kidney results to decide whether it suits you.
    ar: ضعف الكلى يؤدي إلى تراكمه ويزيد خطر الحماض اللبني. يحتاج طبيبك إلى تحاليل كلى حديثة ليقرر إن كان يناسبك.
    conditionCodes: [N18, N17]
  - type: warning
    en: Not recommended with impaired liver function, which raises the risk of lactic acidosis. Ask your doctor.
    ar: لا يُنصح به مع ضعف وظائف الكبد، لأن ذلك يزيد خطر الحماض اللبني. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: Lactic acidosis is more likely when the body is short of oxygen or fluids, as in sudden heart failure, a heart attack or dehydration. Get medical advice at once if you become very unwell.
    ar: يزداد احتمال الحماض اللبني عند نقص الأكسجين أو السوائل، كما في قصور القلب الحاد أو النوبة القلبية أو الجفاف. اطلب المشورة الطبية فورًا إذا ساءت حالتك.
    conditionCodes: [I50, I21, R57.0, J96, E86]
  - type: warning
    en: Mitochondrial disease raises the risk of lactic acidosis. Ask your specialist whether it suits you.
    ar: أمراض الميتوكوندريا تزيد خطر الحماض اللبني. اسأل طبيبك المختص إن كان يناسبك.
    conditionCodes: [E88.8]
  - type: warning
    en: Iodine contrast dye can strain the kidneys and let it build up. Tell the scan team beforehand; they will advise you on your doses.
    ar: صبغة الأشعة اليودية قد تجهد الكلى فيتراكم الدواء. أخبر فريق الأشعة مسبقًا ليرشدك بشأن جرعاتك.
    riskFactorTags: [upcoming-contrast-scan]
  - type: warning
    en: Going without food and drink for surgery raises the risk of lactic acidosis. Ask the surgical team for a dosing plan.
    ar: الامتناع عن الطعام والشراب للجراحة يزيد خطر الحماض اللبني. اطلب من فريق الجراحة خطة لجرعاتك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: Heavy drinking raises the risk of lactic acidosis. Talk to your doctor about alcohol.
    ar: الإفراط في الكحول يزيد خطر الحماض اللبني. تحدث مع طبيبك عن ذلك.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: precaution
    en: It can pass into breast milk, and little is known about its effect on the baby. Ask your doctor if you are breastfeeding.
    ar: قد ينتقل إلى حليب الأم، والمعلومات عن أثره في الرضيع قليلة. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: From age 65 the risk of lactic acidosis is higher, so kidney function needs checking more often.
    ar: يزداد خطر الحماض اللبني من سن 65، لذلك يلزم فحص وظائف الكلى على فترات أقرب.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Studies have not shown a clear link to birth defects, but data are limited. Ask your doctor to review your diabetes plan for pregnancy.
    ar: لم تُظهر الدراسات صلة واضحة بتشوهات الأجنة، لكن البيانات محدودة. اطلبي من طبيبك مراجعة خطة علاج السكري خلال الحمل.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 10. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 10 سنوات. راجع طبيب الطفل.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: With insulin or a sulfonylurea, low blood sugar is more likely. Topiramate and similar medicines raise the risk of lactic acidosis.
    ar: يزداد احتمال هبوط السكر مع الإنسولين أو أدوية السلفونيل يوريا. ويزيد توبيراميت وما يشبهه خطر الحماض اللبني.
  - type: adverseReaction
    en: Diarrhea, nausea, gas and stomach discomfort are common.
    ar: من آثاره الشائعة الإسهال والغثيان والغازات وانزعاج المعدة.
  - type: labEffect
    en: It can lower vitamin B12 and cause anemia. Your doctor may check your level from time to time.
    ar: قد يخفض فيتامين ب12 ويسبب فقر الدم. قد يفحص طبيبك مستواه دوريًا.
    conditionCodes: [D51]
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Take with meals. Extended-release tablets usually go with the evening meal.
    ar: يؤخذ مع الوجبات، وتؤخذ الأقراص ممتدة المفعول عادةً مع وجبة المساء.
  - type: missedDose
    en: Take your next dose at its usual time, with no extra dose to catch up.
    ar: تناول الجرعة التالية في موعدها المعتاد، دون جرعة إضافية للتعويض.
  - type: administration
    en: Swallow extended-release (XR) tablets whole, without cutting, crushing or chewing them.
    ar: ابلع الأقراص ممتدة المفعول (XR) كاملة دون تقسيم أو سحق أو مضغ.
products:
  - { tradeName: Glucophage, nameAr: جلوكوفاج, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '1-331-00' }
  - { tradeName: Glucophage, nameAr: جلوكوفاج, strength: '850 mg', doseForm: tablet, route: oral, registerNumber: '3-331-00' }
  - { tradeName: Glucophage, nameAr: جلوكوفاج, strength: '1000 mg', doseForm: tablet, route: oral, registerNumber: '5-331-03' }
  - { tradeName: Glucophage XR, nameAr: جلوكوفاج إكس آر, strength: '750 mg', doseForm: tablet, route: oral, registerNumber: '1-5564-21' }
  - { tradeName: Glucophage XR, nameAr: جلوكوفاج إكس آر, strength: '1000 mg', doseForm: tablet, route: oral, registerNumber: '1010211109' }
  - { tradeName: Metfor, nameAr: ميتفور, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '1110211114' }
  - { tradeName: Cidophage, nameAr: سيدوفاج, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Cidophage, nameAr: سيدوفاج, strength: '850 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
