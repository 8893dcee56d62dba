# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: apple-ca-deficiency
  kind: deficiency
  nutrient: Ca
  organs: [fruit]
  symptoms: [spots, necrosis]
  correctiveProductId: folia-calcium
  similarDisorderIds:
    - apple-b-deficiency
  description:
    en: 'Bitter pit: sunken brown pits of 2–5 mm, mostly on the calyx half of the fruit.'
    es: 'Bitter pit: manchas pardas hundidas de 2–5 mm, sobre todo en la mitad del cáliz.'
    pt: 'Bitter pit: manchas castanhas deprimidas de 2–5 mm, sobretudo na metade do cálice.'
    fr: 'Taches amères : dépressions brunes de 2–5 mm, surtout du côté de l’œil du fruit.'
  favouringConditions:
    en: A light crop, and high nitrogen or potassium.
    es: Poca carga y exceso de nitrógeno o potasio.
    pt: Pouca carga e excesso de azoto ou potássio.
    fr: Faible charge et excès d’azote ou de potassium.
  diagnosticCheck:
    en: The cork lies just under the skin. With boron it is near the core and the fruit is misshapen.
    es: El corcho está justo bajo la piel. Con boro está junto al corazón y el fruto se deforma.
    pt: A cortiça está logo sob a casca. No boro está junto ao coração e o fruto deforma-se.
    fr: Le liège est juste sous la peau. Avec le bore, il est près du cœur et le fruit est déformé.
  diseaseWarning:
    en: Stink bugs, hail and scab also mark the fruit.
    es: Las chinches, el granizo y el moteado también marcan el fruto.
    pt: Os percevejos, o granizo e o pedrado também marcam o fruto.
    fr: Punaises, grêle et tavelure marquent aussi les fruits.
  managementAdvice:
    en: Sprays only prevent it. Repeat them from fruit set to harvest.
    es: Los tratamientos solo son preventivos. Repítelos del cuajado a la cosecha.
    pt: As pulverizações são apenas preventivas. Repita-as do vingamento à colheita.
    fr: Les pulvérisations sont seulement préventives. Répétez-les de la nouaison à la récolte.

- id: apple-b-deficiency
  kind: deficiency
  nutrient: B
  organs: [fruit, young_leaf]
  symptoms: [spots, necrosis, deformation]
  correctiveProductId: folia-boron
  similarDisorderIds:
    - apple-ca-deficiency
    - apple-mn-toxicity
  description:
    en: Young fruit is lumpy and cracked, with cork near the core.
    es: El fruto joven está abollado y agrietado, con corcho junto al corazón.
    pt: O fruto jovem fica deformado e fendido, com cortiça junto ao coração.
    fr: Les jeunes fruits sont bosselés et crevassés, avec du liège près du cœur.
  favouringConditions:
    en: Dry sandy soil.
    es: Suelo arenoso y seco.
    pt: Solo arenoso e seco.
    fr: Sol sableux et sec.
  diagnosticCheck:
    en: It shows early and deep in the flesh. Bitter pit shows late, just under the skin.
    es: Aparece pronto y en el interior. El bitter pit aparece tarde, justo bajo la piel.
    pt: Aparece cedo e no interior da polpa. O bitter pit aparece tarde, logo sob a casca.
    fr: Elle apparaît tôt, en profondeur. Les taches amères apparaissent tard, juste sous la peau.
  diseaseWarning:
    en: Spring frost also cracks and deforms fruit.
    es: Las heladas de primavera también agrietan y deforman el fruto.
    pt: As geadas de primavera também fendem e deformam o fruto.
    fr: Le gel de printemps crevasse et déforme aussi les fruits.
  managementAdvice:
    en: Get a leaf analysis first, because the safe range for boron is narrow. Spray before flowering.
    es: Haz antes un análisis foliar, porque el margen de seguridad del boro es estrecho. Trata antes de la floración.
    pt: Faça primeiro uma análise foliar, porque a margem de segurança do boro é estreita. Pulverize antes da floração.
    fr: Faites d’abord une analyse foliaire, car la marge de sécurité du bore est étroite. Traitez avant la floraison.

