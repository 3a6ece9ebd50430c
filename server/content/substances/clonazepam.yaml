code: clonazepam
nameEn: Clonazepam
nameAr: كلونازيبام
aliases: [كلونازبام]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for clonazepam, DailyMed set cfa0d79a-843c-4b88-95a1-e9511d649ca1; Austrian package leaflet for Rivotril (excerpt); My Medicines NZ leaflet
sourceVersion: '2026-12-03'
sections:
  - type: indication
    en: Treats some types of seizures, and panic disorder.
    ar: يعالج بعض أنواع نوبات الصرع واضطراب الهلع.
  - type: dosing
    en: For panic disorder, adults usually take 1 mg a day, up to 4 mg; for seizures they start at up to 1.5 mg a day, raised gradually. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين في الهلع 1 ملغ يوميًا وقد تصل إلى 4 ملغ، وفي الصرع تبدأ بما لا يتجاوز 1.5 ملغ يوميًا وتُرفع تدريجيًا. يحدد طبيبك الجرعة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this or any other benzodiazepine.
    ar: لا يناسب من سبق أن أصيب بحساسية منه أو من أي دواء آخر من البنزوديازيبينات.
    allergenCodes: [benzodiazepines]
  - type: contraindication
    en: Not for people with significant liver disease.
    ar: لا يناسب من لديه ضعف واضح في وظائف الكبد.
    conditionCodes: [K70, K72, K74]
  - type: contraindication
    en: Not for people with acute narrow-angle glaucoma.
    ar: لا يناسب المصابين بالجلوكوما الحادة ضيقة الزاوية.
    conditionCodes: [H40.2]
  - type: contraindication
    en: Not for people with myasthenia gravis, a disease that weakens the muscles.
    ar: لا يناسب المصابين بالوهن العضلي الوبيل، وهو مرض يُضعف العضلات.
    conditionCodes: [G70.0]
  - type: contraindication
    en: Not for people with severe long-term lung disease, because it can weaken breathing further.
    ar: لا يناسب المصابين بمرض رئوي مزمن شديد، لأنه قد يزيد ضعف التنفس.
    conditionCodes: [J96]
  - type: warning
    en: With alcohol, opioid painkillers or other sedatives it can cause deep sedation, slow breathing, coma or death. Get urgent help if someone is hard to wake or breathing slowly.
    ar: قد يسبب مع الكحول أو المسكنات الأفيونية أو المهدئات الأخرى نعاسًا عميقًا أو بطء التنفس أو الغيبوبة أو الوفاة. اطلب الإسعاف إذا صعب إيقاظ المريض أو تباطأ تنفسه.
    riskFactorTags: [alcohol]
  - type: warning
    en: It can be misused and lead to dependence, especially if you have had problems with alcohol or drugs. Take only the prescribed dose and never share it.
    ar: قد يُساء استعماله ويؤدي إلى الاعتماد عليه، خاصة لدى من لديهم تاريخ إدمان للكحول أو المخدرات. التزم بالجرعة الموصوفة ولا تعطه لغيرك.
    conditionCodes: [F10, F19]
  - type: warning
    en: Stopping suddenly or cutting the dose quickly can cause dangerous withdrawal, including seizures. Ask your doctor before any change.
    ar: قد يسبب التوقف المفاجئ أو خفض الجرعة بسرعة أعراض انسحاب خطيرة، منها التشنجات. استشر طبيبك قبل أي تغيير.
  - type: warning
    en: It can dangerously slow breathing in people with lung disease or other breathing problems. Get urgent help for slow or shallow breathing or extreme sleepiness.
    ar: قد يبطئ التنفس بدرجة خطيرة لدى المصابين بأمراض الرئة أو مشكلات التنفس الأخرى. اطلب المساعدة فورًا عند بطء التنفس أو ضعفه أو النعاس الشديد.
    conditionCodes: [J44, G47.3]
  - type: warning
    en: Like other seizure medicines, it can cause or worsen depression and suicidal thoughts in a small number of people. Get urgent help if you think of harming yourself.
    ar: قد يسبب الاكتئاب والأفكار الانتحارية أو يزيدها لدى قلة من المرضى، كغيره من أدوية الصرع. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Use late in pregnancy can leave the newborn very sleepy, with weak breathing or withdrawal symptoms. Talk to your doctor before changing anything.
    ar: قد يسبب استعماله في أواخر الحمل خمولًا شديدًا للمولود أو ضعفًا في تنفسه أو أعراض انسحاب. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It must not be used if liver disease is significant. Ask your doctor whether it suits the condition of your liver.
    ar: لا يجوز استعماله مع الضعف الواضح في وظائف الكبد. اسأل طبيبك هل يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: It passes into breast milk and may make a baby sleepy or feed poorly. Talk to your doctor before breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع نعاسًا أو ضعفًا في الرضاعة. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: Older or frail people are more sensitive to it and can become very drowsy or unsteady. Doctors start them on a lower dose.
    ar: كبار السن وضعاف البنية أكثر تأثرًا به، وقد يصابون بنعاس شديد أو اختلال في التوازن. لذا يبدأ الطبيب معهم بجرعة أقل.
    riskFactorTags: [age-65-plus, fall-risk]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It may set off an attack of porphyria. Make sure your doctor knows that you have it.
    ar: قد يثير نوبة بورفيريا. تأكد من أن طبيبك يعلم بإصابتك بها.
    conditionCodes: [E80.2]
  - type: precaution
    en: It sometimes has the opposite effect and causes agitation, aggression or hallucinations. Tell your doctor promptly if this happens.
    ar: قد يعطي أحيانًا أثرًا عكسيًا فيسبب الهياج أو العدوانية أو الهلوسة. أخبر طبيبك سريعًا إذا حدث ذلك.
  - type: interaction
    en: It adds to the effects of opioids and other sedatives. Phenytoin, carbamazepine and phenobarbital lower its level.
    ar: يزيد تأثير المسكنات الأفيونية والمهدئات الأخرى. ويخفض مستواه فينيتوين وكاربامازيبين وفينوباربيتال.
  - type: adverseReaction
    en: Common effects are drowsiness, dizziness, poor coordination, tiredness, low mood and memory problems.
    ar: من آثاره الشائعة النعاس والدوخة وضعف التناسق الحركي والتعب وانخفاض المزاج وضعف الذاكرة.
  - type: labEffect
    en: Long-term treatment calls for blood counts and liver tests from time to time.
    ar: يستدعي العلاج الطويل فحص صورة الدم ووظائف الكبد من حين لآخر.
  - type: administration
    en: Swallow tablets whole with water.
    ar: تُبتلع الأقراص كاملة مع الماء.
  - type: missedDose
    en: Take a missed dose if you remember on the same day; otherwise carry on as usual. Never take two doses together.
    ar: تناول الجرعة المنسية إذا تذكرتها في اليوم نفسه، وإلا فتابع جرعاتك كالمعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - { tradeName: Rivotril, nameAr: ريفوتريل, strength: '0.5 mg', doseForm: tablet, route: oral, registerNumber: '134-24-80' }
  - { tradeName: Rivotril, nameAr: ريفوتريل, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '136-24-80' }
  - { tradeName: Rivotril, nameAr: ريفوتريل, strength: '2.5 mg/ml', doseForm: drops, route: oral, registerNumber: '263-24-07' }
  - { tradeName: Apetryl, nameAr: أبتريل, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Apetryl, nameAr: أبتريل, strength: '2 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Amotril, nameAr: أموتريل, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Amotril, nameAr: أموتريل, strength: '2 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
