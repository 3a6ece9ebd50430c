code: sertraline
nameEn: Sertraline
nameAr: سيرترالين
aliases: [sertraline hydrochloride, sertraline hcl, سرترالين]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for sertraline, DailyMed set fda754f6-d0f3-4dce-a17a-927d64f912f7
sourceVersion: '2023-08-08'
sections:
  - type: indication
    en: Treats depression, obsessive-compulsive disorder, panic disorder, post-traumatic stress, social anxiety and severe premenstrual mood symptoms.
    ar: يعالج الاكتئاب والوسواس القهري واضطراب الهلع واضطراب ما بعد الصدمة والقلق الاجتماعي والأعراض المزاجية الشديدة قبل الدورة الشهرية.
  - type: dosing
    en: Adults usually start at 25 or 50 mg a day, up to a maximum of 200 mg a day. Your doctor decides the dose.
    ar: يبدأ البالغون عادة بجرعة 25 أو 50 ملغ يوميًا، والحد الأقصى 200 ملغ يوميًا. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for use with pimozide, or with an MAO inhibitor (such as selegiline or linezolid) or within 14 days of one. Your doctor will plan any switch between them.
    ar: لا يُستعمل مع بيموزيد، ولا مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين ولينزوليد) أو خلال 14 يومًا قبلها أو بعدها. يتولى طبيبك تنظيم الانتقال بينها.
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
    en: Changes in heart rhythm (QT prolongation) have been reported, so it needs care if you are prone to them. Get urgent help for fainting or an irregular heartbeat.
    ar: سُجلت معه تغيرات في نظم القلب (إطالة فترة QT)، لذا يلزم الحذر إذا كنت عرضة لها. اطلب المساعدة فورًا عند الإغماء أو اضطراب النبض.
    conditionCodes: [I45.8, I47.2]
  - type: warning
    en: Liver disease raises its level in the body. Doctors halve the dose in mild disease, and it is not recommended in moderate or severe disease.
    ar: يرفع مرض الكبد مستواه في الجسم. يصف الطبيب نصف الجرعة في الحالات الخفيفة، ولا يُنصح به في الحالات المتوسطة والشديدة.
    conditionCodes: [K76.9]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: Stopping suddenly can cause withdrawal symptoms such as dizziness, nausea, anxiety or tingling. Ask your doctor before any change, as the dose is usually lowered gradually.
    ar: قد يسبب التوقف المفاجئ أعراض انسحاب مثل الدوخة والغثيان والقلق والتنميل. استشر طبيبك قبل أي تغيير، فالجرعة تُخفض عادة بالتدريج.
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Alcohol is best avoided during treatment with this medicine. Tell your doctor if you drink.
    ar: يُنصح بتجنب الكحول أثناء العلاج بهذا الدواء. أخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: precaution
    en: Small amounts pass into breast milk, and studies found no side effects in the babies. Let your doctor know that you are breastfeeding.
    ar: تنتقل كميات قليلة منه إلى حليب الأم، ولم تُظهر الدراسات آثارًا جانبية لدى الرضع. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It interacts with MAO inhibitors, pimozide, other medicines that raise serotonin, blood thinners, aspirin and anti-inflammatory painkillers. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين وبيموزيد والأدوية الأخرى التي ترفع السيروتونين ومميعات الدم والأسبرين والمسكنات المضادة للالتهاب. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are nausea, diarrhea, indigestion, lower appetite, tremor, sweating and sexual problems.
    ar: من آثاره الشائعة الغثيان والإسهال وعسر الهضم وضعف الشهية والرعشة والتعرق والمشكلات الجنسية.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: It can make a urine drug screen wrongly show benzodiazepines, even for several days after the last dose.
    ar: قد يعطي فحص البول للمخدرات نتيجة إيجابية كاذبة للبنزوديازيبينات، حتى بعد آخر جرعة بعدة أيام.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: The concentrated liquid contains alcohol and must be diluted just before use. Its dropper may contain latex, so tell your pharmacist if you are allergic.
    ar: يحتوي المحلول المركّز على كحول ويجب تخفيفه قبل تناوله مباشرة. وقد تحتوي قطارته على اللاتكس، فأخبر الصيدلي إذا كانت لديك حساسية منه.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Lustral, nameAr: لوسترال, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '61-212-97' }
  - { tradeName: Setral, nameAr: سيترال, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '48-171-06' }
  - { tradeName: Setral, nameAr: سيترال, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '49-171-06' }
  - { tradeName: Solotik, nameAr: سولوتك, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '180-172-14' }
  - { tradeName: Moodapex, nameAr: مودابكس, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Serpass, nameAr: سيرباس, strength: '100 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Zoloft, nameAr: زولوفت, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for sertraline, DailyMed set fda754f6-d0f3-4dce-a17a-927d64f912f7' }
