import { useDispatch } from 'react-redux';
import { ActionSheet, useSnackbar } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useServices } from '../../../services/ServicesContext';
import { useUserId } from '../../auth/hooks/useUserId';
import { PlayerActionsSheet } from '../../moderation/components/PlayerActionsSheet';
import { messageDiscarded, messageQueued } from '../outboxSlice';
import { splitMessageLinks } from '../splitMessageLinks';

function useTextActions(body) {
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const openLink = useOpenLink();
  const urls = new Set(splitMessageLinks(body).flatMap(({ url }) => url ?? []));

  function copyBody() {
    clipboard.copy(body);
    showSnackbar('Message copied');
  }

  return [
    { title: 'Copy', icon: 'content-copy', onPress: copyBody },
    // A screen reader treats the bubble as one control, so it reaches the links here.
    ...[...urls].map(url => ({
      key: url,
      title: 'Open link',
      subtitle: url,
      icon: 'open-in-new',
      onPress: () => openLink(url),
    })),
  ];
}

export function MessageActionsSheet({ message, isReadOnly, onClose }) {
  const dispatch = useDispatch();
  const userId = useUserId();
  const textActions = useTextActions(message.body);
  const hasFailed = message.status === 'failed';

  if (message.senderId !== userId) {
    return (
      <PlayerActionsSheet
        userId={message.senderId}
        message={message}
        actions={textActions}
        onClose={onClose}
      />
    );
  }
  return (
    <ActionSheet
      title={hasFailed ? "This message wasn't sent" : 'Your message'}
      onClose={onClose}
      actions={[
        hasFailed &&
          !isReadOnly && {
            title: 'Try again',
            icon: 'refresh',
            onPress: () => dispatch(messageQueued(message)),
          },
        ...textActions,
        hasFailed && {
          title: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => dispatch(messageDiscarded(message.clientId)),
        },
      ]}
    />
  );
}
