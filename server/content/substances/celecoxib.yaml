code: celecoxib
nameEn: Celecoxib
nameAr: سيليكوكسيب
aliases: [سيلكوكسيب]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for celecoxib, DailyMed set 2d6675e4-5859-4be2-8037-a20ce9f707aa; Norwegian summary of product characteristics for Celebra (2019), contraindications; MIMS patient leaflet
sourceVersion: '2024-11-22'
sections:
  - type: indication
    en: An anti-inflammatory painkiller (NSAID) for arthritis, ankylosing spondylitis, period pain and short-term pain.
    ar: مسكّن مضاد للالتهاب لعلاج التهاب المفاصل والتهاب الفقار اللاصق وألم الدورة الشهرية والألم الحاد.
  - type: dosing
    en: Adults usually take 200 to 400 mg a day, in one or two doses. Your prescriber sets the dose.
    ar: جرعة البالغين المعتادة 200 إلى 400 ملغ يوميًا، على جرعة أو جرعتين. يحدد الطبيب الجرعة.
  - type: contraindication
    en: Not for people who have had asthma, hives or another allergic reaction after aspirin or any anti-inflammatory painkiller (NSAID).
    ar: لا يناسب من سبق أن أصيب بنوبة ربو أو شرى أو حساسية أخرى بعد الأسبرين أو أي مسكّن مضاد للالتهاب.
    allergenCodes: [nsaids]
  - type: contraindication
    en: Not for use just before or after heart bypass surgery, when it raises the risk of heart attack and stroke. If your surgery was long ago, ask your doctor.
    ar: لا يُستخدم قبيل جراحة مجازة الشرايين التاجية أو بُعيدها، لأنه يزيد خطر النوبة القلبية والسكتة الدماغية. إن كانت جراحتك قديمة فاستشر طبيبك.
    conditionCodes: [Z95.1]
  - type: contraindication
    en: Not for people who have had an allergic reaction to a sulfa medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من أدوية السلفا.
    allergenCodes: [sulfonamide-antibiotics]
  - type: contraindication
    en: Not for people who have had a heart attack, stroke or mini-stroke, or who have narrowed heart or leg arteries. It raises the risk of heart attack and stroke.
    ar: لا يناسب من سبق أن أصيب بنوبة قلبية أو سكتة دماغية أو نوبة نقص تروية عابرة، ولا من لديه تضيّق في شرايين القلب أو الساقين، لأنه يزيد خطر النوبة القلبية والسكتة الدماغية.
    conditionCodes: [I25, I64, G45]
    includesHistory: true
  - type: contraindication
    en: Not for people with heart failure, because it makes the body hold fluid and can worsen it.
    ar: لا يناسب المصابين بقصور القلب، لأنه يحبس السوائل في الجسم وقد يزيد حالتهم سوءًا.
    conditionCodes: [I50]
  - type: contraindication
    en: Not for people with an active ulcer or bleeding in the stomach or bowel. A past episode also raises the risk, so ask your doctor.
    ar: لا يناسب من لديه قرحة نشطة أو نزيف في المعدة أو الأمعاء. والإصابة السابقة تزيد الخطر أيضًا، فاستشر طبيبك.
    conditionCodes: [K27, K92.2]
  - type: contraindication
    en: Not for people with severe kidney disease, including those on dialysis.
    ar: لا يناسب المصابين بمرض كلوي شديد، ومنهم من يخضعون لغسيل الكلى.
    conditionCodes: [N18.4, N18.5]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for people with Crohn's disease or ulcerative colitis.
    ar: لا يناسب المصابين بداء كرون أو التهاب القولون التقرحي.
    conditionCodes: [K50, K51]
  - type: contraindication
    en: European labels rule it out throughout pregnancy, and from about week 20 it can harm the baby's kidneys and later the heart. Contact your doctor before taking it.
    ar: تمنعه النشرات الأوروبية طوال الحمل، وقد يضر كليتي الجنين من الأسبوع 20 تقريبًا وقلبه بعد ذلك. تواصلي مع طبيبك قبل تناوله.
    conditionCodes: [Z33]
  - type: warning
    en: It raises the risk of heart attack and stroke, more so with heart or blood vessel disease. Get urgent help for chest pain, weakness on one side or slurred speech.
    ar: يزيد خطر النوبة القلبية والسكتة الدماغية، خاصة مع أمراض القلب والأوعية الدموية. اطلب الإسعاف عند ألم الصدر أو ضعف أحد جانبي الجسم أو ثقل الكلام.
    conditionCodes: [I73]
  - type: warning
    en: It can cause stomach or bowel ulcers and bleeding. Get urgent help for black stools or vomiting blood.
    ar: قد يسبب قرحة ونزيفًا في المعدة أو الأمعاء. اطلب المساعدة فورًا عند اسوداد البراز أو تقيؤ الدم.
  - type: warning
    en: It can harm the kidneys, especially with kidney disease or dehydration, and is usually avoided in advanced kidney disease. Ask your doctor about kidney tests.
    ar: قد يضر الكلى، خاصة مع أمراض الكلى أو الجفاف، ويُتجنب عادةً في مراحل المرض المتقدمة. اسأل طبيبك عن فحص وظائف الكلى.
    conditionCodes: [N18, N17, E86]
  - type: warning
    en: It can raise blood pressure and weaken blood pressure medicines. Check your blood pressure while you use it.
    ar: قد يرفع ضغط الدم ويُضعف مفعول أدوية الضغط. تابع قياس ضغطك خلال استخدامه.
    conditionCodes: [I10]
  - type: warning
    en: In some people with asthma it sets off a severe attack. Get urgent help if you wheeze or struggle to breathe.
    ar: قد يثير نوبة شديدة لدى بعض مرضى الربو. اطلب المساعدة فورًا عند حدوث صفير في الصدر أو صعوبة في التنفس.
    conditionCodes: [J45]
  - type: warning
    en: It can harm the liver, and liver disease makes its side effects more likely. Tell your doctor at once about yellow skin or eyes.
    ar: قد يضر الكبد، وتزيد أمراض الكبد احتمال آثاره الجانبية. أخبر طبيبك فورًا عند اصفرار الجلد أو العينين.
    conditionCodes: [K76.9]
  - type: warning
    en: It can make bleeding more likely, so a bleeding problem needs closer monitoring. Tell your doctor about unusual bruising or bleeding.
    ar: قد يزيد احتمال النزيف، لذا تحتاج مشكلات النزف إلى متابعة أدق. أخبر طبيبك عن أي كدمات أو نزيف غير معتاد.
    conditionCodes: [D68.9, D69.6, R58]
  - type: warning
    en: Rarely, it causes a life-threatening skin or allergic reaction. Get urgent help for blisters, a rash with fever, or swelling of the face or throat.
    ar: يسبب في حالات نادرة تفاعلًا جلديًا أو تحسسيًا يهدد الحياة. اطلب المساعدة فورًا عند ظهور فقاعات جلدية أو طفح مع حمى أو تورم الوجه أو الحلق.
  - type: precaution
    en: Older adults are more likely to have serious stomach bleeding or kidney problems with it. Ask your doctor whether it suits you.
    ar: كبار السن أكثر عرضة معه لنزيف المعدة الخطير ومشكلات الكلى. اسأل طبيبك إن كان يناسبك.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Smoking and alcohol each add to the risk of stomach bleeding with this medicine.
    ar: يزيد كل من التدخين والكحول خطر نزيف المعدة مع هذا الدواء.
    riskFactorTags: [alcohol, smoking]
  - type: precaution
    en: It can delay ovulation for as long as it is used. Tell your doctor if you are trying to become pregnant.
    ar: قد يؤخر الإباضة طوال مدة استخدامه. أخبري طبيبك إن كنتِ تحاولين الحمل.
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: It may pass into breast milk, and some labels rule it out while breastfeeding. Ask your doctor first.
    ar: قد ينتقل إلى حليب الأم، وتمنعه بعض النشرات أثناء الرضاعة. استشيري طبيبك أولًا.
    conditionCodes: [Z39.1]
  - type: precaution
    en: In children it is approved only for juvenile arthritis, from age 2, at a dose based on weight.
    ar: معتمد للأطفال لعلاج التهاب المفاصل لديهم فقط، من عمر عامين، وبجرعة بحسب الوزن.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Bleeding is more likely with blood thinners, aspirin, steroids and some antidepressants. It also interacts with blood pressure medicines, diuretics, lithium and methotrexate.
    ar: يزداد خطر النزيف مع مميعات الدم والأسبرين والكورتيزون وبعض مضادات الاكتئاب. ويتداخل أيضًا مع أدوية الضغط ومدرات البول والليثيوم والميثوتريكسات.
  - type: adverseReaction
    en: Common effects are stomach pain, heartburn, nausea, gas, diarrhea or constipation, and dizziness.
    ar: من آثاره الشائعة ألم المعدة والحرقة والغثيان والغازات والإسهال أو الإمساك والدوخة.
  - type: labEffect
    en: It can lower hemoglobin and worsen anemia. Long-term use needs blood counts, along with kidney and liver tests.
    ar: قد يخفض الهيموغلوبين ويزيد فقر الدم. ويحتاج استخدامه الطويل إلى فحص تعداد الدم ووظائف الكلى والكبد.
    conditionCodes: [D64.9]
  - type: labEffect
    en: It can raise blood potassium, even when the kidneys are healthy.
    ar: قد يرفع البوتاسيوم في الدم حتى مع سلامة الكلى.
    conditionCodes: [E87.5]
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: It can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو من دونه.
  - type: administration
    en: It is meant to be used at the lowest dose that helps, for the shortest time. Ask a pharmacist before adding another painkiller or a cold remedy.
    ar: يُستخدم بأقل جرعة مفيدة ولأقصر مدة. استشر الصيدلي قبل إضافة مسكّن آخر أو دواء للزكام.
  - type: missedDose
    en: If you take it regularly, take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: إذا كنت تتناوله بانتظام فتناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Celebrex, nameAr: سيليبريكس, strength: '100 mg', doseForm: capsule, route: oral, registerNumber: '62-892-17' }
  - { tradeName: Celebrex, nameAr: سيليبريكس, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '63-892-17' }
  - { tradeName: Celect, nameAr: سيليكت, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '303-334-19' }
  - { tradeName: Relif, nameAr: ريليف, strength: '200 mg', doseForm: capsule, route: oral, registerNumber: '412-277-19' }
  - { tradeName: Arythrex, nameAr: أريثركس, strength: '200 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Eurocox, nameAr: يوروكوكس, strength: '200 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
