import { useCallback, useEffect, useState } from 'react';

import type { Book } from '@/domain/catalog/schema';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { PageStatus } from './page/types';
import { usePdfFile } from './usePdfFile';

export type PageSource = ReturnType<typeof usePageSource>;

/** Where the current page stands between its picture and the PDF, and the way to try again. */
export function usePageSource(book: Book, page: number) {
  const { media, connection } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  const [attempt, setAttempt] = useState(0);
  const [report, setReport] = useState({ page, status: 'loading' as PageStatus, settled: false });
  const status = report.page === page ? report.status : 'loading';
  const pdf = usePdfFile(book, attempt, report.settled);

  const onStatus = useCallback((page: number, status: PageStatus) => {
    setReport(({ settled }) => ({ page, status, settled: settled || status !== 'loading' }));
  }, []);

  const pictureMissing = status === 'no-picture' && !pdf.file?.local;
  useEffect(() => {
    if (pictureMissing) void connection.check();
  }, [pictureMissing, connection]);

  const [wasOnline, setWasOnline] = useState(online);
  if (wasOnline !== online) {
    setWasOnline(online);
    const broken = pictureMissing || pdf.fault === 'failed';
    if (online && broken) setAttempt(attempt + 1);
  }

  return {
    pdf,
    attempt,
    online,
    shown: status === 'shown',
    /** The first page has come or failed, so lesser things may use the link. */
    settled: report.settled,
    /** Neither the picture nor the PDF is going to show this page. */
    stuck: status === 'no-picture' && pdf.fault !== undefined,
    onStatus,
    async retry() {
      if (pdf.damaged) await media.forgetCached(book).catch(() => undefined);
      setAttempt((count) => count + 1);
    },
  };
}
