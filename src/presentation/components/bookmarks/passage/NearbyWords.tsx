import { useState } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { End, Ends } from '@/domain/bookmarks/passageEnds';
import type { Cue } from '@/domain/following/timedWords';
import { indexAt } from '@/domain/following/timeline';

import { Chip } from '../../common/controls/Chip';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';

const words = strings.bookmarks.passage;
const LINES = { before: 2, after: 2 };

interface Props {
  cues: readonly Cue[];
  ends: Ends;
  onChoose(end: End, cue: Cue): void;
}

/** The timed words around one end. A tap makes a line the first or the last. */
export function NearbyWords({ cues, ends, onChoose }: Props) {
  const [end, setEnd] = useState<End>('endSec');
  const middleOf = ({ second, endSec }: Cue) => (second + endSec) / 2;
  const at = indexAt(cues, end === 'timeSec' ? ends.timeSec + 1 : ends.endSec - 1);
  const first = Math.max(0, at - LINES.before);
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={words.fromWords}
        className="flex-row items-center gap-2 ps-1"
      >
        <AppText variant="label" tone="secondary" className="flex-1">
          {words.fromWords}
        </AppText>
        {/* The start lies on the left, as it does on the waveform. */}
        {(['endSec', 'timeSec'] as const).map((one) => (
          <Chip
            key={one}
            role="radio"
            testID={`passage-words-${one === 'timeSec' ? 'start' : 'end'}`}
            label={words.ends[one]}
            chosen={end === one}
            onPress={() => setEnd(one)}
          />
        ))}
      </View>
      <View className="overflow-hidden rounded-2xl border border-border bg-card">
        {cues.slice(first, first + LINES.before + 1 + LINES.after).map((cue, row) => {
          const isInside = middleOf(cue) > ends.timeSec && middleOf(cue) < ends.endSec;
          return (
            <Touchable
              key={row}
              testID="passage-cue"
              onPress={() => onChoose(end, cue)}
              className={`min-h-[44px] flex-row items-center gap-3 px-3 ${isInside ? 'bg-mark-tint' : 'bg-transparent'}`}
            >
              <AppText variant="caption" tone="secondary">
                {formatClock(cue.second)}
              </AppText>
              <AppText variant="caption" numberOfLines={2} className="flex-1">
                {cue.text}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="tiny" tone="secondary" align="center" className="pt-1">
        {strings.following.machineMadeNotice}
      </AppText>
    </View>
  );
}
