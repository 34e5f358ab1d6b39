import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';

import { LoadingView, StateView } from '../../../components/common/feedback/StateView';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { PdfFailure, usePdfFile } from './pdfFile';

const words = strings.reader.original;
const FRAME = { flex: 1, border: 0 };

export function OriginalFile({ book, page }: { book: Book; page: number }) {
  const online = useAppSelector((state) => state.connection.online);
  const { uri, local, state, retry } = usePdfFile(book, true);
  if (state === 'failed' || (uri && !local && !online)) return <PdfFailure onRetry={retry} />;
  if (!uri) return <LoadingView />;
  if (navigator.pdfViewerEnabled) {
    return <iframe title={book.title} src={`${uri}#page=${page}`} style={FRAME} />;
  }
  const save = () =>
    Object.assign(document.createElement('a'), {
      href: uri,
      download: `${book.title}.pdf`,
    }).click();
  return (
    <StateView
      icon="file-pdf"
      title={words.noViewer}
      hint={words.noViewerHint}
      action={{ label: words.save, onPress: save, testID: 'original-save' }}
    />
  );
}
