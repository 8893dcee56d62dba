# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: tomato-ca-deficiency
  kind: deficiency
  nutrient: Ca
  organs: [fruit, young_leaf]
  symptoms: [necrosis, spots]
  correctiveProductId: aqua-calcium
  similarDisorderIds:
    - tomato-k-deficiency
  description:
    en: 'Blossom-end rot: one sunken, leathery, brown-black disc opposite the stalk.'
    es: 'Podredumbre apical: una mancha hundida, correosa y pardo negruzca en el extremo opuesto al pedúnculo.'
    pt: 'Podridão apical: uma mancha deprimida, coriácea e castanho-escura no lado oposto ao pedúnculo.'
    fr: 'Nécrose apicale : une tache déprimée, coriace, brun-noir, à l’opposé du pédoncule.'
  favouringConditions:
    en: Uneven watering, salt and too much ammonium.
    es: Riego irregular, salinidad y exceso de amonio.
    pt: Rega irregular, salinidade e excesso de amónio.
    fr: Irrigation irrégulière, salinité et excès d’ammonium.
  diagnosticCheck:
    en: The patch is dry and always at the blossom end. Potassium marks the shoulders.
    es: La mancha es seca y siempre apical. El potasio marca los hombros del fruto.
    pt: A mancha é seca e sempre apical. O potássio marca os ombros do fruto.
    fr: La tache est sèche et toujours apicale. Le potassium marque le collet du fruit.
  diseaseWarning:
    en: Sunscald is pale and faces the sun. Buckeye rot is ringed and starts where fruit touches the soil.
    es: El golpe de sol es pálido y mira al sol. La podredumbre por Phytophthora forma anillos donde el fruto toca el suelo.
    pt: O escaldão é claro e virado ao sol. A podridão por Phytophthora forma anéis onde o fruto toca no solo.
    fr: Le coup de soleil est pâle, côté exposé. Le mildiou terrestre forme des anneaux au contact du sol.
  managementAdvice:
    en: Even out the irrigation first, then add calcium. Marked fruit does not recover.
    es: Regulariza primero el riego y después aporta calcio. Los frutos dañados no se recuperan.
    pt: Regularize primeiro a rega e só depois aplique cálcio. Os frutos afetados não recuperam.
    fr: Régularisez d’abord l’irrigation, puis apportez du calcium. Les fruits atteints ne guérissent pas.

- id: tomato-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf, fruit]
  symptoms: [yellowing, necrosis, curling]
  correctiveProductId: aqua-13-0-46
  similarDisorderIds:
    - tomato-mg-deficiency
    - tomato-salinity-toxicity
    - tomato-ca-deficiency
  description:
    en: The rim of old leaves turns yellow, then brown, and curls. Fruit keeps yellow shoulders.
    es: El borde de las hojas viejas amarillea, se seca y se curva. El fruto mantiene los hombros amarillos.
    pt: A margem das folhas velhas amarelece, seca e enrola. O fruto fica com os ombros amarelos.
    fr: Le bord des vieilles feuilles jaunit, brunit et s’enroule. Les fruits gardent un collet jaune.
  favouringConditions:
    en: A heavy fruit load.
    es: Mucha carga de fruto.
    pt: Carga elevada de frutos.
    fr: Forte charge en fruits.
  diagnosticCheck:
    en: A yellow band comes before the scorch. With salt, the leaf stays dark up to the dry rim.
    es: Una banda amarilla precede al quemado. Con sal, la hoja sigue oscura hasta el borde seco.
    pt: Uma faixa amarela precede a queima. Com sal, a folha fica escura até à margem seca.
    fr: Une bande jaune précède la brûlure. Avec le sel, la feuille reste sombre jusqu’au bord sec.
  diseaseWarning:
    en: Bacterial canker also scorches the rim, and browns the inside of the stem.
    es: El chancro bacteriano también quema el borde y oscurece el interior del tallo.
    pt: O cancro bacteriano também queima a margem e escurece o interior do caule.
    fr: Le chancre bactérien brûle aussi les bords et brunit l’intérieur de la tige.

