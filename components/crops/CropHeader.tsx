import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CropResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';
import { useCurrentRegion } from '../location/useCurrentRegion';

import { CropImage } from './CropImage';

export function CropHeader({ crop }: { crop: CropResponse }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const { location, regionName } = useCurrentRegion();
  const locationName = regionName || location?.placeName;

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1 items-start pb-1.5 pt-1">
        <Text role="heading" variant="title" className="-mb-2 max-w-full">
          {localize(crop.name)}
        </Text>
        <Pressable
          role="button"
          aria-label={
            locationName
              ? t('crops.changeLocation', { location: locationName })
              : t('crops.chooseRegion')
          }
          onPress={() => navigation.navigate('LocationSetup')}
          className="min-h-11 max-w-full flex-row items-center gap-1 active:opacity-60"
        >
          <Icon name="location" size={16} color="primary" />
          <Text variant="caption" weight="bold" numberOfLines={2} className="shrink">
            {locationName || t('crops.chooseRegion')}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Pressable>
      </View>
      <View className={isNarrow ? '-mt-1 mb-2.5' : '-mt-12 mb-3 mr-[52px]'}>
        <CropImage crop={crop} size={isNarrow ? 72 : 112} />
      </View>
    </View>
  );
}
