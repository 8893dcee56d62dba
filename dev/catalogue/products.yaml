# Generic fertilisers under invented names. Composition is % w/w. Model-labelled demonstration data.

- id: terra-8-15-15
  name: Terra 8-15-15
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 8
    P2O5: 15
    K2O: 15
  cropIds: [maize, wheat, tomato, apple]
  characteristics:
    en: |-
      Type: compound NPK
      Form: granules, 2–5 mm
      Nitrogen: ammonium
      Phosphorus: at least 90% water-soluble
      Potassium: from chloride
    es: |-
      Tipo: complejo NPK
      Presentación: gránulos de 2–5 mm
      Nitrógeno: amoniacal
      Fósforo: al menos 90 % soluble en agua
      Potasio: de cloruro
    pt: |-
      Tipo: composto NPK
      Apresentação: grânulos de 2–5 mm
      Azoto: amoniacal
      Fósforo: pelo menos 90% solúvel em água
      Potássio: de cloreto
    fr: |-
      Type : engrais composé NPK
      Présentation : granulés de 2–5 mm
      Azote : ammoniacal
      Phosphore : au moins 90 % soluble dans l’eau
      Potassium : issu du chlorure
  advantages:
    en:
      - Every granule carries all three nutrients
      - Little nitrogen to leach before the crop needs it
      - Speeds up rooting and establishment
    es:
      - Cada gránulo lleva los tres nutrientes
      - Poco nitrógeno expuesto al lavado antes de que haga falta
      - Acelera el enraizamiento y la implantación
    pt:
      - Cada grânulo contém os três nutrientes
      - Pouco azoto sujeito a lixiviação antes de ser preciso
      - Acelera o enraizamento e a instalação
    fr:
      - Chaque granulé contient les trois éléments
      - Peu d’azote exposé au lessivage avant les besoins
      - Accélère l’enracinement et l’implantation

- id: terra-15-15-15
  name: Terra 15-15-15
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 15
    P2O5: 15
    K2O: 15
  cropIds: [olive, potato, almond]
  characteristics:
    en: |-
      Type: compound NPK
      Form: granules, 2–5 mm
      Phosphorus: at least 90% water-soluble
      Potassium: from chloride
      Spreading width: up to 24 m
    es: |-
      Tipo: complejo NPK
      Presentación: gránulos de 2–5 mm
      Fósforo: al menos 90 % soluble en agua
      Potasio: de cloruro
      Anchura de esparcido: hasta 24 m
    pt: |-
      Tipo: composto NPK
      Apresentação: grânulos de 2–5 mm
      Fósforo: pelo menos 90% solúvel em água
      Potássio: de cloreto
      Largura de espalhamento: até 24 m
    fr: |-
      Type : engrais composé NPK
      Présentation : granulés de 2–5 mm
      Phosphore : au moins 90 % soluble dans l’eau
      Potassium : issu du chlorure
      Largeur d’épandage : jusqu’à 24 m
  advantages:
    en:
      - Every granule carries all three nutrients
      - A balanced dressing in a single pass
    es:
      - Cada gránulo lleva los tres nutrientes
      - Un abonado equilibrado en una sola pasada
    pt:
      - Cada grânulo contém os três nutrientes
      - Uma adubação equilibrada numa só passagem
    fr:
      - Chaque granulé contient les trois éléments
      - Une fumure équilibrée en un seul passage

- id: terra-18-46
  name: Terra 18-46
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 18
    P2O5: 46
  cropIds: [maize, wheat, potato, rice]
  characteristics:
    en: |-
      Type: diammonium phosphate
      Form: granules, 2–5 mm
      Nitrogen: ammonium
      Phosphorus: at least 90% water-soluble
    es: |-
      Tipo: fosfato diamónico
      Presentación: gránulos de 2–5 mm
      Nitrógeno: amoniacal
      Fósforo: al menos 90 % soluble en agua
    pt: |-
      Tipo: fosfato diamónico
      Apresentação: grânulos de 2–5 mm
      Azoto: amoniacal
      Fósforo: pelo menos 90% solúvel em água
    fr: |-
      Type : phosphate diammonique
      Présentation : granulés de 2–5 mm
      Azote : ammoniacal
      Phosphore : au moins 90 % soluble dans l’eau
  advantages:
    en:
      - Speeds up rooting and establishment
      - High analysis, so fewer bags to carry
    es:
      - Acelera el enraizamiento y la implantación
      - Alta riqueza, menos sacos que mover
    pt:
      - Acelera o enraizamento e a instalação
      - Alta concentração, menos sacos para transportar
    fr:
      - Accélère l’enracinement et l’implantation
      - Très concentré, moins de sacs à manipuler

