import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';

import { ThemeScope, useScheme } from '../../theme/ThemeScope';
import { useSleepTimerIsOn } from './SleepRemaining';

/** Turns dark once a sleep timer is set, and stays so: its end must not light up the room. */
export function DarkForSleep({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const focused = useIsFocused();
  const timerIsOn = useSleepTimerIsOn();
  const [dark, setDark] = useState(timerIsOn);
  if (timerIsOn && !dark) setDark(true);
  return (
    <ThemeScope scheme={dark ? 'dark' : scheme}>
      {dark && focused && <StatusBar style="light" />}
      {children}
    </ThemeScope>
  );
}
