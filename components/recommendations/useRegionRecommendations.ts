import { skipToken } from '@reduxjs/toolkit/query';

import {
  useListRecommendationsQuery,
  type RecommendationResponse,
} from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';

const NO_REGION_QUERY: Query<RecommendationResponse[]> = {
  currentData: [],
  isFetching: false,
  refetch: () => undefined,
};

/** Every recommendation of the user's region, and an empty list without a region. */
export function useRegionRecommendations(): Query<RecommendationResponse[]> {
  const regionId = useAppSelector(selectLocation)?.regionId;
  const query = useListRecommendationsQuery(regionId ? { regionId } : skipToken);
  return regionId ? query : NO_REGION_QUERY;
}
