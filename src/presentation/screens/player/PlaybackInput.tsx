import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFadeCancelling } from './useFadeCancelling';

/** Wraps the app, so that any touch, in a sheet too, cancels a fade. */
export function PlaybackInput({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" onTouchStart={useFadeCancelling()}>
      {children}
    </View>
  );
}
