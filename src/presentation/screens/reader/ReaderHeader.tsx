import { View } from 'react-native';

import { strings } from '@/core/strings';

import { IconButton } from '../../components/common/controls/IconButton';
import { AppText } from '../../components/common/display/AppText';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useGoBack } from '../../hooks/useGoBack';

const words = strings.reader;

interface Props {
  title: string;
  chapter: string | undefined;
  onSearch(): void;
  onContents(): void;
  onMark(): void;
}

export function ReaderHeader({ title, chapter, onSearch, onContents, onMark }: Props) {
  const goBack = useGoBack();
  return (
    <View className="min-h-[56px] flex-row items-center border-b border-border px-2">
      <IconButton icon="arrow-right" label={strings.back} onPress={goBack} />
      <View className="flex-1 px-1">
        <AppText role="heading" variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        {chapter ? (
          <AppText variant="caption" tone="secondary" numberOfLines={1} testID="reader-chapter">
            {chapter}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon="search"
        label={words.search.title}
        onPress={onSearch}
        testID="reader-search"
      />
      <IconButton
        icon="list-ul"
        label={words.contents.title}
        onPress={onContents}
        testID="reader-contents"
      />
      <IconButton
        icon="bookmark"
        tone="mark"
        label={words.margin.add}
        onPress={onMark}
        testID={useFocusedTestID('bookmark-add')}
      />
    </View>
  );
}
