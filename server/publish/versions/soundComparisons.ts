import type { PublishedLesson, Stretch } from '@/domain/catalog/schema';

import type { ItemRow } from '../../db/catalogFile';
import { lessonsOf, type Source, type SourceFile } from '../folder/source';
import { originOf } from '../ids/identities';
import { inspectMedia } from '../media/checks';
import { FRAMES_PER_SEC } from '../media/sound/frames';
import { surveySound, type Survey } from '../media/sound/survey';
import { waveformOf } from '../media/sound/waveform';
import type { StageContext } from '../pipeline/stage';
import { ToolFailedError } from '../runTool';
import { correlation } from './correlation';
import { findSoundShift, likenessOf, secondsIn, sketchOf } from './soundShift';

export interface Compared {
  /** The new file's seconds or pages. */
  length: number;
  kept: Stretch[];
  /** Where its sound stops, if that is before half of the old one's, and blank samples follow. */
  blankFrom?: number;
}

type Audio = Pick<PublishedLesson, 'audioUrl' | 'durationSec' | 'waveform'>;

/** Published lengths are rounded, and every encoder pads a little. */
const EQUAL_WITHIN_SEC = 1.5;
/** Room for a bleeped name or a new opening of the same length. */
const SAME_SOUND = 0.9;
const CANDIDATES_TRIED = 3;
/** Quieter than any microphone. */
const BLANK_BELOW = 1e-11;

/** Compares changed recordings with the published audio in media/. Writes nothing. */
export class SoundComparisons {
  private readonly results = new Map<string, Compared>();
  private readonly sketches = new Map<string, Promise<Float32Array | undefined>>();

  constructor(private readonly context: StageContext) {}

  async compare(file: SourceFile, audioUrl: string, surveyed?: Survey): Promise<Compared> {
    const key = `${this.context.hashes.of(file)} ${audioUrl}`;
    const known = this.results.get(key);
    if (known) return known;

    const source = surveyed ?? (await survey(file));
    const published = await this.surveyPublished(audioUrl);
    const kept = published ? findSoundShift(published.energies, source.energies) : [];
    const result: Compared = { length: Math.max(1, Math.round(source.seconds)), kept };
    // A download that stopped midway may have its whole size, filled with zeros.
    const end = endOfSound(source);
    if (published && end * 2 < endOfSound(published) && end < source.seconds / 2) {
      result.blankFrom = end;
    }
    this.results.set(key, result);
    return result;
  }

  /** A file's length, and a quick measure of how like a published recording it is. */
  async sketch(file: SourceFile) {
    const { seconds, energies } = await survey(file);
    const own = sketchOf(energies);
    const likenessTo = async (audioUrl: string) => {
      const sketch =
        this.sketches.get(audioUrl) ??
        this.surveyPublished(audioUrl).then((it) => it && sketchOf(it.energies));
      this.sketches.set(audioUrl, sketch);
      const published = await sketch;
      return published ? likenessOf(own, published) : 0;
    };
    return { seconds, likenessTo };
  }

  /**
   * For each new file that is a vanished lesson's whole sound at equal length (it was retagged, or
   * saved in another format), the hash that this lesson was published with.
   */
  async findTwins(source: Source, rows: ItemRow[]): Promise<Map<string, string>> {
    const { hashes, limit, findings } = this.context;
    const lessons = rows
      .filter((row) => row.kind === 'lesson' && row.fields !== null)
      .map((row) => ({ row, hash: originOf(row).contents[0]!, shown: originOf(row).shown }));
    const files = new Map(lessonsOf(source).map((file) => [hashes.of(file), file]));
    const vanished = lessons
      .filter(({ hash }) => !files.has(hash))
      .map(({ row, ...origin }) => ({ ...origin, ...(JSON.parse(row.fields!) as Audio) }));
    if (vanished.length === 0) return new Map();
    for (const { hash } of lessons) files.delete(hash);

    const pairs: { hash: string; old: string; score: number }[] = [];
    const search = async (file: SourceFile) => {
      const sound = await survey(file);
      for (const audioUrl of likeliest(sound, vanished)) {
        const { kept } = await this.compare(file, audioUrl, sound);
        const share = secondsIn(kept.filter(({ by }) => Math.abs(by) < 1)) / sound.seconds;
        if (share < SAME_SOUND) continue;
        for (const old of vanished.filter((it) => it.audioUrl === audioUrl)) {
          // Among equal sounds, the one that has not moved keeps the id.
          const score = Math.round(share * 100) + (old.shown === file.shown ? 0.5 : 0);
          pairs.push({ hash: hashes.of(file), old: old.hash, score });
        }
        if (share > 0.99) return;
      }
    };
    await Promise.all(
      [...files.values()].map((file) => findings.attempt(file.shown, () => limit(search, file))),
    );

    const twins = new Map<string, string>();
    const taken = new Set<string>();
    pairs.sort((a, b) => b.score - a.score || a.hash.localeCompare(b.hash));
    for (const { hash, old } of pairs) {
      if (twins.has(hash) || taken.has(old)) continue;
      twins.set(hash, old);
      taken.add(old);
    }
    return twins;
  }

  /** With its published audio lost, a lesson can still be replaced. */
  private surveyPublished(audioUrl: string): Promise<Survey | undefined> {
    return surveySound(this.context.workspace.pathOf(audioUrl), 1).catch((error) => {
      if (!(error instanceof ToolFailedError) || error.exitCode === null) throw error;
      return undefined;
    });
  }
}

const endOfSound = ({ energies }: Survey) =>
  (energies.findLastIndex((energy) => energy > BLANK_BELOW) + 1) / FRAMES_PER_SEC;

async function survey({ file }: SourceFile): Promise<Survey> {
  return surveySound(file, (await inspectMedia(file, 'audio')).channels);
}

/** Of the lessons of equal length, those whose waveforms are nearest: only these are decoded. */
function likeliest(sound: Survey, lessons: Audio[]): string[] {
  const waveform = Float32Array.from(waveformOf(sound.energies));
  const urls = lessons
    .filter(({ durationSec }) => Math.abs(durationSec - sound.seconds) <= EQUAL_WITHIN_SEC)
    .map((it) => ({ ...it, likeness: correlation(waveform, Float32Array.from(it.waveform)) }))
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ audioUrl }) => audioUrl);
  return [...new Set(urls)].slice(0, CANDIDATES_TRIED);
}
