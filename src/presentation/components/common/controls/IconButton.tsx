import { memo } from 'react';
import type { PressableProps } from 'react-native';

import type { ColorToken } from '@/core/theme/tokens';

import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: ColorToken;
  size?: number;
}

export const IconButton = memo(function IconButton(props: Props) {
  const { icon, label, tone, size, className = '', ...rest } = props;
  return (
    <Touchable
      aria-label={label}
      className={`h-[44px] w-[44px] items-center justify-center rounded-xl ${className}`}
      {...rest}
    >
      <Icon name={icon} size={size} tone={rest.disabled ? 'border' : tone} />
    </Touchable>
  );
});
