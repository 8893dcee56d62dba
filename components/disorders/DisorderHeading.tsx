import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useListCropsQuery, type DisorderResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';
import { NutrientBadge } from '../nutrients/NutrientBadge';

import { useDisorderName } from './useDisorderName';

export function DisorderHeading({ disorder }: { disorder: DisorderResponse }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const name = useDisorderName()(disorder);
  const isNarrow = useIsNarrow();
  const crop = useListCropsQuery().currentData?.find(({ id }) => id === disorder.cropId);
  const [firstOrgan] = disorder.organs;
  const subtitle = [localize(crop?.name), firstOrgan && t(`disorders.firstOn.${firstOrgan}`)];
  return (
    <View className="flex-row items-center gap-3">
      <NutrientBadge element={disorder.nutrient} size={48} />
      <View className="flex-1">
        <Text role="heading" variant={isNarrow ? 'heading' : 'subtitle'}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {subtitle.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
