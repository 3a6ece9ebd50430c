- code: fluoroquinolone-severe-hypoglycemia
  sideA: [fluoroquinolones]
  sideB: [insulins-and-sulfonylureas]
  severity: major
  consequence:
    en: This antibiotic can cause severe low blood sugar, or sometimes high blood sugar, with this diabetes medicine.
    ar: قد يسبب هذا المضاد الحيوي مع دواء السكري هبوطًا شديدًا في سكر الدم، أو ارتفاعه أحيانًا.
  precaution:
    en: Prefer an alternative. Otherwise monitor glucose closely throughout the course and consider a lower antidiabetic dose.
    ar: يُفضل بديل. وإلا فراقب السكر بدقة طوال العلاج وفكّر في خفض جرعة دواء السكري.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for ciprofloxacin (2026-03-02), levofloxacin (2024-07-10) and moxifloxacin (2026-08-17)

- code: fluoroquinolone-dysglycemia
  sideA: [fluoroquinolones]
  sideB: [antidiabetics]
  severity: moderate
  consequence:
    en: This antibiotic can make blood sugar fall or rise in people taking diabetes medicines.
    ar: قد يخفض هذا المضاد الحيوي سكر الدم أو يرفعه لدى من يتناولون أدوية السكري.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for ciprofloxacin (2026-03-02), levofloxacin (2024-07-10) and moxifloxacin (2026-08-17)

- code: sulfonylurea-severe-hypoglycemia
  sideA: [sulfonylureas]
  sideB: [fluconazole, miconazole, voriconazole, sulfamethoxazole, clarithromycin]
  severity: major
  consequence:
    en: This combination can strengthen the diabetes medicine and cause severe, long-lasting low blood sugar.
    ar: قد يقوي الجمع بين الدواءين مفعول دواء السكري ويسبب هبوطًا شديدًا وطويلًا في سكر الدم.
  precaution:
    en: Prefer an alternative. Otherwise monitor glucose closely throughout the course and consider a lower antidiabetic dose.
    ar: يُفضل بديل. وإلا فراقب السكر بدقة طوال العلاج وفكّر في خفض جرعة دواء السكري.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for glimepiride (2026-06-22), glibenclamide (2026-06-12), fluconazole (2026-04-02), sulfamethoxazole (2025-04-03) and clarithromycin (2025-10-16)

- code: hypoglycemia-potentiation
  sideA: [insulins-and-sulfonylureas]
  sideB: [fibrates, fluoxetine, mao-inhibitors, sulfamethoxazole, clarithromycin, tramadol]
  severity: moderate
  consequence:
    en: This combination makes low blood sugar more likely.
    ar: يزيد الجمع بين الدواءين احتمال هبوط سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for insulin glargine (2026-11-23), glimepiride (2026-06-22), linezolid (2026-11-03), clarithromycin (2025-10-16) and tramadol (2026-01-23)

- code: pioglitazone-clarithromycin
  sideA: [pioglitazone]
  sideB: [clarithromycin]
  severity: moderate
  consequence:
    en: This combination makes low blood sugar more likely.
    ar: يزيد الجمع بين الدواءين احتمال هبوط سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for clarithromycin (2025-10-16)

- code: antidiabetic-hydroxychloroquine
  sideA: [antidiabetics]
  sideB: [hydroxychloroquine]
  severity: moderate
  consequence:
    en: This combination makes low blood sugar more likely.
    ar: يزيد الجمع بين الدواءين احتمال هبوط سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for hydroxychloroquine (2026-04-09)

- code: sulfonylurea-potentiation
  sideA: [sulfonylureas]
  sideB: [non-aspirin-nsaids, warfarin, trimethoprim, amiodarone, pioglitazone]
  severity: moderate
  consequence:
    en: This combination makes low blood sugar more likely.
    ar: يزيد الجمع بين الدواءين احتمال هبوط سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for glimepiride (2026-06-22), glibenclamide (2026-06-12), sulfamethoxazole (2025-04-03) and pioglitazone (2025-03-28); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)

- code: antidiabetic-combination-hypoglycemia
  sideA: [insulins-and-sulfonylureas]
  sideB: [sulfonylureas, sitagliptin, sglt2-inhibitors, semaglutide]
  severity: moderate
  consequence:
    en: These diabetes medicines add to each other's effect, so low blood sugar is more likely.
    ar: يزيد كل من دواءي السكري مفعول الآخر، فيزداد احتمال هبوط سكر الدم.
  precaution:
    en: Consider a lower insulin or sulfonylurea dose when the second medicine is added, and monitor glucose.
    ar: فكّر في خفض جرعة الإنسولين أو السلفونيل يوريا عند إضافة الدواء الثاني، وراقب السكر.
  monitoring:
    en: Blood sugar needs checking more often, with fast-acting sugar at hand for sweating, shaking or hunger. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، مع توفير سكر سريع المفعول لتناوله عند التعرق أو الرعشة أو الجوع. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for sitagliptin (2024-11-14), empagliflozin (2026-11-10), dapagliflozin (2026-06-03), semaglutide (2026-06-01) and glimepiride (2026-06-22)

