code: azithromycin
nameEn: Azithromycin
nameAr: أزيثرومايسين
aliases: [azithromycin dihydrate, azithromycin monohydrate, أزيثروميسين, أزيترومايسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for azithromycin, DailyMed set fb3d03d8-c7c1-48c4-b5ac-91ed0398f0d2
sourceVersion: '2025-12-17'
sections:
  - type: indication
    en: A macrolide antibiotic for bacterial infections of the chest, sinuses, throat, ear and skin, and for some sexually transmitted infections.
    ar: مضاد حيوي من الماكروليدات لعلاج العدوى البكتيرية في الصدر والجيوب الأنفية والحلق والأذن والجلد، وبعض الأمراض المنقولة جنسيًا.
  - type: dosing
    en: Adults often take 500 mg a day for 3 days, or 500 mg once and then 250 mg a day for 4 days. Your doctor sets the course.
    ar: يتناول البالغون غالبًا 500 ملغ يوميًا لمدة 3 أيام، أو 500 ملغ في اليوم الأول ثم 250 ملغ يوميًا لمدة 4 أيام. يحدد الطبيب خطة العلاج.
  - type: contraindication
    en: Not for people who are allergic to a macrolide antibiotic, such as erythromycin, clarithromycin or azithromycin.
    ar: لا يناسب من لديه حساسية من مضادات الماكروليد، مثل إريثرومايسين أو كلاريثرومايسين أو أزيثرومايسين.
    allergenCodes: [macrolides]
  - type: contraindication
    en: Not for people who had jaundice or liver injury from this medicine before. If any medicine has harmed your liver, ask your doctor before taking it.
    ar: لا يناسب من سبق أن سبب له هذا الدواء يرقانًا أو ضررًا في الكبد. إذا تضرر كبدك من أي دواء فاستشر طبيبك قبل تناوله.
    conditionCodes: [K71]
  - type: warning
    en: It can worsen the muscle weakness of myasthenia gravis. Ask your doctor before taking it.
    ar: قد يزيد ضعف العضلات لدى مرضى الوهن العضلي الوبيل. استشر طبيبك قبل تناوله.
    conditionCodes: [G70.0]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Antibiotics can cause a serious bowel infection (C. difficile), even 2 months or more later. Tell your doctor if you have had it, and call promptly about watery or bloody diarrhea.
    ar: قد تسبب المضادات الحيوية عدوى معوية خطيرة (المطثية العسيرة)، حتى بعد شهرين أو أكثر. أخبر طبيبك إن سبق أن أصبت بها، واتصل به سريعًا عند حدوث إسهال مائي أو دموي.
    conditionCodes: [A04.7]
  - type: warning
    en: It can disturb the heart rhythm, especially with heart problems or low potassium or magnesium. Ask your doctor first, and get urgent help for fainting or a racing, uneven heartbeat.
    ar: قد يُخل بنظم القلب، خاصة مع أمراض القلب أو نقص البوتاسيوم أو المغنيسيوم. استشر طبيبك أولًا، واطلب المساعدة فورًا عند الإغماء أو تسارع النبض وعدم انتظامه.
    conditionCodes: [I45.8, I49, I50, R00.1, E87.6, E83.4]
    riskFactorTags: [family-long-qt]
  - type: warning
    en: In babies up to 6 weeks old, it can narrow the stomach outlet. Call the doctor if the baby vomits or is upset during feeds.
    ar: قد يسبب ضيق مخرج المعدة لدى الرضع حتى عمر 6 أسابيع. اتصل بالطبيب إذا تقيأ الرضيع أو انزعج عند الرضاعة.
  - type: precaution
    en: Older adults are more sensitive to its effect on the heart rhythm. Report palpitations or fainting right away.
    ar: كبار السن أكثر تأثرًا بمفعوله على نظم القلب. أبلغ طبيبك فورًا عن الخفقان أو الإغماء.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Studies so far have not linked it to major birth defects. Still tell your doctor if you are pregnant.
    ar: لم تربط الدراسات حتى الآن بينه وبين تشوهات خلقية كبيرة. ومع ذلك أخبري طبيبك إن كنتِ حاملًا.
  - type: precaution
    en: It passes into breast milk. Tell your doctor you are breastfeeding, and report diarrhea or other new symptoms in your baby.
    ar: ينتقل إلى حليب الأم. أخبري طبيبك بأنك ترضعين، وأبلغيه إن أصيب رضيعك بإسهال أو بأي عرض جديد.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Kidney failure raises its level in the blood. Make sure your doctor knows about your kidney condition.
    ar: يرفع الفشل الكلوي مستواه في الدم. تأكد من أن طبيبك يعلم بحالة كليتيك.
    conditionCodes: [N18.5]
  - type: interaction
    en: It may increase the effect of warfarin. Other medicines that affect the heart rhythm add to its risk.
    ar: قد يزيد مفعول وارفارين. ويزداد خطره مع الأدوية الأخرى التي تؤثر في نظم القلب.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and stomach pain.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء وألم البطن.
  - type: food
    en: Tablets and liquid can be taken with or without food. Ask your pharmacist about capsules.
    ar: يمكن تناول الأقراص والشراب مع الطعام أو بدونه. اسأل الصيدلي عن الكبسولات.
  - type: administration
    en: Keep it apart from antacids that contain aluminum or magnesium.
    ar: باعد بينه وبين مضادات الحموضة المحتوية على الألومنيوم أو المغنيسيوم.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at 15 to 30°C. Use the mixed liquid within the time on the bottle, and 10 days at most.
    ar: يُحفظ بين 15 و30 درجة مئوية. ويُستخدم الشراب بعد تحضيره خلال المدة المكتوبة على العبوة، وبحد أقصى 10 أيام.
products:
  - {tradeName: Zithromax, nameAr: زيثروماكس, strength: '250 mg', doseForm: capsule, route: oral, registerNumber: '7-892-13'}
  - {tradeName: Zithromax, nameAr: زيثروماكس, strength: '200 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '10-892-13'}
  - {tradeName: Zithromax, nameAr: زيثروماكس, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Azi-Once, nameAr: أزي-ونس, strength: '250 mg', doseForm: capsule, route: oral, registerNumber: '39-368-02'}
  - {tradeName: Azimac, nameAr: أزيماك, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '187-325-07'}
  - {tradeName: Xithrone, nameAr: زيثرون, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Zisrocin, nameAr: زيسروسين, strength: '500 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
