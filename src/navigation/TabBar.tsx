import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { AppText } from '@/presentation/components/common/display/AppText';
import { Icon, type IconName } from '@/presentation/components/common/display/Icon';
import { Touchable } from '@/presentation/components/common/controls/Touchable';
import type { TabRoutes } from '@/presentation/routes';
import { MiniPlayer } from '@/presentation/components/player/MiniPlayer';

const TABS: Record<keyof TabRoutes, { id: keyof typeof strings.tabs; icon: IconName }> = {
  Home: { id: 'home', icon: 'home' },
  Tracks: { id: 'tracks', icon: 'layer-group' },
  Library: { id: 'library', icon: 'book-open' },
  Stats: { id: 'stats', icon: 'chart-line' },
  Settings: { id: 'settings', icon: 'cog' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation">
      {useIsFocused() && <MiniPlayer />}
      <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" className="min-h-[65px] w-full max-w-column flex-row self-center">
          {state.routes.map(({ key, name }, index) => {
            const { id, icon } = TABS[name as keyof TabRoutes];
            const active = index === state.index;
            const tone = active ? 'primary' : 'secondary';
            const open = () => {
              // Lets the tab's own stack go back to its top.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!active) navigation.navigate(name);
            };
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={active}
                aria-label={strings.tabs[id]}
                testID={`tab-${id}`}
                onPress={open}
                className="flex-1 items-center justify-center gap-1 py-2"
              >
                <Icon name={icon} size={20} tone={tone} />
                <AppText
                  variant={active ? 'tinyStrong' : 'tiny'}
                  tone={tone}
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {strings.tabs[id]}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
