import { useState } from 'react';

import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';

import { StateView } from '../../../components/common/feedback/StateView';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { PdfFailure, usePdfFile } from './pdfFile';
import { PdfView } from './PdfView';

const words = strings.reader.original;

/** A phone's view needs the whole file, so the learner is asked before it takes mobile data. */
export function OriginalFile({ book, page }: { book: Book; page: number }) {
  const [allowed, setAllowed] = useState(false);
  const mayFetch = useAppSelector(
    ({ settings, connection }) => !settings.wifiOnly || connection.network !== 'cellular',
  );
  const file = usePdfFile(book, allowed || mayFetch);

  if (file.state === 'failed') return <PdfFailure onRetry={file.retry} />;
  if (file.uri) return <PdfView {...{ book, page }} uri={file.uri} onFault={file.onDamaged} />;
  if (file.state === 'waiting') {
    return (
      <StateView
        icon="file-pdf"
        title={words.askFirst(formatSize(book.sizeBytes))}
        hint={words.askFirstHint}
        action={{ label: words.fetch, onPress: () => setAllowed(true), testID: 'original-fetch' }}
      />
    );
  }
  return <StateView icon="file-pdf" title={words.fetching(strings.percent(file.percent))} />;
}
