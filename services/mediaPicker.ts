import type { CameraView } from 'expo-camera';

/** An upright JPEG file without metadata. */
export interface PickedPhoto {
  type: 'photo';
  uri: string;
  mimeType: string;
  width: number;
  height: number;
}

export interface PickedVideo {
  type: 'video';
  uri: string;
  mimeType: string;
  durationSeconds: number;
  sizeBytes: number;
}

/** `uri` names a temporary file: copy it to keep it across restarts. */
export type PickedMedia = PickedPhoto | PickedVideo;

export type MediaFailure =
  'camera_denied' | 'camera_unavailable' | 'gallery_denied' | 'unreadable' | 'too_many_pixels';

/** Cancelling gives no items. A failure of one file does not discard the other files. */
export interface MediaResult {
  items: PickedMedia[];
  failure?: MediaFailure;
}

export interface GalleryOptions {
  allowsVideo: boolean;
  /** Browsers and some Android pickers ignore it, so the caller checks the count too. */
  selectionLimit: number;
}

export interface RecordingLimits {
  maxDurationSeconds: number;
  maxSizeBytes: number;
}

export type CameraHandle = Pick<CameraView, 'takePictureAsync' | 'recordAsync'>;

/** `blocked` means that the system no longer prompts, so only its settings can grant access. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface MediaPicker {
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Resolves to whether access is granted. */
  requestMicrophonePermission(): Promise<boolean>;
  pickFromGallery(options: GalleryOptions): Promise<MediaResult>;
  takePhoto(camera: CameraHandle): Promise<MediaResult>;
  /** Resolves when recording stops. Absent on a platform that cannot record. */
  recordVideo?: (camera: CameraHandle, limits: RecordingLimits) => Promise<MediaResult>;
  /** Absent on a platform whose permission settings an app cannot open. */
  openSettings?: () => Promise<void>;
}
