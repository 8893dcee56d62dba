import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Profile" />
    </Screen>
  );
}
