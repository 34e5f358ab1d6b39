import { z } from 'zod';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export const DAILY_GOAL_MIN = { min: 5, max: 240 };

export const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  dailyGoalMin: z.int().min(DAILY_GOAL_MIN.min).max(DAILY_GOAL_MIN.max),
  wifiOnly: z.boolean(),
  speed: z.literal(SPEEDS),
  /** Whether the next lesson starts when one ends. */
  autoAdvance: z.boolean(),
  skipSilence: z.boolean().default(false),
  /** With `endOfLesson`, `endsAt` is when an unused timer lapses. */
  sleepTimer: z.object({ endsAt: z.iso.datetime().nullable(), endOfLesson: z.boolean() }),
  /** The hint that a book turns with its lesson has done its work. */
  knowsFollowing: z.boolean().optional(),
  /** Only kept from 1.0.0: each book's reading record now has its own look. */
  pageFit: z.enum(['width', 'page']),
  nightPage: z.enum(['theme', 'on', 'off']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Speed = Settings['speed'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  dailyGoalMin: 15,
  wifiOnly: true,
  speed: 1,
  autoAdvance: true,
  skipSilence: false,
  sleepTimer: { endsAt: null, endOfLesson: false },
  pageFit: 'page',
  nightPage: 'theme',
};
