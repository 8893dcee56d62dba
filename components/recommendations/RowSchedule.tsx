import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanRow } from '@/domain/fieldPlan';

import { StatisticStrip } from '../common/StatisticStrip';
import { Text } from '../common/Text';

import { formatMonths, formatRowQuantities, formatTiming, joinParts } from './planLabels';
import { useLabelContext } from './useLabelContext';

interface RowScheduleProps {
  row: PlanRow;
  areaHa: number | undefined;
}

/** When a row is applied and, with an area, how much product that takes. */
export function RowSchedule({ row, areaHa }: RowScheduleProps): ReactElement {
  const context = useLabelContext();
  const { t } = context;
  const schedule = joinParts([formatMonths(row, context), formatTiming(row, context)]);
  const quantities = formatRowQuantities(row, areaHa, context);
  const isRepeated = row.applicationCount > 1;
  const totalLabel = t('recommendations.row.totalLabel');

  return (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Text variant="caption" color="secondary" className="grow basis-32">
          {schedule || t('recommendations.row.anyTime')}
        </Text>
        {quantities && !isRepeated && (
          <View accessible className="flex-row gap-1.5">
            <Text variant="caption" color="secondary">
              {totalLabel}
            </Text>
            <Text variant="caption" weight="extrabold">
              {quantities.total}
            </Text>
          </View>
        )}
      </View>
      {quantities && isRepeated && (
        <StatisticStrip
          statistics={[
            { label: t('recommendations.row.perApplication'), value: quantities.perApplication },
            { label: totalLabel, value: quantities.total },
          ]}
        />
      )}
    </>
  );
}
