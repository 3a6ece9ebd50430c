code: salbutamol
nameEn: Salbutamol
nameAr: سالبوتامول
aliases: [albuterol, albuterol sulfate, salbutamol sulfate, salbutamol sulphate, Salbutamol sulphate 0.5% respirator soln., Medical device for salbutamol capsol, سالبيوتامول, ألبوتيرول]
assessedAdministrationRoutes: [inhaled, oral]
sourceRef: US prescribing information for albuterol sulfate inhalation aerosol, DailyMed set f8a2c4b7-a162-48ab-90b0-350e4da25c66; US prescribing information for albuterol tablets, DailyMed set 81cdae6f-99d7-468b-9ab8-fecb1d42298d
sourceVersion: '2025-12-16'
sections:
  - type: indication
    en: A quick reliever that opens the airways in asthma and similar conditions. It also prevents wheezing brought on by exercise.
    ar: موسع سريع للشعب الهوائية في الربو والحالات المشابهة. ويقي أيضًا من ضيق التنفس الناتج عن الرياضة.
    routes: [inhaled]
  - type: indication
    en: Taken by mouth, it opens the airways and eases wheezing in asthma and similar conditions.
    ar: يؤخذ بالفم لتوسيع الشعب الهوائية وتخفيف الصفير في الربو والحالات المشابهة.
    routes: [oral]
  - type: dosing
    en: With an inhaler, the usual dose from age 4 is 2 puffs every 4 to 6 hours when needed. Your doctor sets the dose, including any nebulizer dose.
    ar: جرعة البخاخ المعتادة من عمر 4 سنوات بختان كل 4 إلى 6 ساعات عند الحاجة. يحدد الطبيب الجرعة، وكذلك جرعة جهاز البخار.
    routes: [inhaled]
  - type: dosing
    en: Adults usually take 2 or 4 mg, 3 or 4 times a day. Children and older adults start lower, as the doctor decides.
    ar: جرعة البالغين المعتادة 2 أو 4 ملغ، 3 أو 4 مرات يوميًا. ويبدأ الأطفال وكبار السن بجرعة أقل يحددها الطبيب.
    routes: [oral]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
    routes: [inhaled, oral]
  - type: warning
    en: Needing it more often, or getting less relief, can mean your asthma is worsening. Get medical help right away, because overuse is dangerous.
    ar: قد تعني زيادة حاجتك إليه أو ضعف مفعوله أن الربو يزداد سوءًا. اطلب المساعدة الطبية فورًا، فالإفراط فيه خطير.
    routes: [inhaled, oral]
  - type: warning
    en: Get emergency help if your breathing gets worse right after a dose, or your face or throat swells.
    ar: اطلب الإسعاف إذا ساء تنفسك بعد الجرعة مباشرة، أو تورم وجهك أو حلقك.
    routes: [inhaled, oral]
  - type: warning
    en: It can speed the heart and change blood pressure, which matters with heart disease or high blood pressure. Report chest pain or palpitations.
    ar: قد يسرّع نبض القلب ويغير ضغط الدم، وهذا مهم لمرضى القلب أو الضغط. أبلغ طبيبك عن ألم الصدر أو الخفقان.
    conditionCodes: [I25, I49, I45.8, I10, I50]
    routes: [inhaled, oral]
  - type: precaution
    en: It needs extra care with an overactive thyroid or a seizure disorder. Make sure your doctor knows.
    ar: يحتاج إلى حذر أكبر مع فرط نشاط الغدة الدرقية أو الصرع. تأكد من أن طبيبك يعلم بحالتك.
    conditionCodes: [E05, G40]
    routes: [inhaled, oral]
  - type: precaution
    en: Large doses can raise blood sugar. Ask your doctor whether to check it more often.
    ar: قد ترفع الجرعات الكبيرة سكر الدم. اسأل طبيبك إن كان عليك قياسه أكثر.
    conditionCodes: [E14]
    routes: [inhaled, oral]
  - type: precaution
    en: In pregnancy it is used when the benefit outweighs the possible risk to the baby. Ask your doctor before changing anything.
    ar: يُستخدم أثناء الحمل إذا فاقت فائدته الخطر المحتمل على الجنين. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
    routes: [inhaled, oral]
  - type: precaution
    en: Very little reaches the blood, but it is not known whether it passes into milk. Tell your doctor you are breastfeeding.
    ar: يصل قدر ضئيل منه إلى الدم، ولا يُعرف إن كان ينتقل إلى الحليب. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
    routes: [inhaled]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
    routes: [oral]
  - type: precaution
    en: The tablets are not established under age 6, and a severe skin reaction has rarely occurred in children. Ask the doctor which form and dose suit your child.
    ar: لم تثبت سلامة الأقراص دون 6 سنوات، وسُجل لدى الأطفال تفاعل جلدي شديد في حالات نادرة. اسأل الطبيب عن الشكل والجرعة المناسبين لطفلك.
    riskFactorTags: [age-under-12]
    routes: [oral]
  - type: interaction
    en: Beta blockers can block its effect. Some diuretics and antidepressants add to its effects on potassium or the heart.
    ar: قد تُبطل حاصرات بيتا مفعوله. وتزيد بعض مدرات البول ومضادات الاكتئاب أثره على البوتاسيوم أو القلب.
    routes: [inhaled, oral]
  - type: adverseReaction
    en: Common side effects are shakiness, nervousness and a fast heartbeat.
    ar: من آثاره الجانبية الشائعة الرعشة والتوتر وتسارع النبض.
    routes: [inhaled, oral]
  - type: labEffect
    en: It can lower blood potassium for a short time. Tell your doctor if yours is already low.
    ar: قد يخفض البوتاسيوم في الدم مؤقتًا. أخبر طبيبك إن كان منخفضًا لديك أصلًا.
    conditionCodes: [E87.6]
    routes: [inhaled, oral]
  - type: administration
    en: Shake a spray inhaler before use, and wash and dry its mouthpiece weekly. Test-spray it when new or unused for 2 weeks.
    ar: رُجّ البخاخ قبل الاستخدام، واغسل قطعة الفم وجففها أسبوعيًا. أطلق بخات تجريبية في الهواء إن كان جديدًا أو لم يُستخدم منذ أسبوعين.
    routes: [inhaled]
  - type: storage
    en: Store at 15 to 25°C. Keep the canister away from heat, and never puncture it.
    ar: يُحفظ بين 15 و25 درجة مئوية. أبعد العبوة عن الحرارة ولا تثقبها.
    routes: [inhaled]
  - type: storage
    en: Keep tablets at 20 to 25°C, away from light. For syrup, follow the pack.
    ar: تُحفظ الأقراص بين 20 و25 درجة مئوية بعيدًا عن الضوء. وللشراب اتبع تعليمات العبوة.
    routes: [oral]
