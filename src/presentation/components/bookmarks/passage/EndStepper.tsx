import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { End } from '@/domain/bookmarks/passageEnds';

import { IconButton } from '../../common/controls/IconButton';
import { AppText } from '../../common/display/AppText';

const words = strings.bookmarks.passage;

interface Props {
  end: End;
  sec: number;
  onStep(way: 1 | -1): void;
}

/** Moves an end from pause to pause, for a fine touch and for those who cannot drag. */
export function EndStepper({ end, sec, onStep }: Props) {
  const name = end === 'timeSec' ? 'start' : 'end';
  const step = (way: 1 | -1) => (
    <IconButton
      testID={`passage-${name}-${way < 0 ? 'back' : 'forward'}`}
      icon={way < 0 ? 'chevron-left' : 'chevron-right'}
      size={14}
      label={(way < 0 ? words.earlier : words.later)(words.ends[end])}
      onPress={() => onStep(way)}
    />
  );
  return (
    <View className="flex-1 flex-row items-center rounded-2xl border border-border bg-card py-1">
      {step(-1)}
      <View className="flex-1">
        <AppText variant="tiny" tone="secondary" align="center">
          {words.ends[end]}
        </AppText>
        <AppText testID={`passage-${name}`} aria-live="polite" variant="strong" align="center">
          {formatClock(sec)}
        </AppText>
      </View>
      {step(1)}
    </View>
  );
}
