# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: potato-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-26
  similarDisorderIds:
    - potato-mg-deficiency
  description:
    en: Leaves are evenly pale, starting with the oldest. The plant is small and upright.
    es: Las hojas palidecen por igual, empezando por las más viejas. La planta es pequeña y erguida.
    pt: As folhas empalidecem por igual, a começar pelas mais velhas. A planta é pequena e ereta.
    fr: Les feuilles pâlissent uniformément, les plus vieilles d’abord. La plante est petite et dressée.
  favouringConditions:
    en: Leaching by heavy rain or irrigation.
    es: Lavado por lluvias fuertes o riego.
    pt: Lixiviação por chuva forte ou rega.
    fr: Lessivage par de fortes pluies ou l’irrigation.
  diagnosticCheck:
    en: The veins are as pale as the rest of the leaf. With magnesium or iron, part of the leaf stays green.
    es: Los nervios están tan pálidos como el resto de la hoja. Con magnesio o hierro, parte de la hoja sigue verde.
    pt: As nervuras estão tão pálidas como o resto da folha. No magnésio ou no ferro, parte da folha fica verde.
    fr: Les nervures sont aussi pâles que le reste du limbe. Avec le magnésium ou le fer, une partie reste verte.
  diseaseWarning:
    en: Verticillium wilt yellows one side of a leaf or stem. Leaves also yellow as the crop matures.
    es: La verticilosis amarillea un solo lado de la hoja o del tallo. Las hojas también amarillean al madurar.
    pt: A verticiliose amarelece só um lado da folha ou do caule. As folhas também amarelecem na maturação.
    fr: La verticilliose jaunit un seul côté de la feuille ou de la tige. Le feuillage jaunit aussi à maturité.

- id: potato-p-deficiency
  kind: deficiency
  nutrient: P
  organs: [old_leaf]
  symptoms: [curling, reddening]
  correctiveProductId: terra-18-46
  similarDisorderIds:
    - potato-k-deficiency
  description:
    en: Leaflets are small, dull and dark, tinged purple and cupped upward.
    es: Los folíolos son pequeños, mates y oscuros, con tinte morado y curvados hacia arriba.
    pt: Os folíolos são pequenos, baços e escuros, com tom roxo e curvados para cima.
    fr: Les folioles sont petites, ternes et sombres, teintées de violet et relevées en cuillère.
  favouringConditions:
    en: Cold acid soil.
    es: Suelo frío y ácido.
    pt: Solo frio e ácido.
    fr: Sol froid et acide.
  diagnosticCheck:
    en: Leaflets are dull and curl up. With potassium they are glossy and curl down.
    es: Los folíolos son mates y se curvan hacia arriba. Con potasio brillan y se curvan hacia abajo.
    pt: Os folíolos são baços e curvam para cima. No potássio brilham e curvam para baixo.
    fr: Les folioles sont ternes et se relèvent. Avec le potassium, elles luisent et s’incurvent vers le bas.
  diseaseWarning:
    en: Leafroll virus and Rhizoctonia also roll the leaves, on scattered plants.
    es: El virus del enrollado y Rhizoctonia también enrollan las hojas, en plantas dispersas.
    pt: O vírus do enrolamento e a rizoctónia também enrolam as folhas, em plantas dispersas.
    fr: Le virus de l’enroulement et le rhizoctone enroulent aussi les feuilles, sur des pieds isolés.
  managementAdvice:
    en: Late applications do little. Place phosphate near the row at the start of the next crop.
    es: Los aportes tardíos sirven de poco. Localiza el fósforo junto a la línea al implantar el próximo cultivo.
    pt: As aplicações tardias pouco adiantam. Localize o fósforo junto à linha ao instalar a próxima cultura.
    fr: Les apports tardifs sont peu efficaces. Localisez le phosphore près du rang à la prochaine implantation.

