import { MissingToolError } from './runTool';

export interface Finding {
  /** The path within the publisher's folder. */
  file: string;
  cause: string;
}

/** Stops a publish for reasons that the publisher can put right. */
export class PublishRefusal extends Error {
  constructor(
    message: string,
    readonly problems: Finding[] = [],
  ) {
    super([message, ...problems.map(({ file, cause }) => `  ${file}: ${cause}`)].join('\n'));
  }
}

const SYSTEM_CAUSES: Record<string, string> = {
  EACCES: 'cannot be read: permission denied',
  EPERM: 'cannot be read: permission denied',
  EBUSY: 'is locked by another program; close it there',
  ENOENT: 'cannot be found: it is a broken link, has just been moved, or needs a new name',
  ELOOP: 'is a link that leads back to itself',
};

export function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', stderr = '' } = error as { code?: string; stderr?: string };
  const text = `${code} ${error.message} ${stderr}`;
  return /ENOSPC|EDQUOT|SQLITE_FULL|No space left on device|Disk quota exceeded/.test(text);
}

export function strikesEveryFile(error: unknown): boolean {
  return error instanceof MissingToolError || error instanceof PublishRefusal || isDiskFull(error);
}

/** Gathers what is wrong with a folder, so that the publisher hears of everything at once. */
export class Findings {
  readonly problems: Finding[] = [];
  readonly skipped: Finding[] = [];
  readonly notes: Finding[] = [];

  /** Records a failure of `work` against `file`, unless it is one that would strike every file. */
  async attempt<T>(file: string, work: () => Promise<T>): Promise<T | undefined> {
    try {
      return await work();
    } catch (error) {
      if (strikesEveryFile(error)) throw error;
      const { code = '', message } = error as NodeJS.ErrnoException;
      this.problems.push({ file, cause: SYSTEM_CAUSES[code] ?? message });
      return undefined;
    }
  }

  refuseIfProblems(): void {
    const count = this.problems.length;
    if (count === 0) return;
    const heading = count === 1 ? '1 problem to fix:' : `${count} problems to fix:`;
    throw new PublishRefusal(heading, sortByFile(this.problems));
  }
}

const collator = new Intl.Collator('ar', { numeric: true });

export function sortByFile(findings: Finding[]): Finding[] {
  return [...findings].sort((a, b) => collator.compare(a.file, b.file));
}
