code: metronidazole
nameEn: Metronidazole
nameAr: ميترونيدازول
aliases: [metronidazole benzoate, مترونيدازول]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for metronidazole, DailyMed set a2883ca1-5a9a-4259-9d80-46ab67274384
sourceVersion: '2026-05-22'
sections:
  - type: indication
    en: Treats amebic infections, trichomoniasis and infections caused by anaerobic bacteria.
    ar: يعالج الأميبا وداء المشعرات والعدوى الناتجة عن البكتيريا اللاهوائية.
  - type: dosing
    en: Adult doses range from 375 mg twice a day to 750 mg three times a day, usually for 5 to 10 days. Your doctor sets the dose.
    ar: تتراوح جرعة البالغين بين 375 ملغ مرتين يوميًا و750 ملغ ثلاث مرات يوميًا، لمدة 5 إلى 10 أيام عادة. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who are allergic to metronidazole or a related medicine such as tinidazole.
    ar: لا يناسب من لديه حساسية من ميترونيدازول أو من دواء قريب منه مثل تينيدازول.
    allergenCodes: [nitroimidazoles]
  - type: contraindication
    en: Alcohol during treatment or for 3 days after it can cause cramps, vomiting, headache and flushing. Tell your doctor if you drink.
    ar: قد يسبب الكحول أثناء العلاج أو خلال 3 أيام بعده مغصًا وقيئًا وصداعًا واحمرارًا. أخبر طبيبك إن كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: contraindication
    en: Not for people with Cockayne syndrome, in whom it can cause fatal liver failure.
    ar: لا يناسب المصابين بمتلازمة كوكايين، فقد يسبب لهم فشلًا كبديًا مميتًا.
    conditionCodes: [Q87.1]
  - type: contraindication
    en: Not for people who have taken disulfiram in the last 2 weeks.
    ar: لا يناسب من تناول ديسلفيرام خلال الأسبوعين الماضيين.
  - type: warning
    en: It must not be used for trichomoniasis in the first 3 months of pregnancy. For any use in pregnancy, ask your doctor first.
    ar: لا يجوز استخدامه لداء المشعرات في الأشهر الثلاثة الأولى من الحمل. واستشيري طبيبك قبل أي استخدام له أثناء الحمل.
    conditionCodes: [Z33]
  - type: warning
    en: It can affect the brain and nerves. Get medical help right away for a seizure, unsteadiness, slurred speech or numbness.
    ar: قد يؤثر في الدماغ والأعصاب. اطلب المساعدة الطبية فورًا عند حدوث تشنج أو اختلال في التوازن أو ثقل في الكلام أو خدر.
    conditionCodes: [G40, G62]
  - type: warning
    en: It can lengthen the heart's QT interval, especially with other medicines that do so. Ask your doctor before taking it.
    ar: قد يطيل فترة QT في القلب، خاصة مع أدوية أخرى لها الأثر نفسه. استشر طبيبك قبل تناوله.
    conditionCodes: [I45.8]
  - type: warning
    en: Long-term use caused cancer in animals, so it is used only when needed.
    ar: سبب استخدامه الطويل السرطان لدى الحيوانات، لذا لا يُستخدم إلا عند الحاجة.
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: precaution
    en: The body may clear it more slowly in liver disease. Ask your doctor whether the dose suits you.
    ar: قد يتخلص الجسم منه ببطء عند وجود مرض في الكبد. اسأل طبيبك إن كانت الجرعة تناسبك.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18.5]
  - type: precaution
    en: It can lower white blood cells, so your doctor may check your blood count if you have a blood disorder.
    ar: قد يخفض خلايا الدم البيضاء، لذا قد يطلب طبيبك صورة دم إن كان لديك مرض في الدم.
    conditionCodes: [D70, D61, D69.6]
  - type: precaution
    en: Older adults may clear it more slowly and need closer watching for side effects.
    ar: قد يتخلص منه كبار السن ببطء، فيحتاجون إلى متابعة أدق لآثاره الجانبية.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It increases the effect of warfarin and can raise lithium levels.
    ar: يزيد مفعول وارفارين وقد يرفع مستوى الليثيوم.
  - type: adverseReaction
    en: Common side effects are nausea, a metallic taste, headache and stomach upset.
    ar: من آثاره الجانبية الشائعة الغثيان والطعم المعدني في الفم والصداع واضطراب المعدة.
  - type: labEffect
    en: It can distort some blood tests for liver enzymes, triglycerides and sugar.
    ar: قد يؤثر في دقة بعض تحاليل إنزيمات الكبد والدهون الثلاثية والسكر.
  - type: food
    en: Avoid alcohol and products with propylene glycol during treatment and for 3 days after it.
    ar: تجنب الكحول والمنتجات المحتوية على بروبيلين غليكول أثناء العلاج ولمدة 3 أيام بعده.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, 15 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و25 درجة مئوية.
products:
  - {tradeName: Flagyl, nameAr: فلاجيل, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '9-883-16'}
  - {tradeName: Flagyl, nameAr: فلاجيل, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '8-883-16'}
  - {tradeName: Flazol, nameAr: فلازول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '31-277-98'}
  - {tradeName: Anazol, nameAr: أنازول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '11-334-99'}
  - {tradeName: Amrizole, nameAr: أمريزول, strength: '125 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '3-216-93'}
  - {tradeName: Amrizole, nameAr: أمريزول, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
