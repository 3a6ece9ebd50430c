code: cefalexin
nameEn: Cefalexin
nameAr: سيفاليكسين
aliases: [cephalexin, cefalexin monohydrate, cephalexin monohydrate, cefalexin (cephalexin), سيفالكسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for cefalexin, DailyMed set 6ce11859-aa21-4b3f-bd59-3cd26deca82b; other US cephalexin labels, Exir product information and Drugs.com pregnancy summary (excerpts)
sourceVersion: '2026-11-13'
sections:
  - type: indication
    en: A cephalosporin antibiotic for bacterial infections of the airways, ear, skin, bone and urinary tract.
    ar: مضاد حيوي من السيفالوسبورينات لعلاج العدوى البكتيرية في الجهاز التنفسي والأذن والجلد والعظام والمسالك البولية.
  - type: dosing
    en: Adults usually take 250 mg every 6 hours or 500 mg every 12 hours for 7 to 14 days. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة 250 ملغ كل 6 ساعات أو 500 ملغ كل 12 ساعة، لمدة 7 إلى 14 يومًا. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who are allergic to any cephalosporin antibiotic.
    ar: لا يناسب من لديه حساسية من أي مضاد حيوي من السيفالوسبورينات.
    allergenCodes: [cephalosporins]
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
    en: With weak kidneys, a dose that is too high can cause seizures. Ask your doctor whether the dose suits your kidney function.
    ar: قد تسبب الجرعة المرتفعة تشنجات عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can slow blood clotting in people with liver disease. Your doctor may order a clotting test.
    ar: قد يبطئ تخثر الدم لدى مرضى الكبد. قد يطلب طبيبك تحليلًا للتخثر.
    conditionCodes: [K76.9]
  - type: precaution
    en: Studies in pregnancy are limited, so it is used when clearly needed. Make sure your doctor knows you are pregnant.
    ar: الدراسات أثناء الحمل محدودة، لذا يُستخدم عند الحاجة الواضحة إليه. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Tell your doctor you are breastfeeding, and report diarrhea or other new symptoms in your baby.
    ar: ينتقل إلى حليب الأم. أخبري طبيبك بأنك ترضعين، وأبلغيه إن أصيب رضيعك بإسهال أو بأي عرض جديد.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It can raise metformin levels and add to the effect of blood thinners. Taking it with probenecid is not recommended.
    ar: قد يرفع مستوى ميتفورمين ويزيد مفعول مميعات الدم. ولا يُنصح بتناوله مع بروبينسيد.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and stomach pain.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء وألم البطن.
  - type: labEffect
    en: It can cause a false sugar result in some urine tests and a positive Coombs blood test. Tell the lab that you use it.
    ar: قد يعطي نتيجة كاذبة للسكر في بعض تحاليل البول، ونتيجة إيجابية في اختبار كومبس للدم. أخبر المختبر بأنك تستخدمه.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at 20 to 25°C. Once mixed, the liquid keeps for up to 14 days in the refrigerator.
    ar: يُحفظ بين 20 و25 درجة مئوية. ويبقى الشراب بعد تحضيره صالحًا حتى 14 يومًا في الثلاجة.
products:
  - {tradeName: Keflex, nameAr: كيفلكس, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '21-809-17'}
  - {tradeName: Keflex, nameAr: كيفلكس, strength: '250 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '20-809-17'}
  - {tradeName: Keflex, nameAr: كيفلكس, strength: '1 g', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Ceporex, nameAr: سيبوركس, strength: '500 mg', doseForm: capsule, route: oral, registerNumber: '17-25-81'}
  - {tradeName: Cephalex, nameAr: سيفالكس, strength: '500 mg', doseForm: capsule, route: oral, registerNumber: '13-277-97'}
  - {tradeName: Cephadar Forte, nameAr: سيفادار فورت, strength: '500 mg', doseForm: capsule, route: oral, registerNumber: '13-124-92'}
