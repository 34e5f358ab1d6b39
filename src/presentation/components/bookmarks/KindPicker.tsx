import { View } from 'react-native';

import { strings } from '@/core/strings';
import { kindOf, MARK_KINDS, type Bookmark } from '@/domain/bookmarks/record';

import { useServices } from '../../hooks/useServices';
import { Chip } from '../common/controls/Chip';
import { SwitchRow } from '../common/controls/SwitchRow';

const words = strings.bookmarks;

export function KindPicker({ mark }: { mark: Bookmark }) {
  const { bookmarks } = useServices();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={words.sheet.kind}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {MARK_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            testID={`bookmark-kind-${kind}`}
            className="grow"
            label={words.kinds[kind]}
            chosen={kindOf(mark) === kind}
            onPress={() => bookmarks.setKind(mark.id, kind)}
          />
        ))}
      </View>
      {kindOf(mark) === 'question' && (
        <SwitchRow
          testID="bookmark-answered"
          icon="check"
          title={words.sheet.answered}
          value={Boolean(mark.answered)}
          onChange={(answered) => bookmarks.setAnswered(mark.id, answered)}
        />
      )}
    </>
  );
}
