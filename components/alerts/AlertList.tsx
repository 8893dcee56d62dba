import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListAlertPagesInfiniteQuery } from '@/store/alerts/alertsApi';
import { selectAlerts } from '@/store/alerts/selectors';
import { useAppSelector } from '@/store/hooks';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { ScrollBody } from '../common/ScrollBody';
import { NewsRow } from '../news/NewsRow';
import { PagedList } from '../news/PagedList';
import { NotificationNotice } from '../notifications/NotificationNotice';

import { AlertSummary } from './AlertSummary';

export function AlertList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListAlertPagesInfiniteQuery();
  const alerts = useAppSelector(selectAlerts);

  const unreadMark = (
    <View
      role="img"
      aria-label={t('alerts.unread')}
      className="h-2.5 w-2.5 rounded-full bg-primary"
    />
  );

  return (
    <QueryView query={query} skeleton={{ rowHeight: 88 }}>
      {() =>
        alerts.length > 0 ? (
          <PagedList
            query={query}
            data={alerts}
            keyExtractor={({ newsItem }) => newsItem.id}
            ListHeaderComponent={
              <View className="gap-2 pb-1">
                <NotificationNotice />
                <AlertSummary />
              </View>
            }
            renderItem={({ item: { newsItem, isRead } }) => (
              <NewsRow item={newsItem} isMuted={isRead} trailing={!isRead && unreadMark} />
            )}
          />
        ) : (
          <ScrollBody className="pt-2" onRefresh={query.refetch}>
            <View className="px-gutter">
              <NotificationNotice />
            </View>
            <EmptyState
              art="news"
              title={t('alerts.empty.title')}
              message={t('alerts.empty.message')}
            >
              <Button
                label={t('alerts.empty.pickFavourites')}
                icon="star-outline"
                onPress={() => navigation.navigate('Favourites')}
              />
              <Button
                label={t('alerts.empty.readNews')}
                variant="outline"
                onPress={() => navigation.navigate('News', undefined, { pop: true })}
              />
            </EmptyState>
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
