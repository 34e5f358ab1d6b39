import type { ReactNode } from 'react';
import { View } from 'react-native';

const PLAIN = { flex: 1 };
// Turning the hue back keeps red headings red.
const INVERTED = { flex: 1, filter: 'invert(0.9) hue-rotate(180deg)' };

/** Shows light print on a dark page. Switching it leaves its children mounted. */
export function NightShade({ night, children }: { night: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} style={night ? INVERTED : PLAIN}>
      {children}
    </View>
  );
}
