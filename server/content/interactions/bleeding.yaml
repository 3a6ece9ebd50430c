- code: anticoagulant-duplication
  sideA: [anticoagulants]
  sideB: [anticoagulants]
  severity: major
  consequence:
    en: Two blood thinners together greatly raise the risk of serious bleeding.
    ar: الجمع بين دواءين مميعين للدم يزيد كثيرًا خطر النزيف الشديد.
  precaution:
    en: Avoid, except for a planned switch or bridging period with a set end date. Check blood count, renal function and, with warfarin, INR.
    ar: يُتجنب الجمع إلا في فترة تحويل أو تجسير مخططة ومحددة النهاية. افحص تعداد الدم ووظائف الكلى، وINR مع الوارفارين.
  monitoring:
    en: Tell your doctor about unusual bruising or bleeding. Get urgent help for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: أخبر طبيبك بأي كدمات أو نزيف غير معتاد. اطلب المساعدة العاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), apixaban (2026-08-17), rivaroxaban (2026-09-10) and enoxaparin (2026-09-17)

- code: anticoagulant-antiplatelet-bleeding
  sideA: [anticoagulants]
  sideB: [aspirin, p2y12-inhibitors]
  severity: major
  consequence:
    en: Both medicines make it harder for blood to clot. Together they raise the risk of serious bleeding, including in the stomach and brain.
    ar: كلا الدواءين يضعف تجلط الدم، والجمع بينهما يزيد خطر النزيف الشديد، ومنه نزيف المعدة والدماغ.
  precaution:
    en: Combine only for a clear indication and for the shortest period. Consider gastroprotection and check hemoglobin.
    ar: لا يُجمع بينهما إلا لداعٍ واضح ولأقصر مدة. فكّر في وقاية المعدة وافحص الهيموجلوبين.
  monitoring:
    en: Tell your doctor about unusual bruising or bleeding. Get urgent help for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: أخبر طبيبك بأي كدمات أو نزيف غير معتاد. اطلب المساعدة العاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), apixaban (2026-08-17), rivaroxaban (2026-09-10) and enoxaparin (2026-09-17)

- code: anticoagulant-nsaid-bleeding
  sideA: [anticoagulants]
  sideB: [non-aspirin-nsaids]
  severity: major
  consequence:
    en: An anti-inflammatory painkiller with a blood thinner raises the risk of serious bleeding, especially in the stomach.
    ar: تناول مسكن مضاد للالتهاب مع مميع للدم يزيد خطر النزيف الشديد، وخاصة في المعدة.
  precaution:
    en: Prefer another analgesic. If the NSAID is essential, use the lowest dose briefly, consider gastroprotection, and check hemoglobin and, with warfarin, INR.
    ar: يُفضل مسكن آخر. إن كان مضاد الالتهاب ضروريًا فاستخدم أقل جرعة لمدة قصيرة، وفكّر في وقاية المعدة، وافحص الهيموجلوبين، وINR مع الوارفارين.
  monitoring:
    en: Tell your doctor about unusual bruising or bleeding. Get urgent help for black stools, vomiting blood, a sudden severe headache or bleeding that does not stop.
    ar: أخبر طبيبك بأي كدمات أو نزيف غير معتاد. اطلب المساعدة العاجلة عند ظهور براز أسود أو قيء دموي أو صداع شديد مفاجئ أو نزيف لا يتوقف.
  source: US prescribing information for warfarin (2026-08-31), apixaban (2026-08-17), ibuprofen (2024-07-18) and celecoxib (2024-11-22)

- code: warfarin-paracetamol-inr
  sideA: [warfarin]
  sideB: [paracetamol]
  severity: moderate
  consequence:
    en: Taking paracetamol regularly for several days can strengthen warfarin and make bleeding more likely.
    ar: تناول الباراسيتامول بانتظام لعدة أيام قد يقوي مفعول الوارفارين ويزيد احتمال النزيف.
  precaution:
    en: Occasional doses rarely matter. Check INR when regular use starts or ends, especially at high daily doses.
    ar: نادرًا ما تؤثر الجرعات المتفرقة. افحص INR عند بدء الاستخدام المنتظم أو انتهائه، وخاصة مع الجرعات اليومية العالية.
  monitoring:
    en: Ask your doctor whether you need an extra INR blood test. Report unusual bruising or bleeding, and get urgent help for black stools or bleeding that does not stop.
    ar: اسأل طبيبك إن كنت تحتاج إلى تحليل سيولة (INR) إضافي. أبلغه بأي كدمات أو نزيف غير معتاد، واطلب المساعدة العاجلة عند ظهور براز أسود أو نزيف لا يتوقف.
  source: US prescribing information for paracetamol (2026-06-15); US Veterans Health Administration NDF-RT (2014)
