code: dabigatran
nameEn: Dabigatran
nameAr: دابيجاتران
aliases: [dabigatran etexilate, dabigatran etexilate (as mesilate), dabigatran etexilate mesylate, دابيغاتران]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for dabigatran, DailyMed set ba74e3cd-b06f-4145-b284-5fd6b84ff3c9; Pradaxa prescribing information for Malaysia, contraindications, MIMS
sourceVersion: '2025-06-25'
sections:
  - type: indication
    en: Prevents stroke in atrial fibrillation, and treats or prevents clots in the legs and lungs, including after hip replacement.
    ar: يقي من السكتة الدماغية في الرجفان الأذيني، ويعالج جلطات الساقين والرئتين أو يقي منها، ومن ذلك بعد استبدال الورك.
  - type: dosing
    en: Usually 150 mg twice a day, or 220 mg once a day after hip replacement. Your doctor may choose less, depending on your kidneys and other medicines.
    ar: الجرعة المعتادة 150 ملغ مرتين يوميًا، أو 220 ملغ مرة يوميًا بعد استبدال الورك. وقد يختار طبيبك جرعة أقل بحسب وظائف الكلى وأدويتك الأخرى.
  - type: contraindication
    en: Not for people with a mechanical heart valve, because it leads to more clots and bleeding than warfarin. Contact your heart doctor today.
    ar: لا يناسب من لديه صمام قلب ميكانيكي، لأن الجلطات والنزيف أكثر معه من الوارفارين. تواصل مع طبيب القلب اليوم.
    conditionCodes: [Z95.2]
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to dabigatran.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من دابيجاتران.
    allergenCodes: [dabigatran]
  - type: contraindication
    en: Not for people who are bleeding now, for example in the stomach, bowel or brain, because it makes bleeding harder to control.
    ar: لا يناسب من لديه نزيف حالي، كنزيف المعدة أو الأمعاء أو الدماغ، لأنه يجعل إيقاف النزيف أصعب.
    conditionCodes: [R58, K92.2, I61]
  - type: contraindication
    en: Not for people with severe liver disease, which adds to the risk of bleeding. Contact your doctor before changing anything.
    ar: لا يناسب المصابين بمرض كبدي شديد، لأنه يزيد خطر النزيف. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: It builds up in severe kidney disease, and many labels rule it out there. Contact your doctor before changing anything.
    ar: يتراكم في الجسم مع مرض الكلى الشديد، وتمنعه نشرات كثيرة في هذه الحالة. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for people at high risk of a major bleed from a current or recent ulcer, esophageal varices or an aneurysm. Contact your doctor before changing anything.
    ar: لا يناسب المعرضين لنزيف شديد بسبب قرحة حالية أو حديثة، أو دوالي المريء، أو تمدد في أحد الشرايين. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K27, I85, I71, I67.1]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: Serious bleeding is more likely if you have a bleeding disorder or low platelets. Make sure your doctor knows.
    ar: يزداد احتمال النزيف الخطير إذا كان لديك اضطراب نزفي أو نقص في الصفائح. تأكد من أن طبيبك على علم بذلك.
    conditionCodes: [D68.9, D69.6]
  - type: warning
    en: It increases bleeding during surgery and dental work. Tell the surgeon or dentist well ahead, so they can plan your doses with your doctor.
    ar: يزيد النزف أثناء العمليات وعلاج الأسنان. أخبر الجراح أو طبيب الأسنان مبكرًا ليرتب جرعاتك مع طبيبك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: A spinal or epidural needle can cause bleeding around the spine and lasting paralysis. Tell the team beforehand, and get urgent help for back pain, numbness or weak legs afterward.
    ar: قد يسبب البزل القطني أو التخدير النصفي نزيفًا حول النخاع وشللًا دائمًا. أخبر الفريق الطبي مسبقًا، واطلب المساعدة فورًا إذا شعرت بعده بألم في الظهر أو خدر أو ضعف في الساقين.
    riskFactorTags: [spinal-procedure]
  - type: warning
    en: Ending treatment early raises the risk of stroke and clots. Talk to your doctor before any break, and refill before you run out.
    ar: إنهاء العلاج قبل أوانه يزيد خطر السكتة الدماغية والجلطات. استشر طبيبك قبل أي انقطاع، وجدد الدواء قبل نفاده.
  - type: warning
    en: Not recommended in antiphospholipid syndrome, especially the triple-positive form, because clots return more often than with warfarin. Ask your doctor.
    ar: لا يُنصح به في متلازمة أضداد الفوسفوليبيد، خاصة النوع ثلاثي الإيجابية، لأن الجلطات تتكرر معه أكثر من الوارفارين. استشر طبيبك.
    conditionCodes: [D68.6]
  - type: warning
    en: Little is known about its use in pregnancy, and it can cause bleeding during pregnancy and birth. Talk to your doctor promptly if you are pregnant or planning to be.
    ar: المعلومات عن استخدامه في الحمل قليلة، وقد يسبب نزيفًا أثناء الحمل والولادة. راجعي طبيبك سريعًا إذا كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: Breastfeeding is not recommended with this medicine, because it may pass into milk. Ask your doctor about your options.
    ar: لا يُنصح بالرضاعة الطبيعية مع هذا الدواء لأنه قد ينتقل إلى الحليب. اسألي طبيبك عن الخيارات المتاحة.
    conditionCodes: [Z39.1]
  - type: warning
    en: Weak kidneys let it build up and raise the risk of bleeding. Ask your doctor whether it and its dose suit your kidney function.
    ar: ضعف الكلى يؤدي إلى تراكمه ويزيد خطر النزيف. اسأل طبيبك إن كان الدواء وجرعته يناسبان وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: warning
    en: In atrial fibrillation, it is approved only when a heart valve problem is not the cause. With a narrowed mitral valve, contact your heart doctor promptly.
    ar: لا يُعتمد للرجفان الأذيني إلا إذا لم يكن سببه مرضًا في صمامات القلب. إذا كان لديك تضيّق في الصمام التاجي فتواصل مع طبيب القلب سريعًا.
    conditionCodes: [I05.0]
  - type: precaution
    en: Its level varies widely between people with moderate liver disease. Make sure your doctor knows about your liver condition.
    ar: يتفاوت مستواه كثيرًا بين المصابين بمرض كبدي متوسط. تأكد من أن طبيبك يعلم بحالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: The risk of bleeding rises with age. Report any unusual bleeding promptly.
    ar: يزداد خطر النزيف مع التقدم في العمر. أبلغ سريعًا عن أي نزف غير معتاد.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: The capsules are only for children aged 8 or older who can swallow them whole. Check with the child's doctor.
    ar: الكبسولات مخصصة لمن بلغ 8 سنوات ويستطيع بلعها كاملة. راجع طبيب الطفل.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: Aspirin, anti-inflammatory painkillers and other blood thinners add to bleeding. Dronedarone and ketoconazole raise its level; rifampicin lowers it.
    ar: الأسبرين والمسكنات المضادة للالتهاب ومميعات الدم الأخرى تزيد النزف. ويرفع درونيدارون وكيتوكونازول مستواه، بينما يخفضه ريفامبيسين.
  - type: adverseReaction
    en: Bleeding, indigestion and stomach pain are the most common side effects.
    ar: أكثر آثاره شيوعًا النزف وعسر الهضم وألم المعدة.
  - type: storage
    en: Keep at 20 to 25°C in the original pack, away from moisture. Use a bottle within 4 months of opening.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوته الأصلية بعيدًا عن الرطوبة. وتُستخدم القارورة خلال 4 أشهر من فتحها.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take it if at least 6 hours remain before the next dose; otherwise take only the next one. Never double a dose.
    ar: تناول الجرعة إذا بقي على التالية 6 ساعات على الأقل، وإلا فاكتفِ بالتالية. لا تضاعف الجرعة.
  - type: administration
    en: Swallow the capsule whole with a full glass of water. Opening or chewing it makes too much enter the blood.
    ar: ابلع الكبسولة كاملة مع كوب من الماء، ففتحها أو مضغها يزيد امتصاص الدواء أكثر من اللازم.
products:
  - { tradeName: Pradaxa, nameAr: برادكسا, strength: '75 mg', doseForm: capsule, route: oral, registerNumber: '89-68-09' }
  - { tradeName: Pradaxa, nameAr: برادكسا, strength: '110 mg', doseForm: capsule, route: oral, registerNumber: '91-68-09' }
  - { tradeName: Pradaxa, nameAr: برادكسا, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '94-68-13' }
