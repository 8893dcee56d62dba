import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Library" />
    </Screen>
  );
}
