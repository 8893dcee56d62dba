import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '@/store/api/queries';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionExpired, selectUser } from '@/store/session/sessionSlice';

import { AccountInvitation } from '../auth/AccountInvitation';
import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { useConversations } from '../chat/useConversations';
import { RetryBanner } from '../common/RetryBanner';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

import { ContactSection } from './ContactSection';
import { GrowerThreads } from './GrowerThreads';
import { OwnAccountState } from './OwnAccountState';
import { useIsRepresentative } from './useIsRepresentative';
import { useRegionContact } from './useRegionContact';
import { GrowerVisits } from './visits/GrowerVisits';
import { useVisits } from './visits/useVisits';

export function RepresentativeScreen(): ReactElement {
  const { t } = useTranslation();
  const isRepresentative = useIsRepresentative();
  return (
    <Screen>
      <ScreenHeader title={t('representative.title')} />
      <SessionExpiredBanner />
      {isRepresentative ? <OwnAccountState /> : <GrowerContent />}
    </Screen>
  );
}

function GrowerContent(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectUser) !== null;
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const queries = {
    contact: useRegionContact(),
    conversations: useConversations(),
    visits: useVisits(),
  };
  const { refetch } = combineQueries(queries);
  const staleQuery = Object.values(queries).find(({ currentData, error }) => currentData && error);

  return (
    <>
      {staleQuery && !isSessionExpired && (
        <RetryBanner error={staleQuery.error} onRetry={refetch} />
      )}
      <ScrollBody className="gap-3 px-gutter pt-2" onRefresh={refetch}>
        <ContactSection query={queries.contact} />
        {isSignedIn ? (
          <>
            <GrowerThreads query={queries.conversations} />
            <GrowerVisits query={queries.visits} />
          </>
        ) : (
          <AccountInvitation
            title={t('representative.guest.title')}
            message={t('representative.guest.message')}
          />
        )}
      </ScrollBody>
    </>
  );
}
