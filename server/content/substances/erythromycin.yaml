code: erythromycin
nameEn: Erythromycin
nameAr: إريثرومايسين
aliases: [erythromycin ethylsuccinate, erythromycin stearate, إريثروميسين, إيريثرومايسين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for erythromycin, DailyMed set a2dcb48a-212c-1b0c-ec35-ee2ade85847f
sourceVersion: '2025-09-25'
sections:
  - type: indication
    en: A macrolide antibiotic for bacterial infections such as throat and chest infections and chlamydia.
    ar: مضاد حيوي من الماكروليدات لعلاج عدوى بكتيرية مثل التهابات الحلق والصدر والكلاميديا.
  - type: dosing
    en: Adults usually take 250 mg every 6 hours or 500 mg every 12 hours. Your doctor sets the dose for your product.
    ar: جرعة البالغين المعتادة 250 ملغ كل 6 ساعات أو 500 ملغ كل 12 ساعة. يحدد الطبيب الجرعة حسب المستحضر.
  - type: contraindication
    en: Not for people who are allergic to a macrolide antibiotic, such as erythromycin, clarithromycin or azithromycin.
    ar: لا يناسب من لديه حساسية من مضادات الماكروليد، مثل إريثرومايسين أو كلاريثرومايسين أو أزيثرومايسين.
    allergenCodes: [macrolides]
  - type: contraindication
    en: It can trigger a dangerous heart rhythm and is avoided in people with a long QT interval or a ventricular rhythm disorder. Contact your doctor before taking it.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب، لذا يُتجنب لدى من لديهم إطالة في فترة QT أو اضطراب في النظم البطيني. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [I45.8, I47.2]
  - type: contraindication
    en: Not for use with simvastatin, lovastatin, pimozide, cisapride, terfenadine, astemizole or ergot migraine medicines.
    ar: لا يُستخدم مع سيمفاستاتين أو لوفاستاتين أو بيموزيد أو سيسابريد أو تيرفينادين أو أستيميزول أو أدوية الإرغوت للصداع النصفي.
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
    en: In young babies, it can narrow the stomach outlet. Call the doctor if the baby vomits or is upset during feeds.
    ar: قد يسبب ضيق مخرج المعدة لدى صغار الرضع. اتصل بالطبيب إذا تقيأ الرضيع أو انزعج عند الرضاعة.
  - type: precaution
    en: Temporary hearing loss is more likely with weak kidneys or high doses. Tell your doctor about any change in hearing.
    ar: يزداد احتمال ضعف السمع المؤقت مع ضعف الكلى أو الجرعات العالية. أخبر طبيبك بأي تغير في سمعك.
    conditionCodes: [N18]
  - type: precaution
    en: Older adults are more sensitive to its effect on the heart rhythm. Report palpitations or fainting right away.
    ar: كبار السن أكثر تأثرًا بمفعوله على نظم القلب. أبلغ طبيبك فورًا عن الخفقان أو الإغماء.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Studies in pregnancy are limited, so it is used when clearly needed. Make sure your doctor knows you are pregnant.
    ar: الدراسات أثناء الحمل محدودة، لذا يُستخدم عند الحاجة الواضحة إليه. تأكدي من أن طبيبك يعلم بحملك.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It raises the levels or effects of many medicines, including colchicine, some statins, theophylline and blood thinners. Have your pharmacist check everything you take.
    ar: يرفع مستوى أدوية كثيرة أو يزيد مفعولها، منها كولشيسين وبعض الستاتينات وثيوفيللين ومميعات الدم. اطلب من الصيدلي مراجعة كل ما تتناوله.
  - type: adverseReaction
    en: Common side effects are diarrhea, nausea, vomiting and stomach pain.
    ar: من آثاره الجانبية الشائعة الإسهال والغثيان والقيء وألم البطن.
  - type: labEffect
    en: It can interfere with urine tests for adrenal hormones (catecholamines).
    ar: قد يؤثر في تحليل هرمونات الغدة الكظرية (الكاتيكولامينات) في البول.
  - type: food
    en: It can be taken with food, but is absorbed best on an empty stomach.
    ar: يمكن تناوله مع الطعام، لكن امتصاصه أفضل على معدة فارغة.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, 15 to 30°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - {tradeName: Erythrodar, nameAr: إيريثرودار, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '16-124-85'}
  - {tradeName: Eryc, nameAr: إيريك, strength: '250 mg', doseForm: capsule, route: oral, registerNumber: '2-217-93'}
  - {tradeName: Eromycin, nameAr: إيرومايسين, strength: '200 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '101-186-99'}
  - {tradeName: Omathrocin, nameAr: أوماثروسين, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '19-390-06'}
  - {tradeName: Erythrocin, nameAr: إريثروسين, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
