# Model-written samples for development. Each has a PDF named `<name>.pdf` in this directory.
- name: amoxicillin-allergy
  type: safetyCommunication
  substance_codes: [amoxicillin]
  age_days: 1
  title_en: "Sample: amoxicillin and serious allergic reactions"
  title_ar: "نموذج: أموكسيسيلين وتفاعلات الحساسية الخطيرة"
  summary_en: Swelling of the face, trouble breathing or a blistering rash needs emergency care. Tell your doctor about any past reaction to a penicillin.
  summary_ar: تورّم الوجه أو صعوبة التنفس أو الطفح المصحوب بفقاعات يستدعي رعاية طارئة. أخبر طبيبك بأي تفاعل سابق مع البنسلين.
- name: potassium-card
  type: riskMinimizationMaterial
  substance_codes: [lisinopril, spironolactone]
  age_days: 9
  title_en: "Sample: patient card for potassium checks"
  title_ar: "نموذج: بطاقة المريض لفحص البوتاسيوم"
  summary_en: These medicines can raise potassium, especially together. Keep your blood test appointments, and ask before using potassium supplements or salt substitutes.
  summary_ar: قد ترفع هذه الأدوية البوتاسيوم، خاصة عند تناولها معًا. التزم بمواعيد تحليل الدم، واسأل قبل استخدام مكملات البوتاسيوم أو بدائل الملح.
- name: atorvastatin-muscle-pain
  type: safetyCommunication
  substance_codes: [atorvastatin]
  age_days: 4
  title_en: "Sample: atorvastatin and unexplained muscle pain"
  title_ar: "نموذج: أتورفاستاتين وألم العضلات غير المبرَّر"
  summary_en: Contact your doctor promptly about muscle pain, weakness or dark urine, especially after starting another medicine.
  summary_ar: تواصل مع طبيبك سريعًا عند الشعور بألم أو ضعف في العضلات أو تغيّر البول إلى لون داكن، خاصة بعد بدء دواء آخر.
- name: amlodipine-guide
  type: riskMinimizationMaterial
  substance_codes: [amlodipine]
  age_days: 20
  title_en: "Sample: patient guide to amlodipine"
  title_ar: "نموذج: دليل المريض لدواء أملوديبين"
  summary_en: Stand up slowly if you feel dizzy. Tell your doctor or pharmacist if your ankles swell.
  summary_ar: انهض ببطء إذا شعرت بدوار. أخبر طبيبك أو الصيدلي إذا تورّم كاحلاك.
