- code: methotrexate-antifolate
  sideA: [methotrexate]
  sideB: [trimethoprim, sulfamethoxazole, sulfadiazine]
  severity: major
  consequence:
    en: This combination can severely lower blood cell counts, which can be fatal.
    ar: قد يخفض الجمع بين الدواءين خلايا الدم بشدة، وقد يكون ذلك مميتًا.
  precaution:
    en: Avoid trimethoprim and co-trimoxazole even with low-dose methotrexate. Any other sulfonamide needs close blood count monitoring.
    ar: تجنب التريميثوبريم والكوتريموكسازول حتى مع جرعات الميثوتريكسات المنخفضة. وأي سلفوناميد آخر يتطلب مراقبة دقيقة لتعداد الدم.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for methotrexate (2026-10-15), sulfamethoxazole (2025-04-03) and trimethoprim (2024-06-04)

- code: methotrexate-reduced-clearance
  sideA: [methotrexate]
  sideB: [nsaids, penicillins, ciclosporin]
  severity: major
  consequence:
    en: This combination can make methotrexate build up and harm the bone marrow, kidneys or gut.
    ar: قد يؤدي الجمع بين الدواءين إلى تراكم الميثوتريكسات والإضرار بنخاع العظم أو الكلى أو الأمعاء.
  precaution:
    en: Avoid with high-dose methotrexate. With weekly low doses, monitor blood count and renal and liver function more often.
    ar: يُتجنب مع جرعات الميثوتريكسات العالية. مع الجرعات الأسبوعية المنخفضة أكثِر من فحص تعداد الدم ووظائف الكلى والكبد.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for methotrexate (2026-10-15), ibuprofen (2024-07-18) and ciclosporin (2026-08-10)

- code: methotrexate-increased-toxicity
  sideA: [methotrexate]
  sideB: [proton-pump-inhibitors, ciprofloxacin, tetracyclines, phenytoin, sulfonylureas, tacrolimus, furosemide, levetiracetam]
  severity: moderate
  consequence:
    en: This combination can raise the level of methotrexate and increase its side effects, especially at high doses.
    ar: قد يرفع الجمع بين الدواءين مستوى الميثوتريكسات ويزيد آثاره الجانبية، وخاصة مع الجرعات العالية.
  precaution:
    en: Monitor blood count and renal function. Consider an alternative during high-dose methotrexate.
    ar: راقب تعداد الدم ووظائف الكلى، وفكّر في بديل أثناء جرعات الميثوتريكسات العالية.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for methotrexate (2026-10-15), omeprazole (2025-02-12), ciprofloxacin (2026-03-02) and furosemide (2025-09-30); Health Canada safety review of levetiracetam and methotrexate (2016-10-24)

- code: methotrexate-warfarin
  sideA: [methotrexate]
  sideB: [warfarin]
  severity: moderate
  consequence:
    en: This combination can raise the level of methotrexate and increase its side effects, especially at high doses.
    ar: قد يرفع الجمع بين الدواءين مستوى الميثوتريكسات ويزيد آثاره الجانبية، وخاصة مع الجرعات العالية.
  precaution:
    en: Monitor blood count and renal function. Consider an alternative during high-dose methotrexate.
    ar: راقب تعداد الدم ووظائف الكلى، وفكّر في بديل أثناء جرعات الميثوتريكسات العالية.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for methotrexate (2026-10-15)

- code: methotrexate-hepatotoxin
  sideA: [methotrexate]
  sideB: [retinoids, isoniazid, rifampicin, valproate, amiodarone, carbamazepine, itraconazole]
  severity: moderate
  consequence:
    en: Each medicine can harm the liver, and the risk is higher together.
    ar: قد يضر كل من الدواءين بالكبد، ويزداد الخطر بالجمع بينهما.
  precaution:
    en: Check liver enzymes at baseline and regularly, and advise against alcohol.
    ar: افحص إنزيمات الكبد قبل البدء ودوريًا، وانصح بتجنب الكحول.
  monitoring:
    en: Liver blood tests may be needed. Prompt medical advice is needed for ongoing nausea, unusual tiredness, dark urine or yellow skin or eyes.
    ar: قد تلزم تحاليل وظائف الكبد. تلزم استشارة طبية سريعة عند الغثيان المستمر أو التعب غير المعتاد أو تغير لون البول إلى الداكن أو اصفرار الجلد أو العينين.
  source: US prescribing information for methotrexate (2026-10-15), isotretinoin (2026-08-27), isoniazid (2026-11-06), valproate (2026-03-31) and amiodarone (2026-03-11)

