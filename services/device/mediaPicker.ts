import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import { createExpoMediaPicker } from '../expoMediaPicker';
import type { CameraHandle, MediaPicker, MediaResult, RecordingLimits } from '../mediaPicker';

async function recordVideo(
  camera: CameraHandle,
  { maxDurationSeconds, maxSizeBytes }: RecordingLimits,
): Promise<MediaResult> {
  const startTimeMs = Date.now();
  // iOS defaults to HEVC, which some browsers and Android phones cannot decode.
  const recording = await camera
    .recordAsync({ maxDuration: maxDurationSeconds, maxFileSize: maxSizeBytes, codec: 'avc1' })
    .catch(() => undefined);
  if (!recording) return { items: [], failure: 'camera_unavailable' };

  const { uri } = recording;
  // The elapsed time includes finalising the file, which is not part of the video.
  const durationSeconds = Math.min((Date.now() - startTimeMs) / 1000, maxDurationSeconds);
  const mimeType = uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  return {
    items: [{ type: 'video', uri, mimeType, durationSeconds, sizeBytes: new File(uri).size }],
  };
}

export const deviceMediaPicker: MediaPicker = {
  ...createExpoMediaPicker(({ uri, duration: durationMs }) => ({
    durationSeconds: (durationMs ?? 0) / 1000,
    sizeBytes: new File(uri).size,
  })),
  recordVideo,
  openSettings: () => Linking.openSettings(),
};
