import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { MARK_KINDS } from '@/domain/bookmarks/record';
import type { NotebookGroup } from '@/domain/notebook/arrange';
import type { NotebookFilter } from '@/domain/notebook/filter';
import { scopeTitle } from '@/domain/notebook/scopes';

import { Chip } from '../../components/common/controls/Chip';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { DeletedMarksChip } from './DeletedMarks';
import { ScopeSheet } from './ScopeSheet';

const words = strings.bookmarks.notebook;

interface Props {
  groups: readonly NotebookGroup[];
  filter: NotebookFilter;
  /** How many marks of this series, lesson or book have no note. */
  unwritten: number;
  onChange(filter: NotebookFilter): void;
}

export function FilterChips({ groups, filter, unwritten, onChange }: Props) {
  const catalog = useCatalog();
  const title = useAppSelector((state) => scopeTitle(filter, state.marks, catalog));
  const [choosing, setChoosing] = useState(false);
  const { sectionId, lessonId, bookId, ...rest } = filter;
  const isScoped = Boolean(sectionId ?? lessonId ?? bookId);
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={strings.bookmarks.sheet.kind}
        className="flex-row flex-wrap gap-x-1.5"
      >
        {[undefined, ...MARK_KINDS].map((kind) => (
          <Chip
            key={kind ?? 'all'}
            role="radio"
            testID={`notebook-kind-${kind ?? 'all'}`}
            className="grow"
            label={kind ? strings.bookmarks.kinds[kind] : words.allKinds}
            chosen={filter.kind === kind}
            onPress={() => onChange({ ...filter, kind, unanswered: undefined })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        <Chip
          testID="notebook-scope"
          icon="filter"
          look="quiet"
          label={isScoped ? (title ?? strings.bookmarks.untitled) : words.everywhere}
          chosen={isScoped}
          onPress={() => setChoosing(true)}
        />
        {filter.kind === 'question' && (
          <Chip
            role="checkbox"
            testID="notebook-unanswered"
            look="mark"
            label={words.unanswered}
            chosen={filter.unanswered}
            onPress={() => onChange({ ...filter, unanswered: !filter.unanswered })}
          />
        )}
        {(unwritten > 0 || filter.unwritten) && (
          <Chip
            role="checkbox"
            testID="notebook-unwritten"
            icon="pen"
            look="mark"
            label={`${words.unwritten} (${unwritten})`}
            chosen={filter.unwritten}
            onPress={() => onChange({ ...filter, unwritten: !filter.unwritten })}
          />
        )}
        <DeletedMarksChip />
      </View>
      {choosing && (
        <ScopeSheet
          groups={groups}
          scope={filter}
          onChoose={(scope) => {
            setChoosing(false);
            onChange({ ...rest, ...scope });
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
