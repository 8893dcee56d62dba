# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: wheat-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-26
  similarDisorderIds:
    - wheat-s-deficiency
    - wheat-k-deficiency
    - wheat-p-deficiency
  description:
    en: Old leaves yellow evenly from tip to base. Plants make few tillers.
    es: Las hojas viejas amarillean de forma uniforme de la punta a la base. Hay pocos hijuelos.
    pt: As folhas velhas amarelecem por igual da ponta à base. Há poucos filhos.
    fr: Les vieilles feuilles jaunissent uniformément de la pointe à la base. Le tallage est faible.
  favouringConditions:
    en: A wet winter that leaches nitrate.
    es: Un invierno lluvioso que lava el nitrato.
    pt: Um inverno chuvoso que lixivia o nitrato.
    fr: Un hiver pluvieux qui lessive les nitrates.
  diagnosticCheck:
    en: The oldest leaves are the palest. Sulphur starts on the newest.
    es: Las hojas más viejas son las más pálidas. El azufre empieza en las más nuevas.
    pt: As folhas mais velhas são as mais pálidas. O enxofre começa nas mais novas.
    fr: Les plus vieilles feuilles sont les plus pâles. Le soufre débute sur les plus jeunes.
  diseaseWarning:
    en: Barley yellow dwarf virus and waterlogging yellow the crop in patches.
    es: El virus del enanismo amarillo y el encharcamiento amarillean por rodales.
    pt: O vírus do nanismo amarelo e o encharcamento amarelecem a seara em manchas.
    fr: La jaunisse nanisante et l’excès d’eau jaunissent la culture par foyers.

- id: wheat-s-deficiency
  kind: deficiency
  nutrient: S
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-sulfa-26
  similarDisorderIds:
    - wheat-n-deficiency
    - wheat-mn-deficiency
  description:
    en: New leaves are evenly yellow, with no dead tissue.
    es: Las hojas nuevas son de un amarillo uniforme, sin tejido muerto.
    pt: As folhas novas são de um amarelo uniforme, sem tecido morto.
    fr: Les nouvelles feuilles sont uniformément jaunes, sans nécrose.
  favouringConditions:
    en: Sandy soil and a wet winter.
    es: Suelo arenoso e invierno lluvioso.
    pt: Solo arenoso e inverno chuvoso.
    fr: Sol sableux et hiver pluvieux.
  diagnosticCheck:
    en: The newest leaves are the palest. Nitrogen starts on the oldest.
    es: Las hojas más nuevas son las más pálidas. El nitrógeno empieza en las más viejas.
    pt: As folhas mais novas são as mais pálidas. O azoto começa nas mais velhas.
    fr: Les plus jeunes feuilles sont les plus pâles. L’azote débute sur les plus vieilles.

- id: wheat-p-deficiency
  kind: deficiency
  nutrient: P
  organs: [old_leaf]
  symptoms: [yellowing, reddening]
  correctiveProductId: terra-18-46
  similarDisorderIds:
    - wheat-n-deficiency
    - wheat-k-deficiency
  description:
    en: Plants are dark green with purple tints. The oldest leaves turn orange-brown.
    es: Las plantas son verde oscuro con tonos morados. Las hojas más viejas se vuelven pardo anaranjadas.
    pt: As plantas são verde-escuras com tons roxos. As folhas mais velhas ficam castanho-alaranjadas.
    fr: Les plantes sont vert foncé à reflets violacés. Les plus vieilles feuilles virent au brun orangé.
  favouringConditions:
    en: Acid or calcareous soil.
    es: Suelo ácido o calizo.
    pt: Solo ácido ou calcário.
    fr: Sol acide ou calcaire.
  diagnosticCheck:
    en: The plant is small but dark green. With nitrogen it is small and pale.
    es: La planta es pequeña pero verde oscuro. Con nitrógeno es pequeña y pálida.
    pt: A planta é pequena mas verde-escura. No azoto é pequena e pálida.
    fr: La plante est petite mais vert foncé. Avec l’azote, elle est petite et pâle.
  diseaseWarning:
    en: Cold and barley yellow dwarf virus also redden the leaves.
    es: El frío y el virus del enanismo amarillo también enrojecen las hojas.
    pt: O frio e o vírus do nanismo amarelo também avermelham as folhas.
    fr: Le froid et la jaunisse nanisante rougissent aussi les feuilles.
  managementAdvice:
    en: Late applications do little. Place phosphate near the row at the start of the next crop.
    es: Los aportes tardíos sirven de poco. Localiza el fósforo junto a la línea al implantar el próximo cultivo.
    pt: As aplicações tardias pouco adiantam. Localize o fósforo junto à linha ao instalar a próxima cultura.
    fr: Les apports tardifs sont peu efficaces. Localisez le phosphore près du rang à la prochaine implantation.

- id: wheat-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf]
  symptoms: [yellowing, necrosis]
  correctiveProductId: terra-kali-60
  similarDisorderIds:
    - wheat-n-deficiency
    - wheat-b-toxicity
    - wheat-p-deficiency
  description:
    en: The edges of old leaves turn bright yellow, then brown. The plant looks limp.
    es: Los bordes de las hojas viejas se vuelven amarillo vivo y luego pardos. La planta parece lacia.
    pt: As margens das folhas velhas ficam amarelo-vivo e depois castanhas. A planta parece murcha.
    fr: Le bord des vieilles feuilles devient jaune vif, puis brun. La plante paraît flasque.
  favouringConditions:
    en: Removing the straw year after year.
    es: Retirar la paja año tras año.
    pt: Retirar a palha ano após ano.
    fr: Exportation des pailles chaque année.
  diagnosticCheck:
    en: The centre of the leaf stays green. With nitrogen the full width yellows.
    es: El centro de la hoja sigue verde. Con nitrógeno amarillea todo el ancho.
    pt: O centro da folha fica verde. No azoto amarelece toda a largura.
    fr: Le centre du limbe reste vert. Avec l’azote, toute la largeur jaunit.
  diseaseWarning:
    en: Septoria lesions carry black dots. Drought also dries the tips.
    es: Las lesiones de septoria llevan puntos negros. La sequía también seca las puntas.
    pt: As lesões de septoriose têm pontos negros. A seca também queima as pontas.
    fr: Les taches de septoriose portent des points noirs. La sécheresse dessèche aussi les pointes.

