import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useMarkAllAlertsReadMutation } from '@/store/alerts/alertsApi';
import { selectUnreadAlertCount } from '@/store/alerts/selectors';
import { useAppSelector } from '@/store/hooks';

import { SectionHeader } from '../common/Section';
import { showToast } from '../common/Toast';

export function AlertSummary(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const count = useAppSelector(selectUnreadAlertCount);
  const [markAllRead] = useMarkAllAlertsReadMutation();

  async function handleMarkAllRead(): Promise<void> {
    const { error } = await markAllRead();
    if (error) showToast(getErrorMessage(error));
  }

  return count === 0 ? (
    <SectionHeader title={t('alerts.allRead')} />
  ) : (
    <SectionHeader
      title={t('alerts.unreadCount', { count })}
      action={{ label: t('alerts.markAllRead'), onPress: handleMarkAllRead }}
    />
  );
}
