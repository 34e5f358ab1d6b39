import { View } from 'react-native';

import { clamp } from '@/core/numbers';

/** Decoration only: the text beside it gives the figure. */
export function ProgressBar({ percent, className = '' }: { percent: number; className?: string }) {
  return (
    <View aria-hidden className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}>
      <View
        className="h-full rounded-full bg-brand"
        style={{ width: `${clamp(percent, 0, 100)}%` }}
      />
    </View>
  );
}
