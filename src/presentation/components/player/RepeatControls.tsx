import { View } from 'react-native';

import { strings } from '@/core/strings';
import { REPEAT_TIMES } from '@/domain/playback/passage';
import type { RevisionState } from '@/domain/playback/revision';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Icon, type IconName } from '../common/display/Icon';
import { pressedState } from './playerControls';

const words = strings.player.passage;

/** What a repeated passage is doing just now. */
export function repeatStatus({ repeating, reciting, round, repeat, over }: RevisionState) {
  if (over) return words.over;
  if (reciting) return words.recite;
  return repeating ? words.round(round, repeat.times) : undefined;
}

export function RepeatControls() {
  const { revision } = useServices().playback;
  const repeating = useAppSelector((state) => state.revision.repeating && !state.revision.over);
  const { times, withSilence } = useAppSelector((state) => state.revision.repeat);
  const nextTimes = REPEAT_TIMES[REPEAT_TIMES.findIndex((other) => other === times) + 1] ?? null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <RepeatButton
        testID="passage-repeat"
        icon="sync-alt"
        label={words.repeat}
        on={repeating}
        onPress={() => revision.setRepeating(!repeating)}
      />
      <RepeatButton
        testID="passage-times"
        label={words.times(times)}
        onPress={() => revision.setRepeat({ times: nextTimes })}
      />
      <RepeatButton
        testID="passage-silence"
        icon="comment-dots"
        label={words.silence}
        on={withSilence}
        onPress={() => revision.setRepeat({ withSilence: !withSilence })}
      />
    </View>
  );
}

interface RepeatButtonProps {
  testID: string;
  label: string;
  icon?: IconName;
  /** Makes it a switch. */
  on?: boolean;
  onPress(): void;
}

function RepeatButton({ testID, label, icon, on, onPress }: RepeatButtonProps) {
  const tone = on ? 'on-primary' : 'primary';
  return (
    <Touchable
      testID={useFocusedTestID(testID)}
      {...(on !== undefined && pressedState(on))}
      onPress={onPress}
      className={`min-h-[44px] grow basis-[88px] flex-row items-center justify-center gap-1.5 rounded-xl px-1 ${on ? 'bg-primary' : 'bg-tint'}`}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="label" tone={tone} align="center" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
