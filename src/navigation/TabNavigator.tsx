import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CatsScreen } from '../screens/Cats/CatsScreen';
import { DiaryScreen } from '../screens/Diary/DiaryScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import { StickersScreen } from '../screens/Stickers/StickersScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { TabRoutes } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';
import { useReminderNavigation } from './useReminderNavigation';
import { useStickerCelebration } from './useStickerCelebration';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

/** Stays mounted under every screen after onboarding, so it hosts the app-wide hooks. */
export function TabNavigator() {
  useReminderNavigation();
  useStickerCelebration();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Stickers" component={StickersScreen} />
      <Tabs.Screen name="Cats" component={CatsScreen} />
    </Tabs.Navigator>
  );
}
