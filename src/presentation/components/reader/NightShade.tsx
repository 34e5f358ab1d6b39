import type { ReactNode } from 'react';
import { View } from 'react-native';

const PLAIN = { flexGrow: 1 };
// Turning the hue back keeps red headings red.
const INVERTED = { flexGrow: 1, filter: 'invert(0.882) hue-rotate(180deg)' };

/** Shows light print on a dark page. Switching it leaves its children mounted. */
export function NightShade({ night, children }: { night: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} style={night ? INVERTED : PLAIN}>
      {children}
    </View>
  );
}

/** The colour to draw under the shade for it to keep its hue. */
export const beforeShade = (color: number) => color;
