import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function WeatherScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Weather" />
    </Screen>
  );
}
