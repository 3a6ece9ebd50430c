code: donepezil
nameEn: Donepezil
nameAr: دونيبيزيل
aliases: [donepezil hydrochloride, donepezil hcl, دونبيزيل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for donepezil, DailyMed set 76bf638e-dbde-418e-8977-1caf009990bc
sourceVersion: '2026-02-05'
sections:
  - type: indication
    en: Treats the symptoms of mild, moderate and severe Alzheimer's dementia.
    ar: يعالج أعراض خرف ألزهايمر الخفيف والمتوسط والشديد.
  - type: dosing
    en: It usually starts at 5 mg once a day and may be raised to 10 mg after 4 to 6 weeks. The doctor decides the dose.
    ar: يبدأ عادة بجرعة 5 ملغ مرة يوميًا، وقد تُرفع إلى 10 ملغ بعد 4 إلى 6 أسابيع. يحدد الطبيب الجرعة المناسبة.
  - type: contraindication
    en: Not for people who are allergic to donepezil or to related medicines called piperidine derivatives.
    ar: لا يناسب من لديه حساسية من دونيبيزيل أو من الأدوية المشابهة المعروفة بمشتقات البيبيريدين.
  - type: warning
    en: It can slow the heart or cause heart block and fainting. Get urgent help for fainting or a very slow pulse.
    ar: قد يبطئ القلب أو يسبب إحصاره والإغماء. اطلب المساعدة فورًا عند الإغماء أو بطء النبض الشديد.
    conditionCodes: [R00.1, I44, I49.5]
  - type: warning
    en: It can increase stomach acid and the risk of ulcers or bleeding, especially with anti-inflammatory painkillers. Get urgent help for black stools or vomiting blood.
    ar: قد يزيد حمض المعدة وخطر القرحة أو النزيف، خاصة مع المسكنات المضادة للالتهاب. اطلب المساعدة فورًا عند اسوداد البراز أو تقيؤ الدم.
    conditionCodes: [K27, K92.2]
  - type: precaution
    en: Dangerous heart rhythms with QT prolongation have been reported. Tell the doctor about any rhythm problem.
    ar: سُجلت معه اضطرابات خطيرة في نظم القلب مع إطالة فترة QT. أخبر الطبيب بأي اضطراب في النظم.
    conditionCodes: [I45.8, I47.2]
  - type: precaution
    en: It needs extra care with asthma or obstructive lung disease. Tell the doctor if breathing gets worse.
    ar: يلزم الحذر عند استعماله مع الربو أو الانسداد الرئوي. أخبر الطبيب إذا ساء التنفس.
    conditionCodes: [J45, J44]
  - type: precaution
    en: It may make it harder to pass urine. Tell the doctor promptly if this happens.
    ar: قد يسبب صعوبة في التبول. أخبر الطبيب سريعًا إذا حدث ذلك.
    conditionCodes: [R33, N40]
  - type: precaution
    en: It can strengthen some muscle relaxants used in anesthesia. Tell the anesthetist about it before any operation.
    ar: قد يزيد تأثير بعض مرخيات العضلات المستعملة في التخدير. أخبر طبيب التخدير به قبل أي عملية.
    riskFactorTags: [upcoming-surgery]
  - type: precaution
    en: Seizures can occur with this medicine, so it needs extra care if you have epilepsy or have had a seizure.
    ar: قد تحدث نوبات تشنج مع هذا الدواء، لذا يلزم مزيد من الحذر إذا كنت مصابًا بالصرع أو سبق أن أصبت بنوبة تشنج.
    conditionCodes: [G40]
  - type: precaution
    en: Its safety in pregnancy is not established, and animal studies showed harm to the young. Ask your doctor to weigh the benefits and risks.
    ar: لم تثبت سلامته أثناء الحمل، وأظهرت دراسات على الحيوانات ضررًا على صغارها. اطلبي من طبيبك الموازنة بين الفوائد والمخاطر.
    conditionCodes: [Z33]
  - type: precaution
    en: It is not known whether it passes into breast milk. Talk to your doctor before breastfeeding.
    ar: لا يُعرف هل ينتقل إلى حليب الأم. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Its safety and benefit in children have not been established. Ask the doctor before giving it to a child.
    ar: لم تثبت سلامته وفائدته لدى الأطفال. استشر الطبيب قبل إعطائه لطفل.
    riskFactorTags: [age-under-18]
  - type: interaction
    en: It and anticholinergic medicines, such as some bladder medicines, can work against each other. Ask the pharmacist before adding any medicine, including anti-inflammatory painkillers.
    ar: يتعارض مفعوله مع مضادات الكولين، مثل بعض أدوية المثانة. اسأل الصيدلي قبل إضافة أي دواء، بما في ذلك المسكنات المضادة للالتهاب.
  - type: adverseReaction
    en: Common effects are nausea, diarrhea, vomiting, poor sleep, muscle cramps, tiredness and loss of appetite.
    ar: من آثاره الشائعة الغثيان والإسهال والقيء واضطراب النوم وتقلص العضلات والتعب وفقدان الشهية.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو دونه.
  - type: administration
    en: Take it once a day, just before bed.
    ar: يؤخذ مرة واحدة يوميًا قبل النوم مباشرة.
  - type: missedDose
    en: Wait for the next dose at its usual time, and never take two together. If 7 days or more were missed, talk to the doctor before restarting.
    ar: انتظر الجرعة التالية في وقتها المعتاد، ولا تتناول جرعتين معًا. إذا انقطع العلاج 7 أيام أو أكثر فاستشر الطبيب قبل استئنافه.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Aricept, nameAr: أريسبت, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Aricept, nameAr: أريسبت, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Dementile, nameAr: دمنتيل, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '268-277-13' }
  - { tradeName: Dementile, nameAr: دمنتيل, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '269-277-13' }
  - { tradeName: Poliza, nameAr: بوليزا, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '2005210740' }
  - { tradeName: Donazil, nameAr: دونازيل, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
