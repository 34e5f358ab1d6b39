import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

import { Signal } from '@/domain/observable';

/** A control that goes away this soon after a press went away because of it. */
const CAUSED_WITHIN_MS = 500;

/** Something else now lies under the finger that pressed it. */
export const pressedControlLeft = new Signal();

/** Wraps a control's `onPress`, to tell the shields if the press takes the control away. */
export function useLeavingPress(onPress: PressableProps['onPress']) {
  const pressedAtMs = useRef(-Infinity);
  useEffect(
    () => () => {
      if (performance.now() - pressedAtMs.current < CAUSED_WITHIN_MS) pressedControlLeft.emit();
    },
    [],
  );
  return (event: GestureResponderEvent) => {
    pressedAtMs.current = performance.now();
    onPress?.(event);
  };
}
