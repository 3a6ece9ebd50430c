code: prednisolone
nameEn: Prednisolone
nameAr: بريدنيزولون
aliases: [prednisolone acetate, prednisolone sodium phosphate, بريدنيسولون]
assessedAdministrationRoutes: [oral, ophthalmic]
sourceRef: US prescribing information for prednisolone, DailyMed set 2e965355-f7f2-4dd3-9c5c-1524c6f39c91; US label for Orapred ODT; US label for Pred Forte
sourceVersion: '2024-06-17'
sections:
  - type: indication
    en: A steroid that calms inflammation in conditions such as severe allergy, asthma, arthritis, lupus and skin disease.
    ar: كورتيزون يخفف الالتهاب في حالات مثل الحساسية الشديدة والربو والتهاب المفاصل والذئبة وأمراض الجلد.
  - type: dosing
    en: Adults usually start at 5 to 60 mg a day, depending on the condition. Your doctor sets the dose and how it is reduced.
    ar: يبدأ البالغون عادةً بجرعة 5 إلى 60 ملغ يوميًا بحسب الحالة. يحدد طبيبك الجرعة وطريقة خفضها.
    routes: [oral]
  - type: contraindication
    en: Not for people who are allergic to prednisolone or another corticosteroid.
    ar: لا يناسب من لديه حساسية من بريدنيزولون أو من أي كورتيزون آخر.
    allergenCodes: [corticosteroids]
    routes: [oral, ophthalmic]
  - type: contraindication
    en: Not for people with a fungal infection inside the body, because it can let the infection spread.
    ar: لا يناسب من لديه عدوى فطرية داخل الجسم، لأنه قد يساعد على انتشارها.
    conditionCodes: [B49]
  - type: warning
    en: It weakens your defenses and can hide an infection. Contact your doctor at once about fever or contact with chickenpox or measles, and ask before any vaccine.
    ar: يضعف المناعة وقد يخفي علامات العدوى. تواصل مع طبيبك فورًا عند الحمى أو مخالطة مصاب بجدري الماء أو الحصبة، واستشره قبل أي لقاح.
  - type: warning
    en: After longer use, a sudden stop can leave the body short of its own steroid hormone. Any reduction needs a gradual plan from your doctor.
    ar: بعد الاستخدام الطويل، قد يؤدي التوقف المفاجئ إلى نقص هرمون الكورتيزول في الجسم. وأي خفض للجرعة يحتاج إلى خطة تدريجية من طبيبك.
  - type: warning
    en: It lowers immunity, so infections can worsen and dormant tuberculosis or hepatitis B can return. Your doctor may test for these and follow you closely.
    ar: يخفض المناعة، فقد تشتد العدوى أو ينشط السل أو التهاب الكبد ب الكامن. قد يجري طبيبك فحوصًا لذلك ويتابعك عن قرب.
    conditionCodes: [A15, B18, B24, D84.9]
  - type: warning
    en: It makes the body hold salt and water, which can worsen high blood pressure, heart failure or kidney disease. Report swelling or breathlessness to your doctor.
    ar: يحبس الملح والماء في الجسم، مما قد يفاقم ارتفاع الضغط أو قصور القلب أو مرض الكلى. أبلغ طبيبك عن أي تورم أو ضيق في التنفس.
    conditionCodes: [I10, I50, N18]
  - type: warning
    en: With an ulcer or a weakened gut wall, it raises the risk of bleeding or a tear. Get urgent help for severe stomach pain or black stools.
    ar: يزيد خطر النزيف أو الانثقاب عند وجود قرحة أو ضعف في جدار الأمعاء. اطلب المساعدة فورًا عند ألم شديد في البطن أو براز أسود.
    conditionCodes: [K27, K92.2, K57]
  - type: warning
    en: Long use thins the bones and raises the risk of fractures. Ask your doctor how to protect your bones.
    ar: الاستخدام الطويل يضعف العظام ويزيد خطر الكسور. اسأل طبيبك كيف تحمي عظامك.
    conditionCodes: [M81]
  - type: warning
    en: Long use can raise eye pressure and cause or worsen cataracts. Ask your doctor about eye checks.
    ar: الاستخدام الطويل قد يرفع ضغط العين ويسبب الماء الأبيض أو يزيده. اسأل طبيبك عن فحص العينين.
    conditionCodes: [H40, H26]
  - type: warning
    en: A herpes infection of the eye can worsen and damage the cornea. Tell your doctor if herpes has ever affected your eye.
    ar: قد تشتد عدوى الهربس في العين وتؤذي القرنية. أخبر طبيبك إذا سبق أن أصاب الهربس عينك.
    conditionCodes: [B00]
  - type: warning
    en: It can disturb mood and sleep and worsen a mental health condition. Tell your doctor promptly about changes in mood or thinking.
    ar: قد يؤثر في المزاج والنوم ويفاقم الاضطرابات النفسية. أخبر طبيبك سريعًا عن أي تغير في المزاج أو التفكير.
    conditionCodes: [F20, F31, F32]
  - type: precaution
    en: With myasthenia gravis it can increase muscle weakness, so close medical supervision is needed.
    ar: قد يزيد ضعف العضلات لدى المصابين بالوهن العضلي الوبيل، لذلك يلزم إشراف طبي دقيق.
    conditionCodes: [G70.0]
  - type: precaution
    en: Its effect is stronger with cirrhosis or an underactive thyroid. Your doctor may adjust the dose.
    ar: يشتد تأثيره مع تليف الكبد أو قصور الغدة الدرقية. قد يعدل طبيبك الجرعة.
    conditionCodes: [K74, E03]
  - type: precaution
    en: If liver disease has led to cirrhosis, this medicine acts more strongly. Tell your doctor about your liver condition.
    ar: إذا وصل مرض الكبد إلى التليف اشتد تأثير هذا الدواء. أخبر طبيبك بحالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: The body may need extra steroid around surgery, and wounds may heal slowly. Tell the surgical team you take it.
    ar: قد يحتاج الجسم إلى جرعة إضافية من الكورتيزون وقت الجراحة، وقد يتأخر التئام الجروح. أخبر فريق الجراحة بأنك تستخدمه.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: In pregnancy and breastfeeding it may affect the baby, so your doctor needs to weigh the benefit against the risk.
    ar: قد يؤثر في الطفل أثناء الحمل والرضاعة، لذلك يلزم أن يوازن طبيبك بين الفائدة والخطر.
    conditionCodes: [Z33, Z39.1]
  - type: precaution
    en: Long use can slow a child's growth, so the doctor should track height and weight.
    ar: الاستخدام الطويل قد يبطئ نمو الطفل، لذلك ينبغي أن يتابع الطبيب طوله ووزنه.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Anti-inflammatory painkillers add to the risk of stomach bleeding. It also interacts with warfarin, diabetes medicines, water pills, digoxin, rifampicin and some seizure and antifungal medicines.
    ar: المسكنات المضادة للالتهاب تزيد معه خطر نزيف المعدة. ويتداخل أيضًا مع الوارفارين وأدوية السكري ومدرات البول والديجوكسين والريفامبيسين وبعض أدوية الصرع والفطريات.
  - type: adverseReaction
    en: Side effects include increased appetite, weight gain, swelling, mood changes, poor sleep and raised blood pressure.
    ar: من آثاره الجانبية زيادة الشهية والوزن، والتورم، وتقلب المزاج، والأرق، وارتفاع ضغط الدم.
  - type: labEffect
    en: It raises blood sugar. With diabetes, ask your doctor about extra checks and whether your treatment needs adjusting.
    ar: يرفع سكر الدم. إذا كنت مصابًا بالسكري فاسأل طبيبك عن زيادة القياس وعن الحاجة إلى تعديل علاجك.
    conditionCodes: [E14]
  - type: labEffect
    en: It can lower potassium, especially at high doses. Your doctor may check it with a blood test.
    ar: قد يخفض البوتاسيوم، خاصة بالجرعات العالية. قد يتابعه طبيبك بتحليل الدم.
    conditionCodes: [E87.6]
  - type: storage
    en: Keep tablets at 20 to 25°C in a closed container. For syrup, follow the pack.
    ar: تُحفظ الأقراص بين 20 و25 درجة مئوية في عبوة مغلقة. وللشراب اتبع تعليمات العبوة.
    routes: [oral]
  - type: food
    en: Take with food to reduce stomach irritation.
    ar: يؤخذ مع الطعام لتقليل تهيج المعدة.
    routes: [oral]
  - type: missedDose
    en: Take it when you remember. If the next dose is nearly due, take only that one; never take two doses together.
    ar: تناول الجرعة حين تتذكرها. وإذا اقترب موعد الجرعة التالية فاكتفِ بها، ولا تجمع بين جرعتين.
    routes: [oral]
  - type: indication
    en: The eye drops treat inflammation of the surface and front of the eye.
    ar: تعالج القطرة التهاب سطح العين والجزء الأمامي منها.
    routes: [ophthalmic]
  - type: dosing
    en: Usually 1 or 2 drops, 2 to 4 times a day, as your eye doctor directs. Go back if there is no improvement after 2 days.
    ar: عادةً قطرة أو قطرتان من مرتين إلى 4 مرات يوميًا بحسب توجيه طبيب العيون. راجعه إذا لم تتحسن بعد يومين.
    routes: [ophthalmic]
  - type: contraindication
    en: Not for an eye with herpes or most other viral infections, or a fungal, tuberculous or untreated pus-forming infection. Tell your eye doctor about any herpes infection.
    ar: لا تناسب العين المصابة بالهربس أو بمعظم الفيروسات الأخرى، أو بعدوى فطرية أو سلية أو قيحية غير معالجة. أخبر طبيب العيون عن أي إصابة بالهربس.
    conditionCodes: [B00]
    routes: [ophthalmic]
  - type: warning
    en: The drops are not used if tuberculosis or a fungal infection involves the eye. Tell your eye doctor about your infection.
    ar: لا تُستخدم القطرة إذا أصاب السل أو العدوى الفطرية العين. أخبر طبيب العيون بإصابتك.
    conditionCodes: [A15, B49]
    routes: [ophthalmic]
  - type: warning
    en: The drops can raise eye pressure and cause cataracts. Eye pressure needs checking if you use them for 10 days or more.
    ar: قد ترفع القطرة ضغط العين وتسبب الماء الأبيض. يلزم قياس ضغط العين إذا استخدمتها 10 أيام أو أكثر.
    conditionCodes: [H40, H26]
    routes: [ophthalmic]
  - type: warning
    en: Some brands of the drops contain a sulfite that can cause allergic reactions. Ask your pharmacist to check yours.
    ar: بعض أنواع القطرة تحتوي على كبريتيت قد يسبب الحساسية. اطلب من الصيدلي التحقق من نوعك.
    allergenCodes: [sulfites]
    routes: [ophthalmic]
  - type: precaution
    en: Soft lenses absorb the preservative. Remove them before the drops and wait 15 minutes to put them back.
    ar: العدسات اللينة تمتص المادة الحافظة. انزعها قبل القطرة وانتظر 15 دقيقة قبل إعادتها.
    riskFactorTags: [contact-lenses]
    routes: [ophthalmic]
  - type: precaution
    en: In pregnancy and breastfeeding, ask your doctor to weigh the benefit of the drops against possible risk to the baby.
    ar: في الحمل والرضاعة، اطلبي من طبيبك موازنة فائدة القطرة مع خطرها المحتمل على الطفل.
    conditionCodes: [Z33, Z39.1]
    routes: [ophthalmic]
  - type: adverseReaction
    en: The drops can raise eye pressure, slow healing and make eye infections more likely.
    ar: قد ترفع القطرة ضغط العين وتؤخر الالتئام وتزيد احتمال عدوى العين.
    routes: [ophthalmic]
  - type: storage
    en: Keep the bottle upright at up to 25°C, and do not freeze it.
    ar: تُحفظ العبوة قائمة في حرارة لا تتجاوز 25 درجة مئوية، ولا تُجمّد.
    routes: [ophthalmic]
  - type: administration
    en: Shake well, keep the tip from touching anything, and do not share the bottle.
    ar: رجّ العبوة جيدًا، ولا تدع طرفها يلمس شيئًا، ولا تشاركها مع غيرك.
    routes: [ophthalmic]
products:
  - { tradeName: Predo, nameAr: بريدو, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '129-334-10' }
  - { tradeName: Predo, nameAr: بريدو, strength: '25 mg', doseForm: tablet, route: oral, registerNumber: '130-334-10' }
  - { tradeName: Predo, nameAr: بريدو, strength: '15 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '132-334-10' }
  - { tradeName: Gupisone, nameAr: جوبيزون, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '10-186-85' }
  - { tradeName: Pred Forte, nameAr: بريد فورت, strength: '1%', doseForm: drops, route: ophthalmic, registerNumber: '9-150-86' }
  - { tradeName: Solupred Oro, nameAr: سولوبريد أورو, strength: '20 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Hostacortin H, nameAr: هوستاكورتين إتش, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Xilone, nameAr: زيلون, strength: '5 mg/5 mL', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
