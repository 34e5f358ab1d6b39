import type { ReactNode } from 'react';

export function BookmarkEditorProvider({ children }: { children: ReactNode }) {
  return children;
}
