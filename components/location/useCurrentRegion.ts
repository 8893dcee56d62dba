import { useLocalize } from '@/i18n/useLanguage';
import { useListRegionsQuery, type RegionResponse } from '@/store/api/generated/publicApi';
import { useAppSelector } from '@/store/hooks';
import { selectLocation, type SavedLocation } from '@/store/location/locationSlice';

interface CurrentRegion {
  location: SavedLocation | null;
  /** Undefined without a location, until the regions have loaded, and after its deletion. */
  region: RegionResponse | undefined;
  /** Empty whenever `region` is undefined. */
  regionName: string;
  /** The location is set and the regions are known, but it has none of them. */
  isRegionMissing: boolean;
  /** The region is missing, and there is another to pick. */
  needsNewRegion: boolean;
}

export function useCurrentRegion(): CurrentRegion {
  const localize = useLocalize();
  const location = useAppSelector(selectLocation);
  const { currentData: regions } = useListRegionsQuery();
  const region = regions?.find(({ id }) => id === location?.regionId);
  const isRegionMissing = location !== null && regions !== undefined && region === undefined;
  return {
    location,
    region,
    regionName: localize(region?.name),
    isRegionMissing,
    needsNewRegion: isRegionMissing && regions.length > 0,
  };
}
