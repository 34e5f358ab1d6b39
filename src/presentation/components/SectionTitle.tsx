import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** `children` is an action at the end of the line. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-[44px] flex-row items-center gap-2">
      <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
