import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ScrollBody } from '../../common/ScrollBody';

/** Shown to anyone but a representative who opens the inbox's address. */
export function RestrictedInbox(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectUser) !== null;
  return (
    <ScrollBody className="">
      <EmptyState
        art="messages"
        title={t('representative.inbox.restricted.title')}
        message={t('representative.inbox.restricted.message')}
      >
        <Button
          label={t('representative.title')}
          onPress={() => navigation.replace('Representative')}
        />
        {!isSignedIn && (
          <Button
            label={t('representative.inbox.restricted.signIn')}
            variant="outline"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
