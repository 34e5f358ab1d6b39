import type { z } from 'zod';

import { hashText } from '@/core/text/hash';

import type { Entry } from './ports';

const FORMAT_VERSION = 1;

export const LEARNER_PREFIX = 'learner/';
export const ASIDE_PREFIX = `${LEARNER_PREFIX}aside/`;

export interface RecordKind<T> {
  name: string;
  schema: z.ZodType<T>;
  /** Whether phones keep a second copy in a file. */
  mirrored: boolean;
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ v: FORMAT_VERSION, data });
}

/** Undefined where the text is damaged, or was written by a later release. */
export function decodeRecord<T>(kind: RecordKind<T>, text: string): T | undefined {
  try {
    const stored = JSON.parse(text) as { v: unknown; data: unknown };
    return stored.v === FORMAT_VERSION ? kind.schema.parse(stored.data) : undefined;
  } catch {
    return undefined;
  }
}

/** Where an unreadable record is kept. The same damage always gets the same key. */
export function asideEntry(key: string, text: string): Entry {
  return [`${ASIDE_PREFIX}${key.slice(LEARNER_PREFIX.length)}/${hashText(text)}`, text];
}
