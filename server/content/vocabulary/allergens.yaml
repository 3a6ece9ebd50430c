- code: latex
  kinds: [allergy, pastReaction]
  nameEn: Latex
  nameAr: اللاتكس (المطاط الطبيعي)
  synonyms: [rubber, natural rubber, latex gloves, latex allergy, اللاتكس, لاتيكس, المطاط, حساسية اللاتكس]

- code: egg
  kinds: [allergy, pastReaction]
  nameEn: Eggs
  nameAr: البيض
  synonyms: [egg, egg white, egg protein, egg allergy, بياض البيض, حساسية البيض]

- code: milk-protein
  kinds: [allergy, pastReaction]
  nameEn: Milk
  nameAr: الحليب (بروتين الحليب)
  synonyms: [milk protein, cow's milk, cows milk, dairy, casein, milk allergy, الحليب, اللبن, بروتين الحليب, حليب البقر, الألبان, منتجات الألبان, حساسية الحليب, حساسية اللبن, حساسية الألبان]

- code: lactose
  kinds: [allergy, pastReaction]
  nameEn: Lactose
  nameAr: اللاكتوز
  synonyms: [lactose intolerance, milk sugar, lactose allergy, سكر الحليب, عدم تحمل اللاكتوز, حساسية اللاكتوز]

- code: peanut
  kinds: [allergy, pastReaction]
  nameEn: Peanuts
  nameAr: الفول السوداني
  synonyms: [peanut, groundnuts, peanut oil, arachis oil, peanut butter, peanut allergy, سوداني, فستق العبيد, زبدة الفول السوداني, حساسية الفول السوداني]

- code: soy
  kinds: [allergy, pastReaction]
  nameEn: Soy
  nameAr: الصويا
  synonyms: [soya, soybean, soybeans, soy lecithin, soy allergy, فول الصويا, حساسية الصويا]

- code: tree-nuts
  kinds: [allergy, pastReaction]
  nameEn: Tree nuts
  nameAr: المكسرات
  synonyms: [nuts, nut, almonds, walnuts, cashews, pistachios, hazelnuts, tree nut allergy, nut allergy, لوز, جوز, عين الجمل, كاجو, فستق, بندق, حساسية المكسرات]

- code: sesame
  kinds: [allergy, pastReaction]
  nameEn: Sesame
  nameAr: السمسم
  synonyms: [sesame seeds, sesame oil, tahini, sesame allergy, طحينة, زيت السمسم, حساسية السمسم]

- code: fish
  kinds: [allergy, pastReaction]
  nameEn: Fish
  nameAr: السمك
  synonyms: [tuna, salmon, fish oil, fish allergy, الأسماك, تونة, سلمون, زيت السمك, حساسية السمك]

- code: shellfish
  kinds: [allergy, pastReaction]
  nameEn: Shellfish
  nameAr: القشريات والمحار
  synonyms: [shrimp, prawns, crab, lobster, oysters, shellfish allergy, القشريات, المحار, جمبري, روبيان, ربيان, كابوريا, استاكوزا, حساسية القشريات]

- code: gluten
  kinds: [allergy, pastReaction]
  nameEn: Wheat or gluten
  nameAr: القمح أو الجلوتين
  synonyms: [gluten, wheat, gluten allergy, wheat allergy, القمح, الجلوتين, الغلوتين, الحنطة, حساسية القمح, حساسية الجلوتين]

- code: gelatin
  kinds: [allergy, pastReaction]
  nameEn: Gelatin
  nameAr: الجيلاتين
  synonyms: [gelatine, gelatin allergy, جلاتين, حساسية الجيلاتين]

- code: pork
  kinds: [allergy, pastReaction]
  nameEn: Pork products
  nameAr: مشتقات الخنزير
  synonyms: [pork, porcine, لحم الخنزير, الخنزير]

- code: iodine
  kinds: [allergy, pastReaction]
  nameEn: Iodine
  nameAr: اليود
  synonyms: [povidone-iodine, Betadine, iodine allergy, بيتادين, بوفيدون اليود, صبغة اليود, حساسية اليود]

- code: iodinated-contrast
  kinds: [allergy, pastReaction]
  nameEn: Contrast dye (iodinated)
  nameAr: صبغة الأشعة (المحتوية على اليود)
  synonyms: [contrast, contrast dye, contrast media, iodinated contrast, CT contrast, X-ray dye, صبغة الأشعة, صبغة الأشعة المقطعية, مادة التباين, المادة الظليلة]
  quickPickKinds: [allergy]

- code: sulfites
  kinds: [allergy, pastReaction]
  nameEn: Sulfite preservatives
  nameAr: الكبريتيت (مادة حافظة)
  synonyms: [sulfites, sulphites, sulfite, sulphite, sodium metabisulfite, sodium metabisulphite, الكبريتيت, سلفيت]

- code: parabens
  kinds: [allergy, pastReaction]
  nameEn: Parabens
  nameAr: البارابين (مادة حافظة)
  synonyms: [paraben, methylparaben, propylparaben, البارابين]

- code: tartrazine
  kinds: [allergy, pastReaction]
  nameEn: Tartrazine (yellow food dye)
  nameAr: التارترازين (ملوّن غذائي أصفر)
  synonyms: [tartrazine, E102, Yellow 5, FD&C Yellow No. 5, التارترازين, ترترازين]

- code: pollen
  kinds: [allergy, pastReaction]
  nameEn: Pollen
  nameAr: حبوب اللقاح
  synonyms: [grass pollen, tree pollen, hay fever, pollen allergy, غبار الطلع, حساسية الربيع, حساسية حبوب اللقاح]

- code: dust-mites
  kinds: [allergy, pastReaction]
  nameEn: Dust and dust mites
  nameAr: الغبار وعث الغبار
  synonyms: [dust, dust mites, dust mite, house dust, dust mite allergy, dust allergy, الغبار, عث الغبار, التراب, الأتربة, عثة الفراش, حساسية الغبار]

- code: animal-dander
  kinds: [allergy, pastReaction]
  nameEn: Animal fur or dander
  nameAr: وبر الحيوانات
  synonyms: [animal dander, pet dander, cats, cat, dogs, dog, pets, animal dander allergy, القطط, الكلاب, شعر القطط, شعر الحيوانات, حساسية وبر الحيوانات]

- code: insect-stings
  kinds: [allergy, pastReaction]
  nameEn: Insect stings
  nameAr: لسعات الحشرات
  synonyms: [bee stings, bee sting, bees, wasp stings, ant stings, insect bites, insect sting allergy, لسع النحل, قرص النحل, النحل, الدبابير, النمل الأسود, لدغ الحشرات, حساسية لسعات الحشرات]

- code: mold
  kinds: [allergy, pastReaction]
  nameEn: Mold
  nameAr: العفن
  synonyms: [mould, mold spores, mould spores, mold allergy, فطريات العفن, حساسية العفن]

- code: nickel
  kinds: [allergy, pastReaction]
  nameEn: Nickel
  nameAr: النيكل
  synonyms: [nickel jewelry, nickel jewellery]

- code: fragrance
  kinds: [allergy, pastReaction]
  nameEn: Perfume and incense
  nameAr: العطور والبخور
  synonyms: [perfume, fragrance, incense, bakhoor, fragrance allergy, العطور, البخور, برفان, حساسية العطور]

- code: strawberry
  kinds: [allergy, pastReaction]
  nameEn: Strawberries
  nameAr: الفراولة
  synonyms: [strawberry, strawberry allergy, فريز, حساسية الفراولة]

- code: banana
  kinds: [allergy, pastReaction]
  nameEn: Bananas
  nameAr: الموز
  synonyms: [banana, banana allergy, حساسية الموز]

- code: mango
  kinds: [allergy, pastReaction]
  nameEn: Mango
  nameAr: المانجو
  synonyms: [mangoes, mango allergy, مانجا, مانجة, منجا, حساسية المانجو]

- code: kiwi
  kinds: [allergy, pastReaction]
  nameEn: Kiwi
  nameAr: الكيوي
  synonyms: [kiwi fruit, kiwifruit, kiwi allergy, حساسية الكيوي]

- code: chocolate
  kinds: [allergy, pastReaction]
  nameEn: Chocolate or cocoa
  nameAr: الشوكولاتة أو الكاكاو
  synonyms: [chocolate, cocoa, chocolate allergy, الشوكولاتة, الشيكولاتة, الكاكاو, حساسية الشوكولاتة]

- code: eggplant
  kinds: [allergy, pastReaction]
  nameEn: Eggplant
  nameAr: الباذنجان
  synonyms: [aubergine, eggplant allergy, بتنجان, حساسية الباذنجان]

- code: honey
  kinds: [allergy, pastReaction]
  nameEn: Honey
  nameAr: العسل