- id: terra-phos-46
  name: Terra Phos 46
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    P2O5: 46
  cropIds: [grapevine, wheat, olive]
  characteristics:
    en: |-
      Type: triple superphosphate
      Form: granules, 2–5 mm
      Phosphorus: at least 90% water-soluble
      Soil reaction: close to neutral
    es: |-
      Tipo: superfosfato triple
      Presentación: gránulos de 2–5 mm
      Fósforo: al menos 90 % soluble en agua
      Reacción en el suelo: casi neutra
    pt: |-
      Tipo: superfosfato triplo
      Apresentação: grânulos de 2–5 mm
      Fósforo: pelo menos 90% solúvel em água
      Reação no solo: quase neutra
    fr: |-
      Type : superphosphate triple
      Présentation : granulés de 2–5 mm
      Phosphore : au moins 90 % soluble dans l’eau
      Effet sur le sol : quasi neutre
  advantages:
    en:
      - No nitrogen, so it suits autumn dressings
      - Speeds up rooting and establishment
      - High analysis, so fewer bags to carry
    es:
      - Sin nitrógeno, apto para el abonado de otoño
      - Acelera el enraizamiento y la implantación
      - Alta riqueza, menos sacos que mover
    pt:
      - Sem azoto, adequado à adubação de outono
      - Acelera o enraizamento e a instalação
      - Alta concentração, menos sacos para transportar
    fr:
      - Sans azote, adapté aux apports d’automne
      - Accélère l’enracinement et l’implantation
      - Très concentré, moins de sacs à manipuler

- id: terra-kali-60
  name: Terra Kali 60
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    K2O: 60
    Cl: 46
  cropIds: [maize, wheat, rice]
  characteristics:
    en: |-
      Type: potassium chloride
      Form: granules, 2–5 mm
      Soil reaction: close to neutral
      Spreading width: up to 24 m
    es: |-
      Tipo: cloruro potásico
      Presentación: gránulos de 2–5 mm
      Reacción en el suelo: casi neutra
      Anchura de esparcido: hasta 24 m
    pt: |-
      Tipo: cloreto de potássio
      Apresentação: grânulos de 2–5 mm
      Reação no solo: quase neutra
      Largura de espalhamento: até 24 m
    fr: |-
      Type : chlorure de potassium
      Présentation : granulés de 2–5 mm
      Effet sur le sol : quasi neutre
      Largeur d’épandage : jusqu’à 24 m
  advantages:
    en:
      - Replaces the potassium removed in straw and silage
      - High analysis, so fewer bags to carry
      - No nitrogen, so it suits autumn dressings
    es:
      - Repone el potasio que se llevan la paja y el ensilado
      - Alta riqueza, menos sacos que mover
      - Sin nitrógeno, apto para el abonado de otoño
    pt:
      - Repõe o potássio exportado na palha e na silagem
      - Alta concentração, menos sacos para transportar
      - Sem azoto, adequado à adubação de outono
    fr:
      - Compense le potassium exporté par la paille et l’ensilage
      - Très concentré, moins de sacs à manipuler
      - Sans azote, adapté aux apports d’automne

- id: terra-kali-s
  name: Terra Kali S
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    K2O: 50
    SO3: 45
  cropIds: [olive, grapevine, potato, apple, almond, orange, maize]
  characteristics:
    en: |-
      Type: potassium sulphate
      Form: granules, 2–5 mm
      Chloride: below 2%
      Soil reaction: close to neutral
    es: |-
      Tipo: sulfato potásico
      Presentación: gránulos de 2–5 mm
      Cloruro: menos del 2 %
      Reacción en el suelo: casi neutra
    pt: |-
      Tipo: sulfato de potássio
      Apresentação: grânulos de 2–5 mm
      Cloreto: menos de 2%
      Reação no solo: quase neutra
    fr: |-
      Type : sulfate de potassium
      Présentation : granulés de 2–5 mm
      Chlorure : moins de 2 %
      Effet sur le sol : quasi neutre
  advantages:
    en:
      - Suits chloride-sensitive crops
      - Supplies sulphur that roots take up at once
      - No nitrogen, so it suits autumn dressings
    es:
      - Apto para cultivos sensibles al cloruro
      - Aporta azufre de asimilación inmediata
      - Sin nitrógeno, apto para el abonado de otoño
    pt:
      - Adequado a culturas sensíveis ao cloreto
      - Fornece enxofre de absorção imediata
      - Sem azoto, adequado à adubação de outono
    fr:
      - Convient aux cultures sensibles au chlorure
      - Apporte du soufre directement assimilable
      - Sans azote, adapté aux apports d’automne

- id: terra-magnesium
  name: Terra Magnesium
  line: Terra
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    MgO: 25
    SO3: 50
  cropIds: [grapevine, potato, maize, apple, olive]
  characteristics:
    en: |-
      Type: kieserite
      Form: granules, 2–5 mm
      Chloride: below 2%
      Soil reaction: close to neutral
    es: |-
      Tipo: kieserita
      Presentación: gránulos de 2–5 mm
      Cloruro: menos del 2 %
      Reacción en el suelo: casi neutra
    pt: |-
      Tipo: kieserite
      Apresentação: grânulos de 2–5 mm
      Cloreto: menos de 2%
      Reação no solo: quase neutra
    fr: |-
      Type : kiesérite
      Présentation : granulés de 2–5 mm
      Chlorure : moins de 2 %
      Effet sur le sol : quasi neutre
  advantages:
    en:
      - Releases magnesium at any soil pH
      - Supplies sulphur that roots take up at once
    es:
      - Libera magnesio con cualquier pH del suelo
      - Aporta azufre de asimilación inmediata
    pt:
      - Liberta magnésio com qualquer pH do solo
      - Fornece enxofre de absorção imediata
    fr:
      - Libère son magnésium quel que soit le pH
      - Apporte du soufre directement assimilable

