import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/core/theme/tokens';

import { RIGHT_TO_LEFT } from '../../../theme/direction';
import { usePalette } from '../../../theme/ThemeScope';

// The lines are tall to leave room for harakat.
const VARIANTS = {
  timer: 'font-strong text-[2.75rem] leading-[3.75rem]',
  figure: 'font-strong text-[1.875rem] leading-[2.75rem]',
  title: 'font-strong text-[1.375rem] leading-[2.25rem]',
  heading: 'font-strong text-[1.0625rem] leading-[1.75rem]',
  strong: 'font-strong text-[0.9375rem] leading-[1.625rem]',
  body: 'font-regular text-[0.9375rem] leading-[1.625rem]',
  reading: 'font-regular text-[1.0625rem] leading-[2.125rem]',
  caption: 'font-regular text-[0.8125rem] leading-[1.375rem]',
  label: 'font-strong text-[0.8125rem] leading-[1.375rem]',
  tiny: 'font-regular text-[0.6875rem] leading-[1.125rem]',
  tinyStrong: 'font-strong text-[0.6875rem] leading-[1.125rem]',
};

// Under right-to-left, a phone's "left" is the start of the line.
const ALIGNMENTS = { start: 'native:text-left web:text-start', center: 'text-center' };

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ColorToken;
  align?: keyof typeof ALIGNMENTS;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  align = 'start',
  className = '',
  style,
  ...rest
}: AppTextProps) {
  const color = usePalette()[tone];
  return (
    <Text
      className={`${VARIANTS[variant]} ${ALIGNMENTS[align]} ${className}`}
      style={[{ color, writingDirection: 'rtl', fontVariant: ['tabular-nums'] }, style]}
      {...RIGHT_TO_LEFT}
      {...rest}
    />
  );
}
