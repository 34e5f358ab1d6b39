import { useNavigation } from '@react-navigation/native';

import { counted } from '@/core/format/count';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';

import { IconChip } from '../../components/common/display/IconChip';
import { Row } from '../../components/common/layout/Row';
import { useAppSelector } from '../../hooks/useAppSelector';

export function NotebookRow() {
  const navigation = useNavigation();
  const count = useAppSelector(({ bookmarks }) => bookmarks.size);
  return (
    <Row
      testID="home-notebook"
      title={strings.series.notes}
      caption={count > 0 ? counted(count, nouns.bookmark) : strings.home.notesHint}
      leading={<IconChip icon="bookmark" tint="mark" />}
      onPress={() => navigation.navigate('Notebook')}
    />
  );
}
