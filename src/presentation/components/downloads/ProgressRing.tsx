import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme/ThemeScope';
import { AppText } from '../common/display/AppText';

const SIZE = 32;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 14, strokeWidth: 3, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

/** Decoration only: the control that holds it says the figure. */
export function ProgressRing({ percent }: { percent: number }) {
  const { border, brand } = usePalette();
  return (
    <View aria-hidden className="items-center justify-center">
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={border} />
          <Circle {...RING} stroke={brand} strokeDasharray={[(LENGTH * percent) / 100, LENGTH]} />
        </Svg>
      </View>
      <AppText variant="tinyStrong" align="center" allowFontScaling={false} className="absolute">
        {percent}
      </AppText>
    </View>
  );
}
