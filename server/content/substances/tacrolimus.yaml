code: tacrolimus
nameEn: Tacrolimus
nameAr: تاكروليموس
aliases: [tacrolimus monohydrate, FK506, تاكروليمس]
assessedAdministrationRoutes: [oral, topical]
sourceRef: US prescribing information for tacrolimus, DailyMed set 7f667de1-9dfa-4bd6-8ba0-15ee2d78873b; US label for tacrolimus ointment (2022-06-14); US label for extended-release tacrolimus
sourceVersion: '2023-08-25'
sections:
  - type: indication
    en: Suppresses the immune system to prevent rejection of a transplanted kidney, liver, heart or lung.
    ar: يثبط المناعة لمنع رفض الكلية أو الكبد أو القلب أو الرئة بعد الزراعة.
  - type: dosing
    en: Your transplant team sets the dose by your weight and blood levels. Regular capsules are taken every 12 hours; slow-release ones have their own schedule.
    ar: يحدد فريق الزراعة الجرعة بحسب وزنك ومستوى الدواء في دمك. تؤخذ الكبسولات العادية كل 12 ساعة، وللممتدة المفعول مواعيدها الخاصة.
    routes: [oral]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [tacrolimus]
  - type: warning
    en: It raises the risk of lymphoma and skin cancer. Limit strong sun, cover up and use sunscreen.
    ar: يزيد خطر سرطان الغدد الليمفاوية وسرطان الجلد. قلل التعرض للشمس القوية، وارتدِ ملابس ساترة، واستخدم واقي الشمس.
    riskFactorTags: [sun-exposure]
  - type: warning
    en: It weakens the body's defenses, so infections can become serious or flare up again. Tell your doctor promptly about a fever.
    ar: يُضعف المناعة، فقد تشتد العدوى أو تنشط من جديد. أخبر طبيبك سريعًا عند الحمى.
    conditionCodes: [A15, B18, B24, B49, B00]
  - type: warning
    en: Grapefruit can raise it to toxic levels, and St. John's wort can lower it enough to risk rejection. Tell your specialist if you use either.
    ar: قد يرفع الجريب فروت مستواه إلى حد السمية، وقد تخفضه عشبة سانت جون إلى حد يهدد برفض العضو. أخبر طبيبك المختص إن كنت تتناول أيًا منهما.
    riskFactorTags: [grapefruit, st-johns-wort]
  - type: warning
    en: Severe liver disease slows its removal, so blood levels need close checks and the dose may need to be lower.
    ar: تبطئ أمراض الكبد الشديدة التخلص منه، لذا يلزم قياس مستواه في الدم بدقة وقد تلزم جرعة أقل.
    conditionCodes: [K76.9]
  - type: warning
    en: It can affect the brain and cause seizures. Get urgent help for a seizure, confusion or a severe headache.
    ar: قد يؤثر في الدماغ ويسبب نوبات تشنج. اطلب المساعدة فورًا عند التشنج أو التشوش أو الصداع الشديد.
    conditionCodes: [G40]
  - type: warning
    en: It can harm the kidneys, so their function needs close monitoring. Tell your team if you pass less urine.
    ar: قد يضر الكلى، لذا تحتاج وظائفها إلى متابعة دقيقة. أخبر فريقك الطبي إن قلّ البول.
    conditionCodes: [N18, N17]
  - type: warning
    en: It can cause dangerous heart rhythms, especially with long QT, heart failure, a slow pulse or low blood salts. Get urgent help for fainting or palpitations.
    ar: قد يسبب اضطرابات خطيرة في نظم القلب، خاصة مع استطالة QT أو قصور القلب أو بطء النبض أو نقص الأملاح. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I45.8, I50, R00.1, E87.6, E83.4]
  - type: warning
    en: It often raises blood pressure. Check yours regularly.
    ar: يرفع ضغط الدم في كثير من الأحيان. تابع قياس ضغطك بانتظام.
    conditionCodes: [I10]
  - type: warning
    en: By suppressing the immune system it raises the risk of cancer. Make sure your specialist knows your cancer history.
    ar: يزيد خطر السرطان بسبب تثبيطه للمناعة. تأكد من أن طبيبك المختص يعرف تاريخك مع السرطان.
    conditionCodes: [C80]
  - type: warning
    en: It can harm an unborn baby, so pregnancy needs planning and close monitoring. Contact your transplant team before changing anything.
    ar: قد يضر الجنين، لذا يحتاج الحمل إلى تخطيط ومتابعة دقيقة. يلزم التواصل مع فريق الزراعة قبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: It passes into breast milk. Ask your transplant team about breastfeeding.
    ar: ينتقل إلى حليب الأم. اسألي فريق الزراعة عن الرضاعة.
    conditionCodes: [Z39.1]
  - type: interaction
    en: Many medicines change its level, including some antibiotics and antifungals, and others add to kidney damage. Ask your specialist before any new medicine or live vaccine.
    ar: تغير أدوية كثيرة مستواه، منها بعض المضادات الحيوية ومضادات الفطريات، وتزيد أخرى ضرره على الكلى. استشر طبيبك المختص قبل أي دواء جديد أو لقاح حي.
  - type: adverseReaction
    en: Common effects are tremor, headache, infections, diarrhea or constipation, nausea and trouble sleeping.
    ar: من آثاره الشائعة الرعشة والصداع والعدوى والإسهال أو الإمساك والغثيان والأرق.
  - type: labEffect
    en: It can raise blood potassium. Ask your doctor before using potassium supplements or salt substitutes.
    ar: قد يرفع البوتاسيوم في الدم. استشر طبيبك قبل استخدام مكملات البوتاسيوم أو بدائل الملح.
    conditionCodes: [E87.5]
    riskFactorTags: [potassium-salt-substitute]
  - type: labEffect
    en: You need regular tests of its blood level, kidney function and blood salts.
    ar: تحتاج إلى فحص منتظم لمستواه في الدم ووظائف الكلى وأملاح الدم.
  - type: labEffect
    en: It can raise blood sugar and cause diabetes, so your sugar needs regular checks.
    ar: قد يرفع سكر الدم ويسبب السكري، لذا يلزم قياس السكر بانتظام.
    conditionCodes: [E14]
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
    routes: [oral]
  - type: food
    en: Take it the same way each day in relation to meals, and avoid grapefruit.
    ar: تناوله بالطريقة نفسها كل يوم بالنسبة إلى الوجبات، وتجنب الجريب فروت.
    routes: [oral]
  - type: administration
    en: Take it at the same times every day. Its different forms are not interchangeable, so ask your pharmacist if your medicine looks different.
    ar: تناوله في المواعيد نفسها كل يوم. لا يحل شكل منه محل آخر، فاسأل الصيدلي إن بدا دواؤك مختلفًا.
    routes: [oral]
  - type: indication
    en: The ointment treats moderate to severe eczema when other skin treatments have not worked or are unsuitable.
    ar: يعالج المرهم الإكزيما المتوسطة إلى الشديدة حين لا تفيد العلاجات الجلدية الأخرى أو لا تناسب.
    routes: [topical]
  - type: dosing
    en: Apply a thin layer twice a day to the eczema only, for the period prescribed. See your doctor if it is no better in 6 weeks.
    ar: ادهن طبقة رقيقة مرتين يوميًا على مواضع الإكزيما فقط، للمدة الموصوفة. راجع طبيبك إن لم تتحسن خلال 6 أسابيع.
    routes: [topical]
  - type: warning
    en: The ointment is not meant for people with a weakened immune system. Ask your doctor first.
    ar: المرهم غير مخصص لمن لديهم ضعف في المناعة. استشر طبيبك أولًا.
    conditionCodes: [D84.9, B24, Z94]
    routes: [topical]
  - type: warning
    en: Its long-term safety is uncertain, and it should not go on skin that is or may become cancerous. Make sure your doctor knows your cancer history.
    ar: سلامته على المدى الطويل غير مؤكدة، ولا يوضع على جلد مصاب بالسرطان أو بتغيرات قد تتحول إليه. تأكد من أن طبيبك يعرف تاريخك مع السرطان.
    conditionCodes: [C80]
    routes: [topical]
  - type: precaution
    en: Herpes infections can spread on treated skin. Tell your doctor about cold sores or blisters.
    ar: قد تنتشر عدوى الهربس في الجلد المعالَج. أخبر طبيبك عند ظهور قروح البرد أو فقاعات.
    conditionCodes: [B00]
    routes: [topical]
  - type: precaution
    en: Kidney failure has been reported with the ointment, so weak kidneys call for caution. Ask your doctor.
    ar: سُجلت حالات فشل كلوي مع المرهم، لذا يلزم الحذر مع ضعف الكلى. استشر طبيبك.
    conditionCodes: [N18, N17]
    routes: [topical]
  - type: precaution
    en: The ointment has not been well studied in pregnancy, and what is absorbed can pass into breast milk. Ask your doctor.
    ar: لم يُدرس المرهم جيدًا في الحمل، وما يُمتص منه قد ينتقل إلى حليب الأم. استشيري طبيبك.
    conditionCodes: [Z33, Z39.1]
    routes: [topical]
  - type: precaution
    en: It is not for children under 2, and only the 0.03% strength is for ages 2 to 15.
    ar: لا يناسب الأطفال دون عامين، ولا يُستخدم من عمر 2 إلى 15 عامًا إلا تركيز 0.03%.
    riskFactorTags: [age-under-18]
    routes: [topical]
  - type: precaution
    en: Limit sunlight and avoid tanning lamps throughout treatment, even when the ointment is not on your skin.
    ar: قلل التعرض للشمس وتجنب أجهزة التسمير طوال العلاج، حتى حين لا يكون المرهم على جلدك.
    riskFactorTags: [sun-exposure]
    routes: [topical]
  - type: adverseReaction
    en: Stinging, burning or itching where it is applied is common. Alcohol may cause flushing.
    ar: يشيع اللسع أو الحرقة أو الحكة في موضع الدهن. وقد يسبب الكحول معه احمرار الوجه.
    routes: [topical]
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
    routes: [topical]
  - type: administration
    en: Rub it in gently, and do not cover it with an airtight dressing.
    ar: ادهنه برفق، ولا تغطّه بضماد لا ينفذ منه الهواء.
    routes: [topical]
  - type: missedDose
    en: Never double the next dose. Ask your transplant team the same day how late a missed dose of your product can be taken.
    ar: لا تضاعف الجرعة التالية أبدًا. اسأل فريق الزراعة في اليوم نفسه إلى متى يمكنك تناول الجرعة الفائتة من مستحضرك.
    routes: [oral]
products:
  - { tradeName: Prograf, nameAr: بروجراف, strength: '0.5 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Prograf, nameAr: بروجراف, strength: '1 mg', doseForm: capsule, route: oral, registerNumber: '126-172-00' }
  - { tradeName: Prograf, nameAr: بروجراف, strength: '5 mg', doseForm: capsule, route: oral, registerNumber: '127-172-00' }
  - { tradeName: Advagraf, nameAr: أدفاجراف, strength: '1 mg', doseForm: capsule, route: oral, registerNumber: '168-334-13' }
  - { tradeName: Advagraf, nameAr: أدفاجراف, strength: '3 mg', doseForm: capsule, route: oral, registerNumber: '169-334-13' }
  - { tradeName: Protopic, nameAr: بروتوبيك, strength: '0.03%', doseForm: ointment, route: topical, registerNumber: '71-19-19' }
  - { tradeName: Protopic, nameAr: بروتوبيك, strength: '0.1%', doseForm: ointment, route: topical, registerNumber: '70-19-19' }
  - { tradeName: Adport, nameAr: أدبورت, strength: '1 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tarolimus, nameAr: تاروليمس, strength: '0.03%', doseForm: ointment, route: topical, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
