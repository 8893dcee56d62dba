# Crops. Extraction is in kg per tonne of yieldName. Model-labelled demonstration data.

- id: olive
  name:
    en: Olive
    es: Olivo
    pt: Oliveira
    fr: Olivier
  tintColour: '#EEF4DC'
  extractionBasis: uptake
  yieldName:
    en: olives
    es: aceitunas
    pt: azeitonas
    fr: olives
  nutrients:
    - nutrient: N
      extractionKgPerT: 15
      role:
        en: Builds the shoots that carry next year’s crop.
        es: Forma los brotes que darán la próxima cosecha.
        pt: Forma os ramos que dão a próxima colheita.
        fr: Forme les pousses qui porteront la prochaine récolte.
    - nutrient: P2O5
      extractionKgPerT: 4
      role:
        en: Drives root growth, flowering and early vigour.
        es: Impulsa el enraizamiento, la floración y el vigor inicial.
        pt: Promove o enraizamento, a floração e o vigor inicial.
        fr: Favorise l’enracinement, la floraison et la vigueur au départ.
    - nutrient: K2O
      extractionKgPerT: 20
      role:
        en: Builds oil content and resistance to drought and cold.
        es: Eleva el rendimiento graso y la resistencia a sequía y frío.
        pt: Aumenta o teor de azeite e a resistência à seca e ao frio.
        fr: Accroît la teneur en huile et la résistance au sec et au froid.
    - nutrient: B
      role:
        en: Needed for pollination and fruit set.
        es: Necesario para la polinización y el cuajado.
        pt: Necessário à polinização e ao vingamento.
        fr: Nécessaire à la pollinisation et à la nouaison.

- id: grapevine
  name:
    en: Grapevine
    es: Vid
    pt: Vinha
    fr: Vigne
  tintColour: '#F1E8FA'
  extractionBasis: removal
  yieldName:
    en: grapes
    es: uvas
    pt: uvas
    fr: raisins
  nutrients:
    - nutrient: N
      extractionKgPerT: 2
      role:
        en: Sets vigour and feeds fermentation; excess favours rot.
        es: Marca el vigor y nutre la fermentación; en exceso favorece la podredumbre.
        pt: Define o vigor e alimenta a fermentação; em excesso favorece a podridão.
        fr: Règle la vigueur et nourrit la fermentation ; l’excès favorise la pourriture.
    - nutrient: P2O5
      extractionKgPerT: 0.7
      role:
        en: Drives root growth, flowering and early vigour.
        es: Impulsa el enraizamiento, la floración y el vigor inicial.
        pt: Promove o enraizamento, a floração e o vigor inicial.
        fr: Favorise l’enracinement, la floraison et la vigueur au départ.
    - nutrient: K2O
      extractionKgPerT: 3
      role:
        en: Moves sugar into the berries and ripens the canes.
        es: Lleva el azúcar a las bayas y agosta los sarmientos.
        pt: Leva o açúcar aos bagos e atempa as varas.
        fr: Transporte les sucres vers les baies et aoûte les bois.
    - nutrient: CaO
      extractionKgPerT: 0.5
      role:
        en: Strengthens cell walls and growing tips.
        es: Refuerza las paredes celulares y los ápices.
        pt: Reforça as paredes celulares e os ápices.
        fr: Renforce les parois cellulaires et les apex.
    - nutrient: MgO
      extractionKgPerT: 0.2
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: Fe
      role:
        en: Greens new leaves; locked up in calcareous soil.
        es: Da verdor a las hojas nuevas; se bloquea en suelo calizo.
        pt: Dá cor às folhas novas; fica bloqueado em solo calcário.
        fr: Verdit les jeunes feuilles ; bloqué en sol calcaire.
    - nutrient: B
      role:
        en: Needed for pollination and fruit set.
        es: Necesario para la polinización y el cuajado.
        pt: Necessário à polinização e ao vingamento.
        fr: Nécessaire à la pollinisation et à la nouaison.

