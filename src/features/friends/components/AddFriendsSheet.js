import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../../components';
import { useInviteLink } from '../../invites/hooks/useInviteLink';

export function AddFriendsSheet({ isVisible, onSearch, onClose }) {
  const navigation = useNavigation();
  const { shareLink } = useInviteLink();
  return (
    <ActionSheet
      isVisible={isVisible}
      title="Add friends"
      onClose={onClose}
      actions={[
        {
          title: 'Search by name',
          subtitle: 'For friends who are already on Five Side',
          icon: 'magnify',
          onPress: onSearch,
        },
        {
          title: 'Share invite link',
          subtitle: "For friends who aren't on Five Side yet",
          icon: 'share-variant',
          requiresConnection: true,
          onPress: shareLink,
        },
        {
          title: 'I have an invite code',
          subtitle: 'Type the code or paste the link',
          icon: 'ticket-confirmation-outline',
          onPress: () => navigation.navigate('InviteCode'),
        },
      ]}
    />
  );
}
