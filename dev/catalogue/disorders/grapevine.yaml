# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: grapevine-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing, necrosis, reddening]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - grapevine-k-deficiency
    - grapevine-fe-deficiency
    - grapevine-n-deficiency
  description:
    en: Wedges between the main veins turn yellow in white varieties and red in black ones. Green bands remain along the veins.
    es: Entre los nervios principales aparecen cuñas amarillas en variedades blancas y rojas en tintas. Quedan bandas verdes junto a los nervios.
    pt: Entre as nervuras principais surgem cunhas amarelas nas castas brancas e vermelhas nas tintas. Ficam faixas verdes junto às nervuras.
    fr: Des plages entre les nervures principales jaunissent sur cépages blancs et rougissent sur cépages noirs. Les nervures restent bordées de vert.
  favouringConditions:
    en: High potassium, acid sandy soil and SO4 rootstock.
    es: Exceso de potasio, suelo arenoso ácido y patrón SO4.
    pt: Excesso de potássio, solo arenoso ácido e porta-enxerto SO4.
    fr: Excès de potassium, sol sableux acide et porte-greffe SO4.
  diagnosticCheck:
    en: It starts on the lowest leaves and the blade stays flat. Iron starts at the shoot tip, potassium at the rim.
    es: Empieza en las hojas basales y el limbo sigue plano. El hierro empieza en la punta del pámpano y el potasio en el borde.
    pt: Começa nas folhas da base e o limbo fica plano. O ferro começa na ponta do pâmpano e o potássio na margem.
    fr: Elle débute à la base et le limbe reste plat. Le fer débute au sommet du rameau, le potassium au bord du limbe.
  diseaseWarning:
    en: Leafroll virus and esca look similar. Rolled leaves, unripe canes and dried bunches suggest flavescence dorée. If you suspect flavescence dorée, contact the plant-health service.
    es: El enrollado y la yesca se parecen. Hojas enrolladas, sarmientos sin agostar y racimos secos sugieren flavescencia dorada. Si sospechas de flavescencia dorada, avisa al servicio de sanidad vegetal.
    pt: O enrolamento e a esca são parecidos. Folhas enroladas, varas por atempar e cachos secos sugerem flavescência dourada. Se suspeitar de flavescência dourada, contacte os serviços fitossanitários.
    fr: L’enroulement et l’esca y ressemblent. Feuilles enroulées, bois non aoûtés et grappes sèches évoquent la flavescence dorée. En cas de suspicion de flavescence dorée, contactez le service de la protection des végétaux.

- id: grapevine-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf, young_leaf]
  symptoms: [yellowing, necrosis, curling, reddening]
  correctiveProductId: terra-kali-s
  similarDisorderIds:
    - grapevine-mg-deficiency
    - grapevine-cl-toxicity
  description:
    en: The blade is glossy, thick and curved, with a diffuse yellow or red rim that dries. Upper leaves show it in spring, mid-shoot leaves later.
    es: El limbo es brillante, grueso y curvado, con un borde amarillo o rojo difuso que se seca. Afecta a hojas altas en primavera y a las medias después.
    pt: O limbo é brilhante, espesso e curvo, com margem amarela ou vermelha difusa que seca. Afeta as folhas de cima na primavera e depois as do meio.
    fr: Le limbe est luisant, épais et incurvé, avec un bord jaune ou rouge diffus qui sèche. Feuilles hautes au printemps, médianes ensuite.
  favouringConditions:
    en: Drought, clay soil and a heavy crop.
    es: Sequía, suelo arcilloso y mucha carga.
    pt: Seca, solo argiloso e carga elevada.
    fr: Sécheresse, sol argileux et forte charge.
  diagnosticCheck:
    en: The rim fades gradually into green. Chloride leaves a sharp border; magnesium runs between the veins.
    es: El borde se difumina hacia el verde. El cloruro deja un límite neto; el magnesio avanza entre los nervios.
    pt: A margem esbate-se no verde. O cloreto deixa um limite nítido; o magnésio avança entre as nervuras.
    fr: Le bord se fond dans le vert. Le chlorure laisse une limite nette ; le magnésium progresse entre les nervures.
  diseaseWarning:
    en: Leafhopper burn and flavescence dorée look similar. Check under the leaves, then the canes and bunches. If you suspect flavescence dorée, contact the plant-health service.
    es: El mosquito verde y la flavescencia dorada se parecen. Revisa el envés, los sarmientos y los racimos. Si sospechas de flavescencia dorada, avisa al servicio de sanidad vegetal.
    pt: A cigarrinha-verde e a flavescência dourada são parecidas. Veja a página inferior, as varas e os cachos. Se suspeitar de flavescência dourada, contacte os serviços fitossanitários.
    fr: La cicadelle verte et la flavescence dorée y ressemblent. Examinez le dessous des feuilles, les bois et les grappes. En cas de suspicion de flavescence dorée, contactez le service de la protection des végétaux.

