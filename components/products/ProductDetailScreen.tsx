import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function ProductDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ProductDetail" />
    </Screen>
  );
}
