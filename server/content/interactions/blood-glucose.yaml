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
    en: Check your blood sugar more often and keep fast-acting sugar with you. Sweating, shaking and hunger are warning signs; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر واحمل معك سكرًا سريع المفعول. التعرق والرعشة والجوع علامات إنذار، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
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
    en: Check your blood sugar more often and keep fast-acting sugar with you. Sweating, shaking and hunger are warning signs; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر واحمل معك سكرًا سريع المفعول. التعرق والرعشة والجوع علامات إنذار، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
  source: US prescribing information for ciprofloxacin (2026-03-02), levofloxacin (2024-07-10) and moxifloxacin (2026-08-17)

- code: sulfonylurea-severe-hypoglycemia
  sideA: [sulfonylureas]
  sideB: [fluconazole, miconazole, voriconazole, sulfamethoxazole, clarithromycin]
  severity: major
  consequence:
    en: This combination can strengthen the diabetes medicine and cause severe, long-lasting low blood sugar.
    ar: قد يقوي هذا الجمع مفعول دواء السكري ويسبب هبوطًا شديدًا وطويلًا في سكر الدم.
  precaution:
    en: Prefer an alternative. Otherwise monitor glucose closely throughout the course and consider a lower antidiabetic dose.
    ar: يُفضل بديل. وإلا فراقب السكر بدقة طوال العلاج وفكّر في خفض جرعة دواء السكري.
  monitoring:
    en: Check your blood sugar more often and keep fast-acting sugar with you. Sweating, shaking and hunger are warning signs; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر واحمل معك سكرًا سريع المفعول. التعرق والرعشة والجوع علامات إنذار، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
  source: US prescribing information for glimepiride (2026-06-22), glibenclamide (2026-06-12), fluconazole (2026-04-02), sulfamethoxazole (2025-04-03) and clarithromycin (2025-10-16)

- code: hypoglycemia-potentiation
  sideA: [insulins-and-sulfonylureas]
  sideB: [fibrates, fluoxetine, mao-inhibitors, hydroxychloroquine, sulfamethoxazole, clarithromycin, tramadol]
  severity: moderate
  consequence:
    en: This combination makes low blood sugar more likely.
    ar: يزيد هذا الجمع احتمال هبوط سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Check your blood sugar more often and keep fast-acting sugar with you. Sweating, shaking and hunger are warning signs; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر واحمل معك سكرًا سريع المفعول. التعرق والرعشة والجوع علامات إنذار، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
  source: US prescribing information for insulin glargine (2026-11-23), glimepiride (2026-06-22), hydroxychloroquine (2026-04-09), linezolid (2026-11-03), clarithromycin (2025-10-16) and tramadol (2026-01-23)

- code: sulfonylurea-potentiation
  sideA: [sulfonylureas]
  sideB: [non-aspirin-nsaids, warfarin, trimethoprim, amiodarone, pioglitazone]
  severity: moderate
  consequence:
    en: This combination makes low blood sugar more likely.
    ar: يزيد هذا الجمع احتمال هبوط سكر الدم.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Check your blood sugar more often and keep fast-acting sugar with you. Sweating, shaking and hunger are warning signs; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر واحمل معك سكرًا سريع المفعول. التعرق والرعشة والجوع علامات إنذار، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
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
    en: Check your blood sugar more often and keep fast-acting sugar with you. Sweating, shaking and hunger are warning signs; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر واحمل معك سكرًا سريع المفعول. التعرق والرعشة والجوع علامات إنذار، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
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
    en: Check your blood sugar regularly. Tell your doctor promptly about swelling, quick weight gain or breathlessness.
    ar: قس سكر الدم بانتظام. أخبر طبيبك سريعًا بأي تورم أو زيادة سريعة في الوزن أو ضيق في التنفس.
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
    en: Check your blood sugar regularly. Tell your doctor promptly about swelling, quick weight gain or breathlessness.
    ar: قس سكر الدم بانتظام. أخبر طبيبك سريعًا بأي تورم أو زيادة سريعة في الوزن أو ضيق في التنفس.
  source: US prescribing information for pioglitazone (2025-03-28) and gemfibrozil (2026-04-10)

