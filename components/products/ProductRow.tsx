import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatComposition } from '@/domain/productGrade';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ProductResponse } from '@/store/api/generated/publicApi';
import { getTintColor } from '@/theme';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { getProductHue } from './getProductHue';
import { ProductPack } from './ProductPack';

interface ProductRowProps {
  product: ProductResponse;
  /** Replaces opening Product Detail. */
  onPress?: () => void;
}

export function ProductRow({ product, onPress }: ProductRowProps): ReactElement {
  const navigation = useAppNavigation();
  const composition = formatComposition(product.composition, useLanguage());
  return (
    <Pressable
      role="button"
      onPress={onPress ?? (() => navigation.push('ProductDetail', { productId: product.id }))}
      className="flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View
        className="rounded-tile p-1.5"
        style={{ backgroundColor: getTintColor(getProductHue(product)) }}
      >
        <ProductPack product={product} size={48} />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {composition || product.line}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}
