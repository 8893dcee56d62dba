import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function VideoScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Video" />
    </Screen>
  );
}