- id: maize
  name:
    en: Maize
    es: Maíz
    pt: Milho
    fr: Maïs
  tintColour: '#FFF3D6'
  extractionBasis: removal
  yieldName:
    en: grain
    es: grano
    pt: grão
    fr: grains
  nutrients:
    - nutrient: N
      extractionKgPerT: 13.8
      role:
        en: The main driver of yield, from 8 leaves to silking.
        es: Principal motor del rendimiento, de 8 hojas a floración femenina.
        pt: Principal fator de produção, das 8 folhas à floração feminina.
        fr: Premier facteur de rendement, de 8 feuilles à la floraison femelle.
    - nutrient: P2O5
      extractionKgPerT: 6.3
      role:
        en: Gets seedlings rooted, above all in cold soil.
        es: Asegura el enraizamiento, sobre todo en suelo frío.
        pt: Garante o enraizamento, sobretudo em solo frio.
        fr: Assure l’enracinement, surtout en sol froid.
    - nutrient: K2O
      extractionKgPerT: 3.5
      role:
        en: Stiffens stems and helps grain fill in dry spells.
        es: Refuerza los tallos y ayuda al llenado del grano en sequía.
        pt: Reforça os caules e ajuda a encher o grão em tempo seco.
        fr: Renforce les tiges et aide au remplissage par temps sec.
    - nutrient: CaO
      extractionKgPerT: 0.1
      role:
        en: Strengthens cell walls and growing tips.
        es: Refuerza las paredes celulares y los ápices.
        pt: Reforça as paredes celulares e os ápices.
        fr: Renforce les parois cellulaires et les apex.
    - nutrient: MgO
      extractionKgPerT: 1.8
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: SO3
      extractionKgPerT: 3.6
      role:
        en: Needed to turn nitrogen into protein.
        es: Necesario para transformar el nitrógeno en proteína.
        pt: Necessário para transformar o azoto em proteína.
        fr: Indispensable pour transformer l’azote en protéines.
    - nutrient: Zn
      role:
        en: Controls leaf size and shoot extension.
        es: Regula el tamaño de la hoja y el alargamiento del brote.
        pt: Regula o tamanho da folha e o alongamento dos rebentos.
        fr: Règle la taille des feuilles et l’allongement des pousses.

- id: wheat
  name:
    en: Wheat
    es: Trigo
    pt: Trigo
    fr: Blé
  tintColour: '#FFF3D6'
  extractionBasis: removal
  yieldName:
    en: grain
    es: grano
    pt: grão
    fr: grains
  nutrients:
    - nutrient: N
      extractionKgPerT: 19.3
      role:
        en: Sets tiller number, grain yield and protein.
        es: Determina el ahijamiento, el rendimiento y la proteína.
        pt: Determina o afilhamento, a produção e a proteína.
        fr: Détermine le tallage, le rendement et la teneur en protéines.
    - nutrient: P2O5
      extractionKgPerT: 7.4
      role:
        en: Gets seedlings rooted, above all in cold soil.
        es: Asegura el enraizamiento, sobre todo en suelo frío.
        pt: Garante o enraizamento, sobretudo em solo frio.
        fr: Assure l’enracinement, surtout en sol froid.
    - nutrient: K2O
      extractionKgPerT: 4.8
      role:
        en: Stiffens stems and helps grain fill in dry spells.
        es: Refuerza los tallos y ayuda al llenado del grano en sequía.
        pt: Reforça os caules e ajuda a encher o grão em tempo seco.
        fr: Renforce les tiges et aide au remplissage par temps sec.
    - nutrient: CaO
      extractionKgPerT: 0.4
      role:
        en: Strengthens cell walls and growing tips.
        es: Refuerza las paredes celulares y los ápices.
        pt: Reforça as paredes celulares e os ápices.
        fr: Renforce les parois cellulaires et les apex.
    - nutrient: MgO
      extractionKgPerT: 1.7
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: SO3
      extractionKgPerT: 4.2
      role:
        en: Needed to turn nitrogen into protein.
        es: Necesario para transformar el nitrógeno en proteína.
        pt: Necessário para transformar o azoto em proteína.
        fr: Indispensable pour transformer l’azote en protéines.
    - nutrient: Mn
      role:
        en: Supports photosynthesis; scarce at high pH.
        es: Interviene en la fotosíntesis; escasea con pH alto.
        pt: Intervém na fotossíntese; escasseia com pH alto.
        fr: Participe à la photosynthèse ; manque à pH élevé.

