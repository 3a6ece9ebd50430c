code: topiramate
nameEn: Topiramate
nameAr: توبيرامات
aliases: [توبيراميت, توبراميت]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for topiramate, DailyMed set 21628112-0c47-11df-95b3-498d55d89593
sourceVersion: '2026-03-12'
sections:
  - type: indication
    en: Treats several types of epilepsy and prevents migraine.
    ar: يعالج عدة أنواع من الصرع ويقي من الصداع النصفي.
  - type: dosing
    en: After a gradual start, adults usually take 100 mg a day for migraine or 200 to 400 mg a day for epilepsy, in 2 doses. Your doctor decides the dose.
    ar: بعد البدء التدريجي، يتناول البالغون عادة 100 ملغ يوميًا للصداع النصفي أو من 200 إلى 400 ملغ يوميًا للصرع، على جرعتين. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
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
    en: It can cause cleft lip or palate and poor growth in an unborn baby, and may weaken hormonal birth control. Talk to your doctor about pregnancy and contraception before changing anything.
    ar: قد يسبب للجنين شق الشفة أو الحنك وضعف النمو، وقد يضعف وسائل منع الحمل الهرمونية. استشيري طبيبك بشأن الحمل ووسيلة منعه قبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: It can cause sudden nearsightedness and a glaucoma attack. Get urgent help for eye pain or any sudden change in vision.
    ar: قد يسبب قصر نظر مفاجئًا ونوبة جلوكوما (المياه الزرقاء). اطلب المساعدة فورًا عند ألم العين أو أي تغير مفاجئ في النظر.
    conditionCodes: [H40]
  - type: warning
    en: It can make the blood too acidic, especially with severe lung disease, kidney disease, diarrhea or a ketogenic diet. Your doctor may check your bicarbonate level.
    ar: قد يزيد حموضة الدم، خاصة مع أمراض الرئة الشديدة أو أمراض الكلى أو الإسهال أو الحمية الكيتونية. قد يفحص طبيبك مستوى البيكربونات.
    conditionCodes: [E87.2, J96, J44]
  - type: warning
    en: It raises the risk of kidney stones. Drink plenty of fluids, and tell your doctor about side pain or blood in your urine.
    ar: يزيد خطر حصى الكلى. أكثر من شرب السوائل، وأخبر طبيبك عند ألم الخاصرة أو ظهور دم في البول.
    conditionCodes: [N20]
  - type: warning
    en: It can raise blood ammonia, especially with valproate or an inherited metabolic disorder. Get urgent help for unexplained drowsiness, vomiting or confusion.
    ar: قد يرفع الأمونيا في الدم، خاصة مع فالبروات أو أمراض الاستقلاب الوراثية. اطلب المساعدة فورًا عند الخمول أو القيء أو التشوش بلا سبب واضح.
    conditionCodes: [E72.2, E88.8]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It can reduce sweating and cause overheating, especially in children. Take care in hot weather and during hard exercise.
    ar: قد يقلل التعرق ويرفع حرارة الجسم، خاصة لدى الأطفال. احذر الطقس الحار والمجهود الشديد.
    riskFactorTags: [intense-exercise]
  - type: precaution
    en: It can lower bone density and slow growth in children. Ask the doctor about checking bones and growth.
    ar: قد يقلل كثافة العظام ويبطئ نمو الأطفال. اسأل الطبيب عن متابعة العظام والنمو.
    conditionCodes: [M81]
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Moderate or severe liver disease slows its removal from the body. Ask your doctor whether your dose is suitable.
    ar: يبطئ مرض الكبد المتوسط أو الشديد تخلص الجسم منه. اسأل طبيبك هل تناسبك الجرعة.
    conditionCodes: [K76.9]
  - type: precaution
    en: It passes into breast milk and can cause diarrhea or sleepiness in a baby. Talk to your doctor before breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع إسهالًا أو نعاسًا. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It interacts with valproate, carbamazepine, phenytoin, hormonal birth control, lithium, hydrochlorothiazide and sedatives. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع فالبروات وكاربامازيبين وفينيتوين وموانع الحمل الهرمونية والليثيوم وهيدروكلوروثيازيد والمهدئات. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are tingling, lower appetite, weight loss, tiredness, sleepiness and trouble with memory or concentration.
    ar: من آثاره الشائعة التنميل وضعف الشهية ونقص الوزن والتعب والنعاس وضعف الذاكرة أو التركيز.
  - type: food
    en: You can take it with or without food. Ask your doctor before starting a ketogenic diet.
    ar: يمكن تناوله مع الطعام أو دونه. استشر طبيبك قبل اتباع حمية كيتونية.
  - type: administration
    en: Swallow tablets whole, as they taste bitter. Sprinkle capsules can be opened onto a teaspoon of soft food and swallowed at once without chewing.
    ar: ابتلع الأقراص كاملة لأن طعمها مر. ويمكن فتح كبسولات الحبيبات على ملعقة صغيرة من طعام لين وابتلاعها فورًا دون مضغ.
  - type: missedDose
    en: Take a missed dose when you remember; if the next is due within 6 hours, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا بقي على التالية 6 ساعات أو أقل فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: 'Keep tightly closed and dry: tablets at 15 to 30°C, and sprinkle capsules no warmer than 25°C.'
    ar: 'يُحفظ محكم الإغلاق بعيدًا عن الرطوبة: الأقراص بين 15 و30 درجة مئوية، والكبسولات فيما لا يتجاوز 25 درجة.'
products:
  - { tradeName: Topamax, nameAr: توباماكس, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '38-51-99' }
  - { tradeName: Topamax, nameAr: توباماكس, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '36-51-99' }
  - { tradeName: Topamax, nameAr: توباماكس, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '37-51-99' }
  - { tradeName: Topamax, nameAr: توباماكس, strength: '15 mg', doseForm: capsule, route: oral, registerNumber: '48-51-08' }
  - { tradeName: Topamax, nameAr: توباماكس, strength: '50 mg', doseForm: capsule, route: oral, registerNumber: '50-51-08' }
  - { tradeName: Ipramax, nameAr: إبراماكس, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '218-277-11' }
  - { tradeName: Conviban, nameAr: كونفيبان, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
