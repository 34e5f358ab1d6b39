import type { ReactNode } from 'react';

import { strings } from '@/core/strings';
import type { Section } from '@/domain/catalog/schema';

import { useOpenSeries, useSeriesProgress } from '../../hooks/series/useSeries';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { Pill } from '../common/display/Pill';
import { ProgressBar } from '../common/display/ProgressBar';
import { Row } from '../common/layout/Row';
import { SeriesCover } from './SeriesCover';

const words = strings.series;

interface Props {
  section: Section;
  /** In place of the teacher and the count of lessons. */
  caption?: string;
  trailing?: ReactNode;
}

/** A tap opens the series' page. */
export function SeriesRow({ section, caption, trailing }: Props) {
  const openSeries = useOpenSeries();
  const { completed, total, percent, newCount } = useSeriesProgress(section.id);
  const facts = [
    section.teacher,
    words.progress(completed, total),
    section.ongoing && words.ongoing,
  ];
  return (
    <Row
      testID={useFocusedTestID(`section-${section.id}`)}
      title={section.title}
      caption={caption ?? facts.filter(Boolean).join(' · ')}
      leading={<SeriesCover section={section} size={56} />}
      trailing={trailing}
      onPress={() => openSeries(section.id)}
    >
      {newCount > 0 && (
        <Pill tint="mark" label={words.newLessons(newCount)} className="mt-1 self-start" />
      )}
      {percent > 0 && <ProgressBar percent={percent} className="mt-1.5" />}
    </Row>
  );
}
