import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { formatSize } from '@/core/format/size';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';

import { Notice } from '../../components/common/feedback/Notice';
import { StateView } from '../../components/common/feedback/StateView';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { usePalette } from '../../theme/ThemeScope';
import type { PageSource } from './usePageSource';

const words = strings.reader;
/** Most pages arrive sooner, and a spinner at every turn would only flicker. */
const SPINNER_AFTER_MS = 400;

export function PageLoading() {
  const { primary } = usePalette();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {late && <ActivityIndicator aria-label={words.opening} size="large" color={primary} />}
    </View>
  );
}

const retryOf = (source: PageSource) => ({
  label: strings.retry,
  onPress: () => void source.retry(),
  testID: 'retry',
});

export function PageUnavailable({ source }: { source: PageSource }) {
  const offline = !source.online && !source.pdf.damaged;
  return (
    <View role="alert" className="absolute inset-0 bg-background">
      <ScrollView contentContainerClassName="grow">
        <StateView
          icon={offline ? 'wifi' : 'exclamation-triangle'}
          tint={offline ? 'muted' : 'error'}
          title={offline ? strings.requiresConnection : words.cannotShow.title}
          hint={offline ? words.offlineHint : words.cannotShow.hint}
          action={retryOf(source)}
        />
      </ScrollView>
    </View>
  );
}

/** Says why the pages are pictures, where they are going to stay so. */
export function PicturesNotice({ book, source }: { book: Book; source: PageSource }) {
  if (!source.pdf.fault || source.stuck) return null;
  return (
    <View className="px-3 pt-2">
      {source.pdf.fault === 'failed' ? (
        <Notice icon="exclamation-circle" message={words.fileFailed} action={retryOf(source)} />
      ) : (
        <DownloadOffer book={book} />
      )}
    </View>
  );
}

function DownloadOffer({ book }: { book: Book }) {
  const { downloads } = useServices();
  const toast = useToast();
  const percent = useAppSelector((state) => {
    const download = state.downloads.get(book.id);
    return download?.state === 'downloading' ? Math.floor(download.progress * 100) : undefined;
  });
  if (percent !== undefined) {
    return <Notice icon="download" message={words.downloading(strings.percent(percent))} />;
  }
  const download = async () => {
    const outcome = await downloads.add('book', [book.id], { anyNetwork: true });
    toast({
      message: outcome === 'queued' ? words.queued : strings.downloads.failures['no-space'],
    });
  };
  return (
    <Notice
      icon="image"
      message={words.picturesOnly(formatSize(book.sizeBytes))}
      action={{ label: words.download, onPress: () => void download(), testID: 'reader-download' }}
    />
  );
}
