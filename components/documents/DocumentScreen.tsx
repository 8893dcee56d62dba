import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function DocumentScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Document" />
    </Screen>
  );
}
