import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { TINTS, type Tint } from '../display/tints';

interface Props {
  message: string;
  icon?: IconName;
  tint?: Tint;
  action?: { label: string; onPress(): void; testID?: string };
  testID?: string;
}

/** A line that stays on the screen for as long as it holds. */
export function Notice({ message, icon = 'info-circle', tint = 'muted', action, testID }: Props) {
  const { ground, tone } = TINTS[tint];
  return (
    <View
      role={tint === 'error' ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      className={`flex-row items-center gap-2.5 rounded-xl px-3 ${ground}`}
    >
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="caption" tone={tone} className="flex-1 py-2">
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          testID={action.testID}
          className="min-h-[44px] min-w-[44px] items-center justify-center"
        >
          <AppText variant="label" tone={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
