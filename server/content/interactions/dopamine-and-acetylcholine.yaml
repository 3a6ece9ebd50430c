- code: metoclopramide-antipsychotic
  sideA: [metoclopramide]
  sideB: [antipsychotics]
  severity: major
  consequence:
    en: Both medicines act against dopamine. Together they raise the risk of abnormal movements that can be permanent, and of a dangerous reaction with fever and stiffness.
    ar: كلا الدواءين يضاد الدوبامين، والجمع بينهما يزيد خطر حركات لا إرادية قد تكون دائمة، وخطر تفاعل شديد مع حمى وتيبس.
  precaution:
    en: Avoid. Choose an antiemetic that does not block dopamine.
    ar: يُتجنب الجمع. اختر مضاد قيء لا يحصر الدوبامين.
  monitoring:
    en: Prompt medical advice is needed for spasms, shaking, restlessness or involuntary movements. Urgent medical help is needed for fever with stiff muscles or confusion.
    ar: تلزم استشارة طبية سريعة عند التقلصات أو الرعشة أو التململ أو الحركات اللاإرادية. تلزم مساعدة طبية عاجلة عند الحمى المصحوبة بتيبس العضلات أو التشوش الذهني.
  source: US prescribing information for metoclopramide (2026-02-09)

- code: metoclopramide-antidepressant
  sideA: [metoclopramide]
  sideB: [serotonin-reuptake-inhibitors, tricyclic-antidepressants, lithium]
  severity: moderate
  consequence:
    en: This combination makes abnormal movements more likely and can rarely cause a reaction with fever and stiff muscles.
    ar: يزيد الجمع بين الدواءين احتمال الحركات اللاإرادية، وقد يسبب نادرًا تفاعلًا مع حمى وتيبس في العضلات.
  precaution:
    en: Keep the course short. Reduce the metoclopramide dose with fluoxetine or paroxetine.
    ar: اجعل مدة العلاج قصيرة، واخفض جرعة الميتوكلوبراميد مع الفلوكسيتين أو الباروكسيتين.
  monitoring:
    en: Prompt medical advice is needed for spasms, shaking, restlessness or involuntary movements. Urgent medical help is needed for fever with stiff muscles or confusion.
    ar: تلزم استشارة طبية سريعة عند التقلصات أو الرعشة أو التململ أو الحركات اللاإرادية. تلزم مساعدة طبية عاجلة عند الحمى المصحوبة بتيبس العضلات أو التشوش الذهني.
  source: US prescribing information for metoclopramide (2026-02-09); US Veterans Health Administration NDF-RT (2014)

- code: antipsychotic-duplication
  sideA: [haloperidol, quetiapine, olanzapine, risperidone, aripiprazole]
  sideB: [antipsychotics]
  severity: moderate
  consequence:
    en: Two antipsychotics together add to drowsiness, abnormal movements and effects on the heart.
    ar: الجمع بين مضادين للذهان يزيد النعاس والحركات اللاإرادية والتأثير في القلب.
  precaution:
    en: Confirm that the overlap is intended. Monitor ECG, extrapyramidal symptoms and metabolic measures.
    ar: تأكد من أن الجمع مقصود. راقب تخطيط القلب والأعراض خارج الهرمية والمؤشرات الأيضية.
  monitoring:
    en: Prompt medical advice is needed for spasms, shaking, restlessness or involuntary movements. Urgent medical help is needed for fever with stiff muscles or confusion.
    ar: تلزم استشارة طبية سريعة عند التقلصات أو الرعشة أو التململ أو الحركات اللاإرادية. تلزم مساعدة طبية عاجلة عند الحمى المصحوبة بتيبس العضلات أو التشوش الذهني.
  source: US prescribing information for haloperidol (2025-01-15), risperidone (2026-11-23), quetiapine (2026-04-10) and olanzapine (2026-03-06)

- code: lithium-antipsychotic-neurotoxicity
  sideA: [lithium]
  sideB: [antipsychotics]
  severity: moderate
  consequence:
    en: These medicines are sometimes prescribed together, but the combination can cause abnormal movements and, rarely, serious effects on the brain.
    ar: يوصف الدواءان معًا أحيانًا، لكن الجمع بينهما قد يسبب حركات لا إرادية، ونادرًا آثارًا خطيرة في الدماغ.
  precaution:
    en: Monitor lithium levels, ECG and neurological status. Neurotoxicity can occur at therapeutic lithium levels.
    ar: راقب مستوى الليثيوم وتخطيط القلب والحالة العصبية. قد تحدث السمية العصبية مع مستويات ليثيوم علاجية.
  monitoring:
    en: Prompt medical advice is needed for spasms, shaking, restlessness or involuntary movements. Urgent medical help is needed for fever with stiff muscles or confusion.
    ar: تلزم استشارة طبية سريعة عند التقلصات أو الرعشة أو التململ أو الحركات اللاإرادية. تلزم مساعدة طبية عاجلة عند الحمى المصحوبة بتيبس العضلات أو التشوش الذهني.
  source: US prescribing information for lithium (2026-11-04)

- code: lithium-haloperidol-encephalopathy
  sideA: [lithium]
  sideB: [haloperidol]
  severity: major
  consequence:
    en: These medicines are sometimes prescribed together, but the combination can cause abnormal movements and, rarely, serious effects on the brain.
    ar: يوصف الدواءان معًا أحيانًا، لكن الجمع بينهما قد يسبب حركات لا إرادية، ونادرًا آثارًا خطيرة في الدماغ.
  precaution:
    en: Monitor lithium levels, ECG and neurological status. Neurotoxicity can occur at therapeutic lithium levels.
    ar: راقب مستوى الليثيوم وتخطيط القلب والحالة العصبية. قد تحدث السمية العصبية مع مستويات ليثيوم علاجية.
  monitoring:
    en: Prompt medical advice is needed for spasms, shaking, restlessness or involuntary movements. Urgent medical help is needed for fever with stiff muscles or confusion.
    ar: تلزم استشارة طبية سريعة عند التقلصات أو الرعشة أو التململ أو الحركات اللاإرادية. تلزم مساعدة طبية عاجلة عند الحمى المصحوبة بتيبس العضلات أو التشوش الذهني.
  source: US prescribing information for haloperidol (2025-01-15) and lithium (2026-11-04)

