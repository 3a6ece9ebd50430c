code: tamsulosin
nameEn: Tamsulosin
nameAr: تامسولوسين
aliases: [tamsulosin hydrochloride, tamsulosin hcl, تامسولوزين, تامسولوسين هيدروكلوريد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for tamsulosin, DailyMed set 6771ad8e-ac92-4aec-b484-5d8350a353f8
sourceVersion: '2025-01-02'
sections:
  - type: indication
    en: Eases the urinary symptoms of an enlarged prostate.
    ar: يخفف الأعراض البولية لتضخم البروستاتا.
  - type: dosing
    en: The usual dose is 0.4 mg once a day. The prescriber may raise it to 0.8 mg.
    ar: الجرعة المعتادة 0.4 ملغ مرة يوميًا، وقد يرفعها الطبيب إلى 0.8 ملغ.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
    allergenCodes: [tamsulosin]
  - type: warning
    en: It can drop blood pressure when you stand, causing dizziness or fainting, mostly early in treatment. Get up slowly.
    ar: قد يخفض ضغط الدم عند الوقوف فيسبب دوخة أو إغماء، خاصة في بداية العلاج. انهض ببطء.
    conditionCodes: [I95]
    riskFactorTags: [fall-risk]
  - type: warning
    en: It can complicate cataract or glaucoma surgery, even after treatment has ended. Tell your eye surgeon that you take it.
    ar: قد يسبب مضاعفات في جراحة الماء الأبيض أو الأزرق، حتى بعد انتهاء العلاج. أخبر جراح العيون أنك تتناوله.
    conditionCodes: [H26, H40]
  - type: warning
    en: Rarely, it causes a painful erection that does not go away. This needs emergency care.
    ar: يسبب في حالات نادرة انتصابًا مؤلمًا لا يزول، وهذه حالة طارئة.
    conditionCodes: [N48.3]
  - type: warning
    en: Rarely, people with a sulfa allergy react to it too. Tell your doctor first, especially if your reaction was serious.
    ar: يتحسس منه في حالات نادرة من لديه حساسية من السلفا. أخبر طبيبك أولًا، خاصة إن كانت حساسيتك شديدة.
    allergenCodes: [sulfonamide-antibiotics]
  - type: precaution
    en: It can make you dizzy. Do not drive or use machines until you know how it affects you.
    ar: قد يسبب الدوخة. لا تقد السيارة ولا تشغّل الآلات حتى تعرف تأثيره فيك.
    riskFactorTags: [driving]
  - type: precaution
    en: People who process it slowly (CYP2D6 poor metabolizers) get higher levels, which matters most above 0.4 mg.
    ar: يرتفع مستواه لدى من يستقلبه ببطء عبر إنزيم CYP2D6، خاصة بجرعات تتجاوز 0.4 ملغ.
    riskFactorTags: [cyp2d6-poor-metabolizer]
  - type: precaution
    en: It has not been studied in kidney failure or severe liver disease. Ask your doctor whether it suits you.
    ar: لم يُدرس في الفشل الكلوي أو أمراض الكبد الشديدة. اسأل طبيبك إن كان يناسبك.
    conditionCodes: [N18.5, K72, K74]
  - type: precaution
    en: Moderate liver disease needs no dose change, but it has not been studied in severe disease. Ask your doctor which applies to you.
    ar: لا يلزم تعديل جرعته في أمراض الكبد المتوسطة، لكنه لم يُدرس في الحالات الشديدة. اسأل طبيبك عن حالتك.
    conditionCodes: [K76.9]
  - type: precaution
    en: It is not approved for women or children, and has not been studied enough in pregnancy or breastfeeding. Ask your doctor.
    ar: غير معتمد للنساء أو الأطفال، ولم يُدرس بما يكفي في الحمل والرضاعة. يُرجى استشارة الطبيب.
    conditionCodes: [Z33, Z39.1]
    riskFactorTags: [age-under-18]
  - type: interaction
    en: Other alpha blockers and erection medicines add to its lowering of blood pressure. Ketoconazole, erythromycin and paroxetine can raise its level.
    ar: تزيد حاصرات ألفا الأخرى وأدوية الانتصاب من خفضه لضغط الدم. وقد يرتفع مستواه مع كيتوكونازول وإريثرومايسين وباروكسيتين.
  - type: adverseReaction
    en: Common effects are dizziness, a runny or stuffy nose, and changes in ejaculation.
    ar: من آثاره الشائعة الدوخة وسيلان الأنف أو انسداده وتغيرات في القذف.
  - type: storage
    en: Keep at room temperature, around 25°C, out of the reach of children.
    ar: يُحفظ في درجة حرارة الغرفة، نحو 25 درجة مئوية، بعيدًا عن متناول الأطفال.
  - type: food
    en: Choose one daily meal, and take the capsule about half an hour after it.
    ar: اختر وجبة ثابتة كل يوم، وتناول الكبسولة بعدها بنحو نصف ساعة.
  - type: missedDose
    en: Take a missed dose when you remember that day; after that, carry on at the usual time. If you miss several days, ask your doctor before restarting.
    ar: تناول الجرعة الفائتة حين تتذكرها في اليوم نفسه، وإلا فتابع في الموعد المعتاد. إن فاتتك عدة أيام فاستشر طبيبك قبل استئنافه.
  - type: administration
    en: Swallow it whole, without crushing, chewing or opening it.
    ar: ابتلعه كاملًا من دون سحق أو مضغ أو فتح.
products:
  - { tradeName: Omnic Ocas, nameAr: أومنيك أوكاس, strength: '0.4 mg', doseForm: tablet, route: oral, registerNumber: '39-370-08' }
  - { tradeName: Harnal, nameAr: هارنال, strength: '0.4 mg', doseForm: capsule, route: oral, registerNumber: '20-370-05' }
  - { tradeName: Prosta Tab, nameAr: بروستا تاب, strength: '0.4 mg', doseForm: tablet, route: oral, registerNumber: '272-277-13' }
  - { tradeName: Omnic, nameAr: أومنيك, strength: '0.4 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Tamsulin, nameAr: تامسولين, strength: '0.4 mg', doseForm: capsule, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
