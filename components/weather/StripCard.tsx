import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/theme';
import type { ArtName } from '@/theme/art';

import { Art } from '../common/Art';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

export interface StripFooter {
  icon: IconName;
  text: string;
}

interface StripCardProps {
  art: ArtName;
  /** The accessible text of `children`. */
  label: string;
  footer: StripFooter;
  onPress: () => void;
  children: ReactNode;
}

/** The frame that every state of WeatherStrip shares, so that Home does not shift. */
export function StripCard({ art, label, footer, onPress, children }: StripCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="overflow-hidden rounded-card bg-primary-strong px-4 active:opacity-80"
    >
      <LinearGradient
        colors={[colors['primary-strong'], colors['primary-bright']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View role="img" aria-label={label} className="min-h-[84px] flex-row items-center gap-3 py-3">
        <Art name={art} size={isNarrow ? 44 : 58} />
        {children}
      </View>
      <View className="flex-row items-center gap-2 border-t border-white/20 pb-3 pt-2.5">
        <Icon name={footer.icon} size={17} color="white" />
        <Text variant="caption" weight="bold" color="white" className="flex-1">
          {footer.text}
        </Text>
      </View>
    </Pressable>
  );
}