- id: potato
  name:
    en: Potato
    es: Patata
    pt: Batata
    fr: Pomme de terre
  tintColour: '#F4ECE1'
  extractionBasis: removal
  yieldName:
    en: tubers
    es: tubérculos
    pt: tubérculos
    fr: tubercules
  nutrients:
    - nutrient: N
      extractionKgPerT: 3.8
      role:
        en: Builds the canopy; excess delays maturity.
        es: Forma el follaje; en exceso retrasa la maduración.
        pt: Forma a folhagem; em excesso atrasa a maturação.
        fr: Construit le feuillage ; l’excès retarde la maturité.
    - nutrient: P2O5
      extractionKgPerT: 1.3
      role:
        en: Gets seedlings rooted, above all in cold soil.
        es: Asegura el enraizamiento, sobre todo en suelo frío.
        pt: Garante o enraizamento, sobretudo em solo frio.
        fr: Assure l’enracinement, surtout en sol froid.
    - nutrient: K2O
      extractionKgPerT: 5.7
      role:
        en: Bulks the tubers and reduces bruising.
        es: Engorda los tubérculos y reduce los daños por golpes.
        pt: Engrossa os tubérculos e reduz as pisaduras.
        fr: Fait grossir les tubercules et limite le noircissement.
    - nutrient: CaO
      extractionKgPerT: 0.2
      role:
        en: Strengthens cell walls and growing tips.
        es: Refuerza las paredes celulares y los ápices.
        pt: Reforça as paredes celulares e os ápices.
        fr: Renforce les parois cellulaires et les apex.
    - nutrient: MgO
      extractionKgPerT: 0.35
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: SO3
      extractionKgPerT: 0.8
      role:
        en: Needed to turn nitrogen into protein.
        es: Necesario para transformar el nitrógeno en proteína.
        pt: Necessário para transformar o azoto em proteína.
        fr: Indispensable pour transformer l’azote en protéines.

- id: tomato
  name:
    en: Tomato
    es: Tomate
    pt: Tomate
    fr: Tomate
  tintColour: '#FDE8E4'
  extractionBasis: removal
  yieldName:
    en: tomatoes
    es: tomates
    pt: tomates
    fr: tomates
  nutrients:
    - nutrient: N
      extractionKgPerT: 2.6
      role:
        en: Builds the canopy; excess delays maturity.
        es: Forma el follaje; en exceso retrasa la maduración.
        pt: Forma a folhagem; em excesso atrasa a maturação.
        fr: Construit le feuillage ; l’excès retarde la maturité.
    - nutrient: P2O5
      extractionKgPerT: 1.3
      role:
        en: Drives root growth, flowering and early vigour.
        es: Impulsa el enraizamiento, la floración y el vigor inicial.
        pt: Promove o enraizamento, a floração e o vigor inicial.
        fr: Favorise l’enracinement, la floraison et la vigueur au départ.
    - nutrient: K2O
      extractionKgPerT: 3.7
      role:
        en: Improves fruit size, colour and sugar.
        es: Mejora el calibre, el color y el azúcar del fruto.
        pt: Melhora o calibre, a cor e o açúcar do fruto.
        fr: Améliore le calibre, la couleur et le sucre des fruits.
    - nutrient: CaO
      extractionKgPerT: 0.2
      role:
        en: Keeps fruit firm and free of sunken lesions.
        es: Mantiene el fruto firme y sin lesiones hundidas.
        pt: Mantém o fruto firme e sem lesões deprimidas.
        fr: Garde les fruits fermes et sans lésions déprimées.
    - nutrient: MgO
      extractionKgPerT: 0.2
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: SO3
      extractionKgPerT: 0.4
      role:
        en: Needed to turn nitrogen into protein.
        es: Necesario para transformar el nitrógeno en proteína.
        pt: Necessário para transformar o azoto em proteína.
        fr: Indispensable pour transformer l’azote en protéines.

