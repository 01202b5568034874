import { formatDateTime, formatInviteCode } from '@five-side/functions/domain';
import { useMutation } from '../../../hooks/useMutation';
import { useServices } from '../../../services/ServicesContext';
import { useMatch } from '../../matches/hooks/useMatch';
import { createAppInvite } from '../invitesApi';

function getShareMessage({ code, url }, match) {
  const introduction = match
    ? `Fancy five-a-side? ${formatDateTime(match.startsAt, match.timezone)} at ${match.complexName}. Take your place on Five Side:`
    : "Join me on Five Side and let's play some five-a-side:";
  return `${introduction}\n${url}\nInvite code: ${formatInviteCode(code)}`;
}

/** Shares or copies the player's link to `matchId`, or to the app when there is none. */
export function useInviteLink(matchId) {
  const { shareSheet, clipboard } = useServices();
  const { data: match } = useMatch(matchId);
  const share = useMutation(createAppInvite, {
    onSuccess: invite => shareSheet.share({ message: getShareMessage(invite, match) }),
  });
  const copy = useMutation(createAppInvite, {
    onSuccess: ({ url }) => clipboard.copy(url),
    successMessage: 'Invite link copied',
  });
  return {
    shareLink: () => share.mutate({ matchId }),
    copyLink: () => copy.mutate({ matchId }),
    isSharing: share.isPending,
    isCopying: copy.isPending,
    isPending: share.isPending || copy.isPending,
  };
}
