code: isotretinoin
nameEn: Isotretinoin
nameAr: إيزوتريتينوين
aliases: [13-cis-retinoic acid, أيزوتريتينوين, ايزوترتينوين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for isotretinoin, DailyMed set c2917c3d-3499-48a0-ba53-120cb979195d
sourceVersion: '2026-08-27'
sections:
  - type: indication
    en: Treats severe acne that has not responded to other treatments, from age 12.
    ar: يعالج حب الشباب الشديد الذي لم يستجب للعلاجات الأخرى، من عمر 12 عامًا.
  - type: dosing
    en: The usual dose is 0.5 to 1 mg per kg of body weight a day, in 2 doses, for 15 to 20 weeks. Your specialist sets it.
    ar: الجرعة المعتادة 0.5 إلى 1 ملغ لكل كغ من الوزن يوميًا على جرعتين، لمدة 15 إلى 20 أسبوعًا. يحددها الطبيب المختص.
  - type: contraindication
    en: Even a single dose in pregnancy can cause life-threatening birth defects. Contact your doctor at once, before the next dose, if you may be pregnant.
    ar: حتى الجرعة الواحدة أثناء الحمل قد تسبب تشوهات تهدد حياة الجنين. تواصلي مع طبيبك فورًا وقبل الجرعة التالية إن كان الحمل محتملًا.
    conditionCodes: [Z33]
  - type: contraindication
    en: Not for people who have had an allergic reaction to isotretinoin, vitamin A or a related medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من إيزوتريتينوين أو فيتامين أ أو دواء مشابه.
    allergenCodes: [retinoids]
  - type: contraindication
    en: The capsules usually contain soybean oil and are not for people allergic to their ingredients. Check with a pharmacist before taking them.
    ar: تحتوي الكبسولات عادةً على زيت الصويا، ولا تناسب من لديه حساسية من مكوناتها. راجع الصيدلي قبل تناولها.
    allergenCodes: [soy]
  - type: warning
    en: Pregnancy must be prevented during treatment and for 1 month after. You need reliable contraception and regular pregnancy tests.
    ar: يجب منع الحمل أثناء العلاج ولمدة شهر بعده. تحتاجين إلى وسيلة موثوقة لمنع الحمل واختبارات حمل منتظمة.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: Doctors advise against breastfeeding until at least 8 days after the last dose. Talk to your doctor.
    ar: لا يُنصح بالرضاعة أثناء العلاج ولمدة 8 أيام على الأقل بعده. تحدثي مع طبيبك.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can cause depression, psychosis and, rarely, suicidal thoughts. Get help at once if your mood or behavior changes.
    ar: قد يسبب الاكتئاب والذهان، ونادرًا أفكارًا انتحارية. اطلب المساعدة فورًا إن تغير مزاجك أو سلوكك.
    conditionCodes: [F32, F31, F20, R45.8]
  - type: warning
    en: It can raise pressure inside the skull. Get urgent help for a bad headache with vomiting or vision changes.
    ar: قد يرفع الضغط داخل الجمجمة. اطلب المساعدة فورًا عند صداع شديد مع قيء أو تغير في الرؤية.
    conditionCodes: [G93.2]
  - type: warning
    en: It can inflame the liver, so you need regular liver tests. Tell your doctor about yellow skin or eyes.
    ar: قد يسبب التهاب الكبد، لذا تحتاج إلى فحص وظائفه بانتظام. أخبر طبيبك عند اصفرار الجلد أو العينين.
    conditionCodes: [K76.9]
  - type: warning
    en: It can inflame the pancreas. Get urgent help for severe stomach pain.
    ar: قد يسبب التهاب البنكرياس. اطلب المساعدة فورًا عند ألم شديد في البطن.
    conditionCodes: [K85]
  - type: warning
    en: It has been linked to inflammatory bowel disease. Tell your doctor at once about severe diarrhea or rectal bleeding.
    ar: ارتبط بأمراض الأمعاء الالتهابية. أخبر طبيبك فورًا عند الإسهال الشديد أو النزيف الشرجي.
    conditionCodes: [K50, K51]
  - type: precaution
    en: It may weaken bones, which matters more with osteoporosis or anorexia. Ask your doctor.
    ar: قد يُضعف العظام، ويزداد أثر ذلك مع هشاشة العظام أو فقدان الشهية العصبي. استشر طبيبك.
    conditionCodes: [M81, F50]
  - type: precaution
    en: It can dry the eyes, make contact lenses uncomfortable and reduce night vision. Take care when driving at night.
    ar: قد يسبب جفاف العين وصعوبة تحمّل العدسات اللاصقة وضعف الرؤية الليلية. توخَّ الحذر عند القيادة ليلًا.
    riskFactorTags: [contact-lenses, driving]
  - type: precaution
    en: Avoid long spells in the sun or under tanning lamps during treatment.
    ar: تجنب التعرض الطويل للشمس أو لأجهزة التسمير خلال العلاج.
    riskFactorTags: [sun-exposure]
  - type: precaution
    en: Its safety has not been established in children under 12.
    ar: لم تثبت سلامته للأطفال دون 12 عامًا.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: Do not share it, or give blood during treatment or for 1 month after, since it could reach a pregnant woman.
    ar: لا تعطه لغيرك، ولا تتبرع بالدم أثناء العلاج ولمدة شهر بعده، فقد يصل إلى امرأة حامل.
  - type: interaction
    en: With tetracyclines, such as doxycycline, it can raise pressure inside the skull. Vitamin A supplements add to its side effects.
    ar: قد يرفع الضغط داخل الجمجمة مع التتراسيكلينات مثل دوكسيسيكلين. وتزيد مكملات فيتامين أ آثاره الجانبية.
  - type: adverseReaction
    en: Dry lips, skin and eyes are common. Get urgent help for blisters, peeling skin or hearing changes.
    ar: يشيع معه جفاف الشفتين والجلد والعينين. اطلب المساعدة فورًا عند ظهور فقاعات أو تقشر الجلد أو تغير السمع.
  - type: labEffect
    en: It can sharply raise triglycerides and change blood sugar. You need blood tests before and during treatment.
    ar: قد يرفع الدهون الثلاثية بشدة ويغير سكر الدم. تحتاج إلى تحاليل دم قبل العلاج وخلاله.
    conditionCodes: [E78, E14]
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: Take it with a meal.
    ar: تناوله مع وجبة.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time without doubling it.
    ar: إذا نسيت جرعة فتناول التالية في موعدها من دون مضاعفتها.
  - type: administration
    en: Swallow the capsule whole with a full glass of water.
    ar: ابتلع الكبسولة كاملة مع كوب كامل من الماء.
products:
  - { tradeName: Roaccutane, nameAr: روأكيوتان, strength: '10 mg', doseForm: capsule, route: oral, registerNumber: '86-24-87' }
  - { tradeName: Roaccutane, nameAr: روأكيوتان, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '87-24-87' }
  - { tradeName: Curacne, nameAr: كوراكني, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '2-823-12' }
  - { tradeName: Oratane, nameAr: أوراتين, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '4-684-17' }
  - { tradeName: Xeractan, nameAr: زيراكتان, strength: '20 mg', doseForm: capsule, route: oral, registerNumber: '143-334-11' }
  - { tradeName: Netlook, nameAr: نت لوك, strength: '20 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Netlook, nameAr: نت لوك, strength: '40 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
