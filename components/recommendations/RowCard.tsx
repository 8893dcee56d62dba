import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { calculateRowTotal, type PlanRow } from '@/domain/fieldPlan';
import { appendUnit, formatEnteredNumber, formatQuantity } from '@/domain/quantityFormat';
import { isRowDue } from '@/domain/seasons';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { RowCaution } from '../weather/RowCaution';

import { formatMonths, formatSupply, formatTiming, joinParts, listOmissions } from './planLabels';
import { RowHeading } from './RowHeading';
import { useLabelContext } from './useLabelContext';
import { useLocalMonth } from './useLocalMonth';

interface RowCardProps {
  row: PlanRow;
  areaHa: number | undefined;
  onOpenTankCalculator: () => void;
}

function TankButton({ row, onPress }: { row: PlanRow; onPress: () => void }): ReactElement {
  const { t, language } = useLabelContext();
  const label = t('recommendations.tank.title');
  const { sprayVolumeLPerHa } = row;
  const volume =
    sprayVolumeLPerHa === null
      ? ''
      : appendUnit(formatEnteredNumber(sprayVolumeLPerHa, language), 'L/ha');
  return (
    <Pressable
      role="button"
      aria-label={[label, volume, row.productName].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 border-t border-border py-1 active:opacity-60"
    >
      <Icon name="calculator-outline" size={18} color="primary" />
      <Text variant="caption" weight="bold" color="primary" className="flex-1">
        {label}
      </Text>
      <Text variant="caption" color="secondary">
        {volume}
      </Text>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Pressable>
  );
}

export function RowCard({ row, areaHa, onOpenTankCalculator }: RowCardProps): ReactElement {
  const context = useLabelContext();
  const { t, language, localize } = context;
  const isDue = isRowDue(row, useLocalMonth());

  const schedule = joinParts([formatMonths(row, context), formatTiming(row, context)]);
  const total = areaHa === undefined ? undefined : calculateRowTotal(row, areaHa);
  const note = localize(row.note);
  const supply = formatSupply([row], context);
  const isDensityMissing = listOmissions([row]).some(
    ({ missingInput }) => missingInput === 'density',
  );
  const footnote = joinParts([
    supply,
    isDensityMissing && t('recommendations.row.needsDensity'),
    row.unit === 'g/hL' &&
      row.sprayVolumeLPerHa === null &&
      t('recommendations.row.needsSprayVolume'),
  ]);

  return (
    <Card className="px-3.5">
      <RowHeading row={row} isDue={isDue} />
      <Divider />
      <View className="gap-1.5 py-2.5">
        <View className="flex-row gap-3">
          <Text variant="caption" color="secondary" className="flex-1">
            {schedule || t('recommendations.row.anyTime')}
          </Text>
          {total && (
            <Text variant="caption" weight="extrabold">
              {formatQuantity(total, language)}
            </Text>
          )}
        </View>
        {note ? (
          <Text variant="caption" weight="semibold" color={row.isConditional ? 'yellow' : 'ink'}>
            {note}
          </Text>
        ) : null}
        {footnote ? (
          <Text variant="small" color="unit">
            {footnote}
          </Text>
        ) : null}
        {isDue && <RowCaution fertType={row.fertType} />}
      </View>
      {(row.fertType === 'foliar' || row.unit === 'g/hL') && (
        <TankButton row={row} onPress={onOpenTankCalculator} />
      )}
    </Card>
  );
}
