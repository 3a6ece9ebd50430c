code: rifampicin
nameEn: Rifampicin
nameAr: ريفامبيسين
aliases: [rifampin, ريفامبين]
assessedAdministrationRoutes: [oral]
washoutDays: 28
sourceRef: US prescribing information for Rifadin (rifampin) capsules and injection, DailyMed set 036ab68e-5085-4edc-bd83-784b43d64eab
sourceVersion: '2026-05-27'
sections:
  - type: indication
    en: Treats tuberculosis together with other medicines, and clears meningitis bacteria from people who carry them.
    ar: يعالج السل (الدرن) مع أدوية أخرى، ويقضي على بكتيريا التهاب السحايا لدى حامليها.
  - type: dosing
    en: For tuberculosis, adults usually take 10 mg per kg once a day, up to 600 mg. Your doctor sets the dose.
    ar: جرعة البالغين المعتادة للسل 10 ملغ لكل كغ مرة يوميًا، بحد أقصى 600 ملغ. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who are allergic to rifampicin or another rifamycin antibiotic.
    ar: لا يناسب من لديه حساسية من ريفامبيسين أو من مضاد آخر من الريفامايسينات.
    allergenCodes: [rifamycins]
  - type: contraindication
    en: Not for use with praziquantel, lurasidone or several HIV medicines.
    ar: لا يُستخدم مع برازيكوانتيل أو لوراسيدون أو عدد من أدوية فيروس نقص المناعة.
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: warning
    en: Alcohol adds to the risk of liver damage, so avoid it during treatment.
    ar: يزيد الكحول خطر تضرر الكبد، فتجنبه أثناء العلاج.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can make porphyria flare up. Ask your doctor before taking it.
    ar: قد يثير نوبات البورفيريا. استشر طبيبك قبل تناوله.
    conditionCodes: [E80.2]
  - type: warning
    en: It can interfere with clotting and cause bleeding. Report unusual bruising or bleeding right away.
    ar: قد يعيق تخثر الدم ويسبب النزيف. أبلغ طبيبك فورًا عن أي كدمات أو نزيف غير معتاد.
    conditionCodes: [D68.9]
  - type: warning
    en: Get urgent help if you have trouble breathing, swelling of the face or throat, or a rash with blisters, peeling or fever.
    ar: اطلب المساعدة الطبية فورًا عند صعوبة التنفس، أو تورم الوجه أو الحلق، أو ظهور طفح مصحوب بفقاعات أو تقشر أو حمى.
  - type: warning
    en: Contact your doctor right away about a flu-like illness, or a new or worsening cough or breathlessness.
    ar: اتصل بطبيبك فورًا عند ظهور أعراض تشبه الإنفلونزا، أو سعال أو ضيق تنفس جديد أو متزايد.
  - type: precaution
    en: It can make diabetes harder to control. Ask your doctor how often to check your sugar.
    ar: قد يصعّب ضبط السكري. اسأل طبيبك كم مرة تقيس السكر.
    conditionCodes: [E14]
  - type: precaution
    en: It speeds the breakdown of adrenal and thyroid hormones. Tell your doctor if either gland is underactive.
    ar: يسرّع تكسير هرمونات الغدتين الكظرية والدرقية. أخبر طبيبك إن كان لديك قصور في إحداهما.
    conditionCodes: [E27.1, E03]
  - type: precaution
    en: In the last weeks of pregnancy it can lead to bleeding in mother and baby after birth. Make sure your doctor knows, as vitamin K may be needed.
    ar: قد يؤدي استخدامه في أسابيع الحمل الأخيرة إلى نزيف للأم والمولود بعد الولادة. أخبري طبيبك، فقد يلزم فيتامين ك.
    conditionCodes: [Z33]
  - type: precaution
    en: Its benefits and risks need weighing while you breastfeed. Ask your doctor before changing anything.
    ar: تلزم الموازنة بين فائدته وخطره أثناء الرضاعة. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make hormonal birth control fail. Ask your doctor about another method.
    ar: قد يُفقد وسائل منع الحمل الهرمونية فعاليتها. اسألي طبيبك عن وسيلة أخرى.
    riskFactorTags: [can-become-pregnant]
  - type: precaution
    en: It colors tears and can permanently stain soft contact lenses.
    ar: يلوّن الدموع وقد يصبغ العدسات اللاصقة اللينة بشكل دائم.
    riskFactorTags: [contact-lenses]
  - type: interaction
    en: It weakens a great many medicines, including warfarin and birth control pills. Check with your doctor or pharmacist before taking anything else.
    ar: يُضعف مفعول أدوية كثيرة جدًا، منها وارفارين وحبوب منع الحمل. راجع الطبيب أو الصيدلي قبل تناول أي دواء آخر.
  - type: adverseReaction
    en: It turns urine, sweat and tears orange or red, and can stain teeth. Heartburn, nausea and diarrhea can occur.
    ar: يلوّن البول والعرق والدموع بالبرتقالي أو الأحمر، وقد يصبغ الأسنان. وقد يسبب حرقة المعدة والغثيان والإسهال.
  - type: labEffect
    en: It can make a urine screen wrongly show opiates, and can affect folate and vitamin B12 tests.
    ar: قد يجعل فحص البول يُظهر أفيونات على خلاف الحقيقة، وقد يؤثر في تحليلي الفولات وفيتامين ب12.
  - type: food
    en: Take it on an empty stomach, an hour ahead of eating or 2 hours afterward, with a full glass of water.
    ar: تناوله على معدة فارغة، قبل الطعام بساعة أو بعده بساعتين، مع كوب كامل من الماء.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Gaps in treatment can lead to resistance or, rarely, a kidney reaction on restarting. Call your doctor if you miss doses.
    ar: قد يؤدي انقطاع العلاج إلى مقاومة البكتيريا، أو نادرًا إلى تفاعل في الكلى عند استئنافه. اتصل بطبيبك إذا فاتتك جرعات.
  - type: storage
    en: Store at room temperature, 15 to 30°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - {tradeName: Rifadin, nameAr: ريفادين, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '11-61-83'}
  - {tradeName: Rifadin, nameAr: ريفادين, strength: '150 mg', doseForm: capsule, route: oral, registerNumber: '10-61-83'}
  - {tradeName: Rimactane, nameAr: ريماكتان, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '55-116-00'}
  - {tradeName: Rifacin, nameAr: ريفاسين, strength: '300 mg', doseForm: capsule, route: oral, registerNumber: '34-277-98'}
  - {tradeName: Rifinah, nameAr: ريفيناه, strength: '300 mg', doseForm: tablet, route: oral, substances: [rifampicin, isoniazid], registerNumber: '2-5124-18'}
  - {tradeName: Rimactazide, nameAr: ريماكتازيد, strength: '300 mg', doseForm: tablet, route: oral, substances: [rifampicin, isoniazid], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
