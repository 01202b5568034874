import { formatCount, LIMITS } from '@five-side/functions/domain';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  TabHeader,
} from '../../../components';
import { SPACING } from '../../../theme';
import { PlayerActionsSheet } from '../../moderation/components/PlayerActionsSheet';
import { AddFriendsSheet } from '../components/AddFriendsSheet';
import { CommunityList } from '../components/CommunityList';
import { FriendList } from '../components/FriendList';
import { useCommunityLinks } from '../hooks/useCommunityLinks';
import { useFriendships } from '../hooks/useFriendships';

function getSubtitle(friendships, community) {
  const isLoaded = friendships.data && community.data;
  return isLoaded && friendships.friendIds.length + community.data.length > 0
    ? `${formatCount(friendships.friendIds.length, 'friend')} · ${formatCount(community.data.length, 'player')} met`
    : 'The people you play with';
}

function getSegments({ incomingRequestIds: { length: requestCount } }) {
  return [
    { value: 'friends', title: 'Friends', badgeText: requestCount > 0 ? `${requestCount}` : '' },
    { value: 'community', title: 'Community' },
  ];
}

export function FriendsScreen() {
  const friendships = useFriendships();
  const community = useCommunityLinks();
  const [segment, setSegment] = useState('friends');
  const [searchText, setSearchText] = useState('');
  const [selectedUserId, setSelectedUserId] = useState(null);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const searchFieldRef = useRef(null);

  function startSearch() {
    setSegment('friends');
    // The field mounts with the segment.
    requestAnimationFrame(() => searchFieldRef.current?.focus());
  }

  const header = (
    <>
      <TabHeader
        title="Friends"
        subtitle={getSubtitle(friendships, community)}
        action={
          <IconButton
            icon="account-plus-outline"
            label="Add friends"
            onPress={() => setIsAddSheetOpen(true)}
          />
        }
      />
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          segments={getSegments(friendships)}
          value={segment}
          onChange={setSegment}
        />
        {segment === 'friends' ? (
          <SearchField
            ref={searchFieldRef}
            label="Search by name"
            maxLength={LIMITS.maxDisplayNameLength}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : null}
      </Column>
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {segment === 'friends' ? (
        <FriendList
          friendships={friendships}
          communityLinks={community.data}
          searchText={searchText}
          onSelect={setSelectedUserId}
        />
      ) : (
        <CommunityList
          community={community}
          friendships={friendships}
          onSelect={setSelectedUserId}
        />
      )}
      <AddFriendsSheet
        isVisible={isAddSheetOpen}
        onSearch={startSearch}
        onClose={() => setIsAddSheetOpen(false)}
      />
      {selectedUserId ? (
        <PlayerActionsSheet userId={selectedUserId} onClose={() => setSelectedUserId(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