- id: potato-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf]
  symptoms: [necrosis, spots, curling]
  correctiveProductId: terra-kali-s
  similarDisorderIds:
    - potato-mg-deficiency
    - potato-p-deficiency
    - potato-ca-deficiency
  description:
    en: Leaflets are glossy, bronze and puckered. The scorched rim bends down.
    es: Los folíolos son brillantes, bronceados y rugosos. El borde quemado se dobla hacia abajo.
    pt: Os folíolos são brilhantes, bronzeados e enrugados. A margem queimada dobra para baixo.
    fr: Les folioles sont luisantes, bronzées et gaufrées. Le bord brûlé se recourbe vers le bas.
  favouringConditions:
    en: Sandy soil.
    es: Suelo arenoso.
    pt: Solo arenoso.
    fr: Sol sableux.
  diagnosticCheck:
    en: Potassium kills the rim first. Magnesium starts between the veins and leaves the rim green.
    es: El potasio seca primero el borde. El magnesio empieza entre los nervios y deja el borde verde.
    pt: O potássio seca primeiro a margem. O magnésio começa entre as nervuras e deixa a margem verde.
    fr: Le potassium nécrose d’abord le bord. Le magnésium débute entre les nervures et laisse le bord vert.
  diseaseWarning:
    en: Early blight spots have concentric rings. Verticillium wilt is one-sided.
    es: Las manchas de alternaria tienen anillos concéntricos. La verticilosis afecta a un solo lado.
    pt: As manchas de alternariose têm anéis concêntricos. A verticiliose afeta só um lado.
    fr: Les taches d’alternariose ont des anneaux concentriques. La verticilliose ne touche qu’un côté.

- id: potato-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing, necrosis, spots]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - potato-k-deficiency
    - potato-n-deficiency
    - potato-mn-deficiency
  description:
    en: The centre of the leaflet yellows, with brown patches between the veins. The rim stays green.
    es: El centro del folíolo amarillea, con manchas pardas entre los nervios. El borde sigue verde.
    pt: O centro do folíolo amarelece, com manchas castanhas entre as nervuras. A margem fica verde.
    fr: Le centre de la foliole jaunit, avec des plages brunes entre les nervures. Le bord reste vert.
  favouringConditions:
    en: Acid sandy soil and high potassium.
    es: Suelo arenoso ácido y exceso de potasio.
    pt: Solo arenoso ácido e excesso de potássio.
    fr: Sol sableux acide et excès de potassium.
  diagnosticCheck:
    en: Potassium kills the rim first. Magnesium starts between the veins and leaves the rim green.
    es: El potasio seca primero el borde. El magnesio empieza entre los nervios y deja el borde verde.
    pt: O potássio seca primeiro a margem. O magnésio começa entre as nervuras e deixa a margem verde.
    fr: Le potassium nécrose d’abord le bord. Le magnésium débute entre les nervures et laisse le bord vert.
  diseaseWarning:
    en: Early blight spots have concentric rings.
    es: Las manchas de alternaria tienen anillos concéntricos.
    pt: As manchas de alternariose têm anéis concêntricos.
    fr: Les taches d’alternariose ont des anneaux concentriques.

- id: potato-mn-deficiency
  kind: deficiency
  nutrient: Mn
  organs: [young_leaf]
  symptoms: [yellowing, spots]
  correctiveProductId: folia-manganese
  similarDisorderIds:
    - potato-mn-toxicity
    - potato-mg-deficiency
  description:
    en: Young leaflets are pale, with rows of black dots beside the veins.
    es: Los folíolos jóvenes están pálidos, con hileras de puntos negros junto a los nervios.
    pt: Os folíolos jovens ficam pálidos, com filas de pontos negros junto às nervuras.
    fr: Les jeunes folioles sont pâles, avec des rangées de points noirs le long des nervures.
  favouringConditions:
    en: High soil pH.
    es: pH alto del suelo.
    pt: pH do solo elevado.
    fr: pH du sol élevé.
  diagnosticCheck:
    en: The dots are on top leaves and the stems are clean. Manganese excess streaks the stems.
    es: Los puntos están en las hojas altas y los tallos están limpios. El exceso de manganeso raya los tallos.
    pt: Os pontos estão nas folhas de cima e os caules estão limpos. O excesso de manganês risca os caules.
    fr: Les points sont sur les feuilles du haut et les tiges sont saines. L’excès de manganèse strie les tiges.
  diseaseWarning:
    en: Potato virus Y and ozone also cause dark specks.
    es: El virus Y y el ozono también causan puntos oscuros.
    pt: O vírus Y e o ozono também causam pontos escuros.
    fr: Le virus Y et l’ozone provoquent aussi des ponctuations sombres.

