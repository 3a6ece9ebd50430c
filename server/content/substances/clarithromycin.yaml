code: clarithromycin
nameEn: Clarithromycin
nameAr: كلاريثرومايسين
aliases: [كلارثرومايسن, كلاريثروميسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for clarithromycin, DailyMed set 1cb8a78a-0f07-49e8-a23e-a77628006209
sourceVersion: '2025-10-16'
sections:
  - type: indication
    en: A macrolide antibiotic for bacterial infections such as sinus and chest infections. With other medicines, it also treats the stomach germ H. pylori.
    ar: مضاد حيوي من الماكروليدات لعلاج عدوى بكتيرية مثل التهابات الجيوب الأنفية والصدر. ويُستخدم مع أدوية أخرى لعلاج جرثومة المعدة.
  - type: dosing
    en: Adults usually take 250 to 500 mg every 12 hours for 7 to 14 days. Extended-release tablets have their own schedule, which your doctor sets.
    ar: جرعة البالغين المعتادة 250 إلى 500 ملغ كل 12 ساعة لمدة 7 إلى 14 يومًا. وللأقراص ممتدة المفعول جدول مختلف يحدده الطبيب.
  - type: contraindication
    en: Not for people who are allergic to a macrolide antibiotic, such as erythromycin, clarithromycin or azithromycin.
    ar: لا يناسب من لديه حساسية من مضادات الماكروليد، مثل إريثرومايسين أو كلاريثرومايسين أو أزيثرومايسين.
    allergenCodes: [macrolides]
  - type: contraindication
    en: Not for people who had jaundice or liver injury from this medicine before. If any medicine has harmed your liver, ask your doctor before taking it.
    ar: لا يناسب من سبق أن سبب له هذا الدواء يرقانًا أو ضررًا في الكبد. إذا تضرر كبدك من أي دواء فاستشر طبيبك قبل تناوله.
    conditionCodes: [K71]
  - type: contraindication
    en: It can trigger a dangerous heart rhythm and is avoided in people with a long QT interval or a ventricular rhythm disorder. Contact your doctor before taking it.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب، لذا يُتجنب لدى من لديهم إطالة في فترة QT أو اضطراب في النظم البطيني. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [I45.8, I47.2]
  - type: contraindication
    en: Animal studies show harm to the unborn baby, so it is avoided in pregnancy unless no other treatment is suitable. Contact your doctor before taking it.
    ar: أظهرت الدراسات على الحيوانات ضررًا بالجنين، لذا يُتجنب أثناء الحمل إلا إذا لم يوجد علاج آخر مناسب. تواصلي مع طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: contraindication
    en: Not for use with simvastatin, lovastatin, lomitapide, pimozide, cisapride, lurasidone or ergot medicines, or with colchicine in kidney or liver disease.
    ar: لا يُستخدم مع سيمفاستاتين أو لوفاستاتين أو لوميتابيد أو بيموزيد أو سيسابريد أو لوراسيدون أو أدوية الإرغوت، ولا مع كولشيسين لدى مرضى الكلى أو الكبد.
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
    conditionCodes: [I49, R00.1, E87.6, E83.4]
    riskFactorTags: [family-long-qt]
  - type: warning
    en: One study of people with coronary artery disease found more deaths a year or more after treatment. Ask your doctor whether it is the best antibiotic for you.
    ar: وجدت دراسة على مرضى الشرايين التاجية زيادة في الوفيات بعد عام أو أكثر من العلاج. اسأل طبيبك إن كان هو المضاد الحيوي الأنسب لك.
    conditionCodes: [I25]
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: Older adults are more sensitive to its effect on the heart rhythm. Report palpitations or fainting right away.
    ar: كبار السن أكثر تأثرًا بمفعوله على نظم القلب. أبلغ طبيبك فورًا عن الخفقان أو الإغماء.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make you dizzy. See how it affects you before you drive or use machines.
    ar: قد يسبب الدوخة. تأكد من تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: interaction
    en: It raises the levels of many medicines, including some statins, colchicine and some blood pressure medicines. Have your pharmacist check everything you take.
    ar: يرفع مستوى أدوية كثيرة في الدم، منها بعض الستاتينات وكولشيسين وبعض أدوية الضغط. اطلب من الصيدلي مراجعة كل ما تتناوله.
  - type: adverseReaction
    en: Common side effects are a changed taste, stomach pain, diarrhea, nausea and vomiting.
    ar: من آثاره الجانبية الشائعة تغير حاسة التذوق وألم البطن والإسهال والغثيان والقيء.
  - type: food
    en: Regular tablets can be taken with or without food. Ask your pharmacist about extended-release (XL) tablets.
    ar: يمكن تناول الأقراص العادية مع الطعام أو بدونه. اسأل الصيدلي عن الأقراص ممتدة المفعول (XL).
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store tablets and capsules at 20 to 25°C. For the liquid, follow the storage directions on the bottle.
    ar: تُحفظ الأقراص والكبسولات بين 20 و25 درجة مئوية. أما الشراب فاتبع تعليمات الحفظ المكتوبة على عبوته.
products:
  - {tradeName: Klacid, nameAr: كلاسيد, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '9-138-99'}
  - {tradeName: Klacid, nameAr: كلاسيد, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '11-666-21'}
  - {tradeName: Klacid XL, nameAr: كلاسيد إكس إل, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '10-138-01'}
  - {tradeName: Klacid, nameAr: كلاسيد, strength: '125 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '2-5484-20'}
  - {tradeName: Claritt, nameAr: كلاريت, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '132-277-02'}
  - {tradeName: Klarimix, nameAr: كلاريمكس, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