- id: nitro-46
  name: Nitro 46
  line: Nitro
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 46
  cropIds: [maize, rice, wheat, olive]
  characteristics:
    en: |-
      Type: urea
      Form: granules, 2–5 mm
      Nitrogen: ureic
      Soil reaction: acidifying
      Spreading width: up to 24 m
    es: |-
      Tipo: urea
      Presentación: gránulos de 2–5 mm
      Nitrógeno: ureico
      Reacción en el suelo: acidificante
      Anchura de esparcido: hasta 24 m
    pt: |-
      Tipo: ureia
      Apresentação: grânulos de 2–5 mm
      Azoto: ureico
      Reação no solo: acidificante
      Largura de espalhamento: até 24 m
    fr: |-
      Type : urée
      Présentation : granulés de 2–5 mm
      Azote : uréique
      Effet sur le sol : acidifiant
      Largeur d’épandage : jusqu’à 24 m
  advantages:
    en:
      - High analysis, so fewer bags to carry
      - Well suited to irrigated crops, watered in
    es:
      - Alta riqueza, menos sacos que mover
      - Muy adecuado en regadío, incorporado con el riego
    pt:
      - Alta concentração, menos sacos para transportar
      - Muito adequado ao regadio, incorporado com a rega
    fr:
      - Très concentré, moins de sacs à manipuler
      - Bien adapté aux cultures irriguées, incorporé par l’eau

- id: nitro-26
  name: Nitro 26
  line: Nitro
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 26
    CaO: 8
    MgO: 3.5
  cropIds: [wheat, grapevine, potato, olive, apple, almond, maize]
  characteristics:
    en: |-
      Type: calcium ammonium nitrate
      Form: granules, 2–5 mm
      Nitrogen: half nitrate, half ammonium
      Soil reaction: close to neutral
      Spreading width: up to 24 m
    es: |-
      Tipo: nitrato amónico cálcico
      Presentación: gránulos de 2–5 mm
      Nitrógeno: mitad nítrico, mitad amoniacal
      Reacción en el suelo: casi neutra
      Anchura de esparcido: hasta 24 m
    pt: |-
      Tipo: nitrato de amónio com calcário
      Apresentação: grânulos de 2–5 mm
      Azoto: metade nítrico, metade amoniacal
      Reação no solo: quase neutra
      Largura de espalhamento: até 24 m
    fr: |-
      Type : ammonitrate calcaire
      Présentation : granulés de 2–5 mm
      Azote : moitié nitrique, moitié ammoniacal
      Effet sur le sol : quasi neutre
      Largeur d’épandage : jusqu’à 24 m
  advantages:
    en:
      - Acts quickly and keeps feeding for weeks
      - Adds calcium and magnesium on acid soils
      - Low ammonia loss from the soil surface
    es:
      - Actúa rápido y sigue nutriendo durante semanas
      - Aporta calcio y magnesio en suelos ácidos
      - Pocas pérdidas de amoniaco en superficie
    pt:
      - Atua depressa e continua a nutrir durante semanas
      - Fornece cálcio e magnésio em solos ácidos
      - Poucas perdas de amoníaco à superfície
    fr:
      - Agit vite et nourrit pendant des semaines
      - Apporte calcium et magnésium en sol acide
      - Peu de pertes d’ammoniac en surface

- id: nitro-sulfa-26
  name: Nitro Sulfa 26
  line: Nitro
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 26
    SO3: 37
  cropIds: [wheat, potato]
  characteristics:
    en: |-
      Type: ammonium nitrosulphate
      Form: granules, 2–5 mm
      Nitrogen: 19% ammonium, 7% nitrate
      Soil reaction: acidifying
    es: |-
      Tipo: nitrosulfato amónico
      Presentación: gránulos de 2–5 mm
      Nitrógeno: 19 % amoniacal, 7 % nítrico
      Reacción en el suelo: acidificante
    pt: |-
      Tipo: sulfonitrato de amónio
      Apresentação: grânulos de 2–5 mm
      Azoto: 19% amoniacal, 7% nítrico
      Reação no solo: acidificante
    fr: |-
      Type : sulfonitrate d’ammonium
      Présentation : granulés de 2–5 mm
      Azote : 19 % ammoniacal, 7 % nitrique
      Effet sur le sol : acidifiant
  advantages:
    en:
      - Supplies sulphur that roots take up at once
      - Raises grain protein
      - Acts quickly and keeps feeding for weeks
    es:
      - Aporta azufre de asimilación inmediata
      - Aumenta la proteína del grano
      - Actúa rápido y sigue nutriendo durante semanas
    pt:
      - Fornece enxofre de absorção imediata
      - Aumenta a proteína do grão
      - Atua depressa e continua a nutrir durante semanas
    fr:
      - Apporte du soufre directement assimilable
      - Améliore la teneur en protéines du grain
      - Agit vite et nourrit pendant des semaines

