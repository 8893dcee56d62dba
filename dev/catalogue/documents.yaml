# Text that the generated PDFs share. Model-labelled demonstration data.

titles:
  composition: { en: Composition, es: Composición, pt: Composição, fr: Composition }
  use: { en: Use in crops, es: Uso en cultivos, pt: Utilização nas culturas, fr: Usage par culture }
  spec: { en: Specification sheet, es: Ficha técnica, pt: Ficha técnica, fr: Fiche technique }
  safety:
    {
      en: Safety data sheet,
      es: Ficha de datos de seguridad,
      pt: Ficha de dados de segurança,
      fr: Fiche de données de sécurité,
    }
  method:
    {
      en: Analysis methods,
      es: Métodos de análisis,
      pt: Métodos de análise,
      fr: Méthodes d’analyse,
    }
  collection:
    {
      en: Collection standards,
      es: Normas de muestreo,
      pt: Normas de colheita,
      fr: Consignes de prélèvement,
    }
  sampleForm:
    {
      en: Sample registration form,
      es: Ficha de registro de muestras,
      pt: Ficha de registo de amostras,
      fr: Fiche d’échantillon,
    }
  membership:
    {
      en: Membership and operation standards,
      es: Normas de adhesión y funcionamiento,
      pt: Normas de adesão e funcionamento,
      fr: Conditions d’adhésion et de fonctionnement,
    }
  clientForm: { en: Client form, es: Ficha de cliente, pt: Ficha de cliente, fr: Fiche client }

# Steps of "Use in crops", by application method.
directions:
  soil:
    - Calibrate the spreader for this product.
    - Spread in calm weather, ideally before light rain or irrigation.
    - Never spread on frozen, snow-covered or waterlogged ground, and respect local closed periods.
  foliar:
    - Half fill the tank, add the product with the agitator running, then top up.
    - Spray in the cool hours, in light wind, with four to six dry hours to follow.
    - Do not raise the concentration to make up for a low spray volume, because it scorches leaves.
  fertigation:
    - Dilute in the stock tank. Keep calcium apart from phosphates and sulphates.
    - Bring the system up to pressure before injecting.
    - Finish with clean water to rinse the lines.
  seed:
    - Shake the can and dilute with just enough water to coat the seed.
    - Apply 2 to 5 L of product per tonne of seed and mix until the colour is even.
    - Let the seed dry before sowing. Never use treated seed as food or feed.

# Values in braces come from the product.
safetySections:
  - heading: 1. Identification
    text: '{name}, a {physical_form} fertiliser for {method} application by professional users. Supplier: Terrafolia. In an emergency, call 112.'
  - heading: 2. Hazards identification
    text: This sample sheet gives no hazard classification, which does not mean that the product is harmless. Real fertilisers can be corrosive, oxidising or toxic. Read the sheet supplied with the product you use.
  - heading: 3. Composition and information on ingredients
    text: 'Declared nutrients by weight: {composition}.'
  - heading: 4. First-aid measures
    text: 'Eyes: rinse with water for 15 minutes and get medical advice. Skin: remove soiled clothing and wash. Inhalation: move to fresh air. Ingestion: rinse the mouth, do not induce vomiting and call a poison centre.'
  - heading: 5. Firefighting measures
    text: Keep upwind and call the fire service. Heated fertiliser can give off toxic fumes, and nitrates feed a fire. Hold back the run-off.
  - heading: 6. Accidental release measures
    text: Keep the spill out of drains and watercourses. Sweep up solids, or take up liquids with sand, into a labelled container. Do not use sawdust.
  - heading: 7. Handling and storage
    text: Keep the {pack} pack closed, dry and shaded, away from fuel, food, feed and children. Do not eat, drink or smoke while handling it.
  - heading: 8. Exposure controls and personal protection
    text: Wear gloves, goggles and work clothes. Add a mask where there is dust or mist, and keep clean water within reach.
  - heading: 9. Physical and chemical properties
    text: '{characteristics}'
  - heading: 10. Stability and reactivity
    text: Avoid heat, strong acids, strong alkalis and combustible materials. Test any tank mix in a jar first.
  - heading: 11. Toxicological information
    text: Dust and splashes may irritate the eyes, skin and airways. This sample sheet holds no test data.
  - heading: 12. Ecological information
    text: Nitrogen and phosphorus enrich surface water, and metal micronutrients can harm aquatic life. Leave an untreated strip beside watercourses.
  - heading: 13. Disposal considerations
    text: Use leftovers on a crop at the recommended rate. Return empty packs to an agricultural collection scheme.
  - heading: 14. Transport information
    text: This sample sheet assigns no UN number or transport class. Secure the load and protect it from rain.
  - heading: 15. Regulatory information
    text: Real sheets follow Annex II of Regulation (EC) 1907/2006. National rules on nitrate-vulnerable zones and closed periods also apply.
  - heading: 16. Other information
    text: The product name is invented and this text is generic. Do not use it for a risk assessment or in an emergency.
