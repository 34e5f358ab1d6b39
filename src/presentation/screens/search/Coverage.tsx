import { memo } from 'react';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';
import { textsLeftOut } from '@/domain/search/entries';

import { IconChip } from '../../components/common/display/IconChip';
import { Notice } from '../../components/common/feedback/Notice';
import { Row } from '../../components/common/layout/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Answer } from './useLibrarySearch';

const words = strings.search;

interface Props {
  catalog: Catalog;
  downloaded: ReadonlySet<string>;
  answer: Answer;
  onAsk(): void;
}

/** Offers the search of the whole library, or says why the results do not cover it. */
export const Coverage = memo(function Coverage({ catalog, downloaded, answer, onAsk }: Props) {
  const online = useAppSelector((state) => state.connection.online);
  const testID = 'search-coverage';
  if (typeof answer === 'object') {
    if (!answer.indexed) return <Notice message={words.notIndexed} testID={testID} />;
    return answer.more && <Notice message={words.more} testID={testID} />;
  }
  if (!online) {
    const { books, lessons } = textsLeftOut(catalog, downloaded);
    return (
      books + lessons > 0 && (
        <Notice icon="wifi" tint="mark" message={words.offline(books, lessons)} testID={testID} />
      )
    );
  }
  if (answer === 'busy' || answer === 'unreachable') {
    const action = { label: strings.retry, onPress: onAsk, testID: 'retry' };
    return (
      <Notice
        icon="exclamation-circle"
        tint="error"
        message={words[answer]}
        {...{ action, testID }}
      />
    );
  }
  return (
    <Row
      testID="search-library"
      leading={<IconChip icon={answer ? 'hourglass-half' : 'globe'} />}
      title={answer ? words.asking : words.ask}
      caption={words.askHint}
      aria-busy={answer === 'waiting'}
      onPress={onAsk}
    />
  );
});
