import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { linking } from '@/navigation/linking';
import { colors } from '@/theme';

import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.primary },
};

export function Navigation(): ReactElement {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={{ formatter: () => 'Terrafolia' }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
