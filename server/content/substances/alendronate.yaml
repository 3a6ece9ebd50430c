code: alendronate
nameEn: Alendronate
nameAr: أليندرونات
aliases: [alendronic acid, alendronate sodium, alendronate monosodium trihydrate, حمض الأليندرونيك, ألندرونات]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for alendronate, DailyMed set 14e931fd-2c5f-4d90-b7db-5980706f4a56
sourceVersion: '2026-03-12'
sections:
  - type: indication
    en: Strengthens bones and lowers the risk of fractures in osteoporosis. It also treats Paget's disease of bone.
    ar: يقوي العظام ويقلل خطر الكسور في هشاشة العظام، ويعالج أيضًا داء باجيت العظمي.
  - type: dosing
    en: For osteoporosis, usually 70 mg once a week or 10 mg once a day. The 70 mg tablet is weekly, never daily.
    ar: 'لهشاشة العظام: عادةً 70 ملغ مرة أسبوعيًا أو 10 ملغ مرة يوميًا. قرص 70 ملغ أسبوعي ولا يؤخذ يوميًا أبدًا.'
  - type: contraindication
    en: Not for people whose esophagus is narrowed or empties slowly, because the tablet can cause ulcers there.
    ar: لا يناسب من لديه تضيق في المريء أو بطء في إفراغه، لأن القرص قد يسبب فيه قروحًا.
    conditionCodes: [K22]
  - type: contraindication
    en: Not for people with low blood calcium, which must be corrected first. If you have a calcium disorder, ask your doctor to check your level.
    ar: لا يناسب من لديه نقص في كالسيوم الدم، إذ يلزم تصحيحه أولًا. إذا كان لديك اضطراب في الكالسيوم فاطلب من طبيبك فحصه.
    conditionCodes: [E83.51]
  - type: contraindication
    en: Not for people who cannot sit or stand upright for 30 minutes. Tell your doctor if this is hard for you.
    ar: لا يناسب من لا يستطيع الجلوس منتصبًا أو الوقوف 30 دقيقة. أخبر طبيبك إذا كان ذلك صعبًا عليك.
    riskFactorTags: [limited-mobility]
  - type: contraindication
    en: Not for people who are allergic to alendronate.
    ar: لا يناسب من لديه حساسية من أليندرونات.
    allergenCodes: [alendronate]
  - type: warning
    en: It can irritate the esophagus and stomach and worsen problems there. Contact your doctor promptly about painful swallowing, chest pain or worse heartburn.
    ar: قد يهيج المريء والمعدة ويفاقم مشكلاتهما. تواصل مع طبيبك سريعًا عند ألم البلع أو ألم الصدر أو اشتداد الحرقة.
    conditionCodes: [K21, K27, K92.2]
  - type: warning
    en: Not recommended when kidney function is well below normal (clearance under 35 mL/min). Ask your doctor to check your results.
    ar: لا يُنصح به عند الضعف الكبير في وظائف الكلى (تصفية أقل من 35 مل في الدقيقة). اطلب من طبيبك مراجعة تحاليلك.
    conditionCodes: [N18, N17]
  - type: warning
    en: Rarely it damages the jawbone, more often with cancer or after dental surgery. Tell your dentist or surgeon you take it.
    ar: نادرًا ما يسبب تلفًا في عظم الفك، ويزداد ذلك مع السرطان أو بعد جراحة الأسنان. أخبر طبيب الأسنان أو الجراح بأنك تتناوله.
    conditionCodes: [C80]
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: It can cause severe bone or muscle pain and, rarely, an unusual thigh fracture. Tell your doctor about new thigh or groin pain.
    ar: قد يسبب ألمًا شديدًا في العظام أو العضلات، ونادرًا كسرًا غير معتاد في الفخذ. أخبر طبيبك عن أي ألم جديد في الفخذ أو أعلاه.
  - type: warning
    en: It is not meant to be used in pregnancy. Contact your doctor as soon as you know you are pregnant.
    ar: ليس مخصصًا للاستخدام أثناء الحمل. تواصلي مع طبيبك فور علمك بالحمل.
    conditionCodes: [Z33]
  - type: warning
    en: It belongs to the bisphosphonate bone medicines. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى أدوية العظام المعروفة بالبيسفوسفونات. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [bisphosphonates]
  - type: precaution
    en: It is not approved for children. Check with the child's doctor.
    ar: غير معتمد للأطفال. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor to weigh the benefits for you and your baby.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك لموازنة الفائدة لكِ ولطفلك.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Calcium, antacids and other minerals block its absorption. Aspirin and anti-inflammatory painkillers add to stomach irritation.
    ar: الكالسيوم ومضادات الحموضة والمعادن الأخرى تمنع امتصاصه. والأسبرين والمسكنات المضادة للالتهاب تزيد تهيج المعدة.
  - type: adverseReaction
    en: Stomach pain, heartburn, constipation, diarrhea and aching bones or muscles are the most common side effects.
    ar: أكثر آثاره شيوعًا ألم البطن والحرقة والإمساك والإسهال وآلام العظام أو العضلات.
  - type: storage
    en: Keep at 15 to 30°C in a closed container.
    ar: يُحفظ بين 15 و30 درجة مئوية في عبوة مغلقة.
  - type: food
    en: Wait at least 30 minutes before any food, other drink or medicine. Even mineral water reduces its absorption.
    ar: انتظر 30 دقيقة على الأقل قبل أي طعام أو شراب آخر أو دواء. فحتى المياه المعدنية تقلل امتصاصه.
  - type: missedDose
    en: Take a missed weekly tablet the morning after you remember, then return to your usual day. Never take two on one day.
    ar: تناول القرص الأسبوعي الفائت في صباح اليوم التالي لتذكره، ثم عد إلى يومك المعتاد. لا تتناول قرصين في يوم واحد.
  - type: administration
    en: Swallow it with a full glass of plain water when you get up. Stay upright for at least 30 minutes and until you have eaten.
    ar: ابلعه مع كوب كامل من الماء العادي عند الاستيقاظ. ولا تستلقِ قبل مرور 30 دقيقة على الأقل وتناول أول وجبة.
products:
  - { tradeName: Fosamax, nameAr: فوساماكس, strength: '70 mg', doseForm: tablet, route: oral, registerNumber: '41-80-02' }
  - { tradeName: Osteve, nameAr: أوستيف, strength: '70 mg', doseForm: tablet, route: oral, registerNumber: '25-809-17' }
  - { tradeName: Alendro, nameAr: أليندرو, strength: '70 mg', doseForm: tablet, route: oral, registerNumber: '103-368-08' }
  - { tradeName: Bonapex, nameAr: بونابكس, strength: '70 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
