/** Replaces expo-video, which has no Jest mock. */
import { EventEmitter } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

export class FakeVideoPlayer extends EventEmitter<{
  statusChange: (event: { status: string }) => void;
}> {
  status = 'loading';
  playing = false;

  constructor(readonly uri: string) {
    super();
  }

  play() {
    this.playing = true;
  }

  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
  }
}

/** Every player that was created, oldest first. */
export const videoPlayers: FakeVideoPlayer[] = [];

export function useVideoPlayer(uri: string) {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(uri);
    videoPlayers.push(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView() {
  return <View testID="video-view" />;
}
