import { shallowEqual } from 'react-redux';

import { trackProgress, type TrackProgress } from '@/domain/progress/rules';

import { useAppSelector } from './useAppSelector';
import { useCatalog } from './useCatalog';
import { useMemo } from 'react';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/createStore';

export function useTrackProgress(trackId: string): TrackProgress {
  const lessons = useCatalog()?.lessonsOfTrack(trackId);
  const select = useMemo(
    () =>
      createSelector([(state: RootState) => state.progress], (progress) =>
        trackProgress(lessons ?? [], progress),
      ),
    [lessons],
  );
  return useAppSelector(select, shallowEqual);
}
