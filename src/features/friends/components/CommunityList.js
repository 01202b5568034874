import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { Button, EmptyState, GROUPED_LIST_PROPS, QueryFallback } from '../../../components';
import { FriendRow } from './FriendRow';
import { InviteListHeader } from './InviteListHeader';

function CommunityEmptyState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-group"
      title="Nobody here yet"
      message="Everyone you play with joins your community after the match."
    >
      <Button title="Book a match" icon="plus" onPress={() => navigation.navigate('Book')} />
    </EmptyState>
  );
}

export function CommunityList({ community, friendships, onSelect }) {
  const isLoaded = Boolean(community.data && friendships.data);
  const links = isLoaded ? community.data : [];
  return (
    <FlatList
      {...GROUPED_LIST_PROPS}
      data={links}
      keyExtractor={link => link.memberId}
      renderItem={({ item: link, index }) => (
        <FriendRow
          userId={link.memberId}
          status={friendships.getStatus(link.memberId)}
          matchesTogether={link.matchesTogether}
          hasFriendBadge
          isFirst={index === 0}
          isLast={index === links.length - 1}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={<InviteListHeader />}
      ListEmptyComponent={
        isLoaded ? <CommunityEmptyState /> : <QueryFallback queries={[community, friendships]} />
      }
    />
  );
}
