import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HealthScreen } from '../screens/health/HealthScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { RemindersScreen } from '../screens/settings/reminders/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Main = createNativeStackNavigator<MainRoutes>();

export function MainNavigator() {
  return (
    <Main.Navigator screenOptions={{ headerShown: false }}>
      <Main.Screen name="Tabs" component={TabNavigator} />
      <Main.Screen name="Health" component={HealthScreen} />
      <Main.Screen name="Import" component={ImportScreen} />
      <Main.Screen name="Settings" component={SettingsScreen} />
      <Main.Screen name="Summary" component={SummaryScreen} />
      <Main.Screen name="Reminders" component={RemindersScreen} />
    </Main.Navigator>
  );
}
