import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';

const AUTH_ROUTES = new Set(['SignIn', 'Register', 'ForgotPassword']);

/** Once `isDone`, returns to the screen from which the user came to sign in. */
export function useCloseAuthScreens(isDone: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!isDone) return;
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(({ name }) => AUTH_ROUTES.has(name));
    if (firstIndex === 0) navigation.reset({ index: 0, routes: [{ name: 'Main' }] });
    if (firstIndex > 0) navigation.pop(routes.length - firstIndex);
  }, [isDone, navigation]);
}
