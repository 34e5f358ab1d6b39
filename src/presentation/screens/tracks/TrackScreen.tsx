import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createSelector } from '@reduxjs/toolkit';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Lesson, Section } from '@/domain/catalog/schema';
import { currentLesson } from '@/domain/progress/rules';

import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { LIST_PADDING, Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useRefresh } from '../../hooks/useRefresh';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import type { TracksRoutes } from '../../routes';
import type { RootState } from '../../store/createStore';
import { LessonRow } from './LessonRow';
import { SectionFold } from './SectionFold';
import { TrackSummary } from './TrackSummary';

type Item = { section: Section; open: boolean } | { lesson: Lesson; number: number };

/** About as many rows as show under the summary on a small phone. */
const ROWS_IN_VIEW = 5;
const ROWS_ABOVE_CURRENT = 2;

export function TrackScreen({ route }: NativeStackScreenProps<TracksRoutes, 'Track'>) {
  const { id } = route.params;
  const track = useCatalog()?.track(id);
  return (
    <Screen>
      <ScreenHeader back title={track?.title ?? strings.tabs.tracks} />
      <CatalogGate>
        {(catalog) =>
          track ? <Lessons key={id} catalog={catalog} trackId={id} /> : <NotFoundView />
        }
      </CatalogGate>
    </Screen>
  );
}

/** Each save of the position is a change of progress, and must not draw the list again. */
function useCurrentLesson(lessons: readonly Lesson[]) {
  const select = useMemo(
    () =>
      createSelector([(state: RootState) => state.progress], (progress) =>
        currentLesson(lessons, progress),
      ),
    [lessons],
  );
  return useAppSelector(select);
}

/** A section opens when it becomes the current one. Only the learner folds it again. */
function useFolds(currentId: string | undefined) {
  const [open, setOpen] = useState<Record<string, boolean>>({});
  if (currentId && !(currentId in open)) setOpen({ ...open, [currentId]: true });
  return {
    open: useMemo(() => ({ ...(currentId && { [currentId]: true }), ...open }), [currentId, open]),
    toggle: (id: string) => setOpen((before) => ({ ...before, [id]: !before[id] })),
  };
}

function Lessons({ catalog, trackId }: { catalog: Catalog; trackId: string }) {
  const refresh = useRefresh();
  const lessons = catalog.lessonsOfTrack(trackId);
  const current = useCurrentLesson(lessons);
  const { open, toggle } = useFolds((current ?? lessons.at(-1))?.sectionId);
  const items = useMemo(
    () =>
      catalog.sectionsOf(trackId).flatMap((section): Item[] => {
        const shown = open[section.id] ? catalog.lessonsOf(section.id) : [];
        const rows = shown.map((lesson, i) => ({ lesson, number: i + 1 }));
        return [{ section, open: open[section.id] === true }, ...rows];
      }),
    [catalog, trackId, open],
  );
  const [openAt] = useState(() => {
    const index = items.findIndex((item) => 'lesson' in item && item.lesson === current);
    return index > ROWS_IN_VIEW ? index - ROWS_ABOVE_CURRENT : undefined;
  });
  const list = useRef<FlashListRef<Item>>(null);
  const finished = useTrackProgress(trackId).percent === 100;
  useEffect(() => {
    // The way to the certificate is at the top, and a long track ends far below it.
    if (finished) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [finished]);
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) =>
        'lesson' in item ? <LessonRow {...item} /> : <SectionFold {...item} onToggle={toggle} />
      }
      keyExtractor={(item) => ('lesson' in item ? item.lesson.id : `section-${item.section.id}`)}
      getItemType={(item) => ('lesson' in item ? 'lesson' : 'section')}
      initialScrollIndex={openAt}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <View className="pb-1">
          <TrackSummary trackId={trackId} lessons={lessons} />
        </View>
      }
      {...refresh}
    />
  );
}
