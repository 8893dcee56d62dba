import type {
  CameraHandle,
  CameraPermission,
  GalleryOptions,
  MediaFailure,
  MediaPicker,
  MediaResult,
  PickedMedia,
  PickedPhoto,
  PickedVideo,
} from '@/services/mediaPicker';

export const buildPickedPhoto = (fields: Partial<PickedPhoto> = {}): PickedPhoto => ({
  type: 'photo',
  uri: 'file:///cache/leaf.jpg',
  mimeType: 'image/jpeg',
  width: 2048,
  height: 1536,
  ...fields,
});

export const buildPickedVideo = (fields: Partial<PickedVideo> = {}): PickedVideo => ({
  type: 'video',
  uri: 'file:///cache/field.mp4',
  mimeType: 'video/mp4',
  durationSeconds: 20,
  sizeBytes: 8_000_000,
  ...fields,
});

/** The gallery and the camera return queued results in order; an empty queue is a cancellation. */
export class FakeMediaPicker implements MediaPicker {
  cameraPermission: CameraPermission = 'granted';
  /** What the user answers to the system's camera prompt. */
  promptAnswer: CameraPermission = 'granted';
  isMicrophoneGranted = true;
  galleryRequests: GalleryOptions[] = [];
  openSettingsCount = 0;
  private results: MediaResult[] = [];

  queueMedia(...items: PickedMedia[]) {
    this.results.push({ items });
  }

  queueFailure(failure: MediaFailure) {
    this.results.push({ items: [], failure });
  }

  getCameraPermission = async () => this.cameraPermission;

  requestCameraPermission = async () => (this.cameraPermission = this.promptAnswer);

  requestMicrophonePermission = async () => this.isMicrophoneGranted;

  pickFromGallery = async (options: GalleryOptions) => {
    this.galleryRequests.push(options);
    return this.takeResult();
  };

  takePhoto = async () => this.takeResult();

  recordVideo: MediaPicker['recordVideo'] = async (camera: CameraHandle) => {
    await camera.recordAsync();
    return this.takeResult();
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  private takeResult() {
    return this.results.shift() ?? { items: [] };
  }
}
