import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { hijriDate } from '@/core/format/hijri';
import { strings } from '@/core/strings';
import { wallClock } from '@/domain/localTime';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Pill } from '../../components/common/display/Pill';
import { SearchButton } from '../../components/search/SearchButton';
import { useNow } from '../../hooks/useNow';
import { useStreaks } from '../../hooks/useStreaks';

export function HomeHeader() {
  const navigation = useNavigation();
  const today = new Date(wallClock(useNow()));
  const hijri = hijriDate(today);
  const { weekdays, months, hijriMonths } = strings.calendar;
  const { current } = useStreaks();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {hijri && (
        <View
          testID="hijri-date"
          className="min-w-[48px] items-center rounded-xl bg-tint px-1.5 pb-1"
        >
          <AppText variant="heading" tone="primary" align="center">
            {hijri.day}
          </AppText>
          <AppText variant="tinyStrong" tone="primary" align="center" className="-mt-1">
            {hijriMonths[hijri.month - 1]}
          </AppText>
        </View>
      )}
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {strings.home.greeting}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {`${weekdays[today.getDay()]} ${today.getDate()} ${months[today.getMonth()]}`}
        </AppText>
      </View>
      <Touchable
        aria-label={strings.home.streakLabel(current)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
        className="min-h-[44px] justify-center"
      >
        <Pill
          icon="fire"
          tint={current > 0 ? 'mark' : 'muted'}
          label={strings.home.streak(current)}
        />
      </Touchable>
      <SearchButton />
    </View>
  );
}
