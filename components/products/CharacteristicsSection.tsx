import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseCharacteristics, type Characteristic } from '@/domain/characteristics';
import { getPackSize } from '@/domain/purchases';
import { appendUnit, formatEnteredNumber, formatQuantity } from '@/domain/quantityFormat';
import { useLanguage, useLocalize } from '@/i18n/useLanguage';
import type { ProductResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { TableSection } from './TableSection';

function CharacteristicRow({ label, value }: Characteristic): ReactElement {
  const isNarrow = useIsNarrow();
  if (label === undefined) return <Text className="flex-1">{value}</Text>;
  if (isNarrow) {
    return (
      <View className="flex-1">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text weight="semibold">{value}</Text>
      </View>
    );
  }
  return (
    <>
      <Text color="secondary" className="w-2/5 self-start">
        {label}
      </Text>
      <Text weight="semibold" className="flex-1">
        {value}
      </Text>
    </>
  );
}

export function CharacteristicsSection({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { physicalForm, densityKgPerL } = product;
  const packSize = getPackSize(product);

  const rows = parseCharacteristics(useLocalize()(product.characteristics));
  if (physicalForm)
    rows.push({ label: t('products.state'), value: t(`products.states.${physicalForm}`) });
  if (densityKgPerL)
    rows.push({
      label: t('products.density'),
      value: appendUnit(formatEnteredNumber(densityKgPerL, language), 'kg/L'),
    });
  if (packSize) rows.push({ label: t('products.pack'), value: formatQuantity(packSize, language) });

  return (
    <TableSection
      title={t('products.characteristics')}
      rows={rows}
      renderRow={(row) => <CharacteristicRow {...row} />}
    />
  );
}
