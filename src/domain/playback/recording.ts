import type { Lesson } from '../catalog/schema';
import { currentVersion, lengthOf, type Version } from '../catalog/versions';
import type { Download } from '../downloads/record';
import { copyOf } from '../downloads/rules';

/** The audio that a lesson plays from. The player's seconds are always those of one recording. */
export interface Recording {
  lesson: Lesson;
  version: Version;
  durationSec: number;
}

/** A download stays in use, even once the publisher has replaced its audio. */
export function recordingOf(lesson: Lesson, download?: Download): Recording {
  const version = copyOf(download)?.path ?? currentVersion(lesson);
  return { lesson, version, durationSec: lengthOf(lesson, version) };
}
