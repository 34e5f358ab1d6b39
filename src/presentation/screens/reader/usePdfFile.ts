import { useEffect, useEffectEvent, useState } from 'react';

import type { Book } from '@/domain/catalog/schema';
import { mayFetchWhole } from '@/domain/reading/pdfFetching';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { NEEDS_WHOLE_PDF } from './page/PageView';
import type { PdfFault, PdfFile } from './page/types';

interface Found {
  file?: PdfFile;
  fault?: PdfFault;
}

interface Outcome extends Found {
  /** The conditions that it came about in. When they change, it is tried again. */
  conditions: string;
}

/**
 * Gets the book's PDF: at once from the device, and from the server once `linkIsFree`.
 * `attempt` counts the retries.
 */
export function usePdfFile(book: Book, attempt: number, linkIsFree: boolean) {
  const { media, connection } = useServices();
  const downloaded = useAppSelector((state) => state.downloads.get(book.id)?.state === 'done');
  const mayFetch = useAppSelector(
    (state) => !NEEDS_WHOLE_PDF || mayFetchWhole(book, state.connection.network),
  );
  const [outcome, setOutcome] = useState<Outcome>();

  // Nothing but a retry replaces a file that is open from the device.
  const keeps = outcome?.file?.local && outcome.conditions.startsWith(`${attempt} `);
  const conditions = keeps
    ? outcome.conditions
    : [attempt, downloaded, mayFetch, linkIsFree].join(' ');

  const obtain = useEffectEvent(async (signal: AbortSignal): Promise<Found> => {
    if (!(await media.hasPdf(book))) {
      if (!mayFetch) return { fault: 'too-large' };
      if (!linkIsFree || signal.aborted) return {};
    }
    const file = await media.openPdf(book, { signal });
    if (signal.aborted) file.release();
    else signal.addEventListener('abort', file.release);
    return { file };
  });

  useEffect(() => {
    const wanted = new AbortController();
    void obtain(wanted.signal)
      .catch((): Found => ({ fault: 'failed' }))
      .then((found) => wanted.signal.aborted || setOutcome({ conditions, ...found }));
    return () => wanted.abort();
  }, [conditions]);

  const { file, fault }: Found = outcome?.conditions === conditions ? outcome : {};
  return {
    file: fault ? undefined : file,
    fault,
    /** It came from the device and would not open. */
    damaged: Boolean(fault && file?.local),
    onFault(fault: PdfFault) {
      setOutcome({ conditions, file, fault });
      if (fault === 'failed' && !file?.local) void connection.check();
    },
  };
}
