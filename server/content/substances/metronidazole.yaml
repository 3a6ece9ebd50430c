code: metronidazole
nameEn: Metronidazole
nameAr: ميترونيدازول
aliases: [metronidazole benzoate, مترونيدازول]
assessedAdministrationRoutes: [oral, injection, topical]
sourceRef: US prescribing information for metronidazole, DailyMed set a2883ca1-5a9a-4259-9d80-46ab67274384; US label for Flagyl tablets; US label for metronidazole injection; US label for MetroGel
sourceVersion: '2026-05-22'
sections:
  - type: indication
    en: Treats amebic infections, trichomoniasis and infections caused by anaerobic bacteria.
    ar: يعالج الأميبا وداء المشعرات والعدوى الناتجة عن البكتيريا اللاهوائية.
  - type: indication
    en: The skin gel treats the red bumps and pimples of rosacea.
    ar: يعالج الجل الحبوب والبثور الملتهبة في مرض الوردية.
    routes: [topical]
  - type: dosing
    en: Adults usually take 250 to 750 mg three times a day for 5 to 10 days; some infections need only a one-day course. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 250 إلى 750 ملغ ثلاث مرات يوميًا لمدة 5 إلى 10 أيام، وتكفي بعضَ أنواع العدوى جرعة يوم واحد. يحدد الطبيب الجرعة.
    routes: [oral]
  - type: dosing
    en: After a larger first dose, adults usually receive about 500 mg every 6 hours. The doctor sets the dose by weight.
    ar: بعد جرعة أولى أكبر، يُعطى البالغون عادةً نحو 500 ملغ كل 6 ساعات. يحدد الطبيب الجرعة بحسب الوزن.
    routes: [injection]
  - type: dosing
    en: Rub a thin layer into clean skin in the morning and evening.
    ar: ادهن طبقة رقيقة على الجلد النظيف صباحًا ومساءً.
    routes: [topical]
  - type: contraindication
    en: Not for people who are allergic to metronidazole or a related medicine such as tinidazole.
    ar: لا يناسب من لديه حساسية من ميترونيدازول أو من دواء قريب منه مثل تينيدازول.
    allergenCodes: [nitroimidazoles]
    routes: [oral, injection, topical]
  - type: contraindication
    en: Alcohol during treatment or for 3 days after it can cause cramps, vomiting, headache and flushing. Tell your doctor if you drink.
    ar: قد يسبب الكحول أثناء العلاج أو خلال 3 أيام بعده مغصًا وقيئًا وصداعًا واحمرارًا. أخبر طبيبك إن كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: contraindication
    en: Not for people with Cockayne syndrome, in whom it can cause fatal liver failure.
    ar: لا يناسب المصابين بمتلازمة كوكاين الوراثية (Cockayne)، فقد يسبب لهم فشلًا كبديًا مميتًا.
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
  - type: warning
    en: The skin gel can contain parabens. If you are allergic to them, ask your pharmacist to check your product.
    ar: قد يحتوي جل الجلد على البارابين. إن كانت لديك حساسية منه فاطلب من الصيدلي التحقق من مستحضرك.
    allergenCodes: [parabens]
    routes: [topical]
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
  - type: precaution
    en: The drip contains sodium, which matters if you retain fluid or limit salt. Tell the team treating you.
    ar: يحتوي المحلول الوريدي على الصوديوم، وهذا مهم لمن لديه احتباس في السوائل أو يتبع حمية قليلة الملح. أخبر الفريق المعالج بحالتك.
    conditionCodes: [I50]
    riskFactorTags: [low-salt-diet]
    routes: [injection]
  - type: precaution
    en: The gel needs care if you have or have had a blood disorder. Tell your doctor.
    ar: يلزم الحذر عند استخدام الجل إن كان لديك مرض في الدم أو سبق أن أصبت به. أخبر طبيبك.
    conditionCodes: [D70, D61, D69.6]
    routes: [topical]
  - type: precaution
    en: Little of the gel reaches the blood, but its safety in pregnancy and breastfeeding is not established. Ask your doctor.
    ar: لا يصل من الجل إلى الدم إلا القليل، لكن سلامته في الحمل والرضاعة لم تثبت. استشيري طبيبك.
    conditionCodes: [Z33, Z39.1]
    routes: [topical]
  - type: precaution
    en: The gel has not been shown to be safe and effective in children. Ask the child's doctor.
    ar: لم تثبت سلامة الجل وفعاليته للأطفال. استشر طبيب الطفل.
    riskFactorTags: [age-under-18]
    routes: [topical]
  - type: interaction
    en: It increases the effect of warfarin and can raise lithium levels.
    ar: يزيد مفعول وارفارين وقد يرفع مستوى الليثيوم.
  - type: adverseReaction
    en: Common side effects are nausea, a metallic taste, headache and stomach upset.
    ar: من آثاره الجانبية الشائعة الغثيان والطعم المعدني في الفم والصداع واضطراب المعدة.
  - type: adverseReaction
    en: The gel can cause burning, dryness or redness of the skin.
    ar: قد يسبب الجل حرقة في الجلد أو جفافه أو احمراره.
    routes: [topical]
  - type: labEffect
    en: It can distort some blood tests for liver enzymes, triglycerides and sugar.
    ar: قد يؤثر في دقة بعض تحاليل إنزيمات الكبد والدهون الثلاثية والسكر.
  - type: food
    en: Avoid alcohol and products with propylene glycol during treatment and for 3 days after it.
    ar: تجنب الكحول والمنتجات المحتوية على بروبيلين غليكول أثناء العلاج ولمدة 3 أيام بعده.
    routes: [oral, injection]
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
    routes: [oral]
  - type: administration
    en: It is given as a drip into a vein over 1 hour.
    ar: يُعطى بالتنقيط في الوريد على مدى ساعة.
    routes: [injection]
  - type: administration
    en: The gel is for the skin only. Keep it away from your eyes.
    ar: الجل للاستخدام على الجلد فقط. أبعده عن عينيك.
    routes: [topical]
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
    routes: [oral]
  - type: storage
    en: Store at room temperature, 15 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و25 درجة مئوية.
    routes: [oral]
  - type: storage
    en: Keep at 20 to 25°C, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء.
    routes: [injection]
  - type: storage
    en: Keep the gel at 20 to 25°C.
    ar: يُحفظ الجل بين 20 و25 درجة مئوية.
    routes: [topical]
products:
  - {tradeName: Flagyl, nameAr: فلاجيل, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '9-883-16'}
  - {tradeName: Flagyl, nameAr: فلاجيل, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '8-883-16'}
  - {tradeName: Flazol, nameAr: فلازول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '31-277-98'}
  - {tradeName: Anazol, nameAr: أنازول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '11-334-99'}
  - {tradeName: Amrizole, nameAr: أمريزول, strength: '125 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '3-216-93'}
  - {tradeName: Amrizole, nameAr: أمريزول, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Amrizole IV, nameAr: أمريزول وريدي, strength: '5 mg/mL', doseForm: injection, route: injection, registerNumber: '2-216-93'}
  - {tradeName: Rozex, nameAr: روزيكس, strength: '0.75%', doseForm: gel, route: topical, registerNumber: '7-274-98'}
