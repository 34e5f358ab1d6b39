import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { NotebookGroup } from '@/domain/notebook/arrange';
import type { Scope } from '@/domain/notebook/filter';
import { scopeChoices, type ScopeKind } from '@/domain/notebook/scopes';

import { Button } from '../../components/common/controls/Button';
import { Segmented } from '../../components/common/controls/Segmented';
import { Pill } from '../../components/common/display/Pill';
import { StateView } from '../../components/common/feedback/StateView';
import { Row } from '../../components/common/layout/Row';
import { LIST_PADDING } from '../../components/common/layout/Screen';
import { Sheet } from '../../components/common/sheets/Sheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';

const words = strings.bookmarks.notebook;
const KINDS: ScopeKind[] = ['sectionId', 'lessonId', 'bookId'];

interface Props {
  groups: readonly NotebookGroup[];
  scope: Scope;
  onChoose(scope: Scope): void;
  onClose(): void;
}

/** Narrows the notebook to one series, lesson or book. */
export function ScopeSheet({ groups, scope, onChoose, onClose }: Props) {
  const catalog = useCatalog();
  const marks = useAppSelector((state) => state.marks);
  const chosenKind = KINDS.find((one) => scope[one]);
  const [kind, setKind] = useState(chosenKind ?? 'sectionId');
  const choices = useMemo(
    () => scopeChoices(kind, groups, marks, catalog),
    [kind, groups, marks, catalog],
  );
  return (
    <Sheet tall title={words.scope} onClose={onClose}>
      <View className="gap-2 px-4 pb-2">
        {chosenKind && (
          <Button
            testID="scope-all"
            look="tinted"
            label={words.everywhere}
            onPress={() => onChoose({})}
          />
        )}
        <Segmented
          label={words.scope}
          options={KINDS.map((value) => ({
            value,
            label: words.scopes[value],
            testID: `scope-${value}`,
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlashList
        key={kind}
        data={choices}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
        renderItem={({ item: { id, title, caption, count } }) => (
          <Row
            testID="scope-row"
            className="mb-2.5"
            title={title}
            caption={caption}
            accessory={
              <Pill
                icon={scope[kind] === id ? 'check' : 'bookmark'}
                tint={scope[kind] === id ? 'primary' : 'mark'}
                label={`${count}`}
              />
            }
            onPress={() => onChoose({ [kind]: id })}
          />
        )}
        ListEmptyComponent={
          <StateView icon="bookmark" tint="mark" title={words.empty} hint={words.emptyHint} />
        }
      />
    </Sheet>
  );
}
