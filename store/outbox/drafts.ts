import { randomUUID } from 'expo-crypto';

import {
  findMediaViolation,
  findTextViolation,
  type MediaProperties,
} from '@/domain/messageLimits';

import { selectUser } from '../session/sessionSlice';
import type { AppThunk } from '../types';

import { attachmentAdded, draftTextChanged, messageQueued } from './outboxSlice';
import { selectDraft } from './selectors';
import type { Destination } from './types';

export interface LocalMedia extends MediaProperties {
  uri: string;
}

/** Attaches each file that fits the limits. Resolves with the code of the first that does not. */
export function attachMedia(
  threadKey: string,
  files: LocalMedia[],
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { attachments }) => {
    const userId = selectUser(getState())?.id;
    const errorCodes: string[] = [];
    for (const file of files) {
      const violation = findMediaViolation(selectDraft(getState(), threadKey).attachments, file);
      const fileName = violation ? null : await attachments.save(file.uri).catch(() => null);
      if (fileName === null) {
        errorCodes.push(violation ?? 'file_not_saved');
        continue;
      }
      if (selectUser(getState())?.id !== userId) {
        await Promise.allSettled([attachments.remove(fileName)]);
        return null;
      }
      const attachment = {
        fileName,
        type: file.type,
        durationSeconds: file.durationSeconds ?? null,
      };
      dispatch(attachmentAdded({ threadKey, attachment }));
    }
    return errorCodes[0] ?? null;
  };
}

/** Adds a prepared question to the draft, after whatever the user had already typed. */
export function appendDraftText(threadKey: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const typedText = selectDraft(getState(), threadKey).text.trim();
    if (typedText.includes(text.trim())) return;
    dispatch(draftTextChanged({ threadKey, text: [typedText, text].filter(Boolean).join('\n\n') }));
  };
}

/** Moves the draft to the outbox, or keeps it and returns the code of the limit that it breaks. */
export function queueDraft(senderId: string, destination: Destination): AppThunk<string | null> {
  return (dispatch, getState) => {
    const { text, attachments } = selectDraft(getState(), destination.threadKey);
    const violation =
      findTextViolation(text, attachments.length) ??
      attachments
        .map((it, index) => findMediaViolation(attachments.slice(0, index), it))
        .find(Boolean);
    if (violation) return violation;
    dispatch(
      messageQueued({
        ...destination,
        id: randomUUID(),
        senderId,
        text: text.trim(),
        attachments,
        createdAt: new Date().toISOString(),
        failureCode: null,
      }),
    );
    return null;
  };
}
