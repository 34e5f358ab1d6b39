import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Term } from '@/domain/catalog/schema';

import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { AppText } from '../common/display/AppText';
import { Row } from '../common/layout/Row';

/** More than two lines show, so that a definition of pages is not laid out for each row. */
const PREVIEW = /^.{0,240}\S{0,40}/u;

/** `onLeave` lets the sheet that holds the row close. */
export const TermRow = memo(function TermRow({ term, onLeave }: { term: Term; onLeave?(): void }) {
  const navigation = useNavigation();
  return (
    <Row
      testID={useFocusedTestID(`term-${term.id}`)}
      className="mb-2.5 ps-1"
      title={term.term}
      onPress={() => {
        onLeave?.();
        navigation.navigate('Term', { id: term.id });
      }}
    >
      <AppText variant="caption" tone="secondary" numberOfLines={2}>
        {PREVIEW.exec(term.definition)?.[0]}
      </AppText>
    </Row>
  );
});
