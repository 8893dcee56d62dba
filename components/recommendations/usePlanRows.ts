import { buildPlanRows, type PlanRow } from '@/domain/fieldPlan';
import { groupRowsBySeason } from '@/domain/seasons';
import type { ProductResponse, RecommendationResponse } from '@/store/api/generated/publicApi';
import { selectSprayVolumes } from '@/store/fields/fieldsSlice';
import { useAppSelector } from '@/store/hooks';

/** The rows in season order, with their products and the grower's own spray volumes. */
export function usePlanRows(
  recommendation: RecommendationResponse | undefined,
  products: readonly ProductResponse[] | undefined,
): PlanRow[] {
  const sprayVolumes = useAppSelector(selectSprayVolumes);
  if (!recommendation || !products) return [];
  const groups = groupRowsBySeason(recommendation.rows, recommendation.firstSeason);
  return buildPlanRows(
    groups.flatMap(({ rows }) => rows),
    products,
    sprayVolumes,
  );
}
