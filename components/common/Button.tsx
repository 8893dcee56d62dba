import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  dark: { surfaceClass: 'bg-inverse', labelColor: 'white' },
  gradient: { surfaceClass: '', labelColor: 'on-gradient' },
  outline: { surfaceClass: 'border border-outline bg-white', labelColor: 'ink' },
  outlineOnDark: { surfaceClass: 'border border-inverse-border', labelColor: 'white' },
  link: { surfaceClass: '', labelColor: 'primary' },
  linkOnDark: { surfaceClass: '', labelColor: 'accent' },
  danger: { surfaceClass: 'bg-error', labelColor: 'white' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'dark',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { surfaceClass, labelColor } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-4' : 'min-h-control px-5';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2 active:opacity-70 ${sizeClass} ${surfaceClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {variant === 'gradient' && (
        <LinearGradient
          colors={[colors['gradient-start'], colors['gradient-end']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <Text
        variant={isCompact ? 'body' : 'label'}
        weight="bold"
        color={labelColor}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
