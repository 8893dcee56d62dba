# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: maize-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing, necrosis]
  correctiveProductId: nitro-46
  similarDisorderIds:
    - maize-k-deficiency
    - maize-s-deficiency
  description:
    en: A yellow V runs from the tip down the midrib of the lower leaves, then dries. The edges stay green.
    es: Una V amarilla avanza desde la punta por el nervio central de las hojas bajas y luego se seca. Los bordes siguen verdes.
    pt: Um V amarelo avança da ponta pela nervura central das folhas de baixo e depois seca. As margens ficam verdes.
    fr: Un V jaune descend de la pointe le long de la nervure centrale des feuilles basses, puis sèche. Les bords restent verts.
  favouringConditions:
    en: Leaching by heavy rain or irrigation.
    es: Lavado por lluvias fuertes o riego.
    pt: Lixiviação por chuva forte ou rega.
    fr: Lessivage par de fortes pluies ou l’irrigation.
  diagnosticCheck:
    en: Nitrogen follows the midrib. Potassium follows the edges.
    es: El nitrógeno sigue el nervio central. El potasio sigue los bordes.
    pt: O azoto segue a nervura central. O potássio segue as margens.
    fr: L’azote suit la nervure centrale. Le potassium suit les bords.
  diseaseWarning:
    en: Drought also dries the lower leaves, but rolls the upper ones.
    es: La sequía también seca las hojas bajas, pero enrolla las altas.
    pt: A seca também queima as folhas de baixo, mas enrola as de cima.
    fr: La sécheresse dessèche aussi les feuilles basses, mais enroule celles du haut.

- id: maize-p-deficiency
  kind: deficiency
  nutrient: P
  organs: [old_leaf]
  symptoms: [reddening]
  correctiveProductId: terra-18-46
  similarDisorderIds:
    - maize-mg-deficiency
    - maize-al-toxicity
  description:
    en: Seedlings are dark green, with purple edges that spread from the leaf tip.
    es: Las plántulas son verde oscuro, con bordes morados que avanzan desde la punta.
    pt: As plântulas são verde-escuras, com margens roxas que avançam a partir da ponta.
    fr: Les plantules sont vert foncé, avec des bords violacés qui partent de la pointe.
  favouringConditions:
    en: Cold, wet or acid soil.
    es: Suelo frío, húmedo o ácido.
    pt: Solo frio, húmido ou ácido.
    fr: Sol froid, humide ou acide.
  diagnosticCheck:
    en: The rest of the leaf is dark green. Magnesium reddens the edges only after yellow stripes.
    es: El resto de la hoja es verde oscuro. El magnesio enrojece los bordes solo tras un rayado amarillo.
    pt: O resto da folha é verde-escuro. O magnésio só avermelha as margens depois de riscas amarelas.
    fr: Le reste du limbe est vert foncé. Le magnésium ne rougit les bords qu’après des stries jaunes.
  diseaseWarning:
    en: Some hybrids are naturally purple. Cold and compaction have the same effect.
    es: Algunos híbridos son morados por naturaleza. El frío y la compactación causan lo mismo.
    pt: Alguns híbridos são naturalmente roxos. O frio e a compactação têm o mesmo efeito.
    fr: Certains hybrides sont naturellement violacés. Le froid et le tassement ont le même effet.
  managementAdvice:
    en: It often clears as the soil warms. Band phosphate beside the seed next season.
    es: Suele desaparecer al calentarse el suelo. Localiza el fósforo junto a la semilla en la próxima siembra.
    pt: Costuma passar quando o solo aquece. Localize o fósforo junto à semente na próxima sementeira.
    fr: Elle disparaît souvent quand le sol se réchauffe. Localisez le phosphore près de la graine au prochain semis.

