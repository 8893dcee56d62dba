# Andalusia. Rates are of product, per application. Model-labelled demonstration data, not advice.

- cropId: olive
  irrigationMode: rainfed
  firstSeason: winter
  rows:
    - season: winter
      fertType: topdress
      productId: nitro-21
      rate: 200
      unit: kg/ha
      startMonth: 2
      endMonth: 2
      timing:
        en: Before rain
        es: Antes de una lluvia
        pt: Antes de chover
        fr: Avant une pluie
      note:
        en: No nitrogen from November to January.
        es: Sin nitrógeno de noviembre a enero.
        pt: Sem azoto de novembro a janeiro.
        fr: Pas d’azote de novembre à janvier.
    - season: spring
      fertType: foliar
      productId: folia-urea
      rate: 1500
      unit: g/hL
      sprayVolumeLPerHa: 800
      startMonth: 3
      endMonth: 4
      timing:
        en: Before flowering
        es: Antes de la floración
        pt: Antes da floração
        fr: Avant la floraison
    - season: spring
      fertType: foliar
      productId: aqua-13-0-46
      rate: 2500
      unit: g/hL
      sprayVolumeLPerHa: 800
      applicationCount: 2
      startMonth: 4
      endMonth: 6
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
    - season: autumn
      fertType: foliar
      productId: aqua-13-0-46
      rate: 2500
      unit: g/hL
      sprayVolumeLPerHa: 800
      startMonth: 10
      endMonth: 10
      timing:
        en: After the first autumn rain
        es: Tras las primeras lluvias de otoño
        pt: Após as primeiras chuvas de outono
        fr: Après les premières pluies d’automne

- cropId: olive
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: fertigation
      productId: aqua-n-32
      rate: 15
      unit: L/ha
      applicationCount: 12
      startMonth: 3
      endMonth: 5
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
      note:
        en: Deduct the nitrate in well water.
        es: Descuenta el nitrato del agua de pozo.
        pt: Desconte o nitrato da água do furo.
        fr: Déduire les nitrates de l’eau du forage.
    - season: spring
      fertType: fertigation
      productId: aqua-phos-52
      rate: 6
      unit: L/ha
      applicationCount: 6
      startMonth: 3
      endMonth: 5
      timing:
        en: Every two weeks
        es: Cada dos semanas
        pt: De quinze em quinze dias
        fr: Tous les quinze jours
    - season: spring
      fertType: fertigation
      productId: aqua-iron
      rate: 5
      unit: kg/ha
      applicationCount: 2
      startMonth: 3
      endMonth: 4
      isConditional: true
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
      note:
        en: Only where new leaves turn yellow.
        es: Solo donde amarilleen las hojas nuevas.
        pt: Só onde as folhas novas amarelecerem.
        fr: Seulement là où les jeunes feuilles jaunissent.
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 24
      unit: kg/ha
      applicationCount: 16
      startMonth: 6
      endMonth: 9
      timing:
        en: Weekly from pit hardening
        es: Cada semana desde el endurecimiento del hueso
        pt: Semanal, desde o endurecimento do caroço
        fr: Chaque semaine dès le durcissement du noyau

- cropId: grapevine
  irrigationMode: any
  firstSeason: autumn
  rows:
    - season: autumn
      fertType: base
      productId: terra-kali-s
      rate: 140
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
      rate: 50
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
      rate: 130
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: At budburst
        es: En la brotación
        pt: Ao abrolhamento
        fr: Au débourrement
    - season: spring
      fertType: fertigation
      productId: aqua-iron
      rate: 8
      unit: kg/ha
      startMonth: 3
      endMonth: 4
      isConditional: true
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
      note:
        en: Only where new leaves turn yellow.
        es: Solo donde amarilleen las hojas nuevas.
        pt: Só onde as folhas novas amarelecerem.
        fr: Seulement là où les jeunes feuilles jaunissent.

