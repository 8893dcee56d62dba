# Possible causes, not a diagnosis. Model-labelled demonstration data.

- id: rice-n-deficiency
  kind: deficiency
  nutrient: N
  organs: [old_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-21
  similarDisorderIds:
    - rice-s-deficiency
    - rice-p-deficiency
  description:
    en: Old leaves yellow evenly from the tip. Plants make few tillers.
    es: Las hojas viejas amarillean por igual desde la punta. Hay pocos hijuelos.
    pt: As folhas velhas amarelecem por igual a partir da ponta. Há poucos filhos.
    fr: Les vieilles feuilles jaunissent uniformément depuis la pointe. Le tallage est faible.
  favouringConditions:
    en: Repeated draining and reflooding.
    es: Secas y reinundaciones repetidas.
    pt: Drenagens e alagamentos repetidos.
    fr: Assecs et remises en eau répétés.
  diagnosticCheck:
    en: The oldest leaves are the palest. Sulphur starts on the newest.
    es: Las hojas más viejas son las más pálidas. El azufre empieza en las más nuevas.
    pt: As folhas mais velhas são as mais pálidas. O enxofre começa nas mais novas.
    fr: Les plus vieilles feuilles sont les plus pâles. Le soufre débute sur les plus jeunes.
  managementAdvice:
    en: Use urea or ammonium sulphate. Nitrate is lost from flooded soil.
    es: Usa urea o sulfato amónico. El nitrato se pierde en suelo inundado.
    pt: Use ureia ou sulfato de amónio. O nitrato perde-se em solo alagado.
    fr: Utilisez de l’urée ou du sulfate d’ammonium. Le nitrate se perd en sol inondé.

- id: rice-p-deficiency
  kind: deficiency
  nutrient: P
  organs: [old_leaf]
  symptoms: [deformation, reddening]
  correctiveProductId: terra-18-46
  similarDisorderIds:
    - rice-n-deficiency
  description:
    en: Plants are stunted. Leaves are very erect, narrow and dark, sometimes purple.
    es: Las plantas quedan enanas. Las hojas son muy erectas, estrechas y oscuras, a veces moradas.
    pt: As plantas ficam raquíticas. As folhas são muito eretas, estreitas e escuras, por vezes roxas.
    fr: Les plantes sont chétives. Les feuilles sont très dressées, étroites et sombres, parfois violacées.
  favouringConditions:
    en: Acid soil.
    es: Suelo ácido.
    pt: Solo ácido.
    fr: Sol acide.
  diagnosticCheck:
    en: The plant is small but dark green. With nitrogen it is small and pale.
    es: La planta es pequeña pero verde oscuro. Con nitrógeno es pequeña y pálida.
    pt: A planta é pequena mas verde-escura. No azoto é pequena e pálida.
    fr: La plante est petite mais vert foncé. Avec l’azote, elle est petite et pâle.
  diseaseWarning:
    en: Cold water also stunts the crop, mostly near the inlet.
    es: El agua fría también frena el cultivo, sobre todo junto a la entrada.
    pt: A água fria também atrasa a cultura, sobretudo junto à entrada.
    fr: L’eau froide freine aussi la culture, surtout près de l’arrivée d’eau.
  managementAdvice:
    en: Work phosphate into the soil before flooding.
    es: Incorpora el fósforo al suelo antes de inundar.
    pt: Incorpore o fósforo no solo antes do alagamento.
    fr: Enfouissez le phosphore avant la mise en eau.

- id: rice-k-deficiency
  kind: deficiency
  nutrient: K
  organs: [old_leaf]
  symptoms: [yellowing, necrosis, spots]
  correctiveProductId: terra-kali-60
  similarDisorderIds:
    - rice-fe-toxicity
    - rice-zn-deficiency
    - rice-salinity-toxicity
  description:
    en: The tip and edges of old leaves turn yellow-brown, with rust-coloured specks.
    es: La punta y los bordes de las hojas viejas se vuelven pardo amarillentos, con motas de color óxido.
    pt: A ponta e as margens das folhas velhas ficam castanho-amareladas, com pintas cor de ferrugem.
    fr: La pointe et les bords des vieilles feuilles deviennent brun-jaune, avec des mouchetures rouille.
  favouringConditions:
    en: Removing the straw year after year.
    es: Retirar la paja año tras año.
    pt: Retirar a palha ano após ano.
    fr: Exportation des pailles chaque année.
  diagnosticCheck:
    en: The damage follows the edges. Iron excess bronzes the full width of the leaf.
    es: El daño sigue los bordes. El exceso de hierro broncea todo el ancho de la hoja.
    pt: O dano segue as margens. O excesso de ferro bronzeia toda a largura da folha.
    fr: Les dégâts suivent les bords. L’excès de fer bronze toute la largeur du limbe.
  diseaseWarning:
    en: Brown spot makes oval lesions. Bacterial blight dries the edges in wavy stripes. If you suspect bacterial blight, contact the plant-health service.
    es: La helmintosporiosis forma lesiones ovales. El tizón bacteriano seca los bordes en franjas onduladas. Si sospechas de tizón bacteriano, avisa al servicio de sanidad vegetal.
    pt: A helmintosporiose forma lesões ovais. A bacteriose seca as margens em faixas onduladas. Se suspeitar de bacteriose, contacte os serviços fitossanitários.
    fr: L’helminthosporiose forme des taches ovales. La bactériose dessèche les bords en bandes ondulées. En cas de suspicion de bactériose, contactez le service de la protection des végétaux.

- id: rice-zn-deficiency
  kind: deficiency
  nutrient: Zn
  organs: [young_leaf, old_leaf]
  symptoms: [spots, yellowing]
  correctiveProductId: folia-zinc
  similarDisorderIds:
    - rice-fe-toxicity
    - rice-k-deficiency
  description:
    en: The midrib is bleached at the base of new leaves. Older leaves have dusty brown blotches.
    es: El nervio central se blanquea en la base de las hojas nuevas. Las viejas tienen manchas pardas polvorientas.
    pt: A nervura central branqueia na base das folhas novas. As velhas têm manchas castanhas de aspeto poeirento.
    fr: La nervure centrale blanchit à la base des jeunes feuilles. Les plus âgées portent des taches brunes poudreuses.
  favouringConditions:
    en: High pH and recently levelled land.
    es: pH alto y terreno recién nivelado.
    pt: pH alto e terreno nivelado há pouco.
    fr: pH élevé et parcelle récemment nivelée.
  diagnosticCheck:
    en: Look for the white midrib base, 2–4 weeks after flooding. Iron excess starts at the tip.
    es: Busca la base blanca del nervio central, 2–4 semanas tras inundar. El exceso de hierro empieza en la punta.
    pt: Procure a base branca da nervura central, 2–4 semanas após alagar. O excesso de ferro começa na ponta.
    fr: Cherchez la base blanche de la nervure centrale, 2–4 semaines après la mise en eau. L’excès de fer débute à la pointe.
  diseaseWarning:
    en: Brown spot makes oval lesions, and blast makes diamond-shaped ones.
    es: La helmintosporiosis forma lesiones ovales y la piricularia, romboidales.
    pt: A helmintosporiose forma lesões ovais e a piriculariose, em losango.
    fr: L’helminthosporiose forme des taches ovales, la pyriculariose des taches en losange.
  managementAdvice:
    en: Drain the field for a few days as well as applying zinc.
    es: Además de aportar zinc, seca la parcela unos días.
    pt: Além de aplicar zinco, drene o canteiro durante uns dias.
    fr: En plus de l’apport de zinc, pratiquez un assec de quelques jours.

- id: rice-s-deficiency
  kind: deficiency
  nutrient: S
  organs: [young_leaf]
  symptoms: [yellowing]
  correctiveProductId: nitro-21
  similarDisorderIds:
    - rice-n-deficiency
  description:
    en: New leaves are evenly pale while the old ones stay greener.
    es: Las hojas nuevas palidecen por igual y las viejas siguen más verdes.
    pt: As folhas novas empalidecem por igual e as velhas ficam mais verdes.
    fr: Les jeunes feuilles pâlissent uniformément, les vieilles restant plus vertes.
  favouringConditions:
    en: Years of fertilising with urea alone.
    es: Años de abonado solo con urea.
    pt: Anos de adubação só com ureia.
    fr: Des années de fertilisation à l’urée seule.
  diagnosticCheck:
    en: The newest leaves are the palest. Nitrogen starts on the oldest.
    es: Las hojas más nuevas son las más pálidas. El nitrógeno empieza en las más viejas.
    pt: As folhas mais novas são as mais pálidas. O azoto começa nas mais velhas.
    fr: Les plus jeunes feuilles sont les plus pâles. L’azote débute sur les plus vieilles.

- id: rice-fe-toxicity
  kind: toxicity
  nutrient: Fe
  organs: [old_leaf, root]
  symptoms: [spots, necrosis]
  similarDisorderIds:
    - rice-zn-deficiency
    - rice-k-deficiency
  description:
    en: Pinpoint brown dots spread from the tip and merge into bronze. The roots are dark.
    es: Puntos pardos diminutos avanzan desde la punta y se unen en un bronceado. Las raíces son oscuras.
    pt: Pontos castanhos minúsculos avançam da ponta e fundem-se num bronzeado. As raízes são escuras.
    fr: De minuscules points bruns partent de la pointe et se fondent en bronzage. Les racines sont sombres.
  favouringConditions:
    en: Acid soil under permanent flood.
    es: Suelo ácido con inundación permanente.
    pt: Solo ácido em alagamento permanente.
    fr: Sol acide en submersion permanente.
  diagnosticCheck:
    en: Pull up a plant and look for dark, coated roots. Zinc bleaches the midrib of new leaves.
    es: Arranca una planta y busca raíces oscuras con costra. El zinc blanquea el nervio central de las hojas nuevas.
    pt: Arranque uma planta e procure raízes escuras com crosta. O zinco branqueia a nervura central das folhas novas.
    fr: 'Arrachez un pied : les racines sont sombres et gainées. Le zinc blanchit la nervure centrale des jeunes feuilles.'
  diseaseWarning:
    en: Brown spot makes larger, oval lesions.
    es: La helmintosporiosis forma lesiones ovales más grandes.
    pt: A helmintosporiose forma lesões ovais maiores.
    fr: L’helminthosporiose forme des taches ovales plus grandes.
  managementAdvice:
    en: No fertiliser corrects this. Drain the field for 7–10 days at tillering to air the soil.
    es: Ningún abono lo corrige. Seca la parcela 7–10 días en el ahijado para airear el suelo.
    pt: Nenhum adubo o corrige. Drene o canteiro 7–10 dias no afilhamento para arejar o solo.
    fr: Aucun engrais n’y remédie. Pratiquez un assec de 7–10 jours au tallage pour aérer le sol.

- id: rice-salinity-toxicity
  kind: toxicity
  nutrient: salinity
  organs: [old_leaf]
  symptoms: [necrosis, curling]
  similarDisorderIds:
    - rice-k-deficiency
  description:
    en: Leaf tips are white and rolled. The stand is patchy.
    es: Las puntas de las hojas están blancas y enrolladas. Hay calvas en la parcela.
    pt: As pontas das folhas ficam brancas e enroladas. Há falhas no canteiro.
    fr: La pointe des feuilles est blanche et enroulée. Le peuplement est irrégulier.
  favouringConditions:
    en: Brackish water from an estuary.
    es: Agua salobre de estuario.
    pt: Água salobra de estuário.
    fr: Eau saumâtre d’estuaire.
  diagnosticCheck:
    en: The tips are white, not rusty as with potassium. Measure the conductivity of the flood water.
    es: Las puntas son blancas, no de color óxido como con potasio. Mide la conductividad del agua.
    pt: As pontas são brancas, não ferruginosas como no potássio. Meça a condutividade da água.
    fr: Les pointes sont blanches, et non rouille comme avec le potassium. Mesurez la conductivité de l’eau.
  diseaseWarning:
    en: Herbicide injury and drought also dry the tips.
    es: Los herbicidas y la sequía también secan las puntas.
    pt: Os herbicidas e a seca também queimam as pontas.
    fr: Herbicides et sécheresse dessèchent aussi les pointes.
  managementAdvice:
    en: No fertiliser corrects this. Flush the field with fresh water and keep it flowing.
    es: Ningún abono lo corrige. Renueva el agua con agua dulce y mantenla en circulación.
    pt: Nenhum adubo o corrige. Renove a água com água doce e mantenha-a a circular.
    fr: Aucun engrais n’y remédie. Renouvelez la lame d’eau à l’eau douce et maintenez la circulation.
