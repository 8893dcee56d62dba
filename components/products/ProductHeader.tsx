import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductResponse } from '@/store/api/generated/publicApi';

import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { ProductPack } from './ProductPack';

const MAX_TITLE_LENGTH = 32;

export function ProductHeader({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { name, line, applicationMethod } = product;
  return (
    <View className="flex-row items-center gap-2 pb-4 pt-1">
      <View className="flex-1">
        {line ? (
          <Text variant="caption" weight="bold" color="secondary">
            {t('products.line', { line })}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={isNarrow || name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'}
          className="mb-2"
        >
          {name}
        </Text>
        <Tag hue="white" label={t(`products.groups.${applicationMethod}`)} />
      </View>
      <ProductPack product={product} size={isNarrow ? 84 : 112} />
    </View>
  );
}
