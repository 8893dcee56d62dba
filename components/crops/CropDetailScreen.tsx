import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function CropDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CropDetail" />
    </Screen>
  );
}
