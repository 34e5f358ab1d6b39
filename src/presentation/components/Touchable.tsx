import { Pressable, type PressableProps } from 'react-native';

/** Whatever can be tapped: it is a button to a screen reader, and shows that it was pressed. */
export function Touchable({ className = '', disabled, ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
