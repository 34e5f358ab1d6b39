import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';
import { unfinishedBefore } from '@/domain/series/rules';

import { Button } from '../../components/common/controls/Button';
import { AppText } from '../../components/common/display/AppText';
import { Row } from '../../components/common/layout/Row';
import { LIST_PADDING } from '../../components/common/layout/Screen';
import { Sheet } from '../../components/common/sheets/Sheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const words = strings.series;

interface Props {
  lessons: readonly Lesson[];
  current: Lesson;
  /** No lesson is complete yet. */
  isUntouched: boolean;
}

/** For someone who joins midway: completes what precedes the current lesson, or one that they pick. */
export function CatchUp({ lessons, current, isUntouched }: Props) {
  const { progress, records } = useServices();
  const toast = useToast();
  const [picking, setPicking] = useState(false);
  const hasSkipped = useAppSelector(
    (state) => unfinishedBefore(current, lessons, state.progress).length > 0,
  );

  function completeBefore(lesson: Lesson) {
    const skipped = unfinishedBefore(lesson, lessons, records.progress.get());
    const undos = skipped.map((each) => progress.toggleCompleted(each));
    const onPress = () => undos.forEach((undo) => undo());
    setPicking(false);
    toast({ message: words.caughtUp(skipped.length), action: { label: strings.undo, onPress } });
  }

  if (!hasSkipped && !(isUntouched && lessons.length > 1)) return null;
  return (
    <>
      <Button
        testID="catch-up"
        look="plain"
        icon="check-double"
        label={hasSkipped ? words.catchUp : words.catchUpFrom}
        className="-my-2"
        onPress={() => (hasSkipped ? completeBefore(current) : setPicking(true))}
      />
      {picking && (
        <Sheet tall title={words.catchUp} onClose={() => setPicking(false)}>
          <AppText tone="secondary" className="px-5 pb-2">
            {words.catchUpHint}
          </AppText>
          <FlashList
            data={lessons.slice(1)}
            keyExtractor={({ id }) => id}
            contentContainerStyle={LIST_PADDING}
            renderItem={({ item, index }) => (
              <Row
                testID={`reached-${item.id}`}
                className="mb-2.5"
                title={strings.tracks.numbered(index + 2, item.title)}
                onPress={() => completeBefore(item)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