- code: selegiline-dopamine-antagonism
  sideA: [selegiline]
  sideB: [antipsychotics]
  severity: moderate
  consequence:
    en: Antipsychotics act against dopamine, so they can work against selegiline and worsen Parkinson's symptoms. Dizziness on standing is also more likely.
    ar: تضاد مضادات الذهان الدوبامين، فقد تعاكس مفعول السيليجيلين وتزيد أعراض باركنسون، كما يزداد احتمال الدوخة عند الوقوف.
  precaution:
    en: Use the lowest dose of an antipsychotic with few motor effects. Monitor motor function and standing blood pressure.
    ar: استخدم أقل جرعة من مضاد ذهان قليل الآثار الحركية. راقب الحركة وضغط الدم وقوفًا.
  monitoring:
    en: Watch for more stiffness, shaking, slowness or falls.
    ar: ينبغي الانتباه إلى زيادة التيبس أو الرعشة أو بطء الحركة أو السقوط.
  source: US prescribing information for risperidone (2026-11-23) and olanzapine (2026-03-06)

- code: anticholinergic-combination
  sideA: [anticholinergics]
  sideB: [anticholinergics, paroxetine]
  severity: moderate
  consequence:
    en: Together these medicines add to drowsiness, dry mouth, constipation, blurred vision and trouble passing urine.
    ar: الجمع بين الدواءين يزيد النعاس وجفاف الفم والإمساك وتشوش الرؤية وصعوبة التبول.
  precaution:
    en: Reduce the anticholinergic burden where possible, especially in older patients, glaucoma and prostatic enlargement.
    ar: قلل العبء المضاد للكولين إن أمكن، وخاصة لدى كبار السن ومع الجلوكوما وتضخم البروستاتا.
  monitoring:
    en: Watch for confusion or severe constipation. Urgent medical help is needed for being unable to pass urine or sudden eye pain.
    ar: ينبغي الانتباه إلى التشوش الذهني أو الإمساك الشديد. تلزم مساعدة طبية عاجلة عند تعذر التبول أو حدوث ألم مفاجئ في العين.
  source: US prescribing information for amitriptyline (2026-09-08), olanzapine (2026-03-06), quetiapine (2026-04-10) and paroxetine (2026-09-29)

- code: donepezil-anticholinergic
  sideA: [donepezil]
  sideB: [anticholinergics]
  severity: moderate
  consequence:
    en: These medicines work against each other, which can worsen memory and confusion.
    ar: يعاكس كل من الدواءين مفعول الآخر، مما قد يزيد ضعف الذاكرة والتشوش الذهني.
  precaution:
    en: Prefer an alternative without anticholinergic effects and reassess cognition.
    ar: يُفضل بديل ليس له تأثير مضاد للكولين، مع إعادة تقييم الإدراك.
  monitoring:
    en: Watch for worsening memory, confusion or changes in behavior.
    ar: ينبغي الانتباه إلى تراجع الذاكرة أو التشوش الذهني أو تغير السلوك.
  source: US prescribing information for donepezil (2026-02-05)

- code: potassium-tablet-anticholinergic
  sideA: [potassium-chloride]
  sideB: [anticholinergics]
  routesA: [oral]
  severity: major
  consequence:
    en: Medicines that slow the gut can hold potassium tablets in one place, where they can cause an ulcer or bleeding.
    ar: الأدوية التي تبطئ حركة الأمعاء قد تُبقي أقراص البوتاسيوم في موضع واحد، فتسبب قرحة أو نزيفًا.
  precaution:
    en: Avoid solid oral potassium; a liquid form does not carry this risk.
    ar: تجنب أشكال البوتاسيوم الفموية الصلبة؛ فالشكل السائل لا يحمل هذا الخطر.
  monitoring:
    en: Watch for stomach pain. Urgent medical help is needed for black stools or vomiting blood.
    ar: ينبغي الانتباه إلى ألم المعدة. تلزم مساعدة طبية عاجلة عند ظهور براز أسود أو قيء دموي.
  source: US prescribing information for potassium chloride (2026-11-06)

- code: topiramate-anticholinergic-overheating
  sideA: [topiramate]
  sideB: [tricyclic-antidepressants, chlorphenamine, olanzapine, quetiapine]
  severity: moderate
  consequence:
    en: Together these medicines add to drowsiness and can reduce sweating, so the body can overheat.
    ar: الجمع بين الدواءين يزيد النعاس وقد يقلل التعرق، فترتفع حرارة الجسم.
  precaution:
    en: Warn about heat exposure, especially in children. Topiramate can also raise amitriptyline levels.
    ar: حذّر من التعرض للحر، وخاصة لدى الأطفال. وقد يرفع التوبيرامات مستوى الأميتريبتيلين.
  monitoring:
    en: Enough fluids matter, especially in hot weather. Urgent medical help is needed for a high temperature with little sweating.
    ar: من المهم شرب ما يكفي من السوائل، وخاصة في الطقس الحار. تلزم مساعدة طبية عاجلة عند ارتفاع الحرارة مع قلة التعرق.
  source: US prescribing information for topiramate (2026-03-12)
