code: clavulanic-acid
nameEn: Clavulanic acid
nameAr: حمض الكلافولانيك
aliases: [clavulanate, potassium clavulanate, clavulanate potassium, حمض كلافولانيك, كلافولانات, كلافولانات البوتاسيوم]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for amoxicillin and clavulanate potassium, DailyMed set 7cba82f0-9886-46e9-8dbd-43a448aade29
sourceVersion: '2025-05-01'
sections:
  - type: indication
    en: Added to amoxicillin so that it works against some bacteria that would otherwise resist it.
    ar: يُضاف إلى أموكسيسيلين ليصبح فعالًا ضد بعض البكتيريا المقاومة له.
  - type: dosing
    en: An adult tablet usually holds 125 mg with amoxicillin, taken every 8 or 12 hours. Your doctor chooses the strength.
    ar: يحتوي قرص البالغين عادة على 125 ملغ منه مع أموكسيسيلين، ويؤخذ كل 8 أو 12 ساعة. يختار الطبيب التركيز المناسب.
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to a penicillin.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من أحد البنسلينات.
    allergenCodes: [penicillins]
  - type: contraindication
    en: Not for people who have had a serious allergic reaction to a related antibiotic, such as a cephalosporin or carbapenem.
    ar: لا يناسب من سبق أن أصيب بحساسية شديدة من مضاد حيوي قريب منه، مثل السيفالوسبورينات أو الكاربابينيمات.
    allergenCodes: [cephalosporins, carbapenems]
  - type: contraindication
    en: Not for people who had jaundice or liver injury from amoxicillin with clavulanic acid before. If any medicine has harmed your liver, ask your doctor before taking it.
    ar: لا يناسب من سبق أن سبب له أموكسيسيلين مع حمض الكلافولانيك يرقانًا أو ضررًا في الكبد. إذا تضرر كبدك من أي دواء فاستشر طبيبك قبل تناوله.
    conditionCodes: [K71]
  - type: warning
    en: It can harm the liver, so tell your doctor about any liver disease. Get medical help promptly for yellow skin or eyes, dark urine or unusual tiredness.
    ar: قد يضر بالكبد، فأخبر طبيبك بأي مرض كبدي لديك. اطلب الرعاية الطبية سريعًا عند اصفرار الجلد أو العينين، أو البول الداكن، أو التعب غير المعتاد.
    conditionCodes: [K76.9]
  - type: precaution
    en: The 1 g tablet (875 mg of amoxicillin) is not suitable in severe kidney disease. Ask your doctor which strength is right for you.
    ar: لا يناسب قرص 1 غ (875 ملغ من أموكسيسيلين) مرضى القصور الكلوي الشديد. اسأل طبيبك عن التركيز المناسب لك.
    conditionCodes: [N18.4, N18.5]
  - type: precaution
    en: Some liquid forms contain aspartame, which is unsuitable in phenylketonuria. Ask your pharmacist to check your product.
    ar: تحتوي بعض أنواع الشراب على الأسبارتام، وهو لا يناسب مرضى بيلة الفينيل كيتون. اطلب من الصيدلي التحقق من دوائك.
    conditionCodes: [E70.0]
  - type: precaution
    en: In pregnancy the combination is used when clearly needed. Tell your doctor if you are pregnant or breastfeeding.
    ar: تُستخدم هذه التركيبة أثناء الحمل عند الحاجة الواضحة إليها. أخبري طبيبك إن كنتِ حاملًا أو مرضعًا.
  - type: interaction
    en: Together with amoxicillin, it can increase the effect of warfarin. Taking the combination with probenecid is not recommended.
    ar: قد يزيد مع أموكسيسيلين مفعول وارفارين. ولا يُنصح بتناول هذه التركيبة مع بروبينسيد.
  - type: adverseReaction
    en: Diarrhea is the most common side effect of the combination. Nausea and rash can also occur.
    ar: الإسهال أكثر الآثار الجانبية شيوعًا لهذه التركيبة، وقد يحدث غثيان أو طفح.
  - type: food
    en: It is absorbed best, and is easier on the stomach, at the start of a meal.
    ar: تناوله في بداية الوجبة يحسّن امتصاصه ويخفف أثره على المعدة.
  - type: administration
    en: Two lower-strength tablets do not equal one stronger tablet. Ask your pharmacist before using a different strength.
    ar: قرصان من تركيز أقل لا يعادلان قرصًا من تركيز أعلى. اسأل الصيدلي قبل استخدام تركيز مختلف.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store tablets at 20 to 25°C. Keep the mixed liquid in the refrigerator no longer than the bottle says, and 10 days at most.
    ar: تُحفظ الأقراص بين 20 و25 درجة مئوية. ويُحفظ الشراب بعد تحضيره في الثلاجة للمدة المكتوبة على العبوة، وبحد أقصى 10 أيام.
products: []
