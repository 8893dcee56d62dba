import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/theme';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?: () => void;
  /** The accessible name of a pressable card, when its text alone reads badly. */
  label?: string;
}

export function Card({ children, className = 'p-4', onPress, label }: CardProps): ReactElement {
  const cardClass = `rounded-card border border-border bg-white ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`active:opacity-70 ${cardClass}`}
      style={shadows.card}
    >
      {children}
    </Pressable>
  ) : (
    <View className={cardClass} style={shadows.card}>
      {children}
    </View>
  );
}
