import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { calculateSupply, splitConditionalRows } from '@/domain/fieldPlan';
import {
  useListProductsQuery,
  type CropResponse,
  type RecommendationResponse,
} from '@/store/api/generated/publicApi';

import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { useCurrentRegion } from '../location/useCurrentRegion';
import { NumberField } from '../recommendations/NumberField';
import {
  formatIrrigationMode,
  formatOmissions,
  joinParts,
  listOmissions,
} from '../recommendations/planLabels';
import { useField } from '../recommendations/useField';
import { useLabelContext } from '../recommendations/useLabelContext';
import { usePlanRows } from '../recommendations/usePlanRows';

import { AnalysisLink } from './AnalysisLink';
import { ExtractionRow } from './ExtractionRow';

interface NutrientsTabProps {
  crop: CropResponse;
  recommendation: RecommendationResponse | undefined;
  irrigationChoice: ReactNode;
}

export function NutrientsTab({
  crop,
  recommendation,
  irrigationChoice,
}: NutrientsTabProps): ReactElement {
  const context = useLabelContext();
  const { t, localize } = context;
  const { regionName } = useCurrentRegion();
  const [{ yieldTPerHa }, changeField] = useField(crop.id);
  const { regularRows } = splitConditionalRows(
    usePlanRows(recommendation, useListProductsQuery().currentData),
  );

  if (crop.nutrients.length === 0) {
    return (
      <EmptyState art="laboratory" title={t('crops.nutrients.empty')}>
        <AnalysisLink />
      </EmptyState>
    );
  }

  const nutrients = [...crop.nutrients].sort(
    (first, second) => (second.extractionKgPerT ?? 0) - (first.extractionKgPerT ?? 0),
  );
  const extractedCodes = nutrients
    .filter((it) => it.extractionKgPerT !== null)
    .map((it) => it.nutrient);
  const hasExtraction = extractedCodes.length > 0;
  const basis = crop.extractionBasis ?? 'unspecified';
  const yieldName = localize(crop.yieldName) || t('crops.nutrients.harvest');
  const hasSupply = hasExtraction && yieldTPerHa !== undefined && regularRows.length > 0;
  const omissions =
    hasSupply && formatOmissions(listOmissions(regularRows, extractedCodes), context);
  const source = joinParts([
    regionName,
    formatIrrigationMode(recommendation?.irrigationMode, context),
  ]);

  return (
    <View className="gap-4 px-gutter">
      {hasExtraction && (
        <NumberField
          kind="yield"
          value={yieldTPerHa}
          onChange={(value) => changeField({ yieldTPerHa: value })}
        />
      )}
      {hasSupply && irrigationChoice}
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {hasExtraction
            ? t(`crops.nutrients.${basis}.title`, { yieldName })
            : t('crops.nutrients.keyNutrients')}
        </Text>
        {hasExtraction && (
          <Text variant="caption" color="secondary">
            {t(`crops.nutrients.${basis}.explanation`)}
          </Text>
        )}
      </View>
      {nutrients.map((cropNutrient) => (
        <ExtractionRow
          key={cropNutrient.nutrient}
          cropNutrient={cropNutrient}
          maxExtractionKgPerT={nutrients[0]?.extractionKgPerT ?? 0}
          extractionLabel={t(`crops.nutrients.${basis}.label`)}
          yieldTPerHa={yieldTPerHa}
          supply={hasSupply ? calculateSupply(regularRows, cropNutrient.nutrient) : undefined}
        />
      ))}
      {hasSupply && (
        <Text variant="caption" color="secondary">
          {t('crops.nutrients.supplySource', { source })}
        </Text>
      )}
      {omissions ? <Notice tone="warning" message={omissions} /> : null}
      <AnalysisLink />
    </View>
  );
}
