import { ScrollView, View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { readablePage } from '@/domain/reading/readablePage';

import { AppText } from '../../../components/common/display/AppText';
import { StateView } from '../../../components/common/feedback/StateView';
import { useBookText, useBoxesFile, useQuotableLines } from '../../../hooks/reader/useBookFiles';
import { FileGate } from './FileGate';

const words = strings.reader.contents;
/** Screen readers pass over what has no size, or no opacity. */
const FOR_THE_EAR = { height: 1, overflow: 'hidden', color: 'transparent' } as const;

interface Props {
  book: Book;
  page: number;
}

/** A page's words. Those that a machine read or garbled go to screen readers alone. */
export function PageText(props: Props) {
  return props.book.boxesUrl ? <FromBoxes {...props} /> : <FromVersion1 {...props} />;
}

function FromBoxes({ book, page }: Props) {
  const quotable = useQuotableLines(book, page) !== undefined;
  return (
    <FileGate file={useBoxesFile(book, page)}>
      {(boxes) => {
        const lines = boxes?.lines ?? [];
        return <Words text={lines.map(({ text }) => text).join('\n')} quotable={quotable} />;
      }}
    </FileGate>
  );
}

/** Nothing says whether such a book's text layer is sound. */
function FromVersion1({ book, page }: Props) {
  return (
    <FileGate file={useBookText(book)}>
      {(text) => <Words text={readablePage(text, page)} quotable={false} />}
    </FileGate>
  );
}

function Words({ text, quotable }: { text: string; quotable: boolean }) {
  if (text === '') return <StateView icon="image" tint="muted" title={words.noText} />;
  if (quotable) {
    return (
      <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-6 pt-1">
        <AppText selectable variant="reading" testID="page-text">
          {text}
        </AppText>
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <StateView
        icon="highlighter"
        tint="mark"
        title={words.notQuotable}
        hint={words.notQuotableHint}
      />
      <AppText selectable={false} style={FOR_THE_EAR} testID="page-text">
        {`${words.machineRead}\n${text}`}
      </AppText>
    </View>
  );
}
