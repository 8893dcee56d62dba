import type { IrrigationMode, RecommendationResponse } from '@/store/api/generated/publicApi';
import { selectField } from '@/store/fields/fieldsSlice';
import { useAppSelector } from '@/store/hooks';

import { useRegionRecommendations } from './useRegionRecommendations';

interface CropRecommendation {
  /** The one for the grower's irrigation mode; rainfed until they choose. */
  recommendation: RecommendationResponse | undefined;
  hasIrrigationChoice: boolean;
}

export function useCropRecommendation(
  cropId: string,
  requestedMode?: IrrigationMode,
): CropRecommendation {
  const { currentData: recommendations = [] } = useRegionRecommendations();
  const field = useAppSelector((state) => selectField(state, cropId));
  const candidates = recommendations.filter((it) => it.cropId === cropId && it.rows.length > 0);
  const findByMode = (mode: IrrigationMode | undefined): RecommendationResponse | undefined =>
    candidates.find((it) => it.irrigationMode === mode);
  return {
    recommendation:
      findByMode(requestedMode) ?? findByMode(field.irrigationMode ?? 'rainfed') ?? candidates[0],
    hasIrrigationChoice: candidates.length > 1,
  };
}
