import type { UploadResponse } from '@/services/mediaUploader';

import type { ErrorResponse, MediaResponse } from '../api/generated/accountApi';
import type { AppThunk } from '../types';

import { DeliveryError } from './DeliveryError';
import { attachmentUploaded, uploadProgressed } from './outboxSlice';
import type { OutboxMessage } from './types';

/** An upload that makes no progress for this long is aborted and tried again. */
export const UPLOAD_STALL_TIMEOUT_MS = 60_000;

/** A proxy can answer in the server's place, with a body that is not JSON. */
function readErrorCode({ status, body }: UploadResponse): string {
  try {
    return (JSON.parse(body) as Partial<ErrorResponse>).code ?? 'unknown_error';
  } catch {
    return status === 413 ? 'file_too_large' : 'unknown_error';
  }
}

function uploadFile(
  fileName: string,
  token: string,
  controller: AbortController,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { attachments, uploader }) => {
    const uri = await attachments.getUri(fileName);
    if (controller.signal.aborted) throw new Error(`The upload of ${fileName} was cancelled`);
    if (uri === null) throw new DeliveryError(410, 'file_missing');

    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    function reportProgress(fraction: number): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
      onProgress(fraction);
    }

    reportProgress(0);
    try {
      const { signal } = controller;
      const response = await uploader.upload({ uri, token, signal, onProgress: reportProgress });
      if (response.status !== 201)
        throw new DeliveryError(response.status, readErrorCode(response));
      return (JSON.parse(response.body) as MediaResponse).id;
    } finally {
      clearTimeout(stallTimer);
    }
  };
}

/** Uploads the attachments that have no media id yet. Resolves with the ids of all of them. */
export function uploadAttachments(
  { id: messageId, attachments }: OutboxMessage,
  token: string,
  controller: AbortController,
): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    const mediaIds: string[] = [];
    for (const [index, attachment] of attachments.entries()) {
      const reportProgress = (fraction: number): void =>
        void dispatch(
          uploadProgressed({ messageId, fraction: (index + fraction) / attachments.length }),
        );
      const mediaId =
        attachment.mediaId ??
        (await dispatch(uploadFile(attachment.fileName, token, controller, reportProgress)));
      dispatch(attachmentUploaded({ messageId, index, mediaId }));
      mediaIds.push(mediaId);
    }
    return mediaIds;
  };
}