- id: nitro-21
  name: Nitro 21
  line: Nitro
  applicationMethod: soil
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 21
    SO3: 60
  cropIds: [rice, maize, olive]
  characteristics:
    en: |-
      Type: ammonium sulphate
      Form: granules, 2–5 mm
      Nitrogen: ammonium
      Soil reaction: acidifying
    es: |-
      Tipo: sulfato amónico
      Presentación: gránulos de 2–5 mm
      Nitrógeno: amoniacal
      Reacción en el suelo: acidificante
    pt: |-
      Tipo: sulfato de amónio
      Apresentação: grânulos de 2–5 mm
      Azoto: amoniacal
      Reação no solo: acidificante
    fr: |-
      Type : sulfate d’ammonium
      Présentation : granulés de 2–5 mm
      Azote : ammoniacal
      Effet sur le sol : acidifiant
  advantages:
    en:
      - Ammonium stays available in flooded soil
      - Supplies sulphur that roots take up at once
    es:
      - El amonio sigue disponible en suelo inundado
      - Aporta azufre de asimilación inmediata
    pt:
      - O amónio mantém-se disponível em solo alagado
      - Fornece enxofre de absorção imediata
    fr:
      - L’ammonium reste disponible en sol inondé
      - Apporte du soufre directement assimilable

- id: aqua-n-32
  name: Aqua N 32
  line: Aqua
  applicationMethod: fertigation
  physicalForm: liquid
  densityKgPerL: 1.32
  packSize: 20
  packUnit: L
  composition:
    N: 32
  cropIds: [olive, maize, tomato, orange, almond]
  characteristics:
    en: |-
      Type: urea ammonium nitrate
      Form: clear solution
      Nitrogen: 16% ureic, 8% ammonium, 8% nitrate
      Storage: above 5 °C
    es: |-
      Tipo: urea y nitrato amónico
      Presentación: solución transparente
      Nitrógeno: 16 % ureico, 8 % amoniacal, 8 % nítrico
      Almacenamiento: por encima de 5 °C
    pt: |-
      Tipo: ureia e nitrato de amónio
      Apresentação: solução límpida
      Azoto: 16% ureico, 8% amoniacal, 8% nítrico
      Armazenamento: acima de 5 °C
    fr: |-
      Type : solution azotée
      Présentation : solution limpide
      Azote : 16 % uréique, 8 % ammoniacal, 8 % nitrique
      Stockage : au-dessus de 5 °C
  advantages:
    en:
      - Ready to inject, with nothing to dissolve
      - Easy to split into weekly doses
      - Acts quickly and keeps feeding for weeks
    es:
      - Listo para inyectar, sin disolver
      - Fácil de fraccionar en dosis semanales
      - Actúa rápido y sigue nutriendo durante semanas
    pt:
      - Pronto a injetar, sem dissolver
      - Fácil de fracionar em doses semanais
      - Atua depressa e continua a nutrir durante semanas
    fr:
      - Prêt à injecter, rien à dissoudre
      - Facile à fractionner chaque semaine
      - Agit vite et nourrit pendant des semaines

- id: aqua-10-34
  name: Aqua 10-34
  line: Aqua
  applicationMethod: fertigation
  physicalForm: liquid
  densityKgPerL: 1.39
  packSize: 20
  packUnit: L
  composition:
    N: 10
    P2O5: 34
  cropIds: [maize, tomato, potato]
  characteristics:
    en: |-
      Type: ammonium polyphosphate
      Form: clear solution
      Nitrogen: ammonium
      Tank mix: never with calcium
    es: |-
      Tipo: polifosfato amónico
      Presentación: solución transparente
      Nitrógeno: amoniacal
      Mezclas: nunca con calcio
    pt: |-
      Tipo: polifosfato de amónio
      Apresentação: solução límpida
      Azoto: amoniacal
      Misturas: nunca com cálcio
    fr: |-
      Type : polyphosphate d’ammonium
      Présentation : solution limpide
      Azote : ammoniacal
      Mélanges : jamais avec du calcium
  advantages:
    en:
      - Ready to inject, with nothing to dissolve
      - Speeds up rooting and establishment
    es:
      - Listo para inyectar, sin disolver
      - Acelera el enraizamiento y la implantación
    pt:
      - Pronto a injetar, sem dissolver
      - Acelera o enraizamento e a instalação
    fr:
      - Prêt à injecter, rien à dissoudre
      - Accélère l’enracinement et l’implantation

