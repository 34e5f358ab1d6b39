import type { ReactNode } from 'react';

export function PlaybackInput({ children }: { children: ReactNode }) {
  return children;
}
