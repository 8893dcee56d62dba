# News. ageDays counts back from the time of loading. Model-labelled demonstration data.

- id: olive-dressing-before-rain
  ageDays: 0.1
  image: scenes/scene-1.webp
  cropIds: [olive]
  productIds: [terra-15-15-15]
  isRecommendationAlert: true
  title:
    en: 'Olive: time the soil dressing with the rain'
    es: 'Olivar: haz coincidir el abonado con la lluvia'
    pt: 'Olival: acerte a adubação com a chuva'
    fr: 'Olivier : calez l’apport au sol sur la pluie'
  body:
    en: |-
      In a rainfed grove, granules only reach the roots with rain. Spread in late winter, a day or two before a moderate shower, and wait if more than 20 mm is forecast.

      In Spain, nitrogen on rainfed olive must wait until February. Open the olive recommendation for your region’s rates.
    es: |-
      En secano, el abono solo llega a la raíz con la lluvia. Espárcelo a finales de invierno, uno o dos días antes de una lluvia moderada, y espera si se prevén más de 20 mm.

      En España, el nitrógeno en olivar de secano debe esperar a febrero. Consulta las dosis de tu región en la recomendación del olivo.
    pt: |-
      Em sequeiro, o adubo só chega às raízes com a chuva. Espalhe no fim do inverno, um ou dois dias antes de chuva moderada, e espere se estiverem previstos mais de 20 mm.

      Em Espanha, o azoto no olival de sequeiro tem de esperar por fevereiro. Veja as doses da sua região na recomendação da oliveira.
    fr: |-
      En sec, les granulés n’atteignent les racines qu’avec la pluie. Épandez en fin d’hiver, un ou deux jours avant une pluie modérée, et attendez si plus de 20 mm sont prévus.

      En Espagne, l’azote sur olivier non irrigué doit attendre février. Les doses de votre région figurent dans la préconisation olivier.

- id: wheat-sulphur-at-tillering
  ageDays: 0.6
  image: scenes/scene-3.webp
  cropIds: [wheat]
  productIds: [nitro-sulfa-26]
  isRecommendationAlert: true
  title:
    en: 'Wheat: add sulphur to the first top dressing'
    es: 'Trigo: añade azufre a la primera cobertera'
    pt: 'Trigo: junte enxofre à primeira cobertura'
    fr: 'Blé : ajoutez du soufre au premier apport'
  body:
    en: |-
      Winter rain washes sulphate out of light soils, just as it does nitrate. Pale new leaves are the first sign.

      Nitro Sulfa 26 supplies both at tillering, in one pass. Do not spread on frozen or waterlogged ground.
    es: |-
      La lluvia de invierno lava el sulfato de los suelos ligeros, igual que el nitrato. El primer síntoma son hojas nuevas pálidas.

      Nitro Sulfa 26 aporta ambos en el ahijado, en una sola pasada. No abones sobre suelo helado o encharcado.
    pt: |-
      A chuva de inverno lixivia o sulfato dos solos ligeiros, tal como o nitrato. O primeiro sinal são folhas novas pálidas.

      O Nitro Sulfa 26 fornece ambos ao afilhamento, numa só passagem. Não adube em solo gelado ou encharcado.
    fr: |-
      Les pluies d’hiver lessivent les sulfates des sols légers, comme les nitrates. Le premier signe est la pâleur des jeunes feuilles.

      Nitro Sulfa 26 apporte les deux au tallage, en un passage. N’épandez pas sur sol gelé ou détrempé.

- id: vine-magnesium-or-disease
  ageDays: 2
  image: scenes/scene-2.webp
  cropIds: [grapevine]
  productIds: [folia-magnesium]
  title:
    en: 'Red vine leaves: magnesium or disease?'
    es: 'Hojas rojas en la viña: ¿magnesio o enfermedad?'
    pt: 'Folhas vermelhas na vinha: magnésio ou doença?'
    fr: 'Feuilles de vigne rouges : magnésium ou maladie ?'
  body:
    en: |-
      Magnesium deficiency follows patches of soil and leaves the blade flat, with green veins.

      Scattered vines with rolled leaves, unripe canes and dried bunches may have flavescence dorée. Mark them and contact the plant-health service.
    es: |-
      La carencia de magnesio sigue manchas de suelo y deja el limbo plano, con los nervios verdes.

      Las cepas dispersas con hojas enrolladas, sarmientos sin agostar y racimos secos pueden tener flavescencia dorada. Márcalas y avisa a sanidad vegetal.
    pt: |-
      A carência de magnésio segue manchas de solo e deixa o limbo plano, com nervuras verdes.

      Cepas dispersas com folhas enroladas, varas por atempar e cachos secos podem ter flavescência dourada. Marque-as e contacte os serviços fitossanitários.
    fr: |-
      La carence en magnésium suit les veines de sol et laisse le limbe plat, à nervures vertes.

      Des ceps isolés aux feuilles enroulées, aux bois non aoûtés et aux grappes sèches peuvent porter la flavescence dorée. Marquez-les et contactez la protection des végétaux.

