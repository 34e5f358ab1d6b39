import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { LessonInTrack } from '@/domain/catalog/catalog';

import { IconButton } from '../../components/common/controls/IconButton';
import { AppText } from '../../components/common/display/AppText';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { SeriesCover } from '../../components/series/SeriesCover';
import { useGoBack } from '../../hooks/useGoBack';

const words = strings.player;

export function PlayerHeader(props: { located?: LessonInTrack; children?: ReactNode }) {
  const goBack = useGoBack();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2 py-2">
      <IconButton icon="chevron-down" label={words.minimise} onPress={goBack} />
      {props.located && <LessonName {...props.located} />}
      {props.children}
      {props.located && <DownloadButton type="lesson" id={props.located.lesson.id} />}
    </View>
  );
}

function LessonName({ lesson, section, track, number, count }: LessonInTrack) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <SeriesCover section={section} size={48} />
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {lesson.title}
        </AppText>
        <AppText testID="player-series" variant="caption" tone="secondary" numberOfLines={1}>
          {words.seriesBy(section.title, section.teacher)}
        </AppText>
        <AppText variant="tiny" tone="secondary" numberOfLines={1}>
          {words.lessonOf(track.title, number, count)}
        </AppText>
      </View>
    </View>
  );
}
