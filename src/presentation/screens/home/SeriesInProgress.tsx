import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { strings } from '@/core/strings';
import type { Lesson, Section } from '@/domain/catalog/schema';
import { seriesInProgress } from '@/domain/series/rules';

import { IconButton } from '../../components/common/controls/IconButton';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { SeriesRow } from '../../components/series/SeriesRow';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useSeriesProgress } from '../../hooks/series/useSeries';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootState } from '../../store/createStore';

const words = strings.series;

/** The series of the lesson last heard comes last, since the card above already offers it. */
const selectSeries = createSelector(
  [
    (state: RootState) => state.catalog.catalog,
    (state: RootState) => state.progress,
    (state: RootState) => state.listening.lessonId,
  ],
  (catalog, progress, lessonId) => {
    const heard = catalog?.lesson(lessonId ?? '')?.sectionId;
    const sections = catalog ? seriesInProgress(catalog, progress) : [];
    return sections.sort((a, b) => Number(a.id === heard) - Number(b.id === heard));
  },
);

/** The series under way, so that trying a new one never hides the one being studied. */
export function SeriesInProgress() {
  const sections = useAppSelector(selectSeries, shallowEqual);
  if (sections.length === 0) return null;
  return (
    <>
      <SectionTitle title={words.inProgress} />
      {sections.map((section) => (
        <Series key={section.id} section={section} />
      ))}
    </>
  );
}

function Series({ section }: { section: Section }) {
  const { current, number } = useSeriesProgress(section.id);
  if (!current) return <SeriesRow section={section} caption={words.moreComing} />;
  const name = strings.tracks.numbered(number, current.title);
  return (
    <SeriesRow
      section={section}
      caption={[name, section.teacher].filter(Boolean).join(' · ')}
      trailing={
        <PlayCurrent
          lesson={current}
          label={`${words.resume(number, current.title)}: ${section.title}`}
        />
      }
    />
  );
}

function PlayCurrent({ lesson, label }: { lesson: Lesson; label: string }) {
  const openLesson = useOpenLesson();
  const canOpen = useCanOpen(lesson.id);
  return (
    <IconButton
      testID={`series-continue-${lesson.sectionId}`}
      icon={canOpen ? 'play' : 'wifi'}
      size={15}
      tone={canOpen ? 'primary' : 'secondary'}
      label={label}
      className={`ms-2 ${canOpen ? 'bg-tint' : 'bg-well'}`}
      onPress={() => openLesson(lesson.id)}
    />
  );
}
