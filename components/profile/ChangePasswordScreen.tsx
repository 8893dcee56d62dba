import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ChangePasswordScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ChangePassword" />
    </Screen>
  );
}
