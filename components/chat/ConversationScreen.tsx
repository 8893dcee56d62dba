import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ConversationScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Conversation" />
    </Screen>
  );
}