- id: potato-ca-deficiency
  kind: deficiency
  nutrient: Ca
  organs: [root, young_leaf]
  symptoms: [spots, necrosis, curling]
  correctiveProductId: aqua-calcium
  similarDisorderIds:
    - potato-k-deficiency
  description:
    en: The tuber flesh has rust-coloured flecks. Young leaves have hooked, dead tips.
    es: La carne del tubérculo tiene manchas de color óxido. Las hojas jóvenes tienen la punta seca y en gancho.
    pt: A polpa do tubérculo tem manchas cor de ferrugem. As folhas jovens têm a ponta seca e em gancho.
    fr: La chair du tubercule porte des taches de rouille. Les jeunes feuilles ont la pointe morte, en crochet.
  favouringConditions:
    en: Heat and uneven watering.
    es: Calor y riego irregular.
    pt: Calor e rega irregular.
    fr: Chaleur et irrigation irrégulière.
  diagnosticCheck:
    en: Cut a few tubers. The flecks are scattered inside and the skin looks normal.
    es: Corta varios tubérculos. Las manchas están dispersas por dentro y la piel parece normal.
    pt: Corte alguns tubérculos. As manchas estão dispersas no interior e a pele parece normal.
    fr: Coupez quelques tubercules. Les taches sont dispersées dans la chair et la peau paraît saine.
  diseaseWarning:
    en: Spraing viruses leave brown arcs and rings in the flesh.
    es: Los virus rattle y mop-top dejan arcos y anillos pardos en la carne.
    pt: Os vírus rattle e mop-top deixam arcos e anéis castanhos na polpa.
    fr: Les virus rattle et mop-top laissent des arcs et anneaux bruns dans la chair.
  managementAdvice:
    en: Water evenly and supply calcium at tuber set.
    es: Riega con regularidad y aporta calcio al inicio de la tuberización.
    pt: Regue com regularidade e aplique cálcio no início da tuberização.
    fr: Irriguez régulièrement et apportez du calcium à la tubérisation.

- id: potato-mn-toxicity
  kind: toxicity
  nutrient: Mn
  organs: [old_leaf]
  symptoms: [spots, necrosis]
  similarDisorderIds:
    - potato-mn-deficiency
  description:
    en: Black streaks mark the stems and leaf stalks. Dead leaves hang from the plant.
    es: Hay estrías negras en tallos y pecíolos. Las hojas muertas cuelgan de la planta.
    pt: Há estrias negras nos caules e pecíolos. As folhas mortas ficam penduradas.
    fr: Des stries noires marquent tiges et pétioles. Les feuilles mortes pendent.
  favouringConditions:
    en: Soil pH below 5.
    es: pH del suelo inferior a 5.
    pt: pH do solo inferior a 5.
    fr: pH du sol inférieur à 5.
  diagnosticCheck:
    en: It starts low on the stem, in acid soil. Manganese deficiency starts at the top, at high pH.
    es: Empieza en la parte baja del tallo, en suelo ácido. La carencia de manganeso empieza arriba, con pH alto.
    pt: Começa na base do caule, em solo ácido. A carência de manganês começa em cima, com pH alto.
    fr: Elle débute en bas de tige, en sol acide. La carence en manganèse débute en haut, à pH élevé.
  diseaseWarning:
    en: Potato virus Y also causes streaks and hanging leaves, on scattered plants.
    es: El virus Y también causa estrías y hojas colgantes, en plantas dispersas.
    pt: O vírus Y também causa estrias e folhas penduradas, em plantas dispersas.
    fr: Le virus Y cause aussi stries et feuilles pendantes, sur des pieds isolés.
  managementAdvice:
    en: No fertiliser corrects this. Test the soil and lime it before the next crop.
    es: Ningún abono lo corrige. Analiza el suelo y encala antes del próximo cultivo.
    pt: Nenhum adubo o corrige. Analise o solo e faça a calagem antes da próxima cultura.
    fr: Aucun engrais n’y remédie. Analysez le sol et chaulez avant la prochaine culture.
