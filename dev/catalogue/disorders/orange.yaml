# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: orange-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-n-32
  similarDisorderIds:
    - orange-mg-deficiency
  description:
    en: Leaves are evenly pale, with no pattern. The canopy thins.
    es: Las hojas palidecen por igual, sin ningún dibujo. La copa clarea.
    pt: As folhas empalidecem por igual, sem padrão. A copa fica rala.
    fr: Les feuilles pâlissent uniformément, sans motif. La frondaison s’éclaircit.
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
    en: Yellow veins on a green leaf point to Phytophthora or a girdled trunk.
    es: Los nervios amarillos en hoja verde apuntan a Phytophthora o a un tronco anillado.
    pt: Nervuras amarelas em folha verde apontam para Phytophthora ou tronco anelado.
    fr: Des nervures jaunes sur feuille verte évoquent un Phytophthora ou un tronc étranglé.
  managementAdvice:
    en: Split the nitrogen from spring to summer.
    es: Fracciona el nitrógeno entre primavera y verano.
    pt: Fracione o azoto entre a primavera e o verão.
    fr: Fractionnez l’azote du printemps à l’été.

- id: orange-mg-deficiency
  kind: deficiency
  nutrient: Mg
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: folia-magnesium
  similarDisorderIds:
    - orange-n-deficiency
    - orange-mn-deficiency
    - orange-b-toxicity
  description:
    en: The blade turns yellow, except for a green triangle standing on the base.
    es: El limbo amarillea, salvo un triángulo verde apoyado en la base.
    pt: O limbo amarelece, exceto um triângulo verde assente na base.
    fr: Le limbe jaunit, sauf un triangle vert posé sur la base.
  favouringConditions:
    en: High potassium and a heavy crop.
    es: Exceso de potasio y cosecha abundante.
    pt: Excesso de potássio e produção elevada.
    fr: Excès de potassium et forte charge.
  diagnosticCheck:
    en: Only magnesium leaves the green triangle, the same on both sides of the midrib.
    es: Solo el magnesio deja el triángulo verde, igual a ambos lados del nervio central.
    pt: Só o magnésio deixa o triângulo verde, igual dos dois lados da nervura central.
    fr: Seul le magnésium laisse ce triangle vert, identique des deux côtés de la nervure centrale.
  diseaseWarning:
    en: Huanglongbing gives a mottle that differs on each side of the midrib. If you suspect huanglongbing, contact the plant-health service.
    es: El huanglongbing da un moteado distinto a cada lado del nervio central. Si sospechas de huanglongbing, avisa al servicio de sanidad vegetal.
    pt: O huanglongbing dá um mosqueado diferente de cada lado da nervura central. Se suspeitar de huanglongbing, contacte os serviços fitossanitários.
    fr: Le huanglongbing donne une marbrure différente de chaque côté de la nervure centrale. En cas de suspicion de huanglongbing, contactez le service de la protection des végétaux.

- id: orange-fe-deficiency
  kind: deficiency
  nutrient: Fe
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: aqua-iron
  similarDisorderIds:
    - orange-mn-deficiency
    - orange-zn-deficiency
  description:
    en: A hair-thin green net covers a full-size yellow leaf.
    es: Una red verde finísima recorre una hoja amarilla de tamaño normal.
    pt: Uma rede verde muito fina percorre uma folha amarela de tamanho normal.
    fr: Un réseau vert très fin parcourt une feuille jaune de taille normale.
  favouringConditions:
    en: Calcareous soil.
    es: Suelo calizo.
    pt: Solo calcário.
    fr: Sol calcaire.
  diagnosticCheck:
    en: Only the veins themselves are green. Manganese and zinc leave green bands beside them.
    es: Solo los nervios están verdes. El manganeso y el zinc dejan bandas verdes junto a ellos.
    pt: Só as nervuras estão verdes. O manganês e o zinco deixam faixas verdes junto a elas.
    fr: Seules les nervures sont vertes. Le manganèse et le zinc laissent des bandes vertes autour.
  diseaseWarning:
    en: Waterlogged or diseased roots give the same yellowing. Check the drainage.
    es: Las raíces encharcadas o enfermas dan el mismo amarilleo. Revisa el drenaje.
    pt: Raízes encharcadas ou doentes dão o mesmo amarelecimento. Verifique a drenagem.
    fr: Des racines asphyxiées ou malades donnent le même jaunissement. Vérifiez le drainage.

