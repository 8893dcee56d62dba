import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentMessageCount } from '@/store/outbox/selectors';
import { signOut } from '@/store/session/sessionThunks';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import type { OverlayProps } from '../common/Overlay';

import { useReturnToWelcome } from './useReturnToWelcome';

export function SignOutDialog(props: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const returnToWelcome = useReturnToWelcome();
  const unsentCount = useAppSelector(selectUnsentMessageCount);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasUnsentMessages = unsentCount > 0;

  async function confirmSignOut(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(signOut());
    props.onClose();
    returnToWelcome();
  }

  return (
    <Dialog title={t('profile.signOut.title')} message={t('profile.signOut.message')} {...props}>
      {hasUnsentMessages && (
        <Notice tone="warning" message={t('profile.signOut.unsent', { count: unsentCount })} />
      )}
      <Button
        label={t(hasUnsentMessages ? 'profile.signOut.discard' : 'profile.signOut.action')}
        variant={hasUnsentMessages ? 'danger' : 'dark'}
        isLoading={isSigningOut}
        onPress={confirmSignOut}
      />
      <Button
        label={t('common.cancel')}
        variant="outline"
        isDisabled={isSigningOut}
        onPress={props.onClose}
      />
    </Dialog>
  );
}
