import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './AboveKeyboard';

/** A centred column, clear of the status bar and notches. The navigator keeps the bottom clear. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <View
        className="flex-1 items-center bg-background"
        style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}
      >
        <View className="w-full max-w-column flex-1">{children}</View>
      </View>
    </AboveKeyboard>
  );
}

/** The scrolling part of a screen, with the usual margins and gaps. */
export function ScreenScroll(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerClassName="gap-3 px-4 pb-6 pt-1"
      {...props}
    />
  );
}

/** The same margins, for a FlashList's `contentContainerStyle`. */
export const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };
