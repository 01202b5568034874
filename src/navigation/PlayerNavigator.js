import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { OverlayHost } from '../components';
import { useChatCacheCleanup } from '../features/chat/hooks/useChatCacheCleanup';
import { useOutboxSender } from '../features/chat/hooks/useOutboxSender';
import { usePendingInvite } from '../features/invites/hooks/usePendingInvite';
import { useNotificationEffects } from '../features/notifications/hooks/useNotificationEffects';
import { useTheme } from '../theme';
import { ManagerNavigator } from './ManagerNavigator';
import { playerRoutes } from './playerRoutes';
import { PlayerTabs } from './PlayerTabs';

const Stack = createNativeStackNavigator();

/** Rendered after the navigator, so that its effects can navigate. */
function BackgroundTasks() {
  useOutboxSender();
  useChatCacheCleanup();
  useNotificationEffects();
  usePendingInvite();
  return null;
}

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

export function PlayerNavigator({ isManager, navigationRef }) {
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      {/* Inside the container, so that the content of a sheet can navigate. */}
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={PlayerTabs} />
          {Object.entries(playerRoutes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
          {isManager ? <Stack.Screen name="ManagerConsole" component={ManagerNavigator} /> : null}
        </Stack.Navigator>
      </OverlayHost>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
