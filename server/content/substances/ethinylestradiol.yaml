code: ethinylestradiol
nameEn: Ethinylestradiol
nameAr: إيثينيل إستراديول
aliases: [ethinyl estradiol, ethinyloestradiol, ethinyl oestradiol, إيثينيلإستراديول, اثینیلاسترادیول, إيثيميل إستراديول, إيثنيل استراديول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for levonorgestrel and ethinyl estradiol, DailyMed set 44fbc5ae-5682-471f-a12a-955e8b4d233a
sourceVersion: '2026-01-30'
sections:
  - type: indication
    en: The estrogen in combined birth control pills, which prevent pregnancy. They do not protect against sexually transmitted infections.
    ar: الإستروجين الموجود في حبوب منع الحمل المركبة. تمنع هذه الحبوب الحمل ولا تقي من الأمراض المنقولة جنسيًا.
  - type: dosing
    en: The usual dose is 1 tablet a day. Packs differ in whether they include a break, so follow yours.
    ar: الجرعة المعتادة قرص واحد يوميًا. وتختلف العبوات في وجود فترة توقف، فاتبعي تعليمات عبوتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيبت بحساسية من هذا الدواء.
    allergenCodes: [ethinylestradiol]
  - type: contraindication
    en: Not for women who have or have had a blood clot, or a disorder that causes clots. It makes clots more likely.
    ar: لا يناسب من لديها أو سبقت إصابتها بجلطة دموية أو اضطراب يسبب التجلط، لأنه يزيد احتمال الجلطات.
    conditionCodes: [I80, I26, D68.5, D68.6]
    includesHistory: true
  - type: contraindication
    en: Not for women who have or have had coronary artery disease, a stroke or a mini-stroke.
    ar: لا يناسب من لديها أو سبقت إصابتها بمرض الشرايين التاجية أو سكتة دماغية أو نوبة نقص تروية عابرة.
    conditionCodes: [I25, I64, G45, Z95.1]
    includesHistory: true
  - type: contraindication
    en: Not for women with a heart valve or rhythm problem that can cause clots.
    ar: لا يناسب من لديها مشكلة في صمامات القلب أو نظمه قد تسبب الجلطات.
    conditionCodes: [I48, I05.0, Z95.2]
  - type: contraindication
    en: Not for women who have migraine with aura, because of the risk of stroke.
    ar: لا يناسب المصابات بالصداع النصفي المصحوب بهالة، بسبب خطر السكتة الدماغية.
    conditionCodes: [G43.1]
  - type: contraindication
    en: Not for women whose diabetes has damaged blood vessels, such as in the eyes or kidneys.
    ar: لا يناسب من أضر السكري بأوعيتها الدموية، كما في العينين أو الكلى.
    conditionCodes: [H36.0, E11.2, E14.2, E14.5]
  - type: contraindication
    en: Not for women who have or have had breast cancer, which hormones may feed.
    ar: لا يناسب من لديها أو سبقت إصابتها بسرطان الثدي، لأنه قد يتأثر بالهرمونات.
    conditionCodes: [C50]
    includesHistory: true
  - type: contraindication
    en: Not for women with cancer of the womb lining, another estrogen-sensitive tumor or unexplained vaginal bleeding.
    ar: لا يناسب المصابات بسرطان بطانة الرحم أو ورم آخر يتأثر بالإستروجين أو نزيف مهبلي غير معروف السبب.
    conditionCodes: [C54, N93]
  - type: contraindication
    en: Not for women with active liver disease or a liver tumor.
    ar: لا يناسب المصابات بمرض كبدي نشط أو ورم في الكبد.
    conditionCodes: [B15, B16, B17, B18, B19, K70, K71, K72, K74, K75.4, R17, C22, D13.4]
  - type: contraindication
    en: Not for women who have had jaundice from poor bile flow during pregnancy or while on the pill.
    ar: لا يناسب من سبقت إصابتها بيرقان ناتج عن ركود الصفراء أثناء الحمل أو مع حبوب منع الحمل.
    conditionCodes: [O26.6, K83.1]
    includesHistory: true
  - type: contraindication
    en: Not for use in pregnancy. Contact your doctor if you may be pregnant.
    ar: لا يُستخدم أثناء الحمل. تواصلي مع طبيبك إن كان الحمل محتملًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: Major surgery or a long time off your feet raises the risk of clots and can rule it out. Talk to your doctor, at least 4 weeks before planned surgery.
    ar: تزيد الجراحة الكبرى أو قلة الحركة الطويلة خطر الجلطات وقد تمنع استخدامه. تحدثي مع طبيبك، وقبل الجراحة المقررة بأربعة أسابيع على الأقل.
    riskFactorTags: [upcoming-surgery, limited-mobility]
  - type: warning
    en: Smoking on the pill raises the risk of heart attack and stroke, especially after age 35. Talk to your doctor.
    ar: التدخين مع هذه الحبوب يزيد خطر النوبة القلبية والسكتة الدماغية، خاصة بعد سن 35. تحدثي مع طبيبك.
    riskFactorTags: [smoking]
  - type: warning
    en: It can raise blood pressure and must not be used if yours is uncontrolled. Have it checked regularly.
    ar: قد يرفع ضغط الدم، ويُمنع إن كان ضغطك غير منضبط. احرصي على قياسه بانتظام.
    conditionCodes: [I10]
  - type: warning
    en: Obesity or an inherited tendency to clot adds to its risk of blood clots. Get urgent help for a swollen, painful leg, chest pain or sudden breathlessness.
    ar: تزيد السمنة أو الاستعداد الوراثي للتجلط خطر الجلطات معه. اطلبي الإسعاف عند تورم الساق وألمها أو ألم الصدر أو ضيق التنفس المفاجئ.
    conditionCodes: [E66]
    riskFactorTags: [family-blood-clots]
  - type: warning
    en: It can worsen migraine, and is ruled out if you get an aura. Tell your doctor at once about new or more severe headaches.
    ar: قد يزيد الصداع النصفي، ويُمنع إن كان مصحوبًا بهالة. أخبري طبيبك فورًا عن أي صداع جديد أو أشد من المعتاد.
    conditionCodes: [G43]
  - type: warning
    en: It passes into breast milk, and other birth control is preferred while breastfeeding. Ask your doctor.
    ar: ينتقل إلى حليب الأم، وتُفضل وسائل أخرى لمنع الحمل أثناء الرضاعة. استشيري طبيبك.
    conditionCodes: [Z39.1]
  - type: warning
    en: It is not used when liver disease is active or the liver is not working well. Ask your doctor whether it suits the condition of your liver.
    ar: لا يُستخدم إذا كان مرض الكبد نشطًا أو كانت وظائفه ضعيفة. اسألي طبيبك إن كان يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can worsen gallbladder disease. Tell your doctor about pain in the upper stomach.
    ar: قد يزيد أمراض المرارة سوءًا. أخبري طبيبك عند ألم أعلى البطن.
    conditionCodes: [K80]
  - type: precaution
    en: Depression can return or worsen on the pill. Tell your doctor about mood changes.
    ar: قد يعود الاكتئاب أو يزداد مع هذه الحبوب. أخبري طبيبك عن تغيرات المزاج.
    conditionCodes: [F32]
  - type: precaution
    en: It can make the body hold fluid, so heart or kidney disease needs closer monitoring.
    ar: قد يحبس السوائل في الجسم، لذا تحتاج أمراض القلب أو الكلى إلى متابعة أدق.
    conditionCodes: [I50, N18]
  - type: precaution
    en: Flares of lupus or porphyria, and attacks of swelling (angioedema), have been reported on the pill. Ask your doctor.
    ar: سُجلت مع هذه الحبوب نوبات من الذئبة والبورفيريا والتورم الوعائي. استشيري طبيبك.
    conditionCodes: [M32, E80.2, T78.3]
  - type: precaution
    en: St. John's wort can make the pill less effective. Ask a pharmacist about backup birth control.
    ar: قد تُضعف عشبة سانت جون مفعول الحبوب. اسألي الصيدلي عن وسيلة إضافية لمنع الحمل.
    riskFactorTags: [st-johns-wort]
  - type: precaution
    en: Women with epilepsy need more frequent check-ups on the pill, and some epilepsy medicines make it fail. Ask your doctor.
    ar: تحتاج المصابات بالصرع إلى متابعة أكثر مع هذه الحبوب، وبعض أدوية الصرع تُبطل مفعولها. استشيري طبيبك.
    conditionCodes: [G40]
  - type: interaction
    en: Rifampicin and some epilepsy medicines can make it fail, and it can weaken lamotrigine. It must not be used with hepatitis C treatment containing ombitasvir and paritaprevir.
    ar: قد يُبطل ريفامبيسين وبعض أدوية الصرع مفعوله، وقد يُضعف لاموتريجين. ويُمنع مع علاج التهاب الكبد ج المحتوي على أومبيتاسفير وباريتابريفير.
  - type: adverseReaction
    en: It can cause spotting, nausea, headache and breast tenderness.
    ar: قد يسبب التنقيط والغثيان والصداع وألم الثدي.
  - type: labEffect
    en: It can raise blood sugar and blood fats, so diabetes or high cholesterol needs closer monitoring.
    ar: قد يرفع سكر الدم ودهونه، لذا يحتاج السكري أو ارتفاع الدهون إلى متابعة أدق.
    conditionCodes: [E14, E78]
  - type: labEffect
    en: It can change thyroid and other hormone test results. Tell the lab that you take it.
    ar: قد يغير نتائج تحاليل الغدة الدرقية وهرمونات أخرى. أخبري المختبر أنك تتناولينه.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: missedDose
    en: A missed pill raises the chance of pregnancy. Follow your pack's leaflet or ask a pharmacist, as you may need backup birth control.
    ar: نسيان قرص يزيد احتمال الحمل. اتبعي نشرة عبوتك أو اسألي الصيدلي، فقد تحتاجين إلى وسيلة إضافية.
  - type: administration
    en: Take it at the same time every day. Vomiting or diarrhea can reduce protection.
    ar: تناوليه في الموعد نفسه كل يوم. وقد يقلل القيء أو الإسهال الحماية.
products:
  - { tradeName: Logynon, nameAr: لوجينون, strength: '30 mcg/125 mcg', doseForm: tablet, route: oral, substances: [ethinylestradiol, levonorgestrel], registerNumber: '2208210964' }
  - { tradeName: Microgynon, nameAr: ميكروجينون, strength: '30 mcg/150 mcg', doseForm: tablet, route: oral, substances: [ethinylestradiol, levonorgestrel], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