- id: orange
  name:
    en: Orange
    es: Naranjo
    pt: Laranjeira
    fr: Oranger
  tintColour: '#FFEBD9'
  extractionBasis: removal
  yieldName:
    en: oranges
    es: naranjas
    pt: laranjas
    fr: oranges
  nutrients:
    - nutrient: N
      extractionKgPerT: 2.2
      role:
        en: Builds the shoots that carry next year’s crop.
        es: Forma los brotes que darán la próxima cosecha.
        pt: Forma os ramos que dão a próxima colheita.
        fr: Forme les pousses qui porteront la prochaine récolte.
    - nutrient: P2O5
      extractionKgPerT: 0.6
      role:
        en: Drives root growth, flowering and early vigour.
        es: Impulsa el enraizamiento, la floración y el vigor inicial.
        pt: Promove o enraizamento, a floração e o vigor inicial.
        fr: Favorise l’enracinement, la floraison et la vigueur au départ.
    - nutrient: K2O
      extractionKgPerT: 2.9
      role:
        en: Improves fruit size, colour and sugar.
        es: Mejora el calibre, el color y el azúcar del fruto.
        pt: Melhora o calibre, a cor e o açúcar do fruto.
        fr: Améliore le calibre, la couleur et le sucre des fruits.
    - nutrient: CaO
      extractionKgPerT: 0.8
      role:
        en: Strengthens cell walls and growing tips.
        es: Refuerza las paredes celulares y los ápices.
        pt: Reforça as paredes celulares e os ápices.
        fr: Renforce les parois cellulaires et les apex.
    - nutrient: MgO
      extractionKgPerT: 0.25
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: SO3
      extractionKgPerT: 0.25
      role:
        en: Needed to turn nitrogen into protein.
        es: Necesario para transformar el nitrógeno en proteína.
        pt: Necessário para transformar o azoto em proteína.
        fr: Indispensable pour transformer l’azote en protéines.
    - nutrient: Fe
      role:
        en: Greens new leaves; locked up in calcareous soil.
        es: Da verdor a las hojas nuevas; se bloquea en suelo calizo.
        pt: Dá cor às folhas novas; fica bloqueado em solo calcário.
        fr: Verdit les jeunes feuilles ; bloqué en sol calcaire.
    - nutrient: Zn
      role:
        en: Controls leaf size and shoot extension.
        es: Regula el tamaño de la hoja y el alargamiento del brote.
        pt: Regula o tamanho da folha e o alongamento dos rebentos.
        fr: Règle la taille des feuilles et l’allongement des pousses.

- id: apple
  name:
    en: Apple
    es: Manzano
    pt: Macieira
    fr: Pommier
  tintColour: '#FDE8E4'
  extractionBasis: removal
  yieldName:
    en: apples
    es: manzanas
    pt: maçãs
    fr: pommes
  nutrients:
    - nutrient: N
      extractionKgPerT: 0.6
      role:
        en: Builds the shoots that carry next year’s crop.
        es: Forma los brotes que darán la próxima cosecha.
        pt: Forma os ramos que dão a próxima colheita.
        fr: Forme les pousses qui porteront la prochaine récolte.
    - nutrient: P2O5
      extractionKgPerT: 0.3
      role:
        en: Drives root growth, flowering and early vigour.
        es: Impulsa el enraizamiento, la floración y el vigor inicial.
        pt: Promove o enraizamento, a floração e o vigor inicial.
        fr: Favorise l’enracinement, la floraison et la vigueur au départ.
    - nutrient: K2O
      extractionKgPerT: 1.7
      role:
        en: Improves fruit size, colour and sugar.
        es: Mejora el calibre, el color y el azúcar del fruto.
        pt: Melhora o calibre, a cor e o açúcar do fruto.
        fr: Améliore le calibre, la couleur et le sucre des fruits.
    - nutrient: CaO
      extractionKgPerT: 0.07
      role:
        en: Keeps fruit firm and free of sunken lesions.
        es: Mantiene el fruto firme y sin lesiones hundidas.
        pt: Mantém o fruto firme e sem lesões deprimidas.
        fr: Garde les fruits fermes et sans lésions déprimées.
    - nutrient: MgO
      extractionKgPerT: 0.08
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: B
      role:
        en: Needed for pollination and fruit set.
        es: Necesario para la polinización y el cuajado.
        pt: Necessário à polinização e ao vingamento.
        fr: Nécessaire à la pollinisation et à la nouaison.

