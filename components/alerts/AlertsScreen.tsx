import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function AlertsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Alerts" />
    </Screen>
  );
}
