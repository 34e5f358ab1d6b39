import 'react-native-gesture-handler/jestSetup';

import axios, { AxiosError } from 'axios';

import { phone } from './phone';

jest.mock('expo-file-system', () => jest.requireActual('./__mocks__/expo-file-system'));
jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('./__mocks__/expo-file-system').legacy,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./strictModal'));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Nothing is laid out here, so a list is told that it is a phone's size and its rows 80 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(844),
    measureFirstChildLayout: measure(844),
    measureItemLayout: measure(80),
  };
});

axios.defaults.adapter = async (config) => {
  const failure = (code: string) => new AxiosError(code, code, config);
  if (phone.network === 'NONE') throw failure(AxiosError.ERR_NETWORK);
  const reply = phone.server.respond(config.params);
  if (phone.server.fault === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw failure(AxiosError.ECONNABORTED);
  }
  if (!reply) throw failure(AxiosError.ERR_NETWORK);
  if (reply.status !== 200) throw failure(AxiosError.ERR_BAD_RESPONSE);
  return { status: 200, statusText: '', headers: {}, config, data: reply.body };
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12), doNotFake: ['nextTick', 'setImmediate'] });
  phone.reset();
});
