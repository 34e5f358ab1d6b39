import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';

import { TapShield } from '../common/controls/TapShield';
import { ReturnPill } from '../common/feedback/ReturnPill';
import { useWayBack } from '../../hooks/player/useWayBack';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';

const words = strings.player;
const TITLE_WORDS = 3;

function opening(title: string): string {
  const all = title.split(' ');
  return all.length > TITLE_WORDS ? `${all.slice(0, TITLE_WORDS).join(' ')}…` : title;
}

export function WayBackPill({ heldId }: { heldId: string }) {
  const { playback } = useServices();
  const way = useWayBack();
  const testID = useFocusedTestID('undo-seek');
  if (!way) return null;
  const { lesson, number } = way.located;
  const time = formatClock(way.timeSec);
  const title = strings.tracks.numbered(number, opening(lesson.title));
  const place = lesson.id === heldId ? time : words.timeIn(time, title);
  return (
    <View className="flex-row justify-center">
      <ReturnPill
        testID={testID}
        label={way.afterSleep ? words.returnToSleep(place) : words.returnTo(place)}
        onReturn={() => playback.goBack()}
        onDismiss={() => playback.stayHere()}
      />
      {/* One way back may be followed by another, which a double tap must not take too. */}
      <TapShield key={place} />
    </View>
  );
}
