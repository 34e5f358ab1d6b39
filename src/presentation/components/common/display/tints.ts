import type { ColorToken } from '@/core/theme/tokens';

/** A tinted ground, with the colour that reads well on it. */
export const TINTS = {
  primary: { ground: 'bg-tint', tone: 'primary' },
  mark: { ground: 'bg-mark-tint', tone: 'mark' },
  error: { ground: 'bg-error-tint', tone: 'error' },
  muted: { ground: 'bg-well', tone: 'secondary' },
} satisfies Record<string, { ground: string; tone: ColorToken }>;

export type Tint = keyof typeof TINTS;
