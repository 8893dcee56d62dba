import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NotificationHost } from '@/components/notifications/NotificationHost';
import { linking } from '@/navigation/linking';
import { colors } from '@/theme';

import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.primary },
};

export function Navigation(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{ formatter: () => 'Terrafolia' }}
    >
      <RootNavigator />
      {isReady && <NotificationHost />}
    </NavigationContainer>
  );
}
