import { View } from 'react-native';

import { strings } from '@/core/strings';
import { SLEEP_MINUTES, type SleepChoice } from '@/domain/playback/sleepTimer';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { pressedState } from '../../components/player/playerControls';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

const words = strings.player.night;
const CHOICES: SleepChoice[] = [...SLEEP_MINUTES, 'end'];

export function SleepChoices({ onChosen }: { onChosen(): void }) {
  const { sleepTimer } = useServices().playback;
  const chosen = useAppSelector((state) => state.sleepTimer.choice);
  return (
    <View role="group" aria-label={words.timer} className="flex-row flex-wrap gap-2">
      {CHOICES.map((choice) => (
        <Touchable
          key={choice}
          testID={`sleep-${choice}`}
          {...pressedState(choice === chosen)}
          onPress={() => {
            sleepTimer.start(choice);
            onChosen();
          }}
          className={`min-h-[52px] grow basis-[30%] items-center justify-center rounded-2xl border px-1 ${choice === chosen ? 'border-primary bg-tint' : 'border-border bg-black'}`}
        >
          <AppText tone={choice === chosen ? 'primary' : 'secondary'} align="center">
            {choice === 'end' ? words.endOfLesson : words.minutes(choice)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
