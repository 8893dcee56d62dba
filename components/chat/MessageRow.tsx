import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { MessageBubble } from './MessageBubble';
import type { TimelineItem } from './timeline';
import { UnsentStatus } from './UnsentStatus';

interface MessageRowProps {
  item: TimelineItem;
  otherPartyName: string;
  canEdit: boolean;
  onPressMedia: (index: number) => void;
  onDelete: () => void;
}

function DaySeparator({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function getLabel(): string {
    if (moment().isSame(time, 'day')) return t('common.today');
    if (moment().subtract(1, 'day').isSame(time, 'day')) return t('common.yesterday');
    return formatDate(time, moment().isSame(time, 'year') ? 'ddd D MMM' : undefined);
  }

  return (
    <Text
      role="heading"
      variant="caption"
      weight="bold"
      color="secondary"
      className="self-center pb-2.5 pt-1.5"
    >
      {getLabel()}
    </Text>
  );
}

export function MessageRow({
  item,
  otherPartyName,
  canEdit,
  onPressMedia,
  onDelete,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOwn = useAppSelector(selectUser)?.id === item.message.senderId;
  const time = formatDate(item.message.createdAt, 'HH:mm');

  return (
    <View className={`px-gutter ${isOwn ? 'items-end' : 'items-start'}`}>
      {item.startsDay && <DaySeparator time={item.message.createdAt} />}
      <MessageBubble
        isOwn={isOwn}
        senderName={isOwn ? t('chat.you') : otherPartyName}
        text={item.message.text}
        media={item.kind === 'stored' ? item.message.media : item.message.attachments}
        onPressMedia={onPressMedia}
      />
      {item.kind === 'unsent' ? (
        <UnsentStatus message={item.message} canEdit={canEdit} onDelete={onDelete} />
      ) : (
        <View className="flex-row items-center gap-1 pb-3 pt-1">
          <Text variant="caption" color="secondary">
            {isOwn ? `${time} · ${t('chat.status.sent')}` : time}
          </Text>
          {isOwn && <Icon name="checkmark" size={15} color="primary" />}
        </View>
      )}
    </View>
  );
}
