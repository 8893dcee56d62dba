export const API_NAMES = ['publicApi', 'accountApi'] as const;

export type ApiName = (typeof API_NAMES)[number];

/** One response, as it is kept between launches. */
export interface CacheEntry {
  apiName: ApiName;
  cacheKey: string;
  endpointName: string;
  originalArgs: unknown;
  fulfilledTimeStamp: number;
  entityTag?: string;
  data: unknown;
}
