import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DeleteAccount" />
    </Screen>
  );
}
