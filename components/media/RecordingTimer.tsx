import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';

function formatSeconds(seconds: number): string {
  return moment.utc(seconds * 1000).format('m:ss');
}

/** Counts up from when it is mounted. */
export function RecordingTimer({ maxSeconds }: { maxSeconds: number }): ReactElement {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const interval = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(interval);
  }, []);

  return (
    <View role="timer" className="rounded-full bg-error px-4 py-1.5">
      <Text weight="bold" color="white" style={{ fontVariant: ['tabular-nums'] }}>
        {`${formatSeconds(Math.min(elapsedSeconds, maxSeconds))} / ${formatSeconds(maxSeconds)}`}
      </Text>
    </View>
  );
}
