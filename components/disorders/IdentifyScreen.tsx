import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function IdentifyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Identify" />
    </Screen>
  );
}
