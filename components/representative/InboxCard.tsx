import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { useIsRepresentative } from './useIsRepresentative';
import { useVisits } from './visits/useVisits';

/** Leads a representative to the inbox. Null for any other user. */
export function InboxCard(): ReactElement | null {
  return useIsRepresentative() ? <InboxSummary /> : null;
}

function InboxSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadMessageCount();
  const { openCount } = useVisits();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Inbox')}
      className="flex-row items-center gap-3.5 rounded-card bg-inverse p-4 active:opacity-80"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-accent">
        <Icon name="chatbubbles" size={26} color="on-gradient" />
        <View className="absolute -right-1.5 -top-1">
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="heading" color="white">
          {t('representative.inbox.title')}
        </Text>
        <Text variant="caption" color="on-inverse">
          {unreadCount > 0
            ? t('representative.unread', { count: unreadCount })
            : t('representative.inbox.noUnread')}
        </Text>
        {openCount > 0 && (
          <Text variant="caption" color="on-inverse">
            {t('representative.inbox.openVisits', { count: openCount })}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="on-inverse" />
    </Pressable>
  );
}
