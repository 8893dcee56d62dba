import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Bar as ProgressBar } from 'react-native-progress';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { messageRetried, messageReturnedToDraft } from '@/store/outbox/outboxSlice';
import { selectUploadFraction } from '@/store/outbox/selectors';
import type { OutboxMessage } from '@/store/outbox/types';
import { colors } from '@/theme';

import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

import { useChatErrorMessage } from './useChatErrorMessage';

interface UnsentStatusProps {
  message: OutboxMessage;
  canEdit: boolean;
  onDelete: () => void;
}

/** Queued, uploading or failed, with what the user can do about it. */
export function UnsentStatus({ message, canEdit, onDelete }: UnsentStatusProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useChatErrorMessage();
  const fraction = useAppSelector((state) => selectUploadFraction(state, message.id));
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('chat.delete.action')}
      surface="none"
      onPress={onDelete}
    />
  );

  if (message.failureCode === null) {
    return (
      <View className="-mr-2.5 -mt-1 flex-row items-center gap-1.5">
        {fraction === null ? (
          <Icon name="time-outline" size={15} color="secondary" />
        ) : (
          <ProgressBar
            progress={fraction}
            width={72}
            borderWidth={0}
            color={colors.primary}
            unfilledColor={colors.outline}
          />
        )}
        <Text variant="caption" color="secondary" className="shrink">
          {fraction === null
            ? t('chat.status.queued')
            : t('chat.status.uploading', { percent: Math.round(fraction * 100) })}
        </Text>
        {deleteButton}
      </View>
    );
  }

  return (
    <>
      <Text role="alert" variant="caption" color="error" className="mt-1.5 max-w-[82%] text-right">
        {getErrorMessage(message.failureCode)}
      </Text>
      <View className="-mr-2.5 max-w-full flex-row items-center">
        <Pressable
          role="button"
          onPress={() => dispatch(messageRetried(message.id))}
          className="mr-1 min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
        >
          <Icon name="refresh" size={16} color="error" />
          <Text variant="caption" weight="bold" color="error" className="shrink">
            {t('chat.status.failed')}
          </Text>
        </Pressable>
        {canEdit && (
          <IconButton
            icon="create-outline"
            label={t('chat.edit')}
            surface="none"
            onPress={() => dispatch(messageReturnedToDraft(message))}
          />
        )}
        {deleteButton}
      </View>
    </>
  );
}
