import {
  canOrganiserCancel,
  canRecordScore,
  canRemindInvitees,
  formatCount,
  formatDateTime,
  getCancellationDeadline,
  getNextInviteeReminderTime,
  isRosterOpen,
} from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '../../../hooks/useMutation';
import { useComplex } from '../../complexes/hooks/useComplex';
import { remindInvitees } from '../matchesApi';

function getReminderSubtitle(match, now) {
  if (match.invitedIds.length === 0) {
    return 'Nobody has an open invitation';
  }
  return canRemindInvitees(match, now)
    ? `${formatCount(match.invitedIds.length, "player hasn't", "players haven't")} answered`
    : `You can remind again on ${formatDateTime(getNextInviteeReminderTime(match), match.timezone)}`;
}

function getCancellationSubtitle(match, phoneNumber, now) {
  if (canOrganiserCancel(match, now)) {
    return `Possible until ${formatDateTime(getCancellationDeadline(match), match.timezone)}`;
  }
  const advice = phoneNumber ? `Call the complex on ${phoneNumber}.` : 'Contact the complex.';
  return `Cancelling closed 24 hours before kick-off. ${advice}`;
}

/** Returns the organiser's `ActionSheet` entries: `toolActions`, and `cancelActions` to put last. */
export function useOrganiserActions({ match, now, openOverlay }) {
  const navigation = useNavigation();
  const { data: complex } = useComplex(match.complexId);
  const reminder = useMutation(remindInvitees, { successMessage: 'Reminder sent' });
  const isOpen = isRosterOpen(match, now);

  const toolActions = [
    isOpen && {
      title: 'Edit match',
      icon: 'pencil-outline',
      requiresConnection: true,
      onPress: () => navigation.navigate('EditMatch', { matchId: match.id }),
    },
    isOpen && {
      title: 'Send a reminder',
      subtitle: getReminderSubtitle(match, now),
      icon: 'bell-ring-outline',
      isDisabled:
        reminder.isPending || match.invitedIds.length === 0 || !canRemindInvitees(match, now),
      requiresConnection: true,
      onPress: () => reminder.mutate({ matchId: match.id }),
    },
    isOpen &&
      match.joinedIds.length > 1 && {
        title: 'Hand over the match',
        icon: 'account-switch-outline',
        requiresConnection: true,
        onPress: () => openOverlay('handover'),
      },
    canRecordScore(match, now) && {
      title: match.score ? 'Change the score' : 'Add the score',
      icon: 'scoreboard-outline',
      requiresConnection: true,
      onPress: () => openOverlay('score'),
    },
  ];
  const canCancel = canOrganiserCancel(match, now);
  const cancelAction = isOpen && {
    title: 'Cancel match',
    subtitle: getCancellationSubtitle(match, complex?.phoneNumber, now),
    icon: 'calendar-remove-outline',
    isDestructive: true,
    isDisabled: !canCancel,
    requiresConnection: canCancel,
    onPress: () => openOverlay('cancel'),
  };
  const callAction = isOpen &&
    !canCancel &&
    complex?.phoneNumber && {
      title: 'Call the complex',
      icon: 'phone-outline',
      onPress: () => openOverlay('cancel'),
    };
  return { toolActions, cancelActions: [cancelAction, callAction] };
}
