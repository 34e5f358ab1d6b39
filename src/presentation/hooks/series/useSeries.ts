import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { currentLesson, lessonStatus, trackProgress } from '@/domain/progress/rules';
import { isNew } from '@/domain/series/rules';

import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** Where the learner stands in a series. `current` is undefined once every lesson is complete. */
export function useSeriesProgress(sectionId: string) {
  const { clock } = useServices();
  const select = useMemo(
    () =>
      createSelector(
        [(state: RootState) => state.catalog, (state: RootState) => state.progress],
        ({ catalog, arrivals }, progress) => {
          const lessons = catalog?.lessonsOf(sectionId) ?? [];
          const current = currentLesson(lessons, progress);
          return {
            ...trackProgress(lessons, progress),
            current,
            number: current ? lessons.indexOf(current) + 1 : 0,
            resumes: current && lessonStatus(progress.get(current.id)) === 'in-progress',
            newCount: lessons.filter(({ id }) => isNew(id, arrivals, progress, clock.now())).length,
          };
        },
      ),
    [sectionId, clock],
  );
  return useAppSelector(select, shallowEqual);
}

export function useIsNew(lessonId: string): boolean {
  const { clock } = useServices();
  const [now] = useState(() => clock.now());
  return useAppSelector(({ catalog, progress }) =>
    isNew(lessonId, catalog.arrivals, progress, now),
  );
}

export function useOpenSeries(): (sectionId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (id) =>
      navigation.navigate('Tabs', {
        screen: 'Tracks',
        params: { screen: 'Section', params: { id }, initial: false },
      }),
    [navigation],
  );
}
