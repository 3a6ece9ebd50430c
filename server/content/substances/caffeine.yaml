code: caffeine
nameEn: Caffeine
nameAr: كافيين
aliases: [caffeine anhydrous, caffeine citrate, كافين, كفايين, كافيين سترات]
assessedAdministrationRoutes: [oral]
sourceRef: US Drug Facts label for caffeine, DailyMed set 00cc94fa-23b7-4148-87a3-669111267522; UK product information for caffeine tablets and for paracetamol with caffeine, excerpts; the US label is undated, so the version is the date of its openFDA copy
sourceVersion: '2026-07-23'
sections:
  - type: indication
    en: A stimulant for occasional tiredness. It is also added to some painkillers.
    ar: منبّه يُستخدم للتعب العارض، ويضاف أيضًا إلى بعض المسكنات.
  - type: dosing
    en: Follow the pack. Adults should stay under 400 mg a day from all sources, including coffee and tea.
    ar: اتبع تعليمات العبوة. وينبغي ألا يتجاوز البالغون 400 ملغ يوميًا من كل المصادر، ومنها القهوة والشاي.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [caffeine]
  - type: warning
    en: Caffeine stimulant tablets are not for people with high blood pressure or an irregular heartbeat. For a painkiller that contains caffeine, ask a pharmacist.
    ar: أقراص الكافيين المنبّهة لا تناسب من لديه ارتفاع في ضغط الدم أو اضطراب في نظم القلب. وللمسكنات المحتوية على الكافيين استشر الصيدلي.
    conditionCodes: [I49, I10]
  - type: precaution
    en: It can cause nervousness and poor sleep, which can add to anxiety. Ask a pharmacist first.
    ar: قد يسبب العصبية والأرق، مما قد يزيد القلق. استشر الصيدلي أولًا.
    conditionCodes: [F41]
  - type: precaution
    en: It adds to the caffeine in coffee, tea, cola and chocolate. Too much causes nervousness, poor sleep and a fast heartbeat.
    ar: يضاف إلى الكافيين الموجود في القهوة والشاي والكولا والشوكولاتة. والإكثار منه يسبب العصبية والأرق وتسارع نبض القلب.
    riskFactorTags: [high-caffeine]
  - type: precaution
    en: Some caffeine products are not for use in pregnancy or breastfeeding. Check with a doctor or pharmacist first.
    ar: بعض مستحضرات الكافيين لا تناسب الحمل أو الرضاعة. راجعي الطبيب أو الصيدلي أولًا.
    conditionCodes: [Z33, Z39.1]
  - type: precaution
    en: Over-the-counter products with caffeine are not for children under 12.
    ar: مستحضرات الكافيين التي تُصرف من دون وصفة لا تناسب الأطفال دون 12 عامًا.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: Ask a pharmacist before using it with theophylline, lithium, sedatives or decongestants.
    ar: استشر الصيدلي قبل استخدامه مع الثيوفيلين أو الليثيوم أو المهدئات أو مزيلات الاحتقان.
  - type: adverseReaction
    en: It can cause nervousness, irritability, trouble sleeping and a fast heartbeat.
    ar: قد يسبب العصبية وسرعة الانفعال والأرق وتسارع نبض القلب.
  - type: storage
    en: Keep out of the reach of children.
    ar: يُحفظ بعيدًا عن متناول الأطفال.
  - type: food
    en: Go easy on coffee, tea and cola while you take it.
    ar: قلل من القهوة والشاي والكولا خلال تناوله.
  - type: administration
    en: It does not replace sleep, and is best not taken near bedtime. See a doctor if tiredness keeps coming back.
    ar: لا يغني عن النوم، ويُفضل ألا يؤخذ قرب موعده. راجع الطبيب إن تكرر التعب.
products:
  - { tradeName: Limitless Caffeine, nameAr: ليمتلس كافيين, strength: '80 mg', doseForm: other, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Nercafix, nameAr: نيركافيكس, strength: '40 mg', doseForm: other, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
