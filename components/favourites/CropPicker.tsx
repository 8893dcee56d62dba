import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createTextSearch } from '@/domain/textSearch';
import { useLocalize } from '@/i18n/useLanguage';
import { useListCropsQuery } from '@/store/api/generated/publicApi';

import type { SearchQuery } from '../common/SearchField';
import { CropTile } from '../crops/CropTile';
import { useSortedCrops } from '../crops/useSortedCrops';

import { PickerList } from './PickerList';

export function CropPicker({ search }: { search: SearchQuery }): ReactElement {
  const localize = useLocalize();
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
      columnCount={3}
      matches={findCrops(search.query)}
      renderItem={(crop, isSelected, onPress) => (
        <View className="grow p-[5px]">
          <CropTile crop={crop} isSelected={isSelected} onPress={onPress} />
        </View>
      )}
    />
  );
}
