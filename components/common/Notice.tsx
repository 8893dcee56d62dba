import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getTintColor, type Hue } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

const TONES = {
  info: { hue: 'primary', icon: 'information-circle-outline' },
  warning: { hue: 'yellow', icon: 'warning-outline' },
  error: { hue: 'red', icon: 'alert-circle-outline' },
} satisfies Record<string, { hue: Hue; icon: IconName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Spans the screen's width, without rounded corners. */
  isBanner?: boolean;
}

export function Notice({
  tone,
  message,
  icon,
  action,
  isBanner = false,
}: NoticeProps): ReactElement {
  const { hue, icon: toneIcon } = TONES[tone];
  const isCrowded = useIsNarrow() && action !== undefined;
  return (
    <View
      className={`flex-row items-center gap-2.5 ${isBanner ? 'px-gutter' : 'rounded-tile px-3.5'}`}
      style={{ backgroundColor: getTintColor(hue) }}
    >
      {!isCrowded && <Icon name={icon ?? toneIcon} color={hue} />}
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        variant="caption"
        weight="semibold"
        color={hue}
        className="flex-1 py-2.5"
      >
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-11 max-w-[40%] justify-center active:opacity-60"
        >
          <Text variant="caption" weight="extrabold" color={hue} className="text-right underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
