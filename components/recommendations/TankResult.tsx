import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanRow } from '@/domain/fieldPlan';
import { calculateTankLoads, calculateTankQuantity, getRateMeasure } from '@/domain/quantities';
import { formatQuantity } from '@/domain/quantityFormat';

import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

import { useLabelContext } from './useLabelContext';

interface LoadTileProps {
  title: string;
  row: PlanRow;
  quantity: number;
  volumeL: number;
}

function LoadTile({ title, row, quantity, volumeL }: LoadTileProps): ReactElement {
  const { t, language } = useLabelContext();
  return (
    <View
      accessible
      className="min-w-32 flex-1 items-center justify-end rounded-card bg-primary-tint px-2 py-4"
    >
      <Text variant="caption" weight="bold" color="primary-strong" className="text-center">
        {title}
      </Text>
      <Text variant="title">
        {formatQuantity({ value: quantity, measure: getRateMeasure(row.unit) }, language)}
      </Text>
      <Text variant="caption" color="secondary" className="text-center">
        {t('recommendations.tank.inVolume', {
          volume: formatQuantity({ value: volumeL, measure: 'L' }, language),
        })}
      </Text>
    </View>
  );
}

interface TankResultProps {
  row: PlanRow;
  areaHa: number | undefined;
  tankVolumeL: number | undefined;
}

/** Shows as much as the entered numbers allow, and asks for the next one. */
export function TankResult({ row, areaHa, tankVolumeL }: TankResultProps): ReactElement {
  const { t, formatNumber } = useLabelContext();
  const { sprayVolumeLPerHa } = row;
  if (tankVolumeL === undefined)
    return <Notice tone="info" message={t('recommendations.tank.needsTank')} />;

  if (areaHa === undefined || sprayVolumeLPerHa === null) {
    const quantity = calculateTankQuantity({ ...row, tankVolumeL });
    return (
      <>
        {quantity !== null && (
          <View className="flex-row">
            <LoadTile
              title={t('recommendations.tank.perFullTank')}
              row={row}
              quantity={quantity}
              volumeL={tankVolumeL}
            />
          </View>
        )}
        <Notice
          tone="info"
          message={t(
            `recommendations.tank.${sprayVolumeLPerHa === null ? 'needsSprayVolume' : 'needsArea'}`,
          )}
        />
      </>
    );
  }

  const loads = calculateTankLoads({ ...row, areaHa, sprayVolumeLPerHa, tankVolumeL });
  const count = loads.fullTankCount;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {count > 0 && (
        <LoadTile
          title={t('recommendations.tank.fullTanks', { count, tankCount: formatNumber(count) })}
          row={row}
          quantity={loads.quantityPerFullTank}
          volumeL={tankVolumeL}
        />
      )}
      {loads.lastTankVolumeL > 0 && (
        <LoadTile
          title={t(count > 0 ? 'recommendations.tank.lastTank' : 'recommendations.tank.onlyTank')}
          row={row}
          quantity={loads.lastTankQuantity}
          volumeL={loads.lastTankVolumeL}
        />
      )}
    </View>
  );
}
