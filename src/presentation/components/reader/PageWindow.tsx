import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { Box } from '@/domain/reading/bookFiles';

import { LeftToRight } from '../common/layout/LeftToRight';

const CLIP = { overflow: 'hidden', backgroundColor: 'white' } as const;
const percent = (fraction: number) => `${fraction * 100}%` as const;

/** Lays a view over a box of its parent. Within a `PageWindow`, that is a box of the sheet. */
export function boxStyle({ x, y, width, height }: Box): ViewStyle {
  const size = { width: percent(width), height: percent(height) };
  return { position: 'absolute', start: percent(x), top: percent(y), ...size };
}

interface Props extends ViewProps {
  window: Box;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shows one part of a sheet. Its children fill the whole sheet. */
export function PageWindow({ window: { x, y, width, height }, style, children, ...rest }: Props) {
  const sheet = { x: -x / width, y: -y / height, width: 1 / width, height: 1 / height };
  return (
    <LeftToRight style={[CLIP, style]} {...rest}>
      <View pointerEvents="none" style={boxStyle(sheet)}>
        {children}
      </View>
    </LeftToRight>
  );
}
