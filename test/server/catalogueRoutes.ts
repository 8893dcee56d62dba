import type { AnalysisTypeResponse } from '@/store/api/generated/publicApi';

import {
  buildCrop,
  buildDisorder,
  buildDisorderImage,
  buildDocument,
  buildProduct,
  buildRecommendation,
  buildRecommendationRow,
  buildRegion,
} from '../factories/catalogue';

import type { FakeServer } from './FakeServer';

/** Serves a small catalogue, which a test may edit through the returned object. */
export function addCatalogueRoutes(server: FakeServer) {
  const catalogue = {
    regions: [
      buildRegion(),
      buildRegion({ id: 'pt-madeira', name: { en: 'Madeira' }, lat: 32.7, lon: -17, weatherCellId: '327_-170' }),
    ],
    nutrients: [
      { code: 'N', element: 'N', name: { en: 'Nitrogen' }, elementFactor: 1 },
      { code: 'P2O5', element: 'P', name: { en: 'Phosphorus' }, elementFactor: 0.4364 },
      { code: 'K2O', element: 'K', name: { en: 'Potassium' }, elementFactor: 0.8302 },
      { code: 'MgO', element: 'Mg', name: { en: 'Magnesium' }, elementFactor: 0.603 },
      { code: 'Fe', element: 'Fe', name: { en: 'Iron' }, elementFactor: 1 },
    ],
    crops: [
      buildCrop({ imageUrl: '/files/olive.webp' }),
      buildCrop({ id: 'grapevine', name: { en: 'Grapevine', es: 'Viña' }, imageUrl: '/files/grapevine.webp' }),
    ],
    products: [
      buildProduct({
        composition: ['N', 'P2O5', 'K2O'].map((nutrient) => ({ nutrient, percent: 15 })),
        cropIds: ['olive'],
        physicalForm: 'solid',
        packSize: 25,
        packUnit: 'kg',
      }),
      buildProduct({
        id: 'folia-magnesium',
        name: 'Folia Magnesium',
        line: 'Folia',
        applicationMethod: 'foliar',
        composition: [{ nutrient: 'MgO', percent: 16 }],
        characteristics: { en: 'Form: soluble crystals' },
        documentIds: ['folia-magnesium-safety'],
      }),
    ],
    documents: [buildDocument()],
    disorders: [
      buildDisorder({ images: [buildDisorderImage('grapevine-mg')], correctiveProductId: 'folia-magnesium' }),
      buildDisorder({
        id: 'grapevine-k-deficiency',
        nutrient: 'K',
        symptoms: ['necrosis', 'curling'],
        description: { en: 'A dry brown rim.' },
        images: [buildDisorderImage('grapevine-k')],
      }),
      buildDisorder({
        id: 'grapevine-fe-deficiency',
        nutrient: 'Fe',
        organs: ['young_leaf'],
        description: { en: 'A fine green net on a yellow blade.' },
        images: [buildDisorderImage('grapevine-fe')],
      }),
    ],
    recommendations: [
      buildRecommendation({
        rows: [
          buildRecommendationRow({
            id: 2,
            season: 'spring',
            fertType: 'foliar',
            productId: 'folia-magnesium',
            rate: 2000,
            unit: 'g/hL',
            sprayVolumeLPerHa: 400,
          }),
          buildRecommendationRow(),
        ],
      }),
    ],
    analysisTypes: [] as AnalysisTypeResponse[],
  };

  server.addRoute('GET /regions', () => catalogue.regions);
  server.addRoute('GET /nutrients', () => catalogue.nutrients);
  server.addRoute('GET /crops', () => catalogue.crops);
  server.addRoute('GET /products', () => catalogue.products);
  server.addRoute('GET /documents', () => catalogue.documents);
  server.addRoute('GET /analysis-types', () => catalogue.analysisTypes);
  server.addRoute('GET /disorders', ({ params }) =>
    catalogue.disorders.filter(({ cropId }) => cropId === params.cropId),
  );
  server.addRoute('GET /recommendations', ({ params }) =>
    catalogue.recommendations.filter(({ regionId }) => regionId === params.regionId),
  );
  return catalogue;
}
