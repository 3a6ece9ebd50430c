code: duloxetine
nameEn: Duloxetine
nameAr: دولوكسيتين
aliases: [duloxetine hydrochloride, duloxetine hcl, دولوكستين, ديولوكستين]
assessedAdministrationRoutes: [oral]
washoutDays: 5
sourceRef: US prescribing information for duloxetine, DailyMed set 2f7d4d67-10c1-4bf4-a7f2-c185fbad64ba
sourceVersion: '2025-07-21'
sections:
  - type: indication
    en: Treats depression, generalized anxiety, diabetic nerve pain, fibromyalgia and long-lasting muscle or joint pain.
    ar: يعالج الاكتئاب والقلق العام وألم الأعصاب السكري والألم العضلي الليفي وآلام العضلات والمفاصل المزمنة.
  - type: dosing
    en: Adults usually take 60 mg a day, sometimes after a first week at 30 mg. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين 60 ملغ يوميًا، وقد يبدأ العلاج بجرعة 30 ملغ لمدة أسبوع. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for use with an MAO inhibitor (such as selegiline or linezolid). Doctors leave 14 days after an MAO inhibitor before starting it, and 5 days after it before starting one.
    ar: لا يُستعمل مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد). ينتظر الطبيب 14 يومًا بعد هذه المثبطات قبل بدئه، و5 أيام بعده قبل بدئها.
  - type: contraindication
    en: It should not be prescribed in chronic liver disease or cirrhosis, because it can cause liver failure. Contact your doctor about your treatment.
    ar: لا ينبغي وصفه مع أمراض الكبد المزمنة أو تليف الكبد، لأنه قد يسبب فشلًا كبديًا. تواصل مع طبيبك بشأن علاجك.
    conditionCodes: [K70, K72, K74, K75.4, B18]
  - type: warning
    en: Antidepressants can increase suicidal thoughts, mainly under age 25 and in the first months or after a dose change. Get urgent help if your mood worsens or you think of harming yourself.
    ar: قد تزيد مضادات الاكتئاب الأفكار الانتحارية، خاصة دون سن 25 وفي الأشهر الأولى أو بعد تغيير الجرعة. اطلب المساعدة فورًا إذا ساءت حالتك المزاجية أو فكرت في إيذاء نفسك.
    conditionCodes: [R45.8]
    riskFactorTags: [age-under-18]
  - type: warning
    en: It can cause serotonin syndrome, especially with St. John's wort or other medicines that raise serotonin. Get urgent help for agitation with fever, sweating, a racing heart or stiff, twitching muscles.
    ar: قد يسبب متلازمة السيروتونين، خاصة مع عشبة سانت جون أو الأدوية الأخرى التي ترفع السيروتونين. اطلب المساعدة فورًا عند حدوث هياج مع حمى أو تعرق أو تسارع في النبض أو تيبس العضلات وارتعاشها.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: It makes bleeding more likely, especially with aspirin, anti-inflammatory painkillers or blood thinners. Tell your doctor about any bleeding problem or unusual bruising.
    ar: يزيد احتمال النزيف، خاصة مع الأسبرين أو المسكنات المضادة للالتهاب أو مميعات الدم. أخبر طبيبك بأي مشكلة نزيف أو كدمات غير معتادة.
    conditionCodes: [D68.9, R58]
  - type: warning
    en: It can set off mania in people who have bipolar disorder or a family history of it. Tell your doctor about racing thoughts, unusual energy or little need for sleep.
    ar: قد يثير نوبة هوس لدى المصابين بالاضطراب ثنائي القطب أو من لديهم تاريخ عائلي له. أخبر طبيبك إذا لاحظت تسارع الأفكار أو نشاطًا غير معتاد أو قلة الحاجة إلى النوم.
    conditionCodes: [F31]
    riskFactorTags: [family-bipolar-disorder]
  - type: warning
    en: It can widen the pupils and set off a glaucoma attack in eyes with narrow angles. Get urgent help for eye pain, redness or a sudden change in vision.
    ar: قد يوسّع حدقة العين ويثير نوبة جلوكوما (المياه الزرقاء) لدى من لديهم ضيق في زاوية العين. اطلب المساعدة فورًا عند ألم العين أو احمرارها أو تغير النظر فجأة.
    conditionCodes: [H40.2]
  - type: warning
    en: Use late in pregnancy can cause breathing or feeding problems in the newborn and heavier bleeding after birth. Untreated depression also carries risks, so talk to your doctor before changing anything.
    ar: قد يسبب استعماله في أواخر الحمل مشكلات في تنفس المولود أو رضاعته، ويزيد النزيف بعد الولادة. وللاكتئاب غير المعالج مخاطره أيضًا، فاستشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It can rarely cause a severe skin or allergic reaction. Get urgent help for a rash with fever, blisters, mouth sores, or swelling of the face or throat.
    ar: قد يسبب نادرًا تفاعلًا جلديًا أو تحسسيًا شديدًا. اطلب المساعدة فورًا عند ظهور طفح مع حمى، أو فقاعات جلدية، أو تقرحات في الفم، أو تورم في الوجه أو الحلق.
  - type: warning
    en: It can seriously harm the liver, especially with liver disease or heavy drinking. Call your doctor right away about yellow skin or eyes.
    ar: قد يسبب ضررًا شديدًا للكبد، خاصة مع أمراض الكبد أو الإفراط في شرب الكحول. اتصل بطبيبك فورًا عند اصفرار الجلد أو العينين.
    conditionCodes: [K76.9, F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It builds up in severe kidney disease, so doctors avoid it there. Ask your doctor to review your treatment.
    ar: يتراكم في الجسم مع مرض الكلى الشديد، لذا يتجنبه الأطباء في هذه الحالة. اطلب من طبيبك مراجعة علاجك.
    conditionCodes: [N18.4, N18.5]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It passes into breast milk and may make a baby sleepy or feed poorly. Talk to your doctor before breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع نعاسًا أو ضعفًا في الرضاعة. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Drowsiness, dizziness and unsteadiness from this medicine can lead to falls and broken bones. Ask your doctor to assess your risk of falling.
    ar: قد يؤدي ما يسببه من نعاس ودوخة واختلال في التوازن إلى السقوط والكسور. اطلب من طبيبك تقييم خطر السقوط لديك.
    riskFactorTags: [fall-risk]
  - type: precaution
    en: Stopping suddenly can cause withdrawal symptoms such as dizziness, nausea, anxiety or tingling. Ask your doctor before any change, as the dose is usually lowered gradually.
    ar: قد يسبب التوقف المفاجئ أعراض انسحاب مثل الدوخة والغثيان والقلق والتنميل. استشر طبيبك قبل أي تغيير، فالجرعة تُخفض عادة بالتدريج.
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It can raise blood pressure, which should be measured before and during treatment.
    ar: قد يرفع ضغط الدم، لذا ينبغي قياسه قبل العلاج وأثناءه.
    conditionCodes: [I10]
  - type: precaution
    en: It can make it harder to pass urine. Tell your doctor promptly if this happens.
    ar: قد يسبب صعوبة في التبول. أخبر طبيبك سريعًا إذا حدث ذلك.
    conditionCodes: [R33]
  - type: precaution
    en: Slow stomach emptying needs extra care with these coated capsules. Ask your doctor whether they suit you.
    ar: يستدعي بطء إفراغ المعدة الحذر مع هذه الكبسولات المغلفة. اسأل طبيبك هل تناسبك.
    conditionCodes: [K31.8]
  - type: interaction
    en: It interacts with MAO inhibitors, ciprofloxacin, fluvoxamine, other medicines that raise serotonin, blood thinners and anti-inflammatory painkillers. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين وسيبروفلوكساسين وفلوفوكسامين والأدوية الأخرى التي ترفع السيروتونين ومميعات الدم والمسكنات المضادة للالتهاب. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are nausea, dry mouth, sleepiness, tiredness, constipation, lower appetite, sweating and dizziness.
    ar: من آثاره الشائعة الغثيان وجفاف الفم والنعاس والتعب والإمساك وضعف الشهية والتعرق والدوخة.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: It worsens blood sugar control in some people with diabetes.
    ar: يضعف ضبط سكر الدم لدى بعض مرضى السكري.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Swallow the capsule whole, without opening, crushing or chewing it.
    ar: ابتلع الكبسولة كاملة دون فتحها أو سحقها أو مضغها.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Cymbalta, nameAr: سيمبالتا, strength: '30 mg', doseForm: capsule, route: oral, registerNumber: '20-5117-19' }
  - { tradeName: Cymbalta, nameAr: سيمبالتا, strength: '60 mg', doseForm: capsule, route: oral, registerNumber: '19-5117-19' }
  - { tradeName: Delaxin, nameAr: ديلاكسين, strength: '60 mg', doseForm: capsule, route: oral, registerNumber: '217-334-16' }
  - { tradeName: Modexa, nameAr: موديكسا, strength: '60 mg', doseForm: capsule, route: oral, registerNumber: '360-277-16' }
  - { tradeName: Cymbatex, nameAr: سيمباتكس, strength: '30 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Cymbatex, nameAr: سيمباتكس, strength: '60 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
