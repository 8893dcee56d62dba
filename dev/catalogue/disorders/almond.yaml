# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: almond-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-n-32
  similarDisorderIds:
    - almond-fe-deficiency
  description:
    en: Leaves are small and evenly pale, and fall early.
    es: Las hojas son pequeñas, de color pálido uniforme, y caen pronto.
    pt: As folhas são pequenas, uniformemente pálidas, e caem cedo.
    fr: Les feuilles sont petites, uniformément pâles, et tombent tôt.
  favouringConditions:
    en: A heavy crop.
    es: Cosecha abundante.
    pt: Produção elevada.
    fr: Forte charge.
  diagnosticCheck:
    en: The veins are as pale as the rest of the leaf. With magnesium or iron, part of the leaf stays green.
    es: Los nervios están tan pálidos como el resto de la hoja. Con magnesio o hierro, parte de la hoja sigue verde.
    pt: As nervuras estão tão pálidas como o resto da folha. No magnésio ou no ferro, parte da folha fica verde.
    fr: Les nervures sont aussi pâles que le reste du limbe. Avec le magnésium ou le fer, une partie reste verte.
  diseaseWarning:
    en: Root rot and Capnodis larvae weaken single trees. Check the collar.
    es: La podredumbre de raíz y el gusano cabezudo debilitan árboles sueltos. Revisa el cuello.
    pt: A podridão radicular e as larvas de Capnodis enfraquecem árvores isoladas. Veja o colo.
    fr: Le pourridié et les larves de capnode affaiblissent des arbres isolés. Examinez le collet.
  managementAdvice:
    en: Split the nitrogen through the spring.
    es: Fracciona el nitrógeno a lo largo de la primavera.
    pt: Fracione o azoto ao longo da primavera.
    fr: Fractionnez l’azote sur tout le printemps.

- id: almond-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [young_leaf, old_leaf]
  symptoms: [necrosis, curling, yellowing]
  correctiveProductId: terra-kali-s
  similarDisorderIds:
    - almond-salinity-toxicity
  description:
    en: In the treetop, pale leaves fold into a boat shape with a burnt, upturned tip.
    es: En lo alto de la copa, las hojas pálidas se abarquillan, con el ápice quemado y levantado.
    pt: No topo da copa, as folhas pálidas dobram em forma de barco, com a ponta queimada e levantada.
    fr: En haut de l’arbre, les feuilles pâles se plient en gouttière, à pointe brûlée et relevée.
  favouringConditions:
    en: A heavy crop and sandy soil.
    es: Cosecha abundante y suelo arenoso.
    pt: Produção elevada e solo arenoso.
    fr: Forte charge et sol sableux.
  diagnosticCheck:
    en: The leaves are folded and high in the tree. Salt burns flat old leaves.
    es: Las hojas están plegadas y en lo alto. La sal quema hojas viejas y planas.
    pt: As folhas estão dobradas e no topo. O sal queima folhas velhas e planas.
    fr: Les feuilles sont pliées et haut placées. Le sel brûle de vieilles feuilles planes.
  diseaseWarning:
    en: Xylella scorch has a yellow halo and affects scattered trees. If you suspect Xylella, contact the plant-health service.
    es: El quemado por Xylella tiene un halo amarillo y afecta a árboles dispersos. Si sospechas de Xylella, avisa al servicio de sanidad vegetal.
    pt: A queima por Xylella tem um halo amarelo e afeta árvores dispersas. Se suspeitar de Xylella, contacte os serviços fitossanitários.
    fr: La brûlure due à Xylella a un halo jaune et touche des arbres isolés. En cas de suspicion de Xylella, contactez le service de la protection des végétaux.

