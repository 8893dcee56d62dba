import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';

/** Message and Request visit, side by side while both labels fit. */
export function ContactActions({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('representative.message')}
        icon="chatbubble-outline"
        isCompact={isCompact}
        className="grow"
        onPress={() => navigation.navigate('Conversation')}
      />
      <Button
        label={t('representative.requestVisit')}
        variant="outline"
        isCompact={isCompact}
        className="grow"
        onPress={() => navigation.navigate('RequestVisit')}
      />
    </View>
  );
}
