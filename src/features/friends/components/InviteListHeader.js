import { Column, OfflineHint } from '../../../components';
import { InviteLinkCard } from '../../invites/components/InviteLinkCard';

export function InviteListHeader() {
  return (
    <Column gap="md">
      <InviteLinkCard />
      <OfflineHint action="add or invite friends" />
    </Column>
  );
}
