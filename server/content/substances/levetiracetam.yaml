code: levetiracetam
nameEn: Levetiracetam
nameAr: ليفيتيراسيتام
aliases: [ليفيتراسيتام, ليفتيراسيتام]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for levetiracetam, DailyMed set 3ca9df05-a506-4ec8-a4fe-320f1219ab21; US prescribing information for levetiracetam tablets (Medication Guide), DailyMed set 1f3c04d9-cccb-06a3-a0f3-f7c9228ee743
sourceVersion: '2026-11-23'
sections:
  - type: indication
    en: Treats partial seizures, and is added to other medicines for myoclonic and generalized tonic-clonic seizures.
    ar: يعالج نوبات الصرع الجزئية، ويُضاف إلى أدوية أخرى لعلاج النوبات الرمعية العضلية والنوبات التوترية الرمعية المعممة.
  - type: dosing
    en: Adults usually start at 500 mg twice a day, up to 3000 mg a day. Your doctor decides the dose, by weight for children.
    ar: يبدأ البالغون عادة بجرعة 500 ملغ مرتين يوميًا، وبحد أقصى 3000 ملغ يوميًا. يحدد طبيبك الجرعة، وتُحسب للأطفال بحسب الوزن.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: warning
    en: Like other seizure medicines, it can cause or worsen depression and suicidal thoughts in a small number of people. Get urgent help if you think of harming yourself.
    ar: قد يسبب الاكتئاب والأفكار الانتحارية أو يزيدها لدى قلة من المرضى، كغيره من أدوية الصرع. اطلب المساعدة فورًا إذا فكرت في إيذاء نفسك.
    conditionCodes: [F32, R45.8]
  - type: warning
    en: Stopping suddenly can bring on seizures, which may be prolonged. Ask your doctor before any change.
    ar: قد يؤدي التوقف المفاجئ إلى نوبات تشنج قد تطول. استشر طبيبك قبل أي تغيير.
  - type: warning
    en: It can rarely cause a severe skin or allergic reaction. Get urgent help for a rash with fever, blisters, mouth sores, or swelling of the face or throat.
    ar: قد يسبب نادرًا تفاعلًا جلديًا أو تحسسيًا شديدًا. اطلب المساعدة فورًا عند ظهور طفح مع حمى، أو فقاعات جلدية، أو تقرحات في الفم، أو تورم في الوجه أو الحلق.
  - type: warning
    en: It can cause irritability, aggression and, less often, psychosis. Tell your doctor promptly about changes in mood, thinking or behavior.
    ar: قد يسبب العصبية والعدوانية، والذهان في حالات أقل. أخبر طبيبك سريعًا بأي تغير في المزاج أو التفكير أو السلوك.
    conditionCodes: [F20]
  - type: precaution
    en: It passes into breast milk. Ask your doctor about the benefits and risks of breastfeeding during treatment.
    ar: ينتقل إلى حليب الأم. اسألي طبيبك عن فوائد الرضاعة ومخاطرها أثناء العلاج.
    conditionCodes: [Z39.1]
  - type: precaution
    en: The kidneys remove it from the body, so it can build up when they work less well. Your doctor may need to adjust the dose.
    ar: يتخلص الجسم منه عن طريق الكلى، لذا قد يتراكم عند ضعف وظائفها. قد يحتاج طبيبك إلى تعديل الجرعة.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Studies have not shown more birth defects, but its level can fall during pregnancy and seizures may return. Ask your doctor for closer follow-up.
    ar: لم تُظهر الدراسات زيادة في العيوب الخلقية، لكن مستواه قد ينخفض أثناء الحمل فتعود النوبات. اطلبي من طبيبك متابعة أدق.
    conditionCodes: [Z33]
  - type: precaution
    en: It can cause poor coordination and unsteady walking. Tell your doctor if you feel likely to fall.
    ar: قد يسبب ضعف التناسق الحركي وعدم ثبات المشي. أخبر طبيبك إذا شعرت بأنك عرضة للسقوط.
    riskFactorTags: [fall-risk]
  - type: precaution
    en: It can raise blood pressure in children under 4, so the doctor may check it.
    ar: قد يرفع ضغط الدم لدى الأطفال دون سن 4، لذا قد يتابعه الطبيب.
  - type: interaction
    en: It is unlikely to change the levels of other medicines. Still tell your doctor and pharmacist about everything you take.
    ar: من غير المرجح أن يغير مستويات الأدوية الأخرى. ومع ذلك أخبر طبيبك والصيدلي بكل ما تتناوله.
  - type: adverseReaction
    en: Common effects are sleepiness, weakness, dizziness and infections.
    ar: من آثاره الشائعة النعاس والوهن والدوخة والعدوى.
  - type: labEffect
    en: It can lower blood cell counts. Tell your doctor about fever, repeated infections or unusual weakness.
    ar: قد يخفض أعداد خلايا الدم. أخبر طبيبك عند الحمى أو تكرار العدوى أو الضعف غير المعتاد.
    conditionCodes: [D70]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Swallow tablets whole. Measure the liquid with a dosing syringe or cup, not a kitchen spoon.
    ar: ابتلع الأقراص كاملة. وقِس الشراب بمحقنة أو كوب مدرّج، لا بملعقة الطعام.
  - type: storage
    en: Keep at room temperature, 15 to 30°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 15 و30 درجة مئوية.
  - type: missedDose
    en: Take a missed dose when you remember; if the next one is almost due, take only that one at its usual time. Never take two doses together.
    ar: تناول الجرعة الفائتة عندما تتذكرها، وإذا اقترب موعد التالية فاكتفِ بها في وقتها المعتاد. لا تتناول جرعتين معًا.
products:
  - { tradeName: Keppra, nameAr: كيبرا, strength: '250 mg', doseForm: tablet, route: oral, registerNumber: '130-276-17' }
  - { tradeName: Keppra, nameAr: كيبرا, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '132-276-17' }
  - { tradeName: Keppra, nameAr: كيبرا, strength: '1000 mg', doseForm: tablet, route: oral, registerNumber: '134-276-17' }
  - { tradeName: Keppra, nameAr: كيبرا, strength: '100 mg/ml', doseForm: liquid, route: oral, registerNumber: '136-276-17' }
  - { tradeName: Epitam, nameAr: إبيتام, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '2010211205' }
  - { tradeName: Tiratam, nameAr: تيراتام, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tiratam, nameAr: تيراتام, strength: '1000 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
