import { View } from 'react-native';

import { strings } from '@/core/strings';

import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Icon } from '../common/display/Icon';
import { useFollowing } from './FollowingProvider';

export function FollowToggle() {
  const { isPossible, isOn, toggle } = useFollowing();
  const testID = useFocusedTestID('follow-toggle');
  if (!isPossible) return null;
  const tone = isOn ? 'on-primary' : 'primary';
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      testID={testID}
      onPress={toggle}
      className="min-h-[44px] justify-center"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full border border-primary px-2.5 py-1 ${isOn ? 'bg-primary' : 'bg-transparent'}`}
      >
        <Icon name={isOn ? 'link' : 'unlink'} size={12} tone={tone} />
        <AppText variant="label" tone={tone} numberOfLines={1}>
          {strings.following.withTeacher}
        </AppText>
      </View>
    </Touchable>
  );
}
