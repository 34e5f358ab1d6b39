import type { ReactNode } from 'react';

/** iOS insets its lists for the keyboard, and a browser resizes the window. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return children;
}
