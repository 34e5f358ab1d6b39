import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RIGHT_TO_LEFT } from '../../../theme/direction';
import { usePalette } from '../../../theme/ThemeScope';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The box that TextField and SearchField share. */
export function Input({ invalid, leading, trailing, className = '', ...input }: InputProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-error' : focused ? 'border-primary' : 'border-border';
  return (
    <View className={`flex-row items-center rounded-2xl border bg-card ${border}`}>
      {leading}
      <TextInput
        placeholderTextColor={palette.secondary}
        // Unlike Text, a TextInput's "right" is the right edge in either direction.
        textAlign="right"
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-h-[48px] min-w-0 flex-1 px-4 py-2.5 font-regular text-[1rem] text-ink web:outline-none web:placeholder:text-secondary web:placeholder-shown:text-secondary ${className}`}
        {...RIGHT_TO_LEFT}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
