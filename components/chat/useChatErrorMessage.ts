import { useTranslation } from 'react-i18next';

import * as limits from '@/domain/messageLimits';
import { useFormat } from '@/i18n/useFormat';

const TRANSLATED_CODES = [
  'conversation_closed',
  'conversation_not_found',
  'file_missing',
  'file_not_saved',
  'file_too_large',
  'image_too_large',
  'message_empty',
  'message_too_long',
  'too_many_photos',
  'unsupported_media',
  'video_not_alone',
  'video_too_long',
] as const;

/** Explains why the app or the server refused a message, naming the limit. */
export function useChatErrorMessage(): (code: string) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (code) =>
    t(`chat.errors.${TRANSLATED_CODES.find((it) => it === code) ?? 'other'}`, {
      characters: formatNumber(limits.MAX_TEXT_LENGTH),
      photos: limits.MAX_PHOTO_COUNT,
      seconds: limits.MAX_VIDEO_DURATION_SECONDS,
      megabytes: limits.MAX_FILE_SIZE_MB,
      megapixels: limits.MAX_IMAGE_MEGAPIXELS,
    });
}
