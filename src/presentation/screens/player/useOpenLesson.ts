import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens the player and plays: from `atSec` exactly, or else from the learner's place. */
export function useOpenLesson(): (lessonId: string, atSec?: number) => void {
  const navigation = useNavigation();
  return useCallback((id, t) => navigation.navigate('Player', { id, t }), [navigation]);
}
