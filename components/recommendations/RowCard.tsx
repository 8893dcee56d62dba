import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { PlanRow } from '@/domain/fieldPlan';
import { isRowDue } from '@/domain/seasons';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { RowCaution } from '../weather/RowCaution';

import { formatRowFootnote, formatSprayVolume } from './planLabels';
import { RowHeading } from './RowHeading';
import { RowSchedule } from './RowSchedule';
import { useLabelContext } from './useLabelContext';
import { useLocalMonth } from './useLocalMonth';

interface RowCardProps {
  row: PlanRow;
  areaHa: number | undefined;
  onOpenTankCalculator: () => void;
}

function TankButton({ row, onPress }: { row: PlanRow; onPress: () => void }): ReactElement {
  const context = useLabelContext();
  const label = context.t('recommendations.tank.title');
  const sprayVolume = formatSprayVolume(row, context);
  return (
    <Pressable
      role="button"
      aria-label={[label, sprayVolume, row.productName].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 border-t border-border py-2 active:opacity-60"
    >
      <Icon name="calculator-outline" size={18} color="primary" />
      <View className="flex-1">
        <Text variant="caption" weight="bold" color="primary">
          {label}
        </Text>
        {sprayVolume ? (
          <Text variant="small" weight="medium" color="secondary">
            {sprayVolume}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Pressable>
  );
}

export function RowCard({ row, areaHa, onOpenTankCalculator }: RowCardProps): ReactElement {
  const context = useLabelContext();
  const isDue = isRowDue(row, useLocalMonth());
  const note = context.localize(row.note);
  const footnote = formatRowFootnote(row, context);

  return (
    <Card className="px-3.5">
      <RowHeading row={row} isDue={isDue} />
      <Divider />
      <View className="gap-1.5 py-2.5">
        <RowSchedule row={row} areaHa={areaHa} />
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
