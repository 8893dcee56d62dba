import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/components/common/useIsWide';
import type { RouteName, StackParamList } from '@/navigation/routes';

import { SideNavigation } from './SideNavigation';

/** `Main` is the current route only while it shows Welcome or the first location setup. */
const FULL_WIDTH_ROUTES: RouteName[] = ['Main', 'SignIn', 'Register', 'ForgotPassword'];

interface SideNavigationLayoutProps {
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>;
  children: ReactNode;
}

/** On a wide display, keeps the side navigation beside every screen of the stack. */
export function SideNavigationLayout({
  navigationRef,
  children,
}: SideNavigationLayoutProps): ReactElement {
  const isWide = useIsWide();
  const routeName = useSyncExternalStore(
    useCallback((onChange) => navigationRef.addListener('state', onChange), [navigationRef]),
    () => (isWide && navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
  ) as RouteName | undefined;

  return (
    <View className="flex-1 flex-row">
      {routeName && !FULL_WIDTH_ROUTES.includes(routeName) && (
        <SideNavigation routeName={routeName} />
      )}
      <View role="main" className="flex-1">
        {children}
      </View>
    </View>
  );
}
