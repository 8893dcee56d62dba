import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Notice } from '../common/Notice';

import { useIsRepresentative } from './useIsRepresentative';
import { useUnreadCounts } from './useUnreadCounts';

/** Leads a grower to unread messages. Null without any, and for a representative. */
export function UnreadReplyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRepresentative = useIsRepresentative();
  const { currentCount, otherCount } = useUnreadCounts();
  const count = currentCount + otherCount;
  if (isRepresentative || count === 0) return null;

  return (
    <Notice
      tone="info"
      icon="chatbubble-ellipses-outline"
      message={t('representative.unread', { count })}
      action={{
        label: t('representative.read'),
        onPress: () => navigation.navigate(otherCount === 0 ? 'Conversation' : 'Representative'),
      }}
    />
  );
}
