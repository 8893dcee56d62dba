import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function AnalysisLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Analyses')}
      className="flex-row items-center gap-3 rounded-card bg-input p-3.5 active:opacity-70"
    >
      <Icon name="flask-outline" size={22} color="primary" />
      <Text variant="caption" className="flex-1">
        {t('crops.nutrients.notARate')}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
