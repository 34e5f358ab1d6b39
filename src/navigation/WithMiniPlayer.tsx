import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/presentation/components/player/MiniPlayer';

/** Keeps the lesson at hand, and the home bar clear, under a screen that covers the tabs. */
export function WithMiniPlayer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottom }}>
      {children}
      {useIsFocused() && <MiniPlayer />}
    </View>
  );
}
