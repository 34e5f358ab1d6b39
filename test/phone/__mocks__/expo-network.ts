import { Platform } from 'react-native';

import { phone } from '../phone';

export const NetworkStateType = Object.fromEntries(
  ['NONE', 'UNKNOWN', 'CELLULAR', 'WIFI', 'ETHERNET'].map((type) => [type, type]),
);

const listeners = new Set<(state: object) => void>();
phone.onKill(() => listeners.clear());

function state() {
  const isConnected = phone.network !== 'NONE';
  // Only Android notices a sign-in page.
  const captive = Platform.OS === 'android' && phone.server.fault === 'captive-portal';
  return { type: phone.network, isConnected, isInternetReachable: isConnected && !captive };
}

export const getNetworkStateAsync = async () => state();

export function addNetworkStateListener(listener: (state: object) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function changeNetwork(type: typeof phone.network) {
  phone.network = type;
  listeners.forEach((listener) => listener(state()));
}
