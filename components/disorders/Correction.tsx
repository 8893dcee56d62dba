import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canLinkProduct } from '@/domain/disorders';
import {
  useListNutrientsQuery,
  useListProductsQuery,
  type DisorderResponse,
} from '@/store/api/generated/publicApi';

import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';

import { CorrectiveProductCard } from './CorrectiveProductCard';

/** The corrective product, or why there is none. The rest of the screen does not wait for it. */
export function Correction({ disorder }: { disorder: DisorderResponse }): ReactElement | null {
  const { t } = useTranslation();
  const { correctiveProductId, kind, managementAdvice } = disorder;
  const productsQuery = useListProductsQuery(undefined, { skip: correctiveProductId === null });
  const { currentData: nutrients = [] } = useListNutrientsQuery();

  if (correctiveProductId !== null && productsQuery.currentData === undefined) {
    return productsQuery.isError ? (
      <Notice
        tone="warning"
        message={t('disorders.detail.productUnavailable')}
        action={{ label: t('common.retry'), onPress: () => void productsQuery.refetch() }}
      />
    ) : (
      <View className="-mx-gutter -my-2">
        <Skeleton rowCount={1} rowHeight={88} />
      </View>
    );
  }

  const product = productsQuery.currentData?.find(({ id }) => id === correctiveProductId);
  if (product && canLinkProduct(disorder, product, nutrients)) {
    return <CorrectiveProductCard product={product} />;
  }
  return managementAdvice ? null : (
    <Notice tone="info" message={t(`disorders.detail.noProduct.${kind}`)} />
  );
}
