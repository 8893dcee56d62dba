import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { ApplicationMethod } from '@/store/api/generated/publicApi';
import type { ArtName } from '@/theme/art';

import { Art } from '../common/Art';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

const ART_BY_METHOD: Record<ApplicationMethod, ArtName> = {
  soil: 'tractor',
  foliar: 'foliar',
  fertigation: 'fertigation',
  seed: 'crops',
};

interface MethodFilterProps {
  methods: readonly ApplicationMethod[];
  /** Undefined selects every method. */
  value: ApplicationMethod | undefined;
  onChange: (method: ApplicationMethod | undefined) => void;
}

export function MethodFilter({ methods, value, onChange }: MethodFilterProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View
        role="radiogroup"
        aria-label={t('products.methodFilter')}
        className="grow flex-row px-3.5 pt-1.5"
      >
        {[undefined, ...methods].map((method) => {
          const isSelected = method === value;
          return (
            <Pressable
              key={method ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? undefined : method)}
              className="max-w-24 grow items-center gap-1 px-1 active:opacity-70"
            >
              <View
                className={`items-center justify-center rounded-full border-2 ${isNarrow ? 'h-12 w-12' : 'h-[58px] w-[58px]'} ${isSelected ? 'border-primary bg-primary-tint' : 'border-input bg-input'}`}
              >
                {method ? (
                  <Art name={ART_BY_METHOD[method]} size={isNarrow ? 26 : 32} />
                ) : (
                  <Icon name="grid" size={22} color="primary" />
                )}
              </View>
              <Text
                variant="small"
                weight={isSelected ? 'extrabold' : 'semibold'}
                color={isSelected ? 'ink' : 'secondary'}
                className="text-center"
              >
                {method ? t(`products.methods.${method}`) : t('products.allMethods')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
