import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { strings } from '@/core/strings';

import { StateView } from '../../components/common/feedback/StateView';
import { usePalette } from '../../theme/ThemeScope';
import type { PageFault } from './usePageStatus';

const words = strings.reader;
/** Most pages arrive sooner, and a spinner at every turn would only flicker. */
const SPINNER_AFTER_MS = 400;

export function PageLoading() {
  const { primary } = usePalette();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {late && <ActivityIndicator aria-label={words.opening} size="large" color={primary} />}
    </View>
  );
}

const FAULTS = {
  offline: {
    icon: 'wifi',
    tint: 'muted',
    title: strings.requiresConnection,
    hint: words.offlineHint,
  },
  late: { icon: 'hourglass-half', tint: 'muted', ...words.late },
  failed: { icon: 'exclamation-triangle', tint: 'error', ...words.cannotShow },
} as const;

export function PageUnavailable({ fault, onRetry }: { fault: PageFault; onRetry(): void }) {
  return (
    <View role="alert" className="absolute inset-0 bg-background">
      <ScrollView contentContainerClassName="grow">
        <StateView
          {...FAULTS[fault]}
          action={{ label: strings.retry, onPress: onRetry, testID: 'retry' }}
        />
      </ScrollView>
    </View>
  );
}
