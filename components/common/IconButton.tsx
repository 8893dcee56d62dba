import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

const SURFACES = {
  grey: { surfaceClass: 'bg-input', iconColor: 'ink' },
  white: { surfaceClass: 'bg-white', iconColor: 'ink' },
  dark: { surfaceClass: 'bg-inverse', iconColor: 'white' },
  onDark: { surfaceClass: 'bg-inverse-raised', iconColor: 'white' },
  none: { surfaceClass: '', iconColor: 'secondary' },
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  surface?: keyof typeof SURFACES;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  surface = 'grey',
  color = SURFACES[surface].iconColor,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${SURFACES[surface].surfaceClass} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