- id: tomato-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing, necrosis]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - tomato-k-deficiency
    - tomato-fe-deficiency
    - tomato-n-deficiency
  description:
    en: Old leaves yellow between green main veins. The yellow areas may die later.
    es: Las hojas viejas amarillean entre los nervios principales, que siguen verdes. Las zonas amarillas pueden secarse.
    pt: As folhas velhas amarelecem entre as nervuras principais, que ficam verdes. As zonas amarelas podem secar.
    fr: Les vieilles feuilles jaunissent entre les nervures principales, restées vertes. Ces plages peuvent se nécroser.
  favouringConditions:
    en: High potassium.
    es: Exceso de potasio.
    pt: Excesso de potássio.
    fr: Excès de potassium.
  diagnosticCheck:
    en: It starts on the lower leaves, with broad green veins. Iron starts at the top, with a fine net.
    es: Empieza en hojas bajas, con nervios verdes anchos. El hierro empieza arriba, con una red fina.
    pt: Começa nas folhas de baixo, com nervuras verdes largas. O ferro começa em cima, com uma rede fina.
    fr: Elle débute en bas, avec de larges nervures vertes. Le fer débute en haut, avec un fin réseau.
  diseaseWarning:
    en: Tomato chlorosis virus looks almost the same. Check under the leaves for whitefly and mites.
    es: El virus de la clorosis del tomate es casi idéntico. Busca mosca blanca y ácaros en el envés.
    pt: O vírus da clorose do tomateiro é quase igual. Procure mosca-branca e ácaros na página inferior.
    fr: Le virus de la chlorose de la tomate est presque identique. Cherchez aleurodes et acariens sous les feuilles.

- id: tomato-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-n-32
  similarDisorderIds:
    - tomato-mg-deficiency
    - tomato-p-deficiency
  description:
    en: Leaves are evenly pale, starting with the oldest. Stems are thin.
    es: Las hojas palidecen por igual, empezando por las más viejas. Los tallos son finos.
    pt: As folhas empalidecem por igual, a começar pelas mais velhas. Os caules são finos.
    fr: Les feuilles pâlissent uniformément, les plus vieilles d’abord. Les tiges sont grêles.
  favouringConditions:
    en: Over-irrigation.
    es: Exceso de riego.
    pt: Excesso de rega.
    fr: Excès d’irrigation.
  diagnosticCheck:
    en: The veins are as pale as the rest of the leaf. With magnesium or iron, part of the leaf stays green.
    es: Los nervios están tan pálidos como el resto de la hoja. Con magnesio o hierro, parte de la hoja sigue verde.
    pt: As nervuras estão tão pálidas como o resto da folha. No magnésio ou no ferro, parte da folha fica verde.
    fr: Les nervures sont aussi pâles que le reste du limbe. Avec le magnésium ou le fer, une partie reste verte.
  diseaseWarning:
    en: Fusarium wilt yellows one side of the plant. Nematodes leave galls on the roots.
    es: La fusariosis amarillea un lado de la planta. Los nematodos dejan agallas en las raíces.
    pt: A fusariose amarelece um lado da planta. Os nemátodes deixam galhas nas raízes.
    fr: La fusariose jaunit un côté de la plante. Les nématodes laissent des galles sur les racines.

- id: tomato-p-deficiency
  kind: deficiency
  nutrient: P
  organs: [old_leaf]
  symptoms: [reddening]
  correctiveProductId: aqua-12-61
  similarDisorderIds:
    - tomato-n-deficiency
  description:
    en: The underside and veins of the leaves turn violet. Growth is slow.
    es: El envés y los nervios de las hojas se vuelven violeta. El crecimiento es lento.
    pt: A página inferior e as nervuras ficam violeta. O crescimento é lento.
    fr: Le dessous et les nervures des feuilles deviennent violets. La croissance est lente.
  favouringConditions:
    en: Cold soil after transplanting.
    es: Suelo frío tras el trasplante.
    pt: Solo frio após a transplantação.
    fr: Sol froid après la plantation.
  diagnosticCheck:
    en: The plant is small but dark green. With nitrogen it is small and pale.
    es: La planta es pequeña pero verde oscuro. Con nitrógeno es pequeña y pálida.
    pt: A planta é pequena mas verde-escura. No azoto é pequena e pálida.
    fr: La plante est petite mais vert foncé. Avec l’azote, elle est petite et pâle.
  diseaseWarning:
    en: Cold alone also purples the leaves. Stolbur purples the top and deforms the flowers.
    es: El frío por sí solo también amorata las hojas. El stolbur amorata el ápice y deforma las flores.
    pt: O frio, por si só, também arroxeia as folhas. O stolbur arroxeia o topo e deforma as flores.
    fr: Le froid seul violace aussi les feuilles. Le stolbur violace le sommet et déforme les fleurs.

