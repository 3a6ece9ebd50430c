code: cefixime
nameEn: Cefixime
nameAr: سيفيكسيم
aliases: [cefixime trihydrate, سيفكسيم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for cefixime, DailyMed set 068e6edd-a5fe-40d8-8dcf-ac82b78dced4; US prescribing information for Suprax (Lupin; excerpts); Drugs.com cefixime pregnancy and breastfeeding summary
sourceVersion: 'undated'
sections:
  - type: indication
    en: A cephalosporin antibiotic for bacterial infections of the urinary tract, ear, throat and chest, and for gonorrhea.
    ar: مضاد حيوي من السيفالوسبورينات لعلاج العدوى البكتيرية في المسالك البولية والأذن والحلق والصدر، ولعلاج السيلان.
  - type: dosing
    en: Adults usually take 400 mg a day. The doctor sets the dose by weight for children from 6 months.
    ar: جرعة البالغين المعتادة 400 ملغ يوميًا. ويحددها الطبيب حسب الوزن للأطفال من عمر 6 أشهر.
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
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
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
    en: It can raise carbamazepine levels and increase the effect of blood thinners such as warfarin.
    ar: قد يرفع مستوى كاربامازيبين ويزيد مفعول مميعات الدم مثل وارفارين.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and stomach pain.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء وألم البطن.
  - type: labEffect
    en: Some urine tests may wrongly show sugar or ketones. Tell the lab that you take it.
    ar: قد تُظهر بعض تحاليل البول وجود سكر أو كيتونات على خلاف الحقيقة. أخبر المختبر بأنك تتناوله.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Shake the liquid well before each dose.
    ar: رُجّ الشراب جيدًا قبل كل جرعة.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Keep the mixed liquid tightly closed, at room temperature or in the refrigerator, for up to 14 days.
    ar: يُحفظ الشراب بعد تحضيره محكم الإغلاق، في حرارة الغرفة أو في الثلاجة، مدة لا تتجاوز 14 يومًا.
products:
  - {tradeName: Suprax, nameAr: سوبراكس, strength: '400 mg', doseForm: capsule, route: oral, registerNumber: '76-172-92'}
  - {tradeName: Suprax, nameAr: سوبراكس, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '77-172-92'}
  - {tradeName: Suprax, nameAr: سوبراكس, strength: '100 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '82-172-93'}
  - {tradeName: Winex, nameAr: وينكس, strength: '400 mg', doseForm: capsule, route: oral, registerNumber: '2410211221'}
  - {tradeName: Magnacef, nameAr: ماجناسيف, strength: '400 mg', doseForm: capsule, route: oral, registerNumber: '9-295-02'}
  - {tradeName: Ximacef, nameAr: زيماسيف, strength: '400 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
