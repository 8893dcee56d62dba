import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { groupRowsBySeason } from '@/domain/seasons';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/ServicesContext';
import type { ProductResponse, RecommendationResponse } from '@/store/api/generated/publicApi';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { showToast } from '../common/Toast';
import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

import { NumberField } from './NumberField';
import { formatPlanText, formatQuestionDraft, type PlanSubject } from './planText';
import { PurchaseSummary } from './PurchaseSummary';
import { RowCard } from './RowCard';
import { SeasonTimeline } from './SeasonTimeline';
import { SupplySummary } from './SupplySummary';
import { TankCalculator } from './TankCalculator';
import { useField } from './useField';
import { useLabelContext } from './useLabelContext';
import { usePlanRows } from './usePlanRows';

interface RecommendationPlanProps {
  recommendation: RecommendationResponse;
  products: ProductResponse[];
  subject: PlanSubject;
  irrigationChoice: ReactNode;
}

export function RecommendationPlan({
  recommendation,
  products,
  subject,
  irrigationChoice,
}: RecommendationPlanProps): ReactElement {
  const context = useLabelContext();
  const { t, formatDate } = context;
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { cropId, firstSeason, irrigationMode, updatedAt } = recommendation;
  const [{ areaHa }, changeField] = useField(cropId);
  const rows = usePlanRows(recommendation, products);
  const [tankRowId, setTankRowId] = useState<number>();
  const tankRow = rows.find(({ id }) => id === tankRowId);

  async function sharePlan(): Promise<void> {
    const text = formatPlanText(recommendation, rows, subject, context);
    try {
      if ((await sharing.shareText(text)) === 'copied')
        showToast(t('recommendations.share.copied'));
    } catch {
      showToast(t('recommendations.share.failed'));
    }
  }

  return (
    <View className="gap-3 px-gutter">
      <NumberField
        kind="area"
        value={areaHa}
        onChange={(value) => changeField({ areaHa: value })}
        action={
          <IconButton
            icon="share-outline"
            label={t('recommendations.share.label')}
            onPress={sharePlan}
          />
        }
      />
      {irrigationChoice}
      <SeasonTimeline
        groups={groupRowsBySeason(rows, firstSeason)}
        renderRow={(row) => (
          <RowCard
            key={row.id}
            row={row}
            areaHa={areaHa}
            onOpenTankCalculator={() => setTankRowId(row.id)}
          />
        )}
      />
      <PurchaseSummary rows={rows} areaHa={areaHa} irrigationMode={irrigationMode} />
      <SupplySummary rows={rows} />
      <AskRepresentativeButton
        className="mt-3"
        onPress={() =>
          navigation.navigate('Conversation', {
            draftText: formatQuestionDraft('question', subject, context),
          })
        }
      />
      <View className="gap-1">
        <Text variant="caption" weight="bold" color="secondary" className="text-center">
          {t('recommendations.updated', { date: formatDate(updatedAt) })}
        </Text>
        <Text variant="caption" color="secondary" className="text-center">
          {t('recommendations.disclaimer')}
        </Text>
      </View>
      {tankRow && (
        <TankCalculator cropId={cropId} row={tankRow} onClose={() => setTankRowId(undefined)} />
      )}
    </View>
  );
}
