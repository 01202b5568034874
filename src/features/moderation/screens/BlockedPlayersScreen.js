import { FlatList } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  GROUPED_LIST_PROPS,
  GroupedRow,
  OfflineHint,
  QueryFallback,
  Screen,
  StackHeader,
  Text,
} from '../../../components';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerRow } from '../../profile/components/PlayerRow';
import { useProfile } from '../../profile/hooks/useProfiles';
import { useUnblockPlayer } from '../hooks/useUnblockPlayer';
import { getBlocksQuery } from '../moderationApi';

function UnblockButton({ userId }) {
  const { displayName } = useProfile(userId);
  const { unblock, isPending } = useUnblockPlayer(userId);
  return (
    <Button
      title="Unblock"
      label={`Unblock ${displayName}`}
      variant="secondary"
      isCompact
      requiresConnection
      isLoading={isPending}
      onPress={unblock}
    />
  );
}

export function BlockedPlayersScreen({ navigation }) {
  const query = useLiveQuery(getBlocksQuery(useUserId()));
  const blocks = query.data ?? [];

  const introduction = (
    <Column gap="md">
      <Text color="textMuted">
        You don't see their messages, and they can't send you requests or invitations. They aren't
        told.
      </Text>
      <OfflineHint action="unblock someone" />
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon="shield-check-outline"
      title="No blocked players"
      message="To block someone, tap their name in a match or in Friends."
    >
      <Button title="Done" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );

  return (
    <Screen header={<StackHeader title="Blocked players" />} isScrollable={false}>
      <FlatList
        {...GROUPED_LIST_PROPS}
        data={blocks}
        renderItem={({ item: { blockedId }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === blocks.length - 1}>
            <PlayerRow userId={blockedId} action={<UnblockButton userId={blockedId} />} />
          </GroupedRow>
        )}
        ListHeaderComponent={blocks.length > 0 ? introduction : null}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      />
    </Screen>
  );
}
