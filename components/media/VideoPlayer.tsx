import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme';

import { Text } from '../common/Text';

interface VideoPlayerProps {
  uri: string;
  onError: () => void;
}

/** Plays `uri` once it is ready, with the platform's own controls. */
export function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const hasStarted = useRef(false);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // In a browser, `play` on a source that then fails is an unhandled rejection.
  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [status, player]);

  useEffect(() => {
    if (status === 'error') onError();
  }, [status, onError]);

  return (
    <View className="flex-1">
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {status === 'loading' && (
        <View className="pointer-events-none mt-4 flex-row items-center gap-2 self-center rounded-full bg-inverse px-4 py-2">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="caption" weight="bold" color="white">
            {t('common.loading')}
          </Text>
        </View>
      )}
    </View>
  );
}
