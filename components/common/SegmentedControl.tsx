import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/theme';

import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-[25px] bg-input p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow items-center justify-center rounded-full px-1.5 active:opacity-70 ${isSelected ? 'bg-white' : ''}`}
            style={isSelected && shadows.card}
          >
            <Text
              variant={isNarrow ? 'caption' : 'body'}
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'ink' : 'secondary'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
