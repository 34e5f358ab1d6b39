import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Marking } from '@/domain/reading/marking';

import { IconButton } from '../../../components/common/controls/IconButton';
import { QuoteSheet } from '../../../components/reader/quote/QuoteSheet';
import { useReader } from '../../../hooks/reader/useReader';
import { LessonActions } from '../LessonSlots';
import { MenuAction } from './MenuAction';
import { WordMeaning } from './WordMeaning';

const words = strings.reader.quote;

interface Props {
  marked: Marking & { page: number };
  onMark(): void;
  onDone(): void;
}

/** Lies over the footer, so that it covers no print and the page does not move. */
export function MarkingMenu({ marked: { page, boxes, pressed }, onMark, onDone }: Props) {
  const { book } = useReader();
  const [sharing, setSharing] = useState(false);
  return (
    <View
      role="toolbar"
      aria-label={words.menu}
      className="absolute inset-x-0 bottom-0 z-20 min-h-full flex-row items-center bg-card ps-3"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <MenuAction
          icon="bookmark"
          tint="mark"
          label={words.mark}
          onPress={onMark}
          testID="lines-mark"
        />
        <MenuAction
          icon="share-alt"
          label={words.share}
          onPress={() => setSharing(true)}
          testID="lines-share"
        />
        {pressed && <WordMeaning {...pressed} />}
        <LessonActions area={{ page, boxes }} onDone={onDone} />
      </View>
      <IconButton
        icon="times"
        tone="secondary"
        label={words.cancel}
        onPress={onDone}
        testID="lines-cancel"
      />
      {sharing && <QuoteSheet {...{ book, page, boxes }} onClose={() => setSharing(false)} />}
    </View>
  );
}
