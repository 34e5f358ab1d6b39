import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Network, NetworkKind } from '@/domain/ports';

function kindOf({ type }: NetworkState): NetworkKind {
  if (type === NetworkStateType.NONE) return 'none';
  const unmetered = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  // A phone gives no "metered" flag, so any other connection may cost the learner money.
  return unmetered ? 'wifi' : 'cellular';
}

export const network: Network = {
  current: () => getNetworkStateAsync().then(kindOf, () => 'cellular'),
  onChange(listener) {
    let last: string | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports each change of link speed, and each report would fetch the catalog.
      const current = `${state.type} ${state.isInternetReachable}`;
      if (current === last) return;
      last = current;
      listener(kindOf(state));
    });
    return () => subscription.remove();
  },
};
