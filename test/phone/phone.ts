import { FakeServer } from '../support/fakeServer';

const resets: (() => void)[] = [];
const kills: (() => void)[] = [];

/** What the doubles share: the world outside the app. */
export const phone = {
  server: new FakeServer(),
  network: 'WIFI' as 'WIFI' | 'CELLULAR' | 'NONE',
  /** A double's way to become a new phone before each test. */
  onReset: (reset: () => void) => void resets.push(reset),
  /** A double's way to lose what a process loses: listeners, players, running tasks. */
  onKill: (kill: () => void) => void kills.push(kill),
  kill: () => kills.forEach((kill) => kill()),
  reset() {
    phone.kill();
    phone.server = new FakeServer();
    phone.network = 'WIFI';
    resets.forEach((reset) => reset());
  },
};
