import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { useLeavingPress } from './useLeavingPress';

type KeyPress = GestureResponderEvent & { key: string };

/** Whatever can be tapped: it is a button to a screen reader, and shows that it was pressed. */
export function Touchable({ className = '', role = 'button', ...rest }: PressableProps) {
  const onPress = useLeavingPress(rest.onPress);
  // In the browser, Space presses only buttons. Tabs, radios and switches should take it too.
  const onKeyDown = (event: KeyPress) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    event.stopPropagation();
    rest.onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      {...(role !== 'button' && { onKeyDown })}
      {...rest}
      onPress={onPress}
    />
  );
}
