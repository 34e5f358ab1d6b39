import { shallowEqual } from 'react-redux';

import type { Lesson } from '@/domain/catalog/schema';
import type { LessonFiles } from '@/domain/downloads/record';
import { lessonFiles } from '@/domain/downloads/rules';

import { useAppSelector } from '../useAppSelector';

/** The paths of a lesson's map, words and sound file that go with the audio in use. */
export function useLessonFiles(lesson: Lesson | undefined): LessonFiles {
  return useAppSelector(
    ({ downloads }) => (lesson ? lessonFiles(lesson, downloads.get(lesson.id)) : {}),
    shallowEqual,
  );
}
