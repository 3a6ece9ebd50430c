code: rivaroxaban
nameEn: Rivaroxaban
nameAr: ريفاروكسابان
aliases: [رافاروكسابين, ريفاروكسبان]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for rivaroxaban, DailyMed set 10db92f9-2300-4a80-836b-673e1ae91610; Chilean product information for Trombex
sourceVersion: '2026-09-10'
sections:
  - type: indication
    en: Prevents stroke in atrial fibrillation, and treats or prevents clots in the legs and lungs. With aspirin, it also protects people with narrowed heart or leg arteries.
    ar: يقي من السكتة الدماغية في الرجفان الأذيني، ويعالج جلطات الساقين والرئتين أو يقي منها. ومع الأسبرين يحمي أيضًا من لديه تضيق في شرايين القلب أو الساقين.
  - type: dosing
    en: Usually 10 to 20 mg once a day; a new clot starts with 15 mg twice a day for 21 days, and artery disease uses 2.5 mg twice a day. Your doctor decides the dose.
    ar: الجرعة المعتادة 10 إلى 20 ملغ مرة يوميًا، وللجلطة الحديثة 15 ملغ مرتين يوميًا في أول 21 يومًا، ولمرض الشرايين 2.5 ملغ مرتين يوميًا. يحدد طبيبك الجرعة.
  - type: contraindication
    en: Not for people who have had a severe allergic reaction to rivaroxaban.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من ريفاروكسابان.
    allergenCodes: [rivaroxaban]
  - type: contraindication
    en: Not for people who are bleeding now, for example in the stomach, bowel or brain, because it makes bleeding harder to control.
    ar: لا يناسب من لديه نزيف حالي، كنزيف المعدة أو الأمعاء أو الدماغ، لأنه يجعل إيقاف النزيف أصعب.
    conditionCodes: [R58, K92.2, I61]
  - type: contraindication
    en: Not for people at high risk of a major bleed from a current or recent ulcer, esophageal varices or an aneurysm. Contact your doctor before changing anything.
    ar: لا يناسب المعرضين لنزيف شديد بسبب قرحة حالية أو حديثة، أو دوالي المريء، أو تمدد في أحد الشرايين. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K27, I85, I71, I67.1]
  - type: contraindication
    en: Not for people with severe liver disease, which adds to the risk of bleeding. Contact your doctor before changing anything.
    ar: لا يناسب المصابين بمرض كبدي شديد، لأنه يزيد خطر النزيف. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: Serious bleeding is more likely if you already bleed easily, as with a bleeding disorder or low platelets. Make sure your doctor knows.
    ar: يزداد احتمال النزيف الخطير إذا كنت تنزف بسهولة، كما في اضطرابات النزف أو نقص الصفائح الدموية. تأكد من أن طبيبك يعلم بذلك.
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
    en: Not recommended with an artificial heart valve, because it has not been shown to be safe and effective there. Contact your heart doctor promptly.
    ar: لا يُنصح به لمن لديه صمام قلب صناعي، إذ لم تثبت سلامته وفعاليته في هذه الحالة. تواصل مع طبيب القلب سريعًا.
    conditionCodes: [Z95.2]
  - type: warning
    en: St. John's wort lowers the level of this medicine and can keep it from working. Ask your doctor or pharmacist before combining them.
    ar: عشبة سانت جون تخفض مستوى هذا الدواء وقد تُفقده فعاليته. استشر الطبيب أو الصيدلي قبل الجمع بينهما.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: Weak kidneys raise its level and the risk of bleeding. Your doctor may need to lower the dose or, in kidney failure, choose another medicine.
    ar: ضعف الكلى يرفع مستواه ويزيد خطر النزيف. قد يخفض طبيبك الجرعة، أو يختار دواءً آخر في الفشل الكلوي.
    conditionCodes: [N18, N17]
  - type: warning
    en: It is avoided in moderate or severe liver disease, or any liver disease that affects clotting, because of bleeding. Contact your doctor promptly.
    ar: يُتجنب في مرض الكبد المتوسط أو الشديد، وفي أي مرض كبدي يؤثر في التخثر، لخطر النزيف. تواصل مع طبيبك سريعًا.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can pass into breast milk, and little is known about its effect on the baby. Ask your doctor if you are breastfeeding.
    ar: قد ينتقل إلى حليب الأم، والمعلومات عن أثره في الرضيع قليلة. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Active cancer can raise the risk of bleeding with this medicine. Make sure your cancer team knows you take it.
    ar: السرطان النشط قد يزيد خطر النزيف مع هذا الدواء. تأكد من أن فريق علاج الأورام يعلم بأنك تتناوله.
    conditionCodes: [C80]
  - type: precaution
    en: Both bleeding and clots are more common in older adults. Report any unusual bleeding promptly.
    ar: النزيف والجلطات كلاهما أكثر شيوعًا لدى كبار السن. أبلغ سريعًا عن أي نزف غير معتاد.
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: Aspirin, anti-inflammatory painkillers and other blood thinners add to bleeding. Some antifungal and HIV medicines raise its level; rifampicin, carbamazepine and phenytoin lower it.
    ar: الأسبرين والمسكنات المضادة للالتهاب ومميعات الدم الأخرى تزيد النزف. وترفع مستواه بعض أدوية الفطريات وفيروس نقص المناعة، بينما يخفضه ريفامبيسين وكاربامازيبين وفينيتوين.
  - type: adverseReaction
    en: Bleeding is the main side effect, such as easy bruising or heavier periods.
    ar: النزيف أبرز آثاره الجانبية، كسهولة ظهور الكدمات أو غزارة الدورة الشهرية.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: The 15 mg and 20 mg tablets need to be taken with food. For 2.5 mg and 10 mg, meals make no difference.
    ar: تؤخذ أقراص 15 و20 ملغ مع الطعام. أما أقراص 2.5 و10 ملغ فتؤخذ معه أو بدونه.
  - type: missedDose
    en: If you take it once a day, take it when you remember, but not twice in one day. Twice-daily doses have different rules, so ask your pharmacist the same day.
    ar: إذا كنت تتناوله مرة يوميًا فخذه حين تتذكر، دون جرعتين في يوم واحد. أما نظام المرتين يوميًا فله تعليمات مختلفة، فاسأل الصيدلي في اليوم نفسه.
  - type: administration
    en: Take it at the same time each day. If swallowing is hard, the tablet can be crushed into applesauce just before use.
    ar: تناوله في الموعد نفسه كل يوم. وإذا صعب البلع فيمكن سحق القرص في مهروس التفاح قبل تناوله مباشرة.
products:
  - { tradeName: Xarelto, nameAr: زارلتو, strength: '2.5 mg', doseForm: tablet, route: oral, registerNumber: '67-4-19' }
  - { tradeName: Xarelto, nameAr: زارلتو, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '52-4-11' }
  - { tradeName: Xarelto, nameAr: زارلتو, strength: '15 mg', doseForm: tablet, route: oral, registerNumber: '53-4-13' }
  - { tradeName: Xarelto, nameAr: زارلتو, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '54-4-13' }
  - { tradeName: Varoxa, nameAr: فاروكسا, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '323-277-16' }
  - { tradeName: Rivarospire, nameAr: ريفاروسباير, strength: '15 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Rivarospire, nameAr: ريفاروسباير, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Vaxato, nameAr: فاكساتو, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
