code: isoniazid
nameEn: Isoniazid
nameAr: أيزونيازيد
aliases: [isonicotinic acid hydrazide, إيسونيازيد, إيزونيازايد]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for isoniazid, DailyMed set 312cd403-b211-64ef-e063-6394a90aab88; US prescribing information for isoniazid, excerpts at drugs-library.com; isoniazid monographs at renalandurologynews.com, gpnotebook.com and tabsul.com
sourceVersion: '2026-11-06'
sections:
  - type: indication
    en: Prevents tuberculosis, and treats it together with other medicines.
    ar: يقي من السل (الدرن)، ويعالجه مع أدوية أخرى.
  - type: dosing
    en: Adults usually take 5 mg per kg once a day, up to 300 mg. Your doctor sets the dose and may add vitamin B6.
    ar: جرعة البالغين المعتادة 5 ملغ لكل كغ مرة يوميًا، بحد أقصى 300 ملغ. يحدد الطبيب الجرعة وقد يضيف فيتامين ب6.
  - type: contraindication
    en: Not for people who had a severe reaction to isoniazid, such as a serious allergy, fever, chills or joint inflammation.
    ar: لا يناسب من سبق أن أصيب بتفاعل شديد من أيزونيازيد، مثل الحساسية الخطيرة أو الحمى أو القشعريرة أو التهاب المفاصل.
  - type: contraindication
    en: Not for people who have had hepatitis caused by a medicine, or liver injury from isoniazid.
    ar: لا يناسب من سبق أن أصيب بالتهاب كبد دوائي، أو بضرر في الكبد من أيزونيازيد.
    conditionCodes: [K71]
    includesHistory: true
  - type: contraindication
    en: Not for people with acute liver disease of any cause, such as acute hepatitis or liver failure.
    ar: لا يناسب المصابين بمرض كبدي حاد أيًا كان سببه، مثل التهاب الكبد الحاد أو الفشل الكبدي.
    conditionCodes: [K72, B15, B16, B17]
  - type: contraindication
    en: Not for people with porphyria. Contact your doctor before taking it.
    ar: لا يناسب المصابين بالبورفيريا. تواصل مع طبيبك قبل تناوله.
    conditionCodes: [E80.2]
  - type: warning
    en: It can cause severe, sometimes fatal hepatitis, even after months, and liver disease raises the risk. Get medical help right away for yellow eyes, dark urine, vomiting or loss of appetite.
    ar: قد يسبب التهابًا كبديًا شديدًا قد يكون مميتًا، حتى بعد أشهر، ويزيد مرض الكبد هذا الخطر. اطلب المساعدة فورًا عند اصفرار العينين أو البول الداكن أو القيء أو فقدان الشهية.
    conditionCodes: [K76.9]
  - type: warning
    en: The risk of hepatitis is higher with older age, daily drinking or injected drug use. Keep your monthly checkups.
    ar: يزداد خطر التهاب الكبد مع تقدم العمر أو شرب الكحول يوميًا أو تعاطي المخدرات بالحقن. التزم بالمتابعة الشهرية.
    conditionCodes: [F10, F19]
    riskFactorTags: [alcohol, age-65-plus]
  - type: warning
    en: It can damage nerves, more so with diabetes or HIV. Report numbness or tingling, and ask your doctor about vitamin B6.
    ar: قد يضر بالأعصاب، خاصة مع السكري أو فيروس نقص المناعة. أبلغ طبيبك عن الخدر أو التنميل، واسأله عن فيتامين ب6.
    conditionCodes: [G62, E14, B24]
  - type: precaution
    en: It can cause seizures or psychosis. Tell your doctor if you have had either.
    ar: قد يسبب تشنجات أو ذهانًا. أخبر طبيبك إن سبق أن أصبت بأحدهما.
    conditionCodes: [G40, F20]
  - type: precaution
    en: Weak kidneys call for closer follow-up during treatment. Make sure your doctor knows.
    ar: يستدعي ضعف الكلى متابعة أدق أثناء العلاج. تأكد من أن طبيبك يعلم بذلك.
    conditionCodes: [N18]
  - type: precaution
    en: Active tuberculosis is still treated in pregnancy, while preventive treatment usually waits until after birth. Ask your doctor before changing anything.
    ar: يُعالج السل النشط أثناء الحمل، أما العلاج الوقائي فيؤجل عادة إلى ما بعد الولادة. استشيري طبيبك قبل أي تغيير.
    conditionCodes: [Z33]
  - type: precaution
    en: It passes into breast milk. Ask your doctor or pharmacist about breastfeeding while you use it.
    ar: ينتقل إلى حليب الأم. اسألي الطبيب أو الصيدلي عن الرضاعة أثناء استخدامه.
    conditionCodes: [Z39.1]
  - type: precaution
    en: Aged cheese and fish such as tuna can cause headache, flushing and palpitations with it. Avoid them during treatment.
    ar: قد تسبب الأجبان المعتقة وأسماك مثل التونة صداعًا واحمرارًا وخفقانًا معه. تجنبها أثناء العلاج.
    riskFactorTags: [tyramine-rich-diet]
  - type: interaction
    en: It can raise the levels of phenytoin, carbamazepine, valproate and theophylline, and may make paracetamol harder on the liver.
    ar: قد يرفع مستوى فينيتوين وكاربامازيبين وفالبروات وثيوفيللين، وقد يزيد ضرر باراسيتامول على الكبد.
  - type: adverseReaction
    en: Side effects include tingling in the hands or feet, nausea, vomiting and rash.
    ar: من آثاره الجانبية تنميل اليدين أو القدمين والغثيان والقيء والطفح.
  - type: labEffect
    en: It can raise liver enzymes, which your doctor may check during treatment.
    ar: قد يرفع إنزيمات الكبد، وقد يفحصها طبيبك أثناء العلاج.
  - type: food
    en: Take it on an empty stomach, because food reduces its absorption.
    ar: تناوله على معدة فارغة، لأن الطعام يقلل امتصاصه.
  - type: administration
    en: Take it for as long as prescribed, even if you feel better sooner.
    ar: تناوله طوال المدة الموصوفة، حتى إن شعرت بتحسن قبل انتهائها.
  - type: missedDose
    en: Missed doses can make treatment less effective and let bacteria become resistant. If you miss one, ask your pharmacist what to do.
    ar: قد يُضعف نسيان الجرعات العلاج ويجعل البكتيريا مقاومة له. إذا نسيت جرعة فاسأل الصيدلي عما تفعله.
  - type: storage
    en: Store at room temperature, away from light and moisture.
    ar: يُحفظ في حرارة الغرفة بعيدًا عن الضوء والرطوبة.
products:
  - {tradeName: Isoniazid, nameAr: أيزونيازيد, strength: '300 mg', doseForm: tablet, route: oral, registerNumber: '2-5242-19'}
  - {tradeName: Isoniazid, nameAr: أيزونيازيد, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '3-5242-19'}
  - {tradeName: Rimifon, nameAr: ريميفون, strength: '100 mg', doseForm: tablet, route: oral, registerNumber: '64-24-87'}
  - {tradeName: Isocid Forte, nameAr: أيزوسيد فورت, strength: '200 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)'}
