import { useNavigation } from '@react-navigation/native';
import { useSnackbar } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { respondToInvitation } from '../../matches/matchesApi';
import { acceptAppInvite } from '../invitesApi';

/** Accepts `invite`, joins its match when `canJoin` is true, and opens the match or Friends. */
export function useAcceptInvite({ code, inviter, match, hasJoined }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const canJoin = !hasJoined && match?.remainingCapacity > 0;
  // If the last place has gone meanwhile, the invitation stands and the match offers its queue.
  const join = useMutation(respondToInvitation, { successMessage: "You're in!" });

  async function completeAcceptance({ matchId }) {
    if (!matchId) {
      showSnackbar(`You and ${inviter.displayName} are now friends`);
    } else if (canJoin) {
      await join.mutate({ matchId, isAccepted: true });
    }
    if (!navigation.isFocused()) {
      return;
    }
    if (matchId) {
      navigation.replace('MatchDetail', { matchId });
    } else {
      navigation.popTo('Tabs', { screen: 'Friends' });
    }
  }

  const { mutate, isPending } = useMutation(acceptAppInvite, { onSuccess: completeAcceptance });
  return { accept: () => mutate({ code }), isPending, canJoin };
}
