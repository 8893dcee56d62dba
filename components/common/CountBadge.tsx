import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

/** An unread count. The control beside it states the count in its accessible name. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-error px-1.5"
    >
      <Text variant="small" weight="bold" color="white">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
