import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useIsRepresentative } from '../representative/useIsRepresentative';

/** Takes the composer's position in a read-only conversation. */
export function ClosedFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRepresentative = useIsRepresentative();
  return (
    <>
      <Notice
        tone="info"
        icon="lock-closed-outline"
        message={t(isRepresentative ? 'chat.closed.representative' : 'chat.closed.grower')}
      />
      {!isRepresentative && (
        <Button
          label={t('chat.closed.action')}
          icon="chatbubble-outline"
          onPress={() => navigation.replace('Conversation')}
        />
      )}
    </>
  );
}
