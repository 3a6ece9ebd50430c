code: nitroglycerin
nameEn: Nitroglycerin
nameAr: نيتروجليسرين
aliases: [glyceryl trinitrate, nitroglycerine, gtn, نيتروغليسرين, نتروجلسرين, ثلاثي نترات الجليسريل]
assessedAdministrationRoutes: [sublingual, transdermal]
sourceRef: US prescribing information for nitroglycerin, DailyMed set 041f127e-5166-4484-bc1a-0a373d1187ae; US label for Nitrolingual; US label for Nitro-Dur; Cyprus product information for Nitroderm TTS (2019), excerpts at rxreasoner.com
sourceVersion: '2024-10-15'
sections:
  - type: indication
    en: Relieves an angina attack, or prevents one when taken just before exertion.
    ar: يخفف نوبة الذبحة الصدرية، أو يقي منها عند أخذه قبيل المجهود.
    routes: [sublingual]
  - type: indication
    en: The patch prevents angina attacks. It does not relieve an attack that has started.
    ar: تقي اللصقة من نوبات الذبحة الصدرية، لكنها لا تخفف نوبة بدأت بالفعل.
    routes: [transdermal]
  - type: dosing
    en: The usual dose is one tablet or spray when pain starts, repeated every 5 minutes if needed, up to 3 in 15 minutes. Get emergency help if the pain persists or feels different from usual.
    ar: الجرعة المعتادة قرص واحد أو بخة عند بدء الألم، وتُكرر كل 5 دقائق عند الحاجة بحد أقصى 3 خلال 15 دقيقة. اطلب الطوارئ إذا استمر الألم أو اختلف عن المعتاد.
    routes: [sublingual]
  - type: dosing
    en: Adults usually start with one 5 mg patch a day. Your prescriber decides the dose and may advise 8 to 12 hours without a patch each day.
    ar: يبدأ البالغون عادةً بلصقة واحدة 5 ملغ يوميًا. يحدد طبيبك الجرعة، وقد يوصي بفترة بلا لصقة من 8 إلى 12 ساعة كل يوم.
    routes: [transdermal]
  - type: contraindication
    en: Not for people who have had an allergic reaction to any nitrate or nitrite medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من أي دواء من النترات أو النتريت.
    allergenCodes: [nitrates]
  - type: contraindication
    en: It must not be combined with sildenafil, tadalafil, similar erection medicines or riociguat. Blood pressure can fall dangerously.
    ar: لا يجوز الجمع بينه وبين سيلدينافيل أو تادالافيل أو أدوية الانتصاب المشابهة أو ريوسيجوات، فقد يهبط ضغط الدم إلى حد خطير.
  - type: contraindication
    en: Not for people who may have raised pressure inside the skull, such as after a brain bleed or head injury.
    ar: لا يناسب من يُحتمل ارتفاع الضغط داخل جمجمته، كما يحدث بعد نزيف الدماغ أو إصابة الرأس.
    conditionCodes: [G93.2, I61, S06]
  - type: contraindication
    en: Not for people in cardiogenic shock, when the heart suddenly cannot pump enough blood.
    ar: لا يُستخدم في الصدمة القلبية، وهي عجز القلب المفاجئ عن ضخ ما يكفي من الدم.
    conditionCodes: [R57.0]
  - type: contraindication
    en: The patch is not for people with severely low blood pressure.
    ar: لا تناسب اللصقة من يعاني انخفاضًا شديدًا في ضغط الدم.
    conditionCodes: [I95]
    routes: [transdermal]
  - type: contraindication
    en: The patch is not for people whose heart is strained by a narrowed aortic or mitral valve, or by a tight sac around the heart.
    ar: لا تناسب اللصقة من يعاني قصورًا في القلب بسبب تضيّق الصمام الأبهري أو التاجي أو التهاب التامور المضيِّق.
    conditionCodes: [I35.0, I05.0, I31.1]
    routes: [transdermal]
  - type: warning
    en: It is not for people with severe anemia. If you have any anemia, ask your doctor whether it is suitable.
    ar: لا يناسب المصابين بفقر الدم الشديد. إن كان لديك أي نوع من فقر الدم فاسأل طبيبك إن كان مناسبًا لك.
    conditionCodes: [D64.9]
  - type: warning
    en: Even a small dose can drop blood pressure sharply if it is already low, a heart valve is narrowed or the sac around the heart is tight. Sit down to take it.
    ar: قد تُهبط الجرعة الصغيرة ضغط الدم بشدة إذا كان منخفضًا أصلًا، أو مع تضيّق أحد صمامات القلب أو غشاء التامور. اجلس عند أخذه.
    conditionCodes: [I95, I35.0, I05.0, I31.1]
    routes: [sublingual]
  - type: warning
    en: If you are dehydrated, it can lower your blood pressure severely. Ask your doctor for advice.
    ar: قد يخفض ضغط الدم بشدة إذا كنت مصابًا بالجفاف. استشر طبيبك.
    conditionCodes: [E86]
  - type: warning
    en: It can worsen chest pain caused by a thickened heart muscle. Ask your heart doctor.
    ar: قد يزيد ألم الصدر الناتج عن تضخم عضلة القلب. استشر طبيب القلب.
    conditionCodes: [I42.1, I42.2]
  - type: warning
    en: After a recent heart attack or in acute heart failure, the patch needs close medical supervision.
    ar: تتطلب اللصقة إشرافًا طبيًا دقيقًا بعد نوبة قلبية حديثة أو في قصور القلب الحاد.
    conditionCodes: [I21, I50]
    routes: [transdermal]
  - type: precaution
    en: Alcohol with this medicine can lower your blood pressure further and make you dizzy or faint.
    ar: قد يزيد الكحول مع هذا الدواء انخفاض ضغط الدم، فيسبب دوخة أو إغماء.
    riskFactorTags: [alcohol]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Some patches contain aluminum. Tell staff about yours before an MRI scan or an electrical heart procedure.
    ar: تحتوي بعض اللصقات على الألومنيوم. أخبر الفريق الطبي بها قبل التصوير بالرنين المغناطيسي أو العلاج بالصدمات الكهربائية للقلب.
    routes: [transdermal]
  - type: interaction
    en: It is dangerous with erection medicines such as sildenafil, and also interacts with ergotamine migraine medicines. Check new medicines with your pharmacist.
    ar: الجمع بينه وبين أدوية الانتصاب مثل سيلدينافيل خطير، ويتداخل أيضًا مع أدوية الصداع النصفي المحتوية على إرغوتامين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Headache is common, especially at first. Dizziness, flushing, palpitations and fainting can also occur.
    ar: الصداع شائع وخاصة في البداية، وقد تحدث دوخة واحمرار في الوجه وخفقان وإغماء.
  - type: administration
    en: Sit down first. Let the tablet dissolve under your tongue without swallowing it, or spray onto or under the tongue.
    ar: اجلس أولًا، ثم دع القرص يذوب تحت لسانك دون بلعه، أو رشّ البخاخ على اللسان أو تحته.
    routes: [sublingual]
  - type: administration
    en: Put the patch on the side of your chest. Use a new spot each time, and wait several days before reusing one.
    ar: ضع اللصقة على جانب الصدر. غيّر موضعها كل مرة، وانتظر عدة أيام قبل العودة إلى الموضع نفسه.
    routes: [transdermal]
  - type: storage
    en: Keep it at 20 to 25°C. Keep tablets tightly capped in their original glass bottle, and spray away from flames.
    ar: يُحفظ بين 20 و25 درجة مئوية. أبقِ الأقراص في زجاجتها الأصلية محكمة الإغلاق، وأبعد البخاخ عن اللهب.
    routes: [sublingual]
  - type: storage
    en: Keep patches at about 25°C, not in the refrigerator.
    ar: تُحفظ اللصقات في نحو 25 درجة مئوية، ولا توضع في الثلاجة.
    routes: [transdermal]
products:
  - { tradeName: Nitroglycerin, nameAr: نيتروجليسرين, strength: '0.4 mg', doseForm: tablet, route: sublingual, sourceRef: 'US prescribing information for nitroglycerin, DailyMed set 041f127e-5166-4484-bc1a-0a373d1187ae' }
  - { tradeName: Nitrolingual, nameAr: نيترولينجوال, strength: '0.4 mg/dose', doseForm: spray, route: sublingual, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Nitroderm TTS, nameAr: نيتروديرم تي تي إس, strength: '5 mg/24 h', doseForm: patch, route: transdermal, registerNumber: '14-11-86' }
  - { tradeName: Nitroderm TTS, nameAr: نيتروديرم تي تي إس, strength: '10 mg/24 h', doseForm: patch, route: transdermal, registerNumber: '124-11-88' }
