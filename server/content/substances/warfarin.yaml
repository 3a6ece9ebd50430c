code: warfarin
nameEn: Warfarin
nameAr: وارفارين
aliases: [warfarin sodium, وارفرين, ورفارين]
assessedAdministrationRoutes: [oral]
washoutDays: 5
sourceRef: US prescribing information for warfarin, DailyMed set 5a5b5e3a-6556-a542-e063-6294a90a6d3f
sourceVersion: '2026-08-31'
sections:
  - type: indication
    en: Treats and prevents blood clots in the legs and lungs, and clots caused by atrial fibrillation, a replaced heart valve or a heart attack.
    ar: يعالج جلطات الساقين والرئتين ويقي منها، ويقي من الجلطات الناتجة عن الرجفان الأذيني أو استبدال صمام القلب أو النوبة القلبية.
  - type: dosing
    en: There is no fixed dose. Your doctor sets it from your INR blood test, usually aiming for an INR of 2 to 3.
    ar: ليست له جرعة ثابتة. يحددها طبيبك وفق تحليل السيولة INR، والهدف عادةً بين 2 و3.
  - type: contraindication
    en: It can cause birth defects and miscarriage, so it is not used in pregnancy except for some women with a mechanical heart valve. Contact your doctor today if you are pregnant.
    ar: قد يسبب تشوهات للجنين وإجهاضًا، فلا يُستخدم في الحمل إلا لبعض من لديهن صمام قلب ميكانيكي. تواصلي مع طبيبك اليوم إذا كنتِ حاملًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: Not for people with active bleeding, an active stomach ulcer or bleeding in the brain.
    ar: لا يناسب من لديه نزيف نشط أو قرحة معدة نشطة أو نزيف في الدماغ.
    conditionCodes: [R58, K92.2, I61, K27]
  - type: contraindication
    en: Not for people with a blood disorder that makes them bleed easily, because bleeding could be life-threatening.
    ar: لا يناسب من لديه مرض في الدم يجعله سهل النزف، لأن النزيف قد يهدد الحياة.
    conditionCodes: [D68.9, D69.6, D61]
  - type: contraindication
    en: Not for people with a brain aneurysm or a tear in the aorta, because of the risk of major bleeding. Any aneurysm needs your doctor's review.
    ar: لا يناسب من لديه تمدد في شرايين الدماغ أو تسلخ في الشريان الأبهر، لخطر النزيف الشديد. وأي تمدد شرياني يستدعي مراجعة الطبيب.
    conditionCodes: [I71, I67.1]
  - type: contraindication
    en: Not for people with inflammation or fluid around the heart, or a bacterial infection of its lining, because of the risk of bleeding.
    ar: لا يناسب من لديه التهاب أو سوائل حول القلب، أو عدوى بكتيرية في بطانته، لخطر النزيف.
    conditionCodes: [I30, I31.3, I33]
  - type: contraindication
    en: Not for women with preeclampsia, eclampsia or a threatened miscarriage.
    ar: لا يناسب المصابات بتسمم الحمل أو تشنجاته أو بالإجهاض المنذر.
    conditionCodes: [O14, O15, O20.0]
  - type: contraindication
    en: Not used around a spinal puncture or spinal anesthesia, because bleeding may be uncontrollable. Tell the team well ahead.
    ar: لا يُستخدم وقت البزل القطني أو التخدير النصفي، لأن النزيف قد تتعذر السيطرة عليه. أخبر الفريق الطبي مبكرًا.
    riskFactorTags: [spinal-procedure]
  - type: contraindication
    en: Not used around brain, spine, eye or major open surgery. For any operation or dental work, ask your doctor for a dosing plan well ahead.
    ar: لا يُستخدم وقت جراحات الدماغ أو النخاع أو العين أو الجراحات المفتوحة الكبرى. وقبل أي عملية أو علاج أسنان، اطلب من طبيبك خطة للجرعات مبكرًا.
    riskFactorTags: [upcoming-surgery]
  - type: contraindication
    en: Not for people who are allergic to warfarin.
    ar: لا يناسب من لديه حساسية من الوارفارين.
    allergenCodes: [warfarin]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: High blood pressure raises the risk of bleeding, and the medicine is not used when pressure is dangerously high. Keep up your blood pressure checks.
    ar: ارتفاع ضغط الدم يزيد خطر النزيف، ولا يُستخدم الدواء إذا بلغ الضغط حدًا خطيرًا. واظب على قياس ضغطك.
    conditionCodes: [I10]
  - type: warning
    en: A past stroke, anemia, cancer or an injury raises the risk of bleeding. Your doctor may check your INR more often.
    ar: السكتة الدماغية السابقة أو فقر الدم أو السرطان أو الإصابات تزيد خطر النزيف. قد يطلب طبيبك تحليل السيولة على فترات أقرب.
    conditionCodes: [I64, D64.9, C80, S06]
  - type: warning
    en: Liver disease strengthens its effect and raises the risk of bleeding, so closer monitoring is needed.
    ar: مرض الكبد يقوي تأثيره ويزيد خطر النزيف، لذلك تلزم متابعة أدق.
    conditionCodes: [K76.9]
  - type: warning
    en: With kidney problems, bleeding and further kidney injury are more likely. Your INR needs checking more often.
    ar: مع مشكلات الكلى يزداد احتمال النزيف وتضرر الكلى. يلزم فحص السيولة على فترات أقرب.
    conditionCodes: [N18, N17]
  - type: warning
    en: Started during a heparin-induced drop in platelets, it can cut off blood flow to a limb. Tell your doctor about this history.
    ar: بدؤه أثناء نقص الصفائح الناتج عن الهيبارين قد يقطع الدم عن أحد الأطراف. أخبر طبيبك بهذه الحالة.
    conditionCodes: [D69.5]
  - type: warning
    en: With protein C or S deficiency it can damage the skin early in treatment. Get urgent help for painful, dark patches.
    ar: قد يسبب تلفًا في الجلد في بداية العلاج لدى من لديه نقص البروتين C أو S. اطلب المساعدة فورًا عند ظهور بقع داكنة مؤلمة.
    conditionCodes: [D68.5]
  - type: warning
    en: Dosing mistakes are dangerous, so a person with dementia should have it only when someone supervises doses and blood tests.
    ar: أخطاء الجرعة خطيرة، فلا يُعطى للمصاب بالخرف إلا مع من يشرف على جرعاته وتحاليله.
    conditionCodes: [F03]
  - type: warning
    en: It can harm an unborn baby. Talk to your doctor about reliable contraception, and before trying to conceive.
    ar: قد يضر الجنين. تحدثي مع طبيبك عن وسيلة موثوقة لمنع الحمل، واستشيريه قبل محاولة الإنجاب.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: precaution
    en: Older adults respond more strongly and bleed more easily, so they often need lower doses.
    ar: كبار السن أشد تأثرًا به وأسهل نزفًا، وكثيرًا ما يحتاجون إلى جرعات أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: A small study did not find it in breast milk. Still, tell your doctor if your baby bruises or bleeds.
    ar: لم ترصد دراسة صغيرة وجوده في حليب الأم. ومع ذلك أخبري طبيبك إذا ظهرت على طفلك كدمات أو نزف.
    conditionCodes: [Z39.1]
  - type: precaution
    en: The best dose for children is not established, so they need close INR monitoring.
    ar: لم تُحدد الجرعة المثلى للأطفال، لذلك يحتاجون إلى متابعة دقيقة للسيولة.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Vitamin K in leafy greens weakens its effect. Keep the amount you eat steady, and tell your doctor before changing your diet.
    ar: فيتامين ك في الخضار الورقية يضعف تأثيره. حافظ على كمية ثابتة منها، وأخبر طبيبك قبل تغيير غذائك.
    riskFactorTags: [vitamin-k-rich-diet]
  - type: precaution
    en: St. John's wort and grapefruit juice can change your INR. Tell your doctor if you use them, start them or give them up.
    ar: عشبة سانت جون وعصير الجريب فروت قد يغيران نتيجة السيولة. أخبر طبيبك إذا كنت تستخدمهما أو بدأتهما أو تركتهما.
    riskFactorTags: [st-johns-wort, grapefruit]
  - type: interaction
    en: Many medicines change its effect, including antibiotics, antifungals, anti-inflammatory painkillers and herbal products. Ask a pharmacist before adding or changing anything.
    ar: أدوية كثيرة تغير تأثيره، منها المضادات الحيوية ومضادات الفطريات والمسكنات المضادة للالتهاب والأعشاب. استشر الصيدلي قبل إضافة أي منها أو تغييره.
  - type: adverseReaction
    en: Bleeding is the main side effect. Nausea, diarrhea, rash and hair loss can also occur.
    ar: النزيف أبرز آثاره الجانبية. وقد يحدث أيضًا غثيان أو إسهال أو طفح أو تساقط للشعر.
  - type: labEffect
    en: It raises the INR. Testing is frequent at first, then usually every 1 to 4 weeks.
    ar: يرفع قيمة تحليل السيولة INR. يتكرر التحليل كثيرًا في البداية، ثم كل أسبوع إلى 4 أسابيع عادةً.
  - type: storage
    en: Keep at 20 to 25°C in a closed container, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
  - type: food
    en: Eat a normal, balanced diet without big swings in green leafy vegetables.
    ar: تناول غذاءً معتادًا متوازنًا دون تغيير كبير في كمية الخضار الورقية.
  - type: missedDose
    en: Take it as soon as you remember on the same day. Never double the next day's dose.
    ar: تناول الجرعة فور تذكرها في اليوم نفسه، ولا تضاعف جرعة اليوم التالي.
  - type: administration
    en: Follow your dosing schedule exactly, and keep every INR appointment.
    ar: التزم بجدول جرعاتك بدقة، ولا تفوّت مواعيد تحليل السيولة.
products:
  - { tradeName: Coumadin, nameAr: كومادين, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '5-960-16' }
  - { tradeName: Coumadin, nameAr: كومادين, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '6-960-16' }
  - { tradeName: Coumadin, nameAr: كومادين, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '7-960-16' }
  - { tradeName: Coufatex, nameAr: كوفاتكس, strength: '1 mg', doseForm: tablet, route: oral, registerNumber: '75-249-18' }
  - { tradeName: Coufatex, nameAr: كوفاتكس, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '77-249-18' }
  - { tradeName: Marevan, nameAr: ماريفان, strength: '1 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Marevan, nameAr: ماريفان, strength: '3 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Marevan, nameAr: ماريفان, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
