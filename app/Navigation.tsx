import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NotificationHost } from '@/components/notifications/NotificationHost';
import { linking } from '@/navigation/linking';
import type { StackParamList } from '@/navigation/routes';
import { colors } from '@/theme';

import { RootNavigator } from './RootNavigator';
import { SideNavigationLayout } from './sideNavigation/SideNavigationLayout';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white, primary: colors.primary },
};
const HOME_STATE = { routes: [{ name: 'Main' }] };

function formatPageTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Terrafolia` : 'Terrafolia';
}

interface NavigationProps {
  /** Starts at Home, because the link that launched the app may be what crashed it. */
  ignoresInitialLink: boolean;
}

export function Navigation({ ignoresInitialLink }: NavigationProps): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      initialState={ignoresInitialLink ? HOME_STATE : undefined}
      onReady={() => setIsReady(true)}
      documentTitle={{ formatter: formatPageTitle }}
    >
      <SideNavigationLayout navigationRef={navigationRef}>
        <RootNavigator />
      </SideNavigationLayout>
      {isReady && <NotificationHost />}
    </NavigationContainer>
  );
}