- code: methotrexate-folic-acid
  sideA: [methotrexate]
  sideB: [folic-acid]
  severity: minor
  consequence:
    en: Folic acid is usually prescribed with weekly methotrexate to reduce side effects. In cancer treatment it can weaken methotrexate.
    ar: يوصف حمض الفوليك عادةً مع الميثوتريكسات الأسبوعي لتقليل آثاره الجانبية، أما في علاج السرطان فقد يضعف مفعوله.
  precaution:
    en: Supplement in inflammatory disease. In oncology, use folate only as the protocol specifies.
    ar: يُعطى في الأمراض الالتهابية. في الأورام لا يُستخدم الفولات إلا وفق البروتوكول.
  monitoring:
    en: The prescribed folic acid schedule and the regular blood tests still apply.
    ar: يبقى جدول حمض الفوليك الموصوف وتحاليل الدم المعتادة كما هي.
  source: US prescribing information for methotrexate (2026-10-15)

- code: methotrexate-hydroxychloroquine
  sideA: [methotrexate]
  sideB: [hydroxychloroquine]
  severity: minor
  consequence:
    en: These medicines are often prescribed together. Side effects may be a little more common.
    ar: كثيرًا ما يوصف الدواءان معًا، وقد تكون الآثار الجانبية أكثر قليلًا.
  precaution:
    en: Continue routine blood count and liver monitoring.
    ar: تابع الفحص المعتاد لتعداد الدم ووظائف الكبد.
  monitoring:
    en: The regular blood tests will show any change.
    ar: تكشف تحاليل الدم المعتادة أي تغير.
  source: US prescribing information for hydroxychloroquine (2026-04-09)

- code: azathioprine-allopurinol
  sideA: [azathioprine]
  sideB: [allopurinol]
  severity: major
  consequence:
    en: Allopurinol makes azathioprine build up, which can cause a life-threatening fall in blood cell counts.
    ar: يؤدي الألوبيورينول إلى تراكم الأزاثيوبرين، مما قد يسبب نقصًا في خلايا الدم يهدد الحياة.
  precaution:
    en: Avoid, or reduce azathioprine to one third to one quarter of the usual dose and check blood counts frequently.
    ar: يُتجنب الجمع، أو يُخفض الأزاثيوبرين إلى ثلث الجرعة المعتادة أو ربعها مع فحص تعداد الدم على فترات متقاربة.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for azathioprine (2026-09-21) and allopurinol (2025-01-09)

- code: additive-myelosuppression
  sideA: [azathioprine]
  sideB: [ace-inhibitors, sulfamethoxazole, trimethoprim, sulfasalazine, methotrexate, linezolid]
  severity: moderate
  consequence:
    en: This combination can lower blood cell counts more than either medicine alone.
    ar: قد يخفض الجمع بين الدواءين خلايا الدم أكثر مما يفعل كل دواء وحده.
  precaution:
    en: Check blood counts more often while the medicines are combined.
    ar: افحص تعداد الدم مرات أكثر أثناء الجمع بين الدواءين.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for azathioprine (2026-09-21) and linezolid (2026-11-03)

- code: co-trimoxazole-thiazide
  sideA: [sulfamethoxazole]
  sideB: [thiazide-diuretics]
  severity: moderate
  consequence:
    en: This antibiotic with a thiazide water pill can lower platelets and cause bruising, mainly in older people.
    ar: تناول هذا المضاد الحيوي مع مدر للبول من الثيازيدات قد يخفض الصفيحات الدموية ويسبب كدمات، وخاصة لدى كبار السن.
  precaution:
    en: The co-trimoxazole label advises avoiding the combination. If it is needed, check platelets, especially in older patients.
    ar: توصي نشرة الكوتريموكسازول بتجنب الجمع. وإن كان ضروريًا فافحص الصفيحات، وخاصة لدى كبار السن.
  monitoring:
    en: Unusual bruising, purple spots on the skin or bleeding calls for a prompt blood count.
    ar: يستدعي ظهور كدمات غير معتادة أو بقع أرجوانية على الجلد أو نزيف فحص تعداد الدم دون تأخير.
  source: US prescribing information for sulfamethoxazole (2025-04-03)

