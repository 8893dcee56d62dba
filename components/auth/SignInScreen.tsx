import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="SignIn" />
    </Screen>
  );
}
