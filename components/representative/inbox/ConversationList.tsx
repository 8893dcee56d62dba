import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ConversationResponse } from '@/store/api/generated/accountApi';
import { colors, sizes } from '@/theme';

import type { ConversationsQuery } from '../../chat/useConversations';
import { Divider } from '../../common/Divider';
import { useBottomPadding } from '../../common/useBottomPadding';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { ConversationRow } from '../ConversationRow';

import { EmptyInbox } from './EmptyInbox';
import { GrowerAvatar } from './GrowerAvatar';
import { useGrowerDescription } from './useGrowerDescription';
import { useTrimPagesOnUnmount } from './useTrimPagesOnUnmount';

interface ConversationListProps {
  conversations: ConversationResponse[];
  query: ConversationsQuery;
}

export function ConversationList({ conversations, query }: ConversationListProps): ReactElement {
  const { t } = useTranslation();
  const describeGrower = useGrowerDescription();
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(query.refetch);
  useTrimPagesOnUnmount();

  if (conversations.length === 0) return <EmptyInbox view="messages" onRefresh={query.refetch} />;

  return (
    <FlashList
      testID="conversation-list"
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => {
        const { details, firstCrop } = describeGrower(item);
        const { name } = item.grower;
        return (
          <ConversationRow
            conversation={item}
            avatar={<GrowerAvatar name={name} crop={firstCrop} />}
            title={name}
            details={details}
          />
        );
      }}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
            className="p-4"
          />
        ) : null
      }
      // Anchoring would keep a conversation that moves to the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      {...pullToRefresh}
    />
  );
}
