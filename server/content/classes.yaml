- code: penicillins
  nameEn: Penicillins
  nameAr: البنسلينات
  synonyms: [penicillin, PCN, penicillin antibiotics, بنسلين, البنسلين, بنسيلين, البنسيلين, مشتقات البنسلين]
  isAllergen: true
  isQuickPick: true
  members: [amoxicillin, ampicillin, flucloxacillin, cloxacillin, dicloxacillin, oxacillin, benzylpenicillin,
    phenoxymethylpenicillin, piperacillin, sultamicillin]

- code: cephalosporins
  nameEn: Cephalosporins
  nameAr: السيفالوسبورينات
  synonyms: [cephalosporin, cefalosporin, سيفالوسبورين, السيفالوسبورين, سيفالوسبورينات]
  isAllergen: true
  isQuickPick: true
  members: [cefalexin, cefuroxime, cefixime, ceftriaxone, cefaclor, cefadroxil, cefazolin, cefdinir, cefditoren,
    cefepime, cefoperazone, cefotaxime, cefoxitin, cefpodoxime, cefprozil, cefradine, ceftaroline, ceftazidime,
    ceftizoxime, ceftobiprole, ceftolozane]

- code: carbapenems
  nameEn: Carbapenems
  nameAr: الكاربابينيمات
  synonyms: [carbapenem, كاربابينيم, الكاربابينيم]
  isAllergen: true
  members: [meropenem, imipenem, ertapenem]

- code: macrolides
  nameEn: Macrolide antibiotics
  nameAr: الماكروليدات
  synonyms: [macrolide, macrolides, ماكروليد, الماكروليد, ماكرولايد]
  isAllergen: true
  members: [azithromycin, clarithromycin, erythromycin, roxithromycin, midecamycin, spiramycin]

- code: fluoroquinolones
  nameEn: Fluoroquinolone antibiotics
  nameAr: الفلوروكينولونات
  synonyms: [fluoroquinolone, fluoroquinolones, quinolone, quinolones, كينولون, الكينولون, الكينولونات,
    فلوروكينولون]
  isAllergen: true
  members: [ciprofloxacin, levofloxacin, moxifloxacin, ofloxacin, norfloxacin, gatifloxacin, gemifloxacin,
    lomefloxacin, delafloxacin]

- code: tetracyclines
  nameEn: Tetracyclines
  nameAr: التتراسيكلينات
  synonyms: [tetracycline antibiotics, تتراسيكلينات]
  isAllergen: true
  members: [doxycycline, tetracycline, oxytetracycline, minocycline, tigecycline]

- code: aminoglycosides
  nameEn: Aminoglycoside antibiotics
  nameAr: الأمينوجليكوزيدات
  synonyms: [aminoglycoside, aminoglycosides, أمينوجليكوزيد, أمينوغليكوزيد]
  isAllergen: true
  members: [gentamicin, amikacin, tobramycin, neomycin, streptomycin]

- code: lincosamides
  nameEn: Lincosamide antibiotics
  nameAr: اللينكوساميدات
  synonyms: [lincosamide, lincosamides, لينكوساميد]
  isAllergen: true
  members: [clindamycin, lincomycin]

- code: nitroimidazoles
  nameEn: Nitroimidazoles
  nameAr: النيتروإيميدازولات
  synonyms: [nitroimidazole, نيتروإيميدازول]
  isAllergen: true
  members: [metronidazole, tinidazole, secnidazole]

- code: rifamycins
  nameEn: Rifamycins
  nameAr: الريفاميسينات
  synonyms: [rifamycin, ريفاميسين]
  isAllergen: true
  members: [rifampicin, rifaximin, rifabutin]

