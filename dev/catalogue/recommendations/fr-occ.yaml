# Occitania. Rates are of product, per application. Model-labelled demonstration data, not advice.

- cropId: olive
  irrigationMode: any
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-15-15-15
      rate: 300
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: Before rain
        es: Antes de una lluvia
        pt: Antes de chover
        fr: Avant une pluie
    - season: spring
      fertType: foliar
      productId: folia-boron
      rate: 1.5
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
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 60
      unit: kg/ha
      startMonth: 5
      endMonth: 5
      timing:
        en: Before flowering
        es: Antes de la floración
        pt: Antes da floração
        fr: Avant la floraison
    - season: autumn
      fertType: foliar
      productId: aqua-13-0-46
      rate: 2000
      unit: g/hL
      sprayVolumeLPerHa: 600
      applicationCount: 2
      startMonth: 9
      endMonth: 10
      timing:
        en: Every two weeks
        es: Cada dos semanas
        pt: De quinze em quinze dias
        fr: Tous les quinze jours

- cropId: grapevine
  irrigationMode: any
  firstSeason: autumn
  rows:
    - season: autumn
      fertType: base
      productId: terra-kali-s
      rate: 160
      unit: kg/ha
      startMonth: 11
      endMonth: 12
      timing:
        en: At leaf fall
        es: A la caída de la hoja
        pt: À queda da folha
        fr: À la chute des feuilles
    - season: autumn
      fertType: base
      productId: terra-phos-46
      rate: 35
      unit: kg/ha
      startMonth: 11
      endMonth: 12
      timing:
        en: At leaf fall
        es: A la caída de la hoja
        pt: À queda da folha
        fr: À la chute des feuilles
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 150
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      timing:
        en: At budburst
        es: En la brotación
        pt: Ao abrolhamento
        fr: Au débourrement
    - season: spring
      fertType: fertigation
      productId: aqua-iron
      rate: 10
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      isConditional: true
      timing:
        en: At budburst
        es: En la brotación
        pt: Ao abrolhamento
        fr: Au débourrement
      note:
        en: Only on calcareous soil.
        es: Solo en suelo calizo.
        pt: Só em solo calcário.
        fr: Seulement en sol calcaire.
    - season: summer
      fertType: foliar
      productId: folia-urea
      rate: 2000
      unit: g/hL
      sprayVolumeLPerHa: 400
      startMonth: 7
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
      productId: terra-18-46
      rate: 150
      unit: kg/ha
      startMonth: 4
      endMonth: 4
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: spring
      fertType: base
      productId: terra-kali-60
      rate: 100
      unit: kg/ha
      startMonth: 4
      endMonth: 4
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: spring
      fertType: topdress
      productId: nitro-46
      rate: 100
      unit: kg/ha
      startMonth: 5
      endMonth: 5
      timing:
        en: At 4–6 leaves
        es: Con 4–6 hojas
        pt: Às 4–6 folhas
        fr: Au stade 4–6 feuilles
    - season: summer
      fertType: topdress
      productId: nitro-46
      rate: 260
      unit: kg/ha
      startMonth: 6
      endMonth: 6
      timing:
        en: At 6–8 leaves, watered in
        es: Con 6–8 hojas, seguido de riego
        pt: Às 6–8 folhas, seguido de rega
        fr: Au stade 6–8 feuilles, puis irriguer

- cropId: wheat
  irrigationMode: rainfed
  firstSeason: autumn
  rows:
    - season: autumn
      fertType: base
      productId: terra-phos-46
      rate: 110
      unit: kg/ha
      startMonth: 10
      endMonth: 11
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: autumn
      fertType: base
      productId: terra-kali-60
      rate: 60
      unit: kg/ha
      startMonth: 10
      endMonth: 11
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: winter
      fertType: topdress
      productId: nitro-sulfa-26
      rate: 170
      unit: kg/ha
      startMonth: 1
      endMonth: 2
      timing:
        en: At tillering
        es: En el ahijado
        pt: Ao afilhamento
        fr: Au tallage
      note:
        en: Adjust after a late-winter soil nitrogen test.
        es: Ajusta según el análisis de nitrógeno del suelo a la salida del invierno.
        pt: Ajuste após análise do azoto do solo no fim do inverno.
        fr: Ajuster selon le reliquat de sortie d’hiver.
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 320
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      timing:
        en: At stem extension
        es: En el encañado
        pt: Ao encanamento
        fr: À la montaison
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 170
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: At flag leaf
        es: En hoja bandera
        pt: À folha-bandeira
        fr: À la dernière feuille

- cropId: potato
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-15-15-15
      rate: 500
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: spring
      fertType: base
      productId: terra-kali-s
      rate: 300
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: spring
      fertType: topdress
      productId: nitro-26
      rate: 260
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: At ridging
        es: En el aporcado
        pt: À amontoa
        fr: Au buttage
    - season: summer
      fertType: foliar
      productId: folia-manganese
      rate: 2
      unit: kg/ha
      sprayVolumeLPerHa: 300
      startMonth: 6
      endMonth: 6
      isConditional: true
      timing:
        en: During tuber bulking
        es: Durante el engorde del tubérculo
        pt: No engrossamento dos tubérculos
        fr: Au grossissement des tubercules
      note:
        en: Only if leaf manganese is low.
        es: Solo si el manganeso en hoja es bajo.
        pt: Só se o manganês foliar for baixo.
        fr: Seulement si le manganèse foliaire est faible.

