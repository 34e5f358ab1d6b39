import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Lesson, Section } from '@/domain/catalog/schema';
import { currentLesson } from '@/domain/progress/rules';

import { SectionTitle } from '../../components/common/display/SectionTitle';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { LIST_PADDING, Screen } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { SectionDownloadButton } from '../../components/downloads/SectionDownloadButton';
import { useCatalog } from '../../hooks/useCatalog';
import { useRefresh } from '../../hooks/useRefresh';
import { useServices } from '../../hooks/useServices';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import type { TracksRoutes } from '../../routes';
import { LessonRow } from './LessonRow';
import { TrackSummary } from './TrackSummary';

type Item = { section: Section } | { lesson: Lesson; number: number };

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

function Lessons({ catalog, trackId }: { catalog: Catalog; trackId: string }) {
  const { records } = useServices();
  const refresh = useRefresh();
  const lessons = catalog.lessonsOfTrack(trackId);
  const items = useMemo(
    () =>
      catalog
        .sectionsOf(trackId)
        .flatMap((section): Item[] => [
          { section },
          ...catalog.lessonsOf(section.id).map((lesson, i) => ({ lesson, number: i + 1 })),
        ]),
    [catalog, trackId],
  );
  const [openAt] = useState(() => {
    const current = currentLesson(lessons, records.progress.get());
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
      renderItem={renderItem}
      keyExtractor={(item) => ('lesson' in item ? item.lesson.id : `section-${item.section.id}`)}
      getItemType={(item) => ('lesson' in item ? 'lesson' : 'section')}
      initialScrollIndex={openAt}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <View className="pb-3">
          <TrackSummary trackId={trackId} lessons={lessons} />
        </View>
      }
      {...refresh}
    />
  );
}

function renderItem({ item }: { item: Item }) {
  if ('lesson' in item) return <LessonRow {...item} />;
  return (
    <SectionTitle title={item.section.title}>
      <SectionDownloadButton sectionId={item.section.id} />
    </SectionTitle>
  );
}