- code: sulfonamide-antibiotics
  nameEn: Sulfa antibiotics
  nameAr: مضادات السلفا الحيوية
  synonyms: [sulfa, sulpha, sulfa drugs, sulpha drugs, sulfonamide, sulfonamides, sulphonamide, sulphonamides,
    sulfonamide antibiotics, سلفا, السلفا, أدوية السلفا, مركبات السلفا, سلفوناميد, السلفوناميدات]
  isAllergen: true
  isQuickPick: true
  members: [sulfamethoxazole, sulfadiazine, sulfasalazine, sulfacetamide, sulfathiazole]

- code: azole-antifungals
  nameEn: Azole antifungals
  nameAr: مضادات الفطريات الآزولية
  synonyms: [azole, azoles, آزول, الآزولات]
  isAllergen: true
  members: [fluconazole, itraconazole, ketoconazole, voriconazole, posaconazole, miconazole, clotrimazole,
    econazole]

- code: nsaids
  nameEn: Anti-inflammatory painkillers (NSAIDs)
  nameAr: مضادات الالتهاب غير الستيرويدية
  synonyms: [NSAID, NSAIDs, anti-inflammatories, anti-inflammatory, anti-inflammatory painkillers, nonsteroidal
      anti-inflammatory drugs, non-steroidal anti-inflammatory drugs, salicylates, مضادات الالتهاب, مضاد
      الالتهاب, مضاد التهاب, المسكنات غير الستيرويدية, الساليسيلات]
  isAllergen: true
  isQuickPick: true
  members: [aspirin, ibuprofen, diclofenac, naproxen, celecoxib, meloxicam, aceclofenac, ketoprofen, dexketoprofen,
    flurbiprofen, loxoprofen, mefenamic-acid, indometacin, ketorolac, piroxicam, tenoxicam, lornoxicam,
    etoricoxib, parecoxib, nepafenac, bromfenac]

- code: opioids
  nameEn: Opioid painkillers
  nameAr: المسكنات الأفيونية
  synonyms: [opioid, opioids, opiate, opiates, narcotic painkillers, الأفيونات, أفيونات, الأفيونيات, المواد
      الأفيونية, مشتقات المورفين]
  isAllergen: true
  isQuickPick: true
  members: [tramadol, codeine, morphine, fentanyl, oxycodone, hydromorphone, pethidine, methadone, buprenorphine,
    nalbuphine]

- code: ace-inhibitors
  nameEn: ACE inhibitors
  nameAr: مثبطات الإنزيم المحول للأنجيوتنسين
  synonyms: [ACE inhibitor, ACEI, مثبطات ACE, مثبطات الإنزيم المحول]
  isAllergen: true
  members: [lisinopril, enalapril, ramipril, captopril, perindopril, fosinopril, imidapril]

- code: angiotensin-receptor-blockers
  nameEn: Angiotensin receptor blockers
  nameAr: حاصرات مستقبلات الأنجيوتنسين
  synonyms: [ARB, ARBs, sartans, angiotensin receptor blocker, السارتانات, مضادات مستقبلات الأنجيوتنسين]
  isAllergen: true
  members: [losartan, valsartan, irbesartan, olmesartan, candesartan, telmisartan, azilsartan, eprosartan]

- code: beta-blockers
  nameEn: Beta blockers
  nameAr: حاصرات بيتا
  synonyms: [beta blocker, beta-blocker, beta-blockers, حاصرات مستقبلات بيتا, مثبطات بيتا]
  isAllergen: true
  members: [bisoprolol, atenolol, metoprolol, carvedilol, propranolol, nebivolol, labetalol, timolol,
    betaxolol, sotalol]

- code: dihydropyridines
  nameEn: Dihydropyridine calcium channel blockers
  nameAr: حاصرات قنوات الكالسيوم من فئة ديهيدروبيريدين
  synonyms: [dihydropyridine, dihydropyridines, ديهيدروبيريدين]
  isAllergen: true
  members: [amlodipine, nifedipine, felodipine, lercanidipine, nimodipine]

