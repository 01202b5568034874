import { findUsableAppInvite, formatInviteCode } from '@five-side/functions/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, IconButton, IconTile, ListRow, Logo } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { SIZES, SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { useInviteLink } from '../hooks/useInviteLink';
import { getAppInvitesQuery } from '../invitesApi';

// Below this width, at the default text size, the title needs the icon's space.
const MIN_WIDTH_FOR_ICON = 360;

/** Invites to `matchId`, or to the app when there is none. */
export function InviteLinkCard({ matchId }) {
  const { shareLink, copyLink, isSharing, isCopying } = useInviteLink(matchId);
  const userId = useUserId();
  const isOffline = useIsOffline();
  const { data: appInvites = [] } = useLiveQuery(matchId ? null : getAppInvitesQuery(userId));
  const appInvite = findUsableAppInvite(appInvites, useNow());
  const { width, fontScale } = useWindowDimensions();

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
        leading={width / fontScale >= MIN_WIDTH_FOR_ICON ? icon : null}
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
