import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function RegisterScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Register" />
    </Screen>
  );
}
