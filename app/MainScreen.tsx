import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';

import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { LocationSetupScreen } from '@/components/location/LocationSetupScreen';
import { useAppSelector } from '@/store/hooks';
import { selectNeedsLocationSetup } from '@/store/location/locationSlice';
import { selectIsGuest, selectUser } from '@/store/session/sessionSlice';

/** The bottom of the stack. Sign-in screens open above it and reveal the next stage on closing. */
export function MainScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  const isGuest = useAppSelector(selectIsGuest);
  const needsLocationSetup = useAppSelector(selectNeedsLocationSetup);

  if (!user && !isGuest) return <WelcomeScreen />;
  if (needsLocationSetup) return <LocationSetupScreen />;
  return <TabNavigator />;
}
