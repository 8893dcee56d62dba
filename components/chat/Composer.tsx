import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { countCharacters, MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '@/domain/messageLimits';
import { useFormat } from '@/i18n/useFormat';
import { selectHasSliceWriteFailed } from '@/store/cache/cacheStatusSlice';
import { useAppSelector } from '@/store/hooks';
import type { Destination } from '@/store/outbox/types';
import { colors } from '@/theme';

import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { MediaFailureNotice } from '../media/MediaFailureNotice';
import { useMediaCapture } from '../media/useMediaCapture';

import { AttachmentPreviews } from './AttachmentPreviews';
import { useChatErrorMessage } from './useChatErrorMessage';
import { useDraft } from './useDraft';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH - 200;
/** Longer text gets the full width, above the buttons. */
const MAX_INLINE_TEXT_LENGTH = 20;

interface ComposerProps {
  senderId: string;
  destination: Destination;
}

export function Composer({ senderId, destination }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getErrorMessage = useChatErrorMessage();
  const draft = useDraft(senderId, destination);
  const hasWriteFailed = useAppSelector(selectHasSliceWriteFailed);
  const capture = useMediaCapture({
    onPicked: draft.attachFiles,
    allowsVideo: true,
    selectionLimit: Math.max(1, MAX_PHOTO_COUNT - draft.attachments.length),
  });
  const isBusy = capture.isProcessing || draft.isAttaching;
  const characterCount = countCharacters(draft.text);
  const isExpanded = draft.text.length > MAX_INLINE_TEXT_LENGTH;

  function send(): void {
    capture.clearFailure();
    draft.send();
  }

  return (
    <>
      {hasWriteFailed && <Notice tone="warning" message={t('offline.outboxNotSaved')} />}
      <MediaFailureNotice failure={capture.failure} />
      {draft.errorCode && <Notice tone="error" message={getErrorMessage(draft.errorCode)} />}
      {draft.attachments.length > 0 && (
        <AttachmentPreviews attachments={draft.attachments} onRemove={draft.removeAttachment} />
      )}
      {characterCount > COUNTER_THRESHOLD && (
        <Text
          variant="small"
          color={characterCount > MAX_TEXT_LENGTH ? 'error' : 'secondary'}
          className="text-right"
        >
          {formatNumber(characterCount)} / {formatNumber(MAX_TEXT_LENGTH)}
        </Text>
      )}
      <View>
        <TextInput
          multiline
          aria-label={t('chat.composer.message')}
          placeholder={t('chat.composer.message')}
          placeholderTextColor={colors.secondary}
          value={draft.text}
          onChangeText={draft.setText}
          className={`max-h-36 min-h-12 rounded-3xl bg-input py-[13px] pl-4 font-medium text-[16px] leading-[22px] text-ink web:outline-none web:[field-sizing:content] ${isExpanded ? 'mb-[52px] pr-4' : 'mx-[52px] pr-11'}`}
        />
        <View className="absolute bottom-0.5 left-0">
          <IconButton
            icon="camera-outline"
            label={t('chat.composer.camera')}
            isDisabled={isBusy}
            onPress={capture.openCamera}
          />
        </View>
        <View
          className={`absolute bottom-0.5 h-11 w-11 justify-center ${isExpanded ? 'left-[52px]' : 'right-14'}`}
        >
          {isBusy ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <IconButton
              icon="image-outline"
              label={t('chat.composer.gallery')}
              onPress={capture.openGallery}
            />
          )}
        </View>
        <View className="absolute bottom-0.5 right-0">
          <IconButton
            icon="arrow-up"
            label={t('chat.composer.send')}
            surface="dark"
            isDisabled={isBusy}
            onPress={send}
          />
        </View>
      </View>
      {capture.cameraModal}
    </>
  );
}
