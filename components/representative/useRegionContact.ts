import {
  useGetRepresentativeQuery,
  type RegionContactResponse,
} from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';

/** The representative of the user's current region, who is null when none covers it. */
export function useRegionContact(): Query<RegionContactResponse> {
  const regionId = useAppSelector(selectLocation)?.regionId ?? undefined;
  return useGetRepresentativeQuery({ regionId });
}
