import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { strings } from '@/core/strings';
import type { Mark } from '@/domain/bookmarks/mark';
import { passageOf } from '@/domain/playback/passage';

import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Plays marks in turn, on their own screen. Their seconds are those of the recordings in use. */
export function usePlayMarks(): (marks: readonly Mark[]) => void {
  const navigation = useNavigation();
  const { playback } = useServices();
  const toast = useToast();
  return useCallback(
    (marks) => {
      const passages = marks.flatMap(({ id, lessonId, timeSec, endSec }) =>
        lessonId === null || timeSec === null ? [] : passageOf({ id, lessonId, timeSec, endSec }),
      );
      const words = strings.player.revision;
      if (playback.playPassages(passages)) navigation.navigate('Revision');
      else toast({ message: passages.length > 0 ? words.nonePlayable : words.noneWithAudio });
    },
    [navigation, playback, toast],
  );
}
