import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectUnreadAlertCount } from '@/store/alerts/selectors';
import { useAppSelector } from '@/store/hooks';

import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';

import { useAlertsPolling } from './useAlertsPolling';

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useAppSelector(selectUnreadAlertCount);
  useAlertsPolling();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('alerts.button', { count }) : t('alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <View className="pointer-events-none absolute -right-1 -top-1">
        <CountBadge count={count} />
      </View>
    </View>
  );
}
