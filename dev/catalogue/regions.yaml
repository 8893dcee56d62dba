# Region names. Each id has a polygon in regions.geojson.

- id: es-an
  name:
    en: Andalusia
    es: Andalucía
    pt: Andaluzia
    fr: Andalousie

- id: es-ar
  name:
    en: Aragon
    es: Aragón
    pt: Aragão
    fr: Aragon

- id: es-as
  name:
    en: Asturias
    es: Asturias
    pt: Astúrias
    fr: Asturies

- id: es-cb
  name:
    en: Cantabria
    es: Cantabria
    pt: Cantábria
    fr: Cantabrie

- id: es-ce
  name:
    en: Ceuta
    es: Ceuta
    pt: Ceuta
    fr: Ceuta

- id: es-cl
  name:
    en: Castile and León
    es: Castilla y León
    pt: Castela e Leão
    fr: Castille-et-León

- id: es-cm
  name:
    en: Castilla-La Mancha
    es: Castilla-La Mancha
    pt: Castela-Mancha
    fr: Castille-La Manche

- id: es-cn
  name:
    en: Canary Islands
    es: Canarias
    pt: Canárias
    fr: Îles Canaries

- id: es-ct
  name:
    en: Catalonia
    es: Cataluña
    pt: Catalunha
    fr: Catalogne

- id: es-ex
  name:
    en: Extremadura
    es: Extremadura
    pt: Estremadura espanhola
    fr: Estrémadure

- id: es-ga
  name:
    en: Galicia
    es: Galicia
    pt: Galiza
    fr: Galice

- id: es-ib
  name:
    en: Balearic Islands
    es: Islas Baleares
    pt: Ilhas Baleares
    fr: Îles Baléares

- id: es-mc
  name:
    en: Region of Murcia
    es: Región de Murcia
    pt: Região de Múrcia
    fr: Région de Murcie

- id: es-md
  name:
    en: Community of Madrid
    es: Comunidad de Madrid
    pt: Comunidade de Madrid
    fr: Communauté de Madrid

- id: es-ml
  name:
    en: Melilla
    es: Melilla
    pt: Melilha
    fr: Melilla

- id: es-nc
  name:
    en: Navarre
    es: Navarra
    pt: Navarra
    fr: Navarre

- id: es-pv
  name:
    en: Basque Country
    es: País Vasco
    pt: País Basco
    fr: Pays basque

- id: es-ri
  name:
    en: La Rioja
    es: La Rioja
    pt: La Rioja
    fr: La Rioja

- id: es-vc
  name:
    en: Valencian Community
    es: Comunidad Valenciana
    pt: Comunidade Valenciana
    fr: Communauté valencienne

- id: fr-ara
  name:
    en: Auvergne-Rhône-Alpes
    es: Auvernia-Ródano-Alpes
    pt: Auvérnia-Ródano-Alpes
    fr: Auvergne-Rhône-Alpes

- id: fr-bfc
  name:
    en: Burgundy-Franche-Comté
    es: Borgoña-Franco Condado
    pt: Borgonha-Franco-Condado
    fr: Bourgogne-Franche-Comté

- id: fr-bre
  name:
    en: Brittany
    es: Bretaña
    pt: Bretanha
    fr: Bretagne

- id: fr-cor
  name:
    en: Corsica
    es: Córcega
    pt: Córsega
    fr: Corse

- id: fr-cvl
  name:
    en: Centre-Val de Loire
    es: Centro-Valle del Loira
    pt: Centro-Vale do Loire
    fr: Centre-Val de Loire

- id: fr-ges
  name:
    en: Grand Est
    es: Gran Este
    pt: Grande Leste
    fr: Grand Est

- id: fr-hdf
  name:
    en: Hauts-de-France
    es: Alta Francia
    pt: Altos de França
    fr: Hauts-de-France

- id: fr-idf
  name:
    en: Île-de-France
    es: Isla de Francia
    pt: Ilha de França
    fr: Île-de-France

- id: fr-naq
  name:
    en: Nouvelle-Aquitaine
    es: Nueva Aquitania
    pt: Nova Aquitânia
    fr: Nouvelle-Aquitaine

- id: fr-nor
  name:
    en: Normandy
    es: Normandía
    pt: Normandia
    fr: Normandie

- id: fr-occ
  name:
    en: Occitania
    es: Occitania
    pt: Occitânia
    fr: Occitanie

- id: fr-pac
  name:
    en: Provence-Alpes-Côte d’Azur
    es: Provenza-Alpes-Costa Azul
    pt: Provença-Alpes-Costa Azul
    fr: Provence-Alpes-Côte d’Azur

- id: fr-pdl
  name:
    en: Pays de la Loire
    es: Países del Loira
    pt: País do Loire
    fr: Pays de la Loire

- id: pt-acores
  name:
    en: Azores
    es: Azores
    pt: Açores
    fr: Açores

- id: pt-alentejo
  name:
    en: Alentejo
    es: Alentejo
    pt: Alentejo
    fr: Alentejo

- id: pt-algarve
  name:
    en: Algarve
    es: Algarve
    pt: Algarve
    fr: Algarve

- id: pt-centro
  name:
    en: Centro
    es: Centro de Portugal
    pt: Centro
    fr: Centre du Portugal

- id: pt-lisboa
  name:
    en: Lisbon and Tagus Valley
    es: Lisboa y Valle del Tajo
    pt: Lisboa e Vale do Tejo
    fr: Lisbonne et Vallée du Tage

- id: pt-madeira
  name:
    en: Madeira
    es: Madeira
    pt: Madeira
    fr: Madère

- id: pt-norte
  name:
    en: Norte
    es: Norte de Portugal
    pt: Norte
    fr: Nord du Portugal