- id: orange-zn-deficiency
  kind: deficiency
  nutrient: Zn
  organs: [young_leaf]
  symptoms: [yellowing, deformation]
  correctiveProductId: folia-zinc
  similarDisorderIds:
    - orange-mn-deficiency
    - orange-fe-deficiency
  description:
    en: New leaves are small, narrow and upright, bright yellow between ragged green bands.
    es: Las hojas nuevas son pequeñas, estrechas y erguidas, de amarillo vivo entre bandas verdes irregulares.
    pt: As folhas novas são pequenas, estreitas e eretas, amarelo-vivo entre faixas verdes irregulares.
    fr: Les jeunes feuilles sont petites, étroites et dressées, jaune vif entre des bandes vertes irrégulières.
  favouringConditions:
    en: High pH or high phosphorus.
    es: pH alto o exceso de fósforo.
    pt: pH alto ou excesso de fósforo.
    fr: pH élevé ou excès de phosphore.
  diagnosticCheck:
    en: The leaves are small. With manganese and iron they reach full size.
    es: Las hojas son pequeñas. Con manganeso y hierro alcanzan su tamaño normal.
    pt: As folhas são pequenas. No manganês e no ferro atingem o tamanho normal.
    fr: Les feuilles sont petites. Avec le manganèse et le fer, leur taille est normale.
  diseaseWarning:
    en: Stubborn disease looks similar. Huanglongbing gives a mottle that differs on each side of the midrib. If you suspect huanglongbing, contact the plant-health service.
    es: El stubborn se parece. El huanglongbing da un moteado distinto a cada lado del nervio central. Si sospechas de huanglongbing, avisa al servicio de sanidad vegetal.
    pt: O stubborn é parecido. O huanglongbing dá um mosqueado diferente de cada lado da nervura central. Se suspeitar de huanglongbing, contacte os serviços fitossanitários.
    fr: Le stubborn y ressemble. Le huanglongbing donne une marbrure différente de chaque côté de la nervure centrale. En cas de suspicion de huanglongbing, contactez le service de la protection des végétaux.
  managementAdvice:
    en: Spray the spring flush when it is two-thirds grown.
    es: Trata la brotación de primavera cuando alcance dos tercios de su tamaño.
    pt: Pulverize a rebentação de primavera quando atingir dois terços do tamanho.
    fr: Traitez la pousse de printemps aux deux tiers de sa taille.

- id: orange-mn-deficiency
  kind: deficiency
  nutrient: Mn
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: folia-manganese
  similarDisorderIds:
    - orange-zn-deficiency
    - orange-fe-deficiency
    - orange-mg-deficiency
  description:
    en: Full-size young leaves are pale green between broad dark bands along the veins.
    es: Las hojas jóvenes, de tamaño normal, son verde pálido entre bandas oscuras anchas junto a los nervios.
    pt: As folhas jovens, de tamanho normal, são verde-pálidas entre faixas escuras largas junto às nervuras.
    fr: Les jeunes feuilles, de taille normale, sont vert pâle entre de larges bandes sombres le long des nervures.
  favouringConditions:
    en: High soil pH.
    es: pH alto del suelo.
    pt: pH do solo elevado.
    fr: pH du sol élevé.
  diagnosticCheck:
    en: The contrast is soft and the size normal. Zinc gives small leaves with bright yellow.
    es: El contraste es suave y el tamaño normal. El zinc da hojas pequeñas de amarillo vivo.
    pt: O contraste é suave e o tamanho normal. O zinco dá folhas pequenas de amarelo-vivo.
    fr: Le contraste est doux et la taille normale. Le zinc donne de petites feuilles jaune vif.

- id: orange-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [fruit, old_leaf]
  symptoms: [yellowing, curling, deformation]
  correctiveProductId: aqua-13-0-46
  similarDisorderIds:
    - orange-cl-toxicity
  description:
    en: Fruit is small and thin-skinned, and splits. Old leaves curl and their tips turn yellow-bronze.
    es: El fruto es pequeño, de piel fina, y se raja. Las hojas viejas se curvan y su ápice se broncea.
    pt: O fruto é pequeno, de casca fina, e racha. As folhas velhas enrolam e a ponta fica bronzeada.
    fr: Les fruits sont petits, à peau fine, et éclatent. Les vieilles feuilles s’enroulent et leur pointe bronze.
  favouringConditions:
    en: Sandy soil.
    es: Suelo arenoso.
    pt: Solo arenoso.
    fr: Sol sableux.
  diagnosticCheck:
    en: Cut a fruit and look for a thin peel. Chloride burns the leaf tip instead.
    es: Corta un fruto y comprueba si la corteza es fina. El cloruro, en cambio, quema el ápice de la hoja.
    pt: Corte um fruto e veja se a casca é fina. O cloreto, pelo contrário, queima a ponta da folha.
    fr: 'Coupez un fruit : l’écorce est mince. Le chlorure, lui, brûle la pointe des feuilles.'
  diseaseWarning:
    en: Drought also gives small fruit that splits after rain.
    es: La sequía también da frutos pequeños que se rajan tras la lluvia.
    pt: A seca também dá frutos pequenos que racham após a chuva.
    fr: La sécheresse donne aussi de petits fruits qui éclatent après la pluie.

