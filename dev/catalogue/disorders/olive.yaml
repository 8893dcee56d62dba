# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: olive-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-26
  similarDisorderIds:
    - olive-mg-deficiency
    - olive-fe-deficiency
  description:
    en: The whole leaf is small and an even yellow-green. Shoots are short and the canopy is thin.
    es: Toda la hoja es pequeña y de un verde amarillento uniforme. Los brotes son cortos y la copa clarea.
    pt: A folha é pequena e de um verde-amarelado uniforme. Os ramos são curtos e a copa é rala.
    fr: La feuille est petite, d’un vert-jaune uniforme. Les pousses sont courtes et la frondaison clairsemée.
  favouringConditions:
    en: Poor soil and competition from weeds.
    es: Suelo pobre y competencia de malas hierbas.
    pt: Solo pobre e competição de infestantes.
    fr: Sol pauvre et concurrence des adventices.
  diagnosticCheck:
    en: The colour is even from tip to base. With magnesium, the base and midrib stay green.
    es: El color es uniforme del ápice a la base. Con magnesio, la base y el nervio central siguen verdes.
    pt: A cor é uniforme da ponta à base. No magnésio, a base e a nervura central ficam verdes.
    fr: La couleur est uniforme de la pointe à la base. Avec le magnésium, base et nervure centrale restent vertes.
  diseaseWarning:
    en: Root rot and waterlogging look the same. Old leaves also yellow and fall naturally in spring.
    es: La podredumbre de raíz y el encharcamiento se parecen. Las hojas viejas también amarillean y caen de forma natural en primavera.
    pt: A podridão radicular e o encharcamento são parecidos. As folhas velhas também amarelecem e caem naturalmente na primavera.
    fr: Le pourridié et l’asphyxie racinaire y ressemblent. Les vieilles feuilles jaunissent et tombent aussi naturellement au printemps.

- id: olive-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf, fruit]
  symptoms: [necrosis, yellowing]
  correctiveProductId: aqua-13-0-46
  similarDisorderIds:
    - olive-b-deficiency
    - olive-salinity-toxicity
    - olive-mg-deficiency
  description:
    en: The outer third of old leaves is brown and dry, meeting the green with little or no yellow. Olives wrinkle.
    es: El tercio apical de las hojas viejas está pardo y seco, casi sin amarillo junto al verde. La aceituna se arruga.
    pt: O terço apical das folhas velhas fica castanho e seco, quase sem amarelo junto ao verde. A azeitona engelha.
    fr: Le tiers apical des vieilles feuilles est brun et sec, presque sans jaune au contact du vert. Les olives se rident.
  favouringConditions:
    en: Dry calcareous soil and a heavy crop.
    es: Suelo calizo seco y cosecha abundante.
    pt: Solo calcário seco e produção elevada.
    fr: Sol calcaire sec et forte charge.
  diagnosticCheck:
    en: Brown meets green directly. With boron, a wide yellow band lies between them.
    es: El pardo toca directamente el verde. Con boro hay una banda amarilla ancha entre ambos.
    pt: O castanho toca diretamente no verde. No boro há uma faixa amarela larga entre os dois.
    fr: Le brun touche directement le vert. Avec le bore, une large bande jaune les sépare.
  diseaseWarning:
    en: Verticillium wilt and Xylella also dry the leaves, often on single branches. If you suspect Xylella, contact the plant-health service.
    es: La verticilosis y Xylella también secan las hojas, a menudo en ramas sueltas. Si sospechas de Xylella, avisa al servicio de sanidad vegetal.
    pt: A verticiliose e a Xylella também secam as folhas, muitas vezes em ramos isolados. Se suspeitar de Xylella, contacte os serviços fitossanitários.
    fr: La verticilliose et Xylella dessèchent aussi les feuilles, souvent par branches isolées. En cas de suspicion de Xylella, contactez le service de la protection des végétaux.

- id: olive-b-deficiency
  kind: deficiency
  nutrient: B
  organs: [young_leaf, fruit]
  symptoms: [yellowing, necrosis, deformation]
  correctiveProductId: folia-boron
  similarDisorderIds:
    - olive-k-deficiency
  description:
    en: 'Leaves show three bands: a brown tip, a yellow middle and a green base. Shoots are broom-like and olives dented.'
    es: 'La hoja muestra tres bandas: ápice pardo, centro amarillo y base verde. Hay escobas de bruja y aceitunas deformes.'
    pt: 'A folha tem três faixas: ponta castanha, meio amarelo e base verde. Há ramos em vassoura e azeitonas deformadas.'
    fr: 'La feuille a trois bandes : pointe brune, milieu jaune, base verte. Pousses en balai et olives bosselées.'
  favouringConditions:
    en: Drought, acid sands and calcareous soil.
    es: Sequía, suelos arenosos ácidos y suelos calizos.
    pt: Seca, areias ácidas e solos calcários.
    fr: Sécheresse, sables acides et sols calcaires.
  diagnosticCheck:
    en: Look for the yellow band and dead shoot tips. Potassium causes neither.
    es: Busca la banda amarilla y los ápices muertos. El potasio no causa ninguno de los dos.
    pt: Procure a faixa amarela e os ápices mortos. O potássio não causa nenhum dos dois.
    fr: Cherchez la bande jaune et les apex morts. Le potassium ne provoque ni l’un ni l’autre.
  diseaseWarning:
    en: Xylella also scorches leaf tips. If you suspect Xylella, contact the plant-health service.
    es: Xylella también quema el ápice de las hojas. Si sospechas de Xylella, avisa al servicio de sanidad vegetal.
    pt: A Xylella também queima a ponta das folhas. Se suspeitar de Xylella, contacte os serviços fitossanitários.
    fr: Xylella brûle aussi la pointe des feuilles. En cas de suspicion de Xylella, contactez le service de la protection des végétaux.
  managementAdvice:
    en: Get a leaf analysis first, because the safe range for boron is narrow. Spray before flowering.
    es: Haz antes un análisis foliar, porque el margen de seguridad del boro es estrecho. Trata antes de la floración.
    pt: Faça primeiro uma análise foliar, porque a margem de segurança do boro é estreita. Pulverize antes da floração.
    fr: Faites d’abord une analyse foliaire, car la marge de sécurité du bore est étroite. Traitez avant la floraison.

