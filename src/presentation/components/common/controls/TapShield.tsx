import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../hooks/useServices';

/** Longer than the gap in a double tap, and shorter than it takes to aim at something new. */
const SHIELDED_MS = 300;

/** On Android, gestures pass through a view that has no background. This one is too faint to see. */
const SHIELD = [StyleSheet.absoluteFill, { backgroundColor: 'rgba(128, 128, 128, 0.004)' }];

/**
 * Lies over its siblings while they are `covered`, and for a moment after they appear or are
 * uncovered, so that the second half of a double tap cannot land on them.
 */
export function TapShield({ covered = false }: { covered?: boolean }) {
  const { clock } = useServices();
  const [lifted, setLifted] = useState(false);
  useEffect(() => {
    if (covered) return;
    const cancel = clock.after(SHIELDED_MS, () => setLifted(true));
    return () => {
      cancel();
      setLifted(false);
    };
  }, [covered, clock]);
  return lifted && !covered ? null : <View testID="tap-shield" style={SHIELD} />;
}
