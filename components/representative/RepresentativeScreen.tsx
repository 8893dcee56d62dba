import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function RepresentativeScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Representative" />
    </Screen>
  );
}