- id: early-order-delivery
  ageDays: 4
  image: scenes/scene-8.webp
  cropIds: [maize, potato]
  productIds: [terra-8-15-15, terra-15-15-15]
  isMarketing: true
  title:
    en: Order Terra early and we deliver to the farm
    es: Pide Terra con antelación y te lo llevamos a la finca
    pt: Encomende Terra cedo e entregamos na exploração
    fr: Commandez Terra tôt, nous livrons à la ferme
  body:
    en: |-
      Full pallets of Terra compounds ordered a month ahead are delivered at no charge.

      Enter your area in a recommendation to see how many bags you need, then message your representative.
    es: |-
      Los palés completos de complejos Terra pedidos con un mes de antelación se entregan sin portes.

      Indica tu superficie en una recomendación para ver cuántos sacos necesitas y escribe a tu representante.
    pt: |-
      As paletes completas de compostos Terra encomendadas com um mês de antecedência são entregues sem portes.

      Indique a sua área numa recomendação para saber de quantos sacos precisa e escreva ao seu representante.
    fr: |-
      Les palettes complètes d’engrais Terra commandées un mois à l’avance sont livrées sans frais.

      Saisissez votre surface dans une préconisation pour connaître le nombre de sacs, puis écrivez à votre conseiller.

- id: almond-potassium-and-boron
  ageDays: 6
  image: scenes/scene-5.webp
  cropIds: [almond]
  productIds: [terra-kali-s, folia-boron]
  isRecommendationAlert: true
  title:
    en: 'Almond: replace the potassium the harvest took'
    es: 'Almendro: repón el potasio que se llevó la cosecha'
    pt: 'Amendoal: reponha o potássio que a colheita levou'
    fr: 'Amandier : compensez le potassium exporté'
  body:
    en: |-
      Each tonne of kernel takes about 96 kg of K2O from the orchard, most of it in the hulls. Spurs that run short set fewer nuts the next year.

      Apply Terra Kali S around flowering. Add boron only if a hull analysis shows it is low.
    es: |-
      Cada tonelada de almendra en grano extrae unos 96 kg de K2O, la mayoría en el capote. Los ramos de mayo mal nutridos cuajan menos al año siguiente.

      Aplica Terra Kali S en torno a la floración. Añade boro solo si el análisis del capote indica que falta.
    pt: |-
      Cada tonelada de miolo exporta cerca de 96 kg de K2O, sobretudo no cascarão. Ramalhetes mal nutridos vingam menos no ano seguinte.

      Aplique Terra Kali S por altura da floração. Junte boro só se a análise do cascarão indicar falta.
    fr: |-
      Chaque tonne d’amandons exporte environ 96 kg de K2O, surtout par les goves. Des bouquets carencés nouent moins l’année suivante.

      Apportez Terra Kali S vers la floraison. N’ajoutez du bore que si l’analyse des goves le justifie.

- id: nitrogen-before-heavy-rain
  ageDays: 9
  image: scenes/scene-6.webp
  cropIds: [wheat, maize]
  productIds: [nitro-46, nitro-26]
  title:
    en: Heavy rain ahead? Keep nitrogen in the shed
    es: ¿Viene lluvia fuerte? Deja el nitrógeno en la nave
    pt: Vem chuva forte? Deixe o azoto no armazém
    fr: Fortes pluies en vue ? Gardez l’azote au hangar
  body:
    en: |-
      About 10 mm of rain moves urea into the soil. More than 20 mm in two days can carry nitrogen below the roots or into the ditch.

      Check the forecast and its cautions before you load the spreader.
    es: |-
      Unos 10 mm de lluvia incorporan la urea al suelo. Más de 20 mm en dos días pueden llevarse el nitrógeno por debajo de las raíces o a la cuneta.

      Consulta la previsión y sus avisos antes de cargar la abonadora.
    pt: |-
      Cerca de 10 mm de chuva incorporam a ureia no solo. Mais de 20 mm em dois dias podem levar o azoto para baixo das raízes ou para a vala.

      Consulte a previsão e os avisos antes de carregar o distribuidor.
    fr: |-
      Environ 10 mm de pluie font pénétrer l’urée. Plus de 20 mm en deux jours peuvent entraîner l’azote sous les racines ou au fossé.

      Consultez les prévisions et leurs mises en garde avant de charger l’épandeur.