- code: pioglitazone-insulin-edema
  sideA: [pioglitazone]
  sideB: [insulins]
  severity: moderate
  consequence:
    en: Together these medicines can cause low blood sugar and fluid buildup that can lead to heart failure.
    ar: الجمع بين الدواءين قد يسبب هبوط السكر واحتباس السوائل الذي قد يؤدي إلى قصور القلب.
  precaution:
    en: Monitor glucose, weight and edema. Reduce insulin if hypoglycemia occurs.
    ar: راقب السكر والوزن والوذمة، واخفض الإنسولين عند حدوث هبوط في السكر.
  monitoring:
    en: Blood sugar and weight need regular checks. Prompt medical advice is needed for swelling, quick weight gain or breathlessness.
    ar: يلزم قياس سكر الدم والوزن بانتظام. تلزم استشارة طبية سريعة عند التورم أو زيادة الوزن السريعة أو ضيق التنفس.
  source: US prescribing information for pioglitazone (2025-03-28) and insulin glargine (2026-11-23)

- code: pioglitazone-cyp2c8-inhibition
  sideA: [pioglitazone]
  sideB: [gemfibrozil]
  severity: major
  consequence:
    en: Gemfibrozil greatly raises the level of pioglitazone, which can cause fluid buildup or low blood sugar.
    ar: يرفع الجيمفيبروزيل مستوى البيوجليتازون كثيرًا، مما قد يسبب احتباس السوائل أو هبوط السكر.
  precaution:
    en: Limit pioglitazone to 15 mg daily.
    ar: لا تتجاوز 15 ملغ يوميًا من البيوجليتازون.
  monitoring:
    en: Blood sugar and weight need regular checks. Prompt medical advice is needed for swelling, quick weight gain or breathlessness.
    ar: يلزم قياس سكر الدم والوزن بانتظام. تلزم استشارة طبية سريعة عند التورم أو زيادة الوزن السريعة أو ضيق التنفس.
  source: US prescribing information for pioglitazone (2025-03-28) and gemfibrozil (2026-04-10)

- code: pioglitazone-potentiation
  sideA: [pioglitazone]
  sideB: [clopidogrel, trimethoprim, fenofibrate, pregabalin]
  severity: moderate
  consequence:
    en: This combination can add to pioglitazone's effects, such as fluid buildup or lower blood sugar.
    ar: قد يزيد الجمع بين الدواءين تأثيرات البيوجليتازون، مثل احتباس السوائل أو انخفاض سكر الدم.
  precaution:
    en: Monitor glucose, weight and edema.
    ar: راقب السكر والوزن والوذمة.
  monitoring:
    en: Blood sugar and weight need regular checks. Prompt medical advice is needed for swelling, quick weight gain or breathlessness.
    ar: يلزم قياس سكر الدم والوزن بانتظام. تلزم استشارة طبية سريعة عند التورم أو زيادة الوزن السريعة أو ضيق التنفس.
  source: US prescribing information for pioglitazone (2025-03-28), clopidogrel (2025-05-30), sulfamethoxazole (2025-04-03) and pregabalin (2026-11-15); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026); US Veterans Health Administration NDF-RT (2014)

- code: routine-glucose-lowering
  sideA: [insulins-and-sulfonylureas]
  sideB: [metformin, renin-angiotensin-blockers, aspirin]
  severity: minor
  consequence:
    en: These medicines are commonly taken together. Blood sugar can run a little lower, mostly at the start.
    ar: يشيع تناول الدواءين معًا. قد ينخفض سكر الدم أكثر قليلًا، وخاصة في البداية.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: The usual blood sugar checks will show any change.
    ar: تكشف قياسات سكر الدم المعتادة أي تغير.
  source: US prescribing information for metformin (2026-07-20), insulin glargine (2026-11-23), glimepiride (2026-06-22) and lisinopril (2025-01-02)

- code: beta-blocker-masked-hypoglycemia
  sideA: [beta-blockers]
  sideB: [insulins-and-sulfonylureas]
  severity: moderate
  consequence:
    en: Beta blockers can hide the warning signs of low blood sugar, such as a fast heartbeat and shaking.
    ar: قد تخفي حاصرات بيتا علامات هبوط السكر، مثل تسارع القلب والرعشة.
  precaution:
    en: Prefer a cardioselective agent and increase glucose monitoring.
    ar: يُفضل حاصر انتقائي للقلب مع زيادة قياس السكر.
  monitoring:
    en: Blood sugar needs checking more often, since sweating may be the only sign that it is low. Urgent medical help is needed for confusion or fainting.
    ar: يلزم قياس سكر الدم أكثر من المعتاد، فقد يكون التعرق العلامة الوحيدة على هبوطه. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو الإغماء.
  source: US prescribing information for insulin glargine (2026-11-23), glimepiride (2026-06-22) and propranolol (2026-01-15)

