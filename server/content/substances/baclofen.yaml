code: baclofen
nameEn: Baclofen
nameAr: باكلوفين
aliases: [باكلوفن]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for baclofen, DailyMed set 2a75db96-590a-43cf-aefb-3bbcb287dbf0; US label for baclofen oral suspension, DailyMed set 9076d6ce-bbc2-4a9f-9cb9-2de1b675b9aa (2025-12-18)
sourceVersion: '2026-11-10'
sections:
  - type: indication
    en: A muscle relaxant for stiffness and spasms from multiple sclerosis or spinal cord conditions.
    ar: مرخٍ للعضلات لعلاج التيبّس والتشنج الناتجين عن التصلب المتعدد أو أمراض الحبل الشوكي.
  - type: dosing
    en: Adults usually start at 5 mg 3 times a day. The prescriber raises it gradually, to no more than 80 mg a day.
    ar: يبدأ البالغون عادةً بجرعة 5 ملغ 3 مرات يوميًا، ويرفعها الطبيب تدريجيًا بما لا يتجاوز 80 ملغ يوميًا.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [baclofen]
  - type: warning
    en: Stopping suddenly can cause hallucinations and seizures. Ask your doctor before any change, and take care not to run out.
    ar: التوقف المفاجئ قد يسبب هلاوس ونوبات تشنج. استشر طبيبك قبل أي تغيير، واحرص على ألا ينفد دواؤك.
  - type: warning
    en: The kidneys clear it, so it builds up when they are weak. Have your doctor check the dose, and get urgent help for confusion or deep drowsiness.
    ar: تتخلص منه الكلى، فيتراكم عند ضعفها. اطلب من طبيبك مراجعة الجرعة، واطلب المساعدة فورًا عند التشوش أو النعاس الشديد.
    conditionCodes: [N18, N17]
  - type: warning
    en: Use in pregnancy can cause withdrawal in the newborn, including seizures. Talk to your doctor before making any change.
    ar: قد يسبب استخدامه أثناء الحمل أعراض انسحاب للمولود، منها التشنجات. تحدثي مع طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It can worsen seizure control, so epilepsy needs regular review.
    ar: قد يُضعف السيطرة على النوبات، لذا يحتاج الصرع إلى متابعة منتظمة.
    conditionCodes: [G40]
  - type: precaution
    en: It often causes drowsiness, and alcohol makes this worse. Do not drive or use machines until you know how it affects you.
    ar: يسبب النعاس كثيرًا، ويزيده الكحول. لا تقد السيارة ولا تشغّل الآلات حتى تعرف تأثيره فيك.
    riskFactorTags: [driving, alcohol]
  - type: precaution
    en: People who have had a stroke tend to tolerate it poorly and benefit little. Ask your doctor.
    ar: من أصيبوا بسكتة دماغية يتحملونه بصعوبة غالبًا وتقل استفادتهم منه. استشر طبيبك.
    conditionCodes: [I64]
  - type: precaution
    en: It can worsen psychosis or confusion. Tell your doctor about any change.
    ar: قد يزيد الذهان أو التشوش. أخبر طبيبك عن أي تغير.
    conditionCodes: [F20]
  - type: precaution
    en: Relaxing stiff muscles can affect posture and balance. Take extra care when standing and walking.
    ar: قد يؤثر إرخاء العضلات المتيبسة في الوقوف والتوازن. توخَّ الحذر عند الوقوف والمشي.
    riskFactorTags: [fall-risk]
  - type: precaution
    en: It passes into breast milk. Ask your doctor whether it suits you while breastfeeding.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك إن كان يناسبك أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Its safety has not been established in children under 12. Ask the child's doctor.
    ar: لم تثبت مأمونيته للأطفال دون 12 عامًا. استشر طبيب الطفل.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: Sedatives and other medicines that cause drowsiness add to its effect.
    ar: تزيد المهدئات والأدوية الأخرى المسببة للنعاس من تأثيره.
  - type: adverseReaction
    en: Common effects are drowsiness, dizziness, weakness, tiredness and confusion.
    ar: من آثاره الشائعة النعاس والدوخة والضعف والتعب والتشوش.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
products:
  - { tradeName: Lioresal, nameAr: ليوريزال, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '117-11-87' }
  - { tradeName: Lioresal, nameAr: ليوريزال, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '118-11-87' }
  - { tradeName: Mylobac, nameAr: مايلوباك, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Mylobac, nameAr: مايلوباك, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