- id: irrigation-water-nitrate
  ageDays: 13
  image: scenes/scene-7.webp
  cropIds: [orange, tomato, maize]
  title:
    en: Your well water may already hold nitrogen
    es: El agua de tu pozo puede llevar ya nitrógeno
    pt: A água do seu furo pode já conter azoto
    fr: L’eau de votre forage contient peut-être déjà de l’azote
  body:
    en: |-
      Water with 40 mg/L of nitrate supplies 45 kg of nitrogen per hectare over a season of 5,000 m³/ha. That is fertiliser you need not buy.

      A one-litre sample is enough. The collection guide and form are in Agronomic services.
    es: |-
      Un agua con 40 mg/L de nitrato aporta 45 kg de nitrógeno por hectárea en una campaña de 5000 m³/ha. Es abono que no hace falta comprar.

      Basta una muestra de un litro. La guía de muestreo y la ficha están en Servicios agronómicos.
    pt: |-
      Uma água com 40 mg/L de nitrato fornece 45 kg de azoto por hectare numa campanha de 5000 m³/ha. É adubo que não precisa de comprar.

      Basta uma amostra de um litro. As normas de colheita e a ficha estão em Serviços agronómicos.
    fr: |-
      Une eau à 40 mg/L de nitrates apporte 45 kg d’azote par hectare pour 5000 m³/ha sur la campagne. Autant d’engrais en moins à acheter.

      Un litre d’échantillon suffit. Le guide de prélèvement et la fiche sont dans Services agronomiques.

- id: maize-zinc-seed-dressing
  ageDays: 18
  image: scenes/scene-4.webp
  cropIds: [maize, rice]
  productIds: [semina-zinc, folia-zinc]
  title:
    en: Semina Zinc gives maize a head start in cold soil
    es: Semina Zinc adelanta el maíz en suelo frío
    pt: Semina Zinc dá avanço ao milho em solo frio
    fr: Semina Zinc lance le maïs en sol froid
  body:
    en: |-
      Young roots find little zinc in cold or calcareous soil, and white bands appear on the leaves.

      A seed dressing of 2–5 L per tonne puts it beside every seedling. Where bands still show, spray Folia Zinc at 4–8 leaves.
    es: |-
      Las raíces jóvenes encuentran poco zinc en suelo frío o calizo, y aparecen bandas blancas en las hojas.

      Tratar la semilla con 2–5 L por tonelada lo deja junto a cada plántula. Si aun así hay bandas, aplica Folia Zinc con 4–8 hojas.
    pt: |-
      As raízes jovens encontram pouco zinco em solo frio ou calcário, e surgem faixas brancas nas folhas.

      Tratar a semente com 2–5 L por tonelada deixa-o junto de cada plântula. Se ainda houver faixas, aplique Folia Zinc às 4–8 folhas.
    fr: |-
      Les jeunes racines trouvent peu de zinc en sol froid ou calcaire, et des bandes blanches apparaissent sur les feuilles.

      Un enrobage à 2–5 L par tonne le place près de chaque plantule. Si les bandes persistent, pulvérisez Folia Zinc à 4–8 feuilles.

- id: apple-calcium-programme
  ageDays: 24
  image: scenes/scene-5.webp
  cropIds: [apple]
  productIds: [folia-calcium, aqua-calcium]
  isRecommendationAlert: true
  title:
    en: 'Apple: plan calcium from petal fall'
    es: 'Manzano: planifica el calcio desde la caída de pétalos'
    pt: 'Macieira: planeie o cálcio desde a queda das pétalas'
    fr: 'Pommier : prévoyez le calcium dès la chute des pétales'
  body:
    en: |-
      Bitter pit shows in store, but it is decided in the orchard. Light crops and vigorous trees are most at risk.

      Feed Aqua Calcium weekly from petal fall, then spray Folia Calcium every two weeks in the cool hours.
    es: |-
      El bitter pit aparece en cámara, pero se decide en el campo. El riesgo es mayor con poca carga y mucho vigor.

      Aporta Aqua Calcium cada semana desde la caída de pétalos y luego trata con Folia Calcium cada quince días, en horas frescas.
    pt: |-
      O bitter pit aparece na câmara, mas decide-se no pomar. O risco é maior com pouca carga e muito vigor.

      Aplique Aqua Calcium todas as semanas desde a queda das pétalas e depois pulverize Folia Calcium de quinze em quinze dias, nas horas frescas.
    fr: |-
      Les taches amères apparaissent en chambre froide, mais se jouent au verger. Faible charge et forte vigueur aggravent le risque.

      Apportez Aqua Calcium chaque semaine dès la chute des pétales, puis pulvérisez Folia Calcium tous les quinze jours, aux heures fraîches.

