import { favouriteChanged, type FavouriteKind } from '@/store/favourites/favouritesSlice';
import { selectFavouriteCropIds, selectFavouriteProductIds } from '@/store/favourites/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface Favourites {
  favouriteIds: string[];
  toggleFavourite: (id: string) => void;
}

export function useFavourites(kind: FavouriteKind): Favourites {
  const dispatch = useAppDispatch();
  const favouriteIds = useAppSelector(
    kind === 'crop' ? selectFavouriteCropIds : selectFavouriteProductIds,
  );
  return {
    favouriteIds,
    toggleFavourite: (id) =>
      dispatch(favouriteChanged({ kind, id, isFavourite: !favouriteIds.includes(id) })),
  };
}
