import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function OfflineContentScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="OfflineContent" />
    </Screen>
  );
}
