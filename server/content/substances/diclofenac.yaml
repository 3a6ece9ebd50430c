code: diclofenac
nameEn: Diclofenac
nameAr: ديكلوفيناك
aliases: [diclofenac sodium, diclofenac potassium, diclofenac diethylamine, diclofenac diethylammonium, diclofenac epolamine, ديكلوفيناك الصوديوم, ديكلوفيناك البوتاسيوم, دايكلوفيناك]
assessedAdministrationRoutes: [oral, topical, rectal, injection]
sourceRef: US prescribing information for diclofenac, DailyMed set 363764a0-e0a8-3e3f-e063-6294a90ad672; US labels for diclofenac potassium and topical solution; European and New Zealand product information for Voltaren (excerpts); Health Navigator NZ and SingHealth leaflets; Saudi FDA register, 2021
sourceVersion: '2025-06-01'
sections:
  - type: indication
    en: An anti-inflammatory painkiller (NSAID) for arthritis, ankylosing spondylitis, period pain and other pain.
    ar: مسكّن مضاد للالتهاب لعلاج التهاب المفاصل والتهاب الفقار اللاصق وألم الدورة الشهرية وآلام أخرى.
  - type: dosing
    en: Adults usually take 100 to 150 mg a day in divided doses. Your prescriber sets the dose for your condition and product.
    ar: جرعة البالغين المعتادة 100 إلى 150 ملغ يوميًا مقسمة على جرعات. يحدد الطبيب الجرعة بحسب حالتك والمستحضر.
    routes: [oral]
  - type: contraindication
    en: Not for people who have had asthma, hives or another allergic reaction after aspirin or any anti-inflammatory painkiller (NSAID).
    ar: لا يناسب من سبق أن أصيب بنوبة ربو أو شرى أو حساسية أخرى بعد الأسبرين أو أي مسكّن مضاد للالتهاب.
    allergenCodes: [nsaids]
  - type: contraindication
    en: Not for use just before or after heart bypass surgery, when it raises the risk of heart attack and stroke. If your surgery was long ago, ask your doctor.
    ar: لا يُستخدم قبيل جراحة مجازة الشرايين التاجية أو بُعيدها، لأنه يزيد خطر النوبة القلبية والسكتة الدماغية. إن كانت جراحتك قديمة فاستشر طبيبك.
    conditionCodes: [Z95.1]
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
    en: Not for people who are bleeding or who have a bleeding disorder, because it makes bleeding more likely.
    ar: لا يناسب من لديه نزيف حالي أو اضطراب نزفي، لأنه يزيد احتمال النزيف.
    conditionCodes: [D68.9, R58]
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
    conditionCodes: [D69.6]
  - type: warning
    en: Rarely, it causes a life-threatening skin or allergic reaction. Get urgent help for blisters, a rash with fever, or swelling of the face or throat.
    ar: يسبب في حالات نادرة تفاعلًا جلديًا أو تحسسيًا يهدد الحياة. اطلب المساعدة فورًا عند ظهور فقاعات جلدية أو طفح مع حمى أو تورم الوجه أو الحلق.
  - type: warning
    en: Some labels rule it out with Crohn's disease or ulcerative colitis. Ask your doctor before using it.
    ar: تمنعه بعض النشرات مع داء كرون أو التهاب القولون التقرحي. استشر طبيبك قبل استخدامه.
    conditionCodes: [K50, K51]
  - type: warning
    en: Some labels rule it out with porphyria of the liver. Ask your doctor before using it.
    ar: تمنعه بعض النشرات مع البورفيريا الكبدية. استشر طبيبك قبل استخدامه.
    conditionCodes: [E80.2]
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
    en: It may pass into breast milk. Ask your doctor or pharmacist whether it suits you while breastfeeding.
    ar: قد ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي إن كان يناسبك أثناء الرضاعة.
    conditionCodes: [Z39.1]
  - type: precaution
    en: The safety of these tablets has not been established in children. Ask a doctor before giving them to anyone under 18.
    ar: لم تثبت سلامة هذه الأقراص للأطفال. استشر الطبيب قبل إعطائها لمن هم دون 18 عامًا.
    riskFactorTags: [age-under-18]
    routes: [oral]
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
    en: Keep at room temperature, around 25°C, away from moisture and out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن الرطوبة وعن متناول الأطفال.
    routes: [oral]
  - type: administration
    en: It is meant to be used at the lowest dose that helps, for the shortest time. Ask a pharmacist before adding another painkiller or a cold remedy.
    ar: يُستخدم بأقل جرعة مفيدة ولأقصر مدة. استشر الصيدلي قبل إضافة مسكّن آخر أو دواء للزكام.
    routes: [oral]
  - type: indication
    en: The gel eases local pain and swelling in joints and muscles, such as from sprains and strains.
    ar: يخفف الجل الألم والتورم الموضعي في المفاصل والعضلات، كما في الالتواء والشد العضلي.
    routes: [topical]
  - type: dosing
    en: Adults usually apply 2 to 4 g of 1% gel, 3 or 4 times a day. See a doctor if it is no better after 7 days or you need it for more than 14.
    ar: يدهن البالغون عادةً 2 إلى 4 غرامات من جل 1%، 3 أو 4 مرات يوميًا. راجع الطبيب إن لم تتحسن بعد 7 أيام أو احتجت إليه أكثر من 14 يومًا.
    routes: [topical]
  - type: contraindication
    en: Even on the skin, it is not for people who have had asthma, hives or another allergic reaction after aspirin or any anti-inflammatory painkiller.
    ar: لا يناسب، حتى على الجلد، من سبق أن أصيب بنوبة ربو أو شرى أو حساسية أخرى بعد الأسبرين أو أي مسكّن مضاد للالتهاب.
    allergenCodes: [nsaids]
    routes: [topical]
  - type: contraindication
    en: Even on the skin, it is not for use just before or after heart bypass surgery. If your surgery was long ago, ask your doctor.
    ar: لا يُستخدم، حتى على الجلد، قبيل جراحة مجازة الشرايين التاجية أو بُعيدها. إن كانت جراحتك قديمة فاستشر طبيبك.
    conditionCodes: [Z95.1]
    routes: [topical]
  - type: warning
    en: It must not be used in the last 3 months of pregnancy, when it can harm the baby. Earlier in pregnancy it needs a doctor's advice.
    ar: يُمنع استخدامه في الأشهر الثلاثة الأخيرة من الحمل لأنه قد يضر الجنين. وقبل ذلك يحتاج إلى مشورة الطبيب.
    conditionCodes: [Z33]
    routes: [topical]
  - type: warning
    en: Even on the skin, it can set off wheezing in people with asthma. Get urgent help if you struggle to breathe.
    ar: قد يثير صفير الصدر لدى مرضى الربو حتى عند دهنه على الجلد. اطلب المساعدة فورًا عند صعوبة التنفس.
    conditionCodes: [J45]
    routes: [topical]
  - type: precaution
    en: Little reaches the blood, but stomach bleeding is still possible if you have had an ulcer or a bleed. Get urgent help for black stools.
    ar: يصل القليل منه إلى الدم، لكن نزيف المعدة يبقى ممكنًا لمن سبقت إصابته بقرحة أو نزيف. اطلب المساعدة فورًا عند اسوداد البراز.
    conditionCodes: [K27, K92.2]
    routes: [topical]
  - type: precaution
    en: Some is absorbed through the skin, so it is not recommended in advanced kidney disease. Ask your doctor first.
    ar: يُمتص جزء منه عبر الجلد، لذا لا يُنصح به في أمراض الكلى المتقدمة. استشر طبيبك أولًا.
    conditionCodes: [N18.4, N18.5]
    routes: [topical]
  - type: precaution
    en: Ask your doctor before using it while breastfeeding, and keep it off the breasts.
    ar: استشيري طبيبك قبل استخدامه أثناء الرضاعة، ولا تضعيه على الثدي.
    conditionCodes: [Z39.1]
    routes: [topical]
  - type: precaution
    en: The gel is not for children under 14. Older teenagers should see a doctor if they need it for more than 7 days.
    ar: الجل غير مخصص لمن هم دون 14 عامًا. وعلى المراهقين الأكبر سنًا مراجعة الطبيب إن احتاجوا إليه أكثر من 7 أيام.
    riskFactorTags: [age-under-18]
    routes: [topical]
  - type: precaution
    en: Treated skin can react to sunlight. Keep it out of strong sun.
    ar: قد يتحسس الجلد المعالَج من الشمس، فلا تعرّضه لأشعتها القوية.
    riskFactorTags: [sun-exposure]
    routes: [topical]
  - type: interaction
    en: Ask a pharmacist before using it together with anti-inflammatory tablets, such as diclofenac, ibuprofen or aspirin.
    ar: استشر الصيدلي قبل استخدامه مع أقراص مضادة للالتهاب، مثل ديكلوفيناك أو إيبوبروفين أو الأسبرين.
    routes: [topical]
  - type: adverseReaction
    en: The most common effect is irritation where it is applied. Ask a pharmacist if a rash appears.
    ar: أكثر آثاره شيوعًا تهيج الجلد في موضع الدهن. استشر الصيدلي إن ظهر طفح.
    routes: [topical]
  - type: storage
    en: Keep at room temperature, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، بعيدًا عن متناول الأطفال.
    routes: [topical]
  - type: administration
    en: Rub it gently into unbroken skin, then wash your hands. Keep it away from the eyes and mouth, and do not cover it with an airtight dressing.
    ar: ادهنه برفق على جلد سليم ثم اغسل يديك. أبعده عن العينين والفم، ولا تغطّه بضماد لا ينفذ منه الهواء.
    routes: [topical]
  - type: food
    en: A meal can delay its effect, but does not reduce how much you absorb.
    ar: قد يؤخر الطعام بدء مفعوله، لكنه لا يقلل الكمية التي يمتصها الجسم.
    routes: [oral]
  - type: dosing
    en: Adults usually use 75 to 150 mg a day. The daily limit is 150 mg, counting any diclofenac tablets or injections.
    ar: جرعة البالغين المعتادة 75 إلى 150 ملغ يوميًا. والحد الأقصى 150 ملغ في اليوم، ويشمل ذلك أقراص ديكلوفيناك وحقنه.
    routes: [rectal]
  - type: precaution
    en: The 50 mg and 100 mg suppositories are not for children. A child needs a lower strength chosen by a doctor.
    ar: تحاميل 50 ملغ و100 ملغ لا تناسب الأطفال. يحتاج الطفل إلى تركيز أقل يختاره الطبيب.
    riskFactorTags: [age-under-18]
    routes: [rectal]
  - type: administration
    en: Put the suppository well into the rectum, preferably after a bowel movement. Never swallow it.
    ar: أدخل التحميلة جيدًا في الشرج، ويُفضل أن يكون ذلك بعد التبرز. لا تبلعها أبدًا.
    routes: [rectal]
  - type: dosing
    en: Adults usually receive 75 mg once a day, or twice for severe pain, for no more than 2 days. The daily limit from all forms is 150 mg.
    ar: جرعة البالغين المعتادة 75 ملغ مرة يوميًا، أو مرتين للألم الشديد، لمدة لا تتجاوز يومين. والحد الأقصى من كل أشكاله 150 ملغ في اليوم.
    routes: [injection]
  - type: contraindication
    en: The injection contains a sulfite and is not for people who are allergic to sulfites.
    ar: تحتوي الحقنة على مادة من الكبريتيت، ولا تناسب من لديه حساسية منها.
    allergenCodes: [sulfites]
    routes: [injection]
  - type: precaution
    en: The injection is too strong for children and teenagers. Ask the doctor about another form.
    ar: جرعة الحقنة كبيرة على الأطفال والمراهقين. اسأل الطبيب عن شكل دوائي آخر.
    riskFactorTags: [age-under-18]
    routes: [injection]
  - type: administration
    en: A health professional injects it deep into the buttock muscle, or gives it as a drip in the hospital.
    ar: يحقنه ممارس صحي عميقًا في عضلة الألية، أو يعطيه بالتسريب الوريدي في المستشفى.
    routes: [injection]
  - type: missedDose
    en: If you take it regularly, take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: إذا كنت تتناوله بانتظام فتناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
    routes: [oral]
  - type: missedDose
    en: It is applied when needed, so there is no fixed dose to make up. Do not apply it more often than the pack says.
    ar: يُدهن عند الحاجة، فلا توجد جرعة ثابتة تحتاج إلى تعويض. لا تكرر دهنه أكثر مما هو مكتوب على العبوة.
    routes: [topical]
  - type: storage
    en: Keep below 30°C.
    ar: يُحفظ في درجة حرارة أقل من 30 درجة مئوية.
    routes: [rectal, injection]
