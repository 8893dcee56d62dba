import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ProductsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Products" />
    </Screen>
  );
}