- id: grapevine-fe-deficiency
  kind: deficiency
  nutrient: Fe
  organs: [young_leaf]
  symptoms: [yellowing, necrosis]
  correctiveProductId: aqua-iron
  similarDisorderIds:
    - grapevine-mg-deficiency
    - grapevine-n-deficiency
    - grapevine-b-deficiency
  description:
    en: Young leaves turn yellow to white with a fine net of green veins. The edges dry last.
    es: Las hojas jóvenes pasan de amarillo a blanco, con una fina red de nervios verdes. Al final se secan los bordes.
    pt: As folhas jovens passam de amarelo a branco, com uma rede fina de nervuras verdes. Por fim secam as margens.
    fr: Les jeunes feuilles passent du jaune au blanc, avec un fin réseau de nervures vertes. Les bords sèchent en dernier.
  favouringConditions:
    en: Active lime and a wet spring.
    es: Caliza activa y primavera húmeda.
    pt: Calcário ativo e primavera húmida.
    fr: Calcaire actif et printemps humide.
  diagnosticCheck:
    en: The newest leaves are the palest and their veins stay green. Nitrogen and magnesium start on old leaves.
    es: Las hojas más nuevas son las más pálidas y sus nervios siguen verdes. El nitrógeno y el magnesio empiezan en las viejas.
    pt: As folhas mais novas são as mais pálidas e as nervuras ficam verdes. O azoto e o magnésio começam nas velhas.
    fr: Les plus jeunes feuilles sont les plus pâles et leurs nervures restent vertes. L’azote et le magnésium débutent sur les vieilles.
  diseaseWarning:
    en: Fanleaf virus and herbicide drift also yellow the leaves, but include the veins or distort the blade.
    es: El entrenudo corto y la deriva de herbicida también amarillean, pero afectan a los nervios o deforman el limbo.
    pt: O nó-curto e a deriva de herbicida também amarelecem, mas atingem as nervuras ou deformam o limbo.
    fr: Le court-noué et les dérives d’herbicide jaunissent aussi, mais touchent les nervures ou déforment le limbe.
  managementAdvice:
    en: Apply the chelate to the soil at budburst. When replanting, choose a lime-tolerant rootstock.
    es: Aplica el quelato al suelo en la brotación. Al replantar, elige un patrón resistente a la caliza.
    pt: Aplique o quelato ao solo no abrolhamento. Ao replantar, escolha um porta-enxerto resistente ao calcário.
    fr: Apportez le chélate au sol au débourrement. À la replantation, choisissez un porte-greffe tolérant au calcaire.

