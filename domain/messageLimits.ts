/** What one message may hold. The server enforces the same limits under the same error codes. */
import type { MediaType } from '@/store/api/generated/accountApi';

import { countCodePoints } from './codePoints';

export const MAX_TEXT_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_VIDEO_DURATION_SECONDS = 60;
export const MAX_FILE_SIZE_MB = 100;
export const MAX_IMAGE_MEGAPIXELS = 52;

export interface MediaProperties {
  type: MediaType;
  durationSeconds?: number | null;
  sizeBytes?: number | null;
}

export type MediaViolation =
  'too_many_photos' | 'video_not_alone' | 'video_too_long' | 'file_too_large';

/** Surrounding white space is not sent, so it does not count. */
export function countCharacters(text: string): number {
  return countCodePoints(text.trim());
}

export function findTextViolation(
  text: string,
  mediaCount: number,
): 'message_empty' | 'message_too_long' | null {
  const characterCount = countCharacters(text);
  if (characterCount > MAX_TEXT_LENGTH) return 'message_too_long';
  return characterCount === 0 && mediaCount === 0 ? 'message_empty' : null;
}

/** Returns the limit that adding `candidate` to `attached` would break. */
export function findMediaViolation(
  attached: readonly MediaProperties[],
  candidate: MediaProperties,
): MediaViolation | null {
  // A camera that stops at the limit records a few more frames.
  if (Math.floor(candidate.durationSeconds ?? 0) > MAX_VIDEO_DURATION_SECONDS)
    return 'video_too_long';
  if ((candidate.sizeBytes ?? 0) > MAX_FILE_SIZE_MB * 1_000_000) return 'file_too_large';
  const hasVideo = [...attached, candidate].some(({ type }) => type === 'video');
  if (hasVideo && attached.length > 0) return 'video_not_alone';
  return attached.length >= MAX_PHOTO_COUNT ? 'too_many_photos' : null;
}
