import { findUsableAppInvite, formatInviteCode } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Card, IconButton, IconTile, ListRow, Logo } from '../../../components';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { SIZES, SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { useInviteLink } from '../hooks/useInviteLink';
import { getAppInvitesQuery } from '../invitesApi';

/** Invites to `matchId`, or to the app when there is none. */
export function InviteLinkCard({ matchId }) {
  const { shareLink, copyLink, isSharing, isCopying } = useInviteLink(matchId);
  const userId = useUserId();
  const isOffline = useIsOffline();
  const { data: appInvites = [] } = useLiveQuery(matchId ? null : getAppInvitesQuery(userId));
  const appInvite = findUsableAppInvite(appInvites, useNow());
  const isNarrow = useIsNarrow();

  const icon = matchId ? <IconTile icon="link-variant" /> : <Logo size={SIZES.avatar} />;
  const buttons = (
    <>
      <IconButton
        icon="content-copy"
        label="Copy invite link"
        isDisabled={isOffline}
        isLoading={isCopying}
        onPress={copyLink}
      />
      <IconButton
        icon="share-variant"
        label="Share invite link"
        isDisabled={isOffline}
        isLoading={isSharing}
        onPress={shareLink}
      />
    </>
  );
  return (
    <Card isHighlighted={!matchId} style={styles.card}>
      <ListRow
        leading={isNarrow ? null : icon}
        title={matchId ? 'Share invite link' : 'Invite to Five Side'}
        subtitle={
          appInvite ? `Code ${formatInviteCode(appInvite.id)}` : 'For friends without the app'
        }
        action={buttons}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACING.md, paddingVertical: 6 } });
