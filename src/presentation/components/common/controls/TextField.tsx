import { View } from 'react-native';

import { AppText } from '../display/AppText';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  label: string;
  /** At the end of the label's line, such as a counter. */
  aside?: string;
  error?: string;
  errorTestID?: string;
}

export function TextField({ label, aside, error, errorTestID, ...input }: Props) {
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-2 px-1">
        <AppText variant="label" tone="secondary" className="shrink">
          {label}
        </AppText>
        {aside && (
          <AppText variant="caption" tone="secondary">
            {aside}
          </AppText>
        )}
      </View>
      <Input aria-label={label} invalid={Boolean(error)} {...input} />
      {error && (
        <AppText
          role="alert"
          aria-live="polite"
          testID={errorTestID}
          variant="caption"
          tone="error"
          className="px-1"
        >
          {error}
        </AppText>
      )}
    </View>
  );
}
