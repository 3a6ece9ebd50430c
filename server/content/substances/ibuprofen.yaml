code: ibuprofen
nameEn: Ibuprofen
nameAr: إيبوبروفين
aliases: [ibuprofen sodium, ibuprofen lysine, ibuprofen arginine, آيبوبروفين, إيبوبروفن]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for ibuprofen, DailyMed set 57cdd1df-a303-4265-a2d6-1d0b87105a28; US label for naproxen (NSAID class warning); US label for Caldolor; European package leaflet for ibuprofen
sourceVersion: '2024-07-18'
sections:
  - type: indication
    en: An anti-inflammatory painkiller (NSAID) for mild to moderate pain, period pain and arthritis.
    ar: مسكّن مضاد للالتهاب للألم الخفيف إلى المتوسط وألم الدورة الشهرية والتهاب المفاصل.
  - type: dosing
    en: For pain, adults are usually prescribed 400 mg every 4 to 6 hours as needed; for arthritis, 1200 to 3200 mg a day in divided doses. Without a prescription, keep to the limit on the pack.
    ar: يوصف للبالغين عادةً 400 ملغ كل 4 إلى 6 ساعات عند الحاجة للألم، و1200 إلى 3200 ملغ يوميًا مقسمة لالتهاب المفاصل. ومن دون وصفة التزم بالحد المذكور على العبوة.
  - type: contraindication
    en: Not for people who have had asthma, hives or another allergic reaction after aspirin or any anti-inflammatory painkiller (NSAID).
    ar: لا يناسب من سبق أن أصيب بنوبة ربو أو شرى أو حساسية أخرى بعد الأسبرين أو أي مسكّن مضاد للالتهاب.
    allergenCodes: [nsaids]
  - type: contraindication
    en: Not for use just before or after heart bypass surgery, when it raises the risk of heart attack and stroke. If your surgery was long ago, ask your doctor.
    ar: لا يُستخدم قبيل جراحة مجازة الشرايين التاجية أو بُعيدها، لأنه يزيد خطر النوبة القلبية والسكتة الدماغية. إن كانت جراحتك قديمة فاستشر طبيبك.
    conditionCodes: [Z95.1]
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
    en: Not for people with active bleeding, including in the brain, because it makes bleeding more likely.
    ar: لا يناسب من لديه نزيف نشط، بما فيه نزيف الدماغ، لأنه يزيد احتمال النزيف.
    conditionCodes: [R58]
  - type: warning
    en: It raises the risk of heart attack and stroke, more so with heart or blood vessel disease. Get urgent help for chest pain, weakness on one side or slurred speech.
    ar: يزيد خطر النوبة القلبية والسكتة الدماغية، خاصة مع أمراض القلب والأوعية الدموية. اطلب الإسعاف عند ألم الصدر أو ضعف أحد جانبي الجسم أو ثقل الكلام.
    conditionCodes: [I25, I64, G45, I73]
  - type: warning
    en: It can cause stomach or bowel ulcers and bleeding, and the risk is much higher if you have had either. Get urgent help for black stools or vomiting blood.
    ar: قد يسبب قرحة ونزيفًا في المعدة أو الأمعاء، والخطر أكبر بكثير لمن سبقت إصابته بأحدهما. اطلب المساعدة فورًا عند اسوداد البراز أو تقيؤ الدم.
  - type: warning
    en: It can harm the kidneys, especially with kidney disease or dehydration, and is usually avoided in advanced kidney disease. Ask your doctor about kidney tests.
    ar: قد يضر الكلى، خاصة مع أمراض الكلى أو الجفاف، ويُتجنب عادةً في مراحل المرض المتقدمة. اسأل طبيبك عن فحص وظائف الكلى.
    conditionCodes: [N18, N17, E86]
  - type: warning
    en: It makes the body hold fluid and can worsen heart failure, and it is not for severe heart failure. Ask your doctor before taking it.
    ar: يسبب احتباس السوائل وقد يزيد قصور القلب سوءًا، ولا يناسب حالاته الشديدة. اسأل طبيبك قبل تناوله.
    conditionCodes: [I50]
  - type: warning
    en: It can raise blood pressure and weaken blood pressure medicines. Check your blood pressure while you use it.
    ar: قد يرفع ضغط الدم ويُضعف مفعول أدوية الضغط. تابع قياس ضغطك خلال استخدامه.
    conditionCodes: [I10]
  - type: warning
    en: From about week 20 of pregnancy it can harm the baby's kidneys, and from week 30 it is avoided because it can also harm the baby's heart. Ask your doctor before taking it.
    ar: قد يضر كليتي الجنين بدءًا من الأسبوع 20 من الحمل تقريبًا، ويُتجنب من الأسبوع 30 لأنه قد يضر قلبه أيضًا. استشيري طبيبك قبل تناوله.
    conditionCodes: [Z33]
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
    conditionCodes: [D68.9, D69.6]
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
    en: It may pass into breast milk. Ask your doctor or pharmacist whether it suits you while breastfeeding.
    ar: قد ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي إن كان يناسبك أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Rarely, it inflames the lining of the brain, more often in people with lupus. Get urgent help for fever with unusual drowsiness.
    ar: يسبب في حالات نادرة التهاب أغشية الدماغ، خاصة لدى مرضى الذئبة. اطلب المساعدة فورًا عند حدوث حمى مع خمول غير معتاد.
    conditionCodes: [M32]
  - type: precaution
    en: The dosing given here is for adults. Ask a doctor or pharmacist for the right product and dose for a child.
    ar: الجرعات المذكورة هنا للبالغين. اسأل الطبيب أو الصيدلي عن المستحضر والجرعة المناسبين للطفل.
  - type: precaution
    en: Painkillers of this kind can make Crohn's disease or ulcerative colitis flare up. Ask your doctor before taking it.
    ar: قد تثير مسكنات هذه الفئة نوبة من داء كرون أو التهاب القولون التقرحي. استشر طبيبك قبل تناوله.
    conditionCodes: [K50, K51]
  - type: precaution
    en: It can delay ovulation for as long as it is used. Tell your doctor if you are trying to become pregnant.
    ar: قد يؤخر الإباضة طوال مدة استخدامه. أخبري طبيبك إن كنتِ تحاولين الحمل.
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: Porphyria calls for extra care with this medicine. Ask your doctor before taking it.
    ar: تستدعي البورفيريا حذرًا إضافيًا مع هذا الدواء. اسأل طبيبك قبل تناوله.
    conditionCodes: [E80.2]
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
    en: If it upsets your stomach, take it with a meal or milk.
    ar: إن أزعج معدتك فتناوله مع الطعام أو الحليب.
  - type: administration
    en: It is meant to be used at the lowest dose that helps, for the shortest time. Ask a pharmacist before adding another painkiller or a cold remedy.
    ar: يُستخدم بأقل جرعة مفيدة ولأقصر مدة. استشر الصيدلي قبل إضافة مسكّن آخر أو دواء للزكام.
  - type: missedDose
    en: Never take a double dose to make up for a missed one.
    ar: لا تتناول جرعة مضاعفة لتعويض جرعة منسية.
