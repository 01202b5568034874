import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { managerRoutes } from '../features/manager/routes';

const Stack = createNativeStackNavigator();

export function ManagerNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(managerRoutes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
