import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from './useAppSelector';

/** Study changes them every few seconds, so a screen under the player or the reader catches up later. */
export function useStudyDays() {
  const inFront = useIsFocused();
  return useAppSelector(
    (state) => state.days,
    (shown, latest) => !inFront || shown === latest,
  );
}
