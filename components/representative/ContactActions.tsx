import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';

import { UnreadBadge } from './UnreadBadge';
import { useUnreadCounts } from './useUnreadCounts';

/** Message and Request visit, side by side while both labels fit. */
export function ContactActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentCount } = useUnreadCounts();
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow">
        <Button
          label={t('representative.message')}
          icon="chatbubble-outline"
          isCompact
          onPress={() => navigation.navigate('Conversation')}
        />
        <UnreadBadge count={currentCount} className="absolute -top-1.5 right-0" />
      </View>
      <Button
        label={t('representative.requestVisit')}
        variant="outline"
        isCompact
        className="grow"
        onPress={() => navigation.navigate('RequestVisit')}
      />
    </View>
  );
}
