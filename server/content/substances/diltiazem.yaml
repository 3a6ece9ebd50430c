code: diltiazem
nameEn: Diltiazem
nameAr: ديلتيازيم
aliases: [diltiazem hydrochloride, diltiazem hcl, ديلتيازم, دلتيازيم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for diltiazem, DailyMed set 69ca7cae-fdf3-413a-900b-95cf6e9e7b63; US prescribing information for Cardizem CD, DailyMed set 1042fa13-e6af-46b9-8008-6c941f0978b1; MIMS patient medicine information for diltiazem
sourceVersion: '2025-05-30'
sections:
  - type: indication
    en: Prevents angina. Slow-release forms also treat high blood pressure.
    ar: يقي من الذبحة الصدرية، وتعالج أشكاله ممتدة المفعول ارتفاع ضغط الدم أيضًا.
  - type: dosing
    en: Adults usually take 180 to 360 mg a day, in one or several doses depending on the product. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين من 180 إلى 360 ملغ يوميًا، دفعة واحدة أو مقسمة حسب المستحضر. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people with second- or third-degree heart block, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بإحصار القلب من الدرجة الثانية أو الثالثة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I44.1, I44.2]
  - type: contraindication
    en: Not for people with sick sinus syndrome, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بمتلازمة العقدة الجيبية المريضة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I49.5]
  - type: contraindication
    en: Not for people with marked low blood pressure, because it lowers the pressure further.
    ar: لا يناسب من يعاني انخفاضًا واضحًا في ضغط الدم، لأنه يزيده انخفاضًا.
    conditionCodes: [I95]
  - type: warning
    en: It can slow the pulse and worsen heart block. Tell your doctor promptly if you feel faint or your pulse is very slow.
    ar: قد يبطئ النبض ويزيد إحصار القلب سوءًا. أخبر طبيبك سريعًا إذا شعرت بقرب الإغماء أو ببطء شديد في النبض.
    conditionCodes: [I44, R00.1]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It is not for use during a heart attack with fluid on the lungs. Tell your doctor if your heart attack was recent.
    ar: لا يُستخدم أثناء النوبة القلبية المصحوبة باحتقان الرئتين. أخبر طبيبك إن كانت إصابتك حديثة.
    conditionCodes: [I21]
  - type: warning
    en: It can weaken the heart's pumping and needs care in heart failure. Report worsening breathlessness or swelling promptly.
    ar: قد يضعف ضخ القلب، لذا يتطلب حذرًا مع قصور القلب. أبلغ طبيبك سريعًا إذا زاد ضيق التنفس أو التورم.
    conditionCodes: [I50]
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: With kidney disease, this medicine needs extra care. Your doctor may adjust the dose and check you more often.
    ar: يتطلب هذا الدواء حذرًا أكبر مع أمراض الكلى، وقد يعدّل طبيبك الجرعة ويتابعك عن قرب.
    conditionCodes: [N18, N17]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It can strengthen the effects of anesthetics on the heart. Tell your anesthetist that you take it.
    ar: قد يقوّي تأثير أدوية التخدير في القلب. أخبر طبيب التخدير بأنك تتناوله.
    riskFactorTags: [upcoming-surgery]
  - type: interaction
    en: It interacts with many medicines, including beta blockers, digoxin, some statins, carbamazepine and ciclosporin. Check every new medicine with your pharmacist.
    ar: يتداخل مع أدوية كثيرة، منها حاصرات بيتا وديجوكسين وبعض الستاتينات وكاربامازيبين وسيكلوسبورين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: It can cause swelling, headache, nausea, dizziness and rash. Get urgent help for a blistering or peeling rash.
    ar: قد يسبب التورم والصداع والغثيان والدوخة والطفح. اطلب مساعدة عاجلة إذا صاحب الطفحَ فقاعات أو تقشر.
  - type: labEffect
    en: Rarely, it raises liver enzymes. Your doctor may check your liver and kidney tests.
    ar: نادرًا ما يرفع إنزيمات الكبد، وقد يفحص طبيبك وظائف الكبد والكلى.
  - type: administration
    en: Regular tablets are usually taken before meals and at bedtime. Slow-release products have their own schedule, so follow your prescription.
    ar: تؤخذ الأقراص العادية غالبًا قبل الوجبات وعند النوم. أما المستحضرات ممتدة المفعول فلها مواعيد خاصة، فاتبع وصفتك.
  - type: storage
    en: Keep it at 20 to 25°C in a dry place.
    ar: يُحفظ بين 20 و25 درجة مئوية في مكان جاف.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: food
    en: Brands differ on whether to take it with food, so ask your pharmacist.
    ar: تختلف مستحضراته في تناولها مع الطعام أو بدونه، فاسأل الصيدلي.
  - type: administration
    en: Swallow slow-release tablets and capsules whole, without splitting, crushing or chewing them.
    ar: ابلع الأقراص والكبسولات ممتدة المفعول كاملة، دون تقسيم أو سحق أو مضغ.
products:
  - { tradeName: Tildiem, nameAr: تيلديم, strength: '60 mg', doseForm: tablet, route: oral, registerNumber: '27-883-19' }
  - { tradeName: Bi-Tildiem, nameAr: باي تيلديم, strength: '90 mg', doseForm: tablet, route: oral, registerNumber: '21-76-95' }
  - { tradeName: Bi-Tildiem, nameAr: باي تيلديم, strength: '120 mg', doseForm: tablet, route: oral, registerNumber: '22-76-95' }
  - { tradeName: Mono Tildiem SR, nameAr: مونو تيلديم إس آر, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '19-883-18' }
  - { tradeName: Mono Tildiem SR, nameAr: مونو تيلديم إس آر, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '20-883-18' }
  - { tradeName: Dilzem Retard, nameAr: ديلزم ريتارد, strength: '90 mg', doseForm: tablet, route: oral, registerNumber: '3-211-92' }
  - { tradeName: Altiazem, nameAr: ألتيازيم, strength: '60 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