- id: aqua-phos-52
  name: Aqua Phos 52
  line: Aqua
  applicationMethod: fertigation
  physicalForm: liquid
  densityKgPerL: 1.58
  packSize: 20
  packUnit: L
  composition:
    P2O5: 52
  cropIds: [olive, orange, almond, tomato]
  characteristics:
    en: |-
      Type: phosphoric acid
      Form: clear solution
      Handling: corrosive; add acid to water
      Tank mix: never with calcium
    es: |-
      Tipo: ácido fosfórico
      Presentación: solución transparente
      Manejo: corrosivo; añade el ácido al agua
      Mezclas: nunca con calcio
    pt: |-
      Tipo: ácido fosfórico
      Apresentação: solução límpida
      Manuseamento: corrosivo; junte o ácido à água
      Misturas: nunca com cálcio
    fr: |-
      Type : acide phosphorique
      Présentation : solution limpide
      Manipulation : corrosif ; verser l’acide dans l’eau
      Mélanges : jamais avec du calcium
  advantages:
    en:
      - Helps keep drippers free of limescale
      - Speeds up rooting and establishment
    es:
      - Ayuda a mantener los goteros libres de cal
      - Acelera el enraizamiento y la implantación
    pt:
      - Ajuda a manter os gotejadores sem calcário
      - Acelera o enraizamento e a instalação
    fr:
      - Aide à éviter l’entartrage des goutteurs
      - Accélère l’enracinement et l’implantation

- id: aqua-12-61
  name: Aqua 12-61
  line: Aqua
  applicationMethod: fertigation
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 12
    P2O5: 61
  cropIds: [olive, tomato, orange, almond, apple]
  characteristics:
    en: |-
      Type: monoammonium phosphate
      Form: soluble crystals
      Nitrogen: ammonium
      Tank mix: never with calcium
    es: |-
      Tipo: fosfato monoamónico
      Presentación: cristales solubles
      Nitrógeno: amoniacal
      Mezclas: nunca con calcio
    pt: |-
      Tipo: fosfato monoamónico
      Apresentação: cristais solúveis
      Azoto: amoniacal
      Misturas: nunca com cálcio
    fr: |-
      Type : phosphate monoammonique
      Présentation : cristaux solubles
      Azote : ammoniacal
      Mélanges : jamais avec du calcium
  advantages:
    en:
      - Dissolves fully and leaves no residue
      - Speeds up rooting and establishment
      - High analysis, so fewer bags to carry
    es:
      - Se disuelve por completo, sin residuos
      - Acelera el enraizamiento y la implantación
      - Alta riqueza, menos sacos que mover
    pt:
      - Dissolve-se por completo, sem resíduos
      - Acelera o enraizamento e a instalação
      - Alta concentração, menos sacos para transportar
    fr:
      - Se dissout entièrement, sans résidu
      - Accélère l’enracinement et l’implantation
      - Très concentré, moins de sacs à manipuler

- id: aqua-13-0-46
  name: Aqua 13-0-46
  line: Aqua
  applicationMethod: fertigation
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 13
    K2O: 46
  cropIds: [olive, tomato, orange, apple, almond]
  characteristics:
    en: |-
      Type: potassium nitrate
      Form: soluble crystals
      Nitrogen: nitrate
      Chloride: below 2%
    es: |-
      Tipo: nitrato potásico
      Presentación: cristales solubles
      Nitrógeno: nítrico
      Cloruro: menos del 2 %
    pt: |-
      Tipo: nitrato de potássio
      Apresentação: cristais solúveis
      Azoto: nítrico
      Cloreto: menos de 2%
    fr: |-
      Type : nitrate de potassium
      Présentation : cristaux solubles
      Azote : nitrique
      Chlorure : moins de 2 %
  advantages:
    en:
      - Improves fruit size and ripening
      - Works by drip or as a foliar spray
      - Suits chloride-sensitive crops
    es:
      - Mejora el calibre y la maduración
      - Sirve para goteo y para vía foliar
      - Apto para cultivos sensibles al cloruro
    pt:
      - Melhora o calibre e a maturação
      - Serve para gota a gota e para via foliar
      - Adequado a culturas sensíveis ao cloreto
    fr:
      - Améliore le calibre et la maturation
      - S’utilise au goutte-à-goutte ou en foliaire
      - Convient aux cultures sensibles au chlorure

- id: aqua-calcium
  name: Aqua Calcium
  line: Aqua
  applicationMethod: fertigation
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 15.5
    CaO: 26.5
  cropIds: [tomato, apple, potato, orange]
  characteristics:
    en: |-
      Type: calcium nitrate
      Form: soluble microgranules
      Nitrogen: nitrate
      Tank mix: never with phosphates or sulphates
    es: |-
      Tipo: nitrato cálcico
      Presentación: microgránulos solubles
      Nitrógeno: nítrico
      Mezclas: nunca con fosfatos ni sulfatos
    pt: |-
      Tipo: nitrato de cálcio
      Apresentação: microgrânulos solúveis
      Azoto: nítrico
      Misturas: nunca com fosfatos nem sulfatos
    fr: |-
      Type : nitrate de calcium
      Présentation : microgranulés solubles
      Azote : nitrique
      Mélanges : jamais avec des phosphates ou des sulfates
  advantages:
    en:
      - Firmer fruit that stores longer
      - Dissolves fully and leaves no residue
    es:
      - Fruta más firme y de mejor conservación
      - Se disuelve por completo, sin residuos
    pt:
      - Fruta mais firme e com melhor conservação
      - Dissolve-se por completo, sem resíduos
    fr:
      - Des fruits plus fermes qui se conservent mieux
      - Se dissout entièrement, sans résidu

