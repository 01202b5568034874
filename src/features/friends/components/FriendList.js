import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  GROUPED_LIST_PROPS,
  QueryFallback,
  SectionHeader,
} from '../../../components';
import { SPACING } from '../../../theme';
import { useFriendSections } from '../hooks/useFriendSections';
import { FriendRow } from './FriendRow';
import { InviteListHeader } from './InviteListHeader';
import { SearchStatus } from './SearchStatus';

function FriendsEmptyState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-multiple-plus"
      title="No friends yet"
      message="Search by name for friends on Five Side, or send your link to the others."
    >
      <Button
        title="I have an invite code"
        variant="secondary"
        onPress={() => navigation.navigate('InviteCode')}
      />
    </EmptyState>
  );
}

function renderSectionHeader({ section }) {
  return <SectionHeader isMinor title={section.title} style={styles.sectionHeader} />;
}

function renderSectionFooter() {
  return <View style={styles.sectionFooter} />;
}

export function FriendList({ friendships, communityLinks, searchText, onSelect }) {
  const { sections, search, isSearching } = useFriendSections(friendships, searchText);
  const matchCountByUserId = useMemo(
    () => new Map(communityLinks?.map(link => [link.memberId, link.matchesTogether])),
    [communityLinks],
  );
  const emptyState = friendships.data ? (
    <FriendsEmptyState />
  ) : (
    <QueryFallback query={friendships} />
  );

  return (
    <SectionList
      {...GROUPED_LIST_PROPS}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={userId => userId}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      renderItem={({ item: userId, index, section }) => (
        <FriendRow
          userId={userId}
          status={friendships.getStatus(userId)}
          matchesTogether={matchCountByUserId.get(userId)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={isSearching ? null : <InviteListHeader />}
      ListEmptyComponent={isSearching ? null : emptyState}
      ListFooterComponent={
        isSearching ? <SearchStatus search={search} hasRows={sections.length > 0} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  sectionFooter: { height: SPACING.md },
});
