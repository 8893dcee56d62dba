import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { useConversations } from '../chat/useConversations';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';

import { ConversationList } from './inbox/ConversationList';
import type { InboxView } from './inbox/EmptyInbox';
import { RestrictedInbox } from './inbox/RestrictedInbox';
import { VisitList } from './inbox/VisitList';
import { useIsRepresentative } from './useIsRepresentative';
import { useVisits } from './visits/useVisits';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const isRepresentative = useIsRepresentative();
  return (
    <Screen>
      <ScreenHeader title={t('representative.inbox.title')} />
      <SessionExpiredBanner />
      {isRepresentative ? <InboxViews /> : <RestrictedInbox />}
    </Screen>
  );
}

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} (${count})` : label;
}

function InboxViews(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<InboxView>('messages');
  const conversationsQuery = useConversations();
  const visitsQuery = useVisits();

  return (
    <>
      <View className="px-gutter py-2">
        <SegmentedControl
          value={view}
          onChange={setView}
          options={[
            {
              value: 'messages',
              label: appendCount(
                t('representative.inbox.messages'),
                conversationsQuery.totalUnreadCount,
              ),
            },
            {
              value: 'visits',
              label: appendCount(t('representative.visits.title'), visitsQuery.openCount),
            },
          ]}
        />
      </View>
      {view === 'messages' ? (
        <QueryView query={conversationsQuery} skeleton={{ rowCount: 6 }}>
          {(conversations) => (
            <ConversationList conversations={conversations} query={conversationsQuery} />
          )}
        </QueryView>
      ) : (
        <QueryView query={visitsQuery} skeleton={{ rowCount: 3, rowHeight: 170 }}>
          {(visits) => <VisitList visits={visits} onRefresh={visitsQuery.refetch} />}
        </QueryView>
      )}
    </>
  );
}
