import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { strings } from '@/core/strings';

import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { afterAudioRequest } from './afterAudioRequest';

/** Opens the player and plays: a passage, from `atSec` exactly, or from the learner's place. */
export function useOpenLesson(): (
  lessonId: string,
  atSec?: number,
  endSec?: number | null,
) => void {
  const navigation = useNavigation();
  const { playback, media } = useServices();
  const toast = useToast();
  return useCallback(
    (id, atSec, endSec) => {
      if (!media.canOpen(id) && playback.state.get().lessonId !== id) {
        return toast({ message: strings.requiresConnection });
      }
      playback.play(id, { atSec, endSec });
      afterAudioRequest(() => navigation.navigate('Player', { id }, { pop: true }));
    },
    [navigation, playback, media, toast],
  );
}
