import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TapShield } from '@/presentation/components/common/controls/TapShield';
import { useAppSelector } from '@/presentation/hooks/useAppSelector';

/** A navigator's `screenLayout`: a screen just opened or uncovered ignores a stray second tap. */
export function shieldedLayout({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1">
      {children}
      <ScreenShield />
    </View>
  );
}

function ScreenShield() {
  const underSheet = useAppSelector((state) => state.toast.sheets > 0);
  return <TapShield covered={!useIsFocused() || underSheet} />;
}