- id: apple-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing, necrosis, spots]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - apple-k-deficiency
  description:
    en: Brown blotches form a herringbone beside the midrib. Leaves fall, baring the base of the shoots.
    es: Manchas pardas en espina de pescado junto al nervio central. Las hojas caen y la base del brote queda desnuda.
    pt: Manchas castanhas em espinha junto à nervura central. As folhas caem e a base dos ramos fica despida.
    fr: Des taches brunes en arête de poisson bordent la nervure centrale. Les feuilles tombent et dénudent la base des pousses.
  favouringConditions:
    en: High potassium.
    es: Exceso de potasio.
    pt: Excesso de potássio.
    fr: Excès de potassium.
  diagnosticCheck:
    en: Potassium kills the rim first. Magnesium starts between the veins and leaves the rim green.
    es: El potasio seca primero el borde. El magnesio empieza entre los nervios y deja el borde verde.
    pt: O potássio seca primeiro a margem. O magnésio começa entre as nervuras e deixa a margem verde.
    fr: Le potassium nécrose d’abord le bord. Le magnésium débute entre les nervures et laisse le bord vert.
  diseaseWarning:
    en: Alternaria and Golden Delicious leaf blotch give irregular blotches, with no symmetry.
    es: La alternaria y la necrosis foliar de la Golden dan manchas irregulares, sin simetría.
    pt: A alternariose e a necrose foliar da Golden dão manchas irregulares, sem simetria.
    fr: L’alternariose et les nécroses foliaires de la Golden donnent des taches irrégulières, sans symétrie.

- id: apple-fe-deficiency
  kind: deficiency
  nutrient: Fe
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-iron
  similarDisorderIds:
    - apple-n-deficiency
    - apple-mn-toxicity
  description:
    en: Young leaves are yellow, with a fine net of green veins.
    es: Las hojas jóvenes están amarillas, con una fina red de nervios verdes.
    pt: As folhas jovens ficam amarelas, com uma rede fina de nervuras verdes.
    fr: Les jeunes feuilles sont jaunes, avec un fin réseau de nervures vertes.
  favouringConditions:
    en: Calcareous soil.
    es: Suelo calizo.
    pt: Solo calcário.
    fr: Sol calcaire.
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

- id: apple-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf]
  symptoms: [necrosis, curling]
  correctiveProductId: terra-kali-s
  similarDisorderIds:
    - apple-mg-deficiency
  description:
    en: The rim of old leaves turns red-brown and curls upward.
    es: El borde de las hojas viejas se vuelve pardo rojizo y se curva hacia arriba.
    pt: A margem das folhas velhas fica castanho-avermelhada e enrola para cima.
    fr: Le bord des vieilles feuilles devient brun-rouge et s’enroule vers le haut.
  favouringConditions:
    en: Sandy soil and drought.
    es: Suelo arenoso y sequía.
    pt: Solo arenoso e seca.
    fr: Sol sableux et sécheresse.
  diagnosticCheck:
    en: Potassium kills the rim first. Magnesium starts between the veins and leaves the rim green.
    es: El potasio seca primero el borde. El magnesio empieza entre los nervios y deja el borde verde.
    pt: O potássio seca primeiro a margem. O magnésio começa entre as nervuras e deixa a margem verde.
    fr: Le potassium nécrose d’abord le bord. Le magnésium débute entre les nervures et laisse le bord vert.
  diseaseWarning:
    en: Spray scorch looks similar. Black, hooked shoots suggest fire blight. If you suspect fire blight, contact the plant-health service.
    es: Las quemaduras por tratamientos se parecen. Los brotes negros en cayado sugieren fuego bacteriano. Si sospechas de fuego bacteriano, avisa al servicio de sanidad vegetal.
    pt: A fitotoxicidade de caldas é parecida. Rebentos negros em cajado sugerem fogo bacteriano. Se suspeitar de fogo bacteriano, contacte os serviços fitossanitários.
    fr: Les brûlures de traitement y ressemblent. Des pousses noires en crosse évoquent le feu bactérien. En cas de suspicion de feu bactérien, contactez le service de la protection des végétaux.

