import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Lesson } from '@/domain/catalog/schema';

import { useOpenText } from '../../hooks/following/useOpenText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Icon } from '../common/display/Icon';

const words = strings.following;

/** Shown until the learner has once followed a lesson through its book, or has closed it. */
export function FollowingHint({ lesson }: { lesson: Lesson }) {
  const { records } = useServices();
  const knows = useAppSelector(({ settings }) => settings.knowsFollowing);
  const texts = useCatalog()?.textsOf(lesson) ?? [];
  const openText = useOpenText(lesson);
  if (knows || !lesson.pageRanges) return null;
  return (
    <View className="flex-row items-center rounded-2xl bg-primary">
      <Touchable
        testID="following-hint"
        onPress={() => openText(texts)}
        className="min-h-[44px] flex-1 flex-row items-center gap-2.5 ps-4"
      >
        <Icon name="book-open" size={14} tone="on-primary" />
        <AppText variant="label" tone="on-primary" className="flex-1 py-2">
          {words.hint}
        </AppText>
      </Touchable>
      <IconButton
        icon="times"
        size={14}
        tone="on-primary"
        label={words.hintDismiss}
        onPress={() => void records.settings.patch({ knowsFollowing: true })}
      />
    </View>
  );
}