- id: fertigation-tank-mixes
  ageDays: 31
  image: scenes/scene-4.webp
  cropIds: [tomato, orange]
  productIds: [aqua-calcium, aqua-12-61]
  title:
    en: Two tanks keep your drippers clear
    es: Dos depósitos para no obturar los goteros
    pt: Dois depósitos para não entupir os gotejadores
    fr: Deux cuves pour ne pas boucher les goutteurs
  body:
    en: |-
      Calcium forms a sludge with phosphates and sulphates. Keep Aqua Calcium in one tank and Aqua 12-61 in another, or inject them on different days.

      Finish every fertigation with clean water.
    es: |-
      El calcio precipita con fosfatos y sulfatos. Pon Aqua Calcium en un depósito y Aqua 12-61 en otro, o inyéctalos en días distintos.

      Termina cada fertirriego con agua sola.
    pt: |-
      O cálcio precipita com fosfatos e sulfatos. Ponha o Aqua Calcium num depósito e o Aqua 12-61 noutro, ou injete-os em dias diferentes.

      Termine cada fertirrega só com água.
    fr: |-
      Le calcium précipite avec les phosphates et les sulfates. Mettez Aqua Calcium dans une cuve et Aqua 12-61 dans l’autre, ou injectez-les à des jours différents.

      Terminez chaque injection à l’eau claire.

- id: olive-leaf-sampling
  ageDays: 40
  image: scenes/scene-1.webp
  cropIds: [olive]
  title:
    en: How to take an olive leaf sample
    es: Cómo tomar una muestra de hojas de olivo
    pt: Como colher uma amostra de folhas de oliveira
    fr: Comment prélever des feuilles d’olivier
  body:
    en: |-
      In July, pick 150–200 healthy, fully grown leaves of this year’s shoots, with their stalks. Take them from all four sides of the tree and skip the border rows.

      Send them chilled, in a paper bag.
    es: |-
      En julio, recoge 150–200 hojas sanas y adultas de los brotes del año, con pecíolo. Tómalas de los cuatro lados del árbol y evita las lindes.

      Envíalas refrigeradas, en bolsa de papel.
    pt: |-
      Em julho, colha 150–200 folhas sãs e adultas dos ramos do ano, com pecíolo. Tire-as dos quatro lados da árvore e evite as bordaduras.

      Envie-as refrigeradas, em saco de papel.
    fr: |-
      En juillet, cueillez 150–200 feuilles saines et adultes sur les pousses de l’année, avec leur pétiole. Prélevez sur les quatre faces de l’arbre, hors rangs de bordure.

      Envoyez-les au frais, en sac papier.

- id: spreader-calibration
  ageDays: 52
  image: scenes/scene-8.webp
  cropIds: [wheat, potato, rice]
  title:
    en: Check the spreader before the season
    es: Revisa la abonadora antes de la campaña
    pt: Verifique o distribuidor antes da campanha
    fr: Contrôlez l’épandeur avant la campagne
  body:
    en: |-
      Worn vanes leave light and dark stripes across a field. Replace them, level the discs and run a tray test for each product.

      Wind bends the pattern from about 12 km/h, so choose a calm morning.
    es: |-
      Unas paletas gastadas dejan franjas claras y oscuras en la parcela. Cámbialas, nivela los discos y haz una prueba de bandejas con cada producto.

      El viento altera el reparto desde unos 12 km/h: elige una mañana en calma.
    pt: |-
      Palhetas gastas deixam faixas claras e escuras na parcela. Substitua-as, nivele os discos e faça um teste com tabuleiros para cada produto.

      O vento altera a distribuição a partir de cerca de 12 km/h: escolha uma manhã calma.
    fr: |-
      Des pales usées laissent des bandes claires et foncées dans la parcelle. Remplacez-les, mettez les disques de niveau et faites un test aux bacs par produit.

      Le vent déforme la nappe dès environ 12 km/h : choisissez une matinée calme.
