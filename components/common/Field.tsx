import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** A form control with its label above it, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="caption" weight="bold" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondary'}
          className="px-1"
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
