import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRate } from '@/domain/quantityFormat';
import { groupRowsBySeason } from '@/domain/seasons';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type {
  CropResponse,
  ProductResponse,
  RecommendationResponse,
  RecommendationRowResponse,
} from '@/store/api/generated/publicApi';

import { ListRow } from '../common/ListRow';
import { CropImage } from '../crops/CropImage';
import { getCropTint } from '../crops/getCropTint';
import { useCurrentRegion } from '../location/useCurrentRegion';
import { formatIrrigationMode, formatMonths, joinParts } from '../recommendations/planLabels';
import { useLabelContext } from '../recommendations/useLabelContext';
import { useRegionRecommendations } from '../recommendations/useRegionRecommendations';

import { TruncatedSection } from './TruncatedSection';

/** The recommendations of the user's region that use the product. */
export function UsageSection({
  product,
  crops,
}: {
  product: ProductResponse;
  crops: CropResponse[];
}): ReactElement {
  const context = useLabelContext();
  const { t, language, localize } = context;
  const navigation = useAppNavigation();
  const { regionName } = useCurrentRegion();
  const { currentData: recommendations = [] } = useRegionRecommendations();

  const formatUse = (row: RecommendationRowResponse): string =>
    joinParts([
      formatMonths(row, context) || t(`recommendations.seasons.${row.season}`),
      t(`recommendations.types.${row.fertType}`),
      formatRate(row, language) +
        (row.applicationCount > 1 ? `\u00a0×\u00a0${row.applicationCount}` : ''),
      row.isConditional && t('recommendations.row.conditional'),
    ]);

  function renderUses(
    crop: CropResponse,
    { id, irrigationMode, firstSeason, rows }: RecommendationResponse,
  ): ReactElement[] {
    const productRows = rows.filter(({ productId }) => productId === product.id);
    if (productRows.length === 0) return [];
    const uses = groupRowsBySeason(productRows, firstSeason).flatMap((group) =>
      group.rows.map(formatUse),
    );
    return [
      <ListRow
        key={id}
        title={joinParts([localize(crop.name), formatIrrigationMode(irrigationMode, context)])}
        subtitle={uses.join('\n')}
        leading={
          <View className="rounded-tile p-1.5" style={{ backgroundColor: getCropTint(crop) }}>
            <CropImage crop={crop} size={32} />
          </View>
        }
        onPress={() => navigation.push('CropDetail', { cropId: crop.id, irrigationMode })}
      />,
    ];
  }

  return (
    <TruncatedSection
      title={t('products.usedIn', { region: regionName || t('recommendations.yourRegion') })}
      limit={3}
    >
      {crops.flatMap((crop) =>
        recommendations
          .filter(({ cropId }) => cropId === crop.id)
          .flatMap((it) => renderUses(crop, it)),
      )}
    </TruncatedSection>
  );
}
