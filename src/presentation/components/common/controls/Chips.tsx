import { ScrollView, View } from 'react-native';

import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  plain: {
    chosen: ['border-primary bg-primary', 'on-primary'],
    other: ['border-tint bg-tint', 'primary'],
  },
  quiet: {
    chosen: ['border-primary bg-tint', 'primary'],
    other: ['border-border bg-card', 'secondary'],
  },
} as const;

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
        {options.map((option) => {
          const chosen = option.value === value;
          const [ground, tone] = LOOKS[quiet ? 'quiet' : 'plain'][chosen ? 'chosen' : 'other'];
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              testID={option.testID}
              onPress={() => onChange(option.value)}
              className="min-h-[44px] min-w-[44px] justify-center"
            >
              <View className={`max-w-[240px] rounded-full border px-3.5 py-1.5 ${ground}`}>
                <AppText variant="label" tone={tone} align="center" numberOfLines={1}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
