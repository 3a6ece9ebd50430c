code: semaglutide
nameEn: Semaglutide
nameAr: سيماجلوتايد
aliases: [سيماغلوتايد, سيماجلوتيد]
assessedAdministrationRoutes: [injection, oral]
washoutDays: 35
sourceRef: US prescribing information for semaglutide, DailyMed set adec4fd2-6858-4c99-91d4-531f5f2a2d79; US label for Rybelsus; US label for Wegovy
sourceVersion: '2026-06-01'
sections:
  - type: indication
    en: Lowers blood sugar in type 2 diabetes and reduces heart and kidney risks. One brand, Wegovy, is used for weight management.
    ar: يخفض سكر الدم في السكري من النوع الثاني ويقلل مخاطر القلب والكلى. ويُستخدم أحد أنواعه، ويجوفي، لإنقاص الوزن.
  - type: dosing
    en: Starts at 0.25 mg once a week. Your doctor raises it gradually, up to 2 mg a week for diabetes and usually 2.4 mg for weight management.
    ar: تبدأ الجرعة من 0.25 ملغ مرة أسبوعيًا. ويرفعها الطبيب تدريجيًا حتى 2 ملغ أسبوعيًا للسكري، وعادةً 2.4 ملغ لإنقاص الوزن.
    routes: [injection]
  - type: dosing
    en: Rybelsus starts at 3 mg once a day for 30 days, then 7 mg. Your doctor may raise it to 14 mg.
    ar: يبدأ ريبلسس بجرعة 3 ملغ مرة يوميًا لمدة 30 يومًا، ثم 7 ملغ. وقد يرفعها الطبيب إلى 14 ملغ.
    routes: [oral]
  - type: contraindication
    en: Not for anyone who has ever had medullary thyroid cancer. If you have had thyroid cancer, ask your doctor to confirm its type first.
    ar: لا يناسب من أصيب في أي وقت بسرطان الغدة الدرقية النخاعي. إذا أصبت بسرطان الدرقية فاطلب من طبيبك التأكد من نوعه أولًا.
    conditionCodes: [C73]
    includesHistory: true
  - type: contraindication
    en: Not for people with multiple endocrine neoplasia type 2 (MEN 2), because of a possible risk of thyroid tumors.
    ar: لا يناسب المصابين بمتلازمة أورام الغدد الصماء المتعددة من النوع الثاني، لاحتمال تسببه في أورام الدرقية.
    conditionCodes: [D44.8]
  - type: contraindication
    en: Not for people with a relative who has had medullary thyroid cancer. Contact your doctor before your next dose.
    ar: لا يناسب من أصيب أحد أقاربه بسرطان الغدة الدرقية النخاعي. تواصل مع طبيبك قبل جرعتك التالية.
    riskFactorTags: [family-medullary-thyroid-cancer]
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to semaglutide.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من سيماجلوتايد.
    allergenCodes: [semaglutide]
  - type: warning
    en: It caused thyroid tumors in animals; the risk in people is unknown. Tell your doctor about a neck lump, lasting hoarseness or trouble swallowing.
    ar: سبب أورامًا درقية لدى الحيوانات، ولا يُعرف خطره على البشر. أخبر طبيبك عن أي كتلة في الرقبة أو بحة مستمرة أو صعوبة في البلع.
  - type: warning
    en: It can cause pancreatitis, so tell your doctor if you have had it before. Get urgent help for severe, lasting stomach pain.
    ar: قد يسبب التهاب البنكرياس، فأخبر طبيبك إذا سبق أن أصبت به. اطلب المساعدة فورًا عند ألم شديد مستمر في البطن.
    conditionCodes: [K85]
  - type: warning
    en: Diabetic eye disease can worsen during treatment. Keep up eye exams and report changes in vision.
    ar: قد يتفاقم اعتلال الشبكية السكري أثناء العلاج. واظب على فحص العينين وأبلغ عن أي تغير في النظر.
    conditionCodes: [H35]
  - type: warning
    en: It slows stomach emptying and is not recommended in severe gastroparesis. Ask your doctor.
    ar: يبطئ إفراغ المعدة، ولا يُنصح به في خزل المعدة الشديد. استشر طبيبك.
    conditionCodes: [K31.8]
  - type: warning
    en: It can cause gallstones and gallbladder inflammation. Get urgent advice for upper belly pain with fever or yellow skin.
    ar: قد يسبب حصى المرارة والتهابها. اطلب المشورة فورًا عند ألم أعلى البطن مع حمى أو اصفرار الجلد.
    conditionCodes: [K80]
  - type: warning
    en: Vomiting or diarrhea from it can dehydrate you and harm the kidneys. Contact your doctor if they persist.
    ar: القيء أو الإسهال الناتج عنه قد يسبب الجفاف ويضر الكلى. تواصل مع طبيبك إذا استمر.
    conditionCodes: [N18, N17, E86]
  - type: warning
    en: Food may stay in the stomach and enter the lungs under anesthesia or deep sedation. Tell the team well ahead that you use it.
    ar: قد يبقى الطعام في المعدة ويصل إلى الرئتين أثناء التخدير العام أو العميق. أخبر الفريق الطبي مبكرًا بأنك تستخدمه.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: It may harm an unborn baby and stays in the body for weeks. Contact your doctor promptly if you are pregnant, or more than 2 months before trying to conceive.
    ar: قد يضر الجنين ويبقى في الجسم أسابيع. تواصلي مع طبيبك سريعًا إذا كنتِ حاملًا، أو قبل محاولة الإنجاب بأكثر من شهرين.
    conditionCodes: [Z33]
    riskFactorTags: [planning-pregnancy]
  - type: warning
    en: Breastfeeding is not recommended with the tablets, because one of their ingredients may build up in the baby. Ask your doctor.
    ar: لا يُنصح بالرضاعة مع الأقراص، لأن أحد مكوناتها قد يتراكم في جسم الرضيع. استشيري طبيبك.
    conditionCodes: [Z39.1]
    routes: [oral]
  - type: precaution
    en: It is not known whether the injection passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان دواء الحقنة ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
    routes: [injection]
  - type: precaution
    en: It is not established for diabetes under age 18; only Wegovy injection is approved from age 12, for obesity. Check with the child's doctor.
    ar: لم يثبت استخدامه للسكري دون 18 عامًا، وحقن ويجوفي وحدها معتمدة للسمنة من سن 12. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: With insulin or a sulfonylurea, low blood sugar is more likely. It slows the stomach and may affect how other medicines are absorbed.
    ar: يزداد احتمال هبوط السكر مع الإنسولين أو أدوية السلفونيل يوريا. وهو يبطئ المعدة فقد يؤثر في امتصاص أدوية أخرى.
  - type: adverseReaction
    en: Nausea, vomiting, diarrhea, stomach pain and constipation are common.
    ar: من آثاره الشائعة الغثيان والقيء والإسهال وألم البطن والإمساك.
  - type: storage
    en: Keep unused pens at 2 to 8°C and never freeze them. Once in use, keep below 30°C for no longer than the leaflet allows.
    ar: تُحفظ الأقلام الجديدة بين 2 و8 درجات مئوية ولا تُجمّد. وبعد بدء الاستخدام تُحفظ دون 30 درجة للمدة المحددة في النشرة.
    routes: [injection]
  - type: storage
    en: Keep tablets at 20 to 25°C in their original pack, away from moisture.
    ar: تُحفظ الأقراص بين 20 و25 درجة مئوية في عبوتها الأصلية بعيدًا عن الرطوبة.
    routes: [oral]
  - type: food
    en: Can be injected with or without a meal.
    ar: يمكن حقنه مع الطعام أو بدونه.
    routes: [injection]
  - type: food
    en: Wait at least 30 minutes before eating, drinking or taking other medicines.
    ar: انتظر 30 دقيقة على الأقل قبل الأكل أو الشرب أو تناول أدوية أخرى.
    routes: [oral]
  - type: missedDose
    en: A missed Ozempic dose can be taken within 5 days; after that, take only the next weekly dose. For Wegovy, ask your pharmacist.
    ar: يمكن أخذ جرعة أوزمبك الفائتة خلال 5 أيام، وبعدها اكتفِ بالجرعة الأسبوعية التالية. ولجرعة ويجوفي اسأل الصيدلي.
    routes: [injection]
  - type: missedDose
    en: Take your usual tablet the next morning, with no extra dose.
    ar: تناول قرصك المعتاد في صباح اليوم التالي، دون جرعة إضافية.
    routes: [oral]
  - type: administration
    en: Inject under the skin of the belly, thigh or upper arm on the same day each week, changing the spot. Never share a pen.
    ar: يُحقن تحت جلد البطن أو الفخذ أو أعلى الذراع في اليوم نفسه كل أسبوع، مع تغيير الموضع. لا تشارك القلم مع أحد.
    routes: [injection]
  - type: administration
    en: Swallow the tablet whole in the morning on an empty stomach, with no more than 120 mL of plain water.
    ar: ابلع القرص كاملًا صباحًا على معدة فارغة، مع ما لا يزيد على 120 مل من الماء.
    routes: [oral]
products:
  - { tradeName: Ozempic, nameAr: أوزمبك, strength: '0.25 mg', doseForm: injection, route: injection, registerNumber: '2701200005' }
  - { tradeName: Ozempic, nameAr: أوزمبك, strength: '0.5 mg', doseForm: injection, route: injection, registerNumber: '2701200004' }
  - { tradeName: Ozempic, nameAr: أوزمبك, strength: '1 mg', doseForm: injection, route: injection, registerNumber: '2701200003' }
  - { tradeName: Rybelsus, nameAr: ريبلسس, strength: '3 mg', doseForm: tablet, route: oral, registerNumber: '0305210708' }
  - { tradeName: Rybelsus, nameAr: ريبلسس, strength: '7 mg', doseForm: tablet, route: oral, registerNumber: '0305210709' }
  - { tradeName: Rybelsus, nameAr: ريبلسس, strength: '14 mg', doseForm: tablet, route: oral, registerNumber: '0305210706' }
  - { tradeName: Wegovy, nameAr: ويجوفي, strength: '1.7 mg', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Wegovy, nameAr: ويجوفي, strength: '2.4 mg', doseForm: injection, route: injection, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
