import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { Passage } from '@/domain/playback/passage';

import { IconButton } from '../../components/common/controls/IconButton';
import { AppText } from '../../components/common/display/AppText';
import { Notice } from '../../components/common/feedback/Notice';
import { StateView } from '../../components/common/feedback/StateView';
import { LeftToRight } from '../../components/common/layout/LeftToRight';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { DarkForSleep } from '../../components/night/DarkForSleep';
import { SleepRemaining, useSleepTimerIsOn } from '../../components/night/SleepRemaining';
import { PlayButton } from '../../components/player/PlayButton';
import { PLAYER_CONTROLS } from '../../components/player/playerControls';
import { InterruptionNotice } from '../../components/player/PlayerNotices';
import { RepeatControls, repeatStatus } from '../../components/player/RepeatControls';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { PassageCard } from './PassageCard';

const words = strings.player.revision;

/** Plays the notebook's list in turn. Leaving it returns to where the learner was studying. */
export function RevisionScreen() {
  const navigation = useNavigation();
  const { playback } = useServices();
  const passage = useAppSelector(({ revision }) => revision.passage);
  const timerIsOn = useSleepTimerIsOn();
  useEffect(
    () => navigation.addListener('beforeRemove', () => playback.leavePassages()),
    [navigation, playback],
  );
  return (
    <DarkForSleep>
      <Screen>
        <ScreenHeader title={words.title} back>
          {passage && timerIsOn && <SleepRemaining variant="label" tone="secondary" />}
          {passage && (
            <IconButton
              icon="moon"
              label={strings.player.night.title}
              onPress={() => navigation.navigate('Night')}
            />
          )}
        </ScreenHeader>
        {passage ? (
          <Revising passage={passage} />
        ) : (
          <StateView icon="headphones" title={words.empty} hint={words.emptyHint} />
        )}
      </Screen>
    </DarkForSleep>
  );
}

function Revising({ passage }: { passage: Passage }) {
  const { bottom } = useSafeAreaInsets();
  const skipped = useAppSelector(({ revision }) => revision.skipped.length);
  const status = useAppSelector(({ revision }) =>
    revision.over ? words.over : repeatStatus(revision),
  );
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }} {...PLAYER_CONTROLS}>
      <ScreenScroll>
        <PassageCard passage={passage} />
        {skipped > 0 && (
          <Notice testID="revision-skipped" icon="wifi" message={words.skipped(skipped)} />
        )}
        <InterruptionNotice />
      </ScreenScroll>
      <View className="gap-3 px-4 pb-4 pt-1">
        <AppText testID="passage-status" variant="caption" tone="secondary" align="center">
          {status ?? strings.player.passage.placeKept}
        </AppText>
        <LeftToRight>
          <View className="flex-row items-center justify-center gap-10">
            <StepButton step={-1} />
            <PlayButton look="hero" />
            <StepButton step={1} />
          </View>
        </LeftToRight>
        <RepeatControls />
      </View>
    </View>
  );
}

function StepButton({ step }: { step: 1 | -1 }) {
  const { revision } = useServices().playback;
  const isEnd = useAppSelector(({ revision: { passages, index } }) => !passages[index + step]);
  const name = step === 1 ? 'next' : 'previous';
  return (
    <IconButton
      testID={`${name}-passage`}
      icon={step === 1 ? 'step-forward' : 'step-backward'}
      size={22}
      label={words[name]}
      disabled={isEnd}
      onPress={() => revision.step(step)}
    />
  );
}
