code: clopidogrel
nameEn: Clopidogrel
nameAr: كلوبيدوجريل
aliases: [clopidogrel bisulfate, clopidogrel bisulphate, clopidogrel besylate, clopidogrel hydrogen sulphate, كلوبيدوغريل]
assessedAdministrationRoutes: [oral]
washoutDays: 5
sourceRef: US prescribing information for clopidogrel, DailyMed set de8b0b67-eb25-4684-83b5-7ad785314227; Philippine prescribing information for clopidogrel (Platz and Valdon), MIMS excerpts
sourceVersion: '2025-05-30'
sections:
  - type: indication
    en: Lowers the risk of heart attack and stroke after a heart attack, unstable angina or stroke, and in narrowed leg arteries.
    ar: يقلل خطر النوبة القلبية والسكتة الدماغية بعد نوبة قلبية أو ذبحة غير مستقرة أو سكتة، وعند تضيق شرايين الساقين.
  - type: dosing
    en: Usually 75 mg once a day, sometimes after a single first dose of 300 mg. Your doctor decides the dose and duration.
    ar: الجرعة المعتادة 75 ملغ مرة يوميًا، وقد تسبقها جرعة أولى واحدة قدرها 300 ملغ. يحدد طبيبك الجرعة والمدة.
  - type: contraindication
    en: Not for people with active bleeding, such as a bleeding stomach ulcer or bleeding in the brain.
    ar: لا يناسب من لديه نزيف نشط، كقرحة المعدة النازفة أو نزيف الدماغ.
    conditionCodes: [R58, K92.2, I61]
  - type: contraindication
    en: Not for people who are allergic to clopidogrel.
    ar: لا يناسب من لديه حساسية من كلوبيدوجريل.
    allergenCodes: [clopidogrel]
  - type: contraindication
    en: Not for people with severe liver disease, which adds to the risk of bleeding. Contact your doctor before changing anything.
    ar: لا يناسب المصابين بمرض كبدي شديد، لأنه يزيد خطر النزيف. تواصل مع طبيبك قبل أي تغيير.
    conditionCodes: [K72, K74]
  - type: warning
    en: It can cause serious bleeding. Get urgent help for black stools, blood in vomit or urine, a sudden severe headache, or bleeding that will not stop.
    ar: قد يسبب نزيفًا خطيرًا. اطلب المساعدة الطبية فورًا عند ظهور براز أسود، أو دم في القيء أو البول، أو صداع شديد مفاجئ، أو نزيف لا يتوقف.
  - type: warning
    en: It increases bleeding during surgery and dental work. Tell the surgeon or dentist well ahead, so they can plan your doses with your doctor.
    ar: يزيد النزف أثناء العمليات وعلاج الأسنان. أخبر الجراح أو طبيب الأسنان مبكرًا ليرتب جرعاتك مع طبيبك.
    riskFactorTags: [upcoming-surgery]
  - type: warning
    en: Ending treatment early raises the risk of heart attack and stroke. Talk to your doctor before any break.
    ar: إنهاء العلاج قبل أوانه يزيد خطر النوبة القلبية والسكتة الدماغية. استشر طبيبك قبل أي انقطاع.
  - type: warning
    en: Serious bleeding is more likely if you already bleed easily, as with a bleeding disorder, low platelets or a stomach ulcer. Make sure your doctor knows.
    ar: يزداد احتمال النزيف الخطير إذا كنت معرضًا للنزف أصلًا، كما في اضطرابات النزف أو نقص الصفائح أو قرحة المعدة. تأكد من أن طبيبك على علم بذلك.
    conditionCodes: [D68.9, D69.6, K27]
  - type: warning
    en: Poor CYP2C19 metabolizers activate less of this medicine, so it may not protect them. Ask your doctor about an alternative.
    ar: من لديه ضعف في إنزيم CYP2C19 لا يُفعّل جسمه الدواء بما يكفي، فقد لا يحميه. اسأل طبيبك عن بديل.
    riskFactorTags: [cyp2c19-poor-metabolizer]
  - type: warning
    en: Rarely it causes a dangerous clotting disorder called TTP. Get urgent help for purple skin spots with fever, weakness or confusion.
    ar: نادرًا ما يسبب اضطراب تخثر خطيرًا يسمى فرفرية نقص الصفائح الخثارية. اطلب المساعدة فورًا عند ظهور بقع أرجوانية مع حمى أو ضعف أو تشوش.
  - type: warning
    en: Liver disease can add to the risk of bleeding, and this medicine is not used when it is severe. Ask your doctor.
    ar: مرض الكبد قد يزيد خطر النزيف، ولا يُستخدم هذا الدواء إذا كان المرض شديدًا. استشر طبيبك.
    conditionCodes: [K76.9]
  - type: warning
    en: Some people who reacted to prasugrel or ticlopidine also react to this medicine. Tell your doctor about your reaction before taking it.
    ar: بعض من أصيبوا بحساسية من براسوجريل أو تيكلوبيدين يتحسسون من هذا الدواء أيضًا. أخبر طبيبك بما حدث لك قبل تناوله.
    allergenCodes: [prasugrel]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor to weigh the benefits for you and your baby.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك لموازنة الفائدة لكِ ولطفلك.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Check with the child's doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. راجع طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Experience is limited in moderate or severe kidney disease. Make sure your doctor knows your kidney results.
    ar: الخبرة باستخدامه محدودة في مرض الكلى المتوسط أو الشديد. تأكد من اطلاع طبيبك على تحاليل كليتيك.
    conditionCodes: [N18.3, N18.4, N18.5]
  - type: precaution
    en: It adds to bleeding at childbirth and with a spinal or epidural needle. Tell your medical team well ahead.
    ar: يزيد النزف عند الولادة وعند التخدير النصفي أو البزل القطني. أخبر فريقك الطبي مبكرًا.
    conditionCodes: [Z33]
    riskFactorTags: [spinal-procedure]
  - type: interaction
    en: Omeprazole and esomeprazole weaken it. Blood thinners, anti-inflammatory painkillers, some antidepressants and rifampicin raise the risk of bleeding.
    ar: أوميبرازول وإيزوميبرازول يضعفان تأثيره. ومميعات الدم والمسكنات المضادة للالتهاب وبعض مضادات الاكتئاب وريفامبيسين تزيد خطر النزيف.
  - type: adverseReaction
    en: Bruising, nosebleeds and other bleeding are the main side effects. Itching can also occur.
    ar: الكدمات والرعاف وأنواع النزف الأخرى أبرز آثاره الجانبية. وقد تحدث حكة.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
  - type: food
    en: Can be taken with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: missedDose
    en: Take it when you remember. If the next dose is nearly due, take only that one; never take two doses together.
    ar: تناول الجرعة حين تتذكرها. وإذا اقترب موعد الجرعة التالية فاكتفِ بها، ولا تجمع بين جرعتين.
products:
  - { tradeName: Plavix, nameAr: بلافيكس, strength: '75 mg', doseForm: tablet, route: oral, registerNumber: '2-5143-21' }
  - { tradeName: Clogrel, nameAr: كلوقريل, strength: '75 mg', doseForm: tablet, route: oral, registerNumber: '2707200128' }
  - { tradeName: Paleta, nameAr: باليتا, strength: '75 mg', doseForm: tablet, route: oral, registerNumber: '299-212-14' }
  - { tradeName: Cupido, nameAr: كيوبيدو, strength: '75 mg', doseForm: tablet, route: oral, registerNumber: '23-249-13' }
  - { tradeName: Myogrel, nameAr: مايوجريل, strength: '75 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Clopex Agrel, nameAr: كلوبكس أجريل, strength: '75 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
  - { tradeName: Myogrel Plus, nameAr: مايوجريل بلس, strength: '75/75 mg', doseForm: tablet, route: oral, substances: [clopidogrel, aspirin], sourceRef: 'Egyptian drug list, github.com/karem505/egyptian-drug-database' }
