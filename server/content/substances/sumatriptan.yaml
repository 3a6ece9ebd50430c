code: sumatriptan
nameEn: Sumatriptan
nameAr: سوماتريبتان
aliases: [sumatriptan succinate, سوماتربتان]
assessedAdministrationRoutes: [oral]
washoutDays: 1
sourceRef: US prescribing information for sumatriptan, DailyMed set 584abe73-8290-4484-ff8e-5890831c095e
sourceVersion: '2025-12-09'
sections:
  - type: indication
    en: Treats a migraine attack in adults. It does not prevent attacks.
    ar: يعالج نوبة الصداع النصفي لدى البالغين، ولا يقي من النوبات.
  - type: dosing
    en: The usual dose is 25 to 100 mg, as prescribed. It may be repeated after at least 2 hours, up to 200 mg in 24 hours.
    ar: الجرعة المعتادة 25 إلى 100 ملغ بحسب الوصفة. ويمكن تكرارها بعد ساعتين على الأقل، بحد أقصى 200 ملغ في 24 ساعة.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [sumatriptan]
  - type: contraindication
    en: Not for people with coronary artery disease, angina or a past heart attack. It can narrow the heart's arteries.
    ar: لا يناسب المصابين بمرض الشرايين التاجية أو الذبحة أو من سبقت إصابتهم بنوبة قلبية، فقد يضيّق شرايين القلب.
    conditionCodes: [I25, Z95.1]
    includesHistory: true
  - type: contraindication
    en: Not for people who have ever had a stroke or mini-stroke.
    ar: لا يناسب من سبق أن أصيب بسكتة دماغية أو نوبة نقص تروية عابرة.
    conditionCodes: [I64, G45]
    includesHistory: true
  - type: contraindication
    en: Not for people with Wolff-Parkinson-White syndrome or a similar rhythm disorder.
    ar: لا يناسب المصابين بمتلازمة وولف باركنسون وايت أو اضطراب مشابه في نظم القلب.
    conditionCodes: [I45.6]
  - type: contraindication
    en: Not for people with poor blood flow to the limbs or bowel, because it narrows blood vessels.
    ar: لا يناسب من لديه ضعف في تروية الأطراف أو الأمعاء، لأنه يضيّق الأوعية الدموية.
    conditionCodes: [I73, K55]
  - type: contraindication
    en: Not for people with severe liver impairment.
    ar: لا يناسب المصابين بقصور كبدي شديد.
    conditionCodes: [K72, K74]
  - type: contraindication
    en: Not for hemiplegic or basilar migraine, which are rare kinds with weakness or brainstem symptoms.
    ar: لا يناسب الصداع النصفي الفالجي أو القاعدي، وهما نوعان نادران يصحبهما ضعف أو أعراض من جذع الدماغ.
  - type: contraindication
    en: Not for use within 24 hours of an ergot medicine or another triptan, or within 2 weeks of an MAO-A inhibitor.
    ar: لا يُستخدم خلال 24 ساعة من دواء من الإرجوت أو تريبتان آخر، ولا خلال أسبوعين من مثبطات أكسيداز أحادي الأمين أ.
  - type: warning
    en: It can sharply raise blood pressure and must not be used if yours is uncontrolled. Ask your doctor first.
    ar: قد يرفع ضغط الدم بحدة، ويُمنع إن كان ضغطك غير منضبط. استشر طبيبك أولًا.
    conditionCodes: [I10]
  - type: warning
    en: With several heart risk factors, such as older age, diabetes, smoking, obesity or family history, your heart should be checked before first use. Get urgent help for chest pain.
    ar: مع اجتماع عوامل خطر قلبية، مثل تقدم العمر والسكري والتدخين والسمنة والتاريخ العائلي، يلزم فحص القلب قبل أول استخدام. اطلب الإسعاف عند ألم الصدر.
    conditionCodes: [E14, E66]
    riskFactorTags: [smoking, family-heart-disease, age-65-plus]
  - type: warning
    en: It can cause dangerous heart rhythms. Get urgent help for fainting or strong palpitations.
    ar: قد يسبب اضطرابات خطيرة في نظم القلب. اطلب المساعدة فورًا عند الإغماء أو الخفقان الشديد.
    conditionCodes: [I49]
  - type: warning
    en: With mild or moderate liver disease, a single dose should not exceed 50 mg; severe disease rules it out. Ask your doctor.
    ar: ينبغي ألا تتجاوز الجرعة الواحدة 50 ملغ مع أمراض الكبد الخفيفة أو المتوسطة، ويُمنع في الشديدة. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: precaution
    en: Seizures have occurred after taking it, so it needs caution with epilepsy.
    ar: حدثت نوبات تشنج بعد تناوله، لذا يلزم الحذر مع الصرع.
    conditionCodes: [G40]
  - type: precaution
    en: Studies have not found more birth defects with it. Check with your doctor before using it in pregnancy.
    ar: لم تجد الدراسات زيادة في التشوهات الخلقية معه. راجعي طبيبك قبل استخدامه أثناء الحمل.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Waiting 12 hours after a dose before breastfeeding reduces what the baby gets.
    ar: ينتقل إلى حليب الأم. والانتظار 12 ساعة بعد الجرعة قبل الإرضاع يقلل ما يصل إلى الرضيع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It is not recommended for anyone under 18. Ask a doctor.
    ar: لا يُنصح به لمن هم دون 18 عامًا. استشر الطبيب.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: With some antidepressants it can cause serotonin syndrome, a dangerous reaction with fever and agitation.
    ar: قد يسبب مع بعض مضادات الاكتئاب متلازمة السيروتونين، وهي تفاعل خطير يصحبه حمى وهياج.
  - type: adverseReaction
    en: Tingling and a feeling of tightness in the chest, neck or jaw are common. Get urgent help if chest pain is severe or lasts.
    ar: يشيع معه التنميل والشعور بضيق في الصدر أو الرقبة أو الفك. اطلب الإسعاف إن اشتد ألم الصدر أو استمر.
  - type: storage
    en: Keep between 2 and 30°C, out of the reach of children.
    ar: يُحفظ بين 2 و30 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: administration
    en: Using migraine medicines on 10 or more days a month can make headaches worse. Tell your doctor if you need it that often.
    ar: استخدام أدوية الصداع النصفي 10 أيام أو أكثر في الشهر قد يزيد الصداع. أخبر طبيبك إن احتجت إليه بهذا التكرار.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
products:
  - { tradeName: Imigran, nameAr: إيميجران, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '1309211043' }
  - { tradeName: Imigran, nameAr: إيميجران, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '1309211044' }
  - { tradeName: Sumarex, nameAr: سوماركس, strength: '50 mg', doseForm: tablet, route: oral, registerNumber: '194-368-19' }
  - { tradeName: Oratab, nameAr: أوراتاب, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '200-277-09' }
  - { tradeName: Sumigran, nameAr: سوميجران, strength: '25 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
