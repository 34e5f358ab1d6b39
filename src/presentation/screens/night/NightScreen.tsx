import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { Button } from '../../components/common/controls/Button';
import { IconButton } from '../../components/common/controls/IconButton';
import { AppText } from '../../components/common/display/AppText';
import { StateView } from '../../components/common/feedback/StateView';
import { LeftToRight } from '../../components/common/layout/LeftToRight';
import { SleepRemaining, useSleepTimerIsOn } from '../../components/night/SleepRemaining';
import { PlayButton } from '../../components/player/PlayButton';
import { PLAYER_CONTROLS } from '../../components/player/playerControls';
import { SkipButton } from '../../components/player/SkipButton';
import { useHeldLesson } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { ThemeScope } from '../../theme/ThemeScope';
import { NightMark } from './NightMark';
import { SleepChoices } from './SleepChoices';

const words = strings.player.night;

/** Black whatever the theme. */
export function NightScreen() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const goBack = useGoBack();
  const lesson = useHeldLesson();
  return (
    <ThemeScope scheme="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <View
        className="flex-1 items-center bg-black"
        style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
      >
        <View className="w-full max-w-column flex-1">
          <View className="min-h-[56px] flex-row items-center pe-[52px] ps-2">
            <IconButton
              testID="night-close"
              icon="arrow-right"
              tone="secondary"
              label={words.leave}
              onPress={goBack}
            />
            <AppText role="heading" tone="secondary" align="center" className="flex-1">
              {words.title}
            </AppText>
          </View>
          {lesson ? (
            <NightControls lesson={lesson} onDone={goBack} />
          ) : (
            <StateView icon="moon" tint="muted" title={words.empty} hint={words.emptyHint} />
          )}
        </View>
      </View>
    </ThemeScope>
  );
}

function NightControls({ lesson, onDone }: { lesson: Lesson; onDone(): void }) {
  const { sleepTimer } = useServices().playback;
  const timerIsOn = useSleepTimerIsOn();
  const fading = useAppSelector((state) => state.sleepTimer.fading);
  const interrupted = useAppSelector((state) => state.playback.interrupted);
  const timerHint = fading ? words.fading : words.hint;
  // Its parts keep their heights, since the touch that cancels a fade may be aimed at one of them.
  return (
    <ScrollView
      contentContainerClassName="grow flex-row flex-wrap content-around items-center gap-6 px-4 pb-2"
      {...PLAYER_CONTROLS}
    >
      <View className="grow basis-[320px] items-center gap-5">
        <AppText variant="heading" tone="secondary" align="center" numberOfLines={2}>
          {lesson.title}
        </AppText>
        <LeftToRight>
          <View className="flex-row items-center gap-4">
            <SkipButton way="back" look="night" />
            <PlayButton look="night" />
            <SkipButton way="forward" look="night" />
          </View>
        </LeftToRight>
        <NightMark />
        {interrupted && (
          <AppText variant="caption" tone="secondary" align="center">
            {strings.player.interrupted}
          </AppText>
        )}
      </View>
      <View className="grow basis-[300px] gap-2">
        <View className="min-h-[60px] justify-center">
          {timerIsOn ? (
            <SleepRemaining variant="timer" tone="secondary" />
          ) : (
            <AppText variant="title" tone="secondary" align="center">
              {words.timer}
            </AppText>
          )}
        </View>
        <AppText variant="caption" tone="secondary" align="center" className="mb-2">
          {timerHint}
        </AppText>
        <SleepChoices onChosen={onDone} />
        <View className="min-h-[52px]">
          {timerIsOn && (
            <Button
              testID="sleep-cancel"
              look="plain"
              label={words.cancel}
              onPress={() => {
                sleepTimer.cancel();
                onDone();
              }}
            />
          )}
        </View>
      </View>
    </ScrollView>
  );
}
