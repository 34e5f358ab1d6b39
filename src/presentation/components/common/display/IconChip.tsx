import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './tints';

interface Props {
  icon: IconName;
  tint?: Tint;
  /** The 80 px tile of a hero card. */
  large?: boolean;
}

export function IconChip({ icon, tint = 'primary', large }: Props) {
  const { ground, tone } = TINTS[tint];
  const shape = large ? 'h-[80px] w-[80px] rounded-2xl' : 'h-[44px] w-[44px] rounded-xl';
  return (
    <View className={`items-center justify-center ${shape} ${ground}`}>
      <Icon name={icon} size={large ? 32 : 18} tone={tone} />
    </View>
  );
}
