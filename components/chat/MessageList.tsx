import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { messageDeleted } from '@/store/outbox/outboxSlice';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';

import { MessageRow } from './MessageRow';
import type { TimelineItem } from './timeline';
import { useMediaViewer } from './useMediaViewer';
import { useStickToEnd } from './useStickToEnd';
import type { EarlierMessages } from './useThread';

const CHAT_SCROLLING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  items: TimelineItem[];
  otherPartyName: string;
  isOpen: boolean;
  earlierMessages: EarlierMessages | null;
}

export function MessageList({
  items,
  otherPartyName,
  isOpen,
  earlierMessages,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openMedia, viewer } = useMediaViewer();
  const lastItem = items.at(-1);
  const { listRef, isAwayFromEnd, scrollToEnd, onScroll, onLayout } = useStickToEnd<TimelineItem>(
    lastItem?.kind === 'unsent' ? lastItem.message.id : undefined,
  );
  const [idToDelete, setIdToDelete] = useState('');
  const closeDialog = (): void => setIdToDelete('');

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            item={item}
            otherPartyName={otherPartyName}
            canEdit={isOpen}
            onPressMedia={(index) => openMedia(item, index)}
            onDelete={() => setIdToDelete(item.message.id)}
          />
        )}
        ListHeaderComponent={
          <View className="pt-2.5">
            {earlierMessages && (
              <Button
                label={t('chat.loadEarlier')}
                variant="link"
                isCompact
                isLoading={earlierMessages.isLoading}
                onPress={earlierMessages.load}
              />
            )}
          </View>
        }
        onStartReached={earlierMessages?.hasFailed ? undefined : earlierMessages?.load}
        maintainVisibleContentPosition={CHAT_SCROLLING}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        tabIndex={0}
      />
      {isAwayFromEnd && (
        <View className="absolute bottom-3 self-center">
          <IconButton
            icon="arrow-down"
            label={t('chat.scrollToLatest')}
            surface="dark"
            onPress={scrollToEnd}
          />
        </View>
      )}
      {viewer}
      <Dialog
        isVisible={items.some(
          ({ kind, message }) => kind === 'unsent' && message.id === idToDelete,
        )}
        title={t('chat.delete.title')}
        message={t('chat.delete.message')}
        onClose={closeDialog}
      >
        <Button
          label={t('chat.delete.confirm')}
          variant="danger"
          onPress={() => dispatch(messageDeleted(idToDelete))}
        />
        <Button label={t('common.cancel')} variant="outline" onPress={closeDialog} />
      </Dialog>
    </View>
  );
}
