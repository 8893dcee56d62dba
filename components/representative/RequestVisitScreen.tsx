import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRequired } from '../auth/AccountRequired';
import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { OwnAccountState } from './OwnAccountState';
import { useIsRepresentative } from './useIsRepresentative';
import { VisitRequestForm } from './visits/VisitRequestForm';

export function RequestVisitScreen(): ReactElement {
  const { t } = useTranslation();
  const isRepresentative = useIsRepresentative();
  return (
    <Screen>
      <ScreenHeader title={t('representative.request.title')} />
      <SessionExpiredBanner />
      <AccountRequired feature="visits">
        {isRepresentative ? <OwnAccountState /> : <VisitRequestForm />}
      </AccountRequired>
    </Screen>
  );
}
