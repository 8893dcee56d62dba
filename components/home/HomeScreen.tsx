import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Home" />
    </Screen>
  );
}
