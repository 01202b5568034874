import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { awardRoutes } from '../features/awards/routes';
import { bookingRoutes } from '../features/booking/routes';
import { useChatCacheCleanup } from '../features/chat/hooks/useChatCacheCleanup';
import { useOutboxSender } from '../features/chat/hooks/useOutboxSender';
import { complexRoutes } from '../features/complexes/routes';
import { usePendingInvite } from '../features/invites/hooks/usePendingInvite';
import { inviteRoutes } from '../features/invites/routes';
import { matchRoutes } from '../features/matches/routes';
import { moderationRoutes } from '../features/moderation/routes';
import { useNotificationEffects } from '../features/notifications/hooks/useNotificationEffects';
import { notificationRoutes } from '../features/notifications/routes';
import { profileRoutes } from '../features/profile/routes';
import { useTheme } from '../theme';
import { ManagerNavigator } from './ManagerNavigator';
import { PlayerTabs } from './PlayerTabs';

const Stack = createNativeStackNavigator();

const PUSHED_SCREENS = {
  ...awardRoutes,
  ...bookingRoutes,
  ...complexRoutes,
  ...inviteRoutes,
  ...matchRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...profileRoutes,
};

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
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={PlayerTabs} />
          {Object.entries(PUSHED_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
          {isManager ? <Stack.Screen name="ManagerConsole" component={ManagerNavigator} /> : null}
        </Stack.Navigator>
      </Portal.Host>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
