import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from 'react-error-boundary';
import { ToastHost } from './components/ui';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { LanguageProvider } from './i18n/LanguageProvider';
import { Root } from './navigation/Root';
import { AppLock } from './screens/lock/AppLock';
import { CrashedScreen } from './screens/trouble/CrashedScreen';
import type { Services } from './services';
import { createStores } from './store';
import { ThemeProvider } from './theme/ThemeProvider';

/** The screens decide what happens offline, and a reply is dropped soon after its screen has gone. */
const QUERY_OPTIONS = { networkMode: 'always', gcTime: 250 } as const;

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS } }),
  );

  useEffect(() => {
    void stores.start();
    return () => {
      void stores.stop();
    };
  }, [stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queries}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <LanguageProvider>
                <ThemeProvider>
                  <ErrorBoundary FallbackComponent={CrashedScreen} onError={services.splash.hide}>
                    <AppLock>
                      <ToastHost>
                        <Root />
                      </ToastHost>
                    </AppLock>
                  </ErrorBoundary>
                </ThemeProvider>
              </LanguageProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
