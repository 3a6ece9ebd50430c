- code: carbamazepine-major-increase
  sideA: [carbamazepine]
  sideB: [strong-cyp3a-inhibitors, moderate-cyp3a-inhibitors, isoniazid]
  severity: major
  consequence:
    en: This combination can raise carbamazepine to a toxic level. The other medicine may also work less well or cause more side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الكاربامازيبين إلى حد سام، وقد تقل فعالية الدواء الآخر أو تزيد آثاره الجانبية.
  precaution:
    en: Prefer an alternative. Otherwise measure the antiseizure drug level early and again when the other medicine ends, and adjust the dose.
    ar: يُفضل بديل. وإلا فقس مستوى دواء الصرع مبكرًا ثم عند انتهاء الدواء الآخر، واضبط الجرعة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for unsteadiness, double vision, slurred speech, vomiting or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند اختلال التوازن أو ازدواج الرؤية أو ثقل الكلام أو القيء أو النعاس غير المعتاد.
  source: US prescribing information for carbamazepine (2026-08-20), clarithromycin (2025-10-16), erythromycin (2025-09-25), isoniazid (2026-11-06), diltiazem (2025-05-30) and itraconazole (2026-07-13)

- code: carbamazepine-increase
  sideA: [carbamazepine]
  sideB: [ciprofloxacin, fluoxetine, fluvoxamine, omeprazole, cimetidine, metronidazole, cefixime, ibuprofen]
  severity: moderate
  consequence:
    en: This combination can raise the level of carbamazepine and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الكاربامازيبين ويزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for unsteadiness, double vision, slurred speech, vomiting or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند اختلال التوازن أو ازدواج الرؤية أو ثقل الكلام أو القيء أو النعاس غير المعتاد.
  source: US prescribing information for carbamazepine (2026-08-20) and cefixime (undated); US Veterans Health Administration NDF-RT (2014)

- code: phenytoin-major-increase
  sideA: [phenytoin]
  sideB: [fluconazole, voriconazole, isoniazid, amiodarone, sulfamethoxazole]
  severity: major
  consequence:
    en: This combination can raise phenytoin to a toxic level.
    ar: قد يرفع الجمع بين الدواءين مستوى الفينيتوين إلى حد سام.
  precaution:
    en: Prefer an alternative. Otherwise measure the antiseizure drug level early and again when the other medicine ends, and adjust the dose.
    ar: يُفضل بديل. وإلا فقس مستوى دواء الصرع مبكرًا ثم عند انتهاء الدواء الآخر، واضبط الجرعة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for unsteadiness, double vision, slurred speech, vomiting or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند اختلال التوازن أو ازدواج الرؤية أو ثقل الكلام أو القيء أو النعاس غير المعتاد.
  source: US prescribing information for phenytoin (2026-05-22), fluconazole (2026-04-02), isoniazid (2026-11-06), amiodarone (2026-03-11) and sulfamethoxazole (2025-04-03)

- code: phenytoin-increase
  sideA: [phenytoin]
  sideB: [fluoxetine, fluvoxamine, sertraline, omeprazole, esomeprazole, cimetidine, trimethoprim, metronidazole, clarithromycin, erythromycin, chlorphenamine]
  severity: moderate
  consequence:
    en: This combination can raise the level of phenytoin and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الفينيتوين ويزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for unsteadiness, double vision, slurred speech, vomiting or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند اختلال التوازن أو ازدواج الرؤية أو ثقل الكلام أو القيء أو النعاس غير المعتاد.
  source: US prescribing information for phenytoin (2026-05-22), trimethoprim (2024-06-04), metronidazole (2026-05-22), clarithromycin (2025-10-16), erythromycin (2025-09-25) and omeprazole (2025-02-12); UK Summary of Product Characteristics for Piriton Allergy Tablets, excerpt