- code: linezolid-methotrexate-myelosuppression
  sideA: [linezolid]
  sideB: [methotrexate]
  severity: moderate
  consequence:
    en: This combination can lower blood cell counts more than either medicine alone.
    ar: قد يخفض الجمع بين الدواءين خلايا الدم أكثر مما يفعل كل دواء وحده.
  precaution:
    en: Check blood counts more often while the medicines are combined.
    ar: افحص تعداد الدم مرات أكثر أثناء الجمع بين الدواءين.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for linezolid (2026-11-03) and methotrexate (2026-10-15)

- code: methotrexate-sulfasalazine
  sideA: [methotrexate]
  sideB: [sulfasalazine]
  severity: moderate
  consequence:
    en: This combination can lower blood cell counts more than either medicine alone.
    ar: قد يخفض الجمع بين الدواءين خلايا الدم أكثر مما يفعل كل دواء وحده.
  precaution:
    en: Check blood counts more often while the medicines are combined.
    ar: افحص تعداد الدم مرات أكثر أثناء الجمع بين الدواءين.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for methotrexate (2026-10-15)

- code: additive-immunosuppression
  sideA: [azathioprine]
  sideB: [calcineurin-inhibitors]
  severity: moderate
  consequence:
    en: Together these medicines weaken the immune system more, which raises the risk of infections and some cancers.
    ar: الجمع بين الدواءين يضعف المناعة أكثر، فيزيد خطر العدوى وبعض السرطانات.
  precaution:
    en: Use under specialist care, with blood counts and infection and skin surveillance.
    ar: يُستخدم بإشراف متخصص مع فحص تعداد الدم ومراقبة العدوى والجلد.
  monitoring:
    en: Regular blood counts are needed. Urgent medical help is needed for fever, a sore throat, mouth ulcers, or unusual bruising or bleeding.
    ar: يلزم فحص تعداد الدم بانتظام. تلزم مساعدة طبية عاجلة عند الحمى أو التهاب الحلق أو تقرحات الفم أو الكدمات أو النزيف غير المعتاد.
  source: US prescribing information for azathioprine (2026-09-21), ciclosporin (2026-08-10) and tacrolimus (2023-08-25)

- code: isoniazid-hepatotoxin
  sideA: [isoniazid]
  sideB: [rifampicin, paracetamol]
  severity: moderate
  consequence:
    en: Each medicine can harm the liver, and the risk is higher together.
    ar: قد يضر كل من الدواءين بالكبد، ويزداد الخطر بالجمع بينهما.
  precaution:
    en: Check liver enzymes at baseline and regularly, and advise against alcohol.
    ar: افحص إنزيمات الكبد قبل البدء ودوريًا، وانصح بتجنب الكحول.
  monitoring:
    en: Liver blood tests may be needed. Prompt medical advice is needed for ongoing nausea, unusual tiredness, dark urine or yellow skin or eyes.
    ar: قد تلزم تحاليل وظائف الكبد. تلزم استشارة طبية سريعة عند الغثيان المستمر أو التعب غير المعتاد أو تغير لون البول إلى الداكن أو اصفرار الجلد أو العينين.
  source: US prescribing information for isoniazid (2026-11-06) and rifampicin (2026-05-27)

- code: rifampicin-co-trimoxazole
  sideA: [rifampicin]
  sideB: [sulfamethoxazole]
  severity: moderate
  consequence:
    en: Sulfamethoxazole, given with trimethoprim, can raise the level of rifampicin and increase its side effects.
    ar: قد يرفع السلفاميثوكسازول، الذي يُعطى مع التريميثوبريم، مستوى الريفامبيسين ويزيد آثاره الجانبية.
  precaution:
    en: Monitor for rifampicin toxicity, including liver injury.
    ar: راقب علامات سمية الريفامبيسين، ومنها إصابة الكبد.
  monitoring:
    en: Liver blood tests may be needed. Prompt medical advice is needed for ongoing nausea, unusual tiredness, dark urine or yellow skin or eyes.
    ar: قد تلزم تحاليل وظائف الكبد. تلزم استشارة طبية سريعة عند الغثيان المستمر أو التعب غير المعتاد أو تغير لون البول إلى الداكن أو اصفرار الجلد أو العينين.
  source: US prescribing information for rifampicin (2026-05-27)

