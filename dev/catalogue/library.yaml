# Library items. Each has panels (an image), slides (a video) or sections (a PDF).
# People and trials are invented. Model-labelled demonstration data.

- id: read-a-maize-leaf
  type: infographic
  ageDays: 3
  image: scenes/scene-4.webp
  title:
    en: Read a maize leaf
    es: Aprende a leer una hoja de maíz
    pt: Aprenda a ler uma folha de milho
    fr: Savoir lire une feuille de maïs
  panels:
    - image: disorders/maize-n-deficiency-advanced.webp
      heading: Nitrogen
      text: A yellow V runs down the midrib of the old leaves.
    - image: disorders/maize-p-deficiency-advanced.webp
      heading: Phosphorus
      text: Purple edges on a dark seedling, often in cold soil.
    - image: disorders/maize-k-deficiency-advanced.webp
      heading: Potassium
      text: Both edges scorch while the midrib stays green.
    - image: disorders/maize-zn-deficiency-advanced.webp
      heading: Zinc
      text: White bands beside the midrib of the young leaves.

- id: olive-grower-in-beja
  type: testimonial
  ageDays: 7
  image: scenes/scene-1.webp
  title:
    en: Leaf analysis in an olive grove near Beja
    es: Análisis foliar en un olivar cerca de Beja
    pt: Análise foliar num olival perto de Beja
    fr: L’analyse foliaire dans une oliveraie près de Beja
  slides:
    - { image: scenes/scene-1.webp, text: 'We blamed the dry tips on drought.' }
    - { image: scenes/scene-7.webp, text: 'The leaves showed it was potassium.' }
    - { image: scenes/scene-1.webp, text: 'Now we sample every July.' }

- id: wheat-sulphur-trial
  type: trial
  ageDays: 12
  image: scenes/scene-3.webp
  title:
    en: Sulphur at tillering on rainfed wheat
    es: Azufre en el ahijado del trigo de secano
    pt: Enxofre ao afilhamento em trigo de sequeiro
    fr: Du soufre au tallage sur blé non irrigué
  sections:
    - heading: Design
      text: Sandy loam in Castile and León, four replicates. Both fertilised treatments received 100 kg N/ha. The trial and its figures are invented.
    - heading: Grain yield (t/ha)
      bars: { No top dressing: 2.4, Nitro 26: 3.3, Nitro Sulfa 26: 3.6 }
    - heading: Reading the result
      text: Nitrogen gave most of the gain, and sulphur added 0.3 t/ha after a wet winter. Expect less on heavy or manured soil.

- id: from-sample-to-field
  type: video
  ageDays: 16
  image: scenes/scene-7.webp
  title:
    en: 'Terrafolia: from sample to field'
    es: 'Terrafolia: de la muestra al campo'
    pt: 'Terrafolia: da amostra ao campo'
    fr: 'Terrafolia : de l’échantillon au champ'
  slides:
    - { image: scenes/scene-7.webp, text: 'We analyse your soil, leaves and water.' }
    - { image: scenes/scene-8.webp, text: We match the product to the need. }
    - { image: scenes/scene-3.webp, text: You feed every crop what it needs. }

- id: fertiliser-arithmetic
  type: technical
  ageDays: 21
  image: scenes/scene-8.webp
  title:
    en: From rate to bags, tanks and nutrients
    es: De la dosis a sacos, cubas y nutrientes
    pt: Da dose aos sacos, depósitos e nutrientes
    fr: De la dose aux sacs, aux cuves et aux unités
  sections:
    - heading: Bags to buy
      text: Multiply the rate by the area and the number of applications. 350 kg/ha once on 4.2 ha is 1,470 kg, or 59 bags of 25 kg.
    - heading: Nutrient supplied
      text: Labels give percent by weight, so a liquid also needs its density.
      table:
        - [Product, Calculation, Supplies]
        - [Terra 8-15-15, 300 kg/ha × 8%, 24 kg N/ha]
        - [Aqua N 32, 150 L/ha × 1.32 kg/L × 32%, 63.4 kg N/ha]
    - heading: Filling the sprayer
      text: A concentration becomes a rate per hectare only once you know the spray volume.
      table:
        - [Rate, Water, Product]
        - [250 g/hL, 800 L/ha, 2 kg/ha]
        - [250 g/hL, 'A 1,500 L tank', 3.75 kg per tank]
        - [2 L/ha, '400 L/ha from a 1,000 L tank', 5 L per tank]

