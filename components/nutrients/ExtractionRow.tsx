import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Supply } from '@/domain/fieldPlan';
import { getElementSymbol } from '@/domain/nutrients';
import { calculateExtractionKgPerHa } from '@/domain/quantities';
import { appendUnit, formatAmount, formatEnteredNumber } from '@/domain/quantityFormat';
import type { CropNutrientResponse } from '@/store/api/generated/publicApi';
import { colors } from '@/theme';

import { StatisticStrip, type Statistic } from '../common/StatisticStrip';
import { Text } from '../common/Text';
import { Figure } from '../recommendations/Figure';
import { useLabelContext } from '../recommendations/useLabelContext';

import { getNutrientHue } from './getNutrientHue';
import { NutrientBadge } from './NutrientBadge';
import { useNutrientLabels } from './useNutrientLabels';

interface ExtractionRowProps {
  cropNutrient: CropNutrientResponse;
  /** The extraction that fills the bar. */
  maxExtractionKgPerT: number;
  extractionLabel: string;
  yieldTPerHa: number | undefined;
  /** Undefined without a recommendation. */
  supply: Supply | undefined;
}

export function ExtractionRow({
  cropNutrient,
  maxExtractionKgPerT,
  extractionLabel,
  yieldTPerHa,
  supply,
}: ExtractionRowProps): ReactElement {
  const { t, language, localize } = useLabelContext();
  const { getLabel } = useNutrientLabels();
  const { nutrient: code, role, extractionKgPerT } = cropNutrient;
  const element = getElementSymbol(code);
  const formatKgPerHa = (value: number): string =>
    appendUnit(formatAmount(value, language), 'kg/ha');

  const describeSupply = ({ kgPerHa, omissions }: Supply): Statistic => ({
    label: t(`crops.nutrients.${omissions.length > 0 ? 'partlySupplied' : 'supplied'}`),
    value: kgPerHa === null ? t('recommendations.supply.unknown') : formatKgPerHa(kgPerHa),
  });

  return (
    <View accessible className="flex-row gap-3">
      <NutrientBadge element={element} size={44} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text weight="bold" className="flex-1">
            {getLabel(code)}
          </Text>
          {extractionKgPerT !== null && (
            <Figure value={formatEnteredNumber(extractionKgPerT, language)} unit="kg/t" />
          )}
        </View>
        {extractionKgPerT !== null && (
          <View className="h-[7px] rounded-full bg-border">
            <View
              className="h-full min-w-[7px] rounded-full"
              style={{
                width: `${(100 * extractionKgPerT) / maxExtractionKgPerT}%`,
                backgroundColor: colors[getNutrientHue(element)],
              }}
            />
          </View>
        )}
        <Text variant="caption" color="secondary">
          {localize(role)}
        </Text>
        {extractionKgPerT !== null && yieldTPerHa !== undefined && (
          <StatisticStrip
            statistics={[
              {
                label: extractionLabel,
                value: formatKgPerHa(calculateExtractionKgPerHa(extractionKgPerT, yieldTPerHa)),
              },
              ...(supply ? [describeSupply(supply)] : []),
            ]}
          />
        )}
      </View>
    </View>
  );
}
