import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The tab bar already keeps clear of the home bar, so a screen above it need not. */
function AboveTabBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const withoutBottom = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={withoutBottom}>{children}</SafeAreaInsetsContext>;
}

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreen = ({ children }: { children: ReactNode }) => (
  <AboveTabBar>{children}</AboveTabBar>
);

export function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
}
