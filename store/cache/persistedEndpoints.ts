/** Query endpoints whose responses are kept between launches. */
export const PERSISTED_ENDPOINTS = new Set([
  'getWeather',
  'listAnalysisTypes',
  'listConversationPages',
  'listCrops',
  'listDisorders',
  'listDocuments',
  'listLibraryItems',
  'listNutrients',
  'listProducts',
  'listRecommendations',
  'listRegions',
]);
