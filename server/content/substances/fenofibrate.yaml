code: fenofibrate
nameEn: Fenofibrate
nameAr: فينوفيبرات
aliases: [micronised fenofibrate, micronized fenofibrate, فينوفايبريت, فينوفايبرات]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for fenofibrate, DailyMed set 3a69e15a-eda6-4a6e-8934-6881e4370521
sourceVersion: '2026-11-03'
sections:
  - type: indication
    en: Lowers very high triglycerides, and sometimes cholesterol, alongside a healthy diet.
    ar: يخفض الدهون الثلاثية الشديدة الارتفاع، والكوليسترول أحيانًا، إلى جانب نظام غذائي صحي.
  - type: dosing
    en: Adults take it once a day, and the strength differs between products. Your prescriber decides the product and dose.
    ar: يتناوله البالغون مرة يوميًا، ويختلف التركيز بين المستحضرات. يحدد طبيبك المستحضر والجرعة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people with severe kidney disease, including those on dialysis.
    ar: لا يناسب المصابين بمرض كلوي شديد، ومنهم من يخضعون لغسيل الكلى.
    conditionCodes: [N18.4, N18.5, Z99.2]
  - type: contraindication
    en: Not for people with active liver disease or poor liver function, because it can affect the liver.
    ar: لا يناسب المصابين بمرض كبدي نشط أو بضعف في وظائف الكبد، لأنه قد يؤثر في الكبد.
    conditionCodes: [B15, B16, B17, B18, B19, K70, K71, K72, K74, K75.4, R17, C22, K83.1, R74.0]
  - type: contraindication
    en: Not for people with gallbladder disease, because it can cause gallstones.
    ar: لا يناسب المصابين بأمراض المرارة، لأنه قد يسبب حصواتها.
    conditionCodes: [K80]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: It can worsen kidney test results in people with kidney disease. Your doctor may choose a different dose or treatment.
    ar: قد تسوء معه نتائج وظائف الكلى لدى مرضى الكلى، لذا قد يختار طبيبك جرعة مختلفة أو علاجًا آخر.
    conditionCodes: [N18, N17]
  - type: warning
    en: It can damage muscles, especially when taken with a statin. Contact your doctor promptly about unexplained muscle pain or weakness.
    ar: قد يضر بالعضلات، وخاصة مع أدوية الستاتين. تواصل مع طبيبك سريعًا عند ألم أو ضعف عضلي بلا سبب.
    conditionCodes: [G72, M62.8]
  - type: warning
    en: It can seriously injure the liver. Contact your doctor right away about dark urine or yellow skin or eyes.
    ar: قد يضر بالكبد ضررًا شديدًا. تواصل مع طبيبك فورًا إذا صار البول داكنًا أو اصفرّ جلدك أو عيناك.
  - type: warning
    en: Muscle damage is more likely from age 65 or with an uncontrolled underactive thyroid. Report any unexplained muscle pain to your doctor.
    ar: يزيد احتمال تضرر العضلات من عمر 65 عامًا أو مع قصور الغدة الدرقية غير المنضبط. أبلغ طبيبك عن أي ألم عضلي بلا سبب.
    conditionCodes: [E03]
    riskFactorTags: [age-65-plus]
  - type: warning
    en: Pancreatitis has occurred in people taking it. Get urgent help for severe stomach pain.
    ar: حدث التهاب البنكرياس لدى بعض من يتناولونه. اطلب مساعدة عاجلة عند ألم البطن الشديد.
    conditionCodes: [K85]
  - type: warning
    en: It may raise the risk of blood clots. Get emergency help for a painful swollen leg or sudden breathlessness.
    ar: قد يزيد خطر الجلطات. اطلب الطوارئ عند تورم مؤلم في الساق أو ضيق مفاجئ في التنفس.
    conditionCodes: [I26, I80]
  - type: warning
    en: It belongs to the fibrates. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى الفيبرات. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [fibrates]
  - type: warning
    en: It is not used when liver disease is active or the liver is not working well. Ask your doctor whether it suits the condition of your liver.
    ar: لا يُستخدم إذا كان مرض الكبد نشطًا أو كانت وظائفه ضعيفة. اسأل طبيبك إن كان يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: It raises the risk of bleeding with warfarin, and of muscle damage with statins. Check new medicines with your pharmacist.
    ar: يزيد خطر النزيف مع وارفارين، وخطر تضرر العضلات مع الستاتينات. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include stomach pain, constipation, a runny nose and rash.
    ar: من آثاره الجانبية المحتملة ألم البطن والإمساك وسيلان الأنف والطفح الجلدي.
  - type: labEffect
    en: It can raise liver enzymes and lower blood counts, so your doctor may order regular blood tests.
    ar: قد يرفع إنزيمات الكبد ويخفض تعداد خلايا الدم، لذا قد يطلب طبيبك تحاليل منتظمة.
  - type: food
    en: Take capsules with food. For tablets, follow the leaflet of your product.
    ar: تناول الكبسولات مع الطعام. أما الأقراص فاتبع نشرة مستحضرك.
  - type: administration
    en: Swallow it whole. If you also take cholestyramine, take fenofibrate at least 1 hour before it or 4 to 6 hours after it.
    ar: ابتلعه كاملًا. وإن كنت تتناول كوليستيرامين فتناول فينوفيبرات قبله بساعة على الأقل أو بعده بمدة من 4 إلى 6 ساعات.
  - type: missedDose
    en: If you miss a dose, take the next one at its usual time. Do not take extra to make up for it.
    ar: إذا نسيت جرعة فتناول الجرعة التالية في موعدها المعتاد، ولا تتناول جرعة إضافية لتعويضها.
  - type: storage
    en: Keep it at 20 to 25°C, away from light and moisture.
    ar: يُحفظ بين 20 و25 درجة مئوية بعيدًا عن الضوء والرطوبة.
products:
  - { tradeName: Lipanthyl, nameAr: ليبانثيل, strength: '145 mg', doseForm: tablet, route: oral, registerNumber: '7-666-20' }
  - { tradeName: Lipanthyl, nameAr: ليبانثيل, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '1-5484-20' }
  - { tradeName: Lipanthyl, nameAr: ليبانثيل, strength: '300 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lipanthyl Supra, nameAr: ليبانثيل سوبرا, strength: '160 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Fenogal, nameAr: فينوجال, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '1-32-07' }