- code: thiazide-diuretics
  nameEn: Thiazide diuretics
  nameAr: مدرات البول الثيازيدية
  synonyms: [thiazide, thiazides, ثيازيد, الثيازيد, الثيازيدات]
  isAllergen: true
  members: [hydrochlorothiazide, indapamide, chlortalidone, metolazone]

- code: nitrates
  nameEn: Nitrates
  nameAr: النترات
  synonyms: [nitrate, nitrate medicines, نترات, النيترات]
  isAllergen: true
  members: [nitroglycerin, isosorbide-mononitrate, isosorbide-dinitrate]

- code: statins
  nameEn: Statins
  nameAr: الستاتينات
  synonyms: [statin, ستاتين, الستاتين, ستاتينات]
  isAllergen: true
  members: [atorvastatin, rosuvastatin, simvastatin, pravastatin, fluvastatin, pitavastatin]

- code: fibrates
  nameEn: Fibrates
  nameAr: الفيبرات
  synonyms: [fibrate, فيبرات, الفايبرات]
  isAllergen: true
  members: [fenofibrate, gemfibrozil, bezafibrate]

- code: sulfonylureas
  nameEn: Sulfonylureas
  nameAr: أدوية السلفونيل يوريا
  synonyms: [sulfonylurea, sulphonylurea, sulphonylureas, سلفونيل يوريا, السلفونيل يوريا]
  isAllergen: true
  members: [glimepiride, glibenclamide, gliclazide, glipizide]

- code: insulins
  nameEn: Insulins
  nameAr: الإنسولينات
  synonyms: [insulin, إنسولين, الإنسولين]
  isAllergen: true
  members: [insulin-glargine, insulin-aspart, insulin-human, insulin-isophane, insulin-lispro, insulin-glulisine,
    insulin-detemir, insulin-degludec]

- code: heparins
  nameEn: Heparins
  nameAr: الهيبارينات
  synonyms: [low molecular weight heparin, LMWH, الهيبارين منخفض الوزن الجزيئي]
  isAllergen: true
  members: [enoxaparin, heparin, tinzaparin, bemiparin, dalteparin]

- code: corticosteroids
  nameEn: Corticosteroids
  nameAr: الكورتيكوستيرويدات
  synonyms: [corticosteroid, steroid, steroids, cortisone, كورتيزون, الكورتيزون, ستيرويد, الستيرويدات,
    مشتقات الكورتيزون]
  isAllergen: true
  members: [prednisolone, dexamethasone, prednisone, methylprednisolone, hydrocortisone, betamethasone,
    triamcinolone, budesonide, fluticasone, beclometasone, mometasone]

- code: proton-pump-inhibitors
  nameEn: Proton pump inhibitors
  nameAr: مثبطات مضخة البروتون
  synonyms: [PPI, PPIs, proton pump inhibitor, مثبط مضخة البروتون]
  isAllergen: true
  members: [omeprazole, esomeprazole, pantoprazole, lansoprazole, dexlansoprazole, rabeprazole]

- code: h2-blockers
  nameEn: H2 blockers
  nameAr: حاصرات مستقبلات الهيستامين 2
  synonyms: [H2 blocker, H2 antagonists, حاصرات H2]
  isAllergen: true
  members: [famotidine, ranitidine, cimetidine, nizatidine]

- code: benzodiazepines
  nameEn: Benzodiazepines
  nameAr: البنزوديازيبينات
  synonyms: [benzodiazepine, benzos, بنزوديازيبين, البنزوديازيبين]
  isAllergen: true
  members: [alprazolam, diazepam, clonazepam, lorazepam, bromazepam, midazolam, clobazam, chlordiazepoxide,
    nitrazepam]

- code: ssris
  nameEn: SSRI antidepressants
  nameAr: مثبطات استرداد السيروتونين الانتقائية
  synonyms: [SSRI, SSRIs, selective serotonin reuptake inhibitors, مثبطات استرداد السيروتونين]
  isAllergen: true
  members: [sertraline, escitalopram, citalopram, fluoxetine, paroxetine, fluvoxamine, dapoxetine]

