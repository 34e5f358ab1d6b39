import './global.css';

import { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { startAppShell } from '@/data/appShell';
import { createDevices } from '@/data/devices';
import { startServices } from '@/domain/services';
import { AppNavigator } from '@/navigation/AppNavigator';
import { AppProviders, type AppRuntime } from '@/presentation/AppProviders';
import { CannotOpenScreen } from '@/presentation/screens/system/CannotOpenScreen';
import { createStore } from '@/presentation/store/createStore';
import { APP_FONTS } from '@/presentation/theme/fonts';

const FILL = { flex: 1 };

/** One call to a process: Android may mount the root again while the lesson plays on. */
export function createApp() {
  void holdSplash();
  const devices = createDevices();
  // The system's font is better than no app.
  const fonts = loadFonts(APP_FONTS).catch(() => undefined);

  async function start(): Promise<AppRuntime | 'failed'> {
    const [services] = await Promise.all([startServices(devices).catch(() => undefined), fonts]);
    if (!services) return 'failed';
    return { services, store: createStore(services), queryClient: new QueryClient() };
  }
  let starting = start();

  return function App() {
    const [runtime, setRuntime] = useState<AppRuntime | 'failed'>();
    useEffect(() => void starting.then(setRuntime), []);
    useEffect(() => {
      if (runtime) hideSplash();
      if (!runtime || runtime === 'failed') return;
      void runtime.services.storage.catchUp();
      void startAppShell();
    }, [runtime]);

    const retry = () => {
      setRuntime(undefined);
      starting = start();
      void starting.then(setRuntime);
    };

    return (
      <GestureHandlerRootView style={FILL}>
        <SafeAreaProvider>
          {runtime === 'failed' && <CannotOpenScreen onRetry={retry} />}
          {typeof runtime === 'object' && (
            <AppProviders runtime={runtime}>
              <AppNavigator />
            </AppProviders>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
