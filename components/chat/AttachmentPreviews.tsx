import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { Attachment } from '@/store/outbox/types';

import { Icon } from '../common/Icon';

import { AttachmentThumbnail } from './MediaThumbnail';

interface AttachmentPreviewsProps {
  attachments: Attachment[];
  onRemove: (fileName: string) => void;
}

export function AttachmentPreviews({
  attachments,
  onRemove,
}: AttachmentPreviewsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {attachments.map((attachment, index) => (
        <View
          key={attachment.fileName}
          className={`h-20 overflow-hidden rounded-tile ${attachment.type === 'video' ? 'w-40' : 'w-20'}`}
        >
          <AttachmentThumbnail attachment={attachment} />
          <Pressable
            role="button"
            aria-label={
              attachment.type === 'video'
                ? t('chat.composer.removeVideo')
                : t('chat.composer.removePhoto', { number: index + 1 })
            }
            onPress={() => onRemove(attachment.fileName)}
            className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-60"
          >
            <View className="h-6 w-6 items-center justify-center rounded-full border border-white bg-inverse">
              <Icon name="close" size={14} color="white" />
            </View>
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}