- code: hyperglycemia-antagonism
  sideA: [antidiabetics]
  sideB: [corticosteroids]
  severity: moderate
  consequence:
    en: This combination can raise blood sugar and work against diabetes treatment.
    ar: قد يرفع الجمع بين الدواءين سكر الدم ويعاكس علاج السكري.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often. Watch for high readings, strong thirst or passing more urine.
    ar: يلزم قياس سكر الدم أكثر من المعتاد. ينبغي الانتباه إلى القراءات المرتفعة أو العطش الشديد أو كثرة التبول.
  source: US prescribing information for metformin (2026-07-20), insulin glargine (2026-11-23), glimepiride (2026-06-22) and dexamethasone (2026-11-02)

- code: antipsychotic-hyperglycemia
  sideA: [insulins-and-sulfonylureas]
  sideB: [olanzapine, quetiapine, risperidone]
  severity: moderate
  consequence:
    en: This combination can raise blood sugar and work against diabetes treatment.
    ar: قد يرفع الجمع بين الدواءين سكر الدم ويعاكس علاج السكري.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often. Watch for high readings, strong thirst or passing more urine.
    ar: يلزم قياس سكر الدم أكثر من المعتاد. ينبغي الانتباه إلى القراءات المرتفعة أو العطش الشديد أو كثرة التبول.
  source: US prescribing information for insulin glargine (2026-11-23), glimepiride (2026-06-22), olanzapine (2026-03-06), quetiapine (2026-04-10) and risperidone (2026-11-23)

- code: indirect-hyperglycemia
  sideA: [antidiabetics]
  sideB: [olanzapine, quetiapine, risperidone, tacrolimus]
  severity: minor
  consequence:
    en: One of these medicines can raise blood sugar, so diabetes can be harder to control.
    ar: قد يرفع أحد الدواءين سكر الدم، فتصعب السيطرة على السكري.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often. Watch for high readings, strong thirst or passing more urine.
    ar: يلزم قياس سكر الدم أكثر من المعتاد. ينبغي الانتباه إلى القراءات المرتفعة أو العطش الشديد أو كثرة التبول.
  source: US prescribing information for olanzapine (2026-03-06), quetiapine (2026-04-10), risperidone (2026-11-23) and tacrolimus (2023-08-25)

- code: mild-hyperglycemia-antagonism
  sideA: [insulins-and-sulfonylureas, metformin]
  sideB: [potassium-wasting-diuretics, levothyroxine, ethinylestradiol, phenytoin, isoniazid, pseudoephedrine, salbutamol]
  severity: minor
  consequence:
    en: Blood sugar can run a little higher with this combination.
    ar: قد يرتفع سكر الدم قليلًا عند الجمع بين الدواءين.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: The usual blood sugar checks will show any change.
    ar: تكشف قياسات سكر الدم المعتادة أي تغير.
  source: US prescribing information for metformin (2026-07-20), insulin glargine (2026-11-23) and glimepiride (2026-06-22)

- code: pioglitazone-topiramate
  sideA: [pioglitazone]
  sideB: [topiramate]
  severity: minor
  consequence:
    en: Blood sugar can run a little higher with this combination.
    ar: قد يرتفع سكر الدم قليلًا عند الجمع بين الدواءين.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: The usual blood sugar checks will show any change.
    ar: تكشف قياسات سكر الدم المعتادة أي تغير.
  source: US prescribing information for pioglitazone (2025-03-28)

- code: antidiabetic-rifampicin-induction
  sideA: [sulfonylureas, pioglitazone]
  sideB: [rifampicin]
  severity: moderate
  consequence:
    en: Rifampicin lowers the level of the diabetes medicine, so blood sugar can rise.
    ar: يخفض الريفامبيسين مستوى دواء السكري، فقد يرتفع سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Blood sugar needs checking more often. Watch for high readings, strong thirst or passing more urine.
    ar: يلزم قياس سكر الدم أكثر من المعتاد. ينبغي الانتباه إلى القراءات المرتفعة أو العطش الشديد أو كثرة التبول.
  source: US prescribing information for rifampicin (2026-05-27), pioglitazone (2025-03-28) and glimepiride (2026-06-22)

- code: metformin-reduced-clearance
  sideA: [metformin]
  sideB: [trimethoprim, cimetidine, cefalexin]
  severity: moderate
  consequence:
    en: This combination can raise the level of metformin, especially if your kidneys are weak.
    ar: قد يرفع الجمع بين الدواءين مستوى الميتفورمين، وخاصة عند ضعف الكلى.
  precaution:
    en: Monitor glucose and renal function, and adjust metformin if needed.
    ar: راقب السكر ووظائف الكلى، وعدّل جرعة الميتفورمين عند الحاجة.
  monitoring:
    en: Blood sugar and kidney function need checking. Urgent medical help is needed for fast breathing, repeated vomiting or extreme tiredness.
    ar: يلزم فحص سكر الدم ووظائف الكلى. تلزم مساعدة طبية عاجلة عند التنفس السريع أو القيء المتكرر أو الإرهاق الشديد.
  source: US prescribing information for metformin (2026-07-20), sulfamethoxazole (2025-04-03) and cefalexin (2026-11-13); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)
