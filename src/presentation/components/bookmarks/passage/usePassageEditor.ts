import { useEffect, useMemo } from 'react';

import type { Mark } from '@/domain/bookmarks/mark';
import { PassageEnds, pausesBetween, type Ends } from '@/domain/bookmarks/passageEnds';
import type { Lesson } from '@/domain/catalog/schema';
import { currentVersion, lengthOf } from '@/domain/catalog/versions';
import { pausesOf, soundFileSchema } from '@/domain/playback/soundFile';

import { useLessonFiles } from '../../../hooks/downloads/useLessonFiles';
import { useTimedWords } from '../../../hooks/following/useLessonMap';
import { useMediaJson } from '../../../hooks/useMediaJson';
import { useServices } from '../../../hooks/useServices';

const readSound = (json: unknown) => soundFileSchema.parse(json);

/** A mark's ends, and what is known of the speech around them. A plain mark is given an end. */
export function usePassageEditor(mark: Mark, lesson: Lesson) {
  const { bookmarks } = useServices();
  const { id, timeSec, endSec, lessonVersion = currentVersion(lesson) } = mark;
  const { data: sound, isLoading } = useMediaJson(useLessonFiles(lesson).soundUrl, readSound);
  const { cues } = useTimedWords(lesson);
  const lengthSec = lengthOf(lesson, lessonVersion);
  const rules = useMemo(
    () => new PassageEnds(sound ? pausesOf(sound) : cues ? pausesBetween(cues) : [], lengthSec),
    [sound, cues, lengthSec],
  );
  const setEnds = useMemo(
    () => (ends: Ends) => bookmarks.setMoment(id, { lessonId: lesson.id, ...ends }),
    [bookmarks, id, lesson.id],
  );
  const isPlain = endSec === undefined;
  useEffect(() => {
    if (isPlain && !isLoading) setEnds(rules.from(timeSec ?? 0));
  }, [isPlain, isLoading, rules, setEnds, timeSec]);

  const ends = useMemo(
    () => (endSec === undefined ? undefined : { timeSec: timeSec ?? 0, endSec }),
    [timeSec, endSec],
  );
  return { ends, setEnds, rules, sound, cues };
}