- cropId: tomato
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-8-15-15
      rate: 550
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: Before transplanting
        es: Antes del trasplante
        pt: Antes da transplantação
        fr: Avant la plantation
    - season: spring
      fertType: fertigation
      productId: aqua-10-34
      rate: 30
      unit: L/ha
      startMonth: 5
      endMonth: 5
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: summer
      fertType: fertigation
      productId: aqua-n-32
      rate: 30
      unit: L/ha
      applicationCount: 5
      startMonth: 6
      endMonth: 6
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
    - season: summer
      fertType: fertigation
      productId: aqua-calcium
      rate: 35
      unit: kg/ha
      applicationCount: 4
      startMonth: 6
      endMonth: 7
      timing:
        en: Weekly during fruit set
        es: Cada semana durante el cuajado
        pt: Semanal, durante o vingamento
        fr: Chaque semaine pendant la nouaison
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 60
      unit: kg/ha
      applicationCount: 6
      startMonth: 7
      endMonth: 8
      timing:
        en: Weekly during fruit fill
        es: Cada semana durante el engorde
        pt: Semanal, durante o engrossamento
        fr: Chaque semaine pendant le grossissement
      note:
        en: Stop 3 weeks before harvest.
        es: Termina 3 semanas antes de la cosecha.
        pt: Pare 3 semanas antes da colheita.
        fr: Arrêter 3 semaines avant la récolte.

- cropId: apple
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-8-15-15
      rate: 250
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: After bud break
        es: Tras el desborre
        pt: Após o abrolhamento
        fr: Après le débourrement
    - season: spring
      fertType: fertigation
      productId: aqua-calcium
      rate: 35
      unit: kg/ha
      applicationCount: 6
      startMonth: 4
      endMonth: 5
      timing:
        en: Weekly from petal fall
        es: Cada semana desde la caída de pétalos
        pt: Semanal, desde a queda das pétalas
        fr: Chaque semaine dès la chute des pétales
    - season: spring
      fertType: fertigation
      productId: aqua-iron
      rate: 5
      unit: kg/ha
      applicationCount: 2
      startMonth: 4
      endMonth: 5
      isConditional: true
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
      note:
        en: Only on calcareous soil.
        es: Solo en suelo calizo.
        pt: Só em solo calcário.
        fr: Seulement en sol calcaire.
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 26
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
      sprayVolumeLPerHa: 600
      applicationCount: 7
      startMonth: 6
      endMonth: 9
      timing:
        en: Every two weeks, in cool hours
        es: Cada dos semanas, en horas frescas
        pt: Quinzenal, nas horas frescas
        fr: Tous les quinze jours, aux heures fraîches
    - season: autumn
      fertType: foliar
      productId: folia-urea
      rate: 3000
      unit: g/hL
      sprayVolumeLPerHa: 600
      startMonth: 10
      endMonth: 11
      timing:
        en: After harvest, leaves still green
        es: Tras la cosecha, con la hoja aún verde
        pt: Após a colheita, com a folha ainda verde
        fr: Après récolte, feuillage encore vert

- cropId: almond
  irrigationMode: irrigated
  firstSeason: winter
  rows:
    - season: winter
      fertType: base
      productId: terra-kali-s
      rate: 120
      unit: kg/ha
      startMonth: 2
      endMonth: 2
      timing:
        en: At flowering
        es: En floración
        pt: À floração
        fr: À la floraison
    - season: spring
      fertType: fertigation
      productId: aqua-n-32
      rate: 18
      unit: L/ha
      applicationCount: 10
      startMonth: 3
      endMonth: 5
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
    - season: spring
      fertType: fertigation
      productId: aqua-12-61
      rate: 10
      unit: kg/ha
      applicationCount: 5
      startMonth: 3
      endMonth: 5
      timing:
        en: Every two weeks
        es: Cada dos semanas
        pt: De quinze em quinze dias
        fr: Tous les quinze jours
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 32
      unit: kg/ha
      applicationCount: 5
      startMonth: 6
      endMonth: 7
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
    - season: autumn
      fertType: foliar
      productId: folia-boron
      rate: 2
      unit: L/ha
      sprayVolumeLPerHa: 600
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

- cropId: rice
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-18-46
      rate: 130
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: Worked in before flooding
        es: Incorporado antes de inundar
        pt: Incorporado antes do alagamento
        fr: Enfoui avant la mise en eau
      note:
        en: For the Camargue.
        es: Para la Camarga.
        pt: Para a Camarga.
        fr: Pour la Camargue.
    - season: spring
      fertType: base
      productId: terra-kali-60
      rate: 90
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: Worked in before flooding
        es: Incorporado antes de inundar
        pt: Incorporado antes do alagamento
        fr: Enfoui avant la mise en eau
    - season: spring
      fertType: base
      productId: nitro-46
      rate: 80
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: Worked in before flooding
        es: Incorporado antes de inundar
        pt: Incorporado antes do alagamento
        fr: Enfoui avant la mise en eau
    - season: summer
      fertType: topdress
      productId: nitro-46
      rate: 95
      unit: kg/ha
      applicationCount: 2
      startMonth: 6
      endMonth: 7
      timing:
        en: Tillering and panicle initiation
        es: Ahijado e inicio de panícula
        pt: Afilhamento e início da panícula
        fr: Tallage et initiation paniculaire
