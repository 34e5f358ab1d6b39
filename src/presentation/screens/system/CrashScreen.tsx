import type { FallbackProps } from 'react-error-boundary';

import { strings } from '@/core/strings';

import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <StateView
        icon="tools"
        tint="error"
        {...strings.crash}
        action={{ label: strings.toHome, onPress: () => resetErrorBoundary(), testID: 'retry' }}
      />
    </Screen>
  );
}
