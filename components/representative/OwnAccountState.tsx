import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../common/ScrollBody';

/** Shown to a representative on the screens from which growers contact one. */
export function OwnAccountState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollBody className="">
      <EmptyState
        art="messages"
        title={t('representative.ownAccount.title')}
        message={t('representative.ownAccount.message')}
      >
        <Button
          label={t('representative.ownAccount.action')}
          onPress={() => navigation.replace('Inbox')}
        />
      </EmptyState>
    </ScrollBody>
  );
}
