import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotificationPermission } from '@/store/notifications/notificationsSlice';
import { requestNotificationPermission } from '@/store/notifications/pushRegistration';

import { Notice } from '../common/Notice';

/** Says why no notifications arrive on this device, and offers the way to turn them on. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  if (permission === null || permission === 'granted') return null;

  const actions = {
    undetermined: {
      label: t('alerts.permission.turnOn'),
      onPress: () => void dispatch(requestNotificationPermission()),
    },
    denied: {
      label: t('alerts.permission.openSettings'),
      onPress: () => void notifications.openSettings(),
    },
    unsupported: undefined,
  };
  return (
    <Notice
      tone={permission === 'denied' ? 'warning' : 'info'}
      icon={permission === 'undetermined' ? 'notifications-outline' : 'notifications-off-outline'}
      message={t(`alerts.permission.${permission}`)}
      action={actions[permission]}
    />
  );
}
