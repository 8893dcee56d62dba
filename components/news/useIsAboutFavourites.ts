import { isAboutFavourites } from '@/domain/news';
import type { NewsItemResponse } from '@/store/api/generated/publicApi';
import { selectFavouriteCropIds, selectFavouriteProductIds } from '@/store/favourites/selectors';
import { useAppSelector } from '@/store/hooks';

export function useIsAboutFavourites(item: NewsItemResponse): boolean {
  const cropIds = useAppSelector(selectFavouriteCropIds);
  const productIds = useAppSelector(selectFavouriteProductIds);
  return isAboutFavourites(item, { cropIds, productIds });
}
