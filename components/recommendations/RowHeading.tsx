import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { PlanRow } from '@/domain/fieldPlan';
import { formatEnteredNumber } from '@/domain/quantityFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';
import { ProductPack } from '../products/ProductPack';

import { formatRowRate } from './planLabels';
import { useLabelContext } from './useLabelContext';

/** A row's type, product and rate. It opens the product. */
export function RowHeading({ row, isDue }: { row: PlanRow; isDue: boolean }): ReactElement {
  const context = useLabelContext();
  const { t, language } = context;
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const repetitions = row.applicationCount > 1 ? ` × ${row.applicationCount}` : '';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.push('ProductDetail', { productId: row.productId })}
      className="flex-row items-center gap-2.5 py-3 active:opacity-60"
    >
      {row.product && !isNarrow && <ProductPack product={row.product} size={46} />}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap gap-1">
          <Tag label={t(`recommendations.types.${row.fertType}`)} />
          {isDue && <Tag label={t('recommendations.row.now')} hue="primary" />}
          {row.isConditional && <Tag label={t('recommendations.row.ifNeeded')} hue="yellow" />}
        </View>
        <Text weight="bold" numberOfLines={3}>
          {row.productName}
        </Text>
      </View>
      <View role="img" aria-label={formatRowRate(row, context)} className="items-end">
        <Text variant={isNarrow ? 'subtitle' : 'title'}>
          {formatEnteredNumber(row.rate, language)}
        </Text>
        <Text variant="caption" weight="bold" color="unit" className="-mt-0.5">
          {row.unit + repetitions}
        </Text>
      </View>
    </Pressable>
  );
}
