import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { usePageTitle } from '@/navigation/usePageTitle';
import { getErrorCode } from '@/store/api/errors';
import { useGetConversationQuery, type UserResponse } from '@/store/api/generated/accountApi';
import { selectLastConversationId } from '@/store/chat/chatSlice';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';
import { selectUser } from '@/store/session/sessionSlice';

import { AccountRequired } from '../auth/AccountRequired';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { WithdrawnState } from '../common/WithdrawnState';
import { OwnAccountState } from '../representative/OwnAccountState';

import { ConversationView } from './ConversationView';
import { buildDestination, findCurrentConversationId } from './destination';
import { useConversations } from './useConversations';

const NOT_FOUND_CODES = ['conversation_not_found', 'invalid_request'];

function TitledContent({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('chat.title')} />
      {children}
    </>
  );
}

/** The thread with the current region's contact. It can be written to before it exists. */
function RegionConversation({ user }: { user: UserResponse }): ReactElement {
  const { currentData: conversations, error } = useConversations();
  const regionId = useAppSelector(selectLocation)?.regionId ?? null;
  const { threadKey } = buildDestination(user, regionId, null);
  const lastUsedId = useAppSelector((state) => selectLastConversationId(state, threadKey));
  const conversationId = findCurrentConversationId(conversations ?? [], regionId, lastUsedId);
  return (
    <ConversationView
      user={user}
      destination={buildDestination(user, regionId, conversationId)}
      conversation={conversations?.find(({ id }) => id === conversationId)}
      isResolving={!conversations && !error}
    />
  );
}

function ExistingConversation({
  user,
  conversationId,
}: {
  user: UserResponse;
  conversationId: string;
}): ReactElement {
  const listed = useConversations().currentData?.find(({ id }) => id === conversationId);
  const query = useGetConversationQuery(listed ? skipToken : { conversationId });
  const isWithdrawn = !listed && NOT_FOUND_CODES.includes(getErrorCode(query.error));
  const conversation = listed ?? query.currentData;

  if (isWithdrawn || !conversation) {
    return (
      <TitledContent>
        {isWithdrawn ? <WithdrawnState /> : <QueryView query={query}>{() => null}</QueryView>}
      </TitledContent>
    );
  }
  const destination = buildDestination(user, conversation.regionId, conversation.id);
  return (
    <ConversationView
      key={conversation.id}
      user={user}
      destination={destination}
      conversation={conversation}
    />
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const conversationId = route.params?.conversationId;
  usePageTitle(t('chat.title'));

  function renderContent(): ReactElement {
    if (user && conversationId)
      return <ExistingConversation user={user} conversationId={conversationId} />;
    if (user && user.role !== 'rep') return <RegionConversation user={user} />;
    return (
      <TitledContent>
        <AccountRequired feature="messages">
          <OwnAccountState />
        </AccountRequired>
      </TitledContent>
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
