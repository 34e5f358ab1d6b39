import { View } from 'react-native';

import type { IconName } from '../display/Icon';
import { IconChip } from '../display/IconChip';
import { Row } from '../layout/Row';
import { Touchable } from './Touchable';

interface SwitchProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

interface Props extends SwitchProps {
  title: string;
  caption?: string;
  icon: IconName;
}

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({ title, caption, icon, ...control }: Props) {
  return (
    <Row
      title={title}
      caption={caption}
      leading={<IconChip icon={icon} />}
      accessory={<SwitchFace value={control.value} />}
      {...asSwitch(control)}
    />
  );
}

/** A switch beside a row whose tap does something else. */
export function Switch({ label, ...control }: SwitchProps & { label: string }) {
  return (
    <Touchable
      aria-label={label}
      className="min-h-[44px] justify-center rounded-xl px-2"
      {...asSwitch(control)}
    >
      <SwitchFace value={control.value} />
    </Touchable>
  );
}

function asSwitch({ value, onChange, ...rest }: SwitchProps) {
  return {
    role: 'switch' as const,
    'aria-checked': value,
    onPress: () => onChange(!value),
    ...rest,
  };
}

function SwitchFace({ value }: { value: boolean }) {
  const track = value
    ? 'items-end border-primary bg-primary'
    : 'items-start border-secondary bg-well';
  const thumb = value ? 'h-[20px] w-[20px] bg-on-primary' : 'h-[16px] w-[16px] bg-secondary';
  return (
    <View className={`h-[28px] w-[48px] justify-center rounded-full border-2 px-[3px] ${track}`}>
      <View className={`rounded-full ${thumb}`} />
    </View>
  );
}
