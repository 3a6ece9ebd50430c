code: valproate
nameEn: Valproate
nameAr: فالبروات
aliases: [valproate sodium, sodium valproate, valproic acid, divalproex, divalproex sodium, valproate semisodium, فالبروات الصوديوم, حمض الفالبرويك, فالبرويت]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for valproate, DailyMed set 08a65cf4-7749-4ceb-6895-8f4805e2b01f
sourceVersion: '2026-03-31'
sections:
  - type: indication
    en: Treats epilepsy and the manic episodes of bipolar disorder, and prevents migraine.
    ar: يعالج الصرع ونوبات الهوس في الاضطراب ثنائي القطب، ويقي من الصداع النصفي.
  - type: dosing
    en: For epilepsy it usually starts at 10 to 15 mg per kg a day, up to 60 mg per kg; for mania, at 750 mg a day. Your doctor decides the dose.
    ar: يبدأ في الصرع عادة بجرعة من 10 إلى 15 ملغ لكل كغ يوميًا وبحد أقصى 60 ملغ لكل كغ، وفي الهوس بجرعة 750 ملغ يوميًا. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people with liver disease, because it can cause fatal liver failure.
    ar: لا يناسب المصابين بأمراض الكبد، لأنه قد يسبب فشلًا كبديًا قاتلًا.
    conditionCodes: [K76.9]
  - type: contraindication
    en: Not for people with a mitochondrial disorder caused by the POLG gene, because of a high risk of liver failure.
    ar: لا يناسب المصابين باضطرابات الميتوكوندريا الناتجة عن الجين POLG، لارتفاع خطر الفشل الكبدي.
    conditionCodes: [E88.8]
  - type: contraindication
    en: Not for people with a urea cycle disorder, because ammonia can build up and harm the brain.
    ar: لا يناسب المصابين باضطرابات دورة اليوريا، لأن الأمونيا قد تتراكم وتضر بالدماغ.
    conditionCodes: [E72.2]
  - type: contraindication
    en: In pregnancy it can cause serious birth defects and harm a child's development, so it is never used for migraine and otherwise only when nothing else works. Contact your doctor today, as stopping suddenly is also dangerous.
    ar: قد يسبب أثناء الحمل عيوبًا خلقية خطيرة ويضر بالنمو العقلي للطفل، فلا يُستعمل فيه للصداع النصفي، ولا لغيره إلا عند تعذر البدائل. تواصلي مع طبيبك اليوم، فالتوقف المفاجئ خطير أيضًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: It can seriously harm a baby from the first weeks of pregnancy, so you need effective contraception, and it must not be used for migraine without it. See your doctor before trying to conceive.
    ar: قد يضر بالجنين ضررًا بالغًا منذ أسابيع الحمل الأولى، لذا تلزمك وسيلة فعالة لمنع الحمل، ولا يجوز استعماله للصداع النصفي دونها. راجعي طبيبك قبل محاولة الحمل.
    riskFactorTags: [can-become-pregnant, planning-pregnancy]
  - type: warning
    en: Like other seizure medicines, it can cause or worsen depression and suicidal thoughts in a small number of people. Get urgent help if you think of harming yourself.
    ar: قد يسبب الاكتئاب والأفكار الانتحارية أو يزيدها لدى قلة من المرضى، كغيره من أدوية الصرع. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Stopping suddenly can bring on seizures, which may be prolonged. Ask your doctor before any change.
    ar: قد يؤدي التوقف المفاجئ إلى نوبات تشنج قد تطول. استشر طبيبك قبل أي تغيير.
  - type: warning
    en: It can rarely cause a severe skin or allergic reaction. Get urgent help for a rash with fever, blisters, mouth sores, or swelling of the face or throat.
    ar: قد يسبب نادرًا تفاعلًا جلديًا أو تحسسيًا شديدًا. اطلب المساعدة فورًا عند ظهور طفح مع حمى، أو فقاعات جلدية، أو تقرحات في الفم، أو تورم في الوجه أو الحلق.
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can cause liver failure, mostly in the first 6 months and especially in children under 2. Get urgent help for unusual weakness, vomiting, loss of appetite, facial swelling or yellow skin.
    ar: قد يسبب فشلًا كبديًا، غالبًا في أول 6 أشهر وخاصة لدى الأطفال دون سنتين. اطلب المساعدة فورًا عند الوهن غير المعتاد أو القيء أو فقدان الشهية أو تورم الوجه أو اصفرار الجلد.
    riskFactorTags: [age-under-12]
  - type: warning
    en: It can cause life-threatening inflammation of the pancreas. Get urgent help for severe stomach pain with nausea or vomiting.
    ar: قد يسبب التهابًا في البنكرياس يهدد الحياة. اطلب المساعدة فورًا عند ألم البطن الشديد مع الغثيان أو القيء.
    conditionCodes: [K85]
  - type: warning
    en: It can lower platelets and affect clotting, so blood tests are needed during treatment and before surgery. Tell your doctor about bruising or bleeding.
    ar: قد يخفض الصفائح الدموية ويؤثر في التخثر، لذا تلزم تحاليل الدم أثناء العلاج وقبل الجراحة. أخبر طبيبك عند حدوث كدمات أو نزيف.
    conditionCodes: [D69.6, D68.9, R58]
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: It can raise blood ammonia, especially with topiramate. Get urgent help for unexplained drowsiness, vomiting or confusion.
    ar: قد يرفع الأمونيا في الدم، خاصة مع توبيرامات. اطلب المساعدة فورًا عند الخمول أو القيء أو التشوش بلا سبب واضح.
  - type: precaution
    en: It passes into breast milk. Ask your doctor about the benefits and risks of breastfeeding during treatment.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك عن فوائد الرضاعة ومخاطرها أثناء العلاج.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Older adults, including those with dementia, can become very sleepy and eat or drink too little. Doctors start with a lower dose.
    ar: قد يصاب كبار السن، ومنهم مرضى الخرف، بنعاس شديد ويقل أكلهم وشربهم. لذا يبدأ الطبيب بجرعة أقل.
    conditionCodes: [F03]
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: It interacts with lamotrigine, topiramate, other seizure medicines, carbapenem antibiotics, aspirin, warfarin and birth control with estrogen. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع لاموتريجين وتوبيرامات وأدوية الصرع الأخرى ومضادات الكاربابينيم الحيوية والأسبرين ووارفارين وموانع الحمل المحتوية على الإستروجين. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are nausea, vomiting, stomach pain, diarrhea, sleepiness, dizziness, tremor and headache.
    ar: من آثاره الشائعة الغثيان والقيء وألم المعدة والإسهال والنعاس والدوخة والرعشة والصداع.
  - type: labEffect
    en: Liver tests are needed before and during treatment. It can also give a false urine ketone result and alter thyroid tests.
    ar: تلزم تحاليل الكبد قبل العلاج وأثناءه. وقد يعطي نتيجة كاذبة للكيتونات في البول ويغير نتائج تحاليل الغدة الدرقية.
  - type: food
    en: Taking it with food can ease stomach upset.
    ar: قد يخفف تناوله مع الطعام اضطراب المعدة.
  - type: administration
    en: Swallow tablets without crushing or chewing them.
    ar: ابتلع الأقراص دون سحقها أو مضغها.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep below 30°C.
    ar: يُحفظ في درجة حرارة أقل من 30 درجة مئوية.
products:
  - { tradeName: Depakine, nameAr: ديباكين, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '18-883-18' }
  - { tradeName: Depakine, nameAr: ديباكين, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '21-883-18' }
  - { tradeName: Depakine Chrono, nameAr: ديباكين كرونو, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '26-883-19' }
  - { tradeName: Depakine, nameAr: ديباكين, strength: '57.64 mg/ml', doseForm: liquid, route: oral, registerNumber: '11-883-16' }
  - { tradeName: Depakine, nameAr: ديباكين, strength: '200 mg/ml', doseForm: liquid, route: oral, registerNumber: '22-883-18' }
  - { tradeName: Convulex, nameAr: كونفيولكس, strength: '300 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Dekadel Chrono, nameAr: ديكاديل كرونو, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
