code: insulin-glargine
nameEn: Insulin glargine
nameAr: إنسولين جلارجين
aliases: [glargine, إنسولين غلارجين, جلارجين]
assessedAdministrationRoutes: [injection]
sourceRef: US prescribing information for insulin glargine, DailyMed set d5e07a0c-7e14-4756-9152-9fea485d654a; US prescribing information for Toujeo, DailyMed set c9561d96-124d-48ca-982f-0aa1575bff36
sourceVersion: '2026-11-23'
sections:
  - type: indication
    en: A long-acting insulin that controls blood sugar in adults and children with diabetes.
    ar: إنسولين طويل المفعول يضبط سكر الدم لدى البالغين والأطفال المصابين بالسكري.
  - type: dosing
    en: Injected once a day at the same time, in a dose your doctor sets from your readings. In type 2 diabetes it often starts at up to 10 units.
    ar: يُحقن مرة يوميًا في الموعد نفسه، بجرعة يحددها طبيبك وفق قراءاتك. وفي النوع الثاني كثيرًا ما تبدأ بما لا يتجاوز 10 وحدات.
  - type: contraindication
    en: Not for people who are allergic to insulin glargine. Contact your doctor at once about another insulin.
    ar: لا يناسب من لديه حساسية من إنسولين جلارجين. تواصل مع طبيبك فورًا بشأن إنسولين بديل.
    allergenCodes: [insulin-glargine]
  - type: contraindication
    en: It is not injected during an episode of low blood sugar; the low needs treating first. If you have repeated lows, ask your doctor promptly to review your doses.
    ar: لا يُحقن أثناء نوبة هبوط السكر، إذ يلزم علاج الهبوط أولًا. إذا تكررت النوبات فاطلب من طبيبك مراجعة جرعاتك سريعًا.
    conditionCodes: [E16.2]
  - type: warning
    en: It can cause severe low blood sugar, with sweating, shaking, hunger or confusion. Carry something sugary; fainting or a seizure needs emergency help.
    ar: قد يسبب هبوطًا شديدًا في السكر، من علاماته التعرق والرجفة والجوع والتشوش. احمل معك شيئًا محلى، والإغماء أو التشنج يستدعي الإسعاف فورًا.
  - type: warning
    en: Check the label before every injection to avoid mixing up insulins. Never share a pen or needle.
    ar: اقرأ الملصق قبل كل حقنة حتى لا تخلط بين أنواع الإنسولين. ولا تشارك القلم أو الإبرة مع أحد.
  - type: warning
    en: Insulins can cause severe allergic reactions. Tell your doctor if you have reacted to any insulin.
    ar: قد تسبب أنواع الإنسولين حساسية شديدة. أخبر طبيبك إذا سبق أن تحسست من أي نوع منها.
    allergenCodes: [insulins]
  - type: warning
    en: Kidney problems make low blood sugar more likely. You may need more frequent checks and dose changes by your doctor.
    ar: مشكلات الكلى تزيد احتمال هبوط السكر. قد تحتاج إلى قياس أكثر تكرارًا وإلى تعديل الجرعة من طبيبك.
    conditionCodes: [N18, N17]
  - type: warning
    en: Liver disease makes low blood sugar more likely. You may need more frequent checks and dose changes by your doctor.
    ar: مرض الكبد يزيد احتمال هبوط السكر. قد تحتاج إلى قياس أكثر تكرارًا وإلى تعديل الجرعة من طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: Fasting, hard exercise and alcohol change how much insulin you need and can cause lows. Agree on a plan with your doctor first, including before Ramadan.
    ar: الصيام والرياضة الشاقة والكحول تغير حاجتك إلى الإنسولين وقد تسبب هبوط السكر. اتفق مع طبيبك على خطة مسبقًا، وكذلك قبل رمضان.
    riskFactorTags: [fasting, intense-exercise, alcohol]
  - type: precaution
    en: Used with pioglitazone, insulin can cause fluid buildup and worsen heart failure. Report swelling or breathlessness to your doctor.
    ar: استخدام الإنسولين مع بيوجليتازون قد يحبس السوائل ويفاقم قصور القلب. أبلغ طبيبك عن أي تورم أو ضيق في التنفس.
    conditionCodes: [I50]
  - type: precaution
    en: Studies have not shown a clear link to harm in pregnancy, and good sugar control matters for the baby. Ask your doctor about closer follow-up.
    ar: لم تُظهر الدراسات صلة واضحة بضرر في الحمل، وضبط السكر مهم للجنين. اسألي طبيبك عن متابعة أدق.
    conditionCodes: [Z33]
  - type: precaution
    en: Insulin is naturally present in breast milk, but data on this type are limited. Tell your doctor if you are breastfeeding.
    ar: يوجد الإنسولين طبيعيًا في حليب الأم، لكن البيانات عن هذا النوع محدودة. أخبري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Low blood sugar can slow your reactions and make driving unsafe. Ask your doctor how to check for it before you drive.
    ar: هبوط السكر قد يبطئ رد فعلك ويجعل القيادة خطرة. اسأل طبيبك كيف تطمئن على السكر قبل القيادة.
    riskFactorTags: [driving]
  - type: precaution
    en: It is not the insulin used to treat diabetic ketoacidosis, which needs emergency care.
    ar: ليس هو الإنسولين المستخدم لعلاج الحماض الكيتوني السكري، وهي حالة تستدعي الطوارئ.
    conditionCodes: [E87.2]
  - type: precaution
    en: Low blood sugar can be harder to notice in older adults, so doctors adjust doses cautiously.
    ar: قد تصعب ملاحظة هبوط السكر لدى كبار السن، لذلك يعدل الطبيب الجرعات بحذر.
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: Other diabetes medicines, some blood pressure medicines and fluoxetine can make lows more likely, while steroids raise blood sugar. Beta blockers can hide the signs of a low.
    ar: أدوية السكري الأخرى وبعض أدوية الضغط وفلوكسيتين قد تزيد احتمال الهبوط، بينما يرفع الكورتيزون السكر. وحاصرات بيتا قد تخفي علامات الهبوط.
  - type: adverseReaction
    en: Low blood sugar is the most common side effect. Weight gain and redness, lumps or pits at injection sites can also occur.
    ar: هبوط السكر أكثر آثاره شيوعًا. وقد تحدث زيادة في الوزن، أو احمرار أو تكتل أو انخساف في مواضع الحقن.
  - type: labEffect
    en: It can lower blood potassium, which can affect the heartbeat. Your doctor may check your level.
    ar: قد يخفض بوتاسيوم الدم، مما قد يؤثر في نبض القلب. قد يفحص طبيبك مستواه.
    conditionCodes: [E87.6]
  - type: storage
    en: Keep unopened insulin at 2 to 8°C and never freeze it. Once in use, Lantus lasts 28 days at room temperature; check the leaflet for other brands.
    ar: يُحفظ غير المفتوح بين 2 و8 درجات مئوية ولا يُجمّد. وبعد بدء الاستخدام يصلح لانتوس 28 يومًا في حرارة الغرفة، وراجع النشرة للأنواع الأخرى.
  - type: administration
    en: Inject under the skin of the belly, thigh or upper arm, changing the spot each time. Use it only if clear, and never mix it with another insulin.
    ar: يُحقن تحت جلد البطن أو الفخذ أو أعلى الذراع مع تغيير الموضع كل مرة. استخدمه فقط إذا كان صافيًا، ولا تخلطه بإنسولين آخر.
products:
  - { tradeName: Lantus, nameAr: لانتوس, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '45-23-03' }
  - { tradeName: Lantus SoloStar, nameAr: لانتوس سولوستار, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '48-23-07' }
  - { tradeName: Toujeo, nameAr: توجيو, strength: '300 units/mL', doseForm: injection, route: injection, registerNumber: '56-23-17' }
  - { tradeName: Basaglar, nameAr: باساجلار, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '18-5117-19' }
