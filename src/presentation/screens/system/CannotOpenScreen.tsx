import { useColorScheme } from 'react-native';

import { strings } from '@/core/strings';

import { StateView } from '../../components/common/feedback/StateView';
import { Screen } from '../../components/common/layout/Screen';
import { ThemeScope } from '../../theme/ThemeScope';

/** Shown in place of the app, which must not start as if nothing had been saved. */
export function CannotOpenScreen({ onRetry }: { onRetry(): void }) {
  return (
    <ThemeScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Screen>
        <StateView
          icon="database"
          tint="error"
          title={strings.storage.cannotOpen}
          hint={strings.storage.cannotOpenHint}
          action={{ label: strings.retry, onPress: onRetry, testID: 'retry' }}
        />
      </Screen>
    </ThemeScope>
  );
}
