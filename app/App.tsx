import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { paperTheme } from './paperTheme';
import { ToastHost } from './src/components/feedback/ToastHost';
import { SessionGate } from './src/navigation/SessionGate';
import { CrashScreen } from './src/screens/errors/CrashScreen';
import type { Services } from './src/services/types';
import { StoresProvider } from './src/stores/StoresProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresProvider services={services}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <PaperProvider theme={paperTheme}>
              <SessionGate />
              <ToastHost />
            </PaperProvider>
          </ErrorBoundary>
        </StoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
