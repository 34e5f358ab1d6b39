import type { FallbackProps } from 'react-error-boundary';

import { strings } from '@/core/strings';

import { StateView } from '../../components/common/feedback/StateView';
import { Screen } from '../../components/common/layout/Screen';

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
