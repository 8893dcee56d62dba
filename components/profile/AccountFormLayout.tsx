import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { AccountButtons } from '../auth/AccountButtons';
import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

interface AccountFormLayoutProps {
  title: string;
  children: ReactNode;
}

/** A form that changes the account. A link can open it without one. */
export function AccountFormLayout({ title, children }: AccountFormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <SessionExpiredBanner />
      {user ? (
        <ScrollBody className="w-full max-w-form gap-4 self-center px-gutter pt-2">
          {children}
        </ScrollBody>
      ) : (
        <EmptyState
          art="documents"
          title={t('profile.signedOut.title')}
          message={t('profile.signedOut.message')}
        >
          <AccountButtons />
        </EmptyState>
      )}
    </Screen>
  );
}
