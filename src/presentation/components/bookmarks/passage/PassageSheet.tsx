import { useState } from 'react';
import { View } from 'react-native';

import { formatLength } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Mark } from '@/domain/bookmarks/mark';
import type { Ends } from '@/domain/bookmarks/passageEnds';
import type { Lesson } from '@/domain/catalog/schema';

import { useShareMark } from '../../../hooks/bookmarks/useShareMark';
import { useCanOpen } from '../../../hooks/downloads/useCanOpen';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { LoadingView } from '../../common/feedback/StateView';
import { LeftToRight } from '../../common/layout/LeftToRight';
import { Sheet } from '../../common/sheets/Sheet';
import { CloseUp } from './CloseUp';
import { EndStepper } from './EndStepper';
import { NearbyWords } from './NearbyWords';
import { useAudition } from './useAudition';
import { usePassageEditor } from './usePassageEditor';

const words = strings.bookmarks.passage;

interface Props {
  mark: Mark;
  lesson: Lesson;
  onClose(): void;
}

/** Sets a mark's two ends. Each change is stored at once. */
export function PassageSheet({ mark, lesson, onClose }: Props) {
  const { bookmarks } = useServices();
  const toast = useToast();
  const share = useShareMark();
  const { ends, setEnds, rules, sound, cues } = usePassageEditor(mark, lesson);
  const [dragged, setDragged] = useState<Ends>();
  const audition = useAudition(lesson.id, ends);
  const canPlay = useCanOpen(lesson.id);
  const shown = dragged ?? ends;

  function removeEnd(removed: Ends) {
    onClose();
    bookmarks.setMoment(mark.id, { lessonId: lesson.id, timeSec: removed.timeSec });
    toast({
      message: words.removed,
      action: { label: strings.undo, onPress: () => setEnds(removed) },
    });
  }

  return (
    <Sheet title={words.title} onClose={onClose}>
      {ends && shown ? (
        <>
          <AppText variant="caption" tone="secondary" className="-mt-1 px-1">
            {sound ? words.dragHint : words.noSound}
          </AppText>
          <CloseUp
            lessonId={lesson.id}
            sound={sound}
            ends={ends}
            shown={shown}
            onDrag={(end, sec) => setDragged(rules.hold(ends, end, sec))}
            onDrop={(end, sec) => setEnds(rules.drop(ends, end, sec))}
            onRelease={() => setDragged(undefined)}
          />
          <LeftToRight className="flex-row gap-2">
            {(['timeSec', 'endSec'] as const).map((end) => (
              <EndStepper
                key={end}
                end={end}
                sec={shown[end]}
                onStep={(way) => setEnds(rules.step(ends, end, way))}
              />
            ))}
          </LeftToRight>
          <View className="flex-row gap-2">
            <Button
              testID="passage-listen"
              className="flex-1"
              look="mark"
              icon={audition.playing ? 'stop' : 'play'}
              label={
                audition.playing
                  ? words.stop
                  : words.listen(formatLength(shown.endSec - shown.timeSec))
              }
              disabled={!canPlay}
              onPress={audition.toggle}
            />
            <Button
              testID="passage-share"
              look="tinted"
              icon="share-alt"
              label={words.share}
              onPress={() => share(mark)}
            />
          </View>
          {cues && (
            <NearbyWords
              cues={cues}
              ends={ends}
              onChoose={(end, cue) => setEnds(rules.toWords(ends, end, cue))}
            />
          )}
          <View className="flex-row gap-2">
            <Button testID="passage-done" className="flex-1" label={words.done} onPress={onClose} />
            <Button
              testID="passage-remove"
              look="plain"
              label={words.remove}
              onPress={() => removeEnd(ends)}
            />
          </View>
        </>
      ) : (
        <LoadingView />
      )}
    </Sheet>
  );
}
