import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CopingTab } from '@/src/screens/tabs/CopingTab';
import { HomeTab } from '@/src/screens/tabs/HomeTab';
import { InsightsTab } from '@/src/screens/tabs/InsightsTab';
import { SessionsTab } from '@/src/screens/tabs/SessionsTab';
import { SettingsTab } from '@/src/screens/tabs/SettingsTab';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeTab} />
      <Tabs.Screen name="Sessions" component={SessionsTab} />
      <Tabs.Screen name="Insights" component={InsightsTab} />
      <Tabs.Screen name="Coping" component={CopingTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