- id: aqua-iron
  name: Aqua Iron
  line: Aqua
  applicationMethod: fertigation
  physicalForm: solid
  packSize: 5
  packUnit: kg
  composition:
    Fe: 6
  cropIds: [olive, grapevine, tomato, orange, apple, almond]
  characteristics:
    en: |-
      Type: iron chelate
      Form: soluble microgranules
      Chelate: EDDHA, stable at pH 4–9
      Storage: away from light
    es: |-
      Tipo: quelato de hierro
      Presentación: microgránulos solubles
      Quelato: EDDHA, estable a pH 4–9
      Almacenamiento: protegido de la luz
    pt: |-
      Tipo: quelato de ferro
      Apresentação: microgrânulos solúveis
      Quelato: EDDHA, estável a pH 4–9
      Armazenamento: ao abrigo da luz
    fr: |-
      Type : chélate de fer
      Présentation : microgranulés solubles
      Chélate : EDDHA, stable à pH 4–9
      Stockage : à l’abri de la lumière
  advantages:
    en:
      - Stays available in calcareous soil
      - New growth greens up within weeks
    es:
      - Sigue disponible en suelo calizo
      - Los brotes nuevos reverdecen en pocas semanas
    pt:
      - Mantém-se disponível em solo calcário
      - Os novos rebentos reverdecem em poucas semanas
    fr:
      - Reste disponible en sol calcaire
      - Les jeunes pousses reverdissent en quelques semaines

- id: folia-urea
  name: Folia Urea
  line: Folia
  applicationMethod: foliar
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    N: 46
  cropIds: [olive, apple, orange, grapevine]
  characteristics:
    en: |-
      Type: low-biuret urea
      Form: prills, 1–2 mm
      Nitrogen: ureic
      Biuret: below 0.3%
    es: |-
      Tipo: urea baja en biuret
      Presentación: perlado de 1–2 mm
      Nitrógeno: ureico
      Biuret: menos del 0,3 %
    pt: |-
      Tipo: ureia com baixo teor de biureto
      Apresentação: perolado de 1–2 mm
      Azoto: ureico
      Biureto: menos de 0,3%
    fr: |-
      Type : urée pauvre en biuret
      Présentation : perlé de 1–2 mm
      Azote : uréique
      Biuret : moins de 0,3 %
  advantages:
    en:
      - Gentle on leaves at the recommended rate
      - Builds reserves after harvest
    es:
      - No daña la hoja a la dosis recomendada
      - Recarga las reservas tras la cosecha
    pt:
      - Não queima a folha na dose recomendada
      - Repõe as reservas após a colheita
    fr:
      - Ne brûle pas le feuillage à la dose conseillée
      - Reconstitue les réserves après récolte

- id: folia-magnesium
  name: Folia Magnesium
  line: Folia
  applicationMethod: foliar
  physicalForm: solid
  packSize: 25
  packUnit: kg
  composition:
    MgO: 16
    SO3: 32
  cropIds: [olive, grapevine, maize, potato, tomato, orange, apple]
  characteristics:
    en: |-
      Type: magnesium sulphate
      Form: soluble crystals
      Chloride: below 2%
      Tank mix: never with calcium
    es: |-
      Tipo: sulfato de magnesio
      Presentación: cristales solubles
      Cloruro: menos del 2 %
      Mezclas: nunca con calcio
    pt: |-
      Tipo: sulfato de magnésio
      Apresentação: cristais solúveis
      Cloreto: menos de 2%
      Misturas: nunca com cálcio
    fr: |-
      Type : sulfate de magnésium
      Présentation : cristaux solubles
      Chlorure : moins de 2 %
      Mélanges : jamais avec du calcium
  advantages:
    en:
      - Stops yellowing from spreading to more leaves
      - Works by drip or as a foliar spray
      - Dissolves fully and leaves no residue
    es:
      - Frena el avance del amarilleo a otras hojas
      - Sirve para goteo y para vía foliar
      - Se disuelve por completo, sin residuos
    pt:
      - Trava o avanço do amarelecimento a outras folhas
      - Serve para gota a gota e para via foliar
      - Dissolve-se por completo, sem resíduos
    fr:
      - Stoppe la progression du jaunissement
      - S’utilise au goutte-à-goutte ou en foliaire
      - Se dissout entièrement, sans résidu

