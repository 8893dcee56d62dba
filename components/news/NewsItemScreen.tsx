import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { getErrorCode } from '@/store/api/errors';
import { useGetNewsItemQuery } from '@/store/api/generated/publicApi';
import { useAppSelector } from '@/store/hooks';
import { selectListedNewsItem } from '@/store/news/selectors';

import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { WithdrawnState } from '../common/WithdrawnState';

import { NewsArticle } from './NewsArticle';

/** The last two answer a link whose id is not a slug. */
const WITHDRAWN_CODES = ['news_item_not_found', 'not_found', 'invalid_request'];

export function NewsItemScreen({ route }: ScreenProps<'NewsItem'>): ReactElement {
  const { t } = useTranslation();
  const { newsItemId } = route.params;
  const query = useGetNewsItemQuery(
    { newsItemId: encodeURIComponent(newsItemId) },
    { refetchOnMountOrArgChange: true },
  );
  const listedItem = useAppSelector((state) => selectListedNewsItem(state, newsItemId));

  return (
    <Screen>
      <ScreenHeader title={t('news.title')} />
      {WITHDRAWN_CODES.includes(getErrorCode(query.error)) ? (
        <WithdrawnState />
      ) : (
        <QueryView
          query={{ ...query, currentData: query.currentData ?? listedItem }}
          skeleton={{ rowCount: 2, rowHeight: 200 }}
        >
          {(item) => <NewsArticle item={item} onRefresh={query.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
}