- code: tricyclic-antidepressants
  nameEn: Tricyclic antidepressants
  nameAr: مضادات الاكتئاب ثلاثية الحلقات
  synonyms: [tricyclic, tricyclics, TCA, TCAs, ثلاثية الحلقات]
  isAllergen: true
  members: [amitriptyline, nortriptyline, imipramine, clomipramine]

- code: aromatic-anticonvulsants
  nameEn: Aromatic seizure medicines
  nameAr: مضادات الصرع العطرية
  synonyms: [aromatic anticonvulsants, aromatic antiepileptics, مضادات الاختلاج العطرية]
  isAllergen: true
  members: [carbamazepine, phenytoin, oxcarbazepine, phenobarbital, primidone, fosphenytoin]

- code: triptans
  nameEn: Triptans
  nameAr: التريبتانات
  synonyms: [triptan, تريبتان, التريبتان]
  isAllergen: true
  members: [sumatriptan, eletriptan, zolmitriptan, rizatriptan]

- code: setrons
  nameEn: 5-HT3 anti-nausea medicines (setrons)
  nameAr: مضادات الغثيان من فئة السيترون
  synonyms: [setron, setrons, 5-HT3 antagonists, السيترونات]
  isAllergen: true
  members: [ondansetron, granisetron, palonosetron]

- code: pde5-inhibitors
  nameEn: PDE5 inhibitors
  nameAr: مثبطات الفوسفوديستيراز 5
  synonyms: [PDE5 inhibitor, PDE5, مثبطات PDE5]
  isAllergen: true
  members: [sildenafil, tadalafil, vardenafil, avanafil]

- code: xanthines
  nameEn: Xanthines
  nameAr: الزانثينات
  synonyms: [xanthine, methylxanthines, زانثين, الميثيل زانثينات]
  isAllergen: true
  members: [theophylline, caffeine, aminophylline, pentoxifylline]

- code: aminoquinolines
  nameEn: Aminoquinoline antimalarials
  nameAr: الأمينوكينولينات
  synonyms: [aminoquinoline, aminoquinolines, 4-aminoquinolines, أمينوكينولين]
  isAllergen: true
  members: [hydroxychloroquine, chloroquine]

- code: retinoids
  nameEn: Retinoids
  nameAr: الريتينويدات
  synonyms: [retinoid, vitamin A derivatives, ريتينويد, مشتقات فيتامين أ]
  isAllergen: true
  members: [isotretinoin, tretinoin, acitretin, adapalene]

- code: bisphosphonates
  nameEn: Bisphosphonates
  nameAr: البيسفوسفونات
  synonyms: [bisphosphonate, بيسفوسفونات]
  isAllergen: true
  members: [alendronate, risedronate, ibandronate, zoledronic-acid]

- code: local-anesthetics
  nameEn: Local anesthetics
  nameAr: أدوية التخدير الموضعي
  synonyms: [local anesthetic, local anaesthetic, local anaesthetics, local anesthesia, مخدر موضعي, المخدر
      الموضعي, التخدير الموضعي, بنج موضعي, البنج الموضعي]
  isAllergen: true
  members: [lidocaine, bupivacaine, articaine, mepivacaine, prilocaine, benzocaine, tetracaine]

- code: anticoagulants
  nameEn: Anticoagulants
  nameAr: مضادات التخثر
  members: [warfarin, apixaban, rivaroxaban, dabigatran, enoxaparin, heparin, tinzaparin, bemiparin, dalteparin]

- code: p2y12-inhibitors
  nameEn: P2Y12 antiplatelet medicines
  nameAr: مضادات الصفيحات من فئة P2Y12
  members: [clopidogrel, ticagrelor, prasugrel]

