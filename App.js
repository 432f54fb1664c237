import { preventAutoHideAsync } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { OverlayHost } from './src/components/overlay/OverlayHost';
import { SnackbarProvider } from './src/components/SnackbarProvider';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { NewerSchemaError } from './src/database/migrate';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { useReducedMotion } from './src/hooks/useReducedMotion';
import { useSettings } from './src/hooks/useSettings';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import { FailureScreen } from './src/screens/startup/FailureScreen';
import { logError } from './src/utils/logError';

// The first screen hides the splash screen.
preventAutoHideAsync();

function CrashScreen({ resetErrorBoundary }) {
  return <FailureScreen reason="crash" onRetry={resetErrorBoundary} />;
}

function StartedApp({ isMotionReduced }) {
  const { theme } = useSettings();
  useAppLifecycle();

  return (
    <ThemeProvider themeSetting={theme} isMotionReduced={isMotionReduced}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => logError('Render', error)}>
        <OverlayHost>
          <SnackbarProvider>
            <AppNavigator />
          </SnackbarProvider>
        </OverlayHost>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** `services` holds every device capability; see src/services/createDeviceServices.js. */
export function App({ services }) {
  const { store, failure, retryStartup } = useStartup(services);
  // Read while the store loads, because a later answer would render the first screen twice.
  const isMotionReduced = useReducedMotion();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {store && (
            <StoreProvider store={store}>
              <StartedApp isMotionReduced={isMotionReduced} />
            </StoreProvider>
          )}
          {failure && (
            <ThemeProvider themeSetting={failure.theme} isMotionReduced={isMotionReduced}>
              <FailureScreen
                reason={failure.error instanceof NewerSchemaError ? 'newerData' : 'startup'}
                onRetry={retryStartup}
              />
            </ThemeProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
