import { getFirstName } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Avatar,
  Button,
  Column,
  Notice,
  Screen,
  StackHeader,
  Text,
} from '../../../components';
import { SPACING } from '../../../theme';
import { useAcceptInvite } from '../hooks/useAcceptInvite';
import { InviteMatchCard } from './InviteMatchCard';

const AVATAR_SIZE = 88;

function getNoticeMessage({ match, hasJoined, isMatchUnavailable }) {
  if (isMatchUnavailable) {
    return 'This link no longer gets you into its match, but you can still become friends.';
  }
  if (match && hasJoined) {
    return "You're already in this match.";
  }
  return match?.remainingCapacity === 0
    ? 'The match is full for now. Accept the invite and you can join its waiting list.'
    : null;
}

/** Asks before accepting. `invite` is the answer of `getAppInvite`. */
export function InvitePreview({ invite }) {
  const navigation = useNavigation();
  const { accept, isPending, canJoin } = useAcceptInvite(invite);
  const { inviter, match } = invite;
  const noticeMessage = getNoticeMessage(invite);

  const footer = (
    <ActionBar offlineAction="accept">
      <Button
        title="Not now"
        variant="secondary"
        onPress={navigation.goBack}
        style={styles.dismissButton}
      />
      <Button
        title={canJoin ? 'Join match' : 'Accept invite'}
        requiresConnection
        isLoading={isPending}
        onPress={accept}
        style={styles.acceptButton}
      />
    </ActionBar>
  );

  return (
    <Screen header={<StackHeader title="Your invite" />} footer={footer}>
      <Column gap="lg" style={styles.content}>
        <Avatar
          userId={inviter.id}
          displayName={inviter.displayName}
          photoUrl={inviter.photoUrl}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
            {`${inviter.displayName}\ninvited you to ${match ? 'a match' : 'be friends'}`}
          </Text>
          <Text variant="bodyLarge" color="textMuted" align="center">
            {`You and ${getFirstName(inviter.displayName)} will be friends, and can invite each other to matches.`}
          </Text>
        </Column>
        {match ? <InviteMatchCard match={match} /> : null}
        {noticeMessage ? <Notice message={noticeMessage} /> : null}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
  dismissButton: { flex: 2 },
  acceptButton: { flex: 3 },
  avatar: { alignSelf: 'center' },
});