- code: non-aspirin-nsaids
  nameEn: NSAIDs other than aspirin
  nameAr: مضادات الالتهاب غير الستيرويدية عدا الأسبرين
  members: [ibuprofen, diclofenac, naproxen, celecoxib, meloxicam, aceclofenac, ketoprofen, dexketoprofen,
    flurbiprofen, loxoprofen, mefenamic-acid, indometacin, ketorolac, piroxicam, tenoxicam, lornoxicam,
    etoricoxib, parecoxib]

- code: serotonin-reuptake-inhibitors
  nameEn: SSRI and SNRI antidepressants
  nameAr: مثبطات استرداد السيروتونين ومثبطات استرداد السيروتونين والنورإبينفرين
  members: [sertraline, escitalopram, citalopram, fluoxetine, paroxetine, fluvoxamine, dapoxetine, venlafaxine,
    duloxetine]

- code: direct-oral-anticoagulants
  nameEn: Direct oral anticoagulants
  nameAr: مضادات التخثر الفموية المباشرة
  members: [apixaban, rivaroxaban, dabigatran]

- code: renin-angiotensin-blockers
  nameEn: ACE inhibitors and angiotensin receptor blockers
  nameAr: مثبطات نظام الرينين والأنجيوتنسين
  members: [lisinopril, enalapril, ramipril, captopril, perindopril, fosinopril, imidapril, losartan,
    valsartan, irbesartan, olmesartan, candesartan, telmisartan, azilsartan, eprosartan]

- code: potassium-wasting-diuretics
  nameEn: Loop and thiazide diuretics
  nameAr: مدرات البول العروية والثيازيدية
  members: [furosemide, hydrochlorothiazide, indapamide, chlortalidone, metolazone]

- code: non-dihydropyridines
  nameEn: Rate-slowing calcium channel blockers
  nameAr: حاصرات قنوات الكالسيوم المبطئة للقلب
  members: [diltiazem, verapamil]

- code: nonselective-beta-blockers
  nameEn: Nonselective beta blockers
  nameAr: حاصرات بيتا غير الانتقائية
  members: [propranolol, carvedilol, labetalol, timolol, sotalol]

- code: antihypertensives
  nameEn: Blood pressure medicines
  nameAr: أدوية خفض ضغط الدم
  members: [lisinopril, enalapril, ramipril, captopril, perindopril, fosinopril, imidapril, losartan,
    valsartan, irbesartan, olmesartan, candesartan, telmisartan, azilsartan, eprosartan, bisoprolol, atenolol,
    metoprolol, carvedilol, propranolol, nebivolol, labetalol, timolol, betaxolol, sotalol, amlodipine,
    nifedipine, felodipine, lercanidipine, nimodipine, diltiazem, verapamil, furosemide, hydrochlorothiazide,
    indapamide, chlortalidone, metolazone, spironolactone]

- code: calcineurin-inhibitors
  nameEn: Calcineurin inhibitors
  nameAr: مثبطات الكالسينيورين
  members: [ciclosporin, tacrolimus]

- code: sglt2-inhibitors
  nameEn: SGLT2 inhibitors
  nameAr: مثبطات SGLT2
  members: [empagliflozin, dapagliflozin]

- code: insulins-and-sulfonylureas
  nameEn: Insulins and sulfonylureas
  nameAr: الإنسولينات وأدوية السلفونيل يوريا
  members: [insulin-glargine, insulin-aspart, insulin-human, insulin-isophane, insulin-lispro, insulin-glulisine,
    insulin-detemir, insulin-degludec, glimepiride, glibenclamide, gliclazide, glipizide]

- code: antidiabetics
  nameEn: Diabetes medicines
  nameAr: أدوية السكري
  members: [insulin-glargine, insulin-aspart, insulin-human, insulin-isophane, insulin-lispro, insulin-glulisine,
    insulin-detemir, insulin-degludec, glimepiride, glibenclamide, gliclazide, glipizide, metformin, sitagliptin,
    empagliflozin, dapagliflozin, pioglitazone, semaglutide]

- code: antipsychotics
  nameEn: Antipsychotics
  nameAr: مضادات الذهان
  members: [haloperidol, quetiapine, olanzapine, risperidone, aripiprazole]

