import type { z } from 'zod';

import { hashText } from '@/core/text/hash';

export const LEARNER_PREFIX = 'learner/';
export const ASIDE_PREFIX = `${LEARNER_PREFIX}aside/`;

/** Makes a record of the next version out of a stored one, which no schema has checked yet. */
export type Migration = (old: never) => unknown;

/** For a version that only adds optional fields, which the release before it would drop. */
export const addsFields: Migration = (old) => old;

export interface RecordFormat<T> {
  schema: z.ZodType<T>;
  /** The first leads from version 1 to 2. Add to the end, and never change a released one. */
  migrations: Migration[];
}

export interface RecordKind<T> extends RecordFormat<T> {
  name: string;
  /** Whether phones keep a second copy in a file. */
  mirrored: boolean;
  /** Loaded by `catchUp`, after the first screen is up. */
  deferred?: boolean;
}

/** `later` is sound, but of a version that only a later release can read. */
export interface Unreadable {
  record?: undefined;
  problem: 'damaged' | 'later';
  text: string;
}

export type Decoded<T> = { record: T; problem?: undefined } | Unreadable;

export function versionOf({ migrations }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

/** Throws unless it is a sound record of that version. */
export function upgradeRecord<T>(format: RecordFormat<T>, version: number, data: unknown): T {
  const steps = format.migrations.slice(version - 1);
  return format.schema.parse(steps.reduce((old, migrate) => migrate(old as never), data));
}

export function encodeRecord<T>(format: RecordFormat<T>, data: T): string {
  return JSON.stringify({ v: versionOf(format), data });
}

export function decodeRecord<T>(format: RecordFormat<T>, text: string): Decoded<T> {
  try {
    const { v, data } = JSON.parse(text) as { v: number; data: unknown };
    if (!Number.isInteger(v) || v < 1) return { problem: 'damaged', text };
    if (v > versionOf(format)) return { problem: 'later', text };
    return { record: upgradeRecord(format, v, data) };
  } catch {
    return { problem: 'damaged', text };
  }
}

const asideKey = (key: string, name: string | number) =>
  `${ASIDE_PREFIX}${key.slice(LEARNER_PREFIX.length)}/${name}`;

/** Where an unreadable record is kept. The same damage always gets the same key. */
export function asideEntry(key: string, text: string): [key: string, text: string] {
  return [asideKey(key, hashText(text)), text];
}

/** Where this release keeps its own record, while a later release's holds the key. */
export function standInKey(format: RecordFormat<unknown>, key: string): string {
  return asideKey(key, `v${versionOf(format)}`);
}
