import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Icon } from '../../components/common/display/Icon';
import { IconChip } from '../../components/common/display/IconChip';
import { LessonTermsSheet } from '../../components/glossary/LessonTermsSheet';
import { SleepRemaining, useSleepTimerIsOn } from '../../components/night/SleepRemaining';
import { pressedState } from '../../components/player/playerControls';
import { OpenTextControl } from '../../components/reader/OpenTextControl';
import { useLessonFiles } from '../../hooks/downloads/useLessonFiles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';

const words = strings.player;

export function LessonTools({ lesson }: { lesson: Lesson }) {
  const [showingTerms, setShowingTerms] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-1">
      <SpeedTool />
      <OpenTextControl lesson={lesson}>
        {(open, openTranscript) => (
          <>
            <Tool testID="open-text" label={words.text} onPress={open}>
              <IconChip icon="book-open" tint={open ? 'primary' : 'muted'} />
              <Caption>{open ? words.text : words.noText}</Caption>
            </Tool>
            {openTranscript && (
              <Tool
                testID="open-transcript"
                label={strings.following.transcript}
                onPress={openTranscript}
              >
                <IconChip icon="file-alt" />
                <Caption>{strings.following.transcript}</Caption>
              </Tool>
            )}
          </>
        )}
      </OpenTextControl>
      <Tool testID="terms-open" label={words.terms} onPress={() => setShowingTerms(true)}>
        <IconChip icon="scroll" />
        <Caption>{words.terms}</Caption>
      </Tool>
      <SilenceTool lesson={lesson} />
      <NightTool />
      {showingTerms && <LessonTermsSheet lesson={lesson} onClose={() => setShowingTerms(false)} />}
    </View>
  );
}

function SpeedTool() {
  const { playback } = useServices();
  const speed = words.speedValue(useAppSelector(({ settings }) => settings.speed));
  return (
    <Tool label={`${words.speed} ${speed}`} onPress={() => playback.cycleSpeed()}>
      <View className="h-[44px] min-w-[44px] justify-center rounded-xl bg-tint px-1">
        <AppText testID="speed" variant="label" tone="primary" align="center">
          {speed}
        </AppText>
      </View>
      <Caption>{words.speed}</Caption>
    </Tool>
  );
}

/** Left out for a lesson whose pauses were never listed. */
function SilenceTool({ lesson }: { lesson: Lesson }) {
  const { records } = useServices();
  const on = useAppSelector(({ settings }) => settings.skipSilence);
  if (!useLessonFiles(lesson).soundUrl) return null;
  return (
    <Tool
      testID="skip-silence"
      label={words.skipSilence}
      on={on}
      onPress={() => void records.settings.patch({ skipSilence: !on })}
    >
      <View
        className={`h-[44px] w-[44px] items-center justify-center rounded-xl ${on ? 'bg-primary' : 'bg-tint'}`}
      >
        <Icon name="forward" tone={on ? 'on-primary' : 'primary'} />
      </View>
      <Caption>{words.skipSilence}</Caption>
    </Tool>
  );
}

function NightTool() {
  const navigation = useNavigation();
  const timerIsOn = useSleepTimerIsOn();
  return (
    <Tool
      testID="night-open"
      label={words.night.title}
      onPress={() => navigation.navigate('Night')}
    >
      <IconChip icon="moon" tint={timerIsOn ? 'mark' : 'primary'} />
      {timerIsOn ? (
        <SleepRemaining variant="tinyStrong" tone="mark" />
      ) : (
        <Caption>{words.night.title}</Caption>
      )}
    </Tool>
  );
}

interface ToolProps {
  label: string;
  /** Without it the tool is disabled. */
  onPress?(): void;
  /** Makes it a switch. */
  on?: boolean;
  testID?: string;
  children: ReactNode;
}

function Tool({ label, onPress, on, testID, children }: ToolProps) {
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      {...(on !== undefined && pressedState(on))}
      disabled={!onPress}
      onPress={onPress}
      className="grow items-center gap-1 rounded-xl"
    >
      {children}
    </Touchable>
  );
}

function Caption({ children }: { children: string }) {
  return (
    <AppText variant="tiny" tone="secondary" align="center">
      {children}
    </AppText>
  );
}
