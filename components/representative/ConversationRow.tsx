import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ConversationResponse, MessageResponse } from '@/store/api/generated/accountApi';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { UnreadBadge } from './UnreadBadge';

interface ConversationRowProps {
  conversation: ConversationResponse;
  avatar: ReactElement;
  title: string;
  details: string;
}

export function ConversationRow({
  conversation,
  avatar,
  title,
  details,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, isOpen, lastMessage, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      {avatar}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <MessageTime sentAt={lastMessageAt} isUnread={isUnread} />
        </View>
        <Text variant="caption" color={isOpen ? 'primary' : 'secondary'} numberOfLines={1}>
          {[!isOpen && t('representative.threads.closed'), details].filter(Boolean).join(' · ')}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <MessagePreview message={lastMessage} isUnread={isUnread} />
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

function MessageTime({ sentAt, isUnread }: { sentAt: string; isUnread: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dayCount = moment().startOf('day').diff(moment(sentAt).startOf('day'), 'days');
  const datePattern = moment().isSame(sentAt, 'year') ? 'D MMM' : 'L';
  return (
    <Text
      variant="small"
      weight={isUnread ? 'bold' : 'medium'}
      color={isUnread ? 'ink' : 'secondary'}
    >
      {dayCount === 1
        ? t('common.yesterday')
        : formatDate(sentAt, dayCount < 1 ? 'HH:mm' : datePattern)}
    </Text>
  );
}

function MessagePreview({
  message,
  isUnread,
}: {
  message: MessageResponse;
  isUnread: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectUser)?.id === message.senderId;
  const isVideo = message.media[0]?.type === 'video';
  const mediaLabel = isVideo
    ? t('representative.threads.video')
    : t('representative.threads.photo', { count: message.media.length });
  const preview = message.text?.replace(/\s+/g, ' ') ?? mediaLabel;
  const color = isUnread ? 'ink' : 'secondary';
  return (
    <>
      {message.media.length > 0 && (
        <Icon name={isVideo ? 'videocam' : 'image'} size={16} color={color} />
      )}
      <Text
        weight={isUnread ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        className="flex-1"
      >
        {isOwn ? t('representative.threads.own', { preview }) : preview}
      </Text>
    </>
  );
}
