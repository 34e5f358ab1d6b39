import type { ReactNode } from 'react';

import type { Lesson } from '@/domain/catalog/schema';

import { useRecording } from '../../hooks/player/useRecording';
import { HeroCard } from '../common/layout/HeroCard';
import { Timeline } from './Timeline';
import { Transport } from './Transport';

/** The held lesson's waveform and buttons. `children` is a line above the waveform. */
export function PlayerCard({ lesson, children }: { lesson: Lesson; children?: ReactNode }) {
  return (
    <HeroCard className="px-4 pb-3 pt-2">
      {children}
      <Timeline recording={useRecording(lesson)} />
      <Transport lessonId={lesson.id} />
    </HeroCard>
  );
}
