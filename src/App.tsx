import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_ASSET } from './components/shared/Icon';
import { useStartup } from './hooks/useStartup';
import { logError } from './lib/logError';
import { AppShell } from './navigation/AppShell';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services/services';
import { AppContext } from './state/AppContext';
import { ReducedMotionProvider } from './theme/ReducedMotionContext';
import { FONT_ASSETS } from './theme/typography';

SplashScreen.preventAutoHideAsync().catch(logError);

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSET });
  const { startup, retryStartup, eraseAndRestart } = useStartup(services);
  // On fontError the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ReducedMotionProvider>
            {startup.status === 'failed' ? (
              <RecoveryScreen {...startup} onRetry={retryStartup} onErase={eraseAndRestart} />
            ) : (
              <ErrorBoundary>
                <AppContext value={startup}>
                  <AppShell />
                </AppContext>
              </ErrorBoundary>
            )}
          </ReducedMotionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
