import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Art } from '../common/Art';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

export function IdentifierCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Main', { screen: 'Identify' })}
      className="mx-gutter my-1 flex-row items-center gap-3 rounded-card bg-specimen py-2 pl-2.5 pr-3.5 active:opacity-70"
    >
      <Art name="identifierLeaf" size={68} />
      <View className="flex-1">
        <Text variant="label">{t('home.identifier.title')}</Text>
        <Text variant="caption" color="secondary">
          {t('home.identifier.message')}
        </Text>
      </View>
      {!isNarrow && (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-inverse">
          <Icon name="arrow-forward" color="white" />
        </View>
      )}
    </Pressable>
  );
}
