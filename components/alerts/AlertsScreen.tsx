import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRequired } from '../auth/AccountRequired';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { AlertList } from './AlertList';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('alerts.title')} />
      <AccountRequired feature="alerts">
        <AlertList />
      </AccountRequired>
    </Screen>
  );
}
