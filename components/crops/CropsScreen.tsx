import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListCropsQuery } from '@/store/api/generated/publicApi';
import { sizes } from '@/theme';

import { CatalogueEmptyState } from '../common/CatalogueEmptyState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/ScreenHeader';
import { SearchField, useSearchQuery } from '../common/SearchField';
import { useBottomPadding } from '../common/useBottomPadding';
import { usePullToRefresh } from '../common/usePullToRefresh';

import { CropTile } from './CropTile';
import { useCropColumnCount } from './useCropColumnCount';
import { useCropSearch } from './useCropSearch';

const TILE_MARGIN = 5;

export function CropsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListCropsQuery();
  const search = useSearchQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomPadding();
  const columnCount = useCropColumnCount();

  const matches = useCropSearch(search.query);

  return (
    <Screen hasGrid>
      <TabHeader title={t('crops.title')} />
      <View className="px-gutter pb-2">
        <SearchField label={t('crops.search')} search={search} />
      </View>
      <QueryView query={query} skeleton={{ columnCount, rowCount: 4, rowHeight: 104 }}>
        {(crops) => (
          <FlashList
            {...pullToRefresh}
            data={matches}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: sizes.gutter - TILE_MARGIN, paddingBottom }}
            renderItem={({ item }) => (
              <View className="grow" style={{ padding: TILE_MARGIN }}>
                <CropTile
                  crop={item}
                  onPress={() => navigation.navigate('CropDetail', { cropId: item.id })}
                />
              </View>
            )}
            ListEmptyComponent={
              <CatalogueEmptyState
                kind="crops"
                isCatalogueEmpty={crops.length === 0}
                onRefresh={query.refetch}
                onShowAll={() => search.setText('')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
