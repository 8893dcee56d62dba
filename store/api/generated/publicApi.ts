import { publicApiBase as api } from '../baseApis';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/api/v1/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/api/v1/health/ready` }),
    }),
    registerAccount: build.mutation<RegisterAccountApiResponse, RegisterAccountApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/auth/register`,
        method: 'POST',
        body: queryArg.registerRequest,
      }),
    }),
    createToken: build.mutation<CreateTokenApiResponse, CreateTokenApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/auth/token`,
        method: 'POST',
        body: queryArg.bodyCreateToken,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    confirmPasswordReset: build.mutation<
      ConfirmPasswordResetApiResponse,
      ConfirmPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.confirmPasswordResetRequest,
      }),
    }),
    listRegions: build.query<ListRegionsApiResponse, ListRegionsApiArg>({
      query: () => ({ url: `/api/v1/regions` }),
    }),
    resolveRegion: build.mutation<ResolveRegionApiResponse, ResolveRegionApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/regions/resolve`,
        method: 'POST',
        body: queryArg.resolveRegionRequest,
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/places`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    listNutrients: build.query<ListNutrientsApiResponse, ListNutrientsApiArg>({
      query: () => ({ url: `/api/v1/nutrients` }),
    }),
    listCrops: build.query<ListCropsApiResponse, ListCropsApiArg>({
      query: () => ({ url: `/api/v1/crops` }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: () => ({ url: `/api/v1/products` }),
    }),
    listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
      query: () => ({ url: `/api/v1/documents` }),
    }),
    listAnalysisTypes: build.query<ListAnalysisTypesApiResponse, ListAnalysisTypesApiArg>({
      query: () => ({ url: `/api/v1/analysis-types` }),
    }),
    listDisorders: build.query<ListDisordersApiResponse, ListDisordersApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/disorders`,
        params: {
          cropId: queryArg.cropId,
        },
      }),
    }),
    listRecommendations: build.query<ListRecommendationsApiResponse, ListRecommendationsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/recommendations`,
        params: {
          regionId: queryArg.regionId,
          cropId: queryArg.cropId,
        },
      }),
    }),
    listLibraryItems: build.query<ListLibraryItemsApiResponse, ListLibraryItemsApiArg>({
      query: () => ({ url: `/api/v1/library-items` }),
    }),
    listNews: build.query<ListNewsApiResponse, ListNewsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/news`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getNewsItem: build.query<GetNewsItemApiResponse, GetNewsItemApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/news/${encodeURIComponent(String(queryArg.newsItemId))}`,
      }),
    }),
    getRepresentative: build.query<GetRepresentativeApiResponse, GetRepresentativeApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/representative`,
        params: {
          regionId: queryArg.regionId,
        },
      }),
    }),
    getWeather: build.query<GetWeatherApiResponse, GetWeatherApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/weather`,
        params: {
          cell: queryArg.cell,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as publicApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ HealthResponse;
export type GetReadinessApiArg = void;
export type RegisterAccountApiResponse = /** status 201 Successful Response */ SessionResponse;
export type RegisterAccountApiArg = {
  registerRequest: RegisterRequest;
};
export type CreateTokenApiResponse = /** status 200 Successful Response */ SessionResponse;
export type CreateTokenApiArg = {
  bodyCreateToken: BodyCreateToken;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse = /** status 200 Successful Response */ SessionResponse;
export type ConfirmPasswordResetApiArg = {
  confirmPasswordResetRequest: ConfirmPasswordResetRequest;
};
export type ListRegionsApiResponse = /** status 200 Successful Response */ RegionResponse[];
export type ListRegionsApiArg = void;
export type ResolveRegionApiResponse = /** status 200 Successful Response */ ResolveRegionResponse;
export type ResolveRegionApiArg = {
  resolveRegionRequest: ResolveRegionRequest;
};
export type SearchPlacesApiResponse = /** status 200 Successful Response */ PlaceResponse[];
export type SearchPlacesApiArg = {
  query: string;
};
export type ListNutrientsApiResponse = /** status 200 Successful Response */ NutrientResponse[];
export type ListNutrientsApiArg = void;
export type ListCropsApiResponse = /** status 200 Successful Response */ CropResponse[];
export type ListCropsApiArg = void;
export type ListProductsApiResponse = /** status 200 Successful Response */ ProductResponse[];
export type ListProductsApiArg = void;
export type ListDocumentsApiResponse = /** status 200 Successful Response */ DocumentResponse[];
export type ListDocumentsApiArg = void;
export type ListAnalysisTypesApiResponse =
  /** status 200 Successful Response */ AnalysisTypeResponse[];
export type ListAnalysisTypesApiArg = void;
export type ListDisordersApiResponse = /** status 200 Successful Response */ DisorderResponse[];
export type ListDisordersApiArg = {
  cropId?: string | null;
};
export type ListRecommendationsApiResponse =
  /** status 200 Successful Response */ RecommendationResponse[];
export type ListRecommendationsApiArg = {
  regionId?: string | null;
  cropId?: string | null;
};
export type ListLibraryItemsApiResponse =
  /** status 200 Successful Response */ LibraryItemResponse[];
export type ListLibraryItemsApiArg = void;
export type ListNewsApiResponse = /** status 200 Successful Response */ NewsPageResponse;
export type ListNewsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetNewsItemApiResponse = /** status 200 Successful Response */ NewsItemResponse;
export type GetNewsItemApiArg = {
  newsItemId: string;
};
export type GetRepresentativeApiResponse =
  /** status 200 Successful Response */ RegionContactResponse;
export type GetRepresentativeApiArg = {
  regionId?: string | null;
};
export type GetWeatherApiResponse = /** status 200 Successful Response */ WeatherResponse;
export type GetWeatherApiArg = {
  /** A weatherCellId */
  cell: string;
};
export type HealthResponse = {
  status: 'ok';
};
export type ErrorResponse = {
  code: string;
  message: string;
};
export type Profession = 'grower' | 'technician' | 'distributor';
export type Role = 'user' | 'rep' | 'editor';
export type Language = 'en' | 'es' | 'pt' | 'fr';
export type UserResponse = {
  id: string;
  email: string;
  name: string;
  profession: Profession;
  role: Role;
  language: Language;
  marketingConsent: boolean;
  lat: number | null;
  lon: number | null;
  regionId: string | null;
  placeName: string | null;
  isLocationManual: boolean;
  weatherCellId: string | null;
  favouriteCropIds: string[];
  favouriteProductIds: string[];
  createdAt: string;
};
export type SessionResponse = {
  access_token: string;
  token_type: 'bearer';
  user: UserResponse;
};
export type RegisterRequest = {
  email: string;
  password: string;
  name: string;
  profession: Profession;
  language: Language;
  marketingConsent?: boolean;
};
export type BodyCreateToken = {
  grant_type?: string | null;
  username: string;
  password: string;
  scope?: string;
  client_id?: string | null;
  client_secret?: string | null;
};
export type PasswordResetRequest = {
  email: string;
};
export type ConfirmPasswordResetRequest = {
  email: string;
  code: string;
  newPassword: string;
};
export type LanguageMap = {
  en: string;
  es?: string;
  pt?: string;
  fr?: string;
};
export type RegionResponse = {
  id: string;
  name: LanguageMap;
  lat: number;
  lon: number;
  weatherCellId: string;
};
export type MatchType = 'inside' | 'nearest' | 'none';
export type ResolveRegionResponse = {
  regionId: string | null;
  matchType: MatchType;
  distanceKm: number;
  weatherCellId: string;
  /** The nearest town, when one is close by */
  placeName: string | null;
};
export type ResolveRegionRequest = {
  lat: number;
  lon: number;
};
export type PlaceResponse = {
  regionId: string | null;
  matchType: MatchType;
  distanceKm: number;
  weatherCellId: string;
  name: string;
  lat: number;
  lon: number;
};
export type NutrientResponse = {
  /** The form that compositions and extractions use, such as P2O5 */
  code: string;
  /** The symbol that disorders use, such as P, or `salinity` */
  element: string;
  name: LanguageMap;
  /** Kilograms of `element` in a kilogram of `code` */
  elementFactor: number;
};
export type ExtractionBasis = 'removal' | 'uptake';
export type CropNutrientResponse = {
  nutrient: string;
  role: LanguageMap;
  extractionKgPerT: number | null;
};
export type CropResponse = {
  id: string;
  name: LanguageMap;
  imageUrl: string | null;
  tintColour: string | null;
  extractionBasis: ExtractionBasis | null;
  /** What a tonne of yield consists of */
  yieldName: LanguageMap | null;
  nutrients: CropNutrientResponse[];
};
export type ApplicationMethod = 'soil' | 'foliar' | 'fertigation' | 'seed';
export type ProductNutrientResponse = {
  nutrient: string;
  /** % w/w */
  percent: number;
};
export type LanguageListMap = {
  en: string[];
  es?: string[];
  pt?: string[];
  fr?: string[];
};
export type PhysicalForm = 'solid' | 'liquid';
export type PackUnit = 'kg' | 'L';
export type ProductResponse = {
  id: string;
  name: string;
  line: string;
  applicationMethod: ApplicationMethod;
  composition: ProductNutrientResponse[];
  characteristics: LanguageMap;
  advantages: LanguageListMap;
  cropIds: string[];
  documentIds: string[];
  physicalForm: PhysicalForm | null;
  densityKgPerL: number | null;
  packSize: number | null;
  packUnit: PackUnit | null;
  imageUrl: string | null;
  updatedAt: string;
};
export type DocumentKind =
  | 'composition'
  | 'use'
  | 'spec'
  | 'safety'
  | 'method'
  | 'collection'
  | 'sampleForm'
  | 'membership'
  | 'clientForm';
export type DocumentOwnerType = 'product' | 'analysis';
export type DocumentResponse = {
  id: string;
  title: LanguageMap;
  kind: DocumentKind;
  fileUrl: string;
  sizeKb: number;
  ownerType: DocumentOwnerType;
  ownerId: string;
};
export type AnalysisKind = 'soil' | 'plant' | 'water';
export type AnalysisTypeResponse = {
  id: string;
  kind: AnalysisKind;
  description: LanguageMap;
  documentIds: string[];
};
export type DisorderKind = 'deficiency' | 'toxicity';
export type Organ = 'old_leaf' | 'young_leaf' | 'fruit' | 'root';
export type Symptom = 'yellowing' | 'necrosis' | 'spots' | 'curling' | 'reddening' | 'deformation';
export type DisorderImageResponse = {
  url: string;
  thumbUrl: string | null;
  caption: LanguageMap | null;
  credit: string | null;
};
export type DisorderResponse = {
  id: string;
  cropId: string;
  kind: DisorderKind;
  /** A nutrient's `element` */
  nutrient: string;
  organs: Organ[];
  symptoms: Symptom[];
  images: DisorderImageResponse[];
  description: LanguageMap;
  correctiveProductId: string | null;
  favouringConditions: LanguageMap | null;
  diagnosticCheck: LanguageMap | null;
  diseaseWarning: LanguageMap | null;
  managementAdvice: LanguageMap | null;
  similarDisorderIds: string[];
};
export type IrrigationMode = 'any' | 'rainfed' | 'irrigated';
export type Season = 'autumn' | 'winter' | 'spring' | 'summer';
export type FertilisationType = 'base' | 'topdress' | 'foliar' | 'fertigation';
export type RateUnit = 'kg/ha' | 'L/ha' | 'g/hL';
export type RecommendationRowResponse = {
  id: number;
  order: number;
  season: Season;
  fertType: FertilisationType;
  productId: string;
  /** Product per application */
  rate: number;
  unit: RateUnit;
  note: LanguageMap | null;
  timing: LanguageMap | null;
  startMonth: number | null;
  endMonth: number | null;
  applicationCount: number;
  isConditional: boolean;
  sprayVolumeLPerHa: number | null;
};
export type RecommendationResponse = {
  id: string;
  cropId: string;
  regionId: string;
  irrigationMode: IrrigationMode;
  firstSeason: Season;
  rows: RecommendationRowResponse[];
  updatedAt: string;
};
export type LibraryItemType = 'infographic' | 'testimonial' | 'video' | 'technical' | 'trial';
export type LibraryItemResponse = {
  id: string;
  type: LibraryItemType;
  title: LanguageMap;
  url: string;
  thumbUrl: string | null;
  publishedAt: string;
};
export type NewsItemResponse = {
  id: string;
  title: LanguageMap;
  body: LanguageMap;
  imageUrl: string | null;
  publishedAt: string;
  cropIds: string[];
  productIds: string[];
  isRecommendationAlert: boolean;
  isMarketing: boolean;
};
export type NewsPageResponse = {
  items: NewsItemResponse[];
  nextCursor: string | null;
};
export type RepresentativeResponse = {
  id: string;
  name: string;
  jobTitle: string | null;
  photoUrl: string | null;
};
export type RegionContactResponse = {
  regionId: string | null;
  regionName: LanguageMap | null;
  representative: RepresentativeResponse | null;
};
export type WeatherDaySource = 'observed' | 'forecast';
export type WeatherDayResponse = {
  regionCellId: string;
  date: string;
  tMin: number;
  tMax: number;
  precipMm: number;
  windMs: number;
  /** Mean from 08:00 to 20:00 local time */
  daytimeWindMs: number;
  /** Where the wind comes from, clockwise from north */
  windDirDeg: number;
  cloudCoverPercent: number;
  source: WeatherDaySource;
};
export type WeatherResponse = {
  updatedAt: string;
  /** The IANA time zone in which `days` are dated */
  timezone: string;
  /** 5 past days, today and 6 more, in order. A day with missing hours is absent. */
  days: WeatherDayResponse[];
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useRegisterAccountMutation,
  useCreateTokenMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useListRegionsQuery,
  useResolveRegionMutation,
  useSearchPlacesQuery,
  useListNutrientsQuery,
  useListCropsQuery,
  useListProductsQuery,
  useListDocumentsQuery,
  useListAnalysisTypesQuery,
  useListDisordersQuery,
  useListRecommendationsQuery,
  useListLibraryItemsQuery,
  useListNewsQuery,
  useGetNewsItemQuery,
  useGetRepresentativeQuery,
  useGetWeatherQuery,
} = injectedRtkApi;
