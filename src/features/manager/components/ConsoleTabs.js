import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderTabBar } from '../../../navigation/TabBar';
import { ComplexSettingsScreen } from '../screens/ComplexSettingsScreen';
import { DayScreen } from '../screens/DayScreen';
import { HoursScreen } from '../screens/HoursScreen';
import { PitchesScreen } from '../screens/PitchesScreen';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Day', component: DayScreen, icon: 'calendar-today' },
  { name: 'Pitches', component: PitchesScreen, icon: 'soccer-field' },
  { name: 'Hours', component: HoursScreen, icon: 'clock-outline' },
  { name: 'Complex', component: ComplexSettingsScreen, icon: 'domain' },
];

export function ConsoleTabs({ complexId }) {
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
