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
import { QueryView } from '../common/QueryView';
import { RetryBanner } from '../common/RetryBanner';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { useIsWide } from '../common/useIsWide';
import { useCurrentRegion } from '../location/useCurrentRegion';
import { LatestNews } from '../news/LatestNews';
import { InboxCard } from '../representative/InboxCard';
import { UnreadReplyNotice } from '../representative/UnreadReplyNotice';
import { WeatherStrip } from '../weather/WeatherStrip';

import { CatalogueSections } from './CatalogueSections';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { needsNewRegion } = useCurrentRegion();
  const isWide = useIsWide();
  const catalogue = combineQueries({
    crops: useListCropsQuery(),
    products: useListProductsQuery(),
  });
  const hasContent = catalogue.currentData !== undefined;

  function refresh(): unknown {
    dispatch(refreshRequested());
    dispatch(publicApi.util.invalidateTags(['News']));
    return catalogue.refetch();
  }

  return (
    <Screen hasGrid>
      <HomeHeader />
      <SessionExpiredBanner />
      {hasContent && catalogue.error !== undefined && (
        <RetryBanner error={catalogue.error} onRetry={refresh} />
      )}
      <ScrollBody className={isWide ? 'flex-row pt-2' : 'gap-2 pt-2'} onRefresh={refresh}>
        <View className={isWide ? 'flex-1 gap-3' : 'gap-2'}>
          <View className="gap-3 px-gutter">
            {needsNewRegion && (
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
            <UnreadReplyNotice />
            <WeatherStrip />
          </View>
          {/* The banner stays above the weather, so a cached catalogue passes no error on. */}
          <QueryView
            query={{
              ...catalogue,
              error: hasContent ? undefined : catalogue.error,
              refetch: refresh,
            }}
            skeleton={{ rowCount: 1, columnCount: 3, rowHeight: 140 }}
          >
            {(content) => <CatalogueSections {...content} onRefresh={refresh} />}
          </QueryView>
        </View>
        <LatestNews />
      </ScrollBody>
    </Screen>
  );
}
