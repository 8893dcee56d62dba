import { File, UploadType } from 'expo-file-system';

import { UPLOAD_FIELD_NAME, UPLOAD_PATH, type MediaUploader } from '../mediaUploader';

/** Streams the file from disk. The server recognises its type by content. */
export function createDeviceMediaUploader(apiOrigin: string): MediaUploader {
  return {
    upload: ({ uri, token, signal, onProgress }) =>
      new File(uri).upload(apiOrigin + UPLOAD_PATH, {
        httpMethod: 'POST',
        uploadType: UploadType.MULTIPART,
        fieldName: UPLOAD_FIELD_NAME,
        mimeType: 'application/octet-stream',
        headers: { Authorization: `Bearer ${token}` },
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
  };
}
