import { useNavigation } from '@react-navigation/native';

import type { Download } from '@/domain/downloads/record';

import { useOpenLesson } from '../player/useOpenLesson';

export function useOpenDownload(): (download: Download) => void {
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  return ({ itemType, itemId: id }) => {
    if (itemType === 'lesson') openLesson(id);
    else navigation.navigate(itemType === 'book' ? 'Reader' : 'Video', { id });
  };
}