- id: maize-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf]
  symptoms: [yellowing, necrosis]
  correctiveProductId: terra-kali-60
  similarDisorderIds:
    - maize-n-deficiency
  description:
    en: Both edges of the lower leaves turn yellow, then brown, from the tip. The midrib stays green.
    es: Ambos bordes de las hojas bajas amarillean y se secan desde la punta. El nervio central sigue verde.
    pt: As duas margens das folhas de baixo amarelecem e secam a partir da ponta. A nervura central fica verde.
    fr: Les deux bords des feuilles basses jaunissent puis brunissent depuis la pointe. La nervure centrale reste verte.
  favouringConditions:
    en: Sandy soil and repeated silage harvests.
    es: Suelo arenoso y ensilados repetidos.
    pt: Solo arenoso e cortes repetidos para silagem.
    fr: Sol sableux et ensilages répétés.
  diagnosticCheck:
    en: Potassium follows the edges. Nitrogen makes a V along the midrib.
    es: El potasio sigue los bordes. El nitrógeno forma una V en el nervio central.
    pt: O potássio segue as margens. O azoto forma um V na nervura central.
    fr: Le potassium suit les bords. L’azote forme un V le long de la nervure centrale.
  diseaseWarning:
    en: Leaf blight makes long grey lesions anywhere on the blade. Salt also scorches the edges.
    es: La helmintosporiosis forma lesiones grises alargadas por todo el limbo. La sal también quema los bordes.
    pt: A helmintosporiose forma lesões cinzentas alongadas em todo o limbo. O sal também queima as margens.
    fr: L’helminthosporiose forme de longues lésions grises sur tout le limbe. Le sel brûle aussi les bords.

- id: maize-zn-deficiency
  kind: deficiency
  nutrient: Zn
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: folia-zinc
  similarDisorderIds:
    - maize-s-deficiency
    - maize-mg-deficiency
  description:
    en: A broad white band lies on each side of the midrib, in the basal half of young leaves.
    es: Hay una banda blanca ancha a cada lado del nervio central, en la mitad basal de las hojas jóvenes.
    pt: Há uma faixa branca larga de cada lado da nervura central, na metade basal das folhas jovens.
    fr: Une large bande blanche borde chaque côté de la nervure centrale, sur la moitié basale des jeunes feuilles.
  favouringConditions:
    en: High pH, high phosphorus and cold soil.
    es: pH alto, exceso de fósforo y suelo frío.
    pt: pH alto, excesso de fósforo e solo frio.
    fr: pH élevé, excès de phosphore et sol froid.
  diagnosticCheck:
    en: The tip, edges and midrib stay green. Sulphur pales the whole leaf.
    es: La punta, los bordes y el nervio central siguen verdes. El azufre aclara toda la hoja.
    pt: A ponta, as margens e a nervura central ficam verdes. O enxofre empalidece toda a folha.
    fr: La pointe, les bords et la nervure centrale restent verts. Le soufre pâlit toute la feuille.
  diseaseWarning:
    en: Herbicide injury and viruses also bleach or streak young leaves.
    es: Los herbicidas y los virus también blanquean o rayan las hojas jóvenes.
    pt: Os herbicidas e os vírus também branqueiam ou riscam as folhas jovens.
    fr: Herbicides et viroses blanchissent ou strient aussi les jeunes feuilles.
  managementAdvice:
    en: Spray at 4–8 leaves.
    es: Trata con 4–8 hojas.
    pt: Pulverize às 4–8 folhas.
    fr: Pulvérisez au stade 4–8 feuilles.

