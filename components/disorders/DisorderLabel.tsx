import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';
import { NutrientBadge } from '../nutrients/NutrientBadge';

import { useDisorderNutrientName } from './useDisorderName';

interface DisorderLabelProps {
  disorder: DisorderResponse;
  hasBadge?: boolean;
}

/** The nutrient above the kind of disorder. It fills the rest of a row. */
export function DisorderLabel({ disorder, hasBadge = false }: DisorderLabelProps): ReactElement {
  const { t } = useTranslation();
  const getNutrientName = useDisorderNutrientName();
  return (
    <View className="flex-1 flex-row items-center gap-2">
      {hasBadge && <NutrientBadge element={disorder.nutrient} size={34} />}
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {getNutrientName(disorder)}
        </Text>
        <Text variant="caption" color={disorder.kind === 'toxicity' ? 'red' : 'secondary'}>
          {t(`disorders.kinds.${disorder.kind}`)}
        </Text>
      </View>
    </View>
  );
}
