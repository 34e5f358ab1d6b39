import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** For a second row, under a first. */
  quiet?: boolean;
}

/** One choice of several, on a line that scrolls. */
export function Chips<Value>({ label, options, value, onChange, quiet }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            testID={option.testID}
            look={quiet ? 'quiet' : 'plain'}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
