# Laboratory analyses and the content of their PDFs. Model-labelled demonstration data.

- kind: soil
  description:
    en: Measures pH, organic matter and available nutrients, so that you lime and fertilise only as much as the field needs. Repeat every three or four years.
    es: Mide el pH, la materia orgánica y los nutrientes asimilables, para encalar y abonar solo lo que la parcela necesita. Repítelo cada tres o cuatro años.
    pt: Mede o pH, a matéria orgânica e os nutrientes assimiláveis, para corrigir e adubar só o que a parcela exige. Repita a cada três ou quatro anos.
    fr: Mesure le pH, la matière organique et les éléments assimilables, pour chauler et fertiliser au plus juste. À renouveler tous les trois ou quatre ans.
  documents:
    method:
      - heading: Preparation
        text: The sample is dried below 40 °C and passed through a 2 mm sieve. Results refer to this fine earth.
      - heading: Determinations
        table:
          - [Determination, Method, Unit]
          - [pH, 'In water, 1:2.5', pH units]
          - [Conductivity, 'Water extract, 1:5', dS/m]
          - [Organic matter, Dry combustion, '%']
          - [Phosphorus, Olsen or Egnér-Riehm, mg/kg P2O5]
          - ['Potassium, magnesium, calcium', Ammonium acetate, mg/kg]
          - [Active lime, Drouineau, '%']
          - [Boron, Hot water, mg/kg]
          - [Texture, Sedimentation, '% sand, silt and clay']
      - heading: Comparing reports
        text: Olsen and Egnér-Riehm phosphorus are not interchangeable. Compare years only where the report names the same method.
    collection:
      - heading: Annual crops
        steps:
          - Divide the farm into areas with the same soil, slope and history.
          - Walk each area in a zigzag and take 15 to 20 cores, from 0 to 20 cm deep.
          - Mix the cores in a clean plastic bucket and remove stones and residues.
          - Bag about 0.5 kg, label it and fill in the registration form.
      - heading: Orchards and vineyards
        steps:
          - Choose a uniform block of 5 ha or less.
          - Mark 15 trees or 40 vines permanently, and sample beside them each time.
          - Under drip irrigation, send the wetted bulb as a separate sample.
          - Return every four years, in the same season.
      - heading: Where not to sample
        text: Keep away from wet spots, tracks and places where manure, lime or fertiliser was heaped.
    sampleForm:
      - &sender
        heading: Sender
        fields: [Name, Client number, Telephone, Email]
      - heading: Sample
        fields:
          [
            Your reference,
            Date collected,
            Farm and field,
            Area (ha),
            Depth (cm),
            Crop and expected yield,
            Previous crop,
            Last lime or manure,
          ]
      - heading: Analyses requested
        options:
          [
            pH and organic matter,
            'Phosphorus, potassium, magnesium',
            Micronutrients,
            Active lime,
            Conductivity,
            Texture,
          ]
      - &signature
        heading: Confirmation
        fields: [Date, Signature]
    membership: &membership
      - heading: Joining
        steps:
          - Fill in the client form and give it to your representative.
          - We send you a client number, sample bags and labels.
          - Quote that number on every sample registration form.
      - heading: How the service works
        text: Send one form with each sample. If a sample arrives unlabelled, spoiled or too small, we contact you before analysing it.
      - heading: Turnaround
        table:
          - [Analysis, Report within, Sample kept for]
          - [Soil, 10 working days, 3 months]
          - [Plant, 7 working days, 1 month]
          - [Irrigation water, 5 working days, 2 weeks]
      - heading: Your results
        text: Reports go to you and your representative only. They describe the sample as received and do not replace a fertilisation plan required by law.
      - heading: Leaving
        text: Membership has no minimum term. Tell your representative whenever you want to end it.
    clientForm: &clientForm
      - heading: Client
        fields: [Name or company, Tax number, Address, Postcode and town, Telephone, Email]
      - heading: Activity
        options: [Grower, Technician, Distributor, Cooperative]
      - heading: Farm
        fields: [Region, Total area (ha), Main crops, Irrigated area (ha)]
      - heading: Send my reports
        options: [By email, Through my representative]
      - *signature

