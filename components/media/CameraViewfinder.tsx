import { CameraView, type CameraMode } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaResult, RecordingLimits } from '@/services/mediaPicker';
import { useServices } from '@/services/ServicesContext';

import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';

interface CameraViewfinderProps {
  recordingLimits?: RecordingLimits;
  onResult: (result: MediaResult) => void;
}

export function CameraViewfinder({
  recordingLimits,
  onResult,
}: CameraViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { takePhoto, recordVideo, requestMicrophonePermission } = useServices().mediaPicker;
  const cameraRef = useRef<CameraView>(null);
  const [mode, setMode] = useState<CameraMode>('picture');
  const [status, setStatus] = useState<'starting' | 'ready' | 'saving' | 'recording'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isMuted, setIsMuted] = useState(true);
  const canRecord = recordVideo !== undefined && recordingLimits !== undefined;
  const isVideo = canRecord && mode === 'video';
  const isRecording = status === 'recording';

  useEffect(() => {
    // A denied microphone does not block recording: the video has no sound.
    if (isVideo) void requestMicrophonePermission().then((isGranted) => setIsMuted(!isGranted));
  }, [isVideo, requestMicrophonePermission]);

  async function capture(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    setStatus(isVideo ? 'recording' : 'saving');
    const result = await (isVideo ? recordVideo(camera, recordingLimits) : takePhoto(camera));
    // A null ref means that the user closed the camera meanwhile, which discards the result.
    if (cameraRef.current) onResult(result);
  }

  function getHint(): string {
    if (!isVideo) return t('media.camera.photoHint');
    const seconds = recordingLimits.maxDurationSeconds;
    return t(isMuted ? 'media.camera.mutedHint' : 'media.camera.videoHint', { seconds });
  }

  const idleAction = isVideo ? 'startRecording' : 'takePhoto';
  return (
    <>
      <View className="flex-row items-center justify-between px-gutter py-2">
        <IconButton
          icon="close"
          label={t('common.close')}
          surface="onDark"
          onPress={() => onResult({ items: [] })}
        />
        {isVideo && isRecording && (
          <RecordingTimer maxSeconds={recordingLimits.maxDurationSeconds} />
        )}
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'media.camera.torchOff' : 'media.camera.torchOn')}
          surface={isTorchOn ? 'white' : 'onDark'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View className="flex-1 overflow-hidden rounded-sheet bg-black">
        <CameraView
          ref={cameraRef}
          mode={mode}
          mute={isMuted}
          enableTorch={isTorchOn}
          videoQuality="720p"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setStatus((current) => (current === 'starting' ? 'ready' : current))}
          onMountError={() => onResult({ items: [], failure: 'camera_unavailable' })}
          style={{ flex: 1 }}
        />
      </View>
      <View className="items-center gap-3 px-gutter pb-4 pt-3">
        <Text variant="caption" color="on-inverse" className="text-center">
          {getHint()}
        </Text>
        <ShutterButton
          action={isRecording ? 'stopRecording' : idleAction}
          isDisabled={status === 'starting' || status === 'saving'}
          onPress={() => (isRecording ? cameraRef.current?.stopRecording() : void capture())}
        />
        {canRecord && (
          <View className="min-h-control w-52">
            {status === 'ready' && (
              <SegmentedControl
                options={[
                  { value: 'picture', label: t('media.camera.photo') },
                  { value: 'video', label: t('media.camera.video') },
                ]}
                value={mode}
                onChange={setMode}
              />
            )}
          </View>
        )}
      </View>
    </>
  );
}
