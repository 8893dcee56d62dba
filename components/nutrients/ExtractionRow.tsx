import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Supply } from '@/domain/fieldPlan';
import { getElementSymbol } from '@/domain/nutrients';
import { calculateExtractionKgPerHa } from '@/domain/quantities';
import { appendUnit, formatAmount, formatEnteredNumber } from '@/domain/quantityFormat';
import type { CropNutrientResponse } from '@/store/api/generated/publicApi';
import { colors } from '@/theme';

import { Text } from '../common/Text';
import { Figure } from '../recommendations/Figure';
import { useLabelContext } from '../recommendations/useLabelContext';

import { getNutrientHue } from './getNutrientHue';
import { NutrientBadge } from './NutrientBadge';
import { useNutrientLabels } from './useNutrientLabels';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="min-w-24 flex-1">
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="caption" weight="extrabold">
        {value}
      </Text>
    </View>
  );
}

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
          <View className="mt-0.5 flex-row flex-wrap gap-x-2 gap-y-1 rounded-tile bg-input px-3 py-2">
            <Statistic
              label={extractionLabel}
              value={formatKgPerHa(calculateExtractionKgPerHa(extractionKgPerT, yieldTPerHa))}
            />
            {supply && (
              <Statistic
                label={t(
                  supply.omissions.length > 0
                    ? 'crops.nutrients.partlySupplied'
                    : 'crops.nutrients.supplied',
                )}
                value={
                  supply.kgPerHa === null
                    ? t('recommendations.supply.unknown')
                    : formatKgPerHa(supply.kgPerHa)
                }
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
