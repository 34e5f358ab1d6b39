import { View } from 'react-native';

import { strings } from '@/core/strings';

import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  return (
    <Input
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
        props.value !== '' && (
          <IconButton
            icon="times-circle"
            size={16}
            tone="secondary"
            label={strings.clearSearch}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
