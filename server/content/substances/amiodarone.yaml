code: amiodarone
nameEn: Amiodarone
nameAr: أميودارون
aliases: [amiodarone hydrochloride, amiodarone hcl, أميودارون هيدروكلوريد]
assessedAdministrationRoutes: [oral]
washoutDays: 90
sourceRef: US prescribing information for amiodarone, DailyMed set 7ccd3733-c3af-4a11-8500-0f99194c1472
sourceVersion: '2026-03-11'
sections:
  - type: indication
    en: Treats serious heart rhythm problems.
    ar: يعالج اضطرابات نظم القلب الخطيرة.
  - type: dosing
    en: Treatment starts with higher doses for a few weeks, then drops to the lowest daily dose that works. Your heart doctor sets each step.
    ar: يبدأ العلاج بجرعات أعلى لبضعة أسابيع، ثم تُخفض إلى أقل جرعة يومية فعالة. يحدد طبيب القلب كل مرحلة.
  - type: contraindication
    en: Not for people allergic to amiodarone or to iodine, which it contains.
    ar: لا يناسب من لديه حساسية من أميودارون أو من اليود الذي يدخل في تركيبه.
    allergenCodes: [iodine]
  - type: contraindication
    en: Not for people in cardiogenic shock, when the heart suddenly cannot pump enough blood.
    ar: لا يُستخدم في الصدمة القلبية، وهي عجز القلب المفاجئ عن ضخ ما يكفي من الدم.
    conditionCodes: [R57.0]
  - type: contraindication
    en: Not for people with second- or third-degree heart block, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بإحصار القلب من الدرجة الثانية أو الثالثة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I44.1, I44.2]
  - type: contraindication
    en: Not for people with sick sinus syndrome, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بمتلازمة العقدة الجيبية المريضة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I49.5]
  - type: contraindication
    en: Not for people whose slow heartbeat causes fainting, unless they have a working pacemaker.
    ar: لا يناسب من يسبب له بطء ضربات القلب إغماءً، إلا بوجود منظم لضربات القلب يعمل جيدًا.
    conditionCodes: [R00.1]
  - type: warning
    en: It can cause lung damage that may be fatal, so you need regular lung checks. Get urgent advice for a new cough or worsening breathlessness.
    ar: قد يسبب تلفًا في الرئتين يهدد الحياة، لذا يلزم فحصهما بانتظام. اطلب مشورة عاجلة عند سعال جديد أو ضيق متزايد في التنفس.
    conditionCodes: [J84, J44, J96]
  - type: warning
    en: It can seriously damage the liver, so you need regular liver tests. Contact your doctor right away if your skin or eyes turn yellow.
    ar: قد يضر بالكبد ضررًا شديدًا، لذا تلزمك تحاليل كبد منتظمة. تواصل مع طبيبك فورًا إذا اصفرّ جلدك أو عيناك.
    conditionCodes: [K76.9]
  - type: warning
    en: It lengthens the heart's QT interval and can cause dangerous rhythms, especially with low potassium, magnesium or calcium. Get emergency help if you faint.
    ar: يطيل فترة QT في تخطيط القلب وقد يسبب اضطرابات خطيرة في النظم، وخاصة مع نقص البوتاسيوم أو المغنيسيوم أو الكالسيوم. اطلب الطوارئ إذا أغمي عليك.
    conditionCodes: [I45.8, E87.6, E83.4, E83.5]
  - type: warning
    en: It can make the thyroid underactive or overactive. You need thyroid tests before and during treatment.
    ar: قد يسبب قصور الغدة الدرقية أو فرط نشاطها، لذا يلزم تحليلها قبل العلاج وخلاله.
    conditionCodes: [E03, E05]
  - type: warning
    en: It can damage the optic nerve, sometimes permanently. Report any change in your vision right away.
    ar: قد يضر بالعصب البصري ضررًا دائمًا أحيانًا. أبلغ طبيبك فورًا عن أي تغيّر في النظر.
    conditionCodes: [H47.0]
  - type: warning
    en: Long-term use can damage nerves. Tell your doctor about numbness or tingling in your hands or feet.
    ar: قد يضر استخدامه الطويل بالأعصاب. أخبر طبيبك عن الخدر أو التنميل في اليدين أو القدمين.
    conditionCodes: [G62]
  - type: warning
    en: It can harm an unborn baby's thyroid, heart and growth, and stays in the body for months. Contact your doctor promptly if you are pregnant or planning to be.
    ar: قد يضر بالغدة الدرقية للجنين وبقلبه ونموه، ويبقى في الجسم أشهرًا. تواصلي مع طبيبك سريعًا إذا كنتِ حاملًا أو تخططين للحمل.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Grapefruit raises the level of this medicine in your blood, making side effects more likely. Ask your pharmacist before having the fruit or its juice.
    ar: يرفع الجريب فروت مستوى هذا الدواء في الدم فيزيد احتمال آثاره الجانبية. استشر الصيدلي قبل تناوله أو شرب عصيره.
    riskFactorTags: [grapefruit]
  - type: precaution
    en: It makes skin burn easily and can turn exposed skin blue-gray over time. Use sunscreen and cover up.
    ar: يجعل الجلد سريع الاحتراق بالشمس، وقد يحوّل لونه مع الوقت إلى رمادي مزرق. استخدم واقي الشمس وغطِّ بشرتك.
    riskFactorTags: [sun-exposure]
  - type: precaution
    en: St. John's wort should not be combined with this medicine. Ask your doctor or pharmacist.
    ar: لا يُنصح بالجمع بين عشبة سانت جون وهذا الدواء. استشر طبيبك أو الصيدلي.
    riskFactorTags: [st-johns-wort]
  - type: precaution
    en: It can make the heart more sensitive to anesthetics. Tell your anesthetist that you take it.
    ar: قد يزيد حساسية القلب لأدوية التخدير. أخبر طبيب التخدير بأنك تتناوله.
    riskFactorTags: [upcoming-surgery]
  - type: interaction
    en: It interacts with many medicines, including digoxin, simvastatin and some antibiotics, for weeks to months after the last dose. Check every new medicine with your pharmacist.
    ar: يتداخل مع أدوية كثيرة، منها ديجوكسين وسيمفاستاتين وبعض المضادات الحيوية، ويستمر ذلك أسابيع إلى أشهر بعد آخر جرعة. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Side effects are common and include stomach upset, tremor, a slow pulse and sun sensitivity.
    ar: آثاره الجانبية شائعة، ومنها اضطراب المعدة والرعشة وبطء النبض والحساسية للشمس.
  - type: labEffect
    en: It often changes thyroid and liver test results. It can also change the settings a pacemaker or defibrillator needs.
    ar: كثيرًا ما يغيّر نتائج تحاليل الغدة الدرقية والكبد، وقد يستلزم تعديل ضبط منظم ضربات القلب أو مزيل الرجفان.
  - type: food
    en: 'Take it the same way each time: always with food, or always without.'
    ar: 'تناوله بالطريقة نفسها كل مرة: إما مع الطعام دائمًا أو بدونه دائمًا.'
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
  - type: storage
    en: Keep it at 20 to 25°C in a closed pack, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
products:
  - { tradeName: Cordarone, nameAr: كوردارون, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '7-883-16' }
  - { tradeName: Sedacoron, nameAr: سيداكورون, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '28-355-02' }
  - { tradeName: Amiodarone, nameAr: أميودارون, strength: '200 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for amiodarone, DailyMed set 7ccd3733-c3af-4a11-8500-0f99194c1472' }