- code: pioglitazone-potentiation
  sideA: [pioglitazone]
  sideB: [clopidogrel, trimethoprim, fenofibrate, pregabalin]
  severity: moderate
  consequence:
    en: This combination can add to pioglitazone's effects, such as fluid buildup or lower blood sugar.
    ar: قد يزيد هذا الجمع تأثيرات البيوجليتازون، مثل احتباس السوائل أو انخفاض سكر الدم.
  precaution:
    en: Monitor glucose, weight and edema.
    ar: راقب السكر والوزن والوذمة.
  monitoring:
    en: Check your blood sugar regularly. Tell your doctor promptly about swelling, quick weight gain or breathlessness.
    ar: قس سكر الدم بانتظام. أخبر طبيبك سريعًا بأي تورم أو زيادة سريعة في الوزن أو ضيق في التنفس.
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
    en: Keep up your usual blood sugar checks.
    ar: واظب على قياسات سكر الدم المعتادة.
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
    en: Check your blood sugar more often. Sweating may be your only warning; get urgent help for confusion or fainting.
    ar: قس سكر الدم مرات أكثر. قد يكون التعرق علامة الإنذار الوحيدة، واطلب المساعدة العاجلة عند التشوش أو الإغماء.
  source: US prescribing information for insulin glargine (2026-11-23), glimepiride (2026-06-22) and propranolol (2026-01-15)

- code: hyperglycemia-antagonism
  sideA: [antidiabetics]
  sideB: [corticosteroids, olanzapine, quetiapine, risperidone, tacrolimus]
  severity: moderate
  consequence:
    en: This combination can raise blood sugar and work against diabetes treatment.
    ar: قد يرفع هذا الجمع سكر الدم ويعاكس علاج السكري.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Check your blood sugar more often. Tell your doctor about high readings, strong thirst or passing more urine.
    ar: قس سكر الدم مرات أكثر. أخبر طبيبك بالقراءات المرتفعة أو العطش الشديد أو كثرة التبول.
  source: US prescribing information for metformin (2026-07-20), insulin glargine (2026-11-23), glimepiride (2026-06-22), dexamethasone (2026-11-02), olanzapine (2026-03-06), quetiapine (2026-04-10), risperidone (2026-11-23) and tacrolimus (2023-08-25)

- code: mild-hyperglycemia-antagonism
  sideA: [insulins-and-sulfonylureas, metformin]
  sideB: [potassium-wasting-diuretics, levothyroxine, ethinylestradiol, phenytoin, isoniazid, pseudoephedrine, salbutamol]
  severity: minor
  consequence:
    en: Blood sugar can run a little higher with this combination.
    ar: قد يرتفع سكر الدم قليلًا مع هذا الجمع.
  precaution:
    en: Monitor glucose when the other medicine starts, changes dose or ends, and adjust diabetes treatment as needed.
    ar: راقب السكر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، وعدّل علاج السكري حسب الحاجة.
  monitoring:
    en: Keep up your usual blood sugar checks.
    ar: واظب على قياسات سكر الدم المعتادة.
  source: US prescribing information for metformin (2026-07-20), insulin glargine (2026-11-23) and glimepiride (2026-06-22)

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
    en: Check your blood sugar more often. Tell your doctor about high readings, strong thirst or passing more urine.
    ar: قس سكر الدم مرات أكثر. أخبر طبيبك بالقراءات المرتفعة أو العطش الشديد أو كثرة التبول.
  source: US prescribing information for rifampicin (2026-05-27), pioglitazone (2025-03-28) and glimepiride (2026-06-22)

- code: metformin-reduced-clearance
  sideA: [metformin]
  sideB: [trimethoprim, cimetidine, cefalexin]
  severity: moderate
  consequence:
    en: This combination can raise the level of metformin, especially if your kidneys are weak.
    ar: قد يرفع هذا الجمع مستوى الميتفورمين، وخاصة عند ضعف الكلى.
  precaution:
    en: Monitor glucose and renal function, and adjust metformin if needed.
    ar: راقب السكر ووظائف الكلى، وعدّل جرعة الميتفورمين عند الحاجة.
  monitoring:
    en: Check your blood sugar. Get urgent help for fast breathing, repeated vomiting or extreme tiredness.
    ar: قس سكر الدم. اطلب المساعدة العاجلة عند التنفس السريع أو القيء المتكرر أو الإرهاق الشديد.
  source: US prescribing information for metformin (2026-07-20), sulfamethoxazole (2025-04-03) and cefalexin (2026-11-13); US FDA table of CYP enzyme and transporter inhibitors, inducers and substrates (2026)