- id: apple-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-26
  similarDisorderIds:
    - apple-fe-deficiency
  description:
    en: Leaves are small and evenly pale. Shoots stop growing early.
    es: Las hojas son pequeñas y de color pálido uniforme. Los brotes dejan de crecer pronto.
    pt: As folhas são pequenas e uniformemente pálidas. Os ramos param de crescer cedo.
    fr: Les feuilles sont petites et uniformément pâles. Les pousses s’arrêtent tôt.
  favouringConditions:
    en: Competition from grass.
    es: Competencia de la hierba.
    pt: Competição da erva.
    fr: Concurrence de l’herbe.
  diagnosticCheck:
    en: The veins are as pale as the rest of the leaf. With magnesium or iron, part of the leaf stays green.
    es: Los nervios están tan pálidos como el resto de la hoja. Con magnesio o hierro, parte de la hoja sigue verde.
    pt: As nervuras estão tão pálidas como o resto da folha. No magnésio ou no ferro, parte da folha fica verde.
    fr: Les nervures sont aussi pâles que le reste du limbe. Avec le magnésium ou le fer, une partie reste verte.
  diseaseWarning:
    en: Collar rot pales single trees. Check the bark at soil level.
    es: La podredumbre de cuello hace palidecer árboles sueltos. Revisa la corteza a ras de suelo.
    pt: A podridão do colo empalidece árvores isoladas. Veja a casca junto ao solo.
    fr: La pourriture du collet fait pâlir des arbres isolés. Examinez l’écorce au ras du sol.

- id: apple-mn-toxicity
  kind: toxicity
  nutrient: Mn
  organs: [young_leaf]
  symptoms: [yellowing, spots]
  similarDisorderIds:
    - apple-b-deficiency
    - apple-fe-deficiency
  description:
    en: Young bark has pimples with dark specks beneath them. Young leaves turn yellow.
    es: La corteza joven tiene granos con puntos oscuros debajo. Las hojas jóvenes amarillean.
    pt: A casca jovem tem borbulhas com pontos escuros por baixo. As folhas jovens amarelecem.
    fr: La jeune écorce porte des pustules avec des points sombres dessous. Les jeunes feuilles jaunissent.
  favouringConditions:
    en: Acid soil.
    es: Suelo ácido.
    pt: Solo ácido.
    fr: Sol acide.
  diagnosticCheck:
    en: Slice the bark to find the specks and measure the soil pH. Boron deficiency also deforms the fruit.
    es: Corta la corteza para ver los puntos y mide el pH del suelo. La carencia de boro además deforma el fruto.
    pt: Corte a casca para ver os pontos e meça o pH do solo. A carência de boro também deforma o fruto.
    fr: Entaillez l’écorce pour voir les points et mesurez le pH du sol. La carence en bore déforme aussi les fruits.
  diseaseWarning:
    en: Canker makes sunken, ringed wounds in the bark.
    es: El chancro forma heridas hundidas y con anillos en la corteza.
    pt: O cancro forma feridas deprimidas e com anéis na casca.
    fr: Le chancre forme des plaies déprimées et concentriques sur l’écorce.
  managementAdvice:
    en: No fertiliser corrects this. Lime to about pH 6 and avoid acidifying nitrogen.
    es: Ningún abono lo corrige. Encala hasta un pH cercano a 6 y evita el nitrógeno acidificante.
    pt: Nenhum adubo o corrige. Faça calagem até pH próximo de 6 e evite azoto acidificante.
    fr: Aucun engrais n’y remédie. Chaulez jusqu’à un pH proche de 6 et évitez l’azote acidifiant.