- code: phenytoin-variable-level
  sideA: [phenytoin]
  sideB: [ciprofloxacin, diazepam, folic-acid, aciclovir, rifampicin]
  severity: moderate
  consequence:
    en: This combination can change the level of phenytoin, which can bring back seizures or cause side effects.
    ar: قد يغير الجمع بين الدواءين مستوى الفينيتوين، مما قد يعيد النوبات أو يسبب آثارًا جانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for more seizures, a change in mood, unsteadiness or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند زيادة النوبات أو تغير المزاج أو اختلال التوازن أو النعاس غير المعتاد.
  source: US prescribing information for phenytoin (2026-05-22), ciprofloxacin (2026-03-02) and folic acid (2026-12-14); US Veterans Health Administration NDF-RT (2014)

- code: antiseizure-enzyme-induction
  sideA: [strong-cyp3a-inducers]
  sideB: [carbamazepine, phenytoin, valproate, lamotrigine, topiramate, clonazepam]
  severity: moderate
  consequence:
    en: This combination changes the level of one or both medicines, which can weaken seizure control or cause side effects.
    ar: يغير الجمع بين الدواءين مستوى أحدهما أو كليهما، مما قد يضعف السيطرة على النوبات أو يسبب آثارًا جانبية.
  precaution:
    en: Adjust doses by levels and response whenever either medicine starts or ends. Lamotrigine has a separate dosing schedule with inducers.
    ar: اضبط الجرعات وفق المستويات والاستجابة عند بدء أي من الدواءين أو انتهائه. للاموتريجين جدول جرعات خاص مع المحفزات.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for more seizures, a change in mood, unsteadiness or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند زيادة النوبات أو تغير المزاج أو اختلال التوازن أو النعاس غير المعتاد.
  source: US prescribing information for carbamazepine (2026-08-20), phenytoin (2026-05-22), valproate (2026-03-31), lamotrigine (2025-10-10), topiramate (2026-03-12) and clonazepam (2026-12-03)

- code: valproate-lamotrigine-rash
  sideA: [valproate]
  sideB: [lamotrigine]
  severity: major
  consequence:
    en: Valproate more than doubles the level of lamotrigine and raises the risk of a life-threatening rash.
    ar: يرفع الفالبروات مستوى اللاموتريجين إلى أكثر من الضعف ويزيد خطر طفح جلدي مهدد للحياة.
  precaution:
    en: Use the reduced lamotrigine starting dose and slower titration specified for valproate.
    ar: استخدم جرعة البدء المخفضة من اللاموتريجين والزيادة الأبطأ المحددتين مع الفالبروات.
  monitoring:
    en: Any rash needs medical advice at once. Urgent medical help is needed for a rash with fever, blisters or mouth sores.
    ar: يستدعي أي طفح جلدي استشارة طبية فورية. تلزم مساعدة طبية عاجلة عند ظهور طفح مع حمى أو فقاعات أو تقرحات في الفم.
  source: US prescribing information for lamotrigine (2025-10-10) and valproate (2026-03-31)

- code: valproate-topiramate-ammonia
  sideA: [valproate]
  sideB: [topiramate]
  severity: moderate
  consequence:
    en: Together these medicines can raise ammonia in the blood and lower body temperature.
    ar: الجمع بين الدواءين قد يرفع الأمونيا في الدم ويخفض حرارة الجسم.
  precaution:
    en: Measure ammonia if lethargy, vomiting, altered mental status or hypothermia occurs.
    ar: قس الأمونيا عند الخمول أو القيء أو تغير الوعي أو انخفاض الحرارة.
  monitoring:
    en: Urgent medical help is needed for confusion, marked sleepiness or repeated vomiting.
    ar: تلزم مساعدة طبية عاجلة عند التشوش الذهني أو النعاس الشديد أو القيء المتكرر.
  source: US prescribing information for valproate (2026-03-31) and topiramate (2026-03-12)