- id: almond
  name:
    en: Almond
    es: Almendro
    pt: Amendoeira
    fr: Amandier
  tintColour: '#FBE9EF'
  extractionBasis: removal
  yieldName:
    en: kernels
    es: almendra en grano
    pt: miolo
    fr: fruits décortiqués
  nutrients:
    - nutrient: N
      extractionKgPerT: 65
      role:
        en: Builds the shoots that carry next year’s crop.
        es: Forma los brotes que darán la próxima cosecha.
        pt: Forma os ramos que dão a próxima colheita.
        fr: Forme les pousses qui porteront la prochaine récolte.
    - nutrient: P2O5
      extractionKgPerT: 18
      role:
        en: Drives root growth, flowering and early vigour.
        es: Impulsa el enraizamiento, la floración y el vigor inicial.
        pt: Promove o enraizamento, a floração e o vigor inicial.
        fr: Favorise l’enracinement, la floraison et la vigueur au départ.
    - nutrient: K2O
      extractionKgPerT: 96
      role:
        en: Fills the kernel and keeps fruiting spurs alive.
        es: Llena la pepita y mantiene vivos los ramos de mayo.
        pt: Enche o miolo e mantém vivos os ramalhetes de maio.
        fr: Remplit l’amandon et préserve les bouquets de mai.
    - nutrient: Zn
      role:
        en: Controls leaf size and shoot extension.
        es: Regula el tamaño de la hoja y el alargamiento del brote.
        pt: Regula o tamanho da folha e o alongamento dos rebentos.
        fr: Règle la taille des feuilles et l’allongement des pousses.
    - nutrient: B
      role:
        en: Needed for pollination and fruit set.
        es: Necesario para la polinización y el cuajado.
        pt: Necessário à polinização e ao vingamento.
        fr: Nécessaire à la pollinisation et à la nouaison.

- id: rice
  name:
    en: Rice
    es: Arroz
    pt: Arroz
    fr: Riz
  tintColour: '#E2F3F1'
  extractionBasis: removal
  yieldName:
    en: paddy rice
    es: arroz cáscara
    pt: arroz em casca
    fr: riz paddy
  nutrients:
    - nutrient: N
      extractionKgPerT: 13.8
      role:
        en: Sets tiller number, grain yield and protein.
        es: Determina el ahijamiento, el rendimiento y la proteína.
        pt: Determina o afilhamento, a produção e a proteína.
        fr: Détermine le tallage, le rendement et la teneur en protéines.
    - nutrient: P2O5
      extractionKgPerT: 7
      role:
        en: Gets seedlings rooted, above all in cold soil.
        es: Asegura el enraizamiento, sobre todo en suelo frío.
        pt: Garante o enraizamento, sobretudo em solo frio.
        fr: Assure l’enracinement, surtout en sol froid.
    - nutrient: K2O
      extractionKgPerT: 5.5
      role:
        en: Stiffens stems and helps grain fill in dry spells.
        es: Refuerza los tallos y ayuda al llenado del grano en sequía.
        pt: Reforça os caules e ajuda a encher o grão em tempo seco.
        fr: Renforce les tiges et aide au remplissage par temps sec.
    - nutrient: CaO
      extractionKgPerT: 0.4
      role:
        en: Strengthens cell walls and growing tips.
        es: Refuerza las paredes celulares y los ápices.
        pt: Reforça as paredes celulares e os ápices.
        fr: Renforce les parois cellulaires et les apex.
    - nutrient: MgO
      extractionKgPerT: 2
      role:
        en: Forms chlorophyll and keeps old leaves working.
        es: Forma la clorofila y mantiene activas las hojas viejas.
        pt: Forma a clorofila e mantém ativas as folhas velhas.
        fr: Forme la chlorophylle et garde les vieilles feuilles actives.
    - nutrient: SO3
      extractionKgPerT: 2
      role:
        en: Needed to turn nitrogen into protein.
        es: Necesario para transformar el nitrógeno en proteína.
        pt: Necessário para transformar o azoto em proteína.
        fr: Indispensable pour transformer l’azote en protéines.
    - nutrient: Zn
      role:
        en: Controls leaf size and shoot extension.
        es: Regula el tamaño de la hoja y el alargamiento del brote.
        pt: Regula o tamanho da folha e o alongamento dos rebentos.
        fr: Règle la taille des feuilles et l’allongement des pousses.
