code: lithium
nameEn: Lithium
nameAr: ليثيوم
aliases: [lithium carbonate, lithium citrate, lithium sulphate, lithium sulfate, كربونات الليثيوم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for lithium, DailyMed set d3284649-ed4c-4096-987b-4ac16b8278f2
sourceVersion: '2026-11-04'
sections:
  - type: indication
    en: Treats manic and mixed episodes of bipolar disorder and helps prevent them from returning.
    ar: يعالج نوبات الهوس والنوبات المختلطة في الاضطراب ثنائي القطب ويساعد على منع تكرارها.
  - type: dosing
    en: Adults often take 300 to 600 mg of lithium carbonate 2 or 3 times a day; other salts and slow-release tablets differ. Your doctor sets the dose from blood levels.
    ar: يتناول البالغون غالبًا من 300 إلى 600 ملغ من كربونات الليثيوم مرتين أو 3 مرات يوميًا، وتختلف جرعات الأملاح الأخرى والأقراص ممتدة المفعول. يحدد طبيبك الجرعة وفق مستواه في الدم.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for people with severe kidney disease, because it builds up to toxic levels.
    ar: لا يناسب المصابين بمرض كلوي شديد، لأنه يتراكم إلى مستويات سامة.
    conditionCodes: [N18.4, N18.5]
  - type: warning
    en: It can cause serotonin syndrome, especially with St. John's wort or other medicines that raise serotonin. Get urgent help for agitation with fever, sweating, a racing heart or stiff, twitching muscles.
    ar: قد يسبب متلازمة السيروتونين، خاصة مع عشبة سانت جون أو الأدوية الأخرى التي ترفع السيروتونين. اطلب المساعدة فورًا عند حدوث هياج مع حمى أو تعرق أو تسارع في النبض أو تيبس العضلات وارتعاشها.
    riskFactorTags: [st-johns-wort]
  - type: warning
    en: It passes into breast milk, and breastfeeding is not recommended during treatment. Ask your doctor about the best way to feed your baby.
    ar: ينتقل إلى حليب الأم، ولا يُنصح بالرضاعة الطبيعية أثناء العلاج. اسألي طبيبك عن أنسب طريقة لتغذية طفلك.
    conditionCodes: [Z39.1]
  - type: warning
    en: The toxic level is close to the treatment level. Get urgent help for vomiting, diarrhea, worsening tremor, unsteadiness, slurred speech or confusion.
    ar: مستواه السام قريب من مستواه العلاجي. اطلب المساعدة فورًا عند القيء أو الإسهال أو اشتداد الرعشة أو اختلال التوازن أو ثقل الكلام أو التشوش.
  - type: warning
    en: Weak kidneys raise the risk of lithium poisoning, and long-term use can harm the kidneys. You need frequent checks of your lithium level and kidney function.
    ar: يزيد ضعف الكلى خطر التسمم بالليثيوم، وقد يضر استعماله الطويل بالكلى. تحتاج إلى فحوص متكررة لمستوى الليثيوم ووظائف الكلى.
    conditionCodes: [N18, N17]
  - type: warning
    en: Too little water or salt, as with fasting, heavy sweating or diarrhea, can push lithium to toxic levels. Ask your doctor before you fast or change your salt intake.
    ar: قد يرفع نقص الماء أو الملح، كما في الصيام أو التعرق الشديد أو الإسهال، الليثيوم إلى مستويات سامة. استشر طبيبك قبل الصيام أو تغيير كمية الملح في طعامك.
    conditionCodes: [E86, E87.1]
    riskFactorTags: [low-salt-diet, fasting, intense-exercise]
  - type: warning
    en: Significant heart disease raises the risk of lithium poisoning, so your doctor needs to follow you closely.
    ar: تزيد أمراض القلب المؤثرة خطر التسمم بالليثيوم، لذا تلزم متابعة طبية دقيقة.
    conditionCodes: [I25, I50, I42]
  - type: warning
    en: It can affect heart rhythm and reveal Brugada syndrome, in which doctors avoid it. Tell your doctor about rhythm problems, fainting or sudden death in your family.
    ar: قد يؤثر في نظم القلب ويكشف متلازمة بروجادا التي يتجنبه الأطباء معها. أخبر طبيبك عن اضطراب النظم أو الإغماء أو أي وفاة مفاجئة في عائلتك.
    conditionCodes: [I49, I45.8]
    riskFactorTags: [family-sudden-cardiac-death]
  - type: warning
    en: It may harm an unborn baby, including a small risk of heart defects, and its level changes during pregnancy. Contact your doctor soon, before changing anything.
    ar: قد يضر بالجنين، ومن ذلك خطر ضئيل لعيوب القلب، كما يتغير مستواه أثناء الحمل. تواصلي مع طبيبك قريبًا وقبل أي تغيير.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: precaution
    en: It can make you drowsy or slow your thinking and reactions. Wait until you know how it affects you before driving or using machines.
    ar: قد يسبب النعاس أو يبطئ التفكير وردود الفعل. انتظر حتى تعرف تأثيره عليك قبل القيادة أو تشغيل الآلات.
    riskFactorTags: [driving]
  - type: precaution
    en: Older adults can have toxic effects at levels that others tolerate, and often need a lower dose.
    ar: قد تظهر أعراض التسمم لدى كبار السن عند مستويات يتحملها غيرهم، وغالبًا ما يحتاجون إلى جرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: It can raise pressure inside the skull. Get urgent help for a persistent headache with changes in vision.
    ar: قد يرفع الضغط داخل الجمجمة. اطلب المساعدة فورًا عند صداع مستمر مع تغير في النظر.
    conditionCodes: [G93.2]
  - type: precaution
    en: It can bring on psoriasis or make it worse. Tell your doctor about any change in your skin.
    ar: قد يثير الصدفية أو يزيدها. أخبر طبيبك بأي تغير في جلدك.
    conditionCodes: [L40]
  - type: interaction
    en: Diuretics, anti-inflammatory painkillers, some blood pressure medicines and metronidazole can raise it to toxic levels. It also interacts with antipsychotics and antidepressants, so ask your pharmacist before adding any medicine.
    ar: قد ترفعه مدرات البول والمسكنات المضادة للالتهاب وبعض أدوية الضغط وميترونيدازول إلى مستويات سامة. ويتداخل أيضًا مع مضادات الذهان والاكتئاب، فاسأل الصيدلي قبل إضافة أي دواء.
  - type: adverseReaction
    en: Common effects are hand tremor, thirst, frequent urination and nausea.
    ar: من آثاره الشائعة رعشة اليدين والعطش وكثرة التبول والغثيان.
  - type: labEffect
    en: It can make the thyroid underactive or, less often, overactive. Thyroid tests are needed before and during treatment.
    ar: قد يسبب خمول الغدة الدرقية، أو فرط نشاطها في حالات أقل. يلزم فحصها قبل العلاج وأثناءه.
    conditionCodes: [E03, E05]
  - type: labEffect
    en: Long-term use can raise blood calcium, so your doctor may check it regularly.
    ar: قد يرفع استعماله الطويل كالسيوم الدم، لذا قد يفحصه طبيبك بانتظام.
    conditionCodes: [E83.5]
  - type: food
    en: Keep your usual amount of salt and drink enough fluids. Taking it with food can ease nausea.
    ar: حافظ على كمية الملح المعتادة واشرب سوائل كافية. قد يخفف تناوله مع الطعام الغثيان.
  - type: administration
    en: Take it exactly as prescribed and keep your appointments for lithium blood tests.
    ar: تناوله كما وُصف لك تمامًا، والتزم بمواعيد قياس مستوى الليثيوم في الدم.
  - type: missedDose
    en: Never double a dose to make up for a missed one, because this can cause poisoning. Ask your doctor or pharmacist if you are unsure.
    ar: لا تضاعف الجرعة لتعويض جرعة فائتة، فقد يسبب ذلك التسمم. اسأل طبيبك أو الصيدلي إذا لم تكن متأكدًا.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Lithiofor, nameAr: ليثيوفور, strength: '660 mg', doseForm: tablet, route: oral, registerNumber: '1-157-85' }
  - { tradeName: Litarex, nameAr: ليتاريكس, strength: '564 mg', doseForm: tablet, route: oral, registerNumber: '46-49-81' }
  - { tradeName: Prianil CR, nameAr: بريانيل سي آر, strength: '400 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Lithium Carbonate, nameAr: كربونات الليثيوم, strength: '300 mg', doseForm: tablet, route: oral, sourceRef: 'US prescribing information for lithium, DailyMed set d3284649-ed4c-4096-987b-4ac16b8278f2' }
