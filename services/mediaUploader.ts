export const UPLOAD_PATH = '/api/v1/media';
export const UPLOAD_FIELD_NAME = 'file';

export interface UploadRequest {
  uri: string;
  token: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface MediaUploader {
  /** Resolves for every HTTP status. Rejects when the connection fails or `signal` aborts. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}
