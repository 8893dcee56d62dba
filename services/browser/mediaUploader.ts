import { UPLOAD_FIELD_NAME, UPLOAD_PATH, type MediaUploader } from '../mediaUploader';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function createBrowserMediaUploader(apiOrigin: string): MediaUploader {
  return {
    async upload({ uri, token, signal, onProgress }) {
      const form = new FormData();
      form.append(UPLOAD_FIELD_NAME, await (await fetch(uri, { signal })).blob());

      return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.upload.onprogress = ({ loaded, total }) =>
          onProgress(total > 0 ? loaded / total : 0);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = request.onabort = () => reject(new Error('The upload was interrupted'));
        signal.addEventListener('abort', () => request.abort());
        request.open('POST', apiOrigin + UPLOAD_PATH);
        request.setRequestHeader('Authorization', `Bearer ${token}`);
        request.send(form);
      });
    },
  };
}
