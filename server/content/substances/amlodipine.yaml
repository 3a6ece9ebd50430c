code: amlodipine
nameEn: Amlodipine
nameAr: أملوديبين
aliases: [amlodipine besylate, amlodipine besilate, amlodipin besilate, amlodipin, أملودبين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for amlodipine, DailyMed set 5a0b3dd4-91f5-4173-a992-e91b1cac6a18
sourceVersion: '2026-05-05'
sections:
  - type: indication
    en: Treats high blood pressure and angina (chest pain from the heart).
    ar: يعالج ارتفاع ضغط الدم والذبحة الصدرية.
  - type: dosing
    en: Adults usually take 5 mg once a day, up to 10 mg; some start at 2.5 mg. Your prescriber decides your dose.
    ar: الجرعة المعتادة للبالغين 5 ملغ مرة يوميًا وقد تصل إلى 10 ملغ، ويبدأ بعضهم بجرعة 2.5 ملغ. طبيبك هو من يحدد جرعتك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: warning
    en: It can lower blood pressure too far, especially with a severely narrowed aortic valve. Tell your doctor if you feel faint.
    ar: قد يخفض ضغط الدم أكثر من اللازم، وخاصة مع التضيّق الشديد في الصمام الأبهري. أخبر طبيبك إذا شعرت بقرب الإغماء.
    conditionCodes: [I35.0, I95]
  - type: warning
    en: Rarely, chest pain worsens or a heart attack occurs after starting it or raising the dose. Get emergency help for new or worse chest pain.
    ar: نادرًا ما يشتد ألم الصدر أو تحدث نوبة قلبية بعد بدء العلاج أو زيادة الجرعة. اطلب الطوارئ عند ألم جديد أو متزايد في الصدر.
  - type: warning
    en: It belongs to the same family as nifedipine and felodipine. If you have had an allergic reaction to one of them, contact your doctor before taking it.
    ar: ينتمي إلى عائلة الأدوية التي تضم نيفيديبين وفيلوديبين. إذا سبق أن أصبت بحساسية من أحدها فتواصل مع طبيبك قبل تناوله.
    allergenCodes: [dihydropyridines]
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 6. Older children need a dose set by their doctor.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 6 سنوات. أما الأطفال الأكبر فيحدد الطبيب جرعتهم.
    riskFactorTags: [age-under-12]
  - type: precaution
    en: A small amount passes into breast milk, and limited reports found no harm to babies. Tell your doctor that you are breastfeeding.
    ar: ينتقل قدر قليل منه إلى حليب الأم، ولم تُظهر التقارير المحدودة ضررًا على الرضّع. أخبري طبيبك بأنك ترضعين.
    conditionCodes: [Z39.1]
  - type: interaction
    en: It raises simvastatin levels, and some medicines, such as diltiazem, raise its own level. Check new medicines with your pharmacist.
    ar: يرفع مستوى سيمفاستاتين في الدم، وترفع مستواه أدوية أخرى مثل ديلتيازيم. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include swollen ankles, flushing, dizziness, tiredness and palpitations.
    ar: من آثاره الجانبية المحتملة تورم الكاحلين واحمرار الوجه والدوخة والتعب والخفقان.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: Take it once a day, at about the same time each day.
    ar: تناوله مرة واحدة يوميًا في الوقت نفسه تقريبًا.
  - type: missedDose
    en: Take a missed dose when you remember. If it is more than 12 hours late, take only the next dose at its usual time.
    ar: تناول الجرعة المنسية حين تتذكرها. وإذا تأخرت أكثر من 12 ساعة فاكتفِ بالجرعة التالية في موعدها.
  - type: storage
    en: Keep it at 20 to 25°C in a closed pack, away from light.
    ar: يُحفظ بين 20 و25 درجة مئوية في عبوة مغلقة بعيدًا عن الضوء.
products:
  - { tradeName: Norvasc, nameAr: نورفاسك, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Norvasc, nameAr: نورفاسك, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Amlor, nameAr: أملور, strength: '5 mg', doseForm: capsule, route: oral, registerNumber: '1-892-13' }
  - { tradeName: Amlor, nameAr: أملور, strength: '10 mg', doseForm: capsule, route: oral, registerNumber: '2-892-13' }
  - { tradeName: Amlopine, nameAr: أملوبين, strength: '5 mg', doseForm: capsule, route: oral, registerNumber: '199-212-04' }
  - { tradeName: Amlopine, nameAr: أملوبين, strength: '10 mg', doseForm: capsule, route: oral, registerNumber: '252-212-09' }
  - { tradeName: Lofral, nameAr: لوفرال, strength: '5 mg', doseForm: tablet, route: oral, registerNumber: '23-222-07' }
  - { tradeName: Alkapress, nameAr: ألكابرس, strength: '5 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
