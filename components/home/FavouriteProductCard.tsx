import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ProductResponse } from '@/store/api/generated/publicApi';

import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ProductPack } from '../products/ProductPack';

export function FavouriteProductCard({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card
      className="max-w-[260px] flex-row items-center gap-2 py-2.5 pl-2 pr-4"
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <ProductPack product={product} size={44} />
      <View className="shrink">
        <Text weight="bold" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption" color="secondary">
          {t(`products.methods.${product.applicationMethod}`)}
        </Text>
      </View>
    </Card>
  );
}
