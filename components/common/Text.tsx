import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { colors, type ColorName } from '@/theme';

const WEIGHT_CLASSES = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const VARIANTS = {
  figure: { sizeClass: 'text-figure', weight: 'extrabold' },
  display: { sizeClass: 'text-display', weight: 'extrabold' },
  title: { sizeClass: 'text-title', weight: 'extrabold' },
  subtitle: { sizeClass: 'text-subtitle', weight: 'extrabold' },
  heading: { sizeClass: 'text-heading', weight: 'bold' },
  label: { sizeClass: 'text-label', weight: 'bold' },
  body: { sizeClass: 'text-body', weight: 'medium' },
  caption: { sizeClass: 'text-caption', weight: 'medium' },
  small: { sizeClass: 'text-small', weight: 'semibold' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'ink',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  // Browsers announce an alert by its role alone; VoiceOver and TalkBack need the call.
  const alert = props.role === 'alert' && typeof props.children === 'string' ? props.children : '';
  useEffect(() => {
    if (alert) AccessibilityInfo.announceForAccessibility(alert);
  }, [alert]);

  return (
    <NativeText
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