products:
  - {tradeName: Ventolin, nameAr: فنتولين, strength: '100 mcg/dose', doseForm: inhaler, route: inhaled, registerNumber: '32-276-97'}
  - {tradeName: Ventolin Diskus, nameAr: فنتولين ديسكس, strength: '200 mcg/dose', doseForm: inhaler, route: inhaled, registerNumber: '6-413-04'}
  - {tradeName: Ventolin Respirator Solution, nameAr: فنتولين محلول استنشاق, strength: '0.5%', doseForm: liquid, route: inhaled, registerNumber: '34-276-97'}
  - {tradeName: Vental, nameAr: فنتال, strength: '100 mcg/dose', doseForm: inhaler, route: inhaled, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Farcolin Respirator Solution, nameAr: فاركولين محلول استنشاق, strength: '0.5%', doseForm: liquid, route: inhaled, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Ventolin, nameAr: فنتولين, strength: '2 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '1709200158'}
  - {tradeName: Butalin, nameAr: بيوتالين, strength: '2 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '47-186-91'}
  - {tradeName: Butalin, nameAr: بيوتالين, strength: '4 mg', doseForm: tablet, route: oral, registerNumber: '49-186-91'}
  - {tradeName: Asmadil, nameAr: أزماديل, strength: '2 mg', doseForm: tablet, route: oral, registerNumber: '69-119-90'}
