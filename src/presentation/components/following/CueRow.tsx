import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { FONTS } from '@/core/theme/tokens';
import type { Term } from '@/domain/catalog/schema';
import type { TermFinder } from '@/domain/following/termFinder';
import type { Cue } from '@/domain/following/timedWords';

import { usePalette } from '../../theme/ThemeScope';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';

const words = strings.following;
const MARK_ACTION = [{ name: 'longpress', label: words.markLine }];

interface Props {
  cue: Cue;
  isCurrent: boolean;
  terms: TermFinder<Term>;
  testID?: string;
  onPlay(cue: Cue): void;
  onMark(cue: Cue): void;
}

/** The whole row takes a finger. Its time is the button for a keyboard or screen reader. */
export const CueRow = memo(function CueRow({ cue, isCurrent, terms, testID, ...on }: Props) {
  const time = formatClock(cue.second);
  const press = { onPress: () => on.onPlay(cue), onLongPress: () => on.onMark(cue) };
  return (
    <Pressable
      {...press}
      testID={testID}
      accessible={false}
      tabIndex={-1}
      aria-current={isCurrent}
      className={`min-h-[44px] flex-row rounded-xl pe-3 active:opacity-60 ${isCurrent ? 'bg-tint' : 'bg-transparent'}`}
    >
      <Touchable
        {...press}
        aria-label={words.playFrom(time)}
        accessibilityActions={MARK_ACTION}
        onAccessibilityAction={press.onLongPress}
        className="min-w-[60px] rounded-xl px-2 pt-[11px]"
      >
        <AppText variant="caption" tone={isCurrent ? 'primary' : 'secondary'} align="center">
          {time}
        </AppText>
      </Touchable>
      <AppText tone={isCurrent ? 'ink' : 'secondary'} className="flex-1 select-none py-[9px]">
        <Linked text={cue.text} terms={terms} />
      </AppText>
    </Pressable>
  );
});

function Linked({ text, terms }: { text: string; terms: TermFinder<Term> }) {
  const navigation = useNavigation();
  const { primary } = usePalette();
  const parts: ReactNode[] = [];
  let done = 0;
  for (const { term, start, end } of terms.find(text)) {
    parts.push(
      text.slice(done, start),
      <Text
        key={start}
        role="link"
        // An underline would run through the dots of the letters.
        style={{ color: primary, fontFamily: FONTS.strong }}
        onPress={() => navigation.navigate('Term', { id: term.id })}
      >
        {text.slice(start, end)}
      </Text>,
    );
    done = end;
  }
  return [...parts, text.slice(done)];
}
