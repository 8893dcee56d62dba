import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ForgotPasswordScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ForgotPassword" />
    </Screen>
  );
}
