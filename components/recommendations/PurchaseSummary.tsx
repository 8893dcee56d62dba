import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { splitConditionalRows, type PlanRow } from '@/domain/fieldPlan';
import { listPurchases, type Purchase } from '@/domain/purchases';
import { formatEnteredNumber } from '@/domain/quantityFormat';
import type { IrrigationMode } from '@/store/api/generated/publicApi';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { ProductPack } from '../products/ProductPack';

import {
  formatIrrigationMode,
  formatPacks,
  formatPurchaseCaveat,
  formatPurchaseQuantity,
  joinParts,
} from './planLabels';
import { useLabelContext } from './useLabelContext';

function PurchaseLine({ purchase }: { purchase: Purchase }): ReactElement {
  const context = useLabelContext();
  const packs = formatPacks(purchase, context);
  const caveat = formatPurchaseCaveat(purchase, context);
  return (
    <View accessible className="flex-row items-center gap-2.5 py-2.5">
      {purchase.product && <ProductPack product={purchase.product} size={40} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text weight="bold" className="grow basis-28">
            {purchase.productName}
          </Text>
          <Text variant="label" weight="extrabold" className="shrink">
            {formatPurchaseQuantity(purchase, context)}
          </Text>
        </View>
        {packs ? (
          <Text variant="caption" color="secondary">
            {packs}
          </Text>
        ) : null}
        {caveat ? (
          <Text variant="caption" color="yellow">
            {caveat}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function PurchaseCard({
  title,
  purchases,
}: {
  title: string;
  purchases: Purchase[];
}): ReactElement | null {
  if (purchases.length === 0) return null;
  return (
    <Card className="px-3.5">
      <Text variant="caption" weight="bold" color="secondary" className="py-2.5">
        {title}
      </Text>
      {purchases.map((purchase) => (
        <Fragment key={purchase.productId}>
          <Divider />
          <PurchaseLine purchase={purchase} />
        </Fragment>
      ))}
    </Card>
  );
}

interface PurchaseSummaryProps {
  rows: PlanRow[];
  areaHa: number | undefined;
  irrigationMode: IrrigationMode;
}

export function PurchaseSummary({
  rows,
  areaHa,
  irrigationMode,
}: PurchaseSummaryProps): ReactElement {
  const context = useLabelContext();
  const { t, language } = context;
  const { regularRows, conditionalRows } = splitConditionalRows(rows);
  return (
    <Section title={t('recommendations.purchases.title')}>
      {areaHa === undefined ? (
        <Notice
          tone="info"
          icon="resize-outline"
          message={t('recommendations.purchases.needsArea')}
        />
      ) : (
        <View className="gap-2.5">
          <PurchaseCard
            title={joinParts([
              formatIrrigationMode(irrigationMode, context),
              t('recommendations.purchases.scope', { area: formatEnteredNumber(areaHa, language) }),
            ])}
            purchases={listPurchases(regularRows, areaHa)}
          />
          <PurchaseCard
            title={t('recommendations.purchases.conditional')}
            purchases={listPurchases(conditionalRows, areaHa)}
          />
        </View>
      )}
    </Section>
  );
}
