import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { StatusBarProvider } from '@/components/common/StatusBarProvider';
import { ToastHost } from '@/components/common/Toast';
import type { Services } from '@/services';
import { ServicesContext } from '@/services/ServicesContext';

import { ErrorBoundary } from './ErrorBoundary';
import { LanguageProvider } from './LanguageProvider';
import { Navigation } from './Navigation';
import { useStartup } from './useStartup';

interface AppProps {
  services: Services;
  /** Rendered after the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const store = useStartup(services);
  if (!store) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <LanguageProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBarProvider>
                  <ErrorBoundary onError={(error) => services.crashReporter.reportError(error)}>
                    {(isRecovering) => <Navigation ignoresInitialLink={isRecovering} />}
                  </ErrorBoundary>
                </StatusBarProvider>
                <ToastHost />
                {children}
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LanguageProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
