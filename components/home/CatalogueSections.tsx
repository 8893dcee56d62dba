import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CropResponse, ProductResponse } from '@/store/api/generated/publicApi';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useFavourites } from '../favourites/useFavourites';

import { AddFavouritesRow } from './AddFavouritesRow';
import { FavouriteCropCard } from './FavouriteCropCard';
import { FavouriteProductCard } from './FavouriteProductCard';
import { FavouriteStrip } from './FavouriteStrip';
import { IdentifierCard } from './IdentifierCard';
import { PickFavouritesCard } from './PickFavouritesCard';

interface CatalogueSectionsProps {
  crops: CropResponse[];
  products: ProductResponse[];
  onRefresh: () => unknown;
}

function findByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
}

/** The user's favourites around the identifier's card. Nothing here links to an empty list. */
export function CatalogueSections({
  crops,
  products,
  onRefresh,
}: CatalogueSectionsProps): ReactElement {
  const { t } = useTranslation();
  const favouriteCrops = findByIds(crops, useFavourites('crop').favouriteIds);
  const favouriteProducts = findByIds(products, useFavourites('product').favouriteIds);

  if (crops.length + products.length === 0) {
    return (
      <EmptyState art="crops" title={t('home.empty.title')} message={t('home.empty.message')}>
        <Button label={t('crops.empty.action')} icon="refresh" onPress={() => onRefresh()} />
      </EmptyState>
    );
  }

  const identifierCard = crops.length > 0 && <IdentifierCard />;
  if (favouriteCrops.length + favouriteProducts.length === 0) {
    return (
      <>
        <PickFavouritesCard />
        {identifierCard}
      </>
    );
  }

  return (
    <>
      {favouriteCrops.length > 0 ? (
        <FavouriteStrip kind="crop">
          {favouriteCrops.map((crop) => (
            <FavouriteCropCard key={crop.id} crop={crop} />
          ))}
        </FavouriteStrip>
      ) : (
        crops.length > 0 && <AddFavouritesRow kind="crop" />
      )}
      {identifierCard}
      {favouriteProducts.length > 0 ? (
        <FavouriteStrip kind="product">
          {favouriteProducts.map((product) => (
            <FavouriteProductCard key={product.id} product={product} />
          ))}
        </FavouriteStrip>
      ) : (
        products.length > 0 && <AddFavouritesRow kind="product" />
      )}
    </>
  );
}
