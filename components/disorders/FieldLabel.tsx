import type { ReactElement } from 'react';

import { Text } from '../common/Text';

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" weight="bold" color="secondary">
      {text}
    </Text>
  );
}
