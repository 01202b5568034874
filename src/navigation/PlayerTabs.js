import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { ComplexListScreen } from '../features/complexes/screens/ComplexListScreen';
import { FriendsScreen } from '../features/friends/screens/FriendsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { LoyaltyScreen } from '../features/loyalty/screens/LoyaltyScreen';
import { useAutomaticMarkRead } from '../features/notifications/hooks/useAutomaticMarkRead';
import { useUnreadFriendRequests } from '../features/notifications/hooks/useUnreadFriendRequests';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { renderTabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function PlayerTabs() {
  const friendRequests = useUnreadFriendRequests();
  const [isFriendsFocused, setIsFriendsFocused] = useState(false);
  useAutomaticMarkRead(isFriendsFocused ? friendRequests : []);

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} options={{ icon: 'home' }} />
      <Tabs.Screen name="Book" component={ComplexListScreen} options={{ icon: 'soccer-field' }} />
      <Tabs.Screen
        name="Friends"
        component={FriendsScreen}
        options={{
          icon: 'account-group',
          markLabel: friendRequests.length > 0 ? 'New friend request' : undefined,
        }}
        listeners={{
          focus: () => setIsFriendsFocused(true),
          blur: () => setIsFriendsFocused(false),
        }}
      />
      <Tabs.Screen name="Loyalty" component={LoyaltyScreen} options={{ icon: 'star-circle' }} />
      <Tabs.Screen name="Profile" component={ProfileScreen} options={{ icon: 'account-circle' }} />
    </Tabs.Navigator>
  );
}
