import { State } from '../../observable';
import { eraseEverything } from '../erase';
import { aDevice, VERSION_1 } from './device';

const STEPS = ['stop', 'eraseAll', 'cancelAll'];

test.each([undefined, 'notifications', ...STEPS])(
  'with %s failing, the rest is erased and the outcome told',
  async (failing) => {
    const device = await aDevice();
    await device.restore(VERSION_1);
    const steps = Object.fromEntries(STEPS.map((name) => [name, jest.fn()]));
    steps[failing]?.mockRejectedValue(new Error('refused'));
    const state = new State({ failed: failing === 'notifications' });
    const services = { playback: steps, downloads: steps, reminders: { ...steps, state } };

    expect(await eraseEverything({ ...device, ...services })).toBe(!failing);
    for (const step of Object.values(steps)) expect(step).toHaveBeenCalled();
    const { values, mirrored } = device.world.disk;
    expect([...values.keys(), ...mirrored.keys()].filter((key) => /^learner/.test(key))).toEqual(
      [],
    );
  },
);
