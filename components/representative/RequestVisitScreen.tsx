import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function RequestVisitScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="RequestVisit" />
    </Screen>
  );
}
