import { View, type ViewProps } from 'react-native';

const BROWSER_DIRECTION = { dir: 'ltr' };

/** For the waveform and transport buttons, which run as they do on the lock screen. */
export function LeftToRight({ style, ...rest }: ViewProps) {
  return <View style={[{ direction: 'ltr' }, style]} {...BROWSER_DIRECTION} {...rest} />;
}
