code: loratadine
nameEn: Loratadine
nameAr: لوراتادين
aliases: [لوراتيدين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for loratadine, DailyMed set 0038bc38-c205-4d8d-ab78-1abbcd76829e; Clara (loratadine) leaflet text, wasfapharmacy.sa; Loratadina Pensa package leaflet (Spain; excerpt); Lorastine leaflet text, pilula.co.il
sourceVersion: 'undated'
sections:
  - type: indication
    en: An antihistamine for sneezing, runny nose and itchy eyes from allergies, and for hives.
    ar: مضاد للهيستامين يخفف العطاس وسيلان الأنف وحكة العينين الناتجة عن الحساسية، ويعالج الشرى (الأرتيكاريا).
  - type: dosing
    en: Adults usually take 10 mg once a day. Ask a doctor or pharmacist about children under 6 years or 30 kg.
    ar: جرعة البالغين المعتادة 10 ملغ مرة يوميًا. اسأل الطبيب أو الصيدلي عن جرعة الأطفال دون 6 سنوات أو 30 كغ.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: warning
    en: The body turns it into desloratadine, so an allergy to one may apply to the other. Contact your doctor or pharmacist before taking it.
    ar: يحوّله الجسم إلى ديسلوراتادين، فقد تمتد الحساسية من أحدهما إلى الآخر. تواصل مع الطبيب أو الصيدلي قبل تناوله.
    allergenCodes: [desloratadine]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: precaution
    en: It can build up when the kidneys are weak. Ask your doctor whether the dose suits your kidney function.
    ar: قد يتراكم في الجسم عند ضعف الكلى. اسأل طبيبك إن كانت الجرعة تناسب وظائف كليتيك.
    conditionCodes: [N18, N17]
  - type: precaution
    en: The body may clear it more slowly in liver disease. Ask your doctor whether the dose suits you.
    ar: قد يتخلص الجسم منه ببطء عند وجود مرض في الكبد. اسأل طبيبك إن كانت الجرعة تناسبك.
    conditionCodes: [K76.9]
  - type: precaution
    en: If you are pregnant or breastfeeding, check with your doctor or pharmacist before taking it.
    ar: إن كنتِ حاملًا أو مرضعًا فاستشيري الطبيب أو الصيدلي قبل تناوله.
    conditionCodes: [Z33, Z39.1]
  - type: precaution
    en: Taking more than directed can make you drowsy.
    ar: قد يسبب تجاوز الجرعة الموصى بها النعاس.
  - type: interaction
    en: Tell your pharmacist if you take ketoconazole, erythromycin or cimetidine.
    ar: أخبر الصيدلي إن كنت تتناول كيتوكونازول أو إريثرومايسين أو سيميتيدين.
  - type: adverseReaction
    en: Side effects include headache, drowsiness, increased appetite and trouble sleeping.
    ar: من آثاره الجانبية الصداع والنعاس وزيادة الشهية والأرق.
  - type: labEffect
    en: It can hide the result of an allergy skin test. Tell the clinic several days before the test.
    ar: قد يخفي نتيجة اختبار حساسية الجلد. أخبر العيادة قبل الاختبار بعدة أيام.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take a missed dose when you remember, but no more than one dose in 24 hours.
    ar: تناول الجرعة المنسية عند تذكرها، على ألا تتجاوز جرعة واحدة خلال 24 ساعة.
  - type: storage
    en: Store it as the pack directs, out of the reach of children.
    ar: يُحفظ حسب التعليمات المكتوبة على العبوة، بعيدًا عن متناول الأطفال.
products:
  - {tradeName: Claritine, nameAr: كلاريتين, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '51-212-97'}
  - {tradeName: Claritine, nameAr: كلاريتين, strength: '5 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '55-212-97'}
  - {tradeName: Lorine, nameAr: لورين, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '65-212-97'}
  - {tradeName: Clara, nameAr: كلارا, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '47-368-03'}
  - {tradeName: Clarinase, nameAr: كلارينيز, strength: '5 mg/120 mg', doseForm: tablet, route: oral, substances: [loratadine, pseudoephedrine], registerNumber: '4-949-16'}
  - {tradeName: Mosedin, nameAr: موسيدين, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
