import { parseInviteCode } from '../../../functions/src/domain/index.js';
import { Card } from './Card.js';

export function InviteCard({ device }) {
  function openInvite(formData) {
    const text = formData.get('invite');
    device.openLink(`fiveside://invite/${parseInviteCode(text) ?? encodeURIComponent(text)}`);
  }

  return (
    <Card title="Invite link" hint="Opens the app as a tap on the link would.">
      <form className="row" action={openInvite}>
        <input name="invite" aria-label="Invite link or code" placeholder="Link or code" required />
        <button disabled={!device}>Open</button>
      </form>
    </Card>
  );
}
