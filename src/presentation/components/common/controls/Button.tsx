import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '@/core/theme/tokens';

import { usePalette } from '../../../theme/ThemeScope';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: ['bg-primary', 'on-primary'],
  tinted: ['bg-tint', 'primary'],
  mark: ['bg-mark-tint', 'mark'],
  danger: ['bg-error-tint', 'error'],
  plain: ['bg-transparent', 'primary'],
  disabled: ['bg-well', 'secondary'],
} satisfies Record<string, [string, ColorToken]>;

interface FaceProps {
  label: string;
  icon?: IconName;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

interface Props extends FaceProps {
  onPress(): void;
  testID?: string;
}

export function Button({ onPress, testID, className = '', ...face }: Props) {
  return (
    <Touchable
      aria-label={face.label}
      aria-busy={face.busy}
      disabled={face.disabled || face.busy}
      onPress={onPress}
      testID={testID}
      className={`rounded-2xl ${className}`}
    >
      <ButtonFace {...face} className="grow" />
    </Touchable>
  );
}

/** A button's look alone, for a card that is itself the control. */
export function ButtonFace({
  label,
  icon,
  look = 'primary',
  disabled,
  busy,
  className,
}: FaceProps) {
  const palette = usePalette();
  const [ground, tone] = LOOKS[disabled ? 'disabled' : look];
  return (
    <View
      className={`min-h-[52px] flex-row items-center justify-center gap-2.5 rounded-2xl px-5 py-2 ${ground} ${className ?? ''}`}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="strong" tone={tone} align="center" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
