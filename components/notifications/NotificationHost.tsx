import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { promptAnswered, selectIsPromptVisible } from '@/store/notifications/notificationsSlice';
import { requestNotificationPermission } from '@/store/notifications/pushRegistration';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

import { usePushNavigation } from './usePushNavigation';

/** Mount once the navigator is ready: the tap that launched the app navigates at once. */
export function NotificationHost(): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const isPromptVisible = useAppSelector(selectIsPromptVisible);
  const decline = (): void => void dispatch(promptAnswered());

  usePushNavigation();

  useEffect(() => {
    void notifications.createChannels({
      alerts: t('alerts.channels.alerts'),
      messages: t('alerts.channels.messages'),
    });
  }, [notifications, t]);

  return (
    <Dialog
      isVisible={isPromptVisible}
      art="news"
      title={t('alerts.prompt.title')}
      message={t('alerts.prompt.message')}
      onClose={decline}
    >
      <Button
        label={t('alerts.prompt.accept')}
        onPress={() => void dispatch(requestNotificationPermission())}
      />
      <Button label={t('alerts.prompt.decline')} variant="link" onPress={decline} />
    </Dialog>
  );
}
