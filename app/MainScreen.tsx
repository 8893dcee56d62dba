import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { LocationSetupScreen } from '@/components/location/LocationSetupScreen';
import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectNeedsLocationSetup } from '@/store/location/locationSlice';
import { selectIsGuest, selectUser } from '@/store/session/sessionSlice';

import { TabNavigator } from './TabNavigator';

/** The bottom of the stack. Sign-in screens open above it and reveal the next stage on closing. */
export function MainScreen({ route }: ScreenProps<'Main'>): ReactElement {
  const user = useAppSelector(selectUser);
  const isGuest = useAppSelector(selectIsGuest);
  const needsLocationSetup = useAppSelector(selectNeedsLocationSetup);
  const [hasBypassedWelcome, setHasBypassedWelcome] = useState(false);

  if (!user && !isGuest) {
    // A link to a tab other than Home opens it, and the visitor can then move between the tabs.
    const tabName = getFocusedRouteNameFromRoute(route) ?? 'Home';
    if (tabName !== 'Home' && !hasBypassedWelcome) setHasBypassedWelcome(true);
    return hasBypassedWelcome ? <TabNavigator /> : <WelcomeScreen />;
  }
  if (needsLocationSetup) return <LocationSetupScreen />;
  return <TabNavigator />;
}
