import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { TabRoutes, TracksRoutes } from '@/presentation/routes';
import { HomeScreen } from '@/presentation/screens/home/HomeScreen';
import { LibraryScreen } from '@/presentation/screens/library/LibraryScreen';
import { SettingsScreen } from '@/presentation/screens/settings/SettingsScreen';
import { StatsScreen } from '@/presentation/screens/stats/StatsScreen';
import { SectionScreen } from '@/presentation/screens/tracks/SectionScreen';
import { TrackListScreen } from '@/presentation/screens/tracks/TrackListScreen';
import { TrackScreen } from '@/presentation/screens/tracks/TrackScreen';

import { shieldedLayout } from './shieldedLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<TracksRoutes>();

function TracksStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={shieldedLayout}>
      <Stack.Screen name="TrackList" component={TrackListScreen} />
      <Stack.Screen name="Track" component={TrackScreen} />
      <Stack.Screen name="Section" component={SectionScreen} />
    </Stack.Navigator>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={shieldedLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tracks" component={TracksStack} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
