import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** `children` is an action at the end of the line, or under a title that needs the whole line. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-[44px] flex-row flex-wrap content-center items-center gap-x-2">
      <AppText role="heading" aria-level={2} variant="heading" className="shrink grow">
        {title}
      </AppText>
      {children}
    </View>
  );
}