- kind: plant
  description:
    en: Shows what the crop has actually taken up. Use it to confirm a suspected deficiency or toxicity, and to adjust next season’s rates.
    es: Muestra lo que el cultivo ha absorbido realmente. Sirve para confirmar una carencia o toxicidad y ajustar las dosis de la próxima campaña.
    pt: Mostra o que a cultura absorveu de facto. Serve para confirmar uma carência ou toxicidade e ajustar as doses da próxima campanha.
    fr: Montre ce que la culture a réellement absorbé. Elle confirme une carence ou une toxicité et aide à ajuster les doses de la campagne suivante.
  documents:
    method:
      - heading: Preparation
        text: Leaves are washed, dried at 65 °C and ground. Results refer to dry matter.
      - heading: Determinations
        table:
          - [Determination, Method, Unit]
          - [Nitrogen, Dumas combustion, '%']
          - ['P, K, Ca, Mg, S, Na', Acid digestion and ICP-OES, '%']
          - ['Fe, Mn, Zn, Cu, B', Acid digestion and ICP-OES, mg/kg]
          - [Chloride, Water extract and titration, '%']
      - heading: From elements to oxides
        text: Leaf reports give elements, while fertiliser labels give oxides. Convert before you compare them.
        table:
          - [Element, Oxide, Multiply by]
          - [P, P2O5, '2.291']
          - [K, K2O, '1.205']
          - [Ca, CaO, '1.399']
          - [Mg, MgO, '1.658']
          - [S, SO3, '2.497']
    collection:
      - heading: What to pick, and when
        table:
          - [Crop, Part, Time]
          - [Olive, 150 to 200 fully grown leaves of the year, July]
          - [Grapevine, Petioles opposite the basal bunch, Flowering or veraison]
          - [Maize, Ear leaf, Silking]
          - [Wheat, Top two leaves, Heading]
          - [Potato, Fourth leaf from the top, Tuber set]
          - [Tomato, Youngest full leaf, Flowering]
          - [Orange, Spring leaves from shoots without fruit, September to November]
          - [Apple, Mid-shoot leaves, July]
          - [Almond, Spur leaves; hulls for boron, July]
          - [Rice, Youngest full leaf, Tillering]
      - heading: Collecting
        steps:
          - Skip the border rows. On trees, pick from all four sides.
          - For a diagnosis, bag affected and healthy leaves of the same age separately.
          - Note any recent spray, because it distorts micronutrient results.
          - Use a paper bag and keep it chilled until you send it.
    sampleForm:
      - *sender
      - heading: Sample
        fields:
          [
            Your reference,
            Date collected,
            Farm and field,
            Crop and variety,
            Growth stage,
            Part collected,
            Last spray and its date,
            Symptoms seen,
          ]
      - heading: Purpose
        options:
          [
            Routine check,
            Diagnosis (affected plants),
            Diagnosis (healthy plants),
            Boron in almond hulls,
          ]
      - *signature
    membership: *membership
    clientForm: *clientForm

- kind: water
  description:
    en: Checks irrigation water for salinity, sodium, boron and the risk of blocked drippers, and counts the nitrogen it already supplies.
    es: Evalúa en el agua de riego la salinidad, el sodio, el boro y el riesgo de obturar los goteros, y cuantifica el nitrógeno que ya aporta.
    pt: Avalia na água de rega a salinidade, o sódio, o boro e o risco de entupir os gotejadores, e quantifica o azoto que ela já fornece.
    fr: Évalue dans l’eau d’irrigation la salinité, le sodium, le bore et le risque de colmatage des goutteurs, et chiffre l’azote qu’elle apporte déjà.
  documents:
    method:
      - heading: Determinations
        table:
          - [Determination, Method, Unit]
          - [pH, Potentiometry, pH units]
          - [Conductivity, Conductimetry at 25 °C, dS/m]
          - ['Nitrate, chloride, sulphate', Ion chromatography, mg/L]
          - ['Ca, Mg, K, Na, B', ICP-OES, mg/L]
          - [Bicarbonate, Titration, mg/L]
          - [Sodium adsorption ratio, Calculated, Ratio]
      - heading: Salinity classes
        table:
          - [Conductivity, Restriction on use]
          - [Below 0.7 dS/m, None]
          - [0.7 to 3 dS/m, Slight to moderate]
          - [Above 3 dS/m, Severe]
      - heading: Nitrogen in the water
        text: Multiply nitrate (mg/L) by the water applied (m³/ha) and by 0.2259, then divide by 1,000. At 40 mg/L and 5,000 m³/ha, the water supplies 45 kg N/ha.
    collection:
      - heading: Taking the sample
        steps:
          - Run a well's pump for one to two hours first.
          - Sample upstream of any fertiliser injection.
          - Rinse a clean one-litre plastic bottle three times with the same water.
          - Fill it to the top, close it and label it.
      - heading: Sending it
        steps:
          - Keep the bottle cool and out of the sun.
          - Deliver it within 24 hours, with the registration form.
      - heading: Bottles to avoid
        text: Never reuse a container that held fertiliser, pesticide or detergent.
    sampleForm:
      - *sender
      - heading: Sample
        fields:
          [
            Your reference,
            Date and time collected,
            Farm and field,
            Crop irrigated,
            Irrigation system,
            Water used (m³/ha a year),
          ]
      - heading: Source
        options: [Well or borehole, River or canal, Reservoir, Reclaimed water]
      - *signature
    membership: *membership
    clientForm: *clientForm
