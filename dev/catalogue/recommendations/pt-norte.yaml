# Norte. Rates are of product, per application. Model-labelled demonstration data, not advice.

- cropId: olive
  irrigationMode: any
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-15-15-15
      rate: 200
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: Before rain
        es: Antes de una lluvia
        pt: Antes de chover
        fr: Avant une pluie
      note:
        en: Lime acid soil first.
        es: Encala antes si el suelo es ácido.
        pt: Faça primeiro a calagem se o solo for ácido.
        fr: Chauler d’abord si le sol est acide.
    - season: spring
      fertType: foliar
      productId: folia-boron
      rate: 2
      unit: L/ha
      sprayVolumeLPerHa: 600
      startMonth: 4
      endMonth: 5
      isConditional: true
      timing:
        en: 3–4 weeks before flowering
        es: 3–4 semanas antes de la floración
        pt: 3–4 semanas antes da floração
        fr: 3–4 semaines avant la floraison
      note:
        en: Only if leaf boron is low.
        es: Solo si el boro en hoja es bajo.
        pt: Só se o boro foliar for baixo.
        fr: Seulement si le bore foliaire est faible.
    - season: summer
      fertType: foliar
      productId: folia-magnesium
      rate: 1500
      unit: g/hL
      sprayVolumeLPerHa: 600
      startMonth: 6
      endMonth: 6
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
    - season: autumn
      fertType: foliar
      productId: aqua-13-0-46
      rate: 2000
      unit: g/hL
      sprayVolumeLPerHa: 600
      startMonth: 10
      endMonth: 10
      timing:
        en: After the first autumn rain
        es: Tras las primeras lluvias de otoño
        pt: Após as primeiras chuvas de outono
        fr: Après les premières pluies d’automne

- cropId: grapevine
  irrigationMode: any
  firstSeason: autumn
  rows:
    - season: autumn
      fertType: base
      productId: terra-kali-s
      rate: 80
      unit: kg/ha
      startMonth: 11
      endMonth: 12
      timing:
        en: At leaf fall
        es: A la caída de la hoja
        pt: À queda da folha
        fr: À la chute des feuilles
      note:
        en: Lime acid soil first.
        es: Encala antes si el suelo es ácido.
        pt: Faça primeiro a calagem se o solo for ácido.
        fr: Chauler d’abord si le sol est acide.
    - season: autumn
      fertType: base
      productId: terra-phos-46
      rate: 60
      unit: kg/ha
      startMonth: 11
      endMonth: 12
      timing:
        en: At leaf fall
        es: A la caída de la hoja
        pt: À queda da folha
        fr: À la chute des feuilles
    - season: winter
      fertType: base
      productId: terra-magnesium
      rate: 100
      unit: kg/ha
      startMonth: 2
      endMonth: 2
      timing:
        en: Before budburst
        es: Antes de la brotación
        pt: Antes do abrolhamento
        fr: Avant le débourrement
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 80
      unit: kg/ha
      startMonth: 4
      endMonth: 4
      timing:
        en: At budburst
        es: En la brotación
        pt: Ao abrolhamento
        fr: Au débourrement
    - season: spring
      fertType: foliar
      productId: folia-boron
      rate: 1.5
      unit: L/ha
      sprayVolumeLPerHa: 300
      startMonth: 5
      endMonth: 5
      isConditional: true
      timing:
        en: Before flowering
        es: Antes de la floración
        pt: Antes da floração
        fr: Avant la floraison
      note:
        en: Only if leaf boron is low.
        es: Solo si el boro en hoja es bajo.
        pt: Só se o boro foliar for baixo.
        fr: Seulement si le bore foliaire est faible.
    - season: summer
      fertType: foliar
      productId: folia-magnesium
      rate: 2000
      unit: g/hL
      sprayVolumeLPerHa: 300
      applicationCount: 3
      startMonth: 6
      endMonth: 8
      timing:
        en: Fruit set to veraison
        es: De cuajado a envero
        pt: Do vingamento ao pintor
        fr: De la nouaison à la véraison

- cropId: maize
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-8-15-15
      rate: 400
      unit: kg/ha
      startMonth: 5
      endMonth: 5
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
      note:
        en: Lime acid soil first.
        es: Encala antes si el suelo es ácido.
        pt: Faça primeiro a calagem se o solo for ácido.
        fr: Chauler d’abord si le sol est acide.
    - season: summer
      fertType: topdress
      productId: nitro-26
      rate: 450
      unit: kg/ha
      startMonth: 6
      endMonth: 7
      timing:
        en: At 6–8 leaves, watered in
        es: Con 6–8 hojas, seguido de riego
        pt: Às 6–8 folhas, seguido de rega
        fr: Au stade 6–8 feuilles, puis irriguer
      note:
        en: Deduct the nitrogen in any slurry.
        es: Descuenta el nitrógeno del purín.
        pt: Desconte o azoto do chorume.
        fr: Déduire l’azote du lisier.
    - season: summer
      fertType: foliar
      productId: folia-magnesium
      rate: 5
      unit: kg/ha
      sprayVolumeLPerHa: 300
      startMonth: 6
      endMonth: 7
      timing:
        en: 10 leaves to tasselling
        es: De 10 hojas a floración masculina
        pt: Das 10 folhas ao embandeiramento
        fr: De 10 feuilles à la floraison mâle

