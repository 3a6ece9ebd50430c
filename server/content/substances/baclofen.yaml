code: baclofen
nameEn: Baclofen
nameAr: باكلوفين
aliases: [باكلوفن]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for baclofen, DailyMed set 2a75db96-590a-43cf-aefb-3bbcb287dbf0; US label for baclofen oral suspension (2025-12-18); UK package leaflet for Lioresal and Philippine prescribing information for baclofen (excerpts); NHS medicines guide for baclofen, nhs.uk (excerpts)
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
  - type: warning
    en: It increases stomach acid and is avoided with an active ulcer. Contact your doctor before changing anything.
    ar: يزيد حمض المعدة، ويُتجنب مع القرحة النشطة. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K27]
  - type: precaution
    en: It often causes drowsiness, and alcohol makes this worse. Do not drive or use machines until you know how it affects you.
    ar: كثيرًا ما يسبب النعاس، ويزيده الكحول. لا تقد السيارة ولا تشغّل الآلات حتى تعرف تأثيره فيك.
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
    ar: لم تثبت سلامته للأطفال دون 12 عامًا. استشر طبيب الطفل.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: It needs extra care with lung disease or weak breathing. Tell your doctor if breathing gets harder.
    ar: يلزم الحذر عند استخدامه مع أمراض الرئة أو ضعف التنفس. أخبر طبيبك إذا ازدادت صعوبة التنفس.
    conditionCodes: [J44, J96]
  - type: precaution
    en: With liver disease, your doctor may check your liver tests during treatment.
    ar: قد يتابع طبيبك تحاليل الكبد أثناء العلاج إذا كان لديك مرض كبدي.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can make it harder to pass urine. Tell your doctor promptly if this happens.
    ar: قد يزيد صعوبة التبول. أخبر طبيبك سريعًا إذا حدث ذلك.
    conditionCodes: [R33]
  - type: precaution
    en: It may not suit people with Parkinson's disease. Ask your doctor.
    ar: قد لا يناسب مرضى باركنسون. استشر طبيبك.
    conditionCodes: [G20]
  - type: precaution
    en: Side effects are more common in older adults. Report drowsiness or confusion to the doctor.
    ar: آثاره الجانبية أكثر حدوثًا لدى كبار السن. أبلغ الطبيب عن النعاس أو التشوش.
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: Sedatives and other medicines that cause drowsiness add to its effect.
    ar: تزيد المهدئات والأدوية الأخرى المسببة للنعاس من تأثيره.
  - type: adverseReaction
    en: Common effects are drowsiness, dizziness, weakness, tiredness and confusion.
    ar: من آثاره الشائعة النعاس والدوخة والضعف والتعب والتشوش.
  - type: labEffect
    en: It can raise blood sugar. With diabetes, ask your doctor how often to check it.
    ar: قد يرفع سكر الدم. إن كنت مصابًا بالسكري فاسأل طبيبك كم مرة تقيسه.
    conditionCodes: [E14]
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: It is best taken with a meal or after one.
    ar: يُفضل تناوله مع الطعام أو بعده.
  - type: missedDose
    en: Take a missed dose if the next one is at least 2 hours away; otherwise wait for the next one. Never take two doses together.
    ar: تناول الجرعة المنسية إذا بقيت ساعتان أو أكثر على التالية، وإلا فانتظر موعد التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Lioresal, nameAr: ليوريزال, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '117-11-87' }
  - { tradeName: Lioresal, nameAr: ليوريزال, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '118-11-87' }
  - { tradeName: Mylobac, nameAr: مايلوباك, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Mylobac, nameAr: مايلوباك, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
