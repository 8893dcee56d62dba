import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  useListCropsQuery,
  useListProductsQuery,
  type NewsItemResponse,
} from '@/store/api/generated/publicApi';

import { Chip } from '../common/Chip';
import { Section } from '../common/Section';
import { CropImage } from '../crops/CropImage';
import { ProductRow } from '../products/ProductRow';

/** The crops and products that an item is about, as far as the catalogue holds them. */
export function NewsLinks({ item }: { item: NewsItemResponse }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const { currentData: allCrops = [] } = useListCropsQuery();
  const { currentData: allProducts = [] } = useListProductsQuery();
  const crops = allCrops.filter(({ id }) => item.cropIds.includes(id));
  const products = allProducts.filter(({ id }) => item.productIds.includes(id));

  return (
    <>
      {crops.length > 0 && (
        <Section title={t('news.crops')}>
          <View className="flex-row flex-wrap gap-2">
            {crops.map((crop) => (
              <Chip
                key={crop.id}
                label={localize(crop.name)}
                leading={<CropImage crop={crop} size={28} />}
                onPress={() => navigation.push('CropDetail', { cropId: crop.id })}
              />
            ))}
          </View>
        </Section>
      )}
      {products.length > 0 && (
        <Section title={t('news.products')}>
          {products.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
        </Section>
      )}
    </>
  );
}
