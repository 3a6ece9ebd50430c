code: enoxaparin
nameEn: Enoxaparin
nameAr: إينوكسابارين
aliases: [enoxaparin sodium, إنوكسابارين, إنوكسابارين صوديوم]
assessedAdministrationRoutes: [injection]
sourceRef: US prescribing information for enoxaparin, DailyMed set 20635579-c92d-4f6c-a332-1096d51002f2; Irish product information for Ghemaxan (2022); MIMS patient leaflet
sourceVersion: '2026-09-17'
sections:
  - type: indication
    en: Prevents clots after surgery or during illness with little movement, and treats clots in the legs and lungs.
    ar: يقي من الجلطات بعد الجراحة أو أثناء المرض مع قلة الحركة، ويعالج جلطات الساقين والرئتين.
  - type: dosing
    en: For prevention, usually 40 mg once a day; for treatment, 1 mg per kg every 12 hours or 1.5 mg per kg once a day. Your doctor decides the dose.
    ar: 'للوقاية: عادةً 40 ملغ مرة يوميًا. وللعلاج: 1 ملغ لكل كغ كل 12 ساعة، أو 1.5 ملغ لكل كغ مرة يوميًا. يحدد طبيبك الجرعة.'
  - type: contraindication
    en: Not for people who are bleeding now, for example in the stomach, bowel or brain, because it makes bleeding harder to control.
    ar: لا يناسب من لديه نزيف حالي، كنزيف المعدة أو الأمعاء أو الدماغ، لأنه يجعل إيقاف النزيف أصعب.
    conditionCodes: [R58, K92.2, I61]
  - type: contraindication
    en: Not for people whose platelets fell because of heparin in the last 100 days, or who still have the antibodies. Tell your doctor about any such episode.
    ar: لا يناسب من انخفضت صفائحه بسبب الهيبارين خلال آخر 100 يوم، أو ما زالت لديه أجسامه المضادة. أخبر طبيبك عن أي إصابة سابقة بذلك.
    conditionCodes: [D69.5]
    includesHistory: true
  - type: contraindication
    en: Not for people who are allergic to enoxaparin, heparin or pork products.
    ar: لا يناسب من لديه حساسية من إينوكسابارين أو الهيبارين أو مشتقات الخنزير.
    allergenCodes: [heparins, pork]
  - type: contraindication
    en: Multi-dose vials contain benzyl alcohol, and are not for infants or anyone allergic to it.
    ar: القوارير متعددة الجرعات تحتوي على كحول البنزيل، ولا تناسب الرضع ولا من لديه حساسية منه.
  - type: contraindication
    en: Not for people at high risk of a major bleed from a current or recent ulcer, esophageal varices or an aneurysm. Contact your doctor before changing anything.
    ar: لا يناسب المعرضين لنزيف شديد بسبب قرحة حالية أو حديثة، أو دوالي المريء، أو تمدد في أحد الشرايين. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K27, I85, I71, I67.1]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: Serious bleeding is more likely if you already bleed easily, as with a bleeding disorder or low platelets. Make sure your doctor knows.
    ar: يزداد احتمال النزيف الخطير إذا كنت تنزف بسهولة، كما في اضطرابات النزف أو نقص الصفائح الدموية. تأكد من أن طبيبك يعلم بذلك.
    conditionCodes: [D68.9, D69.6]
  - type: warning
    en: It increases bleeding during surgery and dental work. Tell the surgeon or dentist well ahead, so they can plan your doses with your doctor.
    ar: يزيد النزف أثناء العمليات وعلاج الأسنان. أخبر الجراح أو طبيب الأسنان مبكرًا ليرتب جرعاتك مع طبيبك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: A spinal or epidural needle can cause bleeding around the spine and lasting paralysis. Tell the team beforehand, and get urgent help for back pain, numbness or weak legs afterward.
    ar: قد يسبب البزل القطني أو التخدير النصفي نزيفًا حول النخاع وشللًا دائمًا. أخبر الفريق الطبي مسبقًا، واطلب المساعدة فورًا إذا شعرت بعده بألم في الظهر أو خدر أو ضعف في الساقين.
    riskFactorTags: [spinal-procedure]
  - type: warning
    en: Weak kidneys let it build up and raise the risk of bleeding. Severe kidney disease calls for a lower dose from your doctor.
    ar: ضعف الكلى يؤدي إلى تراكمه ويزيد خطر النزيف. ويستدعي المرض الكلوي الشديد أن يخفض طبيبك الجرعة.
    conditionCodes: [N18, N17]
  - type: warning
    en: Bleeding is more likely with uncontrolled blood pressure, diabetic eye disease or an infection of the heart lining. Make sure your doctor knows.
    ar: يزداد احتمال النزيف مع الضغط غير المنضبط أو اعتلال الشبكية السكري أو عدوى بطانة القلب. تأكد من أن طبيبك على علم بذلك.
    conditionCodes: [I10, H35, I33]
  - type: warning
    en: Clots have formed on mechanical heart valves during its use, particularly in pregnancy. Close specialist monitoring is needed.
    ar: حدثت جلطات على صمامات القلب الميكانيكية أثناء استخدامه، خاصة في الحمل. تلزم متابعة دقيقة من طبيب مختص.
    conditionCodes: [Z95.2]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor to weigh the benefits for you and your baby.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك لموازنة الفائدة لكِ ولطفلك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It has not been studied in liver disease. Make sure your doctor knows about your liver condition.
    ar: لم يُدرس لدى مرضى الكبد. تأكد من أن طبيبك يعلم بحالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: It has not been linked to birth defects, but bleeding needs watching. Plan your doses around delivery with your doctor.
    ar: لم يُربط بتشوهات الأجنة، لكن تلزم مراقبة النزف. رتبي مع طبيبك جرعاتك قرب الولادة.
    conditionCodes: [Z33]
  - type: precaution
    en: Older adults and people with a low body weight bleed more easily on it and need closer monitoring.
    ar: كبار السن وقليلو الوزن أكثر عرضة للنزف معه، ويحتاجون إلى متابعة أدق.
    riskFactorTags: [age-65-plus, low-body-weight]
  - type: precaution
    en: The best preventive dose in obesity is uncertain. Get urgent help for a swollen, painful leg or sudden breathlessness.
    ar: الجرعة الوقائية المثلى مع السمنة غير مؤكدة. اطلب المساعدة فورًا عند تورم الساق وألمها أو ضيق مفاجئ في التنفس.
    conditionCodes: [E66]
  - type: interaction
    en: Aspirin, anti-inflammatory painkillers and other blood thinners add to the risk of bleeding.
    ar: الأسبرين والمسكنات المضادة للالتهاب ومميعات الدم الأخرى تزيد خطر النزيف.
  - type: adverseReaction
    en: Bleeding, bruising at the injection site and a fall in platelets can occur.
    ar: قد يحدث نزف، وكدمات في موضع الحقن، ونقص في الصفائح.
  - type: labEffect
    en: It can raise blood potassium, especially with weak kidneys. Your doctor may check your level.
    ar: قد يرفع بوتاسيوم الدم، خاصة مع ضعف الكلى. قد يفحص طبيبك مستواه.
    conditionCodes: [E87.5]
  - type: storage
    en: Keep at about 25°C in its carton.
    ar: يُحفظ في علبته في حرارة نحو 25 درجة مئوية.
  - type: administration
    en: Inject into a fold of skin on the belly, alternating left and right. Do not rub the spot afterward.
    ar: يُحقن في ثنية من جلد البطن بالتناوب بين اليمين واليسار. لا تدلك الموضع بعد الحقن.
  - type: missedDose
    en: If you miss an injection, tell your doctor or nurse promptly so that it can be replaced.
    ar: إذا فاتتك حقنة فأخبر طبيبك أو الممرض سريعًا لتعويضها.
products:
  - { tradeName: Clexane, nameAr: كليكسان, strength: '20 mg/0.2 mL', doseForm: injection, route: injection, registerNumber: '29-883-20' }
  - { tradeName: Clexane, nameAr: كليكسان, strength: '40 mg/0.4 mL', doseForm: injection, route: injection, registerNumber: '23-883-19' }
  - { tradeName: Clexane, nameAr: كليكسان, strength: '60 mg/0.6 mL', doseForm: injection, route: injection, registerNumber: '28-883-19' }
  - { tradeName: Clexane, nameAr: كليكسان, strength: '80 mg/0.8 mL', doseForm: injection, route: injection, registerNumber: '24-883-19' }
  - { tradeName: Inhixa, nameAr: إنهيكسا, strength: '40 mg', doseForm: injection, route: injection, registerNumber: '1810200218' }
  - { tradeName: Inhixa, nameAr: إنهيكسا, strength: '60 mg', doseForm: injection, route: injection, registerNumber: '1810200217' }