- id: orange-cl-toxicity
  kind: toxicity
  nutrient: Cl
  organs: [old_leaf]
  symptoms: [necrosis, yellowing]
  similarDisorderIds:
    - orange-b-toxicity
    - orange-k-deficiency
  description:
    en: Old leaves turn bronze, burn at the tip and fall.
    es: Las hojas viejas se broncean, se queman por el ápice y caen.
    pt: As folhas velhas ficam bronzeadas, queimam na ponta e caem.
    fr: Les vieilles feuilles bronzent, brûlent à la pointe et tombent.
  favouringConditions:
    en: Saline well water.
    es: Agua de pozo salina.
    pt: Água de furo salina.
    fr: Eau de forage saline.
  diagnosticCheck:
    en: The underside is clean. Boron excess leaves gum dots there. Test the water.
    es: El envés está limpio. El exceso de boro deja en él puntos de goma. Analiza el agua.
    pt: A página inferior está limpa. O excesso de boro deixa lá pontos de goma. Analise a água.
    fr: Le dessous est net. L’excès de bore y laisse des points de gomme. Analysez l’eau.
  diseaseWarning:
    en: Dry wind and biuret from urea sprays also damage leaf tips.
    es: El viento seco y el biuret de la urea foliar también dañan los ápices.
    pt: O vento seco e o biureto da ureia foliar também danificam as pontas.
    fr: Le vent sec et le biuret de l’urée foliaire abîment aussi les pointes.
  managementAdvice:
    en: No fertiliser corrects this. Leach the root zone with good water, improve drainage and avoid fertilisers with chloride.
    es: Ningún abono lo corrige. Lava la zona de raíces con agua de calidad, mejora el drenaje y evita los abonos con cloruro.
    pt: Nenhum adubo o corrige. Lave a zona das raízes com água de qualidade, melhore a drenagem e evite adubos com cloreto.
    fr: Aucun engrais n’y remédie. Lessivez la zone racinaire avec une eau de qualité, drainez et évitez les engrais chlorurés.

- id: orange-b-toxicity
  kind: toxicity
  nutrient: B
  organs: [old_leaf]
  symptoms: [yellowing, spots, necrosis]
  similarDisorderIds:
    - orange-cl-toxicity
    - orange-mg-deficiency
  description:
    en: An orange mottle spreads from the tip of old leaves, with gum dots underneath.
    es: Un moteado anaranjado avanza desde el ápice de las hojas viejas, con puntos de goma en el envés.
    pt: Um mosqueado alaranjado avança da ponta das folhas velhas, com pontos de goma na página inferior.
    fr: Une marbrure orangée part de la pointe des vieilles feuilles, avec des points de gomme dessous.
  favouringConditions:
    en: Reclaimed irrigation water.
    es: Riego con agua regenerada.
    pt: Rega com água reutilizada.
    fr: Irrigation avec des eaux usées traitées.
  diagnosticCheck:
    en: Turn the leaf over. Chloride leaves no brown gum dots.
    es: Da la vuelta a la hoja. El cloruro no deja puntos pardos de goma.
    pt: Vire a folha. O cloreto não deixa pontos castanhos de goma.
    fr: Retournez la feuille. Le chlorure ne laisse pas de points de gomme bruns.
  diseaseWarning:
    en: Biuret from urea sprays also yellows leaf tips.
    es: El biuret de la urea foliar también amarillea los ápices.
    pt: O biureto da ureia foliar também amarelece as pontas.
    fr: Le biuret de l’urée foliaire jaunit aussi les pointes.
  managementAdvice:
    en: No fertiliser corrects this. Stop all boron and test the water. Change or blend the water if it is the source.
    es: Ningún abono lo corrige. Suspende el boro y analiza el agua. Si es la causa, cámbiala o mézclala.
    pt: Nenhum adubo o corrige. Suspenda o boro e analise a água. Se for a causa, mude-a ou misture-a.
    fr: Aucun engrais n’y remédie. Cessez tout apport de bore et analysez l’eau. Si elle est en cause, changez-la ou diluez-la.