- cropId: wheat
  irrigationMode: rainfed
  firstSeason: autumn
  rows:
    - season: autumn
      fertType: base
      productId: terra-8-15-15
      rate: 250
      unit: kg/ha
      startMonth: 10
      endMonth: 11
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
      note:
        en: Lime acid soil first.
        es: Encala antes si el suelo es ácido.
        pt: Faça primeiro a calagem se o solo for ácido.
        fr: Chauler d’abord si le sol est acide.
    - season: winter
      fertType: topdress
      productId: nitro-26
      rate: 150
      unit: kg/ha
      startMonth: 2
      endMonth: 3
      timing:
        en: At tillering
        es: En el ahijado
        pt: Ao afilhamento
        fr: Au tallage
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 100
      unit: kg/ha
      startMonth: 4
      endMonth: 4
      timing:
        en: At stem extension
        es: En el encañado
        pt: Ao encanamento
        fr: À la montaison
      note:
        en: Skip in a drought.
        es: Omítelo en caso de sequía.
        pt: Não aplique em caso de seca.
        fr: À supprimer en cas de sécheresse.

- cropId: potato
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-15-15-15
      rate: 600
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: spring
      fertType: base
      productId: terra-kali-s
      rate: 200
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: spring
      fertType: base
      productId: terra-magnesium
      rate: 120
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 250
      unit: kg/ha
      startMonth: 5
      endMonth: 5
      timing:
        en: At ridging
        es: En el aporcado
        pt: À amontoa
        fr: Au buttage

- cropId: apple
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-8-15-15
      rate: 200
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      timing:
        en: After bud break
        es: Tras el desborre
        pt: Após o abrolhamento
        fr: Après le débourrement
      note:
        en: Lime acid soil first.
        es: Encala antes si el suelo es ácido.
        pt: Faça primeiro a calagem se o solo for ácido.
        fr: Chauler d’abord si le sol est acide.
    - season: spring
      fertType: fertigation
      productId: aqua-calcium
      rate: 30
      unit: kg/ha
      applicationCount: 6
      startMonth: 5
      endMonth: 6
      timing:
        en: Weekly from petal fall
        es: Cada semana desde la caída de pétalos
        pt: Semanal, desde a queda das pétalas
        fr: Chaque semaine dès la chute des pétales
    - season: spring
      fertType: foliar
      productId: folia-boron
      rate: 1
      unit: L/ha
      sprayVolumeLPerHa: 800
      startMonth: 4
      endMonth: 4
      isConditional: true
      timing:
        en: Before flowering
        es: Antes de la floración
        pt: Antes da floração
        fr: Avant la floraison
      note:
        en: Only if leaf boron is low.
        es: Solo si el boro en hoja es bajo.
        pt: Só se o boro foliar for baixo.
        fr: Seulement si le bore foliaire est faible.
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 22
      unit: kg/ha
      applicationCount: 6
      startMonth: 6
      endMonth: 7
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
    - season: summer
      fertType: foliar
      productId: folia-calcium
      rate: 6
      unit: L/ha
      sprayVolumeLPerHa: 800
      applicationCount: 6
      startMonth: 6
      endMonth: 8
      timing:
        en: Every two weeks, in cool hours
        es: Cada dos semanas, en horas frescas
        pt: Quinzenal, nas horas frescas
        fr: Tous les quinze jours, aux heures fraîches
    - season: autumn
      fertType: foliar
      productId: folia-urea
      rate: 2000
      unit: g/hL
      sprayVolumeLPerHa: 800
      startMonth: 10
      endMonth: 10
      timing:
        en: After harvest, leaves still green
        es: Tras la cosecha, con la hoja aún verde
        pt: Após a colheita, com a folha ainda verde
        fr: Après récolte, feuillage encore vert

- cropId: almond
  irrigationMode: rainfed
  firstSeason: winter
  rows:
    - season: winter
      fertType: base
      productId: terra-15-15-15
      rate: 150
      unit: kg/ha
      startMonth: 2
      endMonth: 2
      timing:
        en: At flowering
        es: En floración
        pt: À floração
        fr: À la floraison
      note:
        en: Lime acid soil first.
        es: Encala antes si el suelo es ácido.
        pt: Faça primeiro a calagem se o solo for ácido.
        fr: Chauler d’abord si le sol est acide.
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 50
      unit: kg/ha
      startMonth: 4
      endMonth: 4
      timing:
        en: Before rain
        es: Antes de una lluvia
        pt: Antes de chover
        fr: Avant une pluie
      note:
        en: Skip in a drought.
        es: Omítelo en caso de sequía.
        pt: Não aplique em caso de seca.
        fr: À supprimer en cas de sécheresse.
    - season: autumn
      fertType: foliar
      productId: folia-boron
      rate: 1.5
      unit: L/ha
      sprayVolumeLPerHa: 500
      startMonth: 9
      endMonth: 10
      isConditional: true
      timing:
        en: After harvest, leaves still green
        es: Tras la cosecha, con la hoja aún verde
        pt: Após a colheita, com a folha ainda verde
        fr: Après récolte, feuillage encore vert
      note:
        en: Only if hull boron is low.
        es: Solo si el boro en el capote es bajo.
        pt: Só se o boro no cascarão for baixo.
        fr: Seulement si le bore de la gove est faible.
