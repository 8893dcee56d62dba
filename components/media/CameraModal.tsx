import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraPermission, MediaResult, RecordingLimits } from '@/services/mediaPicker';
import { useServices } from '@/services/ServicesContext';

import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { CameraViewfinder } from './CameraViewfinder';
import { DarkModal } from './DarkModal';

const DENIED: MediaResult = { items: [], failure: 'camera_denied' };

interface CameraModalProps {
  /** Without it the camera takes only photos. */
  recordingLimits?: RecordingLimits;
  /** Called on every exit, with no items when the user cancels. */
  onResult: (result: MediaResult) => void;
}

export function CameraModal({ recordingLimits, onResult }: CameraModalProps): ReactElement | null {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  const cancel = (): void => onResult({ items: [] });

  const handleInitialPermission = useEffectEvent((initialPermission: CameraPermission) =>
    initialPermission === 'blocked' ? onResult(DENIED) : setPermission(initialPermission),
  );

  useEffect(() => {
    // Some browsers cannot query a permission, but can still request it.
    void mediaPicker
      .getCameraPermission()
      .catch((): CameraPermission => 'requestable')
      .then((initialPermission) => handleInitialPermission(initialPermission));
  }, [mediaPicker]);

  async function requestPermission(): Promise<void> {
    if ((await mediaPicker.requestCameraPermission()) === 'granted') setPermission('granted');
    else onResult(DENIED);
  }

  if (permission === undefined) return null;
  return (
    <DarkModal label={t('media.camera.title')} onClose={cancel}>
      {permission === 'granted' ? (
        <CameraViewfinder recordingLimits={recordingLimits} onResult={onResult} />
      ) : (
        <CameraPermissionPrompt onContinue={() => void requestPermission()} onCancel={cancel} />
      )}
    </DarkModal>
  );
}
