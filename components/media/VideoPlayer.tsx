import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme';

interface VideoPlayerProps {
  uri: string;
  onError: () => void;
}

/** Plays `uri` at once, with the platform's own controls. */
export function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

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
        <View className="pointer-events-none flex-1 items-center justify-center">
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
        </View>
      )}
    </View>
  );
}
