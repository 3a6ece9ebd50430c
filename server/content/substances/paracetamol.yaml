code: paracetamol
nameEn: Paracetamol
nameAr: باراسيتامول
aliases: [acetaminophen, paracetamol (acetaminophen), APAP, Tylenol, أسيتامينوفين, بارسيتامول, باراسيتمول, براسيتامول]
assessedAdministrationRoutes: [oral, rectal, injection]
sourceRef: US Drug Facts label for acetaminophen, DailyMed set 00eb3e4b-1507-4c9a-83a5-ef50cb312753; US labels for acetaminophen suppositories and injection; UK product and safety information for Panadol (excerpts); My Medicines NZ leaflet
sourceVersion: '2026-06-15'
sections:
  - type: indication
    en: Lowers fever and eases mild to moderate pain, such as headache, toothache, muscle aches and period pain.
    ar: يخفض الحرارة ويسكّن الألم الخفيف إلى المتوسط، مثل الصداع وألم الأسنان والعضلات والدورة الشهرية.
  - type: dosing
    en: Adults usually take 500 to 1000 mg of regular tablets at least 4 hours apart, and no more than 4000 mg in 24 hours. For children, slow-release or combination products, follow the pack or your doctor.
    ar: جرعة البالغين المعتادة من الأقراص العادية 500 إلى 1000 ملغ بفاصل 4 ساعات على الأقل، وبحد أقصى 4000 ملغ في 24 ساعة. للأطفال والمستحضرات المركبة أو ممتدة المفعول اتبع تعليمات العبوة أو الطبيب.
    routes: [oral]
  - type: dosing
    en: The suppository strength depends on the child's age, with at least 4 hours between doses. Follow the pack, and ask a doctor for a child under 3.
    ar: يعتمد تركيز التحميلة على عمر الطفل، مع فاصل 4 ساعات على الأقل بين الجرعات. اتبع تعليمات العبوة، واستشر الطبيب للطفل دون 3 أعوام.
    routes: [rectal]
  - type: dosing
    en: Adults of 50 kg or more usually receive 1000 mg every 6 hours, and no more than 4000 mg a day from all forms together. Lighter people and children are dosed by weight.
    ar: يُعطى البالغون الذين يزنون 50 كغ فأكثر 1000 ملغ كل 6 ساعات عادةً، بحد أقصى 4000 ملغ يوميًا من جميع أشكاله معًا. وتُحسب الجرعة بالوزن للأطفال ولمن هم أخف وزنًا.
    routes: [injection]
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [paracetamol]
  - type: contraindication
    en: The drip is not for people with severe liver disease.
    ar: لا يناسب المحلول الوريدي المصابين بمرض كبدي شديد.
    conditionCodes: [K72, K74]
    routes: [injection]
  - type: warning
    en: Too much can cause severe liver damage. After an overdose, get urgent help even if you feel well.
    ar: الجرعة الزائدة قد تسبب تلفًا شديدًا في الكبد. اطلب المساعدة فورًا بعد أي جرعة زائدة حتى لو شعرت أنك بخير.
  - type: warning
    en: Liver disease raises the risk of liver damage from paracetamol, and it may be unsuitable when the disease is severe. Ask your doctor how much is safe for you.
    ar: تزيد أمراض الكبد خطر تضرره بالباراسيتامول، وقد لا يناسب الحالات الشديدة. اسأل طبيبك عن الجرعة الآمنة لك.
    conditionCodes: [K76.9]
  - type: warning
    en: Regular drinking, especially 3 or more drinks a day, raises the risk of severe liver damage with it.
    ar: شرب الكحول بانتظام، خاصة 3 كؤوس أو أكثر يوميًا، يزيد معه خطر تلف الكبد الشديد.
    conditionCodes: [F10]
    riskFactorTags: [alcohol]
  - type: warning
    en: Rarely, it causes a serious skin reaction. Get urgent help for a rash, blisters or reddening skin.
    ar: يسبب في حالات نادرة تفاعلًا جلديًا خطيرًا. اطلب المساعدة فورًا عند ظهور طفح أو فقاعات أو احمرار في الجلد.
  - type: precaution
    en: With kidney problems you may need a lower daily limit. Ask your doctor or pharmacist.
    ar: قد تحتاج مع مشكلات الكلى إلى حد يومي أقل. استشر الطبيب أو الصيدلي.
    conditionCodes: [N18, N17]
  - type: precaution
    en: Adults who weigh under 50 kg or are undernourished can be harmed by the usual dose. Ask a doctor or pharmacist about your limit.
    ar: قد تضر الجرعة المعتادة البالغين الذين يقل وزنهم عن 50 كغ أو يعانون سوء التغذية. اسأل الطبيب أو الصيدلي عن الحد المناسب لك.
    riskFactorTags: [low-body-weight]
  - type: precaution
    en: Studies have not shown a clear link with birth defects or miscarriage. If you are pregnant or breastfeeding, check with a doctor or pharmacist before use.
    ar: لم تُظهر الدراسات صلة واضحة له بالتشوهات الخلقية أو الإجهاض. إن كنتِ حاملًا أو مرضعًا فاسألي الطبيب أو الصيدلي قبل استخدامه.
  - type: precaution
    en: See a doctor if fever lasts more than 3 days, pain lasts more than 10 days, or symptoms get worse.
    ar: راجع الطبيب إن استمرت الحمى أكثر من 3 أيام أو الألم أكثر من 10 أيام، أو ساءت الأعراض.
  - type: precaution
    en: Severe dehydration raises the risk of liver damage from the drip. Tell the team treating you.
    ar: يزيد الجفاف الشديد خطر تضرر الكبد من المحلول الوريدي. أخبر الفريق المعالج بحالتك.
    conditionCodes: [E86]
    routes: [injection]
  - type: interaction
    en: Many cold and pain remedies also contain paracetamol, and together they can add up to an overdose. Ask a pharmacist first if you take warfarin.
    ar: يحتوي كثير من أدوية الزكام والمسكنات على الباراسيتامول، وجمعها قد يؤدي إلى جرعة زائدة. استشر الصيدلي أولًا إن كنت تتناول الوارفارين.
  - type: adverseReaction
    en: It can cause allergic reactions, such as a rash or itching. Get urgent help for swelling of the face or throat, or trouble breathing.
    ar: قد يسبب حساسية مثل الطفح أو الحكة. اطلب المساعدة فورًا عند تورم الوجه أو الحلق أو صعوبة التنفس.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
    routes: [oral]
  - type: storage
    en: Keep between 8 and 25°C, out of the reach of children.
    ar: تُحفظ التحاميل بين 8 و25 درجة مئوية، بعيدًا عن متناول الأطفال.
    routes: [rectal]
  - type: storage
    en: Keep at 20 to 25°C, out of the refrigerator and freezer.
    ar: يُحفظ بين 20 و25 درجة مئوية، ولا يوضع في الثلاجة ولا يُجمّد.
    routes: [injection]
  - type: administration
    en: Take it with water. Swallow slow-release tablets whole, without crushing or splitting them.
    ar: تناوله مع الماء. ابتلع الأقراص ممتدة المفعول كاملة من دون سحق أو تقسيم.
    routes: [oral]
  - type: administration
    en: Remove the wrapper and insert the suppository well into the rectum. It is not for swallowing.
    ar: انزع الغلاف وأدخل التحميلة جيدًا في المستقيم. التحاميل لا تُبلع.
    routes: [rectal]
  - type: administration
    en: It is given as a drip into a vein over 15 minutes.
    ar: يُعطى بالتنقيط في الوريد على مدى 15 دقيقة.
    routes: [injection]
  - type: missedDose
    en: There is no need to make up for a missed dose.
    ar: لا حاجة إلى تعويض الجرعة الفائتة.
    routes: [oral, rectal]
