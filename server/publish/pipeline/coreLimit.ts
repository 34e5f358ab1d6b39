import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';

import { strikesEveryFile } from '../findings';

/** One slot a core. After a failure that would strike every file, what is queued fails unrun. */
export function createCoreLimit(): LimitFunction {
  const slots = pLimit(availableParallelism());
  let fatal: unknown;
  const guarded = async (work: (...args: unknown[]) => unknown, args: unknown[]) => {
    if (fatal) throw fatal;
    try {
      return await work(...args);
    } catch (error) {
      if (strikesEveryFile(error)) fatal = error;
      throw error;
    }
  };
  return new Proxy(slots, {
    apply: (_slots, _this, [work, ...args]) => slots(guarded, work, args),
  });
}
