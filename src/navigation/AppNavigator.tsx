import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { strings } from '@/core/strings';
import type { RootRoutes } from '@/presentation/routes';
import { BackupScreen } from '@/presentation/screens/backup/BackupScreen';
import { BookmarkEditorProvider } from '@/presentation/components/bookmarks/BookmarkEditorProvider';
import { CertificateScreen } from '@/presentation/screens/certificate/CertificateScreen';
import { DownloadsScreen } from '@/presentation/screens/downloads/DownloadsScreen';
import { GlossaryScreen } from '@/presentation/screens/glossary/GlossaryScreen';
import { TermScreen } from '@/presentation/screens/glossary/TermScreen';
import { NightScreen } from '@/presentation/screens/night/NightScreen';
import { NotebookScreen } from '@/presentation/screens/notebook/NotebookScreen';
import { PlayerScreen } from '@/presentation/screens/player/PlayerScreen';
import { OriginalScreen } from '@/presentation/screens/reader/original/OriginalScreen';
import { ReaderScreen } from '@/presentation/screens/reader/ReaderScreen';
import { FajrScreen } from '@/presentation/screens/reminders/FajrScreen';
import { RemindersScreen } from '@/presentation/screens/reminders/RemindersScreen';
import { RevisionScreen } from '@/presentation/screens/revision/RevisionScreen';
import { SearchScreen } from '@/presentation/screens/search/SearchScreen';
import { PrivacyScreen } from '@/presentation/screens/settings/PrivacyScreen';
import { CrashScreen } from '@/presentation/screens/system/CrashScreen';
import { NotFoundScreen } from '@/presentation/screens/system/NotFoundScreen';
import { VideoScreen } from '@/presentation/screens/video/VideoScreen';
import { usePalette, useScheme } from '@/presentation/theme/ThemeScope';

import { linking } from './linking';
import { shieldedLayout } from './shieldedLayout';
import { Tabs } from './Tabs';
import { WithMiniPlayer } from './WithMiniPlayer';

const Stack = createNativeStackNavigator<RootRoutes>();
const DOCUMENT_TITLE = { formatter: () => strings.appName };
const START_AT_HOME = { routes: [{ name: 'Tabs' }] };

export function AppNavigator() {
  // After a crash, the link that opened the app might lead straight back to it.
  const [crashed, setCrashed] = useState(false);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setCrashed(true)}>
      <NavigationContainer
        direction="rtl"
        linking={linking}
        initialState={crashed ? START_AT_HOME : undefined}
        theme={useNavigationTheme()}
        documentTitle={DOCUMENT_TITLE}
      >
        <BookmarkEditorProvider>
          <RootStack />
        </BookmarkEditorProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}

const layoutWithMiniPlayer = ({ children }: { children: ReactNode }) =>
  shieldedLayout({ children: <WithMiniPlayer>{children}</WithMiniPlayer> });

function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={shieldedLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        // A swipe back would take over a drag along the waveform.
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Screen name="Revision" component={RevisionScreen} />
      <Stack.Screen name="Night" component={NightScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Original" component={OriginalScreen} />
      <Stack.Screen name="Video" component={VideoScreen} options={{ animation: 'fade' }} />
      <Stack.Group screenLayout={layoutWithMiniPlayer}>
        <Stack.Screen name="Notebook" component={NotebookScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Term" component={TermScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Certificate" component={CertificateScreen} />
        <Stack.Screen name="Fajr" component={FajrScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

function useNavigationTheme() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background, card, border, primary, ink } = usePalette();
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, background, card, border, primary, text: ink } }),
    [base, background, card, border, primary, ink],
  );
}
