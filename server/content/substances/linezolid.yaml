code: linezolid
nameEn: Linezolid
nameAr: لينيزوليد
aliases: [لينزوليد]
assessedAdministrationRoutes: [oral, injection]
washoutDays: 14
sourceRef: US prescribing information for linezolid, DailyMed set 6e70e63b-bfd5-478d-a8ee-8ba22c9efabd
sourceVersion: '2026-11-03'
sections:
  - type: indication
    en: An antibiotic for pneumonia, skin infections and certain infections that resist other antibiotics.
    ar: مضاد حيوي لعلاج الالتهاب الرئوي وعدوى الجلد وبعض أنواع العدوى المقاومة للمضادات الأخرى.
  - type: dosing
    en: Adults usually need 600 mg every 12 hours for 10 to 14 days. Your doctor sets the dose and length of treatment.
    ar: جرعة البالغين المعتادة 600 ملغ كل 12 ساعة لمدة 10 إلى 14 يومًا. يحدد الطبيب الجرعة ومدة العلاج.
    routes: [oral, injection]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for use with an MAO inhibitor, or within 2 weeks of taking one.
    ar: لا يُستخدم مع مثبطات أكسيداز أحادي الأمين (MAO)، ولا خلال أسبوعين من تناولها.
  - type: warning
    en: It can lower blood cell counts, especially if they are already low. Weekly blood tests are advised.
    ar: قد يخفض عدد خلايا الدم، خاصة إن كانت منخفضة أصلًا. يُنصح بتحليل صورة الدم أسبوعيًا.
    conditionCodes: [D61, D64.9, D69.6, D70]
  - type: warning
    en: Low platelets are more common with it in severe kidney disease or significant liver disease. Ask your doctor about weekly blood tests.
    ar: يكثر نقص الصفائح الدموية معه في القصور الكلوي الشديد أو أمراض الكبد المتقدمة. اسأل طبيبك عن تحليل الدم الأسبوعي.
    conditionCodes: [N18.4, N18.5, K76.9]
  - type: warning
    en: It can raise blood pressure. With uncontrolled high blood pressure, pheochromocytoma or an overactive thyroid, it is used only with blood pressure checks.
    ar: قد يرفع ضغط الدم. ولا يُستخدم مع الضغط المرتفع غير المنضبط أو ورم القواتم أو فرط نشاط الدرقية إلا مع مراقبة الضغط.
    conditionCodes: [I10, D35.0, E05]
  - type: warning
    en: It can cause seizures, including in people who have had them before. Tell your doctor about your history.
    ar: قد يسبب تشنجات، ومن ذلك لدى من سبق أن أصيب بها. أخبر طبيبك بتاريخك المرضي.
    conditionCodes: [G40]
  - type: warning
    en: It can cause low blood sugar, especially with diabetes medicines. Ask your doctor how often to check your sugar.
    ar: قد يسبب هبوط السكر، خاصة مع أدوية السكري. اسأل طبيبك كم مرة تقيس السكر.
    conditionCodes: [E14, E16.2]
  - type: warning
    en: It can damage nerves, including the nerve of the eye, mostly after more than 28 days. Report vision changes or numbness promptly.
    ar: قد يضر بالأعصاب ومنها العصب البصري، غالبًا بعد أكثر من 28 يومًا. أبلغ طبيبك سريعًا عن تغير النظر أو الخدر.
    conditionCodes: [G62, H47.0]
  - type: warning
    en: It can lower blood sodium, especially in older adults. Your doctor may check your level.
    ar: قد يخفض الصوديوم في الدم، خاصة لدى كبار السن. قد يطلب طبيبك قياسه.
    conditionCodes: [E87.1]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: It can make acid build up in the blood. Get urgent help for repeated nausea or vomiting.
    ar: قد يسبب تراكم الحمض في الدم. اطلب المساعدة فورًا عند تكرر الغثيان أو القيء.
    conditionCodes: [E87.2]
  - type: warning
    en: It can cause muscle breakdown. Report muscle pain, weakness or dark urine right away.
    ar: قد يسبب تحلل العضلات. أبلغ طبيبك فورًا عن ألم العضلات أو ضعفها أو البول الداكن.
    conditionCodes: [M62.8]
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: precaution
    en: Large amounts of aged, fermented or pickled food can raise your blood pressure while you use it.
    ar: قد ترفع الكميات الكبيرة من الأطعمة المعتقة أو المخمرة أو المخللة ضغط دمك أثناء استخدامه.
    riskFactorTags: [tyramine-rich-diet]
  - type: precaution
    en: The liquid contains phenylalanine, which matters in phenylketonuria. Ask your pharmacist to check your product.
    ar: يحتوي الشراب على فينيل ألانين، وقد يضر مرضى بيلة الفينيل كيتون. اطلب من الصيدلي التحقق من دوائك.
    conditionCodes: [E70.0]
    routes: [oral]
  - type: precaution
    en: The few reports of use in pregnancy have not shown harm. Make sure your doctor knows you are pregnant.
    ar: لم تُظهر التقارير القليلة عن استخدامه أثناء الحمل ضررًا. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Tell your doctor you are breastfeeding, and report diarrhea or other new symptoms in your baby.
    ar: ينتقل إلى حليب الأم. أخبري طبيبك بأنك ترضعين، وأبلغيه إن أصيب رضيعك بإسهال أو بأي عرض جديد.
    conditionCodes: [Z39.1]
  - type: interaction
    en: With many antidepressants, triptans or some opioids, it can cause serotonin syndrome. Get urgent help for fever, sweating, agitation or stiff muscles.
    ar: قد يسبب متلازمة السيروتونين مع كثير من مضادات الاكتئاب أو التريبتانات أو بعض المسكنات الأفيونية. اطلب المساعدة فورًا عند الحمى أو التعرق أو الهياج أو تيبس العضلات.
  - type: adverseReaction
    en: Side effects include diarrhea, nausea, vomiting and headache.
    ar: من آثاره الجانبية الإسهال والغثيان والقيء والصداع.
  - type: food
    en: Avoid large amounts of aged cheese, cured meat, pickled cabbage and soy sauce.
    ar: تجنب الإكثار من الأجبان المعتقة واللحوم المقددة والملفوف المخلل وصلصة الصويا.
    routes: [oral, injection]
  - type: administration
    en: Tablets and liquid can be taken with or without food.
    ar: يمكن تناول الأقراص والشراب مع الطعام أو بدونه.
    routes: [oral]
  - type: administration
    en: It is given as a drip into a vein.
    ar: يُعطى بالتنقيط في الوريد.
    routes: [injection]
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
    routes: [oral, injection]
  - type: storage
    en: Store at room temperature. Use the mixed liquid within 21 days.
    ar: يُحفظ في حرارة الغرفة. ويُستخدم الشراب خلال 21 يومًا من تحضيره.
    routes: [oral]
  - type: storage
    en: Store the infusion bag at room temperature, and do not freeze it.
    ar: يُحفظ كيس المحلول في حرارة الغرفة ولا يُجمد.
    routes: [injection]
products:
  - {tradeName: Zyvox, nameAr: زيفوكس, strength: '2 mg/mL', doseForm: injection, route: injection, registerNumber: '40-43-12'}
  - {tradeName: Zersa, nameAr: زيرسا, strength: '600 mg', doseForm: tablet, route: oral, registerNumber: '258-334-17'}
  - {tradeName: Lindec, nameAr: ليندك, strength: '600 mg', doseForm: tablet, route: oral, registerNumber: '82-249-20'}
  - {tradeName: Averozolid, nameAr: أفيروزوليد, strength: '600 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Averozolid, nameAr: أفيروزوليد, strength: '100 mg/5 mL', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