- cropId: maize
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-18-46
      rate: 220
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: spring
      fertType: base
      productId: terra-kali-s
      rate: 150
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: spring
      fertType: foliar
      productId: folia-zinc
      rate: 400
      unit: g/hL
      sprayVolumeLPerHa: 300
      startMonth: 4
      endMonth: 4
      timing:
        en: At 4–6 leaves
        es: Con 4–6 hojas
        pt: Às 4–6 folhas
        fr: Au stade 4–6 feuilles
    - season: spring
      fertType: topdress
      productId: nitro-46
      rate: 280
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: At 6–8 leaves, watered in
        es: Con 6–8 hojas, seguido de riego
        pt: Às 6–8 folhas, seguido de rega
        fr: Au stade 6–8 feuilles, puis irriguer
    - season: spring
      fertType: fertigation
      productId: aqua-n-32
      rate: 75
      unit: L/ha
      applicationCount: 3
      startMonth: 5
      endMonth: 6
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
      productId: terra-18-46
      rate: 130
      unit: kg/ha
      startMonth: 11
      endMonth: 12
      timing:
        en: At sowing
        es: En la siembra
        pt: À sementeira
        fr: Au semis
    - season: winter
      fertType: topdress
      productId: nitro-46
      rate: 130
      unit: kg/ha
      startMonth: 1
      endMonth: 2
      timing:
        en: At tillering
        es: En el ahijado
        pt: Ao afilhamento
        fr: Au tallage
    - season: spring
      fertType: topdress
      productId: nitro-sulfa-26
      rate: 150
      unit: kg/ha
      startMonth: 3
      endMonth: 3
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
  firstSeason: winter
  rows:
    - season: winter
      fertType: base
      productId: terra-18-46
      rate: 200
      unit: kg/ha
      startMonth: 12
      endMonth: 2
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: winter
      fertType: base
      productId: terra-kali-s
      rate: 400
      unit: kg/ha
      startMonth: 12
      endMonth: 2
      timing:
        en: At planting
        es: En la plantación
        pt: À plantação
        fr: À la plantation
    - season: spring
      fertType: topdress
      productId: nitro-sulfa-26
      rate: 400
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: At ridging
        es: En el aporcado
        pt: À amontoa
        fr: Au buttage
    - season: spring
      fertType: foliar
      productId: folia-manganese
      rate: 2
      unit: kg/ha
      sprayVolumeLPerHa: 400
      startMonth: 3
      endMonth: 4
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
      rate: 600
      unit: kg/ha
      startMonth: 3
      endMonth: 3
      timing:
        en: Before transplanting
        es: Antes del trasplante
        pt: Antes da transplantação
        fr: Avant la plantation
    - season: spring
      fertType: fertigation
      productId: aqua-n-32
      rate: 38
      unit: L/ha
      applicationCount: 5
      startMonth: 4
      endMonth: 5
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
      note:
        en: Deduct the nitrate in well water.
        es: Descuenta el nitrato del agua de pozo.
        pt: Desconte o nitrato da água do furo.
        fr: Déduire les nitrates de l’eau du forage.
    - season: spring
      fertType: fertigation
      productId: aqua-calcium
      rate: 45
      unit: kg/ha
      applicationCount: 4
      startMonth: 5
      endMonth: 6
      timing:
        en: Weekly during fruit set
        es: Cada semana durante el cuajado
        pt: Semanal, durante o vingamento
        fr: Chaque semaine pendant la nouaison
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 70
      unit: kg/ha
      applicationCount: 6
      startMonth: 6
      endMonth: 7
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

- cropId: orange
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: fertigation
      productId: aqua-n-32
      rate: 18
      unit: L/ha
      applicationCount: 14
      startMonth: 3
      endMonth: 6
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
      note:
        en: Deduct the nitrate in well water.
        es: Descuenta el nitrato del agua de pozo.
        pt: Desconte o nitrato da água do furo.
        fr: Déduire les nitrates de l’eau du forage.
    - season: spring
      fertType: fertigation
      productId: aqua-phos-52
      rate: 8
      unit: L/ha
      applicationCount: 7
      startMonth: 3
      endMonth: 6
      timing:
        en: Every two weeks
        es: Cada dos semanas
        pt: De quinze em quinze dias
        fr: Tous les quinze jours
    - season: spring
      fertType: foliar
      productId: folia-zinc
      rate: 100
      unit: g/hL
      sprayVolumeLPerHa: 1500
      startMonth: 3
      endMonth: 4
      timing:
        en: Spring flush two-thirds grown
        es: Brotación de primavera a dos tercios
        pt: Rebentação de primavera a dois terços
        fr: Pousse de printemps aux deux tiers
    - season: spring
      fertType: foliar
      productId: folia-manganese
      rate: 150
      unit: g/hL
      sprayVolumeLPerHa: 1500
      startMonth: 3
      endMonth: 4
      timing:
        en: Spring flush two-thirds grown
        es: Brotación de primavera a dos tercios
        pt: Rebentação de primavera a dois terços
        fr: Pousse de printemps aux deux tiers
    - season: spring
      fertType: fertigation
      productId: aqua-iron
      rate: 5
      unit: kg/ha
      applicationCount: 3
      startMonth: 3
      endMonth: 5
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 25
      unit: kg/ha
      applicationCount: 12
      startMonth: 7
      endMonth: 9
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine

