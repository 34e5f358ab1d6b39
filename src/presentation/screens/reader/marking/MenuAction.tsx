import type { ComponentProps } from 'react';

import { Touchable } from '../../../components/common/controls/Touchable';
import { Pill } from '../../../components/common/display/Pill';

type Props = ComponentProps<typeof Pill> & { onPress(): void; testID: string };

export function MenuAction({ onPress, testID, ...pill }: Props) {
  return (
    <Touchable onPress={onPress} testID={testID} className="min-h-[44px] shrink justify-center">
      <Pill {...pill} className="min-h-[36px]" />
    </Touchable>
  );
}
