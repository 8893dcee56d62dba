import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Welcome" />
    </Screen>
  );
}
