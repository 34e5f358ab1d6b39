import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson, Section } from '@/domain/catalog/schema';

import { Button } from '../../components/common/controls/Button';
import { AppText } from '../../components/common/display/AppText';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { SeriesCover } from '../../components/series/SeriesCover';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useSeriesProgress } from '../../hooks/series/useSeries';
import { CatchUp } from './CatchUp';

const words = strings.series;

export function SeriesHero({ section, lessons }: { section: Section; lessons: readonly Lesson[] }) {
  const openLesson = useOpenLesson();
  const { completed, total, percent, current, number, resumes } = useSeriesProgress(section.id);
  const offered = current ?? lessons[0];
  const canOpen = useCanOpen(offered?.id ?? '');
  const action = current ? words[resumes ? 'resume' : 'start'](number, current.title) : words.again;
  return (
    <HeroCard className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <SeriesCover section={section} size={88} />
        <View className="flex-1">
          <AppText role="heading" variant="title" numberOfLines={3}>
            {section.title}
          </AppText>
          {section.teacher && <AppText>{section.teacher}</AppText>}
          <AppText testID="section-progress" variant="caption" tone="secondary">
            {[words.progress(completed, total), section.ongoing && words.ongoing]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <ProgressBar percent={percent} className="mt-1.5" />
        </View>
      </View>
      {offered && !current && (
        <AppText variant="label" tone="primary" align="center">
          {section.ongoing ? words.moreComing : words.finished}
        </AppText>
      )}
      {offered && (
        <Button
          testID="section-continue"
          look={current ? 'primary' : 'tinted'}
          icon={canOpen ? 'play' : 'wifi'}
          label={canOpen ? action : strings.requiresConnection}
          disabled={!canOpen}
          onPress={() => openLesson(offered.id)}
        />
      )}
      {current && <CatchUp lessons={lessons} current={current} isUntouched={completed === 0} />}
    </HeroCard>
  );
}
