code: sitagliptin
nameEn: Sitagliptin
nameAr: سيتاجليبتين
aliases: [sitagliptin phosphate, سيتاغليبتين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for sitagliptin, DailyMed set f85a48d0-0407-4c50-b0fa-7673a160bf01
sourceVersion: '2024-11-14'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes, together with diet and exercise.
    ar: يخفض سكر الدم في السكري من النوع الثاني، إلى جانب الحمية والرياضة.
  - type: dosing
    en: Usually 100 mg once a day. With reduced kidney function, your doctor may choose 50 or 25 mg.
    ar: الجرعة المعتادة 100 ملغ مرة يوميًا. ومع ضعف الكلى قد يختار طبيبك 50 أو 25 ملغ.
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to sitagliptin.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من سيتاجليبتين.
    allergenCodes: [sitagliptin]
  - type: contraindication
    en: Not for type 1 diabetes. Ask your doctor to review your treatment.
    ar: لا يناسب السكري من النوع الأول. اطلب من طبيبك مراجعة علاجك.
    conditionCodes: [E10]
  - type: warning
    en: It can cause pancreatitis, so tell your doctor if you have had it before. Get urgent help for severe, lasting stomach pain.
    ar: قد يسبب التهاب البنكرياس، فأخبر طبيبك إذا سبق أن أصبت به. اطلب المساعدة فورًا عند ألم شديد مستمر في البطن.
    conditionCodes: [K85]
  - type: warning
    en: Weak kidneys can call for a lower dose, and kidney function has worsened in some people taking it. Ask your doctor to check both.
    ar: ضعف الكلى قد يستدعي جرعة أقل، وقد تراجعت وظائف الكلى لدى بعض من تناولوه. اطلب من طبيبك مراجعة الجرعة والتحاليل.
    conditionCodes: [N18, N17]
  - type: warning
    en: Related medicines have been linked to heart failure. Tell your doctor promptly about breathlessness, swelling or fast weight gain.
    ar: ارتبطت أدوية من مجموعته بقصور القلب. أخبر طبيبك سريعًا عن ضيق التنفس أو التورم أو زيادة الوزن السريعة.
    conditionCodes: [I50]
  - type: warning
    en: It can cause severe joint pain or skin blisters. Contact your doctor if either appears.
    ar: قد يسبب ألمًا شديدًا في المفاصل أو فقاعات جلدية. تواصل مع طبيبك عند ظهور أي منهما.
  - type: precaution
    en: Little is known about its use in pregnancy, and good sugar control matters for the baby. Ask your doctor to review your treatment.
    ar: المعلومات عن استخدامه في الحمل قليلة، وضبط السكر مهم للجنين. اطلبي من طبيبك مراجعة علاجك.
    conditionCodes: [Z33]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor to weigh the benefits for you and your baby.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك لموازنة الفائدة لكِ ولطفلك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It can cause swelling of the face or throat, which needs emergency help. Tell your doctor if this has happened before, especially with a related diabetes medicine.
    ar: قد يسبب تورم الوجه أو الحلق، وهذا يستدعي الإسعاف. أخبر طبيبك إذا حدث لك ذلك سابقًا، خاصة مع دواء سكري من مجموعته.
    conditionCodes: [T78.3]
  - type: interaction
    en: With insulin or a sulfonylurea, low blood sugar is more likely.
    ar: يزداد احتمال هبوط السكر مع الإنسولين أو أدوية السلفونيل يوريا.
  - type: adverseReaction
    en: Cold-like symptoms and headache are the most common side effects.
    ar: أكثر آثاره شيوعًا أعراض تشبه الزكام، والصداع.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take it when you remember. If the next dose is nearly due, take only that one; never take two doses together.
    ar: تناول الجرعة حين تتذكرها. وإذا اقترب موعد الجرعة التالية فاكتفِ بها، ولا تجمع بين جرعتين.
products:
  - { tradeName: Januvia, nameAr: جانوفيا, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '1101210399' }
  - { tradeName: Januvia, nameAr: جانوفيا, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Glipten, nameAr: جليبتن, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '280-212-13' }
  - { tradeName: Janumet, nameAr: جانوميت, strength: '50/850 mg', doseForm: tablet, route: oral, substances: [sitagliptin, metformin], registerNumber: '2501210469' }
  - { tradeName: Janumet, nameAr: جانوميت, strength: '50/1000 mg', doseForm: tablet, route: oral, substances: [sitagliptin, metformin], registerNumber: '2501210468' }
  - { tradeName: Janumet XR, nameAr: جانوميت إكس آر, strength: '50/1000 mg', doseForm: tablet, route: oral, substances: [sitagliptin, metformin], registerNumber: '2-5061-18' }
  - { tradeName: Sitagliform, nameAr: سيتاجليفورم, strength: '50/1000 mg', doseForm: tablet, route: oral, substances: [sitagliptin, metformin], sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
