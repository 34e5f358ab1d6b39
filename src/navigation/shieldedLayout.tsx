import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TapShield } from '@/presentation/components/common/controls/TapShield';
import { useAppSelector } from '@/presentation/hooks/useAppSelector';

/** A navigator's `screenLayout`: a screen just opened or uncovered ignores a stray second tap. */
export function shieldedLayout({ children }: { children: ReactNode }) {
  return <ShieldedScreen>{children}</ShieldedScreen>;
}

function ShieldedScreen({ children }: { children: ReactNode }) {
  const inFront = useIsFocused();
  const underSheet = useAppSelector((state) => state.toast.sheets > 0);
  // In a browser the other tabs only lie behind the open one, where the keyboard would reach them.
  return (
    <View className={inFront ? 'flex-1' : 'flex-1 web:invisible'}>
      {children}
      <TapShield covered={!inFront || underSheet} />
    </View>
  );
}
