import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { useLessonFiles } from '../../hooks/downloads/useLessonFiles';
import { useLessonMap } from '../../hooks/following/useLessonMap';
import { LessonBookmarks } from '../bookmarks/LessonBookmarks';
import { Segmented } from '../common/controls/Segmented';
import { Chapters } from './Chapters';
import { SpokenWords } from './SpokenWords';

const words = strings.following;

type Tab = keyof typeof words.tabs;

interface Props {
  lesson: Lesson;
  first?: Tab;
  onChoose?(): void;
}

/** The learner's bookmarks and, where the lesson has them, its chapters and its words. */
export function LessonPanel({ lesson, first = 'marks', onChoose }: Props) {
  const { map } = useLessonMap(lesson);
  const { wordsUrl } = useLessonFiles(lesson);
  const [chosen, setChosen] = useState(first);
  const tabs: Tab[] = ['marks'];
  if (map?.chapters.length) tabs.push('chapters');
  if (wordsUrl) tabs.push('words');
  const tab = tabs.includes(chosen) ? chosen : 'marks';

  return (
    <View className="flex-1 gap-1.5">
      {tabs.length > 1 && (
        <Segmented
          label={words.panel}
          options={tabs.map((value) => ({
            value,
            label: words.tabs[value],
            testID: `${value}-tab`,
          }))}
          value={tab}
          onChange={(value) => {
            setChosen(value);
            onChoose?.();
          }}
        />
      )}
      {tab === 'marks' && (
        <ScrollView nestedScrollEnabled>
          <LessonBookmarks lessonId={lesson.id} />
        </ScrollView>
      )}
      {tab === 'chapters' && map && <Chapters lesson={lesson} map={map} />}
      {tab === 'words' && <SpokenWords lesson={lesson} />}
    </View>
  );
}
