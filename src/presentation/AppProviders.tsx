import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';

import type { Services } from '@/domain/services';

import { UnderStorageNotice } from './components/common/feedback/StorageNotice';
import { ToastHost } from './components/common/feedback/ToastHost';
import { useAppSelector } from './hooks/useAppSelector';
import { useCatalogSync } from './hooks/useCatalogSync';
import { ServicesContext } from './hooks/useServices';
import { PlaybackInput } from './screens/player/PlaybackInput';
import type { AppStore } from './store/createStore';
import { SystemChrome } from './theme/SystemChrome';
import { ThemeScope } from './theme/ThemeScope';

export interface AppRuntime {
  services: Services;
  store: AppStore;
  queryClient: QueryClient;
}

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemedApp>{children}</ThemedApp>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}

function ThemedApp({ children }: { children: ReactNode }) {
  useCatalogSync({ drives: true });
  const theme = useAppSelector((state) => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeScope scheme={theme === 'system' ? system : theme}>
      <SystemChrome theme={theme} />
      <UnderStorageNotice>
        <PlaybackInput>{children}</PlaybackInput>
      </UnderStorageNotice>
      <ToastHost layer={0} />
    </ThemeScope>
  );
}