- id: grapevine-b-deficiency
  kind: deficiency
  nutrient: B
  organs: [young_leaf, fruit]
  symptoms: [yellowing, spots, deformation]
  correctiveProductId: folia-boron
  similarDisorderIds:
    - grapevine-fe-deficiency
    - grapevine-b-toxicity
  description:
    en: Young leaves carry a yellow mosaic and shoots zigzag. Bunches mix tiny and normal berries.
    es: Las hojas jóvenes muestran un mosaico amarillo y los pámpanos crecen en zigzag. El racimo mezcla bayas diminutas y normales.
    pt: As folhas jovens têm um mosaico amarelo e os pâmpanos crescem em ziguezague. O cacho mistura bagos minúsculos e normais.
    fr: Les jeunes feuilles portent une mosaïque jaune et les rameaux poussent en zigzag. Les grappes sont millerandées.
  favouringConditions:
    en: Acid schist or granite soil, and drought.
    es: Suelo ácido de pizarra o granito, y sequía.
    pt: Solo ácido de xisto ou granito, e seca.
    fr: Sol acide sur schiste ou granite, et sécheresse.
  diagnosticCheck:
    en: Look for blotches and uneven berries together. Iron gives an even yellow with green veins.
    es: Busca a la vez manchas y bayas desiguales. El hierro da un amarillo uniforme con nervios verdes.
    pt: Procure manchas e bagoinha em conjunto. O ferro dá um amarelo uniforme com nervuras verdes.
    fr: Cherchez à la fois marbrures et baies inégales. Le fer donne un jaune uni à nervures vertes.
  diseaseWarning:
    en: Fanleaf virus and cold at flowering also give uneven berries.
    es: El entrenudo corto y el frío en floración también dan bayas desiguales.
    pt: O nó-curto e o frio à floração também causam bagoinha.
    fr: Le court-noué et le froid à la floraison causent aussi du millerandage.
  managementAdvice:
    en: Get a leaf analysis first, because the safe range for boron is narrow. Spray before flowering.
    es: Haz antes un análisis foliar, porque el margen de seguridad del boro es estrecho. Trata antes de la floración.
    pt: Faça primeiro uma análise foliar, porque a margem de segurança do boro é estreita. Pulverize antes da floração.
    fr: Faites d’abord une analyse foliaire, car la marge de sécurité du bore est étroite. Traitez avant la floraison.

- id: grapevine-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-26
  similarDisorderIds:
    - grapevine-mg-deficiency
    - grapevine-fe-deficiency
  description:
    en: Leaves are small and evenly pale, with pink stalks. Shoots stay thin and short.
    es: Las hojas son pequeñas y de color pálido uniforme, con pecíolos rosados. Los pámpanos quedan finos y cortos.
    pt: As folhas são pequenas e uniformemente pálidas, com pecíolos rosados. Os pâmpanos ficam finos e curtos.
    fr: Les feuilles sont petites et uniformément pâles, à pétioles rosés. Les rameaux restent grêles et courts.
  favouringConditions:
    en: Competition from grass cover.
    es: Competencia de la cubierta vegetal.
    pt: Competição do enrelvamento.
    fr: Concurrence de l’enherbement.
  diagnosticCheck:
    en: The veins are as pale as the rest of the leaf. With magnesium or iron, part of the leaf stays green.
    es: Los nervios están tan pálidos como el resto de la hoja. Con magnesio o hierro, parte de la hoja sigue verde.
    pt: As nervuras estão tão pálidas como o resto da folha. No magnésio ou no ferro, parte da folha fica verde.
    fr: Les nervures sont aussi pâles que le reste du limbe. Avec le magnésium ou le fer, une partie reste verte.
  diseaseWarning:
    en: Drought and cold also pale the canopy.
    es: La sequía y el frío también hacen palidecer la vegetación.
    pt: A seca e o frio também empalidecem a folhagem.
    fr: La sécheresse et le froid pâlissent aussi le feuillage.
  managementAdvice:
    en: Apply a modest dose in spring. Too much nitrogen favours rot.
    es: Aplica una dosis moderada en primavera. El exceso de nitrógeno favorece la podredumbre.
    pt: Aplique uma dose moderada na primavera. O excesso de azoto favorece a podridão.
    fr: Apportez une dose modérée au printemps. L’excès d’azote favorise la pourriture.