products:
  - { tradeName: Voltaren, nameAr: فولتارين, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '126-9-16' }
  - { tradeName: Voltaren SR, nameAr: فولتارين إس آر, strength: '75 mg', doseForm: tablet, route: oral, registerNumber: '128-9-16' }
  - { tradeName: Voltaren Retard, nameAr: فولتارين ريتارد, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '30-11-86' }
  - { tradeName: Voltaren Emulgel, nameAr: فولتارين إيمولجل, strength: '1%', doseForm: gel, route: topical, registerNumber: '261-11-13' }
  - { tradeName: Cataflam, nameAr: كتافلام, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '136-9-16' }
  - { tradeName: Catafast, nameAr: كتافاست, strength: '50 mg', doseForm: powder, route: oral, registerNumber: '137-9-16' }
  - { tradeName: Rofenac, nameAr: روفيناك, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '12-212-92' }
  - { tradeName: Rofenac, nameAr: روفيناك, strength: '1%', doseForm: gel, route: topical, registerNumber: '67-212-97' }
  - { tradeName: Rapidus, nameAr: رابيدوس, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '62-277-99' }
  - { tradeName: Olfen, nameAr: أولفين, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '3-222-94' }
  - { tradeName: Divido, nameAr: ديفيدو, strength: '75 mg', doseForm: capsule, route: oral, registerNumber: '141-277-02' }
  - { tradeName: Declophen, nameAr: ديكلوفين, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Divido Combo, nameAr: ديفيدو كومبو, strength: '75 mg/20 mg', doseForm: capsule, route: oral, substances: [diclofenac, omeprazole], registerNumber: '0208210900' }
  - { tradeName: Voltaren, nameAr: فولتارين, strength: '12.5 mg', doseForm: suppository, route: rectal, registerNumber: '124-9-16' }
  - { tradeName: Voltaren, nameAr: فولتارين, strength: '50 mg', doseForm: suppository, route: rectal, registerNumber: '127-9-16' }
  - { tradeName: Voltaren, nameAr: فولتارين, strength: '100 mg', doseForm: suppository, route: rectal, registerNumber: '130-9-16' }
  - { tradeName: Voltaren, nameAr: فولتارين, strength: '75 mg/3 ml', doseForm: injection, route: injection, registerNumber: '129-9-16' }