- id: tell-vine-symptoms-apart
  type: infographic
  ageDays: 27
  image: scenes/scene-2.webp
  title:
    en: Four vine symptoms side by side
    es: Cuatro síntomas de la vid, frente a frente
    pt: Quatro sintomas da vinha, lado a lado
    fr: Quatre symptômes de la vigne côte à côte
  panels:
    - image: disorders/grapevine-mg-deficiency-advanced.webp
      heading: Magnesium
      text: Wedges between the main veins of the old leaves.
    - image: disorders/grapevine-k-deficiency-advanced.webp
      heading: Potassium
      text: A diffuse rim that dries on a glossy, curved blade.
    - image: disorders/grapevine-fe-deficiency-advanced.webp
      heading: Iron
      text: A fine green net on yellow leaves at the shoot tip.
    - image: disorders/grapevine-cl-toxicity-advanced.webp
      heading: Chloride excess
      text: A brown rim with a sharp border. Test the water.

- id: douro-vine-grower
  type: testimonial
  ageDays: 34
  image: scenes/scene-2.webp
  title:
    en: Liming first in a Douro vineyard
    es: Primero encalar, en un viñedo del Duero
    pt: Primeiro a calagem, numa vinha do Douro
    fr: Chauler d’abord, dans un vignoble du Douro
  slides:
    - { image: scenes/scene-2.webp, text: 'Our lower leaves reddened every summer.' }
    - { image: scenes/scene-7.webp, text: 'The soil was acid and short of magnesium.' }
    - { image: scenes/scene-2.webp, text: 'We limed first, and the canopy held.' }

- id: almond-fertigation-trial
  type: trial
  ageDays: 45
  image: scenes/scene-5.webp
  title:
    en: Splitting nitrogen on drip-irrigated almond
    es: Fraccionar el nitrógeno en almendro con goteo
    pt: Fracionar o azoto em amendoal com gota a gota
    fr: Fractionner l’azote sur amandier au goutte-à-goutte
  sections:
    - heading: Design
      text: A mature orchard in Alentejo, four replicates. Every plot received 242 L/ha of Aqua N 32 between March and May. The trial and its figures are invented.
    - heading: Kernel yield (t/ha)
      bars: { One application: 1.7, Three applications: 1.9, Eleven applications: 2.1 }
    - heading: Reading the result
      text: Weekly doses gave 0.4 t/ha more from the same fertiliser. The gain is largest on light soil, where a single dose leaches.

- id: when-to-spread
  type: video
  ageDays: 58
  image: scenes/scene-6.webp
  title:
    en: Three checks before you spread
    es: Tres comprobaciones antes de abonar
    pt: Três verificações antes de adubar
    fr: Trois vérifications avant d’épandre
  slides:
    - { image: scenes/scene-3.webp, text: Is the wind below 12 km/h? }
    - { image: scenes/scene-6.webp, text: Is less than 20 mm of rain due in two days? }
    - { image: scenes/scene-8.webp, text: Is the ground free of frost and standing water? }

- id: nitrogen-closed-periods
  type: technical
  ageDays: 70
  image: scenes/scene-6.webp
  title:
    en: Closed periods for nitrogen in Spain
    es: Periodos sin abonado nitrogenado en España
    pt: Períodos de interdição do azoto em Espanha
    fr: Périodes d’interdiction de l’azote en Espagne
  sections:
    - heading: Default periods
      text: Royal Decree 1051/2022 sets these periods, both months included.
      table:
        - [Crop, No nitrogen]
        - ['Olive, almond and citrus', November to January]
        - [Wine grapes, November to February]
        - [Apple, Leaf fall to bud break]
        - [Winter cereals, June to September]
        - [Rice, September to March]
    - heading: Before you rely on them
      steps:
        - Check the current text, because the decree has been amended.
        - Ask whether your region sets other dates or you farm in a nitrate-vulnerable zone.
        - Ask whether the exemption for localised irrigation covers your field.
