import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useServices } from '../../../hooks/useServices';
import { pressedControlLeft } from './useLeavingPress';

/** Longer than the gap in a double tap, and shorter than it takes to aim at something new. */
const SHIELDED_MS = 300;

/** On Android, gestures pass through a view that has no background. This one is too faint to see. */
const SHIELD = [StyleSheet.absoluteFill, { backgroundColor: 'rgba(128, 128, 128, 0.004)' }];

/**
 * Lies over its siblings while they are `covered`, and for a moment after they appear or are
 * uncovered, so that the second half of a double tap cannot land on them. A control that goes away
 * when pressed, such as a pill or a toast, uncovers things too.
 */
export function TapShield({ covered = false }: { covered?: boolean }) {
  const { clock } = useServices();
  const [lifted, setLifted] = useState(false);
  const [touched, setTouched] = useState(false);
  useEffect(() => pressedControlLeft.subscribe(() => setLifted(false)), []);
  useEffect(() => {
    if (!covered && !lifted) return clock.after(SHIELDED_MS, () => setLifted(true));
  }, [covered, lifted, clock]);
  if (covered && lifted) setLifted(false);

  // A browser clicks whatever is under a finger as it lifts, so a touch is held to its end.
  function endTouch(event: GestureResponderEvent) {
    if (event.cancelable) event.preventDefault();
    setTouched(false);
  }

  if (lifted && !touched) return null;
  return (
    <View
      testID="tap-shield"
      style={SHIELD}
      onTouchStart={() => setTouched(true)}
      onTouchEnd={endTouch}
      onTouchCancel={endTouch}
    />
  );
}
