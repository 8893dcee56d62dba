import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function LocationSetupScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="LocationSetup" />
    </Screen>
  );
}