- id: almond-zn-deficiency
  kind: deficiency
  nutrient: Zn
  organs: [young_leaf]
  symptoms: [yellowing, deformation]
  correctiveProductId: folia-zinc
  similarDisorderIds:
    - almond-fe-deficiency
  description:
    en: Tufts of tiny, wavy, mottled leaves sit on bare shoots.
    es: Hay rosetas de hojas diminutas, onduladas y moteadas sobre ramos desnudos.
    pt: Há rosetas de folhas minúsculas, onduladas e mosqueadas em ramos despidos.
    fr: Des rosettes de toutes petites feuilles ondulées et marbrées coiffent des rameaux dénudés.
  favouringConditions:
    en: High soil pH.
    es: pH alto del suelo.
    pt: pH do solo elevado.
    fr: pH du sol élevé.
  diagnosticCheck:
    en: The leaves are tiny and bunched. With iron they keep their size and spacing.
    es: Las hojas son diminutas y están agrupadas. Con hierro conservan su tamaño y separación.
    pt: As folhas são minúsculas e agrupadas. No ferro mantêm o tamanho e o espaçamento.
    fr: Les feuilles sont minuscules et groupées. Avec le fer, elles gardent taille et espacement.
  diseaseWarning:
    en: Glyphosate drift gives similar tufts the next spring.
    es: La deriva de glifosato da rosetas parecidas la primavera siguiente.
    pt: A deriva de glifosato dá rosetas semelhantes na primavera seguinte.
    fr: Une dérive de glyphosate donne des rosettes semblables au printemps suivant.

- id: almond-fe-deficiency
  kind: deficiency
  nutrient: Fe
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-iron
  similarDisorderIds:
    - almond-zn-deficiency
    - almond-n-deficiency
  description:
    en: Young leaves are yellow, with a net of green veins.
    es: Las hojas jóvenes están amarillas, con una red de nervios verdes.
    pt: As folhas jovens ficam amarelas, com uma rede de nervuras verdes.
    fr: Les jeunes feuilles sont jaunes, avec un réseau de nervures vertes.
  favouringConditions:
    en: Calcareous soil and peach rootstock.
    es: Suelo calizo y patrón de melocotonero.
    pt: Solo calcário e porta-enxerto de pessegueiro.
    fr: Sol calcaire et porte-greffe pêcher.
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

- id: almond-b-deficiency
  kind: deficiency
  nutrient: B
  organs: [fruit, young_leaf]
  symptoms: [necrosis, deformation]
  correctiveProductId: folia-boron
  similarDisorderIds:
    - almond-b-toxicity
  description:
    en: Gum forms in the kernel and nuts drop early. Shoot tips die.
    es: Se forma goma en la pepita y los frutos caen pronto. Mueren las puntas de los brotes.
    pt: Forma-se goma no miolo e os frutos caem cedo. As pontas dos ramos morrem.
    fr: De la gomme se forme dans l’amandon et les fruits chutent tôt. Le bout des pousses meurt.
  favouringConditions:
    en: Sandy soil.
    es: Suelo arenoso.
    pt: Solo arenoso.
    fr: Sol sableux.
  diagnosticCheck:
    en: Nuts drop, whereas with boron excess they stick to the tree. A hull analysis settles it.
    es: Los frutos caen; con exceso de boro quedan pegados al árbol. El análisis del capote lo confirma.
    pt: Os frutos caem; com excesso de boro ficam colados à árvore. A análise do cascarão confirma.
    fr: Les fruits tombent ; en excès de bore, ils restent collés. L’analyse de la gove tranche.
  diseaseWarning:
    en: Feeding bugs also cause gumming, with a puncture in the hull.
    es: Las chinches también causan goma, con una picadura en el capote.
    pt: Os percevejos também causam goma, com uma picada no cascarão.
    fr: Les punaises provoquent aussi de la gomme, avec une piqûre dans la gove.
  managementAdvice:
    en: Analyse the hulls first, then spray after harvest. The safe range for boron is narrow.
    es: Analiza primero el capote y trata tras la cosecha. El margen de seguridad del boro es estrecho.
    pt: Analise primeiro o cascarão e pulverize após a colheita. A margem de segurança do boro é estreita.
    fr: Analysez d’abord les goves, puis traitez après récolte. La marge de sécurité du bore est étroite.

