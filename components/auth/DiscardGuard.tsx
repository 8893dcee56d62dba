import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** Asks before the registration form closes with typed text in it. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  const close = (): void => setBlockedAction(null);

  function discard(): void {
    close();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={t('auth.register.discardTitle')}
      message={t('auth.register.discardMessage')}
      onClose={close}
    >
      <Button label={t('auth.register.keepEditing')} onPress={close} />
      <Button label={t('auth.register.discard')} variant="outline" onPress={discard} />
    </Dialog>
  );
}
