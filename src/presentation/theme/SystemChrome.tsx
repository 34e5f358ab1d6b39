import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import type { Settings } from '@/domain/settings/record';

import { usePalette, useScheme } from './ThemeScope';

/** Carries the theme to what the system draws: the status bar, keyboards and pickers. */
export function SystemChrome({ theme }: { theme: Settings['theme'] }) {
  const { background } = usePalette();
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}
