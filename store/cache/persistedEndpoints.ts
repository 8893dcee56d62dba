/** Query endpoints whose responses are kept between launches. */
export const PERSISTED_ENDPOINTS = new Set([
  'getRepresentative',
  'getWeather',
  'listAlertPages',
  'listAnalysisTypes',
  'listConversationPages',
  'listCrops',
  'listDisorders',
  'listDocuments',
  'listLibraryItems',
  'listNewsPages',
  'listNutrients',
  'listProducts',
  'listRecommendations',
  'listRegions',
  'listVisitRequests',
]);
