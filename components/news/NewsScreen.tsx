import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function NewsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="News" />
    </Screen>
  );
}
