import { useState } from 'react';

import { parseWholeNumber } from '@/core/numbers';
import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import type { PrintedPages } from '@/domain/reading/printedPages';
import type { PagePlace } from '@/domain/reading/spreads';

import { Button } from '../../../components/common/controls/Button';
import { Segmented } from '../../../components/common/controls/Segmented';
import { TextField } from '../../../components/common/controls/TextField';
import { AppText } from '../../../components/common/display/AppText';
import { Sheet } from '../../../components/common/sheets/Sheet';
import { useLayout } from '../../../hooks/reader/useBookFiles';
import { useServices } from '../../../hooks/useServices';

const { jump, offset } = strings.reader;
const NUMBERINGS = (['printed', 'file'] as const).map((value) => ({
  value,
  label: jump.numberings[value],
  testID: `numbering-${value}`,
}));

interface Props {
  book: Book;
  page: number;
  printed: PrintedPages;
  onExpect(page: number | undefined): void;
  onJump(to: PagePlace): void;
  onClose(): void;
}

export function JumpSheet(props: Props) {
  const [settingOffset, setSettingOffset] = useState(false);
  return (
    <Sheet title={settingOffset ? offset.title : jump.title} onClose={props.onClose}>
      {settingOffset ? <OffsetForm {...props} /> : <JumpForm {...props} />}
      {!settingOffset && (
        <Button
          look="plain"
          label={offset.title}
          onPress={() => setSettingOffset(true)}
          testID="printed-open"
        />
      )}
    </Sheet>
  );
}

function JumpForm({ book, printed, onExpect, onJump }: Props) {
  const { reading } = useServices();
  const { numbering } = printed;
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const byFile = numbering === 'file';
  const error = byFile ? jump.outOfRange(book.pages) : jump.notPrinted;

  function submit() {
    const found = printed.find(typed);
    if (found) onJump(found);
    else setRefused(true);
  }

  return (
    <>
      {printed.differ && (
        <Segmented
          label={jump.numbering}
          options={NUMBERINGS}
          value={numbering}
          onChange={(chosen) => {
            void reading.setLook(book, { numbering: chosen });
            setRefused(false);
          }}
        />
      )}
      <TextField
        key={numbering}
        autoFocus
        label={jump.fields[numbering]}
        aside={byFile ? jump.range(book.pages) : undefined}
        // A preface is numbered with letters.
        inputMode={byFile || !printed.fromFile ? 'numeric' : 'text'}
        enterKeyHint="go"
        blurOnSubmit={false}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRefused(false);
          onExpect(printed.find(text)?.page);
        }}
        onSubmitEditing={submit}
        error={refused ? error : undefined}
        testID="page-input"
        errorTestID="page-error"
      />
      <Button label={jump.go} onPress={submit} testID="page-go" />
    </>
  );
}

function OffsetForm({ book, page, printed, onClose }: Props) {
  const { reading } = useServices();
  const [typed, setTyped] = useState((printed.known && printed.numbersOn(page)[0]) || '');
  const [refused, setRefused] = useState(false);

  const halved = useLayout(book).data?.pages[page - 1]?.halves !== undefined;

  function save(number: number | undefined) {
    void reading.setPrintedPage(book, page, number);
    onClose();
  }

  function submit() {
    const number = parseWholeNumber(typed);
    if (number) save(number);
    else setRefused(true);
  }

  return (
    <>
      <AppText tone="secondary">{offset.hint}</AppText>
      <TextField
        autoFocus
        label={halved ? offset.rightField : offset.field}
        inputMode="numeric"
        enterKeyHint="done"
        blurOnSubmit={false}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRefused(false);
        }}
        onSubmitEditing={submit}
        error={refused ? offset.invalid : undefined}
        testID="printed-input"
      />
      <Button label={strings.save} onPress={submit} testID="printed-save" />
      {printed.setByLearner && (
        <Button look="plain" label={offset.forget} onPress={() => save(undefined)} />
      )}
    </>
  );
}
