code: folic-acid
nameEn: Folic acid
nameAr: حمض الفوليك
aliases: [folate, vitamin B9, فوليك أسيد, حامض الفوليك, فيتامين ب9]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for folic acid, DailyMed set b9c315ff-cecb-8b75-e053-2995a90aa204; Cambridge University Hospitals NHS guidance on vitamins before and during pregnancy; My Medicines NZ leaflet
sourceVersion: '2026-12-14'
sections:
  - type: indication
    en: A B vitamin that treats anemia caused by a lack of folate. Taken before and in early pregnancy, it helps prevent defects of the baby's spine and brain.
    ar: أحد فيتامينات ب، يعالج فقر الدم الناتج عن نقص الفولات. ويساعد تناوله قبل الحمل وفي بدايته على وقاية الجنين من عيوب العمود الفقري والدماغ.
  - type: dosing
    en: The usual dose is 0.4 to 1 mg a day. Doctors prescribe 5 mg for some people, such as in a higher-risk pregnancy.
    ar: الجرعة المعتادة 0.4 إلى 1 ملغ يوميًا. ويصف الطبيب 5 ملغ في بعض الحالات، كالحمل الأكثر عرضة لعيوب الجنين.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [folic-acid]
  - type: warning
    en: On its own it can hide vitamin B12 deficiency while nerve damage continues. Ask your doctor to make sure your B12 is being treated.
    ar: قد يخفي بمفرده نقص فيتامين ب12 بينما يستمر تلف الأعصاب. اطلب من طبيبك التأكد من علاج نقص ب12 لديك.
    conditionCodes: [D51]
  - type: precaution
    en: The need for folic acid rises in pregnancy and breastfeeding. Ask your doctor which dose is right for you.
    ar: تزداد الحاجة إلى حمض الفوليك في الحمل والرضاعة. اسألي طبيبك عن الجرعة المناسبة لك.
  - type: interaction
    en: It can weaken phenytoin's control of seizures. Tell your doctor if you take an epilepsy medicine.
    ar: قد يُضعف سيطرة الفينيتوين على نوبات الصرع. أخبر طبيبك إن كنت تتناول دواء للصرع.
  - type: adverseReaction
    en: Side effects are rare. It can cause an allergic reaction, with a rash, itching or wheezing.
    ar: آثاره الجانبية نادرة. وقد يسبب حساسية يصحبها طفح أو حكة أو صفير في الصدر.
  - type: labEffect
    en: It can make a blood count look normal despite B12 deficiency, so the cause of anemia should be found first.
    ar: قد يجعل تعداد الدم يبدو طبيعيًا رغم نقص فيتامين ب12، لذا ينبغي معرفة سبب فقر الدم أولًا.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
products:
  - { tradeName: Folicum, nameAr: فوليكوم, strength: '1 mg', doseForm: tablet, route: oral, registerNumber: '166-186-02' }
  - { tradeName: Folicum, nameAr: فوليكوم, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '71-186-98' }
  - { tradeName: Befolvit, nameAr: بيفولفيت, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '57-352-05' }
  - { tradeName: Folic Acid, nameAr: حمض الفوليك, strength: '1 mg', doseForm: tablet, route: oral, registerNumber: '94-325-03' }
  - { tradeName: Folic Acid, nameAr: حمض الفوليك, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '22-325-00' }
  - { tradeName: Folic Acid Mepaco, nameAr: فوليك أسيد ميباكو, strength: '500 mcg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
