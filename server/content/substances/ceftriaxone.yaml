code: ceftriaxone
nameEn: Ceftriaxone
nameAr: سيفترياكسون
aliases: [ceftriaxone sodium, سفترياكسون]
assessedAdministrationRoutes: [injection]
sourceRef: US prescribing information for ceftriaxone, DailyMed set 03283208-8616-4117-9d2b-aa8046017a4f
sourceVersion: '2026-01-19'
sections:
  - type: indication
    en: An injected cephalosporin antibiotic for bacterial infections, including serious ones such as pneumonia.
    ar: مضاد حيوي من السيفالوسبورينات يُعطى بالحقن لعلاج العدوى البكتيرية، ومنها أنواع خطيرة مثل الالتهاب الرئوي.
  - type: dosing
    en: Adults usually receive 1 to 2 g a day, and no more than 4 g. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 1 إلى 2 غ يوميًا، ولا تتجاوز 4 غ. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who are allergic to any cephalosporin antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من السيفالوسبورينات.
    allergenCodes: [cephalosporins]
  - type: contraindication
    en: Not for premature or jaundiced newborns, or for newborns who need calcium through a vein.
    ar: لا يُعطى للمواليد الخدج أو المصابين باليرقان، ولا للمواليد الذين يحتاجون إلى الكالسيوم في الوريد.
  - type: warning
    en: Some people who are allergic to penicillins or related antibiotics also react to this one. Contact your doctor or pharmacist before using it, and describe your reaction.
    ar: بعض من لديهم حساسية من البنسلينات أو المضادات القريبة منها يتحسسون من هذا الدواء أيضًا. تواصل مع الطبيب أو الصيدلي قبل استخدامه، واشرح له ما حدث لك.
    allergenCodes: [penicillins, carbapenems]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: warning
    en: Injections into a muscle are often mixed with lidocaine, which must not be used if you are allergic to it. Tell the doctor or nurse before the injection.
    ar: كثيرًا ما تُذاب حقنة العضل في ليدوكايين، ولا يجوز استخدامه إن كانت لديك حساسية منه. أخبر الطبيب أو الممرض قبل الحقن.
    allergenCodes: [lidocaine]
  - type: warning
    en: It can cause confusion, drowsiness or seizures, including in people with severe kidney disease. Ask your doctor about the dose, and get urgent help if these occur.
    ar: قد يسبب تشوشًا ذهنيًا أو نعاسًا أو تشنجات، ومن ذلك لدى مرضى القصور الكلوي الشديد. اسأل طبيبك عن الجرعة، واطلب المساعدة فورًا عند حدوثها.
    conditionCodes: [N18.4, N18.5, N17]
  - type: warning
    en: It can break down red blood cells, which can be serious. Report unusual paleness or weakness right away.
    ar: قد يسبب تكسرًا خطيرًا في خلايا الدم الحمراء. أبلغ طبيبك فورًا عن أي شحوب أو ضعف غير معتاد.
  - type: precaution
    en: It can slow blood clotting in people with liver disease. Your doctor may order a clotting test.
    ar: قد يبطئ تخثر الدم لدى مرضى الكبد. قد يطلب طبيبك تحليلًا للتخثر.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can form stone-like deposits in the gallbladder or urinary tract. Report pain in your belly or side.
    ar: قد يكوّن ترسبات تشبه الحصى في المرارة أو المسالك البولية. أبلغ طبيبك عن أي ألم في البطن أو الخاصرة.
    conditionCodes: [K80, N20]
  - type: precaution
    en: Studies in pregnancy are limited, so it is used when clearly needed. Make sure your doctor knows you are pregnant.
    ar: الدراسات أثناء الحمل محدودة، لذا يُستخدم عند الحاجة الواضحة إليه. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It must not run through a vein at the same time as fluids that contain calcium. With warfarin, it can raise the risk of bleeding.
    ar: لا يجوز إعطاؤه في الوريد بالتزامن مع محاليل تحتوي على الكالسيوم. وقد يزيد خطر النزيف مع وارفارين.
  - type: adverseReaction
    en: Side effects include pain or hardness where it is injected, and rash.
    ar: من آثاره الجانبية الألم أو التصلب في موضع الحقن، والطفح الجلدي.
  - type: labEffect
    en: It can cause a false sugar result in some urine tests and a positive Coombs blood test. Tell the lab that you use it.
    ar: قد يعطي نتيجة كاذبة للسكر في بعض تحاليل البول، ونتيجة إيجابية في اختبار كومبس للدم. أخبر المختبر بأنك تستخدمه.
  - type: administration
    en: It is injected into a vein or a muscle. A dose mixed with lidocaine must never go into a vein.
    ar: يُحقن في الوريد أو العضل. ولا يجوز أبدًا حقن الجرعة المذابة في ليدوكايين في الوريد.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store the powder at 20 to 25°C, away from light.
    ar: يُحفظ المسحوق بين 20 و25 درجة مئوية بعيدًا عن الضوء.
products:
  - {tradeName: Rocephin, nameAr: روسيفين, strength: '1 g', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Triaxone, nameAr: ترياكسون, strength: '1 g', doseForm: injection, route: injection, registerNumber: '46-277-98'}
  - {tradeName: Triaxone, nameAr: ترياكسون, strength: '500 mg', doseForm: injection, route: injection, registerNumber: '2510211227'}
  - {tradeName: Samixon, nameAr: سميكسون, strength: '1 g', doseForm: injection, route: injection, registerNumber: '119-172-98'}
  - {tradeName: Cefaxone, nameAr: سيفاكسون, strength: '1 g', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Epicephin, nameAr: إبيسيفين, strength: '1 g', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