- id: olive-fe-deficiency
  kind: deficiency
  nutrient: Fe
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-iron
  similarDisorderIds:
    - olive-n-deficiency
    - olive-mg-deficiency
  description:
    en: Leaves at the shoot tips turn ivory-yellow while their fine veins stay green.
    es: Las hojas de la punta del brote se vuelven amarillo marfil y los nervios finos siguen verdes.
    pt: As folhas da ponta dos ramos ficam amarelo-marfim e as nervuras finas mantêm-se verdes.
    fr: Les feuilles du bout des pousses deviennent jaune ivoire, les fines nervures restant vertes.
  favouringConditions:
    en: Soil high in active lime.
    es: Suelo con mucha caliza activa.
    pt: Solo com muito calcário ativo.
    fr: Sol riche en calcaire actif.
  diagnosticCheck:
    en: The newest leaves are the palest and their veins stay green. Nitrogen and magnesium start on old leaves.
    es: Las hojas más nuevas son las más pálidas y sus nervios siguen verdes. El nitrógeno y el magnesio empiezan en las viejas.
    pt: As folhas mais novas são as mais pálidas e as nervuras ficam verdes. O azoto e o magnésio começam nas velhas.
    fr: Les plus jeunes feuilles sont les plus pâles et leurs nervures restent vertes. L’azote et le magnésium débutent sur les vieilles.
  diseaseWarning:
    en: Waterlogged or diseased roots give the same yellowing. Check the drainage.
    es: Las raíces encharcadas o enfermas dan el mismo amarilleo. Revisa el drenaje.
    pt: Raízes encharcadas ou doentes dão o mesmo amarelecimento. Verifique a drenagem.
    fr: Des racines asphyxiées ou malades donnent le même jaunissement. Vérifiez le drainage.

- id: olive-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - olive-n-deficiency
    - olive-k-deficiency
    - olive-fe-deficiency
  description:
    en: Old leaves yellow from the tip and edges. The base and midrib stay green.
    es: Las hojas viejas amarillean desde el ápice y los bordes. La base y el nervio central siguen verdes.
    pt: As folhas velhas amarelecem a partir da ponta e das margens. A base e a nervura central ficam verdes.
    fr: Les vieilles feuilles jaunissent par la pointe et les bords. La base et la nervure centrale restent vertes.
  favouringConditions:
    en: Acid sandy soil and high potassium.
    es: Suelo arenoso ácido y exceso de potasio.
    pt: Solo arenoso ácido e excesso de potássio.
    fr: Sol sableux acide et excès de potassium.
  diagnosticCheck:
    en: The tip is yellow but alive. With potassium it is dry; with nitrogen the whole leaf pales.
    es: El ápice está amarillo pero vivo. Con potasio está seco; con nitrógeno palidece toda la hoja.
    pt: A ponta está amarela mas viva. No potássio está seca; no azoto toda a folha empalidece.
    fr: La pointe est jaune mais vivante. Avec le potassium elle est sèche ; avec l’azote tout le limbe pâlit.
  diseaseWarning:
    en: Peacock spot also yellows leaves, but leaves dark ringed circles.
    es: El repilo también amarillea la hoja, pero deja manchas circulares oscuras con anillos.
    pt: O olho-de-pavão também amarelece a folha, mas deixa manchas circulares escuras com anéis.
    fr: L’œil de paon jaunit aussi les feuilles, mais laisse des taches circulaires sombres et concentriques.

- id: olive-salinity-toxicity
  kind: toxicity
  nutrient: salinity
  organs: [old_leaf]
  symptoms: [necrosis]
  similarDisorderIds:
    - olive-k-deficiency
  description:
    en: A dry tan tip advances towards the base of old leaves, which then fall.
    es: Un ápice seco de color canela avanza hacia la base de las hojas viejas, que acaban cayendo.
    pt: Uma ponta seca, cor de palha, avança para a base das folhas velhas, que acabam por cair.
    fr: Une pointe sèche et beige progresse vers la base des vieilles feuilles, qui finissent par tomber.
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
  diseaseWarning:
    en: Xylella causes a similar scorch on scattered trees. If you suspect Xylella, contact the plant-health service.
    es: Xylella causa un quemado parecido en árboles dispersos. Si sospechas de Xylella, avisa al servicio de sanidad vegetal.
    pt: A Xylella causa uma queima semelhante em árvores dispersas. Se suspeitar de Xylella, contacte os serviços fitossanitários.
    fr: Xylella provoque des brûlures semblables sur des arbres isolés. En cas de suspicion de Xylella, contactez le service de la protection des végétaux.
  managementAdvice:
    en: No fertiliser corrects this. Leach the root zone with good water, improve drainage and avoid fertilisers with chloride.
    es: Ningún abono lo corrige. Lava la zona de raíces con agua de calidad, mejora el drenaje y evita los abonos con cloruro.
    pt: Nenhum adubo o corrige. Lave a zona das raízes com água de qualidade, melhore a drenagem e evite adubos com cloreto.
    fr: Aucun engrais n’y remédie. Lessivez la zone racinaire avec une eau de qualité, drainez et évitez les engrais chlorurés.
