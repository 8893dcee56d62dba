import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useListCropsQuery, type CropResponse } from '@/store/api/generated/publicApi';

import type { SearchQuery } from '../common/SearchField';
import { CropTile } from '../crops/CropTile';

import { PickerList } from './PickerList';

export function CropPicker({ search }: { search: SearchQuery }): ReactElement {
  const localize = useLocalize();
  const getText = useCallback((crop: CropResponse) => localize(crop.name), [localize]);
  return (
    <PickerList
      kind="crop"
      query={useListCropsQuery()}
      search={search}
      columnCount={3}
      getText={getText}
      renderItem={(crop, isSelected, onPress) => (
        <View className="grow p-[5px]">
          <CropTile crop={crop} isSelected={isSelected} onPress={onPress} />
        </View>
      )}
    />
  );
}
