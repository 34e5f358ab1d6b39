import { startTransition, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { strings } from '@/core/strings';

import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'value' | 'defaultValue'> {
  /** Read once. */
  initialText: string;
  placeholder: string;
  onChangeText(text: string): void;
}

/** It holds its own text, so that a letter shows at once however long the search takes. */
export function SearchField({ initialText, onChangeText, ...props }: Props) {
  const input = useRef<TextInput>(null);
  const [defaultValue] = useState(initialText);
  const [isEmpty, setEmpty] = useState(initialText === '');

  function change(text: string) {
    onChangeText(text);
    startTransition(() => setEmpty(text === ''));
  }

  function clear() {
    input.current?.clear();
    input.current?.focus();
    change('');
  }

  return (
    <Input
      ref={input}
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      className="ps-3"
      leading={
        <View className="ps-4">
          <Icon name="search" size={15} tone="secondary" />
        </View>
      }
      trailing={
        !isEmpty && (
          <IconButton
            icon="times-circle"
            size={16}
            tone="secondary"
            label={strings.clearSearch}
            onPress={clear}
          />
        )
      }
      defaultValue={defaultValue}
      onChangeText={change}
      {...props}
    />
  );
}
