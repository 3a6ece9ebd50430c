code: ezetimibe
nameEn: Ezetimibe
nameAr: إيزيتيميب
aliases: [إزيتيميب, إيزيتيمايب]
assessedAdministrationRoutes: [oral]
sourceRef: US prescribing information for ezetimibe, DailyMed set 174e45e0-45bb-48b7-9e60-8f6cfc1d22bb
sourceVersion: '2026-11-16'
sections:
  - type: indication
    en: Lowers LDL (bad) cholesterol, alone or with another cholesterol medicine, alongside a healthy diet.
    ar: يخفض الكوليسترول الضار، وحده أو مع دواء آخر للكوليسترول، إلى جانب نظام غذائي صحي.
  - type: dosing
    en: The usual dose is 10 mg once a day. Your prescriber decides your treatment.
    ar: الجرعة المعتادة 10 ملغ مرة يوميًا. طبيبك هو من يحدد علاجك.
  - type: contraindication
    en: Not for people who have had an allergic reaction to this medicine.
    ar: لا يناسب من سبق أن أصيب بحساسية من هذا الدواء.
  - type: warning
    en: It is not recommended in moderate or severe liver disease. Ask your doctor whether it suits the condition of your liver.
    ar: لا يُنصح به مع أمراض الكبد المتوسطة أو الشديدة. اسأل طبيبك إن كان يناسب حالة كبدك.
    conditionCodes: [K76.9]
  - type: warning
    en: It can damage muscles, mostly when taken with a statin or fibrate. Contact your doctor promptly about unexplained muscle pain or weakness.
    ar: قد يضر بالعضلات، وغالبًا عند تناوله مع الستاتينات أو الفيبرات. تواصل مع طبيبك سريعًا عند ألم أو ضعف عضلي بلا سبب.
    conditionCodes: [G72, M62.8]
  - type: precaution
    en: There is little information on its safety in pregnancy. Ask your doctor to weigh its benefits and risks for you.
    ar: المعلومات عن سلامته أثناء الحمل قليلة. استشيري طبيبك ليوازن بين فوائده ومخاطره في حالتك.
    conditionCodes: [Z33]
  - type: precaution
    en: It is not known whether it passes into breast milk. Ask your doctor if you are breastfeeding.
    ar: لا يُعرف إن كان ينتقل إلى حليب الأم. استشيري طبيبك إذا كنتِ ترضعين.
    conditionCodes: [Z39.1]
  - type: precaution
    en: In children, it is established for inherited high cholesterol from age 10. Ask the child's doctor whether it is suitable.
    ar: ثبتت فائدته للأطفال المصابين بارتفاع الكوليسترول الوراثي من عمر 10 سنوات. اسأل طبيب الطفل إن كان مناسبًا له.
    riskFactorTags: [age-under-12]
  - type: interaction
    en: It interacts with ciclosporin, fibrates and cholestyramine. Check new medicines with your pharmacist.
    ar: يتداخل مع سيكلوسبورين والفيبرات وكوليستيرامين. استشر الصيدلي قبل أي دواء جديد.
  - type: adverseReaction
    en: Possible side effects include cold symptoms, diarrhea, joint pain and tiredness.
    ar: من آثاره الجانبية المحتملة أعراض الزكام والإسهال وألم المفاصل والتعب.
  - type: labEffect
    en: It can raise liver enzymes, especially when taken with a statin.
    ar: قد يرفع إنزيمات الكبد، وخاصة عند تناوله مع أحد الستاتينات.
  - type: food
    en: You can take it with or without food.
    ar: يمكن تناوله مع الطعام أو بدونه.
  - type: administration
    en: If you also take cholestyramine or a similar medicine, take ezetimibe at least 2 hours before it or 4 hours after it.
    ar: إن كنت تتناول كوليستيرامين أو دواءً مشابهًا فتناول إيزيتيميب قبله بساعتين أو بعده بأربع ساعات على الأقل.
  - type: missedDose
    en: Take a missed dose when you remember, unless the next one is almost due. Never take two doses together.
    ar: تناول الجرعة المنسية حين تتذكرها، إلا إذا اقترب موعد الجرعة التالية. لا تتناول جرعتين معًا.
  - type: storage
    en: Keep it at 20 to 25°C in a dry place.
    ar: يُحفظ بين 20 و25 درجة مئوية في مكان جاف.
products:
  - { tradeName: Ezetrol, nameAr: إزيترول, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '2403210641' }
  - { tradeName: Zetex, nameAr: زيتكس, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '286-277-14' }
  - { tradeName: Ezechol, nameAr: إزيكول, strength: '10 mg', doseForm: tablet, route: oral, registerNumber: '76-370-16' }
  - { tradeName: Zetamibe, nameAr: زيتاميب, strength: '10 mg', doseForm: tablet, route: oral, sourceRef: 'Egyptian drug list, karem505/egyptian-drug-database (June 2026)' }
  - { tradeName: Atozet, nameAr: أتوزيت, strength: '10/10 mg', doseForm: tablet, route: oral, substances: [ezetimibe, atorvastatin], registerNumber: '18-698-16' }
  - { tradeName: Atozet, nameAr: أتوزيت, strength: '10/20 mg', doseForm: tablet, route: oral, substances: [ezetimibe, atorvastatin], registerNumber: '19-698-16' }
  - { tradeName: Atozet, nameAr: أتوزيت, strength: '10/40 mg', doseForm: tablet, route: oral, substances: [ezetimibe, atorvastatin], registerNumber: '20-698-16' }
