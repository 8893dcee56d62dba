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
      className="flex-row flex-wrap items-center gap-x-3 rounded-card bg-primary-tint px-4 py-3"
    >
      <View className="grow basis-32">
        <Text weight="bold" color="primary-strong">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {t('recommendations.tank.inVolume', {
            volume: formatQuantity({ value: volumeL, measure: 'L' }, language),
          })}
        </Text>
      </View>
      <Text variant="title">
        {formatQuantity({ value: quantity, measure: getRateMeasure(row.unit) }, language)}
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
          <LoadTile
            title={t('recommendations.tank.perFullTank')}
            row={row}
            quantity={quantity}
            volumeL={tankVolumeL}
          />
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
    <View className="gap-2">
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
