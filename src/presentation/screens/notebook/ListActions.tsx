import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { marksIn, type NotebookGroup } from '@/domain/notebook/arrange';

import { Button } from '../../components/common/controls/Button';
import { usePlayMarks } from '../../hooks/player/usePlayMarks';
import { BookletSheet } from './BookletSheet';

const words = strings.bookmarks.notebook;

/** `whole` gives the list with the marks that have not been scrolled to. */
export function ListActions({ whole }: { whole(): NotebookGroup[] }) {
  const playMarks = usePlayMarks();
  const [printing, setPrinting] = useState<NotebookGroup[]>();
  return (
    <View className="flex-row flex-wrap gap-2 pb-1 pt-2">
      <Button
        testID="notebook-listen"
        className="grow"
        icon="headphones"
        label={strings.player.revision.title}
        onPress={() => playMarks(marksIn(whole()))}
      />
      <Button
        testID="notebook-booklet"
        look="tinted"
        icon="book"
        label={words.booklet}
        onPress={() => setPrinting(whole())}
      />
      {printing && <BookletSheet groups={printing} onClose={() => setPrinting(undefined)} />}
    </View>
  );
}
