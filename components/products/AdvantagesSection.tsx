import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/i18n/useLanguage';
import type { ProductResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

export function AdvantagesSection({ product }: { product: ProductResponse }): ReactElement | null {
  const { t } = useTranslation();
  const translated = product.advantages[useLanguage()];
  const advantages = translated?.length ? translated : product.advantages.en;
  if (advantages.length === 0) return null;
  return (
    <Section title={t('products.advantages')}>
      <View className="gap-2">
        {advantages.map((advantage, index) => (
          <View key={index} className="flex-row gap-2">
            <Icon name="checkmark-circle" size={21} color="primary" />
            <Text className="flex-1">{advantage}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
