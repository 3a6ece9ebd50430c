code: ciclosporin
nameEn: Ciclosporin
nameAr: سيكلوسبورين
aliases: [cyclosporine, cyclosporin, cyclosporin A, ciclosporin (cyclosporin), سايكلوسبورين]
assessedAdministrationRoutes: [oral, ophthalmic]
sourceRef: US prescribing information for cyclosporine, DailyMed set 94461af3-11f1-4670-95d4-2965b9538ae3; US label for cyclosporine ophthalmic emulsion, DailyMed set 8e24af2b-bc1c-4849-94f2-6df950cdca89 (2024-09-18); SingHealth leaflet
sourceVersion: '2026-08-10'
sections:
  - type: indication
    en: Suppresses the immune system to prevent transplant rejection, and to treat severe rheumatoid arthritis or psoriasis.
    ar: يثبط المناعة لمنع رفض العضو المزروع، ولعلاج الحالات الشديدة من التهاب المفاصل الروماتويدي أو الصدفية.
  - type: dosing
    en: For arthritis or psoriasis, the usual dose is 2.5 to 4 mg per kg of body weight a day, in 2 doses. After a transplant, your team sets it by blood levels.
    ar: الجرعة المعتادة لالتهاب المفاصل أو الصدفية 2.5 إلى 4 ملغ لكل كغ من الوزن يوميًا على جرعتين. وبعد الزراعة يحددها فريقك الطبي بحسب مستواه في الدم.
    routes: [oral]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [ciclosporin]
  - type: contraindication
    en: It is not to be used for arthritis or psoriasis in people with cancer. After a transplant, ask your team before changing anything.
    ar: لا يُستخدم لالتهاب المفاصل أو الصدفية لدى المصابين بالسرطان. أما بعد الزراعة فاسأل فريقك الطبي قبل أي تغيير.
    conditionCodes: [C80]
  - type: contraindication
    en: For psoriasis, it must not be combined with light therapy, radiation, coal tar, methotrexate or other immune suppressants.
    ar: في علاج الصدفية يُمنع جمعه مع العلاج الضوئي أو الإشعاعي أو قطران الفحم أو الميثوتريكسات أو مثبطات المناعة الأخرى.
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
    en: It often raises blood pressure, and must not be used for arthritis or psoriasis if yours is uncontrolled. Check it regularly.
    ar: كثيرًا ما يرفع ضغط الدم، ويُمنع لالتهاب المفاصل أو الصدفية إن كان ضغطك غير منضبط. تابع قياسه بانتظام.
    conditionCodes: [I10]
  - type: warning
    en: High blood pressure, early birth and low birth weight are more common with it. Contact your specialist before changing anything.
    ar: يكثر معه ارتفاع ضغط الحمل والولادة المبكرة ونقص وزن المولود. تواصلي مع طبيبك المختص قبل أي تغيير.
    conditionCodes: [Z33]
  - type: warning
    en: It can harm the kidneys, and is not to be used for arthritis or psoriasis when they are weak. After a transplant it is given with close monitoring, so ask your team before changing anything.
    ar: قد يضر الكلى، ولا يُستخدم لالتهاب المفاصل أو الصدفية مع ضعفها. أما بعد الزراعة فيُعطى مع متابعة دقيقة، فاسأل فريقك الطبي قبل أي تغيير.
    conditionCodes: [N18, N17]
  - type: precaution
    en: It can reach a breastfed baby, and the capsules and liquid contain alcohol. Ask your specialist about breastfeeding.
    ar: قد يصل إلى الرضيع عبر الحليب، وتحتوي الكبسولات والمحلول على كحول. اسألي طبيبك المختص عن الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Kidney function falls with age, so older adults need especially close monitoring.
    ar: تتراجع وظائف الكلى مع العمر، لذا يحتاج كبار السن إلى متابعة أدق.
    riskFactorTags: [age-65-plus]
  - type: interaction
    en: Many medicines change its level, including some antibiotics and antifungals, and others add to kidney damage. Ask your specialist before any new medicine or live vaccine.
    ar: تغير أدوية كثيرة مستواه، منها بعض المضادات الحيوية ومضادات الفطريات، وتزيد أخرى ضرره على الكلى. استشر طبيبك المختص قبل أي دواء جديد أو لقاح حي.
  - type: adverseReaction
    en: Common effects are reduced kidney function, high blood pressure, tremor, extra hair growth and swollen gums.
    ar: من آثاره الشائعة تراجع وظائف الكلى وارتفاع ضغط الدم والرعشة وزيادة نمو الشعر وتضخم اللثة.
  - type: labEffect
    en: It can raise blood potassium. Ask your doctor before using potassium supplements or salt substitutes.
    ar: قد يرفع البوتاسيوم في الدم. استشر طبيبك قبل استخدام مكملات البوتاسيوم أو بدائل الملح.
    conditionCodes: [E87.5]
    riskFactorTags: [potassium-salt-substitute]
  - type: labEffect
    en: You need regular tests of its blood level, kidney function and blood salts.
    ar: تحتاج إلى فحص منتظم لمستواه في الدم ووظائف الكلى وأملاح الدم.
  - type: labEffect
    en: It can raise uric acid, which matters if you have gout.
    ar: قد يرفع حمض اليوريك، وهذا مهم إن كنت مصابًا بالنقرس.
    conditionCodes: [M10]
  - type: storage
    en: Keep in the original pack at 20 to 25°C, out of the reach of children. Do not refrigerate the liquid.
    ar: يُحفظ في عبوته الأصلية بين 20 و25 درجة مئوية، بعيدًا عن متناول الأطفال. لا تضع المحلول في الثلاجة.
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
    en: The eye drops increase tear production in dry eye caused by inflammation.
    ar: تزيد القطرة إفراز الدموع في جفاف العين الناتج عن الالتهاب.
    routes: [ophthalmic]
  - type: dosing
    en: The usual dose is 1 drop in each eye twice a day, about 12 hours apart.
    ar: الجرعة المعتادة قطرة واحدة في كل عين مرتين يوميًا، بفاصل نحو 12 ساعة.
    routes: [ophthalmic]
  - type: precaution
    en: Take out contact lenses before using the drops, and wait 15 minutes before putting them back.
    ar: انزع العدسات اللاصقة قبل وضع القطرة، وانتظر 15 دقيقة قبل إعادتها.
    riskFactorTags: [contact-lenses]
    routes: [ophthalmic]
  - type: precaution
    en: The safety of the drops has not been established under age 16.
    ar: لم تثبت سلامة القطرة لمن هم دون 16 عامًا.
    riskFactorTags: [age-under-18]
    routes: [ophthalmic]
  - type: precaution
    en: The drops are not detected in the blood, so they are not expected to reach an unborn baby.
    ar: لا يظهر الدواء في الدم بعد استخدام القطرة، لذا لا يُتوقع أن يصل إلى الجنين.
    routes: [ophthalmic]
  - type: adverseReaction
    en: The most common effect is a burning feeling in the eye.
    ar: أكثر آثارها شيوعًا الشعور بحرقة في العين.
    routes: [ophthalmic]
  - type: storage
    en: Keep between 15 and 25°C.
    ar: تُحفظ بين 15 و25 درجة مئوية.
    routes: [ophthalmic]
  - type: administration
    en: Turn the vial upside down a few times before use, and throw it away afterward. Leave 15 minutes between it and lubricating drops.
    ar: اقلب العبوة عدة مرات قبل الاستخدام وتخلص منها بعده. اترك 15 دقيقة بينها وبين القطرات المرطبة.
    routes: [ophthalmic]
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
    routes: [oral]
products:
  - { tradeName: Sandimmun Neoral, nameAr: سانديميون نيورال, strength: '25 mg', doseForm: capsule, route: oral, registerNumber: '101-9-16' }
  - { tradeName: Sandimmun Neoral, nameAr: سانديميون نيورال, strength: '50 mg', doseForm: capsule, route: oral, registerNumber: '111-9-16' }
  - { tradeName: Sandimmun Neoral, nameAr: سانديميون نيورال, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '102-9-16' }
  - { tradeName: Sandimmun Neoral, nameAr: سانديميون نيورال, strength: '100 mg/ml', doseForm: liquid, route: oral, registerNumber: '108-9-16' }
  - { tradeName: Restasis, nameAr: ريستاسيس, strength: '0.05%', doseForm: drops, route: ophthalmic, registerNumber: '30-93-11' }