- id: almond-salinity-toxicity
  kind: toxicity
  nutrient: salinity
  organs: [old_leaf]
  symptoms: [necrosis]
  similarDisorderIds:
    - almond-k-deficiency
  description:
    en: Old leaves have a brown, crisp tip with almost no yellow border. The whole block looks alike.
    es: Las hojas viejas tienen el ápice pardo y quebradizo, casi sin halo amarillo. Toda la parcela está igual.
    pt: As folhas velhas têm a ponta castanha e quebradiça, quase sem halo amarelo. Toda a parcela está igual.
    fr: Les vieilles feuilles ont une pointe brune et cassante, presque sans liseré jaune. Toute la parcelle est touchée.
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
    en: Xylella scorch has a yellow halo and affects scattered trees. If you suspect Xylella, contact the plant-health service.
    es: El quemado por Xylella tiene un halo amarillo y afecta a árboles dispersos. Si sospechas de Xylella, avisa al servicio de sanidad vegetal.
    pt: A queima por Xylella tem um halo amarelo e afeta árvores dispersas. Se suspeitar de Xylella, contacte os serviços fitossanitários.
    fr: La brûlure due à Xylella a un halo jaune et touche des arbres isolés. En cas de suspicion de Xylella, contactez le service de la protection des végétaux.
  managementAdvice:
    en: No fertiliser corrects this. Leach the root zone with good water, improve drainage and avoid fertilisers with chloride.
    es: Ningún abono lo corrige. Lava la zona de raíces con agua de calidad, mejora el drenaje y evita los abonos con cloruro.
    pt: Nenhum adubo o corrige. Lave a zona das raízes com água de qualidade, melhore a drenagem e evite adubos com cloreto.
    fr: Aucun engrais n’y remédie. Lessivez la zone racinaire avec une eau de qualité, drainez et évitez les engrais chlorurés.

- id: almond-b-toxicity
  kind: toxicity
  nutrient: B
  organs: [fruit]
  symptoms: [necrosis, deformation]
  similarDisorderIds:
    - almond-b-deficiency
  description:
    en: Gummy nuts stay stuck on the tree and shoots die back. The leaves look normal.
    es: Los frutos con goma quedan pegados al árbol y los brotes se secan. Las hojas parecen normales.
    pt: Os frutos com goma ficam colados à árvore e os ramos secam. As folhas parecem normais.
    fr: Les fruits gommeux restent collés à l’arbre et les pousses dépérissent. Les feuilles paraissent saines.
  favouringConditions:
    en: Boron in the irrigation water.
    es: Boro en el agua de riego.
    pt: Boro na água de rega.
    fr: Bore dans l’eau d’irrigation.
  diagnosticCheck:
    en: Analyse the hulls, not the leaves. Boron deficiency also causes gum, but the nuts drop.
    es: Analiza el capote, no las hojas. La carencia de boro también da goma, pero los frutos caen.
    pt: Analise o cascarão, não as folhas. A carência de boro também dá goma, mas os frutos caem.
    fr: Analysez les goves, pas les feuilles. La carence en bore donne aussi de la gomme, mais les fruits tombent.
  diseaseWarning:
    en: Hull rot also leaves nuts on the tree, with mould inside the hull.
    es: La podredumbre del capote también deja frutos en el árbol, con moho en su interior.
    pt: A podridão do cascarão também deixa frutos na árvore, com bolor no interior.
    fr: La pourriture de la gove laisse aussi des fruits sur l’arbre, avec de la moisissure.
  managementAdvice:
    en: No fertiliser corrects this. Stop all boron and test the water. Change or blend the water if it is the source.
    es: Ningún abono lo corrige. Suspende el boro y analiza el agua. Si es la causa, cámbiala o mézclala.
    pt: Nenhum adubo o corrige. Suspenda o boro e analise a água. Se for a causa, mude-a ou misture-a.
    fr: Aucun engrais n’y remédie. Cessez tout apport de bore et analysez l’eau. Si elle est en cause, changez-la ou diluez-la.
