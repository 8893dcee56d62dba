import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanRow } from '@/domain/fieldPlan';
import { formatEnteredNumber } from '@/domain/quantityFormat';
import {
  selectSprayVolumes,
  selectTankVolumeL,
  sprayVolumeChanged,
  tankVolumeChanged,
} from '@/store/fields/fieldsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ProductPack } from '../products/ProductPack';

import { Figure } from './Figure';
import { NumberField } from './NumberField';
import { TankResult } from './TankResult';
import { useField } from './useField';
import { useLabelContext } from './useLabelContext';

interface TankCalculatorProps {
  cropId: string;
  row: PlanRow;
  onClose: () => void;
}

/** How the grower's own spray volume departs from the recommended one, where that matters. */
function findVolumeWarning({
  unit,
  sprayVolumeLPerHa: volume,
  recommendedSprayVolumeLPerHa: recommendedVolume,
}: PlanRow): 'concentrated' | 'lessProduct' | 'moreProduct' | null {
  if (volume === null || recommendedVolume === null || volume === recommendedVolume) return null;
  if (unit === 'g/hL') return volume < recommendedVolume ? 'lessProduct' : 'moreProduct';
  return volume < recommendedVolume ? 'concentrated' : null;
}

export function TankCalculator({ cropId, row, onClose }: TankCalculatorProps): ReactElement {
  const { t, language } = useLabelContext();
  const dispatch = useAppDispatch();
  const [{ areaHa }, changeField] = useField(cropId);
  const tankVolumeL = useAppSelector(selectTankVolumeL);
  const ownSprayVolume = useAppSelector(selectSprayVolumes)[row.id];
  // Unreadable text must not produce a dose for the recommended volume.
  const [isSprayVolumeInvalid, setIsSprayVolumeInvalid] = useState(false);

  const recommendedVolume = row.recommendedSprayVolumeLPerHa;
  const warning = findVolumeWarning(row);

  return (
    <Sheet isVisible title={t('recommendations.tank.title')} onClose={onClose}>
      <View className="flex-row items-center gap-2.5">
        {row.product && <ProductPack product={row.product} size={40} />}
        <Text weight="bold" className="flex-1">
          {row.productName}
        </Text>
        <Figure value={formatEnteredNumber(row.rate, language)} unit={row.unit} />
      </View>
      <NumberField
        kind="tankVolume"
        value={tankVolumeL}
        onChange={(value) => dispatch(tankVolumeChanged(value))}
      />
      <NumberField
        kind="sprayVolume"
        value={ownSprayVolume}
        defaultValue={recommendedVolume}
        onChange={(sprayVolumeLPerHa, status) => {
          dispatch(sprayVolumeChanged({ rowId: row.id, sprayVolumeLPerHa }));
          setIsSprayVolumeInvalid(status !== 'valid' && status !== 'empty');
        }}
      />
      <NumberField
        kind="area"
        value={areaHa}
        onChange={(value) => changeField({ areaHa: value })}
      />
      <TankResult
        row={isSprayVolumeInvalid ? { ...row, sprayVolumeLPerHa: null } : row}
        areaHa={areaHa}
        tankVolumeL={tankVolumeL}
      />
      {warning && <Notice tone="warning" message={t(`recommendations.tank.${warning}`)} />}
      <Text variant="caption" color="secondary">
        {t('recommendations.tank.perApplication')}
        {recommendedVolume !== null &&
          ` ${t('recommendations.tank.recommendedVolume', { volume: formatEnteredNumber(recommendedVolume, language) })}`}
      </Text>
    </Sheet>
  );
}
