import type { ReactElement } from 'react';

import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export function FavouritesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Favourites" />
    </Screen>
  );
}
