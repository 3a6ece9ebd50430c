code: salbutamol
nameEn: Salbutamol
nameAr: سالبوتامول
aliases: [albuterol, albuterol sulfate, salbutamol sulfate, salbutamol sulphate, سالبيوتامول, ألبوتيرول]
assessedAdministrationRoutes: [inhaled]
sourceRef: US prescribing information for albuterol sulfate inhalation aerosol, DailyMed set f8a2c4b7-a162-48ab-90b0-350e4da25c66
sourceVersion: '2025-12-16'
sections:
  - type: indication
    en: A quick reliever that opens the airways in asthma and similar conditions. It also prevents wheezing brought on by exercise.
    ar: موسع سريع للشعب الهوائية في الربو والحالات المشابهة. ويقي أيضًا من ضيق التنفس الناتج عن الرياضة.
    routes: [inhaled]
  - type: dosing
    en: With an inhaler, the usual dose from age 4 is 2 puffs every 4 to 6 hours when needed. Your doctor sets the dose, including any nebulizer dose.
    ar: جرعة البخاخ المعتادة من عمر 4 سنوات بختان كل 4 إلى 6 ساعات عند الحاجة. يحدد الطبيب الجرعة، وكذلك جرعة جهاز البخار.
    routes: [inhaled]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
    routes: [inhaled]
  - type: warning
    en: Needing it more often, or getting less relief, can mean your asthma is worsening. Get medical help right away, because overuse is dangerous.
    ar: قد تعني زيادة حاجتك إليه أو ضعف مفعوله أن الربو يزداد سوءًا. اطلب المساعدة الطبية فورًا، فالإفراط فيه خطير.
    routes: [inhaled]
  - type: warning
    en: Get emergency help if your breathing gets worse right after a dose, or your face or throat swells.
    ar: اطلب الإسعاف إذا ساء تنفسك بعد الجرعة مباشرة، أو تورم وجهك أو حلقك.
    routes: [inhaled]
  - type: warning
    en: It can speed the heart and change blood pressure, which matters with heart disease or high blood pressure. Report chest pain or palpitations.
    ar: قد يسرّع نبض القلب ويغير ضغط الدم، وهذا مهم لمرضى القلب أو الضغط. أبلغ طبيبك عن ألم الصدر أو الخفقان.
    conditionCodes: [I25, I49, I45.8, I10, I50]
    routes: [inhaled]
  - type: precaution
    en: It needs extra care with an overactive thyroid or a seizure disorder. Make sure your doctor knows.
    ar: يحتاج إلى حذر أكبر مع فرط نشاط الغدة الدرقية أو الصرع. تأكد من أن طبيبك يعلم بحالتك.
    conditionCodes: [E05, G40]
    routes: [inhaled]
  - type: precaution
    en: Large doses can raise blood sugar. Ask your doctor whether to check it more often.
    ar: قد ترفع الجرعات الكبيرة سكر الدم. اسأل طبيبك إن كان عليك قياسه أكثر.
    conditionCodes: [E14]
    routes: [inhaled]
  - type: precaution
    en: In pregnancy it is used when the benefit outweighs the possible risk to the baby. Ask your doctor before changing anything.
    ar: يُستخدم أثناء الحمل إذا فاقت فائدته الخطر المحتمل على الجنين. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
    routes: [inhaled]
  - type: precaution
    en: Very little reaches the blood, but it is not known whether it passes into milk. Tell your doctor you are breastfeeding.
    ar: يصل قدر ضئيل منه إلى الدم، ولا يُعرف إن كان ينتقل إلى الحليب. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
    routes: [inhaled]
  - type: interaction
    en: Beta blockers can block its effect. Some diuretics and antidepressants add to its effects on potassium or the heart.
    ar: قد تُبطل حاصرات بيتا مفعوله. وتزيد بعض مدرات البول ومضادات الاكتئاب أثره على البوتاسيوم أو القلب.
    routes: [inhaled]
  - type: adverseReaction
    en: Common side effects are shakiness, nervousness and a fast heartbeat.
    ar: من آثاره الجانبية الشائعة الرعشة والتوتر وتسارع النبض.
    routes: [inhaled]
  - type: labEffect
    en: It can lower blood potassium for a short time. Tell your doctor if yours is already low.
    ar: قد يخفض البوتاسيوم في الدم مؤقتًا. أخبر طبيبك إن كان منخفضًا لديك أصلًا.
    conditionCodes: [E87.6]
    routes: [inhaled]
  - type: administration
    en: Shake a spray inhaler before use, and wash and dry its mouthpiece weekly. Test-spray it when new or unused for 2 weeks.
    ar: رُجّ البخاخ قبل الاستخدام، واغسل قطعة الفم وجففها أسبوعيًا. أطلق بخات تجريبية في الهواء إن كان جديدًا أو لم يُستخدم منذ أسبوعين.
    routes: [inhaled]
  - type: storage
    en: Store at 15 to 25°C. Keep the canister away from heat, and never puncture it.
    ar: يُحفظ بين 15 و25 درجة مئوية. أبعد العبوة عن الحرارة ولا تثقبها.
    routes: [inhaled]
products:
  - {tradeName: Ventolin, nameAr: فنتولين, strength: '100 mcg/dose', doseForm: inhaler, route: inhaled, registerNumber: '32-276-97'}
  - {tradeName: Ventolin Diskus, nameAr: فنتولين ديسكس, strength: '200 mcg/dose', doseForm: inhaler, route: inhaled, registerNumber: '6-413-04'}
  - {tradeName: Ventolin Respirator Solution, nameAr: فنتولين محلول استنشاق, strength: '0.5%', doseForm: liquid, route: inhaled, registerNumber: '34-276-97'}
  - {tradeName: Vental, nameAr: فنتال, strength: '100 mcg/dose', doseForm: inhaler, route: inhaled, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Farcolin Respirator Solution, nameAr: فاركولين محلول استنشاق, strength: '0.5%', doseForm: liquid, route: inhaled, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
