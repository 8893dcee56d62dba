import { accountApi, type MessageResponse } from '../api/generated/accountApi';
import type { Attachment } from '../outbox/types';
import type { AppThunk } from '../types';

export interface MediaUrls {
  url: string;
  thumbUrl?: string;
}

/** URLs that work without a header for a short time. Rejects when the server is unreachable. */
export function fetchSignedUrls({
  conversationId,
  media,
}: MessageResponse): AppThunk<Promise<MediaUrls[]>> {
  return async (dispatch) => {
    const options = { forceRefetch: true, subscribe: false };
    const request = accountApi.endpoints.getMediaSignature.initiate({ conversationId }, options);
    const query = `?signature=${(await dispatch(request).unwrap()).signature}`;
    return media.map(({ url, thumbUrl }) => ({ url: url + query, thumbUrl: thumbUrl + query }));
  };
}

export function getAttachmentUrls(files: Attachment[]): AppThunk<Promise<MediaUrls[]>> {
  return (_dispatch, _getState, { attachments }) =>
    Promise.all(
      files.map(async ({ fileName }) => ({ url: (await attachments.getUri(fileName)) ?? '' })),
    );
}
