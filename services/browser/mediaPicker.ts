import { createExpoMediaPicker } from '../expoMediaPicker';
import type { MediaPicker } from '../mediaPicker';

/** In a browser the picker reports `duration` in seconds, and expo-camera cannot record. */
export const browserMediaPicker: MediaPicker = createExpoMediaPicker(({ duration, fileSize }) => ({
  durationSeconds: duration ?? 0,
  sizeBytes: fileSize ?? 0,
}));
