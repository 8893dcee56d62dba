import type { UpdateProfileRequest } from '../api/generated/accountApi';
import { selectFavouriteCropIds, selectFavouriteProductIds } from '../favourites/selectors';
import type { RootState } from '../types';

const hasEntries = (record: object): boolean => Object.keys(record).length > 0;

function selectPendingLocation({ location }: RootState): UpdateProfileRequest {
  if (!location.isPending || !location.current) return {};
  const { lat, lon, regionId, placeName, isManual } = location.current;
  return { lat, lon, regionId, placeName, isLocationManual: isManual };
}

/** The favourites, language and location that the server has not confirmed, or null. */
export function selectPendingChanges(state: RootState): UpdateProfileRequest | null {
  const { favourites, preferences } = state;
  const changes = {
    ...selectPendingLocation(state),
    ...(preferences.isPending && preferences.language && { language: preferences.language }),
    ...(hasEntries(favourites.crop) && { favouriteCropIds: selectFavouriteCropIds(state) }),
    ...(hasEntries(favourites.product) && {
      favouriteProductIds: selectFavouriteProductIds(state),
    }),
  };
  return hasEntries(changes) ? changes : null;
}
