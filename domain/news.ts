import type { NewsItemResponse } from '@/store/api/generated/publicApi';

export function isAboutFavourites(
  item: Pick<NewsItemResponse, 'cropIds' | 'productIds'>,
  favourites: Pick<NewsItemResponse, 'cropIds' | 'productIds'>,
): boolean {
  return (
    item.cropIds.some((id) => favourites.cropIds.includes(id)) ||
    item.productIds.some((id) => favourites.productIds.includes(id))
  );
}