- id: wheat-mn-deficiency
  kind: deficiency
  nutrient: Mn
  organs: [young_leaf]
  symptoms: [yellowing, spots]
  correctiveProductId: folia-manganese
  similarDisorderIds:
    - wheat-s-deficiency
    - wheat-cu-deficiency
  description:
    en: Rows of grey-white flecks lie between the veins of pale young leaves.
    es: Hay hileras de motas blanco grisáceas entre los nervios de hojas jóvenes pálidas.
    pt: Há filas de pintas branco-acinzentadas entre as nervuras de folhas jovens pálidas.
    fr: Des rangées de mouchetures gris-blanc s’alignent entre les nervures de jeunes feuilles pâles.
  favouringConditions:
    en: Loose, recently limed soil.
    es: Suelo hueco y recién encalado.
    pt: Solo solto e com calagem recente.
    fr: Sol soufflé, récemment chaulé.
  diagnosticCheck:
    en: The crop is greener in the wheel tracks, where the soil is firm.
    es: El cultivo está más verde en las rodadas, donde el suelo está asentado.
    pt: A seara está mais verde nos rodados, onde o solo está firme.
    fr: La culture est plus verte dans les passages de roues, où le sol est rappuyé.
  diseaseWarning:
    en: Septoria lesions carry black dots. Take-all blackens the roots.
    es: Las lesiones de septoria llevan puntos negros. El mal de pie ennegrece las raíces.
    pt: As lesões de septoriose têm pontos negros. O pé-negro escurece as raízes.
    fr: Les taches de septoriose portent des points noirs. Le piétin-échaudage noircit les racines.

- id: wheat-cu-deficiency
  kind: deficiency
  nutrient: Cu
  organs: [young_leaf]
  symptoms: [necrosis, curling]
  correctiveProductId: folia-copper
  similarDisorderIds:
    - wheat-mn-deficiency
    - wheat-b-toxicity
  description:
    en: Young leaves end in a white corkscrew tip on a green base. The tips of the ears are empty.
    es: Las hojas jóvenes acaban en una punta blanca en espiral, con la base verde. La punta de la espiga queda vacía.
    pt: As folhas jovens acabam numa ponta branca em espiral, com a base verde. A ponta da espiga fica vazia.
    fr: Les jeunes feuilles finissent en pointe blanche vrillée, sur une base verte. Le haut des épis est vide.
  favouringConditions:
    en: Organic or sandy soil.
    es: Suelo orgánico o arenoso.
    pt: Solo orgânico ou arenoso.
    fr: Sol organique ou sableux.
  diagnosticCheck:
    en: The twisted tips are on the newest leaves. Boron excess kills the tips of old ones.
    es: Las puntas retorcidas están en las hojas más nuevas. El exceso de boro seca las de las viejas.
    pt: As pontas torcidas estão nas folhas mais novas. O excesso de boro seca as das velhas.
    fr: Les pointes vrillées touchent les dernières feuilles. L’excès de bore dessèche celles des vieilles.
  diseaseWarning:
    en: Frost and drought also whiten leaf tips and ears.
    es: La helada y la sequía también blanquean puntas y espigas.
    pt: A geada e a seca também branqueiam pontas e espigas.
    fr: Le gel et la sécheresse blanchissent aussi pointes et épis.

- id: wheat-b-toxicity
  kind: toxicity
  nutrient: B
  organs: [old_leaf]
  symptoms: [yellowing, necrosis, spots]
  similarDisorderIds:
    - wheat-k-deficiency
    - wheat-cu-deficiency
  description:
    en: Old leaves have a dead tip, with blotches running down the edges.
    es: Las hojas viejas tienen la punta seca y manchas que bajan por los bordes.
    pt: As folhas velhas têm a ponta seca e manchas que descem pelas margens.
    fr: Les vieilles feuilles ont la pointe morte et des taches qui descendent le long des bords.
  favouringConditions:
    en: Alkaline subsoil rich in boron.
    es: Subsuelo alcalino rico en boro.
    pt: Subsolo alcalino rico em boro.
    fr: Sous-sol alcalin riche en bore.
  diagnosticCheck:
    en: The edges are blotched. Potassium scorches them in a continuous line.
    es: Los bordes están manchados. El potasio los quema en una línea continua.
    pt: As margens estão manchadas. O potássio queima-as numa linha contínua.
    fr: Les bords sont tachés. Le potassium les brûle en ligne continue.
  diseaseWarning:
    en: Fungal spots look similar but spread over the whole blade.
    es: Las manchas de hongos se parecen, pero se extienden por todo el limbo.
    pt: As manchas de fungos são parecidas, mas espalham-se por todo o limbo.
    fr: Les taches fongiques y ressemblent, mais gagnent tout le limbe.
  managementAdvice:
    en: No fertiliser corrects this. Apply no boron and sow a tolerant variety.
    es: Ningún abono lo corrige. No aportes boro y siembra una variedad tolerante.
    pt: Nenhum adubo o corrige. Não aplique boro e semeie uma variedade tolerante.
    fr: Aucun engrais n’y remédie. N’apportez pas de bore et semez une variété tolérante.
