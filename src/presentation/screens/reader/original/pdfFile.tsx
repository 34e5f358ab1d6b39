import { useEffect, useEffectEvent, useState } from 'react';

import { percentOf } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';

import { StateView } from '../../../components/common/feedback/StateView';
import { useServices } from '../../../hooks/useServices';

const words = strings.reader.original;

interface Found {
  state: 'opening' | 'waiting' | 'open' | 'failed';
  uri?: string;
  local?: boolean;
}

/** Holds a book's PDF. One that is not on the device is `waiting` until it may be fetched. */
export function usePdfFile(book: Book, mayFetch: boolean) {
  const { media } = useServices();
  const [found, setFound] = useState<Found>({ state: 'opening' });
  const [percent, setPercent] = useState(0);
  const [attempt, setAttempt] = useState(0);
  const again = () => {
    setFound({ state: 'opening' });
    setAttempt(attempt + 1);
  };
  if (found.state === 'waiting' && mayFetch) again();

  const obtain = useEffectEvent(async (signal: AbortSignal): Promise<Found> => {
    if (!mayFetch && !(await media.hasPdf(book))) return { state: 'waiting' };
    const onProgress = (share: number) => setPercent(percentOf(share, 1));
    const { uri, local, release } = await media.openPdf(book, { signal, onProgress });
    if (signal.aborted) release();
    else signal.addEventListener('abort', release);
    return { state: 'open', uri, local };
  });
  useEffect(() => {
    const wanted = new AbortController();
    void obtain(wanted.signal)
      .catch((): Found => ({ state: 'failed' }))
      .then((outcome) => wanted.signal.aborted || setFound(outcome));
    return () => wanted.abort();
  }, [attempt]);

  return {
    ...found,
    percent,
    onDamaged: () => setFound({ state: 'failed', local: true }),
    async retry() {
      if (found.local) await media.forgetCached(book).catch(() => undefined);
      again();
    },
  };
}

export function PdfFailure({ onRetry }: { onRetry(): Promise<void> }) {
  return (
    <StateView
      icon="exclamation-triangle"
      tint="error"
      title={words.failed}
      hint={words.failedHint}
      action={{ label: strings.retry, onPress: () => void onRetry(), testID: 'retry' }}
    />
  );
}
