import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { refreshRequested } from '@/store/actions';
import {
  publicApi,
  useListCropsQuery,
  useListProductsQuery,
} from '@/store/api/generated/publicApi';
import { combineQueries } from '@/store/api/queries';
import { useAppDispatch } from '@/store/hooks';

import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { Notice } from '../common/Notice';
import { RetryBanner } from '../common/RetryBanner';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { Skeleton } from '../common/Skeleton';
import { useFavourites } from '../favourites/useFavourites';
import { useCurrentRegion } from '../location/useCurrentRegion';
import { LatestNews } from '../news/LatestNews';
import { InboxCard } from '../representative/InboxCard';
import { WeatherStrip } from '../weather/WeatherStrip';

import { FavouriteCropCard } from './FavouriteCropCard';
import { FavouriteProductCard } from './FavouriteProductCard';
import { FavouriteStrip } from './FavouriteStrip';
import { HomeHeader } from './HomeHeader';
import { IdentifierCard } from './IdentifierCard';
import { PickFavouritesCard } from './PickFavouritesCard';

function findByIds<Item extends { id: string }>(items: Item[] = [], ids: string[]): Item[] {
  return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isRegionMissing } = useCurrentRegion();
  const catalogue = combineQueries({
    crops: useListCropsQuery(),
    products: useListProductsQuery(),
  });
  const crops = findByIds(catalogue.currentData?.crops, useFavourites('crop').favouriteIds);
  const products = findByIds(
    catalogue.currentData?.products,
    useFavourites('product').favouriteIds,
  );
  const hasContent = catalogue.currentData !== undefined;

  function refresh(): unknown {
    dispatch(refreshRequested());
    dispatch(publicApi.util.invalidateTags(['News']));
    return catalogue.refetch();
  }

  return (
    <Screen>
      <HomeHeader />
      <SessionExpiredBanner />
      {catalogue.error !== undefined && (
        <RetryBanner error={catalogue.error} hasContent={hasContent} onRetry={refresh} />
      )}
      <ScrollBody className="gap-2 pt-2" onRefresh={refresh}>
        <View className="gap-3 px-gutter">
          {isRegionMissing && (
            <Notice
              tone="warning"
              icon="location-outline"
              message={t('location.regionMissing')}
              action={{
                label: t('home.changeLocation'),
                onPress: () => navigation.navigate('LocationSetup'),
              }}
            />
          )}
          <InboxCard />
          <WeatherStrip />
        </View>
        {!hasContent && catalogue.isFetching && (
          <Skeleton rowCount={1} columnCount={3} rowHeight={140} />
        )}
        {hasContent && crops.length + products.length === 0 && <PickFavouritesCard />}
        {crops.length > 0 && (
          <FavouriteStrip kind="crop">
            {crops.map((crop) => (
              <FavouriteCropCard key={crop.id} crop={crop} />
            ))}
          </FavouriteStrip>
        )}
        <IdentifierCard />
        {products.length > 0 && (
          <FavouriteStrip kind="product">
            {products.map((product) => (
              <FavouriteProductCard key={product.id} product={product} />
            ))}
          </FavouriteStrip>
        )}
        <LatestNews />
      </ScrollBody>
    </Screen>
  );
}
