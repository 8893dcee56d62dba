import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function CompareScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Compare" />
    </Screen>
  );
}
