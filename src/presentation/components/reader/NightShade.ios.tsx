import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const FRAME = { flexGrow: 1, isolation: 'isolate' } as const;
const INVERTER = { backgroundColor: '#E1E1E1', mixBlendMode: 'difference' } as const;

/** iOS has no invert filter, so a light sheet is subtracted from the page. */
export function NightShade({ night, children }: { night: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} style={FRAME}>
      {children}
      {night && <View pointerEvents="none" style={[StyleSheet.absoluteFill, INVERTER]} />}
    </View>
  );
}

export const beforeShade = (color: number) => 0xffffff - color;
