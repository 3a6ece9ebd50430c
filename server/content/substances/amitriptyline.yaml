code: amitriptyline
nameEn: Amitriptyline
nameAr: أميتريبتيلين
aliases: [amitriptyline hydrochloride, amitriptyline hcl, أميتربتيلين, أميتريبتلين]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for amitriptyline, DailyMed set 4e520c63-1cf6-40f6-a51c-3f9b0e181342; UK and EU product information for amitriptyline (Accord Healthcare, 2018, and Amitriptylin Abcur); NHS medicines guide for amitriptyline, nhs.uk (excerpts)
sourceVersion: '2026-09-08'
sections:
  - type: indication
    en: Treats depression and nerve pain, and prevents migraine and chronic tension headache.
    ar: يعالج الاكتئاب وألم الأعصاب، ويقي من الصداع النصفي وصداع التوتر المزمن.
  - type: dosing
    en: Adults usually take 10 to 75 mg a day for pain, or 50 to 150 mg a day for depression, and older adults less. Your doctor decides the dose.
    ar: الجرعة المعتادة للبالغين من 10 إلى 75 ملغ يوميًا للألم، أو من 50 إلى 150 ملغ يوميًا للاكتئاب، وتكون أقل لكبار السن. يحدد طبيبك الجرعة المناسبة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for use with cisapride, or with an MAO inhibitor (such as selegiline) or within 14 days of one. Your doctor will plan any switch between them.
    ar: لا يُستعمل مع سيسابريد، ولا مع مثبطات أكسيداز أحادي الأمين (مثل سيليجيلين) أو خلال 14 يومًا قبلها أو بعدها. يتولى طبيبك تنظيم الانتقال بينها.
  - type: contraindication
    en: Not for people with a recent heart attack, coronary artery disease, heart block or a heart rhythm disorder.
    ar: لا يناسب من أصيب حديثًا بنوبة قلبية، ولا المصابين بمرض الشرايين التاجية أو إحصار القلب أو اضطراب نظمه.
    conditionCodes: [I21, I25, I44, I49]
  - type: contraindication
    en: Not for people with severe liver disease.
    ar: لا يناسب المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for children under 6, and generally not recommended under 12. Ask the doctor before giving it to a child.
    ar: لا يُعطى للأطفال دون سن 6، ولا يُنصح به عمومًا دون سن 12. استشر الطبيب قبل إعطائه لطفل.
    riskFactorTags: [age-under-12]
  - type: warning
    en: Antidepressants can increase suicidal thoughts, mainly under age 25 and in the first months or after a dose change. Get urgent help if your mood worsens or you think of harming yourself.
    ar: قد تزيد مضادات الاكتئاب الأفكار الانتحارية، خاصة دون سن 25 وفي الأشهر الأولى أو بعد تغيير الجرعة. اطلب المساعدة فورًا إذا ساءت حالتك المزاجية أو فكرت في إيذاء نفسك.
    conditionCodes: [R45.8]
    riskFactorTags: [age-under-18]
  - type: warning
    en: It can cause serotonin syndrome, especially with St. John's wort or other medicines that raise serotonin. Get urgent help for agitation with fever, sweating, a racing heart or stiff, twitching muscles.
    ar: قد يسبب متلازمة السيروتونين، خاصة مع عشبة سانت جون أو الأدوية الأخرى التي ترفع السيروتونين. اطلب المساعدة فورًا عند حدوث هياج مع حمى أو تعرق أو تسارع في النبض أو تيبس العضلات وارتعاشها.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: It can set off mania in people who have bipolar disorder or a family history of it. Tell your doctor about racing thoughts, unusual energy or little need for sleep.
    ar: قد يثير نوبة هوس لدى المصابين بالاضطراب ثنائي القطب أو من لديهم تاريخ عائلي له. أخبر طبيبك إذا لاحظت تسارع الأفكار أو نشاطًا غير معتاد أو قلة الحاجة إلى النوم.
    conditionCodes: [F31]
    riskFactorTags: [family-bipolar-disorder]
  - type: warning
    en: It passes into breast milk and could cause serious side effects in a baby. Ask your doctor how to manage feeding and treatment.
    ar: ينتقل إلى حليب الأم وقد يسبب للرضيع آثارًا جانبية خطيرة. اسألي طبيبك عن كيفية التوفيق بين الرضاعة والعلاج.
    conditionCodes: [Z39.1]
  - type: warning
    en: Alcohol adds to the drowsiness and dizziness this medicine causes. Avoid it, and tell your doctor if you drink.
    ar: يزيد الكحول ما يسببه هذا الدواء من نعاس ودوخة. تجنبه، وأخبر طبيبك إذا كنت تشربه.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: It can disturb heart rhythm, especially with heart or circulation disease or abnormal potassium or magnesium. Get urgent help for fainting or palpitations.
    ar: قد يسبب اضطراب نظم القلب، خاصة مع أمراض القلب والدورة الدموية أو اختلال البوتاسيوم أو المغنيسيوم. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I50, I42, I64, R00.1, E87.5, E87.6, E83.4]
  - type: warning
    en: It can raise pressure in the eye and set off a glaucoma attack, even at usual doses. Get urgent help for eye pain, redness or a sudden change in vision.
    ar: قد يرفع ضغط العين ويثير نوبة جلوكوما (المياه الزرقاء) حتى بالجرعات المعتادة. اطلب المساعدة فورًا عند ألم العين أو احمرارها أو تغير النظر فجأة.
    conditionCodes: [H40]
  - type: warning
    en: It can cause confusion, memory problems and heavy drowsiness, especially in older adults. Doctors start with a low dose and follow up closely.
    ar: قد يسبب التشوش وضعف الذاكرة والنعاس الشديد، خاصة لدى كبار السن. يبدأ الطبيب بجرعة منخفضة ويتابع الحالة عن قرب.
    conditionCodes: [F03]
    riskFactorTags: [age-65-plus, fall-risk]
  - type: warning
    en: It needs extra care when the liver is not working well. Ask your doctor whether your dose is suitable.
    ar: يلزم الحذر عند استعماله مع ضعف وظائف الكبد. اسأل طبيبك هل تناسبك الجرعة.
    conditionCodes: [K76.9]
  - type: warning
    en: It belongs to the tricyclic antidepressants. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى مضادات الاكتئاب ثلاثية الحلقات. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [tricyclic-antidepressants]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: It can slow the bladder and bowel, worsening an enlarged prostate, urine retention, constipation or a blocked bowel. Get urgent help if you cannot pass urine or stool.
    ar: قد يبطئ عمل المثانة والأمعاء، فيزيد أعراض تضخم البروستاتا أو احتباس البول أو الإمساك أو انسداد الأمعاء. اطلب المساعدة فورًا إذا تعذر عليك التبول أو التبرز.
    conditionCodes: [N40, R33, K59.0, K56]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: It needs close follow-up if you have an overactive thyroid or take thyroid medicine.
    ar: يستلزم متابعة دقيقة إذا كان لديك فرط نشاط في الغدة الدرقية أو كنت تتناول أدويتها.
    conditionCodes: [E05]
  - type: precaution
    en: It can make psychosis or paranoia worse. Tell your doctor if your symptoms increase.
    ar: قد يزيد أعراض الذهان أو الارتياب. أخبر طبيبك إذا اشتدت أعراضك.
    conditionCodes: [F20]
  - type: precaution
    en: Its safety in pregnancy is not established, and there are a few reports of harm to babies. Ask your doctor to weigh the benefits and risks.
    ar: لم تثبت سلامته أثناء الحمل، وهناك تقارير قليلة عن ضرر أصاب المواليد. اطلبي من طبيبك الموازنة بين الفوائد والمخاطر.
    conditionCodes: [Z33]
  - type: precaution
    en: Tell your surgeon that you take it, as your doctor may want to adjust treatment several days before a planned operation.
    ar: أخبر الجرّاح بأنك تتناوله، فقد يرى طبيبك تعديل العلاج قبل العملية المقررة بعدة أيام.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: Usual doses give higher blood levels in CYP2D6 poor metabolizers. Ask your doctor whether your dose is suitable.
    ar: تؤدي الجرعات المعتادة إلى مستويات أعلى في الدم لدى بطيئي الاستقلاب بإنزيم CYP2D6. اسأل طبيبك هل تناسبك الجرعة.
    riskFactorTags: [cyp2d6-poor-metabolizer]
  - type: precaution
    en: Some brands contain the dye tartrazine, which can cause allergic reactions. Ask your pharmacist to check yours.
    ar: تحتوي بعض مستحضراته على صبغة التارترازين التي قد تسبب الحساسية. اطلب من الصيدلي التحقق من مستحضرك.
    allergenCodes: [tartrazine]
  - type: interaction
    en: It interacts with MAO inhibitors, fluoxetine, paroxetine, tramadol, sedatives, thyroid medicines and medicines that dry the mouth or slow the bowel. Ask your pharmacist before adding any medicine.
    ar: يتداخل مع مثبطات أكسيداز أحادي الأمين وفلوكسيتين وباروكسيتين وترامادول والمهدئات وأدوية الغدة الدرقية والأدوية التي تجفف الفم أو تبطئ الأمعاء. اسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Possible effects include drowsiness, dry mouth, constipation, blurred vision, a fast heartbeat and weight change.
    ar: من آثاره المحتملة النعاس وجفاف الفم والإمساك وتشوش الرؤية وتسارع النبض وتغير الوزن.
  - type: labEffect
    en: It can lower blood sodium, especially in older adults and people who are dehydrated or take diuretics. Tell your doctor promptly about headache, confusion, weakness or unsteadiness.
    ar: قد يخفض صوديوم الدم، خاصة لدى كبار السن والمصابين بالجفاف ومن يتناولون مدرات البول. أخبر طبيبك سريعًا عند الصداع أو التشوش أو الضعف أو اختلال التوازن.
    conditionCodes: [E87.1, E86]
    riskFactorTags: [age-65-plus]
  - type: labEffect
    en: It can raise or lower blood sugar.
    ar: قد يرفع سكر الدم أو يخفضه.
  - type: administration
    en: It is taken at bedtime or in divided doses. Stopping suddenly can cause nausea and headache, so ask your doctor before any change.
    ar: يؤخذ عند النوم أو على جرعات مقسمة. قد يسبب التوقف المفاجئ غثيانًا وصداعًا، فاستشر طبيبك قبل أي تغيير.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
products:
  - { tradeName: Tryptizol, nameAr: تريبتيزول, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tryptizol, nameAr: تريبتيزول, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Amitriptine, nameAr: أميتريبتين, strength: '50 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Amitriptyline, nameAr: أميتريبتيلين, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for amitriptyline, DailyMed set 4e520c63-1cf6-40f6-a51c-3f9b0e181342' }
