import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { clamp, percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import { cautionOf, kindLabel } from '@/domain/notebook/entry';
import type { Passage } from '@/domain/playback/passage';

import { MarkedLines, WithPageLabel } from '../../components/bookmarks/MarkedPage';
import { AppText } from '../../components/common/display/AppText';
import { Pill } from '../../components/common/display/Pill';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { SpokenThere } from '../../components/following/SpokenThere';
import { usePositionSec } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';

const words = strings.player.revision;

/** The passage that is playing: its note, its lesson and its page. */
export function PassageCard({ passage }: { passage: Passage }) {
  const { lessonId, timeSec, endSec, markId = '' } = passage;
  const located = useCatalog()?.locate(lessonId);
  const mark = useAppSelector(({ marks }) => marks.byId.get(markId));
  const count = useAppSelector(({ revision }) =>
    strings.outOf(String(revision.index + 1), String(revision.passages.length)),
  );
  const [kind, caution] = mark ? [kindLabel(mark), cautionOf(mark)] : [];
  return (
    <HeroCard>
      <View className="flex-row flex-wrap gap-2">
        <Pill label={count} icon="bookmark" tint="mark" />
        {kind && <Pill label={kind} />}
        {mark?.page && (
          <WithPageLabel mark={mark}>
            {(label) => <Pill icon="book-open" label={strings.reader.shortPage(label)} />}
          </WithPageLabel>
        )}
      </View>
      <AppText testID="revision-note" variant="reading" tone={mark?.note ? 'ink' : 'secondary'}>
        {mark?.note || words.noNote}
      </AppText>
      {caution && (
        <AppText variant="caption" tone="secondary">
          {caution}
        </AppText>
      )}
      {mark?.area && <MarkedLines mark={mark} />}
      <SpokenThere moment={passage} withoutPage={Boolean(mark?.page)} />
      {located && (
        <View>
          <AppText variant="strong" numberOfLines={2}>
            {strings.tracks.numbered(located.number, located.lesson.title)}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {strings.player.seriesBy(located.section.title, located.section.teacher)}
          </AppText>
        </View>
      )}
      <Played passage={passage} />
      <AppText variant="caption" tone="secondary">
        {strings.player.passage.span(formatClock(timeSec), formatClock(endSec))}
      </AppText>
    </HeroCard>
  );
}

function Played({ passage: { timeSec, endSec } }: { passage: Passage }) {
  const over = useAppSelector(({ revision }) => revision.over);
  const percent = clamp(percentOf(usePositionSec() - timeSec, endSec - timeSec), 0, 100);
  return <ProgressBar percent={over ? 100 : percent} />;
}