- id: folia-boron
  name: Folia Boron
  line: Folia
  applicationMethod: foliar
  physicalForm: liquid
  densityKgPerL: 1.37
  packSize: 5
  packUnit: L
  composition:
    B: 11
  cropIds: [olive, grapevine, apple, almond]
  characteristics:
    en: |-
      Type: boron ethanolamine
      Form: clear solution
      Boron: about 150 g/L
      Tank mix: run a jar test first
      Storage: above 5 °C
    es: |-
      Tipo: boro etanolamina
      Presentación: solución transparente
      Boro: unos 150 g/L
      Mezclas: haz una prueba previa
      Almacenamiento: por encima de 5 °C
    pt: |-
      Tipo: boro etanolamina
      Apresentação: solução límpida
      Boro: cerca de 150 g/L
      Misturas: faça um teste prévio
      Armazenamento: acima de 5 °C
    fr: |-
      Type : bore éthanolamine
      Présentation : solution limpide
      Bore : environ 150 g/L
      Mélanges : faire un test préalable
      Stockage : au-dessus de 5 °C
  advantages:
    en:
      - Improves flowering and fruit set where boron is low
      - Gentle on leaves at the recommended rate
    es:
      - Mejora la floración y el cuajado si falta boro
      - No daña la hoja a la dosis recomendada
    pt:
      - Melhora a floração e o vingamento se faltar boro
      - Não queima a folha na dose recomendada
    fr:
      - Améliore floraison et nouaison si le bore manque
      - Ne brûle pas le feuillage à la dose conseillée

- id: folia-zinc
  name: Folia Zinc
  line: Folia
  applicationMethod: foliar
  physicalForm: solid
  packSize: 5
  packUnit: kg
  composition:
    Zn: 35
  cropIds: [maize, orange, almond, rice]
  characteristics:
    en: |-
      Type: zinc sulphate monohydrate
      Form: soluble powder
      Chloride: below 2%
      Tank mix: never with calcium
    es: |-
      Tipo: sulfato de zinc monohidratado
      Presentación: polvo soluble
      Cloruro: menos del 2 %
      Mezclas: nunca con calcio
    pt: |-
      Tipo: sulfato de zinco mono-hidratado
      Apresentação: pó solúvel
      Cloreto: menos de 2%
      Misturas: nunca com cálcio
    fr: |-
      Type : sulfate de zinc monohydraté
      Présentation : poudre soluble
      Chlorure : moins de 2 %
      Mélanges : jamais avec du calcium
  advantages:
    en:
      - Restores leaf size and shoot growth
      - Taken up by the leaf, whatever the soil pH
    es:
      - Recupera el tamaño de hoja y el crecimiento
      - Se absorbe por la hoja, sea cual sea el pH del suelo
    pt:
      - Recupera o tamanho da folha e o crescimento
      - É absorvido pela folha, seja qual for o pH do solo
    fr:
      - Rétablit la taille des feuilles et la croissance
      - Absorbé par la feuille, quel que soit le pH du sol

- id: folia-manganese
  name: Folia Manganese
  line: Folia
  applicationMethod: foliar
  physicalForm: solid
  packSize: 5
  packUnit: kg
  composition:
    Mn: 32
  cropIds: [wheat, potato, orange]
  characteristics:
    en: |-
      Type: manganese sulphate
      Form: soluble powder
      Chloride: below 2%
      Tank mix: never with calcium
    es: |-
      Tipo: sulfato de manganeso
      Presentación: polvo soluble
      Cloruro: menos del 2 %
      Mezclas: nunca con calcio
    pt: |-
      Tipo: sulfato de manganês
      Apresentação: pó solúvel
      Cloreto: menos de 2%
      Misturas: nunca com cálcio
    fr: |-
      Type : sulfate de manganèse
      Présentation : poudre soluble
      Chlorure : moins de 2 %
      Mélanges : jamais avec du calcium
  advantages:
    en:
      - Taken up by the leaf, whatever the soil pH
      - New growth greens up within weeks
    es:
      - Se absorbe por la hoja, sea cual sea el pH del suelo
      - Los brotes nuevos reverdecen en pocas semanas
    pt:
      - É absorvido pela folha, seja qual for o pH do solo
      - Os novos rebentos reverdecem em poucas semanas
    fr:
      - Absorbé par la feuille, quel que soit le pH du sol
      - Les jeunes pousses reverdissent en quelques semaines

