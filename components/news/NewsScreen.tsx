import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { useListNewsPagesInfiniteQuery } from '@/store/news/newsApi';
import { selectNewsItems } from '@/store/news/selectors';

import { AlertsButton } from '../alerts/AlertsButton';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

import { NewsCard } from './NewsCard';
import { NewsFeedRow } from './NewsFeedRow';
import { PagedList } from './PagedList';

export function NewsScreen({ navigation }: ScreenProps<'News'>): ReactElement {
  const { t } = useTranslation();
  const query = useListNewsPagesInfiniteQuery();
  const [featuredItem, ...otherItems] = useAppSelector(selectNewsItems);

  return (
    <Screen>
      <ScreenHeader title={t('news.title')} action={<AlertsButton />} />
      <QueryView query={query} skeleton={{ rowCount: 6, rowHeight: 92 }}>
        {() =>
          featuredItem ? (
            <PagedList
              query={query}
              data={otherItems}
              keyExtractor={(item) => item.id}
              ListHeaderComponent={<NewsCard item={featuredItem} isFeatured />}
              renderItem={({ item }) => <NewsFeedRow item={item} />}
            />
          ) : (
            <ScrollBody className="" onRefresh={query.refetch}>
              <EmptyState
                art="news"
                title={t('news.empty.title')}
                message={t('news.empty.message')}
              >
                <Button
                  label={t('news.empty.action')}
                  onPress={() => navigation.popTo('Main', { screen: 'Crops' })}
                />
              </EmptyState>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
