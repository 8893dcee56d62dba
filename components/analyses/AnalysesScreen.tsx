import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function AnalysesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Analyses" />
    </Screen>
  );
}
