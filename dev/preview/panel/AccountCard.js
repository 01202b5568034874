import { TEST_ACCOUNTS } from '../../testAccounts.js';
import { Card } from './Card.js';

export function AccountCard({ account, onSwitch }) {
  return (
    <Card title="Test account" hint="Each browser tab is a separate phone.">
      <select
        aria-label="Test account"
        value={account.id}
        onChange={event => onSwitch(event.target.value)}
      >
        {TEST_ACCOUNTS.map(({ id, displayName, description }) => (
          <option key={id} value={id}>
            {displayName}: {description}
          </option>
        ))}
      </select>
      <div className="row">
        <small>{account.description}</small>
        <a className="button" href={`/?account=${account.id}`} target="_blank" rel="noreferrer">
          Open another tab
        </a>
      </div>
    </Card>
  );
}
