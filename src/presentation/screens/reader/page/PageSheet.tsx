import type { ReactNode } from 'react';
import { View } from 'react-native';

import { keepOnStage, type PagePose, type Size } from '@/domain/reading/viewport';

interface Props {
  size: Size;
  stage: Size;
  pose: PagePose;
  /** How far to the right of its own place it lies. */
  shift: number;
  /** What a screen reader calls it. The neighbours have none, and are hidden. */
  label?: string;
  testID?: string;
  children: ReactNode;
}

/** One sheet of paper, placed on the stage. */
export function PageSheet({ size, stage, pose, shift, label, testID, children }: Props) {
  const { zoom, x, y } = keepOnStage(pose, size, stage);
  // Laid out centred, which is the same in either direction, and moved by its centre.
  const transform = [
    { translateX: shift + x + (size.width * zoom - stage.width) / 2 },
    { translateY: y + (size.height * (zoom - 1)) / 2 },
    { scale: zoom },
  ];
  return (
    <View
      role="img"
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={label === undefined}
      testID={testID}
      className="absolute top-0 self-center bg-white"
      style={{ ...size, transform }}
    >
      {children}
    </View>
  );
}
