import { StyleSheet, View } from 'react-native';

import type { Box } from '@/domain/reading/bookFiles';

import type { HighlightKind } from '../../hooks/reader/useReader';
import { beforeShade } from './NightShade';
import { boxStyle } from './PageWindow';

type Kind = HighlightKind | 'mark' | 'selected';

/** Faint enough for the harakat under them to stay clear. */
const INKS: Record<Kind, { color: number; opacity: number }> = {
  mark: { color: 0xffb300, opacity: 0.2 },
  hit: { color: 0xff9800, opacity: 0.32 },
  spoken: { color: 0x4caf50, opacity: 0.18 },
  selected: { color: 0x4caf50, opacity: 0.32 },
};

const TEST_IDS = {
  mark: 'marked-lines',
  hit: 'hit-mark',
  spoken: 'spoken-mark',
  selected: 'selected-lines',
};

interface Props {
  kind: Kind;
  boxes: readonly Box[];
  night: boolean;
}

/** Tints some boxes of the sheet that it lies on. */
export function Highlight({ kind, boxes, night }: Props) {
  const { color, opacity } = INKS[kind];
  const hex = (night ? beforeShade(color) : color).toString(16).padStart(6, '0');
  const ink = { backgroundColor: `#${hex}`, borderRadius: 2 };
  // Faded as one, so that lines whose boxes overlap are no darker there.
  return (
    <View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, { opacity }]}>
      {boxes.map((box, at) => (
        <View
          key={at}
          testID={at === 0 ? TEST_IDS[kind] : undefined}
          style={[boxStyle(box), ink]}
        />
      ))}
    </View>
  );
}
