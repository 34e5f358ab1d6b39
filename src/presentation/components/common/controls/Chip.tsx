import { View, type PressableProps } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

const LOOKS = {
  plain: {
    chosen: ['border-primary bg-primary', 'on-primary'],
    other: ['border-tint bg-tint', 'primary'],
  },
  quiet: {
    chosen: ['border-primary bg-tint', 'primary'],
    other: ['border-border bg-card', 'secondary'],
  },
  mark: {
    chosen: ['border-mark bg-mark', 'background'],
    other: ['border-mark-tint bg-mark-tint', 'mark'],
  },
} as const;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  chosen?: boolean;
}

/** A choice or a filter. It looks smaller than it is to the thumb. */
export function Chip({ label, icon, look = 'plain', chosen, className = '', ...press }: Props) {
  const [ground, tone] = LOOKS[look][chosen ? 'chosen' : 'other'];
  return (
    <Touchable
      aria-checked={press.role ? Boolean(chosen) : undefined}
      className={`min-h-[44px] min-w-[44px] max-w-[240px] justify-center ${className}`}
      {...press}
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1.5 ${ground}`}
      >
        {icon && <Icon name={icon} size={11} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
