import { sessionExpired } from '../actions';
import { messageReceived } from '../chat/chatSlice';
import { selectToken } from '../session/sessionSlice';
import type { AppThunk } from '../types';

import { DeliveryError } from './DeliveryError';
import { messageFailed, uploadProgressed, uploadsExpired } from './outboxSlice';
import type { OutboxMessage } from './types';
import { uploadAttachments } from './uploads';

function sendMessage(
  message: OutboxMessage,
  token: string,
  controller: AbortController,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { socket }) => {
    const { id, conversationId, regionId, text, threadKey } = message;
    const mediaIds = await dispatch(uploadAttachments(message, token, controller));
    if (controller.signal.aborted) throw new Error(`The delivery of message ${id} was cancelled`);
    const result = await socket.call('message:send', {
      id,
      conversationId,
      regionId,
      text,
      mediaIds,
    });
    if ('error' in result) throw new DeliveryError(result.error.status, result.error.code);
    dispatch(messageReceived({ message: result.message, threadKey }));
  };
}

/** Makes one attempt. Resolves with true when the failure is transient and calls for a delay. */
export function attemptDelivery(
  message: OutboxMessage,
  controller: AbortController,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState()) ?? '';
    try {
      await dispatch(sendMessage(message, token, controller));
      return false;
    } catch (error) {
      if (!(error instanceof DeliveryError)) return true;
      if (error.status === 401 && selectToken(getState()) === token) dispatch(sessionExpired());
      if (!error.isPermanent) return true;

      const usedEarlierUpload = message.attachments.some(({ mediaId }) => mediaId !== undefined);
      const wasUploadPurged = error.code === 'media_not_found' && usedEarlierUpload;
      dispatch(
        wasUploadPurged
          ? uploadsExpired(message.id)
          : messageFailed({ messageId: message.id, code: error.code }),
      );
      return false;
    } finally {
      dispatch(uploadProgressed(null));
    }
  };
}