- id: maize-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing, spots]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - maize-s-deficiency
    - maize-zn-deficiency
    - maize-p-deficiency
  description:
    en: Beaded yellow stripes run the full length of the lower leaves. The edges redden later.
    es: Rayas amarillas en rosario recorren todo el largo de las hojas bajas. Después enrojecen los bordes.
    pt: Riscas amarelas em rosário percorrem todo o comprimento das folhas de baixo. Depois as margens avermelham.
    fr: Des stries jaunes en chapelet parcourent toute la longueur des feuilles basses. Les bords rougissent ensuite.
  favouringConditions:
    en: Acid sandy soil.
    es: Suelo arenoso ácido.
    pt: Solo arenoso ácido.
    fr: Sol sableux acide.
  diagnosticCheck:
    en: The stripes are sharp and on old leaves. Sulphur gives faint stripes on new ones.
    es: Las rayas son nítidas y están en hojas viejas. El azufre da rayas tenues en las nuevas.
    pt: As riscas são nítidas e estão nas folhas velhas. O enxofre dá riscas ténues nas novas.
    fr: Les stries sont nettes, sur vieilles feuilles. Le soufre donne des stries discrètes sur les jeunes.
  managementAdvice:
    en: On acid soil, apply dolomitic lime before the next crop.
    es: En suelo ácido, encala con dolomita antes del próximo cultivo.
    pt: Em solo ácido, aplique calcário dolomítico antes da próxima cultura.
    fr: En sol acide, apportez de la dolomie avant la prochaine culture.

- id: maize-s-deficiency
  kind: deficiency
  nutrient: S
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-21
  similarDisorderIds:
    - maize-n-deficiency
    - maize-zn-deficiency
    - maize-mg-deficiency
  description:
    en: The upper leaves are pale, with faint stripes along their length.
    es: Las hojas altas están pálidas, con rayas tenues a lo largo.
    pt: As folhas de cima ficam pálidas, com riscas ténues ao comprido.
    fr: Les feuilles du haut sont pâles, avec de discrètes stries en long.
  favouringConditions:
    en: Soil low in organic matter.
    es: Suelo pobre en materia orgánica.
    pt: Solo pobre em matéria orgânica.
    fr: Sol pauvre en matière organique.
  diagnosticCheck:
    en: The newest leaves are the palest. Nitrogen starts on the oldest.
    es: Las hojas más nuevas son las más pálidas. El nitrógeno empieza en las más viejas.
    pt: As folhas mais novas são as mais pálidas. O azoto começa nas mais velhas.
    fr: Les plus jeunes feuilles sont les plus pâles. L’azote débute sur les plus vieilles.

- id: maize-al-toxicity
  kind: toxicity
  nutrient: Al
  organs: [root]
  symptoms: [necrosis, deformation]
  similarDisorderIds:
    - maize-p-deficiency
  description:
    en: Roots are short and thick, with brown tips. Plants stay stunted.
    es: Las raíces son cortas y gruesas, con puntas pardas. Las plantas quedan enanas.
    pt: As raízes são curtas e grossas, com pontas castanhas. As plantas ficam raquíticas.
    fr: Les racines sont courtes et épaisses, à bouts bruns. Les plantes restent chétives.
  favouringConditions:
    en: Soil pH below 5.
    es: pH del suelo inferior a 5.
    pt: pH do solo inferior a 5.
    fr: pH du sol inférieur à 5.
  diagnosticCheck:
    en: Dig up a plant and measure the soil pH. With phosphorus the roots keep a normal shape.
    es: Arranca una planta y mide el pH del suelo. Con fósforo, las raíces conservan su forma.
    pt: Arranque uma planta e meça o pH do solo. No fósforo, as raízes mantêm a forma normal.
    fr: Déterrez un pied et mesurez le pH du sol. Avec le phosphore, les racines gardent leur forme.
  diseaseWarning:
    en: Nematodes also cause stubby roots, in patches.
    es: Los nematodos también acortan las raíces, por rodales.
    pt: Os nemátodes também encurtam as raízes, em manchas.
    fr: Les nématodes raccourcissent aussi les racines, par foyers.
  managementAdvice:
    en: No fertiliser corrects this. Test the soil and lime it before the next crop.
    es: Ningún abono lo corrige. Analiza el suelo y encala antes del próximo cultivo.
    pt: Nenhum adubo o corrige. Analise o solo e faça a calagem antes da próxima cultura.
    fr: Aucun engrais n’y remédie. Analysez le sol et chaulez avant la prochaine culture.