- cropId: almond
  irrigationMode: irrigated
  firstSeason: winter
  rows:
    - season: winter
      fertType: base
      productId: terra-kali-s
      rate: 180
      unit: kg/ha
      startMonth: 1
      endMonth: 2
      timing:
        en: At flowering
        es: En floración
        pt: À floração
        fr: À la floraison
    - season: spring
      fertType: fertigation
      productId: aqua-n-32
      rate: 24
      unit: L/ha
      applicationCount: 11
      startMonth: 3
      endMonth: 5
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine
      note:
        en: Deduct the nitrate in well water.
        es: Descuenta el nitrato del agua de pozo.
        pt: Desconte o nitrato da água do furo.
        fr: Déduire les nitrates de l’eau du forage.
    - season: spring
      fertType: fertigation
      productId: aqua-12-61
      rate: 12
      unit: kg/ha
      applicationCount: 5
      startMonth: 3
      endMonth: 5
      timing:
        en: Every two weeks
        es: Cada dos semanas
        pt: De quinze em quinze dias
        fr: Tous les quinze jours
    - season: spring
      fertType: foliar
      productId: folia-zinc
      rate: 100
      unit: g/hL
      sprayVolumeLPerHa: 800
      startMonth: 3
      endMonth: 4
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
    - season: spring
      fertType: fertigation
      productId: aqua-iron
      rate: 4
      unit: kg/ha
      applicationCount: 2
      startMonth: 3
      endMonth: 4
      isConditional: true
      timing:
        en: During shoot growth
        es: Durante el crecimiento de los brotes
        pt: Durante o crescimento dos ramos
        fr: Pendant la pousse
      note:
        en: Only where new leaves turn yellow.
        es: Solo donde amarilleen las hojas nuevas.
        pt: Só onde as folhas novas amarelecerem.
        fr: Seulement là où les jeunes feuilles jaunissent.
    - season: summer
      fertType: fertigation
      productId: aqua-13-0-46
      rate: 40
      unit: kg/ha
      applicationCount: 5
      startMonth: 6
      endMonth: 7
      timing:
        en: Weekly
        es: Cada semana
        pt: Todas as semanas
        fr: Chaque semaine

- cropId: rice
  irrigationMode: irrigated
  firstSeason: spring
  rows:
    - season: spring
      fertType: base
      productId: terra-18-46
      rate: 110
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
      rate: 200
      unit: kg/ha
      startMonth: 4
      endMonth: 5
      timing:
        en: Worked in before flooding
        es: Incorporado antes de inundar
        pt: Incorporado antes do alagamento
        fr: Enfoui avant la mise en eau
    - season: summer
      fertType: foliar
      productId: folia-zinc
      rate: 500
      unit: g/hL
      sprayVolumeLPerHa: 200
      startMonth: 6
      endMonth: 6
      timing:
        en: At tillering
        es: En el ahijado
        pt: Ao afilhamento
        fr: Au tallage
    - season: summer
      fertType: topdress
      productId: nitro-21
      rate: 100
      unit: kg/ha
      applicationCount: 2
      startMonth: 6
      endMonth: 7
      timing:
        en: Tillering and panicle initiation
        es: Ahijado e inicio de panícula
        pt: Afilhamento e início da panícula
        fr: Tallage et initiation paniculaire
