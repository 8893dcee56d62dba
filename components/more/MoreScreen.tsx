import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="More" />
    </Screen>
  );
}
