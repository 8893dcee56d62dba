import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
}

/** Labelled figures side by side on a grey tile. */
export function StatisticStrip({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1 rounded-tile bg-input px-3 py-2">
      {statistics.map(({ label, value }) => (
        <View key={label} accessible className="min-w-20 grow">
          <Text variant="small" color="secondary">
            {label}
          </Text>
          <Text variant="caption" weight="extrabold">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