products:
  - { tradeName: Panadol, nameAr: بانادول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '5-288-99' }
  - { tradeName: Panadol Advance, nameAr: بانادول أدفانس, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '1-836-12' }
  - { tradeName: Panadol Extend, nameAr: بانادول إكستند, strength: '665 mg', doseForm: tablet, route: oral, registerNumber: '4-385-07' }
  - { tradeName: Panadol Baby & Infant, nameAr: بانادول للرضع والأطفال, strength: '120 mg/5 ml', doseForm: liquid, route: oral, registerNumber: '1-309-98' }
  - { tradeName: Adol, nameAr: أدول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '1-186-96' }
  - { tradeName: Adol, nameAr: أدول, strength: '120 mg/5 ml', doseForm: liquid, route: oral, registerNumber: '2-186-96' }
  - { tradeName: Adol, nameAr: أدول, strength: '125 mg', doseForm: suppository, route: rectal, registerNumber: '84-186-99' }
  - { tradeName: Adol, nameAr: أدول, strength: '250 mg', doseForm: suppository, route: rectal, registerNumber: '85-186-99' }
  - { tradeName: Fevadol, nameAr: فيفادول, strength: '500 mg', doseForm: tablet, route: oral, registerNumber: '42-212-96' }
  - { tradeName: Abimol, nameAr: أبيمول, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Cetal, nameAr: سيتال, strength: '500 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Cetal, nameAr: سيتال, strength: '250 mg/5 ml', doseForm: liquid, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Panadol Extra, nameAr: بانادول إكسترا, strength: '500 mg/65 mg', doseForm: tablet, route: oral, substances: [paracetamol, caffeine], registerNumber: '2-288-98' }
  - { tradeName: Adol Extra, nameAr: أدول إكسترا, strength: '500 mg/60 mg', doseForm: tablet, route: oral, substances: [paracetamol, caffeine], registerNumber: '2-5134-20' }
  - { tradeName: Fevadol Extra, nameAr: فيفادول إكسترا, strength: '500 mg/65 mg', doseForm: tablet, route: oral, substances: [paracetamol, caffeine], registerNumber: '92-212-98' }
  - { tradeName: Panadol Sinus, nameAr: بانادول ساينس, strength: '500 mg/30 mg', doseForm: tablet, route: oral, substances: [paracetamol, pseudoephedrine], registerNumber: '3-385-03' }
  - { tradeName: Panadol Cold & Flu, nameAr: بانادول كولد آند فلو, strength: '500 mg/2 mg/30 mg', doseForm: tablet, route: oral, substances: [paracetamol, chlorphenamine, pseudoephedrine], registerNumber: '1-385-03' }
  - { tradeName: Fevadol Cold & Flu, nameAr: فيفادول كولد آند فلو, strength: '500 mg/2 mg/30 mg', doseForm: tablet, route: oral, substances: [paracetamol, chlorphenamine, pseudoephedrine], registerNumber: '253-212-09' }
  - { tradeName: Fludrex, nameAr: فلودريكس, strength: '400 mg/3 mg/30 mg/32 mg', doseForm: tablet, route: oral, substances: [paracetamol, chlorphenamine, pseudoephedrine, caffeine], registerNumber: '27-352-03' }
  - { tradeName: Congestal, nameAr: كونجستال, strength: '650 mg/4 mg/60 mg', doseForm: tablet, route: oral, substances: [paracetamol, chlorphenamine, pseudoephedrine], sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026); strength from the package leaflet at instruka.ru' }
  - { tradeName: Solpadeine, nameAr: سولبادين, strength: '500 mg/30 mg/8 mg', doseForm: capsule, route: oral, substances: [paracetamol, caffeine, codeine], registerNumber: '4-887-15' }
  - { tradeName: Solpadeine Soluble, nameAr: سولبادين فوار, strength: '500 mg/30 mg/8 mg', doseForm: tablet, route: oral, substances: [paracetamol, caffeine, codeine], registerNumber: '3-887-13' }
  - { tradeName: Fevadol Plus, nameAr: فيفادول بلس, strength: '500 mg/30 mg/8 mg', doseForm: tablet, route: oral, substances: [paracetamol, caffeine, codeine], registerNumber: '53-212-97' }
  - { tradeName: Zaldiar, nameAr: زالديار, strength: '37.5 mg/325 mg', doseForm: tablet, route: oral, substances: [tramadol, paracetamol], registerNumber: '6-328-19' }
  - { tradeName: Paracetamol B. Braun, nameAr: باراسيتامول بي براون, strength: '10 mg/mL', doseForm: injection, route: injection, registerNumber: '69-188-15' }
