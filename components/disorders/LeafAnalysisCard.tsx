import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ArtDisc } from '../common/Art';
import { Text } from '../common/Text';

/** Says that a match is not a diagnosis, and opens the plant analysis. */
export function LeafAnalysisCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Analyses', { kind: 'plant' })}
      className="flex-row gap-3 rounded-card bg-input p-4 active:opacity-70"
    >
      <ArtDisc name="laboratory" size={48} />
      <View className="flex-1 gap-1">
        <Text weight="bold">{t('disorders.analysis.title')}</Text>
        <Text variant="caption" color="secondary">
          {t('disorders.analysis.message')}
        </Text>
        <Text variant="caption" weight="bold" color="primary">
          {t('disorders.analysis.action')}
        </Text>
      </View>
    </Pressable>
  );
}
