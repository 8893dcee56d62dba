import { useState, type ReactElement } from 'react';

import type {
  MediaFailure,
  MediaResult,
  PickedMedia,
  RecordingLimits,
} from '@/services/mediaPicker';
import { useServices } from '@/services/ServicesContext';

import { CameraModal } from './CameraModal';

const RECORDING_LIMITS: RecordingLimits = { maxDurationSeconds: 60, maxSizeBytes: 95_000_000 };

interface MediaCaptureOptions {
  /** Receives at least one item. The caller enforces its limits on count, duration and size. */
  onPicked: (items: PickedMedia[]) => void;
  allowsVideo?: boolean;
  /** How many gallery items can be selected; at least 1. */
  selectionLimit?: number;
}

export interface MediaCapture {
  openCamera: () => void;
  openGallery: () => void;
  /** True from opening the gallery until its photos are converted. */
  isProcessing: boolean;
  /** Why the last attempt failed, in whole or in part. `MediaFailureNotice` displays it. */
  failure?: MediaFailure;
  clearFailure: () => void;
  /** The caller renders this element. */
  cameraModal: ReactElement | null;
}

export function useMediaCapture({
  onPicked,
  allowsVideo = false,
  selectionLimit = 1,
}: MediaCaptureOptions): MediaCapture {
  const { mediaPicker } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isProcessing, setIsProcessing] = useState(false);
  const [failure, setFailure] = useState<MediaFailure>();

  function handleResult(result: MediaResult): void {
    setIsCameraOpen(false);
    setIsProcessing(false);
    setFailure(result.failure);
    if (result.items.length > 0) onPicked(result.items);
  }

  function openGallery(): void {
    if (isProcessing) return;
    setIsProcessing(true);
    void mediaPicker.pickFromGallery({ allowsVideo, selectionLimit }).then(handleResult);
  }

  return {
    openCamera: () => setIsCameraOpen(true),
    openGallery,
    isProcessing,
    failure,
    clearFailure: () => setFailure(undefined),
    cameraModal: isCameraOpen ? (
      <CameraModal
        recordingLimits={allowsVideo ? RECORDING_LIMITS : undefined}
        onResult={handleResult}
      />
    ) : null,
  };
}