- id: grapevine-cl-toxicity
  kind: toxicity
  nutrient: Cl
  organs: [old_leaf]
  symptoms: [necrosis]
  similarDisorderIds:
    - grapevine-k-deficiency
    - grapevine-b-toxicity
  description:
    en: A brown dry rim moves inward on old leaves, with a sharp border against the green.
    es: Un borde pardo y seco avanza hacia dentro en las hojas viejas, con un límite neto frente al verde.
    pt: Uma margem castanha e seca avança para o interior das folhas velhas, com limite nítido junto ao verde.
    fr: Un bord brun et sec gagne l’intérieur des vieilles feuilles, nettement séparé du vert.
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
    en: Pierce’s disease, caused by Xylella, gives a similar scorch. If you suspect Xylella, contact the plant-health service.
    es: La enfermedad de Pierce, causada por Xylella, da un quemado parecido. Si sospechas de Xylella, avisa al servicio de sanidad vegetal.
    pt: A doença de Pierce, causada pela Xylella, dá uma queima semelhante. Se suspeitar de Xylella, contacte os serviços fitossanitários.
    fr: La maladie de Pierce, due à Xylella, donne des brûlures semblables. En cas de suspicion de Xylella, contactez le service de la protection des végétaux.
  managementAdvice:
    en: No fertiliser corrects this. Leach the root zone with good water, improve drainage and avoid fertilisers with chloride.
    es: Ningún abono lo corrige. Lava la zona de raíces con agua de calidad, mejora el drenaje y evita los abonos con cloruro.
    pt: Nenhum adubo o corrige. Lave a zona das raízes com água de qualidade, melhore a drenagem e evite adubos com cloreto.
    fr: Aucun engrais n’y remédie. Lessivez la zone racinaire avec une eau de qualité, drainez et évitez les engrais chlorurés.

- id: grapevine-b-toxicity
  kind: toxicity
  nutrient: B
  organs: [old_leaf, young_leaf]
  symptoms: [spots, necrosis, curling]
  similarDisorderIds:
    - grapevine-cl-toxicity
    - grapevine-b-deficiency
  description:
    en: Dark specks appear just inside the teeth of old leaves. Young leaves are cupped.
    es: Aparecen puntos oscuros junto a los dientes de las hojas viejas. Las jóvenes se abarquillan.
    pt: Surgem pontos escuros junto aos dentes das folhas velhas. As jovens ficam em concha.
    fr: Des ponctuations sombres apparaissent près des dents des vieilles feuilles. Les jeunes se creusent en cuillère.
  favouringConditions:
    en: An overdose of boron fertiliser.
    es: Una sobredosis de abono con boro.
    pt: Uma dose excessiva de adubo com boro.
    fr: Un surdosage d’engrais boraté.
  diagnosticCheck:
    en: The rim is speckled, not solid brown as with chloride. Check recent boron applications.
    es: El borde está punteado, no pardo continuo como con cloruro. Revisa los últimos aportes de boro.
    pt: A margem é pontuada, não toda castanha como no cloreto. Reveja as últimas aplicações de boro.
    fr: Le bord est ponctué, et non brun continu comme avec le chlorure. Vérifiez les derniers apports de bore.
  diseaseWarning:
    en: Herbicide drift also cups young leaves.
    es: La deriva de herbicida también abarquilla las hojas jóvenes.
    pt: A deriva de herbicida também enconcha as folhas jovens.
    fr: Une dérive d’herbicide creuse aussi les jeunes feuilles en cuillère.
  managementAdvice:
    en: No fertiliser corrects this. Stop all boron and test the water. Change or blend the water if it is the source.
    es: Ningún abono lo corrige. Suspende el boro y analiza el agua. Si es la causa, cámbiala o mézclala.
    pt: Nenhum adubo o corrige. Suspenda o boro e analise a água. Se for a causa, mude-a ou misture-a.
    fr: Aucun engrais n’y remédie. Cessez tout apport de bore et analysez l’eau. Si elle est en cause, changez-la ou diluez-la.
