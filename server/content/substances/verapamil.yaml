code: verapamil
nameEn: Verapamil
nameAr: فيراباميل
aliases: [verapamil hydrochloride, verapamil hcl, فيرباميل]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for verapamil, DailyMed set f9399858-fd7a-4b73-8759-3e5bf3af2666; US label for Calan; US label for Calan SR; BMA Concise Guide to Medicine and Drugs
sourceVersion: '2024-11-27'
sections:
  - type: indication
    en: Treats high blood pressure, angina and some fast heart rhythms.
    ar: يعالج ارتفاع ضغط الدم والذبحة الصدرية وبعض حالات تسارع ضربات القلب.
  - type: dosing
    en: Adults usually take 80 to 120 mg three times a day, or 180 to 240 mg of a slow-release form once a day. Your prescriber decides your dose, up to 480 mg a day.
    ar: الجرعة المعتادة للبالغين من 80 إلى 120 ملغ ثلاث مرات يوميًا، أو من 180 إلى 240 ملغ مرة يوميًا من الشكل ممتد المفعول. يحدد طبيبك جرعتك بحد أقصى 480 ملغ يوميًا.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: contraindication
    en: Not for people with second- or third-degree heart block, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بإحصار القلب من الدرجة الثانية أو الثالثة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I44.1, I44.2]
  - type: contraindication
    en: Not for people with sick sinus syndrome, as it can slow the heart dangerously. If you have a pacemaker, ask your heart doctor.
    ar: لا يناسب المصابين بمتلازمة العقدة الجيبية المريضة، لأنه قد يبطئ القلب إلى حد خطير. إن كان لديك منظم لضربات القلب فاستشر طبيب القلب.
    conditionCodes: [I49.5]
  - type: contraindication
    en: Not for people in cardiogenic shock, when the heart suddenly cannot pump enough blood.
    ar: لا يُستخدم في الصدمة القلبية، وهي عجز القلب المفاجئ عن ضخ ما يكفي من الدم.
    conditionCodes: [R57.0]
  - type: contraindication
    en: Not for people with marked low blood pressure, because it lowers the pressure further.
    ar: لا يناسب من يعاني انخفاضًا واضحًا في ضغط الدم، لأنه يزيده انخفاضًا.
    conditionCodes: [I95]
  - type: contraindication
    en: Not for people whose heart pumps very weakly, because it can worsen heart failure. Ask your doctor if you have any degree of heart failure.
    ar: لا يناسب من يعاني ضعفًا شديدًا في ضخ القلب، لأنه قد يزيد قصور القلب سوءًا. استشر طبيبك إن كان لديك قصور في القلب بأي درجة.
    conditionCodes: [I50]
  - type: contraindication
    en: With an extra heart pathway such as Wolff-Parkinson-White syndrome, it can turn atrial fibrillation or flutter into a life-threatening rhythm.
    ar: عند وجود مسار كهربائي إضافي في القلب، كمتلازمة وولف باركنسون وايت، قد يحوّل الرجفان أو الرفرفة الأذينية إلى اضطراب يهدد الحياة.
    conditionCodes: [I45.6]
  - type: warning
    en: It can slow the pulse and worsen heart block. Tell your doctor promptly if you feel faint or your pulse is very slow.
    ar: قد يبطئ النبض ويزيد إحصار القلب سوءًا. أخبر طبيبك سريعًا إذا شعرت بقرب الإغماء أو ببطء شديد في النبض.
    conditionCodes: [I44, R00.1]
  - type: warning
    en: It could harm a breastfed baby, so it is not recommended while breastfeeding. Ask your doctor about your options.
    ar: قد يضر بالرضيع، لذا لا يُنصح به أثناء الرضاعة. اسألي طبيبك عن الخيارات المناسبة لكِ.
    conditionCodes: [Z39.1]
  - type: warning
    en: In obstructive cardiomyopathy, it has caused fluid on the lungs and other serious effects. You need close follow-up by a heart doctor.
    ar: سبّب لدى بعض مرضى اعتلال عضلة القلب الانسدادي تجمع السوائل في الرئتين وآثارًا خطيرة أخرى، لذا تلزمك متابعة دقيقة عند طبيب القلب.
    conditionCodes: [I42.1]
  - type: warning
    en: It can worsen muscle weakness in myasthenia gravis or Duchenne muscular dystrophy. Tell your doctor if you feel weaker.
    ar: قد يزيد ضعف العضلات لدى مرضى الوهن العضلي الوبيل أو حثل دوشين العضلي. أخبر طبيبك إذا زاد ضعفك.
    conditionCodes: [G70.0, G71.0]
  - type: precaution
    en: Liver disease can raise the level of this medicine in your blood. Your doctor may choose a lower dose and check you more often.
    ar: قد ترفع أمراض الكبد مستوى هذا الدواء في الدم، لذا قد يختار طبيبك جرعة أقل ويتابعك عن قرب.
    conditionCodes: [K76.9]
  - type: precaution
    en: With kidney disease, this medicine needs extra care. Your doctor may adjust the dose and check you more often.
    ar: يتطلب هذا الدواء حذرًا أكبر مع أمراض الكلى، وقد يعدّل طبيبك الجرعة ويتابعك عن قرب.
    conditionCodes: [N18, N17]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It has not been shown to be safe and effective under age 18. Ask the child's doctor whether it is suitable.
    ar: لم تثبت سلامته وفعاليته لمن هم دون 18 عامًا. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-18]
  - type: precaution
    en: Older adults clear this medicine more slowly, so your doctor may choose a lower dose.
    ar: يتخلص الجسم من هذا الدواء ببطء أكبر عند كبار السن، لذا قد يختار طبيبك جرعة أقل.
    riskFactorTags: [age-65-plus]
  - type: precaution
    en: Grapefruit raises the level of this medicine in your blood, making side effects more likely. Ask your pharmacist before having the fruit or its juice.
    ar: يرفع الجريب فروت مستوى هذا الدواء في الدم فيزيد احتمال آثاره الجانبية. استشر الصيدلي قبل تناوله أو شرب عصيره.
    riskFactorTags: [grapefruit]
  - type: precaution
    en: It raises alcohol levels in the blood and makes the effects last longer.
    ar: يرفع مستوى الكحول في الدم ويطيل تأثيره.
    riskFactorTags: [alcohol]
  - type: precaution
    en: It can strengthen the effects of anesthetics and muscle relaxants. Tell your anesthetist that you take it.
    ar: قد يقوّي تأثير أدوية التخدير ومرخيات العضلات. أخبر طبيب التخدير بأنك تتناوله.
    riskFactorTags: [upcoming-surgery]
  - type: interaction
    en: It interacts with many medicines, including beta blockers, digoxin, simvastatin, carbamazepine and lithium. Check every new medicine with your pharmacist.
    ar: يتداخل مع أدوية كثيرة، منها حاصرات بيتا وديجوكسين وسيمفاستاتين وكاربامازيبين والليثيوم. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Constipation is the most common side effect. Headache, dizziness, tiredness and swollen ankles can also occur.
    ar: الإمساك أكثر آثاره الجانبية شيوعًا، وقد يحدث صداع ودوخة وتعب وتورم في الكاحلين.
  - type: labEffect
    en: It can raise liver enzymes in blood tests.
    ar: قد يرفع إنزيمات الكبد في تحاليل الدم.
  - type: food
    en: Take slow-release tablets with food.
    ar: تناول الأقراص ممتدة المفعول مع الطعام.
  - type: administration
    en: Do not crush or chew slow-release forms.
    ar: لا تسحق الأشكال ممتدة المفعول ولا تمضغها.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at 20 to 25°C in a dry place.
    ar: يُحفظ بين 20 و25 درجة مئوية في مكان جاف.
products:
  - { tradeName: Isoptin, nameAr: أيزوبتين, strength: '40 mg', doseForm: tablet, route: oral, registerNumber: '6-63-82' }
  - { tradeName: Isoptin, nameAr: أيزوبتين, strength: '80 mg', doseForm: tablet, route: oral, registerNumber: '7-63-82' }
  - { tradeName: Isoptin Retard, nameAr: أيزوبتين ريتارد, strength: '120 mg', doseForm: tablet, route: oral, registerNumber: '10-63-82' }
  - { tradeName: Isoptin Retard, nameAr: أيزوبتين ريتارد, strength: '240 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Isoptin SR, nameAr: أيزوبتين إس آر, strength: '240 mg', doseForm: tablet, route: oral, registerNumber: '22-63-97' }
