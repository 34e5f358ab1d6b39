import { rename } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

const RENAME_TRIES = 50;

/** A rename that waits its turn: Windows refuses one while the server or a virus scanner reads. */
export async function replace(from: string, to: string, tries = RENAME_TRIES): Promise<void> {
  try {
    await rename(from, to);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (tries === 1 || !['EPERM', 'EBUSY'].includes(code)) throw error;
    await setTimeout(100);
    await replace(from, to, tries - 1);
  }
}
