import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` and `radio` chips are options; a `button` chip is a link or an action. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  count?: number;
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  count,
  leading,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-2 rounded-full px-4 py-1 active:opacity-70 ${isSelected ? 'bg-inverse' : 'bg-input'}`}
    >
      {isSelected ? <Icon name="checkmark" size={16} color="white" /> : leading}
      <Text weight="semibold" color={isSelected ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
      {count !== undefined && <Text color={isSelected ? 'on-inverse' : 'secondary'}>{count}</Text>}
    </Pressable>
  );
}
