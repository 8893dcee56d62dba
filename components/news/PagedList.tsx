import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors, sizes } from '@/theme';

import { Button } from '../common/Button';
import { useBottomPadding } from '../common/useBottomPadding';
import { usePullToRefresh } from '../common/usePullToRefresh';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

type PagedListProps<Item> = { query: PagedQuery } & Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent'
>;

/** Loads the next page near the end. The button covers a failure, and an end reached mid-refetch. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const loadNextPage = (): void => void query.fetchNextPage();

  const footer = (
    <View className="py-3">
      {query.isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      ) : (
        <Button label={t('news.loadMore')} variant="outline" isCompact onPress={loadNextPage} />
      )}
    </View>
  );

  return (
    <FlashList
      {...listProps}
      {...pullToRefresh}
      // New items are inserted at the top, where a reader who is there should see them.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.hasNextPage && !query.isError ? loadNextPage : undefined}
      onEndReachedThreshold={0.5}
      ListFooterComponent={query.hasNextPage ? footer : null}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingTop: 8, paddingBottom }}
    />
  );
}
