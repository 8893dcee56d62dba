import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/services';
import { connectLifecycle } from '@/store/connectLifecycle';
import { openStore } from '@/store/openStore';
import type { AppStore } from '@/store/types';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Returns the store once it and the fonts have loaded, and then hides the splash screen. */
export function useStartup(services: Services): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const readyStore = areFontsLoaded || fontError ? store : null;

  useEffect(() => {
    void openStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (!readyStore) return undefined;
    SplashScreen.hide();
    return connectLifecycle(readyStore, services.network);
  }, [readyStore, services]);

  return readyStore;
}
