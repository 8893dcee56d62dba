import type { RecommendationResponse } from '@/store/api/generated/publicApi';
import { selectField } from '@/store/fields/fieldsSlice';
import { useAppSelector } from '@/store/hooks';

import { useRegionRecommendations } from './useRegionRecommendations';

interface CropRecommendation {
  /** The one for the grower's irrigation mode; rainfed until they choose. */
  recommendation: RecommendationResponse | undefined;
  hasIrrigationChoice: boolean;
}

export function useCropRecommendation(cropId: string): CropRecommendation {
  const { currentData: recommendations = [] } = useRegionRecommendations();
  const { irrigationMode = 'rainfed' } = useAppSelector((state) => selectField(state, cropId));
  const candidates = recommendations.filter((it) => it.cropId === cropId && it.rows.length > 0);
  return {
    recommendation: candidates.find((it) => it.irrigationMode === irrigationMode) ?? candidates[0],
    hasIrrigationChoice: candidates.length > 1,
  };
}
