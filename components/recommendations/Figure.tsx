import type { ReactElement } from 'react';

import { Text, type TextProps } from '../common/Text';

interface FigureProps extends Pick<TextProps, 'variant' | 'className'> {
  value: string;
  unit: string;
}

/** A bold number followed by its unit in blue. */
export function Figure({ value, unit, variant = 'heading', className }: FigureProps): ReactElement {
  return (
    <Text variant={variant} weight="extrabold" className={className}>
      {value}
      <Text variant={variant === 'figure' ? 'subtitle' : 'caption'} weight="bold" color="unit">
        {`\u00a0${unit}`}
      </Text>
    </Text>
  );
}
