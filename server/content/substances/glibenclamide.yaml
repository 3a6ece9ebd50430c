code: glibenclamide
nameEn: Glibenclamide
nameAr: جليبنكلاميد
aliases: [glyburide, glibenclamide (glyburide), غليبنكلاميد, جليبينكلاميد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for glyburide, DailyMed set 524eec41-37ee-419a-b7a1-d23e888ae6ab; US label for glimepiride (class warnings); UK product information and Australian leaflet for glibenclamide (excerpts); My Medicines NZ leaflet; Saudi FDA register, 2021
sourceVersion: '2026-06-12'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes, together with diet and exercise.
    ar: يخفض سكر الدم في السكري من النوع الثاني، إلى جانب الحمية والرياضة.
  - type: dosing
    en: Usually starts at 2.5 to 5 mg a day. Your doctor may raise it gradually, and rarely above 15 mg a day.
    ar: تبدأ الجرعة عادةً من 2.5 إلى 5 ملغ يوميًا. وقد يرفعها الطبيب تدريجيًا، ونادرًا ما تتجاوز 15 ملغ يوميًا.
  - type: contraindication
    en: Not for people who are allergic to glibenclamide or another sulfonylurea.
    ar: لا يناسب من لديه حساسية من جليبنكلاميد أو من دواء آخر من السلفونيل يوريا.
    allergenCodes: [sulfonylureas]
  - type: contraindication
    en: Not for type 1 diabetes or diabetic ketoacidosis, which need insulin.
    ar: لا يناسب السكري من النوع الأول ولا الحماض الكيتوني السكري، فكلاهما يحتاج إلى الإنسولين.
    conditionCodes: [E10, E87.2]
  - type: contraindication
    en: Not for people with severe kidney disease, because of the risk of serious low blood sugar.
    ar: لا يناسب المصابين بمرض كلوي شديد، لخطر الهبوط الخطير في السكر.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for people whose liver function is impaired, because of the risk of serious low blood sugar.
    ar: لا يناسب من لديه قصور في وظائف الكبد، لخطر الهبوط الخطير في السكر.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with porphyria.
    ar: لا يناسب المصابين بالبورفيريا.
    conditionCodes: [E80.2]
  - type: contraindication
    en: Its labels advise against use in pregnancy, and it can cause low blood sugar in the newborn. Contact your doctor promptly to review your treatment.
    ar: تنصح نشراته بعدم استخدامه في الحمل، وقد يسبب هبوط السكر لدى المولود. تواصلي مع طبيبك سريعًا لمراجعة علاجك.
    conditionCodes: [Z33]
  - type: contraindication
    en: It may not control blood sugar during surgery, a serious injury or a severe infection. Ask your doctor for a plan beforehand.
    ar: قد لا يضبط السكر أثناء الجراحة أو الإصابة الخطيرة أو العدوى الشديدة. اطلب من طبيبك خطة مسبقًا.
    riskFactorTags: [upcoming-surgery]
  - type: contraindication
    en: Must not be combined with bosentan. Ask your doctor if you take it.
    ar: لا يجوز الجمع بينه وبين بوسنتان. استشر طبيبك إذا كنت تتناوله.
  - type: contraindication
    en: Not for people who have had an allergic reaction to a sulfa antibiotic.
    ar: لا يناسب من سبق أن أصيب بحساسية من أحد مضادات السلفا الحيوية.
    allergenCodes: [sulfonamide-antibiotics]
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
    en: With G6PD deficiency it can break down red blood cells. Ask your doctor whether another diabetes medicine would be safer.
    ar: قد يسبب تكسر كريات الدم الحمراء لدى المصابين بنقص إنزيم G6PD (أنيميا الفول). اسأل طبيبك إن كان دواء آخر للسكري أكثر أمانًا.
    conditionCodes: [D55.0]
  - type: warning
    en: Fasting, hard exercise and alcohol can each push blood sugar too low. Agree on a plan with your doctor first, including before Ramadan.
    ar: الصيام والرياضة الشاقة والكحول قد يسبب كل منها هبوط السكر. اتفق مع طبيبك على خطة مسبقًا، وكذلك قبل رمضان.
    riskFactorTags: [fasting, intense-exercise, alcohol]
  - type: warning
    en: A breastfed baby could develop low blood sugar. Talk to your doctor about feeding and the signs to watch for.
    ar: قد يتعرض الرضيع لهبوط السكر. تحدثي مع طبيبك عن الرضاعة والعلامات التي ينبغي مراقبتها.
    conditionCodes: [Z39.1]
  - type: warning
    en: It is related to sulfa medicines, so an allergy to one may carry over. Ask your doctor before taking it.
    ar: هو من مشتقات السلفا، فقد تمتد إليه الحساسية من أحدها. استشر طبيبك قبل تناوله.
    allergenCodes: [thiazide-diuretics]
  - type: warning
    en: Liver disease makes low blood sugar more likely, and it is not used if liver function is impaired. Ask your doctor.
    ar: مرض الكبد يزيد احتمال هبوط السكر، ولا يُستخدم الدواء عند قصور وظائفه. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: Low blood sugar is more likely and harder to notice in older adults, and some labels rule it out after age 70. Ask your doctor whether it still suits you.
    ar: هبوط السكر أكثر حدوثًا وأصعب ملاحظة لدى كبار السن، وتمنعه بعض النشرات بعد سن 70. اسأل طبيبك إن كان ما زال يناسبك.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Low blood sugar can slow your reactions and make driving unsafe. Ask your doctor how to check for it before you drive.
    ar: هبوط السكر قد يبطئ رد فعلك ويجعل القيادة خطرة. اسأل طبيبك كيف تطمئن على السكر قبل القيادة.
    riskFactorTags: [driving]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Anti-inflammatory painkillers, sulfa antibiotics, ciprofloxacin, miconazole, warfarin and beta blockers can make blood sugar fall further.
    ar: المسكنات المضادة للالتهاب ومضادات السلفا وسيبروفلوكساسين وميكونازول والوارفارين وحاصرات بيتا قد تزيد هبوط السكر.
  - type: adverseReaction
    en: It can cause low blood sugar, nausea, fullness and heartburn. Get urgent advice if your skin or eyes turn yellow.
    ar: قد يسبب هبوط السكر والغثيان والامتلاء وحرقة المعدة. اطلب المشورة الطبية فورًا عند اصفرار الجلد أو العينين.
  - type: storage
    en: Keep below 25°C.
    ar: يُحفظ في درجة حرارة أقل من 25 درجة مئوية.
  - type: food
    en: Take with breakfast or your first main meal of the day.
    ar: يؤخذ مع الفطور أو أول وجبة رئيسية في اليوم.
  - type: missedDose
    en: Leave out the missed dose and take the next one at the usual time. Never take two doses together.
    ar: اترك الجرعة المنسية وتناول التالية في موعدها المعتاد. لا تتناول جرعتين معًا.
products:
  - { tradeName: Daonil, nameAr: داونيل, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '36-23-83' }
  - { tradeName: Glibil, nameAr: جليبيل, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '54-172-90' }
  - { tradeName: Glucovance, nameAr: جلوكوفانس, strength: '2.5/500 mg', doseForm: tablet, route: oral, substances: [glibenclamide, metformin], registerNumber: '9-331-12' }
  - { tradeName: Glucovance, nameAr: جلوكوفانس, strength: '5/500 mg', doseForm: tablet, route: oral, substances: [glibenclamide, metformin], registerNumber: '10-331-12' }
  - { tradeName: Daonil M, nameAr: داونيل إم, strength: '5/500 mg', doseForm: tablet, route: oral, substances: [glibenclamide, metformin], registerNumber: '3-848-12' }
  - { tradeName: Glibenclamide, nameAr: جليبنكلاميد, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
