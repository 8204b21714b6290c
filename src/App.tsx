import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { useStartup } from '@/bootstrap/useStartup';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ConfirmProvider, ToastProvider } from '@/components/ui';
import { LanguageProvider } from '@/lib/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { PlatformContext, type PlatformServices } from '@/platform';

interface AppProps {
  services: PlatformServices;
  /** Rendered over the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const startup = useStartup(services);
  if (!startup) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={services}>
          <StoreProvider store={startup.store}>
            <LanguageProvider initialPreference={startup.languagePreference}>
              <StatusBar style="dark" />
              <ConfirmProvider>
                <ToastProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  {children}
                </ToastProvider>
              </ConfirmProvider>
            </LanguageProvider>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
