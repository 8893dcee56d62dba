import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function DisorderDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DisorderDetail" />
    </Screen>
  );
}
