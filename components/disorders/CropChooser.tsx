import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CropResponse } from '@/store/api/generated/publicApi';
import { selectFavouriteCropIds } from '@/store/favourites/selectors';
import { useAppSelector } from '@/store/hooks';

import { SearchField, useSearchQuery } from '../common/SearchField';
import { Text } from '../common/Text';
import { getColumnWidth } from '../common/useColumnCount';
import { CropTile } from '../crops/CropTile';
import { useCropSearch } from '../crops/useCropSearch';

import { FieldLabel } from './FieldLabel';

interface CropChooserProps {
  selectedCropId?: string;
  columnCount?: number;
  onChoose: (cropId: string) => void;
}

/** A searchable crop grid with the favourites first. It does not scroll. */
export function CropChooser({
  selectedCropId,
  columnCount = 3,
  onChoose,
}: CropChooserProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearchQuery();
  const favouriteIds = useAppSelector(selectFavouriteCropIds);
  const results = useCropSearch(search.query);
  const favourites = results.filter(({ id }) => favouriteIds.includes(id));
  const others = results.filter(({ id }) => !favouriteIds.includes(id));

  const renderGroup = (group: CropResponse[], title?: string): ReactElement | null =>
    group.length === 0 ? null : (
      <View className="gap-1">
        {title ? <FieldLabel text={title} /> : null}
        <View className="-mx-1 flex-row flex-wrap">
          {group.map((crop) => (
            <View key={crop.id} className="p-1" style={{ width: getColumnWidth(columnCount) }}>
              <CropTile
                crop={crop}
                isSelected={crop.id === selectedCropId || undefined}
                onPress={() => onChoose(crop.id)}
              />
            </View>
          ))}
        </View>
      </View>
    );

  return (
    <View className="gap-3">
      <SearchField label={t('crops.search')} search={search} />
      {renderGroup(favourites, t('disorders.crops.favourites'))}
      {renderGroup(others, favourites.length > 0 ? t('disorders.crops.others') : undefined)}
      {results.length === 0 && (
        <Text role="status" color="secondary" className="py-8 text-center">
          {t('disorders.crops.noResults')}
        </Text>
      )}
    </View>
  );
}
