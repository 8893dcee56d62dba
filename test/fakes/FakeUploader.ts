import type { MediaUploader, UploadRequest, UploadResponse } from '@/services/mediaUploader';

import type { FakeChatServer } from '../server/FakeChatServer';

export class FakeUploader implements MediaUploader {
  requests: UploadRequest[] = [];
  /** Answers to give before the server's. `stall` stops half way until the upload is aborted. */
  scriptedResponses: (UploadResponse | 'stall' | null)[] = [];

  constructor(private chatServer: FakeChatServer) {}

  async upload(request: UploadRequest) {
    this.requests.push(request);
    request.onProgress(0.5);
    const scriptedResponse = this.scriptedResponses.shift();
    if (scriptedResponse === 'stall') {
      return new Promise<never>((_resolve, reject) =>
        request.signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    }
    return (
      scriptedResponse ?? {
        status: 201,
        body: JSON.stringify(this.chatServer.addUpload(request.uri)),
      }
    );
  }
}
