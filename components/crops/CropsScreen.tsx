import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function CropsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Crops" />
    </Screen>
  );
}