products:
  - { tradeName: Brufen, nameAr: بروفين, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '15-138-81' }
  - { tradeName: Brufen, nameAr: بروفين, strength: '600 mg', doseForm: tablet, route: oral, registerNumber: '16-138-87' }
  - { tradeName: Advil, nameAr: أدفيل, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '41-31-00' }
  - { tradeName: Nurofen, nameAr: نيوروفين, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '1-65-81' }
  - { tradeName: Nurofen, nameAr: نيوروفين, strength: '100 mg/5 ml', doseForm: liquid, route: oral, registerNumber: '23-65-94' }
  - { tradeName: Profinal, nameAr: بروفينال, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '43-186-89' }
  - { tradeName: Sapofen, nameAr: سابوفين, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '25-212-94' }
  - { tradeName: Prof, nameAr: بروف, strength: '400 mg', doseForm: tablet, route: oral, registerNumber: '96-277-01' }
  - { tradeName: Brufen, nameAr: بروفين, strength: '200 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Brufen, nameAr: بروفين, strength: '100 mg/5 ml', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Advil Cold & Sinus, nameAr: أدفيل كولد آند ساينس, strength: '200 mg/30 mg', doseForm: tablet, route: oral, substances: [ibuprofen, pseudoephedrine], registerNumber: '2610211236' }
  - { tradeName: Sapofen Cold & Flu, nameAr: سابوفين كولد آند فلو, strength: '200 mg/30 mg', doseForm: tablet, route: oral, substances: [ibuprofen, pseudoephedrine], registerNumber: '137-212-01' }
  - { tradeName: Prof Cold & Flu, nameAr: بروف كولد آند فلو, strength: '200 mg/2 mg/30 mg', doseForm: tablet, route: oral, substances: [ibuprofen, chlorphenamine, pseudoephedrine], registerNumber: '287-277-14' }
  - { tradeName: Profinal XP, nameAr: بروفينال إكس بي, strength: '400 mg/65 mg', doseForm: tablet, route: oral, substances: [ibuprofen, caffeine], registerNumber: '230-186-05' }
