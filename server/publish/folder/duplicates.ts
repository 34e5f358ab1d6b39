import { statSync } from 'node:fs';

import { groupBy } from '@/core/groupBy';

import type { Finding } from '../findings';
import { fileNameOf } from '../names/fileName';
import { nameKey } from '../names/nameKey';
import { withoutBitrate } from '../names/readable';
import type { EarlierPublish } from './earlierPublish';
import type { SourceFile } from './source';
import { secondsOf } from './tags';

/** What browsers and file managers add to a second copy: «x (1)», «x - Copy», «x - نسخة (2)». */
const COPY_SUFFIX = /(?:(?: -)? (?:copy|نسخة)(?: \p{Nd}+)?)?(?: ?\(\p{Nd}+\))?$/iu;
const LOSSLESS = /\.(wav|flac|aiff?|ape)$/i;
/** Encoders pad a recording, and some lengths are estimates. */
const sameLength = (a: number, b: number) => Math.abs(a - b) <= Math.min(2, 0.15 + a / 200);

const withoutCopySuffix = (name: string) => name.replace(COPY_SUFFIX, '') || name;

async function describe(recording: SourceFile, earlier: EarlierPublish) {
  const { name, file, shown } = recording;
  return {
    recording,
    key: nameKey(recording),
    /** Its format, as far as its name tells. */
    form: `${name.slice(withoutBitrate(name).length)}.${shown.split('.').at(-1)}`.toLowerCase(),
    hash: await earlier.hashOf(recording),
    isPublished: earlier.at('lesson', recording) !== undefined,
    // An original before what was made from it, and then the one that lost least.
    merits: [
      Number(name === withoutCopySuffix(name)),
      Number(LOSSLESS.test(shown)),
      Number(name === withoutBitrate(name)),
      statSync(file, { throwIfNoEntry: false })?.size ?? 0,
    ],
  };
}

type Candidate = Awaited<ReturnType<typeof describe>>;

async function whyTheSame(kept: Candidate, other: Candidate): Promise<string | undefined> {
  if (kept.hash && kept.hash === other.hash) return 'an identical copy of';
  if (kept.key !== other.key || kept.form === other.form) return undefined;
  const [a, b] = await Promise.all([secondsOf(kept.recording), secondsOf(other.recording)]);
  return a && b && sameLength(a, b) ? 'another format of' : undefined;
}

/** Best first, after those that are published, under this name or one that they have lost. */
async function ranked(alike: SourceFile[], earlier: EarlierPublish): Promise<Candidate[]> {
  const candidates = await Promise.all(alike.map((recording) => describe(recording, earlier)));
  const byMerit = (a: Candidate, b: Candidate) =>
    Number(b.isPublished) - Number(a.isPublished) ||
    (b.merits.map((merit, i) => merit - a.merits[i]!).find(Boolean) ?? 0);
  for (const [hash, same] of groupBy(candidates.sort(byMerit), (it) => it.hash)) {
    for (const each of same.slice(0, earlier.copiesOf('lesson', hash))) each.isPublished = true;
  }
  return candidates.sort(byMerit);
}

/** One lesson for each recording in a folder, however many formats or copies of it lie there. */
export async function withoutDuplicates(recordings: SourceFile[], earlier: EarlierPublish) {
  const left = new Map<SourceFile, Finding>();
  const groups = groupBy(recordings, ({ name }) => nameKey({ name: withoutCopySuffix(name) }));
  for (const alike of [...groups.values()].filter(({ length }) => length > 1)) {
    const better: Candidate[] = [];
    for (const candidate of await ranked(alike, earlier)) {
      const { recording, isPublished } = candidate;
      // Against those left out too: «x (1).ogg» is a copy of «x.ogg», which is another «x.mp3».
      for (const other of isPublished ? [] : better) {
        const why = await whyTheSame(other, candidate);
        if (!why) continue;
        const cause = `${why} ${fileNameOf(other.recording.shown)}, which is taken`;
        left.set(recording, {
          file: recording.shown,
          cause: left.get(other.recording)?.cause ?? cause,
        });
        break;
      }
      better.push(candidate);
    }
  }
  return { lessons: recordings.filter((it) => !left.has(it)), skipped: [...left.values()] };
}
