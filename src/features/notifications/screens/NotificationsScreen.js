import moment from 'moment';
import { FlatList } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  LIST_PROPS,
  PagingFooter,
  QueryFallback,
  Screen,
  SkeletonList,
  StackHeader,
} from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { usePagedQuery } from '../../../store/usePagedQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { NotificationCard } from '../components/NotificationCard';
import { useNewNotificationIds } from '../hooks/useNewNotificationIds';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { getNotificationsQuery } from '../notificationsApi';

// `createdAt` is the server's time, which can be ahead of `now`.
function formatAge(createdAt, now) {
  return moment(Math.min(createdAt, now)).from(now);
}

export function NotificationsScreen({ navigation }) {
  const query = usePagedQuery(getNotificationsQuery(useUserId()));
  const newIds = useNewNotificationIds();
  const openNotification = useOpenNotification();
  const now = useNow();

  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  const emptyState = (
    <EmptyState
      icon="bell-outline"
      title="Nothing new"
      message="Invitations, messages and results will show up here."
    >
      <Button
        title="Book a match"
        icon="plus"
        onPress={() => navigation.popTo('Tabs', { screen: 'Book' })}
      />
    </EmptyState>
  );

  return (
    <Screen
      header={<StackHeader title="Notifications" action={settingsButton} />}
      isScrollable={false}
    >
      <FlatList
        {...LIST_PROPS}
        data={query.data}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            isNew={newIds.has(item.id)}
            age={formatAge(item.createdAt, now)}
            onPress={openNotification}
          />
        )}
        onEndReached={query.loadMore}
        onEndReachedThreshold={0.5}
        ListEmptyComponent={
          query.data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonList cardHeight={86} />} />
          )
        }
        ListFooterComponent={<PagingFooter query={query} />}
      />
    </Screen>
  );
}
