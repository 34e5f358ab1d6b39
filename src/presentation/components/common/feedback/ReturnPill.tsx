import { View } from 'react-native';

import { strings } from '@/core/strings';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Pill } from '../display/Pill';

interface Props {
  label: string;
  onReturn(): void;
  onDismiss(): void;
  testID?: string;
}

/** Offers the way back to the place that a jump left. */
export function ReturnPill({ label, onReturn, onDismiss, testID }: Props) {
  return (
    <View className="shrink flex-row items-center">
      <Touchable
        aria-label={label}
        onPress={onReturn}
        testID={testID}
        className="min-h-[44px] shrink justify-center"
      >
        <Pill icon="history" label={label} />
      </Touchable>
      <IconButton
        icon="times"
        size={13}
        tone="secondary"
        label={strings.stayHere}
        onPress={onDismiss}
      />
    </View>
  );
}
