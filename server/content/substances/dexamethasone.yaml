code: dexamethasone
nameEn: Dexamethasone
nameAr: ديكساميثازون
aliases: [dexamethasone sodium phosphate, dexamethasone acetate, dexamethazone, دكساميثازون]
assessedAdministrationRoutes: [oral, injection]
sourceRef: US prescribing information for dexamethasone, DailyMed set b15200fb-1826-472b-a907-e677a272513b; US prescribing information for dexamethasone sodium phosphate injection, DailyMed set 0277cc0a-2fd4-4605-a310-b613be84ee26
sourceVersion: '2026-11-02'
sections:
  - type: indication
    en: A strong steroid that calms inflammation in conditions such as severe allergy, asthma, arthritis and brain swelling.
    ar: كورتيزون قوي يخفف الالتهاب في حالات مثل الحساسية الشديدة والربو والتهاب المفاصل وتورم الدماغ.
  - type: dosing
    en: Adults usually start at 0.75 to 9 mg a day, depending on the condition. Your doctor sets the dose and how it is reduced.
    ar: يبدأ البالغون عادةً بجرعة 0.75 إلى 9 ملغ يوميًا بحسب الحالة. يحدد طبيبك الجرعة وطريقة خفضها.
    routes: [oral]
  - type: dosing
    en: Usually starts at 0.5 to 9 mg a day, and can be higher in emergencies. The doctor decides the dose.
    ar: تبدأ الجرعة عادةً من 0.5 إلى 9 ملغ يوميًا، وقد تزيد في الطوارئ. يحدد الطبيب الجرعة.
    routes: [injection]
  - type: contraindication
    en: Not for people who are allergic to dexamethasone.
    ar: لا يناسب من لديه حساسية من ديكساميثازون.
    allergenCodes: [dexamethasone]
  - type: contraindication
    en: Not for people with a fungal infection inside the body, because it can let the infection spread.
    ar: لا يناسب من لديه عدوى فطرية داخل الجسم، لأنه قد يساعد على انتشارها.
    conditionCodes: [B49]
  - type: warning
    en: Steroids can rarely cause severe allergic reactions. Tell your doctor before use if you have reacted to any of them.
    ar: نادرًا ما تسبب أدوية الكورتيزون حساسية شديدة. أخبر طبيبك قبل استخدامه إذا سبق أن تحسست من أي منها.
    allergenCodes: [corticosteroids]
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
    en: With an ulcer, diverticular disease or ulcerative colitis, it raises the risk of bleeding or a tear in the gut. Get urgent help for severe stomach pain or black stools.
    ar: يزيد خطر النزيف أو انثقاب الأمعاء مع القرحة أو داء الرتوج أو التهاب القولون التقرحي. اطلب المساعدة فورًا عند ألم شديد في البطن أو براز أسود.
    conditionCodes: [K27, K92.2, K57, K51]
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
  - type: warning
    en: Soon after a heart attack, steroids have been linked to a tear in the heart wall. Tell your doctor when yours happened.
    ar: ارتبط استخدام الكورتيزون بعد نوبة قلبية حديثة بتمزق جدار القلب. أخبر طبيبك متى أصبت بها.
    conditionCodes: [I21]
  - type: warning
    en: Some injections contain a sulfite that can cause allergic reactions. Tell the nurse or doctor about your allergy first.
    ar: بعض الحقن تحتوي على كبريتيت قد يسبب الحساسية. أخبر الممرض أو الطبيب بحساسيتك أولًا.
    allergenCodes: [sulfites]
    routes: [injection]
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
    en: Keep at 20 to 25°C in a closed container, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
    routes: [oral]
  - type: storage
    en: Keep at 20 to 25°C in its carton, and do not freeze it.
    ar: يُحفظ في علبته بين 20 و25 درجة مئوية، ولا يُجمّد.
    routes: [injection]
  - type: administration
    en: A health professional gives it, usually into a vein or muscle.
    ar: يعطيه ممارس صحي، عادةً في الوريد أو العضل.
    routes: [injection]
products:
  - { tradeName: Dexamethasone, nameAr: ديكساميثازون, strength: '8 mg/2 mL', doseForm: injection, route: injection, registerNumber: '16-201-92' }
  - { tradeName: Dexazone, nameAr: ديكسازون, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Orazone, nameAr: أورازون, strength: '0.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Orazone, nameAr: أورازون, strength: '0.1 mg/mL', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
