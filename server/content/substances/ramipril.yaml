code: ramipril
nameEn: Ramipril
nameAr: راميبريل
aliases: [رامبريل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for ramipril, DailyMed set 45707435-4fc8-457e-9ff2-02d7be9b4a6e; US prescribing information for lisinopril (hypotension), DailyMed set 838c2d78-d2d8-4981-9ec9-e50ef9e1a5d8; UK package leaflet for ramipril
sourceVersion: '2026-09-04'
sections:
  - type: indication
    en: Treats high blood pressure, and heart failure after a heart attack. It also lowers the risk of heart attack and stroke in people at high risk.
    ar: يعالج ارتفاع ضغط الدم وقصور القلب بعد النوبة القلبية، ويقلل خطر النوبات القلبية والسكتات الدماغية لدى الأكثر عرضة لها.
  - type: dosing
    en: Adults usually start at 2.5 mg a day and continue on 2.5 to 20 mg, in one or two doses. Your prescriber decides your dose.
    ar: يبدأ البالغون عادةً بجرعة 2.5 ملغ يوميًا، ثم من 2.5 إلى 20 ملغ دفعة واحدة أو على دفعتين. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction or swelling of the face or throat with any ACE inhibitor.
    ar: لا يناسب من سبق أن أصيب بحساسية أو تورم في الوجه أو الحلق من أي دواء من مثبطات الإنزيم المحوّل للأنجيوتنسين.
    allergenCodes: [ace-inhibitors]
  - type: contraindication
    en: Not for people who have had angioedema (sudden deep swelling) that is inherited, unexplained or caused by a similar medicine. Any past angioedema raises the risk of dangerous throat swelling.
    ar: لا يناسب من سبق أن أصيب بوذمة وعائية (تورم عميق مفاجئ) وراثية أو مجهولة السبب أو ناتجة عن دواء مشابه. وأي إصابة سابقة بها تزيد خطر تورم الحلق.
    conditionCodes: [T78.3, D84.1]
    includesHistory: true
  - type: contraindication
    en: It must not be taken within 36 hours of sacubitril/valsartan, or with aliskiren if you have diabetes.
    ar: لا يجوز تناوله خلال 36 ساعة قبل ساكوبيتريل/فالسارتان أو بعده، ولا مع أليسكيرين إذا كنت مصابًا بالسكري.
  - type: contraindication
    en: It can seriously harm or kill an unborn baby. If you are pregnant or think you may be, contact your doctor right away.
    ar: قد يسبب للجنين ضررًا شديدًا أو الوفاة. إذا كنتِ حاملًا أو تظنين ذلك فتواصلي مع طبيبك فورًا.
    conditionCodes: [Z33]
  - type: warning
    en: It can seriously harm an unborn baby. If you could become pregnant or plan to, discuss your treatment options with your doctor first.
    ar: قد يضر بالجنين ضررًا شديدًا. إذا كان الحمل ممكنًا أو كنتِ تخططين له فناقشي خيارات العلاج مع طبيبك مسبقًا.
    riskFactorTags: [planning-pregnancy, can-become-pregnant]
  - type: warning
    en: It can reduce kidney function in people with kidney disease or narrowed kidney arteries. You will need regular blood tests.
    ar: قد يضعف وظائف الكلى لدى المصابين بأمراض الكلى أو بتضيّق شرايينها، لذا تلزمك تحاليل دم منتظمة.
    conditionCodes: [N18, N17, I70.1]
  - type: warning
    en: It can raise blood potassium, sometimes dangerously. Ask your doctor about potassium tests, and before using potassium supplements or salt substitutes.
    ar: قد يرفع البوتاسيوم في الدم إلى حد خطير أحيانًا. اسأل طبيبك عن تحليل البوتاسيوم، واستشره قبل استخدام مكملات البوتاسيوم أو بدائل الملح.
    conditionCodes: [E87.5]
    riskFactorTags: [potassium-salt-substitute]
  - type: warning
    en: Blood pressure can fall too far if it is already low or you are short of fluid or salt. Tell your doctor if you feel faint.
    ar: قد يهبط ضغط الدم كثيرًا إذا كان منخفضًا أصلًا أو كان لديك نقص في السوائل أو الأملاح. أخبر طبيبك إذا شعرت بقرب الإغماء.
    conditionCodes: [I95, E86, E87.1]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: Get emergency help if your face, lips, tongue or throat swell. Contact your doctor right away if your skin or eyes turn yellow.
    ar: اطلب الطوارئ إذا تورم وجهك أو شفتاك أو لسانك أو حلقك. وتواصل مع طبيبك فورًا إذا اصفرّ جلدك أو عيناك.
  - type: warning
    en: Some dialysis filters can cause a severe allergic-type reaction with this medicine. Tell your dialysis team that you take it.
    ar: قد تسبب بعض مرشحات غسيل الكلى تفاعلًا تحسسيًا شديدًا مع هذا الدواء. أخبر فريق الغسيل بأنك تتناوله.
    conditionCodes: [Z99.2]
  - type: precaution
    en: Blood pressure can drop during anesthesia. Tell your surgeon and anesthetist that you take this medicine.
    ar: قد يهبط ضغط الدم أثناء التخدير. أخبر الجراح وطبيب التخدير بأنك تتناول هذا الدواء.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: Diabetes makes high potassium more likely with this medicine, so you may need extra blood tests. People with diabetes must not combine it with aliskiren.
    ar: يزيد السكري احتمال ارتفاع البوتاسيوم مع هذا الدواء، فقد تحتاج إلى تحاليل إضافية. ولا يجوز لمرضى السكري الجمع بينه وبين أليسكيرين.
    conditionCodes: [E14]
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Rarely, medicines of this type lower white blood cells, more often with conditions such as lupus. Report fever or a sore throat promptly.
    ar: نادرًا ما تخفض أدوية هذه الفئة كريات الدم البيضاء، ويزيد ذلك مع أمراض مثل الذئبة. أبلغ طبيبك سريعًا عن الحمى أو التهاب الحلق.
    conditionCodes: [D70, M32]
  - type: precaution
    en: Medicines of this type can lower blood pressure too far if a narrow aortic valve or thickened heart muscle restricts blood flow from the heart. Your doctor may monitor you closely.
    ar: قد تخفض أدوية هذه الفئة ضغط الدم كثيرًا إذا كان تضيّق الصمام الأبهري أو تضخم عضلة القلب يعيق خروج الدم من القلب، لذا قد يتابعك طبيبك عن قرب.
    conditionCodes: [I35.0, I42.1]
  - type: interaction
    en: Check with your pharmacist before adding potassium, diuretics, lithium, painkillers such as ibuprofen, or a blood pressure medicine such as losartan.
    ar: استشر الصيدلي قبل إضافة البوتاسيوم أو مدرات البول أو الليثيوم أو مسكنات مثل إيبوبروفين أو دواء للضغط مثل لوسارتان.
  - type: adverseReaction
    en: Possible side effects include a lasting dry cough, dizziness and headache.
    ar: من آثاره الجانبية المحتملة السعال الجاف المستمر والدوخة والصداع.
  - type: labEffect
    en: It can raise potassium and creatinine in blood tests, so your doctor may check both from time to time.
    ar: قد يرفع البوتاسيوم والكرياتينين في تحاليل الدم، لذا قد يفحصهما طبيبك من حين لآخر.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Swallow it whole. If swallowing is hard, ask your pharmacist whether your product can be mixed with water or applesauce.
    ar: ابتلعه كاملًا. وإن صعب عليك البلع فاسأل الصيدلي إن كان يمكن خلط مستحضرك بالماء أو بمهروس التفاح.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it below 25°C in its original pack, out of the reach of children.
    ar: يُحفظ في درجة حرارة أقل من 25 درجة مئوية في عبوته الأصلية بعيدًا عن متناول الأطفال.
products:
  - { tradeName: Tritace, nameAr: تريتاس, strength: '1.25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tritace, nameAr: تريتاس, strength: '2.5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tritace, nameAr: تريتاس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tritace Protect, nameAr: تريتاس بروتكت, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Ramipril Sandoz, nameAr: راميبريل ساندوز, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '20-349-11' }
  - { tradeName: Ramipril Sandoz, nameAr: راميبريل ساندوز, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '21-349-11' }
  - { tradeName: Tritace Comp, nameAr: تريتاس كومب, strength: '5/25 mg', doseForm: tablet, route: oral, substances: [ramipril, hydrochlorothiazide], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Amlohope, nameAr: أملوهوب, strength: '5/5 mg', doseForm: capsule, route: oral, substances: [amlodipine, ramipril], registerNumber: '6-5059-17' }
