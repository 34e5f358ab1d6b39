import { AppState } from 'react-native';

import type { Lifecycle } from '@/domain/ports';

export const lifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' ? 'foreground' : 'background'),
    );
    return () => subscription.remove();
  },
};
