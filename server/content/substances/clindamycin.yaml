code: clindamycin
nameEn: Clindamycin
nameAr: كليندامايسين
aliases: [clindamycin hydrochloride, clindamycin phosphate, clindamycin palmitate, كلينداميسين]
assessedAdministrationRoutes: [oral, topical]
sourceRef: US prescribing information for clindamycin, DailyMed set 1dbd8448-c1e5-46df-8060-50ef82380445; US prescribing information for Cleocin T, DailyMed set 4a3901a4-194f-4a15-9c85-3d0982afcf31
sourceVersion: '2026-10-15'
sections:
  - type: indication
    en: An antibiotic for serious bacterial infections, mainly when a penicillin is not suitable.
    ar: مضاد حيوي للعدوى البكتيرية الخطيرة، ويُستخدم غالبًا عندما لا يناسب البنسلين.
  - type: dosing
    en: Adults usually take 150 to 450 mg every 6 hours. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 150 إلى 450 ملغ كل 6 ساعات. يحدد الطبيب الجرعة.
    routes: [oral]
  - type: contraindication
    en: Not for people who are allergic to clindamycin or lincomycin.
    ar: لا يناسب من لديه حساسية من كليندامايسين أو لينكومايسين.
    allergenCodes: [lincosamides]
    routes: [oral, topical]
  - type: warning
    en: It can cause severe, sometimes fatal colitis, even 2 months or more later. Tell your doctor if you have had colitis, and call right away about watery or bloody diarrhea.
    ar: قد يسبب التهابًا شديدًا في القولون قد يكون مميتًا، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بالتهاب القولون، واتصل به فورًا عند الإسهال المائي أو الدموي.
    conditionCodes: [A04.7, K50, K51]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: It can injure the kidneys. If yours are already weak, your doctor may check them during treatment.
    ar: قد يضر بالكلى. إذا كانت كليتاك ضعيفتين فقد يفحص طبيبك وظائفهما أثناء العلاج.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It stays in the body longer in liver disease. Your doctor may follow your liver tests.
    ar: يبقى في الجسم مدة أطول لدى مرضى الكبد. قد يتابع طبيبك تحاليل الكبد.
    conditionCodes: [K76.9]
  - type: precaution
    en: Diarrhea from this antibiotic is more common and harder on older adults. Report any change in bowel habits.
    ar: الإسهال الناتج عنه أكثر حدوثًا وأشد على كبار السن. أبلغ طبيبك بأي تغير في التبرز.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It can strengthen the muscle relaxants used in anesthesia. Tell your anesthetist that you take it.
    ar: قد يزيد مفعول مرخيات العضلات المستخدمة في التخدير. أخبر طبيب التخدير بأنك تتناوله.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: In the first 3 months of pregnancy it is used only when clearly needed. Make sure your doctor knows you are pregnant.
    ar: لا يُستخدم في الأشهر الثلاثة الأولى من الحمل إلا عند الحاجة الواضحة. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Tell your doctor you are breastfeeding, and report diarrhea or other new symptoms in your baby.
    ar: ينتقل إلى حليب الأم. أخبري طبيبك بأنك ترضعين، وأبلغيه إن أصيب رضيعك بإسهال أو بأي عرض جديد.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Rifampicin can make it less effective, and some other medicines raise its level.
    ar: قد يُضعف ريفامبيسين مفعوله، وترفع بعض الأدوية الأخرى مستواه في الدم.
  - type: adverseReaction
    en: Side effects include diarrhea, stomach pain, nausea, rash and a metallic taste.
    ar: من آثاره الجانبية الإسهال وألم البطن والغثيان والطفح والطعم المعدني في الفم.
  - type: labEffect
    en: With long treatment, your doctor may check your liver, kidneys and blood count.
    ar: عند طول العلاج قد يطلب طبيبك تحاليل الكبد والكلى وصورة الدم.
  - type: administration
    en: Swallow it with a full glass of water, and stay upright for at least 30 minutes.
    ar: ابلعه مع كوب كامل من الماء، ولا تستلقِ قبل مرور 30 دقيقة على الأقل.
    routes: [oral]
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
    routes: [oral]
  - type: storage
    en: Store at room temperature, 20 to 25°C.
    ar: يُحفظ في حرارة الغرفة، بين 20 و25 درجة مئوية.
    routes: [oral]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
  - type: indication
    en: An antibiotic gel, lotion or solution for acne.
    ar: مضاد حيوي على شكل جل أو غسول أو محلول لعلاج حب الشباب.
    routes: [topical]
  - type: dosing
    en: It is usually put on the affected skin in a thin layer, twice a day.
    ar: توضع منه عادةً طبقة رقيقة على الجلد المصاب مرتين يوميًا.
    routes: [topical]
  - type: contraindication
    en: Even on the skin, it is not for people who have had Crohn's disease, ulcerative colitis or colitis caused by an antibiotic.
    ar: لا يناسب، حتى على الجلد، من سبق أن أصيب بداء كرون أو التهاب القولون التقرحي أو التهاب القولون الناتج عن مضاد حيوي.
    conditionCodes: [K50, K51, A04.7]
    includesHistory: true
    routes: [topical]
  - type: warning
    en: Some is absorbed through the skin and can rarely cause colitis. Call your doctor right away about severe or bloody diarrhea.
    ar: يُمتص جزء منه عبر الجلد، وقد يسبب نادرًا التهاب القولون. اتصل بطبيبك فورًا عند الإسهال الشديد أو الدموي.
    routes: [topical]
  - type: precaution
    en: It is not well studied in early pregnancy, and may upset a breastfed baby's gut. Ask your doctor first.
    ar: لم يُدرس دراسة كافية في بداية الحمل، وقد يسبب اضطرابًا في أمعاء الرضيع. استشيري طبيبك أولًا.
    conditionCodes: [Z33, Z39.1]
    routes: [topical]
  - type: precaution
    en: It has not been shown to be safe and effective under age 12. Ask the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 12 عامًا. استشر طبيب الطفل.
    riskFactorTags: [age-under-12]
    routes: [topical]
  - type: adverseReaction
    en: It can make the skin dry, red, itchy or oily, and can sting.
    ar: قد يسبب جفاف الجلد أو احمراره أو حكته أو زيادة دهونه، وقد يسبب لسعًا.
    routes: [topical]
  - type: administration
    en: Shake the lotion before use. The solution can catch fire, so stay away from flames and do not smoke while applying it or just after.
    ar: رُجّ الغسول قبل استخدامه. المحلول قابل للاشتعال، فابتعد عن اللهب ولا تدخن أثناء وضعه أو بعده مباشرة.
    routes: [topical]
  - type: storage
    en: Keep tightly closed at 20 to 25°C, and do not freeze it.
    ar: يُحفظ محكم الإغلاق بين 20 و25 درجة مئوية، ولا يُجمّد.
    routes: [topical]
products:
  - {tradeName: Dalacin C, nameAr: دالاسين سي, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '5-5112-18'}
  - {tradeName: Dalacin C, nameAr: دالاسين سي, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '4-5112-18'}
  - {tradeName: Clindam, nameAr: كليندام, strength: '300 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Clindam, nameAr: كليندام, strength: '150 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - { tradeName: Dalacin T, nameAr: دالاسين تي, strength: '1%', doseForm: liquid, route: topical, registerNumber: '41-43-13' }
  - { tradeName: Avocin, nameAr: أفوسين, strength: '1%', doseForm: liquid, route: topical, registerNumber: '11-437-08' }
  - { tradeName: Medacin-T, nameAr: ميداسين تي, strength: '1%', doseForm: gel, route: topical, registerNumber: '37-490-08' }