- code: paracetamol-enzyme-induction
  sideA: [paracetamol]
  sideB: [strong-cyp3a-inducers]
  severity: moderate
  consequence:
    en: This combination can make paracetamol work less well and may strain the liver with high or prolonged doses.
    ar: قد يقلل الجمع بين الدواءين فعالية الباراسيتامول، وقد يجهد الكبد مع الجرعات العالية أو المطولة.
  precaution:
    en: Avoid prolonged maximum doses of paracetamol. Check liver enzymes if use is regular.
    ar: تجنب الجرعات القصوى المطولة من الباراسيتامول، وافحص إنزيمات الكبد عند الاستخدام المنتظم.
  monitoring:
    en: Liver blood tests may be needed. Prompt medical advice is needed for ongoing nausea, unusual tiredness, dark urine or yellow skin or eyes.
    ar: قد تلزم تحاليل وظائف الكبد. تلزم استشارة طبية سريعة عند الغثيان المستمر أو التعب غير المعتاد أو تغير لون البول إلى الداكن أو اصفرار الجلد أو العينين.
  source: US prescribing information for carbamazepine (2026-08-20); Parcetol (paracetamol) prescribing information, MIMS, excerpt

- code: allopurinol-hypersensitivity
  sideA: [allopurinol]
  sideB: [amoxicillin, ampicillin, thiazide-diuretics, ace-inhibitors]
  severity: moderate
  consequence:
    en: This combination makes a rash or an allergic reaction more likely.
    ar: يزيد الجمع بين الدواءين احتمال الطفح الجلدي أو تفاعل الحساسية.
  precaution:
    en: Check renal function and assess any rash at once as possible allopurinol hypersensitivity.
    ar: افحص وظائف الكلى، وقيّم أي طفح فورًا لاحتمال فرط التحسس للألوبيورينول.
  monitoring:
    en: Any rash needs medical advice at once. Urgent medical help is needed for a rash with fever, blisters or mouth sores.
    ar: يستدعي أي طفح جلدي استشارة طبية فورية. تلزم مساعدة طبية عاجلة عند ظهور طفح مع حمى أو فقاعات أو تقرحات في الفم.
  source: US prescribing information for allopurinol (2025-01-09) and amoxicillin (2025-12-22); Allopurinol interaction summary, rxreasoner.com, excerpt

- code: retinoid-tetracycline-intracranial-pressure
  sideA: [retinoids]
  sideB: [tetracyclines]
  severity: major
  consequence:
    en: Together these medicines can raise the pressure around the brain, which can permanently harm vision.
    ar: الجمع بين الدواءين قد يرفع الضغط حول الدماغ، مما قد يضر بالبصر ضررًا دائمًا.
  precaution:
    en: Avoid. If symptoms occur, examine for papilledema urgently.
    ar: يُتجنب الجمع. عند ظهور أعراض افحص وذمة حليمة العصب البصري عاجلًا.
  monitoring:
    en: Urgent medical help is needed for a severe headache, vomiting or changes in vision.
    ar: تلزم مساعدة طبية عاجلة عند الصداع الشديد أو القيء أو تغير الرؤية.
  source: US prescribing information for isotretinoin (2026-08-27) and doxycycline (2026-07-24)

- code: ezetimibe-fibrate-gallstones
  sideA: [ezetimibe]
  sideB: [fibrates]
  severity: moderate
  consequence:
    en: Together these medicines make gallstones more likely.
    ar: الجمع بين الدواءين يزيد احتمال حصوات المرارة.
  precaution:
    en: Fibrates other than fenofibrate are not recommended with ezetimibe. Investigate biliary symptoms.
    ar: لا يوصى مع الإيزيتيميب بفيبرات غير الفينوفيبرات. استقصِ أي أعراض مرارية.
  monitoring:
    en: Prompt medical advice is needed for pain in the upper right belly or yellow skin or eyes.
    ar: تلزم استشارة طبية سريعة عند الألم في أعلى يمين البطن أو اصفرار الجلد أو العينين.
  source: US prescribing information for ezetimibe (2026-11-16)
