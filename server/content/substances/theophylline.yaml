code: theophylline
nameEn: Theophylline
nameAr: ثيوفيللين
aliases: [theophylline anhydrous, ثيوفيلين, تيوفيلين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for theophylline, DailyMed set 56fc2167-ceb6-4e3e-8ff7-5e400dfbd533
sourceVersion: '2026-01-29'
sections:
  - type: indication
    en: Opens the airways in long-term asthma and chronic lung diseases such as emphysema.
    ar: يوسع الشعب الهوائية في الربو المزمن وأمراض الرئة المزمنة مثل انتفاخ الرئة.
  - type: dosing
    en: Adults usually start at 300 to 400 mg a day, rising to 400 to 600 mg. Your doctor adjusts the dose using blood levels.
    ar: يبدأ البالغون عادة بجرعة 300 إلى 400 ملغ يوميًا، ثم تُرفع إلى 400 إلى 600 ملغ. يضبط الطبيب الجرعة حسب مستواه في الدم.
  - type: contraindication
    en: Not for people who are allergic to theophylline, which aminophylline also contains.
    ar: لا يناسب من لديه حساسية من ثيوفيللين، وهو موجود أيضًا في أمينوفيللين.
    allergenCodes: [aminophylline]
  - type: warning
    en: Too much in the blood can be fatal. Get urgent help for repeated vomiting, a racing or uneven heartbeat, or a seizure.
    ar: قد يكون ارتفاع مستواه في الدم مميتًا. اطلب المساعدة فورًا عند القيء المتكرر أو تسارع النبض أو عدم انتظامه أو التشنج.
  - type: warning
    en: It can worsen an active stomach or duodenal ulcer. Ask your doctor before taking it.
    ar: قد يزيد قرحة المعدة أو الاثني عشر النشطة سوءًا. استشر طبيبك قبل تناوله.
    conditionCodes: [K27]
  - type: warning
    en: It can make seizures more likely. Ask your doctor before taking it.
    ar: قد يزيد احتمال نوبات التشنج. استشر طبيبك قبل تناوله.
    conditionCodes: [G40]
  - type: warning
    en: It can worsen a fast or irregular heart rhythm. Ask your doctor before taking it.
    ar: قد يزيد تسارع نظم القلب أو عدم انتظامه. استشر طبيبك قبل تناوله.
    conditionCodes: [I49]
  - type: warning
    en: It can build up to toxic levels with liver disease, heart failure, heart strain from lung disease, or an underactive thyroid. Ask your doctor about blood level checks.
    ar: قد يتراكم إلى حد التسمم مع أمراض الكبد أو قصور القلب أو إجهاد القلب بسبب مرض رئوي أو قصور الدرقية. اسأل طبيبك عن قياس مستواه في الدم.
    conditionCodes: [K76.9, I50, I27, E03]
  - type: warning
    en: Babies and people over 60 clear it slowly, and children's doses depend on weight. Ask the doctor about blood level checks.
    ar: يتخلص منه الرضع ومن تجاوزوا 60 عامًا ببطء، وتعتمد جرعة الأطفال على الوزن. اسأل الطبيب عن قياس مستواه في الدم.
    riskFactorTags: [age-65-plus, age-under-12]
  - type: warning
    en: A high fever that lasts a day or more can raise its level. Call your doctor if this happens.
    ar: قد ترفع الحمى الشديدة التي تستمر يومًا أو أكثر مستواه في الدم. اتصل بطبيبك عند حدوثها.
  - type: precaution
    en: Smoking lowers its level, and quitting raises it. Tell your doctor when your smoking changes.
    ar: يخفض التدخين مستواه في الدم، ويرفعه الإقلاع عنه. أخبر طبيبك بأي تغير في تدخينك.
    riskFactorTags: [smoking]
  - type: precaution
    en: St. John's wort lowers its level, which can rise again when the herb is stopped. Ask your doctor before changing either.
    ar: تخفض عشبة سانت جون مستواه، وقد يرتفع عند التوقف عنها. استشر طبيبك قبل تغيير أي منهما.
    riskFactorTags: [st-johns-wort]
  - type: precaution
    en: A large amount of alcohol can raise its level for up to a day.
    ar: قد ترفع كمية كبيرة من الكحول مستواه في الدم مدة تصل إلى يوم.
    riskFactorTags: [alcohol]
  - type: precaution
    en: In pregnancy it is used when the benefit outweighs the possible risk to the baby. Ask your doctor before changing anything.
    ar: يُستخدم أثناء الحمل إذا فاقت فائدته الخطر المحتمل على الجنين. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk and can make a baby irritable. Tell your doctor you are breastfeeding.
    ar: ينتقل إلى حليب الأم وقد يسبب تهيج الرضيع. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: 'Many medicines change its level: erythromycin and cimetidine raise it, while carbamazepine and rifampicin lower it. Check with your pharmacist before any change.'
    ar: 'تغير أدوية كثيرة مستواه: يرفعه إريثرومايسين وسيميتيدين، ويخفضه كاربامازيبين وريفامبيسين. راجع الصيدلي قبل أي تغيير في أدويتك.'
  - type: adverseReaction
    en: Common side effects are nausea, vomiting, headache and trouble sleeping.
    ar: من آثاره الجانبية الشائعة الغثيان والقيء والصداع والأرق.
  - type: labEffect
    en: It can slightly raise blood sugar, uric acid and cholesterol.
    ar: قد يرفع قليلًا سكر الدم وحمض اليوريك والكوليسترول.
  - type: food
    en: 'Take it the same way each time: always with food or always without.'
    ar: 'تناوله بالطريقة نفسها كل مرة: دائمًا مع الطعام أو دائمًا بدونه.'
  - type: administration
    en: Do not chew or crush slow-release tablets, because too much would be released at once.
    ar: لا تمضغ الأقراص ممتدة المفعول ولا تسحقها، حتى لا تنطلق كمية كبيرة دفعة واحدة.
  - type: missedDose
    en: If you miss a dose, take the next one at the usual time. Never take two doses together.
    ar: إذا نسيت جرعة فتناول التالية في موعدها المعتاد. لا تتناول جرعتين معًا.
  - type: storage
    en: Store at room temperature, 15 to 30°C.
    ar: يُحفظ في حرارة الغرفة، بين 15 و30 درجة مئوية.
products:
  - {tradeName: Theo-Dur, nameAr: ثيو-دور, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '9-151-88'}
  - {tradeName: Theo-Dur, nameAr: ثيو-دور, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '8-151-88'}
  - {tradeName: Riaphyllin, nameAr: ريافللين, strength: '60 mg/5 mL', doseForm: liquid, route: oral, registerNumber: '7-325-99'}
  - {tradeName: Quibron T/SR, nameAr: كويبرون تي إس آر, strength: '300 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
  - {tradeName: Uniphyllin Continus, nameAr: يونيفيللين كونتينس, strength: '400 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
