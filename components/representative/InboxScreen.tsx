import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function InboxScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Inbox" />
    </Screen>
  );
}
