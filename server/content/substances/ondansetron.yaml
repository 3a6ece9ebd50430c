code: ondansetron
nameEn: Ondansetron
nameAr: أوندانسيترون
aliases: [ondansetron hydrochloride, ondansetron HCl, ondansetron hydrochloride dihydrate, أوندانسترون]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for ondansetron, DailyMed set 162f2088-9fb1-47e7-b88c-45104be7e7bb; US label for Zofran injection; US label for Zofran oral forms
sourceVersion: '2025-06-30'
sections:
  - type: indication
    en: Prevents nausea and vomiting caused by chemotherapy, radiotherapy or surgery.
    ar: يقي من الغثيان والقيء الناتجين عن العلاج الكيميائي أو الإشعاعي أو الجراحة.
  - type: dosing
    en: Often 8 mg, 2 or 3 times a day, or a single dose of 16 to 24 mg before surgery or chemotherapy. Your doctor decides the dose.
    ar: غالبًا 8 ملغ مرتين أو 3 مرات يوميًا، أو جرعة واحدة من 16 إلى 24 ملغ قبل الجراحة أو العلاج الكيميائي. يحدد طبيبك الجرعة.
    routes: [oral]
  - type: dosing
    en: Usually 4 mg around surgery. With chemotherapy the doctor sets it by weight, up to 16 mg a dose.
    ar: عادةً 4 ملغ وقت الجراحة. ومع العلاج الكيميائي يحددها الطبيب بحسب الوزن، حتى 16 ملغ للجرعة.
    routes: [injection]
  - type: contraindication
    en: Not for people who are allergic to ondansetron.
    ar: لا يناسب من لديه حساسية من أوندانسيترون.
    allergenCodes: [ondansetron]
  - type: contraindication
    en: Must not be combined with apomorphine, because blood pressure can fall enough to cause fainting.
    ar: لا يجوز الجمع بينه وبين أبومورفين، لأن الضغط قد يهبط حتى فقدان الوعي.
  - type: warning
    en: People allergic to a related anti-nausea medicine, such as granisetron, can react to it too. Ask your doctor before taking it.
    ar: من لديه حساسية من مضاد قيء من مجموعته، مثل جرانيسيترون، قد يتحسس منه أيضًا. استشر طبيبك قبل تناوله.
    allergenCodes: [setrons]
  - type: warning
    en: It can cause a dangerous heart rhythm and is avoided in inherited long QT syndrome. Contact your doctor before taking it if you or a relative has long QT.
    ar: قد يسبب اضطرابًا خطيرًا في نظم القلب، ويُتجنب في متلازمة QT الطويلة الوراثية. تواصل مع طبيبك قبل تناوله إذا كانت لديك أو لدى أحد أقاربك.
    conditionCodes: [I45.8]
    riskFactorTags: [family-long-qt]
  - type: warning
    en: A dangerous heart rhythm is more likely with heart failure, rhythm problems, or low potassium or magnesium. Your doctor may want an ECG.
    ar: يزداد احتمال اضطراب النظم الخطير مع قصور القلب أو مشكلات النبض أو نقص البوتاسيوم أو المغنيسيوم. قد يطلب طبيبك تخطيطًا للقلب.
    conditionCodes: [I50, R00.1, I44, I49.5, I47.2, E87.6, E83.4]
  - type: warning
    en: It has reduced blood flow to the heart in some people, mostly when given into a vein. Get urgent help for chest pain.
    ar: سبب نقص تروية القلب لدى بعض الناس، غالبًا عند إعطائه في الوريد. اطلب المساعدة فورًا عند ألم الصدر.
    conditionCodes: [I25]
  - type: warning
    en: It can hide the signs of a blocked bowel. Get urgent advice for a swollen belly or if you cannot pass stool or gas.
    ar: قد يخفي علامات انسداد الأمعاء. اطلب المشورة فورًا عند انتفاخ البطن أو احتباس البراز والغازات.
    conditionCodes: [K56]
  - type: precaution
    en: Severe liver disease slows its removal, and the limit is then 8 mg a day. Ask your doctor whether your dose suits you.
    ar: مرض الكبد الشديد يبطئ التخلص منه، ويكون الحد حينها 8 ملغ يوميًا. اسأل طبيبك إن كانت جرعتك مناسبة.
    conditionCodes: [K76.9]
  - type: precaution
    en: Tablets that melt in the mouth can contain phenylalanine. Ask your pharmacist to check yours.
    ar: الأقراص التي تذوب في الفم قد تحتوي على فينيل ألانين. اطلب من الصيدلي التحقق من نوعك.
    conditionCodes: [E70.0]
    routes: [oral]
  - type: precaution
    en: Studies disagree on whether it raises the risk of birth defects. Ask your doctor before using it in pregnancy.
    ar: اختلفت الدراسات في ما إذا كان يزيد خطر تشوهات الأجنة. استشيري طبيبك قبل استخدامه في الحمل.
    conditionCodes: [Z33]
  - type: precaution
    en: Little reaches a breastfed baby at low doses. Ask your doctor about higher or repeated doses.
    ar: لا يصل منه إلى الرضيع إلا القليل بالجرعات المنخفضة. استشيري طبيبك بشأن الجرعات الأعلى أو المتكررة.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Medicines that affect heart rhythm add to that risk. With antidepressants or tramadol it can cause serotonin syndrome; get urgent help for agitation, fever and twitching.
    ar: الأدوية المؤثرة في نظم القلب تزيد خطر اضطرابه. ومع مضادات الاكتئاب أو ترامادول قد يسبب متلازمة السيروتونين، فاطلب المساعدة فورًا عند الهياج والحمى وارتعاش العضلات.
  - type: adverseReaction
    en: Headache, tiredness, constipation and diarrhea are the most common side effects.
    ar: أكثر آثاره شيوعًا الصداع والتعب والإمساك والإسهال.
  - type: storage
    en: Keep tablets at 20 to 25°C, away from light.
    ar: تُحفظ الأقراص بين 20 و25 درجة مئوية بعيدًا عن الضوء.
    routes: [oral]
  - type: storage
    en: Keep at 2 to 30°C, away from light.
    ar: يُحفظ بين 2 و30 درجة مئوية بعيدًا عن الضوء.
    routes: [injection]
  - type: administration
    en: The first dose is usually taken 30 minutes before chemotherapy, or 1 hour before anesthesia.
    ar: تؤخذ الجرعة الأولى عادةً قبل العلاج الكيميائي بنصف ساعة، أو قبل التخدير بساعة.
    routes: [oral]
  - type: administration
    en: A health professional gives it into a vein or muscle.
    ar: يعطيه ممارس صحي في الوريد أو العضل.
    routes: [injection]
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
    routes: [oral]
products:
  - { tradeName: Zofran, nameAr: زوفران, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '10-665-17' }
  - { tradeName: Zofran, nameAr: زوفران, strength: '8 mg', doseForm: tablet, route: oral, registerNumber: '16-665-17' }
  - { tradeName: Zofran Melt, nameAr: زوفران ميلت, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '14-665-17' }
  - { tradeName: Zofran, nameAr: زوفران, strength: '2 mg/mL', doseForm: injection, route: injection, registerNumber: '12-665-17' }
  - { tradeName: Zemitron, nameAr: زيمترون, strength: '8 mg', doseForm: tablet, route: oral, registerNumber: '19-347-07' }
  - { tradeName: Danset, nameAr: دانسيت, strength: '4 mg/2 mL', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Emerest, nameAr: إميرست, strength: '4 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
