/** Records with only the required fields set. A test passes the fields that it is about. */
import type * as Api from '@/store/api/generated/publicApi';

const UPDATED_AT = '2027-01-05T10:00:00Z';

export const buildRegion = (fields: Partial<Api.RegionResponse> = {}): Api.RegionResponse => ({
  id: 'pt-alentejo',
  name: { en: 'Alentejo' },
  lat: 38.3,
  lon: -7.9,
  weatherCellId: '383_-79',
  ...fields,
});

export const buildCrop = (fields: Partial<Api.CropResponse> = {}): Api.CropResponse => ({
  id: 'olive',
  name: { en: 'Olive' },
  imageUrl: null,
  tintColour: null,
  extractionBasis: null,
  yieldName: null,
  nutrients: [],
  ...fields,
});

export const buildProduct = (fields: Partial<Api.ProductResponse> = {}): Api.ProductResponse => ({
  id: 'terra-15-15-15',
  name: 'Terra 15-15-15',
  line: 'Terra',
  applicationMethod: 'soil',
  composition: [],
  characteristics: { en: 'Form: granules' },
  advantages: { en: [], es: [], pt: [], fr: [] },
  cropIds: [],
  documentIds: [],
  physicalForm: null,
  densityKgPerL: null,
  packSize: null,
  packUnit: null,
  imageUrl: null,
  updatedAt: UPDATED_AT,
  ...fields,
});

export const buildDocument = (
  fields: Partial<Api.DocumentResponse> = {},
): Api.DocumentResponse => ({
  id: 'folia-magnesium-safety',
  title: { en: 'Safety sheet' },
  kind: 'safety',
  fileUrl: '/files/folia-magnesium-safety.pdf',
  sizeKb: 184,
  ownerType: 'product',
  ownerId: 'folia-magnesium',
  ...fields,
});

export const buildDisorderImage = (name: string): Api.DisorderImageResponse => ({
  url: `/files/${name}.webp`,
  thumbUrl: `/files/${name}.thumb.webp`,
  caption: { en: 'Illustration' },
  credit: null,
});

export const buildDisorder = (
  fields: Partial<Api.DisorderResponse> = {},
): Api.DisorderResponse => ({
  id: 'grapevine-mg-deficiency',
  cropId: 'grapevine',
  kind: 'deficiency',
  nutrient: 'Mg',
  organs: ['old_leaf'],
  symptoms: ['yellowing'],
  images: [],
  description: { en: 'Yellow wedges between the main veins.' },
  correctiveProductId: null,
  favouringConditions: null,
  diagnosticCheck: null,
  diseaseWarning: null,
  managementAdvice: null,
  similarDisorderIds: [],
  ...fields,
});

export const buildRecommendationRow = (
  fields: Partial<Api.RecommendationRowResponse> = {},
): Api.RecommendationRowResponse => ({
  id: 1,
  order: 1,
  season: 'winter',
  fertType: 'base',
  productId: 'terra-15-15-15',
  rate: 250,
  unit: 'kg/ha',
  note: null,
  timing: null,
  startMonth: null,
  endMonth: null,
  applicationCount: 1,
  isConditional: false,
  sprayVolumeLPerHa: null,
  ...fields,
});

export const buildRecommendation = (
  fields: Partial<Api.RecommendationResponse> = {},
): Api.RecommendationResponse => ({
  id: 'olive-pt-alentejo',
  cropId: 'olive',
  regionId: 'pt-alentejo',
  irrigationMode: 'any',
  firstSeason: 'autumn',
  rows: [buildRecommendationRow()],
  updatedAt: UPDATED_AT,
  ...fields,
});
