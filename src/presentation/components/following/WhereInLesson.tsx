import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';
import type { LessonMap } from '@/domain/following/lessonMap';
import { teachersPage } from '@/domain/following/opening';
import { entryAt } from '@/domain/following/timeline';

import { useLessonFiles } from '../../hooks/downloads/useLessonFiles';
import { useAtPosition } from '../../hooks/following/useAtPosition';
import { useLessonMap } from '../../hooks/following/useLessonMap';
import { useOpenText } from '../../hooks/following/useOpenText';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Pill } from '../common/display/Pill';
import { PagesLabel } from './PagesLabel';

/** The chapter and the page. Its height is kept from the start, so that no button moves later. */
export function WhereInLesson({ lesson }: { lesson: Lesson }) {
  const { mapUrl } = useLessonFiles(lesson);
  const { map } = useLessonMap(lesson);
  if (!mapUrl) return null;
  return (
    <View className="min-h-[44px] flex-row items-center gap-2">
      {map && <Where lesson={lesson} map={map} />}
    </View>
  );
}

function Where({ lesson, map }: { lesson: Lesson; map: LessonMap }) {
  const chapter = useAtPosition((second) => entryAt(map.chapters, second));
  const turn = useAtPosition((second) => teachersPage(map.turns, second));
  const texts = useCatalog()?.textsOf(lesson) ?? [];
  const openText = useOpenText(lesson);
  const [chapterID, pageID] = [useFocusedTestID('chapter-now'), useFocusedTestID('page-now')];
  return (
    <>
      <AppText testID={chapterID} variant="strong" numberOfLines={1} className="flex-1">
        {chapter?.title}
      </AppText>
      {turn && (
        <PagesLabel bookId={turn.bookId} page={turn.page}>
          {(label) => (
            <Touchable
              testID={pageID}
              aria-label={strings.following.openTeachersPage(label)}
              onPress={() => openText(texts)}
              className="min-h-[44px] justify-center"
            >
              <Pill icon="book-open" label={label} />
            </Touchable>
          )}
        </PagesLabel>
      )}
    </>
  );
}
