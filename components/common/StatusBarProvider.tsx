import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { InnerScreen, ScreenContext, type ScreenProps } from 'react-native-screens';

const IsLightContext = createContext(false);
const RequestCountContext = createContext<((update: (count: number) => number) => void) | null>(
  null,
);

/** iOS reads the style from the view controller of the active screen, which ignores `StatusBar`. */
function IosScreen(props: ScreenProps): ReactElement {
  return <InnerScreen {...props} statusBarStyle={use(IsLightContext) ? 'light' : undefined} />;
}

/** The status bar's icons are dark, except while a `LightStatusBar` is mounted. */
export function StatusBarProvider({ children }: { children: ReactNode }): ReactElement {
  const [requestCount, setRequestCount] = useState(0);
  const defaultScreen = use(ScreenContext);
  const isLight = requestCount > 0;
  return (
    <RequestCountContext value={setRequestCount}>
      <IsLightContext value={isLight}>
        <StatusBar style={isLight ? 'light' : 'dark'} />
        <ScreenContext
          value={Platform.OS === 'ios' ? (IosScreen as typeof InnerScreen) : defaultScreen}
        >
          {children}
        </ScreenContext>
      </IsLightContext>
    </RequestCountContext>
  );
}

/** Mounted by a dark screen while it is visible. */
export function LightStatusBar(): null {
  const setRequestCount = use(RequestCountContext);
  useEffect(() => {
    setRequestCount?.((count) => count + 1);
    return () => setRequestCount?.((count) => count - 1);
  }, [setRequestCount]);
  return null;
}
