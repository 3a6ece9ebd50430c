code: famotidine
nameEn: Famotidine
nameAr: فاموتيدين
aliases: [فاموتدين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for famotidine, DailyMed set a06502d9-7903-4f37-833e-e5763d502def
sourceVersion: '2024-06-01'
sections:
  - type: indication
    en: Reduces stomach acid to treat reflux and ulcers of the stomach and duodenum.
    ar: يقلل حمض المعدة لعلاج الارتجاع وقرحة المعدة والاثني عشر.
  - type: dosing
    en: Usually 20 mg twice a day or 40 mg once a day. Your doctor decides the dose and duration.
    ar: الجرعة المعتادة 20 ملغ مرتين يوميًا أو 40 ملغ مرة يوميًا. يحدد طبيبك الجرعة والمدة.
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to famotidine or another H2 blocker, such as ranitidine.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من فاموتيدين أو من حاصر آخر لمستقبلات الهيستامين 2، مثل رانيتيدين.
    allergenCodes: [h2-blockers]
  - type: warning
    en: With moderate or severe kidney disease it builds up and can cause confusion or heart rhythm changes. Your doctor may lower the dose.
    ar: مع مرض الكلى المتوسط أو الشديد يتراكم وقد يسبب التشوش أو تغيرًا في نظم القلب. قد يخفض طبيبك الجرعة.
    conditionCodes: [N18, N17]
  - type: warning
    en: It can cause confusion, agitation or hallucinations in older adults. Contact a doctor promptly if these appear.
    ar: قد يسبب التشوش أو الهياج أو الهلوسة لدى كبار السن. تواصل مع الطبيب سريعًا عند ظهورها.
    riskFactorTags: [age-65-plus]
  - type: warning
    en: Relief of symptoms does not rule out a serious stomach problem. See your doctor if symptoms persist or soon return.
    ar: تحسن الأعراض لا ينفي وجود مشكلة خطيرة في المعدة. راجع طبيبك إذا استمرت الأعراض أو عادت سريعًا.
  - type: precaution
    en: QT prolongation has been reported, mainly with weak kidneys. Tell your doctor about your heart rhythm condition.
    ar: أُبلغ عن إطالة فترة QT معه، خاصة مع ضعف الكلى. أخبر طبيبك باضطراب نظم القلب لديك.
    conditionCodes: [I45.8]
  - type: precaution
    en: Little is known about its use in pregnancy. Ask your doctor whether it suits you.
    ar: المعلومات عن استخدامه في الحمل قليلة. اسألي طبيبك إن كان يناسبك.
    conditionCodes: [Z33]
  - type: precaution
    en: The tablets are too strong for children under 40 kg. Ask the child's doctor about a suitable form.
    ar: جرعة الأقراص كبيرة على الأطفال دون 40 كغ. اسأل طبيب الطفل عن شكل دوائي مناسب.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: It can pass into breast milk, and little is known about its effect on the baby. Ask your doctor if you are breastfeeding.
    ar: قد ينتقل إلى حليب الأم، والمعلومات عن أثره في الرضيع قليلة. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It lowers the absorption of medicines that need stomach acid, such as itraconazole and some HIV and cancer medicines. It may raise tizanidine levels.
    ar: يقلل امتصاص الأدوية التي تحتاج إلى حمض المعدة، مثل إيتراكونازول وبعض أدوية فيروس نقص المناعة والسرطان. وقد يرفع مستوى تيزانيدين.
  - type: adverseReaction
    en: Headache, dizziness and constipation are the most common side effects.
    ar: أكثر آثاره شيوعًا الصداع والدوخة والإمساك.
  - type: storage
    en: Keep at about 25°C in a closed container, away from light.
    ar: يُحفظ في حرارة نحو 25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Take a once-daily dose at bedtime, or twice-daily doses in the morning and at bedtime.
    ar: تؤخذ الجرعة اليومية الواحدة قبل النوم، والجرعتان صباحًا وقبل النوم.
products:
  - { tradeName: Famodar, nameAr: فامودار, strength: '20 mg', doseForm: tablet, route: oral, registerNumber: '3006210836' }
  - { tradeName: Famodar, nameAr: فامودار, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '3006210835' }
  - { tradeName: Antodine, nameAr: أنتودين, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Antodine, nameAr: أنتودين, strength: '40 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