- code: valproate-phenytoin-ammonia
  sideA: [valproate]
  sideB: [phenytoin]
  severity: moderate
  consequence:
    en: These medicines change each other's levels, and together they can raise ammonia in the blood.
    ar: يغير كل من الدواءين مستوى الآخر، وقد يرفعان معًا الأمونيا في الدم.
  precaution:
    en: Adjust doses by levels and response. Measure ammonia if lethargy, vomiting or altered mental status occurs.
    ar: اضبط الجرعات وفق المستويات والاستجابة. قس الأمونيا عند الخمول أو القيء أو تغير الوعي.
  monitoring:
    en: Blood level tests are needed, especially with more seizures or unsteadiness. Urgent medical help is needed for confusion, marked sleepiness or repeated vomiting.
    ar: يلزم قياس مستوى الدواءين في الدم، وخاصة عند زيادة النوبات أو اختلال التوازن. تلزم مساعدة طبية عاجلة عند التشوش الذهني أو النعاس الشديد أو القيء المتكرر.
  source: US prescribing information for phenytoin (2026-05-22) and valproate (2026-03-31)

- code: valproate-carbapenem
  sideA: [valproate]
  sideB: [carbapenems]
  severity: major
  consequence:
    en: This antibiotic quickly lowers the level of valproate, so seizures can return.
    ar: يخفض هذا المضاد الحيوي مستوى الفالبروات بسرعة، فقد تعود النوبات.
  precaution:
    en: Choose another antibiotic or add other antiseizure cover, and monitor valproate levels frequently.
    ar: اختر مضادًا حيويًا آخر أو أضف دواء صرع آخر، وقس مستوى الفالبروات على فترات متقاربة.
  monitoring:
    en: Frequent valproate blood tests are needed. Urgent medical help is needed for a seizure.
    ar: يلزم قياس مستوى الفالبروات في الدم على فترات متقاربة. تلزم مساعدة طبية عاجلة عند حدوث نوبة تشنج.
  source: US prescribing information for valproate (2026-03-31)

- code: valproate-increase
  sideA: [valproate]
  sideB: [erythromycin, clarithromycin, isoniazid]
  severity: moderate
  consequence:
    en: This combination can raise the level of valproate and increase its side effects.
    ar: قد يرفع الجمع بين الدواءين مستوى الفالبروات ويزيد آثاره الجانبية.
  precaution:
    en: Measure the level of the affected medicine when the other starts, changes dose or ends, and adjust to the result.
    ar: قس مستوى الدواء المتأثر عند بدء الدواء الآخر أو تغيير جرعته أو انتهائه، واضبط الجرعة وفق النتيجة.
  monitoring:
    en: A blood level test may be needed. Prompt medical advice is needed for unsteadiness, double vision, slurred speech, vomiting or unusual drowsiness.
    ar: قد يلزم قياس مستوى الدواء في الدم. تلزم استشارة طبية سريعة عند اختلال التوازن أو ازدواج الرؤية أو ثقل الكلام أو القيء أو النعاس غير المعتاد.
  source: US prescribing information for erythromycin (2025-09-25), clarithromycin (2025-10-16) and isoniazid (2026-11-06)

- code: valproate-psychotropic
  sideA: [valproate]
  sideB: [tricyclic-antidepressants, risperidone, quetiapine, olanzapine]
  severity: moderate
  consequence:
    en: This combination can add to drowsiness and other side effects, and can change the level of either medicine.
    ar: قد يزيد الجمع بين الدواءين من النعاس والآثار الجانبية الأخرى، وقد يغير مستوى أي منهما.
  precaution:
    en: Monitor sedation, weight, blood count and liver enzymes. Valproate raises amitriptyline and nortriptyline levels.
    ar: راقب درجة النعاس والوزن وتعداد الدم وإنزيمات الكبد. يرفع الفالبروات مستوى الأميتريبتيلين والنورتريبتيلين.
  monitoring:
    en: Watch for heavy drowsiness, confusion or falls. Alcohol adds to the effect, and driving is unsafe while drowsy.
    ar: ينبغي الانتباه إلى النعاس الشديد أو التشوش الذهني أو السقوط. يزيد الكحول هذا التأثير، والقيادة غير آمنة مع النعاس.
  source: US prescribing information for valproate (2026-03-31), risperidone (2026-11-23), quetiapine (2026-04-10) and olanzapine (2026-03-06)
