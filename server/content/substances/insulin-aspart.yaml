code: insulin-aspart
nameEn: Insulin aspart
nameAr: إنسولين أسبارت
aliases: [aspart, insulin aspart protamine, biphasic insulin aspart, أسبارت]
assessedAdministrationRoutes: [injection]
sourceRef: US prescribing information for insulin aspart, DailyMed set 3a1e73a2-3009-40d0-876c-b4cb2be56fc5; US label for NovoLog Mix 70/30; US label for Fiasp
sourceVersion: '2023-02-28'
sections:
  - type: indication
    en: A fast-acting mealtime insulin that controls blood sugar in diabetes. Premixed versions also contain a longer-acting form.
    ar: إنسولين سريع المفعول يؤخذ مع الوجبات لضبط سكر الدم. وتحتوي الأنواع المخلوطة أيضًا على شكل أطول مفعولًا.
  - type: dosing
    en: There is no fixed dose. Your doctor sets it from your readings, meals and activity.
    ar: ليست له جرعة ثابتة. يحددها طبيبك وفق قراءاتك ووجباتك ونشاطك.
  - type: contraindication
    en: Not for people who are allergic to insulin aspart. Contact your doctor at once about another insulin.
    ar: لا يناسب من لديه حساسية من إنسولين أسبارت. تواصل مع طبيبك فورًا بشأن إنسولين بديل.
    allergenCodes: [insulin-aspart]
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
  - type: warning
    en: If you use a pump, a fault can quickly lead to high blood sugar and ketoacidosis. Ask your doctor for a backup injection plan.
    ar: إذا كنت تستخدم مضخة، فقد يؤدي تعطلها سريعًا إلى ارتفاع السكر والحماض الكيتوني. اطلب من طبيبك خطة بديلة بالحقن.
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
    en: Keep unopened insulin at 2 to 8°C and never freeze it. Once in use, keep below 30°C for up to 28 days; premixed pens may last less, so check the leaflet.
    ar: يُحفظ غير المفتوح بين 2 و8 درجات مئوية ولا يُجمّد. وبعد بدء الاستخدام يُحفظ دون 30 درجة حتى 28 يومًا، وقد تقل المدة للأقلام المخلوطة فراجع النشرة.
  - type: food
    en: Inject 5 to 10 minutes before a meal; premixed versions, within 15 minutes before it.
    ar: يُحقن قبل الوجبة بمدة 5 إلى 10 دقائق، والأنواع المخلوطة خلال 15 دقيقة قبلها.
  - type: administration
    en: Inject under the skin, changing the spot each time. The plain insulin must look clear; roll a premixed pen gently until evenly cloudy.
    ar: يُحقن تحت الجلد مع تغيير الموضع كل مرة. يجب أن يكون النوع السريع صافيًا، أما القلم المخلوط فيُدحرج برفق حتى يصبح عكرًا متجانسًا.
  - type: missedDose
    en: If you forget a mealtime dose, check your blood sugar, which shows whether a dose is still needed. Return to your usual schedule at the next meal; for premixed insulin, ask your doctor.
    ar: إذا نسيت جرعة الوجبة فقِس سكر الدم لتعرف هل ما زلت تحتاج إلى جرعة. عُد إلى جدولك المعتاد مع الوجبة التالية، وللإنسولين المخلوط اسأل طبيبك.
products:
  - { tradeName: NovoRapid FlexPen, nameAr: نوفورابيد فلكس بن, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '47-100-04' }
  - { tradeName: NovoRapid Penfill, nameAr: نوفورابيد بنفل, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '42-100-04' }
  - { tradeName: NovoRapid FlexTouch, nameAr: نوفورابيد فلكس تاتش, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '60-100-13' }
  - { tradeName: NovoMix 30, nameAr: نوفومكس 30, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '46-100-04' }
  - { tradeName: NovoMix 50, nameAr: نوفومكس 50, strength: '100 units/mL', doseForm: injection, route: injection, registerNumber: '63-100-14' }
