import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatComposition } from '@/domain/productGrade';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ProductResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ProductPack } from '../products/ProductPack';

export function CorrectiveProductCard({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = [
    t(`products.methods.${product.applicationMethod}`),
    formatComposition(product.composition, useLanguage()),
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.push('ProductDetail', { productId: product.id })}
      className="flex-row items-center gap-3 rounded-card bg-primary-tint p-3 active:opacity-70"
    >
      <View className="rounded-tile bg-white p-1.5">
        <ProductPack product={product} size={52} />
      </View>
      <View className="flex-1">
        <Text variant="caption" weight="bold" color="primary-strong">
          {t('disorders.detail.correctiveProduct')}
        </Text>
        <Text variant="label">{product.name}</Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {summary.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}