- id: folia-copper
  name: Folia Copper
  line: Folia
  applicationMethod: foliar
  physicalForm: solid
  packSize: 1
  packUnit: kg
  composition:
    Cu: 14
  cropIds: [wheat]
  characteristics:
    en: |-
      Type: copper chelate
      Form: soluble microgranules
      Chelate: EDTA, stable at pH 4–8
      Tank mix: run a jar test first
    es: |-
      Tipo: quelato de cobre
      Presentación: microgránulos solubles
      Quelato: EDTA, estable a pH 4–8
      Mezclas: haz una prueba previa
    pt: |-
      Tipo: quelato de cobre
      Apresentação: microgrânulos solúveis
      Quelato: EDTA, estável a pH 4–8
      Misturas: faça um teste prévio
    fr: |-
      Type : chélate de cuivre
      Présentation : microgranulés solubles
      Chélate : EDTA, stable à pH 4–8
      Mélanges : faire un test préalable
  advantages:
    en:
      - Protects pollen fertility and ear fill
      - Taken up by the leaf, whatever the soil pH
    es:
      - Protege la fertilidad del polen y el llenado de la espiga
      - Se absorbe por la hoja, sea cual sea el pH del suelo
    pt:
      - Protege a fertilidade do pólen e o enchimento da espiga
      - É absorvido pela folha, seja qual for o pH do solo
    fr:
      - Préserve la fertilité du pollen et le remplissage de l’épi
      - Absorbé par la feuille, quel que soit le pH du sol

- id: folia-calcium
  name: Folia Calcium
  line: Folia
  applicationMethod: foliar
  physicalForm: liquid
  densityKgPerL: 1.33
  packSize: 10
  packUnit: L
  composition:
    CaO: 17
  cropIds: [apple, tomato]
  characteristics:
    en: |-
      Type: calcium chloride
      Form: clear solution
      Tank mix: never with phosphates or sulphates
      Storage: above 5 °C
    es: |-
      Tipo: cloruro cálcico
      Presentación: solución transparente
      Mezclas: nunca con fosfatos ni sulfatos
      Almacenamiento: por encima de 5 °C
    pt: |-
      Tipo: cloreto de cálcio
      Apresentação: solução límpida
      Misturas: nunca com fosfatos nem sulfatos
      Armazenamento: acima de 5 °C
    fr: |-
      Type : chlorure de calcium
      Présentation : solution limpide
      Mélanges : jamais avec des phosphates ou des sulfates
      Stockage : au-dessus de 5 °C
  advantages:
    en:
      - Helps prevent bitter pit
      - Firmer fruit that stores longer
    es:
      - Ayuda a prevenir el bitter pit
      - Fruta más firme y de mejor conservación
    pt:
      - Ajuda a prevenir o bitter pit
      - Fruta mais firme e com melhor conservação
    fr:
      - Aide à prévenir les taches amères
      - Des fruits plus fermes qui se conservent mieux

- id: semina-zinc
  name: Semina Zinc
  line: Semina
  applicationMethod: seed
  physicalForm: liquid
  densityKgPerL: 1.73
  packSize: 5
  packUnit: L
  composition:
    Zn: 40
  cropIds: [maize, rice, wheat]
  characteristics:
    en: |-
      Type: zinc oxide
      Form: concentrated suspension
      Zinc: about 700 g/L
      Rate: 2–5 L per tonne of seed
    es: |-
      Tipo: óxido de zinc
      Presentación: suspensión concentrada
      Zinc: unos 700 g/L
      Dosis: 2–5 L por tonelada de semilla
    pt: |-
      Tipo: óxido de zinco
      Apresentação: suspensão concentrada
      Zinco: cerca de 700 g/L
      Dose: 2–5 L por tonelada de semente
    fr: |-
      Type : oxyde de zinc
      Présentation : suspension concentrée
      Zinc : environ 700 g/L
      Dose : 2–5 L par tonne de semences
  advantages:
    en:
      - Feeds each seedling from germination
      - No extra pass over the field
    es:
      - Nutre cada plántula desde la germinación
      - Sin pasadas adicionales en la parcela
    pt:
      - Nutre cada plântula desde a germinação
      - Sem passagens adicionais na parcela
    fr:
      - Nourrit chaque plantule dès la germination
      - Aucun passage supplémentaire au champ

- id: semina-manganese
  name: Semina Manganese
  line: Semina
  applicationMethod: seed
  physicalForm: liquid
  densityKgPerL: 1.83
  packSize: 5
  packUnit: L
  composition:
    Mn: 27
  cropIds: [wheat]
  characteristics:
    en: |-
      Type: manganese carbonate
      Form: concentrated suspension
      Manganese: about 500 g/L
      Rate: 2–5 L per tonne of seed
    es: |-
      Tipo: carbonato de manganeso
      Presentación: suspensión concentrada
      Manganeso: unos 500 g/L
      Dosis: 2–5 L por tonelada de semilla
    pt: |-
      Tipo: carbonato de manganês
      Apresentação: suspensão concentrada
      Manganês: cerca de 500 g/L
      Dose: 2–5 L por tonelada de semente
    fr: |-
      Type : carbonate de manganèse
      Présentation : suspension concentrée
      Manganèse : environ 500 g/L
      Dose : 2–5 L par tonne de semences
  advantages:
    en:
      - Feeds each seedling from germination
      - No extra pass over the field
    es:
      - Nutre cada plántula desde la germinación
      - Sin pasadas adicionales en la parcela
    pt:
      - Nutre cada plântula desde a germinação
      - Sem passagens adicionais na parcela
    fr:
      - Nourrit chaque plantule dès la germination
      - Aucun passage supplémentaire au champ
