import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function NewsItemScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="NewsItem" />
    </Screen>
  );
}
