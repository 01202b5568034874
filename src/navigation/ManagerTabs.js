import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ComplexSettingsScreen } from '../features/manager/screens/ComplexSettingsScreen';
import { DayScreen } from '../features/manager/screens/DayScreen';
import { HoursScreen } from '../features/manager/screens/HoursScreen';
import { PitchesScreen } from '../features/manager/screens/PitchesScreen';
import { renderTabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Day', component: DayScreen, icon: 'calendar-today' },
  { name: 'Pitches', component: PitchesScreen, icon: 'soccer-field' },
  { name: 'Hours', component: HoursScreen, icon: 'clock-outline' },
  { name: 'Complex', component: ComplexSettingsScreen, icon: 'domain' },
];

export function ManagerTabs({ complexId }) {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ complexId }}
          options={{ icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
