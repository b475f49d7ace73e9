import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import ErrorBoundary from 'react-native-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './components/CrashScreen';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/services';
import { StoresProvider } from './store/StoresProvider';
import { createStyles, ThemeProvider } from './theme';
import { useAppFonts } from './theme/useAppFonts';

/** A slower launch shows a loading indicator in place of the splash screen. */
const SPLASH_TIMEOUT_MS = 3000;

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ThemeProvider>
      <ThemedApp services={services} />
    </ThemeProvider>
  );
}

function ThemedApp({ services }: AppProps): ReactElement {
  const styles = useStyles();
  const areFontsReady = useAppFonts();

  useEffect(() => {
    const timeout = setTimeout(SplashScreen.hide, SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  // The stores are outside the error boundary, so queued edits keep syncing after a screen throws.
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <StoresProvider services={services}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            {areFontsReady && <AppNavigation onReady={SplashScreen.hide} />}
          </ErrorBoundary>
        </StoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
