import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ConversationResponse, UserResponse } from '@/store/api/generated/accountApi';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { Destination } from '@/store/outbox/types';

import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { Notice } from '../common/Notice';

import { ClosedFooter } from './ClosedFooter';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ThreadContent } from './ThreadContent';
import { useOtherParty } from './useOtherParty';

const FOOTER_PADDING = 12;

interface ConversationViewProps {
  user: UserResponse;
  destination: Destination;
  /** Undefined before the first message. */
  conversation: ConversationResponse | undefined;
  isResolving?: boolean;
}

export function ConversationView({
  user,
  destination,
  conversation,
  isResolving = false,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const party = useOtherParty(conversation);
  const isOnline = useAppSelector(selectIsOnline);
  const isInCurrentRegion =
    (useAppSelector(selectLocation)?.regionId ?? null) === destination.regionId;
  const isOpen = conversation?.isOpen ?? true;

  return (
    // The view starts below the status bar, and the keyboard covers the home indicator.
    // `automaticOffset` would measure it during Android's scale transition and leave a gap.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top - insets.bottom}
      style={{ flex: 1 }}
    >
      <ConversationHeader
        party={party}
        canRequestVisit={user.role !== 'rep' && isOpen && isInCurrentRegion}
      />
      <SessionExpiredBanner />
      {!isOnline && isOpen && (
        <Notice isBanner tone="warning" icon="cloud-offline-outline" message={t('chat.offline')} />
      )}
      {isOnline && conversation?.isAwaitingRep && (
        <Notice isBanner tone="info" message={t('chat.awaitingReply')} />
      )}
      <View className="flex-1 overflow-hidden bg-input">
        <ThreadContent
          destination={destination}
          conversation={conversation}
          party={party}
          isResolving={isResolving}
        />
      </View>
      <View
        className="gap-2.5 px-gutter pt-3"
        style={{ paddingBottom: insets.bottom + FOOTER_PADDING }}
      >
        {isOpen ? <Composer senderId={user.id} destination={destination} /> : <ClosedFooter />}
      </View>
    </KeyboardAvoidingView>
  );
}
