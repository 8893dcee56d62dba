import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getElementSymbol } from '@/domain/nutrients';
import { formatPercent } from '@/domain/productGrade';
import { convertToElement } from '@/domain/quantities';
import { useLanguage } from '@/i18n/useLanguage';
import type { ProductNutrientResponse, ProductResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';
import { NutrientBadge } from '../nutrients/NutrientBadge';
import { useNutrientLabels } from '../nutrients/useNutrientLabels';

import { TableSection } from './TableSection';

export function CompositionSection({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { findNutrient, getLabel } = useNutrientLabels();

  function renderRow({ nutrient: code, percent }: ProductNutrientResponse): ReactElement {
    const { element = getElementSymbol(code), elementFactor = 1 } = findNutrient(code) ?? {};
    const elementPercent = convertToElement(percent, elementFactor);
    return (
      <>
        <NutrientBadge element={element} size={32} />
        <Text className="flex-1">{getLabel(code)}</Text>
        <View className="items-end">
          <Text variant="label" weight="extrabold">
            {formatPercent(percent, language)}
          </Text>
          {elementFactor !== 1 && (
            <Text variant="small" color="secondary">
              {t('products.asElement', {
                percent: formatPercent(elementPercent, language, elementPercent < 1 ? 2 : 1),
                element,
              })}
            </Text>
          )}
        </View>
      </>
    );
  }

  return (
    <TableSection
      title={t('products.composition')}
      rows={product.composition}
      renderRow={renderRow}
      footer={
        <Text variant="small" color="secondary" className="px-1 pt-2">
          {t('products.byWeight')}
        </Text>
      }
    />
  );
}
