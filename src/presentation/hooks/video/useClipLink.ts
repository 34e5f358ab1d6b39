import { useNavigation } from '@react-navigation/native';

import { formatSize } from '@/core/format/size';
import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Video } from '@/domain/catalog/schema';

import { useCanOpen } from '../downloads/useCanOpen';
import { useFocusedTestID } from '../useFocusedTestID';

/** The caption and the press of a clip, for Home's card and the Library's row. */
export function useClipLink({ id, durationSec, sizeBytes }: Video) {
  const navigation = useNavigation();
  const canOpen = useCanOpen(id);
  const fact = canOpen ? formatSize(sizeBytes) : strings.requiresConnection;
  return {
    caption: `${formatClock(durationSec)} · ${fact}`,
    testID: useFocusedTestID(`video-${id}`),
    disabled: !canOpen,
    onPress: () => navigation.navigate('Video', { id }),
  };
}
