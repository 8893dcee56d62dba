import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Query } from '@/store/api/queries';
import type { FavouriteKind } from '@/store/favourites/favouritesSlice';

import { CatalogueEmptyState } from '../common/CatalogueEmptyState';
import { QueryView } from '../common/QueryView';
import type { SearchQuery } from '../common/SearchField';
import { Text } from '../common/Text';
import { usePullToRefresh } from '../common/usePullToRefresh';

import { useFavourites } from './useFavourites';

/** With each item's own 5 points of padding, this makes the screen's gutter. */
const LIST_PADDING = 15;

interface PickerListProps<Item> {
  kind: FavouriteKind;
  query: Query<Item[]>;
  search: SearchQuery;
  columnCount: number;
  /** The items of `query` that match `search`, in display order. */
  matches: Item[];
  renderItem: (item: Item, isSelected: boolean, onPress: () => void) => ReactElement;
}

export function PickerList<Item extends { id: string }>({
  kind,
  query,
  search,
  columnCount,
  matches,
  renderItem,
}: PickerListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { favouriteIds, toggleFavourite } = useFavourites(kind);
  const pullToRefresh = usePullToRefresh(query.refetch);

  const emptyState = (
    <View style={{ marginHorizontal: -LIST_PADDING }}>
      <CatalogueEmptyState
        kind={`${kind}s`}
        isCatalogueEmpty={query.currentData?.length === 0}
        onRefresh={query.refetch}
        onShowAll={() => search.setText('')}
      />
    </View>
  );

  return (
    <QueryView query={query} skeleton={{ columnCount, rowHeight: columnCount > 1 ? 104 : 72 }}>
      {() => (
        <FlashList
          {...pullToRefresh}
          data={matches}
          extraData={favouriteIds}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: LIST_PADDING }}
          ListHeaderComponent={
            matches.length > 0 ? (
              <Text variant="caption" color="secondary" className="px-2 pb-1.5 pt-1">
                {t('profile.favourites.hint')}
              </Text>
            ) : null
          }
          ListEmptyComponent={emptyState}
          renderItem={({ item }) =>
            renderItem(item, favouriteIds.includes(item.id), () => toggleFavourite(item.id))
          }
        />
      )}
    </QueryView>
  );
}
