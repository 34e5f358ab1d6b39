import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './tints';

interface Props {
  label: string;
  icon?: IconName;
  tint?: Tint;
  className?: string;
}

export function Pill({ label, icon, tint = 'primary', className = '' }: Props) {
  const { ground, tone } = TINTS[tint];
  return (
    <View className={`flex-row items-center gap-1.5 rounded-full px-3 py-1 ${ground} ${className}`}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
