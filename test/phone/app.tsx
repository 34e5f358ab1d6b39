import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import * as composition from '@/domain/services';

import { createApp } from '../../App';
import { changeNetwork } from './__mocks__/expo-network';
import { phone } from './phone';

const appStateListeners = new Set<(state: string) => void>();
let mounted: ReturnType<typeof render> | undefined;
phone.onKill(() => {
  appStateListeners.clear();
  jest.clearAllTimers();
});
phone.onReset(() => (mounted = undefined));

/** Lets time pass, and whatever it sets off finish. */
export async function pass(ms = 0) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
    await new Promise(setImmediate);
  });
}

/** For work in which each render sets off the next: React draws only as a `pass` ends. */
export async function passFrames(count: number) {
  for (let frame = 0; frame < count; frame++) await pass(16);
}

/** Starts the real app, at a link such as `/lesson/l1?t=30` if given. One still running is killed. */
export async function launchApp(path?: string): Promise<composition.Services> {
  killApp();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `durus:/${path}` : null);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const start = jest.spyOn(composition, 'startServices');
  const App = createApp();
  mounted = render(<App />);
  await pass();
  await pass(50);
  return start.mock.results.at(-1).value.catch(() => undefined);
}

/** Ends the process with no warning: nothing that it does from here on is stored. */
function killApp() {
  phone.kill();
  mounted?.unmount();
  mounted = undefined;
  phone.kill();
}

export async function tap(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await pass(50);
}

export async function tapLabel(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(50);
}

export async function type(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await passFrames(4);
}

export async function setAppState(state: 'active' | 'background') {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await pass();
}

export async function setNetwork(network: typeof phone.network) {
  act(() => changeNetwork(network));
  await pass(50);
}
