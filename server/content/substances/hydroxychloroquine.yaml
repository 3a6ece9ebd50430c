code: hydroxychloroquine
nameEn: Hydroxychloroquine
nameAr: هيدروكسي كلوروكين
aliases: [hydroxychloroquine sulfate, hydroxychloroquine sulphate, HCQ, هيدروكسيكلوروكين, هيدروكسي كلوروكوين]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for hydroxychloroquine, DailyMed set 34496b43-05a2-45fb-a769-52b12e099341
sourceVersion: '2026-04-09'
sections:
  - type: indication
    en: Treats lupus and rheumatoid arthritis, and treats or prevents some kinds of malaria.
    ar: يعالج الذئبة والتهاب المفاصل الروماتويدي، ويعالج بعض أنواع الملاريا أو يقي منها.
  - type: dosing
    en: For lupus or arthritis, adults usually take 200 to 400 mg a day, sometimes more at first. Your prescriber fits the dose to your weight.
    ar: جرعة البالغين المعتادة للذئبة أو التهاب المفاصل 200 إلى 400 ملغ يوميًا، وقد تزيد في البداية. يضبط الطبيب الجرعة بحسب وزنك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to it, chloroquine or a related medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية منه أو من الكلوروكين أو دواء مشابه.
    allergenCodes: [aminoquinolines]
  - type: warning
    en: It can weaken the heart muscle and cause dangerous rhythms, especially with a heart problem or low potassium or magnesium. Get urgent help for fainting or palpitations.
    ar: قد يُضعف عضلة القلب ويسبب اضطرابات خطيرة في نظمه، خاصة مع مشكلات القلب أو نقص البوتاسيوم أو المغنيسيوم. اطلب المساعدة فورًا عند الإغماء أو الخفقان.
    conditionCodes: [I45.8, I47.2, I49.0, I50, I21, I42, I44, R00.1, E87.6, E83.4]
  - type: warning
    en: It can permanently damage the retina, more so if you already have retinal disease. Keep up your eye exams and report any change in vision.
    ar: قد يُتلف الشبكية تلفًا دائمًا، خاصة مع وجود مرض سابق فيها. واظب على فحص العين وأبلغ عن أي تغير في الرؤية.
    conditionCodes: [H35, H36.0]
  - type: warning
    en: It can set off a severe psoriasis flare and is usually avoided with psoriasis. Ask your doctor.
    ar: قد يثير نوبة شديدة من الصدفية، ويُتجنب عادةً لدى المصابين بها. استشر طبيبك.
    conditionCodes: [L40]
  - type: warning
    en: It can worsen porphyria and should be avoided with it. Talk to your doctor before taking it.
    ar: قد يزيد البورفيريا سوءًا وينبغي تجنبه معها. تحدث مع طبيبك قبل تناوله.
    conditionCodes: [E80.2]
  - type: warning
    en: With G6PD deficiency it can break down red blood cells. Get urgent help for dark urine, paleness or yellow eyes.
    ar: قد يسبب تكسر كريات الدم الحمراء مع نقص إنزيم G6PD (أنيميا الفول). اطلب المساعدة فورًا عند قتامة البول أو الشحوب أو اصفرار العينين.
    conditionCodes: [D55.0]
  - type: warning
    en: It can cause severely low blood sugar and strengthen diabetes medicines. Watch for sweating, shaking or dizziness.
    ar: قد يسبب هبوطًا شديدًا في السكر ويقوي مفعول أدوية السكري. انتبه للتعرق أو الرجفة أو الدوخة.
    conditionCodes: [E14, E16.2]
  - type: warning
    en: It can cause mood changes and suicidal thoughts, usually in the first month. Get help at once if your mood worsens.
    ar: قد يسبب تغيرات في المزاج وأفكارًا انتحارية، غالبًا في الشهر الأول. اطلب المساعدة فورًا إن ساء مزاجك.
    conditionCodes: [F32, F20, F31, R45.8]
  - type: precaution
    en: Kidney disease raises the risk of eye damage, and may call for a lower dose. Ask your doctor.
    ar: تزيد أمراض الكلى خطر تضرر العين، وقد تستدعي جرعة أقل. استشر طبيبك.
    conditionCodes: [N18]
  - type: precaution
    en: Liver disease may call for a lower dose. Tell your doctor about dark urine or yellow skin.
    ar: قد تستدعي أمراض الكبد جرعة أقل. أخبر طبيبك عند قتامة البول أو اصفرار الجلد.
    conditionCodes: [K76.9]
  - type: precaution
    en: It can make seizures more likely and weaken epilepsy medicines.
    ar: قد يزيد احتمال نوبات التشنج ويُضعف مفعول أدوية الصرع.
    conditionCodes: [G40]
  - type: precaution
    en: It can weaken muscles and nerves over time. Tell your doctor about new or worsening weakness.
    ar: قد يُضعف العضلات والأعصاب مع الوقت. أخبر طبيبك عن أي ضعف جديد أو متزايد.
    conditionCodes: [G72, G62]
  - type: precaution
    en: In children it is approved only for malaria, and the tablets do not suit those under 31 kg. Ask the child's doctor.
    ar: معتمد للأطفال لعلاج الملاريا والوقاية منها فقط، ولا تناسب أقراصه من يقل وزنه عن 31 كغ. استشر طبيب الطفل.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Long experience has not shown a risk of birth defects, or harm to breastfed babies. Still tell your doctor if you are pregnant or breastfeeding.
    ar: لم تُظهر الخبرة الطويلة به خطر تشوهات خلقية أو ضررًا بالرضّع. ومع ذلك أخبري طبيبك إن كنتِ حاملًا أو مرضعًا.
  - type: interaction
    en: It interacts with medicines that affect heart rhythm, diabetes and epilepsy medicines, digoxin and ciclosporin.
    ar: يتداخل مع الأدوية المؤثرة في نظم القلب وأدوية السكري والصرع والديجوكسين والسيكلوسبورين.
  - type: adverseReaction
    en: It can cause nausea and rashes. Get urgent help for blisters, peeling skin or a rash with fever.
    ar: قد يسبب الغثيان والطفح. اطلب المساعدة فورًا عند ظهور فقاعات أو تقشر الجلد أو طفح مع حمى.
  - type: labEffect
    en: It can lower blood counts, so long-term use needs regular blood tests.
    ar: قد يخفض خلايا الدم، لذا يحتاج استخدامه الطويل إلى تحاليل دم منتظمة.
    conditionCodes: [D61, D70, D69.6]
  - type: storage
    en: Keep at room temperature, up to 30°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، حتى 30 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: Take it with food or milk.
    ar: تناوله مع الطعام أو الحليب.
  - type: administration
    en: Swallow the tablet whole, without crushing or splitting it.
    ar: ابتلع القرص كاملًا من دون سحق أو تقسيم.
products:
  - { tradeName: Plaquenil, nameAr: بلاكونيل, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '1-5397-19' }
  - { tradeName: Arthosave, nameAr: أرثوسيف, strength: '200 mg', doseForm: tablet, route: oral, registerNumber: '26-249-16' }
  - { tradeName: Hydroquine, nameAr: هيدروكين, strength: '200 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
