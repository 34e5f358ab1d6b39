import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import { Text } from 'react-native';

import type { ColorToken } from '@/core/theme/tokens';

import { usePalette } from '../../../theme/ThemeScope';

const FAMILY = 'FontAwesome5Solid';

/** Only the solid style is bundled. */
export const ICON_FONT = {
  [FAMILY]:
    require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf') as number,
};

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

/** Decoration only: the control that holds it carries the label. */
export function Icon({ name, size = 18, tone = 'ink' }: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: FAMILY, fontSize: size, color }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
