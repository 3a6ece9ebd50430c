code: glimepiride
nameEn: Glimepiride
nameAr: جليميبيريد
aliases: [جليمبرايد, غليميبيريد, جليمبيريد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for glimepiride, DailyMed set fc9d8495-184c-3af1-e053-6394a90a5e29; Saudi FDA register, 2021 (storage); Indonesian prescribing information for Amaryl (MIMS and Kalbe excerpts)
sourceVersion: '2026-06-22'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes, together with diet and exercise.
    ar: يخفض سكر الدم في السكري من النوع الثاني، إلى جانب الحمية والرياضة.
  - type: dosing
    en: Usually starts at 1 or 2 mg once a day. Your doctor may raise it gradually, up to 8 mg a day.
    ar: تبدأ الجرعة عادةً من 1 أو 2 ملغ مرة يوميًا، وقد يرفعها الطبيب تدريجيًا حتى 8 ملغ يوميًا.
  - type: contraindication
    en: Not for people who have had an allergic reaction to glimepiride or a related sulfa medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من جليميبيريد أو من دواء آخر من مشتقات السلفا.
    allergenCodes: [sulfonylureas, sulfonamide-antibiotics, thiazide-diuretics]
  - type: contraindication
    en: Not for type 1 diabetes or diabetic ketoacidosis, because it does not work in these conditions.
    ar: لا يناسب السكري من النوع الأول ولا الحماض الكيتوني السكري، لأنه غير فعال فيهما.
    conditionCodes: [E10, E87.2]
  - type: contraindication
    en: Not for people with severe kidney disease or on dialysis. Contact your doctor to review your treatment.
    ar: لا يناسب المصابين بمرض كلوي شديد أو من يخضعون لغسيل الكلى. تواصل مع طبيبك لمراجعة علاجك.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Many labels rule it out in pregnancy, and it can cause low blood sugar in the newborn. Contact your doctor promptly to review your treatment.
    ar: تمنعه نشرات كثيرة أثناء الحمل، وقد يسبب هبوط السكر لدى المولود. تواصلي مع طبيبك سريعًا لمراجعة علاجك.
    conditionCodes: [Z33]
  - type: warning
    en: It can cause severe low blood sugar, with sweating, shaking, hunger or confusion. Carry something sugary; fainting or a seizure needs emergency help.
    ar: قد يسبب هبوطًا شديدًا في السكر، من علاماته التعرق والرجفة والجوع والتشوش. احمل معك شيئًا محلى، والإغماء أو التشنج يستدعي الإسعاف فورًا.
  - type: warning
    en: Severe low blood sugar is more likely if you are prone to lows or your adrenal glands are underactive. Ask your doctor about closer monitoring.
    ar: يزداد احتمال الهبوط الشديد في السكر إذا كنت عرضة لنوباته أو لديك قصور في الغدة الكظرية. اسأل طبيبك عن متابعة أدق.
    conditionCodes: [E16.2, E27.1]
  - type: warning
    en: Kidney problems make low blood sugar more likely. Your doctor may choose a lower dose and more frequent checks.
    ar: مشكلات الكلى تزيد احتمال هبوط السكر. قد يختار طبيبك جرعة أقل وقياسًا أكثر تكرارًا.
    conditionCodes: [N18, N17]
  - type: warning
    en: Liver disease makes low blood sugar more likely. Ask your doctor whether your dose suits you.
    ar: مرض الكبد يزيد احتمال هبوط السكر. اسأل طبيبك إن كانت جرعتك مناسبة.
    conditionCodes: [K76.9]
  - type: warning
    en: With G6PD deficiency it can break down red blood cells. Ask your doctor whether another diabetes medicine would be safer.
    ar: قد يسبب تكسر كريات الدم الحمراء لدى المصابين بنقص إنزيم G6PD (أنيميا الفول). اسأل طبيبك إن كان دواء آخر للسكري أكثر أمانًا.
    conditionCodes: [D55.0]
  - type: warning
    en: Fasting, hard exercise and alcohol can each push blood sugar too low. Agree on a plan with your doctor first, including before Ramadan.
    ar: الصيام والرياضة الشاقة والكحول قد يسبب كل منها هبوط السكر. اتفق مع طبيبك على خطة مسبقًا، وكذلك قبل رمضان.
    riskFactorTags: [fasting, intense-exercise, alcohol]
  - type: warning
    en: A breastfed baby could develop low blood sugar, and some labels rule it out while breastfeeding. Talk to your doctor.
    ar: قد يتعرض الرضيع لهبوط السكر، وتمنعه بعض النشرات أثناء الرضاعة. تحدثي مع طبيبك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Low blood sugar is more likely and harder to notice in older adults, so doctors start with a low dose.
    ar: هبوط السكر أكثر حدوثًا وأصعب ملاحظة لدى كبار السن، لذلك يبدأ الطبيب بجرعة منخفضة.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Low blood sugar can slow your reactions and make driving unsafe. Ask your doctor how to check for it before you drive.
    ar: هبوط السكر قد يبطئ رد فعلك ويجعل القيادة خطرة. اسأل طبيبك كيف تطمئن على السكر قبل القيادة.
    riskFactorTags: [driving]
  - type: precaution
    en: Not recommended for children, because of low blood sugar and weight gain.
    ar: لا يُنصح به للأطفال، لما يسببه من هبوط السكر وزيادة الوزن.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It may not control blood sugar during surgery, a serious injury or a severe infection. Ask your doctor for a plan beforehand.
    ar: قد لا يضبط السكر أثناء الجراحة أو الإصابة الخطيرة أو العدوى الشديدة. اطلب من طبيبك خطة مسبقًا.
    riskFactorTags: [upcoming-surgery]
  - type: interaction
    en: Other diabetes medicines, fluconazole, miconazole, fibrates and ACE inhibitors can make blood sugar fall further. Beta blockers can hide the warning signs.
    ar: أدوية السكري الأخرى وفلوكونازول وميكونازول والفيبرات ومثبطات الإنزيم المحول للأنجيوتنسين قد تزيد هبوط السكر. وحاصرات بيتا قد تخفي علاماته.
  - type: adverseReaction
    en: Low blood sugar, headache, nausea and dizziness are the most common side effects.
    ar: أكثر آثاره شيوعًا هبوط السكر والصداع والغثيان والدوخة.
  - type: storage
    en: Keep below 30°C.
    ar: يُحفظ في درجة حرارة أقل من 30 درجة مئوية.
  - type: food
    en: Take with breakfast or your first main meal of the day.
    ar: يؤخذ مع الفطور أو أول وجبة رئيسية في اليوم.
  - type: missedDose
    en: Never make up for a missed dose by taking a larger one later.
    ar: لا تعوّض الجرعة المنسية أبدًا بتناول جرعة أكبر لاحقًا.
products:
  - { tradeName: Amaryl, nameAr: أماريل, strength: '1 mg', doseForm: tablet, route: oral, registerNumber: '40-23-99' }
  - { tradeName: Amaryl, nameAr: أماريل, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '41-23-99' }
  - { tradeName: Amaryl, nameAr: أماريل, strength: '3 mg', doseForm: tablet, route: oral, registerNumber: '42-23-99' }
  - { tradeName: Amaryl M, nameAr: أماريل إم, strength: '2/500 mg', doseForm: tablet, route: oral, substances: [glimepiride, metformin], registerNumber: '4-848-17' }
  - { tradeName: Glimaryl, nameAr: جليماريل, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '207-325-08' }
  - { tradeName: Dolcyl, nameAr: دولسيل, strength: '2 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Dolcyl, nameAr: دولسيل, strength: '4 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
