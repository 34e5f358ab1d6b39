import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { strings } from '@/core/strings';

import { IconButton } from '../../components/common/controls/IconButton';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { PlayButton } from '../../components/player/PlayButton';
import { useHeldLesson } from '../../hooks/player/usePlayback';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useGoBack } from '../../hooks/useGoBack';
import { usePalette } from '../../theme/ThemeScope';

const words = strings.reader;
/** The icon font has no hollow bookmark. */
const RIBBON = 'M3 1h9a2 2 0 0 1 2 2v15l-6.5-4L1 18V3a2 2 0 0 1 2-2z';

interface Props {
  title: string;
  chapter: string | undefined;
  marked: boolean;
  /** On a phone's side it is one line, and stands in for the mini player too. */
  low: boolean;
  onSearch(): void;
  onContents(): void;
  onMark(): void;
}

export const ReaderHeader = memo(function ReaderHeader(props: Props) {
  const { title, chapter, marked, low, ...on } = props;
  const goBack = useGoBack();
  const { mark } = usePalette();
  const lesson = useHeldLesson();
  return (
    <View className={`flex-row items-center px-2 ${low ? 'min-h-[44px]' : 'min-h-[56px]'}`}>
      <IconButton icon="arrow-right" label={strings.back} onPress={goBack} />
      <View className={`flex-1 px-1 ${low ? 'flex-row items-center gap-3' : ''}`}>
        <AppText role="heading" variant="strong" numberOfLines={1} className="shrink">
          {title}
        </AppText>
        {chapter ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            className="shrink"
            testID="reader-chapter"
          >
            {chapter}
          </AppText>
        ) : null}
      </View>
      {low && lesson && <PlayButton look="mini" />}
      <IconButton
        icon="search"
        label={words.search.title}
        onPress={on.onSearch}
        testID="reader-search"
      />
      <IconButton
        icon="list-ul"
        label={words.contents.title}
        onPress={on.onContents}
        testID="reader-contents"
      />
      <Touchable
        aria-label={marked ? words.margin.addAnother : words.margin.add}
        onPress={on.onMark}
        testID={useFocusedTestID('bookmark-add')}
        className="h-[44px] w-[44px] items-center justify-center rounded-xl"
      >
        <Svg aria-hidden width={15} height={20} viewBox="0 0 15 20">
          <Path d={RIBBON} fill={marked ? mark : 'none'} stroke={mark} strokeWidth={1.8} />
        </Svg>
      </Touchable>
    </View>
  );
});
