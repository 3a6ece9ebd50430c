code: selegiline
nameEn: Selegiline
nameAr: سيليجيلين
aliases: [selegiline hydrochloride, selegiline hcl, l-deprenyl, سيلجيلين]
assessedAdministrationRoutes: [oral]
washoutDays: 14
sourceRef: US prescribing information for selegiline, DailyMed set 1924db3d-6a16-4496-cfd0-6903be146925
sourceVersion: '2026-09-17'
sections:
  - type: indication
    en: Added to levodopa and carbidopa in Parkinson's disease when their effect starts to wear off.
    ar: يُضاف إلى ليفودوبا وكاربيدوبا في مرض باركنسون عندما تبدأ فعاليتهما في التراجع.
  - type: dosing
    en: The usual dose is 5 mg twice a day, and your doctor decides yours. More than 10 mg a day adds risk without extra benefit.
    ar: الجرعة المعتادة 5 ملغ مرتين يوميًا، ويحدد طبيبك جرعتك. تجاوز 10 ملغ يوميًا يزيد المخاطر دون فائدة إضافية.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine or any of its ingredients.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء أو من أحد مكوناته.
  - type: contraindication
    en: Not for use with the painkiller pethidine (meperidine), and often not with other opioids. The combination can be fatal.
    ar: لا يُستعمل مع المسكن بيثيدين (ميبيريدين)، وغالبًا لا يُستعمل مع المسكنات الأفيونية الأخرى. فقد يكون الجمع بينها قاتلًا.
  - type: warning
    en: With SSRI or tricyclic antidepressants it can cause a life-threatening reaction. Get urgent help for high fever, stiff muscles, severe agitation or confusion.
    ar: قد يسبب تفاعلًا مهددًا للحياة مع مضادات الاكتئاب من مثبطات استرداد السيروتونين أو ثلاثية الحلقات. اطلب المساعدة فورًا عند الحمى الشديدة أو تيبس العضلات أو الهياج الشديد أو التشوش.
  - type: warning
    en: Foods rich in tyramine can cause a dangerous rise in blood pressure, rarely at the usual dose and more often above it. Get urgent help for a severe headache.
    ar: قد تسبب الأطعمة الغنية بالتيرامين ارتفاعًا خطيرًا في ضغط الدم، وهو نادر بالجرعة المعتادة ويزداد عند تجاوزها. اطلب المساعدة فورًا عند الصداع الشديد.
    riskFactorTags: [tyramine-rich-diet]
  - type: precaution
    en: Its safety in pregnancy is not established, and animal studies showed harm to the young. Ask your doctor to weigh the benefits and risks.
    ar: لم تثبت سلامته أثناء الحمل، وأظهرت دراسات على الحيوانات ضررًا على صغارها. اطلبي من طبيبك الموازنة بين الفوائد والمخاطر.
    conditionCodes: [Z33]
  - type: precaution
    en: It is not known whether it passes into breast milk. Talk to your doctor before breastfeeding.
    ar: لا يُعرف هل ينتقل إلى حليب الأم. استشيري طبيبك قبل الإرضاع.
    conditionCodes: [Z39.1]
  - type: precaution
    en: It can make the side effects of levodopa worse, such as involuntary movements. Tell your doctor, who may adjust the levodopa dose.
    ar: قد يزيد الآثار الجانبية لليفودوبا، مثل الحركات اللاإرادية. أخبر طبيبك، فقد يعدّل جرعة ليفودوبا.
  - type: precaution
    en: Some people develop strong urges that are hard to control, such as gambling or sexual urges. Tell your doctor if you or your family notice this.
    ar: تظهر لدى بعض المرضى رغبات ملحة يصعب ضبطها، كالمقامرة أو الرغبة الجنسية المفرطة. أخبر طبيبك إذا لاحظت ذلك أو لاحظته أسرتك.
  - type: precaution
    en: People with Parkinson's disease have a higher risk of melanoma, a skin cancer. Ask your doctor about regular skin checks.
    ar: مرضى باركنسون أكثر عرضة للميلانوما، وهي من سرطانات الجلد. اسأل طبيبك عن فحص الجلد دوريًا.
  - type: precaution
    en: It has not been studied in children. Ask the doctor before giving it to a child.
    ar: لم يُدرس استعماله لدى الأطفال. استشر الطبيب قبل إعطائه لطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: How the body handles it in kidney or liver disease has not been studied. Make sure your doctor knows about your condition.
    ar: لم يُدرس تعامل الجسم معه في أمراض الكلى أو الكبد. تأكد من أن طبيبك يعلم بحالتك.
    conditionCodes: [N18, K76.9]
  - type: interaction
    en: It can react dangerously with antidepressants, opioids and decongestants such as ephedrine. Doctors wait 14 days after it before starting an antidepressant, and at least 5 weeks after fluoxetine before starting it.
    ar: قد يتفاعل تفاعلًا خطيرًا مع مضادات الاكتئاب والمسكنات الأفيونية ومزيلات الاحتقان مثل الإيفيدرين. ينتظر الطبيب 14 يومًا بعده قبل بدء مضاد اكتئاب، و5 أسابيع على الأقل بعد فلوكسيتين قبل بدئه.
  - type: adverseReaction
    en: Possible effects include nausea, dizziness on standing, confusion, hallucinations, trouble sleeping and involuntary movements.
    ar: من آثاره المحتملة الغثيان والدوخة عند الوقوف والتشوش والهلوسة والأرق والحركات اللاإرادية.
  - type: food
    en: Ask your doctor or pharmacist about foods rich in tyramine, such as aged cheese, herring and red wine.
    ar: اسأل طبيبك أو الصيدلي عن الأطعمة الغنية بالتيرامين، مثل الجبن المعتق والرنجة والنبيذ الأحمر.
  - type: administration
    en: The two daily doses are usually taken at breakfast and lunch.
    ar: تؤخذ الجرعتان اليوميتان عادة مع الإفطار والغداء.
  - type: storage
    en: Keep at room temperature, 20 to 25°C.
    ar: يُحفظ في درجة حرارة الغرفة، بين 20 و25 درجة مئوية.
products:
  - { tradeName: Tonus, nameAr: تونوس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Parkineast, nameAr: باركينيست, strength: '5 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Selegiline, nameAr: سيليجيلين, strength: '5 mg', doseForm: capsule, route: oral, sourceRef: 'US prescribing information for selegiline, DailyMed set 1924db3d-6a16-4496-cfd0-6903be146925' }
