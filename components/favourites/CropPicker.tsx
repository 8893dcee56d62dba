import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createTextSearch } from '@/domain/textSearch';
import { useLocalize } from '@/i18n/useLanguage';
import { useListCropsQuery } from '@/store/api/generated/publicApi';

import type { SearchQuery } from '../common/SearchField';
import { useColumnCount } from '../common/useColumnCount';
import { CropTile } from '../crops/CropTile';
import { useSortedCrops } from '../crops/useSortedCrops';

import { PickerList } from './PickerList';

const MIN_TILE_WIDTH = 100;
const MAX_COLUMN_COUNT = 3;

export function CropPicker({ search }: { search: SearchQuery }): ReactElement {
  const localize = useLocalize();
  const columnCount = Math.min(useColumnCount(MIN_TILE_WIDTH, 2), MAX_COLUMN_COUNT);
  const crops = useSortedCrops();
  const findCrops = useMemo(
    () => createTextSearch(crops, ({ name }) => localize(name)),
    [crops, localize],
  );
  return (
    <PickerList
      kind="crop"
      query={useListCropsQuery()}
      search={search}
      columnCount={columnCount}
      matches={findCrops(search.query)}
      renderItem={(crop, isSelected, onPress) => (
        <View className="grow p-[5px]">
          <CropTile crop={crop} isSelected={isSelected} onPress={onPress} />
        </View>
      )}
    />
  );
}