- code: mao-inhibitors
  nameEn: Monoamine oxidase inhibitors
  nameAr: مثبطات أكسيداز أحادي الأمين
  members: [selegiline, linezolid]

- code: gabapentinoids
  nameEn: Gabapentinoids
  nameAr: الجابابنتينويدات
  members: [gabapentin, pregabalin]

- code: sedatives
  nameEn: Sedatives, sleep medicines and muscle relaxants
  nameAr: المهدئات والمنومات ومرخيات العضلات
  members: [alprazolam, diazepam, clonazepam, lorazepam, bromazepam, midazolam, clobazam, chlordiazepoxide,
    nitrazepam, zolpidem, baclofen, tizanidine, phenobarbital, primidone]

- code: sedating-medicines
  nameEn: Other medicines that cause marked drowsiness
  nameAr: أدوية أخرى تسبب نعاسًا واضحًا
  members: [gabapentin, pregabalin, haloperidol, quetiapine, olanzapine, risperidone, aripiprazole, amitriptyline,
    nortriptyline, imipramine, clomipramine, mirtazapine, chlorphenamine, hydroxyzine, topiramate]

- code: anticholinergics
  nameEn: Medicines with anticholinergic effects
  nameAr: الأدوية ذات التأثير المضاد للكولين
  members: [amitriptyline, nortriptyline, imipramine, clomipramine, chlorphenamine, hydroxyzine, olanzapine,
    quetiapine]

- code: antihistamines
  nameEn: Antihistamines
  nameAr: مضادات الهيستامين
  members: [cetirizine, loratadine, desloratadine, chlorphenamine, hydroxyzine]

- code: hormonal-contraceptives
  nameEn: Contraceptive hormones
  nameAr: هرمونات منع الحمل
  members: [ethinylestradiol, levonorgestrel]

- code: high-risk-qt-prolongers
  nameEn: Medicines with an established risk of QT prolongation
  nameAr: أدوية ثبت أنها تطيل فترة QT
  members: [amiodarone, azithromycin, clarithromycin, erythromycin, citalopram, escitalopram, haloperidol,
    moxifloxacin, ondansetron, levofloxacin, fluconazole, hydroxychloroquine, quetiapine, sotalol, methadone,
    chloroquine]

- code: lower-risk-qt-prolongers
  nameEn: Medicines with a lower or conditional risk of QT prolongation
  nameAr: أدوية قد تطيل فترة QT بدرجة أقل أو في ظروف معينة
  members: [ciprofloxacin, amitriptyline, nortriptyline, imipramine, clomipramine, fluoxetine, sertraline,
    venlafaxine, mirtazapine, risperidone, lithium, tacrolimus, itraconazole, metronidazole, tramadol,
    donepezil]

- code: strong-cyp3a-inhibitors
  nameEn: Strong CYP3A inhibitors
  nameAr: مثبطات CYP3A القوية
  members: [clarithromycin, itraconazole, ketoconazole, voriconazole, posaconazole]

- code: moderate-cyp3a-inhibitors
  nameEn: Moderate CYP3A inhibitors
  nameAr: مثبطات CYP3A المتوسطة
  members: [erythromycin, fluconazole, diltiazem, verapamil]

- code: strong-cyp3a-inducers
  nameEn: Strong enzyme inducers
  nameAr: محفزات الإنزيمات القوية
  members: [rifampicin, carbamazepine, phenytoin, fosphenytoin, phenobarbital, primidone]

- code: strong-cyp2d6-inhibitors
  nameEn: Strong CYP2D6 inhibitors
  nameAr: مثبطات CYP2D6 القوية
  members: [fluoxetine, paroxetine]

- code: glycopeptides
  nameEn: Glycopeptide antibiotics
  nameAr: المضادات الحيوية الغليكوببتيدية
  isAllergen: true
  members: [vancomycin, teicoplanin]
