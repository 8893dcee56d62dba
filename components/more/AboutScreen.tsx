import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
    </Screen>
  );
}
