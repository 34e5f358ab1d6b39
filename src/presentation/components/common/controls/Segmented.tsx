import { View } from 'react-native';

import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-well p-[3px]">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] flex-1 items-center justify-center rounded-[13px] px-1 ${chosen ? 'bg-card' : 'bg-transparent'}`}
          >
            <AppText
              variant={chosen ? 'strong' : 'body'}
              tone={chosen ? 'primary' : 'secondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