- id: tomato-fe-deficiency
  kind: deficiency
  nutrient: Fe
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-iron
  similarDisorderIds:
    - tomato-mg-deficiency
  description:
    en: Young leaflets yellow from the base, leaving a fine green net.
    es: Los folíolos jóvenes amarillean desde la base y queda una fina red verde.
    pt: Os folíolos jovens amarelecem a partir da base, ficando uma rede verde fina.
    fr: Les jeunes folioles jaunissent depuis la base, laissant un fin réseau vert.
  favouringConditions:
    en: Wet calcareous soil.
    es: Suelo calizo y húmedo.
    pt: Solo calcário e húmido.
    fr: Sol calcaire et humide.
  diagnosticCheck:
    en: The newest leaves are the palest and their veins stay green. Nitrogen and magnesium start on old leaves.
    es: Las hojas más nuevas son las más pálidas y sus nervios siguen verdes. El nitrógeno y el magnesio empiezan en las viejas.
    pt: As folhas mais novas são as mais pálidas e as nervuras ficam verdes. O azoto e o magnésio começam nas velhas.
    fr: Les plus jeunes feuilles sont les plus pâles et leurs nervures restent vertes. L’azote et le magnésium débutent sur les vieilles.
  diseaseWarning:
    en: Yellow leaf curl virus also yellows the top, but makes leaves small and cupped.
    es: El virus de la cuchara también amarillea el ápice, pero deja hojas pequeñas y abarquilladas.
    pt: O vírus do frisado amarelo também amarelece o topo, mas deixa as folhas pequenas e em concha.
    fr: Le virus TYLCV jaunit aussi le sommet, mais donne de petites feuilles en cuillère.

- id: tomato-salinity-toxicity
  kind: toxicity
  nutrient: salinity
  organs: [old_leaf]
  symptoms: [necrosis, curling]
  similarDisorderIds:
    - tomato-k-deficiency
  description:
    en: Leaves are small and dark, with a dry, curled rim.
    es: Las hojas son pequeñas y oscuras, con el borde seco y curvado.
    pt: As folhas são pequenas e escuras, com a margem seca e enrolada.
    fr: Les feuilles sont petites et sombres, à bord sec et enroulé.
  favouringConditions:
    en: Saline irrigation water and poor drainage.
    es: Agua de riego salina y mal drenaje.
    pt: Água de rega salina e má drenagem.
    fr: Eau d’irrigation saline et mauvais drainage.
  diagnosticCheck:
    en: Potassium deficiency looks very similar. Measure the water’s conductivity, and chloride and sodium in the leaves.
    es: La carencia de potasio se parece mucho. Mide la conductividad del agua, y el cloruro y el sodio en hoja.
    pt: A carência de potássio é muito parecida. Meça a condutividade da água, e o cloreto e o sódio nas folhas.
    fr: La carence en potassium y ressemble beaucoup. Mesurez la conductivité de l’eau, puis chlorure et sodium dans les feuilles.
  managementAdvice:
    en: No fertiliser corrects this. Leach the root zone with good water, improve drainage and avoid fertilisers with chloride.
    es: Ningún abono lo corrige. Lava la zona de raíces con agua de calidad, mejora el drenaje y evita los abonos con cloruro.
    pt: Nenhum adubo o corrige. Lave a zona das raízes com água de qualidade, melhore a drenagem e evite adubos com cloreto.
    fr: Aucun engrais n’y remédie. Lessivez la zone racinaire avec une eau de qualité, drainez et évitez les engrais chlorurés.
